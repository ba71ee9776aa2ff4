id: systems-electrics
chapter: systems
order: 70
title:
  zh: 电动动力与电气系统
  en: Electric propulsion and electrical systems
summary:
  zh: 电池、电调、电机、螺旋桨依次传递能量；电气系统由电源、配电和用电设备组成。
  en: Energy passes from battery to ESC, motor and propeller; an electrical system has sources, distribution and loads.
body:
  zh: |
    电动动力系统的能量路径是：**电池 → 电调 → 电机 → 螺旋桨**。它振动小、响应快、维护简单，短板是电池的比能量远低于燃油，而且飞行中重量不减。串联式油电混合动力用发动机发电来延长航时。

    电气系统由**电源、配电系统和用电设备**组成。

    - 功率＝电压×电流；效率＝输出功率÷输入功率。
    - 导线发热＝电流²×电阻。功率相同时，电压越高，电流和线损越小。
    - 插头松动或氧化使接触电阻增大，造成局部过热。
    - 非关键支路要有独立的过流保护；发电机失效后先卸掉非必要负载，保住飞控、舵机和链路。
    - 碳纤维能导电，裸露焊点必须绝缘。

    **易错：** 空载电压正常不代表供电正常，接触不良要在大电流下才显现。
  en: |
    Energy flows **battery → ESC → motor → propeller**. Electric power is smooth, responsive and simple to maintain, but a battery stores far less energy per kilogram than fuel and gets no lighter in flight. A series hybrid extends endurance with an engine-driven generator.

    An electrical system consists of **sources, distribution and loads**.

    - Power = voltage × current. Efficiency = output ÷ input.
    - Cable heating = current² × resistance. At the same power, higher voltage means less current and loss.
    - A loose or corroded connector has high resistance and heats locally.
    - Give non-essential branches their own overcurrent protection. If the generator fails, shed them to keep the autopilot, servos and link running.
    - Carbon fibre conducts, so insulate bare joints.

    **The trap:** a normal no-load voltage does not prove a sound supply. Poor contacts show only under load.
