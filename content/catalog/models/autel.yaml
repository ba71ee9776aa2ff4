- id: autel-evo-nano-plus
  brandId: autel
  name: 道通 EVO Nano+
  description: 249 克，1/1.28 英寸传感器加三向避障。
  scenarios: [aerial_photography]
  releaseDate: 2021-09
  figuresAsOf: 2027-01-07
  retailPriceCny: 4900
  priceMinCny: 4900
  priceMaxCny: 4900
  isPriceApproximate: true
  images:
    - /media/catalog/autel-evo-nano-plus-angle.webp
    - /media/catalog/autel-evo-nano-plus-front.webp
    - /media/catalog/autel-evo-nano-plus-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 249
    maxFlightTimeMin: 28
    maxSpeedMs: 15
    windResistanceMs: 10.5
    transmissionRangeKm: 10
    sensor: 1/1.28″
    megapixels: 50
    video: 4K 30fps
    obstacleSensing: three-directions
    batteryMah: 2250
    batteryWh: 17.32
  en:
    name: Autel EVO Nano+
    description: 249 g, with a 1/1.28-inch sensor and three-way sensing.

- id: autel-evo-lite-plus
  brandId: autel
  name: 道通 EVO Lite+
  description: 一英寸传感器可拍 6K，续航 40 分钟。
  scenarios: [aerial_photography]
  releaseDate: 2021-09
  figuresAsOf: 2027-01-07
  retailPriceCny: 9700
  priceMinCny: 9700
  priceMaxCny: 9700
  isPriceApproximate: true
  images:
    - /media/catalog/autel-evo-lite-plus-angle.webp
    - /media/catalog/autel-evo-lite-plus-front.webp
    - /media/catalog/autel-evo-lite-plus-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 835
    maxFlightTimeMin: 40
    ceilingM: 5000
    transmissionRangeKm: 12
    sensor: 1″
    megapixels: 20
    video: 6K 30fps
    obstacleSensing: three-directions
    batteryMah: 6175
    batteryWh: 68.7
  specNote: 另有资料给出 820 克的重量。
  en:
    name: Autel EVO Lite+
    description: A 1-inch sensor, 6K video and 40 minutes of flight.
    specNote: Other sources give a weight of 820 g.

- id: autel-evo-ii-dual-640t-v3
  brandId: autel
  name: 道通 EVO II Dual 640T V3
  description: 可见光加 640×512 热成像的双光折叠机。
  scenarios: [security_monitoring, powerline_inspection, emergency_firefighting]
  releaseDate: '2022'
  figuresAsOf: 2027-01-07
  retailPriceCny: 30400
  priceMinCny: 30400
  priceMaxCny: 30400
  isPriceApproximate: true
  images:
    - /media/catalog/autel-evo-ii-dual-640t-v3-angle.webp
    - /media/catalog/autel-evo-ii-dual-640t-v3-front.webp
    - /media/catalog/autel-evo-ii-dual-640t-v3-top.webp
  specs:
    airframe: folding-quadcopter
    maxFlightTimeMin: 38
    maxSpeedMs: 20
    windResistanceMs: 12
    transmissionRangeKm: 15
    thermal: 640×512
    obstacleSensing: omnidirectional
    batteryMah: 7100
  specNote: 价格按 2026 年加固箱套装的促销价折算。
  en:
    name: Autel EVO II Dual 640T V3
    description: A folding drone with visible and 640×512 thermal cameras.
    specNote: The price is converted from a 2026 sale price for the rugged bundle.

- id: autel-evo-max-4t
  brandId: autel
  name: 道通 EVO Max 4T
  description: 变焦、广角、热成像与测距四合一的行业机。
  scenarios: [security_monitoring, powerline_inspection, emergency_firefighting]
  releaseDate: 2023-01
  figuresAsOf: 2027-01-07
  retailPriceCny: 64800
  priceMinCny: 64800
  priceMaxCny: 64800
  isPriceApproximate: true
  images:
    - /media/catalog/autel-evo-max-4t-angle.webp
    - /media/catalog/autel-evo-max-4t-front.webp
    - /media/catalog/autel-evo-max-4t-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 1600
    maxTakeoffWeightG: 1999
    ipRating: IP43
    maxFlightTimeMin: 42
    maxSpeedMs: 23
    windResistanceMs: 12
    ceilingM: 4000
    megapixels: 50
    thermal: 640×512
    obstacleSensing: omnidirectional
    batteryMah: 8070
    batteryWh: 120
  specNote: 另有资料给出 1640 克的重量。
  en:
    name: Autel EVO Max 4T
    description: Zoom, wide, thermal and rangefinder in a single gimbal.
    specNote: Another source gives a weight of 1640 g.
