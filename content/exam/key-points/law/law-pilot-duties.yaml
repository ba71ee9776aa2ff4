id: law-pilot-duties
chapter: law
order: 110
title:
  zh: 机长职责、酒精与视距内运行
  en: Command, alcohol and VLOS operation
summary:
  zh: 机长对运行有最终决定权；饮酒后8小时内、血液酒精达0.04%或能力受损都不得操控。
  en: The pilot in command has the final say; nobody flies within 8 hours of drinking, at 0.04% blood alcohol, or while impaired.
source:
  zh: CCAR-92 第92.611、92.623、92.631、92.687条；《民用航空法》（2025年修订）第44、46条
  en: CCAR-92, §92.611, 92.623, 92.631, 92.687; Civil Aviation Law (2025 revision), art. 44, 46
body:
  zh: |
    **机长**飞前必须检查，未经检查不得起飞；条件不能保证安全时有权拒绝起飞，发现机组成员不适宜时有权提出调整。审定类运行中，从开始移动到关闭动力，机长都有最终决定权。组织飞行的单位或个人承担安全**主体责任**。

    飞前准备涵盖天气、场地、部件、能源、链路、应急预案和机组简报。

    **酒精和药物**，有一条就不能飞：

    - 饮酒后**8小时**之内
    - 血液酒精含量**达到0.04%**
    - 仍受酒精或药物影响

    **视距内运行**要求操控员或观测员用肉眼直接看到无人机，开启防撞灯。训练规范给出的范围是半径500米、相对高度120米。

    **易错**：满8小时不等于可以飞；看图传或望远镜不算视距内。
  en: |
    The **pilot in command** must inspect before take-off, may refuse to fly when safety is in doubt, and may ask for an unfit crew member to be replaced. In certified operations the final say lasts from first movement to shutdown. The flight's organiser bears **primary responsibility** for safety.

    Preparation covers weather, site, components, energy, link, emergency plan and crew briefing.

    **Alcohol and drugs**: any one of these grounds you.

    - Within **8 hours** of drinking
    - Blood alcohol of **0.04% or more**
    - Still affected by alcohol or a drug

    **Visual operation** means that the pilot or an observer sees the drone directly with unaided eyes, with anti-collision lights on. The school standard puts the range at a 500 m radius and 120 m relative height.

    **Trap**: 8 hours alone does not make you fit, and a video feed or binoculars is not visual contact.
numbers:
  - label:
      zh: 饮酒后禁止操控
      en: No piloting after drinking
    value:
      zh: 8小时内
      en: for 8 hours
  - label:
      zh: 禁止操控的血液酒精含量
      en: Blood alcohol that bars piloting
    value:
      zh: 达到0.04%
      en: 0.04% or more
  - label:
      zh: 视距内范围（训练规范）
      en: Visual line of sight (school standard)
    value:
      zh: 半径500米、相对高度120米
      en: 500 m radius, 120 m relative height
