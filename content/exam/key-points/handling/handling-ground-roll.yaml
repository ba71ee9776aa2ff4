id: handling-ground-roll
chapter: handling
order: 30
title:
  zh: 滑行、滑跑、刹车与起落架
  en: Taxiing, ground roll, brakes and landing gear
summary:
  zh: 地面运动先保方向：前三点式方向稳定，后三点式怕打地转和急刹车。
  en: 'On the ground, direction comes first: tricycle gear is stable, while a taildragger can ground-loop or nose over.'
figureId: handling-gear-layouts
body:
  zh: |
    | 固定翼起落架 | 重心位置 | 特点 |
    |---|---|---|
    | 前三点式 | 主轮之前 | 方向稳定，可较重刹车 |
    | 后三点式 | 主轮之后 | 易打地转，急刹易“拿大顶” |

    - **滑行** ：起步后收小油门，转弯前先减速。
    - **起飞滑跑** ：柔和加满油门，用方向舵和转向轮保持方向。速度越大舵效越强，舵量应减小。到规定空速再抬前轮。
    - **中断起飞** ：动力或空速异常而剩余跑道足够时，收光油门、保持方向、刹车。
    - **着陆滑跑** ：主轮先接地，前轮放下后逐渐刹车。刚接地时升力还大，机轮压力小，最易抱死。湿滑道面要留更长的距离。

    易错点：地面偏航用方向舵修正，不是用副翼。
  en: |
    | Aeroplane gear | Centre of gravity | Behaviour |
    |---|---|---|
    | Tricycle | Ahead of main wheels | Stable; takes firm braking |
    | Tailwheel | Behind main wheels | Can ground-loop or nose over |

    - **Taxiing**: reduce power once moving, and slow down before turning.
    - **Take-off roll**: open the throttle smoothly and keep straight with rudder and steering. Controls bite harder with speed, so use less. Rotate at the specified airspeed.
    - **Rejected take-off**: if power or airspeed is wrong and runway remains, close the throttle, keep straight and brake.
    - **Landing roll**: main wheels first; brake progressively once the nosewheel is down. Just after touchdown the wing still carries weight, so wheels lock easily. Allow more distance when wet.

    The trap: correct a swing with rudder, not aileron.
