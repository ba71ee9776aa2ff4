id: principles-lift
chapter: principles
order: 40
title:
  zh: 迎角、升力与升力系数
  en: Angle of attack, lift and the lift coefficient
summary:
  zh: 升力与密度、速度的平方、面积和升力系数成正比。
  en: Lift is proportional to density, speed squared, area and the lift coefficient.
figureId: principles-lift-curve
body:
  zh: |
    **迎角**是翼弦与相对气流的夹角，相对气流与飞机相对空气的运动方向相反。

    升力来自上、下表面的压力差，方向**垂直于相对气流**：

    **L＝½ρV²S·CL**

    升力系数CL没有单位，主要由迎角和机翼形状决定。图中曲线上：

    - **P点**：零升迎角。正弯度翼型为负值，对称翼型为0°。
    - **P到Q**：CL先随迎角近似直线增大，再趋于平缓。
    - **Q点**：CL最大，对应临界迎角。
    - **R点**：已失速，CL下降。

    **压力中心**是空气动力合力与翼弦的交点。正弯度翼型在失速前随迎角增大而前移；对称翼型基本不动。

    **易错点**：升力不总是竖直向上；机头抬得高也不等于迎角大。
  en: |
    **Angle of attack** lies between the chord and the relative airflow, which is opposite to the aircraft's motion through the air.

    Lift comes from the pressure difference between the surfaces and acts **at right angles to the relative airflow**:

    **L = ½ρV²S·CL**

    The lift coefficient CL has no unit and depends mainly on angle of attack and wing shape. On the curve:

    - **P**: the zero-lift angle, negative with positive camber and 0° on a symmetrical section.
    - **P to Q**: CL rises almost linearly, then levels off.
    - **Q**: maximum CL, at the critical angle.
    - **R**: stalled, with CL falling.

    The **centre of pressure** is where the total aerodynamic force crosses the chord. With positive camber it moves forward as the angle rises towards the stall; on a symmetrical section it hardly moves.

    **The trap**: lift is not always vertical, and a high nose does not mean a high angle of attack.
numbers:
  - label:
      zh: 升力公式
      en: Lift equation
    value:
      zh: L＝½ρV²S·CL
      en: L = ½ρV²S·CL
