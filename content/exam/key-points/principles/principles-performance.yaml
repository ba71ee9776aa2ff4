id: principles-performance
chapter: principles
order: 150
title:
  zh: 飞行性能与螺旋桨副作用
  en: Performance and propeller effects
summary:
  zh: 爬升率看剩余功率，爬升角看剩余拉力；久航速度小于远航速度。
  en: Excess power sets climb rate and excess thrust climb angle; endurance speed is below range speed.
body:
  zh: |
    螺旋桨飞机的四个性能速度：

    | 目标 | 条件 |
    |---|---|
    | 航时最长 | 需用功率最小 |
    | 静风航程最远 | 升阻比最大 |
    | 爬升角最大（越障） | 剩余拉力最大 |
    | 爬升率最大（省时） | 剩余功率最大 |

    高度增加，剩余功率减少。最大爬升率降为零的高度是**理论升限**，降到规定小值（低速飞机常取0.5米/秒）的高度是**实用升限**。

    重载、高温、高原、顺风、上坡和松软道面都会加长起飞滑跑。

    **螺旋桨副作用**（从机尾看顺时针旋转的机头拉进桨）：

    - **反作用力矩**使飞机左滚。
    - **滑流**打在垂尾左侧，使机头左偏。
    - 大迎角时右侧桨叶拉力大，使机头左偏。
    - **进动**：低头时左偏，抬头时右偏。

    **易错点**：飞得最久的速度不是飞得最远的速度。
  en: |
    A propeller aircraft has four performance speeds:

    | Aim | Condition |
    |---|---|
    | Longest endurance | Least power required |
    | Greatest still-air range | Best L/D |
    | Steepest climb (obstacles) | Most excess thrust |
    | Fastest climb (time) | Most excess power |

    Excess power shrinks with height. The best climb rate reaches zero at the **absolute ceiling**, and a set small value (often 0.5 m/s for slow aircraft) at the **service ceiling**.

    Weight, heat, elevation, tailwind, an upslope and soft ground all lengthen the take-off run.

    **Propeller effects**, for a nose propeller turning clockwise seen from behind:

    - **Torque reaction** rolls the aircraft left.
    - **Slipstream** strikes the fin's left side and yaws it left.
    - At high angles of attack the right-hand blade pulls harder, yawing it left.
    - **Precession** yaws it left when pitching down and right when pitching up.

    **The trap**: the speed that stays up longest is not the speed that goes furthest.
numbers:
  - label:
      zh: 爬升率
      en: Rate of climb
    value:
      zh: 剩余功率÷重力
      en: excess power ÷ weight
