- id: antigravity-a1
  brandId: antigravity
  name: 影翎 A1
  description: 上下两颗鱼眼镜头，249 克的 8K 全景无人机。
  scenarios: [aerial_photography, fpv_racing]
  releaseDate: 2025-12
  figuresAsOf: 2027-01-07
  retailPriceCny: 11500
  priceMinCny: 11500
  priceMaxCny: 11500
  isPriceApproximate: true
  images:
    - /media/catalog/antigravity-a1-angle.webp
    - /media/catalog/antigravity-a1-front.webp
    - /media/catalog/antigravity-a1-top.webp
  specs:
    airframe: folding-quadcopter
    takeoffWeightG: 249
    maxFlightTimeMin: 24
    sensor: 1/1.28″
    video: 8K 30fps 360°
  en:
    name: Antigravity A1
    description: A 249 g drone that records 8K spheres through two fisheye lenses.
