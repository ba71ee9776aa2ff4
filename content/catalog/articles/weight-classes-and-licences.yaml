id: weight-classes-and-licences
type: news
publishedAt: 2027-01-07T17:00:00+08:00
coverUrl: /media/catalog/weight-classes-and-licences-cover.webp
modelIds:
  - dji-mini-4-pro
  - dji-mavic-4-pro
  - dji-matrice-400
  - dji-flycart-30
title: 249 克不等于微型：你的飞机要不要执照
summary: 分类同时看重量和性能，小型及以上才需要操控员执照。
bodyMarkdown: |
  不少人以为 249 克的飞机就是“微型”。按照 2024 年 1 月 1 日起施行的《无人驾驶航空器飞行管理暂行条例》，重量只是条件之一。

  ## 五个类别

  | 类别 | 空机重量 | 最大起飞重量 | 执照 |
  | --- | --- | --- | --- |
  | 微型 | 小于 0.25 千克 | 未规定 | 不需要 |
  | 轻型 | 不超过 4 千克 | 不超过 7 千克 | 不需要 |
  | 小型 | 不超过 15 千克 | 不超过 25 千克 | 需要 |
  | 中型 | 未规定 | 不超过 150 千克 | 需要 |
  | 大型 | 未规定 | 超过 150 千克 | 需要 |

  微型还要求最大飞行真高不超过 50 米、最大平飞速度不超过 40 公里/小时；轻型的速度上限是 100 公里/小时。

  ## 四个例子

  - **Mini 4 Pro** 重 249 克，但最大速度 16 米/秒，约合 58 公里/小时，超过微型的上限，属于轻型。
  - **Mavic 4 Pro** 重 1063 克，最大速度 90 公里/小时，同样属于轻型。
  - **Matrice 400** 最大起飞重量 15.8 千克，属于小型，需要执照。
  - **FlyCart 30** 最大起飞重量 95 千克，属于中型，除执照外还涉及适航许可。

  ![Matrice 400 示意图](/media/catalog/dji-matrice-400-angle.webp)

  ## 不要执照，不等于没有要求

  所有类别都要实名登记。微型、轻型和小型在适飞空域内的一般飞行无需申请；真高 120 米以上，以及机场等区域上空属于管制空域，必须先获批准。在管制空域飞轻型无人机，还需要安全操控理论培训合格证明。

  经营性飞行都要投保责任险；小型及以上，即使不用于经营也要投保。

  ## 要考的话，考哪一种

  基础执照对应视距内运行，超视距和教员是在此之上增加的等级。中型执照可以覆盖同一类别和级别的小型飞机。执照有效期为 6 年。

  本文依据条例第十、十二、十九、三十一、六十二条和 CCAR-92 部整理，具体以正式文本为准。
en:
  title: '249 g is not "micro": does your drone need a licence?'
  summary: Classes depend on performance as well as weight. A licence is needed from the small class up.
  bodyMarkdown: |
    Many pilots assume that a 249 g drone is in the micro class. Under the Interim Regulation on Unmanned Aircraft Flight, in force since 1 January 2024, weight is only one of the conditions.

    ## The five classes

    | Class | Empty weight | Max take-off weight | Licence |
    | --- | --- | --- | --- |
    | Micro | Under 0.25 kg | Not set | No |
    | Light | Up to 4 kg | Up to 7 kg | No |
    | Small | Up to 15 kg | Up to 25 kg | Yes |
    | Medium | Not set | Up to 150 kg | Yes |
    | Large | Not set | Over 150 kg | Yes |

    A micro drone must also be unable to exceed 50 m above the ground or 40 km/h in level flight. The light class has a limit of 100 km/h.

    ## Four examples

    - The **Mini 4 Pro** weighs 249 g, but its 16 m/s is about 58 km/h. That is over the micro limit, so it is light.
    - The **Mavic 4 Pro** weighs 1,063 g and reaches 90 km/h, so it is light as well.
    - The **Matrice 400** takes off at up to 15.8 kg. It is small, and needs a licence.
    - The **FlyCart 30** takes off at up to 95 kg. It is medium, and needs airworthiness approval as well as a licence.

    ![Illustration of the Matrice 400](/media/catalog/dji-matrice-400-angle.webp)

    ## No licence does not mean no rules

    Every class must be registered. Ordinary flights of micro, light and small drones in flyable airspace need no application. Airspace more than 120 m above the ground, and over places such as airports, is controlled and needs approval first. To fly a light drone there you also need a theory training certificate.

    All commercial flying needs liability insurance. From the small class up, private flying does too.

    ## Which licence to take

    The basic licence covers flight within visual line of sight. BVLOS and instructor are ratings added to it. A medium licence also covers small aircraft of the same rating. A licence lasts six years.

    This summary follows articles 10, 12, 19, 31 and 62 of the Regulation, and CCAR-92. The official texts take precedence.
