id: law-penalties
chapter: law
order: 160
title:
  zh: 违规飞行的法律责任
  en: Penalties for unlawful flying
summary:
  zh: 未登记、擅入管制空域由公安处罚；无执照、无保险、无运营合格证由民航部门处罚。
  en: The police punish unregistered flight and airspace incursions; the aviation authority punishes a missing licence, insurance or operator certificate.
source:
  zh: 《无人驾驶航空器飞行管理暂行条例》第47、48、49、50、51、52、56条
  en: Interim Regulation on Unmanned Aircraft Flight, art. 47, 48, 49, 50, 51, 52, 56
body:
  zh: |
    一般情节的罚款：

    | 行为 | 罚款（元） | 机关 |
    |---|---|---|
    | 未实名登记 | 200以下 | 公安 |
    | 微轻小型擅入管制空域 | 500以下 | 公安 |
    | 儿童等违规，罚监护人 | 500至5000 | 公安 |
    | 未投保 | 2000至2万 | 民航 |
    | 超出执照范围 | 2000至2万 | 民航 |
    | 无执照 | 5000至5万 | 民航 |
    | 无运营合格证 | 5万至50万 | 民航 |

    擅入管制空域情节严重的，**没收无人机**并罚1000元至1万元。超出执照范围还要**暂扣执照6至12个月**，严重的吊销，2年内不受理申请。非法拥有、使用反制设备的，予以没收并可罚款。

    **易错**：缴了罚款，不免除民事赔偿、治安处罚或刑事责任。
  en: |
    Fines in ordinary cases:

    | Offence | Yuan | Enforcer |
    |---|---|---|
    | Unregistered | up to 200 | Police |
    | Micro to small in controlled airspace | up to 500 | Police |
    | Breach by a child (guardian pays) | 500–5,000 | Police |
    | Uninsured | 2,000–20,000 | CAAC |
    | Beyond licence scope | 2,000–20,000 | CAAC |
    | No licence | 5,000–50,000 | CAAC |
    | No operator certificate | 50,000–500,000 | CAAC |

    A serious incursion means **confiscation** and 1,000 to 10,000 yuan. Exceeding the licence also means **suspension for 6 to 12 months**, or revocation and a 2-year bar if serious. Unlawful counter-drone equipment is confiscated and may bring a fine.

    **Trap**: paying the fine does not remove civil, public security or criminal liability.
numbers:
  - label:
      zh: 未实名登记飞行（一般情节）
      en: Flying unregistered (ordinary case)
    value:
      zh: 200元以下
      en: up to 200 yuan
  - label:
      zh: 擅入管制空域（一般情节）
      en: Airspace incursion (ordinary case)
    value:
      zh: 500元以下
      en: up to 500 yuan
  - label:
      zh: 无执照飞行（一般情节）
      en: Flying unlicensed (ordinary case)
    value:
      zh: 5000元至5万元
      en: 5,000 to 50,000 yuan
