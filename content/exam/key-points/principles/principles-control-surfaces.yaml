id: principles-control-surfaces
chapter: principles
order: 130
title:
  zh: 升降舵、方向舵与副翼
  en: Elevator, rudder and ailerons
summary:
  zh: 舵面后缘偏向哪边，附加的空气动力就指向相反的一边。
  en: A surface's added force points away from the side to which its trailing edge moves.
body:
  zh: |
    舵面偏转改变翼面的**弯度**，产生附加力和绕重心的力矩。舵效随动压增大，低速时需要更大的舵量。

    | 操纵 | 舵面后缘 | 飞机 |
    |---|---|---|
    | 拉杆 | 升降舵向上 | 抬头 |
    | 向右压杆 | 右副翼向上，左副翼向下 | 右滚 |
    | 右舵 | 方向舵向右 | 机头右偏 |

    这三种是**主操纵面**；襟翼、扰流板、配平片是辅助操纵面。

    **逆偏转**：副翼下偏的一侧升力大，诱导阻力也大，把机头拉向转弯的反方向，低速时最明显。对策是配合同向方向舵，或用上偏多、下偏少的**差动副翼**。

    方向舵用来消除侧滑、抵消不对称拉力；单独蹬舵还会带出同向滚转。

    **易错点**：副翼控制的是滚转快慢，达到所需坡度后要回杆。
  en: |
    Deflecting a surface changes its **camber**, adding a force and a moment about the CG. Its effect grows with dynamic pressure, so slow flight needs larger deflections.

    | Input | Trailing edge | Aircraft |
    |---|---|---|
    | Stick back | Elevator up | Nose up |
    | Stick right | Right aileron up, left down | Rolls right |
    | Right rudder | Rudder right | Yaws right |

    These are the **primary controls**. Flaps, spoilers and trim tabs are secondary.

    **Adverse yaw**: the wing with the lowered aileron has more lift and more induced drag, which pulls the nose away from the turn, most of all at low speed. Counter it with rudder into the turn or **differential ailerons**, which move further up than down.

    The rudder removes sideslip and opposes asymmetric thrust. Used alone, it also rolls the aircraft the same way.

    **The trap**: ailerons set the rate of roll. Centre them once the bank is reached.
