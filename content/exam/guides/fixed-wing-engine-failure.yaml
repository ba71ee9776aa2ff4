id: fixed-wing-engine-failure
order: 70
aircraft: [fixed-wing]
figureId: guide-glide-return
title:
  zh: 模拟发动机失效
  en: Simulated engine failure
summary:
  zh: 在三边收光油门，滑翔回到跑道。先保速度，再谈航线。
  en: The throttle closes on downwind and you glide to the runway. Speed first, then the route.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
  en: Licence Exam Measures, annex 1
tolerances:
  - label:
      zh: 开始位置
      en: Starts on
    value:
      zh: 三边
      en: Downwind
  - levels: [vlos, bvlos]
    label:
      zh: 通场高度
      en: Low pass
    value:
      zh: ≤5米
      en: ≤ 5 m
  - levels: [instructor]
    label:
      zh: 结束动作
      en: Ends with
    value:
      zh: 触地复飞
      en: Touch and go
steps:
  - title:
      zh: 先放低机头
      en: Lower the nose first
    body:
      zh: 油门一收就建立下滑姿态。想靠拉杆保住高度，只会把速度也丢掉。
      en: Set the glide attitude as the power comes off. Trying to hold height with elevator only loses the speed as well.
  - title:
      zh: 缩小航线
      en: Shorten the circuit
    body:
      zh: 比正常更早转向跑道，始终留在能滑回去的范围内。转入逆风后，飞机前进得比你想的少。
      en: Turn towards the runway earlier than usual and stay within gliding reach. Once into wind it covers less ground than you expect.
  - title:
      zh: 用四边调高度
      en: Adjust on base
    body:
      zh: 高了就把四边向外放一点，低了就直接切向跑道。宁可略高，高度多了能消，少了补不回来。
      en: 'If high, widen the base leg. If low, cut straight for the runway. Stay slightly high: you can lose height but cannot get it back.'
  - levels: [vlos, bvlos]
    title:
      zh: 低空通场后复飞
      en: Make the low pass and climb away
    body:
      zh: 对正跑道，机翼水平，下到5米以内。通场后柔和加油门，先增速，再爬升。
      en: Line up with wings level and descend to 5 m or less. After the pass, open the throttle smoothly, accelerate and then climb.
  - levels: [instructor]
    title:
      zh: 触地后复飞
      en: Touch and go
    body:
      zh: 正常拉平，主轮接地后保持方向，柔和加油门，速度够了再离地。
      en: Flare as usual, keep straight once the main wheels touch, open the throttle smoothly and lift off only at flying speed.
failures:
  - fault:
      zh: 拉杆想多飘一段
      en: Stretching the glide
    correction:
      zh: 低于最佳滑翔速度，反而飞得更近。到不了就加油门复飞。
      en: Below best glide speed it goes less far. If you will not make it, add power and go around.
  - fault:
      zh: 照常飞大航线
      en: Flying the usual wide circuit
    correction:
      zh: 每次进入三边就想一遍：现在停车，我在哪里转？
      en: On every downwind leg ask yourself where you would turn if it stopped now.
  - fault:
      zh: 俯冲消高度
      en: Diving off the extra height
    correction:
      zh: 高度会变成速度，到跑道上更难处理。用加长航迹来消。
      en: The height turns into speed that you must lose over the runway. Lengthen the path instead.
checklist:
  - id: glide-attitude
    text:
      zh: 记住了这架飞机的滑翔姿态
      en: I know this aircraft's glide attitude
  - id: three-positions
    text:
      zh: 从三边前、中、后段都能滑回跑道
      en: I can glide in from early, middle and late downwind
  - id: climb-away
    text:
      zh: 复飞时方向稳定，不失速
      en: I climb away straight, without stalling
