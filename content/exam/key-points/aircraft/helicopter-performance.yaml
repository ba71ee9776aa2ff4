id: helicopter-performance
chapter: aircraft
order: 30
aircraft: [helicopter]
title:
  zh: 悬停、前飞与升限
  en: Hover, forward flight and ceilings
summary:
  zh: 悬停费功率，中等速度最省，高速受后行桨叶失速限制。
  en: Hovering takes much power, moderate speed takes least, and retreating-blade stall limits top speed.
body:
  zh: |
    - **地面效应** ：离地约一个旋翼直径以内，诱导速度减小，悬停省功率；平整坚硬的地面上最明显。
    - **过渡升力** ：有了一定空速，旋翼不断进入未受扰动的空气，效率提高。迎风悬停也有此效果。
    - **升力不对称** ：前行桨叶的气流速度＝旋转速度＋前飞速度，后行桨叶则相减；靠挥舞自动平衡，桨盘随之后倒。
    - **速度上限** ：后行桨叶失速，前行桨尖接近音速。

    需用功率随速度 **先减后增** ：最低点对应久航速度，过原点的切线对应远航速度。

    **静升限** 是能悬停的最大高度， **动升限** 是前飞能达到的最大高度。高温、高原、重载都使升限降低。

    易错点：贴地能悬停，不代表离开地效还能悬停。
  en: |
    - **Ground effect**: within about one rotor diameter, induced flow falls and hovering takes less power. It is strongest over smooth, hard ground.
    - **Translational lift**: with some airspeed the rotor meets undisturbed air and works better. Hovering in a wind does the same.
    - **Dissymmetry of lift**: flight speed adds to the advancing blade and subtracts from the retreating one. Flapping evens it out and tilts the disc back.
    - **Top speed** is limited by retreating-blade stall and the advancing tip nearing the speed of sound.

    Power required **falls and then rises** with speed. Its lowest point gives best endurance; the tangent from the origin gives best range.

    The **hover ceiling** is below the **forward-flight ceiling**. Heat, altitude and weight erode the margin for both.

    The trap: hovering near the ground does not prove it can hover out of ground effect.
numbers:
  - label:
      zh: 直升机地面效应的范围
      en: Reach of helicopter ground effect
    value:
      zh: 约一个旋翼直径以内
      en: within about one rotor diameter
