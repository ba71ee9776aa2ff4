id: registration-and-remote-id
type: news
publishedAt: 2027-01-07T20:00:00+08:00
coverUrl: /media/catalog/registration-and-remote-id-cover.webp
modelIds:
  - dji-mini-4-pro
  - dji-mavic-2-pro
  - dji-neo
title: 先登记才能起飞：两项国家标准已经实施
summary: 2026 年 5 月起，实名激活和运行识别成为对飞机本身的要求。
bodyMarkdown: |
  实名登记早已是机主的义务。2026 年 5 月 1 日实施的两项强制性国家标准，把这项义务写进了飞机本身：没有激活就飞不起来，飞起来就要持续报告身份和位置。

  ## 两项标准各管什么

  | 标准 | 主题 | 核心要求 |
  | --- | --- | --- |
  | GB 46761-2025 | 实名登记和激活 | 激活前、取消激活后都不能飞行 |
  | GB 46750-2025 | 运行识别 | 同时以广播和网络两种方式报送，不能关闭 |

  运行识别至少每秒发送一次身份、位置、速度和状态。识别模块故障时，飞机不能起飞；飞行中广播失效会触发告警，此时可以悬停、返航或降落。

  ## 再轻也要登记

  “250 克以下不用登记”是过时的说法。《无人驾驶航空器飞行管理暂行条例》第十条没有按重量豁免，135 克的 Neo 也要登记。

  ![Neo 示意图](/media/catalog/dji-neo-angle.webp)

  激活标准不适用于玩具，但玩具的范围很窄：不足 0.25 千克、高度不超过 30 米、距离不超过 100 米、时速不超过 18 公里，而且没有相机。

  ## 机主要做的事

  1. 在民用无人驾驶航空器综合管理平台（UOM）实名登记，取得“UAS”加 8 位字符的登记标志。
  2. 按厂商的指引完成激活，出发前确认没有识别告警。
  3. 转让、报废或因事故损毁后，及时注销。

  未经登记飞行，可处 200 元以下罚款；情节严重的，处 2000 元至 2 万元罚款。

  ## 老飞机怎么办

  标准实施前售出的飞机有过渡安排。具体期限、能否通过固件升级满足要求，请查看 UOM 公告并询问厂商。买二手机时，先确认卖家已经注销登记。

  ![Mavic 2 Pro 示意图](/media/catalog/dji-mavic-2-pro-angle.webp)

  两项标准的内容整理自公开解读，具体以正式文本为准。
en:
  title: 'Register before take-off: two national standards now apply'
  summary: Since May 2026, activation and remote identification are requirements on the aircraft itself.
  bodyMarkdown: |
    Owners have long had to register their drones. Two mandatory national standards, in force since 1 May 2026, build that duty into the aircraft: it cannot fly until activated, and once airborne it keeps reporting who and where it is.

    ## What each standard covers

    | Standard | Subject | Main requirement |
    | --- | --- | --- |
    | GB 46761-2025 | Registration and activation | No flight before activation or after deactivation |
    | GB 46750-2025 | Remote identification | Reports by both broadcast and network, with no off switch |

    The aircraft sends its identity, position, speed and state at least once a second. A failed identification module blocks take-off. If the broadcast fails in flight, the pilot is warned and can hover, return or land.

    ## Even the lightest must register

    "No registration under 250 g" is out of date. Article 10 of the Interim Regulation on Unmanned Aircraft Flight has no exemption by weight, so the 135 g Neo must be registered too.

    ![Illustration of the Neo](/media/catalog/dji-neo-angle.webp)

    The activation standard leaves out toys, but defines them narrowly: under 0.25 kg, at most 30 m high, 100 m away and 18 km/h, and with no camera.

    ## What owners need to do

    1. Register in your real name on UOM, the civil drone management platform. You get a mark made of "UAS" and eight characters.
    2. Activate the aircraft as its maker directs, and check for identification warnings before you set out.
    3. Deregister when you sell it, scrap it or lose it in an accident.

    Flying unregistered can bring a fine of up to ¥200, or ¥2,000 to ¥20,000 in a serious case.

    ## Older aircraft

    Aircraft sold before the standards took effect have a transition period. Check UOM's notices for the deadline, and ask the maker whether a firmware update is enough. When buying second-hand, make sure the seller has deregistered.

    ![Illustration of the Mavic 2 Pro](/media/catalog/dji-mavic-2-pro-angle.webp)

    This account of the two standards draws on published summaries. The official texts take precedence.
