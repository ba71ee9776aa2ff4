id: weather-air-masses-fronts
chapter: weather
order: 60
title:
  zh: 气团与锋面
  en: Air masses and fronts
summary:
  zh: 哪个气团推着锋面走，就叫什么锋；冷锋多大风阵雨，暖锋多锋前连续降水。
  en: 'A front is named after the advancing air: cold fronts bring squalls and showers, warm fronts steady rain ahead of them.'
figureId: weather-front-sections
body:
  zh: |
    **气团** 是温度、湿度在水平方向比较均匀的大范围空气，形成于广阔而均一的地表，移到别处会逐渐 **变性**。

    - 冷气团比所经地面冷，下部受热而不稳定，多阵风、积云。
    - 暖气团比所经地面暖，下部冷却而稳定，多层云、雾。

    **锋面** 是冷暖气团的交界面，随高度向冷气团一侧倾斜，暖空气在上。

    | 锋 | 符号 | 天气 |
    |---|---|---|
    | 冷锋 | 三角 | 大风、阵雨，过后降温升压 |
    | 暖锋 | 半圆 | 锋前连续降水 |
    | 准静止锋 | 两者分居两侧 | 持续阴雨 |

    冷、暖锋的符号画在前进一侧。冷锋追上暖锋形成锢囚锋。

    **易错**：冷、暖是相对而言的，没有固定的温度界限。
  en: |
    An **air mass** is a large body of air with fairly uniform temperature and humidity at each level. It forms over a wide, uniform surface and is **modified** as it moves away.

    - A cold air mass is colder than the ground it crosses. Heated from below, it is unstable, with gusts and cumulus.
    - A warm air mass is cooled from below. It is stable, with stratus and fog.

    A **front** is the boundary between them. It slopes up over the cold air.

    | Front | Symbol | Weather |
    |---|---|---|
    | Cold | Triangles | Squalls and showers, then colder with rising pressure |
    | Warm | Semicircles | Steady rain ahead |
    | Stationary | Both, on opposite sides | Days of cloud and rain |

    Symbols point the way a cold or warm front moves. A cold front that catches a warm front forms an occlusion.

    **Trap**: cold and warm are relative; no fixed temperature divides them.
