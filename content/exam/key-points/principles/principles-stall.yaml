id: principles-stall
chapter: principles
order: 60
title:
  zh: 失速与螺旋
  en: The stall and the spin
summary:
  zh: 失速的原因是超过临界迎角，改出首先要减小迎角。
  en: A wing stalls by exceeding its critical angle; recovery starts by reducing that angle.
figureId: principles-lift-curve
body:
  zh: |
    迎角超过**临界迎角**（图中Q点）后，上表面气流大面积分离，升力系数下降、阻力剧增，这就是**失速**。征兆有抖振、舵效变差、机身摇晃。

    构型一定时临界迎角基本不变，**失速速度**却会变：

    - 与重量、载荷因数的平方根成正比。
    - 空气越稀薄，失速真空速越大，指示空速基本不变。
    - 冰、霜、污物使气流提前分离：临界迎角和最大升力系数减小，失速速度增大。

    **改出失速**：先推杆减小迎角，再改平坡度、按需加油门，速度恢复后柔和拉起。

    **螺旋**是两翼失速程度不同引起的自转。一般改法：收油门，副翼中立，蹬反舵，推杆，停转后回舵并改出俯冲。

    **易错点**：任何速度、任何姿态都可能失速；掉高度时本能地拉杆只会加深失速。
  en: |
    Beyond the **critical angle of attack** (Q in the figure) the upper flow separates widely, the lift coefficient falls and drag soars: the **stall**. Warnings are buffet, sloppy controls and wing rocking.

    In one configuration the critical angle is nearly fixed, but the **stall speed** is not:

    - It varies with the square root of weight and of load factor.
    - In thin air it is a higher true airspeed but much the same indicated airspeed.
    - Ice, frost and dirt bring separation earlier: a lower critical angle, less maximum lift and a higher stall speed.

    **Recovery**: stick forward first, then level the wings, add power as needed and ease out once speed returns.

    A **spin** is autorotation with one wing more stalled than the other. The usual recovery is throttle closed, ailerons neutral, opposite rudder and stick forward; when rotation stops, centre the rudder and ease out.

    **The trap**: a wing can stall at any speed and attitude, and the instinct to pull only deepens it.
numbers:
  - label:
      zh: 60°坡度水平盘旋的失速速度
      en: Stall speed in a level 60° turn
    value:
      zh: 平飞时的1.41倍
      en: 1.41 times the wings-level value