questions:
  - id: principles-lift-01
    type: single
    topic: 迎角概念
    yearTag: 2027
    figureId: principles-wing-angles
    stem: 图示机翼在无风条件下沿航迹爬升，哪个角是迎角？
    options:
      - 角①
      - 角③
      - 角②
    answer: [0]
    explanation: 无风时相对气流沿航迹迎面吹来，所以翼弦与航迹之间的角①是迎角。角②是航迹与水平线之间的爬升角，角③是翼弦相对水平线的倾角。
    en:
      stem: The wing shown is climbing along its flight path in still air. Which angle is the angle of attack?
      options:
        - Angle ①
        - Angle ③
        - Angle ②
      explanation: In still air the relative airflow comes straight down the flight path, so angle ①, between chord and path, is the angle of attack. Angle ② is the climb angle, and ③ is the chord's slope to the horizontal.
  - id: principles-lift-02
    type: single
    topic: 迎角概念
    yearTag: 2026
    stem: 无风时，飞机保持机身水平而沿斜线向前下降，相对气流来自（　）。
    options:
      - 正前方
      - 前下方
      - 前上方
    answer: [1]
    explanation: 相对气流与运动方向相反，飞机向前下方运动，气流就从前下方吹来。它取决于航迹，不因机身水平就来自正前方。
    en:
      stem: In still air an aircraft descends along a slope with its fuselage level. Where does the relative airflow come from?
      options:
        - Directly ahead
        - Ahead and below
        - Ahead and above
      explanation: The relative airflow opposes the motion, so moving forward and down brings air from ahead and below. It follows the flight path, not the direction of the fuselage.
  - id: principles-lift-03
    type: single
    topic: 升力产生与影响因素
    yearTag: 2026
    stem: 机翼升力的方向按定义垂直于（　）。
    options:
      - 机翼的翼弦
      - 当地水平面
      - 远前方的相对气流
    answer: [2]
    explanation: 空气动力垂直于来流的分量叫升力，平行于来流的分量叫阻力。爬升、下滑或转弯时，升力都不垂直于水平面。
    en:
      stem: By definition, lift acts at right angles to what?
      options:
        - The wing's chord line
        - The local horizontal
        - The undisturbed relative airflow
      explanation: Lift is the component of aerodynamic force square to the oncoming flow, and drag the component along it. In a climb, glide or turn, lift is not vertical.
  - id: principles-lift-04
    type: single
    topic: 升力产生与影响因素
    yearTag: 2026
    stem: 机翼在空速20米/秒时产生升力80牛。升力系数和空气密度不变，空速增至30米/秒时升力为（　）。
    options:
      - 120牛
      - 270牛
      - 180牛
    answer: [2]
    explanation: 升力与速度的平方成正比：80×(30÷20)²＝180牛。120牛是按速度的一次方计算的。
    en:
      stem: A wing gives 80 N of lift at 20 m/s. With the same lift coefficient and density, what does it give at 30 m/s?
      options:
        - 120 N
        - 270 N
        - 180 N
      explanation: 'Lift varies with speed squared: 80 × (30 ÷ 20)² = 180 N. The answer 120 N scales with speed alone.'
  - id: principles-lift-05
    type: single
    topic: 升力产生与影响因素
    yearTag: 2026
    stem: 常规低速翼型以正常巡航迎角飞行时，升力的大部分来自（　）。
    options:
      - 上表面的压力降低
      - 下表面受气流冲击而增压
      - 机翼排开空气所受的浮力
    answer: [0]
    explanation: 上表面气流加速，静压低于周围大气，这部分“吸力”提供了大部分升力。下表面增压的贡献较小，浮力可以忽略。
    en:
      stem: At a normal cruising angle, where does most of a conventional low-speed aerofoil's lift come from?
      options:
        - Reduced pressure on the upper surface
        - Raised pressure from air striking the lower surface
        - Buoyancy from the air that the wing displaces
      explanation: Air accelerates over the top and its pressure falls below ambient; this suction supplies most of the lift. Pressure underneath adds less, and buoyancy is negligible.
  - id: principles-lift-06
    type: single
    topic: 升力系数
    yearTag: 2027
    figureId: principles-lift-curve
    stem: 根据图中升力系数曲线上P点的位置，可以判断该翼型（　）。
    options:
      - 上下完全对称
      - 具有正弯度
      - 具有负弯度
    answer: [1]
    explanation: P点升力系数为零，对应的迎角为负，迎角0°时已有正升力，这是正弯度翼型的特征。对称翼型的曲线应通过原点。
    en:
      stem: What does the position of point P on this lift curve show about the aerofoil?
      options:
        - It is exactly symmetrical
        - It has positive camber
        - It has negative camber
      explanation: Lift is zero at P, at a negative angle, and already positive at 0°, which marks positive camber. A symmetrical section's curve passes through the origin.
  - id: principles-lift-07
    type: single
    topic: 升力系数
    yearTag: 2026
    stem: 无人机重60牛，机翼面积0.5平方米，在动压200帕下平飞。所需升力系数为（　）。
    options:
      - '1.2'
      - '0.3'
      - '0.6'
    answer: [2]
    explanation: 平飞时升力等于重力，CL＝60÷(200×0.5)＝0.6。动压中已经含有½，再乘一次就会错得1.2。
    en:
      stem: A drone weighing 60 N has 0.5 m² of wing and flies level at a dynamic pressure of 200 Pa. What lift coefficient does it need?
      options:
        - '1.2'
        - '0.3'
        - '0.6'
      explanation: Lift equals weight, so CL = 60 ÷ (200 × 0.5) = 0.6. Dynamic pressure already includes the half; applying it again gives 1.2.
  - id: principles-lift-08
    type: single
    topic: 升力系数
    yearTag: 2026
    stem: 低速飞行时，机翼的升力系数主要取决于（　）。
    options:
      - 空气密度和机翼面积
      - 俯仰角和对地速度
      - 迎角和机翼形状
    answer: [2]
    explanation: 升力系数概括了迎角和翼型等外形因素的影响。密度和面积影响升力的大小，但在公式中单独列出，不包含在系数里。
    en:
      stem: In low-speed flight, what mainly determines a wing's lift coefficient?
      options:
        - Air density and wing area
        - Pitch attitude and ground speed
        - Angle of attack and wing shape
      explanation: The coefficient sums up the effects of angle of attack and shape. Density and area affect lift, but as separate terms in the equation.
  - id: principles-lift-09
    type: single
    topic: 升力系数
    yearTag: 2026
    stem: 飞机重量和构型不变，由大速度平飞转为小速度平飞后，（　）。
    options:
      - 升力系数不变，升力减小
      - 升力系数增大，升力基本不变
      - 升力系数增大，升力也增大
    answer: [1]
    explanation: 平飞时升力仍须等于重力。动压减小后，要增大迎角、提高升力系数来补偿；系数增大不表示升力增大。
    en:
      stem: At the same weight and configuration, an aircraft slows from fast to slow level flight. What has changed?
      options:
        - The lift coefficient is the same and lift is lower
        - The lift coefficient is higher and lift is about the same
        - The lift coefficient and lift are both higher
      explanation: Lift must still equal weight. A higher angle of attack and coefficient make up for the lost dynamic pressure, so the larger coefficient brings no extra lift.
  - id: principles-lift-10
    type: single
    topic: 升力系数
    yearTag: 2026
    stem: 某机翼迎角2°时升力系数为0.40，4°时为0.56。若7°仍在曲线的直线段内，此时升力系数为（　）。
    options:
      - '0.80'
      - '0.98'
      - '1.40'
    answer: [0]
    explanation: 每度增加(0.56－0.40)÷2＝0.08，所以0.56＋3×0.08＝0.80。0.98是按与迎角成正比算的，但这条直线不过原点。
    en:
      stem: A wing's lift coefficient is 0.40 at 2° and 0.56 at 4°. If 7° is still on the straight part of the curve, what is it there?
      options:
        - '0.80'
        - '0.98'
        - '1.40'
      explanation: The slope is (0.56 − 0.40) ÷ 2 = 0.08 per degree, so 0.56 + 3 × 0.08 = 0.80. Simple proportion gives 0.98, but this line misses the origin.
  - id: principles-lift-11
    type: judge
    topic: 升力系数
    yearTag: 2026
    stem: 对称翼型的上、下表面等长，因此在5°迎角下升力系数仍为零。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 有了正迎角，绕流就不再上下对称，对称翼型同样产生升力。升力并不要求上表面比下表面长。
    en:
      stem: A symmetrical aerofoil's surfaces are equally long, so its lift coefficient is still zero at a 5° angle of attack.
      options:
        - 'True'
        - 'False'
      explanation: At a positive angle the flow is no longer symmetrical, and the section lifts. Lift does not need a longer upper surface.
  - id: principles-lift-12
    type: single
    topic: 升力系数
    yearTag: 2026
    stem: 两副平直机翼的翼型相同、展弦比不同。迎角同样增加1°且均未失速时，升力系数的增量（　）。
    options:
      - 大展弦比机翼较大
      - 两副机翼完全相同
      - 小展弦比机翼较大
    answer: [0]
    explanation: 展弦比越大，翼尖涡引起的下洗越弱，有效迎角损失越少，升力曲线就越陡。翼型相同只说明二维特性相同。
    en:
      stem: Two straight wings share an aerofoil but differ in aspect ratio. Below the stall, which gains more lift coefficient from one extra degree?
      options:
        - The wing of higher aspect ratio
        - 'Neither: they gain the same'
        - The wing of lower aspect ratio
      explanation: A higher aspect ratio has weaker downwash and loses less effective angle, so its lift curve is steeper. A shared aerofoil only makes the two-dimensional behaviour equal.
  - id: principles-lift-13
    type: single
    topic: 压力中心
    yearTag: 2026
    stem: 翼型的压力中心是指（　）。
    options:
      - 俯仰力矩系数不随迎角变化的点
      - 空气动力合力作用线与翼弦的交点
      - 翼面上静压最大的点
    answer: [1]
    explanation: 把分布的空气动力合成一个力，其作用线与翼弦的交点就是压力中心。静压最大的点是驻点，力矩系数不随迎角变化的点是焦点。
    en:
      stem: What is an aerofoil's centre of pressure?
      options:
        - The point about which the moment coefficient is constant
        - The point where the total aerodynamic force crosses the chord
        - The point of highest static pressure
      explanation: It is where the distributed forces, summed into one, act on the chord. The highest pressure is at the stagnation point, and the constant-moment point is the aerodynamic centre.
  - id: principles-lift-14
    type: single
    topic: 压力中心
    yearTag: 2026
    stem: 普通正弯度翼型的迎角由2°增大到10°，尚未失速，其压力中心（　）。
    options:
      - 固定在四分之一弦长处
      - 向前缘方向移动
      - 向后缘方向移动
    answer: [1]
    explanation: 迎角增大时，上表面前部的吸力增强，合力作用点前移，失速后才转而后移。基本固定在四分之一弦长处的是焦点。
    en:
      stem: An ordinary cambered aerofoil goes from 2° to 10° without stalling. What does its centre of pressure do?
      options:
        - It stays at the quarter-chord point
        - It moves towards the leading edge
        - It moves towards the trailing edge
      explanation: Suction strengthens near the nose, so the force moves forward, and moves back only after the stall. It is the aerodynamic centre that stays near the quarter chord.
