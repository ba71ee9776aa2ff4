id: teaching-human-behaviour
chapter: teaching
order: 30
levels: [instructor]
title:
  zh: 动机、防御机制与焦虑
  en: Motivation, defence mechanisms and anxiety
summary:
  zh: 先满足基本需要，多用正面激励；识别防御机制，分清正常与异常的应激反应。
  en: Meet basic needs first and motivate positively; recognise defence mechanisms and tell normal stress reactions from abnormal ones.
figureId: teaching-needs-hierarchy
body:
  zh: |
    需要由低到高是**生理、安全、归属、尊重、自我实现**。又渴又怕的学员学不进去。兴趣是内部动机，奖惩是外部动机；具体、可达的近期目标最能维持动力。

    | 防御机制 | 表现 |
    |---|---|
    | 否认 | 不承认事实 |
    | 投射 | 把自己的过失推给别人 |
    | 合理化 | 找看似有理的借口 |
    | 补偿 | 用强项掩盖弱项 |
    | 转移 | 向无关的人发火 |
    | 逃避 | 借故缺课、做白日梦 |

    适度紧张有利于发挥，过度焦虑使动作僵硬。应循序渐进，先讲清风险和对策。无故大笑、情绪剧变等是**异常反应**，应停飞并寻求评估。

    **易错**：防御机制多是无意识的，不宜当作品德问题当众揭穿。
  en: |
    Needs rise from **physiological** through **safety, belonging and esteem** to **self-actualisation**. A thirsty or frightened student cannot learn. Interest is intrinsic motivation and reward is extrinsic; specific, reachable goals sustain effort best.

    | Mechanism | Sign |
    |---|---|
    | Denial | Rejects the facts |
    | Projection | Blames others for own faults |
    | Rationalisation | Finds a plausible excuse |
    | Compensation | Hides a weakness behind a strength |
    | Displacement | Vents anger on a bystander |
    | Flight | Misses lessons or daydreams |

    Moderate arousal helps, but strong anxiety stiffens control. Build up gradually and explain risks and remedies first. Inappropriate laughter or violent mood swings are **abnormal reactions**: stop flying and seek an assessment.

    **Trap**: defence mechanisms are mostly unconscious, not moral failings to expose in public.
