id: manuals-certificates
chapter: manuals
order: 40
title:
  zh: 适航证件与登记证书
  en: Airworthiness and registration documents
summary:
  zh: 型号合格证管设计，适航证管单机，登记只证明身份。
  en: A type certificate covers the design, an airworthiness certificate one aircraft, and registration only its identity.
source:
  zh: 《无人驾驶航空器飞行管理暂行条例》第8、10、14条；CCAR-92 第92.201、92.229条
  en: Interim Regulation on Unmanned Aircraft Flight, art. 8, 10, 14; CCAR-92, §92.201, 92.229
body:
  zh: |
    中型、大型无人机须取得**适航许可**；微型、轻型、小型不需要，但仍须符合产品质量法规和强制性国家标准。

    | 文件 | 说明什么 |
    |---|---|
    | 型号合格证 | 该型号的设计符合要求 |
    | 生产许可证 | 厂家能按批准的设计稳定生产 |
    | 适航证 | 这一架符合设计且可安全运行 |
    | 特许飞行证 | 尚无有效适航证，可按限制做试飞、调机等特定飞行 |
    | 国籍登记证书 | 这一架的国籍和登记标志 |

    取得适航证后，仍须持续维护，并执行局方的**适航指令**。对已获适航许可的系统做**重大设计更改**并用于飞行，应重新申请。

    涉及境外飞行的，除实名登记外还要办理**国籍登记**（中国的国籍标志为B），且不得具有双重国籍。接收飞机时，应核对证件与机身铭牌上的序号。

    **易错：** 登记不证明适航，证件在有效期内也不等于今天能飞。
  en: |
    Medium and large drones need **airworthiness approval**. Micro, light and small ones do not, but must meet product quality law and mandatory national standards.

    | Document | What it shows |
    |---|---|
    | Type certificate | The design meets the requirements |
    | Production certificate | The maker can build it consistently |
    | Airworthiness certificate | This aircraft conforms and is safe to operate |
    | Special flight permit | Limited test or ferry flying without a valid airworthiness certificate |
    | Nationality certificate | This aircraft's nationality and marks |

    A certified aircraft still needs maintenance and must meet the authority's **airworthiness directives**. A **major design change** to an approved system needs a new approval before it is used for flight.

    Flying abroad needs **nationality registration** as well as real-name registration, and dual nationality is not allowed. China's mark is B. On delivery, match the documents to the serial number on the data plate.

    **The trap:** registration does not prove airworthiness, and an in-date certificate does not prove that the aircraft can fly today.
