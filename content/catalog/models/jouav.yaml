- id: jouav-cw-15
  brandId: jouav
  name: 纵横 CW-15
  description: 电动垂直起降固定翼，最长续航 3 小时。
  scenarios: [surveying_mapping, powerline_inspection, security_monitoring]
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/jouav-cw-15-angle.webp
    - /media/catalog/jouav-cw-15-front.webp
    - /media/catalog/jouav-cw-15-top.webp
  specs:
    airframe: vtol-wing
    payloadKg: 3
    maxFlightTimeMin: 180
    cruiseSpeedMs: 16.9
    windResistanceMs: 13.8
    ceilingM: 6500
  specNote: 180 分钟为空载续航，挂吊舱为 120 分钟；抗风能力取 10.8–13.8 米/秒的上限。
  en:
    name: JOUAV CW-15
    description: An electric VTOL wing that stays up for as long as three hours.
    specNote: 180 min is unloaded; 120 min with a gimbal camera. The wind limit is the top of a 10.8–13.8 m/s band.

- id: jouav-cw-007
  brandId: jouav
  name: 纵横 CW-007
  description: 最大起飞重量 6.8 千克的轻便航测垂起。
  scenarios: [surveying_mapping]
  figuresAsOf: 2027-01-07
  images:
    - /media/catalog/jouav-cw-007-angle.webp
    - /media/catalog/jouav-cw-007-front.webp
    - /media/catalog/jouav-cw-007-top.webp
  specs:
    airframe: vtol-wing
    maxTakeoffWeightG: 6800
    payloadKg: 1
    maxFlightTimeMin: 55
    cruiseSpeedMs: 17
  en:
    name: JOUAV CW-007
    description: A portable mapping VTOL wing of at most 6.8 kg.
