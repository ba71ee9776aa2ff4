id: teaching-methods
chapter: teaching
order: 50
levels: [instructor]
title:
  zh: 教学方法与带飞
  en: Teaching methods and dual instruction
summary:
  zh: 新知识用讲座，有基础用讨论，技能用示范与练习；操纵权交接必须明确。
  en: Lecture for new knowledge, discuss what students already know, demonstrate and practise skills, and hand over control explicitly.
body:
  zh: |
    | 方法 | 适合 | 局限 |
    |---|---|---|
    | 讲座法 | 短时间向多人介绍新知识 | 反馈少，练不出技能 |
    | 讨论法 | 加深理解，训练判断 | 学员须有基础 |
    | 示范与练习法 | 操作技能 | 费时，须个别指导 |

    讨论用“为什么、怎样”的开放问题引导，先问全体再点名，最后归纳。

    技能教学依次是**讲解、示范、学员练习与教员监督、评价**。可在“教员说教员做”与“学员说学员做”之间加入“学员说教员做”。示范要规范，出了偏差应如实说明。

    **综合飞行教学**从一开始就把目视观察与仪表（遥测）数据结合起来。交接操纵权用**交出、接收、确认**三步口令。

    **易错**：学员练习时教员不能离开；看数据不能代替看飞机。
  en: |
    | Method | Suits | Limit |
    |---|---|---|
    | Lecture | New material for many, quickly | Little feedback; builds no skill |
    | Discussion | Understanding and judgement | Needs prior knowledge |
    | Demonstration and practice | Hands-on skills | Slow; needs individual coaching |

    Lead a discussion with open "why" and "how" questions, ask the group before naming someone, and close with a summary.

    Teach a skill by **explanation, demonstration, supervised practice and assessment**. Between "instructor tells and does" and "student tells and does", add "student tells, instructor does". Demonstrate accurately and own up to any deviation.

    **Integrated flight instruction** combines outside visual cues with instrument (telemetry) readings from the start. Pass control in three calls: **offer, accept, confirm**.

    **Trap**: practice still needs supervision, and watching data is no substitute for watching the aircraft.
