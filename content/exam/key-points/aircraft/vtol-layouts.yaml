id: vtol-layouts
chapter: aircraft
order: 10
aircraft: [vtol]
title:
  zh: 垂直起降固定翼的构型
  en: VTOL layouts
summary:
  zh: 起降靠动力升力，巡航靠机翼；常见构型有复合翼、倾转和尾座式。
  en: 'Powered lift for take-off and landing, a wing for the cruise: lift-plus-cruise, tilting or tail-sitter.'
body:
  zh: |
    垂直起降固定翼（垂起）不需要跑道，巡航时由 **机翼** 承担重量，航程远大于同级多旋翼。

    | 构型 | 怎样转换 | 主要代价 |
    |---|---|---|
    | 复合翼 | 升力旋翼与推进桨交接 | 巡航时旋翼是死重和阻力 |
    | 倾转旋翼、倾转机翼 | 动力或整副机翼转向 | 机构和控制复杂 |
    | 尾座式 | 整机俯仰约90° | 悬停和落地时怕风 |

    **旋翼模式** 下，四旋翼复合翼靠各电机的拉力差控制俯仰和滚转，靠反扭矩差控制航向。 **固定翼模式** 下改用舵面，升力桨停转并顺着气流停放。

    易错点：垂起的长处是“起降方便、飞得远”，不是长时间悬停；没有气流流过时，舵面不起作用。
  en: |
    A VTOL aeroplane needs no runway. Its **wing** carries it in the cruise, so it goes much farther than a similar multirotor.

    | Layout | Transition | Main cost |
    |---|---|---|
    | Lift-plus-cruise | Lift rotors hand over to a propeller | Rotors are dead weight and drag in the cruise |
    | Tilt-rotor or tilt-wing | Motors or the whole wing swivel | Complex mechanism and control |
    | Tail-sitter | Whole aircraft pitches about 90° | Sensitive to wind when upright |

    In **rotor mode** a quad lift-plus-cruise type pitches and rolls by thrust differences and yaws by torque differences. In **wing mode** it uses control surfaces, with the lift propellers parked along the airflow.

    The trap: its strength is easy launch and long range, not long hovering. Surfaces do nothing without airflow.
