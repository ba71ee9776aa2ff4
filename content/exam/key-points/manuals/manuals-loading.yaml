id: manuals-loading
chapter: manuals
order: 30
title:
  zh: 装载配平与加油安全
  en: Loading, balance and safe refuelling
summary:
  zh: 重量和重心要分别核对；加油前先停车、断电、搭接。
  en: Check weight and balance separately; shut down, switch off and bond before refuelling.
figureId: manuals-fuel-bonding
body:
  zh: |
    **装载**要同时满足两条：总重量不超限，重心全程在手册的**包线**之内。

    - 力矩＝重量×力臂，力臂从手册规定的**基准面**量起。
    - **重心＝总力矩÷总重量**。
    - 未装满的液体会晃动，使重心来回移动。
    - 载荷要固定；耗油、投放之后的重心也要核对。改装后更新空机数据。

    **加油**时，燃油流动会产生静电，干燥天气尤其危险。

    - 在室外通风处进行，停车、断电、待发动机冷却，备好干粉或泡沫灭火器。
    - **先搭接、接地，再开盖**；盖好后才拆线。
    - 用合格的导静电容器，控制流速，避免飞溅。

    **易错：** 不超重不等于重心合格；塑料桶不导电，反而更容易积聚静电。
  en: |
    **Loading** has two tests: total weight within its limit, and centre of gravity (CG) inside the manual's **envelope** throughout the flight.

    - Moment = weight × arm, measured from the manual's **datum**.
    - **CG = total moment ÷ total weight**.
    - Liquid in a part-filled tank sloshes and moves the CG.
    - Secure the load, and check CG after fuel burn or release. Update the empty figures after a modification.

    Flowing **fuel** generates static, most dangerously in dry air.

    - Refuel outdoors, with the engine stopped and cool, power off, and a powder or foam extinguisher ready.
    - **Bond and earth before opening the cap**; disconnect only after closing it.
    - Use an approved conductive container and pour slowly without splashing.

    **The trap:** being under the weight limit does not prove balance, and an insulating plastic can holds static rather than preventing it.
