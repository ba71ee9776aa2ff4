- id: dji-mavic-4-pro
  brandId: dji
  name: 大疆 Mavic 4 Pro
  aliases: [御 4 Pro]
  description: 球形云台装下三颗镜头，一亿像素主摄的折叠旗舰。
  scenarios: [aerial_photography, film]
  releaseDate: 2025-05-13
  figuresAsOf: 2027-01-07
  retailPriceCny: 13888
  priceMinCny: 13888
  priceMaxCny: 23888
  images:
    - /media/catalog/dji-mavic-4-pro-angle.webp
    - /media/catalog/dji-mavic-4-pro-front.webp
    - /media/catalog/dji-mavic-4-pro-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 1063
    maxFlightTimeMin: 51
    maxSpeedMs: 25
    windResistanceMs: 12
    ceilingM: 6000
    transmissionRangeKm: 30
    transmissionRangeSrrcKm: 15
    sensor: 4/3
    megapixels: 100
    video: 6K 60fps
    obstacleSensing: omnidirectional+lidar
    batteryMah: 6654
    batteryWh: 95.3
  en:
    name: DJI Mavic 4 Pro
    description: A folding flagship with three cameras in a ball gimbal and a 100 MP main sensor.

- id: dji-mavic-3-pro
  brandId: dji
  name: 大疆 Mavic 3 Pro
  aliases: [御 3 Pro]
  description: 4/3 主摄加两颗长焦，一次起飞拍齐三个焦段。
  scenarios: [aerial_photography, film]
  releaseDate: 2023-04-25
  figuresAsOf: 2027-01-07
  retailPriceCny: 13888
  priceMinCny: 13888
  priceMaxCny: 22688
  images:
    - /media/catalog/dji-mavic-3-pro-angle.webp
    - /media/catalog/dji-mavic-3-pro-front.webp
    - /media/catalog/dji-mavic-3-pro-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 958
    maxFlightTimeMin: 43
    maxSpeedMs: 21
    windResistanceMs: 12
    ceilingM: 6000
    transmissionRangeKm: 15
    transmissionRangeSrrcKm: 8
    sensor: 4/3
    megapixels: 20
    video: 5.1K 50fps
    obstacleSensing: omnidirectional
    batteryMah: 5000
    batteryWh: 77
  en:
    name: DJI Mavic 3 Pro
    description: A 4/3 main camera and two telephotos cover three focal lengths in one flight.

- id: dji-mavic-3-classic
  brandId: dji
  name: 大疆 Mavic 3 Classic
  aliases: [御 3 Classic]
  description: 保留 4/3 主摄、省去长焦的 Mavic 3。
  scenarios: [aerial_photography, film]
  releaseDate: 2022-11-02
  figuresAsOf: 2027-01-07
  retailPriceCny: 11500
  priceMinCny: 11500
  priceMaxCny: 11500
  isPriceApproximate: true
  images:
    - /media/catalog/dji-mavic-3-classic-angle.webp
    - /media/catalog/dji-mavic-3-classic-front.webp
    - /media/catalog/dji-mavic-3-classic-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 895
    maxFlightTimeMin: 46
    maxSpeedMs: 21
    windResistanceMs: 12
    ceilingM: 6000
    transmissionRangeKm: 15
    transmissionRangeSrrcKm: 8
    sensor: 4/3
    megapixels: 20
    video: 5.1K 50fps
    obstacleSensing: omnidirectional
    batteryMah: 5000
    batteryWh: 77
  en:
    name: DJI Mavic 3 Classic
    description: The Mavic 3's 4/3 camera without the telephoto.

- id: dji-mavic-3
  brandId: dji
  name: 大疆 Mavic 3
  aliases: [御 3]
  description: 把 4/3 传感器和 46 分钟续航带进折叠机身的双摄机型。
  scenarios: [aerial_photography, film]
  releaseDate: 2021-11-05
  figuresAsOf: 2027-01-07
  retailPriceCny: 13888
  priceMinCny: 13888
  priceMaxCny: 17688
  images:
    - /media/catalog/dji-mavic-3-angle.webp
    - /media/catalog/dji-mavic-3-front.webp
    - /media/catalog/dji-mavic-3-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 895
    maxFlightTimeMin: 46
    maxSpeedMs: 21
    windResistanceMs: 12
    ceilingM: 6000
    transmissionRangeKm: 15
    sensor: 4/3
    megapixels: 20
    video: 5.1K 50fps
    obstacleSensing: omnidirectional
    batteryMah: 5000
    batteryWh: 77
  en:
    name: DJI Mavic 3
    description: The dual-camera folder that brought a 4/3 sensor and 46 minutes aloft.

- id: dji-mavic-2-pro
  brandId: dji
  name: 大疆 Mavic 2 Pro
  aliases: [御 2 Pro]
  description: 一英寸传感器、可调光圈的上一代经典。
  scenarios: [aerial_photography]
  releaseDate: 2018-08-23
  figuresAsOf: 2027-01-07
  retailPriceCny: 10800
  priceMinCny: 10800
  priceMaxCny: 10800
  isPriceApproximate: true
  images:
    - /media/catalog/dji-mavic-2-pro-angle.webp
    - /media/catalog/dji-mavic-2-pro-front.webp
    - /media/catalog/dji-mavic-2-pro-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 907
    maxFlightTimeMin: 31
    maxSpeedMs: 20
    windResistanceMs: 10.7
    ceilingM: 6000
    transmissionRangeKm: 8
    sensor: 1″
    megapixels: 20
    video: 4K 30fps
    obstacleSensing: omnidirectional
    batteryMah: 3850
    batteryWh: 59.29
  en:
    name: DJI Mavic 2 Pro
    description: An earlier classic with a 1-inch sensor and adjustable aperture.

