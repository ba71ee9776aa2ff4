id: multirotor-batteries
chapter: aircraft
order: 60
aircraft: [multirotor]
title:
  zh: 动力电池
  en: Flight batteries
summary:
  zh: 串联加电压，并联加容量；电流＝容量×倍率，能量＝电压×容量。
  en: Series adds voltage and parallel adds capacity; amps are Ah × C, and energy is volts × Ah.
figureId: multirotor-series-parallel
body:
  zh: |
    普通锂聚合物（LiPo）电芯**标称3.7 V，满电4.2 V**，长期存放约3.8 V。高压锂电和磷酸铁锂的电压不同，充电模式不能混用。

    - **S** 是串联，电压相加；**P** 是并联，容量相加。并联前电压要一致。
    - 电流（A）＝容量（Ah）×倍率（C）。
    - 能量（Wh）＝标称电压×容量（Ah）。
    - 时间（小时）＝可用容量÷电流。

    用**平衡充电**，电池冷却后再充，并有人看守。鼓包、破损的电池应停用。

    低温和老化使内阻增大，带载电压下降更快；冷天先预热。低电压告警后要尽快降落，并留意最低的那片电芯。

    乘坐民航时，备用电池须随身携带：100～160 Wh须经航空公司同意，超过160 Wh不得携带。

    **易错：** 计算前先把mAh换成Ah；放电倍率不是充电倍率。
  en: |
    A standard lithium-polymer (LiPo) cell is **3.7 V nominal and 4.2 V full**, and is stored at about 3.8 V. High-voltage and LiFe cells differ, so never mix charging modes.

    - **S** is series, adding voltage. **P** is parallel, adding capacity; match voltages first.
    - Current (A) = capacity (Ah) × C rate.
    - Energy (Wh) = nominal volts × Ah.
    - Time (h) = usable capacity ÷ current.

    **Balance-charge** a cooled pack and stay with it. Retire swollen or damaged packs.

    Cold and age raise internal resistance and voltage sag, so pre-warm in winter. Land promptly after a low-voltage alert, and watch the lowest cell.

    On an airline, spares go in the cabin: 100–160 Wh needs the airline's approval, and more than 160 Wh is not allowed.

    **The trap:** convert mAh to Ah first, and never use the discharge rating as the charge rating.
numbers:
  - label:
      zh: 普通锂聚合物电芯标称/满电电压
      en: Standard LiPo cell, nominal / full
    value:
      zh: 3.7 V / 4.2 V
      en: 3.7 V / 4.2 V
  - label:
      zh: 锂聚合物电芯储存电压
      en: LiPo storage voltage per cell
    value:
      zh: 约3.8～3.85 V
      en: about 3.8–3.85 V
  - label:
      zh: 乘机携带备用锂电池上限
      en: Largest spare lithium battery on an airline
    value:
      zh: 160 Wh（超过100 Wh须航空公司同意）
      en: 160 Wh (airline approval above 100 Wh)
