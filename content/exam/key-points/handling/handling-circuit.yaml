id: handling-circuit
chapter: handling
order: 60
title:
  zh: 起落航线与复飞
  en: The circuit and the go-around
summary:
  zh: 起落航线有五条边、四个转弯；五边不稳定就复飞。
  en: A circuit has five legs and four turns; an unstable final means a go-around.
figureId: handling-circuit
body:
  zh: |
    固定翼的起落航线是绕跑道的矩形航线，通常 **向左转弯** 。

    - **一边** （离场边）：迎风起飞、爬升。
    - **二边** （侧风边）：与跑道垂直，继续爬升。
    - **三边** （顺风边）：与着陆方向相反，保持高度和间隔，做着陆前检查。
    - **四边** （基线边）：与跑道垂直，减速、下降。
    - **五边** （最后进近）：对准中线，稳定空速和下滑线。

    四转弯连接四边和五边，高度低、速度小，不可用大坡度或猛蹬舵抢中线。

    跑道被占、进近不稳定时应 **复飞** ：加足油门，制止下沉，稳定上升后分次收襟翼。

    机场标高是着陆区最高点的海拔；跑道号是起降方向的磁方位除以10后取整。

    易错点：复飞时先拉杆或一次收光襟翼，都会掉高度。
  en: |
    An aeroplane's circuit is a rectangle round the runway, normally with **left turns**.

    - **Upwind** (leg 1): take off into wind and climb.
    - **Crosswind** (leg 2): at right angles to the runway, still climbing.
    - **Downwind** (leg 3): opposite to the landing direction. Hold height and spacing; do the landing checks.
    - **Base** (leg 4): at right angles again, slowing and descending.
    - **Final** (leg 5): on the centreline, with steady speed and glide path.

    The turn from base to final is low and slow. Never force it with steep bank or a bootful of rudder.

    If the runway is blocked or the approach unstable, **go around**: full power, stop the sink, and raise flap in stages once climbing.

    Aerodrome elevation is that of the highest point of the landing area. A runway number is its magnetic direction divided by ten and rounded.

    The trap: pulling before adding power, or raising all flap at once, loses height.
numbers:
  - label:
      zh: 起落航线的组成
      en: Parts of a circuit
    value:
      zh: 5条边、4个转弯
      en: 5 legs and 4 turns
