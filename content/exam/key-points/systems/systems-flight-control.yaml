id: systems-flight-control
chapter: systems
order: 20
title:
  zh: 飞控系统与控制方式
  en: Flight control and control modes
summary:
  zh: 传感器测量、飞控计算机解算、执行机构动作，三者构成闭环。
  en: Sensors measure, the flight computer calculates and actuators act, in a closed loop.
figureId: systems-control-loop
body:
  zh: |
    飞控不断比较**目标状态**与**实测状态**，按偏差驱动舵机或电机，实现姿态稳定、航迹控制和应急处置。

    - 陀螺仪测角速度，加速度计提供重力方向参考，合称惯性测量单元（IMU）。
    - 磁罗盘测磁航向，气压计测气压高度，空速管测总压与静压。
    - 余度设计用多套部件互相监测；增益过大会引起振荡。

    | 方式 | 摇杆或指令决定 | 飞控保持 |
    |---|---|---|
    | 手动 | 舵面偏角 | 不自动改平 |
    | 姿态 | 倾斜角 | 姿态 |
    | 导航辅助 | 移动速度 | 姿态、位置 |
    | 程序控制 | 预设航点 | 整条航线 |

    自主控制还能根据感知结果自行决策。

    **易错：** 姿态模式松杆只是改平，飞机仍会随风漂移。
  en: |
    The flight controller keeps comparing the **target state** with the **measured state** and drives servos or motors to remove the error. It stabilises attitude, follows the path and runs failsafes.

    - Gyros measure angular rate and accelerometers give a gravity reference; together they form the IMU.
    - The compass gives magnetic heading, the barometer pressure altitude, and the pitot-static tube total and static pressure.
    - Redundant units monitor each other. Excessive gain causes oscillation.

    | Mode | Input sets | Controller holds |
    |---|---|---|
    | Manual | Surface angle | No self-levelling |
    | Attitude | Tilt angle | Attitude |
    | Position-assisted | Speed | Attitude, position |
    | Programmed | Waypoints | The route |

    Autonomous control also makes decisions from what it senses.

    **The trap:** centring the sticks in attitude mode only levels the aircraft. It still drifts with the wind.
