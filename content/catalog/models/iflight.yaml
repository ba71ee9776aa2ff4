- id: iflight-nazgul-evoque-f5-v3-o4
  brandId: iflight
  name: 翼飞 Nazgul Evoque F5 V3 O4
  description: 搭载 O4 数字图传的五寸花飞机。
  scenarios: [fpv_racing]
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/iflight-nazgul-evoque-f5-v3-o4-angle.webp
    - /media/catalog/iflight-nazgul-evoque-f5-v3-o4-front.webp
    - /media/catalog/iflight-nazgul-evoque-f5-v3-o4-top.webp
  specs:
    airframe: quadcopter
    takeoffWeightG: 736
    weightWithoutBatteryG: 492
    wheelbaseMm: 236
    sensor: 1/1.3″
    batteryMah: 1480
  en:
    name: iFlight Nazgul Evoque F5 V3 O4
    description: A five-inch freestyle quad with an O4 digital link.

- id: iflight-mach-r5-sport
  brandId: iflight
  name: 翼飞 Mach R5 Sport
  description: 210 毫米轴距、为赛道而生的五寸竞速机。
  scenarios: [fpv_racing]
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/iflight-mach-r5-sport-angle.webp
    - /media/catalog/iflight-mach-r5-sport-front.webp
    - /media/catalog/iflight-mach-r5-sport-top.webp
  specs:
    airframe: quadcopter
    takeoffWeightG: 525
    wheelbaseMm: 210
    batteryMah: 1400
  en:
    name: iFlight Mach R5 Sport
    description: A five-inch racer on a 210 mm frame, built for the track.

- id: iflight-taurus-x8-v3-o4
  brandId: iflight
  name: 翼飞 Taurus X8 V3 O4
  description: 八个电机，可背 3 千克电影机的穿越平台。
  scenarios: [film]
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/iflight-taurus-x8-v3-o4-angle.webp
    - /media/catalog/iflight-taurus-x8-v3-o4-front.webp
    - /media/catalog/iflight-taurus-x8-v3-o4-top.webp
  specs:
    airframe: coaxial-octocopter
    takeoffWeightG: 2872
    weightWithoutBatteryG: 1989
    payloadKg: 3
    wheelbaseMm: 400
    maxFlightTimeMin: 5.5
    batteryMah: 5600
  specNote: 续航为载重 2 千克时的悬停时间；重量不含相机。
  en:
    name: iFlight Taurus X8 V3 O4
    description: An eight-motor FPV lifter for cinema cameras of up to 3 kg.
    specNote: Flight time is a hover with a 2 kg load. Weight excludes the camera.
