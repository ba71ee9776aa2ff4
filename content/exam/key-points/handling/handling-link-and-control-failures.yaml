id: handling-link-and-control-failures
chapter: handling
order: 100
title:
  zh: 链路、地面站与操纵故障
  en: Link, station and control failures
summary:
  zh: 先稳住航空器，再判断是哪一环失效，用仍然可靠的手段回收。
  en: Fly the aircraft first, work out what has failed, and recover with what still works.
figureId: handling-return-height
body:
  zh: |
    处置顺序： **先控制，再定去向，后通报** 。

    | 故障 | 现象 | 处置 |
    |---|---|---|
    | 上行链路 | 遥测正常，指令无效 | 换备用链路，监视失控保护 |
    | 下行链路 | 数据冻结，指令可能仍有效 | 不盲目打杆，令其返航 |
    | 地面站 | 死机、断电 | 遥控器待命，启用备份 |
    | 卫星定位、磁罗盘 | 位置跳变、画圈 | 切姿态模式，人工返回 |
    | 空速管 | 空速与油门、姿态不符 | 按已知的姿态和油门飞 |
    | 舵面 | 某一轴无响应 | 用其余舵面和油门代替 |

    失控保护要在起飞前设好并验证，返航高度应高于沿途最高障碍物并留余量。链路恢复后，先核对模式、位置和剩余能量。

    易错点：自动返航依赖定位和航向，导航出错时不能靠它。
  en: |
    The order is **control, navigate, communicate**.

    | Failure | Sign | Action |
    |---|---|---|
    | Uplink | Telemetry live, commands ignored | Use the backup; monitor the failsafe |
    | Downlink | Data frozen, commands may work | No blind inputs; command a return |
    | Station | Crash or power loss | Transmitter ready; start the backup |
    | Satellites or compass | Position jumps, circling | Attitude mode; fly home by hand |
    | Pitot | Speed at odds with power and pitch | Fly known pitch and power |
    | Surface | No response on one axis | Use other surfaces and power |

    Set and test the failsafe before flight, with a return height safely above every obstacle on the way. When a link returns, check mode, position and energy first.

    The trap: automatic return needs position and heading, so it is no cure for a navigation fault.
