id: planning-tracks
chapter: planning
order: 30
title:
  zh: 航迹规划与应急航线
  en: Track planning and emergency routes
summary:
  zh: 先求安全可飞，再求省时省电；每一段航线都要有退路。
  en: Make the track safe and flyable before making it efficient, and give every leg a way out.
body:
  zh: |
    **航迹规划** 是在约束条件下，确定从起点到目标的位置、高度和速度。通常先全局粗规划，再局部细化，最后按转弯性能 **平滑**。

    - 禁飞边界、越障余度是 **硬约束**；航程、时间、能耗是可以权衡的代价。
    - 检查整条航段下方的地形，而不只是航点。**真高＝飞行海拔－地面海拔**。
    - 扫描航线沿测区长边布置，转弯少；**航线间距＝幅宽×（1－旁向重叠率）**。
    - 沿航线有风时，往返总时间比无风时长。

    **应急航线** 包括安全返航通道、返航高度和应急降落点，应避开人群与障碍物，并在起飞前设好。

    **易错**：两个航点都安全，不代表它们的连线安全；直线返航也是如此。
  en: |
    **Track planning** fixes position, height and speed from start to target within the constraints. Plan coarsely overall, refine locally, then **smooth** the corners to suit the aircraft.

    - No-fly boundaries and obstacle clearance are **hard constraints**. Distance, time and energy are costs to trade.
    - Check the terrain under each whole leg. **Height AGL = flight altitude − ground elevation**.
    - Run scan lines along the long side for fewer turns. **Line spacing = swath × (1 − side overlap)**.
    - Wind along the route makes a round trip longer than in still air.

    An **emergency route** has a safe corridor, a return height and emergency landing sites. It avoids people and obstacles and is set before take-off.

    **Trap**: two safe waypoints do not make the line between them safe, and the same goes for a straight return.
