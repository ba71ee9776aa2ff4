id: handling-control-modes
chapter: handling
order: 40
title:
  zh: 舵面遥控、姿态遥控与打杆
  en: Direct control, attitude control and stick technique
summary:
  zh: 舵面遥控时杆量对应舵偏角，姿态遥控时杆量对应目标姿态角。
  en: In direct control the stick sets a surface deflection; in attitude control it sets a target attitude.
body:
  zh: |
    | 项目 | 舵面遥控 | 姿态遥控 |
    |---|---|---|
    | 杆量代表 | 舵面偏角 | 目标姿态角 |
    | 持续压杆 | 持续滚转 | 保持一定坡度 |
    | 摇杆回中 | 舵面回中立 | 自动改平 |
    | 阵风扰动 | 人工修正 | 飞控修正姿态 |

    **舵面遥控** （手动）不依赖姿态传感器，但也没有坡度限制。动作是“压杆—回杆—反杆改出”。持续的小偏差用微调消除。

    **姿态遥控** 依靠惯性传感器，不需要卫星定位，满杆只能到设定的最大姿态角。

    打杆要 **柔和、少量、有提前量** 。出现越修越大的振荡时，先停止追着修。对头飞行时，航空器的左右与操控员相反。

    易错点：姿态保持不等于位置保持，航空器仍会随风漂移。
  en: |
    | Item | Direct control | Attitude control |
    |---|---|---|
    | Stick sets | Surface angle | Target attitude |
    | Stick held over | Keeps rolling | Holds a bank |
    | Stick centred | Surfaces neutral | Levels itself |
    | Gusts | Pilot corrects | Autopilot corrects |

    **Direct control** (manual) needs no attitude sensors but has no bank limit. Roll in, centre the stick, then roll out with opposite stick. Trim out a small steady error.

    **Attitude control** relies on inertial sensors, not satellites. Full stick gives only the preset maximum angle.

    Keep inputs **smooth, small and early**. If an oscillation grows as you correct it, stop chasing it. Nose-in, the aircraft's left is your right.

    The trap: holding attitude is not holding position. The aircraft still drifts with the wind.
