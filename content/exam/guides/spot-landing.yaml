id: spot-landing
order: 70
aircraft: [multirotor, helicopter]
figureId: guide-spot-landing
title:
  zh: 定点降落
  en: Spot landing
summary:
  zh: 先对准，再下降。桨停稳之前，考试都没有结束。
  en: Line up first, then descend. The test is not over until the rotors stop.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件2、3
  en: Licence Exam Measures, annexes 2 and 3
tolerances:
  - label:
      zh: 动作与姿态
      en: Handling
    value:
      zh: 柔和，无危险动作
      en: Smooth, nothing dangerous
  - label:
      zh: 航空器
      en: Aircraft
    value:
      zh: 完好无损
      en: Undamaged
steps:
  - title:
      zh: 平飞回到起降点
      en: Return level
    body:
      zh: 保持高度飞到起降点上方，转成对尾，停稳。一边平移一边下降，远近最难判断。
      en: Keep your height until you are over the pad, turn tail-in and stop. Distance is hardest to judge when moving and descending together.
  - title:
      zh: 匀速下降
      en: Descend evenly
    body:
      zh: 用比步行更慢的速度下降。偏了就停止下降，对准后再继续。
      en: Come down slower than walking pace. If you drift, stop the descent, line up and then continue.
  - title:
      zh: 穿过地面效应
      en: Go through ground effect
    body:
      zh: 快接地时飞机会像被托住，还会轻微晃动。再柔和地收一点，保持下沉，不要在这里久留。
      en: Just above the ground it seems to sit on a cushion and wobbles. Ease down a little more and keep it sinking. Do not linger here.
  - aircraft: [multirotor]
    title:
      zh: 接地后收到底
      en: Throttle down after contact
    body:
      zh: 起落架全部着地后把油门收到底，其他杆回中，再上锁。桨停后报告，先断飞机电源，后关遥控器。
      en: With all the legs down, close the throttle, centre the other controls and disarm. Report once the propellers stop. Power off the aircraft before the transmitter.
  - aircraft: [helicopter]
    title:
      zh: 接地后放总距
      en: Lower the collective after contact
    body:
      zh: 滑橇放平后柔和放低总距，锁住油门，周期杆保持中立。猛放负桨距可能使主桨打到尾管。旋翼停稳再靠近。
      en: With the skids flat, lower the collective gently, select throttle hold and keep the cyclic neutral. Sudden negative pitch can strike the tail boom. Approach only when the rotor has stopped.
failures:
  - fault:
      zh: 带着侧移接地
      en: Touching down while drifting
    correction:
      zh: 起落架一绊就会侧翻。还在平移就不落，升起半米重新对准。
      en: A caught leg or skid tips the aircraft over. If it is still sliding, climb half a metre and line up again.
  - fault:
      zh: 离地还有一截就收光
      en: Dropping the last half metre
    correction:
      zh: 看飞机和影子会合，确认接地后再收到底。
      en: Watch the aircraft meet its shadow, and close the throttle only after contact.
  - fault:
      zh: 弹起后猛推猛收
      en: Pumping the throttle after a bounce
    correction:
      zh: 弹起来就回到悬停，稳住，再落一次。
      en: After a bounce, go back to a hover, settle and land again.
checklist:
  - id: line-up
    text:
      zh: 下降前能在起降点正上方停稳
      en: I stop directly over the pad before descending
  - id: soft-contact
    text:
      zh: 连续五次接地不弹跳、不侧移
      en: I have landed five times without a bounce or slide
  - id: shutdown
    text:
      zh: 上锁、断电的顺序已成习惯
      en: My disarm and power-off order is a habit