questions:
  - id: planning-tracks-01
    type: single
    topic: 航迹规划与优化
    yearTag: 2026
    stem: 对初步得到的折线航迹进行平滑处理，主要目的是（　）。
    options:
      - 使卫星定位的误差变小
      - 使转弯符合无人机的机动性能
      - 使航迹的总长度与原先的计划保持一致
    answer: [1]
    explanation: 无人机不能在前进中瞬间改变方向，平滑是用可飞的曲线代替尖角。它不改变定位精度，平滑后还应复查越障距离。
    en:
      stem: Why is a first, angular track smoothed?
      options:
        - So that satellite errors are smaller
        - So that its turns suit the aircraft's performance
        - So that its total length matches the original plan
      explanation: A moving aircraft cannot change direction instantly, so corners are replaced with flyable curves. Positioning is unaffected, and obstacle clearance must be rechecked afterwards.
  - id: planning-tracks-02
    type: single
    topic: 航迹规划与优化
    yearTag: 2026
    stem: 优化航迹时，哪一项是不能用其他收益来交换的硬约束？
    options:
      - 不进入未获批准的管制空域
      - 使全程的能耗比较低
      - 使转弯的次数比较少
    answer: [0]
    explanation: 违反硬约束的航迹直接不可用，省下多少时间也不能抵偿。转弯次数和能耗则是可以相互权衡的优化指标。
    en:
      stem: In track optimisation, which is a hard constraint that no other gain can offset?
      options:
        - Staying out of unapproved controlled airspace
        - Keeping energy use low
        - Keeping the number of turns low
      explanation: A track that breaks a hard constraint is unusable, however much time it saves. Turns and energy are costs that can be traded.
  - id: planning-tracks-04
    type: single
    topic: 航迹规划与优化
    yearTag: 2026
    stem: 航测相机在垂直于航线方向的地面幅宽为120米，要求旁向重叠率70%，相邻航线的间距应为（　）。
    options:
      - 84米
      - 36米
      - 60米
    answer: [1]
    explanation: 间距等于不重叠的那部分幅宽：120×（1－70%）＝36米。84米是重叠部分的宽度。
    en:
      stem: A mapping camera covers 120 m across the track. What line spacing gives 70% side overlap?
      options:
        - 84 m
        - 36 m
        - 60 m
      explanation: 'The spacing is the part of the swath that does not overlap: 120 × (1 − 70%) = 36 m. The overlapping part is 84 m.'
  - id: planning-tracks-05
    type: single
    topic: 航迹规划与优化
    yearTag: 2026
    stem: 无风时对平坦的狭长矩形测区作往返扫描，效率较高的布线方式是（　）。
    options:
      - 航线与长边成45°角
      - 航线平行于短边
      - 航线平行于长边
    answer: [2]
    explanation: 沿长边布线所需的航线条数和掉头次数最少。沿短边布线虽然每条较短，但大量时间会耗在转弯上。
    en:
      stem: In still air, how are scan lines best laid over a long, narrow, flat rectangle?
      options:
        - At 45° to the long side
        - Parallel to the short side
        - Parallel to the long side
      explanation: Lines along the long side need the fewest turns. Lines along the short side are each shorter, but much time goes on turning.
  - id: planning-tracks-06
    type: single
    topic: 航迹规划与优化
    yearTag: 2026
    stem: 无人机以15米/秒的空速往返于相距3000米的两点，沿航线方向的风为5米/秒。不计转弯，往返共需（　）。
    options:
      - 400秒
      - 600秒
      - 450秒
    answer: [2]
    explanation: 顺风段3000÷20＝150秒，逆风段3000÷10＝300秒，共450秒。认为顺逆风互相抵消，就会错算成400秒。
    en:
      stem: A drone flies out and back along a 3,000 m leg at 15 m/s airspeed, with a 5 m/s wind along the leg. Ignoring the turn, how long does it take?
      options:
        - 400 s
        - 600 s
        - 450 s
      explanation: Downwind takes 3,000 ÷ 20 = 150 s and upwind 3,000 ÷ 10 = 300 s, making 450 s. Assuming that the two cancel gives 400 s.
  - id: planning-tracks-07
    type: single
    topic: 航迹规划与优化
    yearTag: 2026
    stem: 在高差很大的山坡上航测，要使各处影像的地面分辨率基本一致，宜采用（　）。
    options:
      - 随地形改变速度的等海拔航线
      - 相对起飞点高度不变的水平航线
      - 依据高程数据保持真高的仿地航线
    answer: [2]
    explanation: 相机不变时，地面分辨率取决于到地面的距离，保持真高才能一致。等海拔飞行时山顶近、谷底远，改变速度也无济于事。
    en:
      stem: Which route keeps ground resolution about even when mapping a steep hillside?
      options:
        - One at constant altitude with varied speed
        - One at constant height above take-off
        - One that follows the terrain at constant height AGL
      explanation: For a given camera, resolution depends on distance to the ground, so height AGL must stay constant. In level flight the top is near and the valley far, whatever the speed.
  - id: planning-tracks-08
    type: judge
    topic: 航迹规划与优化
    yearTag: 2026
    stem: 相邻两个航点都高出各自下方地面50米，可以据此判定两点间的直线航段不会撞地。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 两个航点之间可能隔着更高的山脊。应查看整条航段的地形剖面，并考虑两侧的偏航余度。
    en:
      stem: If two neighbouring waypoints are each 50 m above the ground, the straight leg between them is shown to be clear of terrain.
      options:
        - 'True'
        - 'False'
      explanation: A higher ridge may lie between the two points. Check the terrain profile of the whole leg, with a margin on either side.
  - id: planning-tracks-09
    type: single
    topic: 航迹规划与优化
    yearTag: 2026
    stem: 所谓“四维航迹”，是在经度、纬度和高度之外，还规定了各航点的（　）。
    options:
      - 云台角度
      - 到达时间
      - 机头朝向
    answer: [1]
    explanation: 第四维是时间，可用于多机错时通过同一位置或同时到达目标。机头朝向和云台角度只是航点的附加动作。
    en:
      stem: Besides latitude, longitude and height, what does a four-dimensional track specify for each waypoint?
      options:
        - Gimbal angle
        - Arrival time
        - Nose direction
      explanation: The fourth dimension is time, used to separate aircraft at one point or bring them to a target together. Heading and gimbal angle are just waypoint actions.
  - id: planning-tracks-11
    type: multi
    topic: 应急航线
    yearTag: 2026
    stem: 选择长距离航线沿途的应急降落点，应考虑哪些条件？
    options:
      - 从相应航段用剩余能量可以到达
      - 紧邻高压线塔，便于事后寻找
      - 远离人群和交通要道
      - 地面平坦，进近方向无障碍
    answer: [0, 2, 3]
    explanation: 应急降落点必须到得了、落得下，而且不危及他人。线塔虽然醒目，却带来碰撞和电磁干扰的风险。
    en:
      stem: What makes a good emergency landing site along a long route?
      options:
        - Being reachable from that leg on the energy left
        - Being beside a pylon, so it is easy to find
        - Distance from people and busy roads
        - Flat ground with a clear approach
      explanation: A site must be reachable, landable and harmless to others. A pylon is a good landmark but adds collision and interference risks.
  - id: planning-tracks-12
    type: single
    topic: 应急航线
    yearTag: 2026
    stem: 起飞点海拔100米，返航通道上最高的障碍物是一座塔，塔基海拔130米、塔高45米。要求高出塔顶20米，相对起飞点的返航高度至少为（　）。
    options:
      - 95米
      - 195米
      - 65米
    answer: [0]
    explanation: 所需海拔为130＋45＋20＝195米，减去起飞点的100米得95米。只用塔高加余度得到65米，漏掉了地面的高差。
    en:
      stem: Take-off elevation is 100 m. The highest obstacle on the return is a 45 m mast on ground at 130 m. To clear it by 20 m, what is the least return height above take-off?
      options:
        - 95 m
        - 195 m
        - 65 m
      explanation: The altitude needed is 130 + 45 + 20 = 195 m, which is 95 m above take-off. Mast plus margin gives 65 m and forgets that the ground is higher.
