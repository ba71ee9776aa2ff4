id: principles-turns
chapter: principles
order: 140
title:
  zh: 盘旋、载荷因数与突风
  en: Turns, load factor and gusts
summary:
  zh: 水平协调盘旋的载荷因数只由坡度决定，半径与速度的平方成正比。
  en: In a level balanced turn, bank alone sets the load factor, and radius goes with speed squared.
figureId: principles-turn-forces
body:
  zh: |
    压坡度后，**升力①**随之倾斜：**竖直分力②**平衡**重力④**，**水平分力③**充当向心力。要保持高度和速度，须拉杆增大迎角并补油门。

    水平协调盘旋时（φ为坡度，V为真空速）：

    - **载荷因数** n＝升力÷重力＝1÷cosφ。
    - **半径** R＝V²÷（g·tanφ），与重量无关。
    - **失速速度**增至平飞时的√n倍。

    | 坡度 | 载荷因数 | 失速速度倍数 |
    |---|---|---|
    | 30° | 1.15 | 1.07 |
    | 45° | 1.41 | 1.19 |
    | 60° | 2 | 1.41 |

    向上的**突风**使迎角和载荷骤增。飞得太快易超载，太慢易失速；翼载荷越小，颠簸越明显。

    **易错点**：向心力不是额外的力，它就是升力的水平分力。
  en: |
    Banking tilts the **lift ①**. Its **vertical component ②** balances **weight ④**, and its **horizontal component ③** is the centripetal force. Holding height and speed takes more angle of attack and more power.

    In a level, balanced turn at bank φ and true airspeed V:

    - **Load factor** n = lift ÷ weight = 1 ÷ cos φ.
    - **Radius** R = V² ÷ (g tan φ), whatever the weight.
    - **Stall speed** rises by √n.

    | Bank | Load factor | Stall speed factor |
    |---|---|---|
    | 30° | 1.15 | 1.07 |
    | 45° | 1.41 | 1.19 |
    | 60° | 2 | 1.41 |

    An upward **gust** suddenly raises angle of attack and load. Too fast risks overstress, too slow a stall. A low wing loading gives a rougher ride.

    **The trap**: centripetal force is not an extra force. It is the horizontal part of lift.
numbers:
  - label:
      zh: 30°、45°、60°坡度的载荷因数
      en: Load factor at 30°, 45° and 60° of bank
    value:
      zh: 1.15、1.41、2
      en: 1.15, 1.41, 2
  - label:
      zh: 转弯半径
      en: Turn radius
    value:
      zh: V²÷（g·tanφ）
      en: V² ÷ (g tan φ)