questions:
  - id: principles-stall-01
    type: single
    topic: 失速
    yearTag: 2026
    stem: 机翼失速的根本原因是（　）。
    options:
      - 俯仰角过大，机头高于地平线
      - 迎角过大，上表面气流严重分离
      - 发动机停车，失去拉力
    answer: [1]
    explanation: 超过临界迎角后气流不能继续贴着上表面流动，升力系数下降。停车的飞机仍可正常滑翔，俯仰角大也不等于迎角大。
    en:
      stem: What is the root cause of a wing stall?
      options:
        - Too high a pitch attitude, raising the nose
        - Too high an angle of attack, separating the upper airflow
        - Engine failure, removing the thrust
      explanation: Past the critical angle the air can no longer follow the upper surface. An aircraft without power can still glide, and a high attitude is not the same as a high angle of attack.
  - id: principles-stall-02
    type: multi
    topic: 失速
    yearTag: 2026
    stem: 飞机在平飞中逐渐减速，接近失速时常见的征兆有（　）。
    options:
      - 机体抖振
      - 保持高度所需的迎角越来越小
      - 舵面反应迟钝
      - 机翼左右摇晃
    answer: [0, 2, 3]
    explanation: 局部分离的气流引起抖振和摇晃，动压低使舵效变差。速度越小，保持高度所需的迎角越大，而不是越小。
    en:
      stem: An aircraft is slowing gradually in level flight. Which signs commonly warn of the stall?
      options:
        - The airframe buffets
        - Less and less angle of attack is needed to hold height
        - The controls respond sluggishly
        - The wings rock from side to side
      explanation: Patches of separated flow cause buffet and rocking, and low dynamic pressure weakens the controls. Holding height takes more angle of attack as speed falls, not less.
  - id: principles-stall-03
    type: single
    topic: 失速
    yearTag: 2027
    isScenario: true
    stem: 无人机在100米高度靠机翼升力飞行，因拉杆过量而抖动、下沉，机头仍然上仰。首要的处置是（　）。
    options:
      - 继续拉杆，制止下沉
      - 保持杆位，把油门加到最大
      - 向前推杆，减小迎角
    answer: [2]
    explanation: 这些现象表明机翼已失速，减小迎角才能使气流重新附着。加油门有助于少掉高度，但不能代替推杆；继续拉杆会加深失速。
    en:
      stem: A drone in wing-borne flight at 100 m buffets and sinks nose-high after too much back stick. What comes first?
      options:
        - Pull further back to arrest the sink
        - Hold the stick where it is and open the throttle fully
        - Move the stick forward to reduce the angle of attack
      explanation: The wing is stalled, and only a lower angle reattaches the flow. Power helps limit height loss but is no substitute, and pulling deepens the stall.
  - id: principles-stall-04
    type: single
    topic: 失速
    yearTag: 2026
    stem: 某无人机总质量10千克时平飞失速速度为15米/秒。其他条件不变，总质量增至14.4千克时失速速度为（　）。
    options:
      - 15.0米/秒
      - 18.0米/秒
      - 21.6米/秒
    answer: [1]
    explanation: 失速速度与重量的平方根成正比：15×√(14.4÷10)＝18.0米/秒。21.6米/秒漏掉了开平方。
    en:
      stem: A drone stalls at 15 m/s in level flight at 10 kg. With nothing else changed, what is its stall speed at 14.4 kg?
      options:
        - 15.0 m/s
        - 18.0 m/s
        - 21.6 m/s
      explanation: 'Stall speed varies with the square root of weight: 15 × √(14.4 ÷ 10) = 18.0 m/s. Leaving out the root gives 21.6 m/s.'
  - id: principles-stall-05
    type: judge
    topic: 失速
    yearTag: 2026
    stem: 高速俯冲中猛拉杆，即使空速明显高于平飞失速速度，机翼也可能失速。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 猛拉杆时姿态比航迹改变得快，迎角可能超过临界值，称为加速失速。平飞失速速度只对应载荷因数为1的情形。
    en:
      stem: A sharp pull in a fast dive can stall the wing well above the level-flight stall speed.
      options:
        - 'True'
        - 'False'
      explanation: 'In a sharp pull the attitude changes faster than the flight path, so the critical angle can be exceeded: an accelerated stall. The level-flight figure applies only at a load factor of 1.'
  - id: principles-stall-06
    type: single
    topic: 失速
    yearTag: 2026
    stem: 机翼做成翼尖安装角小于翼根的“负扭转”，目的是（　）。
    options:
      - 让翼尖先失速，保留襟翼效能
      - 让全翼同时失速，避免出现抖振
      - 让翼根先失速，保留副翼效能
    answer: [2]
    explanation: 翼尖迎角较小，翼根先到临界迎角，位于外侧的副翼仍可工作。翼尖先失速则容易突然掉翼并进入螺旋。
    en:
      stem: Why is a wing given washout, with less incidence at the tip than at the root?
      options:
        - So that the tip stalls first and the flaps keep working
        - So that the whole wing stalls at once, without buffet
        - So that the root stalls first and the ailerons keep working
      explanation: The tip flies at a lower angle, so the root stalls while the outboard ailerons still work. A tip that stalls first tends to drop a wing and start a spin.
  - id: principles-stall-07
    type: single
    topic: 临界迎角
    yearTag: 2027
    figureId: principles-lift-curve
    stem: 由图中的升力系数曲线读出，该翼型的临界迎角约为（　）。
    options:
      - 16°
      - －4°
      - 20°
    answer: [0]
    explanation: 临界迎角是升力系数达到最大时的迎角，即最高点Q对应的16°。20°处的R点已经失速，－4°是零升迎角。
    en:
      stem: From the lift curve shown, roughly what is the critical angle of attack?
      options:
        - 16°
        - −4°
        - 20°
      explanation: The critical angle is where the lift coefficient peaks, at Q and 16°. Point R at 20° is already stalled, and −4° is the zero-lift angle.
  - id: principles-stall-08
    type: single
    topic: 临界迎角
    yearTag: 2026
    stem: 同一架低速飞机构型不变，在机舱内增加载荷后，机翼的临界迎角（　）。
    options:
      - 基本不变
      - 明显增大
      - 明显减小
    answer: [0]
    explanation: 临界迎角由机翼外形和表面状况决定，与重量基本无关。加载后只是在更大的速度下就达到这一迎角，改变的是失速速度。
    en:
      stem: A low-speed aircraft takes on more internal load with no change of configuration. What happens to its critical angle of attack?
      options:
        - It stays much the same
        - It becomes clearly larger
        - It becomes clearly smaller
      explanation: The critical angle is set by the wing's shape and surface, not by weight. A heavier aircraft merely reaches it at a higher speed.
  - id: principles-stall-09
    type: single
    topic: 临界迎角
    yearTag: 2026
    stem: 迎角刚超过临界迎角并继续增大时，（　）。
    options:
      - 升力系数和阻力系数同时减小
      - 升力系数立即降为零
      - 升力系数减小，阻力系数增大
    answer: [2]
    explanation: 大面积分离削弱上表面吸力，同时使压差阻力剧增。失速后机翼仍有一部分升力，并不是立即变为零。
    en:
      stem: What happens as the angle of attack increases just past the critical angle?
      options:
        - The lift and drag coefficients fall together
        - The lift coefficient drops straight to zero
        - The lift coefficient falls and the drag coefficient rises
      explanation: Wide separation weakens the suction and sharply raises form drag. A stalled wing still makes some lift; it does not drop to zero.
  - id: principles-stall-11
    type: single
    topic: 螺旋及改出
    yearTag: 2026
    stem: 螺旋（尾旋）与急盘旋下降的本质区别是，螺旋时（　）。
    options:
      - 机翼已失速并发生自转
      - 空速会持续迅速增大
      - 两翼气流都保持附着状态
    answer: [0]
    explanation: 螺旋由两翼不对称失速引起，空速较低且大致稳定。气流附着、空速迅速增大是急盘旋下降的特征。
    en:
      stem: What fundamentally distinguishes a spin from a spiral dive?
      options:
        - In a spin the wing is stalled and autorotating
        - In a spin the airspeed keeps building rapidly
        - In a spin the flow stays attached on both wings
      explanation: A spin comes from an uneven stall, and its airspeed is low and fairly steady. Attached flow and rapidly building speed mark a spiral dive.
  - id: principles-stall-12
    type: single
    topic: 螺旋及改出
    yearTag: 2026
    stem: 常规布局飞机进入正飞左螺旋，油门已收到最小。手册无特殊规定时，应当（　）。
    options:
      - 方向舵中立，向右压杆，向后拉杆
      - 副翼中立，蹬左舵，向前推杆
      - 副翼中立，蹬右舵，向前推杆
    answer: [2]
    explanation: 反方向舵制止旋转，推杆解除失速，停转后再柔和拉起。反压副翼并拉杆会加深内侧机翼的失速。
    en:
      stem: A conventional aeroplane is in an upright spin to the left with the throttle closed. If the manual says nothing different, what next?
      options:
        - Rudder neutral, right aileron, stick fully back
        - Ailerons neutral, left rudder, stick forward
        - Ailerons neutral, right rudder, stick forward
      explanation: Opposite rudder stops the rotation and forward stick unstalls the wing; ease out afterwards. Opposite aileron with back stick stalls the inner wing more deeply.
  - id: principles-stall-14
    type: single
    topic: 翼面污染
    yearTag: 2026
    stem: 飞控按洁净机翼的临界迎角设定了失速告警。机翼结霜后，主要的风险是（　）。
    options:
      - 告警尚未触发，机翼就已经失速
      - 失速推迟到更大的迎角
      - 告警的触发迎角自动变小
    answer: [0]
    explanation: 霜使气流提前分离，实际临界迎角可能降到告警值以下。告警门限不会随翼面状况自动改变，所以起飞前必须除净。
    en:
      stem: A flight controller's stall warning is set for the clean wing's critical angle. What is the main risk with frost on the wing?
      options:
        - The wing stalls before the warning has triggered
        - The stall moves to a higher angle
        - The warning angle lowers itself
      explanation: Frost makes the flow separate earlier, perhaps below the warning angle. The threshold does not adapt to the surface, so frost must be removed before flight.
