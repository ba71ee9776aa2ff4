id: law-air-traffic-services
chapter: law
order: 120
title:
  zh: 空中交通服务与飞行规则
  en: Air traffic services and flight rules
summary:
  zh: 空中交通服务分管制、飞行情报和告警三种；偏离航路或改变高度须先获许可。
  en: Air traffic services are control, flight information and alerting; a change of route or level needs clearance first.
source:
  zh: 《民用航空法》（2025年修订）第76、77、79、80、83、86条
  en: Civil Aviation Law (2025 revision), art. 76, 77, 79, 80, 83, 86
body:
  zh: |
    | 服务 | 目的 |
    |---|---|
    | 空中交通管制 | 防相撞，维持秩序，提高效率 |
    | 飞行情报 | 提供有助于安全飞行的情报和建议 |
    | 告警 | 通知有关部门并协助搜寻援救 |

    《民用航空法》对民用航空器的一般要求：

    - 一个管制空域由**一个**管制单位负责，在其中飞行须取得许可。
    - 按指定的航路和高度飞行，确需改变的**先取得许可**。
    - 目视飞行应与其他航空器、地面障碍物保持安全距离。
    - 不得飞越城市，除非起降或指定航路所必需、高度足以在紧急时离开城市，或已获批准。
    - 干扰民航专用频率的设备，排除干扰前应停用。

    **易错**：告警服务针对搜寻援救，不是天气警告或防撞提醒。
  en: |
    | Service | Purpose |
    |---|---|
    | Control | Prevent collisions; keep traffic orderly and efficient |
    | Flight information | Give information and advice for safe flight |
    | Alerting | Notify and assist search and rescue |

    The Civil Aviation Law's general rules for civil aircraft:

    - **One** unit controls each controlled airspace, and flight in it needs clearance.
    - Keep to the assigned route and level, and **get clearance first** for any change.
    - In visual flight, keep a safe distance from aircraft and obstacles.
    - Do not overfly a city unless take-off, landing or the assigned route requires it, you are high enough to get clear in an emergency, or it is approved.
    - Stop using equipment that interferes with aviation frequencies until it is fixed.

    **Trap**: the alerting service is for search and rescue, not weather or collision warnings.
