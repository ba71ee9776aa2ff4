id: vtol-transition
chapter: aircraft
order: 20
aircraft: [vtol]
title:
  zh: 正向转换与反向转换
  en: Forward and back transition
summary:
  zh: 转换是旋翼与机翼交接升力，依据是空速，不是地速。
  en: Transition hands lift between rotors and wing, and it goes by airspeed, not ground speed.
figureId: vtol-transition-lift
body:
  zh: |
    **正向转换** （旋翼→固定翼）：

    1. 垂直爬升到高于障碍物的转换高度。
    2. 迎风、机翼水平，直线加速。
    3. 机翼升力随 **空速的平方** 增大，旋翼逐渐卸载。
    4. 达到高于失速速度的转换空速后，旋翼才停转。

    规定时间内达不到转换空速，应中止转换，回到旋翼模式。重量增大，转换空速要提高；高原上同样的指示空速对应更大的真空速，加速距离更长。

    **反向转换** （固定翼→旋翼）：收推进油门，在机翼失速之前让旋翼接过升力，并留足减速距离。速度过大时转换，容易上窜、冲过头，结构载荷也大。

    易错点：顺风时地速够了，空速可能还不够。
  en: |
    **Forward transition** (rotors to wing):

    1. Climb vertically to a height clear of obstacles.
    2. Accelerate straight into wind, wings level.
    3. Wing lift grows with **airspeed squared** and the rotors unload.
    4. The rotors stop only at the transition speed, which is above the stall.

    If that speed is not reached in the set time, abort to rotor mode. More weight needs more speed. At altitude the same indicated speed is a higher true speed and takes more distance.

    **Back transition** (wing to rotors): reduce cruise power, let the rotors take the weight before the wing stalls, and leave room to slow down. Starting too fast causes a balloon, an overshoot and high loads.

    The trap: with a tailwind the ground speed can look enough when the airspeed is not.
