id: law-revised-statutes
chapter: law
order: 150
title:
  zh: 2026年施行的两部新法
  en: The two statutes that took effect in 2026
summary:
  zh: 新《治安管理处罚法》对情节较重的“黑飞”可处拘留；新《民用航空法》写入无人机和低空经济。
  en: The revised public security law allows detention for relatively serious unlawful flights; the revised Civil Aviation Law covers drones and the low-altitude economy.
source:
  zh: 《民用航空法》（2025年修订）第34、61、74、258、262条；《治安管理处罚法》（2025年修订）第46条
  en: Civil Aviation Law (2025 revision), art. 34, 61, 74, 258, 262; Public Security Administration Punishments Law (2025 revision), art. 46
figureId: law-effective-dates
body:
  zh: |
    **《治安管理处罚法》** 自2026年1月1日施行。违反空域管理规定飞行无人机，情节较重的，拘留**5至10日**；非法穿越国（边）境的，拘留**10至15日**。

    **《民用航空法》** 自2026年7月1日施行：

    - 无人机须取得适航许可，按规定无需取得的除外；生产者设置唯一产品识别码。
    - 机场及周边划定并公布无人机管制空域，机场依法配备**探测、反制设备**。
    - 划分空域兼顾民航、国防安全、**低空经济**和公众利益。
    - 航空器或其落下物造成第三人损害，由**运营人**赔偿。
    - 国务院、中央军委对无人机另有规定的，从其规定。

    **易错**：新法没有废止《暂行条例》；行政拘留也不是刑罚。
  en: |
    The **Public Security Administration Punishments Law** has applied since 1 January 2026. A relatively serious airspace breach by drone brings **5 to 10 days'** detention, and flying one illegally across the border **10 to 15 days**.

    The **Civil Aviation Law** has applied since 1 July 2026:

    - Drones need airworthiness approval unless exempt, and makers assign product codes.
    - Drone controlled airspace round airports is published, and airports keep **detection and countermeasure equipment**.
    - Airspace planning weighs civil aviation, defence, the **low-altitude economy** and the public interest.
    - The **operator** compensates third parties harmed by an aircraft or anything falling from it.
    - Separate drone rules of the State Council and Central Military Commission take precedence.

    **Trap**: the new law did not repeal the Interim Regulation, and administrative detention is not a criminal sentence.
numbers:
  - label:
      zh: 新《治安管理处罚法》施行
      en: Revised public security law in force
    value:
      zh: 2026年1月1日
      en: 1 January 2026
  - label:
      zh: 新《民用航空法》施行
      en: Revised Civil Aviation Law in force
    value:
      zh: 2026年7月1日
      en: 1 July 2026
  - label:
      zh: 违反空域规定，情节较重
      en: Relatively serious airspace breach
    value:
      zh: 拘留5至10日
      en: 5 to 10 days' detention
  - label:
      zh: 非法穿越国（边）境
      en: Flying illegally across the border
    value:
      zh: 拘留10至15日
      en: 10 to 15 days' detention