- id: dji-air-3s
  brandId: dji
  name: 大疆 Air 3S
  description: 一英寸主摄加中长焦，带前向激光雷达的旅行机。
  scenarios: [aerial_photography]
  releaseDate: 2024-10-15
  figuresAsOf: 2027-01-07
  retailPriceCny: 6988
  priceMinCny: 6988
  priceMaxCny: 9688
  images:
    - /media/catalog/dji-air-3s-angle.webp
    - /media/catalog/dji-air-3s-front.webp
    - /media/catalog/dji-air-3s-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 724
    maxFlightTimeMin: 45
    maxSpeedMs: 21
    windResistanceMs: 12
    ceilingM: 6000
    transmissionRangeKm: 20
    transmissionRangeSrrcKm: 10
    sensor: 1″
    megapixels: 50
    video: 4K 120fps
    obstacleSensing: omnidirectional+lidar
    batteryMah: 4276
    batteryWh: 62.5
  en:
    name: DJI Air 3S
    description: A travel drone with a 1-inch main camera, a medium telephoto and forward LiDAR.

- id: dji-air-3
  brandId: dji
  name: 大疆 Air 3
  description: 广角与中长焦双摄，续航 46 分钟。
  scenarios: [aerial_photography]
  releaseDate: 2023-07-25
  figuresAsOf: 2027-01-07
  retailPriceCny: 6988
  priceMinCny: 6988
  priceMaxCny: 9688
  images:
    - /media/catalog/dji-air-3-angle.webp
    - /media/catalog/dji-air-3-front.webp
    - /media/catalog/dji-air-3-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 720
    maxFlightTimeMin: 46
    maxSpeedMs: 21
    windResistanceMs: 12
    ceilingM: 6000
    transmissionRangeKm: 20
    transmissionRangeSrrcKm: 10
    sensor: 1/1.3″
    megapixels: 48
    video: 4K 100fps
    obstacleSensing: omnidirectional
    batteryMah: 4241
    batteryWh: 62.6
  en:
    name: DJI Air 3
    description: Wide and medium-telephoto cameras with 46 minutes of flight.

- id: dji-air-2s
  brandId: dji
  name: 大疆 Air 2S
  description: 不到 600 克的一英寸机型，可拍 5.4K。
  scenarios: [aerial_photography]
  releaseDate: 2021-04-15
  figuresAsOf: 2027-01-07
  retailPriceCny: 6499
  priceMinCny: 6499
  priceMaxCny: 6499
  images:
    - /media/catalog/dji-air-2s-angle.webp
    - /media/catalog/dji-air-2s-front.webp
    - /media/catalog/dji-air-2s-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 595
    maxFlightTimeMin: 31
    maxSpeedMs: 19
    windResistanceMs: 10.7
    ceilingM: 5000
    transmissionRangeKm: 12
    sensor: 1″
    megapixels: 20
    video: 5.4K 30fps
    obstacleSensing: forward+backward+upward+downward
    batteryMah: 3500
    batteryWh: 40.42
  en:
    name: DJI Air 2S
    description: A 1-inch sensor and 5.4K video in under 600 g.

- id: dji-mavic-air-2
  brandId: dji
  name: 大疆 Mavic Air 2
  description: 支持 4K60 的中端折叠机，续航 34 分钟。
  scenarios: [aerial_photography]
  releaseDate: 2020-04-28
  figuresAsOf: 2027-01-07
  retailPriceCny: 4999
  priceMinCny: 4999
  priceMaxCny: 4999
  images:
    - /media/catalog/dji-mavic-air-2-angle.webp
    - /media/catalog/dji-mavic-air-2-front.webp
    - /media/catalog/dji-mavic-air-2-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 570
    maxFlightTimeMin: 34
    maxSpeedMs: 19
    windResistanceMs: 10.7
    ceilingM: 5000
    transmissionRangeKm: 10
    sensor: 1/2″
    megapixels: 48
    video: 4K 60fps
    obstacleSensing: forward+backward+downward
    batteryMah: 3500
    batteryWh: 40.42
  en:
    name: DJI Mavic Air 2
    description: A mid-range folder with 4K60 video and 34 minutes of flight.

- id: dji-mini-5-pro
  brandId: dji
  name: 大疆 Mini 5 Pro
  description: Mini 的机身里装进一英寸传感器和激光雷达。
  scenarios: [aerial_photography]
  releaseDate: 2025-09-17
  figuresAsOf: 2027-01-07
  retailPriceCny: 4788
  priceMinCny: 4788
  priceMaxCny: 4788
  images:
    - /media/catalog/dji-mini-5-pro-angle.webp
    - /media/catalog/dji-mini-5-pro-front.webp
    - /media/catalog/dji-mini-5-pro-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 249.9
    maxFlightTimeMin: 36
    maxSpeedMs: 18
    windResistanceMs: 12
    ceilingM: 6000
    transmissionRangeKm: 20
    sensor: 1″
    megapixels: 50
    video: 4K 120fps
    obstacleSensing: omnidirectional+lidar
    batteryMah: 2788
    batteryWh: 19.52
  en:
    name: DJI Mini 5 Pro
    description: A 1-inch sensor and LiDAR in a Mini-sized body.

