id: multirotor-layout
chapter: aircraft
order: 10
aircraft: [multirotor]
title:
  zh: 多旋翼的布局与机架
  en: Multirotor layouts and frames
summary:
  zh: 多旋翼有三个及以上旋翼轴，靠改变定距桨的转速飞行，结构简单但航时短。
  en: 'A multirotor has three or more rotor axes and flies by varying the speed of fixed-pitch propellers: simple, but short on endurance.'
figureId: multirotor-layouts
body:
  zh: |
    多旋翼（多轴）有**三个及以上**旋翼轴，通常由电机直接驱动**定距桨**，靠改变各桨转速来操纵，不需要自动倾斜器和尾桨。

    - **十字形：** 机头正对一个机臂。
    - **X形：** 机头在两臂之间，前视相机不易被遮挡。
    - **共轴式：** 每臂上下两副桨，如四轴八桨。尺寸紧凑，但下桨处在上桨的下洗流中，效率较低。

    **轴距**是对角两个电机轴心的距离，限制了桨的最大直径。机架要轻而刚；折叠机臂起飞前必须锁紧。脚架用于缓冲，并使载荷离开地面。

    多旋翼能垂直起降、定点悬停，适合近距离巡检、航拍和植保；缺点是航时短、速度低。

    **易错：** 轴数不一定等于桨数；轴距不是相邻电机的距离。
  en: |
    A multirotor has **three or more** rotor axes. Motors normally drive **fixed-pitch propellers** directly, and control comes from changing their speeds, with no swashplate or tail rotor.

    - **Plus:** one arm points forward.
    - **X:** the nose lies between two arms, clearing the camera's view.
    - **Coaxial:** two propellers on each arm, as in an X8. It is compact, but the lower one works in the upper one's downwash and loses efficiency.

    **Wheelbase** is the distance between diagonally opposite motor shafts and limits propeller size. A frame must be light and stiff, with folding arms locked before flight. Landing gear absorbs shock and keeps the payload off the ground.

    Vertical take-off and hovering suit close inspection, filming and spraying. Endurance and speed are the weaknesses.

    **The trap:** axes and propellers need not be equal in number, and wheelbase is not measured between neighbouring motors.
