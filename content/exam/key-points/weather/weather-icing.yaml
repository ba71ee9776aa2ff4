id: weather-icing
chapter: weather
order: 100
title:
  zh: 积冰
  en: Icing
summary:
  zh: 过冷水滴撞上低于0 ℃的机体就会积冰，明冰危害最大，发现后应立即脱离并降落。
  en: Supercooled drops freeze on an airframe below 0 °C; clear ice is worst, and the answer is to leave and land.
figureId: weather-ice-types
body:
  zh: |
    低于0 ℃仍未冻结的 **过冷水滴** 撞上机体，就形成积冰。它多见于0～－20 ℃的云、雾和冻雨中，约 **－2～－10 ℃** 最强。

    | 种类 | 成因 | 特点 |
    |---|---|---|
    | 明冰 | 大水滴慢冻 | 透明、牢固 |
    | 雾凇 | 小水滴速冻 | 乳白、松脆 |
    | 毛冰 | 大小水滴混合 | 粗糙、较牢固 |
    | 霜 | 水汽凝华 | 晴空也能形成 |

    桨叶、机翼前缘和空速管最先积冰：升力和拉力减小，阻力和失速速度增大，空速失真。多旋翼表现为 **电流上升、振动加大**，应尽快脱离并降落。

    **易错**：积冰的主要危害是破坏气动外形，而不是增加的那点重量。
  en: |
    Ice forms when **supercooled drops**, still liquid below 0 °C, hit the aircraft. It is common in cloud, fog and freezing rain from 0 to −20 °C, and heaviest at about **−2 to −10 °C**.

    | Type | Cause | Nature |
    |---|---|---|
    | Clear | Large drops freeze slowly | Transparent, tough |
    | Rime | Small drops freeze at once | Milky, brittle |
    | Mixed | Both sizes | Rough, fairly tough |
    | Frost | Vapour turns straight to ice | Forms in clear air too |

    Blades, leading edges and the pitot tube ice first. Lift and thrust fall, drag and stall speed rise, and airspeed readings go wrong. A multirotor shows **rising current and vibration**: leave the area and land.

    **Trap**: the main harm is the spoilt aerodynamic shape, not the small added weight.
numbers:
  - label:
      zh: 较强积冰多发的气温
      en: Where heavier icing is commonest
    value:
      zh: 约－2～－10 ℃
      en: about −2 to −10 °C
