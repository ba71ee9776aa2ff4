id: law-licence
chapter: law
order: 30
title:
  zh: 操控员执照与等级
  en: The pilot licence and its ratings
summary:
  zh: 小型、中型、大型须持民航局执照；执照6年有效，每24个日历月定期检查。
  en: Small, medium and large drones need a CAAC licence, valid for 6 years with a check every 24 calendar months.
source:
  zh: 《无人驾驶航空器飞行管理暂行条例》第16、17条；CCAR-92 第92.51、92.61、92.63、92.81条
  en: Interim Regulation on Unmanned Aircraft Flight, art. 16, 17; CCAR-92, §92.51, 92.61, 92.63, 92.81
body:
  zh: |
    操控**小型、中型、大型**无人机须取得民航局颁发的操控员执照，微型、轻型不需要。超视距和教员是加在执照上的**等级**；同等级的中型执照可以飞小型。

    申请人须有完全民事行为能力，经培训并考核合格，无影响操控的病史和吸毒记录，**近5年**未因危害国家安全、公共安全等故意犯罪受刑事处罚。

    - 执照有效期6年，期满30个工作日前申请更新；过期须重考理论和实践。
    - 行使权利前24个日历月内应完成定期检查。
    - 无民事行为能力人只能飞微型，限制民事行为能力人最多飞轻型，这两种情形都要有人现场指导。
    - 轻型进入管制空域，须有完全民事行为能力并经理论培训合格。

    **易错**：协会合格证不能代替执照，“机长”也不再是等级名称。
  en: |
    **Small, medium and large** drones need a CAAC pilot licence; micro and light do not. BVLOS and instructor are **ratings** added to it. A medium licence also covers small aircraft of the same rating.

    An applicant needs full civil capacity, training and exam passes, no relevant illness or drug record, and no punishment in the **past 5 years** for listed deliberate crimes.

    - The licence lasts 6 years. Apply to renew 30 working days before expiry; once it lapses, both exams are retaken.
    - A periodic check is needed within the preceding 24 calendar months.
    - A person without civil capacity may fly micro only, and one with limited capacity up to light; both cases need supervision on site.
    - Flying a light drone in controlled airspace takes full capacity and a theory training certificate.

    **Trap**: an association certificate is not a licence, and "pilot in command" is no longer a level.
numbers:
  - label:
      zh: 执照有效期
      en: Licence validity
    value:
      zh: 6年
      en: 6 years
  - label:
      zh: 定期检查
      en: Periodic check
    value:
      zh: 24个日历月
      en: 24 calendar months
  - label:
      zh: 申请更新执照
      en: Applying to renew
    value:
      zh: 期满30个工作日前
      en: 30 working days before expiry
