id: handling-basic-manoeuvres
chapter: handling
order: 50
title:
  zh: 平飞、爬升、下降与转弯
  en: Level flight, climbs, descents and turns
summary:
  zh: 姿态和油门要配合，改变状态要留提前量。
  en: Attitude and power work together, and every level-off or roll-out starts early.
body:
  zh: |
    固定翼的油门决定 **总能量** ，升降舵在高度和速度之间分配能量。

    - **爬升** ：加油门，柔和拉杆。空速不断减小时，先减小仰角。
    - **下降** ：收油门，建立下降姿态。活塞发动机长时间慢车下降要防止过冷。
    - **改平** ：到目标高度之前开始。爬升改平先推杆，增速后再收油门；下降改平要同时加油门、拉杆。
    - **定高** ：又低又快，拉杆即可；又低又慢，必须加油门。
    - **转弯** ：副翼压坡度，方向舵消侧滑，带杆保高度，补油门保速度；提前改出。

    转弯中坡度过大、机头下沉时， **先减小坡度，再拉起** 。放襟翼等速度限制都按空速执行。

    易错点：只拉杆不加油门，换来的高度是用速度付的。
  en: |
    In an aeroplane the throttle sets **total energy** and the elevator shares it between height and speed.

    - **Climb**: add power and ease back. If speed keeps falling, lower the nose.
    - **Descent**: reduce power and set the attitude. A long idle descent overcools a piston engine.
    - **Level-off**: start early. From a climb, lower the nose, accelerate, then reduce power. From a descent, add power as you raise the nose.
    - **Holding height**: low and fast needs only back stick; low and slow needs power.
    - **Turn**: aileron for bank, rudder for balance, back stick for height, power for speed. Roll out early.

    If the bank is too steep and the nose drops, **reduce bank before pulling**. Speed limits, such as the flap limit, are airspeeds.

    The trap: back stick without power buys height with speed.
