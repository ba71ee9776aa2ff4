id: first-fpv-drone
type: comparison
publishedAt: 2027-01-07T19:00:00+08:00
coverUrl: /media/catalog/first-fpv-drone-cover.webp
modelIds:
  - betafpv-air65
  - dji-avata-2
  - geprc-cinelog30-v3-o4-pro
  - iflight-nazgul-evoque-f5-v3-o4
title: 第一台穿越机：小涵道、三寸还是五寸
summary: 先想清楚在哪里飞、摔了谁来修，再看速度。
bodyMarkdown: |
  穿越机的手动模式没有自动改平，松开摇杆也不会悬停。初学阶段一定会摔，所以第一台机器最重要的指标，是摔一次的代价。

  ## 三种尺寸

  | 项目 | Air65 | Cinelog30 | Nazgul F5 |
  | --- | --- | --- | --- |
  | 机体构型 | 护桨四旋翼 | 护桨四旋翼 | 四旋翼 |
  | 轴距 | 65 毫米 | 128 毫米 | 236 毫米 |
  | 不含电池重量 | 17.3 克 | 187 克 | 492 克 |

  ### 65 毫米：在客厅练基本功

  Air65 不含电池只有 17.3 克，撞到家具多半可以翻过来接着飞。它拍不出能交付的画面，也怕风，但你每天都能练。

  ![Air65 示意图](/media/catalog/betafpv-air65-angle.webp)

  ### 三寸护桨：慢而稳的镜头

  Cinelog30 V3 可拍 4K 120 帧，标称续航约 8 分钟，适合探店、看房一类的一镜到底。护圈能挡住轻微剐蹭，但不代表可以贴着人飞。

  ### 五寸：需要真正的场地

  Nazgul Evoque F5 V3 带电池 736 克，桨叶完全外露。它能完成俯冲和翻滚，也足以造成严重伤害。请在空旷无人处飞行，通电调试前先拆桨。

  ![Nazgul Evoque F5 V3 示意图](/media/catalog/iflight-nazgul-evoque-f5-v3-o4-angle.webp)

  ## 不想碰烙铁

  Avata 2 是另一条路：377 克，标称续航 23 分钟，能定点悬停和自动返航。它上手最快，但摔坏后通常要送修，而不是自己换一根机臂。

  ## 建议的顺序

  1. 先买遥控器，在模拟器里练到能平稳转弯和降落。
  2. 用小涵道机熟悉真实的油门手感。
  3. 想拍片选三寸，想花飞选五寸。

  眼镜和图传必须属于同一套系统，下单前先核对。戴上眼镜就看不到飞机本身，在室外请安排一名观察员。
en:
  title: 'Your first FPV drone: whoop, three-inch or five-inch'
  summary: Decide where you will fly and who will do the repairs before you look at speed.
  bodyMarkdown: |
    In manual mode an FPV quad does not level itself, and it does not hover when you let go. You will crash while learning, so the figure that matters most in a first aircraft is the cost of a crash.

    ## Three sizes

    | Spec | Air65 | Cinelog30 | Nazgul F5 |
    | --- | --- | --- | --- |
    | Airframe | Guarded quad | Guarded quad | Quadcopter |
    | Wheelbase | 65 mm | 128 mm | 236 mm |
    | Weight without battery | 17.3 g | 187 g | 492 g |

    ### 65 mm: basics in the living room

    The Air65 weighs 17.3 g without its battery. After hitting the furniture it can usually be turned over and flown again. It shoots nothing you could deliver and dislikes wind, but you can practise every day.

    ![Illustration of the Air65](/media/catalog/betafpv-air65-angle.webp)

    ### Three-inch with guards: slow, steady shots

    The Cinelog30 V3 records 4K at 120 fps and is rated for about 8 minutes, which suits one-take tours of shops and homes. Guards stop light scrapes. They do not make it safe to fly close to people.

    ### Five-inch: needs a real field

    The Nazgul Evoque F5 V3 weighs 736 g with its battery, and its propellers are fully exposed. It can dive and roll, and it can cause serious injury. Fly it in open, empty places, and take the propellers off before bench work.

    ![Illustration of the Nazgul Evoque F5 V3](/media/catalog/iflight-nazgul-evoque-f5-v3-o4-angle.webp)

    ## If you would rather not solder

    The Avata 2 is the other route: 377 g, a rated 23 minutes, position hold and return to home. It is the quickest to learn, but a bad crash usually means a repair shop rather than a spare arm.

    ## A sensible order

    1. Buy the radio first, and use a simulator until turns and landings are smooth.
    2. Learn real throttle control on a whoop.
    3. Move to a three-inch for filming or a five-inch for freestyle.

    Goggles and video transmitter must belong to the same system, so check before ordering. In goggles you cannot see the aircraft itself: outdoors, bring an observer.
