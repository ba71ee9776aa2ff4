id: principles-balance
chapter: principles
order: 100
title:
  zh: 重心与受力平衡
  en: Centre of gravity and the balance of forces
summary:
  zh: 重心位置＝总力矩÷总重量；匀速直线飞行时合力为零。
  en: CG position = total moment ÷ total weight; in steady straight flight the net force is zero.
figureId: principles-weighing
body:
  zh: |
    **重心**是全机重力的作用点，只随质量分布变化，与姿态无关。

    **重心到基准的距离＝Σ（质量×力臂）÷总质量**

    如图称重：（2×20＋8×70）÷10＝60厘米。重心也常用它到平均气动弦（MAC）前缘的距离占该弦长的百分比表示。

    - **偏前**：更稳定，但抬头困难、配平阻力大。
    - **偏后**：俯仰过于灵敏，失速难改出。

    | 状态 | 平衡关系 |
    |---|---|
    | 匀速平飞 | 升力＝重力，拉力＝阻力 |
    | 匀速直线爬升 | 升力＝重力×cosθ，拉力＝阻力＋重力×sinθ |

    θ为爬升角，并设拉力沿航迹方向。完全平衡还要求对重心的合力矩为零。

    **易错点**：稳定爬升靠的是剩余拉力，不是“升力大于重力”。
  en: |
    The **centre of gravity** (CG) is where the whole weight acts. It depends on how mass is distributed, not on attitude.

    **CG distance from the datum = Σ(mass × arm) ÷ total mass**

    In the figure: (2 × 20 + 8 × 70) ÷ 10 = 60 cm. The CG is also quoted as a percentage of the mean aerodynamic chord (MAC), from that chord's leading edge.

    - **Forward CG**: more stable, but hard to raise the nose, with more trim drag.
    - **Aft CG**: twitchy in pitch and hard to unstall.

    | State | Balance |
    |---|---|
    | Steady level flight | L = W, T = D |
    | Steady straight climb | L = W cos θ, T = D + W sin θ |

    Here θ is the climb angle, with thrust along the path. Full equilibrium also needs zero net moment about the CG.

    **The trap**: a steady climb comes from excess thrust, not from lift exceeding weight.
numbers:
  - label:
      zh: 重心位置
      en: CG position
    value:
      zh: 总力矩÷总重量
      en: total moment ÷ total weight
