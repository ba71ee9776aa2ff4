id: helicopter-rotor-controls
chapter: aircraft
order: 20
aircraft: [helicopter]
title:
  zh: 总距、周期变距与桨毂
  en: Collective, cyclic and the rotor head
summary:
  zh: 总距改变拉力的大小，周期变距改变拉力的方向，转速基本保持不变。
  en: Collective sets how much thrust, cyclic sets its direction, and rotor speed stays nearly constant.
figureId: helicopter-swashplate
body:
  zh: |
    **自动倾斜器** （十字盘）把不旋转的舵机动作传给旋转的桨叶。

    - **总距** ：十字盘整体升降，各片桨叶的桨距同量改变，控制升降。
    - **周期变距** ：十字盘倾斜，桨距每转一圈变化一次，桨盘随之倾斜，控制前后左右。
    - **定速器** ：随负载调整动力，保持旋翼转速。

    | 铰链 | 桨叶运动 | 作用 |
    |---|---|---|
    | 挥舞铰（水平铰） | 上下 | 缓解升力不对称 |
    | 摆振铰（垂直铰） | 前后 | 释放哥氏力载荷 |
    | 变距铰（轴向铰） | 绕自身轴转 | 改变桨距 |

    各片桨叶不在同一轨迹上叫 **双桨** ，应调变距拉杆。

    易错点：变距直升机上升靠增大桨距，不是像多旋翼那样靠提高转速。
  en: |
    The **swashplate** passes the motion of fixed servos to the turning blades.

    - **Collective**: the whole plate slides, changing every blade's pitch equally, for climb and descent.
    - **Cyclic**: the plate tilts, pitch varies once a revolution and the disc tilts, for horizontal movement.
    - **Governor**: matches power to load to hold rotor speed.

    | Hinge | Blade motion | Purpose |
    |---|---|---|
    | Flapping | Up and down | Evens out lift |
    | Lead-lag | Fore and aft | Relieves Coriolis loads |
    | Feathering | About its own axis | Changes pitch |

    Blades that follow different paths are **out of track**; adjust the pitch links.

    The trap: a collective-pitch helicopter climbs on more pitch, not on more rpm as a multirotor does.
numbers:
  - label:
      zh: 中心铰接旋翼的挥舞滞后
      en: Flapping lag of a centrally hinged rotor
    value:
      zh: 约90°
      en: about 90°
