id: comprehensive-qa
order: 20
levels: [vlos, bvlos]
figureId: systems-uas-components
title:
  zh: 综合问答
  en: Comprehensive Q&A
summary:
  zh: 实践考试的第一科，通常是机考选择题，考你是否真懂手里这套系统。
  en: The first practical subject, normally a computer test. It asks whether you understand the system in your hands.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》第3.3.1、3.3.2条
  en: Licence Exam Measures, §3.3.1, 3.3.2
tolerances:
  - label:
      zh: 题量
      en: Questions
    value:
      zh: 10题
      en: '10'
  - label:
      zh: 时间
      en: Time
    value:
      zh: 20分钟
      en: 20 min
  - label:
      zh: 合格
      en: Pass
    value:
      zh: 答对7题
      en: 7 right
steps:
  - title:
      zh: 对着真机认部件
      en: Name the parts on a real aircraft
    body:
      zh: 沿着电的方向摸一遍：电池、电调、电机、桨；再沿着指令摸一遍：遥控器、接收机、飞控、执行机构。每个部件都说出它坏了会怎样。
      en: 'Follow the power with your finger: battery, ESC, motor, propeller. Then follow a command: transmitter, receiver, flight controller, actuator. For each part, say what happens when it fails.'
  - title:
      zh: 把杆量讲成受力
      en: Turn stick inputs into forces
    body:
      zh: 每打一个杆，说出哪个电机或舵面在动、机体怎么转、航迹怎么变。再说出三种飞行模式各替你稳住了什么。
      en: For each input, say which motor or surface moves, how the airframe rotates and how the path changes. Then say what each of the three flight modes holds for you.
  - title:
      zh: 练熟动力匹配
      en: Practise matching the power system
    body:
      zh: 电压看串联数，电流等于安时数乘倍率，空载转速等于KV值乘电压，低KV配大桨。先把mAh换成Ah再算。
      en: Voltage follows the series count, current is amp-hours times C, unloaded speed is KV times volts, and low KV suits a large propeller. Convert mAh to Ah first.
  - title:
      zh: 按顺序想应急
      en: Think through emergencies in order
    body:
      zh: 先控制住飞机，再避开人员，最后才是保设备。把链路中断、定位丢失、低电压和动力失效各口述一遍。
      en: Control the aircraft first, keep clear of people next, and save the equipment last. Talk through lost link, lost positioning, low voltage and power failure.
  - title:
      zh: 慢慢读题
      en: Read slowly
    body:
      zh: 每题有2分钟，却只能错3题。看清问的是“正确”还是“错误”，交卷前查一遍单位。
      en: You have 2 minutes a question but can miss only 3. Check whether it asks for the true or the false statement, and check the units before you submit.
failures:
  - fault:
      zh: 只记答案的样子
      en: Remembering what the answer looks like
    correction:
      zh: 换个数字就不会，说明没记住关系式。用计算专练，每次都是新数字。
      en: If a new number stops you, you have not learnt the relation. Use the calculation drills, which change the numbers every time.
  - fault:
      zh: 混淆标称电压和满电电压
      en: Mixing up nominal and full voltage
    correction:
      zh: 普通锂聚合物电芯标称3.7伏，满电4.2伏；算能量用标称电压。
      en: A standard LiPo cell is 3.7 V nominal and 4.2 V full. Energy uses the nominal figure.
  - fault:
      zh: 只顾练飞，考前才看
      en: Leaving it until the night before
    correction:
      zh: 它排在飞行之前。等电池充电时就做一套，十道题只要几分钟。
      en: 'It comes before the flight. Sit a set while your batteries charge: ten questions take a few minutes.'
checklist:
  - id: name-parts
    text:
      zh: 能指着真机说出每个部件的作用
      en: I can point to each part and say what it does
  - id: power-sums
    text:
      zh: 电池和KV值的计算不用看公式
      en: I can do battery and KV sums without the formulas
  - id: emergencies
    text:
      zh: 能口述四种应急处置
      en: I can talk through the four emergencies
  - id: mock-scores
    text:
      zh: 连续三套答对9题以上
      en: I have scored 9 or more three times running
