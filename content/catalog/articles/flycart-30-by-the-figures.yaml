id: flycart-30-by-the-figures
type: review
publishedAt: 2027-01-07T14:00:00+08:00
coverUrl: /media/catalog/flycart-30-by-the-figures-cover.webp
modelIds:
  - dji-flycart-30
  - dji-flycart-100
title: 参数解读：FlyCart 30 的 16 公里能送多远
summary: 满载航程是单程极限，规划航线时还要扣掉返程和余量。
bodyMarkdown: |
  本文依据公开参数分析，没有进行实际试飞。

  FlyCart 30 发布于 2023 年 8 月，售价 12.5 万元。它最常被引用的两个数字是载重 30 千克、航程 16 公里。两个都没错，但不能直接当作配送半径。

  ![FlyCart 30 示意图](/media/catalog/dji-flycart-30-angle.webp)

  ## 关键参数

  | 项目 | FlyCart 30 | FlyCart 100 |
  | --- | --- | --- |
  | 最大载重 | 30 千克 | 80 千克 |
  | 最长续航 | 18 分钟 | 14 分钟 |
  | 满载航程 | 16 公里 | — |
  | 最大速度 | 20 米/秒 | 20 米/秒 |
  | 抗风能力 | 12 米/秒 | 12 米/秒 |
  | 防护等级 | IP55 | IP55 |

  ## 从航程到半径

  假设留三成电量作余量，16 公里就只剩 11.2 公里。如果目的地不能换电池，又要考虑货物卸不下、原样带回的情况，半径只有 5.6 公里。逆风、爬升、低温和悬停卸货还会继续缩短它。

  | 规划条件 | 距离 |
  | --- | --- |
  | 满载标称航程 | 16 公里 |
  | 留三成余量，单程 | 11.2 公里 |
  | 留三成余量，满载往返 | 5.6 公里 |

  ## 一块电池还是两块

  只装一块电池时，载重可以提高到 40 千克，代价是能量减半，也没有了第二块电池作备份。这种方式更适合距离很短的吊运。

  ![FlyCart 100 示意图](/media/catalog/dji-flycart-100-angle.webp)

  ## 飞机之外的成本

  它的最大起飞重量是 95 千克，属于中型无人机。运营单位需要运营合格证和责任险，操控员需要中型执照，超出视距还要有超视距等级。飞行申请应在前一天 12 时前提出。

  ## 结论

  它适合直线很近、走路很远的地方，比如山顶、海岛和塔基。如果单件货物超过 40 千克，再看载重 80 千克的 FlyCart 100。
en:
  title: "By the figures: how far does the FlyCart 30's 16 km go?"
  summary: Loaded range is a one-way limit. A route must also allow for the return and a reserve.
  bodyMarkdown: |
    This review goes by published figures. We did not fly the aircraft.

    The FlyCart 30 was released in August 2023 at ¥125,000. Its two most quoted figures are a 30 kg load and a 16 km range. Both are correct, but they are not a delivery radius.

    ![Illustration of the FlyCart 30](/media/catalog/dji-flycart-30-angle.webp)

    ## Key figures

    | Spec | FlyCart 30 | FlyCart 100 |
    | --- | --- | --- |
    | Payload | 30 kg | 80 kg |
    | Flight time | 18 min | 14 min |
    | Loaded range | 16 km | — |
    | Top speed | 20 m/s | 20 m/s |
    | Wind limit | 12 m/s | 12 m/s |
    | IP rating | IP55 | IP55 |

    ## From range to radius

    Keep 30% of the battery in reserve and 16 km becomes 11.2 km. If you cannot swap batteries at the far end, and must allow for bringing an undelivered load back, the radius is 5.6 km. Headwind, climbing, cold and hovering to unload all shorten it further.

    | Planning case | Distance |
    | --- | --- |
    | Rated range, fully loaded | 16 km |
    | One way, 30% reserve | 11.2 km |
    | Out and back loaded, 30% reserve | 5.6 km |

    ## One battery or two

    With a single battery the load can rise to 40 kg. That halves the energy and leaves no second pack as a backup, so it is best kept for very short lifts.

    ![Illustration of the FlyCart 100](/media/catalog/dji-flycart-100-angle.webp)

    ## Costs beyond the aircraft

    At up to 95 kg on take-off, it is in the medium class. The operator needs an operator certificate and liability insurance. The pilot needs a medium licence, with the BVLOS rating for flights out of sight. Flight applications are due by 12:00 the day before.

    ## Verdict

    It suits places that are near in a straight line and far on foot, such as summits, islands and pylon bases. If single items weigh over 40 kg, look at the FlyCart 100, which lifts 80 kg.
