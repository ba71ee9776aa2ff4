id: fixed-wing-layouts
chapter: aircraft
order: 10
aircraft: [fixed-wing]
title:
  zh: 气动布局与混控
  en: Layouts and control mixing
summary:
  zh: V尾兼管俯仰和偏航，升降副翼兼管俯仰和滚转。
  en: A V-tail combines pitch and yaw; elevons combine pitch and roll.
figureId: fixed-wing-v-tail
body:
  zh: |
    - **常规布局**：平尾在机翼之后。**T尾**的平尾远离地面，但大迎角时可能被机翼尾流罩住。
    - **鸭式**：小翼在前，产生正升力，应先于主翼失速。
    - **飞翼**：阻力小，但重心范围窄，靠反弯翼型或后掠加扭转配平。
    - **后推式**：机头留给载荷，常配双尾撑。

    **混控**让一对舵面承担两个通道。下表均从机尾向前看舵面后缘，V尾指开口向上的正V尾：

    | 指令 | V尾 | 升降副翼 |
    |---|---|---|
    | 拉杆 | 都向内上 | 都向上 |
    | 右舵 | 左片向内上，右片向外下（如图） | 不参与 |
    | 右压杆 | 不参与 | 右上、左下 |

    两个指令同时输入时，偏角相加，要给行程留出余量。

    **易错点**：混控只做一次。飞控已做混控，遥控器就应输出未混控的通道。
  en: |
    - **Conventional**: tailplane behind the wing. A **T-tail** keeps it clear of the ground, but the wing's wake can blanket it at high angles.
    - **Canard**: a lifting foreplane, which should stall before the wing.
    - **Flying wing**: low drag but a narrow CG range, trimmed by reflex or by sweep with washout.
    - **Pusher**: frees the nose for the payload, often with twin booms.

    **Mixing** gives one pair of surfaces two channels. The table shows trailing edges from behind, for an upright V:

    | Command | V-tail | Elevons |
    |---|---|---|
    | Stick back | Both up and in | Both up |
    | Right rudder | Left up and in, right down and out (figure) | Not used |
    | Stick right | Not used | Right up, left down |

    Simultaneous commands add, so leave spare travel.

    **The trap**: mix only once. If the flight controller mixes, the transmitter must send unmixed channels.
