id: systems-ground-station
chapter: systems
order: 50
title:
  zh: 地面站与仪表判读
  en: The ground station and its instruments
summary:
  zh: 地面站负责规划、监控、操纵和记录；读姿态仪要看飞机符号相对地平线的位置。
  en: The station plans, monitors, commands and records; read attitude from the aircraft symbol against the horizon.
body:
  zh: |
    地面站由计算机与软件、显示器、操纵装置、数据终端和电源组成，用于**任务规划、飞行监控、载荷控制、记录回放**。大型系统分设指挥处理中心、无人机控制站和载荷控制站。姿态稳定由机上飞控完成。

    **读仪表**
    - 姿态仪：飞机符号在地平线上方为抬头；哪侧机翼偏向地面，就是向哪侧倾斜。
    - 航向：北000°、东090°、南180°、西270°。
    - 升降率为负表示下降；真空速大于地速表示有逆风分量。
    - 相对高度从起飞点算起，不是离地高度。
    - 红色告警须立即处置，黄色提醒注意。

    起飞前核对姿态仪与实际姿态是否一致，多机的系统编号不得重复。航线上传后要**回读核对**，指令发出后看遥测确认。

    **易错：** 所有数值同时静止不动，多半是遥测中断，而不是飞得平稳。
  en: |
    A ground station has a computer and software, displays, controls, a data terminal and a power supply. It handles **planning, monitoring, payload control and replay**. Large systems split into a command centre, an aircraft control station and a payload station. Attitude is stabilised aboard.

    **Reading the instruments**
    - Attitude: a symbol above the horizon is nose-up. The wing nearer the ground shows the direction of bank.
    - Heading: north 000°, east 090°, south 180°, west 270°.
    - Negative vertical speed is a descent. True airspeed above ground speed means a headwind.
    - Relative height is from the take-off point, not the ground below.
    - Red alerts need immediate action; amber ones need attention.

    Before flight, check that displayed attitude matches the aircraft and that each aircraft has its own system ID. **Read back** an uploaded route, and confirm each command from telemetry.

    **The trap:** when every value freezes, suspect lost telemetry rather than steady flight.