questions:
  - id: handling-link-and-control-failures-01
    type: single
    topic: 链路故障处置
    yearTag: 2026
    stem: 地面站上的位置和姿态持续正常刷新，但发出的各种指令都没有应答，也未被执行。最可能是（　）。
    options:
      - 上行链路中断
      - 卫星定位中断
      - 下行链路中断
    answer: [0]
    explanation: 遥测还在刷新，说明下行链路和定位都在工作，失效的是把指令送上去的上行链路。下行中断的表现是数据冻结或消失。
    en:
      stem: Position and attitude keep updating at the ground station, but no command is acknowledged or obeyed. What has most likely failed?
      options:
        - The command uplink
        - Satellite positioning
        - The telemetry downlink
      explanation: Live telemetry shows that the downlink and positioning work, leaving the uplink that carries commands. A downlink failure shows as frozen or missing data.
  - id: handling-link-and-control-failures-02
    type: single
    topic: 链路故障处置
    yearTag: 2026
    stem: 遥控接收机的失控保护被设为“保持最后输出”，又没有向飞控发送失联标志。链路中断时的主要危险是（　）。
    options:
      - 飞控提前触发返航，打断正常的任务
      - 飞控察觉不到失联，继续执行旧指令
      - 飞控立即关停动力，使无人机坠落
    answer: [1]
    explanation: 接收机仍在输出看似正常的杆量，飞控就不会启动返航，无人机可能一直飞远。保持输出也不会切断油门，所以要在地面实际验证失控保护。
    en:
      stem: A receiver's failsafe is set to hold its last outputs, and it sends the autopilot no lost-link flag. What is the main danger if the link fails?
      options:
        - The autopilot starts a return early and interrupts the job
        - The autopilot misses the loss and obeys stale commands
        - The autopilot cuts the power at once and the drone falls
      explanation: The receiver goes on giving normal-looking stick values, so no return is triggered and the drone may fly away. Holding outputs does not cut the throttle either, so test the failsafe on the ground.
  - id: handling-link-and-control-failures-03
    type: single
    topic: 链路故障处置
    yearTag: 2027
    isScenario: true
    stem: 巡检无人机正飞向山脊背后，链路质量持续下降，但指令仍然有效。最合适的处置是（　）。
    options:
      - 加快速度，赶在断链之前完成任务
      - 降低高度，贴着山坡继续飞行
      - 停止前进，退回与地面天线通视的位置
    answer: [2]
    explanation: 山体正在遮挡无线电视线，应趁链路还在，退回信号良好的位置。降低高度或继续深入只会加重遮挡。
    en:
      stem: An inspection drone is heading behind a ridge. Link quality keeps falling, though commands still work. What is the best action?
      options:
        - Speed up to finish before the link is lost
        - Descend and carry on close to the hillside
        - Stop and move back into the antenna's line of sight
      explanation: The ridge is cutting the radio line of sight, so retreat while you still have a link. Descending or pressing on only deepens the shadow.
  - id: handling-link-and-control-failures-04
    type: multi
    topic: 链路故障处置
    yearTag: 2026
    stem: 无人机的控制链路完全中断，预设动作是自动返航。地面机组应做哪些事？
    options:
      - 检查天线和电台，尝试备用链路
      - 不断大幅打杆，试探是否恢复
      - 记下失联时间和最后的位置、高度
      - 清空回收区，观察返航方向
    answer: [0, 2, 3]
    explanation: 机组应按预案推算航迹、设法恢复链路并准备回收。盲目大幅打杆，一旦链路恢复，这些指令可能立即生效而造成危险。
    en:
      stem: A drone has lost its control link completely and is set to return automatically. What should the crew do?
      options:
        - Check antennas and radios, and try the backup link
        - Keep making large stick inputs to see if control is back
        - Note the time and last position and height
        - Clear the recovery area and watch the return path
      explanation: The crew should predict its path, work on the link and prepare for recovery. Large blind inputs may take effect the instant the link returns.
  - id: handling-link-and-control-failures-05
    type: judge
    topic: 链路故障处置
    yearTag: 2026
    stem: 图传画面突然黑屏，说明无人机的控制链路也已中断。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 黑屏也可能只是相机、图传或显示设备的故障。应先查看遥测和指令响应，若控制正常，就依靠目视或仪表返航。
    en:
      stem: A sudden loss of the video picture shows that the drone's control link has failed too.
      options:
        - 'True'
        - 'False'
      explanation: A black screen may be only the camera, video link or display. Check telemetry and command response, and if control is normal return visually or on instruments.
  - id: handling-link-and-control-failures-06
    type: single
    topic: 地面站故障处置
    yearTag: 2027
    isScenario: true
    stem: 无人机正在视距内平稳地自动飞行，地面站电脑突然死机，独立的遥控器链路正常。首先应（　）。
    options:
      - 用遥控器立即关停全部动力
      - 放下遥控器，全员协助重启电脑
      - 盯住无人机，手持遥控器准备接管
    answer: [2]
    explanation: 航线由机载飞控执行，电脑死机并不等于失控。必须有人持续监视并能随时接管，再由他人恢复地面站；全员去修电脑就没人管飞机了。
    en:
      stem: A drone is flying its route steadily within sight when the ground-station computer freezes. The separate transmitter link is normal. What comes first?
      options:
        - Shut down all motors at once from the transmitter
        - Put the transmitter down and all help restart the computer
        - Watch the drone, ready to take over by transmitter
      explanation: The onboard autopilot flies the route, so a frozen computer is not loss of control. One person must watch and be ready while another restores the station; if all attend to the computer nobody is flying.
  - id: handling-link-and-control-failures-07
    type: single
    topic: 地面站故障处置
    yearTag: 2026
    stem: 飞行中换用备用地面站并重新连上无人机后，应先做什么？
    options:
      - 读取机上的航线，核对模式和状态
      - 上传备用电脑中保存的旧航线
      - 重启机载飞控，使两端数据同步
    answer: [0]
    explanation: 先弄清无人机正在做什么、还剩多少能量，再发指令。备用电脑里的航线可能已过时，直接上传会覆盖当前任务；空中重启飞控会失去控制。
    en:
      stem: A backup ground station has just connected to a drone in flight. What should be done first?
      options:
        - Read the onboard route and check mode and status
        - Upload the old route stored on the backup computer
        - Restart the autopilot to synchronise both ends
      explanation: Find out what the drone is doing and what energy remains before commanding it. A stored route may be stale and would overwrite the mission, and restarting the autopilot in flight loses control.
  - id: handling-link-and-control-failures-08
    type: judge
    topic: 地面站故障处置
    yearTag: 2026
    stem: 地面站供电即将耗尽且没有备用电源时，即使无人机电量充足，也应提前结束任务。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 地面站是无人机系统的一部分，断电就会失去监视和指挥能力。可用的飞行时间由最先耗尽的那一环决定，不只看机上电量。
    en:
      stem: If the ground station is about to run out of power with no backup, the mission should end early even though the drone has plenty of charge.
      options:
        - 'True'
        - 'False'
      explanation: The station is part of the system, and losing it loses monitoring and command. Usable time is set by whichever part runs out first, not by the aircraft's battery alone.
  - id: handling-link-and-control-failures-09
    type: single
    topic: 操纵与导航故障处置
    yearTag: 2026
    stem: 视距内飞行时卫星定位位置不断跳变，无人机在定位模式下自行窜动，姿态显示正常。应（　）。
    options:
      - 启动自动返航，让飞控带它返回
      - 切换到姿态模式，目视操纵它返回
      - 保持定位模式，重新设置返航点
    answer: [1]
    explanation: 窜动是飞控在追随错误的位置，切到姿态模式就切断了这个误差来源。自动返航使用的仍是同一份错误定位，可能把无人机带得更远。
    en:
      stem: Within sight, a drone's satellite position keeps jumping and it darts about in position mode. Attitude data are normal. What do you do?
      options:
        - Start automatic return and let the autopilot fly back
        - Switch to attitude mode and fly it back by visual reference
        - Stay in position mode and reset the home point
      explanation: The autopilot is chasing a false position, and attitude mode removes that input. Automatic return uses the same bad position and could take the drone farther away.
  - id: handling-link-and-control-failures-10
    type: single
    topic: 操纵与导航故障处置
    yearTag: 2026
    stem: 有上反角的常规固定翼无人机副翼卡在中立位置，其余操纵正常。可以怎样转弯返场？
    options:
      - 减速到失速，利用掉翼尖转向
      - 反复推拉升降舵，使机头转向
      - 柔和使用方向舵，做小坡度转弯
    answer: [2]
    explanation: 方向舵造成侧滑，上反角把侧滑变成滚转，因此可以间接控制坡度。机翼水平时升降舵只改变俯仰，不能使飞机转向。
    en:
      stem: A conventional aeroplane with dihedral has its ailerons jammed at neutral; all else works. How can it be turned for home?
      options:
        - By stalling it so that a wing drops
        - By pumping the elevator to move the nose
        - With gentle rudder, in shallow turns
      explanation: Rudder creates sideslip, which dihedral turns into roll, giving indirect control of bank. With wings level the elevator changes only pitch and cannot turn the aircraft.
  - id: handling-link-and-control-failures-11
    type: single
    topic: 操纵与导航故障处置
    yearTag: 2026
    stem: 固定翼无人机在微风中平飞，油门、姿态、高度和地速都没有变化，空速却突然降到接近零。应（　）。
    options:
      - 按已知的巡航姿态和油门飞行并返场
      - 持续推杆俯冲，直到空速读数恢复正常
      - 按失速处置，加满油门并继续任务
    answer: [0]
    explanation: 其他参数都正常，说明是空速测量故障而不是真的失速，应停止依赖该读数。追着错误的空速俯冲，可能造成超速或撞地。
    en:
      stem: An aeroplane is level in light wind. Power, attitude, height and ground speed are unchanged, but airspeed suddenly reads almost zero. What do you do?
      options:
        - Fly known cruise pitch and power, and return
        - Dive until the airspeed reading is back to normal
        - Treat it as a stall, use full power and carry on
      explanation: Everything else is normal, so the measurement has failed and the wing has not stalled; stop relying on it. Diving after a false reading can overspeed the aircraft or hit the ground.
  - id: handling-link-and-control-failures-12
    type: single
    topic: 操纵与导航故障处置
    yearTag: 2026
    stem: 固定翼无人机一侧副翼失效，目前仍可控制，电量充足。进近之前宜先（　）。
    options:
      - 降到贴近地面的高度，再试验低速时的反应
      - 加到最大速度并反复满舵，争取恢复该副翼
      - 在安全高度逐渐减速，确认进近速度下可控
    answer: [2]
    explanation: 速度越小舵效越弱，巡航时可控不代表进近时也可控，应在有改出高度的地方先试。贴地才发现舵量不够，就没有处置余地了。
    en:
      stem: One of an aeroplane's ailerons has failed. It is still controllable and has ample charge. What should precede the approach?
      options:
        - Descend close to the ground and test its low-speed response there
        - Go to top speed and use full deflections to try to free the aileron
        - Slow gradually at a safe height to check control at approach speed
      explanation: Controls weaken as speed falls, so control in the cruise does not prove control on the approach; test it with height to recover. Finding out near the ground leaves no way out.
  - id: handling-link-and-control-failures-13
    type: single
    topic: 应急处置原则
    yearTag: 2026
    stem: 单人操控的无人机突然出现异常，处置的优先顺序应是（　）。
    options:
      - 查明原因，通报情况，控制状态
      - 控制状态，选择去向，通报情况
      - 通报情况，控制状态，选择去向
    answer: [1]
    explanation: 姿态、速度和高度一旦失去，其他措施都来不及，所以先控制航空器。通报和排查都重要，但不能占用最初用于控制的几秒钟。
    en:
      stem: A lone pilot's drone suddenly misbehaves. What is the order of priorities?
      options:
        - Find the cause, report, then control it
        - Control it, choose where to go, report
        - Report, control it, choose where to go
      explanation: If attitude, speed and height are lost nothing else can help, so fly first. Reporting and diagnosis matter, but not in the first seconds needed for control.
  - id: handling-link-and-control-failures-14
    type: single
    topic: 应急处置原则
    yearTag: 2027
    isScenario: true
    stem: 无人机失控后朝附近机场方向飞去，各种恢复手段均无效，估计还能飞20分钟。机组应（　）。
    options:
      - 先驱车追赶，找到无人机后再向空管报告
      - 立即向空管报告位置、高度、航向和续航
      - 等到电量耗尽，再于24小时内提交书面报告
    answer: [1]
    explanation: 失控的无人机正在威胁有人航空器，空管需要马上得到信息才能组织避让。事后报告不能代替即时通报。
    en:
      stem: A drone flies away towards a nearby airport. Nothing restores control and it has about 20 minutes of energy left. What should the crew do?
      options:
        - Chase it by car and tell air traffic control once the drone has been found
        - Tell air traffic control its position, height, track and endurance now
        - Wait until its energy runs out, then file a report within 24 hours
      explanation: The drone is a live threat to manned aircraft, and controllers need the details now to keep traffic clear. A report afterwards is no substitute for an immediate warning.