questions:
  - id: vtol-transition-01
    type: single
    topic: 模式转换
    yearTag: 2026
    stem: 复合翼无人机正向转换时，判断升力旋翼可以停转的主要依据是（　）。
    options:
      - 地速达到规定的巡航速度
      - 推进电机达到最大转速
      - 空速达到手册规定的转换速度
    answer: [2]
    explanation: 只有空速足够，机翼才能独自承担重量。地速中含有风的影响，顺风时按地速停桨可能立即失速。
    en:
      stem: In a forward transition, what mainly shows that the lift rotors may stop?
      options:
        - Ground speed has reached the cruise figure
        - The cruise motor has reached full speed
        - Airspeed has reached the specified transition speed
      explanation: Only enough airspeed lets the wing carry the weight alone. Ground speed includes the wind, and stopping the rotors on it with a tailwind can bring an immediate stall.
  - id: vtol-transition-02
    type: single
    topic: 模式转换
    yearTag: 2026
    stem: 某复合翼在空速20米/秒时机翼恰好承担全部重量。保持同一迎角平飞加速，空速为10米/秒时，旋翼还需承担重量的（　）。
    options:
      - 75%
      - 25%
      - 50%
    answer: [0]
    explanation: 机翼升力与空速的平方成正比，此时为（10÷20）²＝25%，旋翼要承担其余的75%。速度到一半，并不等于升力到一半。
    en:
      stem: A VTOL's wing carries exactly its whole weight at 20 m/s. Accelerating level at the same angle of attack, how much of the weight must the rotors still carry at 10 m/s?
      options:
        - 75%
        - 25%
        - 50%
      explanation: 'Wing lift goes with speed squared: (10 ÷ 20)² = 25%, leaving 75% for the rotors. Half the speed is not half the lift.'
  - id: vtol-transition-03
    type: single
    topic: 模式转换
    yearTag: 2026
    stem: 某垂起固定翼的失速速度为15米/秒，手册要求完成转换的空速至少比失速速度高20%。该空速至少为（　）。
    options:
      - 12米/秒
      - 17米/秒
      - 18米/秒
    answer: [2]
    explanation: 15×1.2＝18米/秒，这个余量用来应对阵风和测量误差。12米/秒是把20%减掉了，已经低于失速速度。
    en:
      stem: A VTOL stalls at 15 m/s, and its manual requires transition to finish at least 20% above the stall. What is the lowest such airspeed?
      options:
        - 12 m/s
        - 17 m/s
        - 18 m/s
      explanation: 15 × 1.2 = 18 m/s, a margin for gusts and sensor error. 12 m/s subtracts the 20% and is below the stall.
  - id: vtol-transition-04
    type: single
    topic: 模式转换
    yearTag: 2026
    stem: 倾转旋翼无人机在空速还很小时就把旋翼快速转到水平推进位置，最可能（　）。
    options:
      - 因机翼升力过大而上窜
      - 因总升力不足而明显掉高度
      - 保持高度并缩短转换时间
    answer: [1]
    explanation: 旋翼前倾后垂直分量迅速减小，而机翼还没有足够的升力来接替。倾转角必须与空速匹配，不是转得越快越好。
    en:
      stem: A tilt-rotor swings its rotors quickly to the cruise position while airspeed is still very low. What is most likely?
      options:
        - It balloons from too much wing lift
        - It loses height because total lift is too small
        - It holds height and converts sooner
      explanation: The vertical part of thrust vanishes before the wing can replace it. Tilt angle must match airspeed, so faster is not better.
  - id: vtol-transition-05
    type: single
    topic: 模式转换
    yearTag: 2026
    stem: 倾转旋翼航空器的“转换走廊”是指（　）。
    options:
      - 起降点周围没有障碍物的通道
      - 各倾转角下允许的空速范围
      - 空管为转换飞行划定的空域
    answer: [1]
    explanation: 转换走廊是飞行包线的一部分：低速边界受机翼失速等限制，高速边界受功率和结构载荷限制。它不是地理上的一条通道。
    en:
      stem: What is a tilt-rotor's conversion corridor?
      options:
        - The obstacle-free lane beside the landing site
        - The airspeed range allowed at each tilt angle
        - The airspace that controllers set aside for conversion
      explanation: It is part of the flight envelope, bounded at low speed by wing stall and at high speed by power and loads. It is not a lane in space.
  - id: vtol-transition-06
    type: single
    topic: 模式转换
    yearTag: 2026
    stem: 复合翼每次正向转换都在旋翼停转的瞬间明显下沉，增速后才恢复。空速计准确，最应检查的是（　）。
    options:
      - 转换空速对当前重量是否偏低
      - 反向转换的距离是否设得偏短
      - 垂直爬升的速度是否设得偏小
    answer: [0]
    explanation: 一停桨就下沉，说明机翼此时还托不住重量，常见于加装载荷后仍沿用原来的转换空速。垂直爬升率不决定交接瞬间的机翼升力。
    en:
      stem: A lift-plus-cruise VTOL sinks each time its rotors stop in transition and recovers as it speeds up. The airspeed sensor is accurate. What should be checked?
      options:
        - Whether transition speed is too low for the weight
        - Whether the back-transition distance is too short
        - Whether the vertical climb rate has been set too low
      explanation: Sinking as the rotors stop means the wing cannot yet bear the weight, often because payload was added without raising the speed. Vertical climb rate has no bearing on wing lift at the handover.
  - id: vtol-transition-07
    type: single
    topic: 模式转换
    yearTag: 2027
    isScenario: true
    stem: 复合翼正向转换已超过手册规定的时间，空速仍远低于转换速度，升力旋翼工作正常。应（　）。
    options:
      - 强制关闭旋翼，靠俯冲获得速度
      - 中止转换，以旋翼模式降落检查
      - 保持当前状态，沿航线继续加速
    answer: [1]
    explanation: 超时说明推进系统或空速测量可能有故障，应趁电量充足用旋翼降落。两套动力同时工作耗电极快，不能久等；强行停桨则可能失速。
    en:
      stem: A forward transition has run past the manual's time limit with airspeed still far below transition speed. The lift rotors are working normally. What do you do?
      options:
        - Force the rotors off and dive to gain speed
        - Abort the transition, land in rotor mode and inspect
        - Carry on along the route, still accelerating
      explanation: A timeout points to a propulsion or airspeed fault, so land on the rotors while charge remains. Running both systems drains the battery fast, and forcing the rotors off risks a stall.
  - id: vtol-transition-08
    type: single
    topic: 模式转换
    yearTag: 2026
    stem: 复合翼反向转换时，升力旋翼应在什么时候开始提供升力？
    options:
      - 地速完全减小到零之后
      - 机翼失速、机头下沉之后
      - 空速减小到失速速度之前
    answer: [2]
    explanation: 旋翼启动和加速需要时间，必须在机翼还能承重时开始接替。等到失速后再启动，中间会出现升力空档而急剧掉高。
    en:
      stem: In a back transition, when should the lift rotors start to provide lift?
      options:
        - After ground speed has reached zero
        - After the wing stalls and the nose drops
        - Before the airspeed has fallen to the stall speed
      explanation: Rotors take time to spin up and must start taking over while the wing still flies. Waiting for the stall leaves a gap in lift and a sharp drop.
  - id: vtol-transition-09
    type: single
    topic: 模式转换
    yearTag: 2026
    stem: 垂起固定翼以20米/秒的地速开始反向转换，平均减速度为2米/秒²。减速到悬停需要的距离是（　）。
    options:
      - 200米
      - 100米
      - 40米
    answer: [1]
    explanation: 距离＝速度²÷（2×减速度）＝400÷4＝100米。减速用时10秒，若全程按20米/秒计算就会误得200米。
    en:
      stem: A VTOL starts its back transition at a ground speed of 20 m/s and slows uniformly at 2 m/s². How far does it travel before hovering?
      options:
        - 200 m
        - 100 m
        - 40 m
      explanation: Distance = speed² ÷ (2 × deceleration) = 400 ÷ 4 = 100 m. It takes 10 s, and using 20 m/s throughout wrongly gives 200 m.
  - id: vtol-transition-10
    type: single
    topic: 模式转换
    yearTag: 2026
    stem: 垂起固定翼在空速还很大时就大幅抬头进行反向转换，最先出现的现象通常是（　）。
    options:
      - 高度突然上窜，机翼载荷增大
      - 舵面立即失效，机体垂直下落
      - 立即停在原地，进入稳定悬停
    answer: [0]
    explanation: 速度大时机翼仍然有效，抬头会使升力骤增。应先减到规定的速度再转换；飞机有惯性，不会因为切换了模式就立刻停住。
    en:
      stem: A VTOL pitches up sharply for its back transition while still fast. What usually happens first?
      options:
        - It balloons and the wing load rises
        - Its surfaces stop working and it drops
        - It stops on the spot in a steady hover
      explanation: At speed the wing is still working, so raising the nose adds a surge of lift. Slow to the specified speed first; inertia means a mode change cannot stop it on the spot.
  - id: vtol-transition-11
    type: multi
    topic: 模式转换
    yearTag: 2026
    stem: 规划垂起固定翼的正向转换航段，哪些做法是正确的？
    options:
      - 避开人员上空
      - 安排足够长的直线段
      - 高出障碍物并留有掉高余量
      - 同时安排大坡度转弯以节省空间
    answer: [0, 1, 2]
    explanation: 转换中升力正在交接，可能掉高或中止，需要直线距离、高度余量和安全的下方区域。大坡度转弯会提高失速速度，不应与转换叠加。
    en:
      stem: Which are good practice in planning a VTOL's forward-transition segment?
      options:
        - Keep it away from people
        - Provide a long enough straight run
        - Clear obstacles with a margin for sinking
        - Combine it with a steep turn to save space
      explanation: Lift is changing hands and the aircraft may sink or abort, so it needs distance, height and safe ground below. A steep turn raises the stall speed and should not be added.
  - id: vtol-transition-12
    type: judge
    topic: 模式转换
    yearTag: 2026
    stem: 重量相同时，垂起固定翼在高原上达到同样的转换指示空速，通常需要比在海平面更长的加速距离。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 空气密度小，同样的指示空速对应更大的真空速，螺旋桨的推力又有所下降。指示空速不变，不代表转换航段可以照搬。
    en:
      stem: At the same weight, a VTOL usually needs a longer run to reach the same indicated transition speed at high altitude than at sea level.
      options:
        - 'True'
        - 'False'
      explanation: In thin air the same indicated speed is a higher true speed, and the propeller gives less thrust. An unchanged indicated speed does not mean the same segment will do.
  - id: vtol-transition-13
    type: judge
    topic: 模式转换
    yearTag: 2026
    stem: 复合翼正向转换过程中，随着空速增大，舵面的操纵效能逐渐减弱。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 舵面效能随动压增大而增强。逐渐退出的是旋翼的姿态控制，转换中两者共同工作，最后完全交给舵面。
    en:
      stem: During a forward transition, a lift-plus-cruise VTOL's control surfaces become less effective as airspeed rises.
      options:
        - 'True'
        - 'False'
      explanation: 'Surfaces gain authority with dynamic pressure. It is rotor control that fades out: both work together in transition until the surfaces take over.'
