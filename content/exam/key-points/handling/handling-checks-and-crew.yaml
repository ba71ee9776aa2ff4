id: handling-checks-and-crew
chapter: handling
order: 10
title:
  zh: 飞行前后检查与机组分工
  en: Checks and crew roles
summary:
  zh: 起降阶段余度最小，靠检查单和明确的分工把问题拦在地面。
  en: Margins are smallest at take-off and landing, so checklists and clear roles catch problems on the ground.
body:
  zh: |
    起降时 **高度低、速度小、处置时间短** ，是事故最集中的阶段。

    **起飞前** 按检查单逐项确认：

    - 结构、螺旋桨、载荷固定和重心。
    - 舵面：既查打杆方向，也查飞控的自动修正方向。抬高机头，升降舵后缘应下偏。
    - 试车：检查慢车、加速和最大功率，人员避开桨的前方和旋转平面。
    - 链路：做拉距测试，核对返航点和失控保护。

    **分工** ：起降操控员盯住航空器，地面站操控员通报速度、高度和告警。交接操纵权要有口令、有应答。

    **飞行后** ：先上锁、断动力电，再检查机体，记录异常。

    易错点：舵面“会动”不等于“方向正确”。
  en: |
    At take-off and landing the aircraft is **low and slow, with little time to react**. Most accidents happen here.

    **Before flight**, follow the checklist:

    - Structure, propellers, payload security and centre of gravity.
    - Surfaces: check both the stick sense and the autopilot's correction. Lift the nose and the elevator's trailing edge should go down.
    - Run-up: check idle, acceleration and full power, with nobody ahead of the propeller or in its plane.
    - Link: do a range check, and confirm the home point and failsafe.

    **Roles**: the external pilot watches the aircraft; the station pilot calls speed, height and warnings. A handover needs a call and a reply.

    **After flight**: disarm and disconnect propulsion power, then inspect and record defects.

    The trap: a surface that moves may still move the wrong way.
