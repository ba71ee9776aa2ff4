id: vtol-route
order: 35
aircraft: [vtol]
levels: [vlos, bvlos]
figureId: guide-wing-figure-eight
title:
  zh: 航线规划与执行
  en: Planning and flying the route
summary:
  zh: 垂起的大半个考试在地面就决定了：给转换、转弯和减速留够空间。
  en: Most of a VTOL test is settled on the ground. Leave room to transition, turn and slow down.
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
  - levels: [vlos]
    label:
      zh: 地面站任务
      en: From the ground station
    value:
      zh: 水平8字
      en: Figure-8
  - levels: [bvlos]
    label:
      zh: 地面站任务
      en: From the ground station
    value:
      zh: 执行并修改航线
      en: Fly and amend a route
steps:
  - title:
      zh: 从风向画起
      en: Start from the wind
    body:
      zh: 先画两头：起飞后的转换段和降落前的减速段都要迎风、笔直、没有障碍，再连中间的航线。
      en: Draw the two ends first. The transition after take-off and the slowing leg before landing should be into wind, straight and clear. Then join them.
  - title:
      zh: 按顺风地速留转弯半径
      en: Size turns for the downwind speed
    body:
      zh: 同样的坡度下，转弯半径随速度的平方增大。航点太密，飞机就会冲出航线或绕回来找点。
      en: At a given bank, turn radius grows with the square of speed. With waypoints too close, the aircraft overshoots or circles back for one.
  - levels: [vlos]
    title:
      zh: 画出8字
      en: Draw the figure-8
    body:
      zh: 两个圆等大、等高、方向相反，在交点相切。用手指按航点序号走一遍，确认没有急折。
      en: Make two circles of the same size and height, flown opposite ways and touching at the crossing. Trace the waypoints in order to check for sharp reversals.
  - levels: [bvlos]
    title:
      zh: 改前方的航点
      en: Amend well ahead
    body:
      zh: 飞机不会停下来等你。先复述指令，确认正在飞向哪一点，修改后检查新航段转不转得过来，再上传。
      en: The aircraft will not wait for you. Read the instruction back, see which waypoint is active, check that the new leg can be turned onto and then upload.
  - title:
      zh: 上传后读回
      en: Upload and read back
    body:
      zh: 核对高度基准、返航点和失联动作。飞行中轮流看空速、高度、电压和飞机本身，手不离遥控器。
      en: Check the height reference, home point and lost-link action. In flight, scan airspeed, height, voltage and the aircraft itself, with the transmitter in your hands.
failures:
  - fault:
      zh: 第一个航点太近
      en: The first waypoint is too close
    correction:
      zh: 转换还没完成就开始转弯。按手册的转换距离再加余量。
      en: It starts turning before the transition ends. Use the manual's transition distance plus a margin.
  - fault:
      zh: 某个航点还是默认高度
      en: One waypoint keeps its default height
    correction:
      zh: 俯视图看不出来。上传前看一遍高度列表或剖面图。
      en: The map view hides it. Read down the height column or the profile before uploading.
  - fault:
      zh: 风变了，航线没变
      en: The wind changes and the plan does not
    correction:
      zh: 解锁前再看一次风向袋，必要时把进出方向对调。
      en: Look at the windsock again before arming, and swap the departure and approach if needed.
checklist:
  - id: aircraft-figures
    text:
      zh: 记得本机的转换距离和最小转弯半径
      en: I know the transition distance and minimum turn radius
  - id: any-wind
    text:
      zh: 任意风向都能规划起降航线
      en: I can plan for any wind direction
  - id: read-back
    text:
      zh: 每次上传后都读回核对
      en: I read back every upload
