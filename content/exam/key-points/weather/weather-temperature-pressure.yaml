id: weather-temperature-pressure
chapter: weather
order: 20
title:
  zh: 气温、气压与飞行
  en: Temperature, pressure and flight
summary:
  zh: 气温平均每100米降0.65 ℃；高温、低压使空气变稀，也要留意气压高度的误差。
  en: Air cools 0.65 °C per 100 m on average; heat and low pressure thin it, and pressure changes mislead the altimeter.
body:
  zh: |
    对流层内每升高100米，气温平均降低 **0.65 ℃**。气温随高度升高的气层叫 **逆温层**，不变的叫等温层。晴朗微风的夜间易形成辐射逆温：烟雾积在低层，层顶附近可能有风切变。

    气压随高度升高而降低，近海平面约 **每8米1百帕**。气压高度表把气压换算成高度：

    | 基准 | 得到的高度 |
    |---|---|
    | 场面气压QFE | 相对机场的高 |
    | 修正海压QNH | 海拔高度 |
    | 1013.25百帕 | 标准气压高度 |

    气温高、气压低，空气密度就小：拉力下降，滑跑变长，爬升变慢。

    **易错**：保持读数不变飞向低压区或冷区，实际高度会 **降低**。
  en: |
    In the troposphere, air cools by **0.65 °C** per 100 m on average. A layer that warms with height is an **inversion**; one that stays the same is isothermal. Clear nights with light wind form radiation inversions, which trap haze and may have wind shear near the top.

    Pressure falls with height, by about **1 hPa per 8 m** near sea level. An altimeter converts pressure to height:

    | Setting | Reading |
    |---|---|
    | QFE | Height above the aerodrome |
    | QNH | Altitude above sea level |
    | 1013.25 hPa | Pressure altitude |

    Heat and low pressure mean thin air: less thrust, a longer ground run and a slower climb.

    **Trap**: fly towards lower pressure or colder air at a constant reading and the aircraft really goes **down**.
numbers:
  - label:
      zh: 对流层平均气温递减率
      en: Mean lapse rate
    value:
      zh: 每100米0.65 ℃
      en: 0.65 °C per 100 m
  - label:
      zh: 近海平面气压差1百帕
      en: 1 hPa near sea level
    value:
      zh: 约8米
      en: about 8 m
