id: bvlos-ground-station-test
chapter: handling
order: 520
levels: [bvlos, instructor]
title:
  zh: 地面站考试
  en: The ground-station test
summary:
  zh: 6分钟规划航线；盲飞返航要在30秒内对准±45°，保持10秒，高度±5米。
  en: Plan the route in 6 minutes; on the blind return, be within ±45° in 30 seconds and hold it for 10, within ±5 m of height.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件5
  en: Licence Exam Measures, annex 5
figureId: handling-bvlos-return-sector
body:
  zh: |
    超视距实践考试依次为综合问答、飞行、地面站。地面站分四个阶段，**通过一个才进入下一个**：

    1. **预先准备**：航线方案、正常与应急程序、检查单。
    2. **飞行前准备**：讲解任务、空域、天气和机组，检查系统；航线规划限 **6分钟**。
    3. **飞行实施**：见下表。
    4. **飞行后讲评**：简短口述。

    | 项目 | 标准 |
    |---|---|
    | 改航点高度或速度 | 30秒 |
    | 增、删、移航点 | 60秒 |
    | 应急返航指令 | 15秒 |
    | 盲飞返航 | 30秒内对准±45°，保持至少10秒，高度±5米 |
    | 恢复显示后飞回 | 起飞点15米以内 |

    **易错**：盲飞用姿态模式，不能看位置、图传和返航箭头。
  en: |
    The BVLOS practical runs: comprehensive Q&A, flight, ground station. The ground-station test has four stages, and **each must be passed before the next**:

    1. **Advance preparation**: route plan, normal and emergency procedures, checklist.
    2. **Pre-flight**: brief mission, airspace, weather and crew, and check the system. The route has **6 minutes**.
    3. **Flight**: see the table.
    4. **Debrief**: a short spoken account.

    | Task | Standard |
    |---|---|
    | Change waypoint height, or speed | 30 s |
    | Add, remove or move a waypoint | 60 s |
    | Command an emergency return | 15 s |
    | Blind return | ±45° within 30 s, held at least 10 s, height ±5 m |
    | Fly home with the display back | Within 15 m of take-off |

    **Trap**: the blind return is in attitude mode, with no position, video or home arrow.
numbers:
  - label:
      zh: 地面站航线规划时限
      en: Time to plan the route
    value:
      zh: 6分钟
      en: 6 minutes
  - label:
      zh: 改高度、改速度、改航点
      en: Editing height, speed or a waypoint
    value:
      zh: 30秒、30秒、60秒
      en: 30 s, 30 s and 60 s
  - label:
      zh: 发出应急返航指令
      en: Commanding an emergency return
    value:
      zh: 15秒内
      en: within 15 s
  - label:
      zh: 盲飞返航
      en: Blind return
    value:
      zh: 30秒内±45°，保持10秒，高度±5米
      en: ±45° within 30 s, held 10 s, height ±5 m
