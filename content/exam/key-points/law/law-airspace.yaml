id: law-airspace
chapter: law
order: 70
title:
  zh: 管制空域与适飞空域
  en: Controlled and flyable airspace
summary:
  zh: 真高120米以上和敏感区域上方是管制空域，其余是微型、轻型、小型的适飞空域。
  en: Airspace above 120 m AGL and over sensitive places is controlled; the rest is flyable for micro, light and small drones.
source:
  zh: 《无人驾驶航空器飞行管理暂行条例》第19、20条；《国家空域基础分类方法》第二部分
  en: Interim Regulation on Unmanned Aircraft Flight, art. 19, 20; National Airspace Classification Method, part 2
figureId: law-airspace-overview
body:
  zh: |
    **管制空域**未经批准不得飞入，包括：

    - **真高120米以上**空域，空中禁区、限制区及周边，军用超低空飞行空域。
    - 机场、边境我方一侧、涉密单位、核设施和危险品仓储区上方。
    - 电厂、变电站、加油站、港口、高速公路、电气化铁路、饮用水水源保护区上方。
    - 雷达站、射电天文台、重要革命纪念地和重要不可移动文物上方。

    其余是微型、轻型、小型的**适飞空域**。范围由空管机构确定，设区的市级以上政府公布。临时增加的，大型活动提前24小时公告，紧急任务提前30分钟。

    国家空域另分七类：A至E为管制空域，G、W为非管制空域。

    **易错**：真高从无人机正下方的地面算起，不是从起飞点算起。
  en: |
    **Controlled airspace** needs approval. It includes:

    - Everything **above 120 m AGL**, prohibited and restricted zones with their surroundings, and military very-low-level airspace.
    - Airspace over airports, the home side of borders, classified sites, nuclear sites and hazardous stores.
    - Airspace over power plants, substations, fuel stations, ports, expressways, electrified railways and drinking-water reserves.
    - Airspace over radar stations, radio observatories, major revolutionary memorials and major immovable relics.

    The rest is **flyable airspace** for micro, light and small drones. ATM bodies fix the limits, and governments at districted-city level or above publish them. Temporary control is announced 24 hours ahead for events and 30 minutes ahead for urgent missions.

    National airspace also has seven classes: A to E controlled, G and W uncontrolled.

    **Trap**: height AGL is measured from the ground directly below, not from the take-off point.
numbers:
  - label:
      zh: 适飞空域上限
      en: Top of flyable airspace
    value:
      zh: 真高120米
      en: 120 m AGL
  - label:
      zh: 临时管制公告：大型活动
      en: 'Notice of temporary control: major event'
    value:
      zh: 生效24小时前
      en: 24 hours ahead
  - label:
      zh: 临时管制公告：紧急任务
      en: 'Notice of temporary control: urgent mission'
    value:
      zh: 生效30分钟前
      en: 30 minutes ahead
