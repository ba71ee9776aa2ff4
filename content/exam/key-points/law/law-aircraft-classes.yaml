id: law-aircraft-classes
chapter: law
order: 20
title:
  zh: 五类无人机的划分
  en: The five classes of drone
summary:
  zh: 按性能指标分为微、轻、小、中、大五类；轻型和小型要同时满足两个重量条件。
  en: Drones are micro, light, small, medium or large by performance; light and small must each meet two weight limits.
source:
  zh: 《无人驾驶航空器飞行管理暂行条例》第62条
  en: Interim Regulation on Unmanned Aircraft Flight, art. 62
figureId: law-class-ladder
body:
  zh: |
    | 类别 | 空机重量 | 最大起飞重量 |
    |---|---|---|
    | 微型 | ＜0.25千克 | 未规定 |
    | 轻型 | ≤4千克 | ≤7千克 |
    | 小型 | ≤15千克 | ≤25千克 |
    | 中型 | 未规定 | ≤150千克 |
    | 大型 | 未规定 | ＞150千克 |

    - 微型还要求最大飞行真高不超过**50米**、最大平飞速度不超过**40千米/小时**。
    - 轻型最大平飞速度不超过**100千米/小时**。
    - 轻型、小型须具备空域保持能力和可靠被监视能力。
    - 微型、轻型、小型全程都能随时人工介入。

    从微型起逐类核对，有一项不符就看下一类。旧的罗马数字分类和7、116、5700千克分界已不再用于划分类别。

    **易错**：看的是最大起飞重量，不是当天的实际重量；249克也不等于微型。
  en: |
    | Class | Empty weight | Max take-off weight |
    |---|---|---|
    | Micro | under 0.25 kg | not set |
    | Light | ≤ 4 kg | ≤ 7 kg |
    | Small | ≤ 15 kg | ≤ 25 kg |
    | Medium | not set | ≤ 150 kg |
    | Large | not set | over 150 kg |

    - Micro is also limited to **50 m** AGL and **40 km/h** in level flight.
    - Light is limited to **100 km/h** in level flight.
    - Light and small need airspace-keeping and reliable surveillance capability.
    - Micro, light and small must allow manual takeover at any moment.

    Start at micro and move up a class whenever one condition fails. The old Roman-numeral classes and the 7, 116 and 5,700 kg boundaries no longer define the classes.

    **Trap**: use the maximum take-off weight, not the weight on the day; and 249 g does not by itself mean micro.
numbers:
  - label:
      zh: 微型：空机重量
      en: 'Micro: empty weight'
    value:
      zh: 小于0.25千克
      en: under 0.25 kg
  - label:
      zh: 轻型：空机／最大起飞重量
      en: 'Light: empty / maximum take-off weight'
    value:
      zh: 不超过4千克／7千克
      en: up to 4 kg / 7 kg
  - label:
      zh: 小型：空机／最大起飞重量
      en: 'Small: empty / maximum take-off weight'
    value:
      zh: 不超过15千克／25千克
      en: up to 15 kg / 25 kg
  - label:
      zh: 中型：最大起飞重量
      en: 'Medium: maximum take-off weight'
    value:
      zh: 不超过150千克
      en: up to 150 kg
