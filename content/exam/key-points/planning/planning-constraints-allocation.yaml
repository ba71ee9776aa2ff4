id: planning-constraints-allocation
chapter: planning
order: 20
title:
  zh: 约束条件与任务分配
  en: Constraints and task allocation
summary:
  zh: 航线受飞机性能、任务要求和环境三类约束；分配任务要匹配能力并避免冲突。
  en: Performance, the task and the environment all constrain a route; allocation matches capability and avoids conflict.
body:
  zh: |
    | 约束 | 例子 |
    |---|---|
    | 物理限制 | 最小转弯半径、最大爬升角、最小航段长度、最大航程 |
    | 任务要求 | 完成时间、进入方向、分辨率 |
    | 飞行环境 | 地形、空域、天气、电磁干扰 |

    **任务分配** 决定哪架无人机、按什么顺序、执行哪项任务。先看载荷和续航是否胜任，再求整体效率；多机之间要有高度、水平或时间间隔，返航路线也不例外。

    - **载荷规划**：用什么设备，何时开机，参数如何。
    - **通信规划**：频率、天线、中继和链路覆盖。
    - **目标规划**：观测哪些目标，先后和方式如何。

    **易错**：最近的无人机不一定最合适；地图上画得出的航线不一定飞得出。
  en: |
    | Constraint | Examples |
    |---|---|
    | Physical | Minimum turn radius, maximum climb angle, minimum leg length, range |
    | Mission | Deadline, approach direction, resolution |
    | Environment | Terrain, airspace, weather, interference |

    **Task allocation** decides which aircraft does which task, and in what order. Check payload and endurance first, then overall efficiency. Separate aircraft by height, distance or time, on their return routes too.

    - **Payload planning**: which sensor, when it runs and with what settings.
    - **Link planning**: frequencies, antennas, relays and coverage.
    - **Target planning**: which targets, in what order and how.

    **Trap**: the nearest aircraft may not be the right one, and a route that can be drawn may not be flyable.
