id: systems-payloads
chapter: systems
order: 60
title:
  zh: 任务设备
  en: Payloads
summary:
  zh: 按要获取的信息选载荷，并核对重量、重心、供电和电磁兼容。
  en: Choose the payload by the information needed, then check weight, balance, power and interference.
body:
  zh: |
    **任务设备**（任务载荷）是为完成任务而装的设备，不包括维持飞行所必需的飞控、动力等。

    | 载荷 | 特点 | 典型用途 |
    |---|---|---|
    | 可见光相机 | 需要光照 | 航拍、测绘 |
    | 热成像 | 被动接收热辐射 | 夜间搜救、测温 |
    | 多光谱 | 含近红外波段 | 作物长势 |
    | 激光雷达 | 主动测距、多回波 | 林下地形 |
    | 合成孔径雷达 | 微波可穿云 | 全天时成像 |

    倾斜摄影从多个方向拍摄，能得到建筑立面。同一相机飞得越高，**地面分辨率（GSD）** 数值越大，细节越少。

    换装载荷要核对重量与重心、供电和电磁兼容。

    **易错：** 热成像看到的是表面温度，不能透视墙体；数码变焦不增加细节。
  en: |
    The **payload** is equipment carried for the mission. It excludes what flight itself needs, such as the autopilot and power system.

    | Payload | Feature | Typical use |
    |---|---|---|
    | Visible camera | Needs light | Filming, mapping |
    | Thermal | Receives heat radiation | Night search, temperature |
    | Multispectral | Includes near infrared | Crop vigour |
    | Lidar | Active, multiple returns | Ground under trees |
    | Synthetic aperture radar | Microwaves pass through cloud | Day and night imaging |

    Oblique photography captures façades from several directions. With the same camera, flying higher increases **ground sample distance (GSD)** and loses detail.

    When changing payload, check weight and balance, power and electromagnetic compatibility.

    **The trap:** thermal cameras see surface temperature, not through walls, and digital zoom adds no detail.