questions:
  - id: vtol-layouts-01
    type: single
    topic: 垂起构型
    yearTag: 2027
    figureId: vtol-layouts
    stem: 图中是三种垂直起降固定翼在悬停和巡航时的侧视图。哪一种是尾座式？
    options:
      - 构型①
      - 构型③
      - 构型②
    answer: [2]
    explanation: ②悬停时机身竖直，巡航时整机转为水平，是尾座式。①的拉力方向也改变了，但机身始终水平，转动的只是动力装置，属于倾转旋翼。
    en:
      stem: The figure shows three VTOL aeroplanes from the side, hovering and cruising. Which is the tail-sitter?
      options:
        - Layout ①
        - Layout ③
        - Layout ②
      explanation: '② hovers with its fuselage upright and pitches over bodily to cruise: a tail-sitter. ① also redirects its thrust, but only the motors swivel while the fuselage stays level: a tilt-rotor.'
  - id: vtol-layouts-02
    type: single
    topic: 垂起构型
    yearTag: 2027
    figureId: vtol-layouts
    stem: 与图中另外两种构型相比，构型③特有的缺点是（　）。
    options:
      - 起降时竖立的机翼受风面积大
      - 转换时要依靠复杂的倾转机构
      - 巡航时要携带不工作的升力动力
    answer: [2]
    explanation: ③是复合翼，升力旋翼在巡航时停转，成为额外的重量和阻力。它不需要倾转机构，起降时机翼也保持水平。
    en:
      stem: Which drawback does layout ③ have that the other two in the figure do not?
      options:
        - Its upright wing catches the wind on landing
        - It relies on a complex tilt mechanism
        - It carries idle lift motors in the cruise
      explanation: ③ is lift-plus-cruise, whose lift rotors stop in the cruise and become weight and drag. It has no tilt mechanism, and its wing stays level for landing.
  - id: vtol-layouts-03
    type: single
    topic: 垂起构型
    yearTag: 2026
    stem: 电池和重量相近时，垂起固定翼的航程通常远大于多旋翼，根本原因是（　）。
    options:
      - 升力旋翼较小，悬停时的效率更高
      - 巡航由机翼承重，动力只需克服阻力
      - 升力旋翼随风转动，可为电池充电
    answer: [1]
    explanation: 机翼的升阻比较大，巡航所需的推力只是重量的一小部分；多旋翼则始终要用拉力托住全部重量。垂起的悬停效率通常并不比多旋翼高。
    en:
      stem: With similar battery and weight, why does a VTOL aeroplane usually fly much farther than a multirotor?
      options:
        - Its smaller lift rotors are more efficient in the hover
        - The wing bears the weight, so thrust only meets drag
        - Its lift rotors windmill and recharge the battery
      explanation: A wing's lift-to-drag ratio makes cruise thrust a fraction of the weight, while a multirotor holds all its weight on thrust. In the hover a VTOL is usually no more efficient.
  - id: vtol-layouts-04
    type: single
    topic: 垂起构型
    yearTag: 2026
    stem: 四旋翼复合翼无人机在无风中悬停，滚转主要靠什么控制？
    options:
      - 左右两侧升力旋翼的拉力差
      - 左右两侧副翼的差动偏转
      - 两组对角旋翼的反扭矩差
    answer: [0]
    explanation: 悬停时没有迎面气流，副翼几乎无效，滚转靠左右旋翼的拉力差。对角旋翼的反扭矩差控制的是航向。
    en:
      stem: What mainly controls roll when a quad lift-plus-cruise VTOL hovers in still air?
      options:
        - A thrust difference between left and right rotors
        - Opposite deflection of the left and right ailerons
        - A torque difference between the diagonal pairs
      explanation: With no airflow the ailerons do almost nothing, so roll comes from unequal thrust left and right. The torque difference between diagonals controls yaw.
  - id: vtol-layouts-05
    type: single
    topic: 垂起构型
    yearTag: 2026
    stem: 倾转机翼与倾转旋翼两种构型的区别在于，前者转换时（　）。
    options:
      - 机翼连同动力装置一起转动
      - 机翼和机身作为整体一起转动
      - 机翼不动，只有动力装置转动
    answer: [0]
    explanation: 倾转机翼是整副机翼带着动力装置相对机身转动。只转动力装置的是倾转旋翼，整机一起转的是尾座式。
    en:
      stem: What sets a tilt-wing apart from a tilt-rotor during transition?
      options:
        - The wing swivels together with its motors
        - The wing and fuselage rotate as one body
        - The wing stays put and only the motors swivel
      explanation: A tilt-wing turns the whole wing and its motors relative to the fuselage. Swivelling only the motors is a tilt-rotor, and rotating the whole aircraft is a tail-sitter.
  - id: vtol-layouts-06
    type: single
    topic: 垂起构型
    yearTag: 2026
    stem: 复合翼巡航时把两叶升力桨锁定在与机身纵轴平行的位置，主要是为了（　）。
    options:
      - 抵消推进螺旋桨的反扭矩
      - 减小桨叶的迎风面积和阻力
      - 让桨叶像机翼一样产生升力
    answer: [1]
    explanation: 桨叶顺着气流停放时阻力最小，也不易被吹转。停转的桨叶面积很小，提供不了有用的升力。
    en:
      stem: Why does a lift-plus-cruise VTOL park its two-blade lift propellers parallel to the fuselage in the cruise?
      options:
        - To cancel the cruise propeller's torque
        - To reduce the blades' frontal area and drag
        - To let the blades lift like small wings
      explanation: Blades lying along the airflow make least drag and are less apt to windmill. Stopped blades are too small to give useful lift.
  - id: vtol-layouts-07
    type: single
    topic: 垂起构型
    yearTag: 2026
    stem: 有些四旋翼复合翼把升力电机的轴线固定地侧倾几度，主要是为了增强悬停时的（　）。
    options:
      - 航向控制能力
      - 机翼气动效率
      - 最大垂直拉力
    answer: [0]
    explanation: 长机翼使偏航惯量和风的干扰都较大，单靠反扭矩差往往不够，电机侧倾后拉力的水平分量可帮助偏航。垂直拉力反而会略有损失。
    en:
      stem: Some quad lift-plus-cruise types mount their lift motors canted sideways by a few degrees. What does this mainly improve in the hover?
      options:
        - Yaw authority
        - Wing efficiency
        - Maximum lift
      explanation: Long wings add yaw inertia and catch the wind, so torque alone is often weak; canting lets a horizontal part of thrust help. Vertical thrust actually drops slightly.
  - id: vtol-layouts-08
    type: single
    topic: 垂起构型
    yearTag: 2026
    stem: 下列哪项任务最能发挥垂直起降固定翼的优势？
    options:
      - 在桥梁下方长时间悬停检查支座
      - 在狭窄的厂房内部低速绕行拍摄
      - 在没有跑道的山区巡查长距离管线
    answer: [2]
    explanation: 长距离巡线需要固定翼的效率，没有跑道又需要垂直起降。长时间悬停或在狭小空间低速飞行用不上机翼，更适合多旋翼。
    en:
      stem: Which job makes best use of a VTOL aeroplane?
      options:
        - Hovering under a bridge to inspect its bearings
        - Filming slowly inside a cramped factory building
        - Patrolling a long pipeline in hills with no runway
      explanation: A long patrol needs a wing's efficiency, and having no runway needs vertical take-off. Long hovers and tight spaces make no use of the wing and suit a multirotor.
  - id: vtol-layouts-09
    type: multi
    topic: 垂起构型
    yearTag: 2026
    stem: 与起飞重量相同的常规固定翼相比，复合翼无人机通常有哪些特点？
    options:
      - 固定翼模式下不会失速
      - 巡航时的废阻力更小
      - 可分配给载荷和能源的重量更少
      - 所需的起降场地更小
    answer: [2, 3]
    explanation: 升力系统省掉了跑道，却占用重量并增加阻力。在固定翼模式下它就是一架飞机，超过临界迎角同样会失速。
    en:
      stem: Compared with a conventional aeroplane of the same take-off weight, which are usually true of a lift-plus-cruise VTOL?
      options:
        - It cannot stall when flying in wing mode
        - It has less parasite drag in the cruise
        - Less weight is left for payload and energy
        - It needs a smaller site
      explanation: The lift system removes the runway but takes up weight and adds drag. In wing mode it is an aeroplane and stalls beyond the critical angle like any other.
  - id: vtol-layouts-10
    type: single
    topic: 垂起构型
    yearTag: 2026
    stem: 四旋翼复合翼按设计应由前后旋翼平均承重。换装载荷后在无风中悬停，两个前电机的输出都明显高于后电机，最可能是（　）。
    options:
      - 重心过于靠后
      - 升降舵中立位置不准
      - 重心过于靠前
    answer: [2]
    explanation: 重心靠近哪一组旋翼，哪一组就要承担更多的重量。重心靠后会使后电机吃力；无风悬停时升降舵几乎不产生力矩。
    en:
      stem: A quad VTOL is designed to share its weight equally between front and rear rotors. After a payload change, both front motors work much harder in a calm hover. What is the likeliest cause?
      options:
        - The centre of gravity is too far aft
        - The elevator's neutral position is wrong
        - The centre of gravity is too far forward
      explanation: The rotors nearer the centre of gravity carry more of the weight. An aft position would load the rear motors, and the elevator does almost nothing in a calm hover.
  - id: vtol-layouts-11
    type: judge
    topic: 垂起构型
    yearTag: 2026
    stem: 双发尾座式无人机悬停时，位于螺旋桨滑流中的舵面仍能产生操纵力矩。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 舵面需要的是流过它的气流，不一定是飞行速度。尾座式正是利用滑流中的舵面控制悬停姿态，所以油门很小时舵效会明显变差。
    en:
      stem: When a twin-motor tail-sitter hovers, control surfaces lying in the propeller slipstream can still produce control moments.
      options:
        - 'True'
        - 'False'
      explanation: A surface needs airflow over it, not necessarily flight speed. Tail-sitters use the slipstream for hover control, which is why it weakens at low throttle.
  - id: vtol-layouts-12
    type: judge
    topic: 垂起构型
    yearTag: 2026
    stem: 复合翼无人机能够平稳悬停，就说明它的重心也满足固定翼飞行的要求。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 悬停时飞控可以用前后旋翼的拉力差掩盖重心偏差。固定翼模式允许的重心范围往往更窄，必须按手册实际测量。
    en:
      stem: A steady hover shows that a lift-plus-cruise VTOL's centre of gravity is also right for wing-borne flight.
      options:
        - 'True'
        - 'False'
      explanation: In the hover the autopilot can mask an imbalance with unequal thrust. The range allowed on the wing is often narrower and must be measured as the manual says.
