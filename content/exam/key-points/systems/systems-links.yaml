id: systems-links
chapter: systems
order: 40
title:
  zh: 通信链路与频谱
  en: Data links and spectrum
summary:
  zh: 上行传指令，下行传遥测和图像；链路好坏取决于通视、天线和干扰。
  en: Commands go up, telemetry and video come down; link quality depends on line of sight, antennas and interference.
figureId: systems-link-relay
body:
  zh: |
    链路由**机载终端**和**地面终端**（电台与天线）组成。**上行**传遥控指令和航线，**下行**传遥测状态和任务数据。图传所需带宽远大于遥控和数传。

    - 2.4 GHz、5.8 GHz信号近似直线传播，怕山体和楼宇遮挡；可架高天线或用**中继**。卫星链路覆盖广，但时延大。
    - 信号强度（dBm）为负值，**越接近零越强**。加密不能抗干扰。
    - 定向天线增益高、波束窄，必须对准；收发天线的**极化方向**应一致。
    - 跳频可减轻窄带干扰；多机同场要错开信道。
    - 发射机先接天线再通电。

    频谱是有限的共享资源，应使用规定频段和经型号核准的设备，不得私加功放。

    **易错：** 信号强不等于链路好，同频干扰时仍会大量丢包。
  en: |
    A link has an **airborne terminal** and a **ground terminal**, each a radio with antennas. The **uplink** carries commands and routes; the **downlink** carries telemetry and payload data. Video needs far more bandwidth than either control or telemetry.

    - At 2.4 and 5.8 GHz signals travel almost straight, so hills and buildings block them. Raise the antenna or use a **relay**. Satellite links reach far but add delay.
    - Received strength in dBm is negative: **nearer zero is stronger**. Encryption does not resist interference.
    - Directional antennas have high gain and a narrow beam. Match the **polarisation** at both ends.
    - Frequency hopping resists narrowband interference. Separate the channels of aircraft sharing a site.
    - Fit the antenna before powering a transmitter.

    Spectrum is shared: use the designated bands and type-approved radios, with no added amplifier.

    **The trap:** a strong signal can still lose packets to interference.
