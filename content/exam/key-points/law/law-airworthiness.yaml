id: law-airworthiness
chapter: law
order: 140
title:
  zh: 适航、产品标准与改装
  en: Airworthiness, product standards and modification
summary:
  zh: 中型、大型须适航许可；微、轻、小型须符合强制性国家标准；改装后按新类别管理。
  en: Medium and large drones need airworthiness approval; smaller ones meet mandatory standards; a modified drone follows its new class.
source:
  zh: 《无人驾驶航空器飞行管理暂行条例》第8、13、14、15条；GB 42590-2023
  en: Interim Regulation on Unmanned Aircraft Flight, art. 8, 13, 14, 15; GB 42590-2023
body:
  zh: |
    - **中型、大型**：设计、生产、进口、飞行、维修都须取得**适航许可**；重大设计更改后要飞行的，须重新申请。
    - **微型、轻型、小型**：无需适航许可，但须符合产品质量法规和强制性国家标准，自行组装的也一样。有缺陷时由**生产者、进口商**召回。

    GB 42590-2023是微、轻、小型的安全要求，涵盖电子围栏、远程识别、应急处置、结构强度等，不适用于模型航空器。

    **改装**改变了速度、高度、空域保持或被监视能力的，所有者应及时在监管服务平台更新参数，并遵守**改装后**所属类别的规定。

    使用国家确定的特定频率，且发射设备取得型号核准的，免办频率许可和电台执照。

    **易错**：执照从小型起，适航许可从中型起。
  en: |
    - **Medium and large**: design, production, import, flight and maintenance need **airworthiness approval**, and a major design change needs a new one before flight.
    - **Micro, light and small**: no airworthiness approval, but product quality law and mandatory standards apply, to home builds too. The **maker or importer** recalls a defective product.

    GB 42590-2023 sets safety requirements for micro, light and small drones, including geofence, remote identification, emergency handling and strength. It excludes model aircraft.

    If a **modification** changes speed, height, airspace keeping or ability to be monitored, the owner updates the national platform promptly and follows the rules of the **new** class.

    Designated frequencies with type-approved transmitters need no frequency permit or station licence.

    **Trap**: the licence starts at small, but airworthiness approval at medium.