questions:
  - id: law-pilot-duties-01
    type: single
    topic: 酒精限制
    yearTag: 2026
    stem: 操控员23:00结束饮酒。仅就CCAR-92的时间要求而言，次日几点之前不得操控无人机？
    options:
      - 5点
      - 7点
      - 11点
    answer: [1]
    explanation: 饮酒后8小时内不得操控，23＋8－24＝7，即次日7点。5点和11点分别误按6小时和12小时计算；满8小时后仍须不受酒精影响。
    source: CCAR-92 第92.611条
    en:
      stem: A pilot stops drinking at 23:00. On CCAR-92's time limit alone, until when next day is piloting barred?
      options:
        - 05:00
        - 07:00
        - 11:00
      explanation: 'The bar lasts 8 hours: 23 + 8 − 24 = 7, so 07:00. The other times assume 6 or 12 hours, and after 8 the pilot must still be unaffected.'
      source: CCAR-92, §92.611
  - id: law-pilot-duties-02
    type: single
    topic: 酒精限制
    yearTag: 2027
    isScenario: true
    stem: 操控员饮酒已过10小时，自觉清醒，上岗检测血液酒精含量恰为0.04%。他（　）。
    options:
      - 可以操控，含量没有超过限值
      - 可以操控，饮酒已超过8小时
      - 不得操控，含量已达到禁止标准
    answer: [2]
    explanation: 血液酒精含量等于或大于0.04%就不得操控，恰好0.04%也在其内。时间、含量和实际状态是并列的限制，过了8小时不能抵消含量超标。
    source: CCAR-92 第92.611条
    en:
      stem: Ten hours after drinking, a pilot feels sober and tests at exactly 0.04% blood alcohol. May he fly?
      options:
        - Yes, the reading is not above the limit
        - Yes, more than 8 hours have passed
        - No, the reading has reached the prohibited level
      explanation: The bar applies at 0.04% or more, so an exact reading counts. Time, reading and impairment are separate tests, and passing one does not excuse another.
      source: CCAR-92, §92.611
  - id: law-pilot-duties-03
    type: judge
    topic: 酒精限制
    yearTag: 2026
    stem: 操控员服用非处方感冒药后嗜睡、反应变慢，此时不得操控无人机。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 受到任何药物影响而损及工作能力时都不得操控。判断标准是药物的实际影响，而不是它是否需要处方。
    source: CCAR-92 第92.611条；《无人驾驶航空器飞行管理暂行条例》第32条
    en:
      stem: A pilot made drowsy and slow by an over-the-counter cold remedy may not fly a drone.
      options:
        - 'True'
        - 'False'
      explanation: Any drug that impairs ability bars piloting. The test is its effect, not whether it needs a prescription.
      source: CCAR-92, §92.611; Interim Regulation on Unmanned Aircraft Flight, art. 32
  - id: law-pilot-duties-04
    type: single
    topic: 机长职责与资格
    yearTag: 2026
    stem: 审定类运行中，对无人机的运行拥有最终决定权的是（　）。
    options:
      - 本次飞行的机长
      - 资历最深的操控员
      - 运营人的项目经理
    answer: [0]
    explanation: 机长对本次运行负责并有最终决定权。这项权力来自岗位，不因他人职务更高或资历更深而转移。
    source: CCAR-92 第92.687条
    en:
      stem: In a certified-category operation, who has the final say over the aircraft's operation?
      options:
        - The flight's pilot in command
        - The most senior pilot present
        - The operator's project manager
      explanation: The pilot in command is responsible for the flight and has the final say. The authority comes with the role, not with rank or seniority.
      source: CCAR-92, §92.687
  - id: law-pilot-duties-05
    type: single
    topic: 机长职责与资格
    yearTag: 2026
    stem: 审定类运行中，机长负责的时段是（　）。
    options:
      - 从离开地面，到着陆接地
      - 从为起飞开始移动，到飞行结束并关闭动力
      - 从切入人工操控模式，到恢复自动航线飞行为止
    answer: [1]
    explanation: 机长的责任覆盖地面移动、空中飞行直至停止并关闭动力。接地后旋翼或螺旋桨仍可能伤人，自动飞行期间责任也不中断。
    source: CCAR-92 第92.687条
    en:
      stem: In a certified-category operation, for what period is the pilot in command responsible?
      options:
        - From lift-off until touchdown
        - From first movement for take-off until shutdown after the flight
        - From taking manual control until automatic route flying is resumed
      explanation: Responsibility covers ground movement and flight through to shutdown. Turning rotors can still injure after touchdown, and automatic flight does not suspend the duty.
      source: CCAR-92, §92.687
  - id: law-pilot-duties-06
    type: single
    topic: 最低天气标准
    yearTag: 2027
    isScenario: true
    stem: 飞行已获批准，但现场能见度低于运行手册规定的最低标准。经理表示“出事由公司负责”，机长应当（　）。
    options:
      - 拒绝起飞，等待天气达标
      - 取得经理的书面指令后起飞
      - 开启灯光并降低速度起飞
    answer: [0]
    explanation: 气象条件不符合规定、不能保证安全时，机长有权拒绝起飞。经理的承诺不能降低天气标准，开灯也不能使低于标准的飞行合规。
    source: 《民用航空法》（2025年修订）第44条；CCAR-92 第92.623条
    en:
      stem: A flight is approved, but visibility is below the operations manual's minimum. The manager says that the firm will take the blame. What should the pilot in command do?
      options:
        - Refuse to take off until the weather is within limits
        - Take off once the manager's order is in writing
        - Take off with lights on and at reduced speed
      explanation: The pilot in command may refuse take-off when the weather is out of limits and unsafe. A manager's promise cannot lower the minimum, and lights do not make the flight compliant.
      source: Civil Aviation Law (2025 revision), art. 44; CCAR-92, §92.623
  - id: law-pilot-duties-07
    type: single
    topic: 机长职责与资格
    yearTag: 2026
    stem: 起飞前，机长发现一名机组成员严重疲劳，不适宜执行任务。依照《民用航空法》，机长（　）。
    options:
      - 应先完成任务再向单位反映
      - 须经该成员同意才能提出调整
      - 为保证飞行安全，有权提出调整人员
    answer: [2]
    explanation: 机长发现机组人员不适宜执行飞行任务的，有权提出调整。这项权力为的是事先消除风险，不以本人同意为前提，也不应拖到飞行之后。
    source: 《民用航空法》（2025年修订）第46条
    en:
      stem: Before take-off the pilot in command finds a crew member too tired for duty. What does the Civil Aviation Law provide?
      options:
        - The matter is raised after the mission is flown
        - A change needs that crew member's consent
        - The pilot in command may call for a crew change for safety
      explanation: The pilot in command may call for a change when a crew member is unfit. The power exists to remove the risk beforehand and does not depend on that person's consent.
      source: Civil Aviation Law (2025 revision), art. 46
  - id: law-pilot-duties-08
    type: single
    topic: 飞行组织与通用航空
    yearTag: 2026
    stem: 对无人机飞行安全承担主体责任的是（　）。
    options:
      - 组织飞行活动的单位或者个人
      - 批准该飞行活动的空中交通管理机构
      - 承保责任险的保险公司
    answer: [0]
    explanation: 组织者应主动采取事故预防措施，对飞行安全承担主体责任。获得批准或购买保险，都不会把这一责任转给空管机构或保险公司。
    source: 《无人驾驶航空器飞行管理暂行条例》第25条
    en:
      stem: Who bears primary responsibility for the safety of a drone flight?
      options:
        - The organisation or person that organises it
        - The air traffic management body that approves it
        - The insurer that covers its liability
      explanation: The organiser must take precautions and bears primary responsibility. Neither an approval nor a policy passes that responsibility to ATM or the insurer.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 25
  - id: law-pilot-duties-09
    type: multi
    topic: 机长职责与资格
    yearTag: 2026
    stem: 按CCAR-92，每次飞行前的准备应包括哪些内容？
    options:
      - 了解运行区域的气象条件
      - 检查指挥控制链路
      - 确认燃油或电量足够
      - 备好紧急情况处置预案
    answer: [0, 1, 2, 3]
    explanation: 天气、能源、链路和应急预案都是规定的飞行前准备内容。应急预案最容易被漏掉，它并非只有超视距或大型无人机才需要。
    source: CCAR-92 第92.623条
    en:
      stem: Under CCAR-92, what does preparation for each flight include?
      options:
        - Learning the weather in the operating area
        - Checking the control link
        - Confirming enough fuel or charge
        - Having an emergency plan ready
      explanation: Weather, energy, link and an emergency plan are all required. The plan is the one most often missed, and it is not reserved for BVLOS or large drones.
      source: CCAR-92, §92.623
  - id: law-pilot-duties-10
    type: single
    topic: 视距内与超视距
    yearTag: 2026
    stem: 下列哪种方式符合视距内运行对目视接触的要求？
    options:
      - 观测员靠望远镜持续看到无人机
      - 观测员用肉眼持续看到无人机
      - 操控员通过图传画面持续观察
    answer: [1]
    explanation: 视距内运行要求操控员或观测员与无人机保持直接的肉眼接触。图传和望远镜视野狭窄，难以同时观察周围空域，不能代替。
    source: CCAR-92 第92.631条
    en:
      stem: Which meets the visual contact requirement of a VLOS operation?
      options:
        - An observer keeps it in sight through binoculars
        - An observer keeps the drone in unaided sight
        - The pilot watches the live video throughout
      explanation: The pilot or an observer must keep direct, unaided eye contact. Video and binoculars have too narrow a view of the surrounding airspace to count.
      source: CCAR-92, §92.631
  - id: law-pilot-duties-11
    type: single
    topic: 视距内与超视距
    yearTag: 2026
    stem: 按训练机构规范给出的范围，在肉眼可见的前提下，属于视距内运行的是（　）。
    options:
      - 距操控员200米，相对高度150米
      - 距操控员650米，相对高度60米
      - 距操控员450米，相对高度100米
    answer: [2]
    explanation: 视距内的范围是半径不大于500米且相对高度不大于120米，两项须同时满足。650米超出了半径，150米超出了高度。
    source: T/AOPA 0008—2025 第3.7条
    en:
      stem: By the school standard's figures, and with the drone visible to the eye, which flight is within visual line of sight?
      options:
        - 200 m from the pilot and 150 m above
        - 650 m from the pilot and 60 m above
        - 450 m from the pilot and 100 m above
      explanation: Visual line of sight means a radius up to 500 m and a relative height up to 120 m, both at once. The 650 m flight is too far and the 150 m one too high.
      source: T/AOPA 0008—2025, §3.7
