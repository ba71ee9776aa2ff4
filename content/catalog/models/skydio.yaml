- id: skydio-2
  brandId: skydio
  name: Skydio 2
  description: 依靠六颗导航相机自主绕障跟拍。
  scenarios: [aerial_photography]
  releaseDate: 2019-10
  figuresAsOf: 2027-01-07
  retailPriceCny: 7200
  priceMinCny: 7200
  priceMaxCny: 7200
  isPriceApproximate: true
  images:
    - /media/catalog/skydio-2-angle.webp
    - /media/catalog/skydio-2-front.webp
    - /media/catalog/skydio-2-top.webp
  specs:
    airframe: quadcopter
    takeoffWeightG: 775
    maxFlightTimeMin: 23
    maxSpeedMs: 16.1
    transmissionRangeKm: 3.5
    sensor: 1/2.3″
    megapixels: 12
    video: 4K 60fps
    obstacleSensing: omnidirectional
    batteryMah: 4280
  en:
    name: Skydio 2
    description: Follows its subject around obstacles using six navigation cameras.

- id: skydio-x10
  brandId: skydio
  name: Skydio X10
  description: 主打自主飞行的 IP55 巡检与安防机型。
  scenarios: [security_monitoring, powerline_inspection, emergency_firefighting]
  releaseDate: 2023-09
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/skydio-x10-angle.webp
    - /media/catalog/skydio-x10-front.webp
    - /media/catalog/skydio-x10-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 2110
    maxTakeoffWeightG: 2490
    ipRating: IP55
    maxFlightTimeMin: 40
    maxSpeedMs: 20
    windResistanceMs: 12.8
    ceilingM: 4572
    transmissionRangeKm: 12
    obstacleSensing: omnidirectional
  specNote: 抗风能力为阵风数值。
  en:
    name: Skydio X10
    description: An IP55 inspection and security drone built around autonomy.
    specNote: The wind limit is for gusts.