questions:
  - id: fixed-wing-layouts-01
    type: single
    topic: 固定翼布局
    yearTag: 2026
    stem: 静稳定的鸭式飞机通常设计成鸭翼先于主翼失速，目的是（　）。
    options:
      - 使机头自动下俯，避免主翼失速
      - 使机头自动上仰，避免低速时掉高度
      - 增大阻力，代替减速板
    answer: [0]
    explanation: 鸭翼在重心之前产生正升力，它先失速，机头就下俯，主翼迎角随之减小。若主翼先失速，机头才会上仰，而且难以改出。
    en:
      stem: Why is a statically stable canard designed so that its foreplane stalls before the main wing?
      options:
        - So that the nose drops by itself before the main wing can stall
        - So that the nose rises and holds the height
        - So that its drag serves as an airbrake
      explanation: The foreplane lifts ahead of the CG, so its stall lowers the nose and the wing's angle. If the wing stalled first the nose would rise, making recovery hard.
  - id: fixed-wing-layouts-02
    type: single
    topic: 固定翼布局
    yearTag: 2026
    stem: 与常规布局相比，飞翼无人机更换载荷时尤其要仔细核对重心，因为它（　）。
    options:
      - 俯仰阻尼过强，反应迟钝
      - 没有平尾，重心必须调到全机焦点之后
      - 俯仰操纵力臂短，重心允许范围窄
    answer: [2]
    explanation: 飞翼没有长力臂的平尾，配平能力和俯仰阻尼都较小，几毫米的重心变化就很明显。要保持静稳定，其重心同样应在焦点之前。
    en:
      stem: Why does a flying wing need a particularly careful CG check after a payload change?
      options:
        - Its pitch damping is excessive and its response slow
        - With no tailplane, its CG must be set behind the neutral point
        - Its pitch control arm is short and its CG range narrow
      explanation: With no tail on a long arm it has little trim authority or damping, so a few millimetres matter. For static stability its CG must still be ahead of the neutral point.
  - id: fixed-wing-layouts-03
    type: single
    topic: 固定翼布局
    yearTag: 2026
    stem: 无后掠的飞翼常采用后缘略向上翘的S形翼型，是为了（　）。
    options:
      - 提高最大升力系数
      - 产生抬头力矩以便配平
      - 代替垂尾提供方向稳定性
    answer: [1]
    explanation: 上翘的后缘起到平尾的配平作用，平衡重心靠前造成的低头力矩。它会损失一些升力，而不是提高最大升力系数。
    en:
      stem: Why does an unswept flying wing usually have a reflexed aerofoil, turned up at the trailing edge?
      options:
        - To raise the maximum lift coefficient
        - To give a nose-up moment for trim
        - To replace the fin's directional stability
      explanation: The reflex does a tailplane's trimming job, balancing the nose-down moment of a forward CG. It costs some lift instead of adding any.
  - id: fixed-wing-layouts-04
    type: single
    topic: 固定翼布局
    yearTag: 2026
    stem: 侦察型固定翼无人机常把螺旋桨装在机身后部，主要好处是（　）。
    options:
      - 手抛时手离桨叶更远
      - 机头载荷的前向视野不受遮挡
      - 发动机更易被滑流冷却
    answer: [1]
    explanation: 后推布局把机头留给相机和空速管。它的发动机不在滑流中，散热较难；手抛时螺旋桨还会从手的附近经过。
    en:
      stem: What is the main benefit of a pusher propeller on a fixed-wing surveillance drone?
      options:
        - The hand stays further from the blades in a launch
        - The nose payload has a clear view ahead
        - The slipstream cools the engine more easily
      explanation: A pusher leaves the nose free for camera and pitot tube. Its engine is out of the slipstream and harder to cool, and the propeller passes near the hand in a launch.
  - id: fixed-wing-layouts-05
    type: single
    topic: 固定翼布局
    yearTag: 2026
    stem: T形尾翼飞机在迎角很大时，需要特别警惕（　）。
    options:
      - 平尾陷入机翼尾流，升降舵失效
      - 升降舵效能突然过强
      - 平尾受到地面效应影响
    answer: [0]
    explanation: 大迎角时，高置的平尾可能正好落入机翼的分离尾流，形成难以改出的深失速。尾流中动压很低，舵效是变弱而不是变强。
    en:
      stem: What is a particular hazard for a T-tail aircraft at very high angles of attack?
      options:
        - The wing's wake blankets the tailplane and disables the elevator
        - The elevator suddenly becomes too powerful
        - The tailplane enters ground effect
      explanation: The high tailplane can sit in the stalled wing's wake, causing a deep stall. Dynamic pressure is low there, so the elevator weakens instead of strengthening.
  - id: fixed-wing-layouts-06
    type: judge
    topic: 固定翼布局
    yearTag: 2026
    stem: 靠机腹着陆的小型无人机采用上单翼，有利于减少机翼擦地损伤。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 上单翼离地较高，接地时略带坡度也不易擦到翼尖。下单翼在没有起落架时几乎贴地，更容易被石块和草丛损伤。
    en:
      stem: A high wing helps protect a small belly-landing drone's wings from ground strikes.
      options:
        - 'True'
        - 'False'
      explanation: A high wing has more clearance, so a slight bank at touchdown is less likely to catch a tip. Without wheels a low wing almost lies on the ground.
  - id: fixed-wing-layouts-07
    type: single
    topic: V尾与升降副翼混控
    yearTag: 2026
    stem: V形尾翼上的两片舵面，合并了哪两种舵面的功能？
    options:
      - 副翼和襟翼
      - 升降舵和副翼
      - 升降舵和方向舵
    answer: [2]
    explanation: 倾斜的尾翼既能产生竖直分力，也能产生侧向分力，所以兼管俯仰和偏航。合并升降舵与副翼的是飞翼的升降副翼。
    en:
      stem: Which two controls do a V-tail's surfaces combine?
      options:
        - Ailerons and flaps
        - Elevator and ailerons
        - Elevator and rudder
      explanation: Slanted surfaces can make both vertical and side forces, so they control pitch and yaw. Elevator and ailerons are combined in a flying wing's elevons.
  - id: fixed-wing-layouts-08
    type: single
    topic: V尾与升降副翼混控
    yearTag: 2027
    figureId: fixed-wing-v-tail
    stem: 从机尾向前看，V尾两片舵面的后缘按图中箭头等量偏转。飞机的主要反应是（　）。
    options:
      - 机头右偏
      - 机头上仰
      - 机头左偏
    answer: [0]
    explanation: 两片后缘都偏向右侧，一上一下的竖直分力互相抵消，尾部受到向左的合力，机头右偏。抬头需要两片都向内上方偏转。
    en:
      stem: Seen from behind, the V-tail's trailing edges move equally as the arrows show. What is the aircraft's main response?
      options:
        - The nose yaws right
        - The nose pitches up
        - The nose yaws left
      explanation: Both trailing edges move right and their vertical forces cancel, so the tail is pushed left and the nose right. Pitching up needs both to move up and in.
  - id: fixed-wing-layouts-09
    type: single
    topic: V尾与升降副翼混控
    yearTag: 2027
    figureId: fixed-wing-elevons
    stem: 从机尾向前看，飞翼两片升降副翼相对中立位的偏转如图。这对应哪种操纵？
    options:
      - 拉杆并向右压杆
      - 拉杆并向左压杆
      - 推杆并向左压杆
    answer: [1]
    explanation: 左片上偏、右片中立，可分解为“两片都向上”加“左上右下”，即抬头加左滚。上偏一侧的升力减小而下沉，所以不是右滚。
    en:
      stem: Seen from behind, a flying wing's elevons are deflected from neutral as shown. Which input is this?
      options:
        - Stick back and right
        - Stick back and left
        - Stick forward and left
      explanation: 'Left up with right neutral is both up plus left-up, right-down: nose up and roll left. The wing with the raised surface loses lift and drops, so it is not a right roll.'
  - id: fixed-wing-layouts-10
    type: single
    topic: V尾与升降副翼混控
    yearTag: 2026
    stem: 某飞翼按直接相加混控：满拉杆使两片舵面各上偏12°，满压杆使两片反向各偏15°。两者同时打满而不限幅，单片至少需要多大的上偏行程？
    options:
      - 27°
      - 15°
      - 13.5°
    answer: [0]
    explanation: 上偏一侧的两个指令相加：12＋15＝27°。只按单通道留15°，复合操纵时舵面就会饱和。
    en:
      stem: "A flying wing's mixer simply adds commands: full back stick gives 12° up on each elevon and full roll gives 15° in opposite directions. How much up travel avoids clipping with both at full?"
      options:
        - 27°
        - 15°
        - 13.5°
      explanation: 'The commands add on the up-going side: 12 + 15 = 27°. Allowing only the 15° of one channel would saturate the surface in combined inputs.'
  - id: fixed-wing-layouts-11
    type: single
    topic: V尾与升降副翼混控
    yearTag: 2027
    isScenario: true
    stem: 飞控已设为飞翼混控。只拉升降杆时，地面站却显示俯仰和滚转两个遥控输入同时大幅变化。首先应（　）。
    options:
      - 加大飞控的滚转增益
      - 调整两侧连杆的长度
      - 检查并关闭遥控器里的飞翼混控
    answer: [2]
    explanation: 信号在进入飞控之前就已耦合，最可能是遥控器也做了混控。连杆和增益位于输入之后，改变不了遥控输入的读数。
    en:
      stem: The flight controller is set to mix elevons. Moving only the pitch stick makes both the pitch and roll radio inputs change greatly on the ground station. What should be done first?
      options:
        - Raise the flight controller's roll gain
        - Adjust the length of both pushrods
        - Check for elevon mixing in the transmitter and turn it off
      explanation: The signals are coupled before they reach the controller, most likely by a second mix in the transmitter. Pushrods and gains come later and cannot alter the input readings.
  - id: fixed-wing-layouts-12
    type: judge
    topic: V尾与升降副翼混控
    yearTag: 2026
    stem: 飞翼的俯仰动作正确而滚转动作相反时，把两个舵机的输出都设为反向即可解决。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 两个输出都反向会同时颠倒俯仰和滚转，滚转对了，俯仰又错了。应检查左右舵面的功能分配或混控中滚转项的符号。
    en:
      stem: If a flying wing's elevons move correctly in pitch but backwards in roll, reversing both servo outputs fixes it.
      options:
        - 'True'
        - 'False'
      explanation: Reversing both outputs flips pitch as well as roll, so one fault replaces the other. Check the left and right assignments or the sign of roll in the mix.
  - id: fixed-wing-layouts-13
    type: multi
    topic: V尾与升降副翼混控
    yearTag: 2026
    stem: 关于襟副翼，下列哪些说法正确？
    options:
      - 两个舵机用Y线共用一路信号即可实现
      - 两侧同时下偏可以增升
      - 下放过多会削弱滚转操纵
      - 两侧差动可以控制滚转
    answer: [1, 2, 3]
    explanation: 襟副翼把襟翼和副翼的动作叠加，下放过多会占用行程。它需要两路独立输出，Y线只能给两个舵机同一个信号。
    en:
      stem: Which statements about flaperons are correct?
      options:
        - Two servos on one Y-lead are enough to provide them
        - Lowering both together adds lift
        - Too much droop weakens roll control
        - Moving them in opposition controls roll
      explanation: Flaperons add flap and aileron movement, so heavy droop uses up travel. They need two independent outputs, and a Y-lead gives both servos the same signal.
