id: matrice-5t-first-figures
type: launch
publishedAt: 2027-01-07T21:00:00+08:00
coverUrl: /media/catalog/matrice-5t-first-figures-cover.webp
modelIds:
  - dji-matrice-5t
  - dji-matrice-4t
  - dji-matrice-30t
title: Matrice 5T 登场：热成像像素增至四倍
summary: 初步资料显示 59 分钟续航和 IP55 防护，参数仍待厂商确认。
bodyMarkdown: |
  据目前能找到的资料，Matrice 5T 于 2026 年 11 月发布，重量介于便携的 Matrice 4T 和双电池的 Matrice 30T 之间。

  > 5T 的参数只来自一份未经核实的资料。写采购文件之前，请以厂商的规格书为准。

  ![Matrice 5T 示意图](/media/catalog/dji-matrice-5t-angle.webp)

  ## 和现有机型比

  | 项目 | Matrice 5T | Matrice 4T | Matrice 30T |
  | --- | --- | --- | --- |
  | 起飞重量 | 2239 克 | 1219 克 | 3770 克 |
  | 最长续航 | 59 分钟 | 49 分钟 | 41 分钟 |
  | 热成像 | 1280×1024 | 640×512 | 640×512 |
  | 防护等级 | IP55 | — | IP55 |

  ## 三个值得留意的变化

  ### 热成像更细

  1280×1024 的像素数是 640×512 的四倍。视场角相同时，同一个发热点在画面上的宽和高各占两倍像素；换句话说，离目标远一倍，仍能得到相近的细节。对需要与带电设备保持距离的巡检，这一点很实用。

  ### 能应付小雨

  IP55 表示防尘并能承受喷水，并不表示可以浸水。Matrice 30T 也是这个等级，但要重约 1.5 千克。

  ### 感知方式更多

  资料列出了视觉、激光雷达和雷达三种感知方式。视觉在夜间和面对细线时容易失效，后两者正好补位。不过任何避障都不能代替航线勘察。

  ## 现在该换吗

  已经在用 4T、又只在晴天作业的团队不必着急。经常雨天出勤、又嫌 30T 太重的团队，可以先向经销商问清三件事：

  1. 含电池与保险的整套价格。
  2. 热成像是原生分辨率还是算法增强。
  3. 现有的遥控器、配件和软件能否沿用。
en:
  title: Matrice 5T arrives with four times the thermal pixels
  summary: Early figures show 59 minutes aloft and IP55 sealing. They still need the maker's confirmation.
  bodyMarkdown: |
    According to the information available so far, the Matrice 5T was released in November 2026. Its weight falls between the portable Matrice 4T and the dual-battery Matrice 30T.

    > The 5T's figures come from a single unverified table. Check the maker's data sheet before you write a tender.

    ![Illustration of the Matrice 5T](/media/catalog/dji-matrice-5t-angle.webp)

    ## Beside the current models

    | Spec | Matrice 5T | Matrice 4T | Matrice 30T |
    | --- | --- | --- | --- |
    | Take-off weight | 2239 g | 1219 g | 3770 g |
    | Flight time | 59 min | 49 min | 41 min |
    | Thermal camera | 1280×1024 | 640×512 | 640×512 |
    | IP rating | IP55 | — | IP55 |

    ## Three changes to note

    ### A finer thermal image

    1280×1024 is four times the pixels of 640×512. With the same field of view, a hot spot covers twice as many pixels across and down. Put another way, you can stand twice as far off and see about the same detail, which helps crews who must keep clear of live equipment.

    ### Ready for light rain

    IP55 means protection against dust and water jets, not immersion. The Matrice 30T has the same rating but weighs about 1.5 kg more.

    ### More ways to sense

    The table lists vision, LiDAR and radar. Cameras struggle at night and with thin wires, which is where the other two help. No sensing replaces a survey of the route.

    ## Time to upgrade?

    Teams that fly a 4T in fair weather need not hurry. Teams that are often called out in rain and find the 30T heavy can start with three questions for a dealer:

    1. What does the full kit cost, with batteries and insurance?
    2. Is the thermal resolution native or enhanced in software?
    3. Do your controllers, accessories and software carry over?
