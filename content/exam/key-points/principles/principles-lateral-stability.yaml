id: principles-lateral-stability
chapter: principles
order: 120
title:
  zh: 侧滑、方向与横侧稳定性
  en: Sideslip, directional and lateral stability
summary:
  zh: 垂尾使机头对准气流，上反角借助侧滑改平坡度。
  en: The fin points the nose into the airflow; dihedral uses sideslip to level the wings.
figureId: principles-sideslip
body:
  zh: |
    **侧滑角**是相对气流与飞机对称面的夹角。气流从右前方来叫**右侧滑**（如图）。侧滑使阻力增大。

    - **方向稳定性**：主要靠重心之后的**垂尾**，像风标一样把机头转向来流，消除侧滑。腹鳍也有帮助。
    - **横侧稳定性**：飞机倾斜后向低翼一侧侧滑，**上反角**使低翼迎角增大而抬起。后掠翼、上单翼也有同样效果。

    两者必须匹配：

    | 失配 | 结果 |
    |---|---|
    | 横侧过强、方向过弱 | **飘摆**（荷兰滚）：边滚转边偏航地振荡 |
    | 方向过强、横侧过弱 | **螺旋不稳定**：坡度渐增，盘旋下降 |

    **易错点**：方向稳定性消除的是侧滑，不能保持罗盘航向；螺旋不稳定时机翼并未失速。
  en: |
    The **sideslip angle** lies between the relative airflow and the plane of symmetry. Air from ahead and to the right is a **right sideslip**, as in the figure. Sideslip adds drag.

    - **Directional stability** comes mainly from the **fin** behind the CG, which weathercocks the nose into the flow. A ventral fin helps.
    - **Lateral stability**: a banked aircraft slips towards its low wing, and **dihedral** gives that wing more angle of attack. Sweepback and a high wing act likewise.

    The two must be matched:

    | Mismatch | Result |
    |---|---|
    | Strong lateral, weak directional | **Dutch roll**: a rolling, yawing oscillation |
    | Strong directional, weak lateral | **Spiral instability**: a slowly tightening, descending turn |

    **The trap**: directional stability removes sideslip but does not hold a compass heading. In spiral instability the wing is not stalled.
