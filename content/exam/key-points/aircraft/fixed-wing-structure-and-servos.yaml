id: fixed-wing-structure-and-servos
chapter: aircraft
order: 20
aircraft: [fixed-wing]
title:
  zh: 机体结构、舵机与连杆
  en: Structure, servos and linkages
summary:
  zh: 翼梁抗弯、翼肋保形；连杆要无虚位、不卡滞。
  en: Spars carry bending and ribs hold the shape; linkages must have no slop and no binding.
figureId: fixed-wing-linkage
body:
  zh: |
    | 构件 | 主要作用 |
    |---|---|
    | 翼梁 | 承受弯矩和剪力 |
    | 翼肋 | 保持翼型，传递载荷 |
    | 蒙皮与梁围成的闭室 | 抗扭 |

    正过载时机翼向上弯：上缘受压、下缘受拉，悬臂翼的**翼根**弯矩最大。复合材料受撞击后可能内部分层，外表却完好。

    **连杆**（如图）：

    - 舵机摇臂用靠外的孔，或舵角用靠近铰链的孔：舵量增大，舵机负担也增大。
    - 先让舵机回中，再装摇臂，最后调连杆使舵面中立。
    - 满行程不得顶死，否则舵机堵转发热。
    - 虚位和细软的连杆容易诱发**颤振**，出现时立即柔和减速。

    舵机扭矩＝力×摇臂长度；供电要满足所有舵机同时动作的峰值电流。

    **易错点**：先调机械，再用软件微调。
  en: |
    | Member | Main job |
    |---|---|
    | Spar | Carries bending and shear |
    | Rib | Holds the section's shape and passes on loads |
    | Closed box of skin and spar | Resists twist |

    Positive g bends the wing up, compressing the top and stretching the bottom. A cantilever's bending moment peaks at the **root**. Composites can delaminate inside after a knock yet look intact.

    **Linkages** (see the figure):

    - An outer hole on the servo arm, or a horn hole nearer the hinge, gives more throw and more servo load.
    - Centre the servo, fit the arm, then adjust the rod to centre the surface.
    - Binding at full travel stalls and overheats the servo.
    - Slop and flexible rods invite **flutter**. If it starts, slow down smoothly at once.

    Servo torque = force × arm length. The supply must meet the peak current of all servos together.

    **The trap**: set the mechanics first and fine-tune in software afterwards.
numbers:
  - label:
      zh: 常见舵机的中位脉宽
      en: Usual servo centre pulse
    value:
      zh: 约1500微秒
      en: about 1,500 μs
