id: fixed-wing-trim-and-modes
chapter: aircraft
order: 40
aircraft: [fixed-wing]
title:
  zh: 首飞、配平与飞行模式
  en: First flight, trimming and flight modes
summary:
  zh: 首飞前分别检查摇杆方向和飞控修正方向；任何模式下都要保持空速。
  en: Before a first flight check both stick and stabiliser directions; every mode needs airspeed.
body:
  zh: |
    **首飞前**：按起飞状态测重心，宜在允许范围内略靠前；空速计遮风校零；舵面方向查两遍：

    1. 手动模式打杆，看舵面是否跟随正确。
    2. 增稳模式不动杆、倾斜飞机，舵面应试图把它改平。

    **配平**：到安全高度，以巡航油门在手动模式下逐轴微调；落地后把微调量转移到连杆。指数曲线使中位附近柔和，小舵量挡则减小最大偏角。

    | 模式 | 松杆后 |
    |---|---|
    | 手动 | 舵面回中，不主动改平 |
    | 姿态（自稳） | 改平，但不保持高度和航迹 |
    | 定点盘旋 | 绕定点画圆 |
    | 返航 | 飞回后盘旋，或按预设程序着陆 |

    **易错点**：固定翼不能悬停；地速大不等于空速够，飞控也不能让失速的机翼产生足够升力。
  en: |
    **Before a first flight**: check the CG ready to fly, preferably towards the front of its range. Zero the airspeed sensor out of the wind. Check surface directions twice:

    1. In manual mode, move the sticks and watch the surfaces follow.
    2. In stabilised mode, tilt the aircraft with the sticks centred. The surfaces should try to level it.

    **Trimming**: at a safe height and cruise power, trim one axis at a time in manual mode. After landing, transfer the trim to the linkages. Expo softens the centre; low rates reduce full throw.

    | Mode | Sticks released |
    |---|---|
    | Manual | Surfaces centre; no active levelling |
    | Attitude | Levels, but holds neither height nor track |
    | Loiter | Circles a point |
    | Return | Flies home and circles, or lands as programmed |

    **The trap**: an aeroplane cannot hover. A high ground speed does not prove enough airspeed, and no controller can make a stalled wing fly.
