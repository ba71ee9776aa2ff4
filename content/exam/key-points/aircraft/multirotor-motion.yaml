id: multirotor-motion
chapter: aircraft
order: 20
aircraft: [multirotor]
title:
  zh: 悬停、平移与偏航
  en: Hovering, translating and yawing
summary:
  zh: 平移靠倾斜，倾斜靠两侧拉力差，偏航靠两组旋翼的反扭矩差。
  en: It translates by tilting, tilts by unequal thrust, and yaws by unequal torque reaction.
figureId: multirotor-tilt-forces
body:
  zh: |
    悬停时，总拉力等于重力，各力矩相互抵消。重心偏向哪边，哪边的电机就要多出力。

    | 动作 | 加速的电机 | 减速的电机 |
    |---|---|---|
    | 上升 | 全部 | 无 |
    | 低头前飞 | 后侧 | 前侧 |
    | 向右横滚 | 左侧 | 右侧 |
    | 机头右转 | 俯视逆时针的 | 俯视顺时针的 |

    机体倾斜后，拉力的水平分量使它平移，竖直分量变小；要保持高度，**总拉力＝重力÷cos倾角**。刹车要反向倾斜，抗风悬停要向来风方向倾斜。

    垂直下降过快会陷入自身的下洗流（**涡环状态**），应水平移出。

    普通四旋翼失去一台电机便无法正常悬停；六旋翼、八旋翼在余量足够时可以迫降。

    **易错：** 机身的偏转方向与加速的那组桨的旋向**相反**。
  en: |
    In the hover, total thrust equals weight and all moments cancel. Motors nearer an offset centre of gravity work harder.

    | Movement | Speed up | Slow down |
    |---|---|---|
    | Climb | All | None |
    | Pitch forward | Rear | Front |
    | Roll right | Left | Right |
    | Yaw right | Anticlockwise from above | Clockwise from above |

    Tilting gives thrust a horizontal part and reduces its vertical part. To hold height, **thrust = weight ÷ cos(tilt)**. Brake by tilting the other way, and hold position by leaning into wind.

    A fast vertical descent can sink into the rotors' own downwash (**vortex ring state**). Fly out sideways or forwards.

    An ordinary quadcopter cannot hover normally with a motor out. A hexacopter or octocopter with enough margin can make an emergency landing.

    **The trap:** the airframe yaws **opposite** to the rotors that speed up.
