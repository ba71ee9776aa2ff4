id: planning-process
chapter: planning
order: 10
title:
  zh: 任务规划的目标与流程
  en: The aim and steps of mission planning
summary:
  zh: 先理解任务、评估环境，再分配任务、规划航迹；起飞前预先规划，情况变化时重规划。
  en: Understand the task and the environment before allocating and routing; plan before take-off and replan when things change.
figureId: planning-process-steps
body:
  zh: |
    **任务规划** 是根据任务要求、无人机性能和环境，确定航迹、载荷使用和通信安排，在 **安全、合规** 的前提下以较小的代价完成任务。

    一般流程：任务理解 → 环境评估 → 任务分配 → 航迹规划 → 航迹优化 → 生成计划。主要功能是 **任务分配、航迹规划和仿真演示**；上传航线后应回读核对。

    | | 预先规划 | 实时重规划 |
    |---|---|---|
    | 时机 | 起飞前 | 飞行中 |
    | 依据 | 已知信息 | 当前状态、新情况 |
    | 侧重 | 全局、周密 | 局部、快速 |

    计划要有应急预案、中止条件和能量储备。

    **易错**：规划不只是画航线；仿真通过也不能代替现场勘察。
  en: |
    **Mission planning** turns the task, the aircraft's performance and the environment into a route, a payload plan and a link plan that do the job **safely and lawfully** at low cost.

    The usual order is: understand the task → assess the environment → allocate tasks → plan the track → optimise it → issue the plan. Its main functions are **allocation, track planning and simulation**. Read the route back after uploading it.

    | | Advance planning | Replanning |
    |---|---|---|
    | When | Before take-off | In flight |
    | From | Known information | Present state and new facts |
    | Aim | Global, thorough | Local, fast |

    A plan needs contingencies, abort criteria and an energy reserve.

    **Trap**: planning is more than drawing a route, and a good simulation does not replace a site survey.
