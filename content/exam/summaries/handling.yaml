id: handling
chapter: handling
body:
  zh: |
    - 起飞前既查打杆方向，也查飞控的修正方向；落地后先上锁、断动力电。
    - 手抛要迎风、机翼水平；伞降先停车后开伞，开伞点选在上风方。
    - 前三点式重心在主轮之前，方向稳定；后三点式易打地转，急刹会“拿大顶”。
    - 舵面遥控的杆量是舵偏角；姿态遥控的杆量是姿态角，回中改平但不定点。
    - 又低又慢要加油门；转弯要带杆、补油门；改平和改出都要提前。
    - 起落航线五条边：离场、侧风、顺风、基线、最后进近。不稳定就复飞，先加油门，分次收襟翼。
    - 目测高落得远，早收油门；目测低或逆风增大，晚收油门。
    - 着陆五段：下滑、拉平、平飘、接地、滑跑。拉飘、跳跃时不猛推杆，严重时复飞。
    - 逆风缩短滑跑，顺风加长滑跑；侧风用航向法，或向来风压坡度并打反舵。
    - 应急时先控制，再定去向，后通报。定位出错切姿态模式，不靠自动返航。
    - 固定翼失去动力先低头保速度，低空不掉头；迫降首先保证地面人员安全。
  en: |
    - Before flight check both stick sense and autopilot correction. After landing, disarm and disconnect power first.
    - Hand-launch into wind, wings level. Stop the motor before deploying a parachute, and deploy upwind.
    - Tricycle gear has the centre of gravity ahead of the main wheels and is stable. A taildragger can ground-loop or nose over.
    - In direct control the stick sets a surface angle. In attitude control it sets an attitude; centring levels the aircraft but holds no position.
    - Low and slow needs power. A turn needs back stick and power. Start every level-off and roll-out early.
    - The five legs are upwind, crosswind, downwind, base and final. If unstable, go around: power first, flap up in stages.
    - When overshooting, close the throttle earlier. When undershooting or in a stronger headwind, close it later.
    - A landing is approach, flare, float, touchdown and roll. Never push hard after a balloon or bounce; go around if it is large.
    - A headwind shortens the roll and a tailwind lengthens it. In a crosswind, crab, or bank into wind with opposite rudder.
    - In an emergency: control, navigate, communicate. With a bad position, use attitude mode and not automatic return.
    - When an aeroplane loses power, lower the nose and do not turn back when low. People on the ground come first.
