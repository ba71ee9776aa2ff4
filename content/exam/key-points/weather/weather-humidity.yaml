id: weather-humidity
chapter: weather
order: 30
title:
  zh: 湿度与露点
  en: Humidity and dew point
summary:
  zh: 露点反映水汽多少，相对湿度和温度露点差反映离饱和还有多远。
  en: Dew point shows how much vapour there is; relative humidity and the spread show how near saturation the air is.
figureId: weather-dew-point
body:
  zh: |
    - **绝对湿度**：单位体积空气中水汽的质量。
    - **相对湿度**：实际水汽压 ÷ 同温度下的饱和水汽压。气温越高，饱和水汽压越大。
    - **露点**：水汽含量和气压不变时，空气冷却到饱和的温度。露点高，水汽就多。
    - **温度露点差** 越小越接近饱和，越容易出现雾、低云和结露。

    降温或增加水汽都能使空气饱和，凝结成云雾还需要凝结核。相对湿度通常清晨最大、午后最小。冷的机体带进温暖潮湿的室内会结露，应先密封回温再通电。

    **易错**：同温同压下，湿空气比干空气 **轻**，闷热天气飞行性能更差。
  en: |
    - **Absolute humidity**: the mass of vapour in a unit volume of air.
    - **Relative humidity**: actual vapour pressure ÷ saturation vapour pressure at that temperature. The saturation value rises with temperature.
    - **Dew point**: the temperature at which air saturates when cooled at constant pressure and vapour content. A high dew point means much vapour.
    - The smaller the **temperature–dew point spread**, the likelier fog, low cloud and condensation.

    Cooling or added vapour can saturate air; droplets also need condensation nuclei. Relative humidity usually peaks at dawn and is lowest in the afternoon. A cold aircraft taken into a warm, damp room collects condensation, so let it warm up sealed before powering on.

    **Trap**: at the same temperature and pressure, moist air is **lighter** than dry air, so muggy weather costs performance.
