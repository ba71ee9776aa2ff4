id: weather-thunderstorms
chapter: weather
order: 90
title:
  zh: 雷暴、冰雹与下击暴流
  en: Thunderstorms, hail and downbursts
summary:
  zh: 雷暴需要不稳定、水汽和抬升，成熟阶段最猛烈，危险范围远大于雨区。
  en: Storms need instability, moisture and lift; the mature stage is worst, and the danger reaches well beyond the rain.
figureId: weather-storm-stages
body:
  zh: |
    雷暴产生于积雨云，需要三个条件：**深厚的不稳定气层、充沛的水汽、足够的冲击力**。

    1. **积云阶段**：云内以上升气流为主。
    2. **成熟阶段**：降水到达地面，上升与下沉气流并存，雷电、冰雹、湍流最强。
    3. **消散阶段**：以下沉气流为主。

    下沉的冷空气向外冲出形成 **阵风锋**，可先于降雨到达：风向突变、风速猛增、气温骤降。

    穿越 **下击暴流** 时依次遇到逆风、下沉气流、顺风，先上飘后急剧掉高。冰雹可被抛到云体以外。

    内陆热雷暴多在夏季午后；排成带状的强雷暴叫飑线。

    **易错**：头顶没下雨不等于安全，听到雷声就应降落并进入室内或车内。
  en: |
    Thunderstorms come from cumulonimbus and need **deep instability, plenty of moisture and a trigger**.

    1. **Cumulus stage**: mainly updraughts.
    2. **Mature stage**: rain reaches the ground, updraughts and downdraughts coexist, and lightning, hail and turbulence peak.
    3. **Dissipating stage**: mainly downdraughts.

    Cold outflow forms a **gust front** that can arrive before the rain, with a wind shift, a squall and a sharp drop in temperature.

    Crossing a **downburst** brings headwind, then downdraught, then tailwind: the aircraft balloons and then drops. Hail can be thrown clear of the cloud.

    Inland heat storms favour summer afternoons. A band of severe storms is a squall line.

    **Trap**: no rain overhead does not mean safe. If you hear thunder, land and shelter in a building or car.
numbers:
  - label:
      zh: 闪电与雷声相隔3秒
      en: 3 seconds from flash to thunder
    value:
      zh: 约1千米
      en: about 1 km
