id: law-training-and-exams
chapter: law
order: 40
title:
  zh: 训练、考试与飞行经历
  en: Training, exams and logged experience
summary:
  zh: 训练须经教员签字；理论成绩24个日历月有效，理论补考等28天，实践补考等14天。
  en: Training is signed off by an instructor; a theory pass lasts 24 calendar months, and retakes wait 28 days for theory and 14 for practical.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》第2.2.5、3.1、3.2.5条；CCAR-92 第92.55、92.69、92.93条
  en: Licence Exam Measures, §2.2.5, 3.1, 3.2.5; CCAR-92, §92.55, 92.69, 92.93
body:
  zh: |
    取证顺序：**训练并由教员签字、理论考试、实践考试、申请执照**。

    | 事项 | 时限 |
    |---|---|
    | 理论成绩有效 | 24个日历月 |
    | 理论补考 | 间隔28个日历日 |
    | 实践补考 | 间隔14个日历日 |
    | 实践考前准备飞行 | 申请前60天内 |
    | 实践各科目 | 首科通过起60个日历日 |

    补考前须接受补充训练并取得教员签字。学员能独立操纵，不等于可以无照作业。申请人作弊，1年内不得申请。

    飞行经历如实填写，非飞行经历时间不得填入；机长以外操控员的经历须签字证明或电子确认。

    教员须持超视距等级并通过教学法理论考试，等级有效至颁发月份之后第36个日历月结束。

    **易错**：28天是理论，14天是实践，不要记反。
  en: |
    The order is **training signed off by an instructor, theory exam, practical exam, licence application**.

    | Item | Limit |
    |---|---|
    | Theory pass | 24 calendar months |
    | Theory retake | after 28 calendar days |
    | Practical retake | after 14 calendar days |
    | Preparation flying | in the 60 days before applying |
    | All practical subjects | 60 calendar days from the first pass |

    A retake needs extra training and an instructor's signature. Being able to fly unaided does not permit unlicensed work. An applicant who cheats is barred for 1 year.

    Log only real flight experience. Time logged by anyone but the pilot in command needs a signature or electronic confirmation.

    An instructor holds the BVLOS rating and passes teaching theory. The rating ends with the 36th calendar month after the month of issue.

    **Trap**: 28 days is for theory and 14 for the practical.
numbers:
  - label:
      zh: 理论成绩有效期
      en: Life of a theory pass
    value:
      zh: 24个日历月
      en: 24 calendar months
  - label:
      zh: 补考间隔：理论／实践
      en: 'Retake wait: theory / practical'
    value:
      zh: 28／14个日历日
      en: 28 / 14 calendar days
  - label:
      zh: 完成实践考试全部科目
      en: Finishing all practical subjects
    value:
      zh: 60个日历日内
      en: within 60 calendar days
  - label:
      zh: 教员等级有效期
      en: Instructor rating validity
    value:
      zh: 36个日历月
      en: 36 calendar months