questions:
  - id: planning-process-01
    type: single
    topic: 任务规划目标与流程
    yearTag: 2026
    stem: 无人机任务规划的总体目标是（　）。
    options:
      - 使飞行距离最短，其他要求都服从于距离
      - 在满足安全等约束的前提下，以较小代价完成任务
      - 使留空时间最长，充分用尽机载能量
    answer: [1]
    explanation: 规划先保证安全、合规和可飞，再在时间、能耗与任务效果之间求优。距离短只是指标之一，最短的航线可能穿过障碍物或未获批准的空域。
    en:
      stem: What is the overall aim of mission planning?
      options:
        - To minimise distance, whatever else has to give way
        - To do the job at low cost within safety and other constraints
        - To stay airborne longest and use all the energy
      explanation: A plan must first be safe, lawful and flyable, and only then balances time, energy and results. Distance is one measure, and the shortest route may cross obstacles or unapproved airspace.
  - id: planning-process-02
    type: single
    topic: 任务规划目标与流程
    yearTag: 2026
    stem: 接到一项新的航测任务，规划工作首先应当（　）。
    options:
      - 明确作业范围、成果要求和时限
      - 在地图上布设航点，设定高度和速度
      - 对转弯处进行平滑处理
    answer: [0]
    explanation: 任务理解是第一步，范围、精度和时限决定了机型、载荷与航线。需求未明就布设航点，往往要返工。
    en:
      stem: What is the first planning step for a new mapping job?
      options:
        - Establish the area, the deliverables and the deadline
        - Lay out the waypoints and set their heights and speeds
        - Smooth the track at each turn
      explanation: Understanding the task comes first, because area, accuracy and deadline decide the aircraft, payload and route. Waypoints laid before that usually have to be redone.
  - id: planning-process-03
    type: single
    topic: 任务规划目标与流程
    yearTag: 2026
    stem: 查明作业区的地形、高压线、空域范围和天气，属于任务规划的（　）环节。
    options:
      - 环境评估
      - 航迹优化
      - 任务分配
    answer: [0]
    explanation: 环境评估收集影响飞行的外部条件，为后续规划划定边界。航迹优化是在已有航迹上改进，要用到这些结果。
    en:
      stem: Checking the area's terrain, power lines, airspace and weather belongs to which planning step?
      options:
        - Environmental assessment
        - Track optimisation
        - Task allocation
      explanation: This step gathers the outside conditions that bound the rest of the plan. Optimisation improves an existing track and relies on those findings.
  - id: planning-process-04
    type: multi
    topic: 任务规划目标与流程
    yearTag: 2026
    stem: 任务规划系统通常具备哪些功能？
    options:
      - 姿态增稳
      - 仿真演示
      - 任务分配
      - 航迹规划
    answer: [1, 2, 3]
    explanation: 任务规划系统解决由谁执行、沿哪里飞，并用仿真加以检验。姿态增稳由机载飞控实时完成，不属于规划功能。
    en:
      stem: Which functions does a mission planning system normally have?
      options:
        - Attitude stabilisation
        - Simulation
        - Task allocation
        - Track planning
      explanation: The system decides who does what and by which route, then checks it by simulation. Stabilisation is done in real time by the flight controller.
  - id: planning-process-05
    type: single
    topic: 任务规划目标与流程
    yearTag: 2026
    stem: 执行任务前对规划结果进行仿真演示，主要是为了（　）。
    options:
      - 测出作业现场的电磁干扰强度
      - 提前发现高度冲突和动作设置错误
      - 校准机上的磁罗盘和加速度计
    answer: [1]
    explanation: 仿真按计划推演飞行过程，可以在地面暴露撞地、漏拍等问题。传感器校准和干扰测量必须用实物在现场进行。
    en:
      stem: Why is a plan simulated before it is flown?
      options:
        - To measure radio interference at the site
        - To find height conflicts and wrongly set actions early
        - To calibrate the compass and accelerometers on the aircraft
      explanation: Simulation runs through the plan and shows terrain conflicts or missed photographs on the ground. Calibration and interference checks need the real equipment and site.
  - id: planning-process-06
    type: single
    topic: 任务规划目标与流程
    yearTag: 2026
    stem: 航线上传后，确认飞控中保存的正是本次航线，最可靠的方法是（　）。
    options:
      - 确认数传信号显示为满格
      - 查看电脑里航线文件的名称和日期
      - 从飞控回读航线并逐项核对
    answer: [2]
    explanation: 回读得到的是飞控实际保存的数据，能发现上传中断或旧航线残留。文件名正确、信号良好，都不能证明上传已经成功。
    en:
      stem: After uploading, what is the surest way to confirm that the flight controller holds today's route?
      options:
        - Check that the link shows full signal
        - Check the name and date of the file on the computer
        - Read it back from the aircraft and compare it
      explanation: A read-back shows what the aircraft really stores, revealing a broken upload or an old route. The right file name and a good signal do not prove that the upload worked.
  - id: planning-process-08
    type: judge
    topic: 任务规划目标与流程
    yearTag: 2026
    stem: 航线在三维地图中仿真无碰撞后，可以省去对作业现场的勘察。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 仿真只能检查数据中已有的地形地物，新建塔吊、电线和人员活动可能不在其中。现场勘察用来发现这些差异。
    en:
      stem: A route that shows no collision in a 3D map simulation can be flown without a site survey.
      options:
        - 'True'
        - 'False'
      explanation: A simulation checks only what is in its data, which may lack new cranes, wires and people. A site survey finds those differences.
  - id: planning-process-09
    type: single
    topic: 预先规划与重规划
    yearTag: 2026
    stem: 与实时规划相比，预先规划的特点是（　）。
    options:
      - 依据已知信息，作全局性的周密安排
      - 依据飞行记录，作事后的分析总结
      - 依据突发情况，作局部的快速调整
    answer: [0]
    explanation: 预先规划在起飞前进行，时间充裕，可以统筹整个任务。针对突发情况快速调整局部航迹，是实时规划的工作。
    en:
      stem: What distinguishes advance planning from real-time planning?
      options:
        - It makes a thorough overall plan from known information
        - It analyses the flight log afterwards
        - It makes quick local changes for sudden events
      explanation: Advance planning happens before take-off, with time to consider the whole mission. Quick local changes for surprises are the job of real-time planning.
  - id: planning-process-10
    type: single
    topic: 预先规划与重规划
    yearTag: 2026
    stem: 飞行中出现哪种情况时需要进行重规划？
    options:
      - 前方航段所在空域被临时管制
      - 到达预定航点后开始自动转弯
      - 阵风使航迹短暂偏离了一米
    answer: [0]
    explanation: 空域变化使原航迹不再可用，必须另行规划。小幅偏差由飞控的航迹跟踪自行修正，不需要改变计划。
    en:
      stem: Which in-flight event calls for replanning?
      options:
        - Airspace on a later leg is temporarily closed
        - It starts its planned turn at a waypoint
        - A gust briefly moves it a metre off track
      explanation: A closure makes the old track unusable, so a new one is needed. Small deviations are corrected by the autopilot without changing the plan.
  - id: planning-process-11
    type: single
    topic: 预先规划与重规划
    yearTag: 2026
    stem: 发现航线前方有新的障碍物而实时重规划时，应优先保证（　）。
    options:
      - 反复计算直到航迹全局最优
      - 到达时刻与原计划完全一致
      - 及时得到安全可飞的航迹
    answer: [2]
    explanation: 无人机仍在前进，可用的计算时间有限，及时给出可行解最重要。为追求最优而拖延，可能错过避让时机。
    en:
      stem: When replanning in flight round a newly found obstacle, what matters most?
      options:
        - Computing until the track is globally optimal
        - Keeping exactly to the original arrival time
        - Getting a safe, flyable track in time
      explanation: The aircraft is still moving, so a workable answer in time comes first. Waiting for the optimum may use up the room to avoid the obstacle.
  - id: planning-process-12
    type: judge
    topic: 预先规划与重规划
    yearTag: 2026
    stem: 飞行中增加作业点时，应按无人机当前的位置和剩余能量重新核算能否安全返航。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 重规划的起点是当前状态，而不是起飞时的状态。沿用满电时的估算，会高估剩余航程。
    en:
      stem: When a work point is added in flight, the return must be rechecked from the aircraft's present position and remaining energy.
      options:
        - 'True'
        - 'False'
      explanation: Replanning starts from the present state, not that at take-off. Reusing the full-battery estimate overstates the range left.
