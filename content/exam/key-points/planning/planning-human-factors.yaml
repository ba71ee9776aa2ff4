id: planning-human-factors
chapter: planning
order: 50
title:
  zh: 人的因素与威胁差错管理
  en: Human factors, threats and errors
summary:
  zh: 管好身体状态、注意力和心态，用检查单和交叉检查拦住差错。
  en: Manage fitness, attention and attitude, and trap errors with checklists and cross-checks.
body:
  zh: |
    飞行前自查 **疾病、药物、压力、酒精、疲劳、情绪**。疲劳只能靠睡眠恢复；暗适应约需30分钟。

    **情景意识** 是察觉现状、理解含义、预测变化。不要只盯一块屏幕，搜索空中目标要分区扫视。

    | 危险态度 | 纠正的想法 |
    |---|---|
    | 反权威 | 遵守规章 |
    | 冲动 | 先想再做 |
    | 侥幸 | 我也可能出事 |
    | 逞强 | 冒险不是本事 |
    | 听天由命 | 我还能改变结果 |

    **威胁** 来自机组之外，**差错** 是机组自己做错或漏做，两者处理不当会造成 **非预期的航空器状态**。交接操纵权要经过“交出、接管、确认”三步。

    **易错**：越接近完成任务越想硬撑，这时更要执行事先定好的返航条件。
  en: |
    Before flight, check yourself for **illness, medication, stress, alcohol, fatigue and emotion**. Only sleep cures fatigue. Dark adaptation takes about 30 minutes.

    **Situational awareness** is noticing, understanding and anticipating. Do not stare at one screen, and scan the sky sector by sector.

    | Hazardous attitude | Antidote |
    |---|---|
    | Anti-authority | Follow the rules |
    | Impulsivity | Think first |
    | Invulnerability | It could happen to me |
    | Macho | Taking chances is foolish |
    | Resignation | I can make a difference |

    **Threats** come from outside the crew; **errors** are the crew's own acts or omissions. Either, mismanaged, leads to an **undesired aircraft state**. Hand over control in three steps: offer, accept, confirm.

    **Trap**: the urge to press on grows as the job nears its end, which is when the agreed return criteria matter most.
