id: weather-charts-imagery
chapter: weather
order: 110
title:
  zh: 天气图、云图与预报
  en: Charts, satellite images and forecasts
summary:
  zh: 可见光云图看厚薄，红外云图看高低；等压线越密，风越大。
  en: Visible images show thickness and infrared shows height; closer isobars mean more wind.
body:
  zh: |
    **可见光云图** 靠反射阳光成像，只能白天用，云越厚越白。**红外云图** 反映温度，昼夜可用，云顶越高越冷就越白。

    | 云 | 可见光 | 红外 |
    |---|---|---|
    | 积雨云 | 亮白 | 亮白 |
    | 雾、低层云 | 白而均匀 | 暗灰 |
    | 薄卷云 | 灰、纤维状 | 较白 |

    **地面天气图** 上等压线越密风越大。北半球低压区气流逆时针辐合上升，多云雨；高压区顺时针辐散下沉，多晴天。

    提前几天看天气形势，起飞前看 **实况、雷达回波和0～2小时临近预报**。连续的云图可显示云系的移向和发展。

    **易错**：红外云图上白表示冷，不表示云厚或正在下雨。
  en: |
    **Visible images** use reflected sunlight, so they work by day and thicker cloud is whiter. **Infrared images** show temperature day and night: higher, colder tops are whiter.

    | Cloud | Visible | Infrared |
    |---|---|---|
    | Cumulonimbus | Bright white | Bright white |
    | Fog, low stratus | Smooth white | Dark grey |
    | Thin cirrus | Grey, fibrous | Whitish |

    On a **surface chart**, closer isobars mean more wind. In the northern hemisphere air spirals anticlockwise into a low and rises, giving cloud and rain; it sinks and spirals clockwise out of a high, giving fine weather.

    Use the general outlook days ahead, then **observations, radar and the 0–2 hour nowcast** before take-off. A sequence of images shows how cloud is moving and growing.

    **Trap**: white on infrared means cold, not thick or raining.
