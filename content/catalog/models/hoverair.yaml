- id: hoverair-x1-pro
  brandId: hoverair
  name: 哈浮 X1 PRO
  description: 像书本一样对折的运动跟拍相机。
  scenarios: [aerial_photography]
  releaseDate: 2024-08
  figuresAsOf: 2027-01-07
  retailPriceCny: 3600
  priceMinCny: 3600
  priceMaxCny: 3600
  isPriceApproximate: true
  images:
    - /media/catalog/hoverair-x1-pro-angle.webp
    - /media/catalog/hoverair-x1-pro-front.webp
    - /media/catalog/hoverair-x1-pro-top.webp
  specs:
    airframe: ducted-quadcopter
    takeoffWeightG: 192
    maxFlightTimeMin: 16
    windResistanceMs: 10.7
    video: 4K 60fps
  en:
    name: HoverAir X1 PRO
    description: A flying action camera that folds shut like a book.

- id: hoverair-x1-promax
  brandId: hoverair
  name: 哈浮 X1 PROMAX
  description: 不到 200 克、可拍 8K 的全包围跟拍相机。
  scenarios: [aerial_photography]
  releaseDate: 2024-08
  figuresAsOf: 2027-01-07
  retailPriceCny: 5000
  priceMinCny: 5000
  priceMaxCny: 5000
  isPriceApproximate: true
  images:
    - /media/catalog/hoverair-x1-promax-angle.webp
    - /media/catalog/hoverair-x1-promax-front.webp
    - /media/catalog/hoverair-x1-promax-top.webp
  specs:
    airframe: ducted-quadcopter
    takeoffWeightG: 192.5
    maxFlightTimeMin: 16
    windResistanceMs: 10.7
    sensor: 1/1.3″
    megapixels: 48
    video: 8K
  en:
    name: HoverAir X1 PROMAX
    description: A fully caged follow-me camera with 8K video in under 200 g.
