id: law-legal-framework
chapter: law
order: 10
title:
  zh: 法规体系与管理分工
  en: The legal framework and who does what
summary:
  zh: 法律高于行政法规，行政法规高于规章；无人机飞行先看《暂行条例》和CCAR-92。
  en: Statutes rank above regulations, and regulations above ministry rules; for drones, start with the Interim Regulation and CCAR-92.
source:
  zh: 《无人驾驶航空器飞行管理暂行条例》第2、4、58条；《民用航空法》（2025年修订）第258条
  en: Interim Regulation on Unmanned Aircraft Flight, art. 2, 4, 58; Civil Aviation Law (2025 revision), art. 258
figureId: law-legal-hierarchy
body:
  zh: |
    无人驾驶航空器是**没有机载驾驶员、自备动力系统**的航空器。

    - **法律**：《民用航空法》，全国人大常委会制定。
    - **行政法规**：《无人驾驶航空器飞行管理暂行条例》，国务院、中央军委公布。它未规定的，适用《民用航空法》《飞行基本规则》《通用航空飞行管制条例》。
    - **规章**：CCAR-92，细化执照、登记、适航和运行。

    国家空中交通管理领导机构统一领导全国无人机飞行管理；空中交通管理机构（军队和民航都有）批准飞行；民航部门发执照；公安机关负责违规无人机落地后的现场处置。

    室内飞行不适用《暂行条例》。模型航空器没有高度保持和位置保持功能。

    **易错**：发执照的部门和批飞行的机构不是一回事。
  en: |
    An unmanned aircraft **has no pilot aboard and has its own power system**.

    - **Statute**: the Civil Aviation Law, made by the NPC Standing Committee.
    - **Administrative regulation**: the Interim Regulation on Unmanned Aircraft Flight, issued by the State Council and Central Military Commission. Where it is silent, the Civil Aviation Law, Basic Flight Rules and General Aviation Flight Control Regulation apply.
    - **Ministry rule**: CCAR-92, which details licensing, registration, airworthiness and operations.

    The national air traffic management leading body directs drone flight management. Air traffic management (ATM) bodies, military and civil, approve flights. The aviation authority issues licences. The police deal with an offending drone on the ground.

    Indoor flight is outside the Interim Regulation. A model aircraft has no height hold or position hold.

    **Trap**: issuing a licence and approving a flight are different jobs.
numbers:
  - label:
      zh: 《暂行条例》与CCAR-92施行
      en: Interim Regulation and CCAR-92 in force
    value:
      zh: 2024年1月1日
      en: 1 January 2024
