id: law-exemptions-and-integration
chapter: law
order: 90
title:
  zh: 免申请情形与融合飞行
  en: Exempt flights and integrated flight
summary:
  zh: 微、轻、小型在适飞空域免申请，但有五种例外；与有人机以隔离为原则。
  en: Micro, light and small drones need no application in flyable airspace, with five exceptions; segregation from manned aircraft is the norm.
source:
  zh: 《无人驾驶航空器飞行管理暂行条例》第22、31、62条
  en: Interim Regulation on Unmanned Aircraft Flight, art. 22, 31, 62
body:
  zh: |
    **免申请**：微型、轻型、小型在适飞空域内飞行，以及常规农用作业。运输机场管制地带内的巡检也免申请，但须定期备案，并在起飞1小时前经确认。

    **五种情形仍须申请**：

    - 通过基站或互联网中继飞行
    - 运载危险品或投放物品（常规农用作业除外）
    - 飞越集会人群
    - 在移动的交通工具上操控
    - 分布式操作（多站点协同）或集群飞行

    **融合飞行**是无人机与有人机同时在同一空域飞行，否则是**隔离飞行**。微型、轻型在适飞空域内和常规农用作业，融合飞行无需批准；小型和取得适航许可的中型，经批准可在真高300米及以下融合飞行。

    **易错**：小型在适飞空域免申请，但融合飞行仍须批准。
  en: |
    **No application**: micro, light and small drones in flyable airspace, and routine farm work. Inspection flights in a transport airport's control zone are also exempt, but need periodic filing and confirmation 1 hour before take-off.

    **Five cases still need an application**:

    - Relay through a base station or the internet
    - Carrying dangerous goods or dropping items (except routine farm work)
    - Flying over an assembled crowd
    - Piloting from a moving vehicle
    - Distributed operation (several stations) or swarm flight

    **Integrated flight** puts drones and manned aircraft in the same airspace at the same time; otherwise flight is **segregated**. Micro and light drones in flyable airspace and routine farm work may integrate without approval. Small and airworthiness-approved medium drones may do so with approval up to 300 m AGL.

    **Trap**: a small drone needs no application in flyable airspace, but needs approval to integrate.
numbers:
  - label:
      zh: 中型、小型经批准融合飞行
      en: Approved integrated flight, medium and small
    value:
      zh: 不超过真高300米
      en: up to 300 m AGL