questions:
  - id: multirotor-motion-01
    type: single
    topic: 悬停平衡与平移
    yearTag: 2027
    figureId: multirotor-rotor-directions
    stem: 图示四旋翼由悬停开始低头前飞，哪两台电机的转速要高于另外两台？
    options:
      - ①和③
      - ③和④
      - ①和②
    answer: [1]
    explanation: 后侧的③④拉力较大，机尾抬起，总拉力向前倾斜。让前侧的①②加速会使机头上仰，飞机反而后退。
    en:
      stem: The quadcopter shown starts to pitch forward from a hover. Which two motors run faster than the others?
      options:
        - ① and ③
        - ③ and ④
        - ① and ②
      explanation: More thrust from the rear pair, ③ and ④, lifts the tail and tilts thrust forward. Speeding up the front pair raises the nose and moves the aircraft backwards.
  - id: multirotor-motion-02
    type: single
    topic: 反扭矩与航向控制
    yearTag: 2027
    figureId: multirotor-rotor-directions
    stem: 要使图示四旋翼保持高度、机头向右偏转，各电机应如何变化？
    options:
      - ②④加速，①③减速
      - ①③加速，②④减速
      - ①④加速，②③减速
    answer: [0]
    explanation: ②④逆时针旋转，给机身的反扭矩为顺时针，加速后机头右转；①③同时减速以保持总拉力。让顺时针的①③加速，机头会向左转。
    en:
      stem: How must the motors change for the quadcopter shown to yaw right at constant height?
      options:
        - ② and ④ faster, ① and ③ slower
        - ① and ③ faster, ② and ④ slower
        - ① and ④ faster, ② and ③ slower
      explanation: Rotors ② and ④ turn anticlockwise, so their reaction turns the airframe clockwise, while slowing ① and ③ keeps total thrust constant. Speeding up the clockwise pair would yaw it left.
  - id: multirotor-motion-03
    type: single
    topic: 悬停平衡与平移
    yearTag: 2026
    stem: X形四旋翼左侧两台电机加速、右侧两台等量减速，飞机将（　）。
    options:
      - 保持水平并向右转向
      - 向左倾斜并向左移动
      - 向右倾斜并向右移动
    answer: [2]
    explanation: 左侧被抬高，总拉力向右倾斜，飞机向转速低的一侧移动。同侧两副桨旋向相反，反扭矩变化相互抵消，所以不会转向。
    en:
      stem: On an X quadcopter the two left motors speed up and the two right ones slow by the same amount. What does it do?
      options:
        - Stays level and yaws right
        - Banks and moves left
        - Banks and moves right
      explanation: The left side rises and thrust tilts right, towards the slower side. Each side has one rotor of each direction, so the torque changes cancel and there is no yaw.
  - id: multirotor-motion-04
    type: single
    topic: 悬停平衡与平移
    yearTag: 2026
    stem: 重力为100 N的多旋翼倾斜30°定高飞行，不计机身的气动升力，总拉力约需（　）。（cos30°≈0.866）
    options:
      - 200 N
      - 87 N
      - 115 N
    answer: [2]
    explanation: 拉力的竖直分量要等于重力，总拉力＝100÷0.866≈115 N。误用乘法得到87 N，比重力还小，不可能保持高度。
    en:
      stem: A multirotor weighing 100 N holds height while tilted 30°. Ignoring airframe lift, about how much thrust is needed? (cos 30° ≈ 0.866)
      options:
        - 200 N
        - 87 N
        - 115 N
      explanation: The vertical component must equal weight, so thrust is 100 ÷ 0.866 ≈ 115 N. Multiplying instead gives 87 N, which is less than the weight and cannot hold height.
  - id: multirotor-motion-05
    type: single
    topic: 悬停平衡与平移
    yearTag: 2026
    stem: 多旋翼在稳定的东风中定点悬停，机体姿态是（　）。
    options:
      - 西侧低、东侧高
      - 东侧低、西侧高
      - 水平，仅转速增大
    answer: [1]
    explanation: 东风从东面吹来，拉力须向东倾斜才能抵消风的阻力，所以东侧低。机体水平时拉力没有水平分量，转速再高也会被吹走。
    en:
      stem: What is the attitude of a multirotor holding position in a steady easterly wind?
      options:
        - West side low, east side high
        - East side low, west side high
        - Level, with only a higher rpm
      explanation: An easterly blows from the east, so thrust must lean east to balance the drag. A level aircraft has no horizontal thrust and drifts at any rpm.
  - id: multirotor-motion-06
    type: single
    topic: 悬停平衡与平移
    yearTag: 2026
    stem: 无风悬停的日志显示，四旋翼前面两台电机的输出始终明显高于后面两台。最可能的原因是（　）。
    options:
      - 重心偏前
      - 磁罗盘有偏差
      - 重心偏后
    answer: [0]
    explanation: 离重心近的电机要分担更多重量，才能使俯仰力矩平衡。重心偏后时出力大的会是后面两台，应调整电池或载荷的位置。
    en:
      stem: A calm-air hover log shows a quadcopter's two front motors always working much harder than the rear pair. What is the likeliest cause?
      options:
        - The CG is too far forward
        - The compass has an offset
        - The CG is too far aft
      explanation: Motors nearer the CG carry more of the weight to balance the pitching moment. An aft CG would load the rear pair instead; reposition the battery or payload.
  - id: multirotor-motion-07
    type: single
    topic: 悬停平衡与平移
    yearTag: 2026
    stem: 多旋翼以姿态模式快速前飞，要尽快停在空中，应当（　）。
    options:
      - 把俯仰杆回中，等飞控自动刹车
      - 保持俯仰杆不动，把油门收小
      - 向后拉杆使机体后仰，将停时回中
    answer: [2]
    explanation: 后仰使拉力产生向后的分量，才能迅速减速。姿态模式下回中只是改平，飞机会靠惯性继续前冲，自动刹车是导航辅助模式的功能。
    en:
      stem: A multirotor is flying forward quickly in attitude mode. How is it stopped promptly?
      options:
        - Centre the stick and let it brake itself
        - Hold the pitch stick and reduce throttle
        - Pitch back, then centre the stick as it stops
      explanation: Pitching back gives thrust a rearward component. Centring only levels the aircraft in attitude mode and it coasts on; automatic braking belongs to position-assisted mode.
  - id: multirotor-motion-08
    type: single
    topic: 悬停平衡与平移
    yearTag: 2027
    isScenario: true
    stem: 多旋翼在无风中快速垂直下降时开始剧烈晃动，加油门后仍继续下沉，高度尚充足。应当（　）。
    options:
      - 压杆使它水平移出下洗流
      - 原地快速转向以增加升力
      - 保持垂直下降并把油门推满
    answer: [0]
    explanation: 这是涡环状态的表现，获得水平速度才能让旋翼进入未受扰动的空气。原地继续加油门可能使涡环更强。
    en:
      stem: In a fast vertical descent in calm air, a multirotor starts to wobble and keeps sinking despite more throttle. There is height to spare. What should you do?
      options:
        - Tilt it to fly horizontally out of its downwash
        - Yaw rapidly on the spot to gain lift
        - Stay vertical and apply full throttle
      explanation: These are signs of vortex ring state, and horizontal speed takes the rotors into undisturbed air. More throttle on the spot can strengthen the vortex.
  - id: multirotor-motion-09
    type: judge
    topic: 悬停平衡与平移
    yearTag: 2026
    stem: 旋翼轴固定且相互平行的四旋翼，在无风时可以保持机身水平而向前加速。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 机身水平时拉力竖直向上，没有向前的分量，必须先倾斜才能加速。航拍画面保持水平是云台的作用，不代表机身没有倾斜。
    en:
      stem: In calm air, a quadcopter with fixed, parallel rotor shafts can accelerate forwards while staying level.
      options:
        - 'True'
        - 'False'
      explanation: Level thrust has no forward component, so the aircraft must tilt to accelerate. Level footage is the gimbal's doing and does not mean a level airframe.
  - id: multirotor-motion-10
    type: single
    topic: 反扭矩与航向控制
    yearTag: 2026
    stem: 四旋翼没有尾桨，悬停时机身却不自转，是因为（　）。
    options:
      - 定距桨旋转时不产生反扭矩
      - 两组旋翼转向相反，反扭矩抵消
      - 陀螺仪的定轴性把机身稳住了
    answer: [1]
    explanation: 每副桨都产生反扭矩，两顺两逆正好抵消。陀螺仪只是测量转动的传感器，本身不能提供稳住机身的力矩。
    en:
      stem: Why does a quadcopter not spin in the hover, although it has no tail rotor?
      options:
        - Fixed-pitch propellers make no torque reaction
        - Its counter-rotating pairs cancel each other's torque
        - The gyro's rigidity holds the airframe still
      explanation: Every propeller makes a torque reaction, and two in each direction cancel. The gyro only senses rotation and supplies no holding moment.
  - id: multirotor-motion-11
    type: single
    topic: 反扭矩与航向控制
    yearTag: 2026
    stem: 多旋翼的偏航响应通常比俯仰和横滚慢，原因是（　）。
    options:
      - 磁罗盘的更新率低于陀螺仪
      - 反扭矩差形成的力矩较小
      - 偏航时只有一半电机改变转速
    answer: [1]
    explanation: 偏航靠两组旋翼的反扭矩之差，比拉力差乘以机臂长度得到的俯仰、横滚力矩小得多。偏航时一组电机加速、另一组减速，全部参与；偏航角速度同样由陀螺仪测量。
    en:
      stem: Why does a multirotor usually respond more slowly in yaw than in pitch or roll?
      options:
        - The compass updates more slowly than the gyros do
        - Torque differences give only a small moment
        - Only half of the motors change speed in a yaw
      explanation: Yaw comes from the difference in reaction torque, which is far weaker than the thrust difference times arm length that gives pitch and roll. All the motors take part, half speeding up and half slowing, and yaw rate is also measured by a gyro.
  - id: multirotor-motion-12
    type: single
    topic: 反扭矩与航向控制
    yearTag: 2026
    stem: 四旋翼无风悬停且航向不变时，一组对角电机的转速始终明显高于另一组。应重点检查（　）。
    options:
      - 电池是否装得过于靠后
      - 气压计是否受到气流扰动
      - 电机座是否扭转歪斜
    answer: [2]
    explanation: 歪斜的电机产生额外的偏航力矩，飞控只好用两组对角电机的转速差来抵消。重心偏移造成的是同一侧电机出力大，而不是对角电机。
    en:
      stem: Hovering on a steady heading in calm air, a quadcopter always runs one diagonal pair much faster than the other. What should be checked?
      options:
        - Whether the battery is too far aft
        - Whether the barometer is in a draught
        - Whether a motor mount is twisted
      explanation: A tilted motor adds a yawing moment that the controller cancels with a diagonal speed difference. An offset CG loads the motors on one side, not a diagonal pair.
  - id: multirotor-motion-13
    type: single
    topic: 电机失效
    yearTag: 2026
    stem: 没有失效保护算法的X形四旋翼悬停时，右前电机突然停转。机体最初会（　）。
    options:
      - 向右前方倾翻并伴随偏转
      - 向左后方倾翻并伴随偏转
      - 保持水平并缓慢垂直下降
    answer: [0]
    explanation: 右前方失去拉力而下沉，反扭矩也不再平衡。剩下三台电机无法同时保持姿态和航向，不会只是平稳地掉高度。
    en:
      stem: An X quadcopter with no motor-out algorithm is hovering when its front right motor stops. What happens first?
      options:
        - It tips to the front right and starts to yaw
        - It tips to the rear left and starts to yaw
        - It stays level and sinks slowly
      explanation: That corner loses its thrust and drops, and the torques no longer balance. Three motors cannot hold both attitude and heading, so it does not simply sink level.
  - id: multirotor-motion-14
    type: single
    topic: 电机失效
    yearTag: 2027
    isScenario: true
    stem: 八旋翼作业中报告一台电机失效，姿态仍可控，电量还有60%。应当（　）。
    options:
      - 满油门爬升后，全速飞回起飞点
      - 柔和操纵，就近选安全地点降落
      - 降低速度，把剩余航线飞完
    answer: [1]
    explanation: 其余电机的负荷已经增大，余度也已减少，应尽快平稳落地。电量充足不是继续作业的理由，剧烈操纵还会使电机输出饱和。
    en:
      stem: An octocopter reports one failed motor during a job. It is controllable and has 60% charge. What should you do?
      options:
        - Climb at full power and race back to the start
        - Fly gently to the nearest safe landing spot
        - Slow down and finish the rest of the route
      explanation: The other motors are working harder and the redundancy is reduced, so land soon and smoothly. Spare charge is no reason to continue, and hard manoeuvres can saturate the motors.
