id: law-registration
chapter: law
order: 50
title:
  zh: 实名登记、激活与国籍
  en: Registration, activation and nationality
summary:
  zh: 民用无人机不论轻重都要由所有者实名登记，先登记、后激活，激活后才能飞。
  en: The owner registers every civil drone whatever its weight; registration comes before activation, and activation before flight.
source:
  zh: 《无人驾驶航空器飞行管理暂行条例》第9、10条；CCAR-92 第92.205-92.211条；GB 46761-2025
  en: Interim Regulation on Unmanned Aircraft Flight, art. 9, 10; CCAR-92, §92.205-92.211; GB 46761-2025
figureId: law-registration-steps
body:
  zh: |
    **所有者**在民用无人驾驶航空器综合管理平台（UOM）实名登记，没有重量门槛。登记标志为UAS加8位字符。转让、退出使用、报废或失事时应当注销。

    强制性国家标准GB 46761-2025自2026年5月1日起实施：

    - 先登记，后激活；**激活前和取消激活后都不能具备飞行能力**。
    - 不适用于飞行玩具、模型航空器，以及警察、海关、应急管理部门的无人机。
    - 飞行玩具须小于0.25千克、真高不超过30米、距离不超过100米、速度不超过18千米/小时，且不带拍摄设备。

    涉及**境外飞行**的还要国籍登记，国籍标志为B，不得有双重国籍。

    **易错**：唯一产品识别码由生产者设置，不能代替实名登记；“250克以下免登记”已过时。
  en: |
    The **owner** registers by real name on UOM, CAAC's drone management platform. There is no weight threshold. The mark is UAS plus 8 characters. Deregister on transfer, retirement, scrapping or loss in an accident.

    The mandatory standard GB 46761-2025 has applied since 1 May 2026:

    - Register, then activate. The drone **must be unable to fly before activation and after deactivation**.
    - It excludes flying toys, model aircraft, and police, customs and emergency management drones.
    - A toy is under 0.25 kg, limited to 30 m high, 100 m away and 18 km/h, and has no camera.

    **Flying abroad** also needs nationality registration. China's mark is B, and dual nationality is barred.

    **Trap**: the maker's product code does not replace registration, and "no registration under 250 g" is outdated.
numbers:
  - label:
      zh: 实名登记标志
      en: Registration mark
    value:
      zh: UAS加8位字符
      en: UAS plus 8 characters
  - label:
      zh: GB 46761、GB 46750实施
      en: GB 46761 and GB 46750 in force
    value:
      zh: 2026年5月1日
      en: 1 May 2026
