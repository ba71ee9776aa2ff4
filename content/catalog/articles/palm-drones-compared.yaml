id: palm-drones-compared
type: comparison
publishedAt: 2027-01-07T13:00:00+08:00
coverUrl: /media/catalog/palm-drones-compared-cover.webp
modelIds:
  - dji-neo-2
  - dji-flip
  - hoverair-x1-promax
title: 掌上起飞三选一：Neo 2、Flip 与哈浮 X1 PROMAX
summary: 拍自己还是拍风景，决定了该带哪一台。
bodyMarkdown: |
  这三台都有桨叶保护，都能从手掌起飞，不拿遥控器也能完成跟拍。它们看起来是同一类产品，设计的出发点却不一样。

  ## 参数对比

  | 项目 | Neo 2 | Flip | X1 PROMAX |
  | --- | --- | --- | --- |
  | 起售价 | ¥1,499 | ¥2,788 | 约 ¥5,000 |
  | 起飞重量 | 151 克 | 249 克 | 192.5 克 |
  | 最长续航 | 19 分钟 | 31 分钟 | 16 分钟 |
  | 影像传感器 | 1/2″ | 1/1.3″ | 1/1.3″ |
  | 视频规格 | 4K 100fps | 4K 100fps | 8K |
  | 抗风能力 | 10.7 米/秒 | 10.7 米/秒 | 10.7 米/秒 |

  哈浮的价格由海外标价折算，国内售价可能不同。

  ## Neo 2：门槛最低

  它最轻、最便宜，还带全向避障，适合散步、骑行时随手放飞。1/2 英寸传感器是三台里最小的，傍晚和室内的画面会先吃亏。想用遥控器飞远，需要另配图传模块。

  ![Neo 2 示意图](/media/catalog/dji-neo-2-angle.webp)

  ## Flip：更像一台航拍机

  31 分钟的标称续航接近哈浮的两倍，拍完人还有电量去拍风景。它只有前向红外避障，侧飞和倒退时要自己留意周围。

  ![Flip 示意图](/media/catalog/dji-flip-angle.webp)

  ## X1 PROMAX：为运动和裁切准备

  机身可以像书一样对折。8K 画面的宽度是 4K 的两倍，同一条素材可以裁出横版和竖版。代价是续航只有 16 分钟，出门要多带电池。

  ## 怎么选

  - 主要拍自己，预算有限：**Neo 2**。
  - 人和风景各占一半：**Flip**。
  - 滑雪、骑行，后期要重新构图：**X1 PROMAX**。

  它们再小也是无人机：要实名登记，不能擅自进入管制空域，飞越集会人群上空也必须先申请。
en:
  title: 'Three palm launchers: Neo 2, Flip and HoverAir X1 PROMAX'
  summary: Whether you film yourself or the view decides which one to pack.
  bodyMarkdown: |
    All three guard their propellers, take off from your hand and follow you without a controller. They look like one kind of product, but each starts from a different idea.

    ## The figures

    | Spec | Neo 2 | Flip | X1 PROMAX |
    | --- | --- | --- | --- |
    | Price from | ¥1,499 | ¥2,788 | About ¥5,000 |
    | Take-off weight | 151 g | 249 g | 192.5 g |
    | Flight time | 19 min | 31 min | 16 min |
    | Sensor | 1/2″ | 1/1.3″ | 1/1.3″ |
    | Video | 4K 100fps | 4K 100fps | 8K |
    | Wind limit | 10.7 m/s | 10.7 m/s | 10.7 m/s |

    The HoverAir's price is converted from its overseas list price and may differ in China.

    ## Neo 2: the easiest start

    It is the lightest and cheapest, and it senses all round, which suits a quick launch on a walk or a ride. Its 1/2-inch sensor is the smallest here and will be the first to suffer at dusk or indoors. Flying far on a controller takes an add-on transceiver.

    ![Illustration of the Neo 2](/media/catalog/dji-neo-2-angle.webp)

    ## Flip: closer to a camera drone

    A rated 31 minutes is nearly twice the HoverAir's, so there is battery left for the scenery. It has only forward infrared sensing, so watch the surroundings when flying sideways or backwards.

    ![Illustration of the Flip](/media/catalog/dji-flip-angle.webp)

    ## X1 PROMAX: for sport and cropping

    It folds shut like a book. An 8K frame is twice as wide as a 4K one, so a single take yields both landscape and portrait cuts. The cost is 16 minutes of flight: bring spare batteries.

    ## Which one

    - Mostly yourself, on a budget: the **Neo 2**.
    - People and places in equal parts: the **Flip**.
    - Skiing or cycling, reframed afterwards: the **X1 PROMAX**.

    Small as they are, they are drones. They must be registered, may not enter controlled airspace without approval, and need an application to fly over an assembled crowd.
