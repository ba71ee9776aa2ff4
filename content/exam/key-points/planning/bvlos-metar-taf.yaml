id: bvlos-metar-taf
chapter: planning
order: 510
levels: [bvlos, instructor]
title:
  zh: 读懂METAR和TAF
  en: Reading METAR and TAF
summary:
  zh: METAR是实况，TAF是预报；时间用世界时，云高以百英尺计。
  en: METAR is an observation and TAF a forecast; times are UTC and cloud bases are in hundreds of feet.
body:
  zh: |
    **METAR** 是机场例行天气报告，**SPECI** 是特殊天气报告，**TAF** 是机场预报。

    | 电码 | 含义 |
    |---|---|
    | 080300Z | 8日03:00世界时，北京时间加8小时 |
    | 24005G10MPS | 风向240°，5米/秒，阵风10米/秒 |
    | 3000 | 能见度3000米；9999为10千米或以上 |
    | BKN020 | 5～7个量，云底高2000英尺 |
    | 03/M02 | 气温3 ℃，露点－2 ℃ |
    | Q1020 | 修正海压1020百帕 |

    RA雨、TS雷暴、FG雾、BR轻雾、HZ霾、FZ冻；“＋”为强，“－”为弱。CAVOK表示能见度、云和天气良好，与风无关。

    **易错**：BECMG是转变后维持下去，TEMPO是短暂出现后恢复。
  en: |
    **METAR** is a routine aerodrome report, **SPECI** a special report and **TAF** an aerodrome forecast.

    | Group | Meaning |
    |---|---|
    | 080300Z | 8th, 03:00 UTC; add 8 hours for Beijing |
    | 24005G10MPS | From 240° at 5 m/s, gusting 10 |
    | 3000 | Visibility 3,000 m; 9999 is 10 km or more |
    | BKN020 | 5–7 oktas, base 2,000 ft |
    | 03/M02 | Temperature 3 °C, dew point −2 °C |
    | Q1020 | QNH 1020 hPa |

    RA is rain, TS thunderstorm, FG fog, BR mist, HZ haze and FZ freezing; + is heavy and − light. CAVOK covers visibility, cloud and weather, not wind.

    **Trap**: BECMG is a change that lasts; TEMPO comes and goes.
numbers:
  - label:
      zh: 北京时间
      en: Beijing time
    value:
      zh: UTC＋8小时
      en: UTC + 8 hours
  - label:
      zh: FEW、SCT、BKN、OVC的云量
      en: FEW, SCT, BKN and OVC
    value:
      zh: 1～2、3～4、5～7、8个量
      en: 1–2, 3–4, 5–7 and 8 oktas
