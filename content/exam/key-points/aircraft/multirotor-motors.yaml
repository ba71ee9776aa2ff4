id: multirotor-motors
chapter: aircraft
order: 40
aircraft: [multirotor]
title:
  zh: 电机、动力匹配与载重
  en: Motors, matching and payload
summary:
  zh: 空载转速＝KV×电压；低KV配大桨，最大拉力要为操纵留出余量。
  en: No-load rpm is KV × volts; low KV suits large propellers, and maximum thrust must leave a control margin.
body:
  zh: |
    多旋翼多用**外转子无刷电机**：绕组不动，带磁钢的外壳旋转，扭矩大，由电调换向，没有电刷磨损。

    - 型号4114表示**定子**直径41毫米、高14毫米。
    - **KV值**是每伏电压对应的空载转速（转/分）。
    - **低KV配大桨，高KV配小桨**。桨过大或电压过高都会使电流猛增。
    - **力效**＝拉力÷电功率（克/瓦）。拉力相同时，大桨低转速更省电。

    **推重比**＝最大总拉力÷起飞重量，常取2左右，多出的拉力用于操纵和抗风。载荷增加，悬停功率比重量涨得更快，航时明显缩短。

    高海拔空气稀薄，悬停转速和功率升高，最大拉力下降，应减载或换用厂家的高原桨。

    **易错：** KV值高不等于功率大；能离地不等于能安全飞行。
  en: |
    Most multirotors use **brushless outrunners**. The windings stay still while the magnet bell turns, giving high torque. The ESC commutates, so there are no brushes to wear.

    - Size 4114 means a **stator** 41 mm across and 14 mm high.
    - **KV** is no-load rpm per volt.
    - **Low KV suits large propellers; high KV small ones**. Too much propeller or voltage sharply raises current.
    - **Thrust efficiency** = thrust ÷ electrical power (g/W). For equal thrust, a large slow propeller uses less power.

    **Thrust-to-weight ratio** is maximum thrust ÷ take-off weight, commonly about 2. The surplus is for control and wind. Hover power rises faster than weight, so payload cuts endurance sharply.

    Thin air at altitude raises hover rpm and power and lowers maximum thrust. Reduce the load or fit the maker's high-altitude propellers.

    **The trap:** high KV does not mean high power, and lifting off does not prove a safe load.
numbers:
  - label:
      zh: 电机空载转速
      en: Motor no-load rpm
    value:
      zh: KV值×电压
      en: KV × voltage
