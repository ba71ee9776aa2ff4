id: vtol-power-failure
order: 70
aircraft: [vtol]
levels: [bvlos]
figureId: guide-glide-return
title:
  zh: 模拟动力失效
  en: Simulated power failure
summary:
  zh: 用姿态模式把飞机带回来，低空通场。高度是你仅有的能量。
  en: Bring it back in attitude mode for a low pass. Height is the only energy you have.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
  en: Licence Exam Measures, annex 4
tolerances:
  - label:
      zh: 飞行模式
      en: Flight mode
    value:
      zh: 姿态
      en: Attitude
  - label:
      zh: 通场高度
      en: Low pass
    value:
      zh: ≤5米
      en: ≤ 5 m
steps:
  - title:
      zh: 接管并保住空速
      en: Take over and keep the airspeed
    body:
      zh: 复述口令，切到姿态模式，放低机头建立滑翔。停转的旋翼和机臂阻力很大，它比普通固定翼沉得快。
      en: Read the call back, select attitude mode and lower the nose into a glide. Stopped rotors and booms add drag, so it sinks faster than a plain aeroplane.
  - title:
      zh: 立即转向场地
      en: Turn for the field at once
    body:
      zh: 用中等坡度转回来，飞到场地附近再消多余的高度。此时飞控不再修正风造成的偏移。
      en: Turn back at moderate bank and lose any spare height near the field. The controller no longer corrects for drift.
  - title:
      zh: 迎风通场
      en: Make the pass into wind
    body:
      zh: 尽早对正，机翼水平，下到5米以内，航迹始终避开人员。
      en: Line up early, level the wings and descend to 5 m or less on a track that stays clear of people.
  - title:
      zh: 恢复动力爬升
      en: Restore power and climb
    body:
      zh: 先加油门，空速上来再带杆，到安全高度后重新加入航线。
      en: Add power, let the airspeed build and then raise the nose. Rejoin the circuit at a safe height.
failures:
  - fault:
      zh: 拉杆保高度
      en: Holding height with elevator
    correction:
      zh: 空速一掉，不是失速就是旋翼自动介入。请助手持续报空速。
      en: As speed decays, it either stalls or the rotors cut in. Have your helper keep calling the airspeed.
  - fault:
      zh: 拨错开关
      en: Moving the wrong switch
    correction:
      zh: 飞行模式和旋翼／固定翼转换是两回事。在地面闭眼练到不会摸错。
      en: Flight mode and rotor/wing transition are different controls. Practise on the ground until you find each by touch.
  - fault:
      zh: 低空大坡度对正
      en: Banking steeply near the ground
    correction:
      zh: 没对正就加油门复飞，不在低空硬转。
      en: If it is not lined up, add power and go around.
checklist:
  - id: glide-speed
    text:
      zh: 记得本机的滑翔速度
      en: I know this aircraft's glide speed
  - id: take-over
    text:
      zh: 切入姿态模式时飞机不晃
      en: I take over in attitude mode without an upset
  - id: low-pass
    text:
      zh: 连续三次在5米以内平稳通场
      en: I have made three steady passes below 5 m
