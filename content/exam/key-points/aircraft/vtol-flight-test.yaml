id: vtol-flight-test
chapter: aircraft
order: 50
aircraft: [vtol]
title:
  zh: 垂起实践飞行考试
  en: The VTOL flight test
summary:
  zh: 垂起考试既考航线规划，也考两种模式下的操纵；等级越高，应急科目越多。
  en: The test covers route planning and handling in both modes, with more emergencies at each level.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
  en: Licence Exam Measures, annex 4
body:
  zh: |
    垂起按 **动力升空器** 的科目考试，除另有说明外使用导航辅助模式。

    **视距内** ：规划航线；起飞并转换；起落航线（五边偏差不超过20°）；由地面站执行水平8字；降落。

    **超视距** ：规划、飞行前检查、起飞、起落航线；执行并修改地面站航线；模拟动力失效，以姿态模式返场，通场高度不超过5米；降落。

    **教员** ：

    - 中断起飞。
    - 旋翼姿态模式偏转360°：水平±2米、垂直±1米，5～30秒。
    - 固定翼姿态模式8字：高度±20米，两圆直径差不超过20米。
    - 中止航线返航、中断降落。
    - 人工返航，姿态模式降落。

    易错点：不要把多旋翼8字的12米直径和±1米套到固定翼模式的8字上。
  en: |
    VTOL candidates take the **powered-lift** test, in position-assisted mode unless stated.

    **Visual**: plan the routes; take off and transition; fly a circuit (final within 20°); run a figure-8 from the ground station; land.

    **BVLOS**: plan, check, take off and fly a circuit; run and amend a ground-station route; after a simulated power failure, return in attitude mode and pass at 5 m or lower; land.

    **Instructor**:

    - Aborted take-off.
    - 360° yaw in rotor attitude mode: ±2 m horizontal, ±1 m vertical, 5–30 s.
    - Figure-8 in wing attitude mode: height ±20 m, diameters within 20 m.
    - Route abort and return; aborted landing.
    - Manual return and attitude-mode landing.

    The trap: the multirotor's 12 m circles and ±1 m do not apply to the wing-borne 8.
numbers:
  - label:
      zh: 垂起起落航线五边偏差
      en: 'VTOL test: final-leg error'
    value:
      zh: ≤20°
      en: ≤ 20°
  - label:
      zh: 垂起模拟动力失效通场高度
      en: 'VTOL test: pass after simulated power failure'
    value:
      zh: ≤5米
      en: ≤ 5 m
  - label:
      zh: 垂起教员8字
      en: VTOL instructor figure-8
    value:
      zh: 高度±20米，两圆直径差≤20米
      en: height ±20 m; diameters within 20 m
