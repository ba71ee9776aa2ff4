id: systems-overview
chapter: systems
order: 10
title:
  zh: 无人机系统与教材分类
  en: The drone system and its textbook bands
summary:
  zh: 无人机系统不只是飞机；活动半径和任务高度的分档是教材分类，不是法定类别。
  en: A drone system is more than the aircraft; radius and height bands come from textbooks, not from law.
figureId: systems-uas-components
body:
  zh: |
    无人机系统（**UAS**）由航空器（UAV）、控制站（GCS）、指挥与控制链路（C2）和任务载荷等组成。

    固定翼靠机翼、旋翼机靠旋翼产生升力，都重于空气；飞艇主要靠浮力。垂直起降固定翼（VTOL）用旋翼起降、用机翼巡航。

    | 分档 | 活动半径（千米） |
    |---|---|
    | 超近程 | 15以内 |
    | 近程 | 15～50 |
    | 短程 | 50～200 |
    | 中程 | 200～800 |
    | 远程 | 800以上 |

    按任务高度：**超低空** 100米以下，**低空** 100～1000米，**中空** 1000～7000米，再往上是高空、超高空。

    **易错：** 近程比短程更近；超低空的100米不是法规里的真高120米。
  en: |
    An unmanned aircraft system (**UAS**) comprises the aircraft (UAV), control station (GCS), command and control (C2) link and payload.

    Aeroplanes get lift from wings and rotorcraft from rotors; both are heavier than air. Airships rely mainly on buoyancy. A VTOL fixed-wing takes off on rotors and cruises on its wing.

    | Band | Radius (km) |
    |---|---|
    | Very close | up to 15 |
    | Close | 15–50 |
    | Short | 50–200 |
    | Medium | 200–800 |
    | Long | over 800 |

    By mission height: **very low** up to 100 m, **low** 100–1,000 m, **medium** 1,000–7,000 m, then high and very high.

    **The trap:** close range is nearer than short range, and the 100 m band is not the legal 120 m AGL.
numbers:
  - label:
      zh: 超近程/近程/短程/中程半径上限
      en: 'Radius limits: very close / close / short / medium'
    value:
      zh: 15/50/200/800千米
      en: 15 / 50 / 200 / 800 km
  - label:
      zh: 超低空/低空/中空高度上限
      en: 'Height limits: very low / low / medium'
    value:
      zh: 100/1000/7000米
      en: 100 / 1,000 / 7,000 m
