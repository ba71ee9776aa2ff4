id: law-flight-application
chapter: law
order: 80
title:
  zh: 飞行申请与报告时限
  en: Applying to fly and reporting
summary:
  zh: 前1日12时前申请，21时前批复，起飞1小时前报告并等待确认。
  en: Apply by 12:00 the day before, expect a decision by 21:00, and report 1 hour before take-off for confirmation.
source:
  zh: 《无人驾驶航空器飞行管理暂行条例》第26、27、28、29、30、40条
  en: Interim Regulation on Unmanned Aircraft Flight, art. 26, 27, 28, 29, 30, 40
figureId: law-application-deadlines
body:
  zh: |
    | 情形 | 申请 | 批复 |
    |---|---|---|
    | 一般飞行 | 前1日12时前 | 前1日21时前 |
    | 紧急任务 | 起飞30分钟前 | 起飞10分钟前 |

    紧急任务指反恐维稳、抢险救灾、医疗救护等，特别紧急的可随时申请。固定空域内的常态飞行可申请**长期**批准，之后每次在前1日12时前将计划备案。

    获批后还要在**起飞1小时前**报告，经确认才能起飞。发生飞行安全问题，**降落后24小时内**报告。

    分区内的飞行由分区批准，跨分区由飞行管制区批准，跨管制区由国家授权的机构批准。申请写明人员、航空器、任务、场地、时间、航线、链路频率和应急程序，特殊任务另附任务批准文件。

    **易错**：“前1日15时”和“紧急任务提前1小时”是旧答案。
  en: |
    | Case | Apply | Decision |
    |---|---|---|
    | Ordinary | by 12:00 the day before | by 21:00 that day |
    | Urgent | 30 minutes before take-off | 10 minutes before |

    Urgent missions include counter-terrorism, disaster relief and medical rescue; extremely urgent ones may apply at any time. Regular flying in fixed airspace can get **long-term** approval, with each plan filed by 12:00 the day before.

    After approval, report **1 hour before take-off** and wait for confirmation. Report a flight safety problem **within 24 hours of landing**.

    A control sub-area approves flights inside it, the control area those that cross sub-areas, and a nationally authorised body those that cross areas. The application gives people, aircraft, mission, sites, times, route, link frequency and emergency procedures, plus a mission approval for special missions.

    **Trap**: "15:00 the day before" and "1 hour for urgent missions" are outdated.
numbers:
  - label:
      zh: 一般飞行：申请／批复
      en: 'Ordinary flight: apply / decision'
    value:
      zh: 前1日12时前／21时前
      en: by 12:00 / 21:00 the day before
  - label:
      zh: 紧急任务：申请／批复
      en: 'Urgent mission: apply / decision'
    value:
      zh: 起飞30分钟前／10分钟前
      en: 30 / 10 minutes before take-off
  - label:
      zh: 起飞前报告
      en: Readiness report
    value:
      zh: 计划起飞1小时前
      en: 1 hour before take-off
  - label:
      zh: 飞行安全问题报告
      en: Reporting a safety problem
    value:
      zh: 降落后24小时内
      en: within 24 hours of landing