questions:
  - id: principles-lateral-stability-01
    type: single
    topic: 侧滑
    yearTag: 2026
    stem: 侧滑角是相对气流与（　）之间的夹角。
    options:
      - 机翼弦平面
      - 飞机的对称面
      - 当地水平面
    answer: [1]
    explanation: 气流不平行于对称面，而是从左前或右前方吹来，就是侧滑。气流相对翼弦在上下方向的夹角是迎角。
    en:
      stem: The sideslip angle lies between the relative airflow and what?
      options:
        - The plane of the wing chord
        - The aircraft's plane of symmetry
        - The local horizontal plane
      explanation: Sideslip exists when the air arrives from left or right of the plane of symmetry. Its angle above or below the chord is angle of attack.
  - id: principles-lateral-stability-02
    type: single
    topic: 侧滑
    yearTag: 2026
    stem: 飞机向左转弯时坡度偏大而左舵量不足，最可能出现（　）。
    options:
      - 内侧滑，气流来自右前方
      - 外侧滑，气流来自右前方
      - 内侧滑，气流来自左前方
    answer: [2]
    explanation: 机头转得不够快，飞机向低翼所在的转弯内侧滑动，气流来自左前方。外侧滑由舵量过大或坡度不足引起。
    en:
      stem: An aircraft turns left with too much bank and too little left rudder. What is the likely result?
      options:
        - A slip, with air from ahead and to the right
        - A skid, with air from ahead and to the right
        - A slip, with air from ahead and to the left
      explanation: The nose lags the turn and the aircraft slides towards its low, inner wing, meeting air from the left. A skid comes from too much rudder or too little bank.
  - id: principles-lateral-stability-03
    type: single
    topic: 侧滑
    yearTag: 2026
    stem: 无动力下滑中保持空速不变，有意使飞机侧滑，其效果是（　）。
    options:
      - 升力增大，下滑角变缓
      - 机头偏转，下滑角不变
      - 阻力增大，下滑角变陡
    answer: [2]
    explanation: 机身侧面迎风使阻力明显增大，升阻比降低，可用来消除多余高度。侧滑不只是机头指向改变，还会损失能量。
    en:
      stem: A gliding aircraft is deliberately sideslipped at the same airspeed. What is the effect?
      options:
        - More lift and a shallower glide
        - A yawed nose and the same glide
        - More drag and a steeper glide
      explanation: The side of the fuselage meets the air, raising drag and lowering L/D, which sheds excess height. A sideslip costs energy; it is not just a change of heading.
  - id: principles-lateral-stability-04
    type: judge
    topic: 侧滑
    yearTag: 2026
    stem: 飞机在稳定侧风中用偏流修正法协调平飞，机头方向与地面航迹不一致，说明它正在侧滑。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 侧滑是相对空气而言的。飞机随气团一起平移，气流仍从正前方吹来；机头与地面航迹的夹角是偏流角。
    en:
      stem: An aircraft crabbing in balanced level flight through a steady crosswind is sideslipping, because its heading differs from its track.
      options:
        - 'True'
        - 'False'
      explanation: Sideslip is relative to the air. The aircraft drifts with the air mass and still meets it head-on; the angle between heading and track is drift.
  - id: principles-lateral-stability-05
    type: single
    topic: 方向稳定性
    yearTag: 2027
    figureId: principles-sideslip
    stem: 俯视图中，飞机遇到图示的相对气流，方向舵保持中立。垂尾的作用是（　）。
    options:
      - 受到向左的力，使机头右偏
      - 受到向右的力，使机头左偏
      - 受到向左的力，使机头左偏
    answer: [0]
    explanation: 气流来自右前方，把垂尾推向左侧。垂尾在重心之后，机尾向左则机头向右，转向来流，而不是被“吹向”左侧。
    en:
      stem: The aircraft, seen from above, meets the airflow shown with its rudder neutral. What does the fin do?
      options:
        - It is pushed left and yaws the nose right
        - It is pushed right and yaws the nose left
        - It is pushed left and yaws the nose left
      explanation: Air from the right pushes the fin left. The fin is behind the CG, so the nose swings right, into the flow, instead of being blown left.
  - id: principles-lateral-stability-06
    type: single
    topic: 方向稳定性
    yearTag: 2026
    stem: 在机头加装侧面积很大的吊舱，并把重心调回原位后，方向静稳定性将（　）。
    options:
      - 减弱，因为重心之前的侧面积增大
      - 不变，因为垂尾面积未变
      - 增强，因为全机侧面积增大
    answer: [0]
    explanation: 侧滑时，重心之前的侧面积会把机头推离来流，抵消一部分垂尾的作用。只有增加在重心之后的侧面积才起稳定作用。
    en:
      stem: A pod with a large side area is fitted to the nose and the CG restored to its old position. What happens to directional stability?
      options:
        - It weakens, as there is more side area ahead of the CG
        - It is unchanged, as the fin is the same
        - It improves, as there is more side area overall
      explanation: In a sideslip, area ahead of the CG pushes the nose away from the flow and offsets the fin. Only area added behind the CG is stabilising.
  - id: principles-lateral-stability-07
    type: judge
    topic: 方向稳定性
    yearTag: 2026
    stem: 方向静稳定性使飞机趋于消除侧滑，但不能保证它回到受扰前的航向。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 垂尾只感受气流方向，侧滑消失后恢复力矩也随之消失。保持原航向需要操控员或飞控来修正。
    en:
      stem: Directional stability tends to remove sideslip but does not ensure a return to the original heading.
      options:
        - 'True'
        - 'False'
      explanation: The fin senses only the airflow, and its restoring moment ends with the sideslip. Holding a heading takes a pilot or flight controller.
  - id: principles-lateral-stability-08
    type: single
    topic: 方向稳定性
    yearTag: 2026
    stem: 在后机身下方加装竖直的腹鳍，主要是为了（　）。
    options:
      - 补充纵向稳定性
      - 补充方向稳定性
      - 减小机身的摩擦阻力
    answer: [1]
    explanation: 腹鳍增加重心之后的侧面积，大迎角时也不易被机身遮挡。纵向稳定性要靠水平的翼面，竖直的腹鳍对它帮助很小。
    en:
      stem: What is the main purpose of a vertical ventral fin under the rear fuselage?
      options:
        - To add longitudinal stability
        - To add directional stability
        - To reduce fuselage skin friction
      explanation: It adds side area behind the CG and stays in clean air at high angles of attack. Pitch stability needs horizontal surfaces, to which a vertical fin adds little.
  - id: principles-lateral-stability-09
    type: single
    topic: 横侧稳定性
    yearTag: 2026
    stem: 有上反角的飞机受扰向右倾斜，并产生右侧滑。使它恢复水平的原因是（　）。
    options:
      - 重心移向左翼，把左翼压下
      - 左翼迎角大于右翼，升力较大
      - 右翼迎角大于左翼，升力较大
    answer: [2]
    explanation: 侧向气流吹向右翼的下表面，使其迎角增大、左翼迎角减小，形成向左的恢复力矩。重心在机体上的位置不会因倾斜而改变。
    en:
      stem: An aircraft with dihedral is tipped to the right and slips right. What levels it again?
      options:
        - The CG shifts towards the left wing and presses it down
        - The left wing has the larger angle of attack and more lift
        - The right wing has the larger angle of attack and more lift
      explanation: The sideways flow meets the right wing from below and the left from above, rolling the aircraft left. Banking does not move the CG within the airframe.
  - id: principles-lateral-stability-10
    type: multi
    topic: 横侧稳定性
    yearTag: 2026
    stem: 正常正飞时，哪些设计会增强横侧静稳定性？
    options:
      - 机翼后掠
      - 上单翼布局
      - 机翼下反
      - 加大副翼的最大偏角
    answer: [0, 1]
    explanation: 后掠和上单翼都使侧滑时迎风一侧的机翼升力增大。下反的作用相反；加大副翼偏角改善的是操纵性，不是稳定性。
    en:
      stem: In normal upright flight, which features increase lateral static stability?
      options:
        - Sweepback
        - A high-mounted wing
        - Anhedral
        - More aileron travel
      explanation: Sweepback and a high wing both give the into-wind wing more lift in a slip. Anhedral does the opposite, and aileron travel adds control, not stability.
  - id: principles-lateral-stability-11
    type: single
    topic: 横侧稳定性
    yearTag: 2026
    stem: 没有副翼、只靠方向舵建立坡度的飞机，通常需要（　）。
    options:
      - 较大的水平尾翼面积
      - 较大的机翼下反角
      - 较大的机翼上反角
    answer: [2]
    explanation: 蹬舵产生侧滑，上反角把侧滑转化为与蹬舵同向的滚转。下反角会产生反向滚转，妨碍转弯。
    en:
      stem: What does an aircraft usually need if it has no ailerons and banks by rudder alone?
      options:
        - Generous tailplane area
        - Generous wing anhedral
        - Generous wing dihedral
      explanation: Rudder creates sideslip, and dihedral turns that into roll in the same direction. Anhedral would roll it the other way.
  - id: principles-lateral-stability-12
    type: single
    topic: 飘摆与螺旋不稳定
    yearTag: 2026
    stem: 飞机受扰后一边左右滚转、一边左右偏航，反复振荡。其稳定性最可能是（　）。
    options:
      - 横侧过强而方向过弱
      - 方向过强而横侧过弱
      - 纵向过强而横侧过弱
    answer: [0]
    explanation: 这是飘摆：坡度恢复过头，而侧滑消除得太慢，两者交替出现。方向过强、横侧过弱造成的是不振荡的盘旋下降。
    en:
      stem: After a disturbance an aircraft repeatedly rolls and yaws from side to side. What is its stability most likely to be?
      options:
        - Too strong laterally and too weak directionally
        - Too strong directionally and too weak laterally
        - Too strong longitudinally and too weak laterally
      explanation: 'This is Dutch roll: the bank over-corrects while the sideslip is removed too slowly. Strong directional and weak lateral stability gives a steady spiral instead.'
  - id: principles-lateral-stability-13
    type: single
    topic: 飘摆与螺旋不稳定
    yearTag: 2026
    stem: 具有螺旋不稳定性的飞机出现小坡度后，若无人修正，将会（　）。
    options:
      - 左右摇摆几次后改平
      - 坡度慢慢增大，转弯渐急并下降
      - 立即失速并快速自转
    answer: [1]
    explanation: 垂尾使机头不断转向低翼一侧，外翼速度更快、升力更大，坡度逐渐加深。这个过程较慢，机翼并未失速，不同于尾旋。
    en:
      stem: A spirally unstable aircraft picks up a small bank that nobody corrects. What follows?
      options:
        - It rocks a few times and levels out
        - The bank slowly grows into a tightening, descending turn
        - It stalls at once and autorotates
      explanation: The fin keeps yawing it towards the low wing, and the faster outer wing steepens the bank. This is gradual and unstalled, unlike a spin.
