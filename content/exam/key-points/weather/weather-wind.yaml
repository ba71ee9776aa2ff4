id: weather-wind
chapter: weather
order: 40
title:
  zh: 风的形成与判读
  en: How wind forms and how to read it
summary:
  zh: 风向指风的来向；白天吹海风、谷风，夜间吹陆风、山风。
  en: Wind is named by where it comes from; sea and valley breezes blow by day, land and mountain breezes by night.
figureId: weather-sea-breeze
body:
  zh: |
    **风向是风的来向**，270°即西风。

    - **风向袋**：大口迎风，尾部指向下风；越接近水平，风越大。
    - **风羽**：风杆从站点伸向风的来向。我国天气图上长划为4米/秒，短划为2米/秒。
    - 4级风为5.5～7.9米/秒，5级风为8.0～10.7米/秒。能否起飞要看阵风和作业高度上的风。

    水平气压梯度力推动空气从高压流向低压；地转偏向力使北半球气流 **向右偏**，只改方向不改速度。自由大气中背风而立，低压在左。

    白天陆地、山坡升温快，吹 **海风、谷风**；夜间相反，吹 **陆风、山风**。

    **易错**：风向袋尾部所指的是风的去向，不是风向。
  en: |
    **Wind is named by where it comes from**: 270° is a westerly.

    - **Wind sock**: the wide mouth faces the wind and the tail points downwind. The nearer horizontal, the stronger the wind.
    - **Wind barb**: the shaft runs from the station towards the wind's source. On Chinese charts a long barb is 4 m/s and a short one 2 m/s.
    - Force 4 is 5.5–7.9 m/s and force 5 is 8.0–10.7 m/s. Decide on the gusts and the wind at working height.

    The pressure gradient pushes air from high to low pressure. The Coriolis force turns it **right** in the northern hemisphere without changing its speed. In the free atmosphere, with your back to the wind, low pressure is on your left.

    Land and slopes warm fast by day, giving **sea and valley breezes**; night brings **land and mountain breezes**.

    **Trap**: a sock's tail shows where the wind is going, not the wind direction.
numbers:
  - label:
      zh: 风速换算
      en: Wind speed conversion
    value:
      zh: 1米/秒＝3.6千米/时≈2节
      en: 1 m/s = 3.6 km/h ≈ 2 kt
  - label:
      zh: 4级风、5级风
      en: Force 4 and force 5
    value:
      zh: 5.5～7.9、8.0～10.7米/秒
      en: 5.5–7.9 and 8.0–10.7 m/s
