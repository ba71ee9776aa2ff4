- id: fimi-mini-3
  brandId: fimi
  name: 飞米 Mini 3
  description: 245 克，以入门价格提供 4K60 视频。
  scenarios: [aerial_photography]
  releaseDate: '2024'
  figuresAsOf: 2027-01-07
  retailPriceCny: 2200
  priceMinCny: 2200
  priceMaxCny: 2200
  isPriceApproximate: true
  images:
    - /media/catalog/fimi-mini-3-angle.webp
    - /media/catalog/fimi-mini-3-front.webp
    - /media/catalog/fimi-mini-3-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 245
    maxFlightTimeMin: 32
    maxSpeedMs: 18
    windResistanceMs: 10.7
    transmissionRangeKm: 9
    sensor: 1/2″
    megapixels: 48
    video: 4K 60fps
    batteryMah: 2200
    batteryWh: 16.94
  en:
    name: FIMI Mini 3
    description: 245 g and 4K60 video at an entry price.

- id: fimi-x8-se-2020
  brandId: fimi
  name: 飞米 X8 SE 2020
  description: 续航 35 分钟的白色折叠 4K 航拍机。
  scenarios: [aerial_photography]
  releaseDate: '2020'
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/fimi-x8-se-2020-angle.webp
    - /media/catalog/fimi-x8-se-2020-front.webp
    - /media/catalog/fimi-x8-se-2020-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 765
    maxFlightTimeMin: 35
    maxSpeedMs: 18
    transmissionRangeKm: 8
    sensor: 1/2.6″
    megapixels: 12
    video: 4K 30fps
    batteryMah: 4500
  en:
    name: FIMI X8 SE 2020
    description: A white folding 4K drone with 35 minutes of flight.
