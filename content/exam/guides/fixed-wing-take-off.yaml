id: fixed-wing-take-off
order: 40
aircraft: [fixed-wing]
figureId: guide-take-off
title:
  zh: 起飞
  en: Take-off
summary:
  zh: 迎风、走直、速度够了再离地。高度是用速度换来的，不是拉杆拉出来的。
  en: Into wind, straight, and airborne only with enough speed. Height comes from speed, not from pulling.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
  en: Licence Exam Measures, annex 1
tolerances:
  - levels: [vlos, bvlos]
    label:
      zh: 起飞方式
      en: Launch
    value:
      zh: 轮式、弹射或手抛
      en: Wheels, catapult or hand
  - levels: [instructor]
    label:
      zh: 起飞方式
      en: Launch
    value:
      zh: 轮式
      en: Wheels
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
  - levels: [instructor]
    label:
      zh: 飞行模式
      en: Flight mode
    value:
      zh: 手动
      en: Manual
  - label:
      zh: 全过程
      en: Throughout
    value:
      zh: 不得失速
      en: No stall
steps:
  - title:
      zh: 对正，定好中断点
      en: Line up and choose an abort point
    body:
      zh: 机头迎风对正中线。在跑道边选一个标志：到那里还没离地，或方向保持不住，就收油门。
      en: 'Point into wind on the centreline. Pick a mark beside the runway: if you are not airborne by then, or cannot keep straight, close the throttle.'
  - title:
      zh: 柔和加满油门
      en: Open the throttle smoothly
    body:
      zh: 用两秒左右推到起飞功率，用方向舵保持直线。速度越大舵越灵，杆量要随之减小。有侧风时向来风一侧压一点副翼。
      en: Take about two seconds to reach take-off power and keep straight with rudder. It bites harder as speed builds, so use less. In a crosswind hold a little aileron into wind.
  - levels: [vlos, bvlos]
    title:
      zh: 手抛或弹射
      en: If you hand-launch or catapult
    body:
      zh: 与助手约定口令，按手册规定的时机启动动力，手和身体避开桨面。迎风、机翼水平送出，先加速再爬升。
      en: Agree the calls with your helper, start the motor when the manual says and keep clear of the propeller. Launch into wind with wings level, and accelerate before climbing.
  - title:
      zh: 轻带杆离地
      en: Ease it off
    body:
      zh: 速度够了轻轻带杆，让飞机自己离地，随即稍松杆，保持小角度上升。
      en: With enough speed, ease back and let it fly off. Relax the pressure slightly and hold a shallow climb.
  - title:
      zh: 直线爬到安全高度
      en: Climb straight to a safe height
    body:
      zh: 机翼保持水平，沿跑道延长线爬升，高度和速度都够了再做一转弯。
      en: Keep the wings level along the extended centreline. Make the first turn only with both height and speed in hand.
failures:
  - fault:
      zh: 速度不够就硬拉
      en: Hauling it off too slowly
    correction:
      zh: 机头高、机翼晃是失速的前兆。松杆减小迎角，保持油门。
      en: A high nose and rocking wings warn of a stall. Relax the back pressure and keep the power on.
  - fault:
      zh: 滑跑蛇行
      en: Weaving on the runway
    correction:
      zh: 机头开始往回转就回舵，不要等它回到中线。
      en: Centre the rudder as the nose starts coming back, not when it reaches the centreline.
  - fault:
      zh: 刚离地就转弯
      en: Turning straight after lift-off
    correction:
      zh: 坡度会提高失速速度，而此时速度最小。先爬升，后转弯。
      en: Bank raises the stall speed just when you are slowest. Climb first, then turn.
checklist:
  - id: straight-run
    text:
      zh: 能沿中线加速滑跑
      en: I accelerate along the centreline
  - id: abort
    text:
      zh: 练过中断起飞
      en: I have practised an aborted take-off
  - id: steady-climb
    text:
      zh: 连续五次离地后机翼水平、爬升稳定
      en: I have made five steady, wings-level climbs in a row
