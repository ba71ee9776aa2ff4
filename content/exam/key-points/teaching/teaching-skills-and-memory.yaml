id: teaching-skills-and-memory
chapter: teaching
order: 20
levels: [instructor]
title:
  zh: 技能形成、迁移与记忆
  en: Skills, transfer and memory
summary:
  zh: 高原期是技能学习的正常阶段；旧技能可促进也可干扰新技能；及时、分散的复习最抗遗忘。
  en: A plateau is normal; old skills can help or hinder new ones; early, spaced review best resists forgetting.
body:
  zh: |
    技能经过**认知、联结、自动化**三个阶段。练习初期进步快，随后可能暂时停滞，这是**高原现象**。教员应说明它是正常的，查找原因、变换方法，而不是一味加量。

    **迁移**：已有技能促进新学习是正迁移，干扰新学习是负迁移。模拟器与真机的手型、程序越一致，越有利于正迁移。

    记忆分为**感觉登记、短时记忆、长时记忆**。短时记忆容量小、保持短，飞行中一次只提示一两点。

    遗忘**先快后慢**，常见原因有长期不用而消退、相似内容相互干扰、不愉快经历被压抑。理解意义、主动回忆和分散练习都有助于保持。

    **易错**：高原期不等于能力到顶；有经验也不总是好事。
  en: |
    A skill passes through **cognitive, associative and automatic** stages. Early progress is fast and may then stall on a **plateau**. Explain that this is normal, look for the cause and vary the method instead of just adding hours.

    **Transfer** is positive when an old skill helps a new one and negative when it hinders. The closer a simulator's stick mode and procedures are to the real aircraft's, the better the transfer.

    Memory has a **sensory register, short-term memory and long-term memory**. Short-term memory is small and brief, so give only one or two prompts at a time in flight.

    Forgetting is **fast at first, then slower**. Its causes include disuse, interference and repression. Meaning, active recall and spaced practice all aid retention.

    **Trap**: a plateau is not the limit of ability, and experience does not always help.