- id: dji-mini-4-pro
  brandId: dji
  name: 大疆 Mini 4 Pro
  description: 249 克，全向避障，云台可转为竖拍。
  scenarios: [aerial_photography]
  releaseDate: 2023-09-25
  figuresAsOf: 2027-01-07
  retailPriceCny: 4788
  priceMinCny: 4788
  priceMaxCny: 7388
  images:
    - /media/catalog/dji-mini-4-pro-angle.webp
    - /media/catalog/dji-mini-4-pro-front.webp
    - /media/catalog/dji-mini-4-pro-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 249
    maxFlightTimeMin: 34
    maxSpeedMs: 16
    windResistanceMs: 10.7
    ceilingM: 4000
    transmissionRangeKm: 20
    transmissionRangeSrrcKm: 10
    sensor: 1/1.3″
    megapixels: 48
    video: 4K 100fps
    obstacleSensing: omnidirectional
    batteryMah: 2590
    batteryWh: 18.96
  en:
    name: DJI Mini 4 Pro
    description: 249 g, with all-round sensing and a gimbal that turns for vertical video.

- id: dji-mini-3-pro
  brandId: dji
  name: 大疆 Mini 3 Pro
  description: 三向避障、支持竖拍的 249 克机型。
  scenarios: [aerial_photography]
  releaseDate: 2022-05-10
  figuresAsOf: 2027-01-07
  retailPriceCny: 4788
  priceMinCny: 4788
  priceMaxCny: 4788
  images:
    - /media/catalog/dji-mini-3-pro-angle.webp
    - /media/catalog/dji-mini-3-pro-front.webp
    - /media/catalog/dji-mini-3-pro-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 249
    maxFlightTimeMin: 34
    maxSpeedMs: 16
    windResistanceMs: 10.7
    ceilingM: 4000
    transmissionRangeKm: 12
    sensor: 1/1.3″
    megapixels: 48
    video: 4K 60fps
    obstacleSensing: forward+backward+downward
    batteryMah: 2453
    batteryWh: 18.1
  en:
    name: DJI Mini 3 Pro
    description: A 249 g drone with three-way sensing and vertical shooting.

- id: dji-mini-3
  brandId: dji
  name: 大疆 Mini 3
  description: 省去前后避障，换来 38 分钟续航和更低的价格。
  scenarios: [aerial_photography]
  releaseDate: 2022-12-09
  figuresAsOf: 2027-01-07
  retailPriceCny: 3000
  priceMinCny: 3000
  priceMaxCny: 3000
  isPriceApproximate: true
  images:
    - /media/catalog/dji-mini-3-angle.webp
    - /media/catalog/dji-mini-3-front.webp
    - /media/catalog/dji-mini-3-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 248
    maxFlightTimeMin: 38
    maxSpeedMs: 16
    windResistanceMs: 10.7
    ceilingM: 4000
    transmissionRangeKm: 10
    sensor: 1/1.3″
    megapixels: 12
    video: 4K 30fps
    obstacleSensing: downward
    batteryMah: 2453
    batteryWh: 18.1
  en:
    name: DJI Mini 3
    description: Trades front and rear sensing for 38 minutes and a lower price.

- id: dji-mini-4k
  brandId: dji
  name: 大疆 Mini 4K
  description: 三轴云台加 4K 视频的入门之选。
  scenarios: [aerial_photography]
  releaseDate: 2024-04
  figuresAsOf: 2027-01-07
  retailPriceCny: 2200
  priceMinCny: 2200
  priceMaxCny: 2200
  isPriceApproximate: true
  images:
    - /media/catalog/dji-mini-4k-angle.webp
    - /media/catalog/dji-mini-4k-front.webp
    - /media/catalog/dji-mini-4k-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 246
    maxFlightTimeMin: 31
    maxSpeedMs: 16
    windResistanceMs: 10.7
    ceilingM: 4000
    transmissionRangeKm: 10
    sensor: 1/2.3″
    megapixels: 12
    video: 4K 30fps
    obstacleSensing: downward
    batteryMah: 2250
    batteryWh: 17.32
  en:
    name: DJI Mini 4K
    description: An entry-level drone with a three-axis gimbal and 4K video.

- id: dji-mini-2
  brandId: dji
  name: 大疆 Mini 2
  description: 242 克的 4K 小飞机，图传最远 10 公里。
  scenarios: [aerial_photography]
  releaseDate: 2020-11-05
  figuresAsOf: 2027-01-07
  retailPriceCny: 2899
  priceMinCny: 2899
  priceMaxCny: 3799
  images:
    - /media/catalog/dji-mini-2-angle.webp
    - /media/catalog/dji-mini-2-front.webp
    - /media/catalog/dji-mini-2-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 242
    maxFlightTimeMin: 31
    maxSpeedMs: 16
    windResistanceMs: 10.7
    ceilingM: 4000
    transmissionRangeKm: 10
    sensor: 1/2.3″
    megapixels: 12
    video: 4K 30fps
    obstacleSensing: downward
    batteryMah: 2250
  en:
    name: DJI Mini 2
    description: A 242 g drone with 4K video and a link of up to 10 km.