questions:
  - id: law-licence-01
    type: single
    topic: 执照与等级
    yearTag: 2026
    stem: 除常规农用作业外，必须取得操控员执照才能操控的是（　）。
    options:
      - 仅中型和大型
      - 小型、中型和大型
      - 轻型、小型、中型和大型
    answer: [1]
    explanation: 执照要求从小型开始，微型和轻型无需执照。“中型和大型”是需要适航许可的范围，不要与执照混淆。
    source: 《无人驾驶航空器飞行管理暂行条例》第16、17条
    en:
      stem: Routine farm work aside, which drones may be flown only with a pilot licence?
      options:
        - Medium and large only
        - Small, medium and large
        - Light, small, medium and large
      explanation: The licence requirement starts at small; micro and light need none. Medium and large is the range that needs airworthiness approval.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 16, 17
  - id: law-licence-03
    type: single
    topic: 执照与等级
    yearTag: 2026
    stem: 按CCAR-92，操控员执照的有效期为（　）。
    options:
      - 6年
      - 3年
      - 2年
    answer: [0]
    explanation: 执照有效期为6年。24个日历月是定期检查的周期，36个日历月是教员等级的期限，都不是执照本身的有效期。
    source: CCAR-92 第92.61条
    en:
      stem: How long is a pilot licence valid under CCAR-92?
      options:
        - 6 years
        - 3 years
        - 2 years
      explanation: The licence lasts 6 years. The periodic check runs on 24 calendar months and the instructor rating on 36, but neither is the life of the licence.
      source: CCAR-92, §92.61
  - id: law-licence-04
    type: single
    topic: 执照与合格证
    yearTag: 2026
    stem: 执照申请人应在多长时间内没有因危害公共安全等故意犯罪受到刑事处罚的记录？
    options:
      - 近5年
      - 近10年
      - 近3年
    answer: [0]
    explanation: 现行条件是近5年，针对危害国家安全、公共安全，侵犯人身权利或扰乱公共秩序的故意犯罪。“3年”是旧题库的答案。
    source: 《无人驾驶航空器飞行管理暂行条例》第16条
    en:
      stem: For what period must an applicant be free of criminal punishment for deliberate crimes such as endangering public security?
      options:
        - The past 5 years
        - The past 10 years
        - The past 3 years
      explanation: The period is now 5 years, for deliberate crimes against state security, public security, personal rights or public order. Three years is the outdated answer.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 16
  - id: law-licence-05
    type: multi
    topic: 执照与合格证
    yearTag: 2026
    stem: 下列哪些是《暂行条例》规定的执照申请条件？
    options:
      - 具有高中以上学历
      - 名下有已登记的无人机
      - 具备完全民事行为能力
      - 无吸毒行为记录
    answer: [2, 3]
    explanation: 条例要求完全民事行为能力、培训考核合格、无相关病史和吸毒记录、无特定犯罪记录。条例没有学历条件，也不要求申请人拥有无人机。
    source: 《无人驾驶航空器飞行管理暂行条例》第16条
    en:
      stem: Which of these does the Interim Regulation require of a licence applicant?
      options:
        - Senior secondary education
        - A drone registered in their name
        - Full civil capacity
        - No record of drug abuse
      explanation: The Regulation requires full capacity, training and exams, and no relevant illness, drug or criminal record. It sets no level of schooling and does not require owning a drone.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 16
  - id: law-licence-06
    type: single
    topic: 执照与等级
    yearTag: 2026
    stem: 操控员未按时申请更新，执照已经过期。要恢复执照权利，应当（　）。
    options:
      - 补做一次定期检查
      - 补交近两年的飞行记录
      - 重新通过理论考试和实践考试
    answer: [2]
    explanation: 更新应在期满30个工作日前申请，过期后须重新通过两项考试。定期检查和飞行记录用于保持有效执照的权利，不能使过期执照恢复。
    source: CCAR-92 第92.63、92.65条
    en:
      stem: A pilot missed renewal and the licence has expired. What is needed to regain its privileges?
      options:
        - Completing one overdue periodic check
        - Submitting the last two years' flight log
        - Passing the theory and practical exams again
      explanation: Renewal is due 30 working days before expiry, and a lapsed licence means both exams again. Checks and logs keep a valid licence current but cannot revive an expired one.
      source: CCAR-92, §92.63, 92.65
  - id: law-licence-07
    type: single
    topic: 执照与等级
    yearTag: 2026
    stem: 小型无人机执照持有人行使执照权利，应在此前多长时间内通过定期检查或完成认可的替代项目？
    options:
      - 12个日历月
      - 36个日历月
      - 24个日历月
    answer: [2]
    explanation: 定期检查的周期是24个日历月，可由认可的飞行经历、实践考试或熟练检查代替。12个日历月是大型无人机等熟练检查的周期。
    source: CCAR-92 第92.81条
    en:
      stem: To use a small-drone licence, how recently must the holder have passed a periodic check or an accepted substitute?
      options:
        - Within 12 calendar months
        - Within 36 calendar months
        - Within 24 calendar months
      explanation: The periodic check runs on 24 calendar months, and accepted experience, a practical exam or a proficiency check can replace it. Twelve months is the proficiency check interval, for large aircraft for example.
      source: CCAR-92, §92.81
  - id: law-licence-08
    type: single
    topic: 执照与等级
    yearTag: 2026
    stem: 持中型多旋翼执照、没有其他等级的操控员，可以实施的飞行是（　）。
    options:
      - 视距内操控小型多旋翼
      - 视距内操控中型无人直升机
      - 超视距操控小型多旋翼
    answer: [0]
    explanation: 中型执照向下覆盖相同类别、级别等级的小型无人机。超视距须另加超视距等级，直升机则是另一个级别等级。
    source: CCAR-92 第92.95条
    en:
      stem: Which flight may the holder of a medium multirotor licence with no other rating make?
      options:
        - A small multirotor within visual line of sight
        - A medium helicopter within visual line of sight
        - A small multirotor beyond visual line of sight
      explanation: A medium licence covers small aircraft of the same category and class. BVLOS needs its own rating, and helicopter is a different class rating.
      source: CCAR-92, §92.95
  - id: law-licence-09
    type: single
    topic: 执照与等级
    yearTag: 2027
    isScenario: true
    stem: 12岁的小明是限制民事行为能力人，想在适飞空域飞家里的轻型无人机。合规的安排是（　）。
    options:
      - 由持有执照的父亲通过视频通话远程指导
      - 带上父母的书面同意书独自飞行
      - 由熟悉操作和规定的父亲现场指导
    answer: [2]
    explanation: 限制民事行为能力人飞轻型，须由掌握操作方法和管理制度的完全民事行为能力人现场指导。指导者不必持照，但必须在现场，书面同意也不能代替。
    source: 《无人驾驶航空器飞行管理暂行条例》第17条
    en:
      stem: Ming, aged 12, has limited civil capacity and wants to fly the family's light drone in flyable airspace. Which arrangement is lawful?
      options:
        - His father, who holds a pilot licence, supervises by video call
        - He flies alone with his parents' written consent
        - His father, who knows the drone and rules, supervises on site
      explanation: A person with limited capacity may fly a light drone only under on-site guidance from a competent person with full capacity. That person needs no licence but must be present; written consent is no substitute.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 17
  - id: law-licence-10
    type: single
    topic: 执照与等级
    yearTag: 2026
    stem: 成年人经批准在管制空域内操控轻型无人机，本人至少应具备（　）。
    options:
      - 安全操控理论培训合格证明
      - 生产厂家颁发的操作证书
      - 带超视距等级的小型操控员执照
    answer: [0]
    explanation: 轻型进入管制空域，操控者须有完全民事行为能力并经理论培训合格。轻型不因进入管制空域就需要执照，厂家操作证书是农用作业的要求。
    source: 《无人驾驶航空器飞行管理暂行条例》第17条；CCAR-92 第92.51条
    en:
      stem: An adult has approval to fly a light drone in controlled airspace. What is the least qualification needed?
      options:
        - A safe-operation theory training certificate
        - An operating certificate from the maker
        - A small-drone pilot licence with a BVLOS rating
      explanation: In controlled airspace a light drone's pilot needs full capacity and the theory certificate. No licence becomes necessary, and the maker's certificate is for farm work.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 17; CCAR-92, §92.51
  - id: law-licence-11
    type: judge
    topic: 执照与合格证
    yearTag: 2026
    stem: 现行操控员执照由低到高分为“驾驶员”“机长”“教员”三个等级。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 这是旧合格证的叫法。现行执照统称操控员执照，可加注超视距等级和教员等级；机长是运行中的岗位，不是执照等级。
    source: CCAR-92 第92.53条
    en:
      stem: Today's pilot licence has three levels, named "pilot", "pilot in command" and "instructor".
      options:
        - 'True'
        - 'False'
      explanation: Those names belong to the old certificates. Today's licence can carry BVLOS and instructor ratings, while pilot in command is a crew role.
      source: CCAR-92, §92.53
  - id: law-licence-12
    type: judge
    topic: 执照与等级
    yearTag: 2026
    stem: 在同一类别等级内增加级别等级，例如由多旋翼增加直升机，无需再次参加理论考试。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 多旋翼和直升机同属旋翼飞行器类别，增加级别不必重考理论。免去的只是理论考试，相应的训练和实践考试仍要完成。
    source: CCAR-92 第92.93条
    en:
      stem: Adding a class rating within the same category, such as helicopter to multirotor, needs no further theory exam.
      options:
        - 'True'
        - 'False'
      explanation: Multirotor and helicopter are both in the rotorcraft category, so the theory is not retaken. The training and practical exam for the new class are still required.
      source: CCAR-92, §92.93
