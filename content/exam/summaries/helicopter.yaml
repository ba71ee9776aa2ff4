id: helicopter
chapter: aircraft
aircraft: [helicopter]
body:
  zh: |
    - 反扭矩与旋翼转向相反；单旋翼靠尾桨平衡，共轴式靠上下旋翼的扭矩差转向。
    - 自转旋翼机的旋翼由气流吹转，无风时不能悬停。
    - 总距管拉力大小，周期变距管拉力方向，定速器保持转速。
    - 水平铰管挥舞，垂直铰管摆振，轴向铰管变距；出现双桨调变距拉杆。
    - 前行桨叶上挥、迎角减小；最大速度受后行桨叶失速和前行桨尖压缩性限制。
    - 地面效应和过渡升力都省功率；无地效静升限低于有地效静升限，动升限最高。
    - 失去动力先放总距；近地时拉杆减速、改平，再提总距缓冲。
    - 涡环三条件：带动力、低空速、下降快。改出靠水平增速，不靠猛提总距。
    - 低空悬停时尾桨传动失效要切断动力；动态翻滚和掉转速都要减总距。
    - 考试模式：视距内用导航辅助，超视距用姿态，教员用手动并后退飞8字。
    - 考试容差：水平±2米、垂直±1米；偏转一周5～30秒；8字圆直径12米，航向偏差不超过30°（教员25°）。
  en: |
    - Torque reaction opposes the rotor's rotation. A tail rotor balances it; a coaxial type yaws by torque difference.
    - A gyroplane's rotor is turned by the airflow, so it cannot hover in still air.
    - Collective sets the amount of thrust, cyclic its direction, and the governor holds rotor speed.
    - Blades flap, lead and lag, and feather, each about its own hinge. Correct tracking with the pitch links.
    - The advancing blade flaps up and loses angle of attack. Retreating-blade stall and tip compressibility limit top speed.
    - Ground effect and translational lift both save power. The hover ceiling is lowest out of ground effect; the forward-flight ceiling is highest.
    - On power loss lower collective first. Near the ground flare, level and cushion.
    - Vortex ring needs power, low airspeed and a fast descent. Recover with horizontal speed, not by snatching collective.
    - If the tail drive fails in a low hover, cut power. For dynamic rollover or rotor droop, lower collective.
    - Test modes: position-assisted for visual, attitude for BVLOS, and manual with a backwards 8 for instructors.
    - Tolerances: ±2 m horizontal, ±1 m vertical; a 360° yaw in 5–30 s; 12 m circles with heading within 30° (instructors 25°).
