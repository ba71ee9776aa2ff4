id: mini-4-pro-by-the-figures
type: review
publishedAt: 2027-01-07T18:00:00+08:00
coverUrl: /media/catalog/mini-4-pro-by-the-figures-cover.webp
modelIds:
  - dji-mini-4-pro
  - dji-mini-5-pro
  - dji-mini-3
title: 参数解读：Mini 4 Pro 现在还值得买吗
summary: 它依然够用，但只有明显低于发布价时才划算。
bodyMarkdown: |
  本文依据公开参数分析，没有进行实际试飞。

  Mini 4 Pro 发布于 2023 年 9 月，在 249 克的机身里做到了全向避障。两年后的 Mini 5 Pro 起售价同为 4788 元，所以问题变成了：要便宜多少，旧款才值得买。

  ![Mini 4 Pro 示意图](/media/catalog/dji-mini-4-pro-angle.webp)

  ## 前后三代

  | 项目 | Mini 3 | Mini 4 Pro | Mini 5 Pro |
  | --- | --- | --- | --- |
  | 影像传感器 | 1/1.3″ | 1/1.3″ | 1″ |
  | 视频规格 | 4K 30fps | 4K 100fps | 4K 120fps |
  | 避障感知 | 仅下视 | 全向 | 全向 + 激光雷达 |
  | 最长续航 | 38 分钟 | 34 分钟 | 36 分钟 |
  | 抗风能力 | 10.7 米/秒 | 10.7 米/秒 | 12 米/秒 |
  | 最大海拔 | 4000 米 | 4000 米 | 6000 米 |

  ## 仍然出色的地方

  和 Mini 3 相比，最大的差别是避障。环绕和侧飞时，飞机前进的方向不在画面里，侧向感知这时最有用。4K 100 帧的素材放进 25 帧的时间线，可以得到四倍慢动作。

  ## 要留意的三个数字

  - **20 公里图传**：这是海外标准下的数值。国内 SRRC 标准下为 10 公里，而且以空旷无干扰为前提。
  - **34 分钟续航**：在无风条件下测得。如果留三成电量用于返航和降落，可安排的时间不到 24 分钟。
  - **4000 米海拔**：川西和西藏的不少垭口高于这个数字，去高原前先查起飞点的海拔。

  ![Mini 4 Pro 俯视示意图](/media/catalog/dji-mini-4-pro-top.webp)

  ## 结论

  已经有 Mini 4 Pro、主要在白天拍摄的人，不必换机。新买的话，价格相近就选 Mini 5 Pro；如果差价够买两块电池和一个充电管家，Mini 4 Pro 仍是合理的选择。
en:
  title: 'By the figures: is the Mini 4 Pro still worth buying?'
  summary: It is still plenty of drone, but good value only well below its launch price.
  bodyMarkdown: |
    This review goes by published figures. We did not fly the aircraft.

    Released in September 2023, the Mini 4 Pro fitted all-round sensing into 249 g. Two years later the Mini 5 Pro arrived at the same ¥4,788, so the question is how much cheaper the older model has to be.

    ![Illustration of the Mini 4 Pro](/media/catalog/dji-mini-4-pro-angle.webp)

    ## Three generations

    | Spec | Mini 3 | Mini 4 Pro | Mini 5 Pro |
    | --- | --- | --- | --- |
    | Sensor | 1/1.3″ | 1/1.3″ | 1″ |
    | Video | 4K 30fps | 4K 100fps | 4K 120fps |
    | Obstacle sensing | Down only | All round | All round + LiDAR |
    | Flight time | 38 min | 34 min | 36 min |
    | Wind limit | 10.7 m/s | 10.7 m/s | 12 m/s |
    | Max altitude | 4000 m | 4000 m | 6000 m |

    ## Where it still shines

    The big step from the Mini 3 is sensing. In an orbit or a sideways pass, the camera is not looking where the aircraft is going, and that is when side sensors matter. Its 4K at 100 fps gives four-times slow motion on a 25 fps timeline.

    ## Three figures to read with care

    - **A 20 km link** is the figure under overseas radio rules. Under China's SRRC rules it is 10 km, in the open and without interference.
    - **34 minutes** is measured in still air. Keep 30% for the return and landing, and you can plan on a little under 24.
    - **4,000 m of altitude** is lower than many passes in western Sichuan and Tibet. Check the height of your take-off point before a plateau trip.

    ![Illustration of the Mini 4 Pro from above](/media/catalog/dji-mini-4-pro-top.webp)

    ## Verdict

    If you own one and mostly shoot by day, keep it. If you are buying and the prices are close, take the Mini 5 Pro. If the difference pays for two batteries and a charging hub, the Mini 4 Pro remains a sound choice.