questions:
  - id: fixed-wing-structure-and-servos-01
    type: single
    topic: 固定翼结构
    yearTag: 2026
    stem: 梁式机翼中，承受大部分弯矩的构件是（　）。
    options:
      - 翼肋
      - 翼梁
      - 蒙皮
    answer: [1]
    explanation: 翼梁沿翼展布置，把升力造成的弯矩传到机身。翼肋沿弦向布置，主要用来保持翼型并把局部载荷传给翼梁。
    en:
      stem: In a spar-type wing, which member carries most of the bending moment?
      options:
        - The ribs
        - The spar
        - The covering
      explanation: The spar runs along the span and takes the bending from lift to the fuselage. Ribs run chordwise, holding the shape and passing local loads to the spar.
  - id: fixed-wing-structure-and-servos-02
    type: single
    topic: 固定翼结构
    yearTag: 2026
    stem: 悬臂式机翼在正过载拉起时，翼梁的受力情况是（　）。
    options:
      - 上缘受压、下缘受拉，翼尖弯矩最大
      - 上缘受压、下缘受拉，翼根弯矩最大
      - 上缘受拉、下缘受压，翼根弯矩最大
    answer: [1]
    explanation: 升力使机翼向上弯，上缘缩短、下缘伸长，整个半翼的弯矩汇集在翼根。翼尖的位移最大，弯矩却接近零。
    en:
      stem: How is a cantilever wing's spar loaded in a positive-g pull-up?
      options:
        - Top in compression, bottom in tension, most bending at the tip
        - Top in compression, bottom in tension, most bending at the root
        - Top in tension, bottom in compression, most bending at the root
      explanation: Lift bends the wing up, shortening the top and stretching the bottom, and the moment builds towards the root. The tip moves most but carries almost no bending.
  - id: fixed-wing-structure-and-servos-03
    type: single
    topic: 固定翼结构
    yearTag: 2026
    stem: 机翼前缘的硬蒙皮与翼梁围成封闭的“D形盒”，主要是为了提高（　）。
    options:
      - 横侧稳定性
      - 最大升力系数
      - 抗扭刚度
    answer: [2]
    explanation: 封闭截面的抗扭能力远大于开口截面，可抑制机翼扭转和颤振。它是结构措施，横侧稳定性则取决于上反角等外形。
    en:
      stem: A wing's stiff leading-edge skin and spar form a closed D-box. What does this mainly increase?
      options:
        - Lateral stability
        - Maximum lift coefficient
        - Torsional stiffness
      explanation: A closed section resists twist far better than an open one and helps prevent flutter. It is structural; lateral stability comes from shape, such as dihedral.
  - id: fixed-wing-structure-and-servos-04
    type: judge
    topic: 固定翼结构
    yearTag: 2026
    stem: 碳纤维机翼受到撞击后，表面没有可见裂纹，可据此判定其强度未受影响。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 复合材料可能在内部分层或脱胶，外表却完好。应按手册做敲击或其他无损检查，不能只凭目视放行。
    en:
      stem: A carbon-fibre wing with no visible crack after an impact can be judged to have lost no strength.
      options:
        - 'True'
        - 'False'
      explanation: Composites can delaminate or debond beneath an intact surface. Use a tap test or another check from the manual instead of relying on sight.
  - id: fixed-wing-structure-and-servos-05
    type: single
    topic: 固定翼结构
    yearTag: 2027
    isScenario: true
    stem: 固定翼无人机高速下降时突然发出嗡嗡声，副翼和翼尖高频抖动。应当（　）。
    options:
      - 猛拉满杆，在最短时间内减速
      - 推杆增速，按失速改出
      - 收油门，柔和改平减速，尽快着陆检查
    answer: [2]
    explanation: 高速下的高频振动是颤振的特征，速度越大发散越快，增速会导致解体。猛拉杆又会给可能已受损的结构增加过载。
    en:
      stem: In a fast descent a fixed-wing drone starts to buzz, with its ailerons and wing tips vibrating rapidly. What should the pilot do?
      options:
        - Snatch full back stick to slow down at once
        - Push for more speed, as in a stall recovery
        - Close the throttle, ease level to slow down, and land to inspect
      explanation: Rapid vibration at high speed is flutter, and more speed can break the aircraft up. A snatched pull would add load to a structure that may already be damaged.
  - id: fixed-wing-structure-and-servos-06
    type: single
    topic: 舵机与连杆
    yearTag: 2027
    figureId: fixed-wing-linkage
    stem: 如图，连杆两端现在都装在中间孔。舵机转角不变，改用哪两个孔可使舵面偏角最大？
    options:
      - ①和④
      - ①和③
      - ②和③
    answer: [0]
    explanation: 孔①离舵机轴最远，连杆行程最大；孔④离铰链最近，同样的行程转过的角度最大。两端都用外孔时，传动比几乎不变。
    en:
      stem: The pushrod shown is in the middle hole at each end. For the same servo rotation, which two holes give the most surface deflection?
      options:
        - ① and ④
        - ① and ③
        - ② and ③
      explanation: Hole ① is furthest from the servo shaft and moves the rod most, while ④ is nearest the hinge and turns that movement into the largest angle. Both outer holes would leave the ratio almost unchanged.
  - id: fixed-wing-structure-and-servos-07
    type: single
    topic: 舵机与连杆
    yearTag: 2026
    stem: 舵机输出扭矩为60牛·厘米，连杆装在距轴1.5厘米的孔上并与摇臂垂直。连杆得到的推力为（　）。
    options:
      - 40牛
      - 90牛
      - 60牛
    answer: [0]
    explanation: 推力＝扭矩÷力臂＝60÷1.5＝40牛。90牛是把除法做成了乘法；摇臂越长，推力越小。
    en:
      stem: A servo delivers 60 N·cm. The pushrod is 1.5 cm from the shaft and square to the arm. What force does it receive?
      options:
        - 40 N
        - 90 N
        - 60 N
      explanation: Force = torque ÷ arm = 60 ÷ 1.5 = 40 N. Multiplying gives 90 N, but a longer arm delivers less force.
  - id: fixed-wing-structure-and-servos-08
    type: single
    topic: 舵机与连杆
    yearTag: 2026
    stem: 更换舵机后，调整舵面中立位的正确顺序是（　）。
    options:
      - 装摇臂，调连杆长度，再通电使舵机回中
      - 任意装好摇臂和连杆，再用微调消除全部偏差
      - 通电使舵机回中，装摇臂，再调连杆长度
    answer: [2]
    explanation: 先确定舵机的电气中位，机械调整才有基准。未通电时输出轴可能停在任何位置，而靠大量微调补偿会使两侧行程不对称。
    en:
      stem: After replacing a servo, in what order should the surface be centred?
      options:
        - Fit the arm, adjust the rod, then power and centre the servo
        - Fit the arm and rod anywhere, then remove all the offset with trim
        - Power and centre the servo, fit the arm, then adjust the rod
      explanation: The servo's electrical centre is the reference for the mechanics. Unpowered, the shaft may rest anywhere, and a large trim offset makes the travel unequal.
  - id: fixed-wing-structure-and-servos-09
    type: single
    topic: 舵机与连杆
    yearTag: 2026
    stem: 地面打满舵时，舵面已顶到机械限位，舵机持续作响并发热。应当（　）。
    options:
      - 换用扭矩更大的舵机
      - 减小行程，使舵面不再顶死
      - 提高舵机的供电电压
    answer: [1]
    explanation: 舵机到不了指令位置而堵转，电流很大，可能烧毁或拉低供电。加大扭矩或电压不能消除干涉，只会损坏连杆和铰链。
    en:
      stem: At full stick on the ground a surface hits its mechanical stop, and the servo hums and heats up. What is the remedy?
      options:
        - Fit a replacement servo with much more torque
        - Reduce the travel so that it no longer binds
        - Raise the servo's supply voltage
      explanation: The servo is stalled short of its target and draws heavy current. More torque or voltage leaves the obstruction and only damages the linkage or hinge.
  - id: fixed-wing-structure-and-servos-10
    type: multi
    topic: 舵机与连杆
    yearTag: 2026
    stem: 舵机通电保持不动时，用手仍能轻轻晃动舵面。可能的原因有（　）。
    options:
      - 舵角固定松动
      - 摇臂孔磨大
      - 遥控器指数曲线设得过大
      - 舵机齿轮磨损
    answer: [0, 1, 3]
    explanation: 传动链上的机械间隙会叠加成虚位，造成回中不准并诱发颤振。指数曲线只改变杆量与指令的关系，不会产生机械松动。
    en:
      stem: With the servo powered and holding, a surface can still be wiggled lightly by hand. What could cause this?
      options:
        - A loose control horn
        - A worn hole in the servo arm
        - Too much expo set on the transmitter
        - Worn servo gears
      explanation: Mechanical clearances add up to slop, which spoils centring and invites flutter. Expo changes only how the stick maps to the command.
  - id: fixed-wing-structure-and-servos-11
    type: single
    topic: 舵机与连杆
    yearTag: 2026
    stem: 单个舵机动作正常，但多个舵机同时快速动作时接收机会重启。最可能的原因是（　）。
    options:
      - BEC供电能力不足，电压瞬间跌落
      - 舵机的正反向设置有误
      - 遥控器的发射功率偏小
    answer: [0]
    explanation: 多个舵机的峰值电流叠加，超过BEC或线路的能力，接收机就会欠压重启。发射功率小会造成信号弱，却不会随舵机动作引起重启。
    en:
      stem: Each servo works alone, but the receiver restarts when several move quickly together. What is the most likely cause?
      options:
        - The BEC cannot supply the current and its voltage dips
        - The servo directions have been set incorrectly
        - The transmitter's output power is too low
      explanation: Peak currents add up and, beyond what the BEC or wiring can supply, brown out the receiver. Low transmitter power weakens the signal but does not cause restarts.
  - id: fixed-wing-structure-and-servos-12
    type: single
    topic: 舵机与连杆
    yearTag: 2026
    stem: 升降舵由一根细长钢丝推拉。地面空载时两向舵量正常，高速飞行时钢丝受推的方向舵效明显不足。应当（　）。
    options:
      - 加大该方向的舵机行程
      - 加装导管支撑或换用更硬的推杆
      - 把重心向后移动一些
    answer: [1]
    explanation: 细长杆受压会弯曲，舵机的行程被变形吃掉，受拉时则不会。加大行程只会让它弯得更多，应提高刚度或缩短无支撑段。
    en:
      stem: A long, thin wire drives the elevator. Throws are normal on the ground, but at speed there is little effect in the direction that pushes the wire. What is the fix?
      options:
        - Increase the servo's travel in that direction only
        - Support the wire in a guide or fit a stiffer rod
        - Move the centre of gravity further aft
      explanation: A slender rod bows in compression, absorbing the servo's movement, but not in tension. More travel just bows it further; it needs stiffness or support.
  - id: fixed-wing-structure-and-servos-13
    type: judge
    topic: 舵机与连杆
    yearTag: 2026
    stem: 常见的PWM舵机根据控制脉冲的宽度确定转角，脉宽约1500微秒时处于中位。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 常用脉宽范围约为1000～2000微秒，中间值对应中位。供电电压影响的是扭矩和速度，并不是位置指令。
    en:
      stem: A common PWM servo takes its position from the control pulse's width and centres at about 1,500 μs.
      options:
        - 'True'
        - 'False'
      explanation: The usual range is about 1,000 to 2,000 μs, with centre in the middle. Supply voltage affects torque and speed but is not the position command.