- id: dji-flip
  brandId: dji
  name: 大疆 Flip
  description: 可折叠的全包桨保，掌上起飞也能拍 4K。
  scenarios: [aerial_photography]
  releaseDate: 2025-01-14
  figuresAsOf: 2027-01-07
  retailPriceCny: 2788
  priceMinCny: 2788
  priceMaxCny: 4688
  images:
    - /media/catalog/dji-flip-angle.webp
    - /media/catalog/dji-flip-front.webp
    - /media/catalog/dji-flip-top.webp
  specs:
    airframe: ducted-quadcopter
    takeoffWeightG: 249
    maxFlightTimeMin: 31
    maxSpeedMs: 12
    windResistanceMs: 10.7
    ceilingM: 3000
    transmissionRangeKm: 13
    sensor: 1/1.3″
    megapixels: 48
    video: 4K 100fps
    obstacleSensing: forward-infrared
    batteryMah: 3110
  en:
    name: DJI Flip
    description: Folding full propeller guards, palm take-off and 4K video.

- id: dji-neo
  brandId: dji
  name: 大疆 Neo
  description: 135 克的掌上跟拍机，不用遥控器也能飞。
  scenarios: [aerial_photography]
  releaseDate: 2024-09-05
  figuresAsOf: 2027-01-07
  retailPriceCny: 1299
  priceMinCny: 1299
  priceMaxCny: 1299
  images:
    - /media/catalog/dji-neo-angle.webp
    - /media/catalog/dji-neo-front.webp
    - /media/catalog/dji-neo-top.webp
  specs:
    airframe: ducted-quadcopter
    takeoffWeightG: 135
    maxFlightTimeMin: 18
    maxSpeedMs: 16
    windResistanceMs: 8
    ceilingM: 2000
    transmissionRangeKm: 10
    sensor: 1/2″
    megapixels: 12
    video: 4K 30fps
    obstacleSensing: downward
    batteryMah: 1435
    batteryWh: 10.5
  specNote: 最大速度为手动模式；图传距离需搭配遥控器。
  en:
    name: DJI Neo
    description: A 135 g follow-me camera that flies without a controller.
    specNote: Top speed is in manual mode. The link range needs a controller.

- id: dji-neo-2
  brandId: dji
  name: 大疆 Neo 2
  description: 加入全向避障的第二代掌上跟拍机。
  scenarios: [aerial_photography]
  releaseDate: 2025-10-30
  figuresAsOf: 2027-01-07
  retailPriceCny: 1499
  priceMinCny: 1499
  priceMaxCny: 1499
  images:
    - /media/catalog/dji-neo-2-angle.webp
    - /media/catalog/dji-neo-2-front.webp
    - /media/catalog/dji-neo-2-top.webp
  specs:
    airframe: ducted-quadcopter
    takeoffWeightG: 151
    maxFlightTimeMin: 19
    maxSpeedMs: 12
    windResistanceMs: 10.7
    transmissionRangeKm: 10
    sensor: 1/2″
    megapixels: 12
    video: 4K 100fps
    obstacleSensing: omnidirectional+lidar
    batteryMah: 1606
  specNote: 图传距离需搭配图传模块和遥控器；日期为国内发布时间。
  en:
    name: DJI Neo 2
    description: The second palm-launched Neo, now with all-round sensing.
    specNote: The link range needs the transceiver and a controller. The date is the China launch.

- id: dji-lito-x1
  brandId: dji
  name: 大疆 Lito X1
  description: 249 克的入门机，带 1/1.3 英寸传感器和激光雷达。
  scenarios: [aerial_photography]
  releaseDate: '2026'
  figuresAsOf: 2027-01-07
  retailPriceCny: 2700
  priceMinCny: 2700
  priceMaxCny: 2700
  isPriceApproximate: true
  images:
    - /media/catalog/dji-lito-x1-angle.webp
    - /media/catalog/dji-lito-x1-front.webp
    - /media/catalog/dji-lito-x1-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 249
    maxFlightTimeMin: 36
    windResistanceMs: 10.7
    transmissionRangeKm: 15
    sensor: 1/1.3″
    megapixels: 48
    video: 4K 100fps
    obstacleSensing: omnidirectional+lidar
  en:
    name: DJI Lito X1
    description: A 249 g starter with a 1/1.3-inch sensor and LiDAR.

- id: dji-lito-1
  brandId: dji
  name: 大疆 Lito 1
  description: 把全向避障带到入门价位的 249 克机型。
  scenarios: [aerial_photography]
  releaseDate: '2026'
  figuresAsOf: 2027-01-07
  retailPriceCny: 2200
  priceMinCny: 2200
  priceMaxCny: 2200
  isPriceApproximate: true
  images:
    - /media/catalog/dji-lito-1-angle.webp
    - /media/catalog/dji-lito-1-front.webp
    - /media/catalog/dji-lito-1-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 249
    maxFlightTimeMin: 36
    windResistanceMs: 10.7
    transmissionRangeKm: 15
    sensor: 1/2″
    megapixels: 48
    video: 4K 100fps
    obstacleSensing: omnidirectional
  en:
    name: DJI Lito 1
    description: A 249 g drone that brings all-round sensing to an entry price.

