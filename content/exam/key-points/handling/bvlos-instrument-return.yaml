id: bvlos-instrument-return
chapter: handling
order: 500
levels: [bvlos, instructor]
title:
  zh: 只靠仪表返航
  en: Returning on instruments alone
summary:
  zh: 先稳住姿态和高度，再沿较小的角度转向起飞点的方向，并不断扫视仪表。
  en: Steady attitude and height, turn the short way towards home and keep scanning the instruments.
body:
  zh: |
    位置信息丢失后，靠 **最后已知位置、航向、速度和时间** 推算返航。

    1. 稳住姿态和高度。
    2. 返航航向＝无人机相对起飞点的方位 **±180°**。
    3. 沿角度较小的一侧转弯：右转读数增大，左转读数减小。
    4. 以姿态为中心，循环扫视航向、高度和速度。
    5. 有侧风时，机头向 **来风一侧** 修正。

    **姿态仪** 上飞机符号固定，地平线在动。符号在天空一侧是抬头；哪一侧机翼偏向地面，就是向哪一侧倾斜。

    姿态模式不保持位置，松杆后仍会随风漂移。

    **易错**：返航航向是位置方位的反方向，不是当前机头方向的反方向。
  en: |
    With position lost, work out the return from the **last known position, heading, speed and time**.

    1. Steady the attitude and height.
    2. Heading home = the aircraft's bearing from take-off **± 180°**.
    3. Turn the shorter way: right increases the reading and left decreases it.
    4. Scan from attitude to heading, height and speed, and back.
    5. In a crosswind, point the nose **towards the wind**.

    On an **attitude indicator** the aircraft symbol is fixed and the horizon moves. A symbol in the sky means nose up, and the wing that dips towards the ground shows the direction of bank.

    Attitude mode does not hold position, so the aircraft drifts with the wind when the sticks are centred.

    **Trap**: the way home is the reciprocal of the aircraft's bearing, not of its present heading.
