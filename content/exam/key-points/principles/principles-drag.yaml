id: principles-drag
chapter: principles
order: 50
title:
  zh: 附面层与四种阻力
  en: The boundary layer and four kinds of drag
summary:
  zh: 平飞时，废阻力随速度增大，诱导阻力随速度减小。
  en: In level flight parasite drag rises with speed while induced drag falls.
figureId: principles-drag-curves
body:
  zh: |
    **附面层**是紧贴表面、流速由零增至主流速度的薄层，沿流向逐渐变厚。层流变为紊流叫**转捩**；紊流摩擦大，却更不易分离。分离由粘性和逆压梯度共同造成。

    | 阻力 | 成因 | 减小办法 |
    |---|---|---|
    | 摩擦 | 粘性 | 表面光滑，减小浸润面积 |
    | 压差 | 分离造成前后压差 | 流线型，减小迎风面积 |
    | 干扰 | 部件间气流互相影响 | 结合处整流 |
    | 诱导 | 翼尖涡与下洗 | 大展弦比，翼梢小翼 |

    前三种合称**废阻力**。图中平飞时，①诱导阻力与速度平方成反比，②废阻力与速度平方成正比，两者相等时③总阻力最小。

    **易错点**：飞得越慢不等于阻力越小，低速大迎角时诱导阻力很大。
  en: |
    The **boundary layer** is the thin layer in which speed rises from zero at the surface to that of the main flow. It thickens downstream. **Transition** turns it from laminar to turbulent, which adds friction but resists separation. Separation needs both viscosity and an adverse pressure gradient.

    | Drag | Cause | Remedy |
    |---|---|---|
    | Skin friction | Viscosity | Smooth skin, less wetted area |
    | Form | Separation | Streamlining, less frontal area |
    | Interference | Flows meeting at joints | Fillets |
    | Induced | Tip vortices and downwash | High aspect ratio, winglets |

    The first three are **parasite drag**. In level flight, induced drag ① falls with speed squared and parasite drag ② rises with it. Total drag ③ is least where they are equal.

    **The trap**: slower does not always mean less drag. Induced drag is large at low speed.
