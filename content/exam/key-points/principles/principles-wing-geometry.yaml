id: principles-wing-geometry
chapter: principles
order: 30
title:
  zh: 翼型与机翼的几何参数
  en: Aerofoil and wing geometry
summary:
  zh: 厚度和弯度都以弦长为基准；展弦比＝翼展²÷机翼面积。
  en: Thickness and camber are measured against the chord; aspect ratio = span² ÷ area.
figureId: principles-aerofoil
body:
  zh: |
    **翼型**是机翼平行于飞机对称面的剖面。低速翼型前缘圆、后缘尖。

    - ① **翼弦**：连接前、后缘的直线。
    - ② **中弧线**：上、下表面之间各中点的连线。
    - ③ **最大厚度**：除以弦长得相对厚度。
    - ④ **最大弯度**：中弧线到翼弦的最大距离，除以弦长得相对弯度。对称翼型弯度为零。

    NACA 2412表示相对弯度2%、最大弯度在距前缘40%弦长处、相对厚度12%。

    俯视机翼：**展弦比**＝翼展²÷面积；**梢根比**＝翼尖弦长÷翼根弦长；后掠可推迟高速时激波的出现。正视时翼尖上翘的角是**上反角**。

    **易错点**：**安装角**是翼弦与机身纵轴的夹角，装好就不变；迎角则随飞行状态改变。
  en: |
    An **aerofoil** is a wing section parallel to the aircraft's plane of symmetry. Low-speed sections have a round nose and a sharp tail.

    - ① **Chord line**: straight from leading to trailing edge.
    - ② **Mean camber line**: midway between the surfaces.
    - ③ **Maximum thickness**: divide by the chord for the thickness ratio.
    - ④ **Maximum camber**: the largest gap between camber line and chord line. It is zero on a symmetrical section.

    NACA 2412 has 2% camber, located 40% of the chord from the leading edge, and is 12% thick.

    From above: **aspect ratio** = span² ÷ area; **taper ratio** = tip chord ÷ root chord; sweep delays shock waves at high speed. From ahead, the upward slope of the wings is **dihedral**.

    **The trap**: the **rigging angle of incidence**, between chord and fuselage axis, is built in. Angle of attack changes in flight.
numbers:
  - label:
      zh: 展弦比
      en: Aspect ratio
    value:
      zh: 翼展²÷机翼面积
      en: span² ÷ wing area