questions:
  - id: law-revised-statutes-01
    type: single
    topic: 民用航空法与法规层级
    yearTag: 2027
    stem: 现行（2025年修订的）《民用航空法》自何时起施行？
    options:
      - 2026年7月1日
      - 2026年5月1日
      - 2026年1月1日
    answer: [0]
    explanation: 该法于2025年12月27日修订，2026年7月1日起施行。1月1日施行的是新《治安管理处罚法》，5月1日实施的是两项强制性国家标准。
    source: 《民用航空法》（2025年修订）第262条
    en:
      stem: When did the present Civil Aviation Law, as revised in 2025, take effect?
      options:
        - 1 July 2026
        - 1 May 2026
        - 1 January 2026
      explanation: It was revised on 27 December 2025 and took effect on 1 July 2026. January was the public security law, and May the two mandatory standards.
      source: Civil Aviation Law (2025 revision), art. 262
  - id: law-revised-statutes-02
    type: single
    topic: 法律责任
    yearTag: 2027
    stem: 按新《治安管理处罚法》，违反空域管理规定飞行无人机，情节较重的，处（　）。
    options:
      - 500元以下罚款
      - 5日以下拘留
      - 5日以上10日以下拘留
    answer: [2]
    explanation: 第四十六条对情节较重的违规飞行规定了5至10日拘留。500元以下罚款是《暂行条例》对一般擅入管制空域的处罚，“黑飞最多罚款”已不成立。
    source: 《治安管理处罚法》（2025年修订）第46条
    en:
      stem: Under the revised public security law, what is the penalty for a relatively serious airspace breach with a drone?
      options:
        - A fine of up to 500 yuan
        - Detention for up to 5 days
        - Detention for 5 to 10 days
      explanation: Article 46 sets 5 to 10 days for relatively serious cases. The 500 yuan fine is the Interim Regulation's penalty for an ordinary incursion, so a fine is no longer the worst outcome.
      source: Public Security Administration Punishments Law (2025 revision), art. 46
  - id: law-revised-statutes-03
    type: single
    topic: 法律责任
    yearTag: 2027
    isScenario: true
    stem: 游客站在我国境内，擅自操控无人机飞过国界拍摄后返回。按新《治安管理处罚法》，他面临（　）。
    options:
      - 5日以上10日以下拘留
      - 警告，因本人并未出境
      - 10日以上15日以下拘留
    answer: [2]
    explanation: 飞行无人机非法穿越国（边）境的，处10至15日拘留，不要求本人出境。5至10日针对的是其他情节较重的空域违规。
    source: 《治安管理处罚法》（2025年修订）第46条
    en:
      stem: A tourist standing in China flies a drone across the border without permission, films and brings it back. What does he face under the revised public security law?
      options:
        - Detention for 5 to 10 days
        - A warning, as he never left
        - Detention for 10 to 15 days
      explanation: Flying a drone illegally across the border brings 10 to 15 days, wherever the pilot stands. The 5 to 10 days is for other relatively serious airspace breaches.
      source: Public Security Administration Punishments Law (2025 revision), art. 46
  - id: law-revised-statutes-04
    type: judge
    topic: 民用航空法与法规层级
    yearTag: 2027
    stem: 新《民用航空法》施行后，《暂行条例》关于适飞空域免申请的规定随之失效。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 新法规定，国务院、中央军委对无人驾驶航空器的管理另有规定的，从其规定。《暂行条例》正是这样的规定，继续适用。
    source: 《民用航空法》（2025年修订）第258条
    en:
      stem: When the revised Civil Aviation Law took effect, the Interim Regulation's exemption for flyable airspace lapsed.
      options:
        - 'True'
        - 'False'
      explanation: The revised law defers to separate drone rules made by the State Council and Central Military Commission. The Interim Regulation is such a rule and still applies.
      source: Civil Aviation Law (2025 revision), art. 258
  - id: law-revised-statutes-05
    type: single
    topic: 管制空域
    yearTag: 2027
    stem: 为防范无人机扰航，新《民用航空法》要求民用机场（　）。
    options:
      - 负责审批周边的无人机飞行
      - 依法配备必要的探测、反制设备
      - 为周边无人机办理实名登记
    answer: [1]
    explanation: 机场应具备防范和处置能力，配备探测、反制设备，并在有关机关监督指导下使用。飞行审批仍由空管机构负责，不归机场。
    source: 《民用航空法》（2025年修订）第61条
    en:
      stem: What does the revised Civil Aviation Law require of civil airports to guard against drones?
      options:
        - To approve drone flights in their vicinity
        - To keep the necessary detection and countermeasure equipment
        - To register the drones kept in their vicinity
      explanation: Airports must be able to detect and deal with drones, using the equipment under official supervision. Approving flights remains the job of ATM bodies.
      source: Civil Aviation Law (2025 revision), art. 61
  - id: law-revised-statutes-06
    type: single
    topic: 空域划分
    yearTag: 2027
    stem: 除民用航空、国防安全和公众利益外，新《民用航空法》还明确划分空域应当兼顾（　）。
    options:
      - 低空经济发展需要
      - 地面土地权属关系
      - 地方行政区划界线
    answer: [0]
    explanation: 第七十四条把低空经济发展需要写入空域划分原则。空域由国家统一管理，不按行政区划或土地权属分配。
    source: 《民用航空法》（2025年修订）第74条
    en:
      stem: Besides civil aviation, defence and the public interest, what does the revised Civil Aviation Law say airspace planning must weigh?
      options:
        - The needs of the low-altitude economy
        - The ownership of the land below
        - Local administrative boundaries
      explanation: Article 74 adds the low-altitude economy to the principles of airspace planning. The state manages airspace as a whole, not by local boundary or land title.
      source: Civil Aviation Law (2025 revision), art. 74
  - id: law-revised-statutes-07
    type: single
    topic: 飞行管制体制
    yearTag: 2027
    stem: 按新《民用航空法》，空域管理的具体办法由谁制定？
    options:
      - 中国民用航空局
      - 国务院、中央军事委员会
      - 各省级人民政府
    answer: [1]
    explanation: 空域涉及军民航共同使用，具体办法由国务院、中央军委制定。民航局主管民航活动，省级政府可制定低空经济规划，但都不是该办法的制定者。
    source: 《民用航空法》（2025年修订）第75条
    en:
      stem: Under the revised Civil Aviation Law, who makes the detailed measures for airspace management?
      options:
        - The Civil Aviation Administration of China
        - The State Council and Central Military Commission
        - Each provincial government
      explanation: Airspace is shared by civil and military users, so these two bodies make the measures. CAAC oversees civil aviation and provinces may plan their low-altitude economy, but neither makes them.
      source: Civil Aviation Law (2025 revision), art. 75
  - id: law-revised-statutes-08
    type: single
    topic: 法律责任
    yearTag: 2027
    isScenario: true
    stem: 物流公司的员工执行配送飞行时，货箱从无人机上掉落，砸坏路边车辆。按新《民用航空法》，对车主承担赔偿责任的是（　）。
    options:
      - 当班操控员个人
      - 托运货物的商家
      - 作为运营人的物流公司
    answer: [2]
    explanation: 飞行中的航空器或其落下物造成第三人损害，由运营人赔偿。受雇人在受雇过程中使用航空器，视为运营人使用，所以不是由员工个人对外承担。
    source: 《民用航空法》（2025年修订）第185、186条
    en:
      stem: During a delivery flown by a logistics firm's employee, a box falls from the drone and damages a parked car. Under the revised Civil Aviation Law, who is liable to the car's owner?
      options:
        - The pilot on duty, personally
        - The shop that sent the goods
        - The logistics firm, as the operator
      explanation: The operator is liable for third-party damage from an aircraft or anything falling from it. Use by an employee at work counts as the operator's use, so the claim is not against the pilot.
      source: Civil Aviation Law (2025 revision), art. 185, 186
