- id: geprc-mark5-o4-pro-dc
  brandId: geprc
  name: 格普 MARK5 O4 Pro DC
  description: 前臂外展、画面不露桨的五寸花飞机。
  scenarios: [fpv_racing]
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/geprc-mark5-o4-pro-dc-angle.webp
    - /media/catalog/geprc-mark5-o4-pro-dc-front.webp
    - /media/catalog/geprc-mark5-o4-pro-dc-top.webp
  specs:
    airframe: quadcopter
    weightWithoutBatteryG: 433
    wheelbaseMm: 230
    maxFlightTimeMin: 8
    video: 4K 120fps
  en:
    name: GEPRC MARK5 O4 Pro DC
    description: A five-inch freestyle quad whose wide front arms keep propellers out of view.

- id: geprc-cinelog30-v3-o4-pro
  brandId: geprc
  name: 格普 Cinelog30 V3 O4 Pro
  description: 三寸护桨机，适合室内一镜到底。
  scenarios: [fpv_racing, film]
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/geprc-cinelog30-v3-o4-pro-angle.webp
    - /media/catalog/geprc-cinelog30-v3-o4-pro-front.webp
    - /media/catalog/geprc-cinelog30-v3-o4-pro-top.webp
  specs:
    airframe: ducted-quadcopter
    weightWithoutBatteryG: 187
    wheelbaseMm: 128
    maxFlightTimeMin: 8.2
    video: 4K 120fps
  en:
    name: GEPRC Cinelog30 V3 O4 Pro
    description: A three-inch cinewhoop for one-take indoor shots.
