id: teaching-learning-process
chapter: teaching
order: 10
levels: [instructor]
title:
  zh: 学习定律、水平与领悟
  en: Laws of learning, levels and insight
summary:
  zh: 六条学习定律说明怎样学得牢；学习由机械记忆逐级走向理解、应用和关联。
  en: Six laws explain what makes learning last; it rises from rote through understanding and application to correlation.
figureId: teaching-learning-levels
body:
  zh: |
    学习是**经验引起的行为改变**。给感觉赋予意义是**知觉**，把多个知觉联成整体是**领悟**；威胁和恐惧会使知觉范围变窄。

    | 定律 | 含义 |
    |---|---|
    | 准备律 | 有意愿、有基础才学得好 |
    | 练习律 | 正确的重复使学习巩固 |
    | 效果律 | 满意的体验使学习加强 |
    | 首因律 | 最先学到的最难改 |
    | 强度律 | 生动真实的经历印象深 |
    | 近因律 | 最近学的记得最清楚 |

    四个水平由低到高：**机械记忆**（会背）、**理解**（会解释）、**应用**（会做）、**关联**（能把不同知识联系起来解决新问题）。

    **易错**：首因律讲“第一次就教对”，近因律讲“课末小结、考前复习”。
  en: |
    Learning is **a change in behaviour that results from experience**. **Perception** gives meaning to sensations, and **insight** groups perceptions into a whole. Threat and fear narrow perception.

    | Law | Meaning |
    |---|---|
    | Readiness | People learn when willing and prepared |
    | Exercise | Correct repetition strengthens learning |
    | Effect | Satisfaction strengthens learning |
    | Primacy | What is learnt first is hardest to change |
    | Intensity | Vivid, real experience teaches more |
    | Recency | What was learnt last is recalled best |

    The four levels are **rote** (recite it), **understanding** (explain it), **application** (do it) and **correlation** (link it with other learning to solve new problems).

    **Trap**: primacy says "teach it right the first time"; recency says "summarise and revise".
