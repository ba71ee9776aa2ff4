id: helicopter-emergencies
chapter: aircraft
order: 40
aircraft: [helicopter]
title:
  zh: 自转、涡环与其他特情
  en: Autorotation, vortex ring and other emergencies
summary:
  zh: 失去动力先放总距保转速；进入涡环要飞出下洗流，不能只提总距。
  en: On power loss, lower collective to keep rotor speed; in vortex ring, fly out of the downwash rather than just pulling.
figureId: helicopter-autorotation-flow
body:
  zh: |
    **自转** ：失去动力后立即放低总距，让自下而上的气流维持转速；保持前飞速度，近地时拉杆减速，改平后提总距缓冲。

    | 特情 | 条件或现象 | 处置 |
    |---|---|---|
    | 涡环 | 带动力、低空速、下降快 | 压杆增速，飞出下洗流 |
    | 掉转速 | 总距过大，动力已满 | 略减总距 |
    | 尾桨失效 | 机身快速自旋 | 切断动力，自转着陆 |
    | 动态翻滚 | 绕一侧滑橇侧翻 | 柔和放低总距 |
    | 地面共振 | 接地时摇晃加剧 | 转速低则停车、放总距 |

    高度不够又没有速度时，来不及建立自转，应少在高度—速度图的回避区停留。

    易错点：下沉时本能地猛提总距，在涡环和掉转速时都会使情况恶化。
  en: |
    **Autorotation**: on power loss lower collective at once, so that air rising through the disc keeps it turning. Hold forward speed, flare near the ground, level, and cushion with collective.

    | Emergency | Condition or sign | Action |
    |---|---|---|
    | Vortex ring | Power on, slow, sinking fast | Use cyclic to leave the downwash |
    | Rotor droop | Too much pitch at full power | Lower collective a little |
    | Tail-drive failure | Rapid spin | Cut power and autorotate |
    | Dynamic rollover | Pivoting on one skid | Lower collective smoothly |
    | Ground resonance | Growing rocking on the ground | At low rpm, cut power and lower collective |

    With neither height nor speed there is no time to enter autorotation, so spend little time in the avoid area of the height-velocity diagram.

    The trap: snatching collective when sinking worsens both vortex ring and rotor droop.