- id: dji-avata-360
  brandId: dji
  name: 大疆 Avata 360
  description: 可拍 8K 全景视频的护桨穿越机，先飞行后取景。
  scenarios: [fpv_racing, aerial_photography]
  releaseDate: 2026-03
  figuresAsOf: 2027-01-07
  retailPriceCny: 5200
  priceMinCny: 5200
  priceMaxCny: 5200
  isPriceApproximate: true
  images:
    - /media/catalog/dji-avata-360-angle.webp
    - /media/catalog/dji-avata-360-front.webp
    - /media/catalog/dji-avata-360-top.webp
  specs:
    airframe: ducted-quadcopter
    takeoffWeightG: 455
    maxFlightTimeMin: 23
    windResistanceMs: 10.7
    transmissionRangeKm: 20
    sensor: 1/1.1″
    video: 8K 60fps 360°
    obstacleSensing: omnidirectional
  en:
    name: DJI Avata 360
    description: A guarded FPV drone that records 8K spheres to reframe later.

- id: dji-avata-2
  brandId: dji
  name: 大疆 Avata 2
  description: 戴上眼镜就能飞的一体式护桨穿越机。
  scenarios: [fpv_racing]
  releaseDate: 2024-04-11
  figuresAsOf: 2027-01-07
  retailPriceCny: 7200
  priceMinCny: 7200
  priceMaxCny: 7200
  isPriceApproximate: true
  images:
    - /media/catalog/dji-avata-2-angle.webp
    - /media/catalog/dji-avata-2-front.webp
    - /media/catalog/dji-avata-2-top.webp
  specs:
    airframe: ducted-quadcopter
    takeoffWeightG: 377
    maxFlightTimeMin: 23
    maxSpeedMs: 27
    windResistanceMs: 10.7
    ceilingM: 5000
    transmissionRangeKm: 13
    sensor: 1/1.3″
    megapixels: 12
    video: 4K 100fps
    obstacleSensing: downward+backward
    batteryMah: 2150
    batteryWh: 31.7
  specNote: 价格为含飞行眼镜的套装。
  en:
    name: DJI Avata 2
    description: A ready-to-fly FPV drone with built-in propeller guards.
    specNote: The price is for the kit with goggles.

- id: dji-avata
  brandId: dji
  name: 大疆 Avata
  description: 紧凑的涵道穿越机，适合低速近距离穿行。
  scenarios: [fpv_racing]
  releaseDate: 2022-08-25
  figuresAsOf: 2027-01-07
  retailPriceCny: 3499
  priceMinCny: 3499
  priceMaxCny: 3499
  images:
    - /media/catalog/dji-avata-angle.webp
    - /media/catalog/dji-avata-front.webp
    - /media/catalog/dji-avata-top.webp
  specs:
    airframe: ducted-quadcopter
    takeoffWeightG: 410
    maxFlightTimeMin: 18
    maxSpeedMs: 27
    windResistanceMs: 10.7
    ceilingM: 5000
    transmissionRangeKm: 10
    sensor: 1/1.7″
    megapixels: 48
    video: 4K 60fps
    obstacleSensing: downward
    batteryMah: 2420
  en:
    name: DJI Avata
    description: A compact ducted FPV drone for slow, close flying.

- id: dji-fpv
  brandId: dji
  name: 大疆 FPV
  description: 最快 39 米/秒的成品穿越机，带一键刹车悬停。
  scenarios: [fpv_racing]
  releaseDate: 2021-03-02
  figuresAsOf: 2027-01-07
  retailPriceCny: 7999
  priceMinCny: 7999
  priceMaxCny: 7999
  images:
    - /media/catalog/dji-fpv-angle.webp
    - /media/catalog/dji-fpv-front.webp
    - /media/catalog/dji-fpv-top.webp
  specs:
    airframe: quadcopter
    takeoffWeightG: 795
    maxFlightTimeMin: 20
    maxSpeedMs: 39
    windResistanceMs: 13.8
    ceilingM: 6000
    transmissionRangeKm: 10
    transmissionRangeSrrcKm: 6
    sensor: 1/2.3″
    megapixels: 12
    video: 4K 60fps
    obstacleSensing: forward+downward
    batteryMah: 2000
    batteryWh: 44.4
  en:
    name: DJI FPV
    description: A ready-made FPV drone that reaches 39 m/s and brakes to a hover at a button.

- id: dji-inspire-3
  brandId: dji
  name: 大疆 悟 3
  description: 全画幅 8K 电影机，可换镜头，支持双人操控。
  scenarios: [film]
  releaseDate: 2023-04-13
  figuresAsOf: 2027-01-07
  retailPriceCny: 79888
  priceMinCny: 79888
  priceMaxCny: 79888
  images:
    - /media/catalog/dji-inspire-3-angle.webp
    - /media/catalog/dji-inspire-3-front.webp
    - /media/catalog/dji-inspire-3-top.webp
  specs:
    airframe: quadcopter
    takeoffWeightG: 3995
    maxFlightTimeMin: 28
    maxSpeedMs: 26.1
    windResistanceMs: 12
    ceilingM: 3800
    transmissionRangeKm: 15
    sensor: full-frame
    megapixels: 45
    video: 8K 75fps
    obstacleSensing: omnidirectional
    batteryMah: 4280
    batteryCount: 2
  en:
    name: DJI Inspire 3
    description: A full-frame 8K cinema drone with interchangeable lenses and dual control.

