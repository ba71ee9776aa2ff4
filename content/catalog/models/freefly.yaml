- id: freefly-alta-x
  brandId: freefly
  name: Freefly Alta X
  description: 载重约 15 千克的影视重载平台。
  scenarios: [film]
  releaseDate: '2019'
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/freefly-alta-x-angle.webp
    - /media/catalog/freefly-alta-x-front.webp
    - /media/catalog/freefly-alta-x-top.webp
  specs:
    airframe: folding-quadcopter
    weightWithoutBatteryG: 10860
    maxTakeoffWeightG: 34860
    payloadKg: 15.06
    maxFlightTimeMin: 50
  en:
    name: Freefly Alta X
    description: A heavy lifter for about 15 kg of cinema gear.