questions:
  - id: principles-turns-01
    type: single
    topic: 坡度与盘旋
    yearTag: 2027
    figureId: principles-turn-forces
    stem: 图示飞机正在作水平协调盘旋，哪个箭头的大小和方向与向心力完全相同？
    options:
      - 箭头③
      - 箭头①
      - 箭头②
    answer: [0]
    explanation: 向心力沿水平方向指向圆心，是升力的水平分力③。①是总升力，其中的竖直分力②用于平衡重力。
    en:
      stem: The aircraft shown is in a level, balanced turn. Which arrow matches the centripetal force in both size and direction?
      options:
        - Arrow ③
        - Arrow ①
        - Arrow ②
      explanation: Centripetal force points horizontally to the centre and is lift's horizontal component, ③. Arrow ① is the total lift, whose vertical part ② balances weight.
  - id: principles-turns-02
    type: single
    topic: 坡度与盘旋
    yearTag: 2027
    figureId: principles-turn-forces
    stem: 图示飞机加大坡度后仍保持水平协调盘旋，箭头①和②的长度应怎样变化？
    options:
      - ①不变，②变短
      - ①变长，②不变
      - ①变长，②也变长
    answer: [1]
    explanation: 要保持高度，竖直分力②必须仍等于重力，因此总升力①要增大。若①不变，②就会变短，飞机将掉高度。
    en:
      stem: The aircraft shown steepens its bank and stays in a level, balanced turn. How do arrows ① and ② change?
      options:
        - ① stays the same; ② shortens
        - ① lengthens; ② stays the same
        - ① lengthens; ② lengthens as well
      explanation: To hold height the vertical component ② must still equal weight, so total lift ① must grow. If ① stayed the same, ② would shrink and the aircraft would descend.
  - id: principles-turns-03
    type: single
    topic: 坡度与盘旋
    yearTag: 2026
    stem: 由平飞进入大坡度盘旋，要保持高度和空速就需要加油门，原因是（　）。
    options:
      - 飞机所受的重力增大
      - 向心力由拉力提供
      - 迎角增大使诱导阻力增大
    answer: [2]
    explanation: 盘旋需要更大的升力，增大迎角的同时诱导阻力也增大，必须用拉力补偿。增大的是载荷因数，重力本身并未改变。
    en:
      stem: Why is more throttle needed to hold height and airspeed on entering a steep turn?
      options:
        - The force of gravity on the aircraft increases
        - Thrust supplies the centripetal force
        - The higher angle of attack adds induced drag
      explanation: The turn needs more lift, and the higher angle brings more induced drag for thrust to overcome. It is the load factor that rises, not gravity.
  - id: principles-turns-04
    type: single
    topic: 坡度与盘旋
    yearTag: 2026
    stem: 某飞机平飞失速速度为14米/秒，以60°坡度水平协调盘旋时，失速速度约为（　）。
    options:
      - 16.2米/秒
      - 28.0米/秒
      - 19.8米/秒
    answer: [2]
    explanation: 载荷因数为1÷cos60°＝2，失速速度为14×√2≈19.8米/秒。28.0米/秒是直接乘了载荷因数而没有开平方。
    en:
      stem: An aircraft stalls at 14 m/s with wings level. Roughly what is its stall speed in a level, balanced 60° turn?
      options:
        - 16.2 m/s
        - 28.0 m/s
        - 19.8 m/s
      explanation: The load factor is 1 ÷ cos 60° = 2, so the stall speed is 14 × √2 ≈ 19.8 m/s. Multiplying by 2 without the root gives 28.0 m/s.
  - id: principles-turns-05
    type: multi
    topic: 坡度与盘旋
    yearTag: 2026
    stem: 哪些因素会限制飞机持续水平盘旋的最大坡度？
    options:
      - 结构允许的载荷因数
      - 动力装置的可用拉力
      - 进入盘旋时的磁航向
      - 机翼的最大升力系数
    answer: [0, 1, 3]
    explanation: 坡度越大，所需升力和阻力越大，可能先碰到失速、强度或动力的极限。进入时朝向哪里不改变盘旋的受力。
    en:
      stem: What limits the steepest bank at which an aircraft can sustain a level turn?
      options:
        - The structure's permitted load factor
        - The thrust available
        - The magnetic heading on entering the turn
        - The wing's maximum lift coefficient
      explanation: Steeper bank needs more lift and makes more drag, until the stall, strength or power sets a limit. The entry heading does not alter the forces.
  - id: principles-turns-06
    type: single
    topic: 转弯半径
    yearTag: 2026
    stem: 无风时以20米/秒、45°坡度作水平协调盘旋，g取10米/秒²，半径为（　）。
    options:
      - 57米
      - 40米
      - 80米
    answer: [1]
    explanation: R＝V²÷(g·tan45°)＝400÷10＝40米。80米是直径，57米是误用了正弦。
    en:
      stem: What is the radius of a level, balanced turn at 20 m/s and 45° of bank in still air? Take g as 10 m/s².
      options:
        - 57 m
        - 40 m
        - 80 m
      explanation: R = V² ÷ (g tan 45°) = 400 ÷ 10 = 40 m. The diameter is 80 m, and using the sine gives 57 m.
  - id: principles-turns-07
    type: single
    topic: 转弯半径
    yearTag: 2026
    stem: 在保有足够失速余量的前提下，哪种做法最能减小水平协调转弯的半径？
    options:
      - 减小速度，增大坡度
      - 减小速度，减小坡度
      - 增大速度，增大坡度
    answer: [0]
    explanation: 半径与速度的平方成正比，与坡度的正切成反比。增速并不能“转得更紧”，反而会使半径迅速增大。
    en:
      stem: Given an adequate margin above the stall, what most reduces the radius of a level, balanced turn?
      options:
        - Less speed and more bank
        - Less speed and less bank
        - More speed and more bank
      explanation: Radius grows with speed squared and shrinks with the tangent of bank. Extra speed does not tighten a turn; it widens it quickly.
  - id: principles-turns-08
    type: judge
    topic: 转弯半径
    yearTag: 2026
    stem: 轻重不同的两架飞机，在静风中以相同的真空速和坡度作水平协调盘旋，半径相同。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 较重的飞机需要更大的向心力，但其升力也按同样比例增大。质量在公式中被约去，并非越重半径越大。
    en:
      stem: In still air, two aircraft of different weights in level, balanced turns at the same true airspeed and bank have the same radius.
      options:
        - 'True'
        - 'False'
      explanation: The heavier one needs more centripetal force, but its lift is larger in the same proportion. Mass cancels out, so heavier does not mean wider.
  - id: principles-turns-09
    type: single
    topic: 载荷因数
    yearTag: 2026
    stem: 重50牛的无人机从俯冲中拉起，在航迹最低点升力为150牛。此时载荷因数是（　）。
    options:
      - '3'
      - '2'
      - '4'
    answer: [0]
    explanation: 载荷因数＝升力÷重力＝150÷50＝3。先减去重力得到的2是向心加速度相对g的倍数，不是载荷因数。
    en:
      stem: A 50 N drone pulls out of a dive with 150 N of lift at the bottom. What is the load factor?
      options:
        - '3'
        - '2'
        - '4'
      explanation: Load factor = lift ÷ weight = 150 ÷ 50 = 3. Subtracting the weight first gives 2, the centripetal acceleration in g, not the load factor.
  - id: principles-turns-10
    type: single
    topic: 载荷因数
    yearTag: 2026
    stem: 飞机匀速水平直线倒飞时，法向载荷因数为（　）。
    options:
      - ＋1
      - '0'
      - －1
    answer: [2]
    explanation: 升力的大小仍等于重力，但指向机腹一侧，所以为－1。载荷因数为0表示没有升力，飞机不能保持高度。
    en:
      stem: What is the normal load factor in steady, straight and level inverted flight?
      options:
        - '+1'
        - '0'
        - −1
      explanation: Lift still equals weight but acts towards the aircraft's underside, so the factor is −1. Zero would mean no lift, and height could not be held.
  - id: principles-turns-11
    type: single
    topic: 突风
    yearTag: 2026
    stem: 巡航中的飞机突然遇到垂直向上的突风，在姿态尚未改变且未失速的瞬间，（　）。
    options:
      - 迎角不变，载荷因数不变
      - 迎角增大，载荷因数增大
      - 迎角减小，载荷因数增大
    answer: [1]
    explanation: 向上的突风使相对气流改从前下方吹来，迎角和升力立即增大。迎角取决于气流方向，姿态未变不表示迎角未变。
    en:
      stem: A cruising aircraft meets a sudden upward gust. What happens before its attitude changes, assuming no stall?
      options:
        - Angle of attack and load factor stay the same
        - Angle of attack and load factor both rise
        - Angle of attack falls and load factor rises
      explanation: The gust makes the airflow arrive from below, raising angle of attack and lift at once. An unchanged attitude does not mean an unchanged angle of attack.
  - id: principles-turns-12
    type: single
    topic: 突风
    yearTag: 2027
    isScenario: true
    stem: 无人机以接近最大允许速度巡航时进入强颠簸区。在脱离该区域的过程中，空速应（　）。
    options:
      - 减到略高于失速速度
      - 保持不变以尽快飞出
      - 减到手册规定的颠簸飞行速度
    answer: [2]
    explanation: 同样的突风，空速越大，附加载荷越大，保持高速可能损坏结构。速度过小又容易被突风推入失速，手册速度兼顾了两者。
    en:
      stem: A drone cruising near its maximum permitted speed enters strong turbulence. What airspeed should it use while leaving the area?
      options:
        - A speed just above the stall
        - The same speed, to get out sooner
        - The turbulence speed specified in its flight manual
      explanation: The same gust adds more load at a higher speed and may damage the structure. Too little speed lets a gust stall the wing; the manual's speed allows for both.
