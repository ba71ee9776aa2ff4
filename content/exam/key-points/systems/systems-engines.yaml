id: systems-engines
chapter: systems
order: 80
title:
  zh: 活塞发动机与涡桨发动机
  en: Piston and turboprop engines
summary:
  zh: 四冲程曲轴转两圈做功一次，二冲程每圈做功一次；涡桨的推进力主要来自螺旋桨。
  en: A four-stroke fires every two revolutions and a two-stroke every one; a turboprop's thrust comes mainly from its propeller.
figureId: systems-four-strokes
body:
  zh: |
    活塞发动机通过**连杆和曲轴**把往复运动变成旋转。四冲程依次为**进气、压缩、做功、排气**，曲轴转两圈，每缸做功一次。压缩和做功时两个气门都关闭。

    **二冲程**每圈做功一次，结构简单、功重比高，但油耗较大。

    - 汽油机靠火花塞点火，柴油机靠压缩高温自燃。
    - 磁电机自己发电，不依赖电池；关断靠接地，接地线断开时扳动螺旋桨可能意外起动。
    - 风冷发动机在大功率、低空速时最易过热。
    - 自然吸气发动机在高温、高海拔时功率下降。

    **涡桨发动机**由涡轮经减速器带动螺旋桨，适合中低速的大型无人机。

    **易错：** 涡桨虽是燃气涡轮发动机，喷气只提供一小部分推力。
  en: |
    A piston engine turns reciprocating motion into rotation through the **connecting rod and crankshaft**. The four strokes are **intake, compression, power and exhaust**: one power stroke per cylinder in two revolutions. Both valves are shut for compression and power.

    A **two-stroke** fires every revolution. It is simple and powerful for its weight, but uses more fuel.

    - Petrol engines use a spark; diesels ignite by compression heat.
    - A magneto makes its own electricity. It is switched off by earthing, so with a broken earth lead, turning the propeller can start the engine.
    - Air-cooled engines overheat most readily at high power and low airspeed.
    - Normally aspirated engines lose power when hot and high.

    In a **turboprop**, a turbine drives the propeller through a reduction gearbox. It suits large drones at moderate speeds.

    **The trap:** a turboprop is a gas turbine, but its exhaust gives only a small share of the thrust.
numbers:
  - label:
      zh: 四冲程一个循环的曲轴转数
      en: Crankshaft turns per four-stroke cycle
    value:
      zh: 2圈
      en: '2'
