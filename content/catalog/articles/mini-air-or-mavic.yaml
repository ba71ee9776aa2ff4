id: mini-air-or-mavic
type: comparison
publishedAt: 2027-01-07T22:00:00+08:00
coverUrl: /media/catalog/mini-air-or-mavic-cover.webp
modelIds:
  - dji-mini-5-pro
  - dji-air-3s
  - dji-mavic-4-pro
title: Mini、Air 还是 Mavic：多花的钱买到了什么
summary: 三台主力航拍机的差距，主要在镜头数量和续航余量。
bodyMarkdown: |
  从 Mini 5 Pro 到 Mavic 4 Pro，起售价相差 9100 元，重量是四倍多。三台都有全向避障和激光雷达，标称抗风能力也相同。真正拉开差距的是：你需要几个焦段，愿意背多重的包。

  ## 先看参数

  | 项目 | Mini 5 Pro | Air 3S | Mavic 4 Pro |
  | --- | --- | --- | --- |
  | 起售价 | ¥4,788 | ¥6,988 | ¥13,888 |
  | 起飞重量 | 249.9 克 | 724 克 | 1063 克 |
  | 影像传感器 | 1″ | 1″ | 4/3 |
  | 视频规格 | 4K 120fps | 4K 120fps | 6K 60fps |
  | 最长续航 | 36 分钟 | 45 分钟 | 51 分钟 |
  | 最大速度 | 18 米/秒 | 21 米/秒 | 25 米/秒 |
  | 电池能量 | 19.52 Wh | 62.5 Wh | 95.3 Wh |

  ## Mini 5 Pro：最可能被带出门

  它的主摄传感器和 Air 3S 同为一英寸。如果你主要拍广角风景，单看传感器尺寸，没有多花 2200 元的理由。代价是只有一颗镜头，电池能量也不到 Air 3S 的三分之一，逆风返航时余量更少。

  ![Mini 5 Pro 示意图](/media/catalog/dji-mini-5-pro-angle.webp)

  ## Air 3S：多一颗镜头，多九分钟

  中长焦能把远山和前景压在一起，也让你不必贴近建筑就能拍到细节。多出的 9 分钟标称续航，常常正好够再拍一条。对于专程出门拍摄的人，它是三台里最均衡的。

  ## Mavic 4 Pro：为交付素材准备

  4/3 传感器、一亿像素和三个焦段，换来的是后期裁切和调色的空间。它的价格接近 Air 3S 的两倍；如果作品只在手机上看，这些余量很难体现。

  ![Mavic 4 Pro 示意图](/media/catalog/dji-mavic-4-pro-front.webp)

  ## 怎么选

  - 徒步、旅行、顺手记录：选 **Mini 5 Pro**。
  - 每个月都会专门出去拍：选 **Air 3S**。
  - 靠素材收费，或需要大幅输出：选 **Mavic 4 Pro**。

  三台都属于轻型无人机，不需要操控员执照，但都必须实名登记；经营性飞行还要投保责任险。做预算时，把备用电池一起算进去。
en:
  title: 'Mini, Air or Mavic: what the extra money buys'
  summary: The gaps between three popular camera drones come down to lenses and reserve in the battery.
  bodyMarkdown: |
    From the Mini 5 Pro to the Mavic 4 Pro, the starting price climbs by ¥9,100 and the weight more than quadruples. All three have all-round sensing with LiDAR and the same rated wind limit. What separates them is how many focal lengths you need and how heavy a bag you will carry.

    ## The figures

    | Spec | Mini 5 Pro | Air 3S | Mavic 4 Pro |
    | --- | --- | --- | --- |
    | Price from | ¥4,788 | ¥6,988 | ¥13,888 |
    | Take-off weight | 249.9 g | 724 g | 1063 g |
    | Sensor | 1″ | 1″ | 4/3 |
    | Video | 4K 120fps | 4K 120fps | 6K 60fps |
    | Flight time | 36 min | 45 min | 51 min |
    | Top speed | 18 m/s | 21 m/s | 25 m/s |
    | Battery energy | 19.52 Wh | 62.5 Wh | 95.3 Wh |

    ## Mini 5 Pro: the one you will take along

    Its main sensor is a 1-inch type, like the Air 3S's. If you mostly shoot wide landscapes, sensor size alone is no reason to spend another ¥2,200. In return you get a single lens and less than a third of the Air's battery energy, which leaves less in hand for a flight home into the wind.

    ![Illustration of the Mini 5 Pro](/media/catalog/dji-mini-5-pro-angle.webp)

    ## Air 3S: one more lens, nine more minutes

    A medium telephoto stacks distant hills against the foreground and picks out details without flying close to buildings. Nine more rated minutes is often just enough for another take. For people who go out in order to shoot, it is the best balanced of the three.

    ## Mavic 4 Pro: for footage you deliver

    A 4/3 sensor, 100 megapixels and three focal lengths buy room to crop and grade. It costs nearly twice as much as the Air 3S, and little of that room shows if your work is only seen on phones.

    ![Illustration of the Mavic 4 Pro](/media/catalog/dji-mavic-4-pro-front.webp)

    ## Which one

    - Hiking, travel and casual clips: the **Mini 5 Pro**.
    - A shooting trip most months: the **Air 3S**.
    - Paid footage or large prints: the **Mavic 4 Pro**.

    All three are in the light class. They need no pilot licence, but each must be registered in your real name, and commercial flights need liability insurance. Put spare batteries in the budget too.