questions:
  - id: handling-basic-manoeuvres-01
    type: single
    topic: 爬升操纵
    yearTag: 2026
    stem: 固定翼无人机要从平飞转入持续爬升，并保持空速不变，应（　）。
    options:
      - 加大油门，同时向前推杆
      - 保持油门不变，持续拉杆
      - 加大油门，同时柔和拉杆
    answer: [2]
    explanation: 等速爬升时势能不断增加，需要额外的功率，同时用升降舵建立爬升姿态。只拉杆是用速度换高度，空速必然减小。
    en:
      stem: How is an aeroplane taken from level flight into a sustained climb at the same airspeed?
      options:
        - Add power and ease the stick forward
        - Leave the power and keep pulling back
        - Add power and ease the stick back
      explanation: Climbing at constant speed adds potential energy, which needs extra power as well as a climb attitude. Back stick alone trades speed for height, so airspeed falls.
  - id: handling-basic-manoeuvres-02
    type: single
    topic: 爬升操纵
    yearTag: 2026
    stem: 固定翼无人机以最大油门爬升，空速持续减小并接近下限，应当（　）。
    options:
      - 压坡度，改为盘旋爬升
      - 继续拉杆，保持爬升率
      - 适当向前推杆，减小爬升角
    answer: [2]
    explanation: 油门已无余量，只能减小仰角来恢复速度。继续拉杆会使迎角逼近临界值，压坡度还会提高失速速度。
    en:
      stem: An aeroplane is climbing at full power and its airspeed is decaying towards the minimum. What should you do?
      options:
        - Bank into a climbing turn
        - Pull further to hold the climb rate
        - Ease the stick forward to a shallower climb
      explanation: With no power in reserve, only a lower nose restores speed. Pulling further approaches the critical angle of attack, and banking raises the stall speed.
  - id: handling-basic-manoeuvres-03
    type: single
    topic: 爬升操纵
    yearTag: 2026
    stem: 固定翼无人机起飞后要越过前方不远处的树林，应选用哪种速度爬升？
    options:
      - 快升速度（最大爬升率）
      - 陡升速度（最大爬升角）
      - 远航速度（最大航程）
    answer: [1]
    explanation: 越障关心的是在有限的水平距离内获得最多的高度，应使用最大爬升角的速度。快升速度是单位时间内升得最多，但前进的距离也更长。
    en:
      stem: After take-off an aeroplane must clear trees a short way ahead. Which climb speed should it use?
      options:
        - Best rate-of-climb speed
        - Best angle-of-climb speed
        - Best range speed
      explanation: Clearing an obstacle needs the most height in a given distance, which is best angle. Best rate gives the most height in a given time but covers more ground doing it.
  - id: handling-basic-manoeuvres-04
    type: judge
    topic: 爬升操纵
    yearTag: 2026
    stem: 固定翼无人机在油门和空速不变的爬升中进入转弯，坡度越大，爬升率越小。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 转弯需要更大的升力，诱导阻力随之增加，可用于爬升的剩余功率减少。所以爬升转弯宜用小坡度，不能照搬平飞转弯的坡度。
    en:
      stem: When a climbing aeroplane turns with power and airspeed unchanged, the steeper the bank, the lower the rate of climb.
      options:
        - 'True'
        - 'False'
      explanation: A turn needs more lift and so more induced drag, leaving less excess power for climbing. Climbing turns therefore use less bank than level ones.
  - id: handling-basic-manoeuvres-05
    type: single
    topic: 转弯操纵
    yearTag: 2026
    stem: 手动操纵固定翼无人机转弯，只压副翼而不带杆，飞机通常会（　）。
    options:
      - 一边转弯，一边上升
      - 一边转弯，一边掉高度
      - 保持高度，航向也不改变
    answer: [1]
    explanation: 升力倾斜后，水平分量使飞机转弯，垂直分量却小于重力，于是掉高度。要保持高度，需要适量带杆增大升力。
    en:
      stem: In manual control an aeroplane is banked with aileron and no back stick. What usually happens?
      options:
        - It turns and gains height
        - It turns and loses height
        - It holds both height and heading
      explanation: Tilted lift turns the aircraft, but its vertical part no longer equals the weight, so it sinks. Height is held only by adding back stick for more lift.
  - id: handling-basic-manoeuvres-06
    type: single
    topic: 转弯操纵
    yearTag: 2026
    stem: 固定翼无人机从航向090°向右转弯，要在180°改出，开始回坡度的合适时机是（　）。
    options:
      - 航向约170°时
      - 航向正好180°时
      - 航向约190°时
    answer: [0]
    explanation: 坡度减到零之前飞机仍在转弯，因此要提前改出；右转时航向数值增大，提前就是还不到180°。到180°才回坡度会转过头。
    en:
      stem: An aeroplane is turning right from 090° to roll out on 180°. When should the roll-out begin?
      options:
        - At about 170°
        - At exactly 180°
        - At about 190°
      explanation: The aircraft keeps turning until the wings are level, so start early; in a right turn that is before 180°. Starting on 180° overshoots the heading.
  - id: handling-basic-manoeuvres-07
    type: single
    topic: 转弯操纵
    yearTag: 2026
    stem: 固定翼无人机转弯时坡度过大，机头下沉，空速迅速增大。收小油门后，应（　）。
    options:
      - 先改平坡度，再柔和拉起
      - 保持坡度，推杆并打满反舵
      - 先用力拉杆，再改平坡度
    answer: [0]
    explanation: 这是盘旋下降，坡度很大时拉杆只会使转弯更急、过载更大，应先改平。推杆加反舵针对的是失速后的螺旋，而螺旋中空速并不会迅速增大。
    en:
      stem: An aeroplane is overbanked in a turn, with the nose dropping and speed rising fast. After reducing power, what do you do?
      options:
        - Level the wings, then ease out of the dive
        - Hold the bank, push and apply full opposite rudder
        - Pull back hard first, then level the wings
      explanation: 'This is a spiral dive: pulling while steeply banked only tightens it, so level the wings first. Forward stick and opposite rudder are for a spin, in which speed does not build rapidly.'
  - id: handling-basic-manoeuvres-08
    type: multi
    topic: 转弯操纵
    yearTag: 2026
    stem: 手动操纵固定翼无人机进入等速、等高的协调转弯，需要哪些动作？
    options:
      - 用副翼建立坡度
      - 适量带杆增大升力
      - 向转弯外侧打满方向舵
      - 适量加油门克服增加的阻力
    answer: [0, 1, 3]
    explanation: 坡度提供向心力，带杆补足垂直方向的升力，油门补偿增加的阻力。方向舵只需向转弯方向少量配合，向外侧打满会造成严重侧滑。
    en:
      stem: Which inputs take a manually flown aeroplane into a balanced turn at constant speed and height?
      options:
        - Aileron to set the bank
        - Back stick for more lift
        - Full rudder towards the outside of the turn
        - Power to match the extra drag
      explanation: Bank supplies the turning force, back stick restores vertical lift and power meets the extra drag. Only a little rudder into the turn is needed; full outside rudder causes a large slip.
  - id: handling-basic-manoeuvres-09
    type: single
    topic: 定高平飞修正
    yearTag: 2026
    stem: 固定翼无人机平飞中加油门增速，为保持高度不变，应随速度增大（　）。
    options:
      - 逐渐减小迎角
      - 逐渐增大迎角
      - 保持原来的迎角
    answer: [0]
    explanation: 速度增大后，同样的迎角会产生更大的升力，必须相应减小迎角才能使升力仍等于重力。迎角不变，飞机就会上升。
    en:
      stem: An aeroplane accelerates in level flight. What keeps its height constant as the speed rises?
      options:
        - Gradually reducing the angle of attack
        - Gradually increasing the angle of attack
        - Keeping the same angle of attack
      explanation: At a higher speed the same angle gives more lift, so the angle must fall for lift to go on matching weight. Left unchanged, it makes the aircraft climb.
  - id: handling-basic-manoeuvres-10
    type: single
    topic: 定高平飞修正
    yearTag: 2026
    stem: 固定翼无人机定高飞行时，高度和空速都低于目标值。修正的关键是（　）。
    options:
      - 向后拉杆，先恢复高度
      - 加大油门，补充不足的能量
      - 收小油门，推杆增速
    answer: [1]
    explanation: 又低又慢说明总能量不足，只有增加动力才能同时补回高度和速度。单靠拉杆会进一步损失速度，增加失速风险。
    en:
      stem: An aeroplane holding altitude is both below its target height and below its target speed. What is the essential correction?
      options:
        - Pull back to regain height first
        - Add power to restore the missing energy
        - Reduce power and push for speed
      explanation: Low and slow means too little total energy, and only power can restore both. Pulling alone costs still more speed and risks a stall.
  - id: handling-basic-manoeuvres-11
    type: judge
    topic: 定高平飞修正
    yearTag: 2026
    stem: 固定翼无人机的俯仰角显示为0°，就表明它正在保持高度。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 俯仰角表示机头的指向，不表示航迹。低速平飞往往需要抬头，此时俯仰角为0°反而在下降；是否定高要看高度和升降速度。
    en:
      stem: A pitch indication of 0° shows that an aeroplane is holding its height.
      options:
        - 'True'
        - 'False'
      explanation: Pitch shows where the nose points, not the flight path. Slow level flight often needs a raised nose, so 0° may be a descent; check height and vertical speed.
  - id: handling-basic-manoeuvres-12
    type: single
    topic: 平飞、爬升与下降转换
    yearTag: 2026
    stem: 固定翼无人机由低速爬升转为较快的巡航平飞，合理的操纵顺序是（　）。
    options:
      - 先收到慢车，待机头下沉后再加油门
      - 先收到巡航油门，再拉杆保持高度
      - 推杆改平，待增速后收到巡航油门
    answer: [2]
    explanation: 爬升速度小于巡航速度，改平后暂时保留爬升油门，才能尽快增速。先收油门会让飞机在低速、大迎角状态停留过久。
    en:
      stem: In what order does an aeroplane level off from a slow climb into a faster cruise?
      options:
        - Close the throttle, let the nose drop, then add power
        - Set cruise power, then pull back to hold height
        - Lower the nose, gain speed, then set cruise power
      explanation: Climb speed is below cruise speed, so climb power is kept briefly to accelerate. Reducing power first leaves the aircraft slow and at a high angle of attack.
  - id: handling-basic-manoeuvres-13
    type: single
    topic: 平飞、爬升与下降转换
    yearTag: 2026
    stem: 固定翼无人机以小油门下降，要在100米高度转为等速平飞，应（　）。
    options:
      - 略高于100米时加油门并柔和拉杆
      - 略高于100米时拉杆，油门不动
      - 降到100米时才加油门并迅速拉杆
    answer: [0]
    explanation: 下降有惯性，要提前改平；平飞又失去了重力分量的帮助，需要补油门。到高度才动作会掉到目标以下，不加油门则会减速。
    en:
      stem: An aeroplane is descending on low power and must level at 100 m without changing speed. What do you do?
      options:
        - Add power and ease back a little above 100 m
        - Ease back a little above 100 m, power unchanged
        - Add power and pull back sharply on reaching 100 m
      explanation: Inertia calls for an early level-off, and level flight needs the power that gravity was supplying. Acting at the target sinks below it, and leaving the power low loses speed.
  - id: handling-basic-manoeuvres-14
    type: single
    topic: 下降操纵
    yearTag: 2026
    stem: 固定翼无人机正在带油门稳定下降。要增大下降率而保持空速，应（　）。
    options:
      - 保持油门，向前推杆
      - 收小油门，并相应放低机头
      - 收小油门，并抬高机头
    answer: [1]
    explanation: 减小动力后用更低的姿态维持空速，下降率就增大。只推杆虽然也下降得更快，但空速会随之增大。
    en:
      stem: An aeroplane is in a steady powered descent. How do you descend faster at the same airspeed?
      options:
        - Keep the power and push the nose down
        - Reduce power and lower the nose to match
        - Reduce power and raise the nose
      explanation: With less power, a lower nose holds the speed and the descent steepens. Pushing alone also descends faster, but the airspeed rises with it.
  - id: handling-basic-manoeuvres-15
    type: single
    topic: 下降操纵
    yearTag: 2026
    stem: 活塞动力固定翼无人机长时间慢车下降时，要间歇地加一下油门，主要是为了（　）。
    options:
      - 加强散热，防止气缸温度过高
      - 消耗多余燃油，减轻着陆重量
      - 防止发动机过冷和火花塞积污
    answer: [2]
    explanation: 慢车时发热少而迎面气流强，发动机容易过冷、火花塞积污，再加油门时可能响应不良。过热多见于大功率、低速爬升，而不是慢车下降。
    en:
      stem: Why is the throttle opened briefly at intervals during a piston aeroplane's long idle descent?
      options:
        - To add cooling air and prevent overheating
        - To burn spare fuel for a lighter landing
        - To prevent overcooling and plug fouling
      explanation: At idle the engine makes little heat in a strong airflow, so it cools, fouls its plugs and may not pick up. Overheating belongs to slow, high-power climbs.
  - id: handling-basic-manoeuvres-16
    type: single
    topic: 速度范围与限制
    yearTag: 2026
    stem: 固定翼无人机的放襟翼最大速度为22米/秒。现在空速26米/秒、地速19米/秒，准备放襟翼，应（　）。
    options:
      - 先把空速减到限制以内再放
      - 直接放下，借襟翼的阻力减速
      - 直接放下，因为地速未超限
    answer: [0]
    explanation: 襟翼承受的载荷取决于空速，26米/秒已超过限制，放下可能损坏襟翼或舵机。地速小只是因为逆风，不会减轻气动载荷。
    en:
      stem: An aeroplane's maximum flap speed is 22 m/s. Its airspeed is 26 m/s and its ground speed 19 m/s, and you want flap. What do you do?
      options:
        - Slow to within the airspeed limit first
        - Lower it now and let its drag slow the aircraft
        - Lower it now, as ground speed is within the limit
      explanation: Flap loads depend on airspeed, and at 26 m/s lowering it could damage the flap or its servo. The low ground speed comes from a headwind and does nothing to reduce the load.
