- id: parrot-anafi
  brandId: parrot
  name: 派诺特 ANAFI
  description: 细长轻巧，云台可以垂直向上拍摄。
  scenarios: [aerial_photography]
  releaseDate: 2018-06
  figuresAsOf: 2027-01-07
  retailPriceCny: 5000
  priceMinCny: 5000
  priceMaxCny: 5000
  isPriceApproximate: true
  images:
    - /media/catalog/parrot-anafi-angle.webp
    - /media/catalog/parrot-anafi-front.webp
    - /media/catalog/parrot-anafi-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 320
    maxFlightTimeMin: 25
    maxSpeedMs: 15.3
    ceilingM: 4500
    transmissionRangeKm: 4
    sensor: 1/2.4″
    megapixels: 21
    video: 4K 30fps
    batteryMah: 2700
    batteryWh: 20.52
  en:
    name: Parrot ANAFI
    description: Slim and light, with a gimbal that can look straight up.

- id: parrot-anafi-usa
  brandId: parrot
  name: 派诺特 ANAFI USA
  description: 500 克的变焦加热成像机型，IP53 防护。
  scenarios: [security_monitoring, emergency_firefighting]
  releaseDate: 2020-06
  figuresAsOf: 2027-01-07
  retailPriceCny: 50400
  priceMinCny: 50400
  priceMaxCny: 50400
  isPriceApproximate: true
  images:
    - /media/catalog/parrot-anafi-usa-angle.webp
    - /media/catalog/parrot-anafi-usa-front.webp
    - /media/catalog/parrot-anafi-usa-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 500
    ipRating: IP53
    maxFlightTimeMin: 32
    maxSpeedMs: 14.7
    windResistanceMs: 14.7
    ceilingM: 5000
    megapixels: 21
    thermal: 320×256
    batteryMah: 3400
  en:
    name: Parrot ANAFI USA
    description: Zoom and thermal cameras in a 500 g, IP53 airframe.