questions:
  - id: multirotor-batteries-01
    type: single
    topic: 电池类型
    yearTag: 2026
    stem: 多旋翼普遍采用锂聚合物电池而不用镍氢电池，主要因为前者（　）。
    options:
      - 耐过充过放，不需要管理
      - 受到穿刺时不会起火
      - 比能量高，且能大电流放电
    answer: [2]
    explanation: 多旋翼需要又轻又能输出大功率的电源。锂聚合物电池恰恰怕过充、过放和穿刺，使用要求比镍氢电池更严。
    en:
      stem: Why do multirotors use lithium-polymer rather than nickel-metal hydride batteries?
      options:
        - They tolerate overcharging and deep discharge
        - They cannot catch fire when punctured
        - They are light for their energy and give high current
      explanation: A multirotor needs a light source of high power. LiPo packs are in fact vulnerable to overcharge, deep discharge and puncture, and need more care.
  - id: multirotor-batteries-02
    type: single
    topic: 电池类型
    yearTag: 2026
    stem: 用高压锂电（LiHV，单片4.35 V）模式给普通锂聚合物电池充电，会造成（　）。
    options:
      - 过充，可能鼓包起火
      - 欠充，电池只能充到八成
      - 正常充满，只是用时更短
    answer: [0]
    explanation: 普通电芯的充电上限是4.2 V，充到4.35 V属于过充。充电模式决定的是截止电压，不是充电快慢，必须与电池类型一致。
    en:
      stem: What results from charging a standard LiPo in high-voltage mode (LiHV, 4.35 V per cell)?
      options:
        - Overcharge, with a risk of swelling and fire
        - Undercharge, stopping at about 80%
        - A normal full charge in less time
      explanation: A standard cell's limit is 4.2 V, so 4.35 V overcharges it. The mode sets the final voltage rather than the speed and must match the chemistry.
  - id: multirotor-batteries-03
    type: single
    topic: 放电倍率
    yearTag: 2027
    figureId: multirotor-battery-label
    stem: 按图示标签，这块电池允许的最大持续放电电流是（　）。
    options:
      - 24 A
      - 180 A
      - 360 A
    answer: [1]
    explanation: 12000 mAh即12 Ah，持续放电电流＝12×15＝180 A。360 A是只能短时使用的峰值，24 A是最大充电电流。
    en:
      stem: According to the label, what is this battery's maximum continuous discharge current?
      options:
        - 24 A
        - 180 A
        - 360 A
      explanation: 12,000 mAh is 12 Ah, so the continuous limit is 12 × 15 = 180 A. The 360 A figure is a brief burst, and 24 A is the charging limit.
  - id: multirotor-batteries-04
    type: single
    topic: 电池容量
    yearTag: 2027
    figureId: multirotor-battery-label
    stem: 图示电池的额定能量是（　）。
    options:
      - 44.4 Wh
      - 266.4 Wh
      - 302.4 Wh
    answer: [1]
    explanation: 额定能量按标称电压计算：22.2×12＝266.4 Wh。302.4 Wh误用了满电电压25.2 V，44.4 Wh只算了一片电芯。
    en:
      stem: What is the rated energy of the battery shown?
      options:
        - 44.4 Wh
        - 266.4 Wh
        - 302.4 Wh
      explanation: 'Rated energy uses nominal voltage: 22.2 × 12 = 266.4 Wh. The full-charge 25.2 V wrongly gives 302.4 Wh, and 44.4 Wh is just one cell.'
  - id: multirotor-batteries-06
    type: single
    topic: 电池容量
    yearTag: 2026
    stem: 电池容量为20000 mAh，平均悬停电流为40 A，要求着陆时剩余20%的电量。从满电起可悬停（　）。
    options:
      - 24分钟
      - 6分钟
      - 30分钟
    answer: [0]
    explanation: 可用容量为20×80%＝16 Ah，16÷40×60＝24分钟。30分钟是把电全部放完的时间，没有留余量。
    en:
      stem: A full 20,000 mAh pack supplies an average of 40 A, and 20% must remain on landing. How long can the drone hover?
      options:
        - 24 minutes
        - 6 minutes
        - 30 minutes
      explanation: Usable capacity is 20 × 80% = 16 Ah, and 16 ÷ 40 × 60 = 24 minutes. Thirty minutes would empty the pack with no reserve.
  - id: multirotor-batteries-07
    type: single
    topic: 电压与串并联
    yearTag: 2027
    figureId: multirotor-pack-wiring
    stem: 两块相同的电池按图连接，输出端的标称电压和容量是（　）。
    options:
      - 22.2 V、20 Ah
      - 44.4 V、10 Ah
      - 44.4 V、20 Ah
    answer: [1]
    explanation: 一块的负极接另一块的正极，是串联：电压为22.2×2＝44.4 V，容量仍为10 Ah。并联才使容量相加，两者不会同时加倍。
    en:
      stem: Two identical packs are wired as shown. What are the nominal voltage and capacity at the output?
      options:
        - 22.2 V, 20 Ah
        - 44.4 V, 10 Ah
        - 44.4 V, 20 Ah
      explanation: "One pack's negative joins the other's positive, which is series: 22.2 × 2 = 44.4 V at the same 10 Ah. Only parallel adds capacity, and the two never double together."
  - id: multirotor-batteries-08
    type: single
    topic: 电压与串并联
    yearTag: 2026
    stem: 4S2P的普通锂聚合物电池组充满电后，总电压是（　）。
    options:
      - 16.8 V
      - 14.8 V
      - 33.6 V
    answer: [0]
    explanation: 电压只看串数：4×4.2＝16.8 V。14.8 V是标称电压，33.6 V则把并联的电芯也算成了串联。
    en:
      stem: What is the voltage of a fully charged standard 4S2P LiPo pack?
      options:
        - 16.8 V
        - 14.8 V
        - 33.6 V
      explanation: 'Only the series count sets voltage: 4 × 4.2 = 16.8 V. The nominal figure is 14.8 V, and 33.6 V counts the parallel cells as series.'
  - id: multirotor-batteries-09
    type: single
    topic: 充电
    yearTag: 2026
    stem: 给多串锂电池充电时要接上平衡插头，是为了（　）。
    options:
      - 监测并均衡每片电芯的电压
      - 消除电池的记忆效应
      - 分担主线电流以加快充电
    answer: [0]
    explanation: 总电压正常时，个别电芯仍可能过充，平衡线让充电器逐片监测和调整。它的线很细，不是用来提高充电速度的。
    en:
      stem: Why is the balance lead connected when charging a multi-cell lithium pack?
      options:
        - To monitor and equalise each cell's voltage
        - To erase the pack's memory effect
        - To share the current and charge faster
      explanation: One cell can be overcharged while the total looks normal, so the charger watches and adjusts each. The thin lead is not there to speed up charging.
  - id: multirotor-batteries-10
    type: single
    topic: 充电
    yearTag: 2026
    stem: 普通锂聚合物电池预计一个月不用，存放前宜把单片电压调整到约（　）。
    options:
      - 3.0 V
      - 4.2 V
      - 3.8 V
    answer: [2]
    explanation: 约半电的状态老化较慢，又给自放电留有余地。满电久存容易鼓包，放空存放则可能因过放而报废。
    en:
      stem: A standard LiPo will be unused for a month. At about what cell voltage should it be stored?
      options:
        - 3.0 V
        - 4.2 V
        - 3.8 V
      explanation: About half charge slows ageing and leaves room for self-discharge. Long storage when full encourages swelling, and storage when empty risks over-discharge.
  - id: multirotor-batteries-11
    type: multi
    topic: 充电
    yearTag: 2026
    stem: 哪些锂聚合物电池不应立即充电？
    options:
      - 外包装已明显鼓起的电池
      - 常温下还剩40%电量的完好电池
      - 刚落地、仍然烫手的电池
      - 在－10 ℃的车内冻了一夜的电池
    answer: [0, 2, 3]
    explanation: 过热的电池要先冷却，冰冷的要先回温，鼓包的应停用。锂电池没有明显的记忆效应，不必放完电再充。
    en:
      stem: Which LiPo packs should not be put straight on charge?
      options:
        - One that is visibly swollen
        - A sound one at room temperature with 40% left
        - One still hot from a flight
        - One left overnight in a car at −10 °C
      explanation: Let a hot pack cool and a frozen one warm, and retire a swollen one. Lithium packs have no significant memory effect and need not be emptied first.
  - id: multirotor-batteries-12
    type: single
    topic: 低电压告警
    yearTag: 2027
    isScenario: true
    stem: 悬停中出现电压告警：6S电池有五片电芯为3.8 V，另一片已降到3.1 V，电量显示45%。应当（　）。
    options:
      - 继续作业到电量显示30%再返航
      - 大油门爬升，看电压能否恢复
      - 立即就近降落并停用该电池
    answer: [2]
    explanation: 串联电池组受最弱的电芯限制，它的电压随时可能骤降。总电压和百分比会掩盖单片故障，大油门只会加快其耗尽。
    en:
      stem: A voltage alert sounds in the hover. Five cells of the 6S pack read 3.8 V, one reads 3.1 V, and the gauge shows 45%. What should you do?
      options:
        - Work on until the gauge shows 30%, then return
        - Climb hard to see if the voltage recovers
        - Land nearby at once and withdraw the pack
      explanation: A series pack is limited by its weakest cell, which may collapse at any moment. Total voltage and percentage hide the fault, and high power hastens it.
  - id: multirotor-batteries-13
    type: single
    topic: 锂电池携带
    yearTag: 2026
    stem: 按民航旅客行李的通行规定，一块130 Wh的无人机备用锂电池应如何携带？
    options:
      - 放电到一半后随身携带，无须同意
      - 经航空公司同意，防短路后随身携带
      - 做好防短路保护后放入托运行李
    answer: [1]
    explanation: 超过100 Wh、不超过160 Wh的备用锂电池须经航空公司同意，且只能随身携带。限额按额定能量计算，与当时剩多少电无关。
    en:
      stem: Under the usual airline baggage rules, how may a spare 130 Wh drone battery be carried?
      options:
        - In the cabin at half charge, with no approval
        - In the cabin, terminals protected, with airline approval
        - In checked baggage, with its terminals protected
      explanation: A spare above 100 Wh and up to 160 Wh needs airline approval and must travel in the cabin. The limit uses rated energy, whatever the state of charge.
  - id: multirotor-batteries-14
    type: single
    topic: 高海拔与低温
    yearTag: 2026
    stem: 冬季用未预热的满电电池起飞，一加油门就出现低电压告警。主要原因是低温使（　）。
    options:
      - 空气密度减小，电机负荷变大
      - 电池自放电加快，电量已漏光
      - 电池内阻增大，带载压降变大
    answer: [2]
    explanation: 低温下内阻增大，大电流时端电压明显下降，应先预热电池。电量并没有漏掉，低温时自放电反而更慢，空气密度也更大。
    en:
      stem: In winter a full but unwarmed pack triggers a low-voltage alert as soon as throttle is added. What has the cold mainly done?
      options:
        - Thinned the air and overloaded the motors
        - Sped up self-discharge until the pack is empty
        - Raised its internal resistance and voltage sag
      explanation: Cold raises internal resistance, so voltage sags under load; pre-warm the pack. The charge has not leaked away, since cold slows self-discharge, and cold air is denser.
  - id: multirotor-batteries-15
    type: judge
    topic: 电压与串并联
    yearTag: 2026
    stem: 把一块满电的和一块接近放空的同型号电池直接并联，两者之间会产生危险的大电流。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 电池内阻很小，几伏的电压差就会使满电电池向另一块猛烈充电。型号相同还不够，并联前电压也必须接近。
    en:
      stem: Connecting a full pack directly in parallel with a nearly empty one of the same type causes a dangerously high current between them.
      options:
        - 'True'
        - 'False'
      explanation: Internal resistance is tiny, so a few volts of difference drives a surge into the emptier pack. Matching types is not enough; the voltages must match too.
