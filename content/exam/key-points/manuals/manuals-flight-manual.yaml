id: manuals-flight-manual
chapter: manuals
order: 10
title:
  zh: 飞行手册与应急程序
  en: The flight manual and emergency procedures
summary:
  zh: 以适用于本机的现行手册为准；紧急时先控制飞机，再做记忆项目，最后对照检查单。
  en: Use the current manual for this aircraft; in an emergency, fly first, do the memory items, then read the checklist.
body:
  zh: |
    **飞行手册**对应具体的型号和构型，须随修订和加装设备的**补充页**保持现行有效。通用的**信息手册**只供学习，不随单机更新，不能代替它。

    | 章节 | 查什么 |
    |---|---|
    | 使用限制 | 重量、速度、风速、温度的界限 |
    | 正常程序 | 各阶段的检查单 |
    | 应急程序 | 故障的处置步骤 |
    | 性能 | 各种条件下的航时、起降距离 |
    | 重量与平衡 | 力臂、装载算法 |

    “警告”涉及人身伤亡，“注意”涉及设备损坏，“注”是补充说明。

    遇到紧急情况：**先控制飞机**，完成**记忆项目**，再对照检查单。人的安全优先于飞机和载荷。

    **易错：** 性能数据只在注明的条件下成立；表内可以插值，表外不能外推。
  en: |
    The **flight manual** applies to a particular type and configuration. Keep it current with revisions and with **supplements** for added equipment. A generic **information manual** is for study, is not updated for your aircraft and cannot replace it.

    | Section | What it gives |
    |---|---|
    | Limitations | Weight, speed, wind and temperature limits |
    | Normal procedures | Checklists for each phase |
    | Emergency procedures | Steps for failures |
    | Performance | Endurance and distances by conditions |
    | Weight and balance | Arms and loading method |

    A WARNING concerns injury or death, a CAUTION concerns damage, and a NOTE adds information.

    In an emergency, **control the aircraft first**, do the **memory items**, then use the checklist. People come before aircraft and payload.

    **The trap:** performance figures hold only in the stated conditions. Interpolate inside a table; never extrapolate beyond it.
