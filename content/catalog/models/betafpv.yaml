- id: betafpv-air65
  brandId: betafpv
  name: BetaFPV Air65
  description: 不含电池仅 17.3 克的室内竞速小涵道。
  scenarios: [fpv_racing]
  releaseDate: '2024'
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/betafpv-air65-angle.webp
    - /media/catalog/betafpv-air65-front.webp
    - /media/catalog/betafpv-air65-top.webp
  specs:
    airframe: ducted-quadcopter
    weightWithoutBatteryG: 17.3
    wheelbaseMm: 65
    batteryMah: 260
  en:
    name: BetaFPV Air65
    description: An indoor racing whoop of just 17.3 g without its battery.

- id: betafpv-pavo20-pro
  brandId: betafpv
  name: BetaFPV Pavo20 Pro
  description: 能装高清图传的口袋级涵道机。
  scenarios: [fpv_racing]
  releaseDate: '2024'
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/betafpv-pavo20-pro-angle.webp
    - /media/catalog/betafpv-pavo20-pro-front.webp
    - /media/catalog/betafpv-pavo20-pro-top.webp
  specs:
    airframe: ducted-quadcopter
    takeoffWeightG: 150
    wheelbaseMm: 93.7
    batteryMah: 550
  specNote: 重量为第三方装上 O4 Pro 图传后的测量值。
  en:
    name: BetaFPV Pavo20 Pro
    description: A pocket cinewhoop that carries an HD video unit.
    specNote: Weight is a third party's measurement with an O4 Pro unit.
