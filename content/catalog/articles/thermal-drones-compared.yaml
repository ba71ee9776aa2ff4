id: thermal-drones-compared
type: comparison
publishedAt: 2027-01-07T10:00:00+08:00
coverUrl: /media/catalog/thermal-drones-compared-cover.webp
modelIds:
  - dji-matrice-4t
  - autel-evo-max-4t
  - dji-matrice-30t
title: 同是 640 热成像，三台行业机怎么选
summary: 热成像分辨率相同时，重量和防护等级更能决定出勤方式。
bodyMarkdown: |
  Matrice 4T、EVO Max 4T 和 Matrice 30T 都配有 640×512 的热成像相机，都常用于巡检、安防和搜救。只比这一项分不出高下，不如先问：几个人出勤，下雨飞不飞。

  ## 参数对比

  | 项目 | Matrice 4T | EVO Max 4T | Matrice 30T |
  | --- | --- | --- | --- |
  | 起飞重量 | 1219 克 | 1600 克 | 3770 克 |
  | 最长续航 | 49 分钟 | 42 分钟 | 41 分钟 |
  | 防护等级 | — | IP43 | IP55 |
  | 最大海拔 | 6000 米 | 4000 米 | 5000 米 |
  | 电池能量 | 99.5 Wh | 120 Wh | 263.2 Wh |

  “—”表示我们没有查到该项数据。Matrice 30T 的电池能量是两块的合计。

  ## 一个人徒步巡线

  Matrice 4T 的重量约为 30T 的三分之一，标称续航却最长，起飞海拔也最高。需要背着设备上山时，它的优势最明显。我们没有查到它的防护等级，不要默认它能淋雨。

  ![Matrice 4T 示意图](/media/catalog/dji-matrice-4t-front.webp)

  ## 天气不由你选

  消防和应急任务不能等天晴。IP 等级的第二位数字表示防水：3 是防淋水，5 是防喷水。IP55 的 Matrice 30T 余量最大，IP43 的 EVO Max 4T 则在便携与防护之间取了折中。

  ![EVO Max 4T 示意图](/media/catalog/autel-evo-max-4t-angle.webp)

  ## 参数表没有告诉你的

  约经销商演示时，带上自己的真实目标，确认四件事：

  1. 在规定的安全距离上，能否看清最小的缺陷。
  2. 照片是否保存逐点温度，分析软件是否另外收费。
  3. 充电速度能否支撑连续作业，需要几组电池。
  4. 画面能否接入单位现有的平台。

  热成像测到的是表面辐射。光亮的金属会反射周围的热源，读数异常时，换个角度再拍一次。
en:
  title: 'Three thermal drones, one resolution: how to choose'
  summary: With thermal resolution equal, weight and sealing decide how a crew can work.
  bodyMarkdown: |
    The Matrice 4T, EVO Max 4T and Matrice 30T each carry a 640×512 thermal camera, and all are used for inspection, security and search. That figure cannot separate them. Ask instead how many people go out, and whether they fly in rain.

    ## The figures

    | Spec | Matrice 4T | EVO Max 4T | Matrice 30T |
    | --- | --- | --- | --- |
    | Take-off weight | 1219 g | 1600 g | 3770 g |
    | Flight time | 49 min | 42 min | 41 min |
    | IP rating | — | IP43 | IP55 |
    | Max altitude | 6000 m | 4000 m | 5000 m |
    | Battery energy | 99.5 Wh | 120 Wh | 263.2 Wh |

    A dash means that we found no figure. The Matrice 30T's battery energy is the total of two packs.

    ## One person walking a line

    The Matrice 4T weighs about a third as much as the 30T, yet has the longest rated flight and the highest take-off altitude. That counts most when the kit goes uphill on your back. We found no IP rating for it, so do not assume that it can take rain.

    ![Illustration of the Matrice 4T](/media/catalog/dji-matrice-4t-front.webp)

    ## When you cannot pick the weather

    Fire and rescue crews cannot wait for sunshine. The second digit of an IP rating is for water: 3 means spray and 5 means jets. The IP55 Matrice 30T has the most margin, while the IP43 EVO Max 4T is a compromise between portability and sealing.

    ![Illustration of the EVO Max 4T](/media/catalog/autel-evo-max-4t-angle.webp)

    ## What the table leaves out

    Bring a real target to the dealer's demonstration and check four things:

    1. Whether your smallest defect is visible from the required safe distance.
    2. Whether photos store a temperature for each pixel, and whether the analysis software costs extra.
    3. Whether charging keeps up with continuous work, and how many battery sets that takes.
    4. Whether the video feeds into the platform you already use.

    A thermal camera measures radiation from a surface. Shiny metal reflects nearby heat sources, so when a reading looks odd, shoot again from another angle.
