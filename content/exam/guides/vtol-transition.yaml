id: vtol-transition
order: 40
aircraft: [vtol]
figureId: vtol-transition-lift
title:
  zh: 起飞与转换
  en: Take-off and transition
summary:
  zh: 重量从旋翼交给机翼的十几秒，要迎风、走直、盯空速。
  en: While the weight passes from rotors to wing, stay into wind, fly straight and watch the airspeed.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
  en: Licence Exam Measures, annex 4
tolerances:
  - label:
      zh: 飞行模式
      en: Flight mode
    value:
      zh: 导航辅助
      en: Position-assisted
  - label:
      zh: 动作与姿态
      en: Handling
    value:
      zh: 无危险动作
      en: Nothing dangerous
steps:
  - title:
      zh: 两套系统都要查
      en: Check both systems
    body:
      zh: 能悬停不代表能平飞。除了旋翼，还要查前飞动力、舵面方向和空速读数。
      en: Being able to hover does not mean it can fly on the wing. Check the cruise motor, surface directions and airspeed reading as well as the rotors.
  - title:
      zh: 迎风垂直爬升
      en: Climb vertically into wind
    body:
      zh: 离地后短暂停一下，确认姿态和声音正常，再直接爬到转换高度。悬停耗电是巡航的数倍，不要久留。
      en: Pause briefly after lift-off to check the attitude and sound, then climb straight to transition height. Hovering takes several times cruise power.
  - title:
      zh: 直线加速
      en: Accelerate in a straight line
    body:
      zh: 机翼保持水平，报出空速。速度到一半时，机翼只能承担约四分之一的重量，旋翼还不能停。
      en: Keep the wings level and call the airspeed. At half speed the wing carries only about a quarter of the weight, so the rotors are still needed.
  - title:
      zh: 确认完成再转弯
      en: Confirm before you turn
    body:
      zh: 空速达标、模式显示为固定翼、高度稳定，三项都满足才算完成。空速迟迟不涨或持续掉高，就退回旋翼模式。
      en: It is complete when the airspeed is reached, the display shows wing mode and the height is steady. If speed will not build or it keeps sinking, return to rotor mode.
failures:
  - fault:
      zh: 把地速当空速
      en: Reading ground speed as airspeed
    correction:
      zh: 顺风时看起来很快，机翼却还没有足够的升力。只认空速。
      en: With a tailwind it looks fast before the wing has enough lift. Trust only the airspeed.
  - fault:
      zh: 转换高度太低
      en: Transitioning too low
    correction:
      zh: 转换中可能下沉。高度要够越障，还要够退回悬停。
      en: It may sink during transition. Allow height to clear obstacles and to recover to a hover.
  - fault:
      zh: 侧对着风悬停
      en: Hovering across the wind
    correction:
      zh: 机翼和垂尾像帆，旋翼的偏航力量很小。起飞前就把机头摆向来风。
      en: The wing and fin act as sails, and the rotors have little yaw authority. Point into wind before take-off.
checklist:
  - id: speeds
    text:
      zh: 记得转换空速和失速速度
      en: I know the transition and stall speeds
  - id: call-outs
    text:
      zh: 转换中能报出空速、高度和模式
      en: I call airspeed, height and mode during transition
  - id: abort-switch
    text:
      zh: 不用看就能切回旋翼模式
      en: I can select rotor mode without looking
