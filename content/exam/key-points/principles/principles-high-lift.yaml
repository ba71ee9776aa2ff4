id: principles-high-lift
chapter: principles
order: 80
title:
  zh: 襟翼、缝翼、扰流板与地面效应
  en: Flaps, slats, spoilers and ground effect
summary:
  zh: 襟翼增升也增阻，缝翼增大临界迎角，地面效应减小诱导阻力。
  en: Flaps add lift and drag, slats raise the critical angle, and ground effect cuts induced drag.
figureId: principles-flap-curves
body:
  zh: |
    增升有三条途径：增大弯度、增大面积、给附面层补充能量。

    | 装置 | 最大升力系数 | 临界迎角 |
    |---|---|---|
    | 后缘襟翼（图中①） | 增大 | 减小 |
    | 前缘缝翼（图中②） | 增大 | 增大 |
    | 对比：翼面污染（③） | 减小 | 减小 |

    - **简单襟翼**只增大弯度；**开缝襟翼**还推迟分离；**富勒襟翼**还向后滑出、增大面积。
    - 起飞放小角度，少增阻；着陆放大角度，可又慢又陡地进近。低速时要分次收起。
    - **扰流板**减升增阻，单侧升起可辅助滚转。

    **地面效应**：离地约一个翼展以内，下洗和翼尖涡减弱，同迎角下升力增大、诱导阻力减小，越低越明显。

    **易错点**：放襟翼降低的是失速速度，临界迎角并不增大；能在地效中离地不等于能爬升。
  en: |
    There are three ways to add lift: more camber, more area and more energy in the boundary layer.

    | Device | Maximum CL | Critical angle |
    |---|---|---|
    | Trailing-edge flap (①) | higher | lower |
    | Leading-edge slat (②) | higher | higher |
    | Compare: contamination (③) | lower | lower |

    - A **plain flap** adds camber, a **slotted flap** also delays separation, and a **Fowler flap** also slides aft to add area.
    - Use a little flap for take-off and more for a slow, steep approach. At low speed, retract it in stages.
    - **Spoilers** cut lift and add drag; one side alone helps to roll.

    **Ground effect**: within about a wingspan of the ground, downwash and tip vortices weaken. Lift at a given angle rises and induced drag falls, more so lower down.

    **The trap**: flaps lower the stall speed without raising the critical angle, and lifting off in ground effect does not mean you can climb.
numbers:
  - label:
      zh: 地面效应的高度范围
      en: Reach of ground effect
    value:
      zh: 约一个翼展以内
      en: within about one wingspan
