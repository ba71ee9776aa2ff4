id: multirotor-escs
chapter: aircraft
order: 50
aircraft: [multirotor]
title:
  zh: 电调的规格与接线
  en: ESC ratings and wiring
summary:
  zh: 两根粗线接电源，三根粗线接电机，细线接飞控；电流和电压都不能超过额定值。
  en: Two thick wires go to the supply, three to the motor and the thin lead to the controller; respect both current and voltage ratings.
body:
  zh: |
    **电调（ESC）** 按飞控的油门信号，把直流电变成依次换向的三相电来驱动无刷电机，每台电机各用一路。

    | 线 | 接到 | 接错的后果 |
    |---|---|---|
    | 红黑两根粗线 | 电池或分电板 | 反接会烧毁 |
    | 三根粗线 | 电机 | 对调任意两根即反转 |
    | 细信号线 | 飞控对应的输出口 | 顺序错会翻机 |

    - “40 A、3–6S”表示**持续电流**上限和适用的锂电池串数。按电机最大电流再加余量选型，并保证散热。
    - 模拟PWM电调要校准油门行程；DShot等数字协议不需要。
    - **BEC** 把动力电压降到5 V等低压，供飞控和接收机使用；无BEC的电调（常标OPTO）需另配电源。

    **易错：** 峰值电流只能承受几秒，不能用来选型；电调标称电流大，并不会使电机多耗电。
  en: |
    An **electronic speed controller (ESC)** follows the flight controller's throttle signal and switches DC into three phases for a brushless motor. Each motor needs its own channel.

    | Wires | Go to | If wrong |
    |---|---|---|
    | Thick red and black | Battery or distribution board | Reversal destroys it |
    | Three thick | Motor | Swapping any two reverses it |
    | Thin signal lead | Matching controller output | Wrong order flips the aircraft |

    - "40 A, 3–6S" gives the **continuous current** limit and cell count. Choose by maximum motor current plus a margin, and provide cooling.
    - Analogue PWM ESCs need throttle calibration; digital protocols such as DShot do not.
    - A **BEC** steps pack voltage down, often to 5 V, for the controller and receiver. An ESC without one, often marked OPTO, needs a separate supply.

    **The trap:** a burst rating lasts seconds and is no basis for selection. A higher-rated ESC does not force more current through the motor.