questions:
  - id: systems-electrics-01
    type: single
    topic: 电动动力系统
    yearTag: 2027
    figureId: systems-power-blocks
    stem: 图为无刷电动动力系统的框图。方框P和Q依次是（　）。
    options:
      - 接收机、舵机
      - 电机、电子调速器
      - 电子调速器、电机
    answer: [2]
    explanation: P同时接电池的电能和飞控的油门信号，是电子调速器；Q用转轴带动螺旋桨，是电机。无刷电机不能直接接在电池上，两者顺序不能颠倒。
    en:
      stem: This is a block diagram of a brushless power system. What are P and Q, in that order?
      options:
        - Receiver, servo
        - Motor, speed controller
        - Speed controller, motor
      explanation: P takes both battery power and the throttle signal, so it is the speed controller; Q turns the propeller, so it is the motor. A brushless motor cannot run straight from the battery, so the order cannot be reversed.
  - id: systems-electrics-02
    type: single
    topic: 电动动力系统
    yearTag: 2026
    stem: 同级别的纯电动无人机航时通常短于油动无人机，主要因为（　）。
    options:
      - 电池单位质量储存的能量远少于燃油
      - 电机的效率远低于活塞发动机
      - 电机比同功率的发动机重得多
    answer: [0]
    explanation: 限制航时的是电池的比能量。电机本身比活塞发动机效率更高，通常也更轻，但仍弥补不了储能上的差距。
    en:
      stem: Why does a battery-powered drone usually have less endurance than a comparable petrol one?
      options:
        - Batteries hold far less energy per kilogram than fuel
        - Motors are far less efficient than piston engines
        - Motors weigh far more than equivalent engines
      explanation: The limit is the battery's specific energy. A motor is more efficient and usually lighter than a piston engine, but not by enough to close the gap.
  - id: systems-electrics-03
    type: single
    topic: 电动动力系统
    yearTag: 2026
    stem: 某电机与电调组合的直流输入为50 V、20 A，轴输出功率为800 W。其效率是（　）。
    options:
      - 80%
      - 125%
      - 20%
    answer: [0]
    explanation: 输入功率为50×20＝1000 W，效率＝800÷1000＝80%。20%是转化为热等损耗的比例，不是效率。
    en:
      stem: A motor and ESC together draw 20 A at 50 V DC and deliver 800 W at the shaft. What is their efficiency?
      options:
        - 80%
        - 125%
        - 20%
      explanation: Input is 50 × 20 = 1,000 W, so efficiency is 800 ÷ 1,000 = 80%. The other 20% is the loss, mostly heat.
  - id: systems-electrics-04
    type: single
    topic: 电动动力系统
    yearTag: 2026
    stem: 串联式油电混合动力无人机中，发动机的作用是（　）。
    options:
      - 靠排气产生向前的推力
      - 带动发电机，为电机和电池供电
      - 通过传动轴直接带动螺旋桨
    answer: [1]
    explanation: 串联式的发动机只发电，螺旋桨全部由电机驱动，电池用于缓冲和应急。发动机与电机都能机械驱动螺旋桨的是并联式。
    en:
      stem: What does the engine do in a series-hybrid drone?
      options:
        - Produces thrust from its exhaust
        - Drives a generator for the motors and battery
        - Turns the propellers through drive shafts
      explanation: In a series hybrid the engine only generates; motors turn the propellers and the battery is a buffer. A mechanical drive from both engine and motor is a parallel hybrid.
  - id: systems-electrics-05
    type: judge
    topic: 电动动力系统
    yearTag: 2026
    stem: 锂电池无人机的重量随电量消耗而明显减轻，所以任务后段所需功率会减小。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 电池放电后质量几乎不变，着陆重量与起飞时相同。越飞越轻是油动飞机消耗燃油的结果，不能套用到电动飞机。
    en:
      stem: A lithium-powered drone gets noticeably lighter as its charge is used, so it needs less power late in a mission.
      options:
        - 'True'
        - 'False'
      explanation: A discharged battery weighs practically the same as a full one. Getting lighter in flight comes from burning fuel and does not apply to batteries.
  - id: systems-electrics-06
    type: single
    topic: 电气系统
    yearTag: 2026
    stem: 机载电气系统中，汇流条、导线和熔断器属于（　）。
    options:
      - 用电设备
      - 配电系统
      - 主电源
    answer: [1]
    explanation: 配电系统负责输送、分配电能并保护线路。电池和发电机才是电源，飞控、舵机和载荷才是用电设备。
    en:
      stem: In an aircraft electrical system, what do busbars, cables and fuses belong to?
      options:
        - The electrical loads
        - The distribution system
        - The main power source
      explanation: Distribution carries and divides the power and protects the circuits. Batteries and generators are the sources, and the autopilot, servos and payload are the loads.
  - id: systems-electrics-07
    type: single
    topic: 电气系统
    yearTag: 2026
    stem: 传输功率和导线电阻不变，系统电压由24 V改为48 V，导线的发热功率变为原来的（　）。
    options:
      - 200%
      - 50%
      - 25%
    answer: [2]
    explanation: 电压加倍则电流减半，发热与电流的平方成正比：（24÷48）²＝25%。50%只是电流的变化比例。
    en:
      stem: Power and cable resistance stay the same while system voltage goes from 24 V to 48 V. What share of the original cable heating remains?
      options:
        - 200%
        - 50%
        - 25%
      explanation: 'Doubling voltage halves current, and heating follows current squared: (24 ÷ 48)² = 25%. The 50% figure is only the change in current.'
  - id: systems-electrics-08
    type: single
    topic: 电气系统
    yearTag: 2026
    stem: 飞行后发现主电源插头烫手变色，而两侧导线和电池只是微温。最可能的原因是（　）。
    options:
      - 导线的截面积过大
      - 插头的接触电阻过大
      - 电池的内阻过大
    answer: [1]
    explanation: 同一电流流过各处，哪里电阻大哪里就热，应更换插头并检查焊点。若是电池内阻过大，发热的会是电池本身。
    en:
      stem: After flight the main connector is very hot and discoloured, while the cables and battery are only warm. What is the likeliest cause?
      options:
        - Cables of too large a cross-section
        - High contact resistance in the connector
        - High internal resistance in the battery
      explanation: The same current flows throughout, so heat appears where resistance is high; replace the connector and check its joints. High battery resistance would heat the battery itself.
  - id: systems-electrics-09
    type: single
    topic: 电气系统
    yearTag: 2027
    isScenario: true
    stem: 油动无人机巡航时发电机失效，已转由应急电池供电，剩余燃油充足。应当（　）。
    options:
      - 关闭非必要载荷，尽快返航着陆
      - 关闭指挥链路，保留任务雷达
      - 按剩余油量继续完成任务
    answer: [0]
    explanation: 此时能飞多久取决于应急电池，电量要留给飞控、舵机和链路。燃油再多，电池耗尽后飞机也会失去控制。
    en:
      stem: A petrol drone's generator fails in the cruise and the emergency battery takes over. Fuel is plentiful. What should the pilot do?
      options:
        - Shed non-essential loads and land as soon as possible
        - Turn off the command link and keep the radar
        - Continue the mission on the remaining fuel
      explanation: The emergency battery now sets the time available and must be saved for the autopilot, servos and link. Control is lost when it runs out, however much fuel remains.
  - id: systems-electrics-10
    type: judge
    topic: 电气系统
    yearTag: 2026
    stem: 分电板上裸露的正负极焊点同时碰到碳纤维机身板，可能造成短路。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 碳纤维能导电，表面的树脂磨破后更易接通。不能因为它不是金属就当作绝缘材料，安装时应加绝缘垫。
    en:
      stem: Bare positive and negative joints on a distribution board can short if both touch a carbon-fibre plate.
      options:
        - 'True'
        - 'False'
      explanation: Carbon fibre conducts, especially where the surface resin is worn. Being non-metallic does not make it an insulator, so fit insulating spacers.
