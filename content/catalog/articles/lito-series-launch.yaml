id: lito-series-launch
type: launch
publishedAt: 2027-01-07T16:00:00+08:00
coverUrl: /media/catalog/lito-series-launch-cover.webp
modelIds:
  - dji-lito-1
  - dji-lito-x1
  - dji-mini-4k
title: Lito 1 与 Lito X1：全向避障来到入门价位
summary: 两款 249 克新机续航相同，差别在传感器和激光雷达。
bodyMarkdown: |
  过去买入门机，通常要接受没有避障。2026 年推出的 Lito 1 和 Lito X1 改变了这一点：两款都是 249 克，都带全向感知，标称续航都是 36 分钟。

  ![Lito X1 示意图](/media/catalog/dji-lito-x1-angle.webp)

  ## 和 Mini 4K 放在一起看

  | 项目 | Mini 4K | Lito 1 | Lito X1 |
  | --- | --- | --- | --- |
  | 起售价 | 约 ¥2,200 | 约 ¥2,200 | 约 ¥2,700 |
  | 影像传感器 | 1/2.3″ | 1/2″ | 1/1.3″ |
  | 视频规格 | 4K 30fps | 4K 100fps | 4K 100fps |
  | 避障感知 | 仅下视 | 全向 | 全向 + 激光雷达 |
  | 最长续航 | 31 分钟 | 36 分钟 | 36 分钟 |

  表中价格由海外标价折算，国内售价和套装内容可能不同。Lito 的参数来自第三方汇总，购买前请向厂商确认。

  ## Lito 1：价格相近，配置高一截

  它的海外标价只比 Mini 4K 高 10 美元，却多了全向避障、5 分钟续航和 4K 慢动作。对第一次飞的人来说，避障最有价值：倒退和侧飞时，你在画面里看不到障碍物。

  ## Lito X1：为傍晚多花一点

  X1 把传感器从 1/2 英寸加大到 1/1.3 英寸，并增加了激光雷达。两项升级都在光线变暗时起作用：大传感器噪点更少，激光雷达不依赖环境光。只在白天飞，两款的差距会小得多。

  ![Lito 1 示意图](/media/catalog/dji-lito-1-front.webp)

  ## 下单前确认

  1. 标价是否包含遥控器，是哪一款。
  2. 备用电池的价格。
  3. 你常去的地方是不是适飞空域。

  两款的抗风能力都是 10.7 米/秒，与 Mini 4K 相同。海边和山顶的风经常超过这个数，避障帮不上忙。
en:
  title: Lito 1 and Lito X1 bring all-round sensing to entry prices
  summary: The two 249 g newcomers fly equally long. They differ in sensor and LiDAR.
  bodyMarkdown: |
    Buying an entry-level drone used to mean going without obstacle sensing. The Lito 1 and Lito X1, released in 2026, change that: both weigh 249 g, sense in all directions and are rated for 36 minutes.

    ![Illustration of the Lito X1](/media/catalog/dji-lito-x1-angle.webp)

    ## Beside the Mini 4K

    | Spec | Mini 4K | Lito 1 | Lito X1 |
    | --- | --- | --- | --- |
    | Price from | About ¥2,200 | About ¥2,200 | About ¥2,700 |
    | Sensor | 1/2.3″ | 1/2″ | 1/1.3″ |
    | Video | 4K 30fps | 4K 100fps | 4K 100fps |
    | Obstacle sensing | Down only | All round | All round + LiDAR |
    | Flight time | 31 min | 36 min | 36 min |

    These prices are converted from overseas list prices, and prices and kits in China may differ. The Lito figures come from third-party tables, so confirm them with the maker before buying.

    ## Lito 1: a similar price for a good deal more

    It lists at just US$10 above the Mini 4K, and adds all-round sensing, five minutes of flight and 4K slow motion. For a first-time pilot the sensing is worth most: flying backwards or sideways, you cannot see obstacles on the screen.

    ## Lito X1: a little more for the evening

    The X1 enlarges the sensor from 1/2 inch to 1/1.3 inch and adds LiDAR. Both help as the light fades, since a larger sensor shows less noise and LiDAR needs no ambient light. If you only fly by day, the gap is much smaller.

    ![Illustration of the Lito 1](/media/catalog/dji-lito-1-front.webp)

    ## Check before you order

    1. Whether the price includes a controller, and which one.
    2. What spare batteries cost.
    3. Whether the places you go are flyable airspace.

    Both have a wind limit of 10.7 m/s, the same as the Mini 4K. Coasts and summits often exceed it, and obstacle sensing is no help there.