questions:
  - id: multirotor-motors-01
    type: single
    topic: 无刷与有刷电机
    yearTag: 2026
    stem: 无刷电机通常比有刷电机寿命长，主要因为它（　）。
    options:
      - 绕组随转子一起旋转，散热更好
      - 用电子换向代替了机械换向
      - 工作转速低得多，轴承磨损小
    answer: [1]
    explanation: 无刷电机由电调换向，没有电刷与换向器之间的磨损和火花。它的绕组固定在定子上，旋转的是磁钢，转速也并不比有刷电机低。
    en:
      stem: Why does a brushless motor usually outlast a brushed one?
      options:
        - Its windings turn with the rotor and so cool better
        - It is commutated electronically, not mechanically
        - It runs at much lower rpm, sparing the bearings
      explanation: The ESC commutates a brushless motor, so there is no brush wear or sparking. Its windings are fixed to the stator while the magnets turn, and it runs no slower than a brushed motor.
  - id: multirotor-motors-02
    type: single
    topic: 无刷与有刷电机
    yearTag: 2026
    stem: 外转子无刷电机工作时，随螺旋桨一起旋转的是（　）。
    options:
      - 绕有线圈的铁芯
      - 装有永磁体的外壳
      - 装有线圈的外壳
    answer: [1]
    explanation: 外转子电机的永磁体贴在旋转的外壳内侧，线圈绕在固定的定子上。正因为线圈不转，才不需要电刷供电。
    en:
      stem: Which part of a brushless outrunner turns with the propeller?
      options:
        - The iron core with its windings
        - The bell with its permanent magnets
        - The bell with its windings
      explanation: The magnets line the rotating bell, and the windings sit on the fixed stator. Because the windings do not turn, no brushes are needed to feed them.
  - id: multirotor-motors-03
    type: single
    topic: KV值
    yearTag: 2026
    stem: KV400的电机在22.2 V电压下全油门空载运转，转速约为（　）。
    options:
      - 2400转/分
      - 1480转/分
      - 8880转/分
    answer: [2]
    explanation: 空载转速＝KV值×电压＝400×22.2＝8880转/分，装桨后会更低。2400是误乘了电池的串数6，而不是电压。
    en:
      stem: About how fast does a 400 KV motor turn at full throttle on 22.2 V with no load?
      options:
        - 2,400 rpm
        - 1,480 rpm
        - 8,880 rpm
      explanation: No-load speed is KV × volts = 400 × 22.2 = 8,880 rpm, and lower with a propeller. Multiplying by the six cells instead of the voltage gives 2,400.
  - id: multirotor-motors-04
    type: judge
    topic: KV值
    yearTag: 2026
    stem: KV900电机的KV值高于KV100电机，由此可知它能输出的功率更大。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: KV值只表示每伏电压的空载转速，不表示功率。大载重多旋翼的大功率电机，KV值往往很低。
    en:
      stem: A 900 KV motor can be taken to deliver more power than a 100 KV motor because its KV is higher.
      options:
        - 'True'
        - 'False'
      explanation: KV is only no-load rpm per volt and says nothing about power. The powerful motors on heavy-lift multirotors usually have very low KV.
  - id: multirotor-motors-05
    type: single
    topic: 电机型号
    yearTag: 2026
    stem: 按定子尺寸命名的2212电机和2216电机相比，后者（　）。
    options:
      - 定子直径相同，高度多4毫米
      - 定子尺寸相同，磁极多4个
      - 定子高度相同，直径多4毫米
    answer: [0]
    explanation: 前两位是定子直径，后两位是定子高度，单位为毫米。两者直径都是22毫米，不同的是高度，不能把顺序记反。
    en:
      stem: Two motors are named by stator size, 2212 and 2216. How does the 2216 differ?
      options:
        - Same stator diameter, 4 mm taller
        - Same stator size, four more poles
        - Same stator height, 4 mm wider
      explanation: The first two digits are stator diameter and the last two its height, in millimetres. Both are 22 mm across, so it is the height that differs.
  - id: multirotor-motors-06
    type: single
    topic: 电机与桨匹配
    yearTag: 2026
    stem: 电池电压相同，为追求长航时的多旋翼选配动力，通常采用（　）。
    options:
      - 低KV电机配大直径桨
      - 高KV电机配大直径桨
      - 高KV电机配小直径桨
    answer: [0]
    explanation: 大桨以低转速推动更多空气，效率高，需要低KV电机来带动。高KV电机带大桨容易过流，配小桨则响应快但费电。
    en:
      stem: At a given battery voltage, which combination normally suits a long-endurance multirotor?
      options:
        - Low KV with large propellers
        - High KV with large propellers
        - High KV with small propellers
      explanation: A large, slow propeller moves more air efficiently and needs a low-KV motor. High KV draws excessive current with a large propeller and is agile but inefficient with a small one.
  - id: multirotor-motors-07
    type: single
    topic: 电机与桨匹配
    yearTag: 2026
    stem: 某动力系统由4S改用6S电池，电机不变，电机和电调的耐压均满足要求。为避免全油门过流，螺旋桨应（　）。
    options:
      - 保持尺寸并增加叶片数
      - 增大直径或螺距
      - 减小直径或螺距
    answer: [2]
    explanation: 电压升高使转速升高，原来的桨会吸收大得多的功率，所以要减轻桨的负载。加大桨或增加叶片都会使电流进一步增大。
    en:
      stem: A power system goes from 4S to 6S with the same motor, and all parts are rated for the voltage. How should the propeller change to avoid overcurrent at full throttle?
      options:
        - Same size with more blades
        - More diameter or pitch
        - Less diameter or pitch
      explanation: Higher voltage raises rpm, so the old propeller would absorb far more power and its load must be cut. A larger propeller or more blades raises the current further.
  - id: multirotor-motors-08
    type: single
    topic: 载重能力
    yearTag: 2026
    stem: 六旋翼每轴最大拉力为5千克力，含电池自重11千克。要求推重比不小于2，最多可挂载（　）。
    options:
      - 19千克
      - 9.5千克
      - 4千克
    answer: [2]
    explanation: 允许起飞重量＝6×5÷2＝15千克，载荷＝15－11＝4千克。挂19千克时满油门才刚能悬停，毫无操纵余量。
    en:
      stem: A hexacopter gives up to 5 kgf per rotor and weighs 11 kg with its battery. What is the greatest payload that keeps thrust-to-weight at 2 or more?
      options:
        - 19 kg
        - 9.5 kg
        - 4 kg
      explanation: Permitted weight is 6 × 5 ÷ 2 = 15 kg, leaving 15 − 11 = 4 kg. With 19 kg it would need full throttle just to hover, with nothing left for control.
  - id: multirotor-motors-09
    type: single
    topic: 载重能力
    yearTag: 2027
    isScenario: true
    stem: 多旋翼挂载后试悬停，电池满电，各电机输出已达90%。此时最主要的风险是（　）。
    options:
      - 转速过高，飞机将无法下降
      - 遇阵风时没有余量修正姿态
      - 机体过重，操纵变得过于灵敏
    answer: [1]
    explanation: 姿态控制需要部分电机继续加速，接近满输出时就做不到了，电压下降后更严重，应落地减载。重载使响应变迟钝，而不是变灵敏。
    en:
      stem: In a loaded test hover on a full battery, every motor is already at 90% output. What is the main risk?
      options:
        - The high rpm prevents it from descending
        - No margin is left to correct attitude in a gust
        - The extra weight makes control too sensitive
      explanation: Attitude control needs some motors to speed up, which they cannot near full output, least of all as voltage falls; land and unload. Weight makes the response sluggish rather than sensitive.
  - id: multirotor-motors-10
    type: single
    topic: 载重能力
    yearTag: 2026
    stem: 起飞重量为8千克的四旋翼，悬停时动力系统的力效为10克/瓦。全机悬停功率约为（　）。
    options:
      - 800瓦
      - 3200瓦
      - 200瓦
    answer: [0]
    explanation: 悬停总拉力为8000克力，功率＝8000÷10＝800瓦。200瓦只是一台电机的功率；总重量已包含四轴，不必再乘以4。
    en:
      stem: An 8 kg quadcopter hovers with a thrust efficiency of 10 g/W. About what is its total hover power?
      options:
        - 800 W
        - 3,200 W
        - 200 W
      explanation: Total hover thrust is 8,000 gf, so power is 8,000 ÷ 10 = 800 W. One motor uses 200 W, and the total needs no further multiplying by four.
  - id: multirotor-motors-11
    type: multi
    topic: 载重能力
    yearTag: 2026
    stem: 同一架多旋翼增加载荷后，哪些量会减小？
    options:
      - 续航时间
      - 最大爬升率
      - 悬停电流
      - 悬停升限
    answer: [0, 1, 3]
    explanation: 重量增加后悬停需要更高的转速和更大的电流，剩余功率变少。因此航时、爬升率和升限都下降，而悬停电流是增大的。
    en:
      stem: Which decrease when payload is added to a multirotor?
      options:
        - Endurance
        - Maximum rate of climb
        - Hover current
        - Hover ceiling
      explanation: More weight needs more rpm and current to hover and leaves less spare power. Endurance, climb and ceiling all fall, while hover current rises.
  - id: multirotor-motors-12
    type: judge
    topic: 载重能力
    yearTag: 2026
    stem: 给多旋翼再并联一块相同的电池，在不超重的前提下，悬停时间将增加到原来的两倍。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 能量虽然加倍，增加的电池重量也使悬停功率上升，所以航时达不到两倍。电池越加越多，收益越来越小。
    en:
      stem: Adding a second identical battery in parallel doubles a multirotor's hover time, provided that it stays within its weight limit.
      options:
        - 'True'
        - 'False'
      explanation: Energy doubles, but the extra weight raises hover power, so the time less than doubles. Each further battery brings a smaller gain.
  - id: multirotor-motors-13
    type: single
    topic: 高海拔与低温
    yearTag: 2026
    stem: 同一架多旋翼以相同重量从平原转到高原悬停，旋翼转速和所需功率如何变化？
    options:
      - 转速升高，功率减小
      - 转速降低，功率减小
      - 转速升高，功率增大
    answer: [2]
    explanation: 空气稀薄，旋翼要转得更快、把空气推得更快才能产生同样的拉力，功率随之增大。“空气稀、阻力小所以省电”忽略了拉力必须不变。
    en:
      stem: A multirotor moves from sea level to a high plateau at the same weight. How do hover rpm and power change?
      options:
        - Higher rpm and less power
        - Lower rpm and less power
        - Higher rpm and more power
      explanation: In thin air the rotors must turn faster and accelerate the air more for the same thrust, which takes more power. Expecting a saving from lower drag forgets that thrust must stay the same.
