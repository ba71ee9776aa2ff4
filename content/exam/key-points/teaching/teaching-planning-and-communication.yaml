id: teaching-planning-and-communication
chapter: teaching
order: 40
levels: [instructor]
title:
  zh: 教学过程、教案与沟通
  en: The teaching process, lesson plans and communication
summary:
  zh: 教学按准备、讲授、应用、讲评循环；目标写明行为、条件和标准；沟通效果看学员的反馈。
  en: Teaching cycles through preparation, presentation, application and assessment; objectives state behaviour, conditions and criteria; feedback proves communication.
figureId: teaching-process-cycle
body:
  zh: |
    教学过程分四步：**准备、讲授、应用、复习与评价**。

    - **训练大纲**规定整门课程的内容、顺序和阶段标准，由易到难、由已知到未知。
    - **教案**安排一次课的目标、内容、时间、器材、师生活动和完成标准，应随学员情况调整。
    - **教学目标**写明三要素：行为、条件、标准。

    沟通有**信息源、符号、接收者**三要素。常见障碍是缺乏共同经验、用语抽象和外界干扰。指令要具体，并用复述或演示确认理解；听学员说话时先听完再判断。

    **教具**为目标服务，应简明、准确、人人看得清，讲到时再出示。

    **易错**：学员点头或回答“懂了”，不能证明沟通有效。
  en: |
    Teaching has four steps: **preparation, presentation, application, and review and assessment**.

    - The **syllabus** sets a whole course's content, order and stage standards, from simple to complex and known to unknown.
    - A **lesson plan** sets one lesson's objective, content, timing, equipment, activities and completion standard, adapted to the student.
    - An **objective** states behaviour, conditions and criteria.

    Communication needs a **source, symbols and a receiver**. Its usual barriers are a lack of common experience, abstract words and interference. Be specific, confirm by read-back or demonstration, and hear the student out before judging.

    A **teaching aid** serves the objective. Keep it simple, accurate and visible, and show it when it is needed.

    **Trap**: a nod or "I understand" does not prove that the message arrived.