questions:
  - id: law-airspace-01
    type: single
    topic: 管制与适飞空域
    yearTag: 2026
    stem: 不论地面是什么区域，都应当划为无人机管制空域的是（　）。
    options:
      - 真高120米以上的空域
      - 高于起飞点120米以上的空域
      - 海拔120米以上的空域
    answer: [0]
    explanation: 条例使用的是真高，即距正下方地面的垂直距离。遥控器通常显示相对起飞点的高度，地形起伏时它与真高并不相同。
    source: 《无人驾驶航空器飞行管理暂行条例》第19条
    en:
      stem: Which airspace is controlled for drones whatever lies beneath it?
      options:
        - Above 120 m AGL
        - Above 120 m over the take-off point
        - Above 120 m over sea level
      explanation: The Regulation uses height AGL, the distance to the ground directly below. A controller usually shows height over the take-off point, which differs over uneven ground.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 19
  - id: law-airspace-02
    type: single
    topic: 管制与适飞空域
    yearTag: 2027
    figureId: law-airspace-section
    stem: 如图，三架轻型无人机所标高度均为真高，附近没有其他管制因素。位于适飞空域的是（　）。
    options:
      - 无人机①
      - 无人机②
      - 无人机③
    answer: [0]
    explanation: ①在普通农田上方90米，属于适飞空域。②虽只有40米，却在变电站上方；③在草地上方但真高150米，两者都在管制空域内。
    source: 《无人驾驶航空器飞行管理暂行条例》第19条
    en:
      stem: The figure gives the heights AGL of three light drones, and no other restriction applies nearby. Which is in flyable airspace?
      options:
        - Drone ①
        - Drone ②
        - Drone ③
      explanation: Drone ① is 90 m over ordinary farmland, which is flyable. Drone ② is only 40 m up but over a substation, and ③ is at 150 m, so both are in controlled airspace.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 19
  - id: law-airspace-03
    type: single
    topic: 高度层与安全高度
    yearTag: 2027
    figureId: law-terrain-height
    stem: 如图，无人机从山顶起飞后平飞到山谷上方的P点。它在P点的真高是（　）。
    options:
      - 60米
      - 460米
      - 160米
    answer: [2]
    explanation: P点海拔为400＋60＝460米，减去谷底海拔300米，真高为160米，已进入管制空域。60米只是相对起飞点的高度，460米是海拔。
    source: 《无人驾驶航空器飞行管理暂行条例》第19条
    en:
      stem: In the figure, a drone takes off from the hilltop and flies level to point P over the valley. What is its height AGL at P?
      options:
        - 60 m
        - 460 m
        - 160 m
      explanation: P is at 400 + 60 = 460 m above sea level; less the valley's 300 m, that is 160 m AGL, inside controlled airspace. The 60 m is only the height over the take-off point.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 19
  - id: law-airspace-04
    type: multi
    topic: 管制空域
    yearTag: 2026
    stem: 下列哪些区域上方即使低于真高120米，也应当划为管制空域？
    options:
      - 饮用水水源保护区
      - 重要不可移动文物
      - 成片的普通果园
      - 高速公路
    answer: [0, 1, 3]
    explanation: 高速公路等公共基础设施、饮用水水源保护区、重要不可移动文物都在条例列举之内。普通果园不在其列，没有其他管制因素时属于适飞空域。
    source: 《无人驾驶航空器飞行管理暂行条例》第19条
    en:
      stem: Over which of these is the airspace controlled even below 120 m AGL?
      options:
        - A drinking-water protection zone
        - An important cultural heritage site
        - A large ordinary orchard
        - An expressway
      explanation: Infrastructure such as expressways, drinking-water reserves and major relics are all listed. An ordinary orchard is not, so it is flyable unless something else applies.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 19
  - id: law-airspace-05
    type: single
    topic: 管制空域
    yearTag: 2026
    stem: 无人机管制空域的具体范围确定后，由谁向社会公布？
    options:
      - 县级以上公安机关
      - 设区的市级以上人民政府
      - 无人机生产厂家
    answer: [1]
    explanation: 具体范围由空管机构确定，由设区的市级以上人民政府公布，民航部门等发布航行情报。公安机关负责查处违规，厂家的限飞图不是法定公布渠道。
    source: 《无人驾驶航空器飞行管理暂行条例》第19条
    en:
      stem: Once the limits of drone controlled airspace are fixed, who publishes them?
      options:
        - Police at county level or above
        - Governments at districted-city level or above
        - The makers of the drones
      explanation: ATM bodies fix the limits and governments at districted-city level or above publish them. The police enforce them, and a maker's map has no legal standing.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 19
  - id: law-airspace-06
    type: single
    topic: 管制与适飞空域
    yearTag: 2026
    stem: 管制空域范围以外的空域，是哪些无人机的适飞空域？
    options:
      - 微型、轻型、小型、中型
      - 微型、轻型、小型
      - 仅微型和轻型
    answer: [1]
    explanation: 适飞空域是为微型、轻型、小型设定的，不含中型和大型。小型虽然需要执照，却同样可以使用适飞空域。
    source: 《无人驾驶航空器飞行管理暂行条例》第19条
    en:
      stem: Airspace outside controlled airspace is flyable airspace for which drones?
      options:
        - Micro, light, small and medium
        - Micro, light and small
        - Micro and light only
      explanation: Flyable airspace exists for micro, light and small drones, not medium or large ones. Small drones need a licence but may still use it.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 19
  - id: law-airspace-07
    type: single
    topic: 管制空域
    yearTag: 2026
    stem: 为保障大型体育赛事临时增加管制空域，公告最迟应在生效前多久发布？
    options:
      - 72小时
      - 30分钟
      - 24小时
    answer: [2]
    explanation: 保障重大活动和其他大型活动的，应在生效24小时前公告。30分钟适用于军事、反恐维稳、抢险救灾等紧急任务。
    source: 《无人驾驶航空器飞行管理暂行条例》第20条
    en:
      stem: Temporary controlled airspace is added for a major sports event. How long before it takes effect must notice be given?
      options:
        - 72 hours
        - 30 minutes
        - 24 hours
      explanation: Major events need 24 hours' notice. Thirty minutes applies to military, counter-terrorism, disaster relief and other urgent missions.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 20
  - id: law-airspace-08
    type: single
    topic: 管制空域
    yearTag: 2027
    isScenario: true
    stem: 你正在适飞空域航拍，得知市政府发布紧急公告：因抢险救灾，该空域30分钟后转为管制空域。你应当（　）。
    options:
      - 继续飞行，公告未提前24小时发布
      - 继续飞行，已起飞的架次不受限制
      - 在生效前降落或退出该空域
    answer: [2]
    explanation: 紧急任务的临时管制只需提前30分钟公告，生效后未经批准不得飞行。24小时是大型活动的公告时限，已经起飞也不构成例外。
    source: 《无人驾驶航空器飞行管理暂行条例》第19、20条
    en:
      stem: 'While filming in flyable airspace, you learn of an urgent city notice: for disaster relief, the area becomes controlled in 30 minutes. What should you do?'
      options:
        - Carry on, as 24 hours' notice was not given
        - Carry on, as flights already airborne are exempt
        - Land or leave the area before it takes effect
      explanation: Urgent missions need only 30 minutes' notice, after which flight needs approval. The 24-hour period is for events, and being airborne already is no exception.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 19, 20
  - id: law-airspace-09
    type: judge
    topic: 管制与适飞空域
    yearTag: 2026
    stem: 微型无人机重量很小，在机场周边的管制空域内低高度飞行可以免于批准。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 未经空管机构批准，不得在管制空域内实施无人机飞行，微型也不例外。微型免的是执照和适飞空域内的申请。
    source: 《无人驾驶航空器飞行管理暂行条例》第19条
    en:
      stem: Because it is so light, a micro drone may fly low in the controlled airspace round an airport without approval.
      options:
        - 'True'
        - 'False'
      explanation: Controlled airspace needs ATM approval, for micro drones too. What a micro drone escapes is the licence and the application in flyable airspace.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 19
  - id: law-airspace-10
    type: single
    topic: 空域划分
    yearTag: 2026
    stem: 《国家空域基础分类方法》把空域分为七类，其中的非管制空域是（　）。
    options:
      - G类和W类
      - E类和G类
      - F类和G类
    answer: [0]
    explanation: 我国空域分为A、B、C、D、E、G、W七类，前五类是管制空域，G、W是非管制空域。F类见于国际民航组织的分类，我国没有采用。
    source: 《国家空域基础分类方法》第二部分
    en:
      stem: The National Airspace Classification Method has seven classes. Which are uncontrolled?
      options:
        - Classes G and W
        - Classes E and G
        - Classes F and G
      explanation: China uses A, B, C, D, E, G and W, of which the first five are controlled. Class F exists in the ICAO scheme but not in China's.
      source: National Airspace Classification Method, part 2
  - id: law-airspace-11
    type: single
    topic: 空域划分
    yearTag: 2026
    stem: 按《国家空域基础分类方法》，划设在民用运输机场上空的是（　）。
    options:
      - W类空域
      - B类空域
      - C类空域
    answer: [1]
    explanation: 民用运输机场上空划设B类空域。C类划设在建有塔台的通用机场上空，W类是非管制空域。
    source: 《国家空域基础分类方法》第二部分
    en:
      stem: Under the National Airspace Classification Method, which class is set up over civil transport airports?
      options:
        - Class W airspace
        - Class B airspace
        - Class C airspace
      explanation: Transport airports have class B airspace over them. Class C lies over general aviation airports with a tower, and class W is uncontrolled.
      source: National Airspace Classification Method, part 2
  - id: law-airspace-12
    type: single
    topic: 禁区与限制区
    yearTag: 2026
    stem: 关于民用航空器飞入空中禁区和空中限制区，正确的是（　）。
    options:
      - 禁区须经特别批准，限制区须遵守限制条件
      - 两者都只需在飞入之前向管制单位通报位置
      - 禁区须遵守限制条件，限制区可以自由飞入
    answer: [0]
    explanation: 空中禁区非经特别批准不得飞入，空中限制区只有遵守规定的限制条件才能飞入。通报位置不等于获准；对无人机而言，两者及周边都是管制空域。
    source: 《民用航空法》（2025年修订）第82条
    en:
      stem: Which statement on civil aircraft entering prohibited and restricted zones is correct?
      options:
        - Prohibited needs special approval; restricted, meeting its conditions
        - Both need only a position report to the control unit before entering them
        - Prohibited needs its conditions met; restricted may be entered freely
      explanation: A prohibited zone is closed without special approval, and a restricted zone is open only on its stated conditions. A position report is not permission, and for drones both are controlled airspace.
      source: Civil Aviation Law (2025 revision), art. 82
  - id: law-airspace-13
    type: single
    topic: 管制空域
    yearTag: 2026
    stem: 射电天文台、雷达站上方被划为管制空域，主要因为这些设施（　）。
    options:
      - 属于易燃易爆危险场所
      - 天线高度通常超过真高120米
      - 需要对电磁环境给予特殊的保护
    answer: [2]
    explanation: 条例把射电天文台、卫星测控站、导航台和雷达站列为需要电磁环境特殊保护的设施。无人机的无线电发射可能造成干扰，这与天线多高无关。
    source: 《无人驾驶航空器飞行管理暂行条例》第19条
    en:
      stem: Why is the airspace over radio observatories and radar stations controlled?
      options:
        - They are flammable or explosive sites
        - Their antennas usually stand over 120 m high
        - They need a protected electromagnetic environment
      explanation: The Regulation lists observatories and satellite, navigation and radar stations as needing electromagnetic protection. A drone's radios can interfere with them, however tall the antennas are.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 19
  - id: law-airspace-14
    type: judge
    topic: 空域划分
    yearTag: 2026
    stem: 划设无人驾驶航空器飞行空域，应当同时明确水平范围、垂直范围和使用时间。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 水平范围、垂直范围和使用时间是空域的三个要素。位置和高度都在范围内，但超出使用时间，同样属于违规使用。
    source: 《无人驾驶航空器飞行管理暂行条例》第18条
    en:
      stem: Airspace designated for drone flight must have stated horizontal limits, vertical limits and times of use.
      options:
        - 'True'
        - 'False'
      explanation: Those three elements together define the airspace. A flight inside the horizontal and vertical limits but outside the hours is still a breach.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 18
