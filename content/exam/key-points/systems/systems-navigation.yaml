id: systems-navigation
chapter: systems
order: 30
title:
  zh: 卫星导航与惯性导航
  en: Satellite and inertial navigation
summary:
  zh: 卫星导航误差不积累但怕遮挡，惯导不靠外部信号但会漂移，两者组合互补。
  en: Satellite fixes do not drift but can be blocked; inertial navigation is self-contained but drifts. They are combined.
figureId: systems-rtk
body:
  zh: |
    全球卫星导航系统（GNSS）包括北斗（BDS）、GPS、格洛纳斯和伽利略。接收机只接收信号，由传播时间求距离；解出三维坐标和钟差至少要 **4颗** 卫星。

    - 卫星分布越分散，精度因子（DOP）**越小越好**。
    - 楼宇、桥梁会遮挡或反射信号，反射造成**多路径误差**。
    - 单点定位为米级；RTK借助基准站的差分数据，**固定解**可达厘米级，浮点解达不到。
    - 单天线静止时测不出机头朝向，双天线可以。
    - 接收机解算的椭球高不等于海拔。

    **惯性导航**对角速度和加速度积分，更新快、不靠外部信号，但误差随时间积累。组合导航用卫星定位修正这种漂移。

    **易错：** 卫星数量多不等于定位可靠。
  en: |
    GNSS includes BeiDou (BDS), GPS, GLONASS and Galileo. A receiver only listens, finding range from travel time. Three coordinates plus clock error need at least **four** satellites.

    - Widely spread satellites give a low dilution of precision (DOP); **lower is better**.
    - Buildings and bridges block or reflect signals. Reflections cause **multipath error**.
    - A standalone fix is good to metres. RTK uses base-station corrections: a **fixed** solution reaches centimetres, a float solution does not.
    - One stationary antenna cannot give heading; two can.
    - Ellipsoidal height is not height above sea level.

    **Inertial navigation** integrates angular rate and acceleration. It is fast and self-contained, but its error grows with time. Integrated navigation corrects that drift with satellite fixes.

    **The trap:** many satellites do not guarantee a good fix.
numbers:
  - label:
      zh: 三维定位最少卫星数
      en: Fewest satellites for a 3D fix
    value:
      zh: 4颗
      en: '4'
