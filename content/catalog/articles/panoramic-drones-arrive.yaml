id: panoramic-drones-arrive
type: launch
publishedAt: 2027-01-07T11:00:00+08:00
coverUrl: /media/catalog/panoramic-drones-arrive-cover.webp
modelIds:
  - antigravity-a1
  - dji-avata-360
title: 先飞行，后取景：两款 8K 全景无人机
summary: 影翎 A1 与 Avata 360 相隔三个月发布，一个求轻，一个带桨保。
bodyMarkdown: |
  2025 年 12 月的影翎 A1 和 2026 年 3 月的 Avata 360，都用两颗鱼眼镜头记录整个球面。飞行时只管航线，镜头朝哪里，回家再决定。

  ## 两种做法

  | 项目 | A1 | Avata 360 |
  | --- | --- | --- |
  | 起售价 | 约 ¥11,500 | 约 ¥5,200 |
  | 机体构型 | 折叠四旋翼 | 护桨四旋翼 |
  | 起飞重量 | 249 克 | 455 克 |
  | 影像传感器 | 1/1.28″ | 1/1.1″ |
  | 视频规格 | 8K 30fps 360° | 8K 60fps 360° |
  | 最长续航 | 24 分钟 | 23 分钟 |

  价格由海外标价折算。两者的套装内容不同，比价前先确认是否包含眼镜和遥控器。

  A1 把重量控制在 249 克，机臂可以折叠，适合旅行。

  ![影翎 A1 示意图](/media/catalog/antigravity-a1-angle.webp)

  Avata 360 重了约 200 克，换来桨叶保护和 8K 60 帧。帧率加倍，意味着快速掠过的镜头还能放慢一半。

  ![Avata 360 示意图](/media/catalog/dji-avata-360-angle.webp)

  ## 全景的 8K 不是普通的 8K

  全景视频约 7680 个横向像素，要分给整整 360 度。导出普通画面时，你只用到其中一段：

  | 导出视角 | 横向像素（约） |
  | --- | --- |
  | 120 度 | 2560 |
  | 90 度 | 1920 |
  | 60 度 | 1280 |

  也就是说，常用的 90 度视角大致相当于 1080p。它在手机上够看，但细节比不上普通航拍机的 4K。

  ## 适合谁

  只有一次机会的场面，或者想从同一次飞行里剪出前视、回望和俯瞰的人，会喜欢全景机。追求画质、不想花时间后期的人，带云台的普通航拍机仍然更合适。鱼眼镜头凸出在机身之外，起降时请铺上停机垫。
en:
  title: 'Fly first, frame later: two 8K panoramic drones'
  summary: The Antigravity A1 and Avata 360 arrived three months apart. One is light, the other guarded.
  bodyMarkdown: |
    The Antigravity A1 of December 2025 and the Avata 360 of March 2026 both record a whole sphere through two fisheye lenses. In the air you only fly the line. Where the camera points is decided at home.

    ## Two approaches

    | Spec | A1 | Avata 360 |
    | --- | --- | --- |
    | Price from | About ¥11,500 | About ¥5,200 |
    | Airframe | Folding quad | Guarded quad |
    | Take-off weight | 249 g | 455 g |
    | Sensor | 1/1.28″ | 1/1.1″ |
    | Video | 8K 30fps 360° | 8K 60fps 360° |
    | Flight time | 24 min | 23 min |

    Prices are converted from overseas list prices. The kits differ, so check whether goggles and a controller are included before comparing.

    The A1 keeps to 249 g and folds its arms, which suits travel.

    ![Illustration of the Antigravity A1](/media/catalog/antigravity-a1-angle.webp)

    The Avata 360 is about 200 g heavier, and in return has propeller guards and 8K at 60 fps. Twice the frame rate means that a fast pass can be played at half speed.

    ![Illustration of the Avata 360](/media/catalog/dji-avata-360-angle.webp)

    ## Panoramic 8K is not ordinary 8K

    About 7,680 pixels across are shared among a full 360 degrees. A flat export uses only a slice of them:

    | Exported view | Pixels across (about) |
    | --- | --- |
    | 120° | 2,560 |
    | 90° | 1,920 |
    | 60° | 1,280 |

    A typical 90° view is therefore roughly 1080p. That is enough on a phone, but it has less detail than 4K from an ordinary camera drone.

    ## Who they suit

    They suit moments that happen once, and editors who want forward, backward and downward shots from one flight. If you want the best image with little editing, a drone with a gimbal is still the better tool. Fisheye lenses stand out from the body, so use a landing pad.