questions:
  - id: weather-icing-01
    type: single
    topic: 积冰
    yearTag: 2026
    stem: 无人机在云中飞行时，机体积冰主要是由什么造成的？
    options:
      - 干燥的冰晶黏附在机体表面
      - 小冰雹嵌入机体迎风面
      - 过冷水滴撞击机体表面后冻结
    answer: [2]
    explanation: 过冷水滴很不稳定，一受撞击就在低于0 ℃的表面冻结。已经冻结的干冰晶大多随气流弹开，不易附着。
    en:
      stem: What mainly causes airframe icing in cloud?
      options:
        - Dry ice crystals sticking to the surface
        - Small hail lodging in the leading edges
        - Supercooled drops freezing on impact
      explanation: Supercooled drops are unstable and freeze on hitting a surface below 0 °C. Dry crystals are already frozen and mostly bounce off.
  - id: weather-icing-02
    type: single
    topic: 积冰
    yearTag: 2026
    stem: 在云中飞行，较强的积冰最常出现在哪个气温范围？
    options:
      - －30～－40 ℃
      - －2～－10 ℃
      - ＋5～＋10 ℃
    answer: [1]
    explanation: 略低于0 ℃的云中过冷水最多，积冰最强。并非越冷越严重，－30 ℃以下的云主要由冰晶组成。
    en:
      stem: In cloud, in which temperature range is heavier icing commonest?
      options:
        - −30 to −40 °C
        - −2 to −10 °C
        - +5 to +10 °C
      explanation: 'Cloud a little below freezing holds most supercooled water. Colder is not worse: below −30 °C cloud is mostly ice crystals.'
  - id: weather-icing-03
    type: single
    topic: 积冰
    yearTag: 2026
    stem: 较大的过冷水滴沿翼面向后流动并逐渐冻结，形成光滑透明、难以除去的冰层。这是（　）。
    options:
      - 雾凇
      - 明冰
      - 毛冰
    answer: [1]
    explanation: 大水滴冻结慢，铺开后不夹空气，形成坚实的明冰。雾凇由小水滴迅速冻结而成，乳白松脆；毛冰则粗糙而不透明。
    en:
      stem: Large supercooled drops run back over a wing and freeze into a smooth, transparent layer that is hard to remove. What is it?
      options:
        - Rime ice
        - Clear ice
        - Mixed ice
      explanation: Large drops freeze slowly and spread without trapping air, making tough clear ice. Rime is milky and brittle, from small drops freezing at once, and mixed ice is rough and opaque.
  - id: weather-icing-04
    type: single
    topic: 积冰
    yearTag: 2026
    stem: 晴朗的冬夜，露天停放的无人机表面出现一层白色针状冰晶，其成因是（　）。
    options:
      - 水汽在冷表面上直接凝华
      - 高空冰晶飘落后堆积
      - 过冷雨滴落下后冻结
    answer: [0]
    explanation: 机体辐射冷却到0 ℃以下并低于霜点时，水汽直接凝华成霜，不需要云或降水。霜虽薄也会破坏翼面气流，起飞前必须清除。
    en:
      stem: After a clear winter night, a drone left outside is coated in white, needle-like crystals. How did they form?
      options:
        - Vapour turned straight to ice on the cold skin
        - Crystals drifted down from high cloud
        - Supercooled rain fell and froze
      explanation: When the skin cools below the frost point, vapour deposits as frost with no cloud or rain needed. Even thin frost spoils the airflow and must be removed before flight.
  - id: weather-icing-05
    type: multi
    topic: 积冰
    yearTag: 2026
    stem: 固定翼无人机机翼积冰会带来哪些后果？
    options:
      - 最大升力系数减小
      - 临界迎角增大
      - 阻力增大
      - 失速速度增大
    answer: [0, 2, 3]
    explanation: 冰破坏翼型，使气流提前分离，阻力增大、最大升力系数减小，失速速度随之增大。临界迎角是减小的，飞机会更早失速。
    en:
      stem: What does wing ice do to a fixed-wing drone?
      options:
        - Maximum lift coefficient falls
        - Critical angle of attack rises
        - Drag rises
        - Stall speed rises
      explanation: Ice spoils the section and separates the flow early, so drag rises, maximum lift falls and stall speed goes up. The critical angle gets smaller, not larger.
  - id: weather-icing-06
    type: single
    topic: 积冰
    yearTag: 2027
    isScenario: true
    stem: 气温－3 ℃、有轻雾，多旋翼悬停数分钟后电机转速和电流持续上升，振动加大，风和载荷未变。应当（　）。
    options:
      - 反复猛推油门，甩掉冰后继续作业
      - 按电池偏冷处置，继续悬停等待升温
      - 按桨叶积冰处置，就近尽快降落
    answer: [2]
    explanation: 低温高湿下所需转速、电流和振动同时上升，是桨叶积冰的典型征兆，动力余量会很快耗尽。电池偏冷不会引起振动；猛推油门可能使冰不对称脱落，而且还会再结。
    en:
      stem: At −3 °C in mist, a hovering multirotor's rpm, current and vibration keep rising, with wind and load unchanged. What should the pilot do?
      options:
        - Punch the throttle to shed the ice, then carry on
        - Treat it as a cold battery and hover until it warms
        - Treat it as blade icing and land nearby at once
      explanation: Rising rpm, current and vibration in cold, damp air point to blade ice, which soon uses up the thrust margin. A cold battery causes no vibration, and shed ice comes off unevenly and forms again.
  - id: weather-icing-07
    type: single
    topic: 积冰
    yearTag: 2026
    stem: 空速管带有排水孔的无人机在0 ℃以下的湿空气中平飞，油门、姿态、高度和地速都稳定，空速读数却逐渐降到接近零。最可能是（　）。
    options:
      - 进气口被冰堵塞，排水孔畅通
      - 进气口和排水孔都被冰堵塞
      - 只有静压孔被冰堵塞
    answer: [0]
    explanation: 进气口堵塞而排水孔畅通时，管内的总压逐渐泄到与静压相等，空速读数便降到零。两处都堵时压力被封在管内，只堵静压孔时静压也被封住，这两种情况在稳定平飞中读数都不会下降。
    en:
      stem: A drone has a pitot probe with a drain hole. In damp air below 0 °C, power, attitude, height and ground speed are steady, yet indicated airspeed fades almost to zero. What is likeliest?
      options:
        - The inlet is iced and the drain hole is open
        - Both the inlet and the drain hole are iced over
        - Only the static port is iced
      explanation: With the inlet blocked and the drain open, the pressure inside leaks down to static pressure and the reading falls to zero. Blocking both, or only the static port, traps the pressure, so the reading holds in steady level flight.
  - id: weather-icing-08
    type: single
    topic: 积冰
    yearTag: 2026
    stem: 下列天气中，无防冰装置的无人机积冰最快的是（　）。
    options:
      - 气温－18 ℃，正在下干雪
      - 气温－25 ℃，晴朗且干燥
      - 气温－2 ℃，正在下冻雨
    answer: [2]
    explanation: 冻雨是大量的大过冷水滴，能在很短时间内结成明冰。干雪和晴冷空气虽然温度更低，却缺少液态水。
    en:
      stem: In which weather does an unprotected drone collect ice fastest?
      options:
        - Dry snow at −18 °C
        - Clear, dry air at −25 °C
        - Freezing rain at −2 °C
      explanation: Freezing rain is a mass of large supercooled drops and builds clear ice very fast. Dry snow and clear air are colder but lack liquid water.
  - id: weather-icing-09
    type: judge
    topic: 积冰
    yearTag: 2026
    stem: 桨叶上的薄冰对飞行的主要危害，是增加了全机的重量。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 薄冰的重量很小，真正的危害是改变桨叶剖面，使拉力下降、阻力矩增大并引起振动。不能因为冰很轻就继续飞行。
    en:
      stem: The main harm done by thin ice on the blades is the weight it adds to the aircraft.
      options:
        - 'True'
        - 'False'
      explanation: Thin ice weighs very little; the harm is the changed blade section, with less thrust, more torque and vibration. Its lightness is no reason to fly on.
  - id: weather-icing-10
    type: single
    topic: 积冰
    yearTag: 2026
    stem: 穿过同一片过冷云雾时，哪类部位通常最先出现积冰？
    options:
      - 机身侧面等宽而平的部位
      - 机身尾部等背风的部位
      - 桨叶前缘等薄而迎风的部位
    answer: [2]
    explanation: 迎风部位越薄、相对速度越大，水滴越来不及绕开，积冰越快。侧面和背风面面积虽大，却很少被水滴直接撞到。
    en:
      stem: In the same supercooled cloud, which parts usually ice first?
      options:
        - Broad, flat parts such as the fuselage sides
        - Sheltered parts such as the rear fuselage
        - Thin, forward-facing parts such as blade leading edges
      explanation: The thinner and faster a forward-facing part, the less the drops can flow round it. Sides and sheltered areas are large but are seldom struck directly.
