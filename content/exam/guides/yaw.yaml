id: yaw
order: 50
aircraft: [multirotor, helicopter]
animation: yaw
title:
  zh: 慢速360°自旋
  en: Slow 360° yaw
summary:
  zh: 原地匀速转一圈。一只手定住方向杆，注意力全部留给位置。
  en: One even turn on the spot. Set the yaw stick, leave it there and give your attention to position.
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
  - label:
      zh: 一圈用时
      en: One turn
    value:
      zh: 5～30秒，无停顿
      en: 5–30 s, no pause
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
  - levels: [instructor]
    label:
      zh: 方向
      en: Direction
    value:
      zh: 顺／逆时针
      en: Clockwise / anticlockwise
  - label:
      zh: 风速超过4、8米/秒
      en: Wind over 4 and 8 m/s
    value:
      zh: 逐档放宽15%
      en: 15% wider at each
steps:
  - title:
      zh: 停稳再转
      en: Be still before you turn
    body:
      zh: 在中心桶上方对尾悬停，默数三秒。带着漂移进入，转到对头时就已经到边界了。
      en: Hover tail-in over the centre cone and count three. Any drift you start with will have reached the limit by the time you are nose-in.
  - title:
      zh: 定住方向杆
      en: Set the yaw stick
    body:
      zh: 慢慢压出一个小杆量，然后保持。每90°默数四秒，一圈约16秒，离上下限都远。
      en: 'Ease in a small input and hold it. Count four seconds for each quarter: about 16 seconds a turn is well clear of both limits.'
  - levels: [vlos]
    title:
      zh: 少动另一根杆
      en: Leave position to the controller
    body:
      zh: 飞控在替你定点，多数偏差是自己打出来的。确实漂了，先想清机头朝哪，再轻点一下。
      en: The controller is holding position, so most errors are ones you put in. If it really drifts, work out where the nose points and then give one small nudge.
  - levels: [bvlos, instructor]
    title:
      zh: 让修正杆始终指向来风
      en: Keep the correction pointing into wind
    body:
      zh: 风不跟着机头转。机头顺时针转，顶风的杆量就逆时针转：风从左边来，依次是左压、后拉、右压、前推。
      en: The wind does not turn with the nose. As the nose goes clockwise, your into-wind input goes anticlockwise. With wind from the left it is left, back, right, forward.
  - aircraft: [helicopter]
    title:
      zh: 用总距补高度
      en: Hold height with collective
    body:
      zh: 尾桨消耗的功率随偏转方向而变，往一边转会略升，往另一边会略降。记住你这架机的习惯，提前补一点。
      en: The tail rotor takes more power turning one way than the other, so the aircraft tends to climb or sink. Learn what yours does and allow for it early.
  - title:
      zh: 提前回杆
      en: Release early
    body:
      zh: 离对尾还有十几度时开始回杆，让机头正好停在起始方向，再稳住悬停。
      en: Start centring the stick 10° to 15° before tail-in, so that the nose stops where it began. Then settle the hover.
failures:
  - fault:
      zh: 对头时打反杆
      en: A reversed input at nose-in
    correction:
      zh: 把一圈拆成八个朝向，每个悬停10秒，哪个不稳练哪个，再连起来。
      en: Split the turn into eight headings and hover 10 seconds at each. Work on the weak ones, then join them up.
  - fault:
      zh: 一修位置就停转
      en: The turn stops during a correction
    correction:
      zh: 注意力一走，方向杆就回中了。出声数拍子，宁可转慢，不要停。
      en: The yaw stick centres when your attention leaves it. Count aloud. Slower is fine; stopped is not.
  - fault:
      zh: 越转越快
      en: The turn speeds up
    correction:
      zh: 紧张时想赶快转过对头，结果来不及修正。全程用同一个杆量。
      en: Hurrying through nose-in leaves no time to correct. Use one stick position for the whole turn.
checklist:
  - id: eight-headings
    text:
      zh: 八个朝向都能悬停10秒
      en: I can hover for 10 seconds on eight headings
  - id: even-rate
    text:
      zh: 一圈12～20秒，中间不停
      en: I turn in 12 to 20 seconds without a pause
  - id: both-directions
    text:
      zh: 顺时针、逆时针都能完成
      en: I can turn both ways
  - id: in-wind
    text:
      zh: 有侧风时也不出圈
      en: I stay inside the limit in a crosswind
  - id: five-in-a-row
    text:
      zh: 连续五次合格
      en: I have flown five in a row within limits