questions:
  - id: systems-ground-station-01
    type: multi
    topic: 地面站功能与组成
    yearTag: 2026
    stem: 哪些工作通常由地面站完成？
    options:
      - 编辑并上传航线
      - 记录并回放遥测数据
      - 显示飞行状态与告警
      - 实时解算各舵机的增稳控制量
    answer: [0, 1, 2]
    explanation: 地面站负责规划、监控和记录。增稳控制每秒要运算数百次，且不能依赖无线链路，所以由机载飞控完成。
    en:
      stem: Which jobs are normally done at the ground station?
      options:
        - Editing and uploading routes
        - Recording and replaying telemetry
        - Displaying flight status and alerts
        - Computing each servo's stabilising command
      explanation: The station plans, monitors and records. Stabilisation runs hundreds of times a second and cannot depend on a radio link, so it is done aboard.
  - id: systems-ground-station-02
    type: single
    topic: 地面站功能与组成
    yearTag: 2026
    stem: 大型无人机系统中，单独设置的载荷控制站通常有权（　）。
    options:
      - 修改飞控的增稳参数
      - 操纵无人机起飞和着陆
      - 操纵机载任务设备
    answer: [2]
    explanation: 载荷控制站只控制相机、雷达等任务设备并接收其数据。起降和飞行参数属于无人机控制站的职责。
    en:
      stem: In a large system, what is a separate payload control station normally authorised to do?
      options:
        - Change the autopilot's stability gains
        - Fly the take-off and the landing
        - Operate the mission equipment
      explanation: A payload station controls equipment such as cameras and radar and receives its data. Take-off, landing and flight settings belong to the aircraft control station.
  - id: systems-ground-station-03
    type: single
    topic: 地面站功能与组成
    yearTag: 2026
    stem: 在分级设置的地面系统中，负责下达任务并汇总处理多架无人机数据的是（　）。
    options:
      - 起降控制站
      - 指挥处理中心
      - 地面数据终端
    answer: [1]
    explanation: 指挥处理中心负责任务制定、调度和数据处理。起降控制站直接操纵起降阶段的飞机，数据终端只负责收发信号。
    en:
      stem: In a tiered ground system, which part assigns missions and collates data from several aircraft?
      options:
        - The launch and recovery station
        - The command and processing centre
        - The ground data terminal
      explanation: The command centre sets missions, coordinates them and processes the results. A launch station flies take-offs and landings, and a data terminal only sends and receives.
  - id: systems-ground-station-04
    type: single
    topic: 地面站功能与组成
    yearTag: 2026
    stem: 一台地面站经同一网络连接两架无人机，界面上却只有一个飞机图标，在两机位置之间来回跳动。最可能的原因是（　）。
    options:
      - 两架飞机设置了相同的系统编号
      - 两架飞机使用了同一返航点
      - 两架飞机接收了同一组卫星
    answer: [0]
    explanation: 地面站靠系统编号区分遥测来源，编号相同就会把两机当成一架，指令也可能发错对象。共用卫星或返航点不会混淆飞机的身份。
    en:
      stem: A station is connected to two drones on one network but shows a single icon jumping between their positions. What is the likeliest cause?
      options:
        - Both aircraft have the same system ID
        - Both aircraft have the same home point
        - Both aircraft track the same satellites
      explanation: The station tells aircraft apart by system ID, so duplicates merge into one and commands may reach the wrong aircraft. Sharing satellites or a home point does not confuse identities.
  - id: systems-ground-station-05
    type: single
    topic: 地面站功能与组成
    yearTag: 2026
    stem: 两端数传电台已显示建链，地面站选对了串口，却只收到乱码。应首先检查（　）。
    options:
      - 串口波特率是否一致
      - 离线地图是否已下载完整
      - 卫星数量是否达到要求
    answer: [0]
    explanation: 波特率不一致时能收到数据却无法正确解析。地图和卫星数量影响位置显示，不会把数据变成乱码。
    en:
      stem: Both telemetry radios show a link and the right serial port is selected, but the station receives only garbled data. What should be checked first?
      options:
        - Whether the baud rates match
        - Whether the offline map is complete
        - Whether enough satellites are in view
      explanation: With mismatched baud rates, bytes arrive but cannot be decoded. Maps and satellites affect the position display and do not garble data.
  - id: systems-ground-station-06
    type: single
    topic: 地面站功能与组成
    yearTag: 2026
    stem: 操控员在地面站点击“返航”后，判断指令已被执行的依据是（　）。
    options:
      - 软件按钮显示为已按下
      - 地面电台的发送灯闪烁
      - 回传的飞行模式和航迹相应改变
    answer: [2]
    explanation: 只有遥测回传的状态才能证明飞机收到并执行了指令。按钮和发送灯只说明地面端发出了指令，它仍可能在途中丢失。
    en:
      stem: After pressing Return at the station, how does the pilot know that the command has been carried out?
      options:
        - The on-screen button shows as pressed
        - The ground radio's transmit light flashes
        - The reported mode and track change accordingly
      explanation: Only telemetry proves that the aircraft received and obeyed. The button and light show that the command was sent, and it may still have been lost.
  - id: systems-ground-station-07
    type: judge
    topic: 地面站功能与组成
    yearTag: 2026
    stem: 下行链路中断期间的飞行数据，地面站的实时记录里会缺失，但通常可从机载日志中读取。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 地面站只能记录它收到的数据，机载日志则由飞控直接写入。分析断链期间的情况时，不能只看地面站回放。
    en:
      stem: Data from a downlink outage are missing from the station's live recording but can usually be recovered from the onboard log.
      options:
        - 'True'
        - 'False'
      explanation: The station records only what it receives, while the autopilot writes its own log directly. Station replay alone cannot explain an outage.
  - id: systems-ground-station-08
    type: judge
    topic: 地面站功能与组成
    yearTag: 2026
    stem: 地面站通过数传电台直连无人机时，电脑断开互联网就会使遥测中断。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 点对点数传不经过互联网。断网影响的是在线地图、网络RTK等联网服务，不会切断电台传来的遥测。
    en:
      stem: When a station is linked directly to the drone by telemetry radio, losing the computer's internet connection stops the telemetry.
      options:
        - 'True'
        - 'False'
      explanation: A point-to-point radio does not use the internet. Going offline affects online services such as maps and network RTK, not radio telemetry.
  - id: systems-ground-station-09
    type: single
    topic: 地面站显示
    yearTag: 2027
    figureId: systems-attitude-indicator
    stem: 无人机静置在地面，已确认机身水平、遥测实时更新，姿态仪却一直如图所示。应当（　）。
    options:
      - 调整遥控器微调，把显示调平
      - 检查飞控安装并校准加速度计
      - 照常起飞，由飞控自动改平
    answer: [1]
    explanation: 图中显示抬头并向右倾斜，与实际不符，说明飞控的水平基准有误。照此起飞，飞控会把飞机“修正”成倾斜；微调只改变指令，不改变测量值。
    en:
      stem: A drone is at rest and confirmed level, with live telemetry, yet its attitude indicator stays as shown. What should be done?
      options:
        - Adjust the transmitter trims until the display shows level
        - Check the autopilot mounting and calibrate the accelerometers
        - Take off as usual and let the autopilot level it automatically
      explanation: The display shows nose-up and right bank on a level aircraft, so the level reference is wrong. In flight the autopilot would tilt the aircraft to correct it, and trim changes commands rather than measurements.
  - id: systems-ground-station-10
    type: single
    topic: 地面站显示
    yearTag: 2027
    figureId: systems-heading-indicator
    stem: 航向指示器如图，返航点在无人机的正南方。不计风，以最小转角对准返航点应（　）。
    options:
      - 左转120°
      - 左转60°
      - 右转60°
    answer: [1]
    explanation: 顶端标线对着24，即航向240°；正南为180°，240－180＝60°。航向数值减小是左转，右转60°会转到300°。
    en:
      stem: The heading indicator is as shown and home is due south of the drone. In still air, what is the shortest turn to face home?
      options:
        - Left through 120°
        - Left through 60°
        - Right through 60°
      explanation: The top index is on 24, a heading of 240°. South is 180°, and 240 − 180 = 60°. Heading decreases in a left turn; turning right would give 300°.
  - id: systems-ground-station-11
    type: single
    topic: 地面站显示
    yearTag: 2027
    figureId: systems-telemetry-panel
    stem: 按图示遥测数据，若升降率保持不变，无人机到达相对高度60米还需（　）。
    options:
      - 20秒
      - 50秒
      - 30秒
    answer: [0]
    explanation: 当前相对高度100米，每秒下降2米：（100－60）÷2＝20秒。50秒是降到起飞点高度的时间，30秒则误把目标高度当成了高度差。
    en:
      stem: With the telemetry shown and a constant vertical speed, how long until the drone reaches a relative height of 60 m?
      options:
        - 20 s
        - 50 s
        - 30 s
      explanation: 'The drone is at 100 m and descending at 2 m/s: (100 − 60) ÷ 2 = 20 s. It would take 50 s to reach take-off level, and 30 s mistakes the target height for the difference.'
  - id: systems-ground-station-12
    type: single
    topic: 地面站显示
    yearTag: 2027
    figureId: systems-telemetry-panel
    stem: 遥测数据如图，此刻无人机正下方的地面比起飞点高70米。它的离地高度约为（　）。
    options:
      - 170米
      - 100米
      - 30米
    answer: [2]
    explanation: 相对高度从起飞点算起，离地高度＝100－70＝30米。把屏幕上的100米当成离地高度，是山区撞地的常见原因。
    en:
      stem: With the telemetry shown, the ground directly below is 70 m higher than the take-off point. What is the drone's height above that ground?
      options:
        - 170 m
        - 100 m
        - 30 m
      explanation: Relative height is measured from take-off, so clearance is 100 − 70 = 30 m. Taking the displayed 100 m as clearance is a common cause of hitting terrain.
  - id: systems-ground-station-13
    type: single
    topic: 地面站显示
    yearTag: 2027
    isScenario: true
    stem: 航线飞行中，地面站上的姿态、位置、电压和机上时间同时停止变化，软件菜单仍可操作。最可能是（　）。
    options:
      - 机载卫星接收机失锁
      - 无人机进入了稳定的悬停
      - 遥测下行链路中断
    answer: [2]
    explanation: 互不相关的数据同时冻结，说明没有新的遥测包到达。悬停时机上时间仍会走，卫星失锁也不会使姿态和电压停止更新。
    en:
      stem: En route, attitude, position, voltage and onboard time all freeze at once, though the station's menus still work. What is likeliest?
      options:
        - The satellite receiver has lost its fix
        - The drone has entered a steady hover
        - The telemetry downlink has failed
      explanation: Unrelated values freezing together mean that no new packets are arriving. The clock would still run in a hover, and losing satellites would not stop attitude or voltage.
  - id: systems-ground-station-14
    type: single
    topic: 地面站显示
    yearTag: 2026
    stem: 按通行的告警显示习惯，需要操控员立即处置的故障应如何提示？
    options:
      - 白色文字并自动写入日志
      - 红色显示并伴有声音
      - 黄色显示并持续闪烁
    answer: [1]
    explanation: 红色表示须立即处置的警告，配合声音可避免漏看。黄色表示需要注意、随后可能要处置的状态，级别低于红色。
    en:
      stem: By the usual display convention, how is a fault that needs immediate action presented?
      options:
        - In white, with an entry in the log
        - In red, with a sound
        - In amber, flashing continuously
      explanation: Red marks a warning that needs action now, and the sound prevents it being missed. Amber is a lower-level caution that may need action later.
