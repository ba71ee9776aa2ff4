id: fixed-wing-landing
order: 80
aircraft: [fixed-wing]
figureId: handling-landing-phases
title:
  zh: 定点着陆
  en: Spot landing
summary:
  zh: 好的着陆来自稳定的五边。没对正、没稳住，就复飞。
  en: A good landing comes from a steady final. If it is not lined up and settled, go around.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
  en: Licence Exam Measures, annex 1
tolerances:
  - levels: [vlos, bvlos]
    label:
      zh: 接地区
      en: Touchdown zone
    value:
      zh: 20×10米
      en: 20 × 10 m
  - levels: [instructor]
    label:
      zh: 接地区
      en: Touchdown zone
    value:
      zh: 10×10米
      en: 10 × 10 m
  - levels: [instructor]
    label:
      zh: 接地
      en: Touchdown
    value:
      zh: 不拉飘，不弹跳
      en: No balloon or bounce
  - label:
      zh: 航空器
      en: Aircraft
    value:
      zh: 完好无损
      en: Undamaged
steps:
  - title:
      zh: 瞄在接地区之前
      en: Aim short of the zone
    body:
      zh: 拉平后飞机还要平飘一段，所以下滑点要选在接地区前面。逆风越小，飘得越远。
      en: It floats after the flare, so aim before the zone. The lighter the headwind, the longer the float.
  - title:
      zh: 稳住下滑
      en: Steady the approach
    body:
      zh: 用姿态保持速度，用油门修高低。飞机迎面飞来时，哪边机翼低，副翼杆就往你看到的那一边打。
      en: Hold speed with attitude and correct the slope with power. As it flies towards you, move the aileron stick towards the low wing as you see it.
  - title:
      zh: 柔和拉平
      en: Flare gently
    body:
      zh: 接近地面时收光油门，随着下沉逐渐带杆。沉得快就多带，不沉就停住等。
      en: Near the ground, close the throttle and ease back as it sinks. If it sinks fast, ease more; if it stops sinking, hold still.
  - title:
      zh: 主轮先接地
      en: Touch on the main wheels
    body:
      zh: 接地前用方向舵摆正机头。接地后继续保持方向，直到飞机完全停住。
      en: Straighten the nose with rudder before contact, and keep steering until it has stopped.
failures:
  - fault:
      zh: 拉飘
      en: Ballooning
    correction:
      zh: 速度大或拉得猛。停止拉杆，等它下沉再带；飘得高就复飞，不要猛推杆。
      en: Too much speed or too sharp a pull. Hold the stick still until it sinks again. If it is high, go around; never push hard.
  - fault:
      zh: 弹跳后推杆
      en: Pushing after a bounce
    correction:
      zh: 前轮先撞地会越跳越高。保持着陆姿态，跳得重就加油门复飞。
      en: Landing on the nose wheel makes each bounce worse. Hold the landing attitude, or go around after a hard one.
  - fault:
      zh: 为了进区硬按下去
      en: Forcing it into the zone
    correction:
      zh: 落点是在五边决定的。下次把下滑点前移，不要拿飞机去换。
      en: The touchdown point is decided on final. Aim shorter next time instead of risking the aircraft.
checklist:
  - id: steady-final
    text:
      zh: 五边速度和下滑角稳定
      en: My speed and slope are steady on final
  - id: crosswind
    text:
      zh: 左、右侧风都落过
      en: I have landed in crosswinds from both sides
  - id: five-in-zone
    text:
      zh: 连续五次落在接地区内
      en: I have landed in the zone five times running