questions:
  - id: principles-wing-geometry-01
    type: single
    topic: 翼型参数
    yearTag: 2027
    figureId: principles-aerofoil
    stem: 图中翼型上，②所指的虚线是（　）。
    options:
      - 中弧线
      - 翼弦线
      - 附面层外边界
    answer: [0]
    explanation: 该虚线处处位于上、下表面的正中，是中弧线。翼弦线是连接前、后缘的直线，不随翼型弯曲。
    en:
      stem: On the aerofoil shown, what is the dashed line marked ②?
      options:
        - The mean camber line
        - The chord line
        - The boundary layer edge
      explanation: The dashed line lies midway between the surfaces, so it is the mean camber line. The chord line runs straight between the edges and does not curve.
  - id: principles-wing-geometry-02
    type: single
    topic: 翼型参数
    yearTag: 2027
    figureId: principles-aerofoil
    stem: 计算图中翼型的相对弯度，应当用（　）。
    options:
      - ③的长度除以①的长度
      - ④的长度除以①的长度
      - ④的长度除以③的长度
    answer: [1]
    explanation: ④是中弧线到翼弦的最大距离，①是翼弦，两者之比为相对弯度。③是上、下表面间的最大距离，除以弦长得到的是相对厚度。
    en:
      stem: Which ratio gives the relative camber of the aerofoil shown?
      options:
        - Length ③ divided by length ①
        - Length ④ divided by length ①
        - Length ④ divided by length ③
      explanation: Length ④ is the largest gap between camber line and chord, and ① is the chord. Length ③ runs from surface to surface and would give the thickness ratio.
  - id: principles-wing-geometry-03
    type: single
    topic: 翼型参数
    yearTag: 2026
    stem: 某翼型弦长250毫米，最大厚度30毫米，最大厚度处距前缘75毫米。其相对厚度为（　）。
    options:
      - 40%
      - 30%
      - 12%
    answer: [2]
    explanation: 相对厚度＝最大厚度÷弦长＝30÷250＝12%。75÷250＝30%是最大厚度的相对位置。
    en:
      stem: An aerofoil has a 250 mm chord and a maximum thickness of 30 mm, located 75 mm behind the leading edge. What is its thickness ratio?
      options:
        - 40%
        - 30%
        - 12%
      explanation: Thickness ratio = 30 ÷ 250 = 12%. The figure 75 ÷ 250 = 30% is the position of maximum thickness.
  - id: principles-wing-geometry-04
    type: single
    topic: 翼型参数
    yearTag: 2026
    stem: 中弧线与翼弦完全重合的翼型是（　）。
    options:
      - 平凸翼型
      - 凹凸翼型
      - 对称翼型
    answer: [2]
    explanation: 对称翼型上、下表面互为镜像，各处中点都落在翼弦上。平凸翼型只是下表面平直，中弧线仍向上弯。
    en:
      stem: On which aerofoil does the mean camber line coincide with the chord line?
      options:
        - A flat-bottomed section
        - An undercambered section
        - A symmetrical section
      explanation: A symmetrical section's surfaces mirror each other, so every midpoint lies on the chord. A flat-bottomed section has a straight lower surface, but its camber line still curves.
  - id: principles-wing-geometry-05
    type: single
    topic: 翼型参数
    yearTag: 2026
    stem: 翼型代号NACA 4415中，末两位“15”表示（　）。
    options:
      - 最大厚度为弦长的15%
      - 临界迎角为15°
      - 最大弯度为弦长的15%
    answer: [0]
    explanation: 四位数字翼型的末两位是相对厚度。相对弯度由第一位表示，本例为4%；代号中不含临界迎角。
    en:
      stem: In the designation NACA 4415, what does “15” mean?
      options:
        - Maximum thickness is 15% of the chord
        - The critical angle of attack is 15°
        - Maximum camber is 15% of the chord
      explanation: The last two digits of a four-digit section give its thickness ratio. Camber is the first digit, here 4%, and the code gives no stalling angle.
  - id: principles-wing-geometry-06
    type: single
    topic: 翼型参数
    yearTag: 2026
    stem: 低速无人机常用翼型的外形特点是（　）。
    options:
      - 前缘尖锐，后缘圆钝
      - 前缘圆钝，后缘尖锐
      - 前缘和后缘都做得很尖锐
    answer: [1]
    explanation: 圆前缘使气流在较大迎角范围内保持附着，尖后缘使上下气流平顺汇合。两头都尖的薄翼型适合超音速，低速时容易在前缘分离。
    en:
      stem: What shape is a typical aerofoil on a low-speed drone?
      options:
        - Sharp leading edge, rounded trailing edge
        - Rounded leading edge, sharp trailing edge
        - Sharp at both leading and trailing edges
      explanation: A round nose keeps flow attached over a wide range of angles, and a sharp tail lets it leave cleanly. Sections sharp at both ends suit supersonic flight and separate early at low speed.
  - id: principles-wing-geometry-07
    type: single
    topic: 翼型参数
    yearTag: 2026
    stem: 要求正飞和倒飞时气动特性基本相同的特技机，宜选用（　）。
    options:
      - 凹凸翼型
      - 平凸翼型
      - 对称翼型
    answer: [2]
    explanation: 对称翼型上下表面形状相同，正、负迎角下的升力特性一致，正飞和倒飞手感接近。平凸和凹凸翼型带正弯度，正飞升力较好，倒飞却要用大得多的迎角。
    en:
      stem: Which aerofoil suits an aerobatic aircraft that must behave alike upright and inverted?
      options:
        - An undercambered section
        - A flat-bottomed section
        - A symmetrical section
      explanation: A symmetrical section has the same shape above and below, so it lifts alike at positive and negative angles of attack. Flat-bottomed and undercambered sections lift well upright, but their camber demands a much larger angle when inverted.
  - id: principles-wing-geometry-08
    type: single
    topic: 翼型参数
    yearTag: 2026
    stem: 资料注明某翼型的“最大厚度位置为30%”，指最厚处位于（　）。
    options:
      - 前缘之后30%弦长处
      - 翼根向外30%半翼展处
      - 后缘之前30%弦长处
    answer: [0]
    explanation: 翼型上的位置都从前缘沿翼弦向后量，以弦长的百分数表示。翼型是一个剖面，其参数不涉及翼展方向。
    en:
      stem: A data sheet puts an aerofoil's maximum thickness “at 30%”. Where is that?
      options:
        - 30% of the chord behind the leading edge
        - 30% of the semi-span out from the wing root
        - 30% of the chord ahead of the trailing edge
      explanation: Positions on an aerofoil are measured aft from the leading edge as a percentage of chord. An aerofoil is a section, so the span does not come into it.
  - id: principles-wing-geometry-09
    type: multi
    topic: 翼型参数
    yearTag: 2026
    stem: 下列哪些参数用来描述翼型剖面的形状？
    options:
      - 前缘后掠角
      - 展弦比
      - 相对弯度
      - 前缘半径
    answer: [2, 3]
    explanation: 前缘半径和相对弯度在一个剖面上就能量出。展弦比和后掠角要俯视整个机翼才能确定，属于平面形状参数。
    en:
      stem: Which parameters describe the shape of an aerofoil section?
      options:
        - Leading-edge sweep angle
        - Aspect ratio
        - Relative camber
        - Leading-edge radius
      explanation: Nose radius and camber can be measured on a single section. Aspect ratio and sweep need the whole wing seen from above, so they describe the planform.
  - id: principles-wing-geometry-10
    type: single
    topic: 机翼平面形状
    yearTag: 2026
    stem: 某机翼翼展3米，面积0.75平方米，展弦比为（　）。
    options:
      - '2.25'
      - '4'
      - '12'
    answer: [2]
    explanation: 展弦比＝翼展²÷面积＝9÷0.75＝12。得到4是因为忘了把翼展平方。
    en:
      stem: A wing has a span of 3 m and an area of 0.75 m². What is its aspect ratio?
      options:
        - '2.25'
        - '4'
        - '12'
      explanation: Aspect ratio = span² ÷ area = 9 ÷ 0.75 = 12. Forgetting to square the span gives 4.
  - id: principles-wing-geometry-11
    type: single
    topic: 机翼平面形状
    yearTag: 2026
    stem: 高亚音速飞机采用后掠翼，主要目的是（　）。
    options:
      - 提高低速时的最大升力系数
      - 提高临界马赫数
      - 防止翼尖先于翼根失速
    answer: [1]
    explanation: 后掠使垂直于前缘的速度分量减小，激波出现得更晚。代价是最大升力系数较低，翼尖也更容易先失速。
    en:
      stem: What is the main reason for sweeping the wing of a high-subsonic aircraft?
      options:
        - To raise the maximum lift coefficient at low speed
        - To raise the critical Mach number
        - To stop the tips stalling before the roots
      explanation: Sweep reduces the flow component square to the leading edge, so shock waves form later. The price is less maximum lift and a greater tendency to tip stall.
  - id: principles-wing-geometry-12
    type: single
    topic: 机翼平面形状
    yearTag: 2026
    stem: 梢根比（翼尖弦长与翼根弦长之比）等于1、前后缘平直且无后掠的机翼是（　）。
    options:
      - 梯形翼
      - 矩形翼
      - 三角翼
    answer: [1]
    explanation: 梢根比为1表示弦长从翼根到翼尖不变，即矩形翼。梯形翼的梢根比在0与1之间，三角翼接近0。
    en:
      stem: Which unswept wing with straight edges has a taper ratio (tip chord ÷ root chord) of 1?
      options:
        - A tapered wing
        - A rectangular wing
        - A delta wing
      explanation: A ratio of 1 means the chord is constant from root to tip. A tapered wing lies between 0 and 1, and a delta is close to 0.
  - id: principles-wing-geometry-13
    type: judge
    topic: 机翼平面形状
    yearTag: 2026
    stem: 升力公式中的机翼面积，是机翼上表面与下表面的面积之和。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 机翼面积指俯视的平面投影面积。上、下表面之和是浸润面积，约为它的两倍，用于估算摩擦阻力。
    en:
      stem: The wing area in the lift equation is the sum of the upper and lower surface areas.
      options:
        - 'True'
        - 'False'
      explanation: Wing area is the planform area seen from above. The two surfaces together are the wetted area, about twice as large, which is used for skin friction.
  - id: principles-wing-geometry-14
    type: single
    topic: 安装角与上反角
    yearTag: 2026
    stem: 机翼的安装角是翼弦与（　）之间的夹角。
    options:
      - 机身纵轴
      - 当地水平面
      - 相对气流方向
    answer: [0]
    explanation: 安装角由机翼在机身上的装配决定，飞行中不随姿态变化。翼弦与相对气流的夹角是迎角。
    en:
      stem: A wing's rigging angle of incidence lies between its chord line and what?
      options:
        - The fuselage's longitudinal axis
        - The local horizontal
        - The relative airflow
      explanation: It is fixed by how the wing is mounted and does not vary with attitude. The angle between chord and relative airflow is the angle of attack.
  - id: principles-wing-geometry-15
    type: single
    topic: 安装角与上反角
    yearTag: 2026
    stem: 从正前方看一架水平停放的飞机，两侧翼尖都低于翼根，说明机翼具有（　）。
    options:
      - 上反角
      - 负安装角
      - 下反角
    answer: [2]
    explanation: 翼尖低于翼根称为下反，高于翼根称为上反。负安装角指翼弦相对机身前低后高，要从侧面观察。
    en:
      stem: Seen from straight ahead, a level aircraft has both wing tips lower than the roots. What does the wing have?
      options:
        - Dihedral
        - Negative incidence
        - Anhedral
      explanation: Tips below the roots are anhedral, and tips above them dihedral. Negative incidence means the chord slopes nose-down on the fuselage, which is seen from the side.