questions:
  - id: teaching-learning-process-01
    type: single
    topic: 学习定律
    yearTag: 2026
    stem: 学员自学时养成了弹杆的习惯，入校后反复纠正仍会复发。这最能说明（　）。
    options:
      - 近因律
      - 准备律
      - 首因律
    answer: [2]
    explanation: 最先学到的做法印象最牢，改错比新学更难，所以第一次就要教对。若是近因律起主导作用，最近纠正过的动作应当占上风。
    en:
      stem: A self-taught student first learnt to flick the sticks, and the habit returns despite repeated correction. Which law does this best show?
      options:
        - Recency
        - Readiness
        - Primacy
      explanation: What is learnt first sticks, which is why it must be taught correctly at the start. If recency dominated, the recent correction would win.
  - id: teaching-learning-process-02
    type: single
    topic: 学习定律
    yearTag: 2026
    stem: 教员把任务难度调到学员努力后能够完成，让每次训练都带来成功的满足感。这主要运用了（　）。
    options:
      - 强度律
      - 效果律
      - 练习律
    answer: [1]
    explanation: 伴随满意体验的学习会加强，伴随挫败的学习会削弱，这是效果律。强度律强调经历是否生动真实，而不是是否愉快。
    en:
      stem: An instructor sets tasks that effort can achieve, so that each session brings the satisfaction of success. Which law is this?
      options:
        - Intensity
        - Effect
        - Exercise
      explanation: Learning tied to satisfaction is strengthened and learning tied to defeat is weakened. Intensity concerns how vivid an experience is, not how pleasant.
  - id: teaching-learning-process-03
    type: single
    topic: 学习定律
    yearTag: 2026
    stem: 下列哪种做法最能体现强度律？
    options:
      - 每天重复练习同一个动作
      - 在逼真的模拟中让学员亲历动力失效
      - 在每次下课之前把本课的要点再归纳一遍
    answer: [1]
    explanation: 生动、真实的经历比平淡的讲述留下更深的印象。课末归纳运用的是近因律，每天重复运用的是练习律，“强度”不是指练习量大。
    en:
      stem: Which practice best reflects the law of intensity?
      options:
        - Repeating the same manoeuvre every day
        - Letting the student live through a realistic simulated power failure
        - Going over the lesson's main points once more just before the class ends
      explanation: A vivid, realistic experience teaches more than a flat account. A closing summary uses recency and daily repetition uses exercise; intensity does not mean quantity.
  - id: teaching-learning-process-04
    type: single
    topic: 学习定律
    yearTag: 2026
    stem: 学员不明白为什么要练姿态模式，毫无学习意愿。按准备律，教员应先（　）。
    options:
      - 说明它在卫星定位丢失时的用处
      - 把该科目调到课末练习
      - 增加该科目的练习次数直到他习惯为止
    answer: [0]
    explanation: 学员有明确的目的和意愿时才学得好，应先让他看到学习的价值。没有意愿时加大练习量，多半只是应付。
    en:
      stem: A student sees no reason to practise attitude mode and has no wish to. By the law of readiness, what comes first?
      options:
        - Explaining its value when satellite positioning is lost
        - Moving the exercise to the end of the lesson
        - Adding repetitions of the exercise until it becomes a habit
      explanation: People learn best with a clear purpose, so the student must first see the value. More repetitions without willingness are merely endured.
  - id: teaching-learning-process-05
    type: judge
    topic: 学习定律
    yearTag: 2026
    stem: 按照练习律，学员在没有反馈的情况下大量重复一个错误动作，错误会逐渐自行消失。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 重复巩固的是被重复的行为，错误动作同样会被练牢。练习必须有目标并得到及时纠正。
    en:
      stem: By the law of exercise, a faulty movement repeated many times without feedback will gradually correct itself.
      options:
        - 'True'
        - 'False'
      explanation: Repetition strengthens whatever is repeated, faults included. Practice needs a goal and prompt correction.
  - id: teaching-learning-process-06
    type: single
    topic: 学习水平
    yearTag: 2026
    stem: 学员能一字不差地背出失控返航的步骤，却说不出每一步的理由。他处于哪个学习水平？
    options:
      - 机械记忆
      - 应用
      - 理解
    answer: [0]
    explanation: 能复述而不能解释，只是机械记忆。达到理解水平应能说明为什么，达到应用水平应能实际完成。
    en:
      stem: A student recites the lost-link procedure word for word but cannot give a reason for any step. What level of learning is this?
      options:
        - Rote learning
        - Application
        - Understanding
      explanation: Repeating without explaining is rote. Understanding would supply the reasons, and application would mean carrying it out.
  - id: teaching-learning-process-07
    type: single
    topic: 学习水平
    yearTag: 2026
    stem: 下列哪种表现说明学员达到了关联水平？
    options:
      - 在训练场按教过的方法熟练而准确地完成水平8字
      - 用自己的话解释逆风为何费电
      - 综合风、电量和地形知识调整陌生任务的航线
    answer: [2]
    explanation: 关联是把不同的知识技能联系起来解决新问题，是最高水平。按教过的方法完成动作属于应用，能解释原因属于理解。
    en:
      stem: Which shows that a student has reached the level of correlation?
      options:
        - Flying the figure of eight skilfully and accurately on the field, just as taught
        - Explaining in their own words why a headwind costs charge
        - Combining wind, battery and terrain knowledge to replan an unfamiliar job
      explanation: Correlation, the highest level, links separate learning to solve a new problem. Performing as taught is application, and explaining is understanding.
  - id: teaching-learning-process-08
    type: single
    topic: 知觉与领悟
    yearTag: 2026
    stem: 学员忽然明白：机体倾斜、高度下降和需要补油门原来是同一件事的几个方面。这种现象称为（　）。
    options:
      - 领悟
      - 感觉
      - 模仿
    answer: [0]
    explanation: 把分散的知觉组织成有意义的整体就是领悟。感觉只是接收到单个刺激，模仿则不需要明白其中的联系。
    en:
      stem: A student suddenly sees that tilt, height loss and the need for more throttle are parts of one thing. What is this called?
      options:
        - Insight
        - Sensation
        - Imitation
      explanation: Insight groups separate perceptions into a meaningful whole. Sensation merely receives a stimulus, and imitation needs no grasp of the links.
  - id: teaching-learning-process-09
    type: single
    topic: 知觉与领悟
    yearTag: 2026
    stem: 教员以“再飞偏就退训”相威胁，对学员的知觉最可能产生什么影响？
    options:
      - 范围扩大，察觉更多的偏差
      - 保持不变，只是动作加快
      - 范围变窄，漏掉其他信息
    answer: [2]
    explanation: 受到威胁时，注意会集中到威胁本身，高度、电量等信息容易被漏掉。恐吓看似使人专心，实际上妨碍知觉和学习。
    en:
      stem: An instructor threatens, "Drift again and you are off the course." What is the likeliest effect on the student's perception?
      options:
        - It widens, and more errors are noticed
        - It is unchanged, but movements speed up
        - It narrows, and other cues are missed
      explanation: Under threat, attention fixes on the threat and cues such as height and charge are missed. Fear looks like concentration but hinders learning.
  - id: teaching-learning-process-10
    type: single
    topic: 知觉与领悟
    yearTag: 2026
    stem: 两名学员都听到了蜂鸣声，只有一人意识到这是低电量告警。两人的差别在于（　）。
    options:
      - 听觉器官对高频声音是否足够灵敏
      - 操纵动作是否已经熟练
      - 是否凭经验给感觉赋予了意义
    answer: [2]
    explanation: 两人都有感觉，但只有赋予意义之后才形成知觉。既然都听到了，差别就不在听力，教员应帮助学员认识各种线索的含义。
    en:
      stem: Two students hear the same beep, but only one recognises a low-battery warning. Where do they differ?
      options:
        - In how sensitive their hearing is to high-pitched sounds
        - In how practised their stick movements are
        - In whether experience gave the sensation a meaning
      explanation: Both had the sensation, but perception arises only when it is given meaning. Hearing is not the issue, so the instructor should teach what each cue means.
  - id: teaching-learning-process-11
    type: judge
    topic: 学习水平
    yearTag: 2026
    stem: 判断学习是否发生，应看学员的行为是否因经验而改变，而不是看教员是否讲完了内容。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 学习的结果体现在学员的认识、操作或态度上。“讲过了”只说明教的活动已完成，不能证明学会了。
    en:
      stem: Learning is judged by whether experience has changed the student's behaviour, not by whether the instructor has covered the material.
      options:
        - 'True'
        - 'False'
      explanation: Learning shows in what the student knows, does or values. Having covered a topic proves only that it was taught.