questions:
  - id: weather-air-masses-fronts-01
    type: single
    topic: 气团
    yearTag: 2026
    stem: 同一气团内部最显著的特点是（　）。
    options:
      - 风向和风速在一天之中保持不变
      - 温度和湿度在水平方向上比较均匀
      - 温度和气压在垂直方向比较均匀
    answer: [1]
    explanation: 气团是在成百上千千米范围内，温度、湿度等水平分布较均匀的空气。在垂直方向上，气温和气压仍随高度明显变化。
    en:
      stem: What is the defining feature of a single air mass?
      options:
        - Wind direction and speed stay the same all day
        - Temperature and humidity vary little horizontally
        - Temperature and pressure vary little with height
      explanation: An air mass has much the same temperature and humidity across hundreds or thousands of kilometres. Temperature and pressure still change markedly with height.
  - id: weather-air-masses-fronts-02
    type: single
    topic: 气团
    yearTag: 2026
    stem: 下列地区中，最适合成为气团源地的是（　）。
    options:
      - 冷暖空气交汇的平原
      - 海陆交错的多风海岸
      - 受稳定高压控制的广阔洋面
    answer: [2]
    explanation: 形成气团需要大范围性质均一的地表，以及让空气长时间停留的环流。海陆交错或冷暖空气频繁交汇处，空气难以获得均匀的性质。
    en:
      stem: Which makes the best source region for an air mass?
      options:
        - A plain where air streams meet
        - A broken coast with strong winds
        - A wide ocean under settled high pressure
      explanation: Air must linger over a large, uniform surface to take on its properties. A broken coast or a meeting place of air streams never lets it become uniform.
  - id: weather-air-masses-fronts-03
    type: single
    topic: 气团
    yearTag: 2026
    stem: 干冷的大陆气团移到温暖海面后，低层逐渐变暖变湿，这一过程称为（　）。
    options:
      - 气团变性
      - 锋面锢囚
      - 绝热增温
    answer: [0]
    explanation: 气团离开源地后与新的地表交换热量和水汽，性质随之改变，叫作变性。绝热增温是空气下沉压缩造成的，不与外界交换热量。
    en:
      stem: Cold, dry continental air moves over a warm sea and its lower layers grow warmer and moister. What is this called?
      options:
        - Air mass modification
        - Frontal occlusion
        - Adiabatic warming
      explanation: An air mass is modified as it exchanges heat and moisture with a new surface. Adiabatic warming comes from compression, with no heat exchanged.
  - id: weather-air-masses-fronts-04
    type: single
    topic: 气团
    yearTag: 2026
    stem: 冷气团移到较暖的地表上空，白天的飞行条件通常是（　）。
    options:
      - 低空有颠簸，能见度较好
      - 气流较平稳，多层云和毛毛雨
      - 气流较平稳，能见度较差
    answer: [0]
    explanation: 冷气团下部受热后变得不稳定，对流带来颠簸，也把烟尘带走。平稳、多层云、能见度差是暖气团移到冷地表的特点。
    en:
      stem: A cold air mass moves over warmer ground. What are daytime flying conditions usually like?
      options:
        - Bumpy low down, with good visibility
        - Smooth, with much stratus and drizzle
        - Smooth, with rather poor visibility
      explanation: Heating from below makes it unstable, and convection brings bumps while clearing haze. Smooth, murky air with stratus is typical of warm air over cold ground.
  - id: weather-air-masses-fronts-05
    type: single
    topic: 气团
    yearTag: 2026
    stem: 冬季使我国北方大部分地区寒冷干燥的气团主要是（　）。
    options:
      - 热带大陆气团
      - 极地大陆气团
      - 极地海洋气团
    answer: [1]
    explanation: 源于西伯利亚和蒙古的极地大陆气团既冷又干，是我国冬季的主要气团。极地海洋气团虽冷，但比较潮湿。
    en:
      stem: Which air mass makes most of northern China cold and dry in winter?
      options:
        - Tropical continental
        - Polar continental
        - Polar maritime
      explanation: Polar continental air from Siberia and Mongolia is both cold and dry, and dominates China's winter. Polar maritime air is cold too, but moist.
  - id: weather-air-masses-fronts-06
    type: judge
    topic: 气团
    yearTag: 2026
    stem: 气象上以0 ℃为界区分冷气团和暖气团。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 冷、暖是与所经地表或相邻气团比较而言的，没有固定界限。夏季20 ℃的气团移到更热的地面上，也是冷气团。
    en:
      stem: Meteorologists use 0 °C as the dividing line between cold and warm air masses.
      options:
        - 'True'
        - 'False'
      explanation: Cold and warm are relative to the surface or the neighbouring air mass. In summer, air at 20 °C moving over hotter ground is a cold air mass.
  - id: weather-air-masses-fronts-07
    type: single
    topic: 锋面
    yearTag: 2026
    stem: 锋面附近冷、暖空气在空间上怎样分布？
    options:
      - 交界面倾斜，冷空气在上
      - 交界面垂直，两者左右并列
      - 交界面倾斜，暖空气在上
    answer: [2]
    explanation: 冷空气密度大，像楔子一样插在暖空气下面，冷锋、暖锋都是如此。不能因为“高处冷”就认为冷气团在上。
    en:
      stem: How are warm and cold air arranged at a front?
      options:
        - The boundary slopes, with cold air on top
        - The boundary is vertical, with one on each side
        - The boundary slopes, with warm air on top
      explanation: Dense cold air lies as a wedge beneath the warm air at both cold and warm fronts. That air is colder aloft does not put the cold air mass on top.
  - id: weather-air-masses-fronts-08
    type: single
    topic: 锋面
    yearTag: 2026
    stem: 初夏江淮地区冷暖气团势均力敌，阴雨持续多日。造成这种天气的通常是（　）。
    options:
      - 急行冷锋
      - 大陆冷高压
      - 准静止锋
    answer: [2]
    explanation: 两个气团势力相当时锋面很少移动，雨带长时间停留，梅雨即是一例。急行冷锋的天气虽剧烈，但很快过境。
    en:
      stem: In early summer, evenly matched air masses give the Yangtze–Huai region days of cloud and rain. What is usually responsible?
      options:
        - A fast-moving cold front
        - A cold continental high
        - A quasi-stationary front
      explanation: With neither air mass winning, the front and its rain belt hardly move, as in the plum rains. A fast cold front is violent but soon passes.
  - id: weather-air-masses-fronts-09
    type: single
    topic: 锋面
    yearTag: 2026
    stem: 冷锋追上前方的暖锋，把其间的暖空气抬离地面，形成的是（　）。
    options:
      - 副冷锋
      - 准静止锋
      - 锢囚锋
    answer: [2]
    explanation: 两条锋合并、暖空气被抬到高空，称为锢囚锋，兼有两种锋的云雨。准静止锋是冷暖气团相持，并不是两条锋合并。
    en:
      stem: A cold front catches a warm front and lifts the warm air off the ground. What forms?
      options:
        - A secondary cold front
        - A stationary front
        - An occluded front
      explanation: The merged fronts with warm air held aloft are an occlusion, with the cloud and rain of both. A stationary front is a stand-off between two air masses, not a merger.
  - id: weather-air-masses-fronts-10
    type: single
    topic: 锋面
    yearTag: 2027
    figureId: weather-front-map
    stem: 图中锋的类型和移动方向是（　）。
    options:
      - 冷锋，向西北移动
      - 冷锋，向东南移动
      - 暖锋，向东南移动
    answer: [1]
    explanation: 三角表示冷锋，尖端指向移动方向，图中指向东南。暖锋用半圆表示；西北是冷空气的来向。
    en:
      stem: What type of front is shown, and which way is it moving?
      options:
        - Cold, moving north-west
        - Cold, moving south-east
        - Warm, moving south-east
      explanation: Triangles mark a cold front and point the way it moves, here south-east. A warm front has semicircles, and north-west is where the cold air comes from.
  - id: weather-air-masses-fronts-11
    type: single
    topic: 冷锋与暖锋
    yearTag: 2027
    figureId: weather-front-map
    stem: 图中锋面保持移向和移速不变。P、Q、R三个作业点中，接下来最先经历锋面过境的是（　）。
    options:
      - Q点
      - P点
      - R点
    answer: [0]
    explanation: 锋面朝三角所指的一侧移动，Q点在锋前且比R点近，应最先防范大风和风向突变。P点离锋线虽近，但锋面已经过境。
    en:
      stem: The front shown keeps its speed and direction. Which work site will it pass next?
      options:
        - Site Q
        - Site P
        - Site R
      explanation: The front moves the way its triangles point, and Q is ahead of it and nearer than R, so Q gets the squall first. P is close to the line, but the front has already passed it.
  - id: weather-air-masses-fronts-12
    type: single
    topic: 冷锋与暖锋
    yearTag: 2026
    stem: 典型暖锋的降水有什么特点？
    options:
      - 多在锋前，范围宽，呈连续性
      - 紧贴锋线，范围窄，呈阵性
      - 多在锋后，范围宽，呈连续性
    answer: [0]
    explanation: 暖空气沿平缓的锋面爬到前方冷空气之上，在锋前形成宽广的层状云和连续降水。狭窄的阵性降水是急行冷锋的特点。
    en:
      stem: What is the rain at a typical warm front like?
      options:
        - Mostly ahead of it, widespread and steady
        - Along the line, narrow and showery
        - Mostly behind it, widespread and steady
      explanation: Warm air slides up a shallow slope over the cold air ahead, giving a wide belt of layered cloud and steady rain there. A narrow band of showers belongs to a fast cold front.
  - id: weather-air-masses-fronts-13
    type: multi
    topic: 冷锋与暖锋
    yearTag: 2026
    stem: 冷锋经过我国北方某地后，当地通常出现哪些变化？
    options:
      - 气压上升
      - 露点明显升高
      - 气温下降
      - 转为偏北风
    answer: [0, 2, 3]
    explanation: 冷锋过后当地被干冷、密度大的气团控制，降温、升压并转偏北风。空气变干，露点是下降而不是升高。
    en:
      stem: What usually follows the passage of a cold front in northern China?
      options:
        - The pressure rises
        - The dew point rises sharply
        - The temperature falls
        - The wind turns northerly
      explanation: Cold, dry, dense air takes over, so temperature falls, pressure rises and the wind turns northerly. Drier air lowers the dew point.
  - id: weather-air-masses-fronts-14
    type: single
    topic: 冷锋与暖锋
    yearTag: 2026
    stem: 夏季，快速移动的冷锋推进到潮湿且不稳定的暖空气中，锋线附近最应防范（　）。
    options:
      - 静风下的大片浓雾
      - 成排的雷暴和强阵风
      - 持续数日的毛毛雨
    answer: [1]
    explanation: 急行冷锋猛烈抬升不稳定的暖湿空气，常沿锋线形成积雨云带。层云、毛毛雨和雾出现在层结稳定的空气中。
    en:
      stem: In summer a fast cold front drives into moist, unstable warm air. What is the main hazard near the line?
      options:
        - Widespread thick fog in calm air
        - A line of thunderstorms and squalls
        - Several days of drizzle
      explanation: A fast cold front heaves unstable, moist air upwards into a band of cumulonimbus. Stratus, drizzle and fog need stable air.
