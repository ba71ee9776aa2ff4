id: law-operators
chapter: law
order: 130
title:
  zh: 运营合格证、保险与运行分类
  en: Operator certificates, insurance and risk categories
summary:
  zh: 单位用微型以外的无人机须有运营合格证；经营性飞行和小型以上都须投保责任险。
  en: Organisations flying anything above micro need an operator certificate; commercial flights and all small or larger drones need liability cover.
source:
  zh: 《无人驾驶航空器飞行管理暂行条例》第11、12、16条；CCAR-92 第92.7、92.601、92.655条
  en: Interim Regulation on Unmanned Aircraft Flight, art. 11, 12, 16; CCAR-92, §92.7, 92.601, 92.655
body:
  zh: |
    **运营合格证**：使用微型以外无人机的**单位**应当取得，有效期24个日历月。从事经营性活动的还须是营利法人。

    **责任保险**：经营性飞行一律投保；非经营性飞行，小型、中型、大型须投保。

    | 运行类别 | 典型情形 |
    |---|---|
    | 开放类 | 微型、适飞空域内的轻型、常规农用 |
    | 特定类 | 有一定风险，须先制定缓解措施 |
    | 审定类 | 载人、大型飞越人口稠密区等 |

    **常规农用作业**：最大起飞重量不超过150千克的农用无人机，在农林牧渔区域上方的适飞空域作业。免运营合格证和执照，但人员须取得生产者培训考核后发的**操作证书**。农用无人机真高不超过30米、速度不超过50千米/小时、半径不超过2000米。

    **易错**：执照发给人，运营合格证发给单位；机身险不是责任险。
  en: |
    **Operator certificate**: needed by an **organisation** flying anything above micro, and valid for 24 calendar months. A commercial operator must also be a for-profit legal person.

    **Liability insurance**: required for all commercial flying, and for non-commercial flying of small, medium and large drones.

    | Category | Typical cases |
    |---|---|
    | Open | Micro; light in flyable airspace; routine farm work |
    | Specific | Some risk, mitigated in advance |
    | Certified | Carrying people; large over dense population |

    **Routine farm work** uses a farm drone of up to 150 kg in flyable airspace over farm, forest, pasture or fishery. It needs no operator certificate or licence, but the pilot needs the maker's **operating certificate**. A farm drone is limited to 30 m, 50 km/h and a 2,000 m radius.

    **Trap**: a licence is for a person and an operator certificate for an organisation; hull cover is not liability cover.
numbers:
  - label:
      zh: 运营合格证有效期
      en: Operator certificate validity
    value:
      zh: 24个日历月
      en: 24 calendar months
  - label:
      zh: 农用无人机：真高／速度／半径
      en: 'Farm drone: height / speed / radius'
    value:
      zh: 30米／50千米每小时／2000米
      en: 30 m / 50 km/h / 2,000 m
