- id: yuneec-h520e
  brandId: yuneec
  name: 昊翔 H520E
  description: 起落架可收放的橙色六旋翼行业机。
  scenarios: [surveying_mapping, security_monitoring]
  releaseDate: '2020'
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/yuneec-h520e-angle.webp
    - /media/catalog/yuneec-h520e-front.webp
    - /media/catalog/yuneec-h520e-top.webp
  specs:
    airframe: hexacopter
    takeoffWeightG: 1985
    maxFlightTimeMin: 25
  en:
    name: Yuneec H520E
    description: An orange commercial hexacopter with retractable legs.

- id: yuneec-mantis-g
  brandId: yuneec
  name: 昊翔 Mantis G
  description: 支持语音指令的轻便 4K 折叠机。
  scenarios: [aerial_photography]
  releaseDate: '2019'
  figuresAsOf: 2027-01-07
  retailPriceCny: 5000
  priceMinCny: 5000
  priceMaxCny: 5000
  isPriceApproximate: true
  images:
    - /media/catalog/yuneec-mantis-g-angle.webp
    - /media/catalog/yuneec-mantis-g-front.webp
    - /media/catalog/yuneec-mantis-g-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 490
    maxFlightTimeMin: 33
    video: 4K 30fps
  en:
    name: Yuneec Mantis G
    description: A light folding 4K drone that takes voice commands.
