- id: bitcraze-crazyflie-2-1-plus
  brandId: bitcraze
  name: Bitcraze Crazyflie 2.1+
  description: 电路板即机架的开源微型机，常用于集群研究。
  scenarios: [research_education]
  releaseDate: '2024'
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/bitcraze-crazyflie-2-1-plus-angle.webp
    - /media/catalog/bitcraze-crazyflie-2-1-plus-front.webp
    - /media/catalog/bitcraze-crazyflie-2-1-plus-top.webp
  specs:
    airframe: quadcopter
    takeoffWeightG: 27
    payloadKg: 0.015
    maxFlightTimeMin: 7
    batteryMah: 250
  en:
    name: Bitcraze Crazyflie 2.1+
    description: An open-source micro drone, framed by its own circuit board, for swarm research.