questions:
  - id: systems-flight-control-01
    type: multi
    topic: 飞控子系统
    yearTag: 2026
    stem: 哪些是飞控子系统的功能？
    options:
      - 稳定飞行姿态
      - 压缩编码航拍视频
      - 控制飞机跟踪航线
      - 执行失控保护动作
    answer: [0, 2, 3]
    explanation: 飞控负责姿态稳定、航迹控制和应急控制。视频压缩由相机或图传设备完成，不在飞行控制回路内。
    en:
      stem: Which are functions of the flight control subsystem?
      options:
        - Stabilising attitude
        - Compressing the camera's video
        - Steering along the route
        - Carrying out the link-loss failsafe
      explanation: Flight control covers stability, path control and failsafes. Video is compressed by the camera or video transmitter, outside the control loop.
  - id: systems-flight-control-02
    type: single
    topic: 飞控子系统
    yearTag: 2026
    stem: 飞控中的MEMS陀螺仪直接测量的是（　）。
    options:
      - 机体转动的角速度
      - 机体的倾斜角度
      - 机体的线加速度
    answer: [0]
    explanation: MEMS陀螺仪输出角速度。倾斜角度要经过积分并与加速度计等数据融合才能得到，不是直接测量值。
    en:
      stem: What does a flight controller's MEMS gyro measure directly?
      options:
        - The airframe's angular rate
        - The airframe's tilt angle
        - Linear acceleration
      explanation: A MEMS gyro outputs angular rate. Tilt angle is estimated by integrating that rate and fusing it with other data such as the accelerometer's.
  - id: systems-flight-control-03
    type: single
    topic: 飞控子系统
    yearTag: 2027
    isScenario: true
    stem: 无人机放在钢板平台上通电后提示航向异常，而此前在草地上一切正常。首先应（　）。
    options:
      - 就在钢板平台上重新校准磁罗盘
      - 移到远离钢铁处重新自检
      - 等卫星数量增加后原地起飞
    answer: [1]
    explanation: 钢铁会使局部磁场畸变，应先离开干扰源再检查。原地校准会把环境干扰写入校准参数，升空后航向反而出错；卫星增多也消除不了磁干扰。
    en:
      stem: A drone that was fine on grass reports a heading error when powered up on a steel deck. What should you do first?
      options:
        - Recalibrate the compass there on the steel deck
        - Move it clear of the steel and recheck
        - Wait for more satellites and take off there
      explanation: Steel distorts the local magnetic field, so move away and check again. Calibrating there stores the disturbance and causes errors aloft, and more satellites do not remove it.
  - id: systems-flight-control-04
    type: single
    topic: 飞控子系统
    yearTag: 2026
    stem: 仅靠气压计定高的无人机由平地飞向逐渐升高的山坡，其离地高度将（　）。
    options:
      - 逐渐增大
      - 逐渐减小
      - 基本保持不变
    answer: [1]
    explanation: 气压计感受的是大气静压，飞控保持的是气压高度，地面升高则离地高度减小。要保持离地高度不变，须用测距传感器或地形数据。
    en:
      stem: A drone holding height by barometer alone flies towards rising ground. What happens to its ground clearance?
      options:
        - It increases
        - It decreases
        - It stays about the same
      explanation: A barometer senses static pressure, so the drone holds pressure altitude while the ground rises towards it. Constant clearance needs a range sensor or terrain data.
  - id: systems-flight-control-05
    type: single
    topic: 飞控子系统
    yearTag: 2026
    stem: 起飞前忘记取下空速管保护套，哪项数据会直接失真？
    options:
      - 卫星测得的地速
      - 磁航向
      - 相对空气的速度
    answer: [2]
    explanation: 空速由总压与静压之差求得，保护套挡住总压孔后读数就会失真。地速由卫星导航测得，不经过空速管。
    en:
      stem: Which reading is directly corrupted if the pitot cover is left on?
      options:
        - Ground speed from satellites
        - Magnetic heading
        - Speed relative to the air
      explanation: Airspeed comes from total minus static pressure, and the cover blocks the total-pressure port. Satellite ground speed does not use the pitot tube.
  - id: systems-flight-control-06
    type: single
    topic: 飞控子系统
    yearTag: 2027
    figureId: systems-control-blocks
    stem: 图示飞行控制回路由传感器、飞控计算机和执行机构组成。惯性测量单元应位于哪个方框？
    options:
      - 方框②
      - 方框①
      - 方框③
    answer: [2]
    explanation: 惯性测量单元测量机体运动并把结果送回计算机，所以在反馈通道的③。①接收目标指令并计算偏差，是飞控计算机；②作用于机体，是执行机构。
    en:
      stem: The loop shown consists of sensors, a flight computer and actuators. In which block does the inertial measurement unit belong?
      options:
        - Block ②
        - Block ①
        - Block ③
      explanation: The IMU measures the airframe's motion and feeds it back, so it is ③. Block ① takes the command and computes the error, and ② is the actuator acting on the airframe.
  - id: systems-flight-control-07
    type: single
    topic: 飞控子系统
    yearTag: 2026
    stem: 调大姿态控制增益后，无人机出现持续的快速来回抖动。最可能的原因是（　）。
    options:
      - 飞控对偏差修正过度
      - 卫星定位的更新率偏低
      - 飞控对偏差的修正仍然不足
    answer: [0]
    explanation: 增益过大时每次修正都冲过目标，形成快速振荡，应适当调小。修正不足表现为反应迟缓、姿态发软，而不是快速抖动。
    en:
      stem: After its attitude gain is raised, a drone oscillates rapidly and continuously. What is the likeliest cause?
      options:
        - The controller is overcorrecting
        - The satellite update rate is too low
        - The controller is still undercorrecting
      explanation: With too much gain each correction overshoots, giving a fast oscillation. Too little gain feels slow and soft instead.
  - id: systems-flight-control-08
    type: single
    topic: 飞行控制方式
    yearTag: 2026
    stem: 与姿态模式相比，导航辅助模式增加了对哪些量的闭环控制？
    options:
      - 电池电压和电流
      - 俯仰角和滚转角
      - 水平位置和水平速度
    answer: [2]
    explanation: 导航辅助模式利用卫星或视觉定位，在姿态控制之外加上速度和位置控制。俯仰角和滚转角在姿态模式下就已受控。
    en:
      stem: Compared with attitude mode, what else does position-assisted mode control in closed loop?
      options:
        - Battery voltage and current
        - Pitch angle and roll angle
        - Horizontal position and velocity
      explanation: Position-assisted mode uses satellite or visual fixes to add velocity and position loops. Pitch and roll are already controlled in attitude mode.
  - id: systems-flight-control-09
    type: single
    topic: 飞行控制方式
    yearTag: 2026
    stem: 采用舵面遥控方式时，横滚摇杆的偏移量直接对应（　）。
    options:
      - 副翼的偏转角
      - 飞机的目标坡度
      - 航向的改变量
    answer: [0]
    explanation: 舵面遥控时摇杆量直接对应舵面偏角，持续压杆飞机就持续滚转，松杆也不会自动改平。摇杆量对应目标坡度是姿态遥控的特点。
    en:
      stem: In manual remote control with no stabilisation, what does the deflection of the roll stick set?
      options:
        - The aileron deflection
        - The target bank angle of the aircraft
        - The change of heading
      explanation: In manual control the stick sets the surface deflection, so the aircraft keeps rolling while it is held and does not level itself on release. A stick that sets a target bank angle belongs to attitude control.
  - id: systems-flight-control-10
    type: single
    topic: 飞行控制方式
    yearTag: 2026
    stem: 哪种表现最能说明无人机具有自主控制能力，而不只是程序控制？
    options:
      - 到达预设位置后自动触发相机拍照
      - 发现未知障碍后自行重规划航线
      - 按事先上传的航点顺序飞完整条航线
    answer: [1]
    explanation: 自主控制的特征是根据感知到的新情况自行决策。按航点飞行和定点拍照虽不用人操纵，执行的仍是事先编好的程序。
    en:
      stem: Which behaviour best shows autonomous rather than merely programmed control?
      options:
        - Triggering the camera at each preset position
        - Replanning round an unexpected obstacle
        - Flying every uploaded waypoint in the set order
      explanation: Autonomy means deciding in response to something newly sensed. Waypoints and preset photographs need no stick input but still only replay a programme.
  - id: systems-flight-control-11
    type: judge
    topic: 飞行控制方式
    yearTag: 2026
    stem: 程序控制飞行时，航点通常已存入机载飞控，不需要地面站逐点实时发送。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 航线在执行前整体上传，由飞控自行跟踪。链路此时用于监视和必要的干预，而不是持续发送每一步操纵指令。
    en:
      stem: In programmed flight the waypoints are normally stored in the autopilot, so the station need not send each one as it is reached.
      options:
        - 'True'
        - 'False'
      explanation: The route is uploaded beforehand and the autopilot follows it. The link is then for monitoring and intervention, not for feeding it each step.
  - id: systems-flight-control-12
    type: single
    topic: 飞控计算机
    yearTag: 2026
    stem: 飞控计算机采用三余度表决，与仅有两个通道互相比较相比，主要优点是（　）。
    options:
      - 不再需要备用电源
      - 运算速度提高到三倍
      - 能判定并隔离单个故障通道
    answer: [2]
    explanation: 两个通道不一致时只知道有故障，三个通道才能以多数表决找出故障者。各通道重复同样的计算，提高的是可靠性而不是速度。
    en:
      stem: What is the main advantage of three voting flight-computer channels over two that only compare outputs?
      options:
        - A backup power supply is no longer needed
        - Calculations run three times as fast
        - One faulty channel can be identified and isolated
      explanation: Two channels that disagree reveal a fault, while three can outvote the faulty one. They repeat the same calculation, which adds reliability rather than speed.
  - id: systems-flight-control-13
    type: judge
    topic: 飞控计算机
    yearTag: 2026
    stem: 飞控计算机通电自检通过，说明舵面的偏转方向也已得到验证。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 通电自检主要检查处理器、存储器、传感器和接口。舵机装反或通道反向通常查不出来，须由人实际打舵并目视确认。
    en:
      stem: A passed flight-computer power-on test shows that the control surfaces move in the correct direction.
      options:
        - 'True'
        - 'False'
      explanation: The self-test covers the processor, memory, sensors and interfaces. It normally cannot detect a reversed servo or channel, so move the controls and look.
  - id: systems-flight-control-14
    type: single
    topic: 伺服机构
    yearTag: 2026
    stem: 电动舵机内部的电位器或编码器用于（　）。
    options:
      - 反馈输出轴的实际位置
      - 测量机体的实际姿态角度
      - 放大电机输出的扭矩
    answer: [0]
    explanation: 舵机把指令位置与电位器测得的实际位置比较，转到两者一致为止。放大扭矩靠的是减速齿轮，机体姿态则由惯性测量单元测量。
    en:
      stem: What is the potentiometer or encoder inside an electric servo for?
      options:
        - Reporting the output shaft's position
        - Measuring the airframe's actual attitude
        - Multiplying the torque that the motor delivers
      explanation: A servo turns until the sensed shaft position matches the command. The gears multiply torque, and the IMU senses the airframe's attitude.
  - id: systems-flight-control-15
    type: single
    topic: 伺服机构
    yearTag: 2026
    stem: 舵机规格中的“0.12秒/60°”表示（　）。
    options:
      - 在60°处允许堵转的时间
      - 空载时转过60°所需的时间
      - 每转60°后须停顿的时间
    answer: [1]
    explanation: 这是舵机的速度指标，数值越小动作越快，带载后会变慢。它不表示堵转耐受能力，出力大小要看扭矩指标。
    en:
      stem: What does "0.12 s/60°" mean in a servo's specification?
      options:
        - The time it may stay stalled at 60°
        - The time to turn 60° with no load
        - The pause needed after each 60°
      explanation: "This is the servo's speed: a smaller figure is faster, and load slows it. It says nothing about tolerating a stall, and strength is given by the torque rating."
