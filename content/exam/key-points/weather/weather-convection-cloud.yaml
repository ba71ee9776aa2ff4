id: weather-convection-cloud
chapter: weather
order: 50
title:
  zh: 对流、稳定度与云
  en: Convection, stability and cloud
summary:
  zh: 冲击力使空气开始上升，稳定度决定它能否继续；不稳定出积状云，稳定出层状云。
  en: 'A trigger starts air rising and stability decides whether it continues: unstable air builds heaped cloud, stable air layered cloud.'
body:
  zh: |
    使空气开始垂直运动的作用叫 **对流冲击力**：

    - **热力**：地面受热不均。白天沙地、水泥地上空上升，水面、树林上空下沉。
    - **动力**：山坡、锋面抬升或气流辐合。

    未饱和气块每上升100米约降温 **1 ℃**。上升后仍比周围暖就继续上升，即不稳定；环境气温随高度降得越快越不稳定。

    | | 稳定 | 不稳定 |
    |---|---|---|
    | 云 | 层状 | 积状 |
    | 降水 | 连续性 | 阵性 |
    | 飞行 | 平稳、能见度差 | 颠簸 |

    云按云底高分为低云（2000米以下）、中云和高云（6000米以上）。民航把天空分成 **8份** 报云量。

    **易错**：积雨云顶很高，但云底低，属于低云。
  en: |
    A **trigger** starts air moving vertically:

    - **Thermal**: uneven heating. By day air rises over sand and concrete and sinks over water and woods.
    - **Mechanical**: lifting by slopes, fronts or convergence.

    Unsaturated air cools about **1 °C** per 100 m as it rises. If it is still warmer than its surroundings it keeps rising: the air is unstable. The faster the surroundings cool with height, the less stable the air.

    | | Stable | Unstable |
    |---|---|---|
    | Cloud | Layered | Heaped |
    | Rain | Continuous | Showers |
    | Flying | Smooth, hazy | Bumpy |

    Cloud is classed by its base as low (under 2,000 m), medium or high (over 6,000 m). Aviation reports cloud amount in **eighths** of the sky.

    **Trap**: cumulonimbus has a very high top but a low base, so it is low cloud.
numbers:
  - label:
      zh: 干绝热递减率
      en: Dry adiabatic lapse rate
    value:
      zh: 每100米约1 ℃
      en: about 1 °C per 100 m
