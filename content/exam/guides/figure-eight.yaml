id: figure-eight
order: 60
aircraft: [multirotor, helicopter]
levels: [vlos, bvlos]
animation: figure-eight
title:
  zh: 水平8字
  en: Horizontal figure-8
summary:
  zh: 两个直径12米的圆，机头始终沿切线。俯仰定速度，方向跟位置，横滚修半径。
  en: Two 12 m circles with the nose along the tangent. Pitch sets the speed, yaw follows position and roll trims the radius.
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
      zh: 机头与切线夹角
      en: Heading off the tangent
    value:
      zh: ≤30°
      en: ≤ 30°
  - label:
      zh: 单圆直径
      en: Each circle
    value:
      zh: 12米
      en: 12 m across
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
  - levels: [vlos]
    label:
      zh: 速度
      en: Speed
    value:
      zh: 无停顿
      en: No pause
  - levels: [bvlos]
    label:
      zh: 速度
      en: Speed
    value:
      zh: 无停顿，无明显变化
      en: No pause or obvious change
  - label:
      zh: 风速超过4、8米/秒
      en: Wind over 4 and 8 m/s
    value:
      zh: 逐档放宽15%
      en: 15% wider at each
steps:
  - title:
      zh: 先记住七个桶
      en: Learn the seven cones
    body:
      zh: 在每个桶上方按该有的朝向悬停，记住从站位看过去的样子。远端的桶最容易飞不到，因为透视把圆压扁了。
      en: Hover over each cone on its proper heading and memorise the view from where you stand. Perspective flattens the circles, so the far cones are the ones people fall short of.
  - title:
      zh: 用步行速度起步
      en: Start at walking pace
    body:
      zh: 中心桶上方对尾停稳，轻推俯仰杆。等飞机动起来再给方向，否则只是原地转头。
      en: Settle tail-in over the centre and ease the pitch stick forward. Add yaw only once it is moving, or it will just turn on the spot.
  - title:
      zh: 走多少，转多少
      en: Turn as far as you have travelled
    body:
      zh: 相邻两桶之间机头正好转90°，走到一半就该转了45°。眼睛看下一个桶，不看刚过的那个。
      en: The nose turns 90° from one cone to the next, so halfway there it should have turned 45°. Look at the next cone, not the one you have passed.
  - levels: [vlos]
    title:
      zh: 用横滚修半径
      en: Trim the radius with roll
    body:
      zh: 偏外就向圆心轻压一点，偏内就松一点。俯仰杆不要回中，这个模式下一回中飞机就刹停。
      en: 'If you are wide, add a little roll towards the centre; if tight, ease it. Never centre the pitch stick: in this mode that stops the aircraft.'
  - levels: [bvlos]
    title:
      zh: 管住惯性和风
      en: Manage momentum and wind
    body:
      zh: 姿态模式下，只转机头不会改变航迹，要向圆心带一点横滚。进入顺风段前先减小前推量，转入逆风前再补上。
      en: 'In attitude mode, turning the nose does not bend the track: hold a little roll towards the centre. Ease the pitch before the downwind part and add it back before you turn into wind.'
  - title:
      zh: 在中心换向
      en: Change over at the centre
    body:
      zh: 快回到中心时逐渐回方向杆，以对尾状态通过，再柔和地压向另一侧。速度不变，第二个圆飞完才减速。
      en: As you near the centre, ease out the yaw, cross it tail-in and feed in the other way. Keep the speed, and slow down only after the second circle.
failures:
  - fault:
      zh: 切进圆里
      en: Cutting inside
    correction:
      zh: 相对于速度，机头转得太快。减小方向杆量，不要靠加速去凑。
      en: The nose is turning too fast for the speed. Use less yaw; do not add speed to match it.
  - fault:
      zh: 被甩到圆外
      en: Swinging wide
    correction:
      zh: 速度太快或转得太晚。先减速，再向圆心压杆；只加方向会使航向超差。
      en: You are too fast or turning late. Slow down, then roll towards the centre. More yaw alone breaks the heading limit.
  - fault:
      zh: 对头段停住
      en: Stopping at nose-in
    correction:
      zh: 犹豫时手会松杆。单练两侧最外端的半圆，保持一点前推量。
      en: Hesitation centres the stick. Practise the two outer half-circles alone, always keeping some forward pitch.
  - fault:
      zh: 远处飞高，近处飞低
      en: High when far, low when near
    correction:
      zh: 视线角度不变，不等于高度不变。给远端和近端各找一个高度参照。
      en: A constant sight line is not a constant height. Pick one height reference for the far side and another for the near side.
checklist:
  - id: cones
    text:
      zh: 七个桶上方都能按正确朝向悬停
      en: I can hover over all seven cones on the right heading
  - id: left-circle
    text:
      zh: 左圆匀速，不出界
      en: My left circle is even and within limits
  - id: right-circle
    text:
      zh: 右圆匀速，不出界
      en: My right circle is even and within limits
  - id: crossover
    text:
      zh: 过中心换向不停顿
      en: I change over at the centre without a pause
  - id: five-in-a-row
    text:
      zh: 接在自旋之后，连续五次合格
      en: I have flown five in a row, straight after the yaw