questions:
  - id: manuals-certificates-01
    type: single
    topic: 适航证书与特许飞行
    yearTag: 2026
    stem: 卖方出示了某中型无人机的型号合格证。这份证件说明（　）。
    options:
      - 该型号的设计符合适航要求
      - 买方已具备使用该型号运营的资格
      - 所售的这一架目前处于适航状态
    answer: [0]
    explanation: 型号合格证批准的是设计。具体某一架是否符合该设计、能否安全运行，要看它自己的适航证和维修状况。
    en:
      stem: A seller shows the type certificate for a medium drone. What does it establish?
      options:
        - The design meets airworthiness requirements
        - The buyer is qualified to operate the type
        - The aircraft on sale is currently airworthy
      explanation: A type certificate approves a design. Whether one aircraft conforms and is safe depends on its own airworthiness certificate and maintenance.
  - id: manuals-certificates-02
    type: single
    topic: 适航证书与特许飞行
    yearTag: 2026
    stem: 特许飞行证的典型用途是（　）。
    options:
      - 让航空器不经申请进入管制空域
      - 让尚无有效适航证的航空器按限制试飞
      - 让尚未取得执照的学员独立执行作业
    answer: [1]
    explanation: 特许飞行证属于适航证件，允许能够安全飞行的航空器在限定条件下做试飞等特定飞行。“特许”不涉及人员资质，也不免除空域申请。
    en:
      stem: What is a special flight permit typically for?
      options:
        - Entering controlled airspace without applying
        - Limited test flying without a valid airworthiness certificate
        - Solo commercial work by a student with no licence
      explanation: It is an airworthiness document that allows specific flights, such as tests, under stated limits. It has no bearing on pilot licensing or airspace approval.
  - id: manuals-certificates-03
    type: single
    topic: 适航证书与特许飞行
    yearTag: 2026
    stem: 某获批型号投入使用后被发现存在不安全状态。局方要求对同型号产品强制检查或改装时，发布的文件是（　）。
    options:
      - 服务通告
      - 适航指令
      - 航行通告
    answer: [1]
    explanation: 适航指令由局方发布，须在规定期限内执行。服务通告由厂家发布，航行通告则用于通报空域和设施的变化。
    en:
      stem: An unsafe condition is found in an approved type already in service. What does the authority issue to make an inspection or modification compulsory?
      options:
        - A service bulletin
        - An airworthiness directive
        - A notice to airmen (NOTAM)
      explanation: The authority issues an airworthiness directive, which must be met within its deadline. Service bulletins come from the manufacturer, and NOTAMs report changes to airspace and facilities.
  - id: manuals-certificates-04
    type: judge
    topic: 适航证书与特许飞行
    yearTag: 2026
    stem: 一架无人机的主梁出现了超出手册容许范围的裂纹，因其适航证仍在有效期内，它仍处于适航状态。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 适航既要求符合经批准的设计，也要求处于可安全运行的状态。证件未到期不能抵消实际损伤，修复之前不得飞行。
    en:
      stem: A drone whose main spar is cracked beyond the manual's limits remains airworthy because its certificate is still in date.
      options:
        - 'True'
        - 'False'
      explanation: Airworthiness means both conforming to the approved design and being in a safe condition. An unexpired certificate does not cancel damage, so repair comes before flight.
  - id: manuals-certificates-05
    type: single
    topic: 适航证书与特许飞行
    yearTag: 2026
    stem: 某公司有两架同型号的中型无人机，甲机有适航证但正在修理，乙机尚未取证。甲机的适航证（　）。
    options:
      - 不能用于乙机，它只对应甲机
      - 可用于乙机，但两机不得同时飞行
      - 可用于乙机，因为两机型号相同
    answer: [0]
    explanation: 适航证按单机颁发，载明该机的序号。型号相同只说明设计相同，不能证明另一架的制造和维护状态。
    en:
      stem: A company has two medium drones of one type. The certified one is under repair and the other has no airworthiness certificate. Can the certificate be used for the other?
      options:
        - No, it belongs to one particular aircraft
        - Yes, provided only one flies at a time
        - Yes, because they are the same type
      explanation: An airworthiness certificate is issued to one aircraft by serial number. A shared type means a shared design and proves nothing about the other's build or condition.
  - id: manuals-certificates-06
    type: single
    topic: 注册证书
    yearTag: 2026
    stem: 航空器的国籍登记证书用来证明（　）。
    options:
      - 该机的制造地和原产国
      - 该机的技术状态适合飞行
      - 该机的登记国和登记标志
    answer: [2]
    explanation: 国籍取决于在哪个国家登记，与在哪里制造无关。技术状态是否适合飞行属于适航问题，登记证书并不证明。
    en:
      stem: What does an aircraft's nationality registration certificate show?
      options:
        - Its place and country of manufacture
        - That its condition is fit for flight
        - Its state of registry and registration marks
      explanation: Nationality follows the state of registry, not the place of manufacture. Fitness for flight is a matter of airworthiness, which registration does not show.
  - id: manuals-certificates-07
    type: single
    topic: 注册证书
    yearTag: 2026
    stem: 在中国完成国籍登记的无人机，其证书和机身上的国籍标志是（　）。
    options:
      - 大写字母UAS
      - 大写字母CN
      - 大写字母B
    answer: [2]
    explanation: 中国民用航空器的国籍标志是字母B。UAS是实名登记标志的开头，不表示国籍。
    source: CCAR-92 第92.229条
    en:
      stem: Which nationality mark appears on the certificate and airframe of a drone on China's nationality register?
      options:
        - The capital letters UAS
        - The capital letters CN
        - The capital letter B
      explanation: China's civil nationality mark is the letter B. UAS begins the real-name registration mark and does not show nationality.
      source: CCAR-92, §92.229
  - id: manuals-certificates-08
    type: single
    topic: 注册证书
    yearTag: 2027
    isScenario: true
    stem: 接收一架租来的无人机时，发现登记信息中的产品序号与机身铭牌不符，但型号一致。应当（　）。
    options:
      - 照常飞行，在飞行记录中注明差异
      - 按登记信息重新制作机身铭牌
      - 暂不飞行，请所有人核实并更正
    answer: [2]
    explanation: 登记对应的是具体某一架，序号不符就无法证明这一架已登记。型号一致或自行备注都不能补救，更不能改动铭牌。
    en:
      stem: On taking over a hired drone, you find that the serial number in its registration differs from the data plate, though the model matches. What should you do?
      options:
        - Fly it and note the difference in the flight log
        - Make a new data plate to match the registration
        - Ground it until the owner has checked and corrected this
      explanation: Registration applies to one aircraft, so a different serial number means that this one is not shown to be registered. A log note cannot cure that, and the plate must not be altered.
  - id: manuals-certificates-09
    type: judge
    topic: 注册证书
    yearTag: 2026
    stem: 中型无人机已完成实名登记，并不表示它已取得飞行所需的适航许可。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 实名登记确认的是航空器及其所有者的身份，适航许可针对的是安全性。两项要求各自独立，不能以登记代替适航许可。
    source: 《无人驾驶航空器飞行管理暂行条例》第8、10条
    en:
      stem: Real-name registration of a medium drone does not mean that it has the airworthiness approval needed to fly.
      options:
        - 'True'
        - 'False'
      explanation: Registration identifies the aircraft and its owner, while airworthiness approval concerns safety. They are separate requirements, and one cannot replace the other.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 8, 10
