id: fixed-wing-flight-test
chapter: aircraft
order: 50
aircraft: [fixed-wing]
title:
  zh: 飞机类别的实践飞行考试
  en: The aeroplane flight test
summary:
  zh: 视距内用导航辅助模式，超视距用姿态模式，教员用手动模式，容差逐级收紧。
  en: Visual uses position-assisted mode, BVLOS attitude mode and instructors manual, with ever tighter tolerances.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
  en: Licence Exam Measures, annex 1
body:
  zh: |
    | 等级 | 模式 | 三边高度变化 |
    |---|---|---|
    | 视距内 | 导航辅助 | ≤50米 |
    | 超视距 | 姿态 | ≤30米 |
    | 教员 | 手动 | ±10米 |

    **视距内、超视距**：轮式、弹射或手抛起飞；五边与跑道夹角≤20°；三边模拟发动机失效后，以不高于5米通场；接地区20×10米。超视距加考水平8字：高度±20米，两圆直径差在20米以内。

    **教员**：轮式起飞；五边夹角≤10°；8字为两个50米的圆，高度和航迹各±10米；模拟失效后触地复飞；接地区10×10米，不得拉飘或弹跳。

    起落航线限高：小型120米，中型150米；保持在水平90°、垂直70°的视野内。

    **易错点**：虽有三次机会，但危险动作或损坏航空器违反的是通用要求，不能再试。
  en: |
    | Level | Mode | Downwind height change |
    |---|---|---|
    | Visual | Position-assisted | ≤ 50 m |
    | BVLOS | Attitude | ≤ 30 m |
    | Instructor | Manual | ±10 m |

    **Visual and BVLOS**: wheeled, catapult or hand launch; final within 20° of the runway; a simulated engine failure on downwind ending in a pass at 5 m or lower; a 20 × 10 m touchdown zone. BVLOS adds a figure-8 within ±20 m of height, with diameters within 20 m of each other.

    **Instructor**: wheeled take-off; final within 10°; a figure-8 of 50 m circles within ±10 m of height and track; a touch-and-go after the simulated failure; a 10 × 10 m zone with no balloon or bounce.

    The circuit ceiling is 120 m for small and 150 m for medium aircraft, within a view 90° wide and 70° high.

    **The trap**: there are three attempts, but a dangerous action or a damaged aircraft breaks a general requirement and ends them.
numbers:
  - label:
      zh: 三边高度变化（视距内／超视距／教员）
      en: Downwind height change (visual / BVLOS / instructor)
    value:
      zh: ≤50米／≤30米／±10米
      en: ≤ 50 m / ≤ 30 m / ±10 m
  - label:
      zh: 模拟发动机失效的通场高度
      en: Low pass after simulated engine failure
    value:
      zh: 不高于5米
      en: 5 m or lower
  - label:
      zh: 接地区（视距内、超视距／教员）
      en: Touchdown zone (visual and BVLOS / instructor)
    value:
      zh: 20×10米／10×10米
      en: 20 × 10 m / 10 × 10 m
  - label:
      zh: 起落航线限高（小型／中型）
      en: Circuit ceiling (small / medium)
    value:
      zh: 120米／150米
      en: 120 m / 150 m