questions:
  - id: law-airworthiness-01
    type: single
    topic: 适航管理
    yearTag: 2026
    stem: 按《暂行条例》，应当取得适航许可的民用无人机是（　）。
    options:
      - 中型和大型
      - 小型、中型和大型
      - 仅大型
    answer: [0]
    explanation: 中型、大型的设计、生产、进口、飞行和维修须取得适航许可。小型需要操控员执照，却不需要适航许可。
    source: 《无人驾驶航空器飞行管理暂行条例》第8条
    en:
      stem: Under the Interim Regulation, which civil drones need airworthiness approval?
      options:
        - Medium and large
        - Small, medium and large
        - Large only
      explanation: Design, production, import, flight and maintenance of medium and large drones need approval. A small drone needs a licensed pilot but no airworthiness approval.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 8
  - id: law-airworthiness-02
    type: judge
    topic: 适航管理
    yearTag: 2026
    stem: 自行组装的小型无人机无需适航许可，因此也不受强制性国家标准的约束。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 组装、拼装微型、轻型、小型无人机确实无需适航许可，但产品仍须符合产品质量法规和强制性国家标准。免适航不等于免标准。
    source: 《无人驾驶航空器飞行管理暂行条例》第8条
    en:
      stem: A home-built small drone needs no airworthiness approval, so mandatory national standards do not bind it either.
      options:
        - 'True'
        - 'False'
      explanation: Assembling a micro, light or small drone does need no airworthiness approval, but the product must still meet quality law and mandatory standards. One exemption does not bring the other.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 8
  - id: law-airworthiness-03
    type: single
    topic: 适航管理
    yearTag: 2026
    stem: 对已取得适航许可的无人机作重大设计更改，并拟用于飞行，应当（　）。
    options:
      - 在维修记录中注明即可
      - 在监管平台更新参数即可
      - 重新申请取得适航许可
    answer: [2]
    explanation: 重大设计更改使原许可的依据发生变化，须重新申请。在平台更新参数只是信息报送，不能代替适航审查。
    source: 《无人驾驶航空器飞行管理暂行条例》第14条
    en:
      stem: An airworthiness-approved drone undergoes a major design change and is to be flown. What is required?
      options:
        - Only an entry in the maintenance log
        - Only an update on the national platform
        - A fresh airworthiness approval
      explanation: A major change alters the basis of the approval, so a new one is needed. Updating the platform merely reports data and is no airworthiness review.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 14
  - id: law-airworthiness-04
    type: single
    topic: 改装与召回
    yearTag: 2027
    isScenario: true
    stem: 小陈把轻型无人机改装成空机5千克、最大起飞重量9千克，其他能力不变。此后他应当（　）。
    options:
      - 按出厂时的轻型管理，无需执照
      - 按小型管理，取得执照并投保责任险
      - 按中型管理，申请适航许可
    answer: [1]
    explanation: 改装后应遵守改装后所属类别的规定。5千克和9千克超出轻型而未超出小型，须持照并投保；出厂标注的类别不再作数。
    source: 《无人驾驶航空器飞行管理暂行条例》第14、16、62条
    en:
      stem: Chen modifies a light drone to 5 kg empty and 9 kg maximum take-off weight, with its other capabilities unchanged. What applies from now on?
      options:
        - Light-drone rules as it left the factory, with no licence
        - Small-drone rules, including a licence and liability cover
        - Medium-drone rules, including airworthiness approval
      explanation: A modified drone follows its new class. At 5 kg and 9 kg it is past light but within small, so it needs a licence and insurance whatever the factory label says.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 14, 16, 62
  - id: law-airworthiness-05
    type: single
    topic: 改装与召回
    yearTag: 2026
    stem: 改装使小型无人机的最大速度发生变化，但类别未变。所有者应当（　）。
    options:
      - 照常使用，无需办理手续
      - 及时在监管服务平台更新性能参数
      - 向公安机关申请改装许可
    answer: [1]
    explanation: 速度、高度、空域保持能力等出厂性能改变的，所有者应及时在平台更新信息。这项义务不以类别改变为前提，也不是向公安机关办理。
    source: 《无人驾驶航空器飞行管理暂行条例》第14条
    en:
      stem: A modification changes a small drone's top speed but not its class. What must the owner do?
      options:
        - Carry on as before, with no formalities
        - Promptly update its performance data on the national platform
        - Apply to the police for a modification permit
      explanation: When factory performance such as speed or height changes, the owner updates the platform. The duty applies even if the class stays the same, and the police are not involved.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 14
  - id: law-airworthiness-06
    type: single
    topic: 改装与召回
    yearTag: 2026
    stem: 某型轻型无人机上市后被发现存在缺陷，负有召回义务的是（　）。
    options:
      - 生产者、进口商
      - 零售商、电商平台
      - 民航地区管理局
    answer: [0]
    explanation: 生产者、进口商应停止生产销售、召回产品，并通知经营者和使用者。零售商接到通知后停止销售；拒不召回的，由市场监管部门责令召回。
    source: 《无人驾驶航空器飞行管理暂行条例》第13条
    en:
      stem: A light drone on the market is found to be defective. Who must recall it?
      options:
        - The maker or importer
        - The retailer or online marketplace
        - The CAAC regional office
      explanation: The maker or importer stops production and sale, recalls the product and notifies sellers and users. Retailers just stop selling, and the market regulator can order a recall.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 13
  - id: law-airworthiness-07
    type: single
    topic: 适航管理
    yearTag: 2026
    stem: GB 42590-2023《民用无人驾驶航空器系统安全要求》适用于（　）。
    options:
      - 中型、大型无人机
      - 各类无人机和模型航空器
      - 微型、轻型、小型无人机
    answer: [2]
    explanation: 该标准为不需要适航许可的微型、轻型、小型规定产品安全底线，不含模型航空器。中型、大型通过适航管理来保证安全。
    source: GB 42590-2023
    en:
      stem: To what does GB 42590-2023, the safety standard for civil drone systems, apply?
      options:
        - Medium and large drones
        - All drones and model aircraft
        - Micro, light and small drones
      explanation: It sets the product safety floor for the three classes that need no airworthiness approval, and excludes models. Medium and large drones come under airworthiness rules.
      source: GB 42590-2023
  - id: law-airworthiness-08
    type: judge
    topic: 无线电管理
    yearTag: 2026
    stem: 无人机使用国家确定的特定频率，且发射设备已取得型号核准的，无需办理无线电台执照。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 两个条件同时满足时，频率使用许可和电台执照都可免办。改用其他频率或换装未经核准的发射设备，就不再适用这项豁免。
    source: 《无人驾驶航空器飞行管理暂行条例》第15条
    en:
      stem: A drone that uses the designated frequencies with type-approved transmitters needs no radio station licence.
      options:
        - 'True'
        - 'False'
      explanation: With both conditions met, neither a frequency permit nor a station licence is needed. Another frequency or an unapproved transmitter loses the exemption.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 15
  - id: law-airworthiness-09
    type: single
    topic: 适航管理
    yearTag: 2027
    stem: 2025年修订的《民用航空法》写入无人机适航条款后，轻型无人机（　）。
    options:
      - 仍然无需取得适航许可
      - 用于经营时须有适航许可
      - 都须补办适航许可
    answer: [0]
    explanation: 第三十四条要求取得适航许可，同时规定“按照规定无需取得的除外”。《暂行条例》对微型、轻型、小型的豁免继续有效，且不区分是否经营。
    source: 《民用航空法》（2025年修订）第34条；《无人驾驶航空器飞行管理暂行条例》第8条
    en:
      stem: Now that the revised Civil Aviation Law has an article on drone airworthiness, what is the position of light drones?
      options:
        - They still need no airworthiness approval
        - They need approval for commercial use
        - They must all obtain approval
      explanation: Article 34 requires approval except where other rules waive it. The Interim Regulation's waiver for micro, light and small drones stands, for commercial use too.
      source: Civil Aviation Law (2025 revision), art. 34; Interim Regulation on Unmanned Aircraft Flight, art. 8
