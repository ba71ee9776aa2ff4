id: law-identification
chapter: law
order: 60
title:
  zh: 运行识别、数据与电子围栏
  en: Remote identification, data and geofences
summary:
  zh: 运行识别须广播式与网络式兼备，至少每秒一次，不能关闭。
  en: Remote identification is both broadcast and networked, at least once a second, and cannot be switched off.
source:
  zh: 《无人驾驶航空器飞行管理暂行条例》第24条；GB 46750-2025；CCAR-92 第92.547、92.613条
  en: Interim Regulation on Unmanned Aircraft Flight, art. 24; GB 46750-2025; CCAR-92, §92.547, 92.613
figureId: law-identification-paths
body:
  zh: |
    《暂行条例》：**除微型外**都要向监管平台报送识别信息；**微型、轻型、小型**要自动广播。2024年前生产、不能自动报送的，须申请获批后再飞。

    GB 46750-2025（2026年5月1日实施）进一步要求：

    - **广播式和网络式**兼备，发送身份、位置、速度和状态。
    - 至少每秒一次，全程不能关闭，存储不少于120飞行小时。
    - 起飞前模块失效则不能起飞；飞行中广播失效应告警，并能悬停、返航或降落。

    航行服务提供方保存飞行动态数据12个月、申请数据15个月。

    小型、中型、大型，以及在重点地区和机场净空区以下运行的轻型，应安装并使用**电子围栏**。

    **易错**：识别正常、围栏未告警，都不等于飞行已获批准。
  en: |
    Under the Interim Regulation, **all but micro** report their identity to the national platform, and **micro, light and small** broadcast it. A pre-2024 drone that cannot report needs approval to fly.

    GB 46750-2025, in force since 1 May 2026, adds:

    - Both **broadcast and network** identification, giving identity, position, speed and state.
    - At least once a second, with no off switch, and at least 120 flight hours stored.
    - A failed module blocks take-off. A broadcast failure in flight raises a warning, with hover, return or landing available.

    Service providers keep flight data for 12 months and application data for 15.

    A **geofence** is required on small, medium and large drones, and on light ones in key areas and under airport clearance zones.

    **Trap**: working identification and a silent geofence do not mean that a flight is approved.
numbers:
  - label:
      zh: 运行识别发送间隔
      en: Identification interval
    value:
      zh: 不超过1秒
      en: at most 1 second
  - label:
      zh: 运行识别信息存储
      en: Identification data stored
    value:
      zh: 不少于120飞行小时
      en: at least 120 flight hours
  - label:
      zh: 服务提供方保存：飞行动态／申请数据
      en: 'Providers keep: flight / application data'
    value:
      zh: 12个月／15个月
      en: 12 / 15 months
