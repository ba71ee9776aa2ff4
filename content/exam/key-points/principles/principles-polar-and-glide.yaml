id: principles-polar-and-glide
chapter: principles
order: 70
title:
  zh: 升阻比、极曲线与下滑
  en: Lift-to-drag ratio, the polar and gliding
summary:
  zh: 静风中的滑翔比等于升阻比，以有利迎角下滑最远。
  en: In still air the glide ratio equals L/D, and the best-L/D angle glides furthest.
figureId: principles-polar
body:
  zh: |
    **升阻比** K＝CL÷CD，表示气动效率。K最大时的迎角叫**有利迎角**，对应的速度叫有利速度。

    **极曲线**以阻力系数为横轴、升力系数为纵轴，每个点对应一个迎角：

    - **P**（最左点）：阻力系数最小。
    - **Q**（过原点的切线的切点）：升阻比最大。
    - **R**（最高点）：临界迎角。

    无动力稳定下滑时，重力沿航迹的分力平衡阻力。静风中**滑翔距离＝高度×升阻比**。

    - 重量增加：最远距离基本不变，但要飞得更快。
    - 逆风：对地距离缩短，宜略增速。
    - 要留空最久：用比有利速度小的最小下沉速度。

    **易错点**：已在有利速度时再拉杆“抻远”，只会滑得更近。
  en: |
    The **lift-to-drag ratio**, L/D = CL ÷ CD, measures aerodynamic efficiency. It peaks at one angle of attack, which gives the best-glide speed.

    The **polar** plots lift coefficient against drag coefficient; each point is one angle of attack:

    - **P** (leftmost): minimum drag coefficient.
    - **Q** (tangent from the origin): best L/D.
    - **R** (highest): the critical angle.

    In a steady glide, the component of weight along the path balances drag. In still air, **distance = height × L/D**.

    - More weight: about the same distance, at a higher speed.
    - Headwind: less ground covered; fly a little faster.
    - Longest time aloft: fly at minimum-sink speed, below best-glide speed.

    **The trap**: pulling back from best-glide speed to stretch the glide only shortens it.
numbers:
  - label:
      zh: 静风滑翔距离
      en: Still-air glide distance
    value:
      zh: 高度×升阻比
      en: height × L/D