questions:
  - id: helicopter-emergencies-01
    type: single
    topic: 自转着陆
    yearTag: 2026
    stem: 变距直升机在较高高度前飞时发动机停车，首先应（　）。
    options:
      - 保持总距不变，尝试重新启动
      - 迅速提高总距，减小下降速度
      - 迅速放低总距，保持主旋翼转速
    answer: [2]
    explanation: 失去动力后，大桨距的阻力会使转速很快衰减，必须立即放低总距进入自转。提总距只能换来片刻的升力，转速耗尽后就无法恢复。
    en:
      stem: A collective-pitch helicopter's engine stops in forward flight at a good height. What comes first?
      options:
        - Leave collective alone and try a restart
        - Raise collective promptly to reduce the descent
        - Lower collective promptly to keep up the rotor speed
      explanation: Without power, drag at high pitch slows the rotor quickly, so lower collective and enter autorotation. Raising it buys a moment's lift and loses rotor speed beyond recovery.
  - id: helicopter-emergencies-02
    type: single
    topic: 自转着陆
    yearTag: 2026
    stem: 直升机稳定自转下滑时，维持旋翼转动的能量来自（　）。
    options:
      - 发动机怠速输出的功率
      - 旋翼原先储存的转动动能
      - 高度不断降低所释放的势能
    answer: [2]
    explanation: 下降使气流自下而上穿过桨盘，把势能不断转给旋翼，转速因此保持不变。旋翼储存的动能要留到接地前缓冲时才使用。
    en:
      stem: In a steady autorotative descent, where does the energy that keeps the rotor turning come from?
      options:
        - Power delivered by the idling engine
        - Kinetic energy already stored in the rotor
        - Potential energy released as height is steadily lost
      explanation: Descent drives air up through the disc and feeds potential energy to the rotor, so its speed holds. The rotor's stored energy is saved for cushioning the touchdown.
  - id: helicopter-emergencies-03
    type: single
    topic: 自转着陆
    yearTag: 2026
    stem: 直升机自转着陆的最后阶段，正确的动作顺序是（　）。
    options:
      - 拉杆减速，改平机身，提总距缓冲
      - 提满总距，拉杆减速，改平机身
      - 推杆增速，改平机身，放总距接地
    answer: [0]
    explanation: 先用后拉周期杆减小前进速度和下降率，再改平以免尾部触地，最后用旋翼动能缓冲。过早提满总距，会在离地尚高时耗尽转速。
    en:
      stem: What is the right sequence in the last stage of an autorotative landing?
      options:
        - Flare, level the fuselage, cushion with collective
        - Pull full collective, flare, level the fuselage
        - Dive for speed, level the fuselage, lower collective
      explanation: The flare cuts speed and sink, levelling protects the tail, and rotor energy then cushions the landing. Pulling collective first spends the rotor speed while still high.
  - id: helicopter-emergencies-04
    type: single
    topic: 自转着陆
    yearTag: 2026
    stem: 发动机卡死停转后，主旋翼仍能自由旋转，靠的是（　）。
    options:
      - 单向（超越）离合器
      - 旋翼转速定速器
      - 桨叶摆振阻尼器
    answer: [0]
    explanation: 单向离合器只允许发动机带动旋翼，旋翼转得更快时自动脱开。定速器靠调节动力工作，发动机停转后便不起作用。
    en:
      stem: What lets the main rotor keep turning freely after the engine seizes?
      options:
        - The freewheel unit
        - The rotor governor
        - The lead-lag dampers
      explanation: The freewheel lets the engine drive the rotor but releases when the rotor overruns it. A governor works by adjusting power and can do nothing once the engine has stopped.
  - id: helicopter-emergencies-05
    type: single
    topic: 自转着陆
    yearTag: 2026
    stem: 直升机高度—速度图上的“回避区”表示在该范围内（　）。
    options:
      - 即使动力正常，也无法保持高度
      - 一旦失去动力，难以安全自转着陆
      - 旋翼振动过大，会超过结构限制
    answer: [1]
    explanation: 回避区内的高度和速度组合，不能提供完成自转着陆所需的能量或反应时间。动力正常时可以在其中飞行，只是应尽量少停留。
    en:
      stem: What does the avoid area of a helicopter's height-velocity diagram mean?
      options:
        - Height cannot be held there even with normal power
        - A safe autorotation is unlikely if power fails there
        - Rotor vibration there exceeds the structural limits
      explanation: Those combinations of height and speed give too little energy or time for an autorotative landing. With normal power it can fly there, but should not linger.
  - id: helicopter-emergencies-06
    type: multi
    topic: 涡环状态
    yearTag: 2026
    stem: 直升机进入涡环状态，通常要同时具备哪些条件？
    options:
      - 处在地面效应之内
      - 旋翼由动力驱动
      - 空速很小
      - 下降率较大
    answer: [1, 2, 3]
    explanation: 带动力、低空速、较快下降时，旋翼落入自己的下洗流，气流绕桨盘循环。涡环通常发生在地效之外，贴地悬停没有形成它所需的下降空间。
    en:
      stem: Which conditions are normally all present when a helicopter enters vortex ring state?
      options:
        - Flight within ground effect
        - Power driving the rotor
        - Very low airspeed
        - A fairly high rate of descent
      explanation: Powered, slow and sinking, the rotor settles into its own downwash and recirculates it. This happens out of ground effect; a low hover has no room for the descent it needs.
  - id: helicopter-emergencies-07
    type: single
    topic: 涡环状态
    yearTag: 2027
    isScenario: true
    stem: 无人直升机在80米高度快速垂直下降时开始抖动，转速正常，提总距后反而下沉更快。应（　）。
    options:
      - 保持垂直下降，左右转动机头
      - 向前推杆增速，视高度略减总距
      - 保持位置不动，把总距提到最大
    answer: [1]
    explanation: 这些是涡环的征兆，关键是获得水平速度，使旋翼离开自己的下洗流。原地继续提总距只会加强涡环。
    en:
      stem: Descending fast and vertically at 80 m, a helicopter starts to shudder. Rotor speed is normal, yet more collective makes it sink faster. What do you do?
      options:
        - Keep descending vertically and yaw from side to side
        - Use forward cyclic, easing collective if height allows
        - Hold the position and raise the collective to its maximum
      explanation: These are signs of vortex ring, and the cure is horizontal speed to leave the downwash. More collective on the spot only feeds the vortex.
  - id: helicopter-emergencies-08
    type: judge
    topic: 涡环状态
    yearTag: 2026
    stem: 直升机顺风做陡的下降进近时，即使看上去仍在向前移动，也可能进入涡环状态。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 顺风时地速不小，空速却可能接近零，下洗流跟着直升机一起移动。判断涡环风险要看空速，不能看对地运动。
    en:
      stem: A helicopter on a steep downwind approach can enter vortex ring state even though it is visibly moving forward.
      options:
        - 'True'
        - 'False'
      explanation: With a tailwind it can have ground speed but almost no airspeed, so its downwash travels with it. The risk depends on airspeed, not on motion over the ground.
  - id: helicopter-emergencies-09
    type: single
    topic: 直升机特情处置
    yearTag: 2026
    stem: 单旋翼直升机在1米高度悬停时尾桨传动断裂，机身开始快速自旋。应（　）。
    options:
      - 立即切断动力，再用总距缓冲落地
      - 打满反向尾舵，继续保持悬停
      - 加大总距，先爬升到安全高度
    answer: [0]
    explanation: 自旋来自发动机驱动旋翼的反扭矩，切断动力就去掉了它的来源。加总距会使自旋更快；传动已断，尾舵不再有效。
    en:
      stem: A single-rotor helicopter's tail drive breaks in a 1 m hover and it begins to spin fast. What do you do?
      options:
        - Cut the power and cushion the landing with collective
        - Apply full opposite yaw and keep hovering
        - Raise collective and climb to a safe height
      explanation: The spin comes from the torque of driving the rotor, and cutting power removes it. More collective spins it faster, and with the drive broken yaw input does nothing.
  - id: helicopter-emergencies-10
    type: single
    topic: 直升机特情处置
    yearTag: 2026
    stem: 直升机起飞时一侧滑橇被挂住，机体开始绕该滑橇侧倾。最有效的处置是（　）。
    options:
      - 猛提总距，使滑橇挣脱
      - 保持总距，只用反向周期杆
      - 柔和而及时地放低总距，卸掉拉力
    answer: [2]
    explanation: 这是动态翻滚，使机体绕支点翻转的正是旋翼拉力，放低总距才能消除它。滚转发展后，单靠反向周期杆不足以制止，提总距则翻得更快。
    en:
      stem: One skid snags on lift-off and the helicopter starts to roll about it. What is the most effective action?
      options:
        - Snatch the collective up to pull the skid free
        - Hold collective and use only opposite cyclic
        - Lower the collective smoothly and promptly to shed thrust
      explanation: This is dynamic rollover, driven by rotor thrust about the pivot, and lowering collective removes it. Opposite cyclic alone may not stop the roll, and more collective speeds it up.
  - id: helicopter-emergencies-11
    type: single
    topic: 直升机特情处置
    yearTag: 2026
    stem: 铰接式旋翼的直升机单侧重接地后，在地面上左右摇晃，振幅几秒内急剧增大。这最可能是（　）。
    options:
      - 后行桨叶失速
      - 地面共振
      - 地面效应
    answer: [1]
    explanation: 冲击使桨叶摆振不均，旋翼重心偏离转轴，并与起落架上的机体振动相互激励，形成地面共振。地面效应只是近地时的气动增益，不会产生发散的振动。
    en:
      stem: After a hard touchdown on one side, a helicopter with an articulated rotor rocks on the ground, worsening sharply within seconds. What is this most likely to be?
      options:
        - Retreating-blade stall
        - Ground resonance
        - Ground effect
      explanation: The jolt bunches the blades and moves the rotor's mass off the shaft, which couples with the airframe rocking on its gear. Ground effect is only an aerodynamic benefit and causes no growing vibration.
  - id: helicopter-emergencies-12
    type: single
    topic: 直升机特情处置
    yearTag: 2026
    stem: 重载直升机爬升时动力已到最大，旋翼转速仍持续下降，离地高度充足。应（　）。
    options:
      - 适当减小总距，先恢复转速
      - 继续增大总距，补回损失的升力
      - 拉杆减速到悬停，减轻动力负担
    answer: [0]
    explanation: 桨距过大使需用功率超过了可用功率，只有减小总距才能让转速回升。继续提总距会掉得更快，悬停也比中速前飞更费功率。
    en:
      stem: A heavy helicopter is climbing at full power, but rotor speed keeps falling. There is ample height. What do you do?
      options:
        - Lower collective a little to regain rotor speed
        - Raise collective further to replace the lost lift
        - Slow to a hover to ease the load on the engine
      explanation: Too much pitch is demanding more power than there is, so less collective is the way to recover. More makes the droop worse, and hovering takes more power than moderate forward flight.
  - id: helicopter-emergencies-13
    type: judge
    topic: 自转着陆
    yearTag: 2026
    stem: 靠改变转速控制升力的定距直升机，失去动力后也能像变距直升机一样完成自转着陆。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 自转着陆需要先减小桨距来维持转速，再增大桨距来缓冲。定距旋翼两样都做不到，失去动力后转速会迅速衰减。
    en:
      stem: A fixed-pitch helicopter, which controls lift by rotor speed, can autorotate to a landing just as a collective-pitch one can.
      options:
        - 'True'
        - 'False'
      explanation: Autorotation needs less pitch to keep the rotor turning and then more to cushion. A fixed-pitch rotor can do neither, and slows quickly without power.