questions:
  - id: law-aircraft-classes-01
    type: single
    topic: 旧罗马数字分类
    yearTag: 2026
    stem: 旧教材把无人机分为Ⅰ、Ⅱ、Ⅲ等类。现行《暂行条例》对航空器本身的分类是（　）。
    options:
      - 按空机重量分为微型、轻型、小型、大型
      - 按性能指标分为微、轻、小、中、大型
      - 按运行风险分为开放类、特定类、审定类
    answer: [1]
    explanation: 现行分类依据重量、速度、高度等性能指标，共五类。开放、特定、审定是对“运行”的分类；只按空机重量分四类是旧说法。
    source: 《无人驾驶航空器飞行管理暂行条例》第2、62条
    en:
      stem: Old textbooks sort drones into classes I, II, III and so on. How does the Interim Regulation now classify the aircraft themselves?
      options:
        - 'By empty weight alone: micro, light, small and large'
        - 'By performance: micro, light, small, medium, large'
        - 'By operating risk: open, specific and certified'
      explanation: Today's five classes rest on weight, speed, height and other performance figures. Open, specific and certified classify operations, and four classes by empty weight is the old scheme.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 2, 62
  - id: law-aircraft-classes-02
    type: single
    topic: 空机重量与起飞重量
    yearTag: 2026
    stem: 微型无人驾驶航空器的重量条件是（　）。
    options:
      - 空机重量小于0.25千克
      - 空机重量不超过7千克
      - 最大起飞重量不超过1.5千克
    answer: [0]
    explanation: 微型只规定空机重量，且必须“小于”0.25千克，恰好0.25千克就不是微型。空机7千克以下算微型是旧题库的答案。
    source: 《无人驾驶航空器飞行管理暂行条例》第62条
    en:
      stem: What is the weight condition for a micro drone?
      options:
        - Empty weight under 0.25 kg
        - Empty weight up to 7 kg
        - Maximum take-off weight up to 1.5 kg
      explanation: Micro is defined by an empty weight strictly under 0.25 kg, so exactly 0.25 kg is too heavy. The 7 kg figure comes from outdated banks.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 62
  - id: law-aircraft-classes-03
    type: single
    topic: 五类划分
    yearTag: 2027
    isScenario: true
    stem: 小周的航拍机空机重249克，最大起飞重量300克，最大平飞速度57千米/小时，具备空域保持和可靠被监视能力，可随时人工介入。他应按哪一类的规定飞行？
    options:
      - 轻型
      - 小型
      - 微型
    answer: [0]
    explanation: 57千米/小时超过了微型40千米/小时的上限，而各项指标都符合轻型。只看“不到250克”就判为微型是常见错误。
    source: 《无人驾驶航空器飞行管理暂行条例》第62条
    en:
      stem: Zhou's camera drone weighs 249 g empty and 300 g at most, and reaches 57 km/h in level flight. It has airspace keeping and manual takeover, and can be reliably monitored. Which class's rules apply?
      options:
        - Light
        - Small
        - Micro
      explanation: At 57 km/h it exceeds the micro limit of 40 km/h, while meeting every condition for light. Judging by "under 250 g" alone is the usual mistake.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 62
  - id: law-aircraft-classes-04
    type: single
    topic: 空机重量与起飞重量
    yearTag: 2026
    stem: 轻型无人驾驶航空器应满足的重量条件是（　）。
    options:
      - 空机不超过7千克，且最大起飞重量不超过15千克
      - 空机不超过4千克，且最大起飞重量不超过7千克
      - 空机不超过4千克，或最大起飞重量不超过7千克
    answer: [1]
    explanation: 4千克和7千克两个条件必须同时满足。把“且”记成“或”，会把空机3千克、最大起飞重量9千克的小型机错判为轻型。
    source: 《无人驾驶航空器飞行管理暂行条例》第62条
    en:
      stem: Which weight condition must a light drone meet?
      options:
        - Empty up to 7 kg and take-off up to 15 kg
        - Empty up to 4 kg and take-off up to 7 kg
        - Either empty up to 4 kg or take-off up to 7 kg
      explanation: The 4 kg and 7 kg limits must both be met. Reading "and" as "or" would wrongly make a drone of 3 kg empty and 9 kg maximum a light one.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 62
  - id: law-aircraft-classes-05
    type: single
    topic: 空机重量与起飞重量
    yearTag: 2026
    stem: 某无人机空机重量17千克，最大起飞重量24千克，它属于（　）。
    options:
      - 轻型
      - 小型
      - 中型
    answer: [2]
    explanation: 小型要求空机不超过15千克且最大起飞重量不超过25千克。该机起飞重量虽未超限，空机重量却已超过15千克，只能归入中型。
    source: 《无人驾驶航空器飞行管理暂行条例》第62条
    en:
      stem: A drone weighs 17 kg empty and has a maximum take-off weight of 24 kg. What is its class?
      options:
        - Light
        - Small
        - Medium
      explanation: Small requires both an empty weight up to 15 kg and a take-off weight up to 25 kg. This one passes the second test but fails the first, so it is medium.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 62
  - id: law-aircraft-classes-06
    type: single
    topic: 五类划分
    yearTag: 2026
    stem: 大型无人驾驶航空器是指（　）的无人驾驶航空器。
    options:
      - 空机重量超过5700千克
      - 最大起飞重量达到116千克
      - 最大起飞重量超过150千克
    answer: [2]
    explanation: 中型与大型只以最大起飞重量150千克为界，恰好150千克仍是中型。116千克和5700千克都是旧分类的数字。
    source: 《无人驾驶航空器飞行管理暂行条例》第62条
    en:
      stem: What makes a drone large?
      options:
        - Empty weight over 5,700 kg
        - Maximum take-off weight of 116 kg or more
        - Maximum take-off weight over 150 kg
      explanation: The only boundary between medium and large is 150 kg maximum take-off weight, and exactly 150 kg is still medium. The 116 kg and 5,700 kg figures belong to the old scheme.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 62
  - id: law-aircraft-classes-07
    type: single
    topic: 五类划分
    yearTag: 2026
    stem: 微型无人驾驶航空器的最大飞行真高不超过（　）。
    options:
      - 30米
      - 50米
      - 120米
    answer: [1]
    explanation: 最大飞行真高不超过50米是微型的定义条件之一。120米是适飞空域的上限，30米是农用无人机的指标。
    source: 《无人驾驶航空器飞行管理暂行条例》第62条
    en:
      stem: A micro drone's maximum height AGL may not exceed what figure?
      options:
        - 30 m
        - 50 m
        - 120 m
      explanation: A ceiling of 50 m AGL is part of the micro definition. The top of flyable airspace is 120 m, and 30 m is the limit for farm drones.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 62
  - id: law-aircraft-classes-08
    type: single
    topic: 五类划分
    yearTag: 2026
    stem: 一架无人机空机2千克、最大起飞重量3千克。下列哪项性能会使它不能归入轻型？
    options:
      - 最大平飞速度130千米/小时
      - 最大图传距离达到15千米
      - 最大续航时间达到70分钟
    answer: [0]
    explanation: 轻型的最大平飞速度不得超过100千米/小时，重量合格也不能例外。续航时间和图传距离不是分类指标。
    source: 《无人驾驶航空器飞行管理暂行条例》第62条
    en:
      stem: A drone weighs 2 kg empty and 3 kg at most. Which capability would keep it out of the light class?
      options:
        - A top level speed of 130 km/h
        - A video link range of 15 km
        - A maximum endurance of 70 minutes
      explanation: A light drone may not exceed 100 km/h in level flight, whatever it weighs. Endurance and video range play no part in the classes.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 62
  - id: law-aircraft-classes-09
    type: multi
    topic: 五类划分
    yearTag: 2026
    stem: 除重量外，小型无人驾驶航空器的定义还要求哪些条件？
    options:
      - 具备可靠被监视能力
      - 全程可以随时人工介入操控
      - 最大平飞速度不超过100千米/小时
      - 具备空域保持能力
    answer: [0, 1, 3]
    explanation: 小型须能保持在规定空域内、能被可靠监视，并可随时人工介入。100千米/小时是轻型的条件，小型的定义中没有速度指标。
    source: 《无人驾驶航空器飞行管理暂行条例》第62条
    en:
      stem: Besides weight, what does the definition of a small drone require?
      options:
        - It can be reliably monitored
        - Manual takeover at any moment
        - A top level speed of no more than 100 km/h
        - Airspace-keeping capability
      explanation: A small drone must keep to its airspace, be reliably monitored and allow manual takeover. The 100 km/h limit defines the light class; the small definition sets no speed.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 62
  - id: law-aircraft-classes-10
    type: judge
    topic: 空机重量与起飞重量
    yearTag: 2026
    stem: 空机14千克、最大起飞重量32千克的无人机，当天卸下载荷后以20千克起飞，这次飞行可按小型管理。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 分类依据的是最大起飞重量这一性能指标，不随某次装载改变。32千克超过25千克，该机始终是中型。
    source: 《无人驾驶航空器飞行管理暂行条例》第62条
    en:
      stem: A drone of 14 kg empty and 32 kg maximum take-off weight counts as small on a day when it takes off at 20 kg.
      options:
        - 'True'
        - 'False'
      explanation: The class follows the maximum take-off weight, which does not change with the day's load. At 32 kg it is over the 25 kg limit and remains medium.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 62
  - id: law-aircraft-classes-11
    type: single
    topic: 法定术语
    yearTag: 2026
    stem: 分类条件中的“空域保持能力”是指（　）。
    options:
      - 用电子围栏等手段控制高度与水平范围
      - 在阵风中依靠卫星定位保持定点悬停不漂移
      - 持续向监管平台报送位置和高度
    answer: [0]
    explanation: 空域保持能力是通过电子围栏等技术措施，把无人机限制在一定高度和水平范围内的能力。定点悬停是位置保持功能，报送位置则属于被监视能力。
    source: 《无人驾驶航空器飞行管理暂行条例》第62条
    en:
      stem: In the class definitions, what is "airspace-keeping capability"?
      options:
        - Limiting height and horizontal range, as by geofence
        - Holding a steady hover in gusts by satellite positioning
        - Reporting position and height to the regulator
      explanation: Airspace keeping uses measures such as a geofence to confine the drone in height and range. A steady hover is position hold, and position reporting belongs to surveillance.
      source: Interim Regulation on Unmanned Aircraft Flight, art. 62
