id: choosing-a-sprayer
type: comparison
publishedAt: 2027-01-07T15:00:00+08:00
coverUrl: /media/catalog/choosing-a-sprayer-cover.webp
modelIds:
  - dji-agras-t25
  - dji-agras-t50
  - xag-p150-max
  - dji-agras-t100
title: 植保机选多大：从一箱药能打几亩算起
summary: 药箱越大，起降越少，但转场、充电和资质都要跟上。
bodyMarkdown: |
  植保机的效率，很大一部分耗在地面：返航、加药、换电池。选型时先算一箱药能打多少亩，再看自己的地块用不用得上。

  ## 一箱药的面积

  下表按每亩 2 升的用液量估算。这只是算例，实际用量取决于作物和药剂标签。

  | 机型 | 药箱 | 每箱面积 | 200 亩架次 |
  | --- | --- | --- | --- |
  | T25 | 20 升 | 10 亩 | 20 |
  | T50 | 40 升 | 20 亩 | 10 |
  | P150 Max | 80 升 | 40 亩 | 5 |
  | T100 | 100 升 | 50 亩 | 4 |

  从 20 升换到 40 升，少飞 10 个架次；从 80 升换到 100 升，只少飞 1 个。用液量很低时，先耗尽的可能是电池，大药箱的优势还会缩小。T100 的数字为出口版，另有资料给出 75 升。

  ## 小地块看搬运

  T25 含电池 32 千克，T50 是 52 千克。地块零散、一天要上下车十几次时，这 20 千克比药箱容积更影响进度。

  ![T50 示意图](/media/catalog/dji-agras-t50-angle.webp)

  ## 大田看后勤

  连片的大田能发挥 80 升以上机型的能力，前提是配药和充电跟得上。询价时，把电池、充电设备、发电机和运输车辆算成一整套。

  ![P150 Max 示意图](/media/catalog/xag-p150-max-angle.webp)

  ## 留意 150 千克这条线

  最大起飞重量不超过 150 千克的农用无人机，在适飞空域从事常规农用作业，不需要运营合格证；操作人员持厂商培训考核后发放的操作证书即可。

  P150 Max 的最大起飞重量是 136 千克，出口版 T100 则是 175 千克。购买前请核对国内版本的铭牌，不要按海外参数判断所需资质。
en:
  title: How big a sprayer? Start with the area one tank covers
  summary: A larger tank means fewer landings, but transport, charging and paperwork must keep up.
  bodyMarkdown: |
    Much of a spraying day is spent not spraying: flying back, refilling and swapping batteries. Work out what one tank covers, then ask whether your fields can make use of it.

    ## Area per tank

    The table assumes 2 litres per mu (30 litres per hectare). That is only a worked example: the real rate depends on the crop and the product label.

    | Model | Tank | Area per tank | Flights for 200 mu |
    | --- | --- | --- | --- |
    | T25 | 20 L | 10 mu | 20 |
    | T50 | 40 L | 20 mu | 10 |
    | P150 Max | 80 L | 40 mu | 5 |
    | T100 | 100 L | 50 mu | 4 |

    Going from 20 to 40 litres saves ten flights. Going from 80 to 100 saves one. At very low rates the battery may run out first, which narrows the advantage further. The T100's figure is for the export version, and another source gives 75 litres.

    ## Small plots: think of the lifting

    With its battery the T25 weighs 32 kg and the T50 weighs 52 kg. When plots are scattered and the aircraft goes on and off a truck a dozen times a day, those 20 kg matter more than the tank.

    ![Illustration of the T50](/media/catalog/dji-agras-t50-angle.webp)

    ## Large fields: think of the ground crew

    Unbroken fields suit tanks of 80 litres and up, provided that mixing and charging keep pace. Ask for one price that covers batteries, chargers, generator and transport.

    ![Illustration of the P150 Max](/media/catalog/xag-p150-max-angle.webp)

    ## Mind the 150 kg line

    Routine farm work in flyable airspace needs no operator certificate if the aircraft's maximum take-off weight is at most 150 kg. The pilot needs only the certificate that the maker issues after training.

    The P150 Max takes off at up to 136 kg, and the export T100 at up to 175 kg. Check the data plate of the version sold in China, and do not judge the paperwork from overseas figures.
