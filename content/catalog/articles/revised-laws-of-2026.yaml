id: revised-laws-of-2026
type: news
publishedAt: 2027-01-07T12:00:00+08:00
coverUrl: /media/catalog/revised-laws-of-2026-cover.webp
modelIds:
  - dji-air-3s
  - dji-matrice-350-rtk
title: 两部法律修订之后，“黑飞”的代价变了
summary: 违规飞行情节较重的可被拘留，机场周边的管控也写进了民航法。
bodyMarkdown: |
  2026 年有两部与飞手有关的法律完成更替：修订后的《治安管理处罚法》自 1 月 1 日起施行，修订后的《民用航空法》自 7 月 1 日起施行。日常飞行仍然按《无人驾驶航空器飞行管理暂行条例》执行，但违规的后果更重了。

  ## 不再只是罚款

  《治安管理处罚法》第四十六条规定，违反空域管理规定飞行无人机，情节较重的，处 5 日以上 10 日以下拘留；非法飞越国（边）境的，处 10 日以上 15 日以下拘留。

  条例中的罚款同时有效：

  | 行为 | 一般情形 | 情节严重 |
  | --- | --- | --- |
  | 未实名登记 | 200 元以下 | 2000 至 2 万元 |
  | 微、轻、小型擅入管制空域 | 500 元以下 | 没收，并处 1000 至 1 万元 |
  | 应持照而无照 | 5000 至 5 万元 | 1 万至 10 万元 |

  ![Air 3S 示意图](/media/catalog/dji-air-3s-angle.webp)

  ## 民航法写入了什么

  - 第三十四条：无人机的设计、生产、进口、维修和飞行，除按规定豁免的以外，需要适航许可；生产者要为每架飞机设置唯一产品识别码。
  - 第六十一条：机场周边的无人机管制空域应当公布，机场要配备探测和反制设备。
  - 空域的划分要兼顾低空经济的发展需要。

  按照条例，微型、轻型和小型无人机不需要适航许可，常见航拍机的机主不用为此另办手续。

  ## 起飞前的三个习惯

  1. 每次都查空域。重大活动的临时管制提前 24 小时公告，紧急任务可以只提前 30 分钟。
  2. 不只看高度。真高 120 米以下，机场、变电站、高速公路和电气化铁路等区域上空也可能是管制空域。
  3. 需要申请的，在前一天 12 时前提出；获批后，起飞前 1 小时报告并等待确认。

  本文是要点整理，具体以正式文本为准。
en:
  title: Two revised laws raise the cost of illegal flying
  summary: More serious violations can bring detention, and airport controls are now in the Civil Aviation Law.
  bodyMarkdown: |
    Two laws that matter to pilots changed in 2026. The revised Public Security Administration Punishments Law took effect on 1 January, and the revised Civil Aviation Law on 1 July. Everyday flying still follows the Interim Regulation on Unmanned Aircraft Flight, but breaking the rules now costs more.

    ## No longer just a fine

    Under article 46 of the public security law, a relatively serious breach of airspace rules with a drone brings 5 to 10 days of detention. Flying one illegally across the border brings 10 to 15 days.

    The Regulation's fines still apply:

    | Offence | Ordinary case | Serious case |
    | --- | --- | --- |
    | Flying unregistered | Up to ¥200 | ¥2,000 to ¥20,000 |
    | Micro, light or small drone in controlled airspace | Up to ¥500 | Confiscation and ¥1,000 to ¥10,000 |
    | Flying without a required licence | ¥5,000 to ¥50,000 | ¥10,000 to ¥100,000 |

    ![Illustration of the Air 3S](/media/catalog/dji-air-3s-angle.webp)

    ## What the aviation law adds

    - Article 34: designing, making, importing, maintaining and flying drones needs airworthiness approval unless exempt, and makers must give each aircraft a unique product code.
    - Article 61: the controlled airspace for drones around airports must be published, and airports must have equipment to detect and counter them.
    - Airspace planning must take account of the low-altitude economy.

    The Regulation exempts micro, light and small drones from airworthiness approval, so owners of ordinary camera drones have nothing new to file.

    ## Three habits before take-off

    1. Check the airspace every time. Temporary controls are announced 24 hours ahead for major events, and as little as 30 minutes ahead for urgent missions.
    2. Do not go by height alone. Below 120 m, the airspace over airports, substations, expressways and electrified railways can be controlled too.
    3. Where approval is needed, apply by 12:00 the day before. Once approved, report an hour before take-off and wait for confirmation.

    This is a summary. The official texts take precedence.