questions:
  - id: systems-engines-01
    type: single
    topic: 活塞发动机
    yearTag: 2027
    figureId: systems-cylinder-state
    stem: 四冲程发动机某气缸的气门状态和活塞运动方向如图。它正处于（　）。
    options:
      - 做功冲程
      - 排气冲程
      - 压缩冲程
    answer: [2]
    explanation: 两个气门都关闭且活塞上行，是压缩冲程。排气时活塞也上行，但排气门打开；做功时气门关闭而活塞下行。
    en:
      stem: The figure shows the valves and piston movement in one cylinder of a four-stroke engine. Which stroke is it on?
      options:
        - Power
        - Exhaust
        - Compression
      explanation: Both valves shut with the piston rising is compression. The piston also rises on exhaust but with a valve open, and it descends on the power stroke.
  - id: systems-engines-02
    type: single
    topic: 活塞发动机
    yearTag: 2026
    stem: 单缸四冲程发动机以6000转/分运转，每分钟做功多少次？
    options:
      - 1500次
      - 3000次
      - 6000次
    answer: [1]
    explanation: 四个冲程对应曲轴两圈，所以是6000÷2＝3000次。除以4是把一个冲程当成了一圈，每圈都做功的是二冲程。
    en:
      stem: How many power strokes a minute does a single-cylinder four-stroke make at 6,000 rpm?
      options:
        - 1,500
        - 3,000
        - 6,000
      explanation: Four strokes take two revolutions, so 6,000 ÷ 2 = 3,000. Dividing by four treats each stroke as a revolution, and only a two-stroke fires on every one.
  - id: systems-engines-03
    type: single
    topic: 活塞发动机
    yearTag: 2026
    stem: 小型油动无人机常选用二冲程汽油机，主要看中它比四冲程（　）。
    options:
      - 噪声更小、寿命更长
      - 油耗更低、排放更少
      - 结构简单、功重比高
    answer: [2]
    explanation: 二冲程通常没有气门机构且每圈做功，同样功率下更轻。它换气时会损失部分新鲜混合气，省油和低排放是四冲程的长处。
    en:
      stem: Why do small petrol drones often use a two-stroke rather than a four-stroke?
      options:
        - It is quieter and lasts longer
        - It burns less fuel and runs cleaner
        - It is simpler and more powerful for its weight
      explanation: A two-stroke usually has no valve gear and fires every revolution, so it is lighter for its power. It loses some fresh charge in scavenging; economy is the four-stroke's strength.
  - id: systems-engines-04
    type: single
    topic: 活塞发动机
    yearTag: 2026
    stem: 把活塞的往复运动转变为旋转运动的是（　）。
    options:
      - 凸轮轴和气门
      - 连杆和曲轴
      - 活塞环和气缸套
    answer: [1]
    explanation: 活塞经连杆推动曲轴旋转并输出功率。凸轮轴虽然也旋转，作用却是按时开闭气门。
    en:
      stem: Which parts turn the piston's reciprocating motion into rotation?
      options:
        - Camshaft and valves
        - Connecting rod and crankshaft
        - Piston rings and cylinder liner
      explanation: The piston pushes the crankshaft round through the connecting rod. The camshaft also rotates, but its job is to time the valves.
  - id: systems-engines-05
    type: single
    topic: 活塞发动机
    yearTag: 2026
    stem: 靠迎面气流冷却的活塞发动机，在哪种状态下最容易缸头超温？
    options:
      - 大油门、低空速持续爬升
      - 中等油门、高空速巡航
      - 小油门、高空速持续下降
    answer: [0]
    explanation: 大功率时发热最多，低空速时冷却气流又最少，可减小爬升率、增大空速来降温。小油门高速下降的问题恰好相反，是冷却过快。
    en:
      stem: When is a ram-air-cooled piston engine most likely to exceed its cylinder-head temperature limit?
      options:
        - In a long, slow climb at high power
        - In a fast cruise at moderate power
        - In a long, fast descent at low power
      explanation: High power makes the most heat just when low speed gives the least cooling; lower the nose to gain speed. A fast low-power descent risks overcooling instead.
  - id: systems-engines-06
    type: single
    topic: 活塞发动机
    yearTag: 2026
    stem: 同一台自然吸气活塞发动机，在哪种条件下全油门功率最小？
    options:
      - 高海拔、高气温
      - 低海拔、高气温
      - 高海拔、低气温
    answer: [0]
    explanation: 功率取决于吸入空气的质量，海拔高、气温高时空气密度最小。低温会使起动困难，却能提高空气密度和功率。
    en:
      stem: Where does a normally aspirated piston engine give the least full-throttle power?
      options:
        - At a high, hot site
        - At a low, hot site
        - At a high, cold site
      explanation: Power depends on the mass of air drawn in, and density is lowest when high and hot. Cold makes starting harder but raises density and power.
  - id: systems-engines-07
    type: single
    topic: 活塞发动机
    yearTag: 2026
    stem: 柴油机正常运转时，气缸内的燃油靠什么着火？
    options:
      - 火花塞定时产生的电火花
      - 空气被压缩后产生的高温
      - 排气管回流的火焰
    answer: [1]
    explanation: 柴油机压缩比高，燃油喷入高温空气后自行着火。用火花塞定时点火的是汽油机等点燃式发动机。
    en:
      stem: What ignites the fuel in a diesel engine during normal running?
      options:
        - A timed spark from a spark plug
        - The heat of the compressed air
        - Flame returning from the exhaust
      explanation: A diesel's high compression heats the air enough to ignite injected fuel. Timed sparks belong to spark-ignition engines such as petrol ones.
  - id: systems-engines-08
    type: judge
    topic: 活塞发动机
    yearTag: 2026
    stem: 对磁电机点火的发动机，拆下机载电池后扳动螺旋桨，就不存在意外起动的危险。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 磁电机随发动机转动自行发电，与电池无关。点火开关未关或接地线断开时，扳桨就可能点火起动。
    en:
      stem: With the aircraft battery removed, turning the propeller of a magneto-ignition engine carries no risk of it starting.
      options:
        - 'True'
        - 'False'
      explanation: A magneto generates its own electricity as the engine turns and needs no battery. With the switch on or the earth lead broken, moving the propeller can fire the engine.
  - id: systems-engines-09
    type: multi
    topic: 活塞发动机
    yearTag: 2026
    stem: 起动机能带动汽油机正常转动，但发动机始终不着火。可能的原因有（　）。
    options:
      - 供油管路堵塞
      - 空速管堵塞
      - 火花塞积碳或被油浸湿
      - 活塞在气缸内卡死
    answer: [0, 2]
    explanation: 着火需要合适的混合气、压缩和火花，缺油或无火都起动不了。活塞卡死时发动机根本转不动，空速管则与燃烧无关。
    en:
      stem: The starter turns a petrol engine at normal speed, but it never fires. Which are possible causes?
      options:
        - A blocked fuel line
        - A blocked pitot tube
        - A fouled or flooded spark plug
        - A piston seized in its cylinder
      explanation: Firing needs mixture, compression and a spark, so lack of fuel or spark prevents it. A seized engine would not turn at all, and the pitot tube plays no part.
  - id: systems-engines-10
    type: single
    topic: 涡桨发动机
    yearTag: 2026
    stem: 涡桨发动机的推进力主要来自（　）。
    options:
      - 外涵道中的风扇气流
      - 尾喷管排出的高速燃气
      - 涡轮带动的螺旋桨
    answer: [2]
    explanation: 燃气的大部分可用能量被涡轮吸收，用来带动螺旋桨。主要靠喷气的是涡喷发动机，带外涵道的是涡扇发动机。
    en:
      stem: Where does most of a turboprop's thrust come from?
      options:
        - The fan air in the bypass duct
        - The fast gas leaving the jet pipe
        - The turbine-driven propeller
      explanation: The turbine takes most of the gas's usable energy to drive the propeller. A turbojet relies on its exhaust, and a bypass duct belongs to a turbofan.
  - id: systems-engines-11
    type: single
    topic: 涡桨发动机
    yearTag: 2026
    stem: 涡桨发动机在涡轮与螺旋桨之间设置减速器，是因为（　）。
    options:
      - 涡轮的高效转速远高于螺旋桨的
      - 着陆时需要让螺旋桨反向旋转
      - 需要减小传给螺旋桨的扭矩
    answer: [0]
    explanation: 涡轮每分钟转数万转，直接带桨会使桨尖超过声速。减速后扭矩是增大而非减小；着陆反推靠改变桨距，不靠反转。
    en:
      stem: Why has a turboprop a reduction gearbox between turbine and propeller?
      options:
        - The turbine works best at far higher rpm than the propeller
        - The propeller must turn backwards for landing
        - The torque reaching the propeller must be reduced
      explanation: A turbine runs at tens of thousands of rpm, which would drive the tips supersonic. Gearing down increases torque, and reverse thrust comes from blade pitch rather than reversed rotation.
