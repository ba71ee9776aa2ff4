id: principles-airflow
chapter: principles
order: 20
title:
  zh: 连续性定理与伯努利定理
  en: Continuity and Bernoulli's theorem
summary:
  zh: 低速气流中，流管变细则流速增大、静压减小，总压不变。
  en: In low-speed flow a narrower tube means more speed and less static pressure, at the same total pressure.
figureId: principles-venturi
body:
  zh: |
    **连续性定理**来自质量守恒：稳定流动时，每秒流过各截面的空气质量相等。低速时，截面积×流速＝常数。

    **伯努利定理**来自能量守恒：静压＋动压＝总压，动压q＝½ρV²。条件是稳定、不可压缩、不计粘性，且与外界没有能量交换。

    | 图中截面 | 流速 | 静压 |
    |---|---|---|
    | P（最粗） | 最小 | 最大 |
    | Q（最细） | 最大 | 最小 |
    | R（居中） | 居中 | 居中 |

    - 空速管测出总压与静压之差，换算成空速。
    - 气流在前缘附近的**驻点**减速为零，静压等于总压。
    - 产生正升力的机翼使气流向下偏转，称为**下洗**。

    **易错点**：细处的空气不是“被挤得压力更大”，而是流得更快、静压更小。
  en: |
    **Continuity** is conservation of mass: in steady flow the same mass passes every section each second. At low speed, area × speed is constant.

    **Bernoulli's theorem** is conservation of energy: static + dynamic = total pressure, with q = ½ρV². It needs steady, incompressible, frictionless flow with no energy added or removed.

    | Section | Speed | Static pressure |
    |---|---|---|
    | P (widest) | lowest | highest |
    | Q (narrowest) | highest | lowest |
    | R | between | between |

    - A pitot-static tube turns total minus static pressure into airspeed.
    - At the **stagnation point** near the leading edge the air stops, and static equals total pressure.
    - A lifting wing turns the air downwards: **downwash**.

    **The trap**: air in a throat is not squeezed to a higher pressure. It speeds up and its static pressure drops.
numbers:
  - label:
      zh: 动压
      en: Dynamic pressure
    value:
      zh: q＝½ρV²
      en: q = ½ρV²
