id: weather-visibility-fog
chapter: weather
order: 70
title:
  zh: 能见度与雾
  en: Visibility and fog
summary:
  zh: 雾使水平能见度低于1千米；辐射雾日出后易散，平流雾可整日不散。
  en: Fog cuts visibility below 1 km; radiation fog tends to clear after sunrise, while advection fog can last all day.
body:
  zh: |
    白天的 **能见度** 是视力正常的人能从背景中辨认出目标物轮廓的最大距离，取决于大气透明度、目标与背景的亮度对比和观察者的视觉。逆光时更难看清；空中斜视与地面平视的结果也可能不同。

    水滴使能见度 **小于1千米** 叫雾，达到1千米以上叫轻雾；干的细微颗粒造成的浑浊叫霾。

    | | 辐射雾 | 平流雾 |
    |---|---|---|
    | 成因 | 地面夜间冷却 | 暖湿空气流经冷表面 |
    | 条件 | 晴夜、微风、潮湿 | 适度而持续的风 |
    | 多见于 | 秋冬的洼地河谷 | 沿海 |
    | 消散 | 日出升温后 | 风向改变后 |

    **易错**：从空中垂直向下看得见地面，不代表斜着进近时也看得见。
  en: |
    Daytime **visibility** is the greatest distance at which a person with normal sight can make out an object against its background. It depends on how clear the air is, on contrast and on the observer's eyes. Looking into the sun makes it worse, and slant visibility may differ from that on the ground.

    Droplets that cut visibility **below 1 km** are fog; at 1 km or more they are mist. Dry, fine particles make haze.

    | | Radiation fog | Advection fog |
    |---|---|---|
    | Cause | Ground cools at night | Warm, moist air crosses a cold surface |
    | Needs | Clear sky, light wind, damp air | A moderate, steady wind |
    | Common in | Hollows in autumn and winter | Coastal areas |
    | Clears | As the sun warms it | When the wind shifts |

    **Trap**: seeing the ground straight down does not mean you will see it along a slanting approach.
numbers:
  - label:
      zh: 雾的水平能见度
      en: Visibility in fog
    value:
      zh: 小于1千米
      en: under 1 km
