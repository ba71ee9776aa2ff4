id: backward-figure-eight
order: 60
aircraft: [multirotor, helicopter]
levels: [instructor]
animation: figure-eight
title:
  zh: 后退水平8字
  en: Backward figure-8
summary:
  zh: 机尾领路，后退着飞完两个圆。方向杆和横滚杆的方向相反，航向容差也更小。
  en: The tail leads round both circles. Yaw and roll go opposite ways, and the heading limit is tighter.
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
      zh: 机身与切线夹角
      en: Heading off the tangent
    value:
      zh: ≤25°
      en: ≤ 25°
  - label:
      zh: 单圆直径
      en: Each circle
    value:
      zh: 12米
      en: 12 m across
  - aircraft: [multirotor]
    label:
      zh: 飞行模式
      en: Flight mode
    value:
      zh: 姿态
      en: Attitude
  - aircraft: [helicopter]
    label:
      zh: 飞行模式
      en: Flight mode
    value:
      zh: 手动
      en: Manual
  - label:
      zh: 速度
      en: Speed
    value:
      zh: 后退，基本匀速
      en: Backwards, near constant
  - label:
      zh: 风速超过4、8米/秒
      en: Wind over 4 and 8 m/s
    value:
      zh: 逐档放宽15%
      en: 15% wider at each
steps:
  - title:
      zh: 先退直线
      en: Start with straight lines
    body:
      zh: 四个朝向都练匀速后退和刹停。后退时刹车是推杆，要练成不假思索的反应。
      en: Practise steady backward flight and stopping on four headings. Going backwards, the brake is forward stick. Make that a reflex.
  - title:
      zh: 眼睛跟着机尾
      en: Follow the tail
    body:
      zh: 在中心停稳，让机尾指向出发方向，轻拉俯仰杆。把机尾当作箭头，让它始终沿着切线。
      en: Settle over the centre with the tail pointing the way you will go, and ease the pitch stick back. Treat the tail as the arrow and keep it along the tangent.
  - title:
      zh: 两杆反向
      en: Cross the controls
    body:
      zh: 逆时针的圆仍然打左方向，但圆心此时在机身右侧，所以横滚向右。顺时针的圆正好相反。
      en: An anticlockwise circle still takes left yaw, but its centre is now on the aircraft's right, so roll goes right. The clockwise circle is the opposite.
  - aircraft: [helicopter]
    title:
      zh: 别让机尾下沉
      en: Do not let the tail drop
    body:
      zh: 手动模式下持续拉杆会使姿态越来越大。建立很小的后倾后就回杆，用总距守住高度。
      en: In manual mode, holding back stick keeps increasing the tilt. Set a slight rearward tilt, release, and hold the height with collective.
  - title:
      zh: 两杆一起换向
      en: Swap both together
    body:
      zh: 接近中心时同时收回方向和横滚，摆正通过，再一起压向另一侧，后退速度保持不变。
      en: Ease out yaw and roll together as you near the centre, cross it straight, then feed both in the other way at the same backward speed.
failures:
  - fault:
      zh: 沿用前飞的同向压杆
      en: Rolling the same way as the yaw
    correction:
      zh: 这是前飞的习惯，会把飞机推出圆外。先单练一个圆，边飞边说“左方向，右横滚”。
      en: That forward-flight habit pushes you out of the circle. Fly one circle at a time, saying "left yaw, right roll".
  - fault:
      zh: 越退越快
      en: Gathering speed
    correction:
      zh: 每过一个桶核对一次节拍，顺风段提前减小后倾。
      en: Check your count at every cone, and reduce the tilt before the downwind part.
  - fault:
      zh: 机尾跟不上切线
      en: The tail lags behind the tangent
    correction:
      zh: 只靠横滚平移，位置对了航向也会超差。两桶中间检查是否已转过45°。
      en: Sliding round on roll alone keeps the position but breaks the heading limit. Check for 45° halfway between cones.
checklist:
  - id: straight-lines
    text:
      zh: 四个朝向都能匀速后退并刹停
      en: I can fly backwards and stop on four headings
  - id: single-circles
    text:
      zh: 两个方向的单圆都不出界
      en: I fly each circle alone within limits
  - id: crossover
    text:
      zh: 过中心时速度不变
      en: My speed stays the same through the centre
  - id: commentary
    text:
      zh: 能边飞边讲出杆量
      en: I can explain my inputs as I fly
  - id: five-in-a-row
    text:
      zh: 连续五次合格
      en: I have flown five in a row within limits
