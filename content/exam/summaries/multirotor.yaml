id: multirotor
chapter: aircraft
aircraft: [multirotor]
body:
  zh: |
    - 多旋翼靠改变**定距桨的转速**操纵；轴距是对角电机轴心的距离。
    - 前飞时后侧电机加速，右移时左侧电机加速；机头的偏转方向与加速那组桨的旋向**相反**。
    - 倾斜定高时，总拉力＝重力÷cos倾角。陷入涡环要水平移出；电机失效后尽快降落。
    - 桨的规格先直径后螺距，单位是英寸。线速度与半径成正比，拉力约与转速的平方成正比。
    - 电机型号是**定子**的直径和高度；空载转速＝KV×电压；低KV配大桨。
    - 电调两根粗线接电源、三根接电机、细线接飞控；对调任意两根相线即反转。按**持续电流**选型。
    - 锂聚合物电芯标称 **3.7 V**，满电 **4.2 V**，储存约3.8 V。串联加电压，并联加容量。
    - 电流＝Ah×C，能量＝V×Ah。低温先预热，高原要减载。
    - 美国手左杆管油门和偏航，右杆管俯仰和横滚；日本手把油门与俯仰互换。
    - 自动返航需要返航点、可靠的定位与航向、足够的电量；返航高度要高于沿途障碍物。
    - 果冻效应先查桨和减振；强光下用ND镜；连续镜头固定白平衡。
  en: |
    - A multirotor is controlled by the **speed of fixed-pitch propellers**. Wheelbase is measured between opposite motor shafts.
    - Rear motors speed up to go forward and left motors to go right. The nose yaws **opposite** to the rotors that speed up.
    - Level flight needs thrust = weight ÷ cos(tilt). Fly horizontally out of a vortex ring, and land soon after a motor failure.
    - Propeller size is diameter then pitch, in inches. Blade speed follows radius, and thrust roughly follows rpm squared.
    - A motor's size is **stator** diameter and height. No-load rpm is KV × volts. Low KV suits large propellers.
    - An ESC has two thick wires to the supply, three to the motor and a thin lead to the controller. Swap any two phases to reverse. Choose by **continuous current**.
    - A LiPo cell is **3.7 V** nominal, **4.2 V** full and about 3.8 V in storage. Series adds voltage; parallel adds capacity.
    - Amps = Ah × C, and Wh = V × Ah. Pre-warm in the cold and reduce the load at altitude.
    - Mode 2 has throttle and yaw on the left, pitch and roll on the right. Mode 1 swaps throttle and pitch.
    - Automatic return needs a home point, reliable position and heading, and enough charge. Set its height above every obstacle on the way.
    - For jello, check propellers and dampers. Use an ND filter in bright light and fix white balance for a continuous shot.
