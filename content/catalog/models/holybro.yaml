- id: holybro-x500-v2
  brandId: holybro
  name: Holybro X500 V2
  description: 面向 PX4 与 ArduPilot 开发的碳纤维套件。
  scenarios: [research_education]
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/holybro-x500-v2-angle.webp
    - /media/catalog/holybro-x500-v2-front.webp
    - /media/catalog/holybro-x500-v2-top.webp
  specs:
    airframe: quadcopter
    payloadKg: 1
    wheelbaseMm: 500
    maxFlightTimeMin: 18
    batteryMah: 5000
  specNote: 续航为使用 5000 mAh 电池的空载悬停时间。
  en:
    name: Holybro X500 V2
    description: A carbon-fibre kit for PX4 and ArduPilot development.
    specNote: Flight time is an unloaded hover on a 5000 mAh battery.
