id: vtol-aborts
order: 70
aircraft: [vtol]
levels: [instructor]
figureId: vtol-flight-profile
title:
  zh: 三种中断处置
  en: The three aborts
summary:
  zh: 中断起飞、中止航线、中断降落。动手之前先问：现在是谁在承担重量？
  en: 'Aborted take-off, route and landing. Before you act, ask what is carrying the weight: rotors or wing?'
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
  en: Licence Exam Measures, annex 4
tolerances:
  - label:
      zh: 科目
      en: Tasks
    value:
      zh: 起飞、航线、降落各一次中断
      en: Abort a take-off, a route and a landing
  - label:
      zh: 动作与姿态
      en: Handling
    value:
      zh: 无危险动作
      en: Nothing dangerous
steps:
  - title:
      zh: 起飞前讲一遍预案
      en: Brief it before take-off
    body:
      zh: 说出每个阶段中断时拨哪个开关、飞机会做什么。自动飞行时，油门杆也要放在适合接管的位置。
      en: Say which switch you will use at each stage and what the aircraft will do. Even in automatic flight, keep the throttle stick where a takeover needs it.
  - title:
      zh: 中断起飞
      en: Abort the take-off
    body:
      zh: 停止爬升，稳成悬停，确认不会继续自动转换，再迎风落回起降点。
      en: Stop the climb and settle in a hover. Make sure the automatic transition will not continue, then land into wind.
  - title:
      zh: 中止航线并返航
      en: Abort the route and return
    body:
      zh: 发出返航指令，核对模式、航向和高度。留在固定翼状态飞回来，远处转成悬停会耗尽电量。
      en: 'Command the return and check the mode, heading and height. Come back on the wing: hovering home from a distance empties the battery.'
  - title:
      zh: 中断降落
      en: Abort the landing
    body:
      zh: 已在旋翼状态，就停止下降并爬到安全高度；还在固定翼状态，就加油门复飞。随后马上报电量，决定怎样再次进近。
      en: On the rotors, stop descending and climb to a safe height. On the wing, add power and go around. Then call the battery level and decide on the next approach.
failures:
  - fault:
      zh: 接管时油门在最低位
      en: Taking over with the throttle closed
    correction:
      zh: 飞机会立刻下沉。切模式之前先看一眼油门杆。
      en: It drops at once. Check the throttle stick before changing mode.
  - fault:
      zh: 发了指令却不确认
      en: Commanding without confirming
    correction:
      zh: 看到模式变化、飞机开始响应，才算完成。
      en: It is done only when the mode changes and the aircraft responds.
  - fault:
      zh: 中断后长时间悬停
      en: Hovering on after the abort
    correction:
      zh: 事先定好必须落地的电量，到了就落。
      en: Decide beforehand the battery level at which you must land, and keep to it.
checklist:
  - id: briefing
    text:
      zh: 能口述三种中断的动作
      en: I can talk through all three aborts
  - id: take-off
    text:
      zh: 练过中断起飞
      en: I have practised the aborted take-off
  - id: route
    text:
      zh: 练过中止航线返航
      en: I have practised the route abort
  - id: landing
    text:
      zh: 两种状态下的中断降落都练过
      en: I have aborted landings on rotors and on the wing