questions:
  - id: law-operators-01
    type: single
    topic: 运营合格证
    yearTag: 2026
    stem: 按《暂行条例》，下列哪个单位应当取得运营合格证？
    options:
      - 只从事常规农用作业的合作社
      - 用轻型无人机巡查自有厂区的企业
      - 只用微型无人机拍摄的工作室
    answer: [1]
    explanation: 使用微型以外的无人机从事飞行活动的单位都应取得运营合格证，自用不收费也一样。只用微型和常规农用作业是两种例外。
    source: 《无人驾驶航空器飞行管理暂行条例》第11条
    en:
      stem: Under the Interim Regulation, which organisation needs an operator certificate?
      options:
        - A co-operative doing only routine farm work
        - A firm patrolling its own plant with light drones
        - A studio filming only with micro drones
      explanation: Any organisation flying drones above micro needs one, even for its own unpaid use. Micro-only flying and routine farm work are the two exceptions.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 11
  - id: law-operators-02
    type: single
    topic: 运营合格证
    yearTag: 2026
    stem: 民用无人驾驶航空器运营合格证的有效期为（　）。
    options:
      - 24个日历月
      - 36个日历月
      - 72个日历月
    answer: [0]
    explanation: 运营合格证有效期为24个日历月。6年是操控员执照的有效期，36个日历月是教员等级的期限。
    source: CCAR-92 第92.655条
    en:
      stem: How long is a drone operator certificate valid?
      options:
        - 24 calendar months
        - 36 calendar months
        - 72 calendar months
      explanation: The operator certificate lasts 24 calendar months. Six years belongs to the pilot licence and 36 months to the instructor rating.
      source: CCAR-92, §92.655
  - id: law-operators-03
    type: judge
    topic: 运营合格证
    yearTag: 2026
    stem: 申请运营合格证从事经营性活动的单位，应当是营利法人。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 除人员、设备和制度条件外，经营性单位还须为营利法人。仅有持照操控员和合格的无人机，并不具备经营资格。
    source: 《无人驾驶航空器飞行管理暂行条例》第11条
    en:
      stem: An organisation that seeks an operator certificate for commercial work must be a for-profit legal person.
      options:
        - 'True'
        - 'False'
      explanation: Besides people, equipment and procedures, a commercial operator must be a for-profit legal person. Licensed pilots and suitable drones are not enough.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 11
  - id: law-operators-04
    type: multi
    topic: 责任保险
    yearTag: 2026
    stem: 按《暂行条例》，下列哪些飞行应当投保责任保险？
    options:
      - 用小型无人机进行个人娱乐飞行
      - 用微型无人机承接收费拍摄
      - 用轻型无人机拍摄自己的旅行
      - 用微型无人机进行个人练习
    answer: [0, 1]
    explanation: 经营性飞行不分机型都须投保；非经营性飞行从小型起须投保。只有微型、轻型的非经营性飞行不在强制范围内。
    source: 《无人驾驶航空器飞行管理暂行条例》第12条
    en:
      stem: Under the Interim Regulation, which flights need liability insurance?
      options:
        - Leisure flying with a small drone
        - Paid filming with a micro drone
        - Filming one's own holiday with a light drone
        - Private practice with a micro drone
      explanation: Commercial flying needs cover in every class, and non-commercial flying needs it from small upwards. Only non-commercial micro and light flights are free of the duty.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 12
  - id: law-operators-05
    type: single
    topic: 责任保险
    yearTag: 2027
    isScenario: true
    stem: 航拍公司只为轻型无人机购买了赔偿机体损坏的保险，现要承接收费项目。在保险方面它（　）。
    options:
      - 还须投保赔偿他人损失的责任保险
      - 还须为操控员投保意外伤害险
      - 已经满足法定的投保要求
    answer: [0]
    explanation: 条例强制的是责任保险，保障的是受损害的他人。机身险只赔自己的无人机，意外伤害险只保操控员本人，都不能代替。
    source: 《无人驾驶航空器飞行管理暂行条例》第12条
    en:
      stem: A filming firm has insured its light drone only against damage to the drone, and now takes a paid job. Where does it stand on insurance?
      options:
        - It must add liability cover for loss caused to other people
        - It must add accident cover for its pilot
        - It already meets the legal requirement
      explanation: The Regulation requires liability insurance, which protects other people. Hull cover pays for the drone and accident cover for the pilot, so neither is a substitute.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 12
  - id: law-operators-06
    type: single
    topic: 运行分类
    yearTag: 2026
    stem: CCAR-92划分开放类、特定类、审定类运行的依据是（　）。
    options:
      - 飞行是否收取报酬
      - 操控员的执照等级
      - 运行场景的风险
    answer: [2]
    explanation: 三类运行按场景和风险由低到高划分，同一架无人机在不同场景下可属不同类别。是否收费影响的是保险等要求，不是运行分类。
    source: CCAR-92 第92.7条
    en:
      stem: On what basis does CCAR-92 divide operations into open, specific and certified?
      options:
        - Whether the flight is paid for
        - The ratings on the pilot's licence
        - The risk of the operating scenario
      explanation: The categories rise with the risk of the scenario, so one drone can fall in different ones. Payment affects matters such as insurance, not the category.
      source: CCAR-92, §92.7
  - id: law-operators-07
    type: single
    topic: 运行分类
    yearTag: 2026
    stem: 下列哪项属于审定类运行？
    options:
      - 用百千克级农用无人机常规植保
      - 用轻型无人机在适飞空域收费航拍
      - 用无人驾驶航空器载客观光
    answer: [2]
    explanation: 载人飞行风险高，属于审定类。适飞空域内的轻型飞行和常规农用作业都属于开放类，不因收费或机体较重而改变。
    source: CCAR-92 第92.601条
    en:
      stem: Which is a certified-category operation?
      options:
        - Routine spraying with a 100 kg farm drone
        - Paid filming with a light drone in flyable airspace
        - A sightseeing flight with passengers in an unmanned aircraft
      explanation: Carrying people is high-risk and is certified. Light drones in flyable airspace and routine farm work are open, even when paid or heavy.
      source: CCAR-92, §92.601
  - id: law-operators-08
    type: single
    topic: 运行分类
    yearTag: 2026
    stem: 与开放类相比，特定类运行的运行人还应当（　）。
    options:
      - 在运行前为每一架无人机办理国籍登记
      - 在运行前制定相应的风险缓解措施
      - 在运行后补做安全评估
    answer: [1]
    explanation: 特定类存在一定风险，除一般运行要求外还须事先制定风险缓解措施。评估和措施都应在运行之前，国籍登记不是区分这两类的标准。
    source: CCAR-92 第92.7条
    en:
      stem: Compared with the open category, what more must an operator in the specific category do?
      options:
        - Register the nationality of each of its drones before operating
        - Draw up suitable risk mitigation measures before operating
        - Make a safety assessment afterwards
      explanation: Specific operations carry some risk, so mitigation is planned on top of the general rules. Assessment comes before the flight, and nationality does not distinguish the two categories.
      source: CCAR-92, §92.7
  - id: law-operators-09
    type: single
    topic: 作业飞行
    yearTag: 2026
    stem: 从事常规农用无人机作业飞行的人员，应当取得（　）。
    options:
      - 农业部门颁发的农机驾驶证
      - 经生产者培训考核后取得的操作证书
      - 民航局颁发的中型操控员执照
    answer: [1]
    explanation: 常规农用作业人员无需执照，由农用无人机生产者按规定内容培训考核，合格后取得操作证书。即使机体重量达到中型，也适用这一规定。
    source: 《无人驾驶航空器飞行管理暂行条例》第16条
    en:
      stem: What must a person doing routine farm work by drone hold?
      options:
        - A farm machinery permit from the agriculture office
        - An operating certificate after the maker's training and test
        - A medium pilot licence issued by CAAC
      explanation: Routine farm pilots need no licence; the maker trains and tests them and they receive an operating certificate. This holds even when the drone is of medium weight.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 16
  - id: law-operators-10
    type: single
    topic: 作业飞行
    yearTag: 2026
    stem: 下列哪项性能超出了农用无人驾驶航空器的法定指标？
    options:
      - 最大飞行真高25米
      - 最大平飞速度45千米/小时
      - 最大飞行半径3000米
    answer: [2]
    explanation: 农用无人机的上限是真高30米、平飞速度50千米/小时、半径2000米，只有3000米超限。45千米/小时超过的是微型的40千米/小时，不要混淆。
    source: 《无人驾驶航空器飞行管理暂行条例》第62条
    en:
      stem: Which figure is outside the legal limits for a farm drone?
      options:
        - A maximum height AGL of 25 m
        - A top level speed of 45 km/h
        - A maximum flight radius of 3,000 m
      explanation: The limits are 30 m, 50 km/h and a 2,000 m radius, so only the 3,000 m is out. A speed of 45 km/h breaks the micro limit of 40, not the farm one.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 62
  - id: law-operators-11
    type: single
    topic: 作业飞行
    yearTag: 2027
    isScenario: true
    stem: 植保队想用最大起飞重量90千克的农用无人机，收费为建筑工地吊运钢材。这项飞行（　）。
    options:
      - 真高不超过30米，即可按农用作业实施
      - 不属常规农用作业，须按中型办理证照和申请
      - 使用的是农用机型，凭操作证书即可实施
    answer: [1]
    explanation: 农用豁免要求机型、区域和作业性质同时符合。工地吊运不是农林牧渔作业，应按中型无人机的一般规定管理，机型和高度都不能改变这一点。
    source: 《无人驾驶航空器飞行管理暂行条例》第11、16、31条
    en:
      stem: A spraying team wants to lift steel at a building site, for a fee, with its 90 kg farm drone. How is this flight treated?
      options:
        - As farm work, provided that it stays below 30 m
        - 'Not as routine farm work: medium-drone papers and approval apply'
        - As farm work, since the aircraft is a farm type
      explanation: The farm exemptions need the right aircraft, place and kind of work together. Lifting steel is not farm work, so the ordinary medium-drone rules apply whatever the type or height.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 11, 16, 31
  - id: law-operators-12
    type: single
    topic: 飞行组织与通用航空
    yearTag: 2027
    stem: 按2025年修订的《民用航空法》，通用航空是指使用民用航空器从事（　）。
    options:
      - 公共航空运输以外的民用航空活动
      - 不以营利为目的的民用航空活动
      - 真高1000米以下的民用航空活动
    answer: [0]
    explanation: 通用航空以“公共航空运输以外”来界定，巡检、植保、航拍都在其中。它既有经营性的也有非经营性的，也不按高度划分。
    source: 《民用航空法》（2025年修订）第157条
    en:
      stem: Under the Civil Aviation Law as revised in 2025, what is general aviation?
      options:
        - All civil aviation other than public air transport
        - Civil aviation that is not carried on for profit
        - Civil aviation below 1,000 m AGL
      explanation: General aviation is whatever is not public air transport, including inspection, spraying and filming. It may be commercial or not, and height plays no part.
      source: Civil Aviation Law (2025 revision), art. 157