questions:
  - id: law-legal-framework-01
    type: single
    topic: 民用航空法与法规层级
    yearTag: 2026
    stem: 按法律效力由高到低排列，正确的是（　）。
    options:
      - 《民用航空法》、CCAR-92、《暂行条例》
      - 《民用航空法》、《暂行条例》、CCAR-92
      - 《暂行条例》、《民用航空法》、CCAR-92
    answer: [1]
    explanation: 《民用航空法》是法律，《暂行条例》是行政法规，CCAR-92是依据二者制定的部门规章。名称中的“暂行”并不使条例的效力低于规章。
    source: 《民用航空法》（2025年修订）第4条；CCAR-92 第92.1条
    en:
      stem: Which list runs from the highest legal rank to the lowest?
      options:
        - Civil Aviation Law, CCAR-92, Interim Regulation
        - Civil Aviation Law, Interim Regulation, CCAR-92
        - Interim Regulation, Civil Aviation Law, CCAR-92
      explanation: The Civil Aviation Law is a statute, the Interim Regulation is an administrative regulation, and CCAR-92 is a ministry rule made under both. The word "interim" does not lower the Regulation's rank.
      source: Civil Aviation Law (2025 revision), art. 4; CCAR-92, §92.1
  - id: law-legal-framework-02
    type: single
    topic: 民用航空法与法规层级
    yearTag: 2026
    stem: 专门规定民用无人机操控员、登记、适航和运行要求的民航规章是（　）。
    options:
      - CCAR-92部
      - CCAR-91部
      - CCAR-61部
    answer: [0]
    explanation: CCAR-92部即《民用无人驾驶航空器运行安全管理规则》，自2024年1月1日起施行。CCAR-61部管有人机驾驶员的合格审定，CCAR-91部是一般运行和飞行规则。
    source: CCAR-92 第92.1条
    en:
      stem: Which civil aviation rule deals specifically with drone pilots, registration, airworthiness and operations?
      options:
        - CCAR-92
        - CCAR-91
        - CCAR-61
      explanation: CCAR-92, in force since 1 January 2024, is the operational safety rule for civil drones. CCAR-61 certifies pilots of manned aircraft, and CCAR-91 holds the general operating rules.
      source: CCAR-92, §92.1
  - id: law-legal-framework-03
    type: single
    topic: 法定术语
    yearTag: 2026
    stem: 《暂行条例》认定“无人驾驶航空器”的两个要件是（　）。
    options:
      - 没有机载驾驶员，且能按航线自主飞行
      - 不搭载任何人员，且由无线电遥控
      - 没有机载驾驶员，且自备动力系统
    answer: [2]
    explanation: 定义只看有无机载驾驶员和是否自备动力。能否自主飞行、是否载客都不是要件，载客而没有机载驾驶员的也属于无人驾驶航空器。
    source: 《无人驾驶航空器飞行管理暂行条例》第2条
    en:
      stem: Which two features define an unmanned aircraft under the Interim Regulation?
      options:
        - No pilot aboard, and able to fly a route by itself
        - Nobody aboard, and controlled by radio
        - No pilot aboard, and its own power system
      explanation: The definition asks only whether a pilot is aboard and whether the aircraft is self-powered. Autonomy is not required, and an aircraft with passengers but no pilot aboard is still unmanned.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 2
  - id: law-legal-framework-04
    type: single
    topic: 法定术语
    yearTag: 2026
    stem: 按《暂行条例》，模型航空器的特征之一是（　）。
    options:
      - 不具有高度保持和位置保持功能
      - 不能借助第一视角遥控
      - 空机重量小于0.25千克
    answer: [0]
    explanation: 模型航空器有尺寸和重量限制，不能载人，且没有定高、定点功能。借助第一视角人工不间断遥控的也可以是模型；0.25千克是微型无人机的指标。
    source: 《无人驾驶航空器飞行管理暂行条例》第62条
    en:
      stem: Under the Interim Regulation, which is a defining feature of a model aircraft?
      options:
        - It has no height hold or position hold
        - It cannot be flown by first-person view
        - Its empty weight is under 0.25 kg
      explanation: A model is limited in size and weight, carries nobody and cannot hold height or position. It may be flown manually by first-person view, and 0.25 kg is the limit for micro drones.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 62
  - id: law-legal-framework-05
    type: single
    topic: 飞行管制体制
    yearTag: 2026
    stem: 统一领导全国无人驾驶航空器飞行管理工作的是（　）。
    options:
      - 国务院工业和信息化主管部门
      - 国家空中交通管理领导机构
      - 国务院民用航空主管部门
    answer: [1]
    explanation: 统一领导并协调重大问题的是国家空中交通管理领导机构。民航、公安、工信等部门只是按职责分工负责有关管理工作。
    source: 《无人驾驶航空器飞行管理暂行条例》第4条
    en:
      stem: Who has overall leadership of drone flight management across China?
      options:
        - The State Council's industry and information authority
        - The national air traffic management leading body
        - The State Council's civil aviation authority
      explanation: The national air traffic management leading body leads and settles major issues. The aviation, police and industry authorities each handle only their own share.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 4
  - id: law-legal-framework-06
    type: judge
    topic: 飞行管制体制
    yearTag: 2026
    stem: 《暂行条例》所称“空中交通管理机构”专指民航系统的空管单位，不含军队的有关机构。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 该术语指军队和民用航空管理部门内负责有关责任区空中交通管理的机构。民用无人机的飞行申请也可能由军队的空管机构审批。
    source: 《无人驾驶航空器飞行管理暂行条例》第62条
    en:
      stem: In the Interim Regulation, "air traffic management body" means civil aviation units and excludes military ones.
      options:
        - 'True'
        - 'False'
      explanation: The term covers both military and civil bodies responsible for air traffic in an area. A civil drone's application may therefore be decided by a military unit.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 62
  - id: law-legal-framework-07
    type: single
    topic: 飞行管制体制
    yearTag: 2026
    stem: 违规飞行的无人机落地后，负责现场处置的是（　）。
    options:
      - 民航地区管理局
      - 空中交通管理机构
      - 公安机关
    answer: [2]
    explanation: 公安机关可对低空目标先期处置，并负责违规无人机落地后的现场处置。空管机构管的是空中飞行活动，民航部门在查证中予以配合。
    source: 《无人驾驶航空器飞行管理暂行条例》第41条
    en:
      stem: Who handles the scene after a drone that was flown unlawfully has landed?
      options:
        - The CAAC regional office
        - The air traffic management body
        - The police
      explanation: The police may act first against low-level targets and take charge of the scene after landing. ATM bodies manage the flying itself, and the aviation authority assists the inquiry.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 41
  - id: law-legal-framework-08
    type: judge
    topic: 民用航空法与法规层级
    yearTag: 2026
    stem: 在封闭的体育馆内飞行无人机，不适用《无人驾驶航空器飞行管理暂行条例》。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 条例明确室内飞行不适用本条例，因此不涉及空域申请。但这不免除安全责任，场内有聚集人群时仍应采取措施保证人员安全。
    source: 《无人驾驶航空器飞行管理暂行条例》第57条
    en:
      stem: Flying a drone inside an enclosed sports hall falls outside the Interim Regulation on Unmanned Aircraft Flight.
      options:
        - 'True'
        - 'False'
      explanation: The Regulation expressly excludes indoor flight, so no airspace application arises. The pilot must still keep any people gathered there safe.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 57
  - id: law-legal-framework-09
    type: single
    topic: 飞行基本规则
    yearTag: 2026
    stem: 无人机飞行中遇到《暂行条例》没有规定的事项，应当（　）。
    options:
      - 以行业协会发布的团体标准为最终依据
      - 以生产厂家的用户手册为最终依据
      - 适用《民用航空法》《飞行基本规则》等
    answer: [2]
    explanation: 条例未规定的，适用《民用航空法》《飞行基本规则》《通用航空飞行管制条例》等法律法规。用户手册和团体标准可以指导操作，却不能代替法律法规。
    source: 《无人驾驶航空器飞行管理暂行条例》第58条
    en:
      stem: What governs a drone flight matter on which the Interim Regulation is silent?
      options:
        - Trade association standards, as the final authority
        - The maker's user manual, as the final authority
        - The Civil Aviation Law, Basic Flight Rules and related laws
      explanation: Gaps are filled by the Civil Aviation Law, the Basic Flight Rules, the General Aviation Flight Control Regulation and other legislation. Manuals and association standards guide practice but cannot replace the law.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 58