questions:
  - id: vtol-flight-test-01
    type: single
    topic: 垂起实践考试
    yearTag: 2026
    stem: 垂起（动力升空器）视距内等级的飞行考试中，水平8字怎样完成？
    options:
      - 由地面站按规划的航线执行
      - 以固定翼姿态模式人工操纵
      - 以旋翼姿态模式人工操纵
    answer: [0]
    explanation: 视距内等级的8字通过地面站执行，考查航线规划和监控。以固定翼姿态模式人工飞8字是教员等级的科目。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
    en:
      stem: How is the figure-8 flown in the visual-level VTOL (powered-lift) test?
      options:
        - As a planned route run from the ground station
        - By hand in wing attitude mode
        - By hand in rotor attitude mode
      explanation: At visual level the 8 is run from the ground station, testing planning and monitoring. Flying it by hand in wing attitude mode is an instructor task.
      source: Licence Exam Measures, annex 4
  - id: vtol-flight-test-02
    type: single
    topic: 垂起实践考试
    yearTag: 2026
    stem: 垂起视距内等级考试的起落航线，五边方向的偏差不得超过（　）。
    options:
      - 30°
      - 20°
      - 10°
    answer: [1]
    explanation: 垂起起落航线的五边偏差限制是20°。30°是多旋翼和直升机8字的航向容差，10°是固定翼教员的五边要求。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
    en:
      stem: In the visual-level VTOL test, how far may the direction of the circuit's final leg be off?
      options:
        - 30°
        - 20°
        - 10°
      explanation: The VTOL circuit allows 20° on final. 30° is the heading tolerance in the multirotor and helicopter 8, and 10° is the aeroplane instructor's final.
      source: Licence Exam Measures, annex 4
  - id: vtol-flight-test-03
    type: single
    topic: 垂起实践考试
    yearTag: 2026
    stem: 垂起超视距等级考试的“模拟动力失效”科目，应以什么模式操纵返场？
    options:
      - 导航辅助模式
      - 自动返航模式
      - 姿态模式
    answer: [2]
    explanation: 该科目要求考生以姿态模式操纵返场并低空通场。导航辅助是其他多数科目的默认模式，不适用于这一项。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
    en:
      stem: In the VTOL BVLOS test, in which mode is the return flown after the simulated power failure?
      options:
        - Position-assisted mode
        - Automatic return
        - Attitude mode
      explanation: The candidate flies back in attitude mode and makes a low pass. Position-assisted is the default for most other tasks but not for this one.
      source: Licence Exam Measures, annex 4
  - id: vtol-flight-test-04
    type: single
    topic: 垂起实践考试
    yearTag: 2026
    stem: 微风中，三名垂起超视距考生完成模拟动力失效后的通场，哪一个通场高度符合要求？
    options:
      - 15米
      - 4米
      - 8米
    answer: [1]
    explanation: 通场高度要求不超过5米，用来证明考生能把飞机引导到可以着陆的位置。8米和15米看似更保险，但都超过了上限。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
    en:
      stem: In light wind, three VTOL BVLOS candidates make the pass after a simulated power failure. Which height meets the standard?
      options:
        - 15 m
        - 4 m
        - 8 m
      explanation: The pass must be at 5 m or lower, showing that the aircraft could be landed. 8 m and 15 m may feel safer but exceed the limit.
      source: Licence Exam Measures, annex 4
  - id: vtol-flight-test-05
    type: multi
    topic: 垂起实践考试
    yearTag: 2026
    stem: 哪些科目属于垂起超视距等级的飞行考试，而视距内等级没有？
    options:
      - 修改正在执行的航线
      - 后退飞行的水平8字
      - 起落航线
      - 模拟动力失效
    answer: [0, 3]
    explanation: 超视距等级增加了航线修改和模拟动力失效。起落航线两个等级都考；后退8字是多旋翼和直升机教员的科目。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
    en:
      stem: Which tasks are in the VTOL BVLOS flight test but not the visual-level one?
      options:
        - Amending the route being flown
        - A figure-8 flown backwards
        - Flying a circuit
        - A simulated power failure
      explanation: BVLOS adds the route amendment and simulated power failure. Both levels fly a circuit, and the backwards 8 is for multirotor and helicopter instructors.
      source: Licence Exam Measures, annex 4
  - id: vtol-flight-test-06
    type: single
    topic: 垂起实践考试
    yearTag: 2026
    stem: 微风中，垂起教员等级考生以旋翼姿态模式偏转360°。哪一组结果合格？
    options:
      - 用时18秒，水平偏1.5米，垂直偏0.6米
      - 用时12秒，水平偏1.0米，垂直偏1.8米
      - 用时40秒，水平偏0.5米，垂直偏0.3米
    answer: [0]
    explanation: 要求是5～30秒、水平±2米、垂直±1米，三项同时满足。用时40秒即使位置很准也已超时，垂直偏1.8米则超差。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
    en:
      stem: In light wind a VTOL instructor candidate yaws 360° in rotor attitude mode. Which result passes?
      options:
        - 18 s, 1.5 m horizontal, 0.6 m vertical
        - 12 s, 1.0 m horizontal, 1.8 m vertical
        - 40 s, 0.5 m horizontal, 0.3 m vertical
      explanation: It needs 5–30 s, ±2 m horizontally and ±1 m vertically, all together. 40 s is too slow however accurate, and 1.8 m vertically is out.
      source: Licence Exam Measures, annex 4
  - id: vtol-flight-test-07
    type: single
    topic: 垂起实践考试
    yearTag: 2026
    stem: 垂起教员等级以固定翼姿态模式飞水平8字，高度容差是（　）。
    options:
      - ±1米
      - ±10米
      - ±20米
    answer: [2]
    explanation: 该科目的高度容差为±20米。±1米适用于旋翼模式的原地偏转，±10米是固定翼（飞机）教员8字的要求。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
    en:
      stem: What is the height tolerance for the VTOL instructor's figure-8 in wing attitude mode?
      options:
        - ±1 m
        - ±10 m
        - ±20 m
      explanation: This task allows ±20 m. ±1 m applies to the yaw in rotor mode, and ±10 m to the aeroplane instructor's 8.
      source: Licence Exam Measures, annex 4
  - id: vtol-flight-test-08
    type: judge
    topic: 垂起实践考试
    yearTag: 2026
    stem: 垂起教员等级考生飞出的水平8字，两个圆的直径分别为110米和145米，这符合对两圆大小的要求。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 两圆直径之差不得超过20米，而145－110＝35米，已经超差。每个圆各自飞得圆还不够，两边还要大小相近。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
    en:
      stem: A VTOL instructor candidate's figure-8 has circles 110 m and 145 m across. This meets the requirement on their size.
      options:
        - 'True'
        - 'False'
      explanation: The diameters must be within 20 m of each other, and 145 − 110 = 35 m is too much. Each circle being round is not enough; they must also match.
      source: Licence Exam Measures, annex 4
  - id: vtol-flight-test-09
    type: single
    topic: 垂起实践考试
    yearTag: 2026
    stem: “中断起飞”和“中断降落”是垂起哪个等级飞行考试的规定科目？
    options:
      - 超视距等级
      - 视距内等级
      - 教员等级
    answer: [2]
    explanation: 中断起飞、中止航线返航和中断降落都列在教员等级的科目中。超视距等级的应急科目是模拟动力失效。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
    en:
      stem: At which level does the VTOL flight test include an aborted take-off and an aborted landing?
      options:
        - BVLOS
        - Visual range
        - Instructor
      explanation: The aborted take-off, route abort and aborted landing are all instructor tasks. The emergency task at BVLOS level is the simulated power failure.
      source: Licence Exam Measures, annex 4
  - id: vtol-flight-test-10
    type: judge
    topic: 垂起实践考试
    yearTag: 2026
    stem: 垂起视距内等级的考生，在飞行考试中也需要规划航线。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 航线规划是垂起视距内飞行考试的第一项。不能照搬多旋翼的经验，以为只有超视距考生才会用到地面站。
    source: 《民用无人驾驶航空器操控员执照考试管理办法》附件4
    en:
      stem: Visual-level VTOL candidates also have to plan routes in their flight test.
      options:
        - 'True'
        - 'False'
      explanation: Route planning is the first task of the visual-level VTOL test. Unlike with multirotors, the ground station is not just for BVLOS candidates.
      source: Licence Exam Measures, annex 4
  - id: vtol-flight-test-11
    type: single
    topic: 垂起实践考试
    yearTag: 2026
    stem: 为垂起固定翼规划8字航线，无风，空速20米/秒，坡度不超过30°。取g＝9.8米/秒²，圆的半径至少约为（　）。
    options:
      - 71米
      - 41米
      - 141米
    answer: [0]
    explanation: 半径＝V²÷（g×tan坡度）＝400÷（9.8×0.577）≈71米，画得更小飞机就跟不上航线。41米需要45°坡度，141米则是直径。
    en:
      stem: You plan a VTOL's figure-8 for calm air at 20 m/s with no more than 30° of bank. With g = 9.8 m/s², what is about the smallest radius?
      options:
        - 71 m
        - 41 m
        - 141 m
      explanation: Radius = V² ÷ (g × tan bank) = 400 ÷ (9.8 × 0.577) ≈ 71 m; any tighter and it cannot follow the route. 41 m needs 45° of bank, and 141 m is the diameter.
  - id: vtol-flight-test-13
    type: single
    topic: 垂起实践考试
    yearTag: 2026
    stem: 练习垂起降落，旋翼模式降到3米时有人走进降落区，电量充足。正确的中断动作是（　）。
    options:
      - 就地转为固定翼模式，低空加速离开
      - 保持旋翼模式，上升并移到安全位置
      - 加快下降，赶在来人走近之前落地
    answer: [1]
    explanation: 低高度、零空速时旋翼模式最可控，应先停止下降并远离人员。在3米高度转换既没有掉高余量，又会贴着地面高速掠过。
    en:
      stem: In VTOL landing practice, someone walks onto the pad as the aircraft passes 3 m in rotor mode. There is ample charge. How should the landing be aborted?
      options:
        - Convert to wing mode there and accelerate away low
        - Stay in rotor mode, climb and move clear
        - Descend faster to land before the person is close
      explanation: Low and without airspeed, it is most controllable on the rotors, so stop the descent and move away. Converting at 3 m leaves no room to sink and sends it fast across the ground.
