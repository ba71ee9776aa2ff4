- id: xag-p150-max
  brandId: xag
  name: 极飞 P150 Max
  description: 80 升药箱、最快 20 米/秒的大田植保机。
  scenarios: [agri_forestry_spraying]
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/xag-p150-max-angle.webp
    - /media/catalog/xag-p150-max-front.webp
    - /media/catalog/xag-p150-max-top.webp
  specs:
    airframe: folding-quadcopter
    maxTakeoffWeightG: 136000
    payloadKg: 80
    tankL: 80
    maxSpeedMs: 20
    obstacleSensing: vision+radar
    batteryMah: 20000
  en:
    name: XAG P150 Max
    description: A broad-acre sprayer with an 80-litre tank and a 20 m/s top speed.

- id: xag-p100-pro
  brandId: xag
  name: 极飞 P100 Pro
  description: 飞行平台与作业系统可分离，载重 50 千克。
  scenarios: [agri_forestry_spraying]
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/xag-p100-pro-angle.webp
    - /media/catalog/xag-p100-pro-front.webp
    - /media/catalog/xag-p100-pro-top.webp
  specs:
    airframe: folding-quadcopter
    payloadKg: 50
    tankL: 50
    maxSpeedMs: 13.8
    obstacleSensing: vision+radar
    batteryWh: 962
  specNote: 电池能量为单块电池的数值。
  en:
    name: XAG P100 Pro
    description: A 50 kg farm drone whose airframe lifts off its tank.
    specNote: Battery energy is for one pack.