questions:
  - id: handling-control-modes-01
    type: single
    topic: 姿态遥控
    yearTag: 2026
    stem: 姿态遥控（自稳）模式下，横滚摇杆的偏移量对应的是（　）。
    options:
      - 目标坡度
      - 侧向位移
      - 副翼偏角
    answer: [0]
    explanation: 摇杆给出目标坡度，副翼偏多少由飞控根据姿态误差计算。杆量直接对应副翼偏角的是舵面遥控。
    en:
      stem: In self-levelling attitude control, what does roll-stick deflection command?
      options:
        - A target bank angle
        - A sideways distance
        - An aileron deflection
      explanation: The stick sets the bank, and the autopilot works out the aileron from the attitude error. Stick position maps straight to aileron angle only in direct control.
  - id: handling-control-modes-02
    type: single
    topic: 姿态遥控
    yearTag: 2026
    stem: 固定翼无人机以姿态遥控（自稳）模式转弯，操控员把横滚摇杆放回中立，飞机将（　）。
    options:
      - 保持当前坡度，继续盘旋
      - 反向转弯，回到转弯前的航向
      - 改平机翼，沿新的航向飞行
    answer: [2]
    explanation: 摇杆回中表示目标坡度为零，飞控会把机翼改平，转弯随之停止。它恢复的是姿态，不会把航向转回原来的方向。
    en:
      stem: An aeroplane is turning in self-levelling attitude control. What happens when the roll stick is centred?
      options:
        - It holds the bank and keeps circling
        - It turns back to its original heading
        - It levels its wings on the new heading
      explanation: A centred stick asks for zero bank, so the wings level and the turn stops. It restores the attitude, not the earlier heading.
  - id: handling-control-modes-03
    type: single
    topic: 姿态遥控
    yearTag: 2026
    stem: 姿态遥控模式下，固定翼无人机已压满杆，坡度稳定在35°不再增大，且没有告警。最可能的原因是（　）。
    options:
      - 内侧机翼已经进入失速
      - 已达到飞控设定的坡度上限
      - 副翼舵机已卡在最大偏角
    answer: [1]
    explanation: 姿态遥控的满杆对应预设的最大坡度，这是正常的保护。若副翼卡在最大偏角，飞机会继续滚转，而不是稳定在一个坡度上。
    en:
      stem: In attitude control an aeroplane's bank settles at 35° with full stick and no warnings. What is the likeliest reason?
      options:
        - The inner wing has already stalled
        - It has reached the autopilot's bank limit
        - The aileron servo has jammed at full travel
      explanation: Full stick commands the preset maximum bank, a normal protection. An aileron jammed at full travel would keep the aircraft rolling rather than hold one angle.
  - id: handling-control-modes-05
    type: single
    topic: 姿态遥控
    yearTag: 2026
    stem: 下列哪种情况下，切换到姿态遥控也不能恢复稳定飞行？
    options:
      - 上传的航点坐标有误
      - 卫星定位信号受到干扰
      - 惯性测量单元输出错误
    answer: [2]
    explanation: 姿态遥控靠陀螺仪和加速度计解算姿态，惯性数据错误时它同样失效。它不依赖卫星定位和航点，所以正是这两类故障的退路。
    en:
      stem: In which case will switching to attitude control fail to restore stable flight?
      options:
        - An uploaded waypoint is in the wrong place
        - Satellite positioning is being jammed
        - The inertial unit is giving false data
      explanation: Attitude control estimates attitude from gyros and accelerometers, so bad inertial data defeats it too. It needs neither satellites nor waypoints, which makes it the fallback for those faults.
  - id: handling-control-modes-06
    type: single
    topic: 舵面遥控
    yearTag: 2026
    stem: 用舵面遥控（纯手动）操纵固定翼无人机进入转弯，接近预定坡度时，副翼摇杆应（　）。
    options:
      - 保持原来的压杆量
      - 回到中立附近
      - 继续增大压杆量
    answer: [1]
    explanation: 舵面遥控时副翼偏着，飞机就继续滚转，所以坡度到位要回杆。一直压住杆是姿态遥控的习惯，用在手动模式会使坡度越来越大。
    en:
      stem: You roll an aeroplane into a turn in direct (fully manual) control. What do you do with the aileron stick as the chosen bank is reached?
      options:
        - Hold the same deflection
        - Return it to about neutral
        - Increase the deflection further
      explanation: In direct control the aircraft rolls for as long as the ailerons are deflected, so centre the stick at the bank you want. Holding it over is an attitude-mode habit that keeps steepening the bank.
  - id: handling-control-modes-07
    type: single
    topic: 舵面遥控
    yearTag: 2026
    stem: 舵面遥控的固定翼无人机以巡航速度平飞，重心正常，但一松杆就缓慢低头。应当（　）。
    options:
      - 向抬头方向调整升降舵微调
      - 增大升降舵通道的最大行程量
      - 向低头方向调整升降舵微调
    answer: [0]
    explanation: 微调改变摇杆回中时的舵面位置，向抬头方向调可消除持续的低头趋势。增大行程只改变满杆时的舵量，不改变中立位置。
    en:
      stem: In direct control at cruise speed, a correctly balanced aeroplane slowly drops its nose whenever the stick is released. What should you do?
      options:
        - Add some nose-up elevator trim
        - Increase the elevator's full travel
        - Add some nose-down elevator trim
      explanation: Trim moves the surface's stick-centred position, and nose-up trim removes the steady drop. More travel changes only the deflection at full stick, not the neutral point.
  - id: handling-control-modes-08
    type: judge
    topic: 舵面遥控
    yearTag: 2026
    stem: 固定翼无人机从姿态遥控切换到舵面遥控（纯手动）后，飞控原有的坡度和俯仰角限制不再起作用。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 舵面遥控把杆量直接送到舵机，不经过姿态控制回路。不能以为飞控通着电就仍有保护，切换前应先改平并留足高度。
    en:
      stem: When an aeroplane is switched from attitude control to direct (fully manual) control, the autopilot's bank and pitch limits no longer apply.
      options:
        - 'True'
        - 'False'
      explanation: Direct control sends the stick to the servos and bypasses the attitude loop. A powered autopilot does not mean protection, so level off and gain height before switching.
  - id: handling-control-modes-09
    type: single
    topic: 摇杆操作
    yearTag: 2026
    stem: 无人机对头飞行（非倒飞）。要让它向操控员的左手一侧倾斜，应（　）。
    options:
      - 向左压杆，使机体左侧下沉
      - 向左压杆，使机体右侧下沉
      - 向右压杆，使机体右侧下沉
    answer: [2]
    explanation: 摇杆始终以机体为基准，向右压杆使机体右侧下沉；对头时机体的右侧正好在操控员的左手边。按自己的左右向左压杆，无人机会倒向操控员的右手边。
    en:
      stem: A drone is flying upright, nose-in. How do you bank it towards your own left?
      options:
        - Stick left, lowering its left side
        - Stick left, which lowers its right side
        - Stick right, lowering its right side
      explanation: 'The stick always acts in the frame of the aircraft: right stick lowers its right side, which is on your left when it is nose-in. Moving the stick to your own left banks it towards your right.'
  - id: handling-control-modes-10
    type: single
    topic: 摇杆操作
    yearTag: 2026
    stem: 在安全高度上，学员反复大幅推拉杆，飞机的俯仰振荡越来越大。最有效的纠正方法是（　）。
    options:
      - 先把杆稳在中立附近，再小量修正
      - 加快推拉频率，追上飞机的变化
      - 加大每次的杆量，尽快压住振荡
    answer: [0]
    explanation: 这是操纵滞后和过量造成的人为诱发振荡，停止追着修正，振荡就会衰减。更快、更猛地打杆往往与飞机的运动同相，使振荡加剧。
    en:
      stem: At a safe height a student keeps pushing and pulling hard, and the pitch oscillation grows. What is the best remedy?
      options:
        - Hold the stick near neutral, then make small corrections
        - Push and pull faster to catch up with the aircraft
        - Use larger inputs to stop each swing sooner
      explanation: This is pilot-induced oscillation from late, excessive inputs, and it dies down when you stop chasing it. Faster or larger inputs tend to feed the motion.
