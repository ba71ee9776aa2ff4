id: helicopter-flight-test
chapter: aircraft
order: 50
aircraft: [helicopter]
title:
  zh: 直升机实践飞行考试
  en: The helicopter flight test
summary:
  zh: 悬停、慢速偏转一周和水平8字，水平±2米、垂直±1米。
  en: Hover, a slow full yaw and a figure-8, within ±2 m horizontally and ±1 m vertically.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件2
  en: Licence Exam Measures, annex 2
figureId: helicopter-figure-eight
body:
  zh: |
    科目顺序：起飞、悬停、 **慢速水平偏转360°** 、 **水平8字** 、定点降落。

    | 等级 | 飞行模式 | 8字要求 |
    |---|---|---|
    | 视距内 | 导航辅助 | 无停顿 |
    | 超视距 | 姿态 | 另须无明显变速 |
    | 教员 | 手动 | 后退飞行，基本匀速 |

    - 位移：水平±2米，垂直±1米。
    - 偏转一周用时5～30秒，不得停顿。
    - 8字由两个直径12米的圆组成；航向与切线的偏差不超过30°，教员不超过25°。
    - 风速分0～4、4～8、8米/秒以上三档，每升一档容差放宽15%。
    - 有三次机会，但危险动作、损坏航空器等违反总体要求的情形除外。

    易错点：12米是直径，不是半径；直升机教员用手动模式。
  en: |
    The order is take-off, hover, **slow 360° yaw**, **horizontal figure-8** and spot landing.

    | Level | Mode | Figure-8 |
    |---|---|---|
    | Visual | Position-assisted | No pauses |
    | BVLOS | Attitude | Also no obvious speed change |
    | Instructor | Manual | Backwards, near-constant speed |

    - Drift: ±2 m horizontally, ±1 m vertically.
    - The yaw takes 5–30 s with no pause.
    - The 8 is two circles of 12 m diameter. Heading stays within 30° of the tangent, or 25° for instructors.
    - Wind bands are 0–4, 4–8 and over 8 m/s; each step up widens tolerances by 15%.
    - There are three attempts, unless a general requirement is broken, as by a dangerous action or damage.

    The trap: 12 m is the diameter, not the radius, and helicopter instructors fly in manual mode.
numbers:
  - label:
      zh: 直升机考试位移容差
      en: 'Helicopter test: drift allowed'
    value:
      zh: 水平±2米，垂直±1米
      en: ±2 m horizontal, ±1 m vertical
  - label:
      zh: 直升机360°偏转用时
      en: 'Helicopter test: 360° yaw'
    value:
      zh: 5～30秒
      en: 5–30 s
  - label:
      zh: 直升机水平8字圆直径
      en: 'Helicopter test: circle diameter'
    value:
      zh: 12米
      en: 12 m
  - label:
      zh: 直升机8字航向偏差
      en: 'Helicopter test: heading error in the 8'
    value:
      zh: ≤30°（教员≤25°）
      en: ≤ 30° (instructor ≤ 25°)