questions:
  - id: systems-payloads-01
    type: single
    topic: 任务设备
    yearTag: 2026
    stem: 植保无人机上，哪一项属于任务设备？
    options:
      - 电调和动力电机
      - 药泵和喷头
      - 惯性测量单元
    answer: [1]
    explanation: 任务设备为完成作业而装，拆掉后飞机仍能飞行。电调、电机和惯性测量单元是飞行本身所必需的，属于平台。
    en:
      stem: Which item on a crop-spraying drone is mission equipment?
      options:
        - The ESCs and lift motors
        - The pump and nozzles
        - The inertial measurement unit
      explanation: Mission equipment serves the job, and the aircraft can fly without it. ESCs, motors and the IMU are needed for flight itself.
  - id: systems-payloads-02
    type: single
    topic: 任务设备
    yearTag: 2026
    stem: 在无照明的开阔山坡上夜间搜寻走失人员，应首选（　）。
    options:
      - 农用多光谱相机
      - 红外热成像仪
      - 高像素可见光相机
    answer: [1]
    explanation: 热成像仪接收人体自身的热辐射，不需要照明。可见光和多光谱相机都依赖反射光，像素再高也难以在黑暗中发现人。
    en:
      stem: Which payload is the first choice for finding a missing person on an open, unlit hillside at night?
      options:
        - An agricultural multispectral camera
        - A thermal imager
        - A high-resolution visible camera
      explanation: A thermal imager receives the body's own radiation and needs no light. Visible and multispectral cameras depend on reflected light, however many pixels they have.
  - id: systems-payloads-03
    type: single
    topic: 任务设备
    yearTag: 2026
    stem: 测绘林区地形时，激光雷达比普通航摄更容易获得地面高程，原因是（　）。
    options:
      - 部分脉冲能经枝叶间隙到达地面
      - 激光能直接穿透树干和土层
      - 它能感知地面与树冠的温差
    answer: [0]
    explanation: 激光脉冲穿过枝叶间隙后产生多次回波，其中末次回波常来自地面。激光并不能穿透实体，测的也是距离而非温度。
    en:
      stem: Why does lidar find ground elevation in woodland better than aerial photography?
      options:
        - Some pulses reach the ground through gaps in foliage
        - The laser passes straight through trunks and soil
        - It senses the heat contrast of ground and canopy
      explanation: Pulses passing through gaps give several returns, and the last often comes from the ground. A laser does not penetrate solids, and it measures range rather than heat.
  - id: systems-payloads-04
    type: single
    topic: 任务设备
    yearTag: 2026
    stem: 洪灾区被厚云覆盖，在云层上方飞行的无人机要获取地面图像，应使用（　）。
    options:
      - 长波红外热成像仪
      - 机载激光雷达
      - 合成孔径雷达
    answer: [2]
    explanation: 合成孔径雷达发射的微波能穿透云层。红外线和激光都会被云中水滴强烈吸收或散射，能夜间工作不等于能穿云。
    en:
      stem: A flood zone lies under thick cloud. Which payload can image the ground from above the cloud?
      options:
        - A long-wave thermal imager
        - An airborne laser scanner
        - Synthetic aperture radar
      explanation: Radar microwaves pass through cloud. Droplets absorb or scatter infrared and laser light, so working at night does not mean seeing through cloud.
  - id: systems-payloads-05
    type: single
    topic: 任务设备
    yearTag: 2026
    stem: 用多光谱相机计算归一化植被指数（NDVI）评估作物长势，需要哪两个波段？
    options:
      - 绿光和热红外
      - 蓝光和紫外
      - 红光和近红外
    answer: [2]
    explanation: 健康叶片强烈吸收红光、强烈反射近红外，两者的反差反映长势。作物看上去是绿色的，但该指数并不使用绿光。
    en:
      stem: Which two bands does a multispectral camera use for the NDVI crop-vigour index?
      options:
        - Green and thermal infrared
        - Blue and ultraviolet
        - Red and near infrared
      explanation: Healthy leaves absorb red and strongly reflect near infrared, and the contrast shows vigour. Crops look green, but this index does not use the green band.
  - id: systems-payloads-06
    type: single
    topic: 任务设备
    yearTag: 2026
    stem: 某测绘相机在离地80米时地面分辨率为2厘米/像素。镜头不变，离地120米时为（　）。
    options:
      - 3厘米/像素
      - 1.3厘米/像素
      - 4.5厘米/像素
    answer: [0]
    explanation: 每个像素对应的地面长度与高度成正比：2×120÷80＝3厘米。按反比算得1.3厘米，等于说飞得越高越清晰，显然不对。
    en:
      stem: A mapping camera gives 2 cm per pixel at 80 m above the ground. With the same lens, what does it give at 120 m?
      options:
        - 3 cm per pixel
        - 1.3 cm per pixel
        - 4.5 cm per pixel
      explanation: 'Ground length per pixel is proportional to height: 2 × 120 ÷ 80 = 3 cm. Inverting the ratio gives 1.3 cm, which would make higher flights sharper.'
  - id: systems-payloads-07
    type: single
    topic: 任务设备
    yearTag: 2026
    stem: 城市三维建模常用五镜头倾斜相机，而不只用垂直向下的相机，是为了（　）。
    options:
      - 在夜间也能正常拍摄
      - 省去相邻照片之间的重叠
      - 获取建筑物各个侧面的影像
    answer: [2]
    explanation: 倾斜镜头能拍到垂直镜头难以看到的立面。三维重建仍靠相邻照片匹配，重叠不能省。
    en:
      stem: Why is a five-lens oblique camera preferred to a single downward camera for 3D city models?
      options:
        - To keep photographing through the night
        - To remove the need for image overlap
        - To capture the sides of buildings
      explanation: Oblique lenses see façades that a downward lens largely misses. Reconstruction still matches neighbouring images, so overlap remains essential.
  - id: systems-payloads-08
    type: judge
    topic: 任务设备
    yearTag: 2026
    stem: 巡检时把单张画面数码放大4倍，能获得与4倍光学变焦同样多的目标细节。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 数码变焦只是裁切并放大已有像素。光学变焦加长焦距，让更多像素落在目标上，才真正增加细节。
    en:
      stem: Enlarging one inspection frame four times digitally gives as much detail as a 4× optical zoom.
      options:
        - 'True'
        - 'False'
      explanation: Digital zoom crops and enlarges existing pixels. Optical zoom puts more pixels on the target and so adds real detail.
  - id: systems-payloads-09
    type: multi
    topic: 任务设备
    yearTag: 2026
    stem: 给无人机加装一台由机上供电的大功率探照灯前，应核对哪些项目？
    options:
      - 是否干扰磁罗盘和导航接收机
      - 遥控器发射功率是否相应调大
      - 供电接口的电压和功率
      - 总重量和重心是否在限制内
    answer: [0, 2, 3]
    explanation: 新载荷会影响重量与重心、电源负荷和电磁环境。遥控器的发射功率与载荷耗电无关，也不应擅自调大。
    en:
      stem: What must be checked before fitting a powerful searchlight that runs from aircraft power?
      options:
        - Interference with the compass and GNSS
        - The transmitter's power is raised to match
        - The supply's voltage and power rating
        - Total weight and balance are within limits
      explanation: A new payload affects balance, electrical load and interference. Transmitter power is unrelated to the payload's consumption and should not be raised.