- id: dji-inspire-2
  brandId: dji
  name: 大疆 悟 2
  description: 变形机身、可换云台相机的上一代影视平台。
  scenarios: [film]
  releaseDate: 2016-11
  figuresAsOf: 2027-01-07
  retailPriceCny: 44600
  priceMinCny: 44600
  priceMaxCny: 44600
  isPriceApproximate: true
  images:
    - /media/catalog/dji-inspire-2-angle.webp
    - /media/catalog/dji-inspire-2-front.webp
    - /media/catalog/dji-inspire-2-top.webp
  specs:
    airframe: quadcopter
    takeoffWeightG: 3440
    maxFlightTimeMin: 27
    maxSpeedMs: 26.1
    windResistanceMs: 10
    transmissionRangeKm: 7
    sensor: 4/3
    megapixels: 20.8
    video: 5.2K 30fps
    batteryMah: 4280
    batteryCount: 2
    batteryWh: 195.2
  specNote: 相机参数与价格含禅思 X5S，重量不含。
  en:
    name: DJI Inspire 2
    description: The earlier film platform, with rising arms and swappable cameras.
    specNote: Camera figures and price include the Zenmuse X5S; the weight does not.

- id: dji-phantom-4-pro-v2-0
  brandId: dji
  name: 大疆 精灵 4 Pro V2.0
  description: 一体式白色机身，一英寸传感器配机械快门。
  scenarios: [aerial_photography, surveying_mapping]
  releaseDate: 2018-05
  figuresAsOf: 2027-01-07
  retailPriceCny: 9999
  priceMinCny: 9999
  priceMaxCny: 9999
  images:
    - /media/catalog/dji-phantom-4-pro-v2-0-angle.webp
    - /media/catalog/dji-phantom-4-pro-v2-0-front.webp
    - /media/catalog/dji-phantom-4-pro-v2-0-top.webp
  specs:
    airframe: quadcopter
    takeoffWeightG: 1375
    maxFlightTimeMin: 30
    maxSpeedMs: 20
    windResistanceMs: 10
    ceilingM: 6000
    sensor: 1″
    megapixels: 20
    video: 4K 60fps
    batteryMah: 5870
    batteryWh: 89.2
  en:
    name: DJI Phantom 4 Pro V2.0
    description: The one-piece white shell, with a 1-inch sensor and mechanical shutter.

- id: dji-phantom-4-rtk
  brandId: dji
  name: 大疆 精灵 4 RTK
  description: 加装 RTK 模块、为小面积航测而生的精灵。
  scenarios: [surveying_mapping]
  releaseDate: '2018'
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/dji-phantom-4-rtk-angle.webp
    - /media/catalog/dji-phantom-4-rtk-front.webp
    - /media/catalog/dji-phantom-4-rtk-top.webp
  specs:
    airframe: quadcopter
    takeoffWeightG: 1391
    maxFlightTimeMin: 30
    maxSpeedMs: 16
    windResistanceMs: 10
    ceilingM: 6000
    transmissionRangeKm: 7
    sensor: 1″
    megapixels: 20
    video: 4K 30fps
    batteryMah: 5870
    batteryWh: 89.2
  en:
    name: DJI Phantom 4 RTK
    description: A Phantom with an RTK receiver, made for small mapping jobs.

- id: dji-mavic-3e
  brandId: dji
  name: 大疆 Mavic 3E
  aliases: [御 3E]
  description: 机械快门加 4/3 传感器，背包就能带走的航测机。
  scenarios: [surveying_mapping, powerline_inspection]
  releaseDate: 2022-09-27
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/dji-mavic-3e-angle.webp
    - /media/catalog/dji-mavic-3e-front.webp
    - /media/catalog/dji-mavic-3e-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 915
    maxFlightTimeMin: 45
    maxSpeedMs: 21
    windResistanceMs: 12
    ceilingM: 6000
    transmissionRangeKm: 15
    sensor: 4/3
    megapixels: 20
    video: 4K 30fps
    obstacleSensing: omnidirectional
    batteryMah: 5000
    batteryWh: 77
  en:
    name: DJI Mavic 3E
    description: A backpack mapper with a 4/3 sensor and mechanical shutter.

- id: dji-mavic-3m
  brandId: dji
  name: 大疆 Mavic 3M
  aliases: [御 3M]
  description: 可见光加多光谱相机，用于农田长势监测。
  scenarios: [surveying_mapping, research_education]
  releaseDate: 2022-11
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/dji-mavic-3m-angle.webp
    - /media/catalog/dji-mavic-3m-front.webp
    - /media/catalog/dji-mavic-3m-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 951
    maxTakeoffWeightG: 1050
    maxFlightTimeMin: 43
    maxSpeedMs: 21
    windResistanceMs: 12
    transmissionRangeKm: 15
    sensor: 4/3
    megapixels: 20
    video: 4K 30fps
    obstacleSensing: omnidirectional
    batteryWh: 77
  specNote: 用于多光谱测绘，不能喷洒。
  en:
    name: DJI Mavic 3M
    description: Visible and multispectral cameras for monitoring crops.
    specNote: It maps crops; it does not spray.

