id: principles-longitudinal-stability
chapter: principles
order: 110
title:
  zh: 纵向稳定性、焦点与阻尼
  en: Pitch stability, the neutral point and damping
summary:
  zh: 重心在全机焦点之前，飞机才有纵向静稳定性。
  en: An aircraft is statically stable in pitch only with its CG ahead of the neutral point.
figureId: principles-stability-responses
body:
  zh: |
    **静稳定性**看受扰后的最初趋势：能否自动产生**恢复力矩**。**动稳定性**看整个过程：偏差能否在**阻尼力矩**作用下逐渐消失。

    图中：①静稳定、动稳定；②静稳定、动不稳定；③静不稳定。

    **焦点**是迎角改变时**升力增量**的作用点，失速前基本不随迎角移动。低速翼型的焦点约在25%弦长处，平尾使全机焦点后移。

    - 重心在焦点**之前**：迎角增大时产生低头力矩，静稳定。
    - 两者**重合**：中立稳定。
    - 重心在焦点**之后**：静不稳定，须靠飞控增稳。

    **静稳定裕度**＝（焦点位置－重心位置）÷平均气动弦长。平尾越大、尾力臂越长，稳定性和阻尼越强。

    **易错点**：稳定性不是越强越好，过强会使操纵迟钝。
  en: |
    **Static stability** is the first tendency after a disturbance: is there a **restoring moment**? **Dynamic stability** is what follows: does **damping** make the deviation die away?

    In the figure, ① is statically and dynamically stable, ② statically stable but dynamically unstable, and ③ statically unstable.

    The **aerodynamic centre** is where a **change** in lift acts. It lies near 25% of an aerofoil's chord and hardly moves before the stall. For the whole aircraft it is called the **neutral point**, and the tailplane moves it aft.

    - CG **ahead** of it: more angle of attack pitches the nose down, so it is stable.
    - CG **on** it: neutral.
    - CG **behind** it: unstable without a flight controller.

    **Static margin** = (neutral point − CG) ÷ mean aerodynamic chord. A larger tail on a longer arm adds stability and damping.

    **The trap**: more stability is not always better. Too much makes the controls sluggish.
numbers:
  - label:
      zh: 低速翼型的焦点
      en: Aerodynamic centre of a low-speed aerofoil
    value:
      zh: 距前缘约25%弦长
      en: about 25% of the chord