questions:
  - id: principles-drag-01
    type: single
    topic: 附面层
    yearTag: 2026
    stem: 在未分离的附面层内，从机翼表面沿法线向外，空气相对机翼的流速（　）。
    options:
      - 处处等于主流速度
      - 由零逐渐增大到主流速度
      - 由主流速度逐渐减小到零
    answer: [1]
    explanation: 粘性使紧贴表面的空气附着不动，越往外受到的阻滞越小。只有假想的无粘气流才会以主流速度滑过表面。
    en:
      stem: Moving outwards from the skin through an attached boundary layer, how does the air's speed relative to the wing change?
      options:
        - It equals that of the main flow throughout
        - It rises from zero to that of the main flow
        - It falls from that of the main flow to zero
      explanation: Viscosity holds the innermost air to the skin, and its effect fades outwards. Only an imaginary frictionless flow would slide past at full speed.
  - id: principles-drag-02
    type: single
    topic: 附面层
    yearTag: 2026
    stem: 与层流附面层相比，紊流附面层（　）。
    options:
      - 摩擦阻力较大，较不易分离
      - 摩擦阻力较小，但更容易分离
      - 摩擦阻力较大，也更容易分离
    answer: [0]
    explanation: 紊流把外层的高速空气掺混到壁面附近，摩擦增大，同时更有能量抵抗逆压。紊流不等于分离，涡流发生器正是利用掺混来推迟分离。
    en:
      stem: How does a turbulent boundary layer compare with a laminar one?
      options:
        - More friction, and it separates less readily
        - Less friction, but it separates more readily
        - More friction, and it separates more readily
      explanation: 'Turbulence mixes fast air down to the wall, adding friction but also energy to resist rising pressure. Turbulent does not mean separated: vortex generators use mixing to delay separation.'
  - id: principles-drag-03
    type: single
    topic: 附面层
    yearTag: 2026
    stem: 附面层最容易在哪种区域发生分离？
    options:
      - 静压沿流向迅速升高的区域
      - 静压沿流向迅速降低的区域
      - 静压沿流向基本保持不变的区域
    answer: [0]
    explanation: 已被粘性减速的底层空气遇到逆压梯度会停滞、倒流，从而脱离表面。静压降低是顺压梯度，它推动气流加速，有利于附着。
    en:
      stem: Where is a boundary layer most likely to separate?
      options:
        - Where static pressure rises quickly downstream
        - Where static pressure falls quickly downstream
        - Where static pressure is nearly constant downstream
      explanation: Air already slowed by viscosity stops and reverses against rising pressure, and leaves the surface. Falling pressure accelerates the flow and helps it stay attached.
  - id: principles-drag-04
    type: multi
    topic: 摩擦阻力
    yearTag: 2026
    stem: 飞行速度不变时，哪些措施能减小摩擦阻力？
    options:
      - 使转捩点向前缘移动
      - 减小与气流接触的表面积
      - 延长层流段
      - 保持蒙皮光滑清洁
    answer: [1, 2, 3]
    explanation: 摩擦阻力取决于表面粗糙度、浸润面积和附面层状态。转捩点前移会扩大紊流区，摩擦阻力反而增大。
    en:
      stem: At a given speed, which measures reduce skin friction?
      options:
        - Moving the transition point towards the leading edge
        - Reducing the area in contact with the airflow
        - Extending the laminar region
        - Keeping the skin smooth and clean
      explanation: Skin friction depends on roughness, wetted area and the state of the boundary layer. Earlier transition enlarges the turbulent region and adds friction.
  - id: principles-drag-05
    type: judge
    topic: 摩擦阻力
    yearTag: 2026
    stem: 把机翼表面抛光到镜面程度，可以消除摩擦阻力。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 摩擦阻力的根源是空气的粘性，再光滑的表面上也有附面层。抛光只能减小它，不能消除它。
    en:
      stem: Polishing a wing to a mirror finish eliminates skin friction.
      options:
        - 'True'
        - 'False'
      explanation: Skin friction comes from viscosity, and even the smoothest skin has a boundary layer. Polishing reduces it but cannot remove it.
  - id: principles-drag-06
    type: single
    topic: 压差阻力
    yearTag: 2026
    stem: 给圆管起落架支柱套上水滴形整流罩后阻力明显下降，主要是因为（　）。
    options:
      - 表面积缩小，摩擦减小
      - 下洗减弱，诱导阻力减小
      - 分离区缩小，前后压力差减小
    answer: [2]
    explanation: 流线型的尾部使气流逐渐减速，低压尾流变窄，压差阻力大减。整流罩的表面积其实更大，摩擦阻力略有增加。
    en:
      stem: A teardrop fairing on a round undercarriage leg cuts its drag sharply. What is the main reason?
      options:
        - The surface area shrinks, and with it the friction
        - The downwash weakens, and with it the induced drag
        - The wake shrinks, and with it the fore-and-aft pressure difference
      explanation: The tapered tail slows the air gradually, narrowing the low-pressure wake and cutting form drag. The fairing actually has more surface, and slightly more friction.
  - id: principles-drag-07
    type: single
    topic: 压差阻力
    yearTag: 2026
    stem: 一块薄平板垂直迎着气流放置，它受到的阻力主要是（　）。
    options:
      - 摩擦阻力
      - 诱导阻力
      - 压差阻力
    answer: [2]
    explanation: 板前气流受阻形成高压，板后分离形成低压，前后压差很大。平板顺着气流放置时才以摩擦阻力为主。
    en:
      stem: A thin flat plate is held square to the airflow. What is most of its drag?
      options:
        - Skin friction
        - Induced drag
        - Form drag
      explanation: Pressure is high in front and low in the separated wake behind. Skin friction dominates only when the plate lies along the flow.
  - id: principles-drag-08
    type: single
    topic: 干扰阻力
    yearTag: 2026
    stem: 机身和吊舱在风洞中单独测得的阻力分别为6牛和2牛，装在一起后在相同条件下测得9牛。多出的部分称为（　）。
    options:
      - 配平阻力
      - 干扰阻力
      - 诱导阻力
    answer: [1]
    explanation: 部件靠在一起时绕流互相影响，使总阻力大于各自之和，多出的部分就是干扰阻力。诱导阻力则是产生升力的代价。
    en:
      stem: Tested separately, a fuselage has 6 N of drag and a pod 2 N. Joined, in the same conditions, they have 9 N. What is the extra called?
      options:
        - Trim drag
        - Interference drag
        - Induced drag
      explanation: The flows round adjoining parts disturb each other, making the total exceed the sum. Induced drag is instead the cost of making lift.
  - id: principles-drag-09
    type: single
    topic: 干扰阻力
    yearTag: 2026
    stem: 下列哪项措施专门用来减小干扰阻力？
    options:
      - 在两侧翼尖加装翼梢小翼
      - 在机翼上表面打蜡抛光
      - 在翼身结合处加整流片
    answer: [2]
    explanation: 整流片使结合处圆滑过渡，减少夹角里的气流分离。翼梢小翼针对诱导阻力，抛光针对摩擦阻力。
    en:
      stem: Which measure is aimed specifically at interference drag?
      options:
        - Fitting winglets to both of the wing tips
        - Waxing and polishing the upper surface
        - Filleting the wing-fuselage joint
      explanation: A fillet blends the joint and reduces separation in the corner. Winglets address induced drag, and polishing addresses skin friction.
  - id: principles-drag-10
    type: single
    topic: 诱导阻力
    yearTag: 2027
    figureId: principles-drag-curves
    stem: 图示为同一架飞机平飞时的三条阻力曲线，表示诱导阻力的是（　）。
    options:
      - 曲线①
      - 曲线②
      - 曲线③
    answer: [0]
    explanation: 平飞速度越大，所需升力系数越小，诱导阻力持续下降，对应曲线①。持续上升的②是废阻力，先降后升的③是总阻力。
    en:
      stem: The figure shows three drag curves for one aircraft in level flight. Which is induced drag?
      options:
        - Curve ①
        - Curve ②
        - Curve ③
      explanation: Faster level flight needs a lower lift coefficient, so induced drag keeps falling, as ① does. The rising curve ② is parasite drag, and the U-shaped ③ is the total.
  - id: principles-drag-11
    type: single
    topic: 诱导阻力
    yearTag: 2026
    stem: 机翼产生正升力时，翼尖涡是怎样形成的？
    options:
      - 上表面的空气绕翼尖流向下表面
      - 下表面的高压空气绕翼尖流向上表面
      - 螺旋桨滑流沿前缘扩散到翼尖
    answer: [1]
    explanation: 空气由高压流向低压，从下表面绕过翼尖向上翻卷，形成涡流并引起下洗。上表面流速虽高，静压却低，不会向下表面溢出。
    en:
      stem: How does a tip vortex form on a wing making positive lift?
      options:
        - Fast air on top curls round the tip to the lower surface
        - High-pressure air below curls round the tip to the top
        - The swirling slipstream spreads along the wing to the tip
      explanation: Air moves from high pressure to low, so it rolls up round the tip and causes downwash. The air on top is faster but at lower pressure, so it does not spill downwards.
  - id: principles-drag-12
    type: single
    topic: 诱导阻力
    yearTag: 2026
    stem: 长航时无人机采用细长机翼，主要的气动好处是（　）。
    options:
      - 诱导阻力小
      - 滚转响应更快
      - 摩擦阻力小
    answer: [0]
    explanation: 面积和升力系数相同时，展弦比越大，诱导阻力越小。浸润面积并未因此减少，摩擦阻力不会降低，滚转还会变慢。
    en:
      stem: What is the main aerodynamic benefit of a long-endurance drone's long, slender wing?
      options:
        - Low induced drag
        - A quicker roll response
        - Low skin friction
      explanation: For a given area and lift coefficient, a higher aspect ratio gives less induced drag. The wetted area is no smaller, so friction does not fall, and roll is slower.
  - id: principles-drag-13
    type: judge
    topic: 诱导阻力
    yearTag: 2026
    stem: 同一架飞机以相同空速在同一高度平飞，载重增加后诱导阻力会增大。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 重量增加需要更大的升力系数，而诱导阻力系数与升力系数的平方成正比。即使载荷装在机内、外形不变，阻力也会增大。
    en:
      stem: At the same airspeed and height in level flight, an aircraft has more induced drag when it is more heavily loaded.
      options:
        - 'True'
        - 'False'
      explanation: More weight needs a higher lift coefficient, and induced drag goes with its square. Drag rises even when the load is inside and the shape is unchanged.