questions:
  - id: manuals-flight-manual-01
    type: single
    topic: 飞行手册与信息手册
    yearTag: 2026
    stem: 网上下载的同型号通用信息手册与本机现行飞行手册的数据不一致，应以哪个为准？
    options:
      - 本机的现行飞行手册
      - 两者中印刷日期较晚的一本
      - 同型号的通用信息手册
    answer: [0]
    explanation: 现行飞行手册包含适用于本机构型的修订和补充。信息手册只供一般了解，即使印得更晚，也不反映这一架的实际状态。
    en:
      stem: A generic information manual for the type disagrees with this aircraft's current flight manual. Which governs?
      options:
        - This aircraft's current flight manual
        - Whichever was printed more recently
        - The generic information manual
      explanation: The current flight manual includes the revisions and supplements for this configuration. An information manual is general reading and does not reflect this aircraft, however recently printed.
  - id: manuals-flight-manual-02
    type: single
    topic: 飞行手册与信息手册
    yearTag: 2026
    stem: 要确认某机型是否允许在－15 ℃的环境中运行，应查飞行手册的哪一部分？
    options:
      - 系统说明
      - 使用限制
      - 性能数据
    answer: [1]
    explanation: 允许的温度、重量和速度等界限列在使用限制中。性能部分回答的是在给定条件下能飞成什么样，而不是是否允许飞。
    en:
      stem: Which flight manual section says whether a type may be operated at −15 °C?
      options:
        - Systems description
        - Limitations
        - Performance
      explanation: Permitted temperatures, weights and speeds are in Limitations. Performance says how well the aircraft does in given conditions, not whether they are allowed.
  - id: manuals-flight-manual-03
    type: single
    topic: 飞行手册与信息手册
    yearTag: 2026
    stem: 按航空手册的通行写法，不遵守就可能造成人员伤亡的内容，标为（　）。
    options:
      - 注（NOTE）
      - 注意（CAUTION）
      - 警告（WARNING）
    answer: [2]
    explanation: “警告”级别最高，针对人身伤亡。“注意”主要针对设备损坏，“注”只是需要强调的补充信息。
    en:
      stem: In aviation manuals, which label marks an instruction that could cause injury or death if ignored?
      options:
        - NOTE
        - CAUTION
        - WARNING
      explanation: WARNING is the highest level and concerns injury or death. CAUTION mainly concerns damage to equipment, and NOTE adds useful information.
  - id: manuals-flight-manual-04
    type: single
    topic: 飞行手册与信息手册
    yearTag: 2026
    stem: 无人机加装了厂家认可的降落伞选装件，基本手册没有提到它。与之有关的限制和操作程序应查（　）。
    options:
      - 该选装件的飞行手册补充页
      - 该机的图解零件目录
      - 装有同类伞的其他机型手册
    answer: [0]
    explanation: 选装设备带来的限制、程序和性能变化写在补充页中，与基本手册一起使用。其他机型的重量和开伞条件不同，数据不能借用。
    en:
      stem: A drone has a maker-approved optional parachute that the basic manual does not mention. Where are its limits and procedures?
      options:
        - In the flight manual supplement for that option
        - In the illustrated parts catalogue
        - In the manual of a similar type
      explanation: A supplement gives the limits, procedures and performance changes for an option and is used with the basic manual. Another type has different weights and deployment conditions.
  - id: manuals-flight-manual-05
    type: single
    topic: 飞行手册与信息手册
    yearTag: 2027
    figureId: manuals-endurance-chart
    stem: 某机手册的悬停时间图表如图。在海拔3000米携带4千克载荷，并留出5分钟备份，可用于作业的悬停时间是（　）。
    options:
      - 20分钟
      - 15分钟
      - 25分钟
    answer: [1]
    explanation: 在海拔3000米的曲线上，4千克对应20分钟，20－5＝15分钟。20分钟漏扣了备份，25分钟则是误用了海平面曲线。
    en:
      stem: Use the manual's hover chart. At 3,000 m with a 4 kg payload and a 5-minute reserve, how much hover time is available for the task?
      options:
        - 20 minutes
        - 15 minutes
        - 25 minutes
      explanation: The 3,000 m line gives 20 minutes at 4 kg, and 20 − 5 = 15. Twenty omits the reserve, and 25 comes from using the sea-level line.
  - id: manuals-flight-manual-06
    type: single
    topic: 飞行手册与信息手册
    yearTag: 2026
    stem: 手册列出：其他条件相同，起飞距离在20 ℃时为80米，30 ℃时为100米，允许线性插值。26 ℃时的插值结果是（　）。
    options:
      - 90米
      - 86米
      - 92米
    answer: [2]
    explanation: 80＋（100－80）×（26－20）÷10＝92米。直接取平均得到的90米对应25 ℃，会低估所需距离。
    en:
      stem: A manual gives take-off distances of 80 m at 20 °C and 100 m at 30 °C, and allows linear interpolation. What is the interpolated distance at 26 °C?
      options:
        - 90 m
        - 86 m
        - 92 m
      explanation: The distance is 80 + (100 − 80) × (26 − 20) ÷ 10 = 92 m. The simple average of 90 m applies to 25 °C and understates it.
  - id: manuals-flight-manual-07
    type: judge
    topic: 飞行手册与信息手册
    yearTag: 2026
    stem: 手册的性能曲线只画到海拔3000米，可以把曲线顺势延长，作为在海拔4500米起飞的依据。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 图表范围之外的性能未经验证，也未必按原趋势变化。表内插值与表外外推是两回事，超出范围应向厂家取得数据。
    en:
      stem: If a manual's performance curves stop at 3,000 m, they may be extended by eye to justify a take-off at 4,500 m.
      options:
        - 'True'
        - 'False'
      explanation: Performance beyond the chart is unverified and may not follow the trend. Interpolating is not extrapolating; obtain data from the manufacturer.
  - id: manuals-flight-manual-08
    type: single
    topic: 飞行手册与信息手册
    yearTag: 2027
    isScenario: true
    stem: 厂家随固件升级发布了手册修订，改变了低电量返航逻辑。机队完成升级后、恢复作业前，应当（　）。
    options:
      - 新旧两版并用，由操控员自选
      - 沿用旧检查单，到年检时统一更换
      - 同步更新手册和检查单，并告知机组
    answer: [2]
    explanation: 手册、检查单必须与飞机的实际状态一致，否则机组会误判飞机的自动动作。推迟更换或两版并用，都会让过时的程序留在现场。
    en:
      stem: A firmware update comes with a manual revision that changes the low-battery return logic. What should a fleet do after updating and before resuming work?
      options:
        - Issue both versions and let each pilot choose
        - Keep the old checklists until the annual inspection
        - Update the manuals and checklists and brief the crews
      explanation: Documents must match the aircraft, or crews will misread its automatic behaviour. Delaying the change or mixing versions leaves obsolete procedures in use.
  - id: manuals-flight-manual-09
    type: single
    topic: 应急程序
    yearTag: 2026
    stem: 飞行中突然出现多条告警，飞机姿态开始偏离。操控员首先应（　）。
    options:
      - 控制住姿态和飞行轨迹
      - 向任务负责人报告情况
      - 逐条查阅告警代码的含义
    answer: [0]
    explanation: 处置紧急情况的顺序是先操纵、再判断航向位置、后通信。查代码和报告都有必要，但不能以飞机失控为代价。
    en:
      stem: Several alerts appear at once and the aircraft's attitude starts to diverge. What comes first?
      options:
        - Controlling attitude and flight path
        - Reporting to the mission manager
        - Looking up what each alert code means
      explanation: The order is aviate, navigate, communicate. Looking up codes and reporting both matter, but not at the cost of losing control.
  - id: manuals-flight-manual-10
    type: single
    topic: 应急程序
    yearTag: 2026
    stem: 应急检查单中的“记忆项目”应如何执行？
    options:
      - 凭记忆完成，其余项目不再执行
      - 先凭记忆立即完成，再对照检查单核实
      - 先找到检查单，再读一条做一条
    answer: [1]
    explanation: 记忆项目是来不及翻阅就必须完成的动作。状态稳定后仍要用检查单核实并完成后续项目，先翻手册则会错过处置时机。
    en:
      stem: How are the memory items of an emergency checklist carried out?
      options:
        - From memory, with the other items omitted
        - At once from memory, then verified against the checklist
        - One by one, after finding the checklist
      explanation: Memory items are too urgent to look up. Once stable, verify them and finish the remaining items from the checklist; searching first wastes the time available.
  - id: manuals-flight-manual-11
    type: single
    topic: 应急程序
    yearTag: 2027
    isScenario: true
    stem: 无人机动力持续衰减，已无法返场，下列三处都能到达。应选择哪里迫降？
    options:
      - 有学生活动的操场，飞机可保完好
      - 车辆较少的公路，便于回收飞机
      - 无人的芦苇滩，飞机可能报废
    answer: [2]
    explanation: 迫降首先要保证地面人员安全，其次才考虑财产和飞机。操场和公路虽然平整，却把风险转给了无关人员。
    en:
      stem: A drone is losing power and cannot get home. All three sites are within reach. Where should it be put down?
      options:
        - A playing field in use, where it would stay intact
        - A road with light traffic, for easy recovery
        - An empty reed bed, where it may be written off
      explanation: People on the ground come before property and the aircraft. The field and road are smoother but transfer the risk to uninvolved people.
  - id: manuals-flight-manual-12
    type: multi
    topic: 应急程序
    yearTag: 2026
    stem: 哪些情况的处置步骤应到手册的“应急程序”中查找？
    options:
      - 长期停放前的电池保养
      - 飞行中电池冒烟起火
      - 空中动力失效
      - 转场后的磁罗盘校准
    answer: [1, 2]
    explanation: 应急程序针对危及安全、须立即处置的故障。罗盘校准和电池保养是可以事先安排的工作，属于正常程序或维护内容。
    en:
      stem: Which procedures belong in a manual's emergency section?
      options:
        - Battery care before long storage
        - Battery smoke or fire in flight
        - Power failure in flight
        - Compass calibration at a new site
      explanation: Emergency procedures cover failures that threaten safety and need prompt action. Calibration and storage care are planned tasks under normal procedures or maintenance.
  - id: manuals-flight-manual-13
    type: judge
    topic: 应急程序
    yearTag: 2026
    stem: 手册规定了应急伞的最低开伞高度，低于该高度开伞，伞可能来不及充分张开和减速。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 从触发、弹出到伞衣充满都要损失高度。装了伞不等于全程有保护，低空阶段仍要靠避开人员来控制风险。
    en:
      stem: Below the manual's minimum deployment height, an emergency parachute may not have time to open fully and slow the aircraft.
      options:
        - 'True'
        - 'False'
      explanation: Triggering, ejection and inflation all use up height. A parachute does not protect the whole flight, so low-level phases must still be kept clear of people.