questions:
  - id: teaching-methods-01
    type: single
    topic: 讲座法
    yearTag: 2026
    stem: 下列哪项教学任务最适合采用讲座法？
    options:
      - 让老学员交流特情处置经验
      - 教会学员在侧风中降落
      - 向四十名新学员介绍法规体系
    answer: [2]
    explanation: 讲座法能在短时间内向许多人系统地介绍新知识。操作技能要靠示范与练习，交流经验更适合讨论法。
    en:
      stem: Which task best suits a lecture?
      options:
        - Having senior students share emergency experience
        - Teaching a student to land in a crosswind
        - Introducing the legal framework to forty new students
      explanation: A lecture presents new material to many people quickly. A handling skill needs demonstration and practice, and sharing experience suits discussion.
  - id: teaching-methods-02
    type: single
    topic: 讲座法
    yearTag: 2026
    stem: 要弥补讲座法难以了解学员掌握程度的缺点，较好的做法是（　）。
    options:
      - 穿插提问和简短的随堂练习
      - 下课前统一问一句还有没有问题
      - 留意学员是否点头和记笔记
    answer: [0]
    explanation: 提问和随堂练习要求学员作出回答，能直接暴露误解。点头、记笔记或无人提问都不等于理解，理解错了的学员往往并不自知。
    en:
      stem: A lecture tells the instructor little about what students have grasped. What best makes up for that?
      options:
        - Mix in questions and short exercises
        - Ask at the end whether anyone has a question
        - Watch whether students nod and take notes
      explanation: Questions and short exercises make students produce an answer, which exposes misunderstanding. Nodding, note-taking and silence do not show understanding, since a student who has misunderstood seldom knows it.
  - id: teaching-methods-03
    type: single
    topic: 讨论法
    yearTag: 2026
    stem: 下列哪个问题最适合用来引出讨论？
    options:
      - “起飞前是不是应该检查电池？”
      - “逆风返航时电量不足，你会怎样取舍？”
      - “适飞空域的上限是多少米？”
    answer: [1]
    explanation: 引导性问题应是开放的，需要分析并说明理由。只用一个数字或“是”就能回答的问题，只能检查记忆，引不出讨论。
    en:
      stem: Which question is best for opening a discussion?
      options:
        - '"Should the battery be checked before take-off?"'
        - '"Short of charge and heading home into wind, how would you decide?"'
        - '"How high does flyable airspace extend?"'
      explanation: A lead-off question is open and calls for analysis and reasons. One answered by a number or a yes checks memory and starts nothing.
  - id: teaching-methods-04
    type: judge
    topic: 讨论法
    yearTag: 2026
    stem: 学员对某个主题还毫无了解时，引导讨论比讲授更适合用来传授该主题的基础知识。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 讨论依赖学员已有的知识和经验，毫无基础就只能互相猜测。应先通过讲授或预习打底，再组织讨论。
    en:
      stem: When students know nothing of a subject, guided discussion is better than a lecture for teaching its basics.
      options:
        - 'True'
        - 'False'
      explanation: Discussion draws on what students already know, and without that they can only guess. Lay the base by lecture or reading first.
  - id: teaching-methods-05
    type: single
    topic: 讨论法
    yearTag: 2027
    isScenario: true
    stem: 讨论事故案例时，一名有经验的学员包揽了发言，其他人沉默。教员最好（　）。
    options:
      - 结束讨论，直接公布结论
      - 肯定其观点，再把问题转给其他学员
      - 让他继续讲完，并要求其他学员认真记录
    answer: [1]
    explanation: 教员的作用是引导每个人参与思考，同时保护发言者的积极性。任其包揽或直接给结论，都会把讨论变回单向讲授。
    en:
      stem: In an accident case discussion, one experienced student does all the talking. What should the instructor do?
      options:
        - End the discussion and give the conclusion
        - Acknowledge the points and pass the question on to the others
        - Let that student carry on and ask all the others to take careful notes
      explanation: The instructor's job is to draw everyone in without discouraging the speaker. Letting him run on or giving the answer turns it back into a lecture.
  - id: teaching-methods-06
    type: single
    topic: 示范与练习法
    yearTag: 2026
    stem: 用示范与练习法教一个新动作，合理的顺序是（　）。
    options:
      - 讲解、示范、监督下练习、评价
      - 讲解、监督下练习、示范、评价
      - 示范、监督下练习、评价、讲解
    answer: [0]
    explanation: 先讲清目的和要领，再示范正确的样子，学员才能有依据地练习。未看示范就先练，容易把错误动作当成第一印象。
    en:
      stem: In what order is a new manoeuvre taught by demonstration and practice?
      options:
        - Explain, demonstrate, supervise practice, assess
        - Explain, supervise practice, demonstrate, assess
        - Demonstrate, supervise practice, assess, explain
      explanation: The aim and method are explained and then shown, so that practice has a model. Practising before the demonstration risks a faulty first impression.
  - id: teaching-methods-07
    type: single
    topic: 示范与练习法
    yearTag: 2026
    stem: 安排“学员说、教员做”这一环节，主要是为了（　）。
    options:
      - 训练学员今后担任教员的口才
      - 在正式练习之前考核学员的操纵精度和反应
      - 在没有操纵负担时检查学员是否掌握要领
    answer: [2]
    explanation: 学员不必分心操纵，可以专心理清步骤，教员也能在其动手之前发现误解。此时操纵的是教员，无法考核学员的精度。
    en:
      stem: What is the main purpose of the step "student tells, instructor does"?
      options:
        - To train the student to speak as an instructor
        - To test the student's handling accuracy and reactions before practice
        - To check the student's grasp while free of the load of flying
      explanation: The student can sort out the steps without flying, and misunderstandings surface before practice. The instructor is flying, so the student's accuracy is not being tested.
  - id: teaching-methods-08
    type: judge
    topic: 示范与练习法
    yearTag: 2026
    stem: 教员的示范与事先讲解出现偏差时，应当及时承认并说明原因。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 学员会把看到的动作当作标准来模仿。为顾面子而不作说明，会使错误先入为主，也损害教员的可信度。
    en:
      stem: If a demonstration departs from what was explained, the instructor should acknowledge and explain it promptly.
      options:
        - 'True'
        - 'False'
      explanation: Students copy what they see as the standard. Keeping quiet to save face plants the error and harms the instructor's credibility.
  - id: teaching-methods-09
    type: single
    topic: 综合飞行教学
    yearTag: 2026
    stem: “综合飞行教学”要求学员从学习动作之初就（　）。
    options:
      - 结合目视观察和仪表数据判断状态
      - 把起飞、悬停和航线等科目连起来飞完
      - 同时学习两种以上的机型
    answer: [0]
    explanation: “综合”指外部目视参考与仪表参考并用，对无人机就是看飞机与看遥测相互印证。它不是把机型或科目混在一起教。
    en:
      stem: What does integrated flight instruction ask of students from their first attempt at a manoeuvre?
      options:
        - Judging the aircraft by both visual cues and instrument data
        - Flying take-off, hover and route exercises together in one sequence
        - Learning two or more aircraft types together
      explanation: It means using outside references and instruments together, which for drones is the aircraft and its telemetry. It does not mean mixing types or exercises.
  - id: teaching-methods-10
    type: single
    topic: 综合飞行教学
    yearTag: 2027
    isScenario: true
    stem: 视距内训练中，学员为了飞准高度，长时间低头盯着遥测屏幕。教员应指导他（　）。
    options:
      - 继续盯住屏幕，直到高度稳定
      - 关闭屏幕，今后只凭目视飞行
      - 以观察飞机和空域为主，间或扫视数据
    answer: [2]
    explanation: 视距内飞行必须保持对飞机和周围空域的观察，数据用来短暂核对。完全不看屏幕又会漏掉电量、链路等信息。
    en:
      stem: In visual training a student stares down at the telemetry to hold an exact height. What should the instructor teach?
      options:
        - Keep watching the screen until the height settles
        - Turn the screen off and fly by eye from now on
        - Watch the aircraft and airspace, with brief glances at the data
      explanation: Visual flight depends on watching the aircraft and its surroundings, with data as a quick cross-check. Ignoring the screen altogether would miss charge and link warnings.
  - id: teaching-methods-11
    type: single
    topic: 综合飞行教学
    yearTag: 2026
    stem: 带飞中交接操纵权，可靠的做法是（　）。
    options:
      - 教员拨动开关，由学员自行察觉
      - 交方发口令，接方应答，交方再确认
      - 交方发出口令后立即松杆
    answer: [1]
    explanation: 三步口令使双方在任何时刻都清楚由谁操纵。没有得到应答就松杆，或者默默切换，都可能出现无人操纵的空当。
    en:
      stem: What is the reliable way to pass control during dual instruction?
      options:
        - The instructor flips the switch for the student to notice
        - One offers control, the other accepts, and the first confirms
        - One calls the handover and lets go at once
      explanation: Three calls leave no doubt about who is flying. Letting go without a reply, or switching silently, can leave nobody in control.
