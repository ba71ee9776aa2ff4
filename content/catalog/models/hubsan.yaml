- id: hubsan-zino-mini-pro
  brandId: hubsan
  name: 哈博森 Zino Mini Pro
  description: 249 克，三向避障，标称续航 40 分钟。
  scenarios: [aerial_photography]
  releaseDate: '2021'
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/hubsan-zino-mini-pro-angle.webp
    - /media/catalog/hubsan-zino-mini-pro-front.webp
    - /media/catalog/hubsan-zino-mini-pro-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 249
    maxFlightTimeMin: 40
    maxSpeedMs: 16
    transmissionRangeKm: 10
    sensor: 1/1.3″
    megapixels: 48
    video: 4K
    obstacleSensing: three-directions
  en:
    name: Hubsan Zino Mini Pro
    description: 249 g, with three-way sensing and a rated 40 minutes.

- id: hubsan-zino-2
  brandId: hubsan
  name: 哈博森 Zino 2
  description: 可拍 4K60 的全尺寸折叠航拍机。
  scenarios: [aerial_photography]
  releaseDate: '2019'
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/hubsan-zino-2-angle.webp
    - /media/catalog/hubsan-zino-2-front.webp
    - /media/catalog/hubsan-zino-2-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 929
    maxFlightTimeMin: 33
    transmissionRangeKm: 8
    sensor: 1/2.3″
    megapixels: 12
    video: 4K 60fps
    batteryMah: 3800
  en:
    name: Hubsan Zino 2
    description: A full-size folding camera drone with 4K60 video.
