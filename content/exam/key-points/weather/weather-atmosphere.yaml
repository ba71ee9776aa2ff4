id: weather-atmosphere
chapter: weather
order: 10
title:
  zh: 大气的成分与分层
  en: What the atmosphere is made of, and its layers
summary:
  zh: 大气按气温的垂直分布分层，云雨等主要天气都发生在对流层。
  en: The layers follow how temperature changes with height, and nearly all weather happens in the troposphere.
figureId: weather-atmosphere-layers
body:
  zh: |
    干洁空气中 **氮约78%、氧约21%**。水汽和杂质虽少，却是成云致雨的原料。**气温、气压、湿度** 是三大气象要素。

    按气温的垂直分布，大气自下而上分为对流层、平流层、中间层、暖层（空气高度电离）和散逸层。

    - **对流层**：气温随高度降低，温度和湿度水平分布不均，垂直混合强；集中约3/4的大气质量和90%以上的水汽。
    - 对流层顶：低纬17～18千米，中纬10～12千米，高纬8～9千米；夏高冬低。最下部约1500米是摩擦层。
    - **平流层**：臭氧吸收紫外线，上部随高度增温；气流平稳，能见度好，但空气稀薄。

    **易错**：对流层的直接热源是地面，不是太阳。
  en: |
    Dry air is about **78% nitrogen and 21% oxygen**. Water vapour and particles are scarce, but cloud and rain are made from them. **Temperature, pressure and humidity** are the three basic weather elements.

    By temperature profile, the layers run upwards: troposphere, stratosphere, mesosphere, thermosphere (highly ionised) and exosphere.

    - **Troposphere**: cools with height, varies from place to place in temperature and humidity, and mixes strongly in the vertical. It holds about three quarters of the air and over 90% of the vapour.
    - Its top is at 17–18 km in low latitudes, 10–12 km in middle latitudes and 8–9 km in high latitudes, and is higher in summer. The lowest 1,500 m or so is the friction layer.
    - **Stratosphere**: ozone absorbs ultraviolet, so its upper part warms with height. The air is smooth and clear, but thin.

    **Trap**: the troposphere is heated directly by the ground, not by the sun.
numbers:
  - label:
      zh: 干洁空气的体积比
      en: Dry air by volume
    value:
      zh: 氮78%，氧21%
      en: 78% nitrogen, 21% oxygen
  - label:
      zh: 中纬度对流层顶高度
      en: Mid-latitude tropopause
    value:
      zh: 10～12千米
      en: 10–12 km