questions:
  - id: planning-human-factors-01
    type: single
    topic: 人的因素
    yearTag: 2026
    stem: “炸机都是别人的事，轮不到我头上。”这种想法属于哪种危险态度？
    options:
      - 逞强好胜
      - 侥幸心理
      - 听天由命
    answer: [1]
    explanation: 认为事故不会发生在自己身上是侥幸心理，应提醒自己“我也可能出事”。逞强是想靠冒险证明本领，听天由命是觉得做什么都没用。
    en:
      stem: “Crashes happen to other people, not to me.” Which hazardous attitude is this?
      options:
        - Macho
        - Invulnerability
        - Resignation
      explanation: Believing that accidents happen only to others is invulnerability; the antidote is “it could happen to me”. Macho is taking risks to impress, and resignation is feeling that nothing helps.
  - id: planning-human-factors-02
    type: single
    topic: 人的因素
    yearTag: 2026
    stem: 某操控员一听到告警就不看内容、马上乱拨开关。最有针对性的纠正想法是（　）。
    options:
      - 别炫耀，冒险不是本事
      - 别放弃，我能改变结果
      - 别急，先判断再动作
    answer: [2]
    explanation: 不加思考就行动是冲动型态度，对策是先稳住飞机、看清告警再处置。“别放弃”针对的是消极的听天由命。
    en:
      stem: A pilot starts flicking switches at any alarm without reading it. Which thought best corrects this?
      options:
        - 'Do not show off: risk is not skill'
        - 'Do not give up: I can make a difference'
        - 'Not so fast: think first'
      explanation: Acting without thought is impulsivity, so steady the aircraft and read the alarm first. “Do not give up” answers resignation instead.
  - id: planning-human-factors-03
    type: single
    topic: 人的因素
    yearTag: 2027
    isScenario: true
    stem: 电量已降到事先定好的返航值，测区只剩最后一条航线，客户催促“飞完再回”。操控员应当（　）。
    options:
      - 调低告警值，边飞边观察
      - 按计划返航，换电池后再补飞
      - 加快速度，飞完这条再返航
    answer: [1]
    explanation: 接近完成时不愿中止，是典型的计划延续倾向，事先定好的返航值正是用来防止它的。加速或调低告警值都不会增加电量，只会耗掉储备。
    en:
      stem: The battery reaches the agreed return level with one survey line left, and the client urges the pilot to finish. What should the pilot do?
      options:
        - Lower the alarm level and keep watch
        - Return as planned and fly the line on a fresh battery
        - Increase the speed and return as soon as the line is finished
      explanation: Reluctance to stop near the end is plan continuation bias, which the agreed level exists to prevent. Speeding up or lowering the alarm adds no energy and spends the reserve.
  - id: planning-human-factors-04
    type: single
    topic: 人的因素
    yearTag: 2026
    stem: 操控员专心调整拍摄构图，没有发觉无人机正漂向铁塔。这主要反映了（　）。
    options:
      - 操纵生疏，修正动作过量
      - 视觉错觉，误判了距离
      - 注意力固着，丧失情景意识
    answer: [2]
    explanation: 注意力被一件事占满，就察觉不到位置和环境的变化，应循环扫视或安排观测员。他不是看错了距离，而是根本没有去看。
    en:
      stem: Absorbed in framing a shot, a pilot does not notice the drone drifting towards a mast. What does this show?
      options:
        - Over-correction through lack of practice
        - A visual illusion of distance
        - Fixation and loss of situational awareness
      explanation: With attention filled by one task, changes in position go unseen; a regular scan or an observer prevents it. The pilot did not misjudge the distance but never looked.
  - id: planning-human-factors-05
    type: single
    topic: 人的因素
    yearTag: 2026
    stem: 操控员早晨服用了标有“可引起嗜睡”的感冒药，目前自觉清醒。当天上午的飞行应当（　）。
    options:
      - 改期，或由状态正常的合格人员执行
      - 喝浓咖啡提神，缩短架次后由本人执行
      - 改用自动航线后由本人执行
    answer: [0]
    explanation: 这类药物会降低反应和判断能力，本人却未必察觉。咖啡不能消除药效，自动飞行也要求操控员随时能够接管。
    en:
      stem: A pilot took a cold remedy marked “may cause drowsiness” at breakfast but feels alert. What should happen to this morning's flight?
      options:
        - Postpone it or hand it to a fit, qualified pilot
        - Fly it after strong coffee, keeping each flight short
        - Fly it on an automatic route
      explanation: Such medicine slows reactions and judgement, often unnoticed. Coffee does not cancel it, and automatic flight still needs a pilot able to take over.
  - id: planning-human-factors-06
    type: judge
    topic: 人的因素
    yearTag: 2026
    stem: 连续几天睡眠不足造成的疲劳，可以靠丰富的飞行经验来抵消。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 疲劳会降低任何人的警觉、记忆和反应速度，还使人高估自己的状态。有效的恢复办法是充足的睡眠。
    en:
      stem: Long flying experience offsets the fatigue caused by several nights of short sleep.
      options:
        - 'True'
        - 'False'
      explanation: Fatigue impairs anyone's alertness, memory and reactions, and makes people overrate their fitness. The remedy is enough sleep.
  - id: planning-human-factors-07
    type: single
    topic: 人的因素
    yearTag: 2026
    stem: 从明亮处进入黑暗环境，人眼基本完成暗适应约需（　）。
    options:
      - 30分钟
      - 3分钟
      - 30秒
    answer: [0]
    explanation: 负责暗视觉的视杆细胞约需30分钟才能充分恢复敏感度，最初几分钟的改善只是一小部分。夜航时应调暗屏幕，避免直视强光。
    en:
      stem: About how long do eyes take to adapt almost fully to darkness?
      options:
        - 30 minutes
        - 3 minutes
        - 30 seconds
      explanation: The rods that serve night vision need about 30 minutes, and the gain in the first few minutes is only a small part. Dim the screen and avoid bright lights at night.
  - id: planning-human-factors-08
    type: single
    topic: 人的因素
    yearTag: 2026
    stem: 白天观测员搜索空中的其他航空器，较有效的方法是（　）。
    options:
      - 把天空分成小区，逐区短暂停留观察
      - 让视线不停顿地快速扫过天空
      - 长时间盯住最可能来机的方向
    answer: [0]
    explanation: 眼睛只有停下来注视时才能分辨远处的小目标，所以要分区扫视。连续快扫看似覆盖面大，实际容易漏看。
    en:
      stem: By day, how should an observer search the sky for other aircraft?
      options:
        - Look at small sectors in turn, pausing briefly in each
        - Sweep the whole sky quickly from side to side without stopping
        - Stare in the likeliest direction
      explanation: The eye resolves small, distant objects only when it is still, so scan in steps. A continuous sweep seems to cover more but misses them.
  - id: planning-human-factors-09
    type: single
    topic: 人的因素
    yearTag: 2026
    stem: 两名操控员在飞行中交接操纵权，原操控员何时才可以停止操纵？
    options:
      - 对方明确回答已接管并经确认后
      - 看到对方把手放上摇杆后
      - 自己说出“你来操纵”之后
    answer: [0]
    explanation: 交接要经过交出、接管、确认三步，保证任何时刻都有人负责。单方面喊话或凭动作猜测，可能造成无人操纵。
    en:
      stem: During an in-flight handover, when may the first pilot stop controlling?
      options:
        - Once the other has announced control and this is confirmed
        - On seeing the other's hands on the sticks
        - As soon as they have said “you have control”
      explanation: Offer, acceptance and confirmation ensure that someone is in control throughout. A one-way call or a guess from posture can leave nobody flying.
  - id: planning-human-factors-10
    type: single
    topic: 威胁与差错管理
    yearTag: 2026
    stem: 按威胁与差错管理（TEM）的划分，下列哪项属于“差错”？
    options:
      - 作业区突然出现了未预报的阵风
      - 操控员把航点高度80米输成了8米
      - 围观人员擅自走进了起降区
    answer: [1]
    explanation: 差错是机组自己的行为偏离了意图或要求。阵风和闯入人员来自机组之外，属于需要管理的威胁。
    en:
      stem: In threat and error management (TEM), which is an error?
      options:
        - Unforecast gusts reach the work area
        - The pilot types 8 m for an 80 m waypoint
        - Onlookers walk into the landing area
      explanation: An error is a crew action that departs from what was intended. Gusts and intruders arise outside the crew and are threats.
  - id: planning-human-factors-11
    type: single
    topic: 威胁与差错管理
    yearTag: 2026
    stem: 因航点输入错误，无人机正低于安全高度飞向树林。按威胁与差错管理的原则，首先应当（　）。
    options:
      - 打开航点表，找出输错的数据
      - 询问机组，查明是谁输入的
      - 接管操纵，恢复安全高度
    answer: [2]
    explanation: 差错已经发展成非预期的航空器状态，应先让飞机恢复安全。此时埋头查找原因，会耗掉仅有的处置时间。
    en:
      stem: A mistyped waypoint has the drone below safe height and heading for trees. Under TEM, what comes first?
      options:
        - Open the waypoint list and find the mistake
        - Ask the crew who entered the route
        - Take control and regain a safe height
      explanation: The error has become an undesired aircraft state, so recover the aircraft first. Hunting for the cause now uses up the little time there is.
  - id: planning-human-factors-12
    type: multi
    topic: 威胁与差错管理
    yearTag: 2026
    stem: 哪些做法有助于在起飞前发现并拦住差错？
    options:
      - 由另一人复核关键参数
      - 按检查单逐项念出并确认
      - 让资历浅的成员有疑问先保留
      - 检查被打断后从该段开头重做
    answer: [0, 1, 3]
    explanation: 检查单、交叉检查和中断后重做，都能弥补记忆与注意力的不足。压下疑问会丢掉一道防线，任何成员都应及时提出。
    en:
      stem: Which habits help to trap errors before take-off?
      options:
        - Having a second person check key settings
        - Reading and confirming each checklist item
        - Asking junior crew to keep doubts to themselves
        - Restarting a checklist section after an interruption
      explanation: Checklists, cross-checks and restarting after interruptions cover lapses of memory and attention. Silencing doubts removes a defence; anyone should speak up.
  - id: planning-human-factors-13
    type: judge
    topic: 人的因素
    yearTag: 2026
    stem: 长时间监视运行正常的自动飞行，操控员发现异常的能力往往会下降。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 单调的监视会降低警觉，并使人过度信赖自动化。定时报读高度、电量等参数和轮换岗位，有助于保持情景意识。
    en:
      stem: After a long spell of watching trouble-free automatic flight, a pilot tends to be worse at spotting faults.
      options:
        - 'True'
        - 'False'
      explanation: Monotonous monitoring lowers vigilance and breeds over-trust in automation. Regular call-outs of height and battery, and rotating duties, help to keep awareness.