questions:
  - id: weather-wind-01
    type: single
    topic: 风向与风速判读
    yearTag: 2027
    figureId: weather-wind-sock
    stem: 图为起降场风向袋的俯视图，此时的风是（　）。
    options:
      - 东北风
      - 东南风
      - 西北风
    answer: [2]
    explanation: 风向袋大口朝西北、细尾指向东南，说明风从西北吹来。把尾部指向当作风向，就会错答成东南风。
    en:
      stem: The figure shows a wind sock from overhead. What is the wind?
      options:
        - North-easterly
        - South-easterly
        - North-westerly
      explanation: The mouth faces north-west and the narrow tail points south-east, so the wind comes from the north-west. Taking the tail's direction gives south-easterly by mistake.
  - id: weather-wind-02
    type: single
    topic: 风向与风速判读
    yearTag: 2027
    figureId: weather-wind-barb
    stem: 按我国天气图的画法（长划4米/秒，短划2米/秒），图中风羽表示（　）。
    options:
      - 东北风，10米/秒
      - 东北风，12米/秒
      - 西南风，10米/秒
    answer: [0]
    explanation: 风杆从站点伸向东北，表示风从东北来；两长一短为2×4＋2＝10米/秒。西南是风的去向。
    en:
      stem: On Chinese charts a long barb is 4 m/s and a short one 2 m/s. What wind does the figure show?
      options:
        - North-easterly, 10 m/s
        - North-easterly, 12 m/s
        - South-westerly, 10 m/s
      explanation: The shaft runs north-east from the station, towards the wind's source, and two long barbs and a short one make 2 × 4 + 2 = 10 m/s. South-west is where the wind is going.
  - id: weather-wind-03
    type: single
    topic: 风向与风速判读
    yearTag: 2026
    stem: 风向袋时而吹平、时而下垂，并不断左右摆动，说明（　）。
    options:
      - 风力微弱，场地接近静风
      - 风力很强，风向较稳定
      - 阵风明显，风向不稳定
    answer: [2]
    explanation: 风向袋的抬起程度反映风速，指向反映风向，两者都在变就是阵性风。稳定的强风会使它持续平直地指向一个方向。
    en:
      stem: A wind sock keeps lifting, drooping and swinging from side to side. What does that show?
      options:
        - Light air that is close to calm
        - Very strong wind of steady direction
        - Gusty wind of unsteady direction
      explanation: The sock's lift shows speed and its alignment shows direction, so change in both means gusts. A steady strong wind holds it straight out in one direction.
  - id: weather-wind-04
    type: single
    topic: 风向与风速判读
    yearTag: 2026
    stem: 风速仪测得平均风速为9米/秒，对应的风力等级是（　）。
    options:
      - 5级
      - 4级
      - 9级
    answer: [0]
    explanation: 5级风为8.0～10.7米/秒，4级风最大为7.9米/秒。风级不等于米/秒数，9级风已超过20米/秒。
    en:
      stem: An anemometer shows a mean wind of 9 m/s. What Beaufort force is that?
      options:
        - Force 5
        - Force 4
        - Force 9
      explanation: 'Force 5 covers 8.0–10.7 m/s, and force 4 ends at 7.9 m/s. The force number is not the speed: force 9 is over 20 m/s.'
  - id: weather-wind-05
    type: single
    topic: 风向与风速判读
    yearTag: 2026
    stem: 起飞方向为090°，风向120°、风速8米/秒（方向基准相同），侧风分量为（　）。
    options:
      - 右侧风6.9米/秒
      - 右侧风4米/秒
      - 左侧风4米/秒
    answer: [1]
    explanation: 风从机头右侧30°吹来，侧风分量为8×sin30°＝4米/秒。用余弦算出的6.9米/秒是逆风分量。
    en:
      stem: Take-off direction is 090° and the wind is 120° at 8 m/s, on the same north reference. What is the crosswind?
      options:
        - 6.9 m/s from the right
        - 4 m/s from the right
        - 4 m/s from the left
      explanation: The wind is 30° right of the nose, so the crosswind is 8 × sin 30° = 4 m/s. The cosine gives 6.9 m/s, which is the headwind.
  - id: weather-wind-06
    type: single
    topic: 风向与风速判读
    yearTag: 2027
    isScenario: true
    stem: 手册规定最大允许风速为10米/秒。现场平均风速7米/秒，每隔几分钟出现13米/秒的阵风，操控员应当（　）。
    options:
      - 趁间隙起飞，升高避开阵风
      - 推迟飞行，等阵风降到限制以内
      - 照常飞行，平均风速未超限
    answer: [1]
    explanation: 无人机承受的是瞬时风，阵风超限就可能无法保持位置。只看平均值会低估风险，而且近地层的风通常越高越大。
    en:
      stem: The manual's wind limit is 10 m/s. The mean wind is 7 m/s, with gusts of 13 m/s every few minutes. What should the pilot do?
      options:
        - Launch in a lull and climb clear of them
        - Postpone until the gusts are within the limit
        - Fly, as the mean is within the limit
      explanation: The aircraft must cope with the wind of the moment, and may not hold position in a gust over its limit. The mean understates the risk, and wind usually strengthens with height.
  - id: weather-wind-07
    type: judge
    topic: 风向与风速判读
    yearTag: 2026
    stem: 在开阔平原上，离地100米处的平均风速通常大于手持风速仪在地面测得的数值。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 地面摩擦使贴地的风减速，高度增加后摩擦影响减弱。地面风在限制以内，并不能说明作业高度上的风也合格。
    en:
      stem: Over open, flat country the mean wind at 100 m is usually stronger than a hand-held anemometer shows on the ground.
      options:
        - 'True'
        - 'False'
      explanation: Friction slows the wind near the ground, and its effect fades with height. A surface wind within limits does not show that the wind at working height is.
  - id: weather-wind-08
    type: single
    topic: 地转偏向力
    yearTag: 2026
    stem: 地转偏向力对北半球水平运动的空气有什么作用？
    options:
      - 使其向左偏，不改变速率
      - 使其向右偏，并不断加速
      - 使其向右偏，不改变速率
    answer: [2]
    explanation: 地转偏向力垂直于运动方向，在北半球指向右侧，所以只改变方向。使空气加速的是气压梯度力，向左偏则发生在南半球。
    en:
      stem: What does the Coriolis force do to air moving horizontally in the northern hemisphere?
      options:
        - Turns it left without changing its speed
        - Turns it right and speeds it up
        - Turns it right without changing its speed
      explanation: It acts at right angles to the motion, to the right in the north, so it changes direction alone. The pressure gradient is what accelerates air, and leftward turning belongs to the southern hemisphere.
  - id: weather-wind-09
    type: single
    topic: 地转偏向力
    yearTag: 2026
    stem: 北半球自由大气中吹稳定的西风，低压区位于该处的（　）。
    options:
      - 东侧
      - 北侧
      - 南侧
    answer: [1]
    explanation: 北半球背风而立，低压在左；背对西风面向东，左侧是北。受地转偏向力作用，高空风沿等压线吹，并不直接吹向低压。
    en:
      stem: A steady westerly blows in the free atmosphere of the northern hemisphere. Where is the lower pressure?
      options:
        - To the east
        - To the north
        - To the south
      explanation: With your back to the wind, low pressure is on your left; facing east, that is north. The Coriolis force makes upper winds follow the isobars instead of blowing straight at the low.
  - id: weather-wind-10
    type: single
    topic: 海陆风与山谷风
    yearTag: 2026
    stem: 背景风很弱的晴朗午后，无人机从海岸飞往海上作业，低空返航时最可能遇到（　）。
    options:
      - 由陆地吹向海面的逆风
      - 由海面升起的强上升气流
      - 由海面吹向陆地的顺风
    answer: [2]
    explanation: 白天陆地升温快、空气上升，低层空气由海面流向陆地，返航为顺风。由陆地吹向海面的陆风出现在夜间。
    en:
      stem: On a sunny afternoon with little general wind, a drone works offshore. What is it likeliest to meet when returning low to the coast?
      options:
        - A headwind blowing from land to sea
        - Strong thermals rising from the water
        - A tailwind blowing from sea to land
      explanation: By day the land warms faster and its air rises, drawing low-level air in from the sea, so the return is downwind. The land breeze blows at night.
  - id: weather-wind-11
    type: single
    topic: 海陆风与山谷风
    yearTag: 2026
    stem: 天气稳定的晴朗夜间，山坡附近的空气通常怎样流动？
    options:
      - 沿坡向下流，称为山风
      - 沿坡向下流，称为谷风
      - 沿坡向上流，称为谷风
    answer: [0]
    explanation: 夜间山坡散热快，变冷变重的空气流向谷底；风以来向命名，所以叫山风。谷风是白天由谷底吹向山坡的风。
    en:
      stem: How does air near a mountainside usually move on a clear, settled night?
      options:
        - Down the slope, as a mountain breeze
        - Down the slope, as a valley breeze
        - Up the slope, as a valley breeze
      explanation: Slopes cool fast at night and the dense air drains downhill; named for its source, it is a mountain breeze. The valley breeze blows uphill by day.
  - id: weather-wind-12
    type: single
    topic: 风向与风速判读
    yearTag: 2026
    stem: 使静止的空气开始水平运动、形成风的原动力是（　）。
    options:
      - 水平气压梯度力
      - 地转偏向力
      - 惯性离心力
    answer: [0]
    explanation: 水平方向的气压差把空气从高压推向低压，气压梯度越大风越强。地转偏向力和惯性离心力都要在空气运动之后才出现。
    en:
      stem: Which force sets still air moving horizontally as wind?
      options:
        - The pressure gradient force
        - The Coriolis force
        - The centrifugal force
      explanation: A horizontal pressure difference pushes air from high to low, and a steeper gradient gives more wind. Coriolis and centrifugal effects appear only once air is moving.