questions:
  - id: principles-high-lift-01
    type: single
    topic: 襟翼
    yearTag: 2027
    figureId: principles-flap-curves
    stem: 图中虚线是光洁机翼的升力系数曲线。只放下后缘襟翼后，曲线变为（　）。
    options:
      - 曲线①
      - 曲线②
      - 曲线③
    answer: [0]
    explanation: 襟翼增大弯度，使曲线向左上方移动：同迎角下升力系数更大，临界迎角略减小，即曲线①。沿原曲线向更大迎角延伸的②是前缘缝翼的效果。
    en:
      stem: The dashed line is the clean wing's lift curve. Which curve results from lowering only the trailing-edge flaps?
      options:
        - Curve ①
        - Curve ②
        - Curve ③
      explanation: 'Flaps add camber and move the curve up and left, with more lift at each angle and a slightly lower critical angle: curve ①. Curve ②, extending the original to a higher angle, is the effect of slats.'
  - id: principles-high-lift-02
    type: single
    topic: 襟翼
    yearTag: 2026
    stem: 起飞时襟翼通常只放小角度，原因是放到大角度后（　）。
    options:
      - 升力系数会低于收起时
      - 阻力增加过多，不利于加速和爬升
      - 失速速度会高于收起时
    answer: [1]
    explanation: 小角度襟翼增升多、增阻少，角度再大则主要增加阻力。大角度襟翼的失速速度仍比收起时低，问题出在剩余拉力不足。
    en:
      stem: Why is only a small flap setting normally used for take-off?
      options:
        - A large setting gives less lift than no flap
        - A large setting adds too much drag for acceleration and climb
        - A large setting raises the stall speed
      explanation: The first few degrees add much lift for little drag; further flap adds mostly drag. The stall speed is still lower than when clean, but too little excess thrust remains.
  - id: principles-high-lift-03
    type: multi
    topic: 襟翼
    yearTag: 2026
    stem: 着陆时放下后缘襟翼，可以（　）。
    options:
      - 使机翼到更大的迎角才开始失速
      - 降低失速速度
      - 缩短着陆滑跑距离
      - 在不增速的情况下加大下滑角
    answer: [1, 2, 3]
    explanation: 襟翼提高最大升力系数并增加阻力，使进近更慢、更陡，滑跑更短。后缘襟翼通常使临界迎角略微减小，而不是增大。
    en:
      stem: What does lowering trailing-edge flaps for landing achieve?
      options:
        - A higher angle of attack before the wing stalls
        - A lower stall speed
        - A shorter landing roll
        - A steeper approach without gaining speed
      explanation: Flaps raise maximum lift and add drag, for a slower, steeper approach and a shorter roll. They normally reduce the critical angle slightly.
  - id: principles-high-lift-04
    type: single
    topic: 襟翼
    yearTag: 2026
    stem: 放下时既增大翼型弯度，又明显增大机翼面积的是（　）。
    options:
      - 富勒襟翼
      - 简单襟翼
      - 分裂式襟翼
    answer: [0]
    explanation: 富勒襟翼先沿滑轨后退再下偏，面积和弯度同时增大。简单襟翼和分裂式襟翼只绕铰链下偏，面积基本不变。
    en:
      stem: Which flap both adds camber and markedly increases wing area?
      options:
        - The Fowler flap
        - The plain flap
        - The split flap
      explanation: A Fowler flap slides aft on tracks before drooping, adding area and camber. Plain and split flaps only hinge down.
  - id: principles-high-lift-05
    type: single
    topic: 襟翼
    yearTag: 2026
    stem: 开缝襟翼的缝隙为什么能提高增升效果？
    options:
      - 平衡襟翼上下的压力，减小阻力
      - 引上表面气流到襟翼下方增压
      - 引下表面气流吹过襟翼上方，推迟分离
    answer: [2]
    explanation: 下表面的高压空气经缝隙加速，给襟翼上表面的附面层补充能量。空气不会自行由低压的上表面流向高压的下表面。
    en:
      stem: Why does the gap in a slotted flap improve its lift?
      options:
        - It equalises the pressure across the flap, reducing its drag
        - It ducts air from above under the flap, raising the pressure
        - It blows air from below over the flap, delaying separation
      explanation: High-pressure air accelerates through the slot and re-energises the flap's upper boundary layer. Air would not flow the other way, from low pressure to high.
  - id: principles-high-lift-06
    type: judge
    topic: 襟翼
    yearTag: 2026
    stem: 低速飞行中保持迎角不变而一次收完襟翼，飞机会因升力骤减而下沉。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 收襟翼使升力系数立即减小，而阻力减小带来的增速需要时间。因此应先增速，再分次收起。
    en:
      stem: If the flaps are fully retracted at once at low speed and a constant angle of attack, the aircraft sinks from the sudden loss of lift.
      options:
        - 'True'
        - 'False'
      explanation: The lift coefficient drops at once, while the speed gained from lower drag takes time to build. Accelerate first and retract in stages.
  - id: principles-high-lift-07
    type: single
    topic: 缝翼与增升装置
    yearTag: 2026
    stem: 前缘缝翼的增升作用在哪种状态下最明显？
    options:
      - 接近零升迎角的俯冲
      - 接近原临界迎角的低速飞行
      - 小迎角的高速巡航
    answer: [1]
    explanation: 缝翼靠推迟上表面气流分离来增大临界迎角和最大升力系数。小迎角时气流本来就是附着的，打开缝翼主要是增加阻力。
    en:
      stem: When do leading-edge slats add the most lift?
      options:
        - In a dive near the zero-lift angle
        - In slow flight near the clean wing's critical angle
        - In fast cruise at a small angle of attack
      explanation: Slats work by delaying separation, raising the critical angle and maximum lift. At small angles the flow is attached anyway, so they mainly add drag.
  - id: principles-high-lift-08
    type: single
    topic: 缝翼与增升装置
    yearTag: 2026
    stem: 机翼上表面成排安装的涡流发生器，作用是（　）。
    options:
      - 抵消翼尖涡，减小诱导阻力
      - 保持层流，减小摩擦阻力
      - 给附面层补充能量，推迟分离
    answer: [2]
    explanation: 小涡流把外层高速空气卷入附面层，使其更能抵抗逆压。它会破坏层流并带来少量阻力，而不是保持层流。
    en:
      stem: What does a row of vortex generators on a wing's upper surface do?
      options:
        - It cancels the wing-tip vortices to reduce induced drag
        - It keeps the boundary layer laminar to reduce friction
        - It energises the boundary layer to delay separation
      explanation: The small vortices stir fast outer air into the boundary layer so that it resists rising pressure. They disturb laminar flow and cost a little drag.
  - id: principles-high-lift-09
    type: single
    topic: 扰流板
    yearTag: 2026
    stem: 飞机接地后同时升起两侧扰流板，刹车效果会变好，因为（　）。
    options:
      - 气流被导向机轮，使刹车冷却
      - 升力减小，机轮对地面的压力增大
      - 升力增大，机轮承受的载荷减小
    answer: [1]
    explanation: 扰流板破坏上表面气流，卸掉升力，重量压到机轮上，可用摩擦力增大。机轮载荷若减小，反而容易打滑。
    en:
      stem: Why do the wheel brakes work better once the spoilers are raised after touchdown?
      options:
        - Air is directed at the wheels and cools the brakes
        - Lift falls, so the wheels press harder on the ground
        - Lift rises, so the wheels carry less load
      explanation: Spoilers dump lift and put the weight on the wheels, increasing the available friction. Less load on the wheels would make them skid sooner.
  - id: principles-high-lift-10
    type: single
    topic: 扰流板
    yearTag: 2026
    stem: 平飞中只升起右翼的扰流板，飞机将（　）。
    options:
      - 向左滚转，并有右偏航趋势
      - 向右滚转，并有左偏航趋势
      - 向右滚转，并有右偏航趋势
    answer: [2]
    explanation: 右翼升力减小而下沉，阻力增大又把机头拉向右侧。向右滚转却向左偏航是副翼的逆偏转，扰流板没有这一缺点。
    en:
      stem: In level flight only the right wing's spoiler is raised. What does the aircraft do?
      options:
        - It rolls left and tends to yaw right
        - It rolls right and tends to yaw left
        - It rolls right and tends to yaw right
      explanation: The right wing loses lift and drops, and its extra drag pulls the nose right. Rolling right while yawing left is the adverse yaw of ailerons, which spoilers avoid.
  - id: principles-high-lift-11
    type: single
    topic: 地面效应
    yearTag: 2026
    stem: 飞机着陆时在贴近跑道处“飘”得较远，地面效应在其中的作用是（　）。
    options:
      - 压薄附面层，减小摩擦阻力
      - 增强下洗，增大机翼的升力
      - 削弱下洗，减小诱导阻力
    answer: [2]
    explanation: 地面限制了翼尖涡和下洗，诱导阻力减小、有效迎角增大，飞机减速慢而不易接地。升力增大源于下洗减弱，而不是增强。
    en:
      stem: An aircraft floats a long way just above the runway. What part does ground effect play?
      options:
        - It thins the boundary layer and cuts skin friction
        - It strengthens downwash and adds to the lift
        - It weakens downwash and cuts induced drag
      explanation: The ground restricts the tip vortices and downwash, so induced drag falls and the effective angle rises. The extra lift comes from weaker downwash, not stronger.
  - id: principles-high-lift-12
    type: single
    topic: 地面效应
    yearTag: 2026
    stem: 三架外形相似的无人机，机翼离地高度都是1米，哪一架受地面效应的影响最大？
    options:
      - 翼展5米的
      - 翼展1米的
      - 翼展0.5米的
    answer: [0]
    explanation: 地面效应取决于离地高度与翼展之比，比值越小越强，翼展5米时比值仅0.2。高度等于一个翼展时，效应已很微弱。
    en:
      stem: Three drones of similar shape fly with their wings 1 m above the ground. Which feels ground effect most?
      options:
        - The one with a 5 m span
        - The one with a 1 m span
        - The one with a 0.5 m span
      explanation: Ground effect depends on height divided by span and grows as that ratio shrinks; with a 5 m span it is only 0.2. At a height of one span the effect is already slight.
  - id: principles-high-lift-13
    type: single
    topic: 地面效应
    yearTag: 2026
    stem: 重载飞机以偏小的速度勉强离地，爬出地面效应区时最可能（　）。
    options:
      - 阻力增大，爬升无力甚至下沉
      - 升力增大，爬升率自行提高
      - 阻力减小，空速迅速增大
    answer: [0]
    explanation: 离开地效后下洗恢复，诱导阻力增大，同迎角的升力减小。离地并不会使气动阻力变小，应先加速到规定速度再爬升。
    en:
      stem: A heavy aircraft is hauled off the ground too slowly. What is most likely as it climbs out of ground effect?
      options:
        - Drag rises, and it barely climbs or even sinks
        - Lift rises, and it climbs faster by itself
        - Drag falls, and it accelerates quickly
      explanation: Downwash returns, so induced drag rises and lift at the same angle falls. Leaving the ground behind does not reduce drag; reach the proper speed before climbing.