questions:
  - id: manuals-loading-01
    type: single
    topic: 装载与配平
    yearTag: 2027
    figureId: manuals-loading-arms
    stem: 无人机（含电池）和载荷的重量、力臂如图。装载后的重心在基准面之后（　）。
    options:
      - 55厘米
      - 44厘米
      - 50厘米
    answer: [1]
    explanation: 重心＝（8×40＋2×60）÷（8＋2）＝44厘米。50厘米是两个力臂的简单平均，没有按重量加权；55厘米则在总重量中漏掉了载荷。
    en:
      stem: The figure gives the weights and arms of a drone (with battery) and its payload. How far aft of the datum is the loaded CG?
      options:
        - 55 cm
        - 44 cm
        - 50 cm
      explanation: CG = (8 × 40 + 2 × 60) ÷ (8 + 2) = 44 cm. Averaging the arms without weighting gives 50 cm, and leaving the payload out of the total weight gives 55 cm.
  - id: manuals-loading-02
    type: single
    topic: 装载与配平
    yearTag: 2027
    figureId: manuals-balance-envelope
    stem: 手册的重量与重心包线如图，P、Q、R是三种装载方案。哪一种不合格，但不必减重、只靠移动载荷就能纠正？
    options:
      - 方案P
      - 方案Q
      - 方案R
    answer: [2]
    explanation: R的重量未超限，但重心在后限之外，前移载荷即可。P高于最大重量，怎样移动都无效；Q本来就在包线内。
    en:
      stem: P, Q and R are three loadings plotted on the manual's envelope. Which is outside limits but can be corrected just by moving the load, with no weight removed?
      options:
        - Loading P
        - Loading Q
        - Loading R
      explanation: R is within the weight limit but behind the aft limit, so moving load forward fixes it. P is overweight wherever the load sits, and Q is already inside.
  - id: manuals-loading-03
    type: single
    topic: 装载与配平
    yearTag: 2026
    stem: 总重量和静止时的重心都合格，没有隔板的半箱药液仍会影响飞行，主要因为（　）。
    options:
      - 药液减少后重心下移，超出重心包线
      - 药箱上部是空的，迎风阻力比满箱时大
      - 加减速时液体晃动，使重心来回移动
    answer: [2]
    explanation: 加减速时半箱药液前后涌动，重心随之来回移动，飞控不得不反复修正。药液减少带来的重心变化缓慢且已在装载检查之内，药箱外形不变，阻力也不变。
    en:
      stem: Weight and static CG are within limits. Why can a half-full spray tank with no baffles still upset the aircraft?
      options:
        - The CG sinks out of its envelope as the tank empties
        - The empty top of the tank makes more drag than a full one
        - Sloshing moves the CG as the speed changes
      explanation: A half-full tank surges under acceleration, moving the CG back and forth and forcing constant correction. The slow CG change as it empties is already covered by the loading check, and the drag of the tank does not depend on its contents.
  - id: manuals-loading-04
    type: single
    topic: 装载与配平
    yearTag: 2026
    stem: 某机最大起飞重量为40千克，不含燃油和载荷时重26千克。加入8升密度为0.75千克/升的汽油后，最多还能装载（　）。
    options:
      - 8千克
      - 14千克
      - 6千克
    answer: [0]
    explanation: 燃油重8×0.75＝6千克，可装载40－26－6＝8千克。把8升直接当作8千克会得到6千克，漏算燃油则得到14千克。
    en:
      stem: Maximum take-off weight is 40 kg, and the aircraft weighs 26 kg without fuel or payload. With 8 litres of petrol at 0.75 kg per litre, how much payload can it take?
      options:
        - 8 kg
        - 14 kg
        - 6 kg
      explanation: Fuel weighs 8 × 0.75 = 6 kg, leaving 40 − 26 − 6 = 8 kg. Treating litres as kilograms gives 6 kg, and forgetting the fuel gives 14 kg.
  - id: manuals-loading-05
    type: single
    topic: 装载与配平
    yearTag: 2026
    stem: 货物挂在全机重心之前，计划在途中投放。装载计算除核对起飞状态外，还应重点核对投放后（　）。
    options:
      - 基准面是否移动
      - 重心是否超出后限
      - 重心是否超出前限
    answer: [1]
    explanation: 去掉重心之前的重量，重心会向后移，而不是移向货物原来的位置。基准面是手册规定的固定参考，不随装载改变。
    en:
      stem: Cargo carried ahead of the CG will be released en route. Besides the take-off case, what must the loading calculation check for after release?
      options:
        - The datum changing position
        - The CG passing the aft limit
        - The CG passing the forward limit
      explanation: Removing weight ahead of the CG moves the CG aft, away from where the cargo was. The datum is a fixed reference and does not move with loading.
  - id: manuals-loading-06
    type: judge
    topic: 装载与配平
    yearTag: 2026
    stem: 在机尾永久加装设备后，应更新该机的空机重量和重心记录，再用于装载计算。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 空机数据是每次装载计算的起点。机尾力臂长，很轻的设备也会产生明显力矩，不能继续沿用出厂数据。
    en:
      stem: After equipment is permanently added at the tail, the empty weight and CG record must be updated before it is used for loading.
      options:
        - 'True'
        - 'False'
      explanation: Every loading calculation starts from the empty figures. The tail's long arm gives even a light item a large moment, so the factory figures no longer apply.
  - id: manuals-loading-07
    type: single
    topic: 加油与防静电
    yearTag: 2026
    stem: 加油前用导线把飞机与加油设备连接起来，目的是（　）。
    options:
      - 消除两者的电位差，防止跳火
      - 为油量传感器提供工作电源
      - 使燃油流动时不再产生电荷
    answer: [0]
    explanation: 搭接给电荷提供通路，使油枪与油箱口之间不会放电。燃油流动仍会产生电荷，搭接只是不让它积聚成危险的电位差。
    en:
      stem: Why is the aircraft bonded to the refuelling equipment with a wire?
      options:
        - To equalise their potential and prevent a spark
        - To power the fuel quantity sensor
        - To stop flowing fuel generating any charge
      explanation: Bonding gives charge a path so that no spark jumps between nozzle and filler. Flowing fuel still generates charge; the wire stops it building a dangerous voltage.
  - id: manuals-loading-08
    type: single
    topic: 加油与防静电
    yearTag: 2026
    stem: 防静电搭接线应在何时连接、何时拆除？
    options:
      - 开油箱盖前连接，盖好后拆除
      - 开始出油后连接，停止出油即拆除
      - 开油箱盖前连接，开始出油时拆除
    answer: [0]
    explanation: 连接和拆除的瞬间都可能打火，应在油箱封闭时进行。静电在燃油流动的全过程中不断产生，只在开始前放一次电是不够的。
    en:
      stem: When is the bonding lead connected and removed?
      options:
        - On before opening the cap; off after closing it
        - On once fuel is flowing; off as soon as it stops
        - On before opening the cap; off once fuel is flowing
      explanation: Making or breaking the connection can spark, so do both with the tank shut. Static is generated for as long as fuel flows, so one discharge at the start is not enough.
  - id: manuals-loading-09
    type: multi
    topic: 加油与防静电
    yearTag: 2026
    stem: 哪些情况会增大加油时的静电危险？
    options:
      - 从高处快速倾倒燃油
      - 让金属油枪始终接触加油口
      - 空气寒冷干燥
      - 使用普通塑料桶和塑料漏斗
    answer: [0, 2, 3]
    explanation: 干燥空气和绝缘容器使电荷难以泄放，飞溅则加快起电。金属油枪贴住加油口能保持等电位，是正确的做法。
    en:
      stem: Which increase the static hazard during refuelling?
      options:
        - Pouring quickly from a height
        - Keeping the metal nozzle against the filler
        - Cold, dry air
        - An ordinary plastic can and funnel
      explanation: Dry air and insulating containers retain charge, and splashing generates more. A metal nozzle held against the filler keeps both at one potential, which is good practice.
  - id: manuals-loading-10
    type: single
    topic: 加油与防静电
    yearTag: 2026
    stem: 加油时洒在地上的少量汽油起火，切断油源后应使用（　）。
    options:
      - 消防水带的直流水
      - 干粉灭火器
      - 大功率鼓风机
    answer: [1]
    explanation: 干粉适用于可燃液体火灾。汽油比水轻，用直流水冲会使燃烧的油漂流、飞溅，扩大火势。
    en:
      stem: A small petrol spill catches fire during refuelling. With the supply shut off, what should be used on it?
      options:
        - A solid jet from a water hose
        - A dry-powder extinguisher
        - A powerful air blower
      explanation: Dry powder is suited to flammable liquids. Petrol floats, so a water jet spreads and splashes the burning fuel.
  - id: manuals-loading-11
    type: judge
    topic: 加油与防静电
    yearTag: 2026
    stem: 室外风大时，宜把无人机移入门窗紧闭的车库内加注汽油。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 汽油蒸气比空气重，会在封闭空间的低处积聚，遇到开关火花就可能爆燃。避风不能以失去通风为代价，应另选室外背风处。
    en:
      stem: In strong wind it is good practice to move a drone into a closed garage to fill it with petrol.
      options:
        - 'True'
        - 'False'
      explanation: Petrol vapour is heavier than air and pools indoors, where a switch spark can ignite it. Shelter must not cost ventilation, so find a sheltered spot outside.
