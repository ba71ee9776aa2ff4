id: licence-path
order: 10
figureId: guide-licence-path
title:
  zh: 从报名到拿证
  en: From sign-up to licence
summary:
  zh: 先训练，再考理论，最后考实践。把几个期限记进日历，成绩就不会过期。
  en: Train, pass the theory, then the practical. Put the deadlines in your calendar so that no pass runs out.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》第2.2、2.3、3.1至3.3条；CCAR-92 第92.55、92.59、92.61、92.63、92.81、92.93条
  en: Licence Exam Measures, §2.2, 2.3, 3.1 to 3.3; CCAR-92, §92.55, 92.59, 92.61, 92.63, 92.81, 92.93
tolerances:
  - levels: [vlos]
    label:
      zh: 理论考试
      en: Theory paper
    value:
      zh: 100题，120分钟，70分
      en: 100 questions, 120 min, pass 70
  - levels: [bvlos]
    label:
      zh: 理论考试
      en: Theory paper
    value:
      zh: 100题，120分钟，80分
      en: 100 questions, 120 min, pass 80
  - levels: [instructor]
    label:
      zh: 理论考试
      en: Theory paper
    value:
      zh: 40题，60分钟，80分
      en: 40 questions, 60 min, pass 80
  - label:
      zh: 报名
      en: Entry
    value:
      zh: 提前5个日历日
      en: 5 days ahead
  - label:
      zh: 理论成绩有效期
      en: Theory pass lasts
    value:
      zh: 24个日历月
      en: 24 calendar months
  - label:
      zh: 完成全部实践科目
      en: All practical subjects
    value:
      zh: 首科通过起60日内
      en: 60 days from the first pass
  - label:
      zh: 理论补考间隔
      en: Theory retake
    value:
      zh: 28个日历日
      en: After 28 days
  - label:
      zh: 实践补考间隔
      en: Practical retake
    value:
      zh: 14个日历日
      en: After 14 days
steps:
  - levels: [vlos, bvlos]
    title:
      zh: 选对执照
      en: Choose the licence
    body:
      zh: 先想清楚以后飞什么：微型、轻型不要执照，小型及以上才要；中型执照覆盖同等级的小型。巡检、测绘这类要飞出视线的工作，需要超视距等级。
      en: Start from what you will fly. Micro and light drones need no licence; small and above do, and a medium licence covers small aircraft of the same rating. Work beyond your sight, such as line inspection or mapping, needs BVLOS.
  - levels: [instructor]
    title:
      zh: 先持有超视距等级
      en: Hold BVLOS first
    body:
      zh: 教员等级加在执照上，前提是已有超视距等级。报名前请训练机构核对你的飞行经历记录。
      en: The instructor rating is added to a licence that already has BVLOS. Have the school check your logged experience before you enrol.
  - title:
      zh: 核对条件
      en: Check that you qualify
    body:
      zh: 须有完全民事行为能力，没有影响操控的疾病史和吸毒记录，近5年没有因危害国家安全、公共安全、侵犯人身权利或扰乱公共秩序的故意犯罪受过刑事处罚。
      en: You need full civil capacity, no illness that affects control and no drug record. In the past 5 years you must not have been punished for a deliberate crime against state or public security, personal rights or public order.
  - title:
      zh: 选机构，完成训练
      en: Pick a school and train
    body:
      zh: 交钱前去场地看一次，问清三件事：每天真正上手飞多久，几个人共用一架机，补考和炸机怎么收费。每次训练都记录，结束时请教员签字。
      en: "Visit the field before you pay, and ask three things: how long you really fly each day, how many students share an aircraft, and who pays for retakes and crashes. Log every session and get your instructor's sign-off."
  - title:
      zh: 通过理论考试
      en: Pass the theory
    body:
      zh: 自己或由机构在UOM平台报名。模考连续三次高出及格线10分再约考，因为没考过或缺考都要等28天。当天带身份证件，提前30分钟到场。
      en: 'Enter on the UOM platform, yourself or through the school. Book when three mocks in a row are 10 points above the pass mark: a fail or a no-show costs 28 days. Arrive 30 minutes early with your ID.'
  - levels: [vlos]
    title:
      zh: 通过实践考试
      en: Pass the practical
    body:
      zh: 先考综合问答，再考飞行。申请前60天内要有考前准备飞行，所以别在理论和实践之间停练。
      en: The comprehensive Q&A comes first, then the flight. You must have flown in preparation within the 60 days before applying, so keep flying between the two exams.
  - levels: [bvlos]
    title:
      zh: 通过实践考试
      en: Pass the practical
    body:
      zh: 依次考综合问答、飞行和地面站。申请前60天内要有考前准备飞行。补考一次要等14天，60天的期限里机会并不多。
      en: The order is comprehensive Q&A, flight, ground station. You must have flown in preparation within the 60 days before applying. Each retake waits 14 days, so the 60-day window holds only a few.
  - levels: [instructor]
    title:
      zh: 通过实践考试
      en: Pass the practical
    body:
      zh: 先考飞行，再与考试员面对面口试。申请前60天内要有考前准备飞行；练的时候边飞边讲，两科一起准备。
      en: The flight comes first, then a face-to-face oral. You must have flown in preparation within the 60 days before applying. Talk through each manoeuvre as you fly it and you prepare for both.
  - title:
      zh: 申请执照
      en: Apply for the licence
    body:
      zh: 考试全部通过后提交申请。材料不全会在5个工作日内通知，受理后20个工作日内作出决定。执照颁发之前不能按持照人身份作业。
      en: Apply once everything is passed. You hear about missing papers within 5 working days and get a decision within 20. Until the licence is issued you cannot work as its holder.
  - title:
      zh: 保持有效
      en: Keep it valid
    body:
      zh: 执照有效期6年，每24个日历月要满足定期检查要求，到期前至少30个工作日申请更新。教员等级单独计时，到颁发月份之后第36个日历月结束。
      en: The licence lasts 6 years, with a periodic check every 24 calendar months. Apply to renew at least 30 working days before expiry. An instructor rating ends with the 36th calendar month after the month of issue.
failures:
  - fault:
      zh: 背的是旧题库
      en: Learning from an old bank
    correction:
      zh: 重量分类、空域和申请时限在2024年都变了。考前看一遍“新旧对照”。
      en: Weight classes, airspace and application deadlines all changed in 2024. Read "What changed" before the exam.
  - fault:
      zh: 过了一科就停练
      en: Stopping after the first subject
    correction:
      zh: 首科通过后60个日历日内没考完，实践各科都要重来。通过当天就约下一科。
      en: If the practical is not finished within 60 days of the first pass, it starts again. Book the next subject on the day you pass.
  - fault:
      zh: 补考只等日子
      en: Only waiting for a retake
    correction:
      zh: 补考还需要补充训练和教员签字。拿着失败原因去练，而不是从头再飞一遍。
      en: A retake also needs extra training and an instructor's signature. Work on the reason you failed instead of repeating everything.
checklist:
  - id: rating-chosen
    text:
      zh: 已确定机型、重量类别和等级
      en: I have chosen my aircraft, weight class and level
  - id: uom-account
    text:
      zh: 已注册UOM账号，身份信息无误
      en: My UOM account is set up and my details are right
  - id: training-signed
    text:
      zh: 训练记录完整，教员已签字
      en: My training is logged and signed off
  - id: theory-passed
    text:
      zh: 理论考试已通过
      en: I have passed the theory
  - id: practical-passed
    text:
      zh: 实践各科已通过
      en: I have passed every practical subject
  - id: licence-applied
    text:
      zh: 已提交申请
      en: I have sent my application