questions:
  - id: principles-balance-01
    type: single
    topic: 重心位置
    yearTag: 2027
    figureId: principles-weighing
    stem: 如图水平称重，两个读数分别为前轮和全部主轮的净读数。重心在基准之后多远？
    options:
      - 45厘米
      - 30厘米
      - 60厘米
    answer: [2]
    explanation: 重心位置＝(2×20＋8×70)÷(2＋8)＝60厘米，靠近读数大的主轮。45厘米只是两个支点的中点，没有按质量加权。
    en:
      stem: The aircraft is weighed level as shown. The net readings are for the nose wheel and for all the main wheels. How far aft of the datum is the CG?
      options:
        - 45 cm
        - 30 cm
        - 60 cm
      explanation: CG = (2 × 20 + 8 × 70) ÷ (2 + 8) = 60 cm, near the more heavily loaded wheels. The midpoint of 45 cm ignores the weighting by mass.
  - id: principles-balance-02
    type: single
    topic: 重心位置
    yearTag: 2027
    figureId: principles-counterweight
    stem: 如图，在机头加装相机后，要使全机重心仍在原位，P处应加多少配重？
    options:
      - 120克
      - 300克
      - 750克
    answer: [0]
    explanation: 两侧对原重心的力矩应相等：配重＝300×20÷50＝120克。P处力臂更长，所需质量更小；750克把力臂比用反了。
    en:
      stem: A camera is added to the nose as shown. How much ballast at P keeps the CG where it was?
      options:
        - 120 g
        - 300 g
        - 750 g
      explanation: 'The moments about the original CG must match: 300 × 20 ÷ 50 = 120 g. The longer arm needs less mass; 750 g inverts the ratio.'
  - id: principles-balance-03
    type: single
    topic: 重心位置
    yearTag: 2026
    stem: 平均气动弦长250毫米，其前缘在基准后400毫米，重心在基准后470毫米。重心位于平均气动弦的（　）处。
    options:
      - 17.5%
      - 28%
      - 72%
    answer: [1]
    explanation: 从该弦的前缘量起：(470－400)÷250＝28%。72%是误从后缘量起的结果。
    en:
      stem: The mean aerodynamic chord is 250 mm long and starts 400 mm aft of the datum. The CG is 470 mm aft of the datum. What percentage of MAC is that?
      options:
        - 17.5%
        - 28%
        - 72%
      explanation: "Measure from the chord's leading edge: (470 − 400) ÷ 250 = 28%. Measuring from the trailing edge gives 72%."
  - id: principles-balance-04
    type: single
    topic: 重心位置
    yearTag: 2026
    stem: 无人机总质量8千克，把其中2千克的电池向前移动40毫米，全机重心前移（　）。
    options:
      - 40毫米
      - 8毫米
      - 10毫米
    answer: [2]
    explanation: 重心移动量＝移动的质量×距离÷总质量＝2×40÷8＝10毫米。电池已计入总质量，再加一次就会错得8毫米。
    en:
      stem: A drone's total mass is 8 kg. Its 2 kg battery is moved 40 mm forward. How far forward does the CG move?
      options:
        - 40 mm
        - 8 mm
        - 10 mm
      explanation: CG shift = mass moved × distance ÷ total mass = 2 × 40 ÷ 8 = 10 mm. The battery is already in the total; counting it twice gives 8 mm.
  - id: principles-balance-05
    type: single
    topic: 重心位置
    yearTag: 2026
    stem: 常规布局飞机的重心超出前限，最可能出现（　）。
    options:
      - 着陆时拉满杆仍难以抬起机头
      - 轻微拉杆就急剧抬头
      - 失速后机头难以压下
    answer: [0]
    explanation: 重心过前使低头力矩增大，低速时升降舵可能不足以克服它。过于灵敏和失速后难以低头都是重心过后的表现。
    en:
      stem: What is most likely if a conventional aeroplane's CG is ahead of its forward limit?
      options:
        - Even full back stick barely raises the nose for landing
        - A slight pull pitches it up sharply
        - The nose is hard to lower after a stall
      explanation: A forward CG adds a nose-down moment that the elevator may not overcome at low speed. Twitchiness and reluctance to unstall belong to an aft CG.
  - id: principles-balance-06
    type: multi
    topic: 重心位置
    yearTag: 2026
    stem: 下列哪些情况会改变重心在机体上的位置？
    options:
      - 把起落架向后收起
      - 载荷固定的电动无人机由平飞转入爬升
      - 消耗机尾油箱中的燃油
      - 投放挂在机头的货物
    answer: [0, 2, 3]
    explanation: 质量的增减或移动都会改变重心。姿态变化不改变质量分布，重心在机体上的位置不变。
    en:
      stem: Which of these move the CG within the airframe?
      options:
        - Retracting the undercarriage rearwards
        - An electric drone with a secured load starting to climb
        - Burning fuel from a tank in the tail
        - Releasing cargo carried at the nose
      explanation: Adding, removing or moving mass shifts the CG. A change of attitude leaves the distribution of mass, and so the CG, as it was.
  - id: principles-balance-07
    type: judge
    topic: 重心位置
    yearTag: 2026
    stem: 总重量没有超过最大起飞重量，说明重心也处于允许范围内。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 重量和重心是两项独立的限制。很轻的载荷装在远离重心处也能使重心超限，必须分别核算。
    en:
      stem: If the total weight is within the maximum take-off weight, the CG is within limits too.
      options:
        - 'True'
        - 'False'
      explanation: Weight and CG are separate limits. Even a light load on a long arm can put the CG out of range, so both must be checked.
  - id: principles-balance-08
    type: single
    topic: 重心位置
    yearTag: 2026
    stem: 常规布局飞机的平尾产生向下的配平力。总重不变而重心前移后，平飞失速速度将（　）。
    options:
      - 不变，因为总重量没有改变
      - 略增，因为机翼要承担更大的平尾下压力
      - 略减，因为飞机变得更稳定
    answer: [1]
    explanation: 重心前移后，平尾需要更大的向下的力来配平，机翼升力须等于重力加上这个力。所以总重虽未变，失速速度仍略有增大。
    en:
      stem: A conventional aeroplane's tail carries a download. If the CG moves forward at the same weight, what happens to the level-flight stall speed?
      options:
        - It is unchanged, as the weight is the same
        - It rises slightly, as the wing must carry a larger tail download
        - It falls slightly, as the aircraft is more stable
      explanation: A forward CG needs more tail download, and the wing must lift that as well as the weight. The stall speed therefore rises even at the same weight.
  - id: principles-balance-09
    type: single
    topic: 受力平衡
    yearTag: 2026
    stem: 飞机作匀速水平直线飞行，拉力沿水平方向。四个力的关系是（　）。
    options:
      - 升力等于重力，拉力等于阻力
      - 升力大于重力，拉力等于阻力
      - 升力等于重力，拉力大于阻力
    answer: [0]
    explanation: 速度的大小和方向都不变，合力必为零。保持前进不需要多余的拉力，拉力大于阻力时飞机会加速。
    en:
      stem: An aircraft flies straight and level at constant speed, with thrust horizontal. How are the four forces related?
      options:
        - Lift equals weight; thrust equals drag
        - Lift exceeds weight; thrust equals drag
        - Lift equals weight; thrust exceeds drag
      explanation: With neither speed nor direction changing, the net force is zero. Moving forward needs no surplus thrust; a surplus would accelerate the aircraft.
  - id: principles-balance-10
    type: single
    topic: 受力平衡
    yearTag: 2026
    stem: 飞机匀速直线爬升，拉力沿航迹方向。此时升力（　）。
    options:
      - 等于重力
      - 小于重力
      - 大于重力
    answer: [1]
    explanation: 升力只需平衡重力垂直于航迹的分力，即重力×cosθ。重力沿航迹的分力由剩余拉力承担，所以稳定爬升并不靠升力大于重力。
    en:
      stem: In a steady, straight climb with thrust along the flight path, how large is lift?
      options:
        - Equal to weight
        - Less than weight
        - Greater than weight
      explanation: Lift balances only the part of weight square to the path, W cos θ. Excess thrust carries the part along the path, so a steady climb needs no surplus of lift.
  - id: principles-balance-11
    type: single
    topic: 受力平衡
    yearTag: 2026
    stem: 无人机重100牛，以30°爬升角匀速直线爬升，阻力10牛。沿航迹方向所需的拉力为（　）。
    options:
      - 110牛
      - 50牛
      - 60牛
    answer: [2]
    explanation: 拉力＝阻力＋重力×sin30°＝10＋50＝60牛。50牛漏掉了阻力，110牛则把全部重力都算了进去。
    en:
      stem: A 100 N drone climbs steadily at 30° against 10 N of drag. How much thrust does it need along the flight path?
      options:
        - 110 N
        - 50 N
        - 60 N
      explanation: Thrust = drag + W sin 30° = 10 + 50 = 60 N. The answer 50 N omits drag, and 110 N counts the whole weight.
  - id: principles-balance-12
    type: single
    topic: 受力平衡
    yearTag: 2026
    stem: 飞机所受合力为零，但对重心的合力矩不为零。在这一瞬间，飞机（　）。
    options:
      - 重心有加速度，机体姿态不变
      - 已经处于完全平衡的状态
      - 重心没有加速度，机体有角加速度
    answer: [2]
    explanation: 合力决定重心的加速度，合力矩决定转动的变化。完全平衡要求两者同时为零，仅有力的平衡还不够。
    en:
      stem: The net force on an aircraft is zero but the net moment about its CG is not. What is true at that instant?
      options:
        - The CG accelerates, but the attitude holds
        - It is in complete equilibrium
        - The CG has no acceleration, but the body has angular acceleration
      explanation: Net force accelerates the CG, and net moment changes the rotation. Equilibrium needs both to be zero; balanced forces alone are not enough.
  - id: principles-balance-13
    type: judge
    topic: 受力平衡
    yearTag: 2026
    stem: 无人机以2米/秒匀速垂直下降时，所受合力为零。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 匀速直线运动没有加速度，向上的拉力与空气阻力之和等于重力。合力向下只出现在向下加速的阶段。
    en:
      stem: The net force on a drone descending vertically at a steady 2 m/s is zero.
      options:
        - 'True'
        - 'False'
      explanation: Steady straight motion has no acceleration, so thrust plus drag equals weight. The net force points down only while it accelerates downwards.
  - id: principles-balance-14
    type: single
    topic: 受力平衡
    yearTag: 2026
    stem: 飞机的拉力线水平且位于重心上方。只考虑拉力的力矩，突然加油门时飞机会（　）。
    options:
      - 只加速而无俯仰变化
      - 产生低头趋势
      - 产生抬头趋势
    answer: [1]
    explanation: 向前的力作用在重心上方，形成低头力矩。拉力线在重心下方才会抬头，恰好通过重心才没有这项力矩。
    en:
      stem: An aircraft's thrust line is horizontal and above its CG. Considering only the thrust moment, what does suddenly opening the throttle do?
      options:
        - It adds speed with no pitch change
        - It pitches the nose down
        - It pitches the nose up
      explanation: A forward force above the CG makes a nose-down moment. It would be nose-up with the line below the CG, and zero only with the line through it.