questions:
  - id: law-flight-application-02
    type: single
    topic: 飞行申请时限
    yearTag: 2026
    stem: 对按时提出的一般飞行活动申请，空管机构最迟应在何时作出决定？
    options:
      - 计划起飞时刻1小时前
      - 飞行前1日18时前
      - 飞行前1日21时前
    answer: [2]
    explanation: 批准或不予批准的决定应在飞行前1日21时前作出。起飞1小时前是获批者报告准备情况的时限，不是审批时限。
    source: 《无人驾驶航空器飞行管理暂行条例》第26条
    en:
      stem: By when must the ATM body decide an ordinary application made in time?
      options:
        - 1 hour before planned take-off
        - 18:00 on the day before
        - 21:00 on the day before
      explanation: The decision is due by 21:00 on the previous day. One hour before take-off is when the applicant reports readiness.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 26
  - id: law-flight-application-03
    type: single
    topic: 飞行申请时限
    yearTag: 2027
    figureId: law-application-timeline
    stem: 图示为一次管制空域内一般飞行的办理记录。不符合时限要求的环节是（　）。
    options:
      - 环节①
      - 环节③
      - 环节②
    answer: [1]
    explanation: 计划09:00起飞，最迟应在08:00前报告，③到08:30才报告。①的11:20早于12时，②的20:30早于21时，都符合要求；申请并不需要提前满24小时。
    source: 《无人驾驶航空器飞行管理暂行条例》第26、30条
    en:
      stem: The figure records the steps before an ordinary flight in controlled airspace. Which step missed its deadline?
      options:
        - Step ①
        - Step ③
        - Step ②
      explanation: For a 09:00 take-off the readiness report was due by 08:00, but came at 08:30. The 11:20 application and 20:30 decision beat their 12:00 and 21:00 deadlines; a full 24 hours is not required.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 26, 30
  - id: law-flight-application-04
    type: single
    topic: 飞行申请时限
    yearTag: 2027
    figureId: law-urgent-timeline
    stem: 图示为一次医疗救护飞行（紧急但非特别紧急）的时间轴。P、Q、R中，仍符合规定的最晚申请时刻是（　）。
    options:
      - 时刻R
      - 时刻P
      - 时刻Q
    answer: [2]
    explanation: 紧急任务应在起飞30分钟前申请，即15:30之前，Q（15:25）符合而R（15:45）太晚。选P是套用了“提前1小时”的旧规定，10分钟则是批复时限。
    source: 《无人驾驶航空器飞行管理暂行条例》第29条
    en:
      stem: The timeline is for a medical flight that is urgent but not extremely urgent. Which of P, Q and R is the latest lawful time to apply?
      options:
        - Time R
        - Time P
        - Time Q
      explanation: An urgent mission applies 30 minutes ahead, by 15:30, so Q at 15:25 is in time and R at 15:45 is not. P follows the old 1-hour rule, and 10 minutes is the deadline for the decision.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 29
  - id: law-flight-application-05
    type: judge
    topic: 飞行申请时限
    yearTag: 2026
    stem: 使用无人机执行特别紧急任务的，使用单位可以随时提出飞行活动申请。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 特别紧急任务不受起飞30分钟前申请的限制。放宽的只是申请时间，并不是免于申请。
    source: 《无人驾驶航空器飞行管理暂行条例》第29条
    en:
      stem: For an extremely urgent mission, the operating unit may apply for the flight at any time.
      options:
        - 'True'
        - 'False'
      explanation: Extremely urgent missions are free of the 30-minute lead time. Only the timing is relaxed; the application is still made.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 29
  - id: law-flight-application-06
    type: single
    topic: 飞行计划申请
    yearTag: 2027
    isScenario: true
    stem: 飞行申请昨晚已获批准，今早机组也按时报告了准备情况，但到计划起飞时刻仍未得到空管机构确认。机组应当（　）。
    options:
      - 联系空管机构，确认后再起飞
      - 先起飞，在低高度等待确认
      - 视为默认同意，按批准的时刻起飞
    answer: [0]
    explanation: 条例要求报告预计起飞时刻和准备情况，并经空管机构确认后方可起飞。前一日的批准不能代替确认，没有答复也不是同意。
    source: 《无人驾驶航空器飞行管理暂行条例》第30条
    en:
      stem: A flight was approved last night and the crew reported readiness on time, but at take-off time ATM has not confirmed. What should the crew do?
      options:
        - Contact ATM and take off only once confirmed
        - Take off and wait at low height for confirmation
        - Treat silence as consent and leave at the approved time
      explanation: The Regulation allows take-off only after ATM confirms the readiness report. The previous day's approval does not replace that, and silence is not consent.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 30
  - id: law-flight-application-07
    type: single
    topic: 飞行计划申请
    yearTag: 2026
    stem: 已获长期飞行活动批准的单位，在固定空域内每次飞行的前一日应当（　）。
    options:
      - 在12时前将飞行计划报空管机构备案
      - 在21时前将飞行计划报公安机关备案
      - 在12时前重新申请并等待空管机构批准
    answer: [0]
    explanation: 长期批准把逐次审批简化为逐次备案，时限仍是前1日12时。不必重新申请，备案对象也是空管机构而非公安机关。
    source: 《无人驾驶航空器飞行管理暂行条例》第26条
    en:
      stem: An operator has long-term approval for fixed airspace. What must it do on the day before each flight?
      options:
        - File the flight plan with ATM by 12:00
        - File the flight plan with the police by 21:00
        - Apply afresh by 12:00 and await ATM approval
      explanation: Long-term approval replaces each application with a filing, still due by noon the day before. No fresh approval is needed, and the plan goes to ATM, not the police.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 26
  - id: law-flight-application-08
    type: single
    topic: 飞行管制体制
    yearTag: 2027
    figureId: law-control-areas
    stem: 如图，需申请的无人机航线由P飞往Q。批准该飞行的应是（　）。
    options:
      - 负责起飞点所在分区①的空管机构
      - 负责该飞行管制区的空管机构
      - 负责降落点所在分区②的空管机构
    answer: [1]
    explanation: 航线超出了一个飞行管制分区，但仍在同一飞行管制区内，由负责该管制区的机构批准。分区只能批准不超出本分区的飞行。
    source: 《无人驾驶航空器飞行管理暂行条例》第28条
    en:
      stem: In the figure, a drone flight that needs approval runs from P to Q. Who approves it?
      options:
        - The ATM body for sub-area ①, where it starts
        - The ATM body for the whole control area
        - The ATM body for sub-area ②, where it ends
      explanation: The route leaves one sub-area but stays within the control area, so the area's body approves it. A sub-area approves only flights that stay inside it.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 28
  - id: law-flight-application-09
    type: multi
    topic: 飞行计划申请
    yearTag: 2026
    stem: 无人机飞行活动申请应当包括哪些内容？
    options:
      - 应急处置程序
      - 作业合同的金额和付款方式
      - 指挥控制链路的频率和带宽
      - 起飞、降落和备降场地
    answer: [0, 2, 3]
    explanation: 申请内容围绕空域使用和飞行安全，包括场地、航线、时刻、链路频率和应急程序等13项。合同金额属于商务信息，不在其中。
    source: 《无人驾驶航空器飞行管理暂行条例》第27条
    en:
      stem: What must a drone flight application include?
      options:
        - Emergency procedures
        - The contract price and terms of payment
        - Control link frequency and bandwidth
        - Take-off, landing and alternate sites
      explanation: The 13 items concern airspace use and safety, including sites, route, times, link frequency and emergency procedures. Commercial terms are not among them.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 27
  - id: law-flight-application-10
    type: single
    topic: 飞行任务书
    yearTag: 2026
    stem: 用中型无人机执行国家规定的特殊通用航空飞行任务，申请飞行时还应额外提供（　）。
    options:
      - 生产厂家出具的性能证明
      - 本单位自行签发的派工单
      - 有效的任务批准文件
    answer: [2]
    explanation: 特殊通用航空飞行任务须先获任务批准，申请飞行时提供有效的批准文件。单位内部的派工单和厂家证明都不是主管机关的批准。
    source: 《无人驾驶航空器飞行管理暂行条例》第27条
    en:
      stem: A medium drone is to fly a state-designated special general aviation mission. What extra paper goes with the application?
      options:
        - A performance statement from the maker
        - A work order issued by the operator itself
        - A valid mission approval document
      explanation: A special mission needs its own approval, and that document accompanies the flight application. An internal work order or a maker's statement is not official approval.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 27
  - id: law-flight-application-11
    type: single
    topic: 飞行计划申请
    yearTag: 2026
    stem: 飞行中的异常情况导致了飞行安全问题，组织者向空管机构报告有关情况的时限是（　）。
    options:
      - 降落后24小时内
      - 查明原因后24小时内
      - 降落后48小时内
    answer: [0]
    explanation: 应先及时处置并服从空管指令，再在降落后24小时内报告。时限从降落起算，不能等查明原因后再报。
    source: 《无人驾驶航空器飞行管理暂行条例》第40条
    en:
      stem: An abnormal event in flight causes a flight safety problem. By when must the organiser report it to ATM?
      options:
        - Within 24 hours of landing
        - Within 24 hours of finding the cause
        - Within 48 hours of landing
      explanation: The organiser deals with the event, obeys ATM and reports within 24 hours of landing. The clock starts at landing, not when the cause is known.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 40
  - id: law-flight-application-12
    type: single
    topic: 飞行申请时限
    yearTag: 2027
    isScenario: true
    stem: 周一14时，客户要求尽快在管制空域拍摄广告，公司没有长期飞行批准。立即申请，按法定时限最早可安排在（　）。
    options:
      - 周三
      - 周一傍晚
      - 周二下午
    answer: [0]
    explanation: 周二飞行须在周一12时前申请，此时已经错过，最早只能是周三。客户催得急不属于反恐、救灾、救护等紧急任务，不能适用30分钟的时限。
    source: 《无人驾驶航空器飞行管理暂行条例》第26、29条
    en:
      stem: At 14:00 on Monday a client wants an advert shot in controlled airspace as soon as possible. The firm has no long-term approval and applies at once. What is the earliest day that meets the legal deadline?
      options:
        - Wednesday
        - Monday evening
        - Tuesday afternoon
      explanation: A Tuesday flight had to be applied for by noon on Monday, so Wednesday is the earliest. A client's hurry is not an urgent mission and cannot use the 30-minute rule.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 26, 29