- id: dji-matrice-4t
  brandId: dji
  name: 大疆 Matrice 4T
  aliases: [M4T, 经纬 M4T]
  description: 集长焦、热成像与激光测距于一身的便携行业机。
  scenarios: [security_monitoring, powerline_inspection, emergency_firefighting]
  releaseDate: 2025-01-08
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/dji-matrice-4t-angle.webp
    - /media/catalog/dji-matrice-4t-front.webp
    - /media/catalog/dji-matrice-4t-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 1219
    maxFlightTimeMin: 49
    maxSpeedMs: 21
    windResistanceMs: 12
    ceilingM: 6000
    transmissionRangeKm: 25
    sensor: 1/1.3″
    megapixels: 48
    video: 4K 30fps
    thermal: 640×512
    obstacleSensing: omnidirectional
    batteryWh: 99.5
  en:
    name: DJI Matrice 4T
    description: Telephoto, thermal camera and laser rangefinder in one portable aircraft.

- id: dji-matrice-5t
  brandId: dji
  name: 大疆 Matrice 5T
  aliases: [M5T, 经纬 M5T]
  description: 1280×1024 热成像、IP55 防护的新一代巡检机。
  scenarios: [security_monitoring, powerline_inspection, emergency_firefighting]
  releaseDate: 2026-11
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/dji-matrice-5t-angle.webp
    - /media/catalog/dji-matrice-5t-front.webp
    - /media/catalog/dji-matrice-5t-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 2239
    ipRating: IP55
    maxFlightTimeMin: 59
    thermal: 1280×1024
    obstacleSensing: vision+lidar+radar
  specNote: 参数仅来自一份未经核实的资料，购买前请向厂商确认。
  en:
    name: DJI Matrice 5T
    description: A new inspection drone with 1280×1024 thermal imaging and IP55 sealing.
    specNote: These figures come from a single unverified table. Confirm them with the maker before buying.

- id: dji-matrice-30t
  brandId: dji
  name: 大疆 Matrice 30T
  aliases: [M30T, 经纬 M30T]
  description: IP55 防护、双电池的多传感器应急机型。
  scenarios: [security_monitoring, powerline_inspection, emergency_firefighting]
  releaseDate: 2022-03-21
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/dji-matrice-30t-angle.webp
    - /media/catalog/dji-matrice-30t-front.webp
    - /media/catalog/dji-matrice-30t-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 3770
    maxTakeoffWeightG: 3998
    ipRating: IP55
    maxFlightTimeMin: 41
    maxSpeedMs: 23
    windResistanceMs: 12
    ceilingM: 5000
    transmissionRangeKm: 15
    sensor: 1/2″
    megapixels: 48
    video: 4K 30fps
    thermal: 640×512
    obstacleSensing: omnidirectional
    batteryMah: 5880
    batteryCount: 2
    batteryWh: 263.2
  specNote: 另有资料给出 15 米/秒的抗风能力。
  en:
    name: DJI Matrice 30T
    description: A sealed, dual-battery, multi-sensor aircraft for emergency crews.
    specNote: Another source gives a wind limit of 15 m/s.

- id: dji-matrice-350-rtk
  brandId: dji
  name: 大疆 Matrice 350 RTK
  aliases: [M350 RTK, 经纬 M350 RTK]
  description: 可换多种负载的行业平台，载重 2.7 千克。
  scenarios: [surveying_mapping, powerline_inspection, security_monitoring, emergency_firefighting]
  releaseDate: 2023-05-18
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/dji-matrice-350-rtk-angle.webp
    - /media/catalog/dji-matrice-350-rtk-front.webp
    - /media/catalog/dji-matrice-350-rtk-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 6470
    payloadKg: 2.7
    ipRating: IP55
    maxFlightTimeMin: 55
    maxSpeedMs: 23
    windResistanceMs: 12
    ceilingM: 5000
    transmissionRangeKm: 20
    obstacleSensing: six-directions
    batteryMah: 5880
    batteryCount: 2
    batteryWh: 526.4
  en:
    name: DJI Matrice 350 RTK
    description: An industrial platform that carries 2.7 kg of swappable payloads.

- id: dji-matrice-400
  brandId: dji
  name: 大疆 Matrice 400
  aliases: [M400, 经纬 M400]
  description: 载重 6 千克、续航 59 分钟的大型行业平台。
  scenarios: [surveying_mapping, powerline_inspection, security_monitoring, emergency_firefighting]
  releaseDate: 2025-06-10
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/dji-matrice-400-angle.webp
    - /media/catalog/dji-matrice-400-front.webp
    - /media/catalog/dji-matrice-400-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 9740
    maxTakeoffWeightG: 15800
    payloadKg: 6
    ipRating: IP55
    maxFlightTimeMin: 59
    maxSpeedMs: 25
    windResistanceMs: 12
    ceilingM: 7000
    transmissionRangeKm: 40
    transmissionRangeSrrcKm: 20
    obstacleSensing: vision+lidar+radar
    batteryWh: 977
  en:
    name: DJI Matrice 400
    description: A large industrial platform with a 6 kg payload and up to 59 minutes aloft.