questions:
  - id: handling-circuit-01
    type: single
    topic: 起落航线
    yearTag: 2027
    figureId: handling-circuit-legs
    stem: 图示固定翼起落航线中，标有Q的航段是（　）。
    options:
      - 四边（基线边）
      - 三边（顺风边）
      - 二边（侧风边）
    answer: [0]
    explanation: 沿箭头看，Q在与跑道平行的三边之后、对准跑道的五边之前，是四边。二边也与跑道垂直，但它紧接在起飞爬升之后，即图中的R。
    en:
      stem: In the aeroplane circuit shown, which leg is marked Q?
      options:
        - The base leg
        - The downwind leg
        - The crosswind leg
      explanation: Following the arrows, Q comes after the leg parallel to the runway and before final, so it is base. Crosswind is also at right angles to the runway but follows the climb-out, at R.
  - id: handling-circuit-02
    type: single
    topic: 起落航线
    yearTag: 2027
    figureId: handling-circuit-legs
    stem: 固定翼无人机按图示航线正迎风起降。该航线的方向和P段所受的风分别是（　）。
    options:
      - 右航线，顺风
      - 右航线，逆风
      - 左航线，顺风
    answer: [0]
    explanation: 飞机向图的左方起飞，再转向图的上方，从机上看是向右转，所以是右航线，不能按纸面的左右来判断。P段与起飞方向相反，因此是顺风。
    en:
      stem: An aeroplane flies the circuit shown, taking off and landing directly into wind. Which way is the circuit, and what wind does leg P have?
      options:
        - Right-hand, with a tailwind
        - Right-hand, with a headwind
        - Left-hand, with a tailwind
      explanation: It takes off towards the left of the figure and turns towards the top, a right turn as seen from the aircraft; the page's left and right do not count. P runs opposite to take-off, so it has a tailwind.
  - id: handling-circuit-03
    type: single
    topic: 起落航线
    yearTag: 2026
    stem: 固定翼起落航线的“三转弯”连接的是（　）。
    options:
      - 基线边与最后进近
      - 顺风边与基线边
      - 侧风边与顺风边
    answer: [1]
    explanation: 第几转弯就在第几边的末端，三转弯从三边（顺风边）转入四边（基线边）。转入顺风边的是二转弯，对准跑道的是四转弯。
    en:
      stem: Which legs does the third turn of an aeroplane circuit join?
      options:
        - Base and final
        - Downwind and base
        - Crosswind and downwind
      explanation: Each turn ends the leg of the same number, so the third leads from downwind to base. The second turns onto downwind, and the fourth lines up with the runway.
  - id: handling-circuit-04
    type: single
    topic: 起落航线
    yearTag: 2026
    stem: 固定翼无人机沿起落航线飞行，起落架、电量或油量等着陆前检查通常安排在（　）。
    options:
      - 五边拉平之前
      - 四转弯过程中
      - 三边平飞时
    answer: [2]
    explanation: 三边较长且状态稳定，发现问题还有时间处理。四转弯和五边末段需要集中精力对正跑道、控制下滑，不宜再分心做整套检查。
    en:
      stem: Where in the circuit are an aeroplane's pre-landing checks, such as gear and fuel or battery, normally done?
      options:
        - Just before the flare
        - During the turn onto final
        - While level on downwind
      explanation: Downwind is long and steady, with time to deal with a problem. The final turn and short final need full attention on alignment and glide path.
  - id: handling-circuit-05
    type: single
    topic: 起落航线
    yearTag: 2027
    isScenario: true
    stem: 固定翼无人机四转弯进入太晚，已明显冲过跑道中线延长线，此时高度低、空速偏小。应当（　）。
    options:
      - 加大坡度并拉杆，转回中线
      - 多打内侧方向舵，把机头扭回
      - 加足油门，改平坡度，复飞后重新进近
    answer: [2]
    explanation: 低空低速时加大坡度会提高失速速度，多打内侧舵又会造成侧滑，都可能引起来不及改出的失速或螺旋。放弃这次进近，代价只是多飞一圈。
    en:
      stem: An aeroplane turns final late and flies well through the extended centreline. It is low and rather slow. What do you do?
      options:
        - Steepen the bank and pull back to the centreline
        - Add inside rudder to swing the nose round
        - Apply full power, level the wings and go around for another approach
      explanation: Low and slow, more bank raises the stall speed and inside rudder causes a skid; either can start a stall or spin with no room to recover. A go-around costs only one more circuit.
  - id: handling-circuit-06
    type: single
    topic: 起落航线
    yearTag: 2026
    stem: 固定翼无人机的三边离跑道过近，对后续飞行最直接的影响是（　）。
    options:
      - 四边过长，容易过早掉高度
      - 四边过短，容易冲过中线
      - 四转弯结束过早，到不了中线
    answer: [1]
    explanation: 三边与跑道的间隔就是四边可用的长度，间隔太小，两个转弯挤在一起，容易转到中线的另一侧。四边过长是三边过宽的结果。
    en:
      stem: An aeroplane flies downwind too close to the runway. What is the most direct result?
      options:
        - Base is too long and it may lose height too early
        - Base is too short and it may overshoot the centreline
        - The final turn ends short of the centreline
      explanation: The spacing of downwind is the length available for base. Too little crowds the two turns together and carries the aircraft past the centreline; a long base comes from a wide downwind.
  - id: handling-circuit-07
    type: multi
    topic: 起落航线
    yearTag: 2026
    stem: 固定翼无人机在五边上“进近稳定”的标志有哪些？
    options:
      - 空速保持在规定的进近速度附近
      - 航迹沿跑道中线延长线
      - 着陆构型已建立，下降率平稳
      - 靠油门反复大幅增减来保持下滑线
    answer: [0, 1, 2]
    explanation: 稳定进近要求航迹、速度、下降率和构型都已到位，只需小量修正。要靠大幅动油门才能维持下滑线，正说明进近不稳定。
    en:
      stem: Which show that an aeroplane's final approach is stable?
      options:
        - Airspeed stays near the approach speed
        - It tracks the extended centreline
        - It is configured to land and sinking steadily
        - Large, repeated power changes keep it on the glide path
      explanation: A stable approach has track, speed, sink rate and configuration settled, with only small corrections. Needing large power changes is itself a sign of instability.
  - id: handling-circuit-08
    type: judge
    topic: 起落航线
    yearTag: 2026
    stem: 固定翼无人机在四边上遇到顺风时，四转弯应比无风时提前进入。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 四边顺风使地速增大，转弯中风还会把飞机继续推向中线的另一侧。仍在无风时的位置进入，就会冲过中线。
    en:
      stem: With a tailwind on base, an aeroplane should start its turn onto final earlier than in calm air.
      options:
        - 'True'
        - 'False'
      explanation: The tailwind raises ground speed and keeps pushing the aircraft across the centreline during the turn. Turning at the calm-air point would overshoot.
  - id: handling-circuit-09
    type: single
    topic: 复飞
    yearTag: 2026
    stem: 固定翼无人机放全襟翼进近，在低空决定复飞，首先应（　）。
    options:
      - 一次收光襟翼以减小阻力
      - 加至起飞功率，同时控制姿态
      - 拉杆到大仰角，再加油门
    answer: [1]
    explanation: 复飞首先需要动力，随后制止下沉、增速，再分次收襟翼。一次收光襟翼会使升力骤减，先拉大仰角则可能失速。
    en:
      stem: An aeroplane on a full-flap approach must go around from low height. What comes first?
      options:
        - Raise all of the flap at once to cut the drag
        - Apply take-off power and keep the attitude under control
        - Pull the nose well up, then open the throttle
      explanation: A go-around needs power first; then stop the sink, gain speed and raise flap in stages. Raising it all at once dumps lift, and pulling first risks a stall.
  - id: handling-circuit-10
    type: judge
    topic: 复飞
    yearTag: 2026
    stem: 固定翼无人机开始拉平后就失去了复飞的机会，即使动力正常、跑道上有人闯入，也应继续着陆。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 动力正常且前方有净空时，拉平中甚至刚接地后都可以复飞。越低越要注意保持方向和速度，但“已经拉平”不是冒险着陆的理由。
    en:
      stem: Once an aeroplane has begun its flare it is too late to go around, so it should land even if power is normal and someone walks onto the runway.
      options:
        - 'True'
        - 'False'
      explanation: With normal power and room ahead, a go-around is possible in the flare and even just after touchdown. It needs more care low down, but having flared is no reason to land into danger.
  - id: handling-circuit-11
    type: single
    topic: 机场标高与跑道使用
    yearTag: 2026
    stem: 航行资料中的“机场标高”是指（　）的海拔高度。
    options:
      - 塔台所在地面
      - 着陆区最高点
      - 主跑道的中心点
    answer: [1]
    explanation: 机场标高取着陆区最高点的标高，这样按它计算的高度对整条跑道都偏于安全。跑道通常有坡度，中心点不一定最高。
    en:
      stem: The published aerodrome elevation is the elevation of which point?
      options:
        - The ground at the foot of the control tower
        - The highest point of the landing area
        - The midpoint of the main runway
      explanation: Aerodrome elevation is that of the highest point of the landing area, so heights based on it are safe along the whole runway. Runways usually slope, so the midpoint need not be the highest.
  - id: handling-circuit-12
    type: single
    topic: 机场标高与跑道使用
    yearTag: 2026
    stem: 在号码为27的跑道上起飞，起飞方向的磁航向约为（　）。
    options:
      - 027°
      - 090°
      - 270°
    answer: [2]
    explanation: 跑道号是起降方向的磁方位除以10后取整，27号即约270°。它不是027°；090°是同一条跑道反向使用时的09号。
    en:
      stem: About what magnetic heading does an aircraft have when it takes off from runway 27?
      options:
        - 027°
        - 090°
        - 270°
      explanation: A runway number is the magnetic direction of take-off divided by ten and rounded, so 27 means about 270°. It does not mean 027°, and 090° is the same strip used the other way, as runway 09.
