id: helicopter-layouts-and-torque
chapter: aircraft
order: 10
aircraft: [helicopter]
title:
  zh: 直升机构型、反扭矩与传动
  en: Helicopter layouts, torque and transmission
summary:
  zh: 发动机驱动旋翼就有反扭矩，各种构型的区别在于怎样平衡它。
  en: A driven rotor creates torque reaction, and layouts differ in how they balance it.
body:
  zh: |
    发动机驱动旋翼时，机身受到 **与旋翼转向相反** 的反扭矩。

    | 构型 | 平衡反扭矩 | 航向操纵 |
    |---|---|---|
    | 单旋翼带尾桨 | 尾桨拉力 | 改变尾桨拉力 |
    | 共轴双旋翼 | 上下旋翼反转 | 两旋翼扭矩差 |
    | 纵列双旋翼 | 前后旋翼反转 | 两桨盘反向侧倾 |

    总距越大，反扭矩越大，尾桨拉力也要跟着增大。尾桨的侧向力会使机体侧移，所以悬停时桨盘要略向另一侧倾斜。

    **减速器** 降转速、增扭矩； **离心离合器** 让发动机空载启动； **锁尾陀螺** 自动抑制偏航。

    易错点：自转旋翼机的旋翼在飞行中靠气流吹转，前进靠螺旋桨，无风时不能悬停。
  en: |
    When the engine drives the rotor, the fuselage is twisted **the opposite way**.

    | Layout | Torque balanced by | Yaw control |
    |---|---|---|
    | Single rotor | Tail rotor | Tail-rotor thrust |
    | Coaxial | Upper and lower rotors | Torque difference |
    | Tandem | Front and rear rotors | Opposite sideways disc tilt |

    More collective means more torque and so more tail thrust. That thrust also pushes the aircraft sideways, so the disc leans slightly the other way in the hover.

    The **gearbox** trades speed for torque, a **centrifugal clutch** lets the engine start unloaded, and a **heading-hold gyro** resists yaw.

    The trap: a gyroplane's rotor is turned by the airflow and a propeller pushes it along. It cannot hover in still air.
