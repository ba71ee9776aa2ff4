id: pre-flight
order: 30
figureId: multirotor-stick-modes
title:
  zh: 考试当天与飞行前检查
  en: Exam day and pre-flight checks
summary:
  zh: 起飞前的两分钟最值钱：确认摇杆模式、飞行模式、电量和风。
  en: 'The two minutes before take-off matter most: confirm the stick mode, flight mode, battery and wind.'
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》第3.2.2条、附件1至4
  en: Licence Exam Measures, §3.2.2, annexes 1 to 4
tolerances:
  - label:
      zh: 到场
      en: Arrive
    value:
      zh: 提前30分钟
      en: 30 min early
  - label:
      zh: 飞行机会
      en: Flight attempts
    value:
      zh: 3次
      en: '3'
  - label:
      zh: 不得再试的情形
      en: No further attempt after
    value:
      zh: 危险动作或损坏航空器
      en: A dangerous action or damage
steps:
  - title:
      zh: 先看场地和风
      en: Read the field and the wind
    body:
      zh: 候考时看别人的飞机往哪边漂，记住风向和太阳的位置，在远处选好参照物。
      en: While you wait, watch which way the other aircraft drift. Note the wind and the sun, and pick distant reference points.
  - title:
      zh: 绕机一周
      en: Walk round the aircraft
    body:
      zh: 每次都从机头开始，按同一方向查：桨、紧固件、折叠锁扣、天线、电池固定。用手摸，不只用眼看。
      en: 'Start at the nose and go the same way every time: blades, fasteners, folding locks, antennas, battery straps. Touch each one as well as looking.'
  - aircraft: [fixed-wing, vtol]
    title:
      zh: 查舵面和空速管
      en: Check the surfaces and pitot tube
    body:
      zh: 站在机尾打杆：右压杆，右副翼上偏；拉杆，升降舵上偏。取下空速管套，核对重心。
      en: Stand behind the tail. Right stick raises the right aileron; back stick raises the elevator. Remove the pitot cover and check the balance.
  - aircraft: [helicopter]
    title:
      zh: 查旋翼头和尾桨
      en: Check the head and tail rotor
    body:
      zh: 连杆球头不能有旷量。锁住油门后打杆，确认倾斜盘和尾桨变距的方向。
      en: There should be no play in the ball links. With throttle hold on, move the sticks and confirm the direction of the swashplate and tail pitch.
  - title:
      zh: 核对遥控器
      en: Check the transmitter
    body:
      zh: 先开遥控器，再给飞机通电。确认是你练的美国手或日本手，微调居中，模式开关在本等级要求的位置。
      en: Switch on the transmitter before the aircraft. Confirm that it is in the mode you trained on, the trims are centred and the flight mode is the one your level requires.
  - title:
      zh: 报告后再起飞
      en: Report, then take off
    body:
      zh: 看一眼电压、定位和告警，确认场内无人，得到考试员许可再解锁。呼一口气，把肩膀放下来。
      en: Look at the voltage, positioning and warnings. Check that the field is clear and arm only when the examiner agrees. Breathe out and drop your shoulders.
failures:
  - fault:
      zh: 沿用了上一位考生的设置
      en: Flying on the last candidate's settings
    correction:
      zh: 油门和俯仰对调，离地就可能出事。接过遥控器就当面确认摇杆模式。
      en: With throttle and pitch swapped, it can go wrong at lift-off. Confirm the stick mode aloud as you take the transmitter.
  - fault:
      zh: 超差后猛打杆去救
      en: Snatching at the sticks to save an attempt
    correction:
      zh: 超差只用掉一次机会，危险动作会结束考试。先稳住，再重来。
      en: Leaving the limits costs one attempt; a dangerous action ends the test. Settle the aircraft and start again.
  - fault:
      zh: 失败后马上再飞
      en: Rushing into the next attempt
    correction:
      zh: 先用一句话说清刚才错在哪里，再看一眼电量。下一次只改这一件事。
      en: Say in one sentence what went wrong, and check the battery. Change only that one thing next time.
checklist:
  - id: documents
    text:
      zh: 身份证件和考试用机已备好
      en: My ID and the aircraft system are ready
  - id: batteries
    text:
      zh: 动力电池和遥控器已充满
      en: The flight batteries and transmitter are charged
  - id: walk-round
    text:
      zh: 绕机检查每次都按同一顺序
      en: My walk-round follows the same order every time
  - id: stick-mode
    text:
      zh: 会在遥控器上确认摇杆模式和飞行模式
      en: I know how to confirm the stick mode and flight mode