questions:
  - id: principles-longitudinal-stability-01
    type: single
    topic: 静稳定性
    yearTag: 2026
    stem: 判断飞机是否具有静稳定性，依据的是扰动消失后它（　）。
    options:
      - 振荡能否最终完全停止
      - 能否被操控员及时改平
      - 最初有没有自动恢复原状态的趋势
    answer: [2]
    explanation: 静稳定性只看不加操纵时的最初趋势。振荡是否随时间衰减，属于动稳定性。
    en:
      stem: What decides whether an aircraft is statically stable after a disturbance?
      options:
        - Whether its oscillation finally stops
        - Whether the pilot can level it in time
        - Whether its first tendency is to return by itself
      explanation: Static stability concerns only the initial tendency with no control input. Whether oscillations die away is dynamic stability.
  - id: principles-longitudinal-stability-02
    type: single
    topic: 静稳定性
    yearTag: 2027
    figureId: principles-stability-responses
    stem: 图示为三架飞机受扰后俯仰偏差随时间的变化，“静稳定但动不稳定”的是（　）。
    options:
      - 曲线②
      - 曲线①
      - 曲线③
    answer: [0]
    explanation: 曲线②每次都被拉回平衡位置，说明静稳定，但振幅越来越大，说明动不稳定。曲线③一开始就继续偏离，是静不稳定。
    en:
      stem: The figure shows three aircraft's pitch deviation after a disturbance. Which is statically stable but dynamically unstable?
      options:
        - Curve ②
        - Curve ①
        - Curve ③
      explanation: Curve ② keeps being pulled back, so it is statically stable, but its swings grow. Curve ③ diverges from the start and is statically unstable.
  - id: principles-longitudinal-stability-03
    type: single
    topic: 纵向稳定性
    yearTag: 2026
    stem: 飞机具有纵向静稳定性的条件是重心位于（　）。
    options:
      - 与全机焦点重合处
      - 全机焦点之前
      - 全机焦点之后
    answer: [1]
    explanation: 迎角增大时，升力增量作用在焦点上，它位于重心之后才会产生低头的恢复力矩。两者重合时没有恢复力矩，只是中立稳定。
    en:
      stem: Where must the CG be for static longitudinal stability?
      options:
        - Exactly on the neutral point
        - Ahead of the neutral point
        - Behind the neutral point
      explanation: Extra lift acts at the neutral point and pitches the nose back down only if that is behind the CG. With the two together there is no restoring moment, only neutral stability.
  - id: principles-longitudinal-stability-04
    type: single
    topic: 纵向稳定性
    yearTag: 2026
    stem: 常规布局飞机受扰抬头、迎角增大。舵面不动时，平尾上的附加空气动力（　）。
    options:
      - 向上，使飞机低头
      - 向下，使飞机低头
      - 向上，使飞机抬头
    answer: [0]
    explanation: 平尾的迎角随全机一起增大，附加力向上，把机尾抬起、机头压下。即使平尾原来产生向下的力，其变化量仍是向上的。
    en:
      stem: A conventional aeroplane is disturbed to a higher angle of attack. With the controls fixed, what is the change of force on the tailplane?
      options:
        - Upward, pitching the nose down
        - Downward, pitching the nose down
        - Upward, pitching the nose up
      explanation: The tail's angle rises with the aircraft's, so the change is upward, lifting the tail and lowering the nose. That holds even if the tail was carrying a download.
  - id: principles-longitudinal-stability-05
    type: multi
    topic: 纵向稳定性
    yearTag: 2026
    stem: 其他条件不变时，哪些改动能增强常规布局飞机的纵向静稳定性？
    options:
      - 将重心前移
      - 增大垂直尾翼的面积
      - 增大平尾面积
      - 加长平尾的力臂
    answer: [0, 2, 3]
    explanation: 加大平尾或其力臂使焦点后移，重心前移也会拉大两者的距离。垂尾产生的是侧向力，影响方向稳定性。
    en:
      stem: With everything else unchanged, which changes increase a conventional aeroplane's static longitudinal stability?
      options:
        - A more forward CG
        - A larger vertical fin
        - A larger tailplane
        - A longer tail arm
      explanation: A larger tailplane or longer arm moves the neutral point aft, and a forward CG also widens the gap. The fin makes side force and affects directional stability.
  - id: principles-longitudinal-stability-06
    type: judge
    topic: 纵向稳定性
    yearTag: 2026
    stem: 飞机的纵向静稳定性越强，同样的升降舵偏角引起的迎角变化就越大。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 恢复力矩既抵抗扰动，也抵抗操纵。稳定性越强，同样舵量能改变的迎角越小，因此稳定性与操纵性要兼顾。
    en:
      stem: The greater an aircraft's static longitudinal stability, the more a given elevator deflection changes its angle of attack.
      options:
        - 'True'
        - 'False'
      explanation: The restoring moment resists control inputs as well as gusts. More stability means less change for the same deflection, so stability must be traded against control.
  - id: principles-longitudinal-stability-07
    type: single
    topic: 纵向稳定性
    yearTag: 2026
    stem: 松杆后，飞机缓慢地交替“爬升减速、下降增速”，迎角却几乎不变。这种运动是（　）。
    options:
      - 短周期振荡
      - 荷兰滚
      - 长周期振荡
    answer: [2]
    explanation: 长周期振荡是动能与势能的缓慢交换，主要变化的是速度和高度。短周期振荡很快，主要变化的是迎角，速度几乎不变。
    en:
      stem: With the stick released, an aircraft slowly alternates between climbing while slowing and descending while speeding up, at almost constant angle of attack. What is this?
      options:
        - The short-period oscillation
        - Dutch roll
        - The phugoid oscillation
      explanation: The phugoid slowly trades speed for height and back. The short-period mode is quick and changes angle of attack at nearly constant speed.
  - id: principles-longitudinal-stability-08
    type: single
    topic: 焦点
    yearTag: 2026
    stem: 机翼的焦点是（　）的作用点。
    options:
      - 机翼自身重力
      - 迎角改变所引起的升力增量
      - 上表面最大吸力
    answer: [1]
    explanation: 升力增量作用在焦点上，所以对焦点的力矩系数不随迎角改变。最大吸力的位置随迎角移动，机翼自重则作用于机翼的重心。
    en:
      stem: What acts at a wing's aerodynamic centre?
      options:
        - The wing's own weight
        - The change in lift caused by a change in angle of attack
        - The peak suction on the upper surface
      explanation: Changes in lift act there, so the moment coefficient about it does not vary with angle. The suction peak moves with angle, and the wing's weight acts at its own CG.
  - id: principles-longitudinal-stability-09
    type: judge
    topic: 焦点
    yearTag: 2026
    stem: 在失速前的正常迎角范围内，低速翼型的焦点基本固定在距前缘约四分之一弦长处。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 理论和试验都表明，低速翼型的焦点约在25%弦长处。随迎角明显移动的是有弯度翼型的压力中心，两者不要混淆。
    en:
      stem: At normal angles below the stall, a low-speed aerofoil's aerodynamic centre stays about a quarter of the chord behind the leading edge.
      options:
        - 'True'
        - 'False'
      explanation: Theory and tests both put it near 25% of the chord. It is a cambered section's centre of pressure that moves with angle.
  - id: principles-longitudinal-stability-10
    type: single
    topic: 焦点
    yearTag: 2026
    stem: 全机焦点在机头后520毫米，重心在机头后490毫米，平均气动弦长200毫米。静稳定裕度为（　）。
    options:
      - 5.8%
      - 15%
      - 30%
    answer: [1]
    explanation: 静稳定裕度＝(520－490)÷200＝15%。分母应是平均气动弦长，误用焦点到机头的距离会得到5.8%。
    en:
      stem: The neutral point is 520 mm behind the nose, the CG 490 mm, and the mean aerodynamic chord is 200 mm. What is the static margin?
      options:
        - 5.8%
        - 15%
        - 30%
      explanation: Static margin = (520 − 490) ÷ 200 = 15%. Dividing by the distance from the nose instead of by the chord gives 5.8%.
  - id: principles-longitudinal-stability-11
    type: single
    topic: 力矩平衡与阻尼
    yearTag: 2026
    stem: 俯仰阻尼力矩的方向总是与（　）相反。
    options:
      - 机体俯仰转动的方向
      - 迎角偏离的方向
      - 升降舵偏转的方向
    answer: [0]
    explanation: 阻尼力矩由转动产生并阻碍转动，角速度为零时它也消失。与迎角偏离方向相反的是恢复力矩。
    en:
      stem: What does the pitch damping moment always oppose?
      options:
        - The direction in which the aircraft is pitching
        - The displacement in angle of attack
        - The deflection of the elevator
      explanation: Damping arises from rotation, resists it and vanishes when rotation stops. It is the restoring moment that opposes the displacement.
  - id: principles-longitudinal-stability-12
    type: single
    topic: 力矩平衡与阻尼
    yearTag: 2026
    stem: 机翼的80牛升力作用在重心后0.03米处，平尾的力臂为0.8米。不计其他力矩，平尾需产生（　）。
    options:
      - 2.4牛向下的力
      - 3牛向上的力
      - 3牛向下的力
    answer: [2]
    explanation: 机翼产生80×0.03＝2.4牛·米的低头力矩，平尾须以2.4÷0.8＝3牛向下的力来平衡。向上的力会使低头加剧。
    en:
      stem: A wing's 80 N of lift acts 0.03 m behind the CG, and the tail arm is 0.8 m. Ignoring other moments, what force must the tailplane make?
      options:
        - 2.4 N downward
        - 3 N upward
        - 3 N downward
      explanation: The wing makes 80 × 0.03 = 2.4 N·m nose-down, so the tail needs 2.4 ÷ 0.8 = 3 N downward. An upward force would add to the nose-down moment.
  - id: principles-longitudinal-stability-13
    type: single
    topic: 力矩平衡与阻尼
    yearTag: 2026
    stem: 飞机在未失速时滚转，机翼会产生滚转阻尼，原因是（　）。
    options:
      - 下沉一侧的迎角增大，升力增大
      - 下沉一侧的迎角减小，升力减小
      - 上扬一侧的迎角增大，升力增大
    answer: [0]
    explanation: 下沉的机翼受到来自下方的附加气流，迎角和升力增大，上扬一侧则相反，从而阻碍滚转。若下沉一侧升力反而减小，滚转就会自行加剧。
    en:
      stem: Why does an unstalled wing damp a roll?
      options:
        - The down-going wing gains angle of attack and lift
        - The down-going wing loses angle of attack and lift
        - The up-going wing gains angle of attack and lift
      explanation: The descending wing meets air from below and gains lift while the rising wing loses it, which resists the roll. If the descending wing lost lift, the roll would feed itself.
