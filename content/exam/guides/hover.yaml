id: hover
order: 40
aircraft: [multirotor, helicopter]
figureId: guide-hover-box
title:
  zh: 起飞与悬停
  en: Take-off and hover
summary:
  zh: 后面每个动作都从悬停开始。早发现、小修正、修完就回杆。
  en: Every other manoeuvre starts from the hover. See drift early, correct gently, then release.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件2、3
  en: Licence Exam Measures, annexes 2 and 3
tolerances:
  - label:
      zh: 水平偏差
      en: Horizontal
    value:
      zh: ±2米
      en: ±2 m
  - label:
      zh: 高度偏差
      en: Vertical
    value:
      zh: ±1米
      en: ±1 m
  - levels: [vlos]
    label:
      zh: 飞行模式
      en: Flight mode
    value:
      zh: 导航辅助
      en: Position-assisted
  - levels: [bvlos]
    label:
      zh: 飞行模式
      en: Flight mode
    value:
      zh: 姿态
      en: Attitude
  - aircraft: [multirotor]
    levels: [instructor]
    label:
      zh: 飞行模式
      en: Flight mode
    value:
      zh: 姿态
      en: Attitude
  - aircraft: [helicopter]
    levels: [instructor]
    label:
      zh: 飞行模式
      en: Flight mode
    value:
      zh: 手动
      en: Manual
  - label:
      zh: 风速超过4、8米/秒
      en: Wind over 4 and 8 m/s
    value:
      zh: 逐档放宽15%
      en: 15% wider at each
steps:
  - aircraft: [multirotor]
    title:
      zh: 干脆地离地
      en: Lift off cleanly
    body:
      zh: 机尾对着自己，均匀推油门。起落架变轻后不要停，直接穿过贴地的乱流，接近目标高度前就开始收。
      en: 'With the tail towards you, raise the throttle evenly. Do not linger once the legs go light: climb through the rough air near the ground and ease off before the target height.'
  - aircraft: [helicopter]
    title:
      zh: 转速稳定再提距
      en: Let the rotor settle, then lift
    body:
      zh: 等旋翼转速稳定，再柔和提总距。尾桨推力会把机体推向一侧，悬停时略带倾斜是正常的，不要硬把它摆平。
      en: Wait for a steady head speed, then raise the collective smoothly. Tail rotor thrust pushes the aircraft sideways, so a slight lean in the hover is normal. Do not force it level.
  - title:
      zh: 用背景定高度
      en: Fix the height against the background
    body:
      zh: 把机身“挂”在远处的树梢或屋檐线上。看整架飞机和背景的关系，用余光看中心桶。
      en: Line the aircraft up with a distant treetop or roof. Watch the whole aircraft against that background and keep the centre cone in the corner of your eye.
  - levels: [vlos]
    title:
      zh: 让飞控替你定点
      en: Let the controller hold position
    body:
      zh: 导航辅助模式下，松杆就会刹停。一次只修一个方向，轻推、回中、看结果。
      en: 'In position-assisted mode it brakes when you release the stick. Correct one direction at a time: nudge, centre, look.'
  - levels: [bvlos, instructor]
    title:
      zh: 看姿态，不等位移
      en: Watch the tilt, not the drift
    body:
      zh: 飞机先倾斜，后移动；回杆也不会自己刹车。每次修正是两下：一下让它往回走，快到位时再反向一下让它停。
      en: 'It tilts before it moves, and centring the stick does not brake. Each correction is two inputs: one to start it back, and a small opposite one to stop it.'
  - aircraft: [helicopter]
    levels: [instructor]
    title:
      zh: 自己把旋翼盘改平
      en: Level the disc yourself
    body:
      zh: 手动模式不会自动回平，杆量决定的是倾斜的快慢。每次压杆后都要回一下，同时用总距守住高度。
      en: 'Manual mode does not self-level: the stick sets how fast it tilts. Take out every input with an opposite one, and hold the height with collective.'
  - title:
      zh: 练四个朝向
      en: Practise four orientations
    body:
      zh: 按对尾、两个对侧、对头的顺序练。对头时左右、前后都反过来：飞机往你的哪边漂，横滚杆就往哪边打。
      en: 'Learn tail-in, both sides, then nose-in. Nose-in reverses roll and pitch: push the roll stick towards the side it is drifting to, as you see it.'
failures:
  - fault:
      zh: 越修越晃
      en: Corrections grow into a swing
    correction:
      zh: 杆量太大，回杆太晚。杆量减半，飞机一有反应就回杆。
      en: The inputs are too large and held too long. Halve them, and release as soon as the aircraft responds.
  - fault:
      zh: 前后漂了看不出来
      en: Missing fore-and-aft drift
    correction:
      zh: 人眼对远近最不敏感。看飞机与中心桶的上下关系，训练时请同伴从侧面报距离。
      en: Distance is what the eye judges worst. Watch the aircraft against the cone, and in training have someone call the error from the side.
  - fault:
      zh: 打方向时带动了油门
      en: Moving the throttle by accident
    correction:
      zh: 同一根杆管两个通道。在模拟器里看着通道条，练到左右打杆时油门不动。
      en: One stick carries two channels. Watch the channel bars in a simulator until you can move it sideways without changing the throttle.
checklist:
  - id: lift-off
    text:
      zh: 起飞垂直，不冲过目标高度
      en: I lift off vertically without overshooting
  - id: tail-in
    text:
      zh: 对尾悬停30秒，偏差在1米内
      en: I hold tail-in within 1 m for 30 seconds
  - id: side-on
    text:
      zh: 两个对侧都能稳住30秒
      en: I hold both side-on hovers for 30 seconds
  - id: nose-in
    text:
      zh: 对头悬停不打反杆
      en: I hover nose-in without a reversed input
