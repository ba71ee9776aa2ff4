- id: ryze-tello
  brandId: ryze
  name: 睿炽 特洛
  description: 80 克的可编程小飞机，适合室内教学。
  scenarios: [research_education]
  releaseDate: 2018-01
  figuresAsOf: 2027-01-07
  retailPriceCny: 699
  priceMinCny: 699
  priceMaxCny: 699
  images:
    - /media/catalog/ryze-tello-angle.webp
    - /media/catalog/ryze-tello-front.webp
    - /media/catalog/ryze-tello-top.webp
  specs:
    airframe: quadcopter
    takeoffWeightG: 80
    maxFlightTimeMin: 13
    maxSpeedMs: 8.1
    transmissionRangeKm: 0.1
    megapixels: 5
    video: 720p 30fps
    batteryMah: 1100
  en:
    name: Ryze Tello
    description: An 80 g programmable drone for the classroom.