questions:
  - id: bvlos-ground-station-test-01
    type: single
    topic: 地面站考试
    yearTag: 2026
    stem: 地面站考试的飞行前准备阶段，完成航线规划的时限是（　）。
    options:
      - 10分钟
      - 6分钟
      - 3分钟
    answer: [1]
    explanation: 航线规划限时6分钟。按10分钟的节奏练习会超时，平时就应把检查航点所需的时间算在里面。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件5
    en:
      stem: In the pre-flight stage of the ground-station test, how long is allowed for planning the route?
      options:
        - 10 minutes
        - 6 minutes
        - 3 minutes
      explanation: The route must be planned in 6 minutes. Practising at a 10-minute pace will overrun, so train with the waypoint check included.
      source: Licence Exam Measures, annex 5
  - id: bvlos-ground-station-test-02
    type: single
    topic: 地面站考试
    yearTag: 2026
    stem: 地面站考试的飞行实施阶段，哪项航线修改的时限是60秒？
    options:
      - 修改一个航点的高度
      - 修改无人机的飞行速度
      - 增加、删除或移动一个航点
    answer: [2]
    explanation: 增加、删除或移动航点限60秒。修改航点高度和修改速度的时限都只有30秒。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件5
    en:
      stem: In the flight stage of the ground-station test, which edit is allowed 60 seconds?
      options:
        - Changing a waypoint's height
        - Changing the flight speed
        - Adding, removing or moving a waypoint
      explanation: Adding, removing or moving a waypoint has 60 seconds. Height and speed changes each have only 30.
      source: Licence Exam Measures, annex 5
  - id: bvlos-ground-station-test-03
    type: single
    topic: 地面站考试
    yearTag: 2026
    stem: 地面站考试中，考试员要求应急返航后，考生应在多长时间内完成返航指令的操作？
    options:
      - 30秒
      - 60秒
      - 15秒
    answer: [2]
    explanation: 发出应急返航指令限15秒。30秒是随后盲飞时找到返航航向的时限，两者不要混淆。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件5
    en:
      stem: In the ground-station test, how soon after the examiner's call must the emergency return be commanded?
      options:
        - Within 30 s
        - Within 60 s
        - Within 15 s
      explanation: The emergency return must be commanded within 15 seconds. Thirty seconds is the limit for finding the heading in the blind return that follows.
      source: Licence Exam Measures, annex 5
  - id: bvlos-ground-station-test-04
    type: multi
    topic: 地面站考试
    yearTag: 2026
    stem: 地面站考试中，位置信息被遮蔽后的返航可以参考哪些信息？
    options:
      - 机载图传画面
      - 高度和速度
      - 航向和姿态
      - 指向返航点的箭头
    answer: [1, 2]
    explanation: 该科目考查只靠航向、姿态、高度和速度返航的能力。图传画面和返航箭头会直接提示方位，不得使用。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件5
    en:
      stem: What may a candidate use for the return once position is hidden in the ground-station test?
      options:
        - The onboard video
        - Height and speed
        - Heading and attitude
        - The arrow pointing home
      explanation: The task tests a return on heading, attitude, height and speed alone. Video and the home arrow would give the direction away and are not allowed.
      source: Licence Exam Measures, annex 5
  - id: bvlos-ground-station-test-05
    type: single
    topic: 地面站考试
    yearTag: 2026
    stem: 地面站考试盲飞返航时，起飞点在无人机的340°方向。下列哪个航向在允许范围内？
    options:
      - 015°
      - 285°
      - 035°
    answer: [0]
    explanation: 允许偏差为±45°，即从295°经正北到025°，015°只差35°。285°和035°都偏了55°。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件5
    en:
      stem: In the blind return of the ground-station test, home bears 340° from the drone. Which heading is within tolerance?
      options:
        - 015°
        - 285°
        - 035°
      explanation: The tolerance is ±45°, from 295° through north to 025°, and 015° is 35° off. Both 285° and 035° are 55° off.
      source: Licence Exam Measures, annex 5
  - id: bvlos-ground-station-test-06
    type: single
    topic: 地面站考试
    yearTag: 2027
    isScenario: true
    stem: 三名考生练习地面站考试的盲飞返航，高度都合格。谁对准和保持返航航向的时间符合标准？
    options:
      - 第18秒对准，保持了12秒
      - 第10秒对准，保持了6秒
      - 第38秒对准，保持了20秒
    answer: [0]
    explanation: 标准是30秒内对准并保持至少10秒，两项须同时满足。对准得快不能弥补保持不足，保持得久也不能弥补超时。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件5
    en:
      stem: Three candidates practise the blind return, all within the height limit. Whose times for finding and holding the heading meet the standard?
      options:
        - Found at 18 s and held for 12 s
        - Found at 10 s and held for 6 s
        - Found at 38 s and held for 20 s
      explanation: The heading must be found within 30 seconds and held for at least 10. Finding it early does not excuse a short hold, nor a long hold a late start.
      source: Licence Exam Measures, annex 5
  - id: bvlos-ground-station-test-07
    type: single
    topic: 地面站考试
    yearTag: 2026
    stem: 地面站考试中，从60米高度开始盲飞返航，考试标准允许的高度范围是（　）。
    options:
      - 50～70米
      - 55～65米
      - 59～61米
    answer: [1]
    explanation: 盲飞返航的高度允许偏差为±5米，即55～65米。±1米是旋翼类悬停等科目的标准。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件5
    en:
      stem: A blind return in the ground-station test starts at 60 m. What height band does the standard allow?
      options:
        - 50–70 m
        - 55–65 m
        - 59–61 m
      explanation: The blind return allows ±5 m, so 55–65 m. The ±1 m limit belongs to rotorcraft tasks such as the hover.
      source: Licence Exam Measures, annex 5
  - id: bvlos-ground-station-test-08
    type: single
    topic: 地面站考试
    yearTag: 2026
    stem: 地面站考试中恢复位置显示后，考生须把无人机飞回起飞点附近，允许的最大距离是（　）。
    options:
      - 5米
      - 15米
      - 45米
    answer: [1]
    explanation: 恢复显示后应飞回起飞点15米范围内。数字5对应盲飞的高度偏差（米），45对应航向偏差（度）。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件5
    en:
      stem: Once the position display is restored in the ground-station test, what is the furthest from take-off that the return may end?
      options:
        - 5 m
        - 15 m
        - 45 m
      explanation: The drone must be brought within 15 m of take-off. Five is the blind return's height tolerance in metres, and 45 its heading tolerance in degrees.
      source: Licence Exam Measures, annex 5
  - id: bvlos-ground-station-test-09
    type: single
    topic: 地面站考试
    yearTag: 2026
    stem: 地面站考试的盲飞返航，应使用哪种飞行模式？
    options:
      - 姿态模式
      - 自动返航模式
      - 卫星定位模式
    answer: [0]
    explanation: 该科目模拟位置信息失效，要求考生在姿态模式下参照仪表操纵。定位模式和自动返航都依赖位置信息。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件5
    en:
      stem: Which flight mode is used for the blind return in the ground-station test?
      options:
        - Attitude mode
        - Automatic return mode
        - Position-hold mode
      explanation: The task simulates losing position, so the candidate flies on instruments in attitude mode. Position hold and automatic return both depend on a position.
      source: Licence Exam Measures, annex 5
  - id: bvlos-ground-station-test-10
    type: single
    topic: 地面站考试
    yearTag: 2026
    stem: 编写正常程序、应急程序和检查单，属于地面站考试的哪个阶段？
    options:
      - 预先准备
      - 飞行后讲评
      - 飞行前准备
    answer: [0]
    explanation: 这些书面材料应在预先准备阶段完成。飞行前准备阶段做的是任务讲解、系统检查以及航线的规划和上传。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件5
    en:
      stem: In which stage of the ground-station test are the normal and emergency procedures and checklist written?
      options:
        - Advance preparation
        - Debrief
        - Pre-flight
      explanation: These papers are finished in advance preparation. Pre-flight is for the briefing, the system check and planning and uploading the route.
      source: Licence Exam Measures, annex 5
  - id: bvlos-ground-station-test-11
    type: judge
    topic: 地面站考试
    yearTag: 2026
    stem: 地面站考试中，飞行前准备阶段未通过的考生，不能进入飞行实施阶段。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 各阶段按顺序进行，前一阶段通过后才能进入下一阶段。不能靠后面飞得好来弥补前面的不合格。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件5
    en:
      stem: A candidate who fails the pre-flight stage of the ground-station test may not go on to the flight stage.
      options:
        - 'True'
        - 'False'
      explanation: The stages run in order, and each must be passed before the next. Good flying later cannot make up for an earlier failure.
      source: Licence Exam Measures, annex 5