questions:
  - id: weather-visibility-fog-01
    type: single
    topic: 能见度
    yearTag: 2026
    stem: 白天的气象能见度，是指视力正常的人（　）的最大距离。
    options:
      - 能看清目标物的颜色和细节
      - 能从天空背景中辨认出目标物轮廓
      - 能借助望远镜发现目标物
    answer: [1]
    explanation: 能见度以肉眼能辨认大小适当的暗色目标物轮廓为准。它不要求看清颜色和细节，也不能借助望远镜。
    en:
      stem: Daytime visibility is the greatest distance at which a person with normal sight can do what?
      options:
        - See an object's colour and fine detail
        - Make out an object's outline against the sky
        - Find an object with the help of binoculars
      explanation: Visibility is judged by recognising the outline of a suitable dark object with the naked eye. Colour and detail are not required, and binoculars are not used.
  - id: weather-visibility-fog-02
    type: multi
    topic: 能见度
    yearTag: 2026
    stem: 哪些因素直接影响操控员能在多远处看见无人机？
    options:
      - 大气的透明程度
      - 当地的磁差大小
      - 机体与背景的亮度对比
      - 视线与太阳的相对方向
    answer: [0, 2, 3]
    explanation: 空气浑浊、机体与背景相近或逆光，都会缩短目视距离。磁差只影响磁航向与真航向的换算，与能否看见无关。
    en:
      stem: Which factors directly affect how far away a pilot can see a drone?
      options:
        - How clear the air is
        - The size of the local magnetic variation
        - Contrast with the background
        - The sun's direction from the line of sight
      explanation: Murky air, poor contrast and looking into the sun all shorten the range. Magnetic variation affects headings, not sight.
  - id: weather-visibility-fog-03
    type: single
    topic: 能见度
    yearTag: 2026
    stem: 相对湿度只有45%，风很小，空气却普遍浑浊，能见度约4千米。这种现象最可能是（　）。
    options:
      - 霾
      - 轻雾
      - 扬沙
    answer: [0]
    explanation: 空气干燥时，悬浮的细微颗粒造成的浑浊是霾。轻雾由水滴组成，需要很高的湿度；扬沙则需要较大的风。
    en:
      stem: Relative humidity is 45% and the wind is slight, yet the air is murky and visibility about 4 km. What is this likeliest to be?
      options:
        - Haze
        - Mist
        - Blowing sand
      explanation: Murk from fine particles in dry air is haze. Mist is made of droplets and needs high humidity, and blowing sand needs a strong wind.
  - id: weather-visibility-fog-04
    type: single
    topic: 能见度
    yearTag: 2026
    stem: 场地覆盖浅薄雾层时，从正上方能看到跑道，下滑进近时却看不清，主要因为（　）。
    options:
      - 下降时螺旋桨气流使雾迅速变浓
      - 高度越低，跑道反射的光越少
      - 斜视时视线在雾中穿过的距离更长
    answer: [2]
    explanation: 垂直向下只需看穿雾层的厚度，斜视却要穿过长得多的雾。雾本身并没有变浓，所以不能凭俯视画面判断进近条件。
    en:
      stem: Through shallow fog a runway is visible from overhead but not on the approach. Why?
      options:
        - Propeller wash thickens the fog in the descent
        - The runway reflects less light to a low aircraft
        - A slanting line of sight crosses more fog
      explanation: Looking straight down crosses just the depth of the fog; looking along the approach crosses far more. The fog itself is no thicker, so an overhead view is no guide to the approach.
  - id: weather-visibility-fog-05
    type: judge
    topic: 能见度
    yearTag: 2026
    stem: 在降水量相当的情况下，降雪通常比降雨更严重地降低能见度。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 雪花面积大、下落慢，对光的遮挡和散射比等量雨滴强。不能因为降水量不大就低估降雪对目视的影响。
    en:
      stem: For the same amount of water, snow usually reduces visibility more than rain does.
      options:
        - 'True'
        - 'False'
      explanation: Snowflakes are broad and fall slowly, so they block and scatter more light than the same water as rain. Light precipitation can still mean poor visibility when it is snow.
  - id: weather-visibility-fog-06
    type: single
    topic: 雾
    yearTag: 2026
    stem: 近地面悬浮的小水滴使水平能见度降到多少以下时，称为雾而不是轻雾？
    options:
      - 5千米
      - 1千米
      - 10千米
    answer: [1]
    explanation: 水平能见度小于1千米才称为雾。能见度为几千米的同类现象称为轻雾。
    en:
      stem: Below what visibility are droplets near the ground called fog instead of mist?
      options:
        - 5 km
        - 1 km
        - 10 km
      explanation: Fog means horizontal visibility under 1 km. The same droplets with visibility of several kilometres are mist.
  - id: weather-visibility-fog-07
    type: single
    topic: 雾
    yearTag: 2026
    stem: 秋季雨后转晴，夜间微风。次日清晨最容易出现辐射雾的地点是（　）。
    options:
      - 低洼的河谷农田
      - 远离海岸的开阔海面
      - 四面通风的山顶
    answer: [0]
    explanation: 潮湿的地面夜间迅速冷却，冷空气又向低处汇集，洼地最易成雾。海面水汽虽多，但夜间降温很小，难以形成辐射雾。
    en:
      stem: Autumn rain clears and the night has a light wind. Where is radiation fog likeliest at dawn?
      options:
        - Low-lying valley farmland
        - Open sea far from the coast
        - An exposed hilltop
      explanation: Damp ground cools fast at night and cold air pools in low places. The sea has plenty of moisture but barely cools overnight, so radiation fog seldom forms there.
  - id: weather-visibility-fog-08
    type: single
    topic: 雾
    yearTag: 2026
    stem: 平流雾是怎样形成的？
    options:
      - 干冷空气流经较暖的陆地
      - 静止空气随地面在夜间冷却
      - 暖湿空气流经较冷的表面
    answer: [2]
    explanation: 暖湿空气水平流到冷的海面或地面上，下部冷却到露点而成雾。空气在原地随地面夜间冷却形成的是辐射雾。
    en:
      stem: How does advection fog form?
      options:
        - Cold, dry air flows over warmer land
        - Still air cools with the ground during the night
        - Warm, moist air flows over a colder surface
      explanation: Moist air carried over a cold sea or land is chilled from below to its dew point. Air cooling in place overnight gives radiation fog.
  - id: weather-visibility-fog-09
    type: single
    topic: 雾
    yearTag: 2027
    isScenario: true
    stem: 春季上午在海边作视距内飞行，一片海雾正随5米/秒的向岸风逼近场地。操控员应当（　）。
    options:
      - 趁雾还没到达，立即返航降落
      - 爬升到雾顶之上继续作业
      - 原地悬停，等阳光把雾晒散
    answer: [0]
    explanation: 海雾多为平流雾，来得快，风向不变就可能持续整天，应趁看得见时降落。日出后很快消散是辐射雾的特点；飞到雾顶之上则会失去目视。
    en:
      stem: During a visual flight on a spring morning, sea fog is rolling towards the site on a 5 m/s onshore wind. What should the pilot do?
      options:
        - Return and land before the fog arrives
        - Climb over the fog and carry on
        - Hover until the sun burns it off
      explanation: 'Sea fog is advection fog: it comes fast and may last all day, so land while you can see. Burning off quickly is typical of radiation fog, and climbing over it loses visual contact.'
