# Fictional posts by the members of demo-users.ts. Pictures are files in pictures/.
avatars:
  林间飞行: autumn-forest-road
  海风航拍: turquoise-coast
  云端阿杰: misty-ridges-at-sunrise
  追光的小鹿: karst-peaks-at-sunset
  夜航星: city-at-dusk
  小满的镜头: rapeseed-in-bloom
  Nora Aerial: island-lake
  Ridge Runner: snow-peaks

posts:
  - author: 追光的小鹿
    hoursAgo: 0.3
    text: 在兴坪等了三个傍晚，终于等到太阳落进峰林。江面反光只有十来分钟，值了。
    pictures: [karst-peaks-at-sunset]
    modelIds: [dji-air-3s]
    likeCount: 12
    comments:
      - [云端阿杰, 这个层次太美了，包围曝光合成的吗？]
      - [追光的小鹿, 五张包围，后期只压了一点高光。]
      - [Nora Aerial, Worth every one of those evenings.]
      - [林间飞行, 收藏了，春节就去。]
  - author: Nora Aerial
    hoursAgo: 1.2
    text: Three shades of blue from one week on the road. A polariser made more difference than any editing.
    pictures: [island-lake, river-bend, turquoise-coast]
    modelIds: [dji-mini-4-pro]
    likeCount: 9
    comments:
      - [Skyline Sam, That river bend looks drawn with a compass.]
  - author: 八字练习生
    hoursAgo: 3
    text: |-
      多旋翼视距内，一次通过！给还在练的同学几点心得：
      1. 水平 8 字别急着修正，杆量小一点，提前看下一个桩。
      2. 自旋前先悬停稳三秒，找准风向再动方向舵。
      3. 理论别只刷题，错题本清空两遍比多做十套卷管用。
      4. 考前一周每天一次模考，稳定在 90 分以上再约考。
      5. 考试当天早点到，看看前面的人怎么应对侧风。
      祝大家都顺利拿证。
    pictures: [training-field-figure-eight]
    likeCount: 22
    comments:
      - [悬停一下, 恭喜！我第二个圈总是越飞越大。]
      - [八字练习生, 多半是过中心桩时速度快了，先把速度压住。]
      - [橘子汽水, 下周考，沾沾喜气。]
      - [晨风 Chen, 第三条太对了。]
      - [风向袋, 侧风那条是血泪教训。]
  - author: 云端阿杰
    hoursAgo: 5
    text: 年度九宫格。一年飞了 214 个架次，零炸机，最喜欢的还是第一张。
    pictures:
      [
        misty-ridges-at-sunrise,
        rice-terraces,
        desert-dunes,
        salt-ponds,
        river-bend,
        autumn-forest-road,
        snow-peaks,
        tea-hills,
        city-at-dusk,
      ]
    modelIds: [dji-mavic-4-pro]
    likeCount: 24
    comments:
      - [小满的镜头, 每一张都能当壁纸。]
      - [湾区追云人, 零炸机才是最厉害的。]
  - author: Maya FPV
    hoursAgo: 8
    text: Forty hours in the simulator before my first real pack, and I still have all four arms. If you are starting FPV, buy the radio first and the quad later.
    modelIds: [betafpv-air65]
    likeCount: 8
    comments:
      - [穿越机老K, 同意，模拟器里炸机不要钱。]
  - author: 林间飞行
    hoursAgo: 11
    text: 翻出秋天的存货。镜头垂直向下，等一辆车开进弯道。
    pictures: [autumn-forest-road, tea-hills]
    modelIds: [dji-mini-4-pro]
    likeCount: 15
    comments:
      - [山野飞手, 那辆小车是点睛之笔。]
      - [Maya FPV, I want to chase that road so badly.]
  - author: 植保小周
    hoursAgo: 15
    text: 别人看是风景，我看是地块。今年作业过的四个地方，梯田最费电池。
    pictures: [fields-from-above, rice-terraces, rapeseed-in-bloom, tea-hills]
    modelIds: [dji-agras-t50, xag-p100-pro]
    likeCount: 11
    comments:
      - [老赵测绘, 梯田先建个模再仿地飞，能省不少事。]
  - author: 橘子汽水
    hoursAgo: 20
    text: 第一台机器纠结中，主要旅行带着拍。这两台怎么选？
    modelIds: [dji-mini-4-pro, dji-flip]
    likeCount: 2
    comments:
      - [海风航拍, 常去海边或山里就选避障全的那台。]
      - [低空慢慢飞, 拍人多的话，带桨叶保护的更安心。]
      - [南山飞友, 周末可以约出来，两台我都有，试了再买。]
  - author: 夜航星
    hoursAgo: 26
    text: 申请批下来了，二十分钟的窗口，刚好赶上亮灯。
    pictures: [city-at-dusk]
    modelIds: [dji-mavic-3-pro]
    likeCount: 19
  - author: Ridge Runner
    hoursAgo: 31
    text: Minus 14 at take-off. I kept the batteries inside my jacket and still landed a third earlier than usual.
    pictures: [snow-peaks]
    modelIds: [autel-evo-lite-plus]
    likeCount: 14
    comments:
      - [巡线员大刘, 低温先悬停一分钟，让电池热起来再走。]
  - author: 山野飞手
    hoursAgo: 40
    text: 西北自驾十二天，沙漠、盐湖、草原、雪山都飞到了。沙地起降一定带停机坪。
    pictures: [desert-dunes, salt-ponds, grassland-wind-farm, snow-peaks, fields-from-above]
    modelIds: [dji-air-3]
    likeCount: 17
  - author: 巡线员大刘
    hoursAgo: 52
    text: 今天的办公室。十八台风机，收工前拍一张。
    pictures: [grassland-wind-farm]
    modelIds: [dji-matrice-350-rtk]
    likeCount: 10
  - author: 悬停一下
    hoursAgo: 60
    text: 模考连续三次 88 分，气象那章到底怎么记？
    likeCount: 3
    comments:
      - [八字练习生, 先看考点里的图，再回头做题，比硬背快。]
  - author: Skyline Sam
    hoursAgo: 75
    text: No filter. The ponds change colour as the water gets saltier.
    pictures: [salt-ponds]
    modelIds: [dji-air-2s]
    likeCount: 16
  - author: 老赵测绘
    hoursAgo: 90
    text: 三平方公里正射，一上午飞完。像控点多布两个，内业少熬一夜。
    pictures: [fields-from-above]
    modelIds: [dji-mavic-3e]
    likeCount: 7
  - author: 海风航拍
    hoursAgo: 110
    text: 海边飞行记得逆风去、顺风回，返航电量多留一成。
    pictures: [turquoise-coast, island-lake]
    likeCount: 13
  - author: 小满的镜头
    hoursAgo: 130
    text: 南方的山水田园，六张。已经开始盼着春天了。
    pictures:
      [rapeseed-in-bloom, tea-hills, rice-terraces, karst-peaks-at-sunset, river-bend, island-lake]
    modelIds: [dji-mini-3-pro]
    likeCount: 18
  - author: 晨风 Chen
    hoursAgo: 150
    text: 四点起床爬山，新年第一飞。First flight of the year.
    pictures: [misty-ridges-at-sunrise]
    likeCount: 20
  - author: 穿越机老K
    hoursAgo: 180
    text: 调参之前先卸桨。说三遍都不嫌多。
    likeCount: 9
  - author: 林间飞行
    hoursAgo: 220
    text: 地面上只觉得路绕，飞起来才知道河拐了这么大一个弯。
    pictures: [river-bend]
    likeCount: 11
  - author: Nora Aerial
    hoursAgo: 260
    text: Passed the theory paper this morning. The battery sums were the part I dreaded and the part I got all right.
    likeCount: 12
  - author: 南山飞友
    hoursAgo: 300
    text: 周六上午练 8 字，还缺两位一起摆桩的，附近的飞友来约。
    pictures: [training-field-figure-eight]
    likeCount: 4
  - author: 三桨叶
    hoursAgo: 6
    text: 执照包过，不用培训不用考试，先交定金，名额有限。
    reportReasons: [spam, falseClaim, 执照不可能免考，像是骗定金的。]
