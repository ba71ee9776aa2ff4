id: bvlos-route-geometry
chapter: planning
order: 500
levels: [bvlos, instructor]
title:
  zh: 方位角、航线几何与坐标
  en: Bearings, route geometry and coordinates
summary:
  zh: 方位角从北顺时针量；右转加、左转减，正多边形每次转360°÷边数。
  en: Bearings run clockwise from north; add for right turns, subtract for left, and turn 360° ÷ n at each corner of a regular polygon.
figureId: planning-bvlos-bearing
body:
  zh: |
    **方位角** 从北顺时针量：东090°、南180°、西270°。

    - 反方位＝方位±180°。
    - 右转加、左转减，结果超出0°～360°就加减360°。
    - 正n边形每个顶点转 **360°÷n**；一笔画五角星每次转144°。
    - 正六边形的边长等于外接圆半径。
    - 磁方位＝真方位－磁差，东磁差为正、西磁差为负。

    **坐标** 采用六十进制：度＋分÷60＋秒÷3600。纬度1°约111千米，1″约31米；经度1°的长度还要乘以纬度的余弦。在我国，向北纬度增大，向东经度增大。

    **易错**：航向改变的是 **外角**，不是内角；30.5°是30°30′，不是30°50′。
  en: |
    A **bearing** runs clockwise from north: east 090°, south 180°, west 270°.

    - Reciprocal = bearing ± 180°.
    - Add for a right turn and subtract for a left, then bring the result within 0–360°.
    - A regular n-gon turns **360° ÷ n** at each corner; a five-pointed star drawn in one line turns 144°.
    - A regular hexagon's side equals the radius of its circle.
    - Magnetic = true − variation, with east positive and west negative.

    **Coordinates** count in sixties: degrees + minutes ÷ 60 + seconds ÷ 3,600. One degree of latitude is about 111 km and one second about 31 m. For longitude, multiply by the cosine of the latitude. In China, latitude grows northwards and longitude eastwards.

    **Trap**: the heading changes by the **exterior** angle, not the interior one; and 30.5° is 30°30′, not 30°50′.
numbers:
  - label:
      zh: 正n边形每个顶点的转角
      en: Turn at each corner of a regular n-gon
    value:
      zh: 360°÷n
      en: 360° ÷ n
  - label:
      zh: 纬度1°、1′、1″
      en: 1°, 1′ and 1″ of latitude
    value:
      zh: 约111千米、1.85千米、31米
      en: about 111 km, 1.85 km and 31 m