- id: dji-agras-t100
  brandId: dji
  name: 大疆 T100
  description: 100 升药箱，兼顾喷洒、播撒与吊运。
  scenarios: [agri_forestry_spraying, logistics]
  releaseDate: 2024-11
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/dji-agras-t100-angle.webp
    - /media/catalog/dji-agras-t100-front.webp
    - /media/catalog/dji-agras-t100-top.webp
  specs:
    airframe: coaxial-octocopter
    maxTakeoffWeightG: 175000
    payloadKg: 100
    tankL: 100
    maxSpeedMs: 20
    obstacleSensing: vision+lidar+radar
  specNote: 参数为出口版，另有资料给出 75 升药箱；日期为国内发布时间。
  en:
    name: DJI Agras T100
    description: A 100-litre sprayer that also spreads and lifts.
    specNote: Figures are for the export version; another source gives a 75 L tank. The date is the China launch.

- id: dji-agras-t50
  brandId: dji
  name: 大疆 T50
  description: 共轴双旋翼、40 升药箱，大田果园都适用。
  scenarios: [agri_forestry_spraying]
  releaseDate: 2022-11
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/dji-agras-t50-angle.webp
    - /media/catalog/dji-agras-t50-front.webp
    - /media/catalog/dji-agras-t50-top.webp
  specs:
    airframe: coaxial-octocopter
    takeoffWeightG: 52000
    maxTakeoffWeightG: 92000
    payloadKg: 40
    tankL: 40
    maxSpeedMs: 10
    windResistanceMs: 6
    obstacleSensing: vision+radar
    batteryMah: 30000
  specNote: 参数为喷洒配置；日期为国内发布时间。
  en:
    name: DJI Agras T50
    description: Coaxial rotors and a 40-litre tank for fields and orchards.
    specNote: Figures are for spraying. The date is the China launch.

- id: dji-agras-t25
  brandId: dji
  name: 大疆 T25
  description: 20 升药箱，适合单人作业的小地块植保机。
  scenarios: [agri_forestry_spraying]
  releaseDate: 2022-11
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/dji-agras-t25-angle.webp
    - /media/catalog/dji-agras-t25-front.webp
    - /media/catalog/dji-agras-t25-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 32000
    maxTakeoffWeightG: 52000
    payloadKg: 20
    tankL: 20
    windResistanceMs: 6
    obstacleSensing: vision+radar
    batteryMah: 15500
  specNote: 参数为喷洒配置。
  en:
    name: DJI Agras T25
    description: A 20-litre sprayer for small plots and one-person crews.
    specNote: Figures are for spraying.

- id: dji-agras-mg-1s
  brandId: dji
  name: 大疆 MG-1S
  description: 载药 10 千克的早期八旋翼植保机。
  scenarios: [agri_forestry_spraying]
  releaseDate: 2016-11-28
  figuresAsOf: 2027-01-07
  retailPriceCny: 42000
  priceMinCny: 42000
  priceMaxCny: 42000
  images:
    - /media/catalog/dji-agras-mg-1s-angle.webp
    - /media/catalog/dji-agras-mg-1s-front.webp
    - /media/catalog/dji-agras-mg-1s-top.webp
  specs:
    airframe: octocopter
    takeoffWeightG: 23800
    payloadKg: 10
    maxFlightTimeMin: 22
  specNote: 价格为 2016 年发布价。
  en:
    name: DJI Agras MG-1S
    description: An early eight-rotor sprayer that carries 10 kg.
    specNote: The price is the 2016 launch price.

- id: dji-flycart-30
  brandId: dji
  name: 大疆 FlyCart 30
  description: 满载 30 千克飞 16 公里，货箱与空吊两用。
  scenarios: [logistics, emergency_firefighting]
  releaseDate: 2023-08-16
  figuresAsOf: 2027-01-07
  retailPriceCny: 125000
  priceMinCny: 125000
  priceMaxCny: 125000
  images:
    - /media/catalog/dji-flycart-30-angle.webp
    - /media/catalog/dji-flycart-30-front.webp
    - /media/catalog/dji-flycart-30-top.webp
  specs:
    airframe: coaxial-octocopter
    takeoffWeightG: 65000
    maxTakeoffWeightG: 95000
    payloadKg: 30
    ipRating: IP55
    maxFlightTimeMin: 18
    maxSpeedMs: 20
    flightRangeKm: 16
    windResistanceMs: 12
    ceilingM: 6000
    transmissionRangeKm: 20
    obstacleSensing: vision+radar
  specNote: 参数为双电池、载重 30 千克；单电池可载 40 千克。
  en:
    name: DJI FlyCart 30
    description: Carries 30 kg for 16 km, in a cargo case or on a winch.
    specNote: Figures are for two batteries and a 30 kg load. It lifts 40 kg on one battery.

- id: dji-flycart-100
  brandId: dji
  name: 大疆 FlyCart 100
  description: 载重 80 千克的吊运机，面向山地与工程运输。
  scenarios: [logistics, emergency_firefighting]
  releaseDate: '2025'
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/dji-flycart-100-angle.webp
    - /media/catalog/dji-flycart-100-front.webp
    - /media/catalog/dji-flycart-100-top.webp
  specs:
    airframe: coaxial-octocopter
    payloadKg: 80
    ipRating: IP55
    maxFlightTimeMin: 14
    maxSpeedMs: 20
    windResistanceMs: 12
    obstacleSensing: vision+lidar+radar
  en:
    name: DJI FlyCart 100
    description: An 80 kg lifter for mountain and construction haulage.