questions:
  - id: multirotor-escs-01
    type: single
    topic: 电调规格与接线
    yearTag: 2027
    figureId: multirotor-esc-wiring
    stem: 图示无刷电调的P、Q、R三组线，依次应接到（　）。
    options:
      - 飞控、电池、电机
      - 电池、电机、飞控
      - 电机、电池、飞控
    answer: [2]
    explanation: 三根粗线P是接电机的三相输出，两根粗线Q是直流电源输入，细线R是接飞控的信号线。把电池接到三相输出端会损坏电调。
    en:
      stem: Where do leads P, Q and R of this brushless ESC go, in that order?
      options:
        - Flight controller, battery, motor
        - Battery, motor, flight controller
        - Motor, battery, flight controller
      explanation: The three thick wires, P, are the motor phases; the thick pair, Q, is the DC input; the thin lead, R, is the signal. A battery on the phase wires can destroy the ESC.
  - id: multirotor-escs-02
    type: single
    topic: 电调规格与接线
    yearTag: 2026
    stem: 装机后发现一台无刷电机转向相反，可以怎样纠正？
    options:
      - 对调电机三根线中的任意两根
      - 对调电调电源线的正负极
      - 在遥控器上把油门通道反向
    answer: [0]
    explanation: 对调两根相线改变了相序，电机即反转。对调电源正负极是有刷电机的做法，用在无刷电调上会将其烧毁。
    en:
      stem: One brushless motor turns the wrong way after assembly. How can it be corrected?
      options:
        - Swap any two of its three motor wires
        - Swap the ESC's positive and negative
        - Reverse the transmitter's throttle channel
      explanation: Swapping two phases reverses their sequence and so the motor. Reversing polarity works for a brushed motor but destroys a brushless ESC.
  - id: multirotor-escs-03
    type: single
    topic: 电调规格与接线
    yearTag: 2026
    stem: 某电机配桨后悬停电流为15 A，最大电流为40 A。选型时要求再加25%的余量，电调的持续电流至少应为（　）。
    options:
      - 50 A
      - 20 A
      - 40 A
    answer: [0]
    explanation: 应按最大电流选型：40×1.25＝50 A。按悬停电流选20 A的电调，爬升或抗风时就会过载。
    en:
      stem: With its propeller a motor draws 15 A in the hover and 40 A at most. With a 25% margin added, what is the lowest continuous ESC rating?
      options:
        - 50 A
        - 20 A
        - 40 A
      explanation: 'Size it for maximum current: 40 × 1.25 = 50 A. A 20 A unit chosen from hover current would be overloaded in a climb or gust.'
  - id: multirotor-escs-04
    type: single
    topic: 电调规格与接线
    yearTag: 2026
    stem: 电调标有“持续40 A，峰值55 A（10秒），3–6S”。哪种用法在其额定范围内？
    options:
      - 4S电池，50 A持续2分钟
      - 6S电池，35 A持续5分钟
      - 8S电池，20 A持续5分钟
    answer: [1]
    explanation: 电压和电流必须同时满足。50 A虽低于峰值，但持续时间远超10秒；8S则超过耐压，电流再小也不允许。
    en:
      stem: An ESC is marked "40 A continuous, 55 A burst (10 s), 3–6S". Which use is within its ratings?
      options:
        - 4S at 50 A for 2 minutes
        - 6S at 35 A for 5 minutes
        - 8S at 20 A for 5 minutes
      explanation: Both voltage and current limits apply. Fifty amps is below the burst figure but lasts far more than 10 s, and 8S is over the voltage limit at any current.
  - id: multirotor-escs-05
    type: single
    topic: 电调规格与接线
    yearTag: 2026
    stem: 四个同型号的PWM电调装机后，缓推油门时各电机起转的先后明显不同。首先应（　）。
    options:
      - 到空旷处重新校准磁罗盘
      - 拆桨后校准各电调的油门行程
      - 给起转晚的电机换装大桨
    answer: [1]
    explanation: 各电调记录的最低、最高油门脉宽不一致，就会在不同位置起转，校准可使其统一。磁罗盘与起转点无关，混用桨会造成新的不平衡。
    en:
      stem: With four identical PWM ESCs, the motors start at clearly different points as throttle is slowly raised. What should be done first?
      options:
        - Recalibrate the compass in an open area
        - Remove the propellers and calibrate the throttle ranges
        - Fit larger propellers to the late starters
      explanation: ESCs with different stored endpoints start at different pulse widths, and calibration aligns them. The compass is unrelated, and mixed propellers add a new imbalance.
  - id: multirotor-escs-06
    type: single
    topic: 电调规格与接线
    yearTag: 2026
    stem: 新装四旋翼的电机转向、桨和飞控朝向都正确，却一离地就翻倒。应重点检查（　）。
    options:
      - 电池的标称容量是否偏小
      - 返航点是否已经刷新
      - 电调信号线在飞控上的顺序
    answer: [2]
    explanation: 信号线顺序接错时，飞控的修正会作用到别的电机上，使倾斜越来越大。容量偏小只会缩短航时，不会造成立即翻倒。
    en:
      stem: A new quadcopter has correct motor directions, propellers and controller orientation, yet flips as it lifts. What should be checked?
      options:
        - Whether the battery capacity is too small
        - Whether the home point has been updated
        - The order of the ESC leads on the controller
      explanation: With leads out of order, corrections reach the wrong motors and increase the tilt. A small battery shortens the flight but does not flip the aircraft.
  - id: multirotor-escs-07
    type: single
    topic: 电调规格与接线
    yearTag: 2026
    stem: 六旋翼用一块24 V电池经分电板供电，悬停总电流为60 A，各轴负荷相同。每个电调的输入约为（　）。
    options:
      - 24 V、10 A
      - 4 V、60 A
      - 4 V、10 A
    answer: [0]
    explanation: 各电调并联，电压都等于电池电压，电流为60÷6＝10 A。平分电压是串联电路的规律。
    en:
      stem: A hexacopter draws 60 A from a 24 V battery through a distribution board, shared equally. About what does each ESC receive?
      options:
        - 24 V and 10 A
        - 4 V and 60 A
        - 4 V and 10 A
      explanation: The ESCs are in parallel, so each has the full voltage and 60 ÷ 6 = 10 A. Voltage divides only in a series circuit.
  - id: multirotor-escs-08
    type: judge
    topic: 电调规格与接线
    yearTag: 2026
    stem: 电池、电机和桨不变，把30 A电调换成60 A电调，电机的悬停电流会随之大约加倍。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 标称电流是电调能承受的上限，实际电流由电压、电机和桨的负载决定。换大电调主要是增加余量和少许重量。
    en:
      stem: With the same battery, motor and propeller, replacing a 30 A ESC with a 60 A one roughly doubles the hover current.
      options:
        - 'True'
        - 'False'
      explanation: The rating is what the ESC can withstand; actual current depends on voltage, motor and propeller load. A larger ESC adds margin and a little weight.
  - id: multirotor-escs-09
    type: judge
    topic: 电调规格与接线
    yearTag: 2026
    stem: 四合一电调虽做在一块电路板上，仍要用四路独立的输出分别驱动四台电机。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 各电机的转速和换向时刻不同，必须分别控制。“四合一”只是共用电路板和电源输入，不是一路输出带四台电机。
    en:
      stem: A four-in-one ESC is a single board but still drives the four motors from four independent outputs.
      options:
        - 'True'
        - 'False'
      explanation: Each motor has its own speed and commutation timing. The four channels share a board and power input, not one output.
  - id: multirotor-escs-10
    type: multi
    topic: 电调规格与接线
    yearTag: 2026
    stem: 哪些做法会增加电调过热的风险？
    options:
      - 选用持续电流余量更大的电调
      - 用泡棉把电调严密包裹
      - 把电调装在旋翼的下洗气流中
      - 在高温天气长时间重载悬停
    answer: [1, 3]
    explanation: 电调的温度取决于发热和散热：重载使发热增加，包裹和高温使散热变差。下洗气流和更大的电流余量都有助于降温。
    en:
      stem: Which raise the risk of an ESC overheating?
      options:
        - Choosing one with a larger continuous margin
        - Wrapping it tightly in foam
        - Mounting it in the rotor downwash
        - Long, heavily loaded hovers in hot weather
      explanation: 'Temperature is a balance of heating and cooling: load adds heat, while wrapping and hot air impede cooling. Downwash and a larger margin both help.'
  - id: multirotor-escs-11
    type: single
    topic: BEC供电
    yearTag: 2026
    stem: 某机的电调都不带BEC，飞控需要5 V电源，动力电池为6S。飞控应如何供电？
    options:
      - 从电机的两根相线上取电
      - 经独立的降压稳压模块供电
      - 由电调的信号线直接供电
    answer: [1]
    explanation: 没有BEC的电调不输出低压电源，须另用UBEC或电源模块降压。只有带BEC的电调，其细线中才有供电线。
    en:
      stem: A drone's ESCs have no BEC, its flight controller needs 5 V and the pack is 6S. How should the controller be powered?
      options:
        - From two of a motor's phase wires
        - Through a separate step-down regulator
        - Directly from an ESC's signal lead
      explanation: An ESC with no BEC gives no low-voltage output, so a UBEC or power module is needed. Only an ESC with a BEC supplies power through its thin lead.