questions:
  - id: law-penalties-01
    type: single
    topic: 法律责任
    yearTag: 2026
    stem: 无人机未经实名登记就飞行，情节一般的，如何处理？
    options:
      - 公安机关没收无人机，并处2000元罚款
      - 公安机关责令改正，可处200元以下罚款
      - 民航部门责令改正，可处500元以下罚款
    answer: [1]
    explanation: 未登记飞行由公安机关责令改正，可处200元以下罚款，情节严重的才罚2000元至2万元。登记虽在民航的平台办理，处罚机关却是公安。
    source: 《无人驾驶航空器飞行管理暂行条例》第47条
    en:
      stem: What happens in an ordinary case of flying an unregistered drone?
      options:
        - The police confiscate it and fine 2,000 yuan
        - The police order correction and may fine up to 200 yuan
        - CAAC orders correction and may fine up to 500 yuan
      explanation: The police order correction and may fine up to 200 yuan; 2,000 to 20,000 is for serious cases. Registration is on CAAC's platform, but the police enforce it.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 47
  - id: law-penalties-02
    type: single
    topic: 法律责任
    yearTag: 2026
    stem: 按《暂行条例》，未取得执照操控小型无人机，情节一般的，罚款幅度是（　）。
    options:
      - 2000元以上2万元以下
      - 500元以上5000元以下
      - 5000元以上5万元以下
    answer: [2]
    explanation: 无照操控由民航管理部门处5000元至5万元罚款。2000元至2万元对应的是有执照但超出载明范围。
    source: 《无人驾驶航空器飞行管理暂行条例》第50条
    en:
      stem: Under the Interim Regulation, what is the fine in an ordinary case of flying a small drone without a licence?
      options:
        - 2,000 to 20,000 yuan
        - 500 to 5,000 yuan
        - 5,000 to 50,000 yuan
      explanation: The aviation authority fines unlicensed flying 5,000 to 50,000 yuan. The 2,000 to 20,000 band is for a licence holder who exceeds its scope.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 50
  - id: law-penalties-03
    type: single
    topic: 法律责任
    yearTag: 2027
    isScenario: true
    stem: 小刘只有小型多旋翼执照，却顶班操控中型多旋翼送货。按《暂行条例》，情节一般的，除罚款外还将（　）。
    options:
      - 被暂扣执照1个月至3个月
      - 被吊销执照且终身禁考
      - 被暂扣执照6个月至12个月
    answer: [2]
    explanation: 超出执照载明范围的，罚款并暂扣执照6至12个月；严重的吊销，2年内不受理申请。1至3个月针对违反行为规范或避让规则且拒不改正。
    source: 《无人驾驶航空器飞行管理暂行条例》第50条
    en:
      stem: Liu holds only a small multirotor licence but stands in to fly a medium one on a delivery. In an ordinary case under the Interim Regulation, what follows besides a fine?
      options:
        - His licence is suspended for 1 to 3 months
        - His licence is revoked for life
        - His licence is suspended for 6 to 12 months
      explanation: Exceeding the licence brings a fine and 6 to 12 months' suspension, or revocation with a 2-year bar if serious. One to 3 months is for refusing to correct a conduct or give-way breach.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 50
  - id: law-penalties-04
    type: single
    topic: 法律责任
    yearTag: 2026
    stem: 未经批准操控轻型无人机在管制空域飞行，情节严重的，《暂行条例》规定的处罚是（　）。
    options:
      - 责令停飞，并处500元以下罚款
      - 没收无人机，并处1000元至1万元罚款
      - 注销登记，并处200元以下罚款
    answer: [1]
    explanation: 情节严重的，由公安机关没收违规的无人机，并处1000元至1万元罚款。责令停飞、可罚500元以下只适用于一般情节。
    source: 《无人驾驶航空器飞行管理暂行条例》第51条
    en:
      stem: What penalty does the Interim Regulation set for a serious case of flying a light drone in controlled airspace without approval?
      options:
        - An order to stop and a fine of up to 500 yuan
        - Confiscation of the drone and a fine of 1,000 to 10,000 yuan
        - Deregistration and a fine of up to 200 yuan
      explanation: In a serious case the police confiscate the drone and fine 1,000 to 10,000 yuan. The order to stop and 500 yuan apply to ordinary cases.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 51
  - id: law-penalties-05
    type: single
    topic: 法律责任
    yearTag: 2026
    stem: 按《暂行条例》，同为一般情节，下列哪种行为的罚款幅度最高？
    options:
      - 单位未取得运营合格证实施飞行
      - 未取得操作证书从事常规农用作业
      - 单位未依法投保责任保险
    answer: [0]
    explanation: 无运营合格证的罚款为5万至50万元。未投保为2000元至2万元，无操作证书从事农用作业为1000元至1万元，都低得多。
    source: 《无人驾驶航空器飞行管理暂行条例》第48、49、50条
    en:
      stem: Under the Interim Regulation, which of these carries the highest fine in an ordinary case?
      options:
        - An organisation flying with no operator certificate
        - Routine farm work with no operating certificate
        - An organisation lacking liability insurance
      explanation: A missing operator certificate costs 50,000 to 500,000 yuan. No insurance costs 2,000 to 20,000, and uncertificated farm work 1,000 to 10,000.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 48, 49, 50
  - id: law-penalties-06
    type: single
    topic: 法律责任
    yearTag: 2026
    stem: 一名7岁儿童独自操控轻型无人机飞行。按《暂行条例》，罚款的对象是（　）。
    options:
      - 该儿童的监护人
      - 飞行场地的管理者
      - 出售该机的商家
    answer: [0]
    explanation: 无民事行为能力人只能在现场指导下飞微型。违规操控的，由公安机关对其监护人处500元至5000元罚款，而不是处罚商家或场地。
    source: 《无人驾驶航空器飞行管理暂行条例》第50条
    en:
      stem: A 7-year-old flies a light drone alone. Whom does the Interim Regulation fine?
      options:
        - The child's guardian
        - The manager of the site
        - The shop that sold the drone
      explanation: A child without civil capacity may fly only a micro drone under supervision. The police fine the guardian 500 to 5,000 yuan, not the shop or the site.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 50
  - id: law-penalties-07
    type: single
    topic: 反制设备
    yearTag: 2027
    isScenario: true
    stem: 小区上空常有无人机盘旋，物业打算网购干扰枪自行驱离。正确的意见是（　）。
    options:
      - 经业主大会同意后可以使用
      - 只在小区范围内使用即为合法
      - 不得自行配备，应向公安机关等举报
    answer: [2]
    explanation: 反制设备限于军队、警察和经授权的高风险反恐重点目标管理单位配备，非法拥有即可没收并罚款。业主同意或限于自家范围都不构成授权。
    source: 《无人驾驶航空器飞行管理暂行条例》第38、43、52条
    en:
      stem: Drones keep circling a housing estate, and its managers plan to buy a jammer to drive them off. What is the right advice?
      options:
        - It is lawful once the residents have voted for it
        - It is lawful if used only within the estate
        - They may not own one and should report the flights to the police
      explanation: Countermeasure equipment is for the military, the police and authorised high-risk sites, and unlawful possession alone is punishable. Neither a residents' vote nor staying on the estate is authorisation.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 38, 43, 52
  - id: law-penalties-08
    type: judge
    topic: 法律责任
    yearTag: 2026
    stem: 违规飞行砸伤行人的，缴纳行政罚款后，就不再对伤者承担赔偿责任。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 行政处罚与民事赔偿相互独立，造成人身、财产损害的仍须依法赔偿。构成犯罪的，还要追究刑事责任。
    source: 《无人驾驶航空器飞行管理暂行条例》第56条
    en:
      stem: A pilot whose unlawful flight injures a passer-by owes no compensation once the administrative fine is paid.
      options:
        - 'True'
        - 'False'
      explanation: A fine and civil compensation are separate, so the injury must still be paid for. If the act is a crime, prosecution follows as well.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 56
  - id: law-penalties-09
    type: multi
    topic: 法律责任
    yearTag: 2026
    stem: 按《暂行条例》，下列哪些行为由民用航空管理部门处罚？
    options:
      - 未依法投保责任保险
      - 未经批准操控微型无人机进入管制空域
      - 未取得执照操控中型无人机测绘
      - 未取得操作证书从事常规农用作业
    answer: [0, 2]
    explanation: 保险和执照方面的违法由民航管理部门处罚。微型、轻型、小型擅入管制空域归公安机关，无操作证书从事农用作业归农业农村主管部门。
    source: 《无人驾驶航空器飞行管理暂行条例》第48、50、51条
    en:
      stem: Under the Interim Regulation, which offences does the aviation authority punish?
      options:
        - Failing to hold liability insurance
        - Flying a micro drone into controlled airspace unapproved
        - Surveying with a medium drone without a licence
        - Doing routine farm work without an operating certificate
      explanation: Insurance and licence offences go to the aviation authority. Incursions by micro, light and small drones go to the police, and uncertificated farm work to the agriculture authority.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 48, 50, 51
  - id: law-penalties-10
    type: judge
    topic: 法律责任
    yearTag: 2026
    stem: 无人机违规飞行危及公共安全时，公安机关可以依法采取技术防控、扣押有关物品等紧急处置措施。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 空管机构、民航管理部门和公安机关都可依法采取技术防控、扣押、责令停飞、查封场所等措施。这些是紧急处置，不必等到作出处罚决定之后。
    source: 《无人驾驶航空器飞行管理暂行条例》第42条
    en:
      stem: When an unlawful drone flight endangers public safety, the police may lawfully use technical countermeasures and seize the equipment.
      options:
        - 'True'
        - 'False'
      explanation: ATM bodies, the aviation authority and the police may use countermeasures, seize items, stop flights and seal premises. These are emergency steps and need not await a penalty decision.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 42