questions:
  - id: law-air-traffic-services-01
    type: multi
    topic: 空中交通服务与许可
    yearTag: 2026
    stem: 《民用航空法》规定的空中交通服务包括哪些？
    options:
      - 空中交通管制服务
      - 飞行签派服务
      - 飞行情报服务
      - 告警服务
    answer: [0, 2, 3]
    explanation: 空中交通服务由管制、飞行情报和告警三部分组成。飞行签派是运营人自己的运行控制工作，不由管制单位提供。
    source: 《民用航空法》（2025年修订）第86条
    en:
      stem: Which services make up air traffic services under the Civil Aviation Law?
      options:
        - Air traffic control service
        - Flight dispatch service
        - Flight information service
        - Alerting service
      explanation: The three are control, flight information and alerting. Dispatch is the operator's own job, not a service of the control unit.
      source: Civil Aviation Law (2025 revision), art. 86
  - id: law-air-traffic-services-02
    type: single
    topic: 空中交通服务与许可
    yearTag: 2026
    stem: 空中交通管制服务的目的是（　）。
    options:
      - 提供有助于安全飞行的情报和建议供参考
      - 防止相撞，维持秩序并提高通行效率
      - 监督航空器保持适航状态
    answer: [1]
    explanation: 管制服务通过许可和指令防止航空器之间及其与障碍物相撞，并使交通有序高效。只提供情报和建议的是飞行情报服务。
    source: 《民用航空法》（2025年修订）第86条
    en:
      stem: What is the purpose of the air traffic control service?
      options:
        - To offer crews information and advice that is useful for safe flight
        - To prevent collisions and keep traffic orderly and efficient
        - To see that aircraft remain airworthy
      explanation: Control uses clearances and instructions to prevent collisions and keep traffic moving in order. Offering information and advice is the flight information service.
      source: Civil Aviation Law (2025 revision), art. 86
  - id: law-air-traffic-services-03
    type: single
    topic: 空中交通服务与许可
    yearTag: 2026
    stem: 管制单位通知机组：“作业区西侧20千米有雷雨，正向东移动。”这属于（　）。
    options:
      - 告警服务
      - 空中交通管制服务
      - 飞行情报服务
    answer: [2]
    explanation: 这是有助于安全飞行的情报，没有附带必须执行的指令。它听起来像警告，但告警服务专指与搜寻援救有关的通知和协助。
    source: 《民用航空法》（2025年修订）第86条
    en:
      stem: A control unit tells a crew, "Thunderstorm 20 km west of your area, moving east." Which service is this?
      options:
        - Alerting service
        - Air traffic control service
        - Flight information service
      explanation: It is information useful for safe flight, with no instruction attached. It sounds like a warning, but the alerting service concerns only search and rescue.
      source: Civil Aviation Law (2025 revision), art. 86
  - id: law-air-traffic-services-04
    type: single
    topic: 空中交通服务与许可
    yearTag: 2026
    stem: 管制单位在什么情况下提供告警服务？
    options:
      - 两架航空器的间隔过小时
      - 航空器接近空域边界时
      - 航空器需要搜寻援救时
    answer: [2]
    explanation: 告警服务是在航空器需要搜寻援救时通知有关部门，并按要求协助。调整间隔、防止越界属于管制工作。
    source: 《民用航空法》（2025年修订）第86条
    en:
      stem: When does a control unit provide the alerting service?
      options:
        - When two aircraft are too close together
        - When an aircraft nears an airspace boundary
        - When an aircraft needs search and rescue
      explanation: Alerting notifies the relevant bodies when search and rescue is needed, and assists them. Restoring separation and keeping aircraft within limits are control tasks.
      source: Civil Aviation Law (2025 revision), art. 86
  - id: law-air-traffic-services-05
    type: judge
    topic: 空中交通服务与许可
    yearTag: 2026
    stem: 为了互为备份，一个划定的管制空域应由两个管制单位同时负责管制。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 一个划定的管制空域由一个空中交通管制单位负责。多头指挥会产生相互矛盾的指令，反而危及安全。
    source: 《民用航空法》（2025年修订）第76条
    en:
      stem: For redundancy, each designated controlled airspace is controlled by two units at the same time.
      options:
        - 'True'
        - 'False'
      explanation: One control unit is responsible for each designated airspace. Two at once could issue conflicting instructions and would reduce safety.
      source: Civil Aviation Law (2025 revision), art. 76
  - id: law-air-traffic-services-06
    type: single
    topic: 空中交通服务与许可
    yearTag: 2026
    stem: 民用航空器在管制空域内飞行，应当取得谁的许可？
    options:
      - 负责该空域的空中交通管制单位
      - 起飞场地的管理单位
      - 空域所在地的公安机关
    answer: [0]
    explanation: 管制空域内的飞行许可由空中交通管制单位发出。场地管理方同意起降、向公安机关报备，都不能代替管制许可。
    source: 《民用航空法》（2025年修订）第77条
    en:
      stem: Whose clearance does a civil aircraft need to fly in controlled airspace?
      options:
        - The air traffic control unit for that airspace
        - The manager of the take-off site
        - The police for the area below
      explanation: Clearance comes from the air traffic control unit. A site manager's consent or a notice to the police cannot replace it.
      source: Civil Aviation Law (2025 revision), art. 77
  - id: law-air-traffic-services-07
    type: single
    topic: 航路与航线使用
    yearTag: 2027
    isScenario: true
    stem: 大型货运无人机沿指定航路飞行，前方远处有积雨云，尚有充足时间绕飞。机组应当（　）。
    options:
      - 向管制单位申请，获得许可后再偏航
      - 保持高度自行绕飞，无需报告
      - 先行偏航，回到航路后再向管制单位报告
    answer: [0]
    explanation: 因故确需偏离指定航路的，应当取得管制单位的许可。时间充足时不能先斩后奏，保持高度的侧向偏离同样可能造成冲突。
    source: 《民用航空法》（2025年修订）第79条
    en:
      stem: A large cargo drone is on its assigned route with a storm cloud well ahead and ample time to avoid it. What should the crew do?
      options:
        - Ask the control unit and deviate once it has given clearance
        - Go round at the same level without reporting
        - Deviate first and report to the control unit when back on the route
      explanation: Leaving an assigned route needs the control unit's clearance. With time in hand there is no reason to act first, and a sideways deviation can cause a conflict too.
      source: Civil Aviation Law (2025 revision), art. 79
  - id: law-air-traffic-services-08
    type: judge
    topic: 高度层与安全高度
    yearTag: 2026
    stem: 航空器没有偏离指定航路时，机组可以为节省能源自行改变管制单位指定的飞行高度。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 改变飞行高度和偏离航路一样，都应取得管制许可。同一航路上的航空器靠不同高度保持间隔，擅自升降会破坏间隔。
    source: 《民用航空法》（2025年修订）第79条
    en:
      stem: A crew that stays on its assigned route may change the assigned level on its own to save energy.
      options:
        - 'True'
        - 'False'
      explanation: A change of level needs clearance just as a change of route does. Aircraft on one route are separated by level, which an uncleared climb or descent destroys.
      source: Civil Aviation Law (2025 revision), art. 79
  - id: law-air-traffic-services-09
    type: single
    topic: 航路与航线使用
    yearTag: 2026
    stem: 管制单位发现民用航空器偏离指定航路、迷失航向时，应当（　）。
    options:
      - 终止服务并移交公安机关
      - 迅速采取必要措施，使其回归航路
      - 等机组提出请求后再予协助
    answer: [1]
    explanation: 法律要求管制单位迅速采取一切必要措施使其回归航路。这是主动义务，迷航的机组可能尚未察觉，不能等其求助。
    source: 《民用航空法》（2025年修订）第87条
    en:
      stem: What must a control unit do on finding that a civil aircraft is off its route and lost?
      options:
        - End the service and refer it to the police
        - Act quickly, as necessary, to bring it back to its route
        - Wait for the crew to request assistance
      explanation: The law requires prompt action to return the aircraft to its route. The duty is an active one, since a lost crew may not know that it needs help.
      source: Civil Aviation Law (2025 revision), art. 87
  - id: law-air-traffic-services-10
    type: single
    topic: 飞行基本规则
    yearTag: 2026
    stem: 按《民用航空法》，进行目视飞行的民用航空器应当（　）。
    options:
      - 与其他航空器、地面障碍物保持安全距离
      - 把与其他航空器保持距离的责任全部交给管制员
      - 同时按照仪表飞行规则飞行
    answer: [0]
    explanation: 目视飞行应遵守目视飞行规则，并与其他航空器和地面障碍物保持安全距离。接受管制并不免除这一义务，仪表飞行规则适用于仪表飞行。
    source: 《民用航空法》（2025年修订）第80条
    en:
      stem: Under the Civil Aviation Law, what must a civil aircraft in visual flight do?
      options:
        - Keep a safe distance from other aircraft and ground obstacles
        - Leave all responsibility for keeping safe distances to the controller
        - Follow the instrument flight rules as well
      explanation: Visual flight follows the visual flight rules and keeps clear of aircraft and obstacles. Being under control does not remove that duty, and instrument rules are for instrument flight.
      source: Civil Aviation Law (2025 revision), art. 80
  - id: law-air-traffic-services-11
    type: single
    topic: 飞越城市与人口稠密区
    yearTag: 2026
    stem: 下列哪项是《民用航空法》允许民用航空器飞越城市上空的理由？
    options:
      - 起飞、降落或者指定的航路所必需
      - 深夜地面人员和车辆稀少
      - 可以明显缩短航程、节省能源
    answer: [0]
    explanation: 例外只有三种：起降或指定航路所必需，高度足以在紧急时离开城市，或按程序获得批准。省时省电和地面人少都不在其中。
    source: 《民用航空法》（2025年修订）第83条
    en:
      stem: Which ground for overflying a city does the Civil Aviation Law accept?
      options:
        - Take-off, landing or the assigned route requires it
        - The streets are nearly empty late at night
        - It clearly shortens the trip and saves energy
      explanation: The three exceptions are necessity for take-off, landing or route, enough height to get clear, and official approval. Economy and empty streets are not among them.
      source: Civil Aviation Law (2025 revision), art. 83
  - id: law-air-traffic-services-12
    type: single
    topic: 无线电通话与时间制
    yearTag: 2027
    isScenario: true
    stem: 作业队得知自己的图传设备对民航无线电专用频率造成了有害干扰。正确的做法是（　）。
    options:
      - 继续使用，同时向管制单位通报
      - 继续使用，完成本次作业后送修
      - 停用该设备，排除干扰后再用
    answer: [2]
    explanation: 造成有害干扰的应迅速排除，排除之前应停止使用该设备。通报或事后送修都不能消除眼前对航空通信的威胁。
    source: 《民用航空法》（2025年修订）第95条
    en:
      stem: A team learns that its video transmitter is causing harmful interference on a civil aviation frequency. What must it do?
      options:
        - Keep using it and inform the control unit
        - Finish the present job and then send it for repair
        - Stop using it until the interference is removed
      explanation: Harmful interference must be removed quickly, and the equipment stays off until it is. A notice or a later repair does nothing about the present threat to aviation radio.
      source: Civil Aviation Law (2025 revision), art. 95
  - id: law-air-traffic-services-13
    type: judge
    topic: 高度层与安全高度
    yearTag: 2026
    stem: 空域内影响飞行安全的自然障碍物应在航图上标明，人工障碍物应设置航空障碍灯和标志。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 《民用航空法》对山峰等自然障碍物和高塔等人工障碍物分别作了这样的规定。但低空的电线、树木未必有标示，确定安全高度仍要现场勘察。
    source: 《民用航空法》（2025年修订）第91条
    en:
      stem: Natural obstacles that affect flight safety must be shown on charts, and artificial ones must carry obstacle lights and markings.
      options:
        - 'True'
        - 'False'
      explanation: The Civil Aviation Law treats peaks and towers in just this way. Low wires and trees may still be unmarked, so a safe height needs a site survey.
      source: Civil Aviation Law (2025 revision), art. 91
