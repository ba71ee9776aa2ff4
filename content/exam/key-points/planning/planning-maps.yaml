id: planning-maps
chapter: planning
order: 40
title:
  zh: 电子地图、校准与图元标注
  en: Digital maps, calibration and map marks
summary:
  zh: 先核对坐标系并校准地图，再标出场地、警示区和任务区。
  en: Check the coordinate system and calibrate the map, then mark sites, hazards and the work area.
figureId: planning-map-marks
body:
  zh: |
    **电子地图** 用来规划航线、量测距离，并显示无人机的位置和航迹。无网络的场地要提前下载地图和高程数据。

    - 等高线越密，坡度越陡。
    - **DSM** 含建筑物和树冠的高度，裸地 **DEM** 不含。
    - 卫星定位常用WGS-84或CGCS2000，国内互联网地图多用 **GCJ-02**，混用可差数百米。
    - **地图校准** 用分散、不共线的已知点，使图上位置与实际坐标对应。

    | 图元标注 | 内容 |
    |---|---|
    | 场地标注 | 起降点、备降点 |
    | 警示标注 | 高塔、电线、禁飞区、人口密集区 |
    | 任务区域标注 | 测区、巡查范围 |

    **易错**：图上的标注只是提示，不等于已在飞控中生效的电子围栏。
  en: |
    A **digital map** is used to plan and measure routes and to show the aircraft's position and track. Download maps and elevation data before going somewhere with no network.

    - Closer contours mean a steeper slope.
    - A **DSM** includes buildings and treetops; a bare-earth **DEM** does not.
    - Satellite positions usually use WGS-84 or CGCS2000, but most Chinese web maps use **GCJ-02**. Mixing them can be hundreds of metres out.
    - **Calibration** ties the map to known points that are well spread and not in line.

    | Mark | Shows |
    |---|---|
    | Site | Take-off, landing and alternate sites |
    | Warning | Masts, wires, no-fly zones, crowded areas |
    | Task area | The survey or patrol boundary |

    **Trap**: a mark on the map is a reminder, not a geofence active in the flight controller.
