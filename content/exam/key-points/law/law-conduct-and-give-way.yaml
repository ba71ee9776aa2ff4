id: law-conduct-and-give-way
chapter: law
order: 100
title:
  zh: 行为规范与避让规则
  en: Rules of conduct and giving way
summary:
  zh: 无人机让有人机、无动力航空器和车船；单架让集群；微型让其他无人机。
  en: Drones yield to manned and unpowered aircraft and to vehicles; a single drone yields to a swarm; micro yields to other drones.
source:
  zh: 《无人驾驶航空器飞行管理暂行条例》第32、33、34、35条
  en: Interim Regulation on Unmanned Aircraft Flight, art. 32, 33, 34, 35
figureId: law-give-way-order
body:
  zh: |
    **三条避让规则**

    - 避让有人机、无动力航空器，以及地面、水上交通工具。
    - 单架飞行避让集群飞行。
    - 微型避让其他无人机。

    **行为规范**：随身携带证件；飞前检查并更新电子围栏；保持安全间隔；微型保持视距内；夜间或低能见度开启灯光；超视距时掌握其他航空器动态。经批准的飞行要与空管保持联络，结束后及时报告。

    **禁止**违法拍摄涉密场所、扰乱秩序、非法采集信息、违法向境外提供数据。测绘须有测绘资质；外国无人机或外国人员操控的无人机不得在境内测绘。

    **易错**：飞行获得批准、先到达空域，都不带来对有人机的优先权。
  en: |
    **Three give-way rules**

    - Yield to manned aircraft, unpowered aircraft, and land and water vehicles.
    - A single drone yields to a swarm.
    - A micro drone yields to other drones.

    **Conduct**: carry your papers; check the aircraft and update the geofence; keep separation; keep a micro drone in sight; use lights at night or in poor visibility; track other traffic when BVLOS. On an approved flight, stay in contact with ATM and report when finished.

    It is **forbidden** to film classified sites unlawfully, disturb order, or collect or export data unlawfully. Surveying needs a surveying qualification, and foreign drones or foreign pilots may not survey in China.

    **Trap**: neither an approval nor arriving first gives priority over a manned aircraft.