questions:
  - id: bvlos-instrument-return-01
    type: single
    topic: 仪表返航
    yearTag: 2027
    figureId: handling-bvlos-attitude
    stem: 图示姿态仪的飞机符号固定、地平线随姿态转动。无人机此时的姿态是（　）。
    options:
      - 抬头，向左倾斜
      - 低头，向右倾斜
      - 抬头，向右倾斜
    answer: [2]
    explanation: 飞机符号的中心在天空一侧，是抬头；右翼伸向地面，是右倾。地平线的转动方向与飞机相反，把它当作机翼就会错判为左倾。
    en:
      stem: On this attitude indicator the aircraft symbol is fixed and the horizon moves. What is the drone's attitude?
      options:
        - Nose up, banked left
        - Nose down, banked right
        - Nose up, banked right
      explanation: The symbol's centre is in the sky, so the nose is up, and its right wing dips towards the ground. The horizon tilts the opposite way to the aircraft, and reading it as the wings suggests left bank.
  - id: bvlos-instrument-return-03
    type: single
    topic: 仪表返航
    yearTag: 2027
    figureId: handling-bvlos-telemetry
    stem: 固定翼无人机直线返航，航迹与航向一致。根据图中的仪表数据，它正在（　）。
    options:
      - 逆风爬升
      - 逆风下降
      - 顺风下降
    answer: [1]
    explanation: 地速16米/秒小于真空速22米/秒，说明是逆风；升降速度为负，说明在下降。顺风时地速应大于空速。
    en:
      stem: A fixed-wing drone is returning with its track equal to its heading. What do the readings show it doing?
      options:
        - Climbing into a headwind
        - Descending into a headwind
        - Descending with a tailwind
      explanation: Ground speed of 16 m/s is below the true airspeed of 22 m/s, so there is a headwind, and the negative vertical speed means descent. A tailwind would make ground speed the greater.
  - id: bvlos-instrument-return-04
    type: single
    topic: 仪表返航
    yearTag: 2026
    stem: 位置显示消失时，无人机在起飞点的西北方，机头朝正东。无风时返航航向约为（　）。
    options:
      - 135°
      - 270°
      - 315°
    answer: [0]
    explanation: 无人机在315°方位上，返航航向为315°－180°＝135°。270°只是把当前机头掉转，并不指向起飞点。
    en:
      stem: When the position display fails, the drone is north-west of take-off and facing east. In still air, what heading leads home?
      options:
        - 135°
        - 270°
        - 315°
      explanation: The drone bears 315° from home, so the return heading is 315° − 180° = 135°. Heading 270° merely reverses the nose and does not point home.
  - id: bvlos-instrument-return-05
    type: single
    topic: 仪表返航
    yearTag: 2026
    stem: 返航航线角为180°，有稳定的西风。为使航迹对准起飞点，前飞时的航向应当（　）。
    options:
      - 小于180°，机头偏向东
      - 等于180°，机头正对起飞点
      - 大于180°，机头偏向西
    answer: [2]
    explanation: 西风把无人机吹向东，机头要向来风的西侧偏一个角度来抵消。保持180°航向，实际航迹会偏到起飞点以东。
    en:
      stem: The track home is 180° and there is a steady westerly. What heading holds that track in forward flight?
      options:
        - Less than 180°, nose towards the east
        - Exactly 180°, nose pointing straight home
        - More than 180°, nose towards the west
      explanation: A westerly carries the aircraft east, so the nose must be angled west into it. Holding 180° would take the track east of home.
  - id: bvlos-instrument-return-06
    type: single
    topic: 仪表返航
    yearTag: 2026
    stem: 无人机距起飞点1200米，以12米/秒的空速返航，正逆风4米/秒。推算到达起飞点上空需要（　）。
    options:
      - 150秒
      - 100秒
      - 75秒
    answer: [0]
    explanation: 地速为12－4＝8米/秒，1200÷8＝150秒。直接用空速得到100秒，那时无人机还在400米之外。
    en:
      stem: A drone 1,200 m out returns at 12 m/s airspeed into a 4 m/s headwind. When should it be overhead?
      options:
        - After 150 s
        - After 100 s
        - After 75 s
      explanation: Ground speed is 12 − 4 = 8 m/s, so 1,200 ÷ 8 = 150 s. Using airspeed gives 100 s, when it is still 400 m out.
  - id: bvlos-instrument-return-07
    type: single
    topic: 仪表返航
    yearTag: 2026
    stem: 只靠仪表转向返航时，注意力应怎样分配？
    options:
      - 盯住高度表，凭打杆时间估计航向
      - 以姿态为中心，循环扫视航向、高度和速度
      - 盯住航向表，转到位后再看其他仪表
    answer: [1]
    explanation: 姿态变化会同时影响航向、高度和速度，循环扫视才能及早发现偏差。只盯航向，常常是方向转对了，高度却已超差。
    en:
      stem: How should attention be shared while turning for home on instruments?
      options:
        - Watch the height and time the turn by feel
        - Scan from attitude to heading, height and speed in turn
        - Watch the heading alone until the turn ends
      explanation: Attitude affects heading, height and speed together, and a scan catches errors early. Staring at the heading often ends with the right direction and the wrong height.
  - id: bvlos-instrument-return-08
    type: single
    topic: 仪表返航
    yearTag: 2026
    stem: 超视距飞行中卫星定位突然失效，无人机转入姿态模式，并带着较大坡度下降。首先应当（　）。
    options:
      - 按仪表改平，制止下降
      - 按下自动返航键等待
      - 先算出准确的返航航向
    answer: [0]
    explanation: 先控制住飞机，再解决导航问题。自动返航依赖位置信息，此时通常不可用；埋头计算则会继续掉高。
    en:
      stem: Satellite positioning fails on a BVLOS flight, and the drone drops into attitude mode, steeply banked and descending. What comes first?
      options:
        - Level it on instruments and stop the descent
        - Press automatic return and wait
        - Work out the exact heading home
      explanation: Control the aircraft first and navigate second. Automatic return needs a position and is usually unavailable, and it keeps descending while you calculate.
  - id: bvlos-instrument-return-09
    type: single
    topic: 仪表返航
    yearTag: 2026
    stem: 航向读数连续由350°变为355°、000°、005°，说明无人机正在（　）。
    options:
      - 向右转，经过正北
      - 直飞，但罗盘发生跳变
      - 向左转，经过正北
    answer: [0]
    explanation: 右转时航向读数增大，到360°后从000°重新开始，这里共右转了15°。数字突然变小只是越过正北，不是左转或故障。
    en:
      stem: The heading reads 350°, 355°, 000° and 005° in succession. What is the drone doing?
      options:
        - Turning right through north
        - Flying straight with a compass fault
        - Turning left through north
      explanation: A right turn increases the reading, which wraps from 360° to 000°; this is 15° to the right. The sudden small number is just north passing, not a left turn or a fault.
  - id: bvlos-instrument-return-10
    type: judge
    topic: 仪表返航
    yearTag: 2026
    stem: 多旋翼在姿态模式下，姿态仪显示水平且高度不变，说明它相对地面的位置没有变化。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 姿态模式不保持位置，机体水平时仍会因惯性和风而移动。推算位置时要把这段漂移考虑进去。
    en:
      stem: In attitude mode, a level attitude and constant height show that a multirotor is holding its position over the ground.
      options:
        - 'True'
        - 'False'
      explanation: Attitude mode does not hold position, and a level aircraft still moves with momentum and wind. Allow for that drift when reckoning its position.
  - id: bvlos-instrument-return-11
    type: judge
    topic: 仪表返航
    yearTag: 2026
    stem: 只靠航向、速度和时间推算位置时，误差通常随飞行时间增长而累积。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 风的估计误差和航向、速度误差得不到外部位置的校正，会不断累积。因此应尽早返航，并请观测员及时目视发现无人机。
    en:
      stem: When position is reckoned from heading, speed and time alone, the error usually grows with time.
      options:
        - 'True'
        - 'False'
      explanation: Errors in wind, heading and speed build up with no outside fix to correct them. So turn home early and have an observer look out for the aircraft.