questions:
  - id: law-training-and-exams-01
    type: single
    topic: 训练时间与要求
    yearTag: 2026
    stem: 申请实践考试时，理论考试的合格成绩应当是在此前（　）内取得的。
    options:
      - 24个日历月
      - 12个日历月
      - 60个日历日
    answer: [0]
    explanation: 理论成绩的有效期为24个日历月，逾期要重考。60个日历日是完成实践考试全部科目的期限。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》第3.1条
    en:
      stem: When applying for the practical exam, how recent must the theory pass be?
      options:
        - Within 24 calendar months
        - Within 12 calendar months
        - Within 60 calendar days
      explanation: A theory pass lasts 24 calendar months and must then be retaken. Sixty days is the limit for finishing all the practical subjects.
      source: Licence Exam Measures, §3.1
  - id: law-training-and-exams-02
    type: single
    topic: 训练时间与要求
    yearTag: 2026
    stem: 考试不合格后，再次参加考试至少要间隔（　）。
    options:
      - 理论7个日历日，实践7个日历日
      - 理论14个日历日，实践28个日历日
      - 理论28个日历日，实践14个日历日
    answer: [2]
    explanation: 理论不合格或缺考须等28个日历日，实践为14个日历日。理论的等待期更长，两个数字容易记反。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》第2.2.5、3.2.5条
    en:
      stem: What is the minimum wait before retaking a failed exam?
      options:
        - Theory 7 calendar days, practical 7
        - Theory 14 calendar days, practical 28
        - Theory 28 calendar days, practical 14
      explanation: A failed or missed theory exam means a 28-day wait, and a practical one 14 days. The theory wait is the longer, and the two are easily swapped.
      source: Licence Exam Measures, §2.2.5, 3.2.5
  - id: law-training-and-exams-03
    type: single
    topic: 训练时间与要求
    yearTag: 2027
    isScenario: true
    stem: 小林通过实践考试的综合问答后出差，75天后才回来考飞行科目，理论成绩仍在有效期内。他应当（　）。
    options:
      - 只考尚未通过的飞行科目
      - 从理论考试开始全部重新参加
      - 重考实践考试的全部科目
    answer: [2]
    explanation: 实践考试各科目须在首个科目通过后60个日历日内完成，75天已超期，综合问答成绩不再保留。理论成绩另按24个日历月计算，不受影响。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》第3.2.5条
    en:
      stem: Lin passes the practical exam's comprehensive Q&A, then returns 75 days later for the flight test. His theory pass is still valid. What must he do?
      options:
        - Take only the outstanding flight test
        - Start again from the licence theory examination
        - Retake every subject of the practical exam
      explanation: All practical subjects must be finished within 60 calendar days of the first pass, so after 75 the Q&A result is lost. The theory pass runs separately for 24 calendar months.
      source: Licence Exam Measures, §3.2.5
  - id: law-training-and-exams-04
    type: single
    topic: 训练时间与要求
    yearTag: 2026
    stem: 申请补考时，除满足间隔时间外，还应当（　）。
    options:
      - 接受补充训练并由教员签字
      - 重新完成全部课程的训练学时
      - 取得原考试员的书面同意
    answer: [0]
    explanation: 补考前要针对不足接受补充训练，并由教员签字证明。办法不要求重修全部课程，也不需要原考试员同意。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》第2.1、3.1条
    en:
      stem: Besides waiting the set interval, what does a retake require?
      options:
        - Extra training signed off by an instructor
        - Repeating all the hours of the training course
        - Written consent from the first examiner
      explanation: The candidate takes extra training on the weak areas and an instructor signs for it. Neither repeating the whole course nor the examiner's consent is required.
      source: Licence Exam Measures, §2.1, 3.1
  - id: law-training-and-exams-05
    type: judge
    topic: 训练时间与要求
    yearTag: 2026
    stem: 为实践考试所做的准备飞行训练，应当在申请考试前60天内完成。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 办法要求申请前60天内接受过考前准备训练，以保证技能处于近期状态。很久以前完成的训练不能代替这项要求。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》第3.1条
    en:
      stem: Preparation flying for the practical exam must be done within the 60 days before applying.
      options:
        - 'True'
        - 'False'
      explanation: The Measures require preparation flying in the 60 days before applying, so that skills are recent. Training finished long ago does not meet this condition.
      source: Licence Exam Measures, §3.1
  - id: law-training-and-exams-06
    type: single
    topic: 单飞条件
    yearTag: 2027
    isScenario: true
    stem: 学员小高已通过理论考试，训练中也能独立完成全部科目。朋友请他独自用小型无人机在适飞空域拍摄工地，他应当（　）。
    options:
      - 带上理论考试成绩单即可前往
      - 婉言谢绝，取得操控员执照后再承接
      - 不收取报酬即可前往
    answer: [1]
    explanation: 在训练之外操控小型无人机必须持有执照，能单独飞完科目和通过理论考试都不等于取得执照。是否收费、是否在适飞空域都不改变这一要求。
    source: 《无人驾驶航空器飞行管理暂行条例》第16条；CCAR-92 第92.51条
    en:
      stem: Gao, a student, has passed the theory exam and flies every exercise unaided. A friend asks him to film a building site alone with a small drone in flyable airspace. What should he do?
      options:
        - Go, taking his theory result slip with him
        - Decline until he holds the licence
        - Go, provided that he is not paid
      explanation: Outside training, a small drone needs a licence, and neither solo ability nor a theory pass amounts to one. Payment and the kind of airspace make no difference.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 16; CCAR-92, §92.51
  - id: law-training-and-exams-07
    type: single
    topic: 飞行与起降时间定义
    yearTag: 2026
    stem: 某学员当天听课90分钟，装机检查20分钟，操控飞行两次各15分钟，观摩他人飞行40分钟。可记入飞行经历的时间是（　）。
    options:
      - 50分钟
      - 30分钟
      - 70分钟
    answer: [1]
    explanation: 非飞行经历时间不得填入飞行经历记录，只有本人操控的2×15＝30分钟可以记入。加上装机检查得50分钟、加上观摩得70分钟，都属于多记。
    source: CCAR-92 第92.69条
    en:
      stem: A student spends 90 minutes in class, 20 assembling and checking, flies twice for 15 minutes and watches others for 40. How much may be logged as flight experience?
      options:
        - 50 minutes
        - 30 minutes
        - 70 minutes
      explanation: Only flying counts, so the entry is 2 × 15 = 30 minutes. Adding assembly gives 50 and adding observation gives 70, and both overstate the log.
      source: CCAR-92, §92.69
  - id: law-training-and-exams-08
    type: judge
    topic: 教员资格与记录
    yearTag: 2026
    stem: 机长以外的操控员，其飞行经历时间需要签字证明或者电子确认。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: CCAR-92要求机长以外所有操控员的飞行经历时间有签字证明或电子确认。仅凭本人填写不够，局方检查时还应出示记录。
    source: CCAR-92 第92.69条
    en:
      stem: Flight experience logged by a pilot other than the pilot in command needs a signature or electronic confirmation.
      options:
        - 'True'
        - 'False'
      explanation: CCAR-92 requires confirmation for every pilot except the pilot in command. The pilot's own entry is not enough, and the log must be shown on inspection.
      source: CCAR-92, §92.69
  - id: law-training-and-exams-09
    type: single
    topic: 教员资格与记录
    yearTag: 2026
    stem: 小型多旋翼执照持有人申请增加教员等级，应先具备（　）。
    options:
      - 相应的超视距等级
      - 相应的中型无人机执照
      - 两个以上的类别等级
    answer: [0]
    explanation: 教员等级以超视距等级为前提，还要通过教学法理论考试和相应实践考试。不必先升为中型，也不要求会飞多个类别。
    source: CCAR-92 第92.93条
    en:
      stem: What must the holder of a small multirotor licence have before adding an instructor rating?
      options:
        - The matching BVLOS rating
        - The matching medium licence
        - Two or more category ratings
      explanation: The instructor rating builds on BVLOS, plus teaching theory and a practical exam. Neither a medium licence nor a second category is needed.
      source: CCAR-92, §92.93
  - id: law-training-and-exams-10
    type: single
    topic: 教员资格与记录
    yearTag: 2026
    stem: 2026年3月10日颁发的教员等级，在执照持续有效的前提下，有效期至（　）。
    options:
      - 2032年3月10日
      - 2028年3月31日
      - 2029年3月31日
    answer: [2]
    explanation: 教员等级在颁发月份之后第36个日历月结束时期满，即2029年3月底。2032年是误按执照的6年计算，2028年是误按24个日历月计算。
    source: CCAR-92 第92.61条
    en:
      stem: An instructor rating is issued on 10 March 2026. If the licence stays valid, when does the rating end?
      options:
        - 10 March 2032
        - 31 March 2028
        - 31 March 2029
      explanation: The rating ends with the 36th calendar month after the month of issue, the end of March 2029. The 2032 date uses the licence's 6 years, and 2028 uses 24 months.
      source: CCAR-92, §92.61
  - id: law-training-and-exams-11
    type: single
    topic: 执照与合格证
    yearTag: 2026
    stem: 尚未取得执照的申请人在理论考试中偷拍并传播试题，其后果是（　）。
    options:
      - 成绩作废，28天后可正常补考
      - 1年内不得申请执照和考试
      - 3年内不得申请执照和考试
    answer: [1]
    explanation: 复制、传播试题属于考试禁止行为，申请人1年内不得申请。3年适用于已持照的人，其执照还会被撤销；28天只是普通不合格的补考间隔。
    source: CCAR-92 第92.99、92.1015条
    en:
      stem: An applicant with no licence photographs theory exam questions and passes them on. What follows?
      options:
        - A void result, with a normal retake after 28 days
        - A 1-year bar on licence and exam applications
        - A 3-year bar on licence and exam applications
      explanation: Copying or passing on questions is banned and bars an applicant for 1 year. Three years applies to a licence holder, who also loses the licence; 28 days follows an ordinary fail.
      source: CCAR-92, §92.99, 92.1015