questions:
  - id: fixed-wing-flight-test-01
    type: single
    topic: 固定翼实践考试
    yearTag: 2026
    stem: 飞机类别超视距等级的飞行考试，规定使用哪种控制模式？
    options:
      - 手动模式
      - 姿态模式
      - 导航辅助模式
    answer: [1]
    explanation: 超视距等级用姿态模式，考查没有定位辅助时的操控能力。导航辅助模式用于视距内，手动模式用于教员等级。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
    en:
      stem: Which control mode is specified for the aeroplane BVLOS flight test?
      options:
        - Manual mode
        - Attitude mode
        - Position-assisted mode
      explanation: BVLOS is flown in attitude mode, to test control without positioning. Position-assisted mode is for the visual level and manual for instructors.
      source: Licence Exam Measures, annex 1
  - id: fixed-wing-flight-test-02
    type: multi
    topic: 固定翼实践考试
    yearTag: 2026
    stem: 飞机类别视距内飞行考试允许采用哪些起飞方式？
    options:
      - 用升力旋翼垂直起飞
      - 弹射起飞
      - 轮式滑跑起飞
      - 手抛起飞
    answer: [1, 2, 3]
    explanation: 视距内和超视距考试可用轮式、弹射或手抛起飞，教员等级则须轮式起飞。旋翼垂直起飞再转换属于动力升空器的考试。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
    en:
      stem: Which take-off methods does the visual-level aeroplane test allow?
      options:
        - A vertical take-off on lift rotors
        - A catapult launch
        - A wheeled take-off
        - A hand launch
      explanation: Visual and BVLOS candidates may use wheels, a catapult or a hand launch; instructors must use wheels. Vertical take-off and transition belong to the powered-lift test.
      source: Licence Exam Measures, annex 1
  - id: fixed-wing-flight-test-03
    type: single
    topic: 固定翼实践考试
    yearTag: 2026
    stem: 飞机类别视距内考试中，起落航线第五边与跑道方向的夹角最大允许为（　）。
    options:
      - 30°
      - 20°
      - 10°
    answer: [1]
    explanation: 视距内和超视距等级的限值都是20°。10°是教员等级的要求，30°是多旋翼8字飞行的航向容差。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
    en:
      stem: In the visual-level aeroplane test, what is the largest angle allowed between the final leg and the runway?
      options:
        - 30°
        - 20°
        - 10°
      explanation: The limit is 20° at the visual and BVLOS levels. Instructors are held to 10°, and 30° is the multirotor figure-8 heading tolerance.
      source: Licence Exam Measures, annex 1
  - id: fixed-wing-flight-test-04
    type: single
    topic: 固定翼实践考试
    yearTag: 2027
    isScenario: true
    stem: 固定翼学员练习起落航线，第三边高度从105米降到65米。仅就这一项而言，他（　）。
    options:
      - 达到视距内标准，未达到超视距标准
      - 同时达到视距内和超视距标准
      - 视距内和超视距标准都未达到
    answer: [0]
    explanation: 高度变化为105－65＝40米。视距内允许不超过50米，超视距只允许不超过30米，两个等级的限值并不相同。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
    en:
      stem: Practising the aeroplane circuit, a student drops from 105 m to 65 m on downwind. On this item alone, which standard is met?
      options:
        - The visual standard but not the BVLOS one
        - Both the visual and the BVLOS standards
        - Neither the visual nor the BVLOS standard
      explanation: The change is 105 − 65 = 40 m. The visual level allows up to 50 m but BVLOS only 30 m; the two limits differ.
      source: Licence Exam Measures, annex 1
  - id: fixed-wing-flight-test-05
    type: judge
    topic: 固定翼实践考试
    yearTag: 2026
    stem: 飞机类别的视距内飞行考试包含水平8字科目。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 飞机类别从超视距等级起才考水平8字。视距内就考8字的是多旋翼和直升机等，不能照搬。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
    en:
      stem: The visual-level aeroplane flight test includes a horizontal figure-8.
      options:
        - 'True'
        - 'False'
      explanation: For aeroplanes the figure-8 starts at the BVLOS level. Multirotor and helicopter candidates do fly one at the visual level, which causes the confusion.
      source: Licence Exam Measures, annex 1
  - id: fixed-wing-flight-test-06
    type: single
    topic: 固定翼实践考试
    yearTag: 2026
    stem: 飞机类别超视距考试的水平8字中，下列哪次飞行的高度和圆径都合格？
    options:
      - 最大高度偏差25米，两圆直径90米和90米
      - 最大高度偏差8米，两圆直径70米和100米
      - 最大高度偏差15米，两圆直径80米和95米
    answer: [2]
    explanation: 要求高度偏差在±20米以内，且两圆直径之差在20米以内，偏差15米、直径差15米两项都满足。直径差30米或高度偏差25米各有一项超限。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
    en:
      stem: Which figure-8 meets both the height and diameter tolerances of the aeroplane BVLOS test?
      options:
        - Height error up to 25 m; diameters 90 m and 90 m
        - Height error up to 8 m; diameters 70 m and 100 m
        - Height error up to 15 m; diameters 80 m and 95 m
      explanation: Height must stay within ±20 m and the diameters within 20 m of each other, and 15 m on each passes. A 30 m difference or a 25 m height error fails one of the two.
      source: Licence Exam Measures, annex 1
  - id: fixed-wing-flight-test-07
    type: single
    topic: 固定翼实践考试
    yearTag: 2026
    stem: 飞机类别考试的“模拟发动机失效”科目，在起落航线的哪一段开始？
    options:
      - 第三边
      - 第一边
      - 第五边
    answer: [0]
    explanation: 模拟失效在第三边开始，考生要利用剩余高度完成转弯并对准跑道。到第五边时已经对准跑道，不是规定的开始位置。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
    en:
      stem: On which leg of the circuit does the aeroplane test's simulated engine failure begin?
      options:
        - Downwind
        - Upwind
        - Final approach
      explanation: It begins on downwind, so the candidate must use the remaining height to turn and line up. On final the aircraft is already aligned, and that is not the set starting point.
      source: Licence Exam Measures, annex 1
  - id: fixed-wing-flight-test-08
    type: single
    topic: 固定翼实践考试
    yearTag: 2026
    stem: 飞机类别视距内和超视距考生在模拟发动机失效后，应完成（　）。
    options:
      - 高度不超过15米的低空通场
      - 机轮触地后的连续起飞
      - 高度不超过5米的低空通场
    answer: [2]
    explanation: 这两个等级要求下滑到5米或更低通场，证明飞机能够回到跑道。触地复飞是教员等级的要求。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
    en:
      stem: What must visual and BVLOS aeroplane candidates fly after the simulated engine failure?
      options:
        - A low pass at no more than 15 m
        - A touch-and-go on the runway
        - A low pass at no more than 5 m
      explanation: These levels glide to a pass at 5 m or lower, showing that the runway could be reached. The touch-and-go is for instructors.
      source: Licence Exam Measures, annex 1
  - id: fixed-wing-flight-test-09
    type: single
    topic: 固定翼实践考试
    yearTag: 2026
    stem: 飞机类别视距内考试的着陆接地区，尺寸为（　）。
    options:
      - 10米×10米
      - 20米×10米
      - 42米×30米
    answer: [1]
    explanation: 视距内和超视距的接地区都是20米×10米。10米×10米用于教员等级，42米×30米是旋翼类训练场地的最小尺寸。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
    en:
      stem: How large is the touchdown zone in the visual-level aeroplane test?
      options:
        - 10 m × 10 m
        - 20 m × 10 m
        - 42 m × 30 m
      explanation: The zone is 20 × 10 m at the visual and BVLOS levels. Instructors have 10 × 10 m, and 42 × 30 m is the minimum rotorcraft training field.
      source: Licence Exam Measures, annex 1
  - id: fixed-wing-flight-test-10
    type: single
    topic: 固定翼实践考试
    yearTag: 2026
    stem: 飞机类别考试中，小型和中型无人机的起落航线高度上限分别是（　）。
    options:
      - 120米和150米
      - 120米和300米
      - 50米和120米
    answer: [0]
    explanation: 起落航线的限高为小型120米、中型150米。300米是融合飞行规定中的数值，不是考试航线的限高。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
    en:
      stem: In the aeroplane test, what are the circuit ceilings for small and medium aircraft respectively?
      options:
        - 120 m and 150 m
        - 120 m and 300 m
        - 50 m and 120 m
      explanation: The circuit ceiling is 120 m for small and 150 m for medium aircraft. The figure 300 m comes from the rules on integrated flight, not from the test.
      source: Licence Exam Measures, annex 1
  - id: fixed-wing-flight-test-11
    type: single
    topic: 固定翼实践考试
    yearTag: 2026
    stem: 飞机类别考试要求飞机保持在多大的视野范围内？
    options:
      - 水平180°、垂直90°
      - 水平70°、垂直90°
      - 水平90°、垂直70°
    answer: [2]
    explanation: 规定的视野为水平90°、垂直70°，航线应布置在考生前方。垂直90°意味着飞到头顶，已超出范围。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
    en:
      stem: Within what field of view must the aircraft stay in the aeroplane test?
      options:
        - 180° wide and 90° high
        - 70° wide and 90° high
        - 90° wide and 70° high
      explanation: The view is 90° wide and 70° high, which keeps the circuit in front of the candidate. A height of 90° would be overhead and outside it.
      source: Licence Exam Measures, annex 1
  - id: fixed-wing-flight-test-12
    type: judge
    topic: 固定翼实践考试
    yearTag: 2026
    stem: 飞机类别教员等级考试中，飞机落在接地区内但发生弹跳，这次着陆不符合标准。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 教员等级除了要求在10米×10米内接地，还要求没有拉飘和弹跳。落点准确只满足了其中一项。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
    en:
      stem: In the aeroplane instructor test, a landing inside the touchdown zone that bounces does not meet the standard.
      options:
        - 'True'
        - 'False'
      explanation: Instructors must touch down within 10 × 10 m and also avoid ballooning and bouncing. Accuracy meets only one of these.
      source: Licence Exam Measures, annex 1
  - id: fixed-wing-flight-test-13
    type: single
    topic: 固定翼实践考试
    yearTag: 2026
    stem: 飞机类别教员等级的水平8字，高度和航迹的容差分别是（　）。
    options:
      - ±20米和±20米
      - ±1米和±2米
      - ±10米和±10米
    answer: [2]
    explanation: 教员等级的高度和航迹容差都是±10米。±20米是飞机超视距等级的高度容差，垂直±1米、水平±2米则是多旋翼和直升机的标准。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件1
    en:
      stem: What are the height and track tolerances in the aeroplane instructor's figure-8?
      options:
        - ±20 m and ±20 m
        - ±1 m and ±2 m
        - ±10 m and ±10 m
      explanation: Both are ±10 m for instructors. The aeroplane BVLOS height tolerance is ±20 m, while ±1 m and ±2 m apply to multirotors and helicopters.
      source: Licence Exam Measures, annex 1