questions:
  - id: law-registration-01
    type: single
    topic: 实名登记与激活
    yearTag: 2026
    stem: 应当进行实名登记的民用无人驾驶航空器是（　）。
    options:
      - 用于经营性飞行的无人机
      - 各类无人机，包括微型
      - 最大起飞重量250克以上的无人机
    answer: [1]
    explanation: 条例要求民用无人机所有者依法实名登记，不分重量和用途。250克的门槛来自旧规定，现已不适用。
    source: 《无人驾驶航空器飞行管理暂行条例》第10条
    en:
      stem: Which civil drones must be registered by real name?
      options:
        - Those used for commercial flying
        - Every class, including micro
        - Those with a take-off weight of 250 g or more
      explanation: The Regulation requires owners to register regardless of weight or use. The 250 g threshold came from the old rule and no longer applies.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 10
  - id: law-registration-02
    type: single
    topic: 实名登记与激活
    yearTag: 2026
    stem: 甲公司把自有无人机租给乙公司，由乙公司的操控员飞行。负有实名登记义务的是（　）。
    options:
      - 当班操控员
      - 甲公司
      - 乙公司
    answer: [1]
    explanation: 实名登记的义务人是所有者，出租不改变所有权。承租人和操控员应确认该机已登记，但不是登记义务人。
    source: 《无人驾驶航空器飞行管理暂行条例》第10条
    en:
      stem: A hire firm rents its own drone to a survey firm, whose employee flies it. Who must register it?
      options:
        - The pilot on duty
        - The hire firm
        - The survey firm
      explanation: The duty lies with the owner, and hiring out does not change ownership. The hirer and pilot should check that it is registered but are not the registrants.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 10
  - id: law-registration-03
    type: single
    topic: 实名登记与激活
    yearTag: 2027
    stem: 新购一架符合GB 46761-2025的无人机，投入使用的正确顺序是（　）。
    options:
      - 试飞、实名登记、激活
      - 激活、试飞、实名登记
      - 实名登记、激活、飞行
    answer: [2]
    explanation: 激活时要校验实名登记状态，未激活的无人机不具备飞行能力。所以不存在“先试飞、后补登记”的做法。
    source: GB 46761-2025；CCAR-92 第92.205条
    en:
      stem: In what order is a new drone that complies with GB 46761-2025 put into use?
      options:
        - Test-fly, register, activate
        - Activate, test-fly, register
        - Register, activate, fly
      explanation: Activation checks the registration, and an unactivated drone cannot fly. There is therefore no test flight before registering.
      source: GB 46761-2025; CCAR-92, §92.205
  - id: law-registration-04
    type: single
    topic: 实名登记与激活
    yearTag: 2027
    stem: 按GB 46761-2025，无人机取消激活后应处于什么状态？
    options:
      - 可在适飞空域内继续飞行
      - 可在真高30米以下限高飞行
      - 在任何空域都不具备飞行能力
    answer: [2]
    explanation: 标准要求激活前和取消激活后均不能具备飞行能力。它没有留下“限高限距飞行”或“仅限适飞空域”的中间状态。
    source: GB 46761-2025
    en:
      stem: Under GB 46761-2025, what state must a drone be in after deactivation?
      options:
        - Able to fly in flyable airspace
        - Able to fly below 30 m AGL
        - Unable to fly in any kind of airspace
      explanation: The standard requires that the drone cannot fly before activation or after deactivation. It allows no halfway mode with limited height or airspace.
      source: GB 46761-2025
  - id: law-registration-05
    type: multi
    topic: 实名登记与激活
    yearTag: 2027
    stem: 下列哪些不适用GB 46761-2025的实名登记和激活要求？
    options:
      - 个人娱乐用的微型航拍无人机
      - 海关辖有的缉私无人机
      - 合作社自用的农用无人机
      - 没有定高、定点功能的模型航空器
    answer: [1, 3]
    explanation: 该标准不适用于飞行玩具、模型航空器及警察、海关、应急管理部门辖有的无人机。微型和农用无人机虽免执照，仍须登记和激活。
    source: GB 46761-2025
    en:
      stem: Which of these are outside the registration and activation requirements of GB 46761-2025?
      options:
        - A micro camera drone flown for leisure
        - An anti-smuggling drone belonging to customs
        - A farm drone that a co-operative uses on its own land
        - A model aircraft with no height or position hold
      explanation: The standard excludes toys, models, and police, customs and emergency management drones. Micro and farm drones escape the licence but must still be registered and activated.
      source: GB 46761-2025
  - id: law-registration-06
    type: single
    topic: 实名登记与激活
    yearTag: 2027
    isScenario: true
    stem: 网店称一款90克、带摄像头、能定高定点的四轴机是“玩具，无需登记”。买家应如何判断？
    options:
      - 带拍摄设备就不属于飞行玩具，应登记
      - 重量小于250克就属于飞行玩具，免登记
      - 包装标注为玩具的，以包装为准
    answer: [0]
    explanation: 飞行玩具除重量、高度、距离和速度都很小以外，还不得搭载拍摄设备。是否登记看实际功能和指标，不看商品名称，也不只看重量。
    source: GB 46761-2025
    en:
      stem: An online shop calls a 90 g quadcopter with a camera, height hold and position hold "a toy, no registration needed". What should the buyer conclude?
      options:
        - With a camera it is not a toy, so it must be registered
        - At under 250 g it is a toy, so it need not be registered
        - The description on the packaging settles the matter
      explanation: A flying toy must be very limited in weight, height, range and speed and must carry no camera. Actual capability decides, not the sales description or weight alone.
      source: GB 46761-2025
  - id: law-registration-07
    type: single
    topic: 实名登记与激活
    yearTag: 2027
    isScenario: true
    stem: 小吴把已实名登记的无人机卖给小郑。登记手续应当怎样办理？
    options:
      - 小吴注销原登记，小郑以本人名义重新登记
      - 小郑凭转让协议沿用小吴的登记
      - 登记随机转移，双方无需办理手续
    answer: [0]
    explanation: 实名登记对应的是所有者，所有权变更时原所有者应注销，新所有者登记后再使用。私下的转让协议不会改变平台上的登记信息。
    source: CCAR-92 第92.205-92.211条
    en:
      stem: Wu sells a registered drone to Zheng. What must happen to the registration?
      options:
        - Wu deregisters it and Zheng registers it afresh
        - Zheng uses Wu's registration with the sale contract
        - It passes with the drone, so neither needs to act
      explanation: Registration identifies the owner, so the seller deregisters and the buyer registers before use. A private contract does not change the record on the platform.
      source: CCAR-92, §92.205-92.211
  - id: law-registration-08
    type: single
    topic: 国籍与识别标志
    yearTag: 2026
    stem: 下列哪一个符合民用无人机实名登记标志的格式？
    options:
      - UAS03572816
      - UOM03572816
      - B-03572816
    answer: [0]
    explanation: 实名登记标志由UAS和其后8位字符组成。UOM是办理登记的平台名称，B是国籍标志。
    source: CCAR-92 第92.205-92.211条
    en:
      stem: Which has the format of a civil drone's real-name registration mark?
      options:
        - UAS03572816
        - UOM03572816
        - B-03572816
      explanation: The mark is UAS followed by 8 characters. UOM is the platform on which one registers, and B is the nationality mark.
      source: CCAR-92, §92.205-92.211
  - id: law-registration-09
    type: single
    topic: 国籍与识别标志
    yearTag: 2026
    stem: 按《暂行条例》，哪种民用无人机除实名登记外还应当进行国籍登记？
    options:
      - 从境外进口的
      - 涉及境外飞行的
      - 从事跨省经营性飞行的
    answer: [1]
    explanation: 条例把国籍登记与“涉及境外飞行”相联系。产地在国外或在国内跨省飞行，都不是条例要求国籍登记的理由。
    source: 《无人驾驶航空器飞行管理暂行条例》第10条
    en:
      stem: Under the Interim Regulation, which civil drones need nationality registration as well as real-name registration?
      options:
        - Those that were imported
        - Those that fly abroad
        - Those that work across provinces
      explanation: The Regulation ties nationality registration to flight outside China. Being made abroad or crossing provinces does not trigger it.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 10
  - id: law-registration-10
    type: judge
    topic: 国籍与识别标志
    yearTag: 2026
    stem: 已在外国登记国籍的无人机，可以保留原国籍，同时申请中国国籍登记。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 民用航空器不得具有双重国籍。必须先注销外国国籍，才能在中国申请国籍登记，租赁来的也不例外。
    source: 《民用航空法》（2025年修订）第13条；CCAR-92 第92.201、92.229条
    en:
      stem: A drone on a foreign nationality register may keep that nationality while also registering in China.
      options:
        - 'True'
        - 'False'
      explanation: A civil aircraft cannot have dual nationality. The foreign registration must be cancelled first, even for a leased aircraft.
      source: Civil Aviation Law (2025 revision), art. 13; CCAR-92, §92.201, 92.229
  - id: law-registration-11
    type: single
    topic: 国籍与识别标志
    yearTag: 2027
    stem: 按2025年修订的《民用航空法》，无人机的唯一产品识别码由谁设置？
    options:
      - 办理实名登记的所有者
      - 受理登记的民航管理部门
      - 生产该机的机构
    answer: [2]
    explanation: 唯一产品识别码由生产者为每架无人机设置。所有者登记时只是填报该码，登记后得到的是另一个号码，即实名登记标志。
    source: 《民用航空法》（2025年修订）第34条；《无人驾驶航空器飞行管理暂行条例》第9条
    en:
      stem: Under the Civil Aviation Law as revised in 2025, who gives a drone its unique product code?
      options:
        - The owner, when registering it
        - The aviation authority that registers it
        - The organisation that makes it
      explanation: The maker assigns the product code to each drone. The owner merely enters it when registering and receives a different number, the registration mark.
      source: Civil Aviation Law (2025 revision), art. 34; Interim Regulation on Unmanned Aircraft Flight, art. 9
  - id: law-registration-12
    type: judge
    topic: 实名登记与激活
    yearTag: 2027
    stem: 《民用无人驾驶航空器实名登记和激活要求》是强制性国家标准，自2026年5月1日起实施。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 该标准编号为GB 46761-2025，“GB”表示强制性，推荐性标准则写作“GB/T”。编号中的2025是发布年份，不是实施年份。
    source: GB 46761-2025
    en:
      stem: The national standard on drone registration and activation is mandatory and has applied since 1 May 2026.
      options:
        - 'True'
        - 'False'
      explanation: Its number is GB 46761-2025, where GB marks a mandatory standard and GB/T would mark a voluntary one. The 2025 is the year of publication, not of entry into force.
      source: GB 46761-2025