questions:
  - id: weather-convection-cloud-01
    type: single
    topic: 对流与冲击力
    yearTag: 2026
    stem: 晴朗的夏日午后，哪种地表上空最容易出现上升气流？
    options:
      - 水面开阔的水库
      - 大片裸露的沙石地
      - 刚灌过水的稻田
    answer: [1]
    explanation: 沙石地升温快，其上空气比周围暖而上升。水库和水田虽然蒸发多，但升温慢，上空多为下沉气流。
    en:
      stem: On a sunny summer afternoon, over which surface is rising air likeliest?
      options:
        - A large, open reservoir
        - Bare sand and rock
        - Flooded rice fields
      explanation: Sand and rock heat quickly, so the air over them becomes warmer than its surroundings and rises. Water evaporates freely but warms slowly, so air tends to sink there.
  - id: weather-convection-cloud-02
    type: single
    topic: 对流与冲击力
    yearTag: 2026
    stem: 下列空气上升现象中，由动力对流冲击力引起的是（　）。
    options:
      - 城区比郊区暖而空气上升
      - 向阳坡受日晒后空气上升
      - 水平气流遇到山坡而被迫抬升
    answer: [2]
    explanation: 动力冲击力来自地形、锋面或辐合造成的机械抬升。向阳坡虽也与地形有关，但空气是因受热而上升，属于热力原因。
    en:
      stem: Which of these is rising air set off by a mechanical trigger?
      options:
        - Air rising over a warm city
        - Air rising from a sun-warmed slope
        - Wind forced upwards by a mountainside
      explanation: Mechanical triggers are forced lifting by terrain, fronts or convergence. A sunny slope also involves terrain, but there the air rises because it is heated.
  - id: weather-convection-cloud-03
    type: single
    topic: 对流与冲击力
    yearTag: 2026
    stem: 晴天午后，固定翼无人机保持油门和姿态不变，低空从水泥场坪上空飞到大片湖面上空，最可能出现（　）。
    options:
      - 受到湖面蒸发的水汽托举而升高
      - 由上升气流转入下沉气流而掉高
      - 由下沉气流转入上升气流而升高
    answer: [1]
    explanation: 白天水泥地比湖面热，场坪上空气流上升，湖面上空气流下沉，无人机有掉高趋势。水面蒸发不会形成能托起飞机的气流。
    en:
      stem: On a sunny afternoon a fixed-wing drone holds power and attitude while passing low from a concrete apron to a large lake. What is likeliest?
      options:
        - It climbs on the vapour coming off the water
        - It sinks as rising air gives way to sinking air
        - It climbs as sinking air gives way to rising air
      explanation: By day concrete is hotter than water, so air rises over the apron and sinks over the lake. Evaporation makes no current that could lift an aircraft.
  - id: weather-convection-cloud-04
    type: judge
    topic: 对流与冲击力
    yearTag: 2026
    stem: 近地面空气从四周向同一区域辐合时，该区域会产生上升运动。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 汇聚的空气不能进入地面，只能向上运动，这是动力抬升的一种。低层空气向外辐散时，才由上方空气下沉补充。
    en:
      stem: Where surface air converges on an area from all sides, the air there rises.
      options:
        - 'True'
        - 'False'
      explanation: 'Converging air cannot go into the ground, so it goes up: a form of mechanical lifting. Sinking goes with surface air spreading outwards.'
  - id: weather-convection-cloud-05
    type: single
    topic: 大气稳定度
    yearTag: 2026
    stem: 未饱和气块每上升100米降温约1 ℃。对它而言，环境气温怎样分布时大气不稳定？
    options:
      - 每升高100米升高1.3 ℃
      - 每升高100米降低0.4 ℃
      - 每升高100米降低1.3 ℃
    answer: [2]
    explanation: 环境降温比气块快，气块上升后就比周围暖，会继续加速上升。环境降温慢或出现逆温时，气块比周围冷，将沉回原处。
    en:
      stem: Unsaturated air cools about 1 °C per 100 m as it rises. In which surroundings is it unstable?
      options:
        - Warming by 1.3 °C per 100 m
        - Cooling by 0.4 °C per 100 m
        - Cooling by 1.3 °C per 100 m
      explanation: If the surroundings cool faster than the parcel, it stays warmer and keeps rising. With slow cooling or an inversion it becomes colder than its surroundings and sinks back.
  - id: weather-convection-cloud-06
    type: multi
    topic: 大气稳定度
    yearTag: 2026
    stem: 哪些现象表明低层大气不稳定？
    options:
      - 出现忽大忽小的阵雨
      - 烟囱的烟平展成薄层
      - 大片层云下着毛毛雨
      - 积云迅速向上发展
    answer: [0, 3]
    explanation: 积云发展和阵性降水都源于旺盛的对流。烟平展成层、层云和毛毛雨说明垂直运动受到抑制，是稳定的表现。
    en:
      stem: Which signs show that the lower air is unstable?
      options:
        - Showers that come and go
        - Chimney smoke spreading in a thin, flat sheet
        - Drizzle from a wide sheet of stratus
        - Cumulus growing quickly upwards
      explanation: Growing cumulus and showers come from active convection. Flat smoke, stratus and drizzle show that vertical motion is suppressed and the air is stable.
  - id: weather-convection-cloud-07
    type: single
    topic: 云量与云状
    yearTag: 2026
    stem: 民航气象观测中，云遮蔽了一半天空，云量应记为（　）。
    options:
      - 4个量
      - 5个量
      - 6个量
    answer: [0]
    explanation: 民航采用八分制，一半天空为8×1/2＝4个量。记作5是套用了一般地面气象观测的十分制。
    en:
      stem: Cloud covers half the sky. Which figure does an aviation observer record as the cloud amount?
      options:
        - '4'
        - '5'
        - '6'
      explanation: Aviation divides the sky into eighths, so half is 8 × 1/2 = 4. Five comes from the tenths used in China's general surface observations.
  - id: weather-convection-cloud-08
    type: single
    topic: 云量与云状
    yearTag: 2026
    stem: 按我国的云分类，积雨云属于哪一族，依据是什么？
    options:
      - 低云，依据云底高度
      - 中云，依据云体平均高度
      - 高云，依据云顶高度
    answer: [0]
    explanation: 云族按云底高度划分，积雨云的云底通常在2000米以下，属于低云。它的云顶虽可达对流层顶，但不是分类依据。
    en:
      stem: In China's cloud classification, which family is cumulonimbus in, and why?
      options:
        - Low cloud, by the height of its base
        - Medium cloud, by its average height
        - High cloud, by the height of its top
      explanation: Families go by cloud base, and that of cumulonimbus is usually under 2,000 m. Its top may reach the tropopause, but the top is not the criterion.
  - id: weather-convection-cloud-09
    type: single
    topic: 云量与云状
    yearTag: 2026
    stem: 某云块底部平坦发暗，云体高耸如塔，顶部轮廓清晰、像花椰菜。它是（　）。
    options:
      - 浓积云
      - 淡积云
      - 层积云
    answer: [0]
    explanation: 高耸、顶部呈花椰菜状是浓积云的特征，云中颠簸强，还可能发展成积雨云。淡积云扁平，厚度小于水平宽度。
    en:
      stem: A cloud has a flat, dark base, towers upwards and has a sharp, cauliflower-like top. What is it?
      options:
        - Towering cumulus
        - Fair-weather cumulus
        - Stratocumulus
      explanation: Height and a cauliflower top mark towering cumulus, which is very turbulent and may become cumulonimbus. Fair-weather cumulus is wider than it is tall.
  - id: weather-convection-cloud-10
    type: single
    topic: 云量与云状
    yearTag: 2026
    stem: 云层暗灰、均匀布满天空，看不出太阳位置，并已连续降雨数小时。这种云最可能是（　）。
    options:
      - 积雨云
      - 卷层云
      - 雨层云
    answer: [2]
    explanation: 雨层云厚而范围广，产生连续性降水。积雨云的降水是阵性的；卷层云薄而透光，常有晕，不产生到达地面的降水。
    en:
      stem: Uniform dark grey cloud fills the sky, hides the sun and has given steady rain for hours. What is it likeliest to be?
      options:
        - Cumulonimbus
        - Cirrostratus
        - Nimbostratus
      explanation: Nimbostratus is thick and widespread and gives continuous rain. Cumulonimbus gives showers, while thin cirrostratus lets the sun through, often with a halo.