questions:
  - id: weather-thunderstorms-01
    type: multi
    topic: 雷暴
    yearTag: 2026
    stem: 形成雷暴需要哪些基本条件？
    options:
      - 深厚的不稳定气层
      - 大范围持续的下沉气流
      - 足够的抬升作用
      - 充沛的水汽
    answer: [0, 2, 3]
    explanation: 抬升使空气开始上升，不稳定层结使它加速，水汽凝结成云并释放能量。大范围下沉会抑制对流，带来晴好天气。
    en:
      stem: What does a thunderstorm need in order to form?
      options:
        - A deep unstable layer
        - Widespread, steady sinking air
        - Enough initial lift
        - Plenty of moisture
      explanation: Lift starts the air rising, instability accelerates it, and moisture supplies cloud and energy. Widespread sinking suppresses convection and brings fine weather.
  - id: weather-thunderstorms-02
    type: single
    topic: 雷暴
    yearTag: 2026
    stem: 一般雷暴单体进入成熟阶段的标志是（　）。
    options:
      - 云中的降水开始到达地面
      - 云内只剩下沉气流
      - 云内开始出现上升气流
    answer: [0]
    explanation: 降水落地说明下沉气流已经形成，并与上升气流并存，此时天气最猛烈。上升气流在积云阶段就有，只剩下沉气流则是消散阶段。
    en:
      stem: What marks the start of an ordinary storm cell's mature stage?
      options:
        - Precipitation begins to reach the ground
        - Only downdraughts remain
        - Updraughts first appear in the cloud
      explanation: Rain at the surface shows that a downdraught now runs beside the updraught, and the storm is at its worst. Updraughts exist from the cumulus stage, and downdraughts alone mean decay.
  - id: weather-thunderstorms-03
    type: single
    topic: 雷暴
    yearTag: 2026
    stem: 雷暴单体处于积云阶段时，云内气流的主要特点是（　）。
    options:
      - 以平稳的水平气流为主
      - 以上升气流为主
      - 以下沉气流为主
    answer: [1]
    explanation: 积云阶段暖湿空气不断上升，云体迅速长高，可能把轻小的无人机带入云中。下沉气流占主导要到消散阶段。
    en:
      stem: What is the airflow inside a storm cell in its cumulus stage?
      options:
        - Mainly smooth and level
        - Mainly rising
        - Mainly sinking
      explanation: Warm, moist air keeps rising and the cloud grows fast; it can draw a small drone up into it. Sinking air dominates only in the dissipating stage.
  - id: weather-thunderstorms-04
    type: single
    topic: 雷暴
    yearTag: 2026
    stem: 远处有积雨云，场地尚未下雨，却突然风向急转、风速猛增、气温骤降。这最可能是（　）。
    options:
      - 暖锋正在经过场地
      - 辐射逆温正在形成
      - 雷暴的阵风锋已经到达
    answer: [2]
    explanation: 雷暴的下沉冷空气沿地面冲出，其前缘就是阵风锋，常比降雨先到。暖锋过境伴随升温，逆温形成时风则趋于减弱。
    en:
      stem: With cumulonimbus in the distance and no rain yet, the wind suddenly shifts and strengthens and the air turns cold. What is the likeliest cause?
      options:
        - A warm front is slowly passing
        - An inversion is forming
        - The storm's gust front has arrived
      explanation: Cold downdraught air spreads along the ground, and its leading edge often arrives before the rain. A warm front brings warming, and wind dies down as an inversion forms.
  - id: weather-thunderstorms-05
    type: single
    topic: 雷暴
    yearTag: 2026
    stem: 看到闪电后15秒听到雷声，声速按340米/秒计，闪电距观察者约（　）。
    options:
      - 2.55千米
      - 15千米
      - 5.1千米
    answer: [2]
    explanation: 光几乎瞬间到达，距离为340×15＝5100米，已在雷击危险范围内。雷声只走单程，不必像回声测距那样除以2。
    en:
      stem: Thunder follows a flash by 15 seconds. With sound at 340 m/s, how far away was the lightning?
      options:
        - 2.55 km
        - 15 km
        - 5.1 km
      explanation: Light arrives almost at once, so the distance is 340 × 15 = 5,100 m, within striking range. The sound travels one way, so it is not halved as an echo would be.
  - id: weather-thunderstorms-06
    type: single
    topic: 雷暴
    yearTag: 2026
    stem: 我国内陆由地面受热引起的热雷暴，最常出现在（　）。
    options:
      - 夏季午后到傍晚
      - 冬季午后到傍晚
      - 夏季后半夜到清晨
    answer: [0]
    explanation: 夏季午后地面最热、水汽充足，低层最不稳定。后半夜陆地已经冷却，那时多发的是海上的对流。
    en:
      stem: When are heat thunderstorms commonest in inland China?
      options:
        - Summer afternoons and early evenings
        - Winter afternoons and early evenings
        - Summer nights, towards dawn
      explanation: On summer afternoons the ground is hottest, moisture is plentiful and the low air is least stable. Land has cooled by the small hours, when convection favours the sea.
  - id: weather-thunderstorms-07
    type: single
    topic: 雷暴
    yearTag: 2026
    stem: 许多雷暴单体排列成狭长的带状，过境时伴有大风和强降水，这种天气系统称为（　）。
    options:
      - 低空急流
      - 飑线
      - 高压脊线
    answer: [1]
    explanation: 飑线是排成带状的雷暴群，常出现在冷锋前，难以绕飞。低空急流只是低层的强风带，本身不是雷暴群。
    en:
      stem: What is a long, narrow band of storm cells that passes with violent wind and heavy rain?
      options:
        - A low-level jet
        - A squall line
        - A ridge line
      explanation: A squall line is a band of storms, often ahead of a cold front, and is hard to fly round. A low-level jet is a belt of strong wind, not a group of storms.
  - id: weather-thunderstorms-08
    type: judge
    topic: 雷暴
    yearTag: 2026
    stem: 无人机保持在积雨云云底以下飞行，可以避开雷暴的强烈升降气流。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 云下正是上升气流的入口和下沉气流的出口，还有雷击、强降水和风切变。应远离雷暴或降落，而不是从云下穿过。
    en:
      stem: Staying below the base of a cumulonimbus keeps a drone clear of the storm's strong vertical currents.
      options:
        - 'True'
        - 'False'
      explanation: Beneath the cloud is where the updraught enters and the downdraught leaves, with lightning, heavy rain and shear as well. Keep well away or land.
  - id: weather-thunderstorms-09
    type: single
    topic: 冰雹与下击暴流
    yearTag: 2027
    figureId: weather-downburst
    stem: 固定翼无人机沿图中虚线穿过下击暴流，在哪个位置会因空速突增而上飘，容易诱使操控员收油门？
    options:
      - 位置③
      - 位置②
      - 位置①
    answer: [2]
    explanation: 位置①的外流迎着机头吹，空速和升力突增。随后位置②是强下沉气流，位置③转为顺风、空速骤减，先前若收了油门就更难改出。
    en:
      stem: A fixed-wing drone crosses the downburst along the dashed line. Where does a jump in airspeed make it balloon and tempt the pilot to cut power?
      options:
        - Position ③
        - Position ②
        - Position ①
      explanation: At ① the outflow blows against the nose, so airspeed and lift jump. Then come the downdraught at ② and a tailwind at ③ that takes airspeed away, which is worse with the power already cut.
  - id: weather-thunderstorms-10
    type: judge
    topic: 冰雹与下击暴流
    yearTag: 2026
    stem: 在强雷暴云体之外、云砧下方的无雨区飞行，也可能遭到冰雹袭击。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 强上升气流把冰雹带到高处，高空风可把它抛到云外数千米。看不到降雨并不表示没有冰雹。
    en:
      stem: Hail can strike in the rain-free air beneath a severe storm's anvil, outside the main cloud.
      options:
        - 'True'
        - 'False'
      explanation: Strong updraughts carry hail high, and upper winds can throw it kilometres from the cloud. An absence of rain does not rule out hail.