questions:
  - id: principles-control-surfaces-01
    type: multi
    topic: 操纵面
    yearTag: 2026
    stem: 下列哪些属于常规飞机的主操纵面？
    options:
      - 升降舵
      - 后缘襟翼
      - 副翼
      - 方向舵
    answer: [0, 2, 3]
    explanation: 副翼、升降舵、方向舵分别控制滚转、俯仰和偏航。襟翼虽然也装在机翼后缘，但用于增升，属于辅助操纵面。
    en:
      stem: Which are primary control surfaces on a conventional aeroplane?
      options:
        - Elevator
        - Trailing-edge flaps
        - Ailerons
        - Rudder
      explanation: Ailerons, elevator and rudder control roll, pitch and yaw. Flaps also sit on the trailing edge, but add lift and are secondary controls.
  - id: principles-control-surfaces-02
    type: single
    topic: 操纵面
    yearTag: 2026
    stem: 无动力滑翔的飞机空速减半后（尚未失速），同样舵偏角产生的操纵力矩约为原来的（　）。
    options:
      - 100%
      - 50%
      - 25%
    answer: [2]
    explanation: 舵面的力与动压成正比：0.5²＝25%，所以低速时舵效明显变差。50%是误以为舵效与速度的一次方成正比。
    en:
      stem: A gliding aircraft's airspeed is halved without stalling. Roughly how much of its former moment does the same control deflection give?
      options:
        - 100%
        - 50%
        - 25%
      explanation: 'Control force is proportional to dynamic pressure: 0.5² = 25%, which is why slow flight feels sloppy. The answer 50% scales with speed instead of its square.'
  - id: principles-control-surfaces-03
    type: single
    topic: 升降舵
    yearTag: 2026
    stem: 常规布局飞机拉杆抬头时，升降舵后缘和平尾附加力的方向分别是（　）。
    options:
      - 后缘向上，附加力向下
      - 后缘向下，附加力向下
      - 后缘向上，附加力向上
    answer: [0]
    explanation: 升降舵上偏使平尾受到向下的附加力，机尾下沉、机头抬起。平尾不是直接把飞机向上托，而是通过力矩增大机翼迎角。
    en:
      stem: When a conventional aeroplane's stick is pulled back, which way do the elevator's trailing edge and the added tail force go?
      options:
        - Trailing edge up, force down
        - Trailing edge down, force down
        - Trailing edge up, force up
      explanation: Up elevator pushes the tail down, so the nose rises. The tail does not lift the aircraft directly; its moment raises the wing's angle of attack.
  - id: principles-control-surfaces-04
    type: single
    topic: 升降舵
    yearTag: 2026
    stem: 无增稳的静稳定飞机保持油门不变，把升降舵向抬头方向稍作配平。重新稳定后，它将（　）。
    options:
      - 以较大的迎角、原来的空速飞行
      - 以较大的迎角、较小的空速飞行
      - 以原来的迎角、较大的空速飞行
    answer: [1]
    explanation: 升降舵位置决定平衡迎角。迎角增大后升力系数增大，支持同样重量所需的空速就减小，不能保持原速。
    en:
      stem: A statically stable aircraft with no stability augmentation is trimmed slightly nose-up at the same throttle. How does it fly once settled?
      options:
        - At a higher angle of attack and the original airspeed
        - At a higher angle of attack and a lower airspeed
        - At the original angle of attack and a higher airspeed
      explanation: Elevator position sets the trimmed angle of attack. The higher lift coefficient supports the same weight at a lower speed, so the original speed cannot persist.
  - id: principles-control-surfaces-05
    type: single
    topic: 方向舵
    yearTag: 2026
    stem: 从机尾向前看，方向舵后缘向左偏转。飞行中它会使（　）。
    options:
      - 机尾向左，机头向右
      - 机头不动，全机向左平移
      - 机尾向右，机头向左
    answer: [2]
    explanation: 方向舵把气流导向左侧，垂尾受到向右的力，使机头绕重心左偏。垂尾受力与舵面偏转的方向相反，而不是相同。
    en:
      stem: Seen from behind, the rudder's trailing edge moves left. What does this do in flight?
      options:
        - The tail goes left and the nose right
        - The aircraft slides left without yawing
        - The tail goes right and the nose left
      explanation: The rudder turns the air left, so the fin is pushed right and the nose swings left about the CG. The force is opposite to the deflection, not with it.
  - id: principles-control-surfaces-06
    type: single
    topic: 方向舵
    yearTag: 2026
    stem: 常规飞机正常转弯时，方向舵的主要作用是（　）。
    options:
      - 补偿损失的高度
      - 消除侧滑，使转弯协调
      - 提供主要的向心力
    answer: [1]
    explanation: 方向舵使机头对准相对气流，避免内、外侧滑。向心力主要来自倾斜的升力，飞机并不像船那样靠舵转弯。
    en:
      stem: What is the rudder's main job in a conventional aeroplane's normal turn?
      options:
        - To make up for lost height
        - To remove sideslip and keep the turn balanced
        - To supply most of the centripetal force
      explanation: The rudder keeps the nose aligned with the airflow. The centripetal force comes from tilted lift; an aeroplane is not steered round like a boat.
  - id: principles-control-surfaces-07
    type: judge
    topic: 方向舵
    yearTag: 2026
    stem: 有上反角的常规飞机在平飞中只蹬右舵，除向右偏航外，还会向右滚转。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 右偏航使左翼速度加快，同时出现左侧滑，上反角又使左翼迎角增大。两者都抬起左翼，所以方向舵的作用不限于偏航。
    en:
      stem: With right rudder alone, a conventional aeroplane with dihedral rolls right as well as yawing right.
      options:
        - 'True'
        - 'False'
      explanation: Yawing right speeds up the left wing and brings air from the left, which dihedral turns into more lift on that side. Both raise the left wing, so rudder does more than yaw.
  - id: principles-control-surfaces-08
    type: single
    topic: 方向舵
    yearTag: 2026
    stem: 两翼各装一台发动机的飞机，左发在飞行中停车。为制止偏航，应（　）。
    options:
      - 蹬右舵，抵消左偏力矩
      - 蹬左舵，抵消右偏力矩
      - 向后拉杆，抵消左偏力矩
    answer: [0]
    explanation: 右发的拉力和左桨的阻力都使机头偏向左侧，应向工作发动机一侧蹬舵。机头是偏向停车一侧，而不是偏向有动力的一侧。
    en:
      stem: An aircraft with one engine on each wing loses its left engine. Which input stops the yaw?
      options:
        - Right rudder, against a yaw to the left
        - Left rudder, against a yaw to the right
        - Back stick, against a yaw to the left
      explanation: The right engine's thrust and the left propeller's drag both swing the nose left, so apply rudder towards the live engine. The nose goes towards the dead engine, not the live one.
  - id: principles-control-surfaces-09
    type: single
    topic: 副翼与逆偏转
    yearTag: 2026
    stem: 向左压杆时，两侧副翼的后缘应（　）。
    options:
      - 左侧上偏，右侧下偏
      - 左侧下偏，右侧不动
      - 左侧下偏，右侧上偏
    answer: [0]
    explanation: 左副翼上偏使左翼升力减小，右副翼下偏使右翼升力增大，飞机左滚。副翼下偏的一侧是抬起，而不是下沉。
    en:
      stem: How should the ailerons' trailing edges move when the stick is moved left?
      options:
        - Left up, right down
        - Left down, right unmoved
        - Left down, right up
      explanation: The raised left aileron cuts that wing's lift and the lowered right one adds lift, rolling the aircraft left. A lowered aileron raises its wing instead of dropping it.
  - id: principles-control-surfaces-10
    type: single
    topic: 副翼与逆偏转
    yearTag: 2026
    stem: 只用副翼向右滚转时，机头却先向左偏，主要原因是（　）。
    options:
      - 左翼升力增大，诱导阻力随之增大
      - 右翼升力减小，阻力增大
      - 垂尾被下沉的机翼遮挡
    answer: [0]
    explanation: 左副翼下偏，左翼的升力和诱导阻力都增大，把机头拉向左侧，这就是逆偏转。若是右翼阻力更大，机头应向右偏。
    en:
      stem: An aircraft rolled right with aileron alone first yaws left. What is the main cause?
      options:
        - The left wing gains lift and therefore induced drag
        - The right wing loses lift and gains drag
        - The lowered wing blankets the fin
      explanation: 'The lowered left aileron adds lift and induced drag, pulling the nose left: adverse yaw. More drag on the right wing would yaw it right.'
  - id: principles-control-surfaces-11
    type: single
    topic: 副翼与逆偏转
    yearTag: 2026
    stem: 为减轻逆偏转，差动副翼的行程应设置为（　）。
    options:
      - 左侧行程大于右侧行程
      - 下偏角大于上偏角
      - 上偏角大于下偏角
    answer: [2]
    explanation: 少下偏可限制上扬机翼的阻力，多上偏可增加下沉机翼的阻力，两侧趋于平衡。下偏更多会加重逆偏转。
    en:
      stem: How should differential ailerons move to reduce adverse yaw?
      options:
        - Further on the left than the right
        - Further down than up
        - Further up than down
      explanation: Less down travel limits drag on the rising wing, and more up travel adds drag on the falling one. More down than up would worsen adverse yaw.
  - id: principles-control-surfaces-12
    type: single
    topic: 副翼与逆偏转
    yearTag: 2026
    stem: 接近临界迎角时左翼下沉，此时猛向右压杆的危险是（　）。
    options:
      - 右副翼上偏使右翼失速
      - 舵效过强使飞机急剧右滚
      - 左副翼下偏使左翼失速，左滚加剧
    answer: [2]
    explanation: 左副翼下偏相当于再增大左翼外段的迎角，可能使它失速而进一步下沉。右副翼上偏减小了有效迎角，反而远离失速；此时应先推杆。
    en:
      stem: Near the critical angle the left wing drops. What is the danger in applying sharp right aileron?
      options:
        - The raised right aileron stalls the right wing
        - The ailerons are so powerful that it flicks right
        - The lowered left aileron stalls that wing and worsens the roll
      explanation: Lowering the left aileron raises that tip's effective angle and may stall it, dropping it further. The raised right aileron moves its wing away from the stall; lower the nose first.
  - id: principles-control-surfaces-13
    type: judge
    topic: 副翼与逆偏转
    yearTag: 2026
    stem: 无增稳的飞机在手动模式下，副翼保持较大的固定偏角，坡度就会保持在相应的固定值。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 副翼偏角对应的是滚转角速度，不回杆飞机就会继续滚转。杆量对应坡度是飞控姿态模式的特点。
    en:
      stem: In manual mode with no stabilisation, holding a large, fixed aileron deflection holds a corresponding fixed bank angle.
      options:
        - 'True'
        - 'False'
      explanation: Aileron deflection sets a rate of roll, so the aircraft keeps rolling until the stick is centred. Stick position maps to bank angle only in a flight controller's attitude mode.