questions:
  - id: principles-airflow-01
    type: single
    topic: 连续性定理
    yearTag: 2026
    stem: 连续性定理是哪条物理规律在流体中的体现？
    options:
      - 质量守恒
      - 动量守恒
      - 能量守恒
    answer: [0]
    explanation: 稳定流动中空气既不堆积也不消失，流入多少就流出多少，这是质量守恒。能量守恒对应的是伯努利定理。
    en:
      stem: Which physical law does the continuity equation express?
      options:
        - Conservation of mass
        - Conservation of momentum
        - Conservation of energy
      explanation: In steady flow air neither builds up nor vanishes, so what enters must leave. Conservation of energy gives Bernoulli's theorem instead.
  - id: principles-airflow-02
    type: single
    topic: 连续性定理
    yearTag: 2026
    stem: 低速气流稳定流过圆管，直径20厘米处流速为5米/秒，直径10厘米处的流速是（　）。
    options:
      - 2.5米/秒
      - 20米/秒
      - 10米/秒
    answer: [1]
    explanation: 流速与截面积成反比，截面积与直径的平方成正比：5×(20÷10)²＝20米/秒。10米/秒是把直径比当成了面积比。
    en:
      stem: Air flows steadily at 5 m/s where a round pipe is 20 cm in diameter. How fast is it where the diameter is 10 cm?
      options:
        - 2.5 m/s
        - 20 m/s
        - 10 m/s
      explanation: 'Speed is inversely proportional to area, which goes with diameter squared: 5 × (20 ÷ 10)² = 20 m/s. The answer 10 m/s mistakes the diameter ratio for the area ratio.'
  - id: principles-airflow-03
    type: judge
    topic: 连续性定理
    yearTag: 2026
    stem: 空气稳定流过一根粗细不均、没有泄漏的管道时，每秒通过细处的空气质量比粗处少。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 各截面的质量流量相等，否则空气会在管内不断堆积。细处面积虽小，流速却相应增大。
    en:
      stem: In steady flow through a leak-free pipe of varying width, less air mass passes a narrow section each second than a wide one.
      options:
        - 'True'
        - 'False'
      explanation: The mass flow is the same at every section, or air would keep piling up. The narrow section makes up for its area with speed.
  - id: principles-airflow-04
    type: single
    topic: 连续性定理
    yearTag: 2026
    stem: 在低速二维翼型的流线图中，某处流线变密，表示该处（　）。
    options:
      - 流管变细，流速增大
      - 气流受阻而减速
      - 空气密度明显增大
    answer: [0]
    explanation: 相邻流线之间的流量不变，间距变小，流速就增大。低速气流的密度基本不变，流线密不等于空气密。
    en:
      stem: In a low-speed, two-dimensional flow picture, what do streamlines drawing closer together show?
      options:
        - A narrower stream tube and faster flow
        - An obstruction and slower flow
        - Air piling up to a markedly higher density
      explanation: 'The flow between two streamlines is constant, so a smaller gap means more speed. Density hardly changes at low speed: dense lines are not dense air.'
  - id: principles-airflow-05
    type: single
    topic: 伯努利定理
    yearTag: 2027
    figureId: principles-venturi
    stem: 如图，低速气流稳定流过水平管道，不计粘性。三个截面的静压由大到小依次是（　）。
    options:
      - Q、R、P
      - P、Q、R
      - P、R、Q
    answer: [2]
    explanation: 截面积P最大、R次之、Q最小，面积越大流速越小、静压越大。静压并非顺流一路下降，气流从Q到R减速时静压会回升。
    en:
      stem: Low-speed air flows steadily through the level duct shown, without friction. Rank the sections from highest to lowest static pressure.
      options:
        - Q, R, P
        - P, Q, R
        - P, R, Q
      explanation: 'P is widest, then R, then Q, and a wider section has slower flow and more static pressure. Pressure does not simply fall downstream: it recovers as the air slows from Q to R.'
  - id: principles-airflow-06
    type: multi
    topic: 伯努利定理
    yearTag: 2026
    stem: 沿一条流线使用“静压＋½ρV²＝常数”，需要满足哪些条件？
    options:
      - 空气密度可视为不变
      - 粘性损失可以忽略
      - 流动不随时间变化
      - 流管各处的截面积相等
    answer: [0, 1, 2]
    explanation: 该式适用于稳定、无粘、不可压缩且没有外界做功的流动。截面积可以变化，定理描述的正是由此引起的动压与静压转换。
    en:
      stem: Which conditions are needed to use “static pressure + ½ρV² = constant” along a streamline?
      options:
        - Density can be taken as constant
        - Viscous losses are negligible
        - The flow does not vary with time
        - The stream tube has the same area throughout
      explanation: 'The equation holds for steady, frictionless, incompressible flow with no work done on it. The area may vary: the resulting exchange of dynamic and static pressure is just what it describes.'
  - id: principles-airflow-07
    type: single
    topic: 伯努利定理
    yearTag: 2026
    stem: 向两张自然下垂、相互平行的纸之间吹气，两张纸互相靠拢。这说明两纸之间（　）。
    options:
      - 动压低于纸的外侧
      - 静压低于纸外侧的大气压
      - 总压低于纸的外侧
    answer: [1]
    explanation: 气流在两纸间的狭窄通道中加速，静压降低，外侧大气把纸压向中间。纸外空气基本静止，动压接近零，中间的动压反而更大。
    en:
      stem: Two sheets of paper hang side by side and move together when air is blown between them. What does this show about the gap?
      options:
        - Its dynamic pressure is below that outside
        - Its static pressure is below the pressure outside
        - Its total pressure is below that outside
      explanation: The air speeds up in the narrow passage and its static pressure falls, so the outside air pushes the sheets in. The outside air is almost still, so dynamic pressure is higher in the gap, not lower.
  - id: principles-airflow-08
    type: single
    topic: 动压与静压
    yearTag: 2026
    stem: 空气密度为1.2千克/立方米，真空速为20米/秒，动压是（　）。
    options:
      - 12帕
      - 480帕
      - 240帕
    answer: [2]
    explanation: 动压＝½ρV²＝0.5×1.2×20²＝240帕。480帕漏乘了½，12帕则忘了把速度平方。
    en:
      stem: What is the dynamic pressure at a true airspeed of 20 m/s in air of density 1.2 kg/m³?
      options:
        - 12 Pa
        - 480 Pa
        - 240 Pa
      explanation: q = ½ρV² = 0.5 × 1.2 × 20² = 240 Pa. Omitting the half gives 480 Pa, and failing to square the speed gives 12 Pa.
  - id: principles-airflow-09
    type: single
    topic: 动压与静压
    yearTag: 2026
    stem: 空速管系统依据哪个量计算指示空速？
    options:
      - 静压随时间的变化率
      - 总压与静压之和
      - 总压与静压之差
    answer: [2]
    explanation: 迎风孔感受总压，侧孔感受静压，两者之差就是动压。静压的变化率反映的是升降速度。
    en:
      stem: From which quantity does a pitot-static system derive indicated airspeed?
      options:
        - The rate of change of static pressure
        - Total pressure plus static pressure
        - Total pressure minus static pressure
      explanation: The forward hole senses total pressure and the side holes static pressure; the difference is dynamic pressure. The rate of change of static pressure gives vertical speed.
  - id: principles-airflow-10
    type: single
    topic: 动压与静压
    yearTag: 2026
    stem: 无人机在高原和海平面以相同的指示空速飞行。在高原时（　）。
    options:
      - 动压相同，真空速较大
      - 动压相同，真空速较小
      - 动压较小，真空速相同
    answer: [0]
    explanation: 指示空速相同就是动压相同。高原空气密度小，要得到同样的½ρV²，真空速必须更大，而不是保持不变。
    en:
      stem: A drone flies at the same indicated airspeed on a high plateau as at sea level. What is true on the plateau?
      options:
        - Same dynamic pressure, higher true airspeed
        - Same dynamic pressure, lower true airspeed
        - Lower dynamic pressure, same true airspeed
      explanation: The same indicated airspeed means the same dynamic pressure. In thinner air the same ½ρV² needs a higher true airspeed, not an equal one.
  - id: principles-airflow-11
    type: single
    topic: 驻点与下洗
    yearTag: 2026
    stem: 在机翼前缘附近的驻点处，气流的状态是（　）。
    options:
      - 流速为零，静压也为零
      - 流速最大，静压最小
      - 流速为零，静压最大
    answer: [2]
    explanation: 气流在驻点受阻停止，动压全部转化为静压，静压等于总压。为零的是动压，不是静压。
    en:
      stem: What is the state of the air at the stagnation point near a wing's leading edge?
      options:
        - Zero speed and zero static pressure
        - Maximum speed and minimum static pressure
        - Zero speed and maximum static pressure
      explanation: The air stops there and all its dynamic pressure becomes static pressure. It is dynamic pressure, not static pressure, that is zero.
  - id: principles-airflow-12
    type: judge
    topic: 驻点与下洗
    yearTag: 2026
    stem: 机翼产生向上的升力时，流过机翼的空气总体上被向下偏转。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 空气向上推机翼，机翼同时向下推空气，形成下洗。下洗和上下表面压力差是同一升力的两种描述，并不矛盾。
    en:
      stem: When a wing produces upward lift, the air passing it is on the whole deflected downwards.
      options:
        - 'True'
        - 'False'
      explanation: As the air pushes the wing up, the wing pushes the air down. Downwash and the pressure difference describe the same lift and are not rival explanations.
