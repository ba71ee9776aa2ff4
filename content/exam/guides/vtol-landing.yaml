id: vtol-landing
order: 80
aircraft: [vtol]
figureId: vtol-flight-profile
title:
  zh: 反向转换与降落
  en: Back-transition and landing
summary:
  zh: 电量最少的时候，偏偏要用最大的功率。留够距离，一次落好。
  en: You need the most power when the battery has least. Leave room, and land at the first try.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
  en: Licence Exam Measures, annex 4
tolerances:
  - levels: [vlos, bvlos]
    label:
      zh: 飞行模式
      en: Flight mode
    value:
      zh: 导航辅助
      en: Position-assisted
  - levels: [instructor]
    label:
      zh: 返航与降落
      en: Return and landing
    value:
      zh: 人工返航，姿态模式降落
      en: Flown by hand, landing in attitude mode
  - label:
      zh: 航空器
      en: Aircraft
    value:
      zh: 完好无损
      en: Undamaged
steps:
  - title:
      zh: 进近前看电量和风
      en: Check battery and wind first
    body:
      zh: 电量要够悬停降落，再加一次复飞。迎风对正，用机翼降到转换高度。
      en: You need enough for the vertical landing and one go-around. Line up into wind and descend on the wing to transition height.
  - title:
      zh: 留出减速距离
      en: Leave room to slow down
    body:
      zh: 机翼水平、空速仍高于失速速度时开始转换。旋翼启动后飞机还会向前滑一段，风越小滑得越远。
      en: Begin with wings level and the airspeed still above the stall. It carries on forward after the rotors start, and further in light wind.
  - levels: [instructor]
    title:
      zh: 自己刹停，自己顶风
      en: Stop it and hold it yourself
    body:
      zh: 姿态模式不会定点。柔和抬头减速，抬得太猛机翼会把飞机带高；停住后保持一点顶风的倾斜。
      en: Attitude mode does not hold position. Raise the nose gently to slow down, or the wing will make it climb. Once stopped, keep a little tilt into wind.
  - title:
      zh: 迎风垂直下降
      en: Descend vertically into wind
    body:
      zh: 在起降点上方停稳，匀速下降，接地前再放慢。机翼保持水平，防止翼尖触地。
      en: Stop over the pad, descend evenly and slow down before contact. Keep the wings level so that a tip cannot touch.
  - title:
      zh: 接地后及时上锁
      en: Disarm promptly
    body:
      zh: 确认落稳就收油门上锁，阵风仍可能掀起机翼。所有桨停转后再靠近。
      en: 'Once it is firmly down, close the throttle and disarm: a gust can still lift a wing. Approach when every propeller has stopped.'
failures:
  - fault:
      zh: 转换太晚，冲过起降点
      en: A late transition overshoots the pad
    correction:
      zh: 记下无风时的减速距离，选一个地面参照作为转换点。
      en: Learn the still-air stopping distance and pick a landmark for the transition.
  - fault:
      zh: 转换太高、太远
      en: Transitioning too high or too far out
    correction:
      zh: 长时间悬停会使电压骤降。能用机翼飞的路，不用旋翼飞。
      en: A long hover makes the voltage sag. Do not cover on the rotors what you can cover on the wing.
checklist:
  - id: reserve
    text:
      zh: 知道降落需要多少电量
      en: I know how much battery a landing takes
  - id: stopping-distance
    text:
      zh: 转换结束时正好在起降点附近
      en: My transition ends close to the pad
  - id: soft-contact
    text:
      zh: 连续三次平稳接地
      en: I have made three gentle landings in a row
