id: teaching-assessment
chapter: teaching
order: 60
levels: [instructor]
title:
  zh: 讲评、测验与教员职责
  en: Critique, testing and the instructor's duties
summary:
  zh: 讲评要客观、具体、有建设性；信度是测得稳，效度是测得对；教员对签字和示范负责。
  en: A critique is objective, specific and constructive; reliability is consistency and validity is relevance; instructors answer for their signatures and example.
body:
  zh: |
    **讲评**应及时、客观、具体，既肯定优点，也给出改法；先让学员自评，再抓主要问题。训练中用于改进的是**形成性评价**，结业时判定是否合格的是**总结性评价**。执照训练对照固定标准，不按名次。

    | 指标 | 含义 |
    |---|---|
    | 信度 | 多次或多人测量结果一致 |
    | 效度 | 测到了想测的能力 |
    | 区分度 | 能分出掌握程度的高低 |

    **选择题**一题一个考点，答案唯一；干扰项来自常见错误，长度和形式与答案相当。

    **教员**以身作则，不懂不装懂，只为真实完成并达到标准的训练签字。

    **易错**：信度高不代表效度高，测得稳也可能测错了东西。
  en: |
    A **critique** is prompt, objective and specific, naming strengths and remedies. Let the student self-assess first, then take the main faults. **Formative assessment** guides training, and **summative assessment** decides the result. Licence training is judged against a fixed standard, not by rank.

    | Quality | Meaning |
    |---|---|
    | Reliability | Results agree across occasions and markers |
    | Validity | It measures the intended ability |
    | Discrimination | It separates strong from weak |

    A **choice question** tests one point and has one key. Its distractors come from common errors and match the key in length and form.

    An **instructor** sets the example, admits what they do not know, and signs only for training really done to standard.

    **Trap**: high reliability does not mean high validity; a test can measure the wrong thing consistently.