questions:
  - id: principles-performance-01
    type: single
    topic: 航程与航时
    yearTag: 2026
    stem: 电动螺旋桨飞机要留空时间最长，若动力系统效率不变，应以（　）的速度平飞。
    options:
      - 需用功率最小
      - 总阻力最小
      - 升力系数最大
    answer: [0]
    explanation: 航时＝可用能量÷功率，功率最小则航时最长。阻力最小时每千米耗能最少，得到的是最远航程。
    en:
      stem: With constant propulsive efficiency, at which level speed does an electric aeroplane stay up longest?
      options:
        - The speed of least power required
        - The speed of least total drag
        - The speed of maximum lift coefficient
      explanation: Endurance = usable energy ÷ power, so least power lasts longest. Least drag uses the least energy per kilometre and gives the best range instead.
  - id: principles-performance-02
    type: single
    topic: 航程与航时
    yearTag: 2026
    stem: 某电动无人机以15、20、25米/秒平飞时，耗电功率分别为150、180、275瓦。静风中哪个速度航程最远？
    options:
      - 25米/秒
      - 20米/秒
      - 15米/秒
    answer: [1]
    explanation: 每米耗能＝功率÷速度，依次为10、9、11焦，20米/秒最省。15米/秒功率最小，只是航时最长。
    en:
      stem: An electric drone draws 150 W, 180 W and 275 W at 15, 20 and 25 m/s respectively. Which speed gives the greatest still-air range?
      options:
        - 25 m/s
        - 20 m/s
        - 15 m/s
      explanation: Energy per metre = power ÷ speed, giving 10, 9 and 11 J, so 20 m/s is best. The lowest power, at 15 m/s, gives only the longest endurance.
  - id: principles-performance-03
    type: judge
    topic: 航程与航时
    yearTag: 2026
    stem: 以固定空速沿同一直线往返，顺风段省下的时间正好抵消逆风段多用的时间，总耗时与无风时相同。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 逆风段地速小、持续时间长，多用的时间大于顺风段省下的时间。所以有风时往返总耗时增加，活动半径缩小。
    en:
      stem: On an out-and-back flight at a fixed airspeed, the time saved downwind cancels the time lost upwind, so the total equals that in still air.
      options:
        - 'True'
        - 'False'
      explanation: The slow upwind leg lasts longer and loses more time than the downwind leg saves. Wind therefore lengthens the round trip and shrinks the radius of action.
  - id: principles-performance-04
    type: multi
    topic: 起飞性能
    yearTag: 2026
    stem: 其他条件相同时，哪些因素会加长起飞滑跑距离？
    options:
      - 道面是松软的草地
      - 跑道为上坡
      - 有稳定的逆风
      - 气温比平时明显偏低
    answer: [0, 1]
    explanation: 上坡和松软道面都使加速变慢。逆风降低了离地所需的地速，低温增大了空气密度，两者都缩短滑跑。
    en:
      stem: Other things being equal, what lengthens the take-off run?
      options:
        - A soft grass surface
        - An uphill runway
        - A steady headwind
        - Unusually cold air
      explanation: An upslope and soft ground both slow the acceleration. A headwind lowers the ground speed needed and cold air is denser, so both shorten the run.
  - id: principles-performance-05
    type: single
    topic: 起飞性能
    yearTag: 2026
    stem: 无风时某飞机滑跑50米离地。若离地速度提高20%，且滑跑可看作加速度不变的匀加速运动，滑跑距离变为（　）。
    options:
      - 60米
      - 55米
      - 72米
    answer: [2]
    explanation: 滑跑距离＝V²÷(2a)，所以50×1.2²＝72米。60米是误以为距离与速度成正比。
    en:
      stem: An aircraft lifts off after 50 m in calm air. If the lift-off speed rises by 20% at the same constant acceleration, how long is the run?
      options:
        - 60 m
        - 55 m
        - 72 m
      explanation: The run is V² ÷ 2a, so 50 × 1.2² = 72 m. The answer 60 m takes distance as proportional to speed.
  - id: principles-performance-06
    type: single
    topic: 爬升性能
    yearTag: 2026
    stem: 起飞后要在最短的水平距离内越过障碍物，应采用（　）的速度爬升。
    options:
      - 剩余功率最大
      - 剩余拉力最大
      - 机翼达到临界迎角
    answer: [1]
    explanation: 爬升角的正弦等于剩余拉力除以重力，剩余拉力最大时航迹最陡。剩余功率最大得到的是最大爬升率，省的是时间而不是距离。
    en:
      stem: Which climb speed clears an obstacle in the shortest horizontal distance after take-off?
      options:
        - The speed of greatest excess power
        - The speed of greatest excess thrust
        - The speed at the critical angle of attack
      explanation: The sine of the climb angle is excess thrust ÷ weight, so most excess thrust climbs most steeply. Most excess power gives the best rate, saving time instead of distance.
  - id: principles-performance-07
    type: single
    topic: 爬升性能
    yearTag: 2026
    stem: 无人机重100牛，某速度下螺旋桨的可用推进功率为500瓦，平飞需用功率为200瓦。稳定爬升率约为（　）。
    options:
      - 3米/秒
      - 5米/秒
      - 7米/秒
    answer: [0]
    explanation: 爬升率＝剩余功率÷重力＝(500－200)÷100＝3米/秒。5米/秒没有扣除克服阻力所需的功率。
    en:
      stem: A 100 N drone has 500 W of thrust power available at a speed where level flight needs 200 W. Roughly what is its steady rate of climb?
      options:
        - 3 m/s
        - 5 m/s
        - 7 m/s
      explanation: Rate of climb = excess power ÷ weight = (500 − 200) ÷ 100 = 3 m/s. The answer 5 m/s forgets the power spent on drag.
  - id: principles-performance-08
    type: single
    topic: 升限
    yearTag: 2026
    stem: 飞机的实用升限是指（　）的高度。
    options:
      - 空管部门批准使用
      - 最大爬升率恰好降为零
      - 最大爬升率降到某一规定小值
    answer: [2]
    explanation: 实用升限处仍留有少量爬升能力，低速飞机常取0.5米/秒。爬升率为零的是理论升限，靠稳定爬升只能无限接近。
    en:
      stem: What is an aircraft's service ceiling?
      options:
        - The height approved by air traffic control
        - The height at which its best climb rate is zero
        - The height at which its best climb rate falls to a set small value
      explanation: A little climb remains at the service ceiling, often 0.5 m/s for slow aircraft. Zero climb marks the absolute ceiling, which a steady climb can only approach.
  - id: principles-performance-09
    type: judge
    topic: 升限
    yearTag: 2026
    stem: 飞机接近理论升限时，能保持平飞的速度范围越来越窄。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 剩余功率随高度减少，最小平飞速度与最大平飞速度逐渐靠拢，在理论升限处重合。空气稀薄并不意味着速度范围更宽。
    en:
      stem: As an aircraft nears its absolute ceiling, the range of speeds at which it can hold level flight narrows.
      options:
        - 'True'
        - 'False'
      explanation: Excess power dwindles, so minimum and maximum level speeds converge and meet at the absolute ceiling. Thin air does not widen the speed range.
  - id: principles-performance-10
    type: single
    topic: 螺旋桨副作用
    yearTag: 2026
    stem: 从机尾看，单发飞机的螺旋桨顺时针旋转。低速时猛加油门，反作用力矩使飞机（　）。
    options:
      - 向左滚转
      - 向右滚转
      - 向上抬头
    answer: [0]
    explanation: 发动机驱动螺旋桨顺时针转，机体受到逆时针的反作用力矩，即向左滚转。机体不会跟着螺旋桨同向滚转。
    en:
      stem: A single propeller turns clockwise seen from behind. What does torque reaction do when the throttle is opened sharply at low speed?
      options:
        - It rolls the aircraft left
        - It rolls the aircraft right
        - It pitches the aircraft up
      explanation: As the engine drives the propeller clockwise, the airframe is twisted anticlockwise, to the left. It does not roll the same way as the propeller.
  - id: principles-performance-11
    type: single
    topic: 螺旋桨副作用
    yearTag: 2026
    stem: 下列螺旋桨副作用中，只在机体俯仰或偏航转动的过程中才出现的是（　）。
    options:
      - 滑流扭转
      - 陀螺进动
      - 反作用力矩
    answer: [1]
    explanation: 进动在旋转轴的指向被改变时产生，例如后三点飞机抬尾时机头偏转。滑流扭转和反作用力矩在带动力直线飞行时也存在。
    en:
      stem: Which propeller effect appears only while the aircraft is rotating in pitch or yaw?
      options:
        - Spiralling slipstream
        - Gyroscopic precession
        - Engine torque reaction
      explanation: Precession occurs when the spin axis is being turned, as when a taildragger raises its tail. Slipstream and torque are present in straight powered flight too.