questions:
  - id: weather-charts-imagery-01
    type: single
    topic: 卫星云图
    yearTag: 2026
    stem: 在常规黑白红外云图上，云区色调越白，表示（　）。
    options:
      - 云底高度越低
      - 云顶温度越低
      - 反射的阳光越强
    answer: [1]
    explanation: 红外云图显示的是温度，越冷越白，通常也意味着云顶越高。反射阳光的强弱决定的是可见光云图的色调。
    en:
      stem: On a standard greyscale infrared image, what does whiter cloud mean?
      options:
        - A lower cloud base
        - A colder cloud top
        - More reflected sunlight
      explanation: 'Infrared shows temperature: colder is whiter, which usually means a higher top. Reflected sunlight sets the tone of a visible image.'
  - id: weather-charts-imagery-02
    type: single
    topic: 卫星云图
    yearTag: 2026
    stem: 白天某云区在可见光云图上白而均匀、边缘与河谷吻合，在红外云图上却与地面色调相近。它最可能是（　）。
    options:
      - 旺盛的积雨云
      - 雾或低层云
      - 高空的薄卷云
    answer: [1]
    explanation: 反光强而顶部温度接近地面，说明云顶很低，符合雾或层云。积雨云和卷云的云顶很冷，在红外云图上会明显发白。
    en:
      stem: By day a patch is smooth and white on the visible image, with edges that follow a valley, but nearly matches the ground on infrared. What is it likeliest to be?
      options:
        - Active cumulonimbus
        - Fog or low stratus
        - Thin, high cirrus
      explanation: Strong reflection with a top nearly as warm as the ground means very low cloud or fog. Cumulonimbus and cirrus have cold tops that stand out white on infrared.
  - id: weather-charts-imagery-03
    type: single
    topic: 卫星云图
    yearTag: 2026
    stem: 某团状云在可见光和红外云图上都十分白亮，且半小时内面积迅速扩大。作业区位于其移动路径上，应防范（　）。
    options:
      - 雷电和短时大风
      - 辐射雾和静风
      - 低层云和毛毛雨
    answer: [0]
    explanation: 两种云图上都亮白，说明云又厚又高，迅速扩大是强对流发展的信号。雾和层云的顶部温度高，在红外云图上呈灰暗色。
    en:
      stem: A rounded cloud mass is brilliant white on both visible and infrared images and has grown fast in half an hour. What should a site in its path expect?
      options:
        - Lightning and squalls
        - Radiation fog and calm
        - Low stratus and drizzle
      explanation: White on both means thick and tall, and fast growth signals strong convection. Fog and stratus have warm tops and look dull grey on infrared.
  - id: weather-charts-imagery-04
    type: judge
    topic: 卫星云图
    yearTag: 2026
    stem: 红外云图依靠云层反射的阳光成像，所以夜间无法使用。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 红外云图接收云和地表自身发出的热辐射，昼夜都能使用。依靠反射阳光的是可见光云图。
    en:
      stem: Infrared images rely on sunlight reflected by cloud, so they cannot be used at night.
      options:
        - 'True'
        - 'False'
      explanation: Infrared sensors receive heat given off by cloud and ground, so they work day and night. It is the visible image that needs sunlight.
  - id: weather-charts-imagery-05
    type: single
    topic: 卫星云图
    yearTag: 2026
    stem: 光照条件相同时，下列哪种目标在可见光云图上通常最暗？
    options:
      - 无云且覆盖新雪的地面
      - 正在降雨的深厚云层
      - 无云且无耀斑的深水湖面
    answer: [2]
    explanation: 可见光云图的色调取决于反照率，水面反射最少，所以最暗。厚雨云从地面看很黑，从卫星上看却因反光强而很白。
    en:
      stem: In the same light, which usually looks darkest on a visible satellite image?
      options:
        - Cloud-free ground under fresh snow
        - Deep cloud that is giving rain
        - A deep, cloud-free lake without sun glint
      explanation: Tone depends on reflectivity, and water reflects least. Thick rain cloud looks black from below, but reflects strongly and is white from space.
  - id: weather-charts-imagery-06
    type: single
    topic: 天气图与预报
    yearTag: 2027
    figureId: weather-isobars
    stem: 图为地面等压线（单位：百帕），三地的地表状况相同。风最大的地点最可能是（　）。
    options:
      - P点
      - Q点
      - R点
    answer: [0]
    explanation: P点附近等压线最密，气压梯度最大，风也最大。Q点气压虽最低，但风速取决于气压差，而不是气压值本身。
    en:
      stem: The figure shows surface isobars in hPa, and the terrain is alike at all three sites. Where is the wind likely to be strongest?
      options:
        - Site P
        - Site Q
        - Site R
      explanation: The isobars are closest at P, so the gradient and the wind are greatest there. Q has the lowest pressure, but wind depends on the pressure difference, not the value.
  - id: weather-charts-imagery-07
    type: single
    topic: 天气图与预报
    yearTag: 2027
    figureId: weather-isobars
    stem: 图示气压系统位于北半球（单位：百帕），其近地面气流的特点是（　）。
    options:
      - 顺时针旋转，向四周辐散
      - 逆时针旋转，向四周辐散
      - 逆时针旋转，向中心辐合
    answer: [2]
    explanation: 等压线数值向中心减小，这是低压，北半球近地面气流逆时针流入并上升。顺时针向外辐散是高压的特点。
    en:
      stem: The pressure system shown, in hPa, is in the northern hemisphere. How does its surface air move?
      options:
        - Clockwise and outwards
        - Anticlockwise and outwards
        - Anticlockwise and inwards
      explanation: Values fall towards the centre, so it is a low, and surface air spirals in anticlockwise and rises. Clockwise outflow belongs to a high.
  - id: weather-charts-imagery-08
    type: single
    topic: 天气图与预报
    yearTag: 2026
    stem: 地面天气图显示作业区将处于高压中心附近，一般可预期（　）。
    options:
      - 空气下沉，少云，持续大风
      - 空气下沉，少云，风较小
      - 空气上升，多云，有降水
    answer: [1]
    explanation: 高压中心空气下沉增温，云不易形成，而且等压线稀疏、风小。气压高不等于风大，大风多在等压线密集的高压边缘。
    en:
      stem: The surface chart puts the work area near the centre of a high. What can generally be expected?
      options:
        - Sinking air, little cloud and lasting gales
        - Sinking air, little cloud and light wind
        - Rising air, much cloud and some rain
      explanation: Air sinks and warms at the centre of a high, so cloud is scarce, and slack isobars give light wind. High pressure does not mean high wind; gales occur at its edges.
  - id: weather-charts-imagery-09
    type: single
    topic: 天气图与预报
    yearTag: 2026
    stem: 夏季午后，要判断未来1小时作业点会不会受雷雨影响，最有用的资料是（　）。
    options:
      - 最新雷达回波动画和临近预报
      - 历年同月的雷暴日数统计
      - 昨晚发布的全市天气预报
    answer: [0]
    explanation: 雷暴范围小、变化快，连续的雷达回波能显示其位置、强度和移向。全市的日预报和气候统计都无法具体到某一地点的某一小时。
    en:
      stem: On a summer afternoon, what best shows whether a storm will reach the site in the next hour?
      options:
        - The latest radar loop and nowcast
        - Local thunder statistics for the month
        - Last night's 24-hour forecast for the city
      explanation: Storms are small and change fast, and a radar loop shows their position, strength and track. A daily city forecast or climate record cannot resolve one site and one hour.