questions:
  - id: systems-overview-01
    type: single
    topic: 系统构成与机型
    yearTag: 2026
    stem: 某单位已有无人机平台、控制站和相机，要构成可遥控运行的无人机系统，还必须有（　）。
    options:
      - 影像后处理工作站
      - 弹射架与回收拦阻网
      - 指挥与控制链路
    answer: [2]
    explanation: 控制站要通过指挥与控制链路才能操纵和监视无人机。弹射、回收设备只有部分机型需要，影像后处理则不参与飞行。
    en:
      stem: An operator has an aircraft, a control station and a camera. What else is essential for a remotely piloted system?
      options:
        - An image-processing workstation
        - A catapult and a recovery net
        - A command and control link
      explanation: The station needs a command and control link to fly and monitor the aircraft. Only some types need launch and recovery gear, and image processing plays no part in flight.
  - id: systems-overview-02
    type: single
    topic: 系统构成与机型
    yearTag: 2027
    isScenario: true
    stem: 某任务要求单架次巡查80千米管线，起降点只有一块15米见方的空地，且无弹射和回收设备。同等重量的纯电动机型中，哪种最合适？
    options:
      - 滑跑起降的固定翼
      - 垂直起降固定翼
      - 六旋翼
    answer: [1]
    explanation: 垂直起降固定翼不需要跑道，巡航时又能靠机翼高效飞行。六旋翼虽能在此起降，但航程通常不够；滑跑起降则缺少场地。
    en:
      stem: One sortie must cover 80 km of pipeline from a 15 m square clearing with no launch or recovery gear. Which battery-powered type of a given weight suits it best?
      options:
        - A wheeled aeroplane
        - A VTOL fixed-wing
        - A hexacopter
      explanation: A VTOL fixed-wing needs no runway and cruises efficiently on its wing. A hexacopter fits the site but normally lacks the range, and there is no room for a ground roll.
  - id: systems-overview-03
    type: judge
    topic: 航空器平台类型
    yearTag: 2026
    stem: 扑翼无人机的机翼上下运动，因此它属于旋翼航空器。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 扑翼机靠机翼往复扑动产生升力和推力，是单独的一类平台。旋翼航空器的特征是翼面绕轴连续旋转，而不只是翼面会动。
    en:
      stem: A flapping-wing drone is a rotorcraft because its wings move up and down.
      options:
        - 'True'
        - 'False'
      explanation: An ornithopter gets lift and thrust from flapping and is a separate kind of platform. A rotorcraft's blades rotate continuously about a shaft; merely moving is not enough.
  - id: systems-overview-04
    type: single
    topic: 英文缩写
    yearTag: 2026
    stem: 哪个缩写表示包含航空器、控制站和链路在内的整个无人机系统？
    options:
      - UAS
      - UOM
      - UAV
    answer: [0]
    explanation: UAS中的S是System，指整个系统。UAV只指飞行器本身，UOM是民用无人驾驶航空器综合管理平台。
    en:
      stem: Which abbreviation covers the aircraft, its control station and its links together?
      options:
        - UAS
        - UOM
        - UAV
      explanation: The S in UAS stands for System. UAV means the vehicle alone, and UOM is China's civil drone management platform.
  - id: systems-overview-05
    type: single
    topic: 英文缩写
    yearTag: 2026
    stem: 无人机技术资料中的“GCS”是指（　）。
    options:
      - 全球卫星导航系统
      - 地面控制站
      - 云台增稳控制器
    answer: [1]
    explanation: GCS是Ground Control Station，即地面控制站。全球卫星导航系统的缩写是GNSS，两者字形相近但含义不同。
    en:
      stem: What does GCS refer to in drone documentation?
      options:
        - The satellites used to fix its position
        - The station used to fly the aircraft
        - The controller that steadies its camera
      explanation: GCS is the Ground Control Station. The similar-looking GNSS is the abbreviation for satellite navigation.
  - id: systems-overview-06
    type: single
    topic: 航空器平台类型
    yearTag: 2026
    stem: 哪种平台属于轻于空气的航空器？
    options:
      - 无人飞艇
      - 无人滑翔机
      - 伞翼无人机
    answer: [0]
    explanation: 飞艇主要靠气囊的静浮力升空。伞翼机和滑翔机虽然很轻，仍须靠与空气的相对运动产生升力，属于重于空气的航空器。
    en:
      stem: Which platform is a lighter-than-air aircraft?
      options:
        - An unmanned airship
        - An unmanned sailplane
        - A powered parafoil
      explanation: An airship is held up mainly by buoyancy. Parafoils and sailplanes may weigh little, but they need airflow for lift and are heavier than air.
  - id: systems-overview-07
    type: multi
    topic: 航空器平台类型
    yearTag: 2026
    stem: 哪些平台属于旋翼航空器？
    options:
      - 无人直升机
      - 螺旋桨固定翼飞机
      - 自转旋翼机
      - 多旋翼无人机
    answer: [0, 2, 3]
    explanation: 旋翼航空器的升力主要来自旋转的旋翼，无论旋翼由动力还是气流驱动。固定翼飞机的螺旋桨只提供拉力，升力来自机翼。
    en:
      stem: Which platforms are rotorcraft?
      options:
        - An unmanned helicopter
        - A propeller-driven aeroplane
        - A gyroplane
        - A multirotor
      explanation: A rotorcraft gets its lift from rotors, whether an engine or the airflow turns them. An aeroplane's propeller gives thrust while the wing gives lift.
  - id: systems-overview-08
    type: single
    topic: 按任务高度分类
    yearTag: 2026
    stem: 按教材的任务高度分类，主要在500米高度作业的测绘无人机属于（　）。
    options:
      - 中空无人机
      - 超低空无人机
      - 低空无人机
    answer: [2]
    explanation: 低空无人机的任务高度为100～1000米，500米在此范围内。中空要到1000米以上，超低空则在100米以下。
    en:
      stem: In the textbook height bands, what is a survey drone that works at 500 m?
      options:
        - Medium altitude
        - Very low altitude
        - Low altitude
      explanation: The low band runs from 100 to 1,000 m. Medium starts at 1,000 m, and very low ends at 100 m.
  - id: systems-overview-09
    type: single
    topic: 按任务高度分类
    yearTag: 2026
    stem: 教材中，中空无人机与高空无人机的任务高度分界是（　）。
    options:
      - 3000米
      - 6000米
      - 7000米
    answer: [2]
    explanation: 中空无人机的任务高度为1000～7000米。6000米是A类空域的下限，属于空域分类，不要混用。
    en:
      stem: Which mission height divides medium-altitude from high-altitude drones in Chinese textbooks?
      options:
        - 3,000 m
        - 6,000 m
        - 7,000 m
      explanation: The medium band is 1,000–7,000 m. The 6,000 m figure is the base of Class A airspace, a different classification.
  - id: systems-overview-10
    type: judge
    topic: 按任务高度分类
    yearTag: 2026
    stem: 教材中超低空无人机的任务高度上限，与适飞空域的真高上限是同一个数值。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 超低空的上限是100米，只用来描述机型；适飞空域的上限是真高120米，是法规界限。两个数值接近，来源和用途却不同。
    en:
      stem: The top of the textbook very-low-altitude band is the same figure as the AGL ceiling of flyable airspace.
      options:
        - 'True'
        - 'False'
      explanation: Very low altitude ends at 100 m and only describes a type. Flyable airspace ends at 120 m AGL, which is a legal boundary.
  - id: systems-overview-11
    type: single
    topic: 按活动半径分类
    yearTag: 2026
    stem: 按活动半径由小到大排列，正确的是（　）。
    options:
      - 近程、短程、中程
      - 近程、中程、短程
      - 短程、近程、中程
    answer: [0]
    explanation: 近程为15～50千米，短程为50～200千米，中程为200～800千米。常见错误是以为“短程”比“近程”更近。
    en:
      stem: Which list runs from the smallest operating radius to the largest?
      options:
        - Close, short, medium
        - Close, medium, short
        - Short, close, medium
      explanation: Close is 15–50 km, short 50–200 km and medium 200–800 km. The usual mistake is to put short before close.
  - id: systems-overview-12
    type: single
    topic: 按活动半径分类
    yearTag: 2026
    stem: 某无人机扣除作业和备份能源后可飞80千米，且须返回原起飞点。不计风的影响，按活动半径它属于（　）。
    options:
      - 近程无人机
      - 超近程无人机
      - 短程无人机
    answer: [0]
    explanation: 往返飞行的活动半径为80÷2＝40千米，落在15～50千米的近程范围。把80千米航程直接当成半径，就会误判为短程。
    en:
      stem: After allowing for the task and reserves, a drone can fly 80 km and must return to its launch point. In still air, which radius band is it in?
      options:
        - Close range
        - Very close range
        - Short range
      explanation: Out and back gives a radius of 80 ÷ 2 = 40 km, within the 15–50 km close band. Treating the 80 km range as the radius wrongly gives short range.
  - id: systems-overview-13
    type: judge
    topic: 按活动半径分类
    yearTag: 2026
    stem: 按教材分类，活动半径为1000千米的无人机属于远程无人机。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 活动半径大于800千米即为远程。中程的范围是200～800千米，并不延伸到1000千米。
    en:
      stem: In the textbook bands, a drone with an operating radius of 1,000 km is long range.
      options:
        - 'True'
        - 'False'
      explanation: Any radius above 800 km is long range. Medium range covers 200–800 km and does not reach 1,000 km.