questions:
  - id: principles-polar-and-glide-01
    type: single
    topic: 升阻比与极曲线
    yearTag: 2027
    figureId: principles-polar-points
    stem: 图示极曲线上，升阻比最大的是哪一点？
    options:
      - Q点
      - P点
      - R点
    answer: [2]
    explanation: 原点到曲线上某点连线的斜率就是升阻比，在切点R处斜率最大。Q点只是升力系数最大，P点只是阻力系数最小。
    en:
      stem: At which point on the polar shown is the lift-to-drag ratio greatest?
      options:
        - Point Q
        - Point P
        - Point R
      explanation: The slope of a line from the origin to the curve is L/D, and it is steepest at the tangent point R. Point Q merely has the most lift, and P the least drag.
  - id: principles-polar-and-glide-02
    type: single
    topic: 升阻比与极曲线
    yearTag: 2027
    figureId: principles-polar
    stem: 飞机的状态沿图示极曲线由Q点移向R点，这一过程中（　）。
    options:
      - 迎角增大，升阻比也增大
      - 迎角减小，升阻比也减小
      - 迎角增大，升阻比减小
    answer: [2]
    explanation: 由Q到R升力系数增至最大，说明迎角在增大。但阻力系数按比例增长得更快，所以升力系数虽大，升阻比却下降。
    en:
      stem: An aircraft moves along the polar shown from Q to R. What happens?
      options:
        - Angle of attack and L/D both increase
        - Angle of attack and L/D both decrease
        - Angle of attack rises and L/D falls
      explanation: The lift coefficient climbs to its peak, so the angle is rising. Drag grows proportionally faster, so L/D falls despite the extra lift.
  - id: principles-polar-and-glide-03
    type: single
    topic: 升阻比与极曲线
    yearTag: 2026
    stem: 一架重180牛的无人机以升阻比12匀速平飞，所需拉力为（　）。
    options:
      - 15牛
      - 180牛
      - 2160牛
    answer: [0]
    explanation: 平飞时升力等于重力、拉力等于阻力，拉力＝180÷12＝15牛。重量由机翼承担，拉力不必等于180牛。
    en:
      stem: A drone weighing 180 N flies straight and level at a lift-to-drag ratio of 12. How much thrust does it need?
      options:
        - 15 N
        - 180 N
        - 2,160 N
      explanation: Lift equals weight and thrust equals drag, so thrust = 180 ÷ 12 = 15 N. The wing carries the weight, so thrust need not be 180 N.
  - id: principles-polar-and-glide-04
    type: single
    topic: 升阻比与极曲线
    yearTag: 2026
    stem: 加挂一个只增加废阻力的吊舱后，以阻力系数为横轴的全机极曲线将（　）。
    options:
      - 右移，最大升阻比减小
      - 右移，最大升阻比保持不变
      - 下移，最大升力系数减小
    answer: [0]
    explanation: 每个升力系数对应的阻力系数都增大，曲线向右平移。过原点的切线随之变平，最大升阻比不可能保持不变。
    en:
      stem: A pod adds only parasite drag. With drag coefficient on the horizontal axis, how does the aircraft's polar change?
      options:
        - It shifts right and the best L/D falls
        - It shifts right and the best L/D is unchanged
        - It shifts down and the maximum lift coefficient falls
      explanation: Every lift coefficient now comes with more drag, so the curve moves right. The tangent from the origin flattens, so the best L/D cannot stay the same.
  - id: principles-polar-and-glide-05
    type: judge
    topic: 升阻比与极曲线
    yearTag: 2026
    stem: 重量和构型一定的飞机，以最大升阻比对应的速度平飞时总阻力最小。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 平飞阻力＝重力÷升阻比，升阻比最大时阻力最小。阻力系数最小的状态对应很高的速度，阻力本身并不最小。
    en:
      stem: At a given weight and configuration, total drag in level flight is least at the speed for best L/D.
      options:
        - 'True'
        - 'False'
      explanation: In level flight drag = weight ÷ L/D, so it is least at best L/D. The minimum drag coefficient goes with a high speed, where the drag itself is not least.
  - id: principles-polar-and-glide-06
    type: single
    topic: 下滑性能
    yearTag: 2026
    stem: 无人机在平地上空150米处停车，以升阻比14静风滑翔。下降到50米高度时，前进的水平距离约为（　）。
    options:
      - 700米
      - 1400米
      - 2100米
    answer: [1]
    explanation: 水平距离＝损失的高度×升阻比＝(150－50)×14＝1400米。2100米是一直滑到地面的距离。
    en:
      stem: A drone loses power 150 m above flat ground and glides in still air at an L/D of 14. How far has it travelled on reaching 50 m?
      options:
        - 700 m
        - 1,400 m
        - 2,100 m
      explanation: Distance = height lost × L/D = (150 − 50) × 14 = 1,400 m. The figure 2,100 m is for gliding right down to the ground.
  - id: principles-polar-and-glide-07
    type: single
    topic: 下滑性能
    yearTag: 2026
    stem: 同一架飞机增加机内载重后，仍以有利迎角从同一高度静风滑翔，则（　）。
    options:
      - 距离明显缩短，速度不变
      - 距离基本不变，速度增大
      - 距离明显增加，速度也增大
    answer: [1]
    explanation: 下滑角只由升阻比决定，与重量基本无关。较重的飞机沿同一条下滑线飞得更快，缩短的是时间而不是距离。
    en:
      stem: With more internal load, an aircraft glides from the same height in still air, again at its best-L/D angle. What is the result?
      options:
        - A much shorter distance, at the same speed
        - About the same distance, at a higher speed
        - A much longer distance, at a higher speed
      explanation: The glide angle depends on L/D, not on weight. The heavier aircraft follows the same slope faster, so it loses time aloft, not distance.
  - id: principles-polar-and-glide-08
    type: single
    topic: 下滑性能
    yearTag: 2027
    isScenario: true
    stem: 无风，停车的无人机正以最佳滑翔速度下滑，操控员判断它到不了跑道，近处有一片无人的平整草地。应当（　）。
    options:
      - 放下全部襟翼，借增升飞到跑道
      - 保持速度，改向草地迫降
      - 拉杆减速，把下滑线抻到跑道
    answer: [1]
    explanation: 最佳滑翔速度已经给出最远距离，应及早改选够得着的场地。拉杆减速或放全襟翼都会降低升阻比，落点更近，拉杆还可能失速。
    en:
      stem: In calm air a powerless drone is at best-glide speed and will not reach the runway. An empty, level field lies nearer. What should the pilot do?
      options:
        - Lower full flap and use the lift to reach the runway
        - Hold the speed and land in the field
        - Raise the nose to stretch the glide to the runway
      explanation: Best-glide speed already gives the greatest distance, so choose a reachable site early. Slowing or using full flap lowers L/D and shortens the glide, and slowing risks a stall.
  - id: principles-polar-and-glide-09
    type: single
    topic: 下滑性能
    yearTag: 2026
    stem: 以同样的空速和构型滑翔，与静风相比，在稳定的水平逆风中（　）。
    options:
      - 下沉率减小，对地下滑角变缓
      - 下沉率增大，对地下滑角不变
      - 下沉率不变，对地下滑角变陡
    answer: [2]
    explanation: 稳定的风不改变飞机相对空气的运动，下沉率不变。逆风使地速减小，同样时间内前进得更少；它不会额外“托起”飞机。
    en:
      stem: At the same airspeed and configuration, how does a glide into a steady horizontal headwind compare with one in still air?
      options:
        - The sink rate is lower and the path is shallower
        - The sink rate is higher and the path is unchanged
        - The sink rate is the same and the path over the ground is steeper
      explanation: A steady wind does not alter motion through the air, so the sink rate holds. Ground speed is lower, so less ground is covered; the wind gives no extra lift.
  - id: principles-polar-and-glide-10
    type: single
    topic: 下滑性能
    yearTag: 2026
    stem: 无动力飞机要在静止空气中留空时间最长，应采用的速度（　）。
    options:
      - 略高于最佳滑翔速度
      - 介于失速速度与最佳滑翔速度之间
      - 恰好等于最佳滑翔速度
    answer: [1]
    explanation: 留空最久要求下沉率最小，最小下沉速度比最佳滑翔速度小。最佳滑翔速度得到的是最远距离，而不是最长时间。
    en:
      stem: Which speed keeps a gliding aircraft aloft longest in still air?
      options:
        - One a little above best-glide speed
        - One between the stall speed and best-glide speed
        - Exactly the best-glide speed
      explanation: The longest time needs the lowest sink rate, which comes below best-glide speed. Best-glide speed gives the greatest distance, not the greatest time.
  - id: principles-polar-and-glide-11
    type: single
    topic: 下滑性能
    yearTag: 2026
    stem: 飞机无动力匀速直线下滑时，与阻力相平衡的是（　）。
    options:
      - 重力沿航迹方向的分力
      - 升力沿航迹方向的分力
      - 停车前积累下来的惯性力
    answer: [0]
    explanation: 航迹向下倾斜，重力沿航迹的分力起到拉力的作用。升力垂直于相对气流，沿这一方向没有分力。
    en:
      stem: In a steady, straight, unpowered glide, what balances drag?
      options:
        - The component of weight along the flight path
        - The component of lift along the flight path
        - The momentum stored up before the engine stopped
      explanation: The path slopes down, so part of the weight does the job of thrust. Lift is square to the relative airflow and has no component along it.
