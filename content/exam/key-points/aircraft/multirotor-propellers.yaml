id: multirotor-propellers
chapter: aircraft
order: 30
aircraft: [multirotor]
title:
  zh: 螺旋桨：规格、剖面与旋向
  en: 'Propellers: size, section and rotation'
summary:
  zh: 桨的规格先直径后螺距；线速度随半径增大，所以桨叶角从桨根到桨尖减小。
  en: Size is diameter then pitch; blade speed grows with radius, so blade angle falls from root to tip.
figureId: multirotor-blade-twist
body:
  zh: |
    桨的规格先写**直径**、后写**螺距**，单位是英寸。1555即直径15英寸、螺距5.5英寸。螺距是不打滑时转一圈前进的理论距离。

    桨叶剖面是翼型：较厚较圆的是**前缘**，拱起的一面朝上。

    - 各剖面角速度相同，**线速度＝2π×半径×每秒转数**，桨尖最快。
    - 桨叶带**负扭转**，桨根角度大、桨尖角度小，使拉力分布更均匀。
    - 拉力约与转速的平方成正比，功率约与立方成正比。
    - 前飞时，前行桨叶的相对气流比后行桨叶快。

    **CW** 桨俯视顺时针转，**CCW** 桨逆时针转。平面布局中相邻的桨旋向相反。各厂家对“正桨”的叫法不一，安装时以旋向标记为准。

    **易错：** 把CW桨翻过来装，并不能当CCW桨用。
  en: |
    A propeller's size gives **diameter** then **pitch**, in inches: 1555 is 15 by 5.5. Pitch is the theoretical advance in one turn with no slip.

    A blade section is an aerofoil. The thicker, rounder edge **leads**, and the cambered face is on top.

    - All sections share one angular speed. **Linear speed = 2π × radius × revolutions per second**, highest at the tip.
    - **Washout** gives a large angle at the root and a small one at the tip, spreading thrust more evenly.
    - Thrust varies roughly with rpm squared, and power with rpm cubed.
    - In forward flight the advancing blade meets faster air than the retreating one.

    Seen from above, **CW** turns clockwise and **CCW** anticlockwise. Neighbours in a flat layout turn opposite ways. Makers differ on which they call "normal", so follow the direction marks.

    **The trap:** turning a CW propeller upside down does not make it a CCW one.
numbers:
  - label:
      zh: 1英寸
      en: One inch
    value:
      zh: 25.4毫米
      en: 25.4 mm