questions:
  - id: law-exemptions-and-integration-01
    type: single
    topic: 免申请情形
    yearTag: 2026
    stem: 下列哪项飞行无需向空管机构提出飞行活动申请？
    options:
      - 轻型无人机在真高150米航拍
      - 小型无人机在适飞空域内单机拍摄果园
      - 中型无人机在农田上方真高80米单机测绘
    answer: [1]
    explanation: 微型、轻型、小型在适飞空域内的一般飞行免申请。中型测绘不因高度低而免申请，轻型到了150米则已在管制空域内。
    source: 《无人驾驶航空器飞行管理暂行条例》第31条
    en:
      stem: Which flight needs no application to ATM?
      options:
        - A light drone filming at 150 m AGL
        - One small drone filming an orchard in flyable airspace
        - One medium drone surveying farmland at 80 m AGL
      explanation: Ordinary flights of micro, light and small drones in flyable airspace are exempt. A medium survey drone is not exempt by being low, and 150 m is controlled airspace.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 31
  - id: law-exemptions-and-integration-02
    type: multi
    topic: 免申请情形
    yearTag: 2026
    stem: 轻型无人机在适飞空域内飞行，哪些情形仍须提出飞行活动申请？
    options:
      - 运载危险品
      - 通过通信基站进行中继飞行
      - 在视距内按预设航点自动飞行
      - 实施集群飞行
    answer: [0, 1, 3]
    explanation: 中继飞行、运载危险品和集群飞行都属于免申请的例外。按航点自动飞行只是一种操控方式，本身不触发申请。
    source: 《无人驾驶航空器飞行管理暂行条例》第31条
    en:
      stem: A light drone stays in flyable airspace. Which cases still need an application?
      options:
        - Carrying dangerous goods
        - Relaying control through a base station
        - Flying preset waypoints within visual line of sight
        - Flying as part of a swarm
      explanation: Relay, dangerous goods and swarms are all exceptions to the exemption. Waypoint flight is just a control method and does not itself call for an application.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 31
  - id: law-exemptions-and-integration-03
    type: single
    topic: 免申请情形
    yearTag: 2027
    isScenario: true
    stem: 摄影师打算坐在行驶的越野车上，操控轻型无人机在适飞空域内跟拍车队。这次飞行（　）。
    options:
      - 须申请，因为在移动的交通工具上操控
      - 免申请，因为车辆由他人驾驶且在视距之内
      - 免申请，因为全程在适飞空域内
    answer: [0]
    explanation: 在移动的交通工具上操控，即使在适飞空域也须申请。这项规定看的是操控位置是否在移动，与谁开车无关。
    source: 《无人驾驶航空器飞行管理暂行条例》第31条
    en:
      stem: A photographer plans to follow a convoy with a light drone in flyable airspace, piloting from a moving car. What applies?
      options:
        - An application is needed, as the pilot is in a moving vehicle
        - No application, as someone else drives and the drone stays in sight
        - No application, as it stays in flyable airspace
      explanation: Piloting from a moving vehicle needs an application even in flyable airspace. What matters is that the control position moves, not who drives.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 31
  - id: law-exemptions-and-integration-04
    type: single
    topic: 飞越城市与人口稠密区
    yearTag: 2027
    isScenario: true
    stem: 村里举办庙会，上空属于适飞空域。主办方请你用微型无人机飞越聚集的人群拍摄。按《暂行条例》，这类飞行需要（　）。
    options:
      - 加装桨叶保护罩即可
      - 事先向空管机构申请并获得批准
      - 取得主办方的书面同意并告知人群即可
    answer: [1]
    explanation: 飞越集会人群上空是必须申请的情形，微型也不例外。主办方无权批准飞行，保护罩也不能代替批准。CCAR-92对视距内运行飞越人群另有限制，稳妥的做法是从人群外侧拍摄。
    source: 《无人驾驶航空器飞行管理暂行条例》第31条；CCAR-92 第92.631条
    en:
      stem: A village fair lies under flyable airspace. The organiser asks you to fly a micro drone over the assembled crowd. What does the Interim Regulation require for such a flight?
      options:
        - Just fit guards to the propellers
        - Apply to ATM beforehand and obtain its approval
        - Just get the organiser's written consent and warn the crowd
      explanation: Flying over an assembled crowd needs an application, even for a micro drone. The organiser cannot approve a flight, and guards do not replace approval. CCAR-92 further restricts VLOS operations over crowds, so the sound choice is to film from outside the crowd.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 31; CCAR-92, §92.631
  - id: law-exemptions-and-integration-05
    type: judge
    topic: 免申请情形
    yearTag: 2026
    stem: 在适飞空域内用轻型无人机为婚礼空投花瓣，由于花瓣不是危险品，可以免于申请。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: “运载危险品”和“投放物品”是并列的两种情形，投放普通物品也须申请。只有常规农用作业的投放不在此限。
    source: 《无人驾驶航空器飞行管理暂行条例》第31条
    en:
      stem: Dropping petals at a wedding from a light drone in flyable airspace needs no application, because petals are not dangerous goods.
      options:
        - 'True'
        - 'False'
      explanation: Carrying dangerous goods and dropping items are separate triggers, so even harmless drops need an application. Only routine farm work is excepted.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 31
  - id: law-exemptions-and-integration-06
    type: single
    topic: 免申请情形
    yearTag: 2026
    stem: 民用无人机在运输机场管制地带内执行巡检任务，免于逐次申请的条件是（　）。
    options:
      - 经机场同意，并在降落后报告
      - 真高不超过120米，并避开航班时段
      - 定期备案，并在起飞1小时前经空管机构确认
    answer: [2]
    explanation: 这类巡检、勘察、校验飞行须定期报空管机构备案，每次起飞1小时前还须经确认。机场上空不论高低都是管制空域，飞得低不是理由。
    source: 《无人驾驶航空器飞行管理暂行条例》第31条
    en:
      stem: On what condition may a civil drone fly inspections in a transport airport's control zone without applying each time?
      options:
        - The airport's consent, plus a report after landing
        - Staying below 120 m and between airline flights
        - Periodic filing, plus ATM confirmation 1 hour before take-off
      explanation: Such inspection, survey and calibration flights are filed periodically and confirmed 1 hour before each take-off. Airport airspace is controlled at every height, so flying low is no excuse.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 31
  - id: law-exemptions-and-integration-07
    type: single
    topic: 法定术语
    yearTag: 2026
    stem: 一次飞行的起降由现场站点负责，巡航由另一城市的中心负责，载荷由第三个终端控制。这属于（　）。
    options:
      - 分布式操作
      - 集群飞行
      - 融合飞行
    answer: [0]
    explanation: 把操作分解为多个子业务，由多个站点或终端协同完成，是分布式操作。集群是同一系统并行操控多架无人机，融合飞行则涉及有人机。
    source: 《无人驾驶航空器飞行管理暂行条例》第62条
    en:
      stem: One station handles a drone's take-off and landing, a centre in another city its cruise, and a third terminal its payload. What is this called?
      options:
        - Distributed operation
        - Swarm flight
        - Integrated flight
      explanation: Splitting the work among several stations or terminals is distributed operation. A swarm is many drones under one system, and integrated flight involves manned aircraft.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 62
  - id: law-exemptions-and-integration-08
    type: single
    topic: 融合与隔离空域
    yearTag: 2027
    figureId: law-shared-airspace-schedule
    stem: 图示为同一空域的使用安排。构成融合飞行的时段是（　）。
    options:
      - 时段②
      - 时段①
      - 时段③
    answer: [2]
    explanation: 时段③内无人机与有人机同时使用同一空域，构成融合飞行。时段①虽有两架航空器，但都是无人机；时段②只有有人机。
    source: 《无人驾驶航空器飞行管理暂行条例》第62条
    en:
      stem: The figure shows the schedule for one block of airspace. In which period is there integrated flight?
      options:
        - Period ②
        - Period ①
        - Period ③
      explanation: In period ③ a drone and a manned aircraft share the airspace at the same time. Period ① has two aircraft but both are drones, and period ② has only the manned one.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 62
  - id: law-exemptions-and-integration-09
    type: single
    topic: 融合飞行
    yearTag: 2026
    stem: 小型无人机经批准进行融合飞行，真高不得超过（　）。
    options:
      - 600米
      - 120米
      - 300米
    answer: [2]
    explanation: 小型无人机不超过真高300米的飞行，经批准可以与有人机融合。120米是适飞空域的上限，不是融合飞行的上限。
    source: 《无人驾驶航空器飞行管理暂行条例》第22条
    en:
      stem: Up to what height AGL may a small drone be approved for integrated flight?
      options:
        - 600 m
        - 120 m
        - 300 m
      explanation: A small drone may be approved to integrate up to 300 m AGL. The 120 m figure is the top of flyable airspace, not of integrated flight.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 22
  - id: law-exemptions-and-integration-10
    type: single
    topic: 融合飞行
    yearTag: 2026
    stem: 下列哪种融合飞行无需空管机构批准？
    options:
      - 小型无人机在适飞空域内航拍
      - 取得适航许可的大型无人机运货
      - 轻型无人机在适飞空域内航拍
    answer: [2]
    explanation: 无需批准的只有微型、轻型在适飞空域内的飞行和常规农用作业。小型在适飞空域免的是飞行申请，融合飞行仍须批准，大型同样如此。
    source: 《无人驾驶航空器飞行管理暂行条例》第22条
    en:
      stem: Which integrated flight needs no ATM approval?
      options:
        - A small drone filming in flyable airspace
        - An airworthiness-approved large drone carrying cargo
        - A light drone filming in flyable airspace
      explanation: Only micro and light drones in flyable airspace and routine farm work integrate freely. A small drone is spared the flight application there but needs approval to integrate, as does a large one.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 22
  - id: law-exemptions-and-integration-11
    type: judge
    topic: 融合与隔离空域
    yearTag: 2026
    stem: 无人驾驶航空器通常应当与有人驾驶航空器隔离飞行。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 条例以隔离飞行为主，兼顾融合飞行需求。融合飞行限于列明的情形，不能因为装有避障设备就自行与有人机混飞。
    source: 《无人驾驶航空器飞行管理暂行条例》第18、22条
    en:
      stem: Drones should normally fly segregated from manned aircraft.
      options:
        - 'True'
        - 'False'
      explanation: The Regulation makes segregation the norm while allowing for some integration. Integration is confined to the listed cases, and obstacle sensors do not add to them.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 18, 22