questions:
  - id: systems-links-02
    type: multi
    topic: 通信链路
    yearTag: 2026
    stem: 哪些信息通过上行链路传送？
    options:
      - 发动机温度读数
      - 返航指令
      - 云台转动指令
      - 修改后的航点
    answer: [1, 2, 3]
    explanation: 上行是从地面到无人机，飞行指令和载荷指令都走上行。发动机温度在机上测得，经下行链路传回。
    en:
      stem: Which items travel on the uplink?
      options:
        - An engine temperature reading
        - A return-home command
        - A gimbal movement command
        - An amended waypoint
      explanation: The uplink runs from ground to aircraft and carries both flight and payload commands. Engine temperature is measured aboard and comes down the downlink.
  - id: systems-links-03
    type: single
    topic: 通信链路
    yearTag: 2026
    stem: 哪类数据通常占用的链路带宽最大？
    options:
      - 姿态与位置遥测数据
      - 连续的摇杆控制指令
      - 实时高清视频
    answer: [2]
    explanation: 高清视频的码率通常达每秒数兆比特。摇杆指令最看重低时延和可靠性，但数据量很小，遥测也是如此。
    en:
      stem: Which data normally need the most link bandwidth?
      options:
        - Attitude and position telemetry
        - Continuous stick commands
        - Live high-definition video
      explanation: HD video normally takes megabits a second. Stick commands need low delay and high reliability but, like telemetry, very little data.
  - id: systems-links-04
    type: single
    topic: 通信链路
    yearTag: 2027
    isScenario: true
    stem: 勘察发现，作业区与地面站之间隔着一道山脊，2.4 GHz链路无法通视。最有效的办法是（　）。
    options:
      - 在两侧都能通视的高点设中继
      - 改用5.8 GHz穿透山体
      - 降低飞行高度以缩短距离
    answer: [0]
    explanation: 中继把一条被遮挡的路径变成两段通视路径。5.8 GHz同样穿不透山体且绕射更差，降低高度只会加重遮挡。
    en:
      stem: A site survey finds a ridge blocking the 2.4 GHz path between the station and the work area. What is the most effective remedy?
      options:
        - Put a relay on high ground visible from both sides
        - Change to 5.8 GHz to penetrate the ridge
        - Fly lower to shorten the distance
      explanation: A relay replaces one blocked path with two clear ones. At 5.8 GHz the signal still cannot penetrate and diffracts less, and flying lower deepens the shadow.
  - id: systems-links-05
    type: single
    topic: 通信链路
    yearTag: 2026
    stem: 小型无人机的机载数传天线多用全向天线，主要因为（　）。
    options:
      - 全向天线的增益比定向天线高
      - 全向天线不受机身遮挡的影响
      - 飞机相对地面站的朝向不断变化
    answer: [2]
    explanation: 全向天线在水平各方向的辐射大致均匀，飞机转弯时不必对准。它的增益通常低于定向天线，也照样会被机身遮挡。
    en:
      stem: Why is a small drone's onboard telemetry antenna usually omnidirectional?
      options:
        - It has more gain than a directional antenna
        - It is unaffected by shielding from the airframe
        - Its orientation to the station keeps changing
      explanation: It radiates about equally all round, so it needs no aiming as the aircraft turns. Its gain is usually lower than a directional antenna's, and the airframe can still shield it.
  - id: systems-links-06
    type: single
    topic: 通信链路
    yearTag: 2026
    stem: 数传电台先后显示三个接收信号强度值，其中信号最强的是（　）。
    options:
      - －95 dBm
      - －55 dBm
      - －75 dBm
    answer: [1]
    explanation: dBm的数值越大，功率越大，负值越接近零信号越强。只比较数字而忽略负号，就会把最弱的－95 dBm当成最强。
    en:
      stem: A telemetry radio shows three received signal strengths in turn. Which is the strongest?
      options:
        - −95 dBm
        - −55 dBm
        - −75 dBm
      explanation: A higher dBm value means more power, so the negative figure nearest zero is strongest. Ignoring the minus sign picks −95 dBm, which is the weakest.
  - id: systems-links-07
    type: single
    topic: 通信链路
    yearTag: 2026
    stem: 机载线极化天线竖直安装，无人机在远处低空平飞。地面鞭状天线应（　）。
    options:
      - 竖直放置
      - 放平并用顶端指向飞机
      - 水平横放，侧面朝向飞机
    answer: [0]
    explanation: 收发天线平行时极化一致，损耗最小。横放会造成极化失配，而鞭状天线的顶端方向恰是辐射最弱处。
    en:
      stem: A drone with a vertical, linearly polarised antenna is flying level, low and far away. How should the ground whip antenna be set?
      options:
        - Upright
        - Flat, with its tip pointing at the aircraft
        - Horizontal, side-on to the aircraft
      explanation: Parallel antennas share a polarisation and lose least. Laying one sideways mismatches it, and a whip radiates least from its tip.
  - id: systems-links-08
    type: single
    topic: 通信链路
    yearTag: 2026
    stem: 遥控链路采用跳频技术，主要是为了（　）。
    options:
      - 提高电波的传播速度
      - 减轻个别频点受干扰的影响
      - 增强信号穿透建筑的能力
    answer: [1]
    explanation: 收发双方同步切换频点，某个频点受扰只会丢失少量数据。跳频仍在同一频段内，不改变穿透能力和传播速度。
    en:
      stem: Why does a control link use frequency hopping?
      options:
        - To make the radio waves travel faster
        - To limit the effect of interference on any one channel
        - To help the signal pass through buildings
      explanation: Both ends change channel in step, so one noisy channel costs little data. Hopping stays within the band and changes neither penetration nor propagation speed.
  - id: systems-links-10
    type: judge
    topic: 通信链路
    yearTag: 2026
    stem: 图传发射机未接天线就通电，可能损坏其功率放大器。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 没有天线时阻抗严重失配，射频功率被反射回功放而引起过热。即使只在地面短时测试，也应先接好天线。
    en:
      stem: Powering a video transmitter with no antenna fitted can damage its power amplifier.
      options:
        - 'True'
        - 'False'
      explanation: With no antenna the mismatch reflects power back into the amplifier and overheats it. Fit the antenna even for a brief bench test.
  - id: systems-links-11
    type: judge
    topic: 通信链路
    yearTag: 2026
    stem: 给指挥与控制链路加密，可以使它免受同频强信号的干扰。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 加密保护的是数据内容，不改变接收端的信噪比。有用信号被干扰淹没时，加密链路同样会中断。
    en:
      stem: Encrypting a command and control link protects it from strong interference on the same frequency.
      options:
        - 'True'
        - 'False'
      explanation: Encryption protects the content and does not change the signal-to-noise ratio. An encrypted link still fails when interference swamps it.
  - id: systems-links-12
    type: single
    topic: 频谱与无线电资源
    yearTag: 2026
    stem: 无人机距离很近且无遮挡，接收信号强度很高，但邻近机组开机后丢包率骤增。应优先（　）。
    options:
      - 协调双方错开信道
      - 加装功放压过对方信号
      - 提高图传码率弥补丢包
    answer: [0]
    explanation: 信号强而丢包多，是同频干扰的典型表现，应协调信道。私加功放会加重干扰并可能超出核准功率，提高码率只会使链路更脆弱。
    en:
      stem: The drone is close, unobstructed and received strongly, but packet loss soars when a nearby crew switches on. What should be done first?
      options:
        - Agree on separate channels
        - Add an amplifier to overpower them
        - Raise the video bit rate to compensate
      explanation: Strong signal with heavy loss points to co-channel interference, so coordinate channels. An amplifier adds interference and may exceed approved power, and a higher bit rate makes the link more fragile.
  - id: systems-links-13
    type: single
    topic: 频谱与无线电资源
    yearTag: 2026
    stem: 在居民区使用2.4 GHz遥控链路，最常见的同频干扰源是（　）。
    options:
      - 民航甚高频话音电台
      - 无线路由器和蓝牙设备
      - 调频广播电台
    answer: [1]
    explanation: Wi-Fi和蓝牙也工作在2.4 GHz频段，居民区里数量很多。调频广播和民航甚高频通信在100 MHz上下，不属于同频干扰。
    en:
      stem: What is the commonest source of in-band interference to a 2.4 GHz control link in a residential area?
      options:
        - Aviation VHF voice radios
        - Wi-Fi routers and Bluetooth devices
        - FM broadcasting stations
      explanation: Wi-Fi and Bluetooth share the 2.4 GHz band and are everywhere in housing. FM broadcasts and aviation VHF sit around 100 MHz, far outside it.
