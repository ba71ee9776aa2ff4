id: cw-15-by-the-figures
type: review
publishedAt: 2027-01-07T09:00:00+08:00
coverUrl: /media/catalog/cw-15-by-the-figures-cover.webp
modelIds:
  - jouav-cw-15
  - jouav-cw-007
  - dji-mavic-3e
title: 参数解读：什么样的测区才需要 CW-15
summary: 三小时续航适合长线路和大面积，小地块仍是多旋翼的天下。
bodyMarkdown: |
  本文依据公开参数分析，没有进行实际试飞。

  CW-15 用四个旋翼垂直起降，升空后改由机翼提供升力。不需要跑道，又有固定翼的效率，这是它的续航能达到多旋翼数倍的原因。

  ![CW-15 示意图](/media/catalog/jouav-cw-15-angle.webp)

  ## 三种测绘平台

  | 项目 | CW-15 | CW-007 | Mavic 3E |
  | --- | --- | --- | --- |
  | 机体构型 | 垂直起降固定翼 | 垂直起降固定翼 | 折叠四旋翼 |
  | 最长续航 | 180 分钟 | 55 分钟 | 45 分钟 |
  | 巡航速度 | 16.9 米/秒 | 17 米/秒 | — |
  | 最大载重 | 3 千克 | 1 千克 | — |
  | 抗风能力 | 13.8 米/秒 | — | 12 米/秒 |

  ## 180 分钟要打几折

  180 分钟是空载的数字，挂上吊舱后是 120 分钟。按 16.9 米/秒巡航，再留四分之一的时间用于起降和备份，90 分钟可以飞约 91 公里航线。

  | 航线间距 | 单架次覆盖（约） |
  | --- | --- |
  | 50 米 | 4.6 平方公里 |
  | 100 米 | 9.1 平方公里 |
  | 200 米 | 18 平方公里 |

  这是无风、不计转弯的估算。固定翼掉头要飞出测区绕一个弯，测区越小、越零碎，浪费的比例越高。

  ## 什么时候用多旋翼

  工地、单个村庄和建筑立面需要低速、悬停和频繁变向。915 克的 Mavic 3E 一个人就能带到现场，多换几次电池，往往仍比组装一架垂起更省事。

  ![Mavic 3E 示意图](/media/catalog/dji-mavic-3e-angle.webp)

  ## 结论

  河道、管线、输电走廊和成片的大测区，才能用足 CW-15 的续航。这类任务通常超出视距，操控员需要垂直起降类别的执照和超视距等级，多旋翼执照不能代替。从事测绘的单位还必须具备测绘资质。
en:
  title: 'By the figures: which surveys call for a CW-15?'
  summary: Three hours aloft suits corridors and large areas. Small sites still belong to multirotors.
  bodyMarkdown: |
    This review goes by published figures. We did not fly the aircraft.

    The CW-15 rises on four rotors, then lets its wing carry the weight. It needs no runway but has an aeroplane's efficiency, which is why it stays up several times as long as a multirotor.

    ![Illustration of the CW-15](/media/catalog/jouav-cw-15-angle.webp)

    ## Three mapping platforms

    | Spec | CW-15 | CW-007 | Mavic 3E |
    | --- | --- | --- | --- |
    | Airframe | VTOL wing | VTOL wing | Folding quad |
    | Flight time | 180 min | 55 min | 45 min |
    | Cruise speed | 16.9 m/s | 17 m/s | — |
    | Payload | 3 kg | 1 kg | — |
    | Wind limit | 13.8 m/s | — | 12 m/s |

    ## How much of 180 minutes is usable

    The 180 minutes are unloaded. With a gimbal camera the figure is 120. Keep a quarter of that for take-off, landing and reserve, and 90 minutes at 16.9 m/s gives about 91 km of flight lines.

    | Line spacing | Area per flight (about) |
    | --- | --- |
    | 50 m | 4.6 km² |
    | 100 m | 9.1 km² |
    | 200 m | 18 km² |

    The estimate ignores wind and turns. A wing has to leave the survey area to turn round, so the smaller and more broken the area, the more is wasted.

    ## When to use a multirotor

    Building sites, single villages and facades call for low speed, hovering and frequent turns. One person can carry the 915 g Mavic 3E to the site, and a few battery swaps are often less trouble than assembling a VTOL wing.

    ![Illustration of the Mavic 3E](/media/catalog/dji-mavic-3e-angle.webp)

    ## Verdict

    Rivers, pipelines, power corridors and large unbroken areas make full use of the CW-15's endurance. Such work is usually out of sight, so the pilot needs a VTOL licence with the BVLOS rating. A multirotor licence does not cover it. The organisation also needs a surveying qualification.