questions:
  - id: helicopter-rotor-controls-01
    type: single
    topic: 直升机操纵
    yearTag: 2026
    stem: 带定速器的变距直升机由悬停转入垂直上升，主要靠（　）。
    options:
      - 只增大桨盘前部桨叶的桨距
      - 大幅提高主旋翼的转速
      - 同时增大各片桨叶的桨距
    answer: [2]
    explanation: 增大总距使各片桨叶的迎角同时增大，拉力增加，而转速由定速器保持。靠提高转速来上升是定距多旋翼的方式。
    en:
      stem: How does a governed, collective-pitch helicopter go from the hover into a vertical climb?
      options:
        - By increasing pitch only at the front of the disc
        - By greatly increasing main-rotor speed
        - By increasing the pitch of all blades together
      explanation: More collective raises every blade's angle of attack while the governor holds the speed. Climbing on rpm is how a fixed-pitch multirotor works.
  - id: helicopter-rotor-controls-02
    type: single
    topic: 直升机操纵
    yearTag: 2026
    stem: 单旋翼直升机由悬停转入前飞，向前的力来自（　）。
    options:
      - 桨盘前倾后旋翼拉力的水平分量
      - 下洗气流作用在平尾上的力
      - 尾桨增大桨距后产生的推力
    answer: [0]
    explanation: 向前的周期变距使桨盘前倾，旋翼拉力就有了向前的分量。尾桨的力指向侧方，用于平衡反扭矩，不负责推进。
    en:
      stem: Where does the forward force come from when a single-rotor helicopter moves off from the hover?
      options:
        - The horizontal part of the tilted rotor's thrust
        - The force of the downwash on the tailplane
        - The tail rotor's thrust at a greater pitch
      explanation: Forward cyclic tilts the disc so that rotor thrust has a forward part. The tail rotor pushes sideways to balance torque and does not propel the aircraft.
  - id: helicopter-rotor-controls-03
    type: single
    topic: 直升机操纵
    yearTag: 2026
    stem: 自动倾斜器（十字盘）分为不旋转环和旋转环，这样设计是为了（　）。
    options:
      - 把机身上舵机的动作传给旋转的桨叶
      - 把发动机的扭矩传给旋转的桨毂
      - 在停车时使旋翼与发动机脱开
    answer: [0]
    explanation: 不旋转环连接舵机，旋转环通过拉杆连接桨叶，两环一起升降和倾斜。驱动旋翼的扭矩由主轴传递，不经过十字盘。
    en:
      stem: Why does a swashplate have a fixed ring and a rotating ring?
      options:
        - To pass the movement of fixed servos to the turning blades
        - To pass the engine's torque to the turning rotor hub
        - To free the rotor when the engine stops
      explanation: The fixed ring links to the servos and the rotating ring to the blades, and they slide and tilt together. Drive torque goes through the main shaft, not the swashplate.
  - id: helicopter-rotor-controls-04
    type: single
    topic: 直升机操纵
    yearTag: 2026
    stem: 三个舵机互成120°的混控（CCPM）十字盘，在只增大总距时应当（　）。
    options:
      - 一侧升高，另一侧等量降低
      - 保持倾角不变，沿主轴平移
      - 保持高度不变，向机头倾斜
    answer: [1]
    explanation: 纯总距输入时三个舵机应使十字盘的三个支点同量移动。若同时出现倾斜，就混入了周期变距，说明舵机方向或行程设置有误。
    en:
      stem: On a 120° three-servo CCPM swashplate, what should happen when only collective is increased?
      options:
        - One side rises as the other falls equally
        - It slides along the shaft without tilting
        - It tilts towards the nose at the same height
      explanation: Pure collective should move all three support points equally. Any tilt adds cyclic and shows that a servo's direction or travel is set wrongly.
  - id: helicopter-rotor-controls-05
    type: single
    topic: 直升机操纵
    yearTag: 2026
    stem: 直升机在悬停中向前推杆，总距不变。在刚开始前移、尚未获得过渡升力时，高度往往会（　）。
    options:
      - 不变，因为桨叶的总距没有改变
      - 降低，因为拉力的垂直分量减小
      - 升高，因为旋翼的总拉力增大
    answer: [1]
    explanation: 拉力前倾后，用来平衡重力的垂直分量减小，需要略增总距。总距不变只能使拉力大小基本不变，并不能保证高度不变。
    en:
      stem: A hovering helicopter is given forward cyclic with collective unchanged. What tends to happen to its height as it first moves, before translational lift?
      options:
        - It holds, as the collective pitch has not changed
        - It falls, as the vertical part of thrust shrinks
        - It rises, as the rotor's total thrust grows
      explanation: Tilting the thrust leaves less of it to oppose weight, so a little more collective is needed. Unchanged collective keeps the thrust's size, not the height.
  - id: helicopter-rotor-controls-06
    type: single
    topic: 直升机操纵
    yearTag: 2026
    stem: 油动直升机增大总距时，工作正常的定速器会（　）。
    options:
      - 减小尾桨距，保持机头方向
      - 关小油门，防止旋翼超速
      - 开大油门，使旋翼转速保持不变
    answer: [2]
    explanation: 总距增大使桨叶阻力增大，转速有下降的趋势，定速器便增加动力。超速的趋势出现在快速减小总距时。
    en:
      stem: What does a working governor do when a petrol helicopter's collective is raised?
      options:
        - It reduces tail pitch to hold the heading
        - It closes the throttle to prevent an overspeed
        - It opens the throttle to keep the rotor speed constant
      explanation: More pitch means more blade drag and a tendency to slow, so the governor adds power. The tendency to overspeed comes when collective is lowered quickly.
  - id: helicopter-rotor-controls-07
    type: single
    topic: 旋翼结构
    yearTag: 2026
    stem: 全铰接式旋翼中，允许桨叶上下运动的铰链是（　）。
    options:
      - 轴向铰
      - 垂直铰
      - 水平铰
    answer: [2]
    explanation: 铰链按轴线的方向命名：绕水平轴线的运动是上下挥舞，所以挥舞铰又叫水平铰。垂直铰的轴线竖直，允许的是前后摆振。
    en:
      stem: Which hinge of a fully articulated rotor lets a blade move up and down?
      options:
        - The axial hinge
        - The vertical hinge
        - The horizontal hinge
      explanation: Chinese texts name each hinge for the direction of its pin. The horizontal (flapping) hinge lets the blade move up and down; the vertical (lead-lag) hinge lets it swing fore and aft, and the axial (feathering) hinge changes its pitch.
  - id: helicopter-rotor-controls-08
    type: single
    topic: 旋翼结构
    yearTag: 2026
    stem: 桨叶上挥时重心靠近转轴，有加速前摆的趋势。用来释放这种载荷的是（　）。
    options:
      - 单向轴承
      - 摆振铰
      - 变距铰
    answer: [1]
    explanation: 这是哥氏效应，它使桨叶在旋转平面内前后摆动，摆振铰可减小由此产生的桨根弯矩。变距铰只让桨叶绕自身的轴线转动。
    en:
      stem: As a blade flaps up, its mass moves towards the shaft and it tries to speed up. What relieves this load?
      options:
        - The one-way bearing
        - The lead-lag hinge
        - The feathering hinge
      explanation: This Coriolis effect moves the blade fore and aft in the plane of rotation, and the lead-lag hinge relieves the root bending. The feathering hinge only turns the blade about its own axis.
  - id: helicopter-rotor-controls-09
    type: single
    topic: 旋翼结构
    yearTag: 2026
    stem: 对中心铰接的旋翼，桨叶在某一方位桨距最大，它的上挥位移在何处达到最大？
    options:
      - 沿旋转方向再转约90°处
      - 就在桨距最大的方位
      - 沿旋转方向再转约180°处
    answer: [0]
    explanation: 桨距最大处上挥的速度最大，位移要再过约四分之一圈才到最高点。因此周期变距必须提前输入，而不是加在想要抬高的方位上。
    en:
      stem: On a centrally hinged rotor, a blade has its greatest pitch at one point of the circle. Where does it flap highest?
      options:
        - About 90° later in the rotation
        - At that same point of the circle
        - About 180° later in the rotation
      explanation: Greatest pitch gives the greatest upward speed, and the blade peaks about a quarter-turn later. Cyclic is therefore applied ahead of the point to be raised, not at it.
  - id: helicopter-rotor-controls-10
    type: single
    topic: 旋翼结构
    yearTag: 2026
    stem: 铰接式旋翼的拉力不变而转速降低时，锥度角将（　）。
    options:
      - 不变，因为拉力没有变
      - 减小，因为离心力减小
      - 增大，因为离心力减小
    answer: [2]
    explanation: 升力使桨叶上翘，离心力把桨叶拉平，锥度角由两者共同决定。转速降低使离心力减小，同样的升力就把桨叶抬得更高。
    en:
      stem: An articulated rotor slows down while giving the same thrust. What happens to its coning angle?
      options:
        - It holds, as thrust is unchanged
        - It shrinks, as centrifugal force falls
        - It grows, as centrifugal force falls
      explanation: Lift raises the blades and centrifugal force flattens them; the cone is their balance. With less centrifugal force, the same lift raises them farther.
  - id: helicopter-rotor-controls-11
    type: single
    topic: 旋翼结构
    yearTag: 2026
    stem: 从侧面看，旋转中两片主桨的桨尖轨迹一高一低。确认桨叶完好后，通常应调整（　）。
    options:
      - 桨叶变距拉杆的长度
      - 电池的前后安装位置
      - 锁尾陀螺的感度
    answer: [0]
    explanation: “双桨”说明两片桨叶的升力不同，停机后微调变距拉杆可使轨迹重合。移动电池只改变全机重心，消除不了两片桨叶之间的差别。
    en:
      stem: Seen from the side, the tips of two turning main blades run at different heights. The blades are undamaged. What is normally adjusted?
      options:
        - The length of a blade's pitch link
        - The fore-and-aft battery position
        - The gain of the heading-hold gyro
      explanation: Blades out of track are giving different lift, and a small pitch-link change after shutdown brings them together. Moving the battery shifts the centre of gravity but not the difference between blades.
  - id: helicopter-rotor-controls-12
    type: judge
    topic: 旋翼结构
    yearTag: 2026
    stem: 跷跷板式旋翼的两片桨叶连成一体，一片上挥时另一片下挥。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 两片桨叶共用一个水平铰，像跷跷板一样整体挥舞。各片桨叶能独立挥舞的是全铰接式旋翼。
    en:
      stem: The two blades of a teetering rotor move as one unit, so that one flaps up as the other flaps down.
      options:
        - 'True'
        - 'False'
      explanation: They share one central hinge and rock together like a see-saw. Blades that flap independently belong to a fully articulated rotor.
  - id: helicopter-rotor-controls-13
    type: multi
    topic: 直升机操纵
    yearTag: 2026
    stem: 单旋翼直升机在悬停中增大总距，并保持转速和航向不变。哪些量会增大？
    options:
      - 主旋翼的反扭矩
      - 发动机的输出功率
      - 尾桨的拉力
      - 主旋翼的桨尖旋转速度
    answer: [0, 1, 2]
    explanation: 总距增大使旋翼阻力矩增大，需要更多功率，反扭矩和尾桨拉力也随之增大。桨尖旋转速度只取决于转速和半径，与桨距无关。
    en:
      stem: A hovering single-rotor helicopter raises collective while holding rotor speed and heading. Which increase?
      options:
        - Main-rotor torque reaction
        - Engine power output
        - Tail-rotor thrust
        - Rotational speed of the blade tips
      explanation: More pitch means more drag torque, so power, torque reaction and tail thrust all rise. Tip speed depends only on rpm and radius, not on pitch.
