id: multirotor-control-setup
chapter: aircraft
order: 70
aircraft: [multirotor]
title:
  zh: 遥控器、飞控安装与失控返航
  en: Sticks, installation and return to home
summary:
  zh: 起飞前确认摇杆模式、返航点和返航高度；自动返航依赖定位和航向。
  en: Confirm stick mode, home point and return height before take-off; automatic return needs position and heading.
figureId: multirotor-stick-modes
body:
  zh: |
    | 手型 | 左杆（前后/左右） | 右杆（前后/左右） |
    |---|---|---|
    | 美国手 | 油门/偏航 | 俯仰/横滚 |
    | 日本手 | 俯仰/偏航 | 油门/横滚 |

    摇杆指令以**机头**为基准，对头时前后、左右看起来都相反。

    飞控装在重心附近并适当减振，安装朝向要与设置一致。卫星天线与罗盘应架高，远离动力线。接收机的两根天线互成90°，避开碳板。

    **失控保护**通常可选返航、悬停或降落。

    - 起飞前确认**返航点**已记录，移动作业时及时更新。
    - **返航高度**一般从起飞点算起，要高于沿途障碍物。
    - 头顶有遮挡时，不宜使用先爬升的返航。
    - 视觉避障难以发现电线、玻璃，在暗处也会失效。

    **易错：** 没有可靠定位就无法自动返航。
  en: |
    | Mode | Left stick (fore-aft / sideways) | Right stick (fore-aft / sideways) |
    |---|---|---|
    | Mode 2 | Throttle / yaw | Pitch / roll |
    | Mode 1 | Pitch / yaw | Throttle / roll |

    Commands are relative to the **nose**, so nose-in, both pitch and roll look reversed.

    Mount the flight controller near the CG with suitable damping, oriented as configured. Raise the GNSS and compass unit away from power cables. Set the two receiver antennas at 90°, clear of carbon plates.

    The **link-loss failsafe** is usually return, hover or land.

    - Confirm the **home point** before take-off, and update it if you move.
    - **Return height** is normally measured from take-off and must clear everything on the way.
    - Under an overhead obstruction, avoid a return that starts with a climb.
    - Vision sensors miss wires and glass and fail in the dark.

    **The trap:** without a reliable position there is no automatic return.