questions:
  - id: teaching-planning-and-communication-01
    type: single
    topic: 教学过程
    yearTag: 2026
    stem: 教员已备好课，并讲解、示范了飞行前检查。按教学过程，下一步应是（　）。
    options:
      - 开始讲授下一个科目
      - 让学员亲手完成一遍检查
      - 按完成标准评定学员本课的成绩
    answer: [1]
    explanation: 准备、讲授之后是应用，学员要亲自运用所学。没有经过应用就评价或进入新内容，既缺少依据，也不能形成技能。
    en:
      stem: An instructor has prepared a lesson, then explained and demonstrated the pre-flight check. What is the next step of the teaching process?
      options:
        - Presenting the next subject
        - Having the students carry out the check themselves
        - Grading the students against the completion standard
      explanation: Application follows preparation and presentation. Grading or moving on without it gives no evidence and builds no skill.
  - id: teaching-planning-and-communication-02
    type: single
    topic: 教学过程
    yearTag: 2026
    stem: 准备一次新课时，教员首先应当确定（　）。
    options:
      - 要使用的课件和演示视频
      - 教学目标和标准
      - 各环节的时间分配
    answer: [1]
    explanation: 目标和标准决定教什么、怎样教以及怎样评价。课件和时间安排都是为目标服务的，应在其后确定。
    en:
      stem: What should an instructor settle first when preparing a new lesson?
      options:
        - The slides and demonstration videos to be shown
        - The objective and its completion standard
        - The time allowed for each part
      explanation: The objective and standard decide what is taught, how, and how it is assessed. Slides and timing serve the objective and come afterwards.
  - id: teaching-planning-and-communication-03
    type: single
    topic: 教案与大纲
    yearTag: 2026
    stem: 教学目标写道：“学员在姿态模式、风速不超过4米/秒时完成定点悬停。”它缺少哪个要素？
    options:
      - 完成任务的条件
      - 可观察的行为
      - 可衡量的合格标准
    answer: [2]
    explanation: “定点悬停”是行为，“姿态模式、风速不超过4米/秒”是条件，但没有允许偏差和保持时间。风速虽是数字，却不是评判表现的标准。
    en:
      stem: An objective reads, "The student hovers over a point in attitude mode in wind of up to 4 m/s." Which element is missing?
      options:
        - The conditions of the task
        - An observable behaviour
        - A measurable criterion
      explanation: Hovering is the behaviour and the mode and wind are conditions, but no tolerance or duration is given. The wind speed is a number, yet it does not measure performance.
  - id: teaching-planning-and-communication-04
    type: single
    topic: 教案与大纲
    yearTag: 2026
    stem: 训练大纲与教案的关系是（　）。
    options:
      - 大纲规划整门课程，教案落实一次课
      - 教案规划整门课程，大纲概括一次课
      - 大纲用于理论教学，教案用于飞行教学
    answer: [0]
    explanation: 大纲规定课程的内容、顺序和阶段标准，教案据此安排每一次课。理论课和飞行课都既要依据大纲，也要有教案。
    en:
      stem: How do a syllabus and a lesson plan relate?
      options:
        - The syllabus maps the course; a plan delivers one lesson
        - A plan maps the course; the syllabus outlines one lesson
        - The syllabus is for theory; plans are for flight teaching
      explanation: The syllabus sets the course's content, order and standards, and each lesson plan follows from it. Theory and flight lessons need both.
  - id: teaching-planning-and-communication-05
    type: single
    topic: 教案与大纲
    yearTag: 2027
    isScenario: true
    stem: 教案安排今天学习水平8字，但课前检查发现学员的对头悬停仍不稳定。教员应当（　）。
    options:
      - 照教案进行，保证全班进度一致
      - 跳过8字，改学其后的科目
      - 调整教案，先把悬停练到标准
    answer: [2]
    explanation: 后续技能建立在先前技能之上，基础未达标就推进只会积累错误。教案是指导而不是死规定，应按学员的实际水平调整。
    en:
      stem: Today's plan is the figure of eight, but a check shows that the student's nose-in hover is still unsteady. What should the instructor do?
      options:
        - Follow the plan to keep the class in step
        - Skip the eight and teach the subject after it
        - Adapt the plan and bring the hover up to standard first
      explanation: Later skills are built on earlier ones, and pressing on only piles up errors. A lesson plan is a guide to be adapted to the student.
  - id: teaching-planning-and-communication-06
    type: single
    topic: 有效沟通
    yearTag: 2026
    stem: 教员对零基础学员说“感度太高，打杆要收着点”，学员一脸茫然。主要的沟通障碍是（　）。
    options:
      - 双方缺乏共同经验
      - 外界环境的干扰
      - 学员的抵触情绪
    answer: [0]
    explanation: 术语只有在双方具备相同经验时才传递同样的意思。学员不是没听清或不愿听，教员应先用他熟悉的说法解释术语。
    en:
      stem: An instructor tells a complete beginner, "The gains are high, so go easy on the sticks," and gets a blank look. What is the main barrier?
      options:
        - A lack of common experience
        - Outside interference
        - The student's resistance
      explanation: Jargon carries meaning only between people who share the experience behind it. The student heard and is willing, so the terms need explaining in familiar words.
  - id: teaching-planning-and-communication-07
    type: single
    topic: 有效沟通
    yearTag: 2026
    stem: 讲完应急程序后，确认学员确实理解的最好办法是（　）。
    options:
      - 观察他听讲时是否点头并认真做笔记
      - 问他“听明白了没有”
      - 请他用自己的话说明并演示
    answer: [2]
    explanation: 沟通是否有效，要看接收者的理解是否与原意一致，复述和演示能直接显示这一点。点头或回答“明白”可能只是出于礼貌或误解。
    en:
      stem: After explaining an emergency procedure, what best confirms that the student understands?
      options:
        - Watching whether the student nods and takes careful notes
        - Asking, "Is that all clear?"
        - Asking for an explanation and a demonstration
      explanation: Communication works when the receiver's meaning matches the sender's, which explaining and showing reveal. A nod or a yes may be politeness or misunderstanding.
  - id: teaching-planning-and-communication-08
    type: judge
    topic: 有效沟通
    yearTag: 2026
    stem: 带飞时说“高度低了半米，轻推油门”，比说“注意状态”更有助于初学者修正。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 具体的用语指出了偏差和动作，学员能立即执行。抽象的提醒看似简洁，却要学员自己去猜哪里出了问题。
    en:
      stem: For a beginner in flight, "Half a metre low, add a little throttle" is more useful than "Watch it".
      options:
        - 'True'
        - 'False'
      explanation: Concrete words name the error and the action, so the student can act at once. An abstract warning is short but leaves the student guessing.
  - id: teaching-planning-and-communication-09
    type: multi
    topic: 有效沟通
    yearTag: 2026
    stem: 学员讲述自己的困难时，教员的哪些做法属于有效倾听？
    options:
      - 猜到大意就打断并给出答案
      - 边听边构思如何反驳
      - 复述要点以核对理解
      - 听完之后再作判断
    answer: [2, 3]
    explanation: 有效倾听要求先理解再回应，并用复述来核对。急于反驳或抢先作答看似高效，却常常答非所问。
    en:
      stem: A student is describing a difficulty. Which of these are effective listening?
      options:
        - Interrupting with the answer once the gist is clear
        - Preparing a rebuttal while listening
        - Restating the main points to check them
        - Hearing it all before judging
      explanation: Effective listening understands before it responds and checks by restating. Rebutting or jumping in seems efficient but often answers the wrong problem.
  - id: teaching-planning-and-communication-10
    type: single
    topic: 教具
    yearTag: 2026
    stem: 要帮助初学者理解机头朝向改变后横滚方向的变化，最合适的教具是（　）。
    options:
      - 可手持转动的无人机模型
      - 标有各通道名称的摇杆挂图
      - 机载第一视角的飞行录像
    answer: [0]
    explanation: 难点在于机体与操控员之间的方位关系，转动模型可以直接看到对头时左右为何相反。摇杆挂图不体现机头朝向，第一视角下左右始终与机体一致，恰好看不到这种变化。
    en:
      stem: Which aid best helps a beginner to see how roll direction changes as the nose turns?
      options:
        - A hand-held model drone that can be turned
        - A wall chart of the sticks with each channel named
        - First-person footage from the aircraft
      explanation: The difficulty is the orientation of the aircraft relative to the pilot, and turning a model shows why left and right swap nose-in. A stick chart shows no heading, and in first-person footage left and right never swap.
  - id: teaching-planning-and-communication-11
    type: judge
    topic: 教具
    yearTag: 2026
    stem: 把讲稿全文放在幻灯片上并逐字朗读，比只呈现要点和示意图更有利于理解。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 大段文字与讲话争夺注意，反而增加负担。教具应简明并突出重点，用来支持讲解，而不是代替讲解。
    en:
      stem: Putting the full script on slides and reading it out aids understanding more than showing key points and diagrams.
      options:
        - 'True'
        - 'False'
      explanation: Dense text competes with speech for attention and adds load. An aid should be simple and support the explanation, not replace it.