questions:
  - id: helicopter-flight-test-01
    type: single
    topic: 直升机实践考试
    yearTag: 2026
    stem: 报考直升机超视距等级的考生，完成悬停和水平8字时，飞控应处于（　）。
    options:
      - 手动模式
      - 姿态模式
      - 导航辅助模式
    answer: [1]
    explanation: 超视距等级使用姿态模式，位置漂移要由考生自己修正。导航辅助模式用于视距内等级，手动模式用于教员等级。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件2
    en:
      stem: In which mode does a helicopter BVLOS candidate fly the hover and figure-8?
      options:
        - Manual mode
        - Attitude mode
        - Position-assisted mode
      explanation: BVLOS candidates fly in attitude mode and correct drift themselves. Position-assisted mode is for the visual level and manual mode for instructors.
      source: Licence Exam Measures, annex 2
  - id: helicopter-flight-test-02
    type: multi
    topic: 直升机实践考试
    yearTag: 2026
    stem: 与超视距等级相比，直升机教员等级的飞行考试有哪些不同？
    options:
      - 使用手动模式
      - 水平8字要后退飞行
      - 8字的航向容差更小
      - 8字的圆直径减半
    answer: [0, 1, 2]
    explanation: 教员用手动模式后退飞8字，航向偏差从30°收紧到25°。两个圆的直径不变，各等级都是12米。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件2
    en:
      stem: How does the helicopter instructor flight test differ from the BVLOS one?
      options:
        - It is flown in manual mode
        - The figure-8 is flown backwards
        - The heading tolerance in the 8 is tighter
        - The circles of the 8 have half the diameter
      explanation: Instructors fly the 8 backwards in manual mode, with the heading limit cut from 30° to 25°. The circles stay 12 m across at every level.
      source: Licence Exam Measures, annex 2
  - id: helicopter-flight-test-03
    type: single
    topic: 直升机实践考试
    yearTag: 2026
    stem: 风速2米/秒时进行直升机悬停考试，下列哪组最大偏差在容差之内？
    options:
      - 水平1.6米，垂直0.8米
      - 水平0.8米，垂直1.6米
      - 水平2.5米，垂直0.5米
    answer: [0]
    explanation: 容差是水平±2米、垂直±1米，两项必须同时满足。垂直方向的要求更严，偏1.6米已经超差。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件2
    en:
      stem: In a helicopter hover test in a 2 m/s wind, which pair of greatest errors is within tolerance?
      options:
        - 1.6 m horizontal, 0.8 m vertical
        - 0.8 m horizontal, 1.6 m vertical
        - 2.5 m horizontal, 0.5 m vertical
      explanation: The limits are ±2 m horizontally and ±1 m vertically, and both must be met. The vertical one is tighter, so 1.6 m there is out.
      source: Licence Exam Measures, annex 2
  - id: helicopter-flight-test-04
    type: single
    topic: 直升机实践考试
    yearTag: 2026
    stem: 直升机考试的慢速水平偏转360°科目，位置和高度均未超差。哪种完成情况符合要求？
    options:
      - 连续转完，用时22秒
      - 连续转完，用时3秒
      - 每90°停顿一次，用时20秒
    answer: [0]
    explanation: 该科目要求在5～30秒内完成，并且中途不停顿。分段停顿虽然总时间合适，仍不符合要求；3秒则过快。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件2
    en:
      stem: In the helicopter test's slow 360° yaw, position and height stay within limits. Which performance meets the standard?
      options:
        - One continuous turn in 22 s
        - One continuous turn in 3 s
        - A pause every 90°, 20 s in all
      explanation: The turn must take 5–30 s with no pauses. Stopping at each quarter fails even in a good total time, and 3 s is too quick.
      source: Licence Exam Measures, annex 2
  - id: helicopter-flight-test-05
    type: single
    topic: 直升机实践考试
    yearTag: 2026
    stem: 直升机沿考试规定的水平8字标准航迹飞完一遍，路程约为（　）。
    options:
      - 151米
      - 38米
      - 75米
    answer: [2]
    explanation: 8字由两个直径12米的圆组成，路程为2×π×12≈75米。38米只算了一个圆；把12米当成半径会得到151米。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件2
    en:
      stem: About how far does a helicopter travel in one lap of the test's standard figure-8?
      options:
        - 151 m
        - 38 m
        - 75 m
      explanation: 'The 8 is two circles of 12 m diameter: 2 × π × 12 ≈ 75 m. 38 m is one circle, and taking 12 m as the radius gives 151 m.'
      source: Licence Exam Measures, annex 2
  - id: helicopter-flight-test-06
    type: single
    topic: 直升机实践考试
    yearTag: 2027
    figureId: helicopter-eight-headings
    stem: 图示为视距内等级考生飞水平8字时直升机的三个位置，蓝色箭头表示机头指向。哪一处的航向不符合要求？
    options:
      - 位置②
      - 位置③
      - 位置①
    answer: [1]
    explanation: 航向与航迹切线的偏差不得超过30°。③处的切线沿图的竖直方向，机头却偏了约60°；①处与切线一致，②处只偏约10°，仍在容差之内。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件2
    en:
      stem: The figure shows a visual-level candidate's helicopter at three points of the figure-8; blue arrows show where the nose points. Where is the heading out of tolerance?
      options:
        - Position ②
        - Position ③
        - Position ①
      explanation: Heading must be within 30° of the tangent. At ③ the tangent runs up the page but the nose is about 60° off; ① is on the tangent and ② only about 10° off, which is allowed.
      source: Licence Exam Measures, annex 2
  - id: helicopter-flight-test-07
    type: single
    topic: 直升机实践考试
    yearTag: 2026
    stem: 直升机飞行考试时风速为6米/秒，原为±2米的水平位移容差放宽为（　）。
    options:
      - ±2.6米
      - ±3.0米
      - ±2.3米
    answer: [2]
    explanation: 6米/秒属于4～8米/秒这一档，比基准放宽15%：2×1.15＝2.3米。约2.6米是风速超过8米/秒、再放宽一档的结果。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件2
    en:
      stem: The wind is 6 m/s during a helicopter flight test. What does the ±2 m horizontal tolerance become?
      options:
        - ±2.6 m
        - ±3.0 m
        - ±2.3 m
      explanation: '6 m/s is in the 4–8 m/s band, 15% wider than the base: 2 × 1.15 = 2.3 m. About 2.6 m belongs to the next band, above 8 m/s.'
      source: Licence Exam Measures, annex 2
  - id: helicopter-flight-test-08
    type: judge
    topic: 直升机实践考试
    yearTag: 2026
    stem: 直升机飞行考试中，考生第一次尝试就因危险动作损坏了航空器，换机后仍可使用剩余的两次机会。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 三次机会的前提是没有违反总体要求。危险动作和损坏航空器都违反总体要求，与一般的位置超差不同。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件2
    en:
      stem: A candidate who damages the helicopter through a dangerous action on the first attempt may change aircraft and use the other two attempts.
      options:
        - 'True'
        - 'False'
      explanation: The three attempts depend on keeping the general requirements. A dangerous action or damage breaks them, unlike an ordinary drift out of tolerance.
      source: Licence Exam Measures, annex 2
  - id: helicopter-flight-test-09
    type: single
    topic: 直升机实践考试
    yearTag: 2026
    stem: 直升机飞行考试中，起飞并悬停之后的科目依次是（　）。
    options:
      - 慢速水平偏转、起落航线、定点降落
      - 水平8字、慢速水平偏转、自转着陆
      - 慢速水平偏转、水平8字、定点降落
    answer: [2]
    explanation: 直升机依次考慢速水平偏转360°、水平8字和定点降落。自转是必须掌握的应急知识，但不在这套科目之中；起落航线属于固定翼类科目。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件2
    en:
      stem: In the helicopter flight test, what follows take-off and the hover?
      options:
        - Slow yaw, circuit, spot landing
        - Figure-8, slow yaw, autorotation
        - Slow yaw, figure-8, spot landing
      explanation: The slow 360° yaw comes next, then the figure-8 and a spot landing. Autorotation must be understood but is not in this sequence, and the circuit belongs to winged aircraft.
      source: Licence Exam Measures, annex 2
  - id: helicopter-flight-test-10
    type: single
    topic: 直升机实践考试
    yearTag: 2026
    stem: 直升机在姿态模式下练习原地偏转360°，风持续从北面吹来。为了不漂移，抗风所需的桨盘倾斜应（　）。
    options:
      - 始终朝北，打杆方向随航向改变
      - 始终朝机头，打杆方向保持不变
      - 始终朝南，打杆方向随航向改变
    answer: [0]
    explanation: 风相对地面的方向不变，桨盘就要一直倾向来风的北方。摇杆以机体为基准，机头转动时打杆方向必须跟着变，固定压杆会漂出范围。
    en:
      stem: A helicopter practises the 360° yaw in attitude mode in a steady north wind. How must the disc be tilted against the wind to avoid drifting?
      options:
        - Always to the north, so the stick direction changes
        - Always to the nose, so the stick direction is constant
        - Always to the south, so the stick direction changes
      explanation: The wind is fixed over the ground, so the disc must keep leaning north into it. The stick works in the aircraft's axes and has to move round as the nose turns; a fixed input drifts away.
  - id: helicopter-flight-test-11
    type: single
    topic: 直升机实践考试
    yearTag: 2026
    stem: 直升机练习水平8字，前进速度增大了，而航迹的转弯角速度保持不变，飞出的圆将（　）。
    options:
      - 变小，切入标准航迹的内侧
      - 不变，只是用时有所缩短
      - 变大，偏向标准航迹的外侧
    answer: [2]
    explanation: 转弯半径＝速度÷角速度，速度增大而角速度不变，半径就增大。要保持原来的圆，速度和转弯快慢必须按比例配合。
    en:
      stem: In figure-8 practice a helicopter speeds up while its rate of turn stays the same. What happens to the circle?
      options:
        - It shrinks, cutting inside the track
        - It is the same but takes less time
        - It grows, going outside the track
      explanation: Radius = speed ÷ rate of turn, so more speed at the same rate widens it. To keep the circle, speed and turn rate must change in proportion.
  - id: helicopter-flight-test-12
    type: judge
    topic: 直升机实践考试
    yearTag: 2026
    stem: 直升机前飞水平8字，经过两圆的切点进入另一个圆时，偏航方向和侧倾方向都要反过来。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 两个圆的转向相反，机头转动的方向和向心力的方向都随之改变。只换尾舵而不换侧倾，机头转了，航迹却跟不上。
    en:
      stem: As a helicopter flying a forward figure-8 passes from one circle into the other, both its yaw and its bank into the turn must reverse.
      options:
        - 'True'
        - 'False'
      explanation: The circles turn opposite ways, so both the nose's rotation and the centripetal force change sides. Reversing only the yaw turns the nose while the track fails to follow.
  - id: helicopter-flight-test-13
    type: single
    topic: 直升机实践考试
    yearTag: 2026
    stem: 变距直升机定点降落，两侧滑橇已经接地。接下来正确的做法是（　）。
    options:
      - 向后拉满周期杆，用桨盘后倾帮助减速
      - 放低总距，关闭动力，等旋翼停转再靠近
      - 保持悬停总距，关闭动力，立即上前扶稳
    answer: [1]
    explanation: 放低总距使重量落到滑橇上，断动力后旋翼仍有很大的动能，必须等它停转。在地面大幅后拉周期杆，可能使桨叶打到尾梁。
    en:
      stem: A collective-pitch helicopter has both skids down after a spot landing. What comes next?
      options:
        - Hold full aft cyclic so that the tilted disc slows down
        - Lower collective, cut power and wait for the rotor to stop
        - Keep hover collective, cut power and go to steady it at once
      explanation: Lowering collective puts the weight on the skids, and the unpowered rotor stays dangerous until it stops. Large aft cyclic on the ground can make a blade strike the tail boom.
