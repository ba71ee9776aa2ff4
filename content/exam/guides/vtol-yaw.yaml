id: vtol-yaw
order: 50
aircraft: [vtol]
levels: [instructor]
animation: yaw
title:
  zh: 旋翼模式360°自旋
  en: 360° yaw in rotor mode
summary:
  zh: 带着一副机翼原地转一圈：每个朝向受的风都不一样。
  en: 'One turn on the spot with a wing attached: the wind acts differently on every heading.'
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
  en: Licence Exam Measures, annex 4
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
      zh: 5～30秒
      en: 5–30 s
  - label:
      zh: 飞行模式
      en: Flight mode
    value:
      zh: 旋翼姿态模式
      en: Rotor, attitude
steps:
  - title:
      zh: 停稳，记住风
      en: Settle and note the wind
    body:
      zh: 先悬停几秒，记住顶住风需要多大的倾斜。整圈都要让飞机朝同一个地面方向倾斜。
      en: Hover for a few seconds and note how much tilt holds it against the wind. It must lean the same way over the ground for the whole turn.
  - title:
      zh: 慢慢起转
      en: Start slowly
    body:
      zh: 机翼惯量大，偏航反应慢。给一个小杆量后等它转起来，不要追加。
      en: The wing's inertia makes yaw slow to respond. Give a small input and wait for it instead of adding more.
  - title:
      zh: 对付风标效应
      en: Allow for weathercocking
    body:
      zh: 机头离开来风时垂尾在阻止你，要多给一点；机尾转过来风方向后它又在推你，要提前减小。
      en: The fin resists as the nose leaves the wind, so add a little. Once the tail has passed through the wind it helps the turn, so ease off early.
  - title:
      zh: 提前收住
      en: Stop early
    body:
      zh: 比多旋翼更早回杆，必要时轻轻反打，停稳后核对高度。
      en: Centre the stick earlier than on a multirotor, with a touch of opposite yaw if needed. Then check the height.
failures:
  - fault:
      zh: 方向杆打满后高度不稳
      en: Full yaw upsets the height
    correction:
      zh: 偏航占用了电机的余量。减小杆量，用20秒左右转完。
      en: Yaw uses up the motors' margin. Use less and take about 20 seconds.
  - fault:
      zh: 侧对风时被吹走
      en: Blown away when side-on
    correction:
      zh: 这时受风面积最大。转到侧风之前就开始压杆。
      en: That is where it shows the wind most area. Begin the correction before you get there.
checklist:
  - id: four-headings
    text:
      zh: 姿态模式下四个朝向都能悬停
      en: I hover on four headings in attitude mode
  - id: even-rate
    text:
      zh: 有风时转速仍然均匀
      en: My turn rate stays even in wind
  - id: three-in-a-row
    text:
      zh: 连续三次合格
      en: I have flown three in a row within limits