questions:
  - id: planning-constraints-allocation-01
    type: multi
    topic: 物理与任务约束
    yearTag: 2026
    stem: 下列哪些属于无人机自身的物理限制？
    options:
      - 指定的到达时刻
      - 临时管制区的边界
      - 最小转弯半径
      - 最大爬升角
    answer: [2, 3]
    explanation: 转弯半径和爬升角由飞机性能决定，属于物理限制。到达时刻是任务要求，管制区边界是环境约束。
    en:
      stem: Which are physical limits of the aircraft itself?
      options:
        - A required arrival time
        - The boundary of a temporary restriction
        - Minimum turn radius
        - Maximum climb angle
      explanation: Turn radius and climb angle come from the aircraft's performance. An arrival time is a mission requirement and an airspace boundary an environmental constraint.
  - id: planning-constraints-allocation-02
    type: single
    topic: 物理与任务约束
    yearTag: 2026
    stem: 航迹规划中设置“最小航段长度”，是为了（　）。
    options:
      - 让总航程不超过电池允许的范围
      - 让无人机在下一次机动前有距离稳定下来
      - 让每个航点都处在数传覆盖范围之内
    answer: [1]
    explanation: 无人机改出转弯、稳定姿态需要一段直飞距离，航段过短就会跟不上航线。总航程受最大航程约束，与单个航段的下限无关。
    en:
      stem: Why does track planning set a minimum leg length?
      options:
        - To keep the route within battery range
        - To let the aircraft settle before its next manoeuvre
        - To keep each waypoint within link range
      explanation: An aircraft needs some straight flight to roll out and settle, or it cannot follow the route. Total distance is bounded by range, which is a separate constraint.
  - id: planning-constraints-allocation-03
    type: single
    topic: 物理与任务约束
    yearTag: 2026
    stem: 无人机以15米/秒的地速飞行，最大爬升率3米/秒。要在障碍物前升高90米，至少应提前多远开始爬升？
    options:
      - 1350米
      - 270米
      - 450米
    answer: [2]
    explanation: 爬升需90÷3＝30秒，其间前进15×30＝450米。直接用90×15得到1350米，是漏除了爬升率。
    en:
      stem: At a ground speed of 15 m/s and a maximum climb rate of 3 m/s, how far before an obstacle must a 90 m climb begin?
      options:
        - 1,350 m
        - 270 m
        - 450 m
      explanation: The climb takes 90 ÷ 3 = 30 s, covering 15 × 30 = 450 m. Multiplying 90 by 15 gives 1,350 m and leaves out the climb rate.
  - id: planning-constraints-allocation-04
    type: single
    topic: 物理与任务约束
    yearTag: 2026
    stem: 为与往年影像比对，大坝须在10时至11时之间由南向北拍摄。这在规划中属于（　）。
    options:
      - 任务要求约束
      - 飞机性能约束
      - 飞行环境约束
    answer: [0]
    explanation: 时间窗口和进入方向由任务本身提出，换一种机型也不会改变。环境约束指地形、空域、天气等外部条件。
    en:
      stem: To match earlier imagery, a dam is to be filmed from south to north between 10:00 and 11:00. What kind of planning constraint is this?
      options:
        - A mission constraint
        - A performance constraint
        - An environmental constraint
      explanation: The time window and approach direction come from the job and would apply to any aircraft. Environmental constraints are things such as terrain, airspace and weather.
  - id: planning-constraints-allocation-05
    type: single
    topic: 物理与任务约束
    yearTag: 2026
    stem: 某机带载可飞35分钟，计划保留其中20%作储备，起降和往返共需10分钟。各阶段功率相同，最多可作业（　）。
    options:
      - 25分钟
      - 20分钟
      - 18分钟
    answer: [2]
    explanation: 可用时间为35×80%＝28分钟，减去10分钟得18分钟。先减往返再打八折得到20分钟，会少留储备。
    en:
      stem: Loaded endurance is 35 minutes, of which 20% is kept in reserve. Take-off, transit and landing take 10 minutes in all. At constant power, how long is left for the work?
      options:
        - 25 minutes
        - 20 minutes
        - 18 minutes
      explanation: Usable time is 35 × 80% = 28 minutes, less 10, which leaves 18. Subtracting the transit before taking 80% gives 20 and shrinks the reserve.
  - id: planning-constraints-allocation-06
    type: single
    topic: 任务分配
    yearTag: 2026
    stem: 多机作业中，任务分配要解决的核心问题是（　）。
    options:
      - 每台电机应分担多大的拉力
      - 哪架无人机按什么顺序执行哪些任务
      - 每个转弯采用多大的坡度和半径
    answer: [1]
    explanation: 任务分配把目标和时序落实到各架无人机，使整体效益最好。转弯参数属于航迹规划，电机拉力则由飞控分配。
    en:
      stem: In multi-aircraft work, what does task allocation decide?
      options:
        - How much thrust each motor provides
        - Which aircraft does which tasks, and in what order
        - What bank and radius to use in each turn
      explanation: Allocation gives targets and timing to each aircraft for the best overall result. Turn details belong to track planning, and motor thrust to the flight controller.
  - id: planning-constraints-allocation-07
    type: single
    topic: 任务分配
    yearTag: 2027
    isScenario: true
    stem: 夜间要在无照明的山坡搜寻走失者，含往返和储备共需25分钟。应派出哪架无人机？
    options:
      - 带热像仪、可飞32分钟的
      - 带高清热像仪、可飞20分钟的
      - 带普通相机、可飞55分钟的
    answer: [0]
    explanation: 载荷和续航必须同时满足，只有可飞32分钟的热像仪机型都符合。普通相机在黑暗中难以发现人员，成像再好也弥补不了续航不足。
    en:
      stem: A night search for a missing walker on an unlit hillside needs 25 minutes, including transit and reserve. Which drone should go?
      options:
        - Thermal camera, 32 minutes' endurance
        - High-resolution thermal, 20 minutes' endurance
        - Daylight camera, 55 minutes' endurance
      explanation: Both payload and endurance must fit, and only the 32-minute thermal aircraft meets both. A daylight camera sees little in the dark, and a better image cannot make up for too little endurance.
  - id: planning-constraints-allocation-08
    type: single
    topic: 任务分配
    yearTag: 2026
    stem: 两架无人机分区作业，共用一个起降场且可能同时返航。规划时应当（　）。
    options:
      - 统一返航速度，由先到者先降
      - 错开返航高度，并分设降落点
      - 统一返航高度，并共用降落点
    answer: [1]
    explanation: 作业区分开后，返航航迹仍会在起降场附近汇聚，需要高度和位置上的间隔。参数统一看似便于管理，却使两机更容易相撞。
    en:
      stem: Two drones work separate areas but share a landing site and may return together. What should the plan do?
      options:
        - Match their speeds and let the first one land
        - Give them different return heights and landing spots
        - Give them the same return height and spot
      explanation: Separate work areas still lead to converging returns, so the aircraft need vertical and lateral spacing. Identical settings look tidy but make a collision likelier.
  - id: planning-constraints-allocation-09
    type: judge
    topic: 任务分配
    yearTag: 2026
    stem: 多机协同时，让每架无人机各自选择最近的目标，得到的就是整体最优的分配方案。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 各自就近可能造成重复作业，或把远处目标留给能力不足的飞机。分配应综合载荷、续航和时限，从整体上比较。
    en:
      stem: Letting each drone pick its nearest target gives the best overall allocation.
      options:
        - 'True'
        - 'False'
      explanation: Choosing the nearest can duplicate work or leave a far target to an aircraft that cannot reach it. Allocation must weigh payload, endurance and deadlines across the fleet.
  - id: planning-constraints-allocation-10
    type: single
    topic: 载荷、通信与目标规划
    yearTag: 2026
    stem: 确定相机在哪些航段开机、采用多大的拍照间隔和云台角度，属于（　）。
    options:
      - 通信规划
      - 载荷规划
      - 应急规划
    answer: [1]
    explanation: 任务设备的选用、工作时段和参数由载荷规划确定。通信规划关心的是频率、带宽和覆盖，而不是相机怎样拍。
    en:
      stem: Deciding where the camera runs, its shot interval and the gimbal angle is part of what?
      options:
        - Link planning
        - Payload planning
        - Contingency planning
      explanation: Payload planning covers the choice, timing and settings of the sensor. Link planning deals with frequency, bandwidth and coverage.
  - id: planning-constraints-allocation-11
    type: single
    topic: 载荷、通信与目标规划
    yearTag: 2027
    figureId: planning-link-terrain
    stem: 图中地面站用无线电直连无人机，三个航点都在电台的标称距离内。哪个航点最需要安排中继？
    options:
      - 航点Q
      - 航点R
      - 航点P
    answer: [2]
    explanation: 地面站到P的连线被山体挡住，信号会严重衰减。R虽然最远，但位置高，连线从山顶上方通过，仍可通视。
    en:
      stem: The ground station shown has a direct radio link, and all three waypoints are within its rated range. Which most needs a relay?
      options:
        - Waypoint Q
        - Waypoint R
        - Waypoint P
      explanation: The hill blocks the straight line to P, so the signal there is badly weakened. R is furthest, but high enough for its line to clear the summit.
  - id: planning-constraints-allocation-12
    type: judge
    topic: 载荷、通信与目标规划
    yearTag: 2026
    stem: 续航不足以观测全部目标时，目标规划应优先安排重要且时限紧迫的目标。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 按重要性和时限排序，即使提前返航也能取得最有价值的成果。机械地按编号飞行，可能漏掉关键目标。
    en:
      stem: When endurance cannot cover every target, target planning should put important, time-critical ones first.
      options:
        - 'True'
        - 'False'
      explanation: Ranking by importance and urgency secures the most valuable results even if the flight ends early. Flying in list order may miss the target that matters.
