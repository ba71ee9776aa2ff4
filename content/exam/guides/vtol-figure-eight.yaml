id: vtol-figure-eight
order: 60
aircraft: [vtol]
levels: [instructor]
figureId: guide-wing-figure-eight
title:
  zh: 固定翼模式8字
  en: Figure-8 on the wing
summary:
  zh: 用姿态模式手飞两个等大的圆，全程保持空速。
  en: Fly two matching circles by hand in attitude mode, keeping the airspeed up throughout.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
  en: Licence Exam Measures, annex 4
tolerances:
  - label:
      zh: 高度偏差
      en: Height
    value:
      zh: ±20米
      en: ±20 m
  - label:
      zh: 两圆直径差
      en: Diameters differ by
    value:
      zh: ≤20米
      en: ≤ 20 m
  - label:
      zh: 飞行模式
      en: Flight mode
    value:
      zh: 固定翼姿态模式
      en: Wing, attitude
steps:
  - title:
      zh: 平飞进入
      en: Enter level
    body:
      zh: 转换完成、空速稳定后再开始，把交点放在正前方的参照上。
      en: Wait for a finished transition and steady airspeed. Put the crossing on a landmark straight ahead.
  - title:
      zh: 压住坡度，补油门
      en: Hold the bank and add power
    body:
      zh: 杆量对应坡度，松杆就回平。转弯时失速速度增大，要带一点杆并补油门。
      en: The stick sets the bank, and releasing it levels the wings. Stall speed rises in the turn, so add a little back pressure and power.
  - title:
      zh: 随风修半径
      en: Correct for wind
    body:
      zh: 顺风段加大坡度，逆风段减小，使飞机回到同一个交点。
      en: Bank more downwind and less into wind, so that it returns to the same crossing.
  - title:
      zh: 提前换向
      en: Reverse early
    body:
      zh: 机臂和电机使滚转变慢。到交点之前就开始改平，经过水平时松杆，再压向另一侧。
      en: Booms and motors slow the roll. Start levelling before the crossing, release the back pressure through level and bank the other way.
failures:
  - fault:
      zh: 转弯中旋翼突然启动
      en: The rotors start in the turn
    correction:
      zh: 空速太低，触发了辅助保护。减小坡度，加大油门。
      en: Low airspeed has triggered the assistance. Use less bank and more power.
  - fault:
      zh: 第二个圆偏大
      en: The second circle is larger
    correction:
      zh: 换向太慢，多飞了一段直线。提前开始，两侧用同样的杆量。
      en: A slow reversal adds a straight section. Start it earlier and use the same input on both sides.
checklist:
  - id: level-circles
    text:
      zh: 左、右盘旋高度变化在10米内
      en: I circle both ways within 10 m of height
  - id: airspeed
    text:
      zh: 全程不触发旋翼辅助
      en: I never trigger rotor assistance
  - id: matching-track
    text:
      zh: 回看航迹，两个圆大小一致
      en: My logged track shows two matching circles