questions:
  - id: fixed-wing-trim-and-modes-01
    type: single
    topic: 首飞与配平
    yearTag: 2026
    stem: 新装配的固定翼首飞前，重心宜调在（　）。
    options:
      - 手册允许范围的后限处
      - 机身全长的正中间
      - 手册允许范围内略靠前处
    answer: [2]
    explanation: 略靠前的重心有较大的稳定裕度，便于应付尚未配平的飞机。后限处俯仰灵敏，应在熟悉飞机后再逐步尝试。
    en:
      stem: Where should a newly built aeroplane's CG be for its first flight?
      options:
        - At the aft limit of the permitted range
        - At the midpoint of the fuselage's total length
        - Towards the front of the permitted range
      explanation: A slightly forward CG gives more stability for an aircraft not yet trimmed. The aft limit is sensitive in pitch and should be approached gradually later.
  - id: fixed-wing-trim-and-modes-02
    type: single
    topic: 首飞与配平
    yearTag: 2026
    stem: 油箱位于重心之前的固定翼，核对重心是否超出后限时，最不利的状态是（　）。
    options:
      - 油箱半满
      - 油箱加满
      - 油箱排空
    answer: [2]
    explanation: 前部的燃油越少，重心越靠后，所以空油箱时最接近后限。只在满油时测量，可能起飞合格而着陆时超限。
    en:
      stem: An aeroplane's fuel tank is ahead of its CG. Which state is critical when checking the aft CG limit?
      options:
        - Tank half full
        - Tank full
        - Tank empty
      explanation: The CG moves aft as forward fuel is used, so it is furthest aft when empty. A check only when full could pass an aircraft that lands out of limits.
  - id: fixed-wing-trim-and-modes-03
    type: single
    topic: 首飞与配平
    yearTag: 2026
    stem: 手动模式下以巡航油门平飞，松杆后飞机无侧滑地缓慢向左滚转。应先（　）。
    options:
      - 向左拨副翼微调
      - 向右拨副翼微调
      - 向右拨方向舵微调
    answer: [1]
    explanation: 微调应拨向保持平飞所需压杆的方向，即向右。用方向舵去抵消滚转会引入侧滑，增加阻力。
    en:
      stem: In manual mode at cruise power, the aeroplane slowly rolls left without sideslip when the sticks are released. What should be done first?
      options:
        - Add left aileron trim
        - Add right aileron trim
        - Add some right rudder trim
      explanation: Trim in the direction the stick must be held, here to the right. Using rudder against a roll would introduce sideslip and drag.
  - id: fixed-wing-trim-and-modes-04
    type: single
    topic: 首飞与配平
    yearTag: 2026
    stem: 首飞中用了较多的升降舵微调才能平飞，落地复查重心正确。接下来宜（　）。
    options:
      - 微调归零，让舵面与安定面重新对齐
      - 记下舵面位置，微调归零，调连杆恢复该位置
      - 保留微调，把升降舵行程调到最大
    answer: [1]
    explanation: 飞行中找到的舵面位置才是实际的配平位置，转移到连杆上可恢复微调余量。只把舵面对齐，下次起飞又会失去配平。
    en:
      stem: The first flight needed a lot of elevator trim, and the CG proves correct. What should be done next?
      options:
        - Zero the trim and line the elevator up with the tailplane
        - Note the surface position, zero the trim and restore it with the linkage
        - Keep the trim and set the elevator travel to maximum
      explanation: The position found in flight is the true trim, and moving it to the linkage frees the trim range. Simply lining the surface up would put the aircraft out of trim again.
  - id: fixed-wing-trim-and-modes-05
    type: single
    topic: 首飞与配平
    yearTag: 2026
    stem: 飞机在摇杆中位附近过于灵敏，但满杆时的舵量正合适。宜调整（　）。
    options:
      - 指数曲线
      - 舵面中立微调
      - 舵机行程终点
    answer: [0]
    explanation: 指数曲线可减小中位附近的响应，同时保留满杆舵量。缩小行程终点会把最大舵量也一起减小。
    en:
      stem: The aeroplane is too sensitive around centre stick, but full-stick throw is just right. What should be adjusted?
      options:
        - The expo curve
        - The sub-trim
        - The servo end points
      explanation: Expo softens the response near centre and keeps full throw. Reducing the end points would cut the maximum deflection too.
  - id: fixed-wing-trim-and-modes-06
    type: multi
    topic: 首飞与配平
    yearTag: 2026
    stem: 哪些做法适合安排在固定翼的首飞中？
    options:
      - 爬升到安全高度后再微调
      - 离地后立即转入未经验证的自动航线
      - 在安全高度了解低速特性
      - 留出多次复飞所需的电量
    answer: [0, 2, 3]
    explanation: 首飞的目的是确认基本操纵和配平，应留足高度与能量。飞控参数尚未验证就在低空转入自动，出问题时来不及接管。
    en:
      stem: Which of these belong in an aeroplane's first flight?
      options:
        - Climbing to a safe height before trimming
        - Engaging an untested automatic route just after lift-off
        - Exploring slow flight at a safe height
        - Keeping enough charge for several go-arounds
      explanation: A first flight proves basic handling and trim, with height and energy in hand. Going automatic low down on unproven settings leaves no time to take over.
  - id: fixed-wing-trim-and-modes-07
    type: single
    topic: 固定翼飞行模式
    yearTag: 2026
    stem: 常规布局飞机在地面处于自稳模式，摇杆居中。用手使其机头下俯且右翼下沉，舵面后缘的正确反应是（　）。
    options:
      - 升降舵上偏，右副翼下偏
      - 升降舵上偏，右副翼上偏
      - 升降舵下偏，右副翼下偏
    answer: [0]
    explanation: 飞控应发出抬头和左滚的修正，即升降舵上偏、下沉一侧的副翼下偏。右副翼若上偏，升空后会使右滚加剧。
    en:
      stem: A conventional aeroplane is in self-levelling mode on the ground, sticks centred. It is tilted nose down and right wing down. How should the trailing edges respond?
      options:
        - Elevator up, right aileron down
        - Elevator up, right aileron up
        - Elevator down, right aileron down
      explanation: The controller should command nose up and left roll, so the elevator rises and the low wing's aileron drops. A raised right aileron would steepen the roll in flight.
  - id: fixed-wing-trim-and-modes-08
    type: judge
    topic: 固定翼飞行模式
    yearTag: 2026
    stem: 手动模式下各舵面跟随摇杆的方向正确，说明增稳模式下飞控的修正方向也正确。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 遥控输入和舵机输出同时设反，或飞控安装方向设错时，手动动作仍可能正确，而自动修正是反的。两项检查必须分别进行。
    en:
      stem: If the surfaces follow the sticks correctly in manual mode, the controller's corrections in stabilised mode are also in the right direction.
      options:
        - 'True'
        - 'False'
      explanation: With both input and output reversed, or the board orientation wrong, manual can look right while corrections are backwards. The two checks must be made separately.
  - id: fixed-wing-trim-and-modes-10
    type: single
    topic: 固定翼飞行模式
    yearTag: 2026
    stem: 纯固定翼无人机收到“在当前位置等待”的指令后，通常会（　）。
    options:
      - 按设定的半径绕该点定高盘旋
      - 逐渐减速到零，在该点上空定高悬停
      - 关闭动力直线滑翔
    answer: [0]
    explanation: 固定翼必须保持空速才有升力，只能用盘旋来等待，因此要为整个圆周留出净空。减速悬停是旋翼类航空器的方式。
    en:
      stem: What does a pure fixed-wing drone normally do when told to hold at its present position?
      options:
        - Circle the point at a set radius and constant height
        - Slow to a stop and hover
        - Cut the power and glide straight on
      explanation: A wing needs airspeed, so the aircraft holds by circling and needs the whole circle clear. Stopping to hover is for rotorcraft.
  - id: fixed-wing-trim-and-modes-11
    type: single
    topic: 固定翼飞行模式
    yearTag: 2026
    stem: 在有风的场地给空速计校零，正确的做法是（　）。
    options:
      - 用手指压紧总压孔
      - 把空速管正对来风
      - 用宽松的罩子挡风，校零后取下
    answer: [2]
    explanation: 校零要求总压孔与静压孔之间没有压差，宽松的罩子既挡风又不憋压。迎风或压紧孔口都会把一个压差错记为零点。
    en:
      stem: How should an airspeed sensor be zeroed at a windy site?
      options:
        - Press a finger tightly over the pitot opening
        - Point the pitot tube straight into the wind
        - Shield it with a loose cover and remove that afterwards
      explanation: Zeroing needs equal pitot and static pressures, and a loose cover blocks wind without trapping pressure. Facing the wind or sealing the hole records a false zero.
