- id: potensic-atom
  brandId: potensic
  name: 博坦 ATOM
  description: 带三轴云台的 249 克入门 4K 机型。
  scenarios: [aerial_photography]
  releaseDate: '2023'
  figuresAsOf: 2027-01-07
  retailPriceCny: 2500
  priceMinCny: 2500
  priceMaxCny: 2500
  isPriceApproximate: true
  images:
    - /media/catalog/potensic-atom-angle.webp
    - /media/catalog/potensic-atom-front.webp
    - /media/catalog/potensic-atom-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 249
    maxFlightTimeMin: 32
    maxSpeedMs: 16
    windResistanceMs: 10.7
    transmissionRangeKm: 6
    megapixels: 12
    video: 4K
    batteryMah: 2230
  en:
    name: Potensic ATOM
    description: A 249 g 4K starter with a three-axis gimbal.

- id: potensic-atom-3
  brandId: potensic
  name: 博坦 ATOM 3
  description: 249 克，1/1.3 英寸传感器，续航 40 分钟。
  scenarios: [aerial_photography]
  figuresAsOf: 2027-01-07
  retailPriceCny: 3100
  priceMinCny: 3100
  priceMaxCny: 3100
  isPriceApproximate: true
  images:
    - /media/catalog/potensic-atom-3-angle.webp
    - /media/catalog/potensic-atom-3-front.webp
    - /media/catalog/potensic-atom-3-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 249
    maxFlightTimeMin: 40
    windResistanceMs: 10.7
    sensor: 1/1.3″
    megapixels: 50
    video: 4K 60fps
  en:
    name: Potensic ATOM 3
    description: 249 g, with a 1/1.3-inch sensor and 40 minutes of flight.
