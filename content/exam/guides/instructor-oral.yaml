id: instructor-oral
order: 120
levels: [instructor]
figureId: teaching-process-cycle
title:
  zh: 教员口试
  en: The instructor's oral
summary:
  zh: 飞行之后面对面问五题。考试员想知道的是：能不能把学员交给你。
  en: Five questions face to face, after the flight. The examiner wants to know whether a student is safe with you.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》第3.3.1条
  en: Licence Exam Measures, §3.3.1
tolerances:
  - label:
      zh: 题量
      en: Questions
    value:
      zh: 5题
      en: '5'
  - label:
      zh: 合格
      en: Pass
    value:
      zh: 答对3题
      en: 3 right
steps:
  - title:
      zh: 先结论，再理由，后例子
      en: Answer, reason, example
    body:
      zh: 停两秒再开口。第一句直接回答，第二句讲原理，最后举一个训练场上的例子，然后停下。
      en: Take two seconds before you speak. Answer in the first sentence, give the principle in the second, add one example from the field, and stop.
  - title:
      zh: 每个科目备一节课
      en: Have a lesson for each manoeuvre
    body:
      zh: 按准备、讲授、应用、复习与评价来讲。目标要能测量：“对尾悬停30秒，偏差1米以内”，而不是“掌握悬停”。
      en: 'Go through preparation, presentation, application and assessment. Make the aim measurable: “hover tail-in within 1 m for 30 seconds”, not “master the hover”.'
  - title:
      zh: 从现象讲到原因
      en: Go from symptom to cause
    body:
      zh: 问到学员的错误，分三步答：看到了什么，为什么会这样，用什么练习来改。一次只改一个问题。
      en: For a student's error, say what you see, why it happens and which exercise fixes it. Correct one thing at a time.
  - title:
      zh: 讲清何时接管
      en: Say when you take control
    body:
      zh: 起飞前约定边界和口令，交接操纵权要双方确认。飞机朝人飞或学员僵住时，先接管，落地再讲。
      en: Agree the boundaries and the words before take-off, and confirm every handover both ways. If the aircraft heads for people or the student freezes, take over first and explain on the ground.
  - title:
      zh: 出声练
      en: Rehearse aloud
    body:
      zh: 请同伴随机提问：学员对头总打反杆怎么办？进步停滞怎么办？怎样判断可以单飞？每题限一分钟。
      en: 'Have a colleague ask at random: what if a student keeps reversing inputs nose-in? What if progress stalls? How do you know they can fly solo? Allow a minute each.'
failures:
  - fault:
      zh: 只会说“多练”
      en: Answering "more practice"
    correction:
      zh: 说出练什么、练到什么标准、不达标时退回哪一步。
      en: Say what to practise, to what standard, and which step to go back to if it fails.
  - fault:
      zh: 背名词，举不出例子
      en: Terms without examples
    correction:
      zh: 给每个教学法概念配一件你在训练场上见过的事。
      en: Pair each teaching concept with something you have seen on the field.
  - fault:
      zh: 不确定还硬编
      en: Bluffing
    correction:
      zh: 讲清你确定的部分，说明其余去哪份规章或手册里查。教员说错的数字，学员会一直记着。
      en: Give the part you are sure of and say which rule or manual has the rest. Students remember an instructor's wrong figure for years.
checklist:
  - id: lesson-plans
    text:
      zh: 每个飞行科目都有一页教案
      en: I have a one-page lesson plan for each manoeuvre
  - id: tolerances
    text:
      zh: 能说出各等级的考试标准
      en: I can state the limits for every level
  - id: error-analysis
    text:
      zh: 能分析五种常见错误
      en: I can analyse five common errors
  - id: mock-oral
    text:
      zh: 做过两次模拟口试
      en: I have sat two mock orals