questions:
  - id: teaching-assessment-01
    type: single
    topic: 讲评与评价
    yearTag: 2026
    stem: 下列哪句讲评最有建设性？
    options:
      - “右圈又飞偏了，这已经是第三次了。”
      - “右圈外偏一米，下次入弯早一点压杆。”
      - “整体感觉还差一些，回去多下功夫，好好练练。”
    answer: [1]
    explanation: 有建设性的讲评既指出具体偏差，又给出改进办法。只指出错误或笼统地要求多练，学员仍不知道该怎样改。
    en:
      stem: Which comment is the most constructive?
      options:
        - '"You ran wide on the right again; that is three times now."'
        - '"You ran a metre wide on the right; start the turn earlier next time."'
        - '"It is not quite there yet overall; go away, work hard and practise more."'
      explanation: A constructive comment names the error and the remedy. Pointing out the fault alone, or just urging practice, does not tell the student what to change.
  - id: teaching-assessment-02
    type: single
    topic: 讲评与评价
    yearTag: 2026
    stem: 飞行后先请学员评价自己的表现，主要好处是（　）。
    options:
      - 培养其自己发现和分析偏差的能力
      - 使不同学员的成绩更便于横向比较
      - 缩短讲评时间，多安排飞行
    answer: [0]
    explanation: 自评让学员练习发现偏差、分析原因，这正是日后独立飞行所需的能力。它通常更费时间，而且各人尺度不同，不能用来比较成绩。
    en:
      stem: What is the main benefit of asking students to assess their own flight first?
      options:
        - It builds their ability to spot and analyse their own errors
        - It makes the marks of different students easier to compare
        - It shortens the debrief, leaving more time to fly
      explanation: Self-assessment trains students to notice and explain their own errors, which they must do once they fly alone. It usually takes longer, and each student applies a different standard, so it does not help to compare marks.
  - id: teaching-assessment-03
    type: single
    topic: 讲评与评价
    yearTag: 2026
    stem: 教员每次课后做小测，用结果调整下一课，而不计入结业成绩。这属于（　）。
    options:
      - 形成性评价
      - 选拔性评价
      - 总结性评价
    answer: [0]
    explanation: 在教学过程中进行、用于改进教与学的是形成性评价。总结性评价在课程或阶段结束时判定是否达标。
    en:
      stem: An instructor gives a short test after each lesson to adjust the next one, without counting it towards the final result. What is this?
      options:
        - Formative assessment
        - Selective assessment
        - Summative assessment
      explanation: Assessment during teaching, used to improve it, is formative. Summative assessment comes at the end and decides whether the standard is met.
  - id: teaching-assessment-04
    type: single
    topic: 讲评与评价
    yearTag: 2026
    stem: 教员因为某学员礼貌勤快，就把他超差的动作也评为合格。这违背了评价的（　）。
    options:
      - 及时性
      - 条理性
      - 客观性
    answer: [2]
    explanation: 评价应依据实际表现和既定标准，不受个人好恶影响。由整体好印象推及具体成绩是晕轮效应，与讲评早晚、有无条理无关。
    en:
      stem: An instructor passes an out-of-tolerance manoeuvre because the student is polite and keen. Which quality of assessment is lost?
      options:
        - Timeliness
        - Structure
        - Objectivity
      explanation: Assessment rests on performance and the standard, not on liking. Letting a good impression colour a mark is the halo effect, and has nothing to do with timing or order.
  - id: teaching-assessment-05
    type: single
    topic: 信度与效度
    yearTag: 2026
    stem: 三名教员给同一段飞行录像打分，分别是60分、78分和92分。这直接说明评分的（　）。
    options:
      - 难度高
      - 信度低
      - 区分度高
    answer: [1]
    explanation: 同一表现得到差别很大的分数，说明结果不一致，即信度低，应统一评分细则。区分度指分出不同学员的水平，而这里只有一名学员。
    en:
      stem: Three instructors mark the same flight video 60, 78 and 92. What does this directly show about the marking?
      options:
        - Its difficulty is high
        - Its reliability is low
        - Its discrimination is high
      explanation: One performance getting very different marks is inconsistency, or low reliability. Discrimination separates different students, and here there is only one.
  - id: teaching-assessment-06
    type: single
    topic: 信度与效度
    yearTag: 2026
    stem: 某机构只用笔试判定学员的悬停技能，多次测验的分数都很稳定。这种测验（　）。
    options:
      - 信度和效度都较高
      - 效度较高，但信度低
      - 信度较高，但效度低
    answer: [2]
    explanation: 分数稳定说明信度较高，但笔试测不到实际操纵，效度低。结果一致并不能证明测到了想测的能力。
    en:
      stem: A school judges hovering skill by a written test alone, and scores are very stable between sittings. What is true of the test?
      options:
        - It is both reliable and valid
        - It is valid but not reliable
        - It is reliable but not valid
      explanation: Stable scores show reliability, but a written test does not measure handling. Consistency does not prove that the right thing is measured.
  - id: teaching-assessment-07
    type: multi
    topic: 试题编制
    yearTag: 2026
    stem: 编写单项选择题时，哪些做法是恰当的？
    options:
      - 每题围绕一个明确的考点
      - 用双重否定来提高题目难度
      - 把正确项写得明显更长、更周全
      - 用学员的常见错误作干扰项
    answer: [0, 3]
    explanation: 考点单一、干扰项可信，才能测出真实的掌握程度。答案明显更长会给出暗示，双重否定考的则是文字游戏。
    en:
      stem: Which are good practice when writing a single-answer question?
      options:
        - Testing one clear point in each question
        - Using double negatives to make it harder
        - Making the key clearly longer and fuller
        - Using common student errors as distractors
      explanation: One point and plausible distractors reveal real knowledge. A longer key gives itself away, and double negatives test only word puzzles.
  - id: teaching-assessment-08
    type: single
    topic: 试题编制
    yearTag: 2026
    stem: 某题高分组有30%答对，低分组却有70%答对。教员首先应当（　）。
    options:
      - 提高该题分值以拉开差距
      - 检查答案是否有误或题意是否含糊
      - 保留该题，因为两组差距大、区分度高
    answer: [1]
    explanation: 掌握得好的学员反而答错，区分度为30%－70%＝－40%，通常说明题目本身有问题。两组差距虽大，方向却是反的。
    en:
      stem: On one question 30% of the top scorers are right but 70% of the bottom scorers are. What should the instructor do first?
      options:
        - Give it more marks to spread the scores
        - Check for a wrong key or for ambiguous wording
        - Keep it, as the wide gap shows that it discriminates well
      explanation: Strong students fail it, giving a discrimination of 30% − 70% = −40%, which usually points to a faulty item. The gap is large but runs the wrong way.
  - id: teaching-assessment-09
    type: single
    topic: 教员职业素养
    yearTag: 2027
    isScenario: true
    stem: 学员已约好考试，但还有一个科目没有训练，请教员先在记录上签字、考后再补。教员应当（　）。
    options:
      - 拒绝，完成训练并达标后再签
      - 请没有带过他的教员代签
      - 签字，同时让学员写下补训保证
    answer: [0]
    explanation: 签字证明训练已经真实完成，教员要对其负责。事后补训的保证不能使记录变得真实，请人代签同样是弄虚作假。
    en:
      stem: A student has booked the exam with one subject still untrained, and asks the instructor to sign now and teach it afterwards. What should the instructor do?
      options:
        - Decline, and sign once it is trained to standard
        - Ask an instructor who has not taught him to sign
        - Sign, against a written promise to train later
      explanation: A signature certifies training that has really been done. A promise does not make the record true, and another person's signature is just as false.
  - id: teaching-assessment-10
    type: single
    topic: 教员职业素养
    yearTag: 2026
    stem: 学员问到一条教员拿不准的新规定。恰当的做法是（　）。
    options:
      - 以本校题库的答案为准作答
      - 请资深同事凭经验当场作答
      - 坦言不确定，查证原文后答复
    answer: [2]
    explanation: 坦言不确定并查证规章原文，既保证内容准确，也示范了严谨的态度。题库和同事的经验都可能停留在旧规定上，不能代替原文。
    en:
      stem: A student asks about a new rule of which the instructor is unsure. What is the proper response?
      options:
        - Give the answer that the school question bank has
        - Have a senior colleague answer from experience on the spot
        - Admit the doubt, check the text and then reply
      explanation: Admitting doubt and checking the text of the rule keeps the teaching accurate and models good practice. A question bank or the memory of a colleague may still reflect the old rule.
  - id: teaching-assessment-11
    type: judge
    topic: 教员职业素养
    yearTag: 2026
    stem: 教员已在课堂上强调过检查单，自己示范时省略飞行前检查，不会影响学员的安全习惯。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 学员更容易模仿教员的实际做法，而不是口头要求。言行不一会让他们认为熟练之后就可以省略检查。
    en:
      stem: An instructor who has stressed checklists in class can skip the pre-flight check when demonstrating without affecting students' habits.
      options:
        - 'True'
        - 'False'
      explanation: Students copy what an instructor does more than what is said. The mismatch teaches them that checks are only for beginners.
  - id: teaching-assessment-12
    type: judge
    topic: 讲评与评价
    yearTag: 2026
    stem: 判定学员能否结业，应对照事先规定的完成标准，而不是看他在班里的名次。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 执照训练采用标准参照评价，要回答的是学员能否安全地完成任务。名次只反映相对位置，全班第一也可能尚未达标。
    en:
      stem: Whether a student completes the course is judged against standards set in advance, not by rank in the class.
      options:
        - 'True'
        - 'False'
      explanation: 'Licence training is criterion-referenced: it asks whether the student can do the task safely. Rank is only relative, and the best in a class may still be below standard.'