questions:
  - id: planning-maps-01
    type: single
    topic: 图元标注
    yearTag: 2026
    stem: 在地面站地图上标出起飞点、着陆点和备降点，属于（　）。
    options:
      - 场地标注
      - 警示标注
      - 任务区域标注
    answer: [0]
    explanation: 与起降和保障有关的地点用场地标注表示。备降点虽在应急时使用，却是可以去的地方，不是需要避开的警示对象。
    en:
      stem: Marking the take-off, landing and alternate points on the map is which kind of marking?
      options:
        - Site marking
        - Warning marking
        - Task-area marking
      explanation: Places used for take-off, landing and support are site marks. An alternate is for emergencies, but it is somewhere to go, not a hazard to avoid.
  - id: planning-maps-02
    type: multi
    topic: 图元标注
    yearTag: 2026
    stem: 规划农田测绘任务时，哪些对象应作警示标注？
    options:
      - 横跨测区的高压线
      - 测区旁的学校
      - 选定的备降空地
      - 邻近的禁飞区
    answer: [0, 1, 3]
    explanation: 警示标注用于需要避开或特别留意的障碍物、空域和人员密集处。备降空地应作场地标注。
    en:
      stem: When planning a farmland survey, which features need warning marks?
      options:
        - A power line across the area
        - A school beside the area
        - The chosen alternate landing field
        - A neighbouring no-fly zone
      explanation: Warning marks show obstacles, airspace and crowded places to avoid or watch. An alternate landing field takes a site mark.
  - id: planning-maps-03
    type: single
    topic: 图元标注
    yearTag: 2026
    stem: 要标出一片形状不规则的待测林地，供软件自动生成覆盖航线，应使用（　）。
    options:
      - 位于林地中心的一个标注点
      - 贯穿林地的一条线
      - 沿边界闭合的多边形
    answer: [2]
    explanation: 任务区域是一个面，闭合多边形才能给出范围和面积。点适合标塔、井等单个目标，线适合标道路和管线。
    en:
      stem: Which map element should outline an irregular wood so that software can generate a coverage route?
      options:
        - A single marker at the centre of the wood
        - A line through the middle
        - A closed polygon along its boundary
      explanation: A work area is a surface, and only a closed polygon gives its extent. Points suit single objects such as masts, and lines suit roads and pipelines.
  - id: planning-maps-04
    type: single
    topic: 图元标注
    yearTag: 2026
    stem: 对一座细高的桅杆式通信塔作警示标注，除位置外最应记录（　）。
    options:
      - 塔基的海拔和塔身的横向宽度
      - 塔顶高度和拉线的伸展范围
      - 塔顶高度和障碍灯的闪光频率
    answer: [1]
    explanation: 细高的桅杆多靠拉线固定，拉线伸出很远，肉眼和避障传感器都难以发现，须与塔顶高度一起标出。只按塔身宽度留间隔，航线可能正好穿过拉线。
    en:
      stem: When marking a tall, slender radio mast as a hazard, what matters most besides its position?
      options:
        - The elevation of its base and the width of the mast itself
        - Its top height and how far the guy wires spread
        - Its top height and the flash rate of its obstacle light
      explanation: Slender masts are usually held by guy wires, which reach far out and are hard for eyes and sensors to see, so they are marked along with the top height. Clearing only the width of the mast can route the aircraft through a wire.
  - id: planning-maps-05
    type: judge
    topic: 图元标注
    yearTag: 2026
    stem: 在地面站地图上画出警示标注后，即使没有把它作为电子围栏上传，飞控也会绕开该区域。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 显示用的标注只提醒操控员，不会改变飞控的行为。要自动限制飞行，须设置电子围栏、上传并确认已生效。
    en:
      stem: Once a warning mark is drawn on the ground station map, the autopilot avoids the area even if it has not been uploaded as a geofence.
      options:
        - 'True'
        - 'False'
      explanation: A display mark reminds the pilot and does not change what the aircraft does. Automatic protection needs a geofence that is uploaded and confirmed active.
  - id: planning-maps-06
    type: single
    topic: 电子地图
    yearTag: 2026
    stem: 检查城区航线能否越过楼房和树木，应选用哪种数据？
    options:
      - 数字表面模型（DSM）
      - 裸地数字高程模型（DEM）
      - 数字正射影像（DOM）
    answer: [0]
    explanation: DSM记录包括建筑物和树冠在内的表面高度。裸地DEM已去掉这些地物，正射影像则只有平面位置而无高度。
    en:
      stem: Which data shows whether an urban route clears buildings and trees?
      options:
        - A digital surface model (DSM)
        - A bare-earth elevation model (DEM)
        - A digital orthophoto (DOM)
      explanation: A DSM records the height of the surface, buildings and treetops included. A bare-earth DEM has them removed, and an orthophoto has no heights.
  - id: planning-maps-07
    type: single
    topic: 电子地图
    yearTag: 2026
    stem: 在比例尺为1∶25000的地图上量得某航段长6厘米，实地水平距离是（　）。
    options:
      - 15000米
      - 150米
      - 1500米
    answer: [2]
    explanation: 6×25000＝150000厘米，即1500米。厘米换成米应除以100，除以1000就会错得150米。
    en:
      stem: A leg measures 6 cm on a 1:25,000 map. How long is it on the ground?
      options:
        - 15,000 m
        - 150 m
        - 1,500 m
      explanation: 6 × 25,000 = 150,000 cm, or 1,500 m. Dividing by 1,000 instead of 100 gives 150 m.
  - id: planning-maps-08
    type: single
    topic: 电子地图
    yearTag: 2027
    figureId: planning-contours
    stem: 图为等高线地形图（单位：米）。无人机以相同地速沿三条航线仿地飞向山顶，哪条要求的爬升率最大？
    options:
      - 航线①
      - 航线③
      - 航线②
    answer: [1]
    explanation: 航线③经过的等高线最密，同样的高差要在最短的距离内爬完。航线①最长，但坡度最缓，所需爬升率最小。
    en:
      stem: The contours are in metres. A drone follows the terrain to the summit at the same ground speed on each route. Which needs the highest climb rate?
      options:
        - Route ①
        - Route ③
        - Route ②
      explanation: Route ③ crosses the closest contours, so the same height is gained in the shortest distance. Route ① is longest but gentlest and needs the least climb rate.
  - id: planning-maps-09
    type: judge
    topic: 电子地图
    yearTag: 2026
    stem: 地面站因没有网络而加载不出底图时，无人机的卫星定位仍可正常工作。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 卫星定位靠接收卫星信号，不依赖互联网，缺少的只是地图显示。但没有底图就难以判断周围地物，应提前下载离线地图。
    en:
      stem: A drone's satellite positioning still works when the ground station has no network and cannot load its base map.
      options:
        - 'True'
        - 'False'
      explanation: Positioning uses satellite signals, not the internet; what is missing is the map display. Without it the surroundings are hard to judge, so download maps beforehand.
  - id: planning-maps-10
    type: single
    topic: 地图校准
    yearTag: 2026
    stem: 把WGS-84实测点直接叠加到国内某互联网地图上，各点都朝同一方向偏了约400米。最可能的原因是（　）。
    options:
      - 底图与定位数据的坐标系不同
      - 卫星信号存在随机噪声
      - 测量时磁罗盘没有校准
    answer: [0]
    explanation: 整体一致的偏移是坐标系不匹配的特征，国内互联网地图多用GCJ-02。随机误差通常只有数米且方向不定，罗盘则不影响定位坐标。
    en:
      stem: Surveyed WGS-84 points plotted directly on a Chinese web map are all about 400 m out in the same direction. What is the likeliest cause?
      options:
        - The map and the points use different coordinate systems
        - The satellite signals had random noise
        - The compass was not calibrated for the survey
      explanation: A uniform shift points to mismatched systems, as most Chinese web maps use GCJ-02. Random error is a few metres in any direction, and the compass does not affect coordinates.
  - id: planning-maps-11
    type: single
    topic: 地图校准
    yearTag: 2026
    stem: 把一张扫描地图导入地面站并校准，控制点应怎样选取？
    options:
      - 沿一条笔直的公路等间距排列
      - 集中在起飞点附近的小范围内
      - 分散在图幅四周且不在一条直线上
    answer: [2]
    explanation: 分散且不共线的已知点才能约束整幅图的平移、旋转和缩放。控制点挤在一处或排成一线，远处的误差会被放大。
    en:
      stem: How should control points be chosen to calibrate a scanned map?
      options:
        - Evenly spaced along one straight road
        - Clustered close to the take-off point
        - Spread round the sheet and not in a straight line
      explanation: Spread, non-collinear points fix shift, rotation and scale over the whole sheet. Points in a cluster or a line let errors grow further away.