questions:
  - id: law-conduct-and-give-way-01
    type: single
    topic: 避让规则
    yearTag: 2027
    figureId: law-give-way-swarm
    stem: 如图，P、Q两方均为轻型无人机，同高度飞行且航迹即将交叉。应当如何避让？
    options:
      - P避让Q
      - 后到达交叉点的一方避让
      - Q避让P
    answer: [0]
    explanation: 图中P是单架，Q是集群，单架飞行应避让集群飞行。虽然P在Q的右侧，也不能套用“让右方来机”，更不以到达先后为准。
    source: 《无人驾驶航空器飞行管理暂行条例》第33条
    en:
      stem: In the figure, P and Q are light drones at the same height on crossing tracks. Who gives way?
      options:
        - P gives way to Q
        - Whichever reaches the crossing later
        - Q gives way to P
      explanation: P is a single drone and Q is a swarm, so P gives way. Although P is on Q's right, neither "yield to the right" nor order of arrival overrides that rule.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 33
  - id: law-conduct-and-give-way-02
    type: single
    topic: 避让规则
    yearTag: 2027
    figureId: law-give-way-encounters
    stem: 图示三种相遇情形中，按《暂行条例》应由对方避让小型无人机P的是（　）。
    options:
      - 情形①
      - 情形②
      - 情形③
    answer: [1]
    explanation: ②中对方是微型无人机，应避让其他无人机。①的气球是无动力航空器，③的船是水上交通工具，都应由P避让。
    source: 《无人驾驶航空器飞行管理暂行条例》第33条
    en:
      stem: In which of the three encounters shown does the Interim Regulation make the other party give way to small drone P?
      options:
        - Encounter ①
        - Encounter ②
        - Encounter ③
      explanation: In ② the other party is a micro drone, which yields to other drones. The balloon in ① is an unpowered aircraft and the boat in ③ is a water vehicle, so P yields to both.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 33
  - id: law-conduct-and-give-way-03
    type: single
    topic: 避让规则
    yearTag: 2027
    isScenario: true
    stem: 你在获批的空域内作业，一架载人直升机低空向作业区飞来。你应当（　）。
    options:
      - 立即避让，必要时降落
      - 保持航线，因为空域已经获批
      - 原地悬停并开灯，等对方绕行
    answer: [0]
    explanation: 无人机应当避让有人驾驶航空器，空域获批不改变这一义务。直升机飞行员很难发现无人机，悬停等待对方绕行十分危险。
    source: 《无人驾驶航空器飞行管理暂行条例》第33条
    en:
      stem: You are working in approved airspace when a manned helicopter approaches at low level. What should you do?
      options:
        - Give way at once and land if necessary
        - Hold your route, as the airspace is approved
        - Hover with lights on until it goes round
      explanation: Drones give way to manned aircraft, and an approval does not change that. A helicopter pilot can hardly see a drone, so waiting to be avoided is dangerous.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 33
  - id: law-conduct-and-give-way-04
    type: judge
    topic: 避让规则
    yearTag: 2026
    stem: 无人机在乡村道路旁降落时，驶近的车辆有义务避让正在降落的无人机。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 条例规定的是无人机避让地面、水上交通工具，降落阶段也不例外。应等车辆通过，或者改换降落点。
    source: 《无人驾驶航空器飞行管理暂行条例》第33条
    en:
      stem: When a drone is landing beside a country road, an approaching vehicle is obliged to give way to it.
      options:
        - 'True'
        - 'False'
      explanation: The Regulation makes the drone yield to land and water vehicles, during landing too. Wait for the vehicle to pass or choose another spot.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 33
  - id: law-conduct-and-give-way-05
    type: single
    topic: 随身携带文件
    yearTag: 2026
    stem: 对依法取得的执照等许可证件，《暂行条例》要求操控员（　）。
    options:
      - 在被检查后3日内出示
      - 在实施飞行活动时随身携带备查
      - 交由所在单位集中保管并登记造册
    answer: [1]
    explanation: 有关许可证书、证件应在飞行时随身携带备查。已经取得证件却在现场无法出示，同样不符合行为规范。
    source: 《无人驾驶航空器飞行管理暂行条例》第32条
    en:
      stem: What does the Interim Regulation require a pilot to do with the licence and other permits?
      options:
        - Produce them within 3 days of a check
        - Carry them during every flight, ready for inspection
        - Leave them with the employer, listed and in safe keeping
      explanation: Permits must be carried during the flight for inspection. Holding them but being unable to show them on site still breaches the rule.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 32
  - id: law-conduct-and-give-way-06
    type: single
    topic: 航空器灯光
    yearTag: 2026
    stem: 《暂行条例》明确要求开启灯光系统的情形是（　）。
    options:
      - 仅限于夜间在管制空域飞行
      - 仅限于夜间飞行
      - 夜间或者低能见度气象条件下飞行
    answer: [2]
    explanation: 夜间和低能见度两种情形都应开启灯光，并确保其工作良好。白天有雾霾也在其内，且不区分管制空域和适飞空域。
    source: 《无人驾驶航空器飞行管理暂行条例》第32条
    en:
      stem: When does the Interim Regulation expressly require the lights to be on?
      options:
        - Only at night in controlled airspace
        - Only when flying at night
        - At night or in weather with poor visibility
      explanation: Lights must be on and working both at night and in poor visibility. That includes daytime haze, in any kind of airspace.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 32
  - id: law-conduct-and-give-way-07
    type: single
    topic: 视距内与超视距
    yearTag: 2026
    stem: 《暂行条例》的行为规范要求哪一类无人机应当保持视距内飞行？
    options:
      - 轻型
      - 小型
      - 微型
    answer: [2]
    explanation: 条例对微型无人机明确规定保持视距内飞行。轻型、小型并未被一概禁止超视距，但须满足相应条件并掌握其他航空器的动态。
    source: 《无人驾驶航空器飞行管理暂行条例》第32条
    en:
      stem: Which class do the Interim Regulation's rules of conduct confine to visual line of sight?
      options:
        - Light
        - Small
        - Micro
      explanation: Micro drones must be kept within visual line of sight. Light and small ones are not barred from BVLOS outright, though conditions apply and other traffic must be tracked.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 32
  - id: law-conduct-and-give-way-08
    type: single
    topic: 无线电通话与时间制
    yearTag: 2026
    stem: 实施需经批准的飞行时，与空管机构的联络要求是（　）。
    options:
      - 起飞确认后即可关闭通信设备
      - 仅在出现异常或需要改变计划时建立联络
      - 全程保持联络畅通，结束后及时报告
    answer: [2]
    explanation: 操控员应与空管机构保持通信畅通，服从管理，并在飞行结束后及时报告。只在异常时才联络，会漏掉空管临时发出的避让或停飞指令。
    source: 《无人驾驶航空器飞行管理暂行条例》第32条
    en:
      stem: On a flight that needed approval, what contact with ATM is required?
      options:
        - Switch off once take-off has been confirmed
        - Make contact only if something goes wrong or the plan has to change
        - Stay in contact throughout and report promptly when finished
      explanation: The pilot keeps communications open, obeys ATM and reports the end of the flight. Calling only in trouble would miss an instruction to give way or stop.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 32
  - id: law-conduct-and-give-way-09
    type: multi
    topic: 禁止行为
    yearTag: 2026
    stem: 下列哪些利用无人机实施的行为被《暂行条例》禁止？
    options:
      - 贴近住宅窗户偷拍他人生活
      - 违法拍摄军工设施
      - 夜间开启灯光在适飞空域拍摄风景
      - 违法向境外提供数据信息
    answer: [0, 1, 3]
    explanation: 违法拍摄涉密场所、侵犯他人人身权益、违法向境外提供数据都在禁止之列。条例并不禁止夜间飞行，而是要求开启灯光。
    source: 《无人驾驶航空器飞行管理暂行条例》第34条
    en:
      stem: Which uses of a drone does the Interim Regulation prohibit?
      options:
        - Secretly filming people through their windows
        - Unlawfully filming a defence plant
        - Filming scenery at night, lights on, in flyable airspace
        - Unlawfully sending data abroad
      explanation: Filming classified sites, infringing personal rights and exporting data unlawfully are all banned. The Regulation does not ban night flying; it requires lights.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 34
  - id: law-conduct-and-give-way-10
    type: single
    topic: 作业飞行
    yearTag: 2026
    stem: 某公司已有运营合格证和持照操控员，要用无人机承接地形测绘，还须取得（　）。
    options:
      - 测绘资质证书
      - 通用航空经营许可证
      - 国籍登记证书
    answer: [0]
    explanation: 使用无人机从事测绘的单位须依法取得测绘资质证书，航空方面的证照不能代替。已有运营合格证的，无需再办通用航空经营许可。
    source: 《无人驾驶航空器飞行管理暂行条例》第35条
    en:
      stem: A firm has an operator certificate and licensed pilots. What else does it need to take on topographic surveys by drone?
      options:
        - A surveying qualification certificate
        - A general aviation business permit
        - A nationality certificate
      explanation: Surveying by drone needs a surveying qualification, which no aviation paper replaces. A holder of an operator certificate needs no separate general aviation permit.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 35
  - id: law-conduct-and-give-way-11
    type: judge
    topic: 作业飞行
    yearTag: 2026
    stem: 即使使用中国生产并已实名登记的无人机，外国人员也不得操控它在我国境内实施测绘飞行。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 禁令同时针对“外国无人机”和“由外国人员操控的无人机”。换用国产机并不能避开，电波参数测试飞行同样被禁止。
    source: 《无人驾驶航空器飞行管理暂行条例》第35条
    en:
      stem: A foreign national may not fly a survey in China even with a Chinese-made, registered drone.
      options:
        - 'True'
        - 'False'
      explanation: The ban covers both foreign drones and drones flown by foreigners. Using a Chinese aircraft does not avoid it, and radio parameter testing is banned too.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 35
  - id: law-conduct-and-give-way-12
    type: single
    topic: 飞行基本规则
    yearTag: 2026
    stem: 操控小型无人机在适飞空域内飞行时，正确的理解是（　）。
    options:
      - 除120米限高外不受其他飞行限制
      - 仍须遵守限速、通信、导航等方面的规定
      - 与其他无人机之间无需保持间隔
    answer: [1]
    explanation: 条例要求小型无人机在适飞空域内遵守限速、通信、导航等规定，并保持必要的安全间隔。“适飞”只是免去申请，不是没有规则。
    source: 《无人驾驶航空器飞行管理暂行条例》第32条
    en:
      stem: Which is correct for a small drone flown in flyable airspace?
      options:
        - No flight rule applies except the 120 m ceiling
        - Rules on speed, communications and navigation still apply
        - No separation from other drones is needed
      explanation: A small drone must observe the speed, communications and navigation rules there and keep safe separation. Flyable means free of applications, not free of rules.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 32