questions:
  - id: weather-temperature-pressure-01
    type: single
    topic: 气温递减率与逆温
    yearTag: 2026
    stem: 海拔400米的山脚气温为18 ℃。按对流层平均递减率估算，海拔2400米的作业点气温约为（　）。
    options:
      - 5.0 ℃
      - 2.4 ℃
      - 11.5 ℃
    answer: [0]
    explanation: 高差为2000米，降温2000÷100×0.65＝13 ℃，18－13＝5 ℃。直接用海拔2400米而不用高差，就会错算成2.4 ℃。
    en:
      stem: It is 18 °C at the foot of a mountain, elevation 400 m. At the mean lapse rate, what is the temperature at a work site at 2,400 m?
      options:
        - 5.0 °C
        - 2.4 °C
        - 11.5 °C
      explanation: The height difference is 2,000 m, so the drop is 20 × 0.65 = 13 °C, leaving 5 °C. Using the whole 2,400 m instead of the difference gives 2.4 °C.
  - id: weather-temperature-pressure-02
    type: single
    topic: 气温递减率与逆温
    yearTag: 2027
    figureId: weather-temperature-profile
    stem: 图为无人机测得的气温随高度变化曲线，其中逆温层是（　）。
    options:
      - 气层①
      - 气层③
      - 气层②
    answer: [2]
    explanation: 气层②的曲线向右上方倾斜，气温随高度升高，是逆温层。气层①随高度降温，属正常递减；气层③温度不变，是等温层。
    en:
      stem: The figure shows temperature against height as measured by a drone. Which layer is an inversion?
      options:
        - Layer ①
        - Layer ③
        - Layer ②
      explanation: In layer ② the line leans right, so the air warms with height. Layer ① cools with height as usual, and layer ③ is isothermal.
  - id: weather-temperature-pressure-03
    type: single
    topic: 气温递减率与逆温
    yearTag: 2026
    stem: 哪种夜晚最容易在近地面形成辐射逆温？
    options:
      - 阴天、微风的夜晚
      - 晴朗、大风的夜晚
      - 晴朗、微风的夜晚
    answer: [2]
    explanation: 晴夜地面散热快，贴地空气比上层冷，形成逆温。云层会给地面保温，大风会把上下层空气混合，都不利于逆温形成。
    en:
      stem: Which kind of night most favours a radiation inversion near the ground?
      options:
        - Overcast with a light wind
        - Clear with a strong wind
        - Clear with a light wind
      explanation: Under a clear sky the ground loses heat fast and chills the lowest air. Cloud keeps the ground warm, and strong wind mixes the layers.
  - id: weather-temperature-pressure-04
    type: multi
    topic: 气温递减率与逆温
    yearTag: 2026
    stem: 清晨近地面存在较强逆温层，飞行时可能遇到哪些情况？
    options:
      - 穿过层顶时风突然变化
      - 烟尘积聚，低层能见度差
      - 层内积云迅速向上发展
      - 层内热力对流十分旺盛
    answer: [0, 1]
    explanation: 逆温层十分稳定，烟尘散不出去，上下层的风也难以混合，层顶附近易有风切变。它抑制对流，所以不会促使积云发展。
    en:
      stem: What may a pilot meet when there is a strong low-level inversion at dawn?
      options:
        - A sudden wind change near its top
        - Trapped haze and poor visibility low down
        - Cumulus growing quickly up through the layer
        - Vigorous thermals inside the layer
      explanation: 'An inversion is very stable: it traps haze and separates the winds below and above, causing shear near its top. It suppresses thermals and cumulus.'
  - id: weather-temperature-pressure-05
    type: single
    topic: 气压与高度表
    yearTag: 2026
    stem: 气压高度表以修正海平面气压（QNH）为基准，航空器停在跑道上时应指示（　）。
    options:
      - 该处的标准气压高度
      - 该处的海拔高度
      - 零米
    answer: [1]
    explanation: QNH以平均海平面为零点，所以在地面指示当地标高。要在跑道上指示零，应使用场面气压QFE。
    en:
      stem: With QNH set, what should an altimeter show on the runway?
      options:
        - The pressure altitude of that spot
        - The elevation of that spot
        - Zero metres
      explanation: QNH puts zero at mean sea level, so on the ground it shows the elevation. Reading zero on the runway needs QFE.
  - id: weather-temperature-pressure-06
    type: single
    topic: 气压与高度表
    yearTag: 2026
    stem: 无人机保持气压高度读数不变，由高压区飞向低压区，气温相同且未修正基准。其实际海拔高度将（　）。
    options:
      - 逐渐升高
      - 逐渐降低
      - 保持不变
    answer: [1]
    explanation: 读数不变就是沿等压面飞行，而等压面向低压区倾斜下降。“气压低就是飞得高”只适用于同一地点的上下比较。
    en:
      stem: A drone holds a constant barometric reading from high pressure towards low pressure, with the same temperature and setting. What happens to its true altitude?
      options:
        - It gradually rises
        - It gradually falls
        - It stays the same
      explanation: A constant reading follows a pressure surface, which slopes down towards the low. “Lower pressure means higher” holds only when comparing levels over one place.
  - id: weather-temperature-pressure-07
    type: single
    topic: 气压与高度表
    yearTag: 2026
    stem: 起飞前气压高度已归零，作业期间场地气压下降了2百帕。按每百帕8米估算，落回原地时气压高度约显示（　）。
    options:
      - ＋16米
      - －16米
      - ＋4米
    answer: [0]
    explanation: 气压计把气压下降当成高度上升，误差为2×8＝16米，所以落地仍显示＋16米。场地气压升高时才会显示负值。
    en:
      stem: Barometric height was zeroed before take-off, and surface pressure then fell by 2 hPa. At 8 m per hPa, what does it show after landing on the same spot?
      options:
        - +16 m
        - −16 m
        - +4 m
      explanation: 'The barometer takes falling pressure for a climb: 2 × 8 = 16 m, so it shows +16 m on the ground. A negative reading would follow a rise in pressure.'
  - id: weather-temperature-pressure-08
    type: judge
    topic: 气压与高度表
    yearTag: 2026
    stem: 海平面气压相同时，在比标准大气冷得多的空气中飞行，气压高度表的读数高于实际高度。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 冷空气密度大，气压随高度降得快，同一气压值出现在更低处。高度表仍按标准大气换算，所以多指，越障时要增加余度。
    en:
      stem: For the same sea-level pressure, an altimeter over-reads in air much colder than standard.
      options:
        - 'True'
        - 'False'
      explanation: Pressure falls faster with height in cold, dense air, so each pressure level lies lower. The altimeter still assumes standard air and over-reads, so allow extra obstacle clearance.
  - id: weather-temperature-pressure-09
    type: single
    topic: 气温对性能的影响
    yearTag: 2026
    stem: 同一架固定翼无人机在重量、气压和风相同的条件下，炎热午后起飞与凉爽清晨相比（　）。
    options:
      - 滑跑距离缩短，爬升率增大
      - 滑跑距离增长，爬升率减小
      - 滑跑距离增长，爬升率增大
    answer: [1]
    explanation: 高温使空气密度减小，离地所需真空速增大而拉力下降，滑跑和爬升性能都变差。“热空气上升”并不能提高飞机自身的爬升能力。
    en:
      stem: With the same weight, pressure and wind, how does a fixed-wing drone's take-off on a hot afternoon compare with a cool morning?
      options:
        - Shorter ground run, higher climb rate
        - Longer ground run, lower climb rate
        - Longer ground run, higher climb rate
      explanation: "Hot air is thin: lift-off needs more true airspeed while thrust falls, so both run and climb suffer. That hot air rises does not improve the aircraft's own climb performance."
  - id: weather-temperature-pressure-10
    type: single
    topic: 气温对性能的影响
    yearTag: 2027
    isScenario: true
    stem: 盛夏午后，多旋翼满载试悬停时油门明显高于清晨，并提示动力余量不足；电池满电，机体正常。合理的处置是（　）。
    options:
      - 调高飞控感度，保持原有载荷作业
      - 降落后减载，或改在凉爽的时段作业
      - 加挂一块电池，保持原有载荷作业
    answer: [1]
    explanation: 高温下空气稀薄，同样转速产生的拉力变小，减载或等待降温才能恢复余量。加挂电池使重量更大，调高感度也不会增加最大拉力。
    en:
      stem: On a hot afternoon a fully loaded multirotor needs far more hover throttle than at dawn and warns of low thrust margin. The battery is full and the airframe sound. What should the pilot do?
      options:
        - Raise the control gains and keep the payload
        - Land and cut the load, or wait for cooler air
        - Add another battery and carry the same payload
      explanation: Thin, hot air gives less thrust at the same rpm, so only less weight or cooler air restores the margin. Another battery adds weight, and higher gains add no thrust.
  - id: weather-temperature-pressure-12
    type: single
    topic: 气温对性能的影响
    yearTag: 2026
    stem: 为避开高温对载重能力的影响，晴天在内陆作业时应注意，日最高气温一般出现在地方时（　）。
    options:
      - 18时前后
      - 12时前后
      - 14时前后
    answer: [2]
    explanation: 正午太阳辐射最强，但地面继续积热并传给空气还需要时间，气温约在14时最高。到18时地面早已转为散热。
    en:
      stem: Heat cuts lifting capacity. On a clear day inland, at about what local solar time is the air hottest?
      options:
        - 18:00
        - 12:00
        - 14:00
      explanation: Sunshine peaks at noon, but the ground goes on gaining heat and passing it to the air until about 14:00. By 18:00 it has long been cooling.