questions:
  - id: handling-checks-and-crew-01
    type: single
    topic: 起飞前检查
    yearTag: 2026
    stem: 机头装螺旋桨的固定翼无人机已系留，准备做起飞前的大油门试车。机组人员宜站在（　）。
    options:
      - 螺旋桨旋转平面的延长线上
      - 螺旋桨旋转平面的侧后方
      - 机头正前方便于观察的位置
    answer: [1]
    explanation: 桨叶断裂时主要沿旋转平面向外、向前飞出，系留失效时飞机会前冲。站在桨的正侧面看似避开了机头，其实正对着碎片的方向。
    en:
      stem: An aeroplane with a nose propeller is tethered for a full-power run-up. Where should the crew stand?
      options:
        - Abeam the propeller, in line with its disc
        - Behind the propeller's plane, to one side
        - Straight ahead of the nose, for a clear view
      explanation: A broken blade flies outwards and forwards from its plane of rotation, and a failed tether lets the aircraft lunge ahead. Standing abeam the propeller avoids the nose but is right in the path of fragments.
  - id: handling-checks-and-crew-02
    type: single
    topic: 起飞前检查
    yearTag: 2026
    stem: 油动固定翼无人机起飞前试车，从慢车加油门时发动机两次险些熄火，但大油门时运转平稳。应（　）。
    options:
      - 排除加速不良的原因后再飞
      - 照常起飞，因为起飞只用大油门
      - 照常起飞，到空中再观察是否好转
    answer: [0]
    explanation: 试车要检查慢车、加速和最大功率三种状态。大油门正常只能保证起飞，复飞时却必须从慢车迅速加速，此时熄火最危险。
    en:
      stem: In a run-up, a petrol aeroplane's engine nearly dies twice as the throttle is opened from idle, though it runs smoothly at full power. What do you do?
      options:
        - Cure the poor acceleration before flying
        - Take off, since take-off uses only full power
        - Take off and see whether it clears in the air
      explanation: A run-up checks idle, acceleration and full power. Good full power covers the take-off, but a go-around needs prompt acceleration from idle, the worst moment for the engine to stop.
  - id: handling-checks-and-crew-03
    type: single
    topic: 起飞前检查
    yearTag: 2026
    stem: 起飞前对遥控器做“拉距测试”，检查的是（　）。
    options:
      - 电池电量能否支持计划航程
      - 摇杆的行程是否达到最大值
      - 控制链路是否有足够的信号余量
    answer: [2]
    explanation: 拉距测试通常在降低发射功率后走到规定距离，确认操纵仍然正常，可发现天线损坏或遮挡。摇杆行程靠遥控器校准来检查，与拉距无关。
    en:
      stem: What does a pre-flight range check of the transmitter verify?
      options:
        - That the battery covers the planned range
        - That the sticks reach their full travel
        - That the control link has enough signal margin
      explanation: A range check confirms control at a set distance, usually on reduced power, and reveals damaged or shadowed antennas. Stick travel is checked by calibration instead.
  - id: handling-checks-and-crew-04
    type: multi
    topic: 起飞前检查
    yearTag: 2026
    stem: 无人机转场到新的作业点，并换装了更重的相机。起飞前应重新确认哪些项目？
    options:
      - 起飞重量和重心位置
      - 相机及其线缆的固定
      - 返航点和返航高度
      - 历史飞行日志已经清空
    answer: [0, 1, 2]
    explanation: 换载荷会改变重量、重心和固定状态，换场地会改变返航点和障碍物。历史日志是维护和查找故障的依据，清空它不是起飞条件。
    en:
      stem: A drone has moved to a new site and been fitted with a heavier camera. What must be confirmed again before take-off?
      options:
        - Take-off weight and centre of gravity
        - Security of the camera and its cables
        - Home point and return height
        - That earlier flight logs have been erased
      explanation: A new payload changes weight, balance and mounting; a new site changes home and the obstacles. Old logs support maintenance and fault finding, and erasing them is no condition for flight.
  - id: handling-checks-and-crew-05
    type: single
    topic: 起降阶段风险与分工
    yearTag: 2026
    stem: 与巡航相比，起降阶段更容易发生事故，主要原因是（　）。
    options:
      - 低空空气密度大，舵面承受的载荷过大
      - 离地面站近，控制链路的延迟增大
      - 离地近，修正偏差的时间和空间少
    answer: [2]
    explanation: 起降时高度低、速度小，状态变化又快，同样的偏差在巡航中可以从容修正，在近地面却可能直接触地。低空密度大对升力有利，并不是事故多发的原因。
    en:
      stem: Why are accidents more likely at take-off and landing than in the cruise?
      options:
        - Dense low-level air overloads the control surfaces
        - Link delay grows close to the ground station
        - There is little time or room to correct errors
      explanation: Low, slow and changing state quickly, the aircraft can hit the ground from an error that would be harmless in the cruise. Denser air helps lift and is not the cause.
  - id: handling-checks-and-crew-06
    type: single
    topic: 起降阶段风险与分工
    yearTag: 2026
    stem: 双人机组目视遥控固定翼无人机着陆，五边上合理的分工是（　）。
    options:
      - 起降操控员看屏幕，地面站操控员看飞机
      - 起降操控员看飞机，地面站操控员报数据
      - 起降操控员管方向，地面站操控员改写航线
    answer: [1]
    explanation: 目视操纵的人视线不能离开飞机，速度、高度和告警应由地面站操控员口头通报。让持杆者低头看屏幕，会在最关键的几秒失去姿态判断。
    en:
      stem: A crew of two is landing an aeroplane visually by remote control. How should they share the work on final?
      options:
        - The external pilot reads the screen; the station pilot looks out
        - The external pilot watches it; the station pilot calls data
        - The external pilot steers; the station pilot edits the route
      explanation: Whoever flies visually must keep their eyes on the aircraft while the station pilot calls speed, height and warnings. Looking down at a screen loses the attitude in the seconds that matter most.
  - id: handling-checks-and-crew-07
    type: judge
    topic: 起降阶段风险与分工
    yearTag: 2026
    stem: 交接操纵权时，交出方喊出“你来操纵”后，交接即告完成。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 接收方明确应答，并确认航空器响应其操纵后，交接才算完成。单方面喊话就松手，可能出现无人操纵的空档。
    en:
      stem: A handover of control is complete once the pilot flying has said "You have control".
      options:
        - 'True'
        - 'False'
      explanation: It is complete when the other pilot has replied and confirmed that the aircraft responds. Letting go after a one-sided call can leave nobody flying.
  - id: handling-checks-and-crew-08
    type: single
    topic: 飞行后检查
    yearTag: 2026
    stem: 电动无人机落地停稳后，检查螺旋桨之前应先（　）。
    options:
      - 将飞控上锁并断开动力电源
      - 用手试一试电机的温度
      - 关闭遥控器并收起天线
    answer: [0]
    explanation: 动力电未断开时，电机仍可能意外转动，应先上锁、断电再接触。先关遥控器并不能切断动力，还可能触发失控保护。
    en:
      stem: An electric drone has landed and stopped. What comes before inspecting its propellers?
      options:
        - Disarm it and disconnect the propulsion battery
        - Feel how hot each of the motors is
        - Switch off the transmitter and stow its antenna
      explanation: A motor can start while power is connected, so disarm and disconnect before touching anything. Switching off the transmitter first removes no power and may trigger the failsafe.