questions:
  - id: teaching-skills-and-memory-01
    type: single
    topic: 高原现象
    yearTag: 2027
    figureId: teaching-practice-curve
    stem: 图示为某学员的练习曲线。表现为高原现象的是哪一段？
    options:
      - 第②段
      - 第③段
      - 第①段
    answer: [0]
    explanation: 第②段练习次数在增加，成绩却几乎不变，之后又继续上升，这就是高原现象。“高原”指暂时停滞，不是指成绩最高的第③段。
    en:
      stem: The figure shows a student's practice curve. Which part is the learning plateau?
      options:
        - Part ②
        - Part ③
        - Part ①
      explanation: In part ② practice continues but performance stays level before rising again. A plateau is a pause in progress, not the highest stretch of the curve.
  - id: teaching-skills-and-memory-02
    type: single
    topic: 高原现象
    yearTag: 2027
    isScenario: true
    stem: 学员前两周进步很快，最近四天认真练习8字却毫无起色，开始怀疑自己。教员最好（　）。
    options:
      - 放宽合格标准以示鼓励
      - 保持原有方法，把每天的练习时间加倍
      - 说明停滞是正常的，并调整练习方法
    answer: [2]
    explanation: 这是典型的高原期，解释原因能保护信心，变换方法有助于突破。单纯加量容易带来疲劳和厌倦，降低标准则掩盖了问题。
    en:
      stem: After two weeks of fast progress, a student's figure of eight has not improved in four days of honest work, and doubt is setting in. What is best?
      options:
        - Relax the pass standard as encouragement
        - Keep to the same method and double the daily time spent on the exercise
        - Explain that a plateau is normal and vary the practice method
      explanation: 'This is a typical plateau: explaining it protects confidence and a new method helps to end it. More of the same brings fatigue, and a lower standard hides the problem.'
  - id: teaching-skills-and-memory-03
    type: single
    topic: 学习迁移
    yearTag: 2026
    stem: 下列哪种情况属于负迁移？
    options:
      - 惯用日本手的学员改用美国手后常推错杆
      - 原本熟练的学员停训两个月后动作明显变得生疏
      - 学员连飞数小时后反应变慢
    answer: [0]
    explanation: 负迁移是已有技能干扰新技能的学习，旧手型的习惯正是如此。停训后生疏是遗忘，连续飞行后变慢是疲劳。
    en:
      stem: Which is a case of negative transfer?
      options:
        - A Mode 1 pilot keeps moving the wrong stick after changing to Mode 2
        - A once fluent student is noticeably rusty after two months away from training
        - A student slows down after hours of flying
      explanation: Negative transfer is an old skill interfering with a new one, as the old stick mode does. Rustiness is forgetting, and slowing down is fatigue.
  - id: teaching-skills-and-memory-04
    type: single
    topic: 学习迁移
    yearTag: 2026
    stem: 要使模拟器训练更好地迁移到真机，最重要的是（　）。
    options:
      - 经常更换操纵方式以保持新鲜感
      - 场景画面尽量丰富而且美观
      - 手型、视角和操作程序都与真机一致
    answer: [2]
    explanation: 两种情境的关键要素越相同，正迁移越明显。画面美观不是关键要素，频繁更换操纵方式反而会造成干扰。
    en:
      stem: What matters most for simulator training to transfer to the real aircraft?
      options:
        - Changing the control layout often for variety
        - Making the scenery and graphics as rich and attractive as possible
        - Matching the real stick mode, viewpoint and procedures
      explanation: Transfer grows with the key elements that two situations share. Scenery is not one of them, and changing the controls creates interference.
  - id: teaching-skills-and-memory-05
    type: judge
    topic: 学习迁移
    yearTag: 2026
    stem: 先练好各个朝向的悬停，再学习慢速自旋，是利用正迁移安排教学顺序。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 自旋中的每一刻都要用到相应朝向的修正技能，已有技能会促进新技能。跳过基础直接练自旋，看似省时，实际更慢。
    en:
      stem: Teaching the hover in each orientation before the slow pirouette uses positive transfer.
      options:
        - 'True'
        - 'False'
      explanation: Every moment of a pirouette uses the corrections for one orientation, so the earlier skill helps. Skipping it seems quicker but takes longer.
  - id: teaching-skills-and-memory-06
    type: single
    topic: 记忆与遗忘
    yearTag: 2026
    stem: 带飞时教员一口气提出八条修正意见，学员只记住两条。主要原因是（　）。
    options:
      - 长时记忆的容量已满
      - 短时记忆的容量很有限
      - 学员进入了高原期
    answer: [1]
    explanation: 新信息先在容量很小的短时记忆中加工，而操纵本身已占去大部分。长时记忆几乎没有容量限制，教员应一次只提一两点。
    en:
      stem: In flight an instructor gives eight corrections in one breath, and the student retains two. What is the main reason?
      options:
        - Long-term memory has no capacity left for them
        - Short-term memory has a limited capacity
        - The student has reached a plateau
      explanation: New information passes through a small short-term store, much of it already taken by flying. Long-term memory does not fill up, so give one or two points at a time.
  - id: teaching-skills-and-memory-07
    type: single
    topic: 记忆与遗忘
    yearTag: 2026
    stem: 根据遗忘的一般规律，新课之后的复习应当（　）。
    options:
      - 先放一段时间，之后逐渐加密
      - 尽早开始，先密后疏
      - 留到考试前一天集中进行
    answer: [1]
    explanation: 遗忘先快后慢，刚学完时丢失最多，所以复习要先密后疏。等到快忘光再复习，几乎等于重学。
    en:
      stem: Given the usual course of forgetting, how should review follow a new lesson?
      options:
        - Wait a while, then review more and more often
        - Start soon, then lengthen the intervals gradually
        - Be saved for one session before the exam
      explanation: Forgetting is fastest just after learning, so reviews start close together and then spread out. Waiting until most is gone amounts to relearning.
  - id: teaching-skills-and-memory-08
    type: single
    topic: 记忆与遗忘
    yearTag: 2026
    stem: 学员连续学习两种机型相似的应急程序后，把前一种的步骤记混了。这种遗忘主要源于（　）。
    options:
      - 消退
      - 压抑
      - 干扰
    answer: [2]
    explanation: 内容相似、时间相近的材料容易相互干扰，应对比讲清差别。消退由长期不用引起，压抑则与不愉快的经历有关。
    en:
      stem: After learning two similar emergency procedures back to back, a student muddles the first. What mainly causes this forgetting?
      options:
        - Disuse
        - Repression
        - Interference
      explanation: Similar material learnt close together interferes, so the differences should be contrasted. Disuse takes a long gap, and repression involves unpleasant experience.
  - id: teaching-skills-and-memory-09
    type: multi
    topic: 记忆与遗忘
    yearTag: 2026
    stem: 哪些做法有助于学员长期保持所学内容？
    options:
      - 让学员合上书主动回忆
      - 把听、看和动手结合起来
      - 讲清道理，与已有知识建立联系
      - 把全部练习集中在一天内完成
    answer: [0, 1, 2]
    explanation: 有意义的联系、主动回忆和多种感官参与都能加深记忆。集中突击当天看似有效，长期保持却不如分散练习。
    en:
      stem: Which practices help students to retain what they learn?
      options:
        - Having students recall with the book closed
        - Combining listening, watching and doing
        - Explaining the reasons and linking them to prior knowledge
        - Packing all the practice into a single day
      explanation: Meaningful links, active recall and several senses all deepen memory. Cramming looks effective on the day but is retained less well than spaced practice.
  - id: teaching-skills-and-memory-10
    type: single
    topic: 技能形成
    yearTag: 2026
    stem: 哪种表现说明学员的悬停技能已进入自动化阶段？
    options:
      - 全神贯注时能保持不超差
      - 稳定悬停的同时能报告电量和周围情况
      - 每次打杆之前都能完整地默念一遍操作口诀
    answer: [1]
    explanation: 自动化的标志是动作只占用很少的注意，能够兼顾其他任务。默念口诀是认知阶段的特点，须全神贯注才能完成则还在联结阶段。
    en:
      stem: Which shows that a student's hover has reached the automatic stage?
      options:
        - Staying within limits when fully concentrating
        - Holding a steady hover while reporting charge and surroundings
        - Silently reciting the whole rule without a slip before every stick input
      explanation: An automatic skill takes little attention and leaves room for other tasks. Reciting rules marks the cognitive stage, and needing full concentration the associative one.
  - id: teaching-skills-and-memory-11
    type: judge
    topic: 技能形成
    yearTag: 2026
    stem: 初学者练到疲劳、错误明显增多时，继续延长本次练习最有利于巩固技能。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 疲劳后继续练习，收益下降，还会把错误动作练成习惯。初学阶段宜短时多次，中间安排休息和讲评。
    en:
      stem: When a beginner is tired and making more errors, extending the session is the best way to consolidate the skill.
      options:
        - 'True'
        - 'False'
      explanation: Practice when tired yields little and can fix errors as habits. Beginners do better with short sessions separated by rest and feedback.
