id: fixed-wing-circuit
order: 50
aircraft: [fixed-wing]
figureId: handling-circuit
title:
  zh: 起落航线
  en: The circuit
summary:
  zh: 四个转弯、五条边。三边飞得平，五边才对得准。
  en: Four turns and five legs. A level downwind leg is what gives you a straight final.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
  en: Licence Exam Measures, annex 1
tolerances:
  - levels: [vlos, bvlos]
    label:
      zh: 五边与跑道夹角
      en: Final against the runway
    value:
      zh: ≤20°
      en: ≤ 20°
  - levels: [instructor]
    label:
      zh: 五边与跑道夹角
      en: Final against the runway
    value:
      zh: ≤10°
      en: ≤ 10°
  - levels: [vlos]
    label:
      zh: 三边高度变化
      en: Height change downwind
    value:
      zh: ≤50米
      en: ≤ 50 m
  - levels: [bvlos]
    label:
      zh: 三边高度变化
      en: Height change downwind
    value:
      zh: ≤30米
      en: ≤ 30 m
  - levels: [instructor]
    label:
      zh: 三边高度变化
      en: Height change downwind
    value:
      zh: ±10米
      en: ±10 m
  - label:
      zh: 限高：小型／中型
      en: 'Ceiling: small / medium'
    value:
      zh: 120／150米
      en: 120 / 150 m
  - label:
      zh: 视野：水平／垂直
      en: 'View: wide / high'
    value:
      zh: 90°／70°
      en: 90° / 70°
steps:
  - title:
      zh: 选好四个转弯点
      en: Pick four turning points
    body:
      zh: 起飞前给每个转弯找一个地面参照，使整条航线都在正前方的视野里，绝不从头顶或身后飞过。
      en: Before take-off, choose a landmark for each turn so that the whole circuit stays in front of you, never overhead or behind.
  - title:
      zh: 一边、二边爬升
      en: Climb on upwind and crosswind
    body:
      zh: 爬升中用小坡度转弯。到航线高度先推平机头，等速度上来再收到巡航油门。
      en: Use gentle bank while climbing. At circuit height lower the nose, let the speed build, then set cruise power.
  - title:
      zh: 三边平行、等高
      en: Fly downwind parallel and level
    body:
      zh: 顺风时飞机看起来很快，但空速没变，不要因此收油门。有侧风就把机头偏向来风一侧。
      en: It looks fast with the wind behind it, but the airspeed is the same, so leave the throttle. In a crosswind, point the nose a little into wind.
  - title:
      zh: 四边开始下降
      en: Descend on base
    body:
      zh: 三转弯后收小油门，建立稳定的下滑。逆风越大，三转弯越要提前。
      en: After the base turn, reduce power and set a steady descent. The stronger the wind, the earlier you turn.
  - title:
      zh: 提前进入四转弯
      en: Start the final turn early
    body:
      zh: 在到达跑道延长线之前开始转，改出时正好对正。早了可以减小坡度，晚了不能靠加大坡度去追。
      en: Begin before the extended centreline so that you roll out on it. If early, reduce the bank. If late, do not steepen it.
failures:
  - fault:
      zh: 转弯掉高度
      en: Losing height in turns
    correction:
      zh: 压坡度的同时带一点杆，改平的同时松杆。
      en: Add a little back pressure as you bank and release it as you roll out.
  - fault:
      zh: 三边越飞越近
      en: Downwind creeps towards you
    correction:
      zh: 人会不自觉地把飞机往身边带，四边就没有余地了。对着远处的参照飞。
      en: Pilots pull the aircraft towards themselves, which leaves no room for base. Aim at a distant landmark.
  - fault:
      zh: 冲过延长线后急转
      en: Tightening an overshot final turn
    correction:
      zh: 低空、低速、大坡度最容易失速。改平，加油门复飞。
      en: Low, slow and steeply banked is how stalls happen. Level the wings and go around.
checklist:
  - id: both-directions
    text:
      zh: 左、右航线都会飞
      en: I can fly left-hand and right-hand circuits
  - id: level-downwind
    text:
      zh: 三边平行跑道，高度稳定
      en: My downwind is parallel and level
  - id: aligned-final
    text:
      zh: 连续五次改出即对正跑道
      en: I have rolled out on the centreline five times running
  - id: go-around
    text:
      zh: 能果断复飞
      en: I go around without hesitating