questions:
  - id: bvlos-metar-taf-01
    type: single
    topic: 航空气象报文
    yearTag: 2026
    stem: 要了解邻近机场未来6小时的风和云如何变化，应查阅（　）。
    options:
      - METAR
      - SPECI
      - TAF
    answer: [2]
    explanation: TAF是机场预报，给出有效时段内预计的天气及其变化。METAR和SPECI报告的是实况，所附趋势预报也只有2小时。
    en:
      stem: Which message shows how wind and cloud at a nearby aerodrome should change over the next six hours?
      options:
        - METAR
        - SPECI
        - TAF
      explanation: A TAF forecasts the weather and its changes over its valid period. METAR and SPECI report observations, and any trend attached covers just two hours.
  - id: bvlos-metar-taf-02
    type: single
    topic: 航空气象报文
    yearTag: 2026
    stem: METAR的时间组为“142230Z”，对应的北京时间是（　）。
    options:
      - 15日06:30
      - 14日22:30
      - 14日14:30
    answer: [0]
    explanation: 该组表示14日22:30世界时，加8小时后跨日，为15日06:30。减去8小时就会错得14日14:30。
    en:
      stem: A METAR is timed 142230Z. What is that in Beijing time?
      options:
        - 06:30 on the 15th
        - 22:30 on the 14th
        - 14:30 on the 14th
      explanation: The group is 22:30 UTC on the 14th, and adding eight hours passes midnight to 06:30 on the 15th. Subtracting gives 14:30 by mistake.
  - id: bvlos-metar-taf-03
    type: single
    topic: 航空气象报文
    yearTag: 2026
    stem: 报文中的“32006G12MPS”表示（　）。
    options:
      - 风从320°吹来，平均6米/秒，阵风12米/秒
      - 风朝320°吹去，平均6米/秒，阵风12米/秒
      - 风从320°吹来，地面6米/秒，高空12米/秒
    answer: [0]
    explanation: 前三位是风的来向，随后是平均风速，G后为阵风，MPS为米/秒。整组都是地面风，不含高空风。
    en:
      stem: What does 32006G12MPS mean?
      options:
        - Wind from 320°, mean 6 m/s, gusts 12 m/s
        - Wind towards 320°, mean 6 m/s, gusts 12 m/s
        - Wind from 320°, 6 m/s at the surface, 12 m/s aloft
      explanation: The first three digits give where the wind is from, then the mean speed, and G the gusts, in metres per second. The whole group is surface wind.
  - id: bvlos-metar-taf-04
    type: single
    topic: 航空气象报文
    yearTag: 2026
    stem: 云组“BKN008”表示（　）。
    options:
      - 5～7个量，云底高约800米
      - 5～7个量，云底高约240米
      - 3～4个量，云底高约240米
    answer: [1]
    explanation: BKN为5～7个量，008是高出机场800英尺，约240米。把英尺当成米会严重高估云底；3～4个量应报SCT。
    en:
      stem: What does BKN008 mean?
      options:
        - 5–7 oktas, base about 800 m
        - 5–7 oktas, base about 240 m
        - 3–4 oktas, base about 240 m
      explanation: BKN is 5–7 oktas and 008 is 800 ft above the aerodrome, about 240 m. Reading feet as metres badly overstates the base, and 3–4 oktas is SCT.
  - id: bvlos-metar-taf-05
    type: single
    topic: 航空气象报文
    yearTag: 2026
    stem: 报文中的“2500 BR”表示（　）。
    options:
      - 能见度2500米，有霾
      - 能见度2500米，有轻雾
      - 云底高2500米，多云
    answer: [1]
    explanation: 四位数字是以米为单位的能见度，BR是轻雾。霾的电码是HZ，多云的电码是BKN。
    en:
      stem: What does 2500 BR mean in a report?
      options:
        - Visibility 2,500 m in haze
        - Visibility 2,500 m in mist
        - Broken cloud at 2,500 m
      explanation: The four digits are visibility in metres, and BR is mist. Haze is HZ and broken cloud is BKN.
  - id: bvlos-metar-taf-06
    type: single
    topic: 航空气象报文
    yearTag: 2026
    stem: METAR中的“M02/M05 Q1028”表示（　）。
    options:
      - 气温－2 ℃，露点－5 ℃，场面气压1028百帕
      - 最低2 ℃，最高5 ℃，修正海压1028百帕
      - 气温－2 ℃，露点－5 ℃，修正海压1028百帕
    answer: [2]
    explanation: 斜线前是气温，斜线后是露点，M表示零下。Q后面是修正海平面气压QNH，不是场面气压QFE。
    en:
      stem: What does M02/M05 Q1028 mean in a METAR?
      options:
        - Temperature −2 °C, dew point −5 °C, QFE 1028 hPa
        - Minimum 2 °C, maximum 5 °C, QNH 1028 hPa
        - Temperature −2 °C, dew point −5 °C, QNH 1028 hPa
      explanation: Temperature comes before the stroke and dew point after it, with M for minus. The Q group is QNH, not the aerodrome pressure QFE.
  - id: bvlos-metar-taf-07
    type: multi
    topic: 航空气象报文
    yearTag: 2026
    stem: 报文中出现“CAVOK”，可以得知哪些情况？
    options:
      - 地面风速小于5米/秒
      - 能见度在10千米或以上
      - 没有重要天气现象
      - 没有积雨云和浓积云
    answer: [1, 2, 3]
    explanation: CAVOK代替的是能见度、天气现象和云三组。风另行编报，CAVOK时仍可能有超过无人机限制的大风。
    en:
      stem: What does CAVOK in a report tell you?
      options:
        - The surface wind is under 5 m/s
        - Visibility is 10 km or more
        - There is no significant weather
        - There is no cumulonimbus or towering cumulus
      explanation: CAVOK replaces the visibility, weather and cloud groups. Wind is reported separately and may still exceed a drone's limit.
  - id: bvlos-metar-taf-08
    type: single
    topic: 航空气象报文
    yearTag: 2026
    stem: TAF中的“TEMPO 0806/0810 TSRA”表示在8日06～10时（世界时）（　）。
    options:
      - 逐渐转为雷雨，此后维持
      - 短暂出现雷雨，每次不足1小时
      - 持续出现雷雨，共计4小时
    answer: [1]
    explanation: TEMPO表示短时波动，每次不足1小时，累计不到该时段的一半。转变后维持下去的变化用BECMG表示。
    en:
      stem: In a TAF, what does TEMPO 0806/0810 TSRA forecast for 06:00–10:00 UTC on the 8th?
      options:
        - A lasting change to thundery rain
        - Spells of thundery rain, each lasting under an hour
        - Thundery rain for the whole four hours
      explanation: TEMPO marks spells of under an hour that total less than half the period. A change that then lasts is shown by BECMG.
  - id: bvlos-metar-taf-09
    type: single
    topic: 航空气象报文
    yearTag: 2026
    stem: 某TAF先报“18003MPS”，随后为“BECMG 0804/0806 34010MPS”，再无其他变化组。8日07时（世界时）的风预计为（　）。
    options:
      - 340°，10米/秒
      - 180°，3米/秒
      - 260°，6米/秒
    answer: [0]
    explanation: BECMG表示变化在04～06时之间完成，之后维持新的状况。该时段不是新风的起止时间，06时以后不会恢复原来的风。
    en:
      stem: A TAF gives 18003MPS, then BECMG 0804/0806 34010MPS and no further change. What wind is expected at 07:00 UTC on the 8th?
      options:
        - 340° at 10 m/s
        - 180° at 3 m/s
        - 260° at 6 m/s
      explanation: BECMG means the change is complete between 04:00 and 06:00 and then persists. The period is not the duration of the new wind, so the old one does not return.
  - id: bvlos-metar-taf-10
    type: single
    topic: 航空气象报文
    yearTag: 2027
    isScenario: true
    stem: 准备用无防冰能力的无人机作超视距飞行，邻近机场报“00000MPS 0400 FZFG M03/M03”，现场天气相同。应当（　）。
    options:
      - 降低高度，保持在400米云底以下
      - 推迟飞行，因为有冻雾，可能积冰
      - 照常飞行，因为静风且不靠目视
    answer: [1]
    explanation: FZFG是冻雾，0400是能见度400米，并非云高；气温和露点都是－3 ℃。超视距飞行虽靠仪表，桨叶照样会积冰。
    en:
      stem: A BVLOS flight is planned with a drone that has no ice protection. The nearby aerodrome reports 00000MPS 0400 FZFG M03/M03 and the site is the same. What should the pilot do?
      options:
        - Fly lower, under the 400 m cloud base
        - Postpone, because freezing fog may cause icing
        - Fly, as it is calm and sight is not needed
      explanation: FZFG is freezing fog and 0400 is visibility, not cloud base, with temperature and dew point both −3 °C. Flying on instruments does not stop the blades icing.
  - id: bvlos-metar-taf-11
    type: judge
    topic: 航空气象报文
    yearTag: 2026
    stem: 平原机场的METAR报告天气良好，可以把它当作40千米外山区航线的天气实况。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: METAR只代表机场及其附近在观测时刻的天气。山区的风、云和能见度可能完全不同，应结合区域预报、雷达和现场观测。
    en:
      stem: A good METAR from a lowland aerodrome can be taken as the actual weather on a mountain route 40 km away.
      options:
        - 'True'
        - 'False'
      explanation: A METAR describes the aerodrome and its vicinity at one time. Mountain wind, cloud and visibility may be quite different, so add area forecasts, radar and local observation.
