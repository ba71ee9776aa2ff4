id: fixed-wing-figure-eight
order: 60
aircraft: [fixed-wing]
levels: [bvlos, instructor]
figureId: guide-wing-figure-eight
title:
  zh: 水平8字
  en: Horizontal figure-8
summary:
  zh: 两个一样大、一样高的圆。坡度管半径，升降舵管高度，油门管速度。
  en: Two circles of one size at one height. Bank sets the radius, elevator the height and throttle the speed.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
  en: Licence Exam Measures, annex 1
tolerances:
  - levels: [bvlos]
    label:
      zh: 高度偏差
      en: Height
    value:
      zh: ±20米
      en: ±20 m
  - levels: [bvlos]
    label:
      zh: 两圆直径差
      en: Diameters differ by
    value:
      zh: ≤20米
      en: ≤ 20 m
  - levels: [bvlos]
    label:
      zh: 飞行模式
      en: Flight mode
    value:
      zh: 姿态
      en: Attitude
  - levels: [instructor]
    label:
      zh: 高度偏差
      en: Height
    value:
      zh: ±10米
      en: ±10 m
  - levels: [instructor]
    label:
      zh: 航迹偏差
      en: Track
    value:
      zh: ±10米
      en: ±10 m
  - levels: [instructor]
    label:
      zh: 圆的大小
      en: Circles
    value:
      zh: 50米
      en: 50 m
  - levels: [instructor]
    label:
      zh: 飞行模式
      en: Flight mode
    value:
      zh: 手动
      en: Manual
steps:
  - title:
      zh: 把交点放在正前方
      en: Put the crossing in front of you
    body:
      zh: 选一个远处的参照作交点，先平飞几秒，让高度和速度稳定后再进入。
      en: Choose a distant landmark for the crossing. Fly level for a few seconds so that height and speed are steady before you enter.
  - levels: [bvlos]
    title:
      zh: 压住坡度
      en: Hold the bank
    body:
      zh: 姿态模式下杆量对应坡度，松杆就回平，所以要一直压着。同时带一点杆，补一点油门。
      en: In attitude mode the stick sets the bank and releasing it levels the wings, so keep it held. Add a little back pressure and power.
  - levels: [instructor]
    title:
      zh: 建立坡度后回杆
      en: Set the bank, then centre
    body:
      zh: 手动模式下一直压杆就会一直滚转。坡度够了就回副翼，用升降舵守住高度，用方向舵协调。
      en: In manual mode a held aileron keeps it rolling. Centre it at the bank you want, hold height with elevator and balance with rudder.
  - title:
      zh: 随风调整坡度
      en: Vary the bank with the wind
    body:
      zh: 顺风段地速大，坡度要大一些；逆风段坡度小一些。坡度不变，圆就会被风带走。
      en: Use more bank downwind, where ground speed is high, and less into wind. At constant bank the circle drifts away.
  - title:
      zh: 在交点换向
      en: Reverse at the crossing
    body:
      zh: 提前改出，让机翼在交点正好水平。经过水平时松杆，反向坡度建立后再带杆。
      en: Start rolling out early so that the wings pass through level at the crossing. Release the back pressure there and restore it in the new turn.
failures:
  - fault:
      zh: 换向时蹿高
      en: Ballooning at the crossing
    correction:
      zh: 机翼已经放平，杆还带着。回坡度和松杆要同时做。
      en: The wings are level but you are still pulling. Release the elevator as the bank comes off.
  - fault:
      zh: 一个圆大，一个圆小
      en: One circle larger than the other
    correction:
      zh: 多数人有一侧不敢压坡度。给两个圆分别计时，单练慢的那一侧。
      en: Most pilots bank less on one side. Time each circle and practise the slower one.
  - fault:
      zh: 掉高度时只顾拉杆
      en: Pulling harder when it sinks
    correction:
      zh: 大坡度下拉杆只会越转越紧。先减小坡度，再带杆。
      en: In a steep bank, pulling only tightens the turn. Reduce the bank first.
checklist:
  - id: level-circles
    text:
      zh: 左、右盘旋都能保持高度
      en: I hold height circling both ways
  - id: same-crossing
    text:
      zh: 每次都从同一个交点通过
      en: I cross at the same point each time
  - id: in-wind
    text:
      zh: 有风时两个圆仍然一样大
      en: My circles match in wind