questions:
  - id: weather-humidity-01
    type: single
    topic: 湿度
    yearTag: 2026
    stem: 相对湿度直接反映的是（　）。
    options:
      - 空气接近饱和的程度
      - 每立方米空气中水汽的质量
      - 空气中液态水的多少
    answer: [0]
    explanation: 相对湿度是实际水汽压与饱和水汽压之比，100%即为饱和。每立方米空气中水汽的质量是绝对湿度。
    en:
      stem: What does relative humidity directly show?
      options:
        - How near the air is to saturation
        - The mass of vapour in each cubic metre
        - How much liquid water the air holds
      explanation: It is actual vapour pressure divided by the saturation value, so 100% is saturated. The mass of vapour per cubic metre is absolute humidity.
  - id: weather-humidity-02
    type: single
    topic: 湿度
    yearTag: 2026
    stem: 某时实际水汽压为18百帕，同温度下的饱和水汽压为24百帕，相对湿度是（　）。
    options:
      - 75%
      - 25%
      - 43%
    answer: [0]
    explanation: 相对湿度＝18÷24×100%＝75%。25%是距离饱和还差的部分，不是相对湿度。
    en:
      stem: Vapour pressure is 18 hPa and the saturation value at that temperature is 24 hPa. What is the relative humidity?
      options:
        - 75%
        - 25%
        - 43%
      explanation: Relative humidity is 18 ÷ 24 × 100% = 75%. The figure of 25% is the shortfall from saturation.
  - id: weather-humidity-03
    type: single
    topic: 湿度
    yearTag: 2026
    stem: 内陆晴天，水汽含量变化不大时，一天中相对湿度最大的时段通常是（　）。
    options:
      - 日落前后
      - 日出前后
      - 午后两点前后
    answer: [1]
    explanation: 日出前后气温最低，饱和水汽压最小，相对湿度最大。午后蒸发虽强，但气温高，相对湿度反而最小。
    en:
      stem: On a clear day inland with little change in vapour content, when is relative humidity usually highest?
      options:
        - Around sunset
        - Around sunrise
        - In the early afternoon
      explanation: The air is coldest around sunrise, so the saturation value is lowest and relative humidity highest. Evaporation is strong in the afternoon, but the warmth makes relative humidity lowest then.
  - id: weather-humidity-04
    type: single
    topic: 湿度
    yearTag: 2026
    stem: 气温和气压不变，空气湿度增大时，同一转速下螺旋桨的拉力如何变化？
    options:
      - 略减小，因为空气密度增大
      - 略减小，因为空气密度减小
      - 略增大，因为空气密度增大
    answer: [1]
    explanation: 水分子比它所取代的氮、氧分子轻，湿空气密度较小，拉力随之略降。觉得潮湿空气“更重”只是体感。
    en:
      stem: At constant temperature, pressure and rpm, what does higher humidity do to propeller thrust?
      options:
        - Slightly less, as the air is denser
        - Slightly less, as the air is less dense
        - Slightly more, as the air is denser
      explanation: Water molecules are lighter than the nitrogen and oxygen they replace, so moist air is thinner and thrust drops a little. Humid air only feels heavier.
  - id: weather-humidity-05
    type: multi
    topic: 湿度
    yearTag: 2026
    stem: 哪些过程能使未饱和空气趋向饱和？
    options:
      - 沿山坡下沉而受到压缩
      - 沿山坡上升而膨胀冷却
      - 雨滴下落时在其中蒸发
      - 夜间贴近地面辐射冷却
    answer: [1, 2, 3]
    explanation: 降温或增加水汽都使空气趋向饱和。下沉空气受压缩而增温，相对湿度减小，云往往因此消散。
    en:
      stem: Which processes bring unsaturated air closer to saturation?
      options:
        - Being compressed as it sinks down a slope
        - Expanding as it rises up a slope
        - Raindrops evaporating into it
        - Cooling next to the ground at night
      explanation: Cooling or adding vapour moves air towards saturation. Sinking air warms by compression, so its relative humidity falls and cloud tends to clear.
  - id: weather-humidity-06
    type: judge
    topic: 湿度
    yearTag: 2026
    stem: 两地相对湿度都是80%，气温分别为5 ℃和30 ℃，则两地每立方米空气所含的水汽大致相等。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 气温越高，饱和时的水汽量越大，30 ℃时约为5 ℃时的四倍多。相对湿度相同只说明接近饱和的程度相同。
    en:
      stem: Air at 5 °C and air at 30 °C, both at 80% relative humidity, hold about the same vapour per cubic metre.
      options:
        - 'True'
        - 'False'
      explanation: Saturated air at 30 °C holds over four times the vapour of air at 5 °C. Equal relative humidity means only that both are equally near saturation.
  - id: weather-humidity-07
    type: single
    topic: 湿度
    yearTag: 2027
    isScenario: true
    stem: 无人机在－12 ℃的室外作业后，要带进温暖潮湿的室内。为防止内部结露，应当（　）。
    options:
      - 进屋立即开箱，用风扇吹机体
      - 进屋立即开箱，通电自热烘干
      - 在室外装箱密封，回温后再打开
    answer: [2]
    explanation: 机体温度低于室内空气的露点就会结露，密封回温可以隔开湿空气。立即开箱会让水汽凝结在电路板上，此时通电还可能短路。
    en:
      stem: After work at −12 °C, a drone is to go into a warm, humid room. How is condensation inside it best prevented?
      options:
        - Unpack it at once and blow room air over it
        - Unpack it at once and power it on to dry
        - Seal it in its case outside and open it once warm
      explanation: Water condenses on anything colder than the room's dew point, and a sealed case keeps that air away. Unpacking at once wets the circuit boards, and power may then short them.
  - id: weather-humidity-08
    type: single
    topic: 露点
    yearTag: 2026
    stem: 露点是指在水汽含量和气压不变的条件下，（　）。
    options:
      - 空气中水滴开始冻结时的温度
      - 地面露水蒸发完时的温度
      - 空气冷却到饱和时的温度
    answer: [2]
    explanation: 空气降温到露点时相对湿度达到100%，再降温便有水汽凝结。水滴冻结对应的是冰点，而露点可以远高于0 ℃。
    en:
      stem: At constant pressure and vapour content, the dew point is the temperature at which what happens?
      options:
        - Droplets in the air begin to freeze
        - The last dew evaporates
        - Cooling air becomes saturated
      explanation: 'At the dew point relative humidity reaches 100%, and further cooling causes condensation. Freezing is a different matter: the dew point can be far above 0 °C.'
  - id: weather-humidity-09
    type: single
    topic: 露点
    yearTag: 2026
    stem: 三个作业点的观测值如下，哪一处的空气最接近饱和？
    options:
      - 气温32 ℃，露点24 ℃
      - 气温11 ℃，露点10 ℃
      - 气温20 ℃，露点15 ℃
    answer: [1]
    explanation: 温度露点差越小越接近饱和，气温11 ℃处只差1 ℃。露点24 ℃处水汽最多，但还要降温8 ℃才饱和。
    en:
      stem: At which of three sites is the air closest to saturation?
      options:
        - Temperature 32 °C, dew point 24 °C
        - Temperature 11 °C, dew point 10 °C
        - Temperature 20 °C, dew point 15 °C
      explanation: The smallest spread is nearest saturation, and at 11 °C it is just 1 °C. The site with a 24 °C dew point has most vapour but must cool by 8 °C to saturate.
  - id: weather-humidity-10
    type: single
    topic: 湿度
    yearTag: 2026
    stem: 空气达到饱和后，水汽要凝结成云滴或雾滴，通常还需要（　）。
    options:
      - 有尘埃、盐粒等凝结核
      - 有较强的下沉气流
      - 气温降到0 ℃以下
    answer: [0]
    explanation: 水汽要附着在微粒上才容易凝结，这些微粒叫凝结核。凝结不要求低于0 ℃，夏季同样有云雾。
    en:
      stem: Once air is saturated, what else does vapour normally need to form cloud or fog droplets?
      options:
        - Nuclei such as dust or salt particles
        - A fairly strong downdraught
        - A temperature below 0 °C
      explanation: 'Vapour condenses readily only on tiny particles, called condensation nuclei. Freezing temperatures are not needed: summer has cloud and fog too.'