questions:
  - id: handling-ground-roll-01
    type: single
    topic: 滑行与滑跑
    yearTag: 2026
    stem: 固定翼无人机在无风中起飞滑跑，机头开始向左偏离中线，应（　）。
    options:
      - 适量向右打方向舵
      - 适量向右压副翼
      - 拉杆使飞机提前离地
    answer: [0]
    explanation: 滑跑方向由方向舵和转向轮控制。副翼产生的是滚转力矩，不能像汽车方向盘那样在地面转向；速度不足时强行离地还可能失速。
    en:
      stem: In calm air an aeroplane's nose starts to swing left on the take-off roll. What is the correction?
      options:
        - Apply some right rudder
        - Apply some right aileron
        - Pull back to lift off early
      explanation: Rudder and wheel steering control direction on the ground. Ailerons roll the aircraft and do not steer it like a car, and lifting off early risks a stall.
  - id: handling-ground-roll-02
    type: single
    topic: 滑行与滑跑
    yearTag: 2026
    stem: 固定翼无人机起飞滑跑中速度不断增大，修正同样的方向偏差，方向舵用量应（　）。
    options:
      - 逐渐增大
      - 逐渐减小
      - 保持不变
    answer: [1]
    explanation: 速度增大，动压增大，同样的舵偏角产生更大的力矩。沿用低速时的大舵量，会修正过量而左右摆动。
    en:
      stem: As an aeroplane accelerates on the take-off roll, how does the rudder needed for the same correction change?
      options:
        - It gets larger
        - It gets smaller
        - It stays the same
      explanation: Dynamic pressure grows with speed, so the same deflection gives a greater moment. Keeping the large inputs of low speed over-corrects and starts a weave.
  - id: handling-ground-roll-03
    type: single
    topic: 滑行与滑跑
    yearTag: 2026
    stem: 前三点式固定翼无人机起飞，判断抬前轮时机的主要依据是（　）。
    options:
      - 滑跑到跑道的中点
      - 地速达到规定值
      - 空速达到规定值
    answer: [2]
    explanation: 升力取决于相对气流，所以按空速抬前轮。顺风时地速已经很大，空速却可能仍然不够。
    en:
      stem: What mainly tells the pilot when to rotate a tricycle-gear aeroplane?
      options:
        - Passing the runway midpoint
        - Reaching the specified ground speed
        - Reaching the specified airspeed
      explanation: Lift depends on the relative airflow, so rotate on airspeed. With a tailwind the ground speed can be high while airspeed is still too low.
  - id: handling-ground-roll-04
    type: single
    topic: 滑行与滑跑
    yearTag: 2027
    isScenario: true
    stem: 固定翼无人机起飞滑跑，地速已明显增大，地面站报告空速始终为零，剩余跑道足够停住。应当（　）。
    options:
      - 参照地速离地，升空后再排查
      - 保持油门，等待空速读数恢复
      - 收光油门中断起飞，保持方向并刹车
    answer: [2]
    explanation: 空速无指示可能是护套未取或管路故障，在还能停住时应果断中断起飞。带着故障升空，飞控可能依据错误空速给出危险的俯仰和油门指令。
    en:
      stem: An aeroplane is gathering speed on its take-off roll, but the station reports airspeed stuck at zero. There is ample runway to stop. What do you do?
      options:
        - Lift off on ground speed and investigate in the air
        - Hold power and wait for the reading to recover
        - Close the throttle, keep straight and brake to a stop
      explanation: No airspeed suggests a cover left on or a faulty line, so reject while you can still stop. In the air the autopilot could act on the false reading with dangerous pitch and power commands.
  - id: handling-ground-roll-05
    type: single
    topic: 滑行与滑跑
    yearTag: 2026
    stem: 固定翼无人机在地面滑行，需要转一个急弯，正确的做法是（　）。
    options:
      - 先在直线上减速，再柔和转弯
      - 先进入转弯，再用力刹车
      - 保持速度，用满舵尽快转过
    answer: [0]
    explanation: 速度大、半径小时侧向载荷大，容易侧翻或擦翼尖，所以先减速再转弯。转弯中急刹会让机轮同时承受侧向力和制动力，更易失控。
    en:
      stem: A taxiing aeroplane needs to make a sharp turn. What is the right technique?
      options:
        - Slow down in a straight line, then turn gently
        - Enter the turn, then brake hard in it
        - Keep the speed and turn on full rudder
      explanation: A fast, tight turn creates side loads that can tip the aircraft onto a wingtip, so slow first. Braking hard in the turn adds braking force to side force and invites a skid.
  - id: handling-ground-roll-06
    type: multi
    topic: 滑行与滑跑
    yearTag: 2026
    stem: 其他条件相同，哪些道面情况会使固定翼无人机的起飞滑跑距离增长？
    options:
      - 沿起飞方向下坡
      - 土质松软
      - 草长而密
      - 沿起飞方向上坡
    answer: [1, 2, 3]
    explanation: 长草和松软土质增大滚动阻力，上坡时重力分量阻碍加速。下坡时重力分量帮助加速，起飞滑跑缩短，变长的是着陆滑跑。
    en:
      stem: Other things being equal, which runway conditions lengthen an aeroplane's take-off roll?
      options:
        - A downhill slope
        - Soft ground
        - Long, dense grass
        - An uphill slope
      explanation: 'Long grass and soft ground add rolling resistance, and uphill gravity opposes acceleration. Downhill it helps: the take-off roll shortens and it is the landing roll that grows.'
  - id: handling-ground-roll-07
    type: judge
    topic: 滑行与滑跑
    yearTag: 2026
    stem: 固定翼无人机在平坦道面上开始滑动后，应保持起步时的油门，才能匀速滑行。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 从静止起步所需的推力大于维持慢速滑行所需的推力。滑动后不收小油门，飞机会越滑越快。
    en:
      stem: Once an aeroplane starts moving on level ground, the power used to get it rolling should be held to taxi at a steady speed.
      options:
        - 'True'
        - 'False'
      explanation: It takes more thrust to start rolling than to keep rolling slowly. If power is not reduced, the aircraft keeps accelerating.
  - id: handling-ground-roll-08
    type: single
    topic: 滑行与滑跑
    yearTag: 2026
    stem: 前三点式固定翼无人机在松软草地上起飞滑跑，适当带杆的目的是（　）。
    options:
      - 减小机翼迎角，降低气动阻力
      - 减轻前轮负荷，防止它陷入地面
      - 压紧前轮，增强转向效果
    answer: [1]
    explanation: 带杆产生抬头力矩，减轻前轮负荷，并让机翼尽早分担重量。压紧前轮是推杆的效果，在松软地面上容易陷轮。
    en:
      stem: Why is some back stick held while a tricycle-gear aeroplane takes off from soft grass?
      options:
        - To lower the angle of attack and cut drag
        - To unload the nosewheel so that it does not dig into the turf
        - To load the nosewheel so that it steers more firmly
      explanation: Back stick raises the nose, unloading the nosewheel and letting the wing take weight early. Loading the nosewheel is what forward stick does, and on soft ground it digs in.
  - id: handling-ground-roll-09
    type: single
    topic: 刹车
    yearTag: 2026
    stem: 固定翼无人机刚接地、速度还很大时就重刹车，机轮容易抱死，原因是（　）。
    options:
      - 升力仍较大，机轮对地压力小
      - 升力已消失，机轮对地压力过大
      - 刹车片温度低，制动力矩不足
    answer: [0]
    explanation: 轮胎能提供的摩擦力取决于它对地面的压力。刚接地时升力并未消失，机翼仍承担大部分重量，不大的刹车力矩就能让机轮停转。
    en:
      stem: Why do an aeroplane's wheels lock easily under hard braking just after a fast touchdown?
      options:
        - Lift is still high, so the wheels carry little weight
        - Lift has gone, so the wheels carry too much weight
        - The brakes are cold, so they give too little torque
      explanation: 'Tyre grip depends on the load on the wheel. Lift has not gone at touchdown: the wing still bears much of the weight, so modest brake torque stops the wheel.'
  - id: handling-ground-roll-10
    type: single
    topic: 刹车
    yearTag: 2026
    stem: 后三点式固定翼无人机直线着陆滑跑时，两侧同时猛刹车最容易造成（　）。
    options:
      - 迎角增大，飞机再次离地
      - 机头下栽，螺旋桨触地
      - 机尾下沉，尾轮被压坏
    answer: [1]
    explanation: 制动力作用在地面，而重心在其上方，形成绕主轮的低头力矩。后三点式没有前轮支撑，机尾是抬起而不是下沉，俗称“拿大顶”。
    en:
      stem: A tailwheel aeroplane is rolling straight after landing. What is harsh braking on both wheels most likely to cause?
      options:
        - A pitch-up and another lift-off
        - A nose-over and propeller strike
        - A tail drop that crushes the tailwheel
      explanation: Braking acts at ground level, below the centre of gravity, and pitches the aircraft forward about the main wheels. With no nosewheel to stop it, the tail rises rather than drops.
  - id: handling-ground-roll-11
    type: single
    topic: 刹车
    yearTag: 2026
    stem: 固定翼无人机滑跑中只有左主轮刹车起作用，机头将（　）。
    options:
      - 向右偏转
      - 保持原方向
      - 向左偏转
    answer: [2]
    explanation: 左轮受到向后的制动力，形成向左的偏转力矩，差动刹车转弯用的就是这个原理。机头偏向被刹住的一侧，而不是滚得快的一侧。
    en:
      stem: Only the left main-wheel brake works during an aeroplane's ground roll. What does the nose do under braking?
      options:
        - It swings right
        - It stays straight
        - It swings left
      explanation: The rearward force on the left wheel yaws the aircraft left, which is how differential braking steers. The nose goes towards the braked wheel, not the freely rolling one.
  - id: handling-ground-roll-12
    type: judge
    topic: 刹车
    yearTag: 2026
    stem: 在湿滑跑道上，把机轮刹到抱死有助于固定翼无人机保持滑跑方向。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 抱死的轮胎几乎不能提供侧向力，飞机更容易侧滑偏出。出现拖胎时应先松刹车，待机轮恢复转动再柔和制动。
    en:
      stem: On a wet runway, locking the wheels helps an aeroplane to keep straight.
      options:
        - 'True'
        - 'False'
      explanation: A locked tyre gives almost no side force, so the aircraft slides off more easily. Release the brakes, let the wheels turn, then brake gently.
  - id: handling-ground-roll-13
    type: single
    topic: 起落架
    yearTag: 2026
    stem: 后三点式固定翼无人机滑跑时容易“打地转”，根本原因是（　）。
    options:
      - 重心位于主轮之前
      - 重心位于主轮之后
      - 尾轮承担了大部分重量
    answer: [1]
    explanation: 重心在主轮之后，机头一偏，主轮侧向摩擦力的力矩会使偏转加剧。重心在主轮之前是前三点式的特点，这个力矩反而使机头回正。
    en:
      stem: What is the root cause of a tailwheel aeroplane's tendency to ground-loop?
      options:
        - Its centre of gravity is ahead of the main wheels
        - Its centre of gravity is behind the main wheels
        - Its tailwheel carries most of the weight
      explanation: With the centre of gravity behind them, side force at the main wheels tightens any swing. Having it ahead of them is the tricycle layout, where the same force straightens the aircraft.
  - id: handling-ground-roll-14
    type: single
    topic: 起落架
    yearTag: 2026
    stem: 前三点式固定翼无人机在无风中正常着陆，机轮的接地顺序应是（　）。
    options:
      - 前轮与两主轮同时接地
      - 前轮先接地，再放下主轮
      - 两主轮先接地，再轻放前轮
    answer: [2]
    explanation: 主起落架靠近重心，按承受着陆冲击设计。三点同时接地是后三点式的常用方法，用在前三点式上会使较弱的前起落架受载过大。
    en:
      stem: In what order should a tricycle-gear aeroplane's wheels touch in a normal calm-air landing?
      options:
        - All three wheels at the same moment
        - The nosewheel, then the main wheels
        - Both main wheels, then gently the nosewheel
      explanation: The main gear sits near the centre of gravity and is built for the impact. A three-point landing belongs to taildraggers; on tricycle gear it overloads the weaker nose leg.
  - id: handling-ground-roll-15
    type: single
    topic: 起落架
    yearTag: 2026
    stem: 起落架减震器只有弹性而阻尼失效，着陆时最可能出现（　）。
    options:
      - 飞机接地后连续多次弹跳
      - 支柱压缩后不再伸出
      - 机轮抱死而无法转动
    answer: [0]
    explanation: 弹性元件只是储存冲击能量，阻尼才把它变成热耗散掉。失去阻尼后能量被弹回，飞机反复跳动；支柱不能伸出则是弹性失效或卡滞的表现。
    en:
      stem: A landing-gear strut still springs but has lost its damping. What is most likely on landing?
      options:
        - The aircraft bouncing repeatedly after touchdown
        - The strut staying fully compressed
        - The wheels locking and not turning
      explanation: The spring stores impact energy and the damper turns it into heat. Without damping the energy comes back as bounces; a strut that stays down has lost its spring or jammed.
  - id: handling-ground-roll-16
    type: judge
    topic: 起落架
    yearTag: 2026
    stem: 装有可收放起落架的固定翼无人机，应在离地并确认稳定上升之后再收起落架。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 刚离地时飞机可能因阵风或速度不足再次下沉。为减小阻力而一离地就收轮，下沉时会使机腹或螺旋桨触地。
    en:
      stem: An aeroplane with retractable gear should raise it only after lift-off and a confirmed, steady climb.
      options:
        - 'True'
        - 'False'
      explanation: Just after lift-off a gust or low speed can make it sink back. Retracting at once to save drag would then put the belly or propeller on the runway.
