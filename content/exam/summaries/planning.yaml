id: planning
chapter: planning
body:
  zh: |
    - 规划流程：任务理解 → 环境评估 → 任务分配 → 航迹规划 → 航迹优化 → 生成计划。上传后要回读核对。
    - **预先规划** 在起飞前，求全局周密；**重规划** 在飞行中，求及时可行。
    - 物理限制有最小转弯半径、最大爬升角、最小航段长度和最大航程；时间和进入方向是任务要求。
    - 任务分配先看载荷与续航是否胜任；多机的返航高度和降落点要错开。
    - **真高＝飞行海拔－地面海拔**。要检查整条航段，而不只是航点。
    - **航线间距＝幅宽×（1－旁向重叠率）**。沿航线有风时，往返比无风时更费时。
    - 应急航线避开人群和障碍物；返航高度要算上地面高差、障碍物高度和余度。
    - 图元标注分场地、警示、任务区域三类，标注不等于电子围栏。
    - WGS-84与GCJ-02混用可差数百米；校准点要分散且不共线；DSM才含楼房和树高。
    - 五种危险态度：反权威、冲动、侥幸、逞强、听天由命。到了返航条件就返航。
    - 威胁来自机组之外，差错出自机组自身；飞机状态不安全时，先恢复状态再查原因。
  en: |
    - The order: understand the task → assess the environment → allocate → plan the track → optimise → issue the plan. Read the route back after uploading.
    - **Advance planning** is thorough and done before take-off; **replanning** is done in flight and must be workable in time.
    - Turn radius, climb angle, minimum leg length and range are physical limits. Timing and approach direction are mission constraints.
    - Allocate by payload and endurance first. Give each aircraft its own return height and landing spot.
    - **Height AGL = flight altitude − ground elevation**. Check each whole leg, not just its waypoints.
    - **Line spacing = swath × (1 − side overlap)**. Wind along the route lengthens a round trip.
    - Emergency routes avoid people and obstacles. Return height covers the rise of the ground, the obstacle and a margin.
    - Map marks show sites, warnings and task areas. A mark is not a geofence.
    - Mixing WGS-84 and GCJ-02 can be hundreds of metres out. Calibration points must be spread and not in line. A DSM includes buildings and trees.
    - The five hazardous attitudes are anti-authority, impulsivity, invulnerability, macho and resignation. Return when the agreed criterion is met.
    - Threats come from outside the crew and errors from within. If the aircraft is unsafe, recover it before looking for the cause.