questions:
  - id: multirotor-layout-01
    type: single
    topic: 多轴定义与布局
    yearTag: 2026
    stem: 常见的电动多旋翼靠什么改变各旋翼的拉力？
    options:
      - 改变对应电机的转速
      - 改变桨叶的总距
      - 偏转桨下的导流片
    answer: [0]
    explanation: 常见多旋翼使用定距桨，拉力随转速变化。保持转速而改变总距，是常规直升机的做法。
    en:
      stem: How does a typical electric multirotor vary the thrust of each rotor?
      options:
        - By changing motor speed
        - By changing collective pitch
        - By moving vanes
      explanation: Typical multirotors have fixed-pitch propellers whose thrust follows rpm. Changing collective at constant rpm is how a conventional helicopter works.
  - id: multirotor-layout-02
    type: single
    topic: 多轴定义与布局
    yearTag: 2026
    stem: 航拍四旋翼多用X形而不用十字形布局，一个重要原因是X形（　）。
    options:
      - 一台电机停转后仍能正常悬停
      - 正前方没有机臂遮挡镜头
      - 悬停时不产生反扭矩
    answer: [1]
    explanation: X形的机头位于两个机臂之间，前方视野更开阔。两种布局都只有四台电机，反扭矩和缺少动力余度的情况是一样的。
    en:
      stem: What is one important reason that camera quadcopters use an X rather than a plus layout?
      options:
        - It hovers normally with one motor out
        - No arm lies directly in front of the camera
        - Its rotors make no torque reaction
      explanation: In an X the nose lies between two arms, leaving a clearer view. Both layouts have four motors, with the same torque reaction and lack of redundancy.
  - id: multirotor-layout-03
    type: single
    topic: 多轴定义与布局
    yearTag: 2026
    stem: 电机、桨和总重都相同，四轴八桨共轴布局与八轴平面布局相比（　）。
    options:
      - 尺寸更小，悬停效率更低
      - 尺寸更大，悬停效率相同
      - 尺寸更小，悬停效率更高
    answer: [0]
    explanation: 共轴布局只需四个机臂，更紧凑。但下桨工作在上桨的下洗流中，两副桨叠放的效率低于分开布置。
    en:
      stem: With the same motors, propellers and weight, how does a coaxial X8 compare with a flat octocopter?
      options:
        - Smaller, and less efficient in the hover
        - Larger, and equally efficient in the hover
        - Smaller, and more efficient in the hover
      explanation: The X8 needs only four arms and is more compact. Its lower propellers work in the upper ones' downwash, so stacking is less efficient than spreading them out.
  - id: multirotor-layout-04
    type: multi
    topic: 多轴优缺点
    yearTag: 2026
    stem: 与同重量的单旋翼带尾桨直升机相比，常见电动多旋翼有哪些特点？
    options:
      - 不依靠飞控也能自行稳定
      - 不需要自动倾斜器
      - 机械传动部件更少
      - 动力全失后更容易自转着陆
    answer: [1, 2]
    explanation: 多旋翼由电机直驱定距桨，机械结构简单。它本身不稳定，必须靠飞控增稳；定距桨也无法像直升机那样变距自转着陆。
    en:
      stem: Compared with a conventional helicopter of the same weight, what is true of a typical electric multirotor?
      options:
        - It is stable without a flight controller
        - It needs no swashplate
        - It has fewer transmission parts
        - It autorotates more easily after total power loss
      explanation: Direct-drive fixed-pitch propellers make it mechanically simple. It is unstable without its controller, and fixed pitch rules out a helicopter-style autorotation.
  - id: multirotor-layout-05
    type: single
    topic: 多轴优缺点
    yearTag: 2026
    stem: 靠变转速操纵的多旋翼，很难单纯用加大桨径的办法做得很大，主要因为（　）。
    options:
      - 大桨的悬停效率比小桨低
      - 大桨的反扭矩无法相互抵消
      - 大桨转动惯量大，转速响应慢
    answer: [2]
    explanation: 姿态控制要求拉力迅速变化，而大桨加减速慢。大桨的悬停效率其实更高，问题出在操纵响应上。
    en:
      stem: Why is it hard to scale up a speed-controlled multirotor simply by enlarging its propellers?
      options:
        - They hover less efficiently than small ones
        - Their torque reactions can no longer cancel
        - Their inertia makes speed changes too slow
      explanation: Attitude control needs rapid thrust changes, and large propellers are slow to speed up or slow down. They actually hover more efficiently; the problem is response.
  - id: multirotor-layout-06
    type: single
    topic: 多轴用途
    yearTag: 2026
    stem: 哪项任务最能发挥多旋翼相对于固定翼的优势？
    options:
      - 沿海岸线连续巡逻数小时
      - 近距离逐个拍摄铁塔上的绝缘子
      - 单架次测绘上百平方千米的区域
    answer: [1]
    explanation: 近距离精细巡检需要悬停和低速移动，正是多旋翼所长。大面积测绘和长时间巡逻看重航程、航时，更适合固定翼。
    en:
      stem: Which task makes best use of a multirotor's advantage over an aeroplane?
      options:
        - Patrolling a coastline for several hours
        - Photographing each insulator on a pylon at close range
        - Mapping a hundred square kilometres in one sortie
      explanation: Close inspection needs hovering and slow movement, which multirotors do best. Wide surveys and long patrols need the range and endurance of a wing.
  - id: multirotor-layout-07
    type: single
    topic: 机架与脚架
    yearTag: 2026
    stem: 四旋翼机架标注“轴距650毫米”，指的是（　）。
    options:
      - 机身中心到电机轴心的距离
      - 相邻两个电机轴心的距离
      - 对角两个电机轴心的距离
    answer: [2]
    explanation: 多旋翼的轴距按对角电机的轴心量取。相邻电机的距离更短，在正方形布局中约为轴距的0.71倍，选桨时要用它检查间隙。
    en:
      stem: What does a quadcopter frame's 650 mm wheelbase measure?
      options:
        - The distance from the centre to a motor shaft
        - The distance between adjacent motor shafts
        - The distance between opposite motor shafts
      explanation: Wheelbase is measured diagonally between motor shafts. Adjacent motors are closer, about 0.71 of it on a square frame, and that gap is what limits propeller size.
  - id: multirotor-layout-09
    type: single
    topic: 机架与脚架
    yearTag: 2026
    stem: 云台挂在机腹的航拍多旋翼采用可收放脚架，主要是为了（　）。
    options:
      - 减轻飞行中的全机重量
      - 避免云台水平转动时脚架入镜
      - 降低飞行中的全机重心
    answer: [1]
    explanation: 脚架收起后，云台环视时不受遮挡。收放机构反而增加重量，脚架上收也会使重心略微升高。
    en:
      stem: Why does a multirotor with an underslung gimbal use retractable landing gear?
      options:
        - To reduce the aircraft's weight in flight
        - To keep the legs out of shot as the gimbal pans
        - To lower the centre of gravity in flight
      explanation: Raised legs leave the gimbal an unobstructed view all round. The mechanism adds weight, and raising the legs lifts the centre of gravity slightly.
  - id: multirotor-layout-10
    type: judge
    topic: 多轴定义与布局
    yearTag: 2026
    stem: Y6布局的多旋翼有六副螺旋桨，但只有三个机臂。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: Y6的三个机臂上各有一对上下共轴、转向相反的螺旋桨，称为三轴六桨。名称中的6是桨数而不是机臂数，不要与六个机臂各装一副桨的六旋翼混淆。
    en:
      stem: A Y6 multirotor has six propellers but only three arms.
      options:
        - 'True'
        - 'False'
      explanation: Each of the three arms of a Y6 carries a coaxial, counter-rotating pair. The 6 counts propellers, not arms, so it is not a hexacopter with one propeller on each of six arms.