questions:
  - id: teaching-human-behaviour-01
    type: single
    topic: 动机与需要
    yearTag: 2027
    isScenario: true
    stem: 盛夏外场，学员又渴又饿，注意力明显涣散。按需要层次理论，教员应先（　）。
    options:
      - 安排饮食和休息
      - 当众表扬以增强自尊
      - 描绘取证后的职业前景
    answer: [0]
    explanation: 生理需要是最基础的一层，未满足时很难专心学习。表扬和前景针对更高层的需要，此时起不了多大作用。
    en:
      stem: On a hot airfield a student is hungry, thirsty and losing focus. By the hierarchy of needs, what should the instructor do first?
      options:
        - Arrange water, food and a rest
        - Give public praise to raise self-esteem
        - Describe the career that a licence opens
      explanation: Physiological needs are the base, and little is learnt until they are met. Praise and prospects address higher needs and do little at this point.
  - id: teaching-human-behaviour-02
    type: single
    topic: 动机与需要
    yearTag: 2026
    stem: 插班学员总被晾在一边，教员为他安排了固定的练习小组。这主要满足他的（　）。
    options:
      - 自我实现需要
      - 归属需要
      - 安全需要
    answer: [1]
    explanation: 被群体接纳、与人交往属于归属需要。安全需要指免受危险和威胁，自我实现指充分发挥潜能。
    en:
      stem: A late joiner is always left out, so the instructor places him in a regular practice group. Which need does this mainly meet?
      options:
        - Self-actualisation
        - Belonging
        - Safety
      explanation: Being accepted by a group is the need to belong. Safety is freedom from danger, and self-actualisation is fulfilling one's potential.
  - id: teaching-human-behaviour-03
    type: single
    topic: 动机与需要
    yearTag: 2026
    stem: 下列哪名学员的学习动力属于内部动机？
    options:
      - 为获得单位设立的取证奖金而主动加练
      - 因担心被批评而主动加练
      - 因喜欢钻研操纵技巧而主动加练
    answer: [2]
    explanation: 内部动机来自对活动本身的兴趣和满足。奖金和批评都是外部因素，即使表现同样主动，也属于外部动机。
    en:
      stem: Which student is intrinsically motivated?
      options:
        - One who practises extra to earn the bonus that the firm pays for a licence
        - One who practises extra for fear of criticism
        - One who practises extra for the pleasure of mastering control
      explanation: Intrinsic motivation comes from interest in the activity itself. A bonus and criticism are external, however willing the student appears.
  - id: teaching-human-behaviour-04
    type: single
    topic: 动机与需要
    yearTag: 2026
    stem: 学员觉得取证遥遥无期，劲头下降。最有助于恢复动力的是（　）。
    options:
      - 经常拿他与最优秀的学员比较以激发斗志
      - 反复强调补考要多花的费用
      - 设定可达到的阶段目标并展示进步
    answer: [2]
    explanation: 近期目标和看得见的进步使努力得到回报，是正面激励。强调损失或与尖子比较会增加压力，对已经气馁的学员往往适得其反。
    en:
      stem: A student feels that the licence is far off and is losing heart. What best restores motivation?
      options:
        - Comparing the student often with the best in the class to stir ambition
        - Stressing again and again what a retake costs
        - Setting reachable interim goals and showing the progress made
      explanation: Near goals and visible progress reward effort. Stressing losses or comparing with the best adds pressure and tends to backfire on a discouraged student.
  - id: teaching-human-behaviour-05
    type: single
    topic: 防御机制
    yearTag: 2026
    stem: 学员因自己打错杆而超差，却坚持说“都是教员教得不好”。这种把过失归于他人的防御机制是（　）。
    options:
      - 投射
      - 逃避
      - 补偿
    answer: [0]
    explanation: 把自己的缺点或过失推到别人身上是投射。补偿是用长处掩盖短处，逃避是从令人受挫的情境中退出。
    en:
      stem: A student moves the wrong stick but insists, "It is all the instructor's bad teaching." Which mechanism puts one's own fault on another person?
      options:
        - Projection
        - Flight
        - Compensation
      explanation: Projection assigns one's own shortcomings to someone else. Compensation hides a weakness behind a strength, and flight withdraws from the situation.
  - id: teaching-human-behaviour-06
    type: single
    topic: 防御机制
    yearTag: 2026
    stem: 下列哪句话最能体现“合理化”？
    options:
      - “我根本没有飞出边界。”
      - “没考过也好，多练一个月基础更牢。”
      - “我头疼，今天的考核不去了。”
    answer: [1]
    explanation: 合理化是承认结果，却用看似有理的说法使它容易接受。不承认已发生的事实是否认，借故不参加是逃避。
    en:
      stem: Which remark best shows rationalisation?
      options:
        - '"I never went outside the boundary at all."'
        - '"Failing is for the best; another month will firm up my basics."'
        - '"I have a headache, so I will skip today''s test."'
      explanation: Rationalisation accepts the outcome but makes it palatable with a plausible story. Rejecting the fact is denial, and finding a reason to stay away is flight.
  - id: teaching-human-behaviour-07
    type: single
    topic: 防御机制
    yearTag: 2026
    stem: 学员8字飞不好，便总是展示自己擅长的装机，以此掩盖弱项。这属于（　）。
    options:
      - 否认
      - 补偿
      - 转移
    answer: [1]
    explanation: 突出某方面的长处来掩盖另一方面的不足是补偿。心理学中的转移是把情绪发泄到较安全的对象上，不是指转移话题。
    en:
      stem: A student who flies the figure of eight badly keeps showing off his skill at assembly to cover it. What is this?
      options:
        - Denial
        - Compensation
        - Displacement
      explanation: Compensation stresses a strength to mask a weakness. Displacement means venting emotion on a safer target, not changing the subject.
  - id: teaching-human-behaviour-08
    type: judge
    topic: 防御机制
    yearTag: 2026
    stem: 防御机制是学员有意编造的谎言，教员应当众揭穿，使其正视问题。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 防御机制多是无意识地保护自尊，当众揭穿会加重威胁感。应私下依据事实沟通，帮助学员解决背后的挫折。
    en:
      stem: Defence mechanisms are deliberate lies, which the instructor should expose in front of the class.
      options:
        - 'True'
        - 'False'
      explanation: They are mostly unconscious ways of protecting self-esteem, and exposure adds to the threat. Talk privately, use the facts and address the frustration behind them.
  - id: teaching-human-behaviour-09
    type: single
    topic: 焦虑与应激
    yearTag: 2027
    figureId: teaching-arousal-curve
    stem: 如图，某学员训练时的状态位于R点。要提高其表现，教员应当（　）。
    options:
      - 增加限时要求，促使其兴奋
      - 维持当前压力，增加练习量
      - 降低压力，帮助其放松
    answer: [2]
    explanation: R点紧张程度过高，表现已经下降，应减压使其回到Q点附近。增加挑战适用于P点那种过于松懈的状态。
    en:
      stem: In the figure, a student in training is at point R. What should the instructor do to improve performance?
      options:
        - Add a time limit to stir the student up
        - Keep the pressure and add more practice
        - Ease the pressure and help the student to relax
      explanation: At R arousal is too high and performance has fallen, so easing off moves the student towards Q. Extra challenge suits the under-aroused state at P.
  - id: teaching-human-behaviour-10
    type: single
    topic: 焦虑与应激
    yearTag: 2026
    stem: 学员因害怕摔机而不敢切入姿态模式。较好的教法是（　）。
    options:
      - 趁其不备切换模式，让他在实际飞行中尽快适应
      - 告诉他不会有风险，不必多想
      - 讲清接管保护措施，从短时间体验练起
    answer: [2]
    explanation: 正视担忧、说明对策并逐步增加难度，能建立真实的信心。突然切换会加深恐惧，否认风险则会损害信任。
    en:
      stem: A student is afraid of crashing and dare not select attitude mode. What is the better way to teach it?
      options:
        - Switch modes without warning so that they adapt quickly in real flight
        - Say that there is no risk and not to think about it
        - Explain how you will take over, then begin with short spells
      explanation: Acknowledging the fear, explaining the safeguard and building up slowly gives real confidence. A surprise deepens the fear, and denying the risk costs trust.
  - id: teaching-human-behaviour-11
    type: multi
    topic: 焦虑与应激
    yearTag: 2026
    stem: 模拟特情时，哪些表现属于对应激的异常反应？
    options:
      - 无缘由地对周围的人暴怒
      - 心跳加快，但能按程序处置
      - 注意力集中，反应比平时迅速
      - 不合时宜地大笑或唱歌
    answer: [0, 3]
    explanation: 与情境不相称的情绪和行为是异常反应，教员应中止训练并进一步了解。心跳加快、注意集中是身体动员起来应对压力的正常表现。
    en:
      stem: In a simulated emergency, which are abnormal reactions to stress?
      options:
        - Raging at bystanders for no reason
        - A faster pulse while following the procedure
        - Sharper focus and quicker responses than usual
        - Laughing or singing inappropriately
      explanation: Emotion and behaviour that do not fit the situation are abnormal and call for a pause and a closer look. A fast pulse and sharp focus are the body's normal response.
  - id: teaching-human-behaviour-12
    type: judge
    topic: 焦虑与应激
    yearTag: 2026
    stem: 学员出现双手僵住、对口令没有反应的情况时，教员应先接管无人机，落地后再分析原因。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 学员此时已无法处理更多信息，首要任务是保证飞行安全。继续大声提示只会加重负荷，延误接管。
    en:
      stem: If a student freezes on the sticks and stops responding, the instructor should take control first and discuss the cause after landing.
      options:
        - 'True'
        - 'False'
      explanation: The student can take in nothing more, and the safety of the flight comes first. Louder prompts only add load and delay the takeover.