questions:
  - id: systems-navigation-01
    type: single
    topic: 卫星导航
    yearTag: 2026
    stem: 卫星三维定位至少需要4颗卫星，因为除三个坐标外还要解算（　）。
    options:
      - 接收机的钟差
      - 无人机的磁航向
      - 当地的大气压力
    answer: [0]
    explanation: 距离由信号传播时间求得，而接收机时钟不够准，钟差成为第四个未知数。航向和气压不是定位方程里的未知数。
    en:
      stem: A 3D fix needs at least four satellites. What is solved for besides the three coordinates?
      options:
        - The receiver's clock error
        - The aircraft's magnetic heading
        - The local atmospheric pressure
      explanation: Range comes from signal travel time, and the receiver's imprecise clock adds a fourth unknown. Heading and pressure do not appear in the position equations.
  - id: systems-navigation-02
    type: multi
    topic: 卫星导航
    yearTag: 2026
    stem: 哪些属于全球卫星导航系统？
    options:
      - INS
      - BDS
      - ADS-B
      - GLONASS
    answer: [1, 3]
    explanation: BDS是中国的北斗，GLONASS是俄罗斯的格洛纳斯。ADS-B是广播位置的监视技术，INS是惯性导航系统，都不是导航卫星星座。
    en:
      stem: Which are global navigation satellite systems?
      options:
        - INS
        - BDS
        - ADS-B
        - GLONASS
      explanation: BDS is China's BeiDou and GLONASS is Russia's system. ADS-B is a surveillance broadcast and INS is inertial navigation; neither is a navigation constellation.
  - id: systems-navigation-03
    type: single
    topic: 卫星导航
    yearTag: 2026
    stem: 其他条件相同，地面站显示的水平精度因子（HDOP）由0.8升到4.0，说明（　）。
    options:
      - 卫星几何分布改善，定位误差减小
      - 遥控链路信号变弱，指令延迟增大
      - 卫星几何分布变差，定位误差增大
    answer: [2]
    explanation: 精度因子是卫星几何分布对测距误差的放大倍数，数值越大定位越差。它不是越高越好的评分，也与遥控链路无关。
    en:
      stem: Other things being equal, what does a rise in HDOP from 0.8 to 4.0 mean?
      options:
        - Better satellite geometry and a smaller error
        - A weaker control link and a longer delay
        - Worse satellite geometry and a larger error
      explanation: DOP is the factor by which geometry magnifies ranging error, so higher is worse. It is not a quality score and has nothing to do with the control link.
  - id: systems-navigation-04
    type: single
    topic: 卫星导航
    yearTag: 2026
    stem: 无人机在玻璃幕墙高楼之间悬停，卫星数量不少，位置却不时跳动数米。最可能的原因是（　）。
    options:
      - 气压计受到阵风扰动
      - 信号反射造成多路径效应
      - 同时接收的卫星过多
    answer: [1]
    explanation: 经楼面反射的信号多走了一段路，使测距和定位出错。卫星多本身有利于定位；气压计受扰影响的是气压高度，不会使卫星位置跳动。
    en:
      stem: Between glass-fronted towers a drone tracks plenty of satellites, yet its position jumps by metres. What is the likeliest cause?
      options:
        - Gusts disturbing the barometer
        - Multipath from reflected signals
        - Too many satellites being tracked
      explanation: Reflected signals travel further and corrupt the ranges. More satellites normally help, and a disturbed barometer affects pressure altitude rather than the satellite fix.
  - id: systems-navigation-05
    type: single
    topic: 卫星导航
    yearTag: 2026
    stem: RTK能把定位精度提高到厘米级，主要依靠（　）。
    options:
      - 用气压高度修正卫星的轨道
      - 与基准站做载波相位差分
      - 提高机载天线的发射功率
    answer: [1]
    explanation: 基准站与无人机的观测误差相近，对载波相位做差分可消除大部分共同误差。导航天线只接收信号，不存在提高发射功率的问题。
    en:
      stem: What mainly allows RTK to reach centimetre accuracy?
      options:
        - Correcting satellite orbits with pressure altitude
        - Carrier-phase differencing with a base station
        - Higher transmit power at the aircraft's antenna
      explanation: The base and the aircraft see similar errors, and differencing their carrier phases removes most of them. The navigation antenna only receives, so it has no transmit power to raise.
  - id: systems-navigation-06
    type: single
    topic: 卫星导航
    yearTag: 2027
    isScenario: true
    stem: 某巡检航线要求实时厘米级定位。起飞前RTK状态为“浮点解”，卫星数为28颗。应当（　）。
    options:
      - 检查差分数据，等到固定解
      - 改用单点定位，并降低飞行速度
      - 直接起飞，卫星数已足够保证精度
    answer: [0]
    explanation: 浮点解表示整周模糊度尚未确定，精度通常只有分米到米级，固定解才满足要求。卫星多或飞得慢都不能代替固定解。
    en:
      stem: An inspection route needs real-time centimetre positioning. Before take-off RTK shows FLOAT with 28 satellites. What should you do?
      options:
        - Check the corrections and wait for FIX
        - Switch to a standalone fix and fly more slowly
        - Take off, as that many satellites ensures accuracy
      explanation: FLOAT means the carrier ambiguities are unresolved, so accuracy is typically decimetres to a metre. Neither a high satellite count nor a low speed substitutes for FIX.
  - id: systems-navigation-07
    type: judge
    topic: 卫星导航
    yearTag: 2026
    stem: 普通机载GNSS接收机要先向卫星发送请求，才能得到自己的位置。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 普通GNSS定位是无源的：卫星持续广播，接收机自行解算。它不像数传电台那样双向通信，因此用户数量也不受限制。
    en:
      stem: An ordinary airborne GNSS receiver has to send a request to the satellites to obtain its position.
      options:
        - 'True'
        - 'False'
      explanation: 'Ordinary GNSS is passive: satellites broadcast and the receiver calculates. Unlike a telemetry radio it has no two-way exchange, so there is no limit on users.'
  - id: systems-navigation-08
    type: single
    topic: 卫星导航
    yearTag: 2026
    stem: 在强磁干扰环境中，哪种配置能让静止的无人机获得可靠航向？
    options:
      - 两只并排安装的磁罗盘
      - 单天线高精度卫星定位
      - 双天线卫星测向
    answer: [2]
    explanation: 两根天线之间的基线方向可由卫星信号测出，与磁场无关。单天线只能在运动时给出航迹方向，两只磁罗盘则会同时受扰。
    en:
      stem: Which equipment gives a stationary drone a reliable heading in strong magnetic interference?
      options:
        - Two compasses mounted side by side
        - Single-antenna precision GNSS
        - Dual-antenna GNSS heading
      explanation: Satellite signals give the direction of the baseline between two antennas, regardless of magnetism. One antenna gives only track while moving, and two compasses are both disturbed.
  - id: systems-navigation-09
    type: judge
    topic: 卫星导航
    yearTag: 2026
    stem: 同一地点的GNSS椭球高与海拔高度可能相差数十米。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 椭球高从参考椭球面起算，海拔从接近平均海平面的高程基准起算。差值来自基准不同，并非接收机故障，设置航线高度时不能混用。
    en:
      stem: At one spot, GNSS ellipsoidal height and height above sea level can differ by tens of metres.
      options:
        - 'True'
        - 'False'
      explanation: One is measured from the reference ellipsoid and the other from a sea-level datum. The gap is a datum difference, not a receiver fault, so never mix them in a route.
  - id: systems-navigation-11
    type: single
    topic: 导航与惯导
    yearTag: 2026
    stem: 惯性导航系统单独工作时，主要缺点是（　）。
    options:
      - 容易受到无线电信号干扰
      - 位置误差随工作时间不断积累
      - 在夜间和云中无法工作
    answer: [1]
    explanation: 惯导靠积分推算位置，传感器的微小偏差会越积越大。它不接收外部信号，所以不怕无线电干扰，也不受光照影响。
    en:
      stem: What is the main weakness of inertial navigation used alone?
      options:
        - It is easily jammed by radio signals
        - Position error grows with time
        - It cannot work at night or in cloud
      explanation: Integration makes small sensor biases accumulate. Because it receives nothing from outside, radio interference and darkness do not affect it.
  - id: systems-navigation-12
    type: single
    topic: 导航与惯导
    yearTag: 2026
    stem: 卫星与惯性组合导航中，两者如何分工？
    options:
      - 惯导高频推算，卫星修正漂移
      - 卫星高频推算，惯导修正漂移
      - 惯导只管高度，卫星只管水平位置
    answer: [0]
    explanation: 惯导更新快、短时精度好，卫星定位较慢但误差不积累，因此用后者校正前者。会漂移的是惯导，不能把分工记反。
    en:
      stem: How do the two parts of a satellite and inertial system share the work?
      options:
        - Inertial gives fast updates; satellites correct drift
        - Satellites give fast updates; inertial corrects drift
        - Inertial gives only height; satellites give only position
      explanation: Inertial data are fast and accurate in the short term, while slower satellite fixes do not drift and so correct them. It is the inertial part that drifts, not the reverse.
  - id: systems-navigation-13
    type: single
    topic: 导航与惯导
    yearTag: 2026
    stem: 没有卫星信号时，下视视觉定位在哪种表面上方最不可靠？
    options:
      - 反光且流动的水面
      - 标线清晰的沥青地面
      - 光照良好的花纹地砖
    answer: [0]
    explanation: 视觉定位靠跟踪静止的纹理估计位移，水面的反光和流动会造成误判。花纹和标线不是干扰，反而提供了可跟踪的特征。
    en:
      stem: Without satellites, over which surface is downward vision positioning least reliable?
      options:
        - Reflective, moving water
        - Asphalt with clear markings
        - Well-lit patterned floor tiles
      explanation: Vision positioning tracks stationary texture, so glare and moving water mislead it. Patterns and markings help by providing features to track.
