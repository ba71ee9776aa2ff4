id: vtol-circuit
order: 50
aircraft: [vtol]
levels: [vlos, bvlos]
figureId: handling-circuit
title:
  zh: 起落航线
  en: The circuit
summary:
  zh: 转换之后它就是一架固定翼：不能停，只能提前想。
  en: After transition it is an aeroplane. It cannot stop, so think one leg ahead.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
  en: Licence Exam Measures, annex 4
tolerances:
  - label:
      zh: 五边方向偏差
      en: Final leg within
    value:
      zh: 20°
      en: 20°
  - label:
      zh: 飞行模式
      en: Flight mode
    value:
      zh: 导航辅助
      en: Position-assisted
steps:
  - title:
      zh: 先定五边
      en: Fix the final leg first
    body:
      zh: 过起降点画一条迎风的直线，当作跑道，再围着它选四个转弯参照。
      en: Picture a line into wind through the pad and treat it as the runway. Choose four turning landmarks around it.
  - title:
      zh: 三边保持空速和高度
      en: Hold speed and height downwind
    body:
      zh: 顺风时地速变大是正常的，不要减速。与五边的间隔至少留出两个转弯半径。
      en: A higher ground speed is normal here, so do not slow down. Stay at least two turn radii out from the final line.
  - title:
      zh: 用机翼下降
      en: Descend on the wing
    body:
      zh: 在四边和五边逐步降到反向转换高度，比到了头顶再用旋翼下降省电得多。
      en: Come down to back-transition height on base and final. That takes far less energy than descending on the rotors overhead.
  - title:
      zh: 提前转入五边
      en: Turn final early
    body:
      zh: 在到达延长线之前开始转弯。有侧风时让机头偏向来风，使航迹对正起降点。
      en: Begin the turn before the extended line. In a crosswind, point the nose into wind so that the track leads to the pad.
failures:
  - fault:
      zh: 航线太窄，冲过五边
      en: A tight circuit overshoots final
    correction:
      zh: 飞控限制了最大坡度，杆打到底也转不过来。把三边放远。
      en: The controller limits the bank, so full stick will not save it. Move the downwind leg out.
  - fault:
      zh: 机头对正了，航迹却在偏
      en: The nose is aligned but the track drifts
    correction:
      zh: 看飞机相对背景往哪里走，而不是看机头指向哪里。
      en: Watch where it moves against the background, not where it points.
checklist:
  - id: both-directions
    text:
      zh: 左、右航线都会飞
      en: I can fly left-hand and right-hand circuits
  - id: aligned-final
    text:
      zh: 连续五次五边偏差在10°以内
      en: My final has been within 10° five times running
  - id: arrival-height
    text:
      zh: 到五边末段正好是转换高度
      en: I reach transition height by the end of final