questions:
  - id: helicopter-layouts-and-torque-01
    type: single
    topic: 直升机与旋翼机
    yearTag: 2026
    stem: 正常飞行中，自转旋翼机与直升机最根本的区别是（　）。
    options:
      - 旋翼机的升力主要由固定机翼产生
      - 旋翼机的旋翼由相对气流驱动而自转
      - 旋翼机靠旋翼前倾获得前进动力
    answer: [1]
    explanation: 自转旋翼机由螺旋桨推进，气流吹动旋翼自转而产生升力。靠动力旋翼前倾来前进的是直升机；两者的升力都主要来自旋翼。
    en:
      stem: What is the basic difference between a gyroplane and a helicopter in normal flight?
      options:
        - The gyroplane's lift comes mainly from a fixed wing
        - The gyroplane's rotor is kept turning by the airflow through it
        - The gyroplane is propelled by tilting its rotor
      explanation: A propeller pushes the gyroplane along and the airflow spins its rotor for lift. It is the helicopter that tilts a powered rotor to move, and both get their lift from the rotor.
  - id: helicopter-layouts-and-torque-02
    type: judge
    topic: 直升机与旋翼机
    yearTag: 2026
    stem: 自转旋翼机装有旋翼，因此能像直升机一样在无风时持续悬停。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 它的旋翼在飞行中没有动力驱动，要靠前飞或下降时的气流维持转速。无风时没有前进速度就只能下降，不能保持高度。
    en:
      stem: Having a rotor, a gyroplane can sustain a hover in still air like a helicopter.
      options:
        - 'True'
        - 'False'
      explanation: Its rotor is unpowered in flight and needs airflow from forward motion or descent. With no forward speed in still air it can only descend.
  - id: helicopter-layouts-and-torque-03
    type: single
    topic: 直升机与旋翼机
    yearTag: 2027
    figureId: helicopter-rotor-top
    stem: 主旋翼转向如俯视图所示。悬停中增大总距而尾桨拉力不变，机头将（　）。
    options:
      - 向左偏转
      - 保持原航向
      - 向右偏转
    answer: [0]
    explanation: 图中旋翼俯视顺时针旋转，机身受到逆时针的反扭矩；总距增大使反扭矩增大，机头左偏。机身不是跟着旋翼同向转，而是反向转。
    en:
      stem: The main rotor turns as in this view from above. In the hover, collective is raised with tail-rotor thrust unchanged. What does the nose do?
      options:
        - It yaws left
        - It holds its heading
        - It yaws right
      explanation: The rotor shown turns clockwise from above, so the fuselage is twisted anticlockwise; more collective adds torque and the nose goes left. The fuselage turns against the rotor, not with it.
  - id: helicopter-layouts-and-torque-04
    type: single
    topic: 直升机与旋翼机
    yearTag: 2026
    stem: 直升机悬停时主旋翼的反扭矩为18牛·米，尾桨到主轴的距离为1.2米。保持航向所需的尾桨拉力是（　）。
    options:
      - 7.5牛
      - 21.6牛
      - 15牛
    answer: [2]
    explanation: 尾桨拉力×力臂＝反扭矩，所以拉力为18÷1.2＝15牛。21.6是把扭矩与力臂相乘了；尾梁越长，所需拉力应当越小。
    en:
      stem: A hovering helicopter's main-rotor torque is 18 N·m and its tail rotor is 1.2 m from the main shaft. What tail thrust holds the heading?
      options:
        - 7.5 N
        - 21.6 N
        - 15 N
      explanation: Thrust × arm = torque, so thrust is 18 ÷ 1.2 = 15 N. 21.6 multiplies instead; a longer boom should need less thrust, not more.
  - id: helicopter-layouts-and-torque-05
    type: single
    topic: 直升机与旋翼机
    yearTag: 2026
    stem: 共轴双旋翼直升机悬停时，通常怎样改变航向？
    options:
      - 同时增大上下旋翼的总距
      - 使上下桨盘一起向侧方倾斜
      - 使上下两副旋翼的扭矩不再相等
    answer: [2]
    explanation: 一副旋翼扭矩增大、另一副减小，总拉力基本不变，扭矩差使机身偏转。同时增大总距只会上升，桨盘一起侧倾只会侧飞。
    en:
      stem: How does a coaxial helicopter normally yaw in the hover?
      options:
        - By raising collective on both rotors together
        - By tilting both rotor discs to the same side
        - By making the upper and lower rotors' torques unequal
      explanation: One rotor's torque rises as the other's falls, so lift stays the same and the difference yaws the body. Raising both climbs, and tilting both moves it sideways.
  - id: helicopter-layouts-and-torque-06
    type: multi
    topic: 直升机与旋翼机
    yearTag: 2026
    stem: 哪些直升机构型靠两副主旋翼反向旋转来抵消反扭矩？
    options:
      - 共轴式
      - 纵列式
      - 涵道尾桨式
      - 交叉式
    answer: [0, 1, 3]
    explanation: 共轴式、纵列式和交叉式都有两副反转的主旋翼。涵道尾桨只是把尾桨装进涵道，仍属于单旋翼带尾桨构型。
    en:
      stem: Which helicopter layouts cancel torque with two main rotors turning opposite ways?
      options:
        - Coaxial
        - Tandem
        - Ducted tail fan
        - Intermeshing
      explanation: Coaxial, tandem and intermeshing types all have two counter-rotating main rotors. A ducted fan is just an enclosed tail rotor on a single-rotor helicopter.
  - id: helicopter-layouts-and-torque-07
    type: single
    topic: 直升机与旋翼机
    yearTag: 2026
    stem: 重心正常的单旋翼直升机在无风中定点悬停，机身常略向一侧倾斜，这是为了（　）。
    options:
      - 抵消前行与后行桨叶的速度差
      - 抵消尾桨拉力造成的侧移
      - 让下洗气流避开机身和尾梁
    answer: [1]
    explanation: 尾桨在平衡扭矩的同时还产生侧向力，要靠主旋翼拉力略向反方向倾斜来抵消。无风悬停时各方位的桨叶速度相同，不存在前行与后行之差。
    en:
      stem: Why does a correctly balanced single-rotor helicopter often lean slightly to one side in a still-air hover?
      options:
        - To cancel the speed difference between its blades
        - To cancel the drift caused by tail-rotor thrust
        - To keep the downwash off the body and boom
      explanation: The tail rotor balances torque but also pushes sideways, so main-rotor thrust leans the other way. In a still-air hover blade speed is the same all round, with no advancing or retreating side.
  - id: helicopter-layouts-and-torque-08
    type: single
    topic: 直升机与旋翼机
    yearTag: 2026
    stem: 无人直升机的锁尾陀螺感受到非指令的偏航后，直接调整的是（　）。
    options:
      - 尾桨的拉力
      - 横向周期变距
      - 主旋翼的总距
    answer: [0]
    explanation: 锁尾陀螺通过尾舵机或尾电机改变尾桨拉力，抵消偏航。总距虽然影响反扭矩，但它用于控制高度，不用来锁定航向。
    en:
      stem: When an unmanned helicopter's heading-hold gyro senses uncommanded yaw, what does it adjust directly?
      options:
        - Tail-rotor thrust
        - Lateral cyclic
        - Main-rotor collective
      explanation: The gyro changes tail thrust through the tail servo or motor. Collective does affect torque, but it controls height and is not used to hold heading.
  - id: helicopter-layouts-and-torque-09
    type: single
    topic: 直升机传动系统
    yearTag: 2026
    stem: 直升机主减速器的作用是（　）。
    options:
      - 降低转速，增大功率
      - 降低转速，增大扭矩
      - 提高转速，减小扭矩
    answer: [1]
    explanation: 发动机转速远高于旋翼所需，减速后扭矩按比例增大。齿轮不能增大功率，传动中还会损失一小部分。
    en:
      stem: What does a helicopter's main gearbox do?
      options:
        - It lowers speed and raises power
        - It lowers speed and raises torque
        - It raises speed and lowers torque
      explanation: The engine turns far faster than the rotor should, and gearing down raises torque in proportion. Gears cannot add power and in fact lose a little.
  - id: helicopter-layouts-and-torque-10
    type: single
    topic: 直升机传动系统
    yearTag: 2026
    stem: 电动直升机的电机转速为18000转/分，电机齿轮12齿，直接带动120齿的主轴齿轮。主旋翼转速是（　）。
    options:
      - 1500转/分
      - 150转/分
      - 1800转/分
    answer: [2]
    explanation: 减速比为120÷12＝10，旋翼转速为18000÷10＝1800转/分。只除以某一个齿轮的齿数，就会得到1500或150。
    en:
      stem: An electric helicopter's motor turns at 18,000 rpm. Its 12-tooth pinion drives a 120-tooth gear on the main shaft. What is the rotor speed?
      options:
        - 1,500 rpm
        - 150 rpm
        - 1,800 rpm
      explanation: The ratio is 120 ÷ 12 = 10, so the rotor turns at 18,000 ÷ 10 = 1,800 rpm. Dividing by just one tooth count gives 1,500 or 150.
  - id: helicopter-layouts-and-torque-11
    type: single
    topic: 直升机传动系统
    yearTag: 2026
    stem: 油动无人直升机怠速时旋翼不转，加大油门后旋翼才被带动。实现这一功能的部件是（　）。
    options:
      - 离心离合器
      - 单向离合器
      - 自动倾斜器
    answer: [0]
    explanation: 离心离合器在转速升高后才接合，使发动机能够空载启动。单向离合器的作用是在发动机停车时让旋翼继续自由转动。
    en:
      stem: A petrol helicopter's rotor stays still at idle and is driven only as the throttle opens. Which part does this?
      options:
        - The centrifugal clutch
        - The freewheel unit
        - The swashplate
      explanation: 'A centrifugal clutch engages as speed rises, so the engine starts unloaded. The freewheel has a different job: letting the rotor run on when the engine stops.'
  - id: helicopter-layouts-and-torque-12
    type: judge
    topic: 直升机传动系统
    yearTag: 2026
    stem: 尾桨由主传动系统按固定传动比驱动时，主旋翼转速下降会使尾桨能提供的最大拉力减小。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 两者转速成固定比例，而拉力大致与转速的平方成正比。所以掉转速不只是升力不足，还可能锁不住尾。
    en:
      stem: When the tail rotor is geared to the main transmission, a fall in main-rotor speed reduces the most thrust the tail can give.
      options:
        - 'True'
        - 'False'
      explanation: Their speeds are in fixed ratio, and thrust goes roughly with speed squared. Low rotor speed therefore costs tail authority as well as lift.