questions:
  - id: law-identification-01
    type: single
    topic: 运行识别
    yearTag: 2027
    stem: GB 46750-2025要求无人机具备哪种运行识别发送功能？
    options:
      - 广播式和网络式任选其一即可
      - 同时具备广播式和网络式
      - 同时具备网络式和二次雷达应答
    answer: [1]
    explanation: 标准要求两种方式兼备：广播式供附近的接收设备直接识别，网络式经通信网络送达监管方。只具备一种不合格，二次雷达应答机也不是它的要求。
    source: GB 46750-2025
    en:
      stem: Which means of sending identification does GB 46750-2025 require?
      options:
        - Either broadcast or network, as preferred
        - Both broadcast and network
        - Both network and a radar transponder
      explanation: 'Both are required: broadcast reaches nearby receivers directly, and network reaches the regulator over a communications link. One alone does not comply, and no radar transponder is called for.'
      source: GB 46750-2025
  - id: law-identification-02
    type: single
    topic: 运行识别
    yearTag: 2027
    stem: 按GB 46750-2025，运行识别信息的发送间隔最长为（　）。
    options:
      - 5秒
      - 1秒
      - 60秒
    answer: [1]
    explanation: 识别信息至少每秒更新并发送一次，监管方才能实时掌握动态。以15米/秒飞行时，隔5秒位置就相差75米，每分钟一次更无法监视。
    source: GB 46750-2025
    en:
      stem: Under GB 46750-2025, what is the longest permitted interval between identification messages?
      options:
        - 5 s
        - 1 s
        - 60 s
      explanation: Messages go out at least once a second so that the flight can be followed live. At 15 m/s a 5-second gap is already 75 m, and once a minute would be useless.
      source: GB 46750-2025
  - id: law-identification-03
    type: multi
    topic: 运行识别
    yearTag: 2027
    stem: 运行识别信息包括哪些内容？
    options:
      - 无人机的身份
      - 相机拍摄的实时画面
      - 无人机的运行状态
      - 无人机的位置和速度
    answer: [0, 2, 3]
    explanation: 运行识别回答“谁在飞、在哪里、状态如何”，发送身份、位置、速度和状态。相机画面是任务载荷数据，不在其中。
    source: GB 46750-2025
    en:
      stem: What does remote identification transmit?
      options:
        - The drone's identity
        - Live pictures from the drone's camera
        - The drone's operating state
        - The drone's position and speed
      explanation: Identification tells who is flying, where and in what state. Camera pictures are payload data and are not part of it.
      source: GB 46750-2025
  - id: law-identification-04
    type: single
    topic: 运行识别
    yearTag: 2027
    isScenario: true
    stem: 起飞前自检提示运行识别模块故障，客户催促“就在适飞空域飞五分钟”。操控员应当（　）。
    options:
      - 排除故障或者更换无人机之后再起飞
      - 保持视距内飞行，事后补传数据
      - 把高度限制在50米以下起飞
    answer: [0]
    explanation: 标准要求运行识别模块失效时无人机不能起飞，适飞空域也不例外。降低高度或事后补传，都无法提供飞行中的实时识别。
    source: GB 46750-2025
    en:
      stem: The pre-flight self-test reports a failed remote ID module. The client urges "just five minutes in flyable airspace". What should the pilot do?
      options:
        - Fix the fault or change aircraft before taking off
        - Stay in visual line of sight and upload the data later
        - Take off with the height limited to 50 m
      explanation: The standard requires a failed module to prevent take-off, in flyable airspace too. Flying low or uploading afterwards gives no live identification.
      source: GB 46750-2025
  - id: law-identification-05
    type: single
    topic: 运行识别
    yearTag: 2027
    stem: 飞行中广播式运行识别失效时，符合GB 46750-2025的系统应当（　）。
    options:
      - 不作提示，仅写入故障日志
      - 立即切断动力以终止飞行
      - 发出告警，并能悬停、返航或降落
    answer: [2]
    explanation: 系统应向操控员告警，并具备悬停、返航、降落等处置能力。空中切断动力会造成坠机，只记日志则使操控员无从处置。
    source: GB 46750-2025
    en:
      stem: What must a system that complies with GB 46750-2025 do if broadcast identification fails in flight?
      options:
        - Give no alert and write the fault to the log
        - Cut the power at once to end the flight
        - Warn the pilot and be able to hover, return or land
      explanation: The system warns the pilot and offers a safe response such as hovering, returning or landing. Cutting power would cause a crash, and a silent log leaves the pilot unaware.
      source: GB 46750-2025
  - id: law-identification-06
    type: judge
    topic: 运行识别
    yearTag: 2027
    stem: 执行涉及客户商业秘密的拍摄任务时，操控员可以在飞行中暂时关闭运行识别。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 运行识别应覆盖飞行全过程，产品也不得提供关闭功能。商业保密不是例外，何况识别信息并不包含拍摄内容。
    source: GB 46750-2025；CCAR-92 第92.521条
    en:
      stem: A pilot filming a commercially confidential job may switch remote identification off for part of the flight.
      options:
        - 'True'
        - 'False'
      explanation: Identification covers the whole flight and the product may not offer an off switch. Commercial secrecy is no exception, and the messages contain no footage anyway.
      source: GB 46750-2025; CCAR-92, §92.521
  - id: law-identification-07
    type: single
    topic: 云系统与数据记录
    yearTag: 2027
    stem: 按GB 46750-2025，运行识别信息的存储容量应至少覆盖（　）。
    options:
      - 24飞行小时
      - 500飞行小时
      - 120飞行小时
    answer: [2]
    explanation: 标准要求能存储不少于120飞行小时的运行识别信息，供事后追溯。24小时是飞行安全问题的报告时限，与存储无关。
    source: GB 46750-2025
    en:
      stem: Under GB 46750-2025, stored identification data must cover at least how much flying?
      options:
        - 24 flight hours
        - 500 flight hours
        - 120 flight hours
      explanation: At least 120 flight hours are stored so that flights can be traced. Twenty-four hours is the deadline for reporting a safety problem, not a storage figure.
      source: GB 46750-2025
  - id: law-identification-08
    type: single
    topic: 云系统与数据记录
    yearTag: 2026
    stem: 按CCAR-92，航行服务提供方对飞行动态数据至少应保存（　）。
    options:
      - 12个月
      - 15个月
      - 3个月
    answer: [0]
    explanation: 飞行动态数据至少保存12个月，飞行活动申请数据才是15个月。“3个月”是旧题库中云系统时代的答案。
    source: CCAR-92 第92.547条
    en:
      stem: Under CCAR-92, for how long must a service provider keep in-flight data?
      options:
        - At least 12 months
        - At least 15 months
        - At least 3 months
      explanation: Flight data is kept for 12 months, while 15 months applies to application data. Three months is the outdated answer from the old cloud-system rules.
      source: CCAR-92, §92.547
  - id: law-identification-09
    type: single
    topic: 运行识别
    yearTag: 2026
    stem: 按《暂行条例》第二十四条，哪一类无人机须广播识别信息，但不在“向监管服务平台报送”的范围内？
    options:
      - 小型
      - 微型
      - 轻型
    answer: [1]
    explanation: 该条要求除微型以外的无人机向平台报送，同时要求微型、轻型、小型自动广播。轻型和小型两项义务都有。
    source: 《无人驾驶航空器飞行管理暂行条例》第24条
    en:
      stem: Under article 24 of the Interim Regulation, which class must broadcast its identity but is left out of the duty to report to the national platform?
      options:
        - Small
        - Micro
        - Light
      explanation: The article makes all but micro report to the platform, and makes micro, light and small broadcast. Light and small therefore have both duties.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 24
  - id: law-identification-10
    type: single
    topic: 云系统与数据记录
    yearTag: 2027
    isScenario: true
    stem: 老孙有一架2021年生产、已实名登记的轻型无人机，不能自动向监管平台报送识别信息。按《暂行条例》，他想在适飞空域飞行应当（　）。
    options:
      - 直接飞行，适飞空域免于申请
      - 先飞行，24小时内手动上传航迹
      - 向空管机构提出飞行活动申请，获批后再飞
    answer: [2]
    explanation: 条例施行前生产且不能自动报送识别信息的无人机，须经申请批准方可飞行。它不能享受适飞空域免申请的便利，事后上传也不能代替批准。
    source: 《无人驾驶航空器飞行管理暂行条例》第61条
    en:
      stem: Sun's registered light drone was made in 2021 and cannot report its identity to the national platform. Under the Interim Regulation, how may he fly it in flyable airspace?
      options:
        - Just fly, since flyable airspace is exempt
        - Fly, then upload the track within 24 hours
        - Apply for the flight and wait for approval
      explanation: A pre-2024 drone that cannot report automatically may fly only after approval. The flyable-airspace exemption does not cover it, and a later upload is no substitute.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 61
  - id: law-identification-11
    type: single
    topic: 电子围栏
    yearTag: 2026
    stem: 按CCAR-92，轻型无人机在哪种情况下应当安装并使用电子围栏？
    options:
      - 在重点地区和机场净空区以下运行时
      - 由未取得执照的人员操控时
      - 用于收取报酬的航拍作业时
    answer: [0]
    explanation: 小型、中型、大型都应使用电子围栏，轻型则在重点地区和机场净空区以下运行时须使用。这项要求取决于机型类别和运行地点，与是否持照、是否收费无关。
    source: CCAR-92 第92.613条
    en:
      stem: Under CCAR-92, when must a light drone have and use a geofence?
      options:
        - In key areas and under airport clearance zones
        - When flown by a person without a licence
        - When used for paid aerial photography
      explanation: Small, medium and large drones need a geofence, and light ones do in key areas and under airport clearance zones. Class and place decide, not licence or payment.
      source: CCAR-92, §92.613
  - id: law-identification-12
    type: single
    topic: 电子围栏
    yearTag: 2027
    isScenario: true
    stem: 市政府已公告某公园今天临时划为管制空域，但无人机的电子围栏没有任何提示。未获批准的操控员应当（　）。
    options:
      - 在真高50米以下飞行，并注意观察
      - 以围栏为准正常起飞，并截图留作证据
      - 以公告为准不起飞，并更新围栏数据
    answer: [2]
    explanation: 空域性质由依法发布的公告确定，电子围栏只是可能滞后的技术手段。飞行前及时更新围栏信息是操控员的义务，没有提示不能免责。
    source: 《无人驾驶航空器飞行管理暂行条例》第20、32条
    en:
      stem: The city has announced temporary controlled airspace over a park today, but the drone's geofence shows nothing. What should a pilot with no approval do?
      options:
        - Fly below 50 m AGL and keep a good lookout
        - Trust the geofence, fly and keep a screenshot as evidence
        - Obey the notice, stay grounded and update the geofence
      explanation: The published notice fixes the status of the airspace, and a geofence can lag behind it. Updating the geofence is the pilot's duty, so its silence is no defence.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 20, 32