questions:
  - id: multirotor-propellers-01
    type: single
    topic: 桨叶剖面与线速度
    yearTag: 2027
    figureId: multirotor-blade-points
    stem: 图示螺旋桨匀速旋转，P点的线速度为30米/秒。Q点的线速度是（　）。
    options:
      - 90米/秒
      - 270米/秒
      - 30米/秒
    answer: [0]
    explanation: 线速度与半径成正比：30×18÷6＝90米/秒。两点相同的是角速度而不是线速度；按半径的平方计算才会得到270。
    en:
      stem: The propeller shown turns steadily, and point P moves at 30 m/s. How fast does Q move?
      options:
        - 90 m/s
        - 270 m/s
        - 30 m/s
      explanation: 'Linear speed is proportional to radius: 30 × 18 ÷ 6 = 90 m/s. The points share an angular speed, not a linear one, and squaring the ratio wrongly gives 270.'
  - id: multirotor-propellers-02
    type: single
    topic: 桨叶剖面与线速度
    yearTag: 2026
    stem: 直径0.5米的螺旋桨以4800转/分旋转，桨尖线速度约为（　）。
    options:
      - 251米/秒
      - 126米/秒
      - 40米/秒
    answer: [1]
    explanation: 桨尖每圈走过π×0.5米，每秒80圈：3.14×0.5×80≈126米/秒。把直径当成半径会得到251米/秒。
    en:
      stem: About how fast is the tip of a 0.5 m diameter propeller moving at 4,800 rpm?
      options:
        - 251 m/s
        - 126 m/s
        - 40 m/s
      explanation: 'The tip covers π × 0.5 m a turn at 80 turns a second: 3.14 × 0.5 × 80 ≈ 126 m/s. Using the diameter as the radius gives 251 m/s.'
  - id: multirotor-propellers-03
    type: single
    topic: 桨叶剖面与线速度
    yearTag: 2026
    stem: 多旋翼桨叶的桨叶角从桨根到桨尖逐渐减小，目的是（　）。
    options:
      - 使各剖面的线速度保持一致
      - 使各剖面迎角合适、拉力分布较均匀
      - 使单副桨不再产生反扭矩
    answer: [1]
    explanation: 越靠外线速度越大、来流角越小，减小桨叶角可避免载荷集中在桨尖。线速度只取决于半径和转速，扭转改变不了它。
    en:
      stem: Why does a multirotor blade's angle decrease from root to tip?
      options:
        - To give every section the same linear speed
        - To suit each section's airflow and spread thrust evenly
        - To remove the propeller's torque reaction
      explanation: Further out the blade moves faster and meets the air at a shallower angle, so less pitch avoids overloading the tip. Linear speed depends only on radius and rpm, and twist cannot change it.
  - id: multirotor-propellers-04
    type: single
    topic: 桨叶剖面与线速度
    yearTag: 2026
    stem: 空气密度不变，定距桨的转速提高10%，静拉力约增加（　）。
    options:
      - 33%
      - 10%
      - 21%
    answer: [2]
    explanation: 拉力约与转速的平方成正比：1.1²－1＝21%。10%是误按正比计算，约33%是所需功率的增幅。
    en:
      stem: At constant air density, about how much does a fixed-pitch propeller's static thrust rise with 10% more rpm?
      options:
        - 33%
        - 10%
        - 21%
      explanation: 'Thrust follows rpm squared: 1.1² − 1 = 21%. Ten per cent assumes a direct proportion, and about 33% is the rise in power required.'
  - id: multirotor-propellers-05
    type: single
    topic: 桨叶剖面与线速度
    yearTag: 2026
    stem: 多旋翼向前飞行，某副桨俯视逆时针旋转。它的桨尖转到哪个位置时相对气流速度最大？
    options:
      - 桨盘的正前方
      - 桨盘的左侧
      - 桨盘的右侧
    answer: [2]
    explanation: 俯视逆时针旋转时，桨叶在右侧向前运动，旋转速度与飞行速度相加。在左侧桨叶向后运动，两个速度相减。
    en:
      stem: A multirotor is flying forwards. On a propeller turning anticlockwise from above, where does the tip meet the fastest airflow?
      options:
        - At the very front of the disc
        - On the left of the disc
        - On the right of the disc
      explanation: Turning anticlockwise, the blade moves forwards on the right, so rotational and flight speeds add. On the left it retreats and they subtract.
  - id: multirotor-propellers-06
    type: single
    topic: 桨叶剖面与线速度
    yearTag: 2026
    stem: 一副桨的旋向标记已磨掉。把它拱起的一面朝上放置，应如何判断其旋转方向？
    options:
      - 较厚且较高的一边朝前转
      - 两个方向均可，拉力相同
      - 较薄且较低的一边朝前转
    answer: [0]
    explanation: 较厚较高的一边是前缘，它先迎向气流，才能把空气向下推。薄的一边看似更利于“切风”，其实是后缘。
    en:
      stem: A propeller's direction mark has worn off. With its cambered face upwards, how can you tell which way it should turn?
      options:
        - The thicker, higher edge leads
        - Either edge may lead equally well
        - The thinner, lower edge leads
      explanation: The thicker, higher edge is the leading edge and must meet the air first to push it down. The thin edge looks as if it should cut the air, but it is the trailing edge.
  - id: multirotor-propellers-07
    type: judge
    topic: 桨叶剖面与线速度
    yearTag: 2026
    stem: 桨尖线速度接近声速时，螺旋桨的噪声会明显增大，效率会下降。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 桨尖附近出现激波，阻力和噪声急剧增加。飞机本身飞得慢并不能避免这一点，桨尖速度主要由桨径和转速决定。
    en:
      stem: As tip speed nears the speed of sound, a propeller becomes much noisier and less efficient.
      options:
        - 'True'
        - 'False'
      explanation: Shock waves form near the tips, sharply raising drag and noise. A slow aircraft is not immune, because tip speed depends mainly on diameter and rpm.
  - id: multirotor-propellers-08
    type: single
    topic: 旋向与正反桨
    yearTag: 2027
    figureId: multirotor-hexacopter
    stem: 图示常规六旋翼中，①号桨的旋向已标出。还有哪些桨与它旋向相同？
    options:
      - ③和⑤
      - ④和⑤
      - ②和⑥
    answer: [0]
    explanation: 常规六旋翼相邻的桨旋向相反，所以①③⑤同向。正对面的④与①反向，不能照搬四旋翼“对角同向”的规律。
    en:
      stem: On the conventional hexacopter shown, the direction of rotor ① is marked. Which others turn the same way?
      options:
        - ③ and ⑤
        - ④ and ⑤
        - ② and ⑥
      explanation: Neighbours alternate, so ①, ③ and ⑤ match. Rotor ④, directly opposite, turns the other way; the quadcopter rule that opposites match does not carry over.
  - id: multirotor-propellers-09
    type: single
    topic: 旋向与正反桨
    yearTag: 2026
    stem: 四旋翼各电机转向正确，但四副桨的CW、CCW全部装反了位置，拱起的一面仍朝上。推油门后会（　）。
    options:
      - 正常离地，但偏航操纵反向
      - 正常离地，但航时略有缩短
      - 向上吹风，机体被压在地面
    answer: [2]
    explanation: 每副桨都逆着设计方向旋转，拉力变为向下，飞机无法离地。四副全错并不会“负负得正”。
    en:
      stem: A quadcopter's motors turn correctly, but every CW and CCW propeller is on the wrong motor, right side up. What happens when throttle is added?
      options:
        - It lifts off, with yaw control reversed
        - It lifts off, with a little less endurance
        - Air blows upwards and it is pressed to the ground
      explanation: Each propeller turns against its design direction, so thrust points down and the aircraft cannot lift. Four errors do not cancel one another.
  - id: multirotor-propellers-10
    type: judge
    topic: 旋向与正反桨
    yearTag: 2026
    stem: 缺少CCW桨时，把同规格的CW桨上下翻面装到逆时针电机上，就能产生向上的拉力。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 翻面不改变桨的螺旋方向，就像螺母翻面后仍是右旋螺纹。它在逆时针电机上仍产生向下的力，必须换用CCW桨。
    en:
      stem: If no CCW propeller is available, a CW one of the same size fitted upside down on the anticlockwise motor gives upward thrust.
      options:
        - 'True'
        - 'False'
      explanation: Flipping does not change a propeller's handedness, just as a flipped nut keeps its thread. It still pushes downwards on that motor, so a CCW propeller is needed.
  - id: multirotor-propellers-11
    type: single
    topic: 螺旋桨规格
    yearTag: 2026
    stem: 标有“18×6.1”的多旋翼螺旋桨，直径约为（　）。
    options:
      - 180毫米
      - 457毫米
      - 155毫米
    answer: [1]
    explanation: 前一个数是以英寸计的直径：18×25.4≈457毫米。180毫米是把单位当成了厘米，155毫米则是螺距。
    en:
      stem: About what is the diameter of a multirotor propeller marked 18×6.1?
      options:
        - 180 mm
        - 457 mm
        - 155 mm
      explanation: 'The first figure is the diameter in inches: 18 × 25.4 ≈ 457 mm. Reading it as centimetres gives 180 mm, and 155 mm is the pitch.'
  - id: multirotor-propellers-12
    type: single
    topic: 螺旋桨规格
    yearTag: 2026
    stem: 1045桨的“45”表示（　）。
    options:
      - 转一圈理论上前进4.5英寸
      - 桨根处的桨叶角为45°
      - 桨叶最宽处的弦长为45毫米
    answer: [0]
    explanation: 后两位是几何螺距4.5英寸，即不打滑时每转前进的距离。螺距是长度而不是角度，桨叶角沿半径是变化的。
    en:
      stem: What does the 45 mean on a 1045 propeller?
      options:
        - A theoretical advance of 4.5 inches a turn
        - A blade angle of 45° at the root
        - A chord of 45 mm at the widest point
      explanation: The last two digits give a geometric pitch of 4.5 inches, the advance per turn without slip. Pitch is a length rather than an angle, and blade angle varies along the radius.