questions:
  - id: bvlos-route-geometry-01
    type: single
    topic: 航线几何与方位角
    yearTag: 2026
    stem: 航点位于起飞点的065°方位。从该航点直线飞回起飞点，航线角应为（　）。
    options:
      - 295°
      - 115°
      - 245°
    answer: [2]
    explanation: 返程取反方位：65°＋180°＝245°。用360°减去65°得到的295°只是左右镜像，不是反方向。
    en:
      stem: A waypoint bears 065° from take-off. What track leads straight back from it?
      options:
        - 295°
        - 115°
        - 245°
      explanation: 'The return is the reciprocal: 65° + 180° = 245°. Taking 65° from 360° gives 295°, a mirror image and not the opposite direction.'
  - id: bvlos-route-geometry-02
    type: single
    topic: 航线几何与方位角
    yearTag: 2027
    figureId: planning-bvlos-triangle
    stem: 图为等边三角形航线，按P→Q→R→P飞行。Q→R航段的航线角是（　）。
    options:
      - 280°
      - 160°
      - 100°
    answer: [1]
    explanation: P→Q为040°，在Q点右转一个外角120°，得160°。加内角60°会错得100°；280°是R→P的航线角。
    en:
      stem: The equilateral route shown is flown P→Q→R→P. What is the track from Q to R?
      options:
        - 280°
        - 160°
        - 100°
      explanation: P→Q is 040°, and the right turn at Q is the 120° exterior angle, giving 160°. Adding the 60° interior angle gives 100°, and 280° is the track from R to P.
  - id: bvlos-route-geometry-03
    type: single
    topic: 航线几何与方位角
    yearTag: 2026
    stem: 逆时针飞正五边形航线，第一边的航线角为030°，第二边的航线角是（　）。
    options:
      - 102°
      - 282°
      - 318°
    answer: [2]
    explanation: 逆时针每次左转360°÷5＝72°，30°－72°＋360°＝318°。102°是向右转的结果，282°则错用了内角108°。
    en:
      stem: A regular pentagon is flown anticlockwise and the first leg is 030°. What is the second?
      options:
        - 102°
        - 282°
        - 318°
      explanation: Each corner is a left turn of 360° ÷ 5 = 72°, so 30° − 72° + 360° = 318°. Turning right gives 102°, and using the 108° interior angle gives 282°.
  - id: bvlos-route-geometry-04
    type: single
    topic: 航线几何与方位角
    yearTag: 2027
    figureId: planning-bvlos-hexagon
    stem: 图中正六边形航线的六个航点都在虚线圆上，沿六条边飞完一圈的航程是（　）。
    options:
      - 480米
      - 503米
      - 960米
    answer: [0]
    explanation: 图中160米是直径，正六边形的边长等于半径80米，一圈为6×80＝480米。把直径当边长会得到960米，503米则是圆的周长。
    en:
      stem: The six waypoints of the regular hexagon lie on the dashed circle. How long is one circuit of its sides?
      options:
        - 480 m
        - 503 m
        - 960 m
      explanation: The 160 m is the diameter, and each side equals the 80 m radius, so 6 × 80 = 480 m. Using the diameter as a side gives 960 m, and 503 m is the circle's circumference.
  - id: bvlos-route-geometry-05
    type: single
    topic: 航线几何与方位角
    yearTag: 2026
    stem: 用五个航点一笔画出正五角星航线，在每个尖角处航向要改变（　）。
    options:
      - 108°
      - 144°
      - 36°
    answer: [1]
    explanation: 五角星的尖角为36°，航向改变量是它的补角：180°－36°＝144°。36°是两条边的夹角，108°是正五边形的内角。
    en:
      stem: A regular five-pointed star is flown as one line through five waypoints. By how much does the heading change at each point?
      options:
        - 108°
        - 144°
        - 36°
      explanation: "Each tip is 36°, and the heading changes by its supplement: 180° − 36° = 144°. The 36° is the angle between legs, and 108° is a pentagon's interior angle."
  - id: bvlos-route-geometry-06
    type: single
    topic: 航线几何与方位角
    yearTag: 2026
    stem: 无人机停放时机头朝向320°，要求把第一个航点设在机头右侧70°的方向上。该点的方位角是（　）。
    options:
      - 030°
      - 250°
      - 070°
    answer: [0]
    explanation: 向右为加：320°＋70°－360°＝030°。250°是向左量的结果，070°则把相对方位当成了从北量起的方位。
    en:
      stem: A parked drone faces 320°, and the first waypoint must lie 70° to the right of its nose. What is the waypoint's bearing?
      options:
        - 030°
        - 250°
        - 070°
      explanation: 'Right means add: 320° + 70° − 360° = 030°. Measuring left gives 250°, and 070° treats a relative bearing as one from north.'
  - id: bvlos-route-geometry-07
    type: single
    topic: 航线几何与方位角
    yearTag: 2026
    stem: 地图上量得真航线角为100°，当地磁差为西6°，磁航线角是（　）。
    options:
      - 100°
      - 094°
      - 106°
    answer: [2]
    explanation: 西磁差表示磁北偏在真北以西，从磁北量起的角度更大：100°＋6°＝106°。东磁差才应减去。
    en:
      stem: The true track is 100° and variation is 6° west. What is the magnetic track?
      options:
        - 100°
        - 094°
        - 106°
      explanation: 'With westerly variation, magnetic north lies west of true north, so the angle from it is larger: 100° + 6° = 106°. Easterly variation is the one to subtract.'
  - id: bvlos-route-geometry-08
    type: single
    topic: 航线几何与方位角
    yearTag: 2026
    stem: 往返扫描航线有5条各长200米的平行线，间距30米，相邻两条在端点处直线连接。从首个航点到末个航点的航程是（　）。
    options:
      - 1000米
      - 1150米
      - 1120米
    answer: [2]
    explanation: 5条扫描线之间只有4段连接线：5×200＋4×30＝1120米。按5段连接线计算就会多出30米。
    en:
      stem: A back-and-forth scan has five 200 m lines, 30 m apart, joined at their ends by straight links. How long is it from first waypoint to last?
      options:
        - 1,000 m
        - 1,150 m
        - 1,120 m
      explanation: 'Five lines have four links: 5 × 200 + 4 × 30 = 1,120 m. Counting five links adds 30 m too much.'
  - id: bvlos-route-geometry-09
    type: judge
    topic: 航线几何与方位角
    yearTag: 2026
    stem: 顺时针绕圆飞行，经过圆心正东方的那一点时，航迹方向为正南。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 圆周航迹沿切线方向，顺时针时等于所在方位加90°，即090°＋90°＝180°。逆时针经过该点时才朝正北。
    en:
      stem: On a clockwise circle, the track is due south at the point due east of the centre.
      options:
        - 'True'
        - 'False'
      explanation: 'The track is the tangent, which clockwise is the bearing from the centre plus 90°: 090° + 90° = 180°. It would be north on an anticlockwise circle.'
  - id: bvlos-route-geometry-10
    type: single
    topic: 经纬度与坐标
    yearTag: 2026
    stem: 把北纬31°15′36″输入只接受十进制度的地面站，应输入（　）。
    options:
      - 31.2600°
      - 31.1536°
      - 31.2536°
    answer: [0]
    explanation: 31＋15÷60＋36÷3600＝31.26°。把分、秒直接写在小数点后得到31.1536°，位置会差十多千米。
    en:
      stem: What is 31°15′36″ N in decimal degrees?
      options:
        - 31.2600°
        - 31.1536°
        - 31.2536°
      explanation: 31 + 15 ÷ 60 + 36 ÷ 3,600 = 31.26°. Writing the minutes and seconds straight after the point gives 31.1536°, over 10 km out.
  - id: bvlos-route-geometry-11
    type: single
    topic: 经纬度与坐标
    yearTag: 2026
    stem: 两个航点经度相同，纬度相差0.004°。按纬度1°为111千米计，两点相距约（　）。
    options:
      - 44.4米
      - 444米
      - 4440米
    answer: [1]
    explanation: 0.004×111000＝444米。可记住纬度小数点后第三位的1约为111米，看错一位就差十倍。
    en:
      stem: Two waypoints share a longitude and differ by 0.004° of latitude. At 111 km per degree, how far apart are they?
      options:
        - 44.4 m
        - 444 m
        - 4,440 m
      explanation: 0.004 × 111,000 = 444 m. One unit in the third decimal place of latitude is about 111 m, and slipping a place is a tenfold error.
  - id: bvlos-route-geometry-12
    type: single
    topic: 经纬度与坐标
    yearTag: 2026
    stem: 起飞点为北纬30.500°、东经114.300°，航点为北纬30.495°、东经114.306°。航点在起飞点的（　）。
    options:
      - 东南方
      - 西南方
      - 东北方
    answer: [0]
    explanation: 北纬数值减小表示向南，东经数值增大表示向东，所以在东南方。北纬数值也增大时才是东北方。
    en:
      stem: Take-off is at 30.500° N, 114.300° E and a waypoint at 30.495° N, 114.306° E. In which direction is the waypoint?
      options:
        - South-east
        - South-west
        - North-east
      explanation: A smaller north latitude is further south and a larger east longitude further east. North-east would need the latitude to increase as well.
  - id: bvlos-route-geometry-13
    type: judge
    topic: 经纬度与坐标
    yearTag: 2026
    stem: 沿纬线向东飞过1′经度，在哈尔滨和在三亚所飞的距离大致相同。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 经线向两极收拢，同样的经度差所对应的距离与纬度的余弦成正比。哈尔滨约1.3千米，三亚约1.8千米；各地大致相同的是1′纬度。
    en:
      stem: Flying east through 1′ of longitude covers about the same distance at Harbin as at Sanya.
      options:
        - 'True'
        - 'False'
      explanation: 'Meridians converge, so the distance scales with the cosine of latitude: about 1.3 km at Harbin and 1.8 km at Sanya. It is a minute of latitude that is nearly the same everywhere.'