questions:
  - id: weather-atmosphere-01
    type: single
    topic: 大气成分
    yearTag: 2026
    stem: 下列大气成分中，含量随时间、地点变化最大，且在自然条件下能发生相变的是（　）。
    options:
      - 水汽
      - 氧气
      - 二氧化碳
    answer: [0]
    explanation: 水汽含量可从接近0变到约4%，并能凝结、冻结而形成云、雾和降水。二氧化碳虽影响气温，但在大气中不发生相变；氧气的比例稳定在约21%。
    en:
      stem: Which constituent of air varies most with time and place, and changes state under natural conditions?
      options:
        - Water vapour
        - Oxygen
        - Carbon dioxide
      explanation: Vapour ranges from almost nothing to about 4%, and condenses or freezes into cloud, fog and precipitation. Carbon dioxide affects temperature but stays a gas, and oxygen holds steady at about 21%.
  - id: weather-atmosphere-02
    type: single
    topic: 气象要素
    yearTag: 2026
    stem: 描述空气自身物理状态的“三大气象要素”是（　）。
    options:
      - 气温、风速和能见度
      - 气压、云量和降水量
      - 气温、气压和湿度
    answer: [2]
    explanation: 气温、气压和湿度共同决定空气的状态和密度，称为三大气象要素。风、云、能见度虽直接影响飞行，却是空气运动和水汽变化的结果。
    en:
      stem: Which three basic weather elements describe the physical state of the air itself?
      options:
        - Temperature, wind speed and visibility
        - Pressure, cloud amount and rainfall
        - Temperature, pressure and humidity
      explanation: Temperature, pressure and humidity together fix the state and density of air. Wind, cloud and visibility matter to flying, but result from air moving and water changing state.
  - id: weather-atmosphere-03
    type: single
    topic: 大气分层
    yearTag: 2026
    stem: 把大气划分为对流层、平流层等层次，主要依据是（　）。
    options:
      - 气温随高度的变化特点
      - 气压随高度的变化特点
      - 氧气比例随高度的变化特点
    answer: [0]
    explanation: 气温随高度时降时升，转折处就是各层的分界。气压随高度一直减小，没有这样的转折，不能用来分层。
    en:
      stem: What is the main basis for dividing the atmosphere into troposphere, stratosphere and so on?
      options:
        - How temperature changes with height
        - How pressure changes with height
        - How the oxygen share changes with height
      explanation: Temperature falls and rises in turn with height, and the turning points mark the boundaries. Pressure just keeps falling, so it offers no such boundaries.
  - id: weather-atmosphere-04
    type: single
    topic: 大气分层
    yearTag: 2026
    stem: 自地面向上，大气最低的三层依次是（　）。
    options:
      - 对流层、中间层、平流层
      - 对流层、平流层、中间层
      - 平流层、对流层、中间层
    answer: [1]
    explanation: 对流层紧贴地面，其上是平流层，再上是中间层。中间层位于五层的中间，并不夹在对流层与平流层之间。
    en:
      stem: From the ground up, what are the lowest three layers?
      options:
        - Troposphere, mesosphere, stratosphere
        - Troposphere, stratosphere, mesosphere
        - Stratosphere, troposphere, mesosphere
      explanation: The troposphere touches the ground, with the stratosphere and then the mesosphere over it. The mesosphere is the middle one of five layers; it does not lie between the first two.
  - id: weather-atmosphere-05
    type: judge
    topic: 大气分层
    yearTag: 2026
    stem: 暖层的空气处于高度电离状态，能够反射短波无线电信号。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 太阳紫外线和X射线使暖层空气电离，短波借其反射实现远距离通信。无人机常用的2.4 GHz信号则会穿透它，不能借此传得更远。
    en:
      stem: Air in the thermosphere is highly ionised and can reflect short-wave radio signals.
      options:
        - 'True'
        - 'False'
      explanation: Solar ultraviolet and X-rays ionise this air, and short waves travel far by reflecting from it. A drone's 2.4 GHz signal passes straight through and gains no range.
  - id: weather-atmosphere-06
    type: single
    topic: 对流层
    yearTag: 2026
    stem: 对流层中气温一般随高度升高而降低，与此关系最密切的是（　）。
    options:
      - 高处风大，把热量吹散了
      - 空气的热量主要来自下方的地面
      - 高处的臭氧挡住了太阳辐射
    answer: [1]
    explanation: 太阳辐射先加热地面，地面再通过长波辐射和对流加热空气，所以离地越远越冷。大风使人觉得冷，却不是气温随高度降低的原因。
    en:
      stem: Which fact is most closely linked to the troposphere cooling with height?
      options:
        - Strong winds aloft blow the heat away
        - The air gets most of its heat from the ground
        - Ozone aloft blocks the sunlight
      explanation: Sunlight warms the ground, which warms the air by long-wave radiation and convection, so air further from it is colder. Wind makes a person feel cold but does not cause the fall in temperature.
  - id: weather-atmosphere-07
    type: single
    topic: 对流层
    yearTag: 2026
    stem: 对流层的平均厚度在哪个地区最大？
    options:
      - 中纬度地区
      - 两极附近
      - 赤道附近
    answer: [2]
    explanation: 赤道附近地面受热多、对流旺盛，对流层厚达17～18千米。两极寒冷、对流弱，只有8～9千米。
    en:
      stem: Where is the troposphere deepest on average?
      options:
        - In middle latitudes
        - Near the poles
        - Near the equator
      explanation: Strong heating and convection make it 17–18 km deep near the equator. Over the cold poles convection is weak and it is only 8–9 km deep.
  - id: weather-atmosphere-08
    type: multi
    topic: 对流层
    yearTag: 2026
    stem: 对流层的主要特征有哪些？
    options:
      - 空气有强烈的垂直混合
      - 集中了大气中绝大部分臭氧
      - 集中了大气中绝大部分水汽
      - 温度和湿度的水平分布不均匀
    answer: [0, 2, 3]
    explanation: 地表性质不同，使对流层温湿分布不均并产生垂直混合，90%以上的水汽也在这一层。臭氧则主要集中在平流层。
    en:
      stem: Which are features of the troposphere?
      options:
        - Strong vertical mixing
        - It holds nearly all the ozone
        - It holds nearly all the water vapour
        - Temperature and humidity vary from place to place
      explanation: Differing surfaces make this layer uneven and stir it vertically, and it holds over 90% of the vapour. Most ozone is in the stratosphere.
  - id: weather-atmosphere-09
    type: single
    topic: 对流层
    yearTag: 2026
    stem: 小型无人机通常在离地1500米以下的摩擦层内飞行，该层气流的特点是（　）。
    options:
      - 受地表影响小，风基本沿等压线吹
      - 受地表影响大，乱流多，日变化明显
      - 被地面摩擦减速，全天平稳少变
    answer: [1]
    explanation: 摩擦层直接受地形、建筑物和地面冷热的影响，阵风、乱流多，昼夜差别大。摩擦虽使平均风速减小，却使气流更乱；风沿等压线吹是其上自由大气的特点。
    en:
      stem: Small drones usually fly in the friction layer, below about 1,500 m. What is the airflow like there?
      options:
        - Little affected by the surface, following the isobars
        - Shaped by the surface, gusty and varying through the day
        - Slowed by friction, so smooth and steady all day
      explanation: Terrain, buildings and surface heating make this layer gusty and different by day and night. Friction lowers the mean speed but roughens the flow; wind follows the isobars only in the free atmosphere higher up.
  - id: weather-atmosphere-10
    type: judge
    topic: 对流层
    yearTag: 2026
    stem: 在我国同一地区，对流层顶冬季比夏季高。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 夏季地面受热强，对流伸展得高，对流层顶也高。冬季气柱冷而收缩，对流层顶较低。
    en:
      stem: Over a given place in China, the tropopause is higher in winter than in summer.
      options:
        - 'True'
        - 'False'
      explanation: Summer heating drives convection higher and lifts the tropopause. In winter the cold air column shrinks and the tropopause is lower.
  - id: weather-atmosphere-11
    type: single
    topic: 平流层
    yearTag: 2026
    stem: 平流层上部气温随高度升高而升高，原因是（　）。
    options:
      - 水汽凝结释放大量潜热
      - 臭氧大量吸收太阳紫外线
      - 与太阳的距离更近
    answer: [1]
    explanation: 臭氧吸收紫外线，直接加热了这一层空气。平流层水汽极少，而几十千米的高度差与日地距离相比可以忽略。
    en:
      stem: Why does the upper stratosphere warm with height?
      options:
        - Condensing vapour releases latent heat
        - Ozone absorbs ultraviolet light from the sun
        - It is closer to the sun
      explanation: Ozone absorbs ultraviolet and heats this air directly. There is hardly any vapour, and a few tens of kilometres is nothing beside the distance to the sun.
  - id: weather-atmosphere-12
    type: single
    topic: 平流层
    yearTag: 2026
    stem: 高空长航时无人机进入平流层巡航，可以获得的有利条件是（　）。
    options:
      - 气流平稳，云雨很少
      - 上升气流强，便于爬升
      - 空气稠密，舵效较高
    answer: [0]
    explanation: 平流层层结稳定，空气以水平运动为主，水汽和杂质少，所以平稳、晴朗。那里几乎没有对流，空气稀薄还会使舵效变差。
    en:
      stem: What does a high-altitude, long-endurance drone gain by cruising in the stratosphere?
      options:
        - Smooth air with little cloud or rain
        - Strong updraughts that help it to climb
        - Dense air and crisp control response
      explanation: The stratosphere is stable, moves mainly horizontally and is dry and clean, so it is smooth and clear. It has almost no convection, and its thin air weakens the controls.
  - id: weather-atmosphere-13
    type: single
    topic: 平流层
    yearTag: 2026
    stem: 强盛的积雨云发展到平流层底部时，云顶向四周铺开，这是因为那里（　）。
    options:
      - 气温下降更快，云体冻结下沉
      - 气压突然增大，把云顶压平
      - 层结很稳定，抑制空气继续上升
    answer: [2]
    explanation: 对流层顶以上气温不再明显降低，上升气块很快变得比周围冷而失去浮力，只能水平铺开成砧状。气压仍随高度减小，并不会突然增大。
    en:
      stem: Why does the top of a strong cumulonimbus spread sideways at the base of the stratosphere?
      options:
        - Faster cooling freezes and sinks it
        - A jump in pressure flattens it
        - Very stable air stops it rising further
      explanation: Above the tropopause the air stops cooling with height, so a rising parcel soon loses its buoyancy and spreads into an anvil. Pressure goes on falling with height; it does not jump.