questions:
  - id: helicopter-performance-01
    type: single
    topic: 直升机与旋翼机
    yearTag: 2027
    figureId: helicopter-rotor-top
    stem: 直升机按图示的旋翼转向高速前飞。桨叶转到哪个位置时，最容易因迎角过大而失速？
    options:
      - 位置R
      - 位置P
      - 位置Q
    answer: [2]
    explanation: 旋翼俯视顺时针旋转，右侧Q处的桨叶向机尾运动，是后行桨叶，气流速度最小，需要的迎角最大。左侧P处是前行桨叶，速度最大而迎角小。
    en:
      stem: The helicopter shown is in fast forward flight. At which position is a blade most likely to stall from too high an angle of attack?
      options:
        - Position R
        - Position P
        - Position Q
      explanation: 'With clockwise rotation from above, the blade at Q on the right moves tailwards: it is retreating, has the least airspeed and needs the greatest angle. At P it is advancing, fast and at a small angle.'
  - id: helicopter-performance-02
    type: single
    topic: 直升机与旋翼机
    yearTag: 2026
    stem: 旋翼桨尖的旋转线速度为140米/秒，直升机以20米/秒的空速前飞。正侧方的前行桨尖与后行桨尖，相对气流速度相差（　）。
    options:
      - 40米/秒
      - 20米/秒
      - 120米/秒
    answer: [0]
    explanation: 前行桨尖为140＋20＝160米/秒，后行桨尖为140－20＝120米/秒，相差40米/秒。只算一侧的变化会得到20米/秒。
    en:
      stem: A rotor's tips turn at 140 m/s and the helicopter flies at 20 m/s. By how much do the airspeeds of the advancing and retreating tips differ when abeam?
      options:
        - 40 m/s
        - 20 m/s
        - 120 m/s
      explanation: The advancing tip meets 140 + 20 = 160 m/s and the retreating tip 140 − 20 = 120 m/s, a difference of 40 m/s. Counting only one side gives 20 m/s.
  - id: helicopter-performance-03
    type: single
    topic: 直升机与旋翼机
    yearTag: 2026
    stem: 直升机前飞时，桨叶的自然挥舞怎样减小左右两侧的升力差？
    options:
      - 后行桨叶上挥，迎角增大
      - 前行桨叶上挥，迎角减小
      - 前行桨叶上挥，迎角增大
    answer: [1]
    explanation: 前行桨叶升力大而向上挥舞，上挥带来向下的相对气流，使迎角减小。后行桨叶则是下挥而使迎角增大，两侧升力趋于平衡。
    en:
      stem: How does natural blade flapping reduce the difference in lift across the disc in forward flight?
      options:
        - The retreating blade rises and its angle of attack grows
        - The advancing blade rises and its angle of attack falls
        - The advancing blade rises and its angle of attack grows
      explanation: Extra lift makes the advancing blade flap up, which adds a downward relative flow and lowers its angle. The retreating blade gains angle by flapping down, and the two sides even out.
  - id: helicopter-performance-04
    type: single
    topic: 直升机性能
    yearTag: 2026
    stem: 直升机贴近地面悬停比在高处悬停省功率，原因是（　）。
    options:
      - 近地面的空气密度明显更大
      - 桨尖涡增强，产生附加升力
      - 下洗气流受阻，诱导速度减小
    answer: [2]
    explanation: 地面限制了下洗流和桨尖涡，诱导功率因而减小。几米的高度差对空气密度几乎没有影响，不是省功率的原因。
    en:
      stem: Why does a helicopter need less power to hover close to the ground?
      options:
        - The air is markedly denser just above the ground
        - The tip vortices grow stronger and add extra lift
        - The ground restricts the downwash and cuts induced flow
      explanation: The ground restricts the downwash and tip vortices, so induced power falls. A few metres make almost no difference to air density.
  - id: helicopter-performance-05
    type: single
    topic: 直升机性能
    yearTag: 2026
    stem: 悬停高度相同时，直升机在哪种表面上方的地面效应最强？
    options:
      - 茂密的高草地
      - 平整的水泥地
      - 陡峭的碎石坡
    answer: [1]
    explanation: 平整坚硬的表面对下洗流的阻挡最完整。高草会耗散气流，陡坡让气流向低处泄走，地面效应都会减弱。
    en:
      stem: At the same hover height, over which surface is a helicopter's ground effect strongest?
      options:
        - Tall, dense grass
        - Level concrete
        - A steep scree slope
      explanation: A smooth, hard, level surface blocks the downwash best. Tall grass dissipates the flow and a slope lets it spill away, so both weaken the effect.
  - id: helicopter-performance-06
    type: single
    topic: 直升机性能
    yearTag: 2026
    stem: 直升机从悬停逐渐增速，总距未变，到某一速度后却出现上升趋势。这是由于（　）。
    options:
      - 旋翼进入未受扰动的空气，效率提高
      - 前飞使地面效应增强，形成更厚的气垫
      - 尾桨卸载后，主旋翼转速成倍增加
    answer: [0]
    explanation: 这是过渡升力：旋翼摆脱了自身的下洗和涡流，诱导损失减小。地面效应随前飞速度增大是减弱的，不是增强。
    en:
      stem: A helicopter accelerates from the hover with collective unchanged, and at a certain speed tends to climb. Why?
      options:
        - The rotor meets undisturbed air and works better
        - Speed strengthens ground effect and deepens the cushion
        - The unloaded tail lets rotor speed multiply
      explanation: 'This is translational lift: the rotor leaves its own downwash and vortices, and induced losses fall. Ground effect weakens with speed rather than growing.'
  - id: helicopter-performance-07
    type: single
    topic: 直升机性能
    yearTag: 2027
    figureId: helicopter-power-curve
    stem: 图示为某直升机平飞的需用功率和可用功率。以哪一点的速度爬升，爬升率最大？
    options:
      - R点
      - Q点
      - P点
    answer: [2]
    explanation: 爬升率取决于可用功率与需用功率之差，P点的剩余功率最大。Q点是悬停，需用功率很大，所以垂直上升并不是最快的爬升方式。
    en:
      stem: The figure shows a helicopter's power required for level flight and its power available. At which point's speed is the rate of climb greatest?
      options:
        - Point R
        - Point Q
        - Point P
      explanation: Climb rate depends on the gap between power available and required, which is widest at P. Q is the hover, where much power is already used, so straight up is not the fastest way to climb.
  - id: helicopter-performance-08
    type: single
    topic: 直升机性能
    yearTag: 2026
    stem: 直升机从中等速度继续增速，需用功率迅速增大，其中增长最快的是（　）。
    options:
      - 克服机身阻力的废阻功率
      - 平衡反扭矩的尾桨功率
      - 向下加速空气的诱导功率
    answer: [0]
    explanation: 废阻功率大致与速度的三次方成正比，高速时成为主要部分。诱导功率在悬停时最大，随前飞速度增大而减小。
    en:
      stem: As a helicopter accelerates beyond moderate speed, power required climbs steeply. Which part grows fastest?
      options:
        - Parasite power, against fuselage drag
        - Tail-rotor power, to balance the torque
        - Induced power, to drive air downwards
      explanation: Parasite power goes roughly with the cube of speed and dominates when fast. Induced power is greatest in the hover and falls with speed.
  - id: helicopter-performance-09
    type: single
    topic: 直升机性能
    yearTag: 2026
    stem: 同一架直升机在重量和大气条件相同时，三种升限从低到高通常是（　）。
    options:
      - 动升限、无地效静升限、有地效静升限
      - 无地效静升限、有地效静升限、动升限
      - 有地效静升限、无地效静升限、动升限
    answer: [1]
    explanation: 需用功率越大，升限越低。无地效悬停最费功率，有地效悬停次之，以有利速度前飞最省；“有地效”说的是离地近，不是海拔低。
    en:
      stem: For one helicopter at the same weight and conditions, what is the usual order of its ceilings from lowest to highest?
      options:
        - Forward flight, hover out of ground effect, hover in it
        - Hover out of ground effect, hover in it, forward flight
        - Hover in ground effect, hover out of it, forward flight
      explanation: The more power a state needs, the lower its ceiling. Hovering out of ground effect needs most and forward flight at the best speed least; being in ground effect means near the surface, not at low altitude.
  - id: helicopter-performance-10
    type: single
    topic: 直升机性能
    yearTag: 2027
    isScenario: true
    stem: 高原炎热的午后，满载的无人直升机用接近最大的功率才能在0.5米高度悬停，而任务要求在30米高度悬停。应（　）。
    options:
      - 落地减载，核对无地效悬停性能
      - 先前飞爬升，到作业高度再减速悬停
      - 快速提总距，靠惯性升到作业高度
    answer: [0]
    explanation: 在地效内已几乎没有剩余功率，离开地效就无法悬停。前飞虽然可能爬上去，但一减速失去过渡升力，就会掉转速、掉高度。
    en:
      stem: On a hot afternoon at altitude, a loaded helicopter needs nearly full power to hover at 0.5 m. The job calls for a hover at 30 m. What do you do?
      options:
        - Land, reduce the load and check out-of-ground-effect performance
        - Climb in forward flight, then slow to a hover at that height
        - Raise collective quickly and let momentum carry it up
      explanation: With almost no margin in ground effect, it cannot hover outside it. Forward flight might get it up there, but on slowing it loses translational lift, then rotor speed and height.
  - id: helicopter-performance-11
    type: multi
    topic: 直升机性能
    yearTag: 2026
    stem: 哪些因素限制了常规直升机的最大前飞速度？
    options:
      - 涡环状态
      - 后行桨叶失速
      - 前行桨尖的空气压缩性
      - 地面共振
    answer: [1, 2]
    explanation: 速度越大，后行桨叶越接近失速，前行桨尖越接近音速。涡环发生在低速下降时，地面共振发生在接地状态，都与高速前飞无关。
    en:
      stem: Which limit a conventional helicopter's top speed?
      options:
        - Vortex ring state
        - Retreating-blade stall
        - Compressibility at the advancing tip
        - Ground resonance
      explanation: With speed the retreating blade nears the stall and the advancing tip nears the speed of sound. Vortex ring occurs in slow descents and ground resonance on the ground.
  - id: helicopter-performance-12
    type: judge
    topic: 直升机性能
    yearTag: 2026
    stem: 在稳定的中等逆风中定点悬停，直升机的需用功率通常比无风时小（均不计地面效应）。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 对旋翼来说，迎风悬停相当于以风速前飞，能获得过渡升力。决定旋翼效率的是空速，不是地速。
    en:
      stem: Out of ground effect, a helicopter usually needs less power to hold a hover in a steady, moderate headwind than in calm air.
      options:
        - 'True'
        - 'False'
      explanation: To the rotor, hovering into wind is forward flight at the wind's speed, so it gains translational lift. Airspeed, not ground speed, sets its efficiency.
  - id: helicopter-performance-13
    type: judge
    topic: 直升机性能
    yearTag: 2026
    stem: 重量相同时，旋翼直径较小的直升机悬停所需的诱导功率也较小。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 桨盘面积小，就必须把较少的空气加速到更大的速度，诱导功率反而更大。桨盘载荷越低，悬停效率越高。
    en:
      stem: At the same weight, a helicopter with a smaller rotor needs less induced power to hover.
      options:
        - 'True'
        - 'False'
      explanation: A smaller disc must push less air to a higher speed, which takes more induced power. Lower disc loading makes for a more efficient hover.
  - id: helicopter-performance-14
    type: single
    topic: 直升机与旋翼机
    yearTag: 2026
    stem: 直升机前飞增速时，若周期变距保持不变，桨叶挥舞会使桨盘（　）。
    options:
      - 保持原位，只减小锥度
      - 向前倾，产生低头趋势
      - 向后倾，产生抬头趋势
    answer: [2]
    explanation: 前行一侧升力增大，桨叶约再转90°到机头上方时挥得最高，桨盘因而后倒。它不会自己越倾越前，继续增速需要继续向前推杆。
    en:
      stem: As a helicopter gains forward speed with cyclic unchanged, what does blade flapping do to the disc?
      options:
        - It leaves the tilt and reduces coning
        - It tilts it forward, lowering the nose
        - It tilts it back, raising the nose
      explanation: Extra lift on the advancing side makes the blade peak about 90° later, over the nose, so the disc flaps back. It does not tip farther forward by itself; more speed needs more forward cyclic.
