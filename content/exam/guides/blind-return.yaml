id: blind-return
order: 110
levels: [bvlos]
figureId: handling-bvlos-return-sector
title:
  zh: 地面站：盲飞返航
  en: 'Ground station: blind return'
summary:
  zh: 位置被遮住，只凭航向、姿态、高度和速度，用姿态模式把飞机带回来。
  en: With the position hidden, bring it home in attitude mode on heading, attitude, height and speed alone.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件5
  en: Licence Exam Measures, annex 5
tolerances:
  - label:
      zh: 找到返航航向
      en: Find the heading
    value:
      zh: 30秒内
      en: Within 30 s
  - label:
      zh: 航向偏差
      en: Heading
    value:
      zh: ±45°
      en: ±45°
  - label:
      zh: 保持时间
      en: Hold it for
    value:
      zh: ≥10秒
      en: ≥ 10 s
  - label:
      zh: 高度偏差
      en: Height
    value:
      zh: ±5米
      en: ±5 m
  - label:
      zh: 恢复显示后飞回
      en: With the display back
    value:
      zh: 起飞点15米内
      en: Within 15 m of take-off
steps:
  - title:
      zh: 遮屏之前就知道家在哪
      en: Know where home is beforehand
    body:
      zh: 航线飞行中不断默念飞机在起飞点的哪个方位。遮屏后没有图传，也没有返航箭头。
      en: All along the route, keep telling yourself the aircraft's bearing from take-off. Once the map is hidden there is no video and no home arrow.
  - title:
      zh: 算反方位
      en: Work out the reciprocal
    body:
      zh: 方位小于180°就加180°，否则减180°。飞机在060°方位，返航航向就是240°。同时记下当前高度。
      en: Add 180° to a bearing under 180°, otherwise subtract it. If the aircraft is on 060°, fly 240°. Note the height at the same time.
  - title:
      zh: 就近转过去
      en: Turn the short way
    body:
      zh: 先看姿态仪，确认飞机平稳，再向角度小的一侧转，快到目标航向时提前回杆。
      en: Check on the attitude indicator that it is steady, turn the shorter way and ease out before the target heading.
  - title:
      zh: 循环扫视
      en: Keep your eyes moving
    body:
      zh: 按“姿态、航向、姿态、高度”的顺序看，保持稳定的前进速度。数据有延迟，修一下，等一下。
      en: Scan attitude, heading, attitude, height, with a steady forward speed. Telemetry lags, so make one correction and wait for it.
  - title:
      zh: 恢复显示后修正
      en: Correct when the map returns
    body:
      zh: 先看被风吹偏了多少，把机头向来风一侧多转一点，再飞回起飞点。
      en: See how far the wind has carried you, turn a little into it and fly back to the take-off point.
failures:
  - fault:
      zh: 飞了方位，而不是反方位
      en: Flying the bearing instead of its reciprocal
    correction:
      zh: 用方向词核对一遍：飞机在东北，就该朝西南飞。
      en: 'Check it in words: if the aircraft is north-east, fly south-west.'
  - fault:
      zh: 盯着航向，丢了高度
      en: Staring at the heading and losing height
    correction:
      zh: 航向有±45°的余地，高度只有±5米。多看高度。
      en: You have ±45° of heading but only ±5 m of height. Look at the height more often.
  - fault:
      zh: 把姿态仪看反
      en: Reading the horizon backwards
    correction:
      zh: 动的是地平线，不是小飞机。以飞机符号为准，哪边机翼低就向另一边压杆。
      en: The horizon moves, not the aircraft symbol. See which wing of the symbol is low and roll the other way.
checklist:
  - id: reciprocal
    text:
      zh: 3秒内能说出任意方位的反方位
      en: I can give any reciprocal in 3 seconds
  - id: instruments
    text:
      zh: 只看仪表能保持高度±3米
      en: I hold height within 3 m on instruments alone
  - id: four-quadrants
    text:
      zh: 从四个象限都成功返航过
      en: I have returned from all four quadrants