questions:
  - id: multirotor-control-setup-01
    type: single
    topic: 遥控器与操纵手型
    yearTag: 2027
    figureId: multirotor-stick-inputs
    stem: 多旋翼正在定点悬停，遥控器为美国手。按图示打杆，飞机将（　）。
    options:
      - 向左平移，同时向前飞
      - 机头左转，同时上升
      - 机头左转，同时向前飞
    answer: [2]
    explanation: 美国手左杆的左右控制偏航，右杆的前后控制俯仰，所以是左转加前飞。同样的动作在日本手上才是左转加上升。
    en:
      stem: A multirotor is holding position and the transmitter is in Mode 2. What do the stick inputs shown make it do?
      options:
        - Slide left and fly forwards
        - Yaw left and climb
        - Yaw left and fly forwards
      explanation: In Mode 2 the left stick's sideways movement is yaw and the right stick's fore-aft movement is pitch. The same inputs would yaw left and climb in Mode 1.
  - id: multirotor-control-setup-02
    type: single
    topic: 遥控器与操纵手型
    yearTag: 2026
    stem: 习惯美国手的操控员拿到一台日本手遥控器，哪两个通道的位置互换了？
    options:
      - 油门与偏航
      - 偏航与横滚
      - 油门与俯仰
    answer: [2]
    explanation: 两种手型只是两根杆的前后方向互换：日本手左杆管俯仰、右杆管油门。偏航都在左杆，横滚都在右杆。
    en:
      stem: A Mode 2 pilot picks up a Mode 1 transmitter. Which two controls have changed sticks?
      options:
        - Throttle and yaw
        - Yaw and roll
        - Throttle and pitch
      explanation: 'Only the fore-aft functions swap: Mode 1 has pitch on the left and throttle on the right. Yaw stays on the left and roll on the right.'
  - id: multirotor-control-setup-03
    type: single
    topic: 遥控器与操纵手型
    yearTag: 2026
    stem: 油门杆自动回中的多旋翼以定高模式上升，松开油门杆后它将（　）。
    options:
      - 停止上升并保持当时的高度
      - 回到推杆之前的高度
      - 把电机输出固定在50%
    answer: [0]
    explanation: 定高模式下油门杆给出的是升降速度，中位表示升降速度为零。电机输出由飞控按重量自动调整，并不固定在一半。
    en:
      stem: A multirotor with a self-centring throttle is climbing in altitude-hold mode. What happens when the stick is released?
      options:
        - It stops climbing and holds that height
        - It returns to the height it started from
        - It fixes the motors at 50% output
      explanation: In altitude hold the stick commands vertical speed, and centre means zero. The controller sets motor output to suit the weight rather than fixing it at half.
  - id: multirotor-control-setup-04
    type: single
    topic: 飞控安装与设置
    yearTag: 2026
    stem: 因空间所限，飞控的箭头只能朝向机身右侧安装。首飞前必须（　）。
    options:
      - 把磁偏角参数增加90°
      - 在飞控中设置对应的安装朝向
      - 在遥控器上互换俯仰和横滚通道
    answer: [1]
    explanation: 飞控要知道传感器与机体的方向关系，否则会把俯仰当成横滚来修正，离地即翻。改遥控通道或磁偏角都纠正不了内部的增稳方向。
    en:
      stem: Lack of space forces the flight controller to be mounted with its arrow pointing right. What is essential before the first flight?
      options:
        - Adding 90° to the magnetic declination
        - Setting that mounting orientation in the controller
        - Swapping pitch and roll on the transmitter
      explanation: The controller must know how its sensors lie in the airframe, or it corrects pitch as roll and flips. Changing transmitter channels or declination does not fix the stabilisation axes.
  - id: multirotor-control-setup-05
    type: single
    topic: 飞控安装与设置
    yearTag: 2026
    stem: 某多旋翼固定在地面测试时，油门越大，罗盘读数偏得越多，收油门后恢复。应当（　）。
    options:
      - 把罗盘移到远离动力线的位置
      - 在电机停转时再校准一次罗盘
      - 给罗盘换用更软的减振垫
    answer: [0]
    explanation: 动力线中的电流产生磁场，电流越大干扰越强，拉开距离最有效。静态校准只能补偿固定的磁干扰，消除不了随电流变化的部分。
    en:
      stem: With a multirotor tied down, its compass error grows with throttle and disappears at idle. What is the remedy?
      options:
        - Move the compass away from the power cables
        - Recalibrate the compass with the motors stopped
        - Mount the compass on softer damping pads
      explanation: Current in the power cables makes a field that grows with throttle, and distance is the best cure. A static calibration compensates only for constant interference.
  - id: multirotor-control-setup-06
    type: single
    topic: 天线布置
    yearTag: 2026
    stem: 在碳纤维机架上布置分集接收机的两根天线，正确的做法是（　）。
    options:
      - 绞在一起，沿动力线走线
      - 伸出机架，末端互成约90°
      - 相互平行，紧贴碳板固定
    answer: [1]
    explanation: 互成90°可使一根天线处于弱信号方向时，另一根仍能良好接收。平行放置会有相同的盲区，导电的碳板还会屏蔽信号。
    en:
      stem: How should a diversity receiver's two antennas be arranged on a carbon-fibre frame?
      options:
        - Twisted together along the power cables
        - Clear of the frame, with the tips at about 90°
        - Parallel, and taped flat to a carbon plate
      explanation: At 90°, one antenna receives well when the other is badly aligned. Parallel antennas share the same null, and conductive carbon shields the signal.
  - id: multirotor-control-setup-07
    type: single
    topic: 失控与返航
    yearTag: 2027
    figureId: multirotor-return-profile
    stem: 图示多旋翼与山顶同高，没有避障功能。返航高度设为相对起飞点60米，若此时触发直线返航，它将（　）。
    options:
      - 高于山顶，但低于塔顶15米
      - 低于山顶，撞向山坡
      - 从塔顶上方25米处飞过
    answer: [0]
    explanation: 塔顶比起飞点高40＋35＝75米，60米的返航高度还差15米，有撞塔危险。只拿塔身的35米来比较，才会误以为有25米余量。
    en:
      stem: The multirotor shown is level with the hilltop and has no obstacle sensing. Return height is 60 m above take-off. What happens on a straight return?
      options:
        - It clears the hill but is 15 m below the mast top
        - It stays below the hilltop and flies into the slope
        - It passes over the mast with 25 m to spare
      explanation: The mast top is 40 + 35 = 75 m above take-off, so a 60 m return is 15 m too low. Comparing it with the 35 m mast alone gives a false margin of 25 m.
  - id: multirotor-control-setup-08
    type: single
    topic: 失控与返航
    yearTag: 2027
    isScenario: true
    stem: 多旋翼将在桥底、水面上方检测，靠激光定位可稳定悬停，操控员能沿岸走近它。失控保护宜设为（　）。
    options:
      - 立即在原地垂直降落
      - 爬升到返航高度后直线返航
      - 原地悬停，等待链路恢复
    answer: [2]
    explanation: 头顶是桥、脚下是水，悬停可为恢复链路争取时间。常用的自动返航会先爬升而撞上桥底，原地降落则会落水。
    en:
      stem: A multirotor will inspect the underside of a bridge over water. It holds position well by lidar, and the pilot can walk closer along the bank. Which link-loss action suits?
      options:
        - Land vertically at once
        - Climb to return height and fly home
        - Hover and wait for the link
      explanation: With a deck above and water below, hovering gives time to restore the link. The usual return would climb into the bridge, and landing would ditch the aircraft.
  - id: multirotor-control-setup-09
    type: multi
    topic: 失控与返航
    yearTag: 2026
    stem: 依靠卫星导航的多旋翼要在失控后自动飞回起飞点，需要具备哪些条件？
    options:
      - 剩余电量足够
      - 定位和航向数据可靠
      - 已正确记录返航点
      - 图传画面保持畅通
    answer: [0, 1, 2]
    explanation: 返航由机载飞控独立完成，它要知道自己在哪、朝向哪、要去哪，并有足够的电量。图传只供人观察，不参与自动返航。
    en:
      stem: What does a satellite-guided multirotor need in order to fly home by itself after losing its link?
      options:
        - Enough remaining charge
        - Reliable position and heading
        - A correctly recorded home point
        - An uninterrupted video picture
      explanation: The onboard controller returns by itself, needing its position, heading, destination and enough energy. Video is only for the pilot and plays no part.
  - id: multirotor-control-setup-10
    type: single
    topic: 失控与返航
    yearTag: 2026
    stem: 检验新装多旋翼能否正确识别遥控信号丢失，稳妥的方法是（　）。
    options:
      - 在悬停时按下返航键，看它是否返回
      - 首飞时飞到远处，直到信号自然中断
      - 拆桨后在地面关闭遥控器，查看飞控状态
    answer: [2]
    explanation: 拆桨后关控，能在没有风险的情况下确认飞控进入失控保护。按返航键时链路仍然正常，检验不了对信号丢失的识别。
    en:
      stem: What is the safe way to check that a newly built multirotor detects loss of the control signal?
      options:
        - Press Return in the hover and see whether it comes back
        - Fly away on the first flight until the signal drops out
        - Remove the propellers, switch off the transmitter and read the status
      explanation: Switching off with the propellers removed confirms the failsafe at no risk. Pressing Return uses a working link and so does not test detection of its loss.
  - id: multirotor-control-setup-11
    type: judge
    topic: 失控与返航
    yearTag: 2026
    stem: 返航点设为起飞位置且未更新，操控员步行转移300米后触发返航，多旋翼会飞到操控员的新位置。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 飞机返回的是已记录的坐标，并不追踪遥控信号的来源。操控员转移后，要主动更新返航点并在地图上确认。
    en:
      stem: The home point was set at take-off and not updated. If the pilot walks 300 m and triggers a return, the multirotor flies to the pilot's new position.
      options:
        - 'True'
        - 'False'
      explanation: It returns to the recorded coordinates and does not home on the transmitter. After moving, update the home point and confirm it on the map.
  - id: multirotor-control-setup-12
    type: single
    topic: 自主飞行感知
    yearTag: 2026
    stem: 白天飞行时，多旋翼的双目视觉避障最容易漏检哪种障碍物？
    options:
      - 枝叶茂密的大树冠
      - 横跨航线的细电线
      - 纹理清晰的红砖墙
    answer: [1]
    explanation: 细电线在图像中只占极少像素，难以匹配出距离。砖墙和茂密的树冠面积大、纹理多，容易识别，不能因此以为避障对电线同样有效。
    en:
      stem: In daylight, which obstacle is a multirotor's stereo vision most likely to miss?
      options:
        - A large tree in full leaf
        - A thin wire across the route
        - A clearly textured brick wall
      explanation: A thin wire covers too few pixels for its range to be matched. Walls and leafy trees are large and textured, and success with them says nothing about wires.
