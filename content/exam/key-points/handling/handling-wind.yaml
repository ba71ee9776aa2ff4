id: handling-wind
chapter: handling
order: 90
title:
  zh: 逆风、顺风与侧风起降
  en: Headwind, tailwind and crosswind
summary:
  zh: 风改变的是地速和航迹；起降尽量迎风，侧风用航向法或侧滑法修正。
  en: Wind changes ground speed and track; take off and land into it, and meet a crosswind with crab or sideslip.
figureId: handling-crosswind-methods
body:
  zh: |
    固定翼离地和接地所需的 **空速不随风改变** 。

    - **逆风** ：地速小，滑跑短，相对地面的爬升和下滑航迹更陡。大逆风时三转弯要提前；有阵风时进近速度略增。
    - **顺风** ：地速大，平飘和滑跑都变长，容易目测高。
    - **侧风** ：侧风分量＝风速×sin（风与跑道的夹角）。

    侧风修正有两种方法：

    - **航向法** （偏流法）：机头偏向来风一侧，机翼水平，接地前把机头摆正。
    - **侧滑法** ：向来风一侧压坡度，用反向方向舵保持机头对正跑道。

    滑跑时向来风一侧压副翼，并防止机头转向来风。

    易错点：顺风时飞机“看着快”，不能因此减小空速。
  en: |
    The **airspeed** an aeroplane needs to lift off or land **does not change with the wind**.

    - **Headwind**: lower ground speed, shorter roll, steeper paths over the ground. Turn base earlier in a strong wind, and add a little speed in gusts.
    - **Tailwind**: higher ground speed, longer float and roll, and a tendency to overshoot.
    - **Crosswind** component = wind speed × sin (angle to the runway).

    There are two crosswind methods:

    - **Crab**: nose towards the wind, wings level; straighten before touchdown.
    - **Sideslip**: bank into the wind, with opposite rudder to keep the nose along the runway.

    On the ground, hold aileron into wind and stop the nose weathercocking.

    The trap: with a tailwind it looks fast, but the airspeed must not be reduced.
numbers:
  - label:
      zh: 风与跑道成30°时的侧风分量
      en: Crosswind with the wind 30° off the runway
    value:
      zh: 风速的一半
      en: half the wind speed
questions:
  - id: handling-wind-01
    type: single
    topic: 逆风起降
    yearTag: 2026
    stem: 固定翼无人机的离地真空速为18米/秒，在5米/秒的正逆风中起飞，离地时的地速是（　）。
    options:
      - 23米/秒
      - 13米/秒
      - 18米/秒
    answer: [1]
    explanation: 地速＝空速－逆风＝18－5＝13米/秒，需要加速到的地速小，滑跑就短。23米/秒是同样风速下顺风起飞的地速。
    en:
      stem: An aeroplane lifts off at a true airspeed of 18 m/s. What is its ground speed at lift-off in a direct 5 m/s headwind?
      options:
        - 23 m/s
        - 13 m/s
        - 18 m/s
      explanation: Ground speed = airspeed − headwind = 18 − 5 = 13 m/s, which is why the roll is shorter. 23 m/s would be the figure with the same wind behind.
  - id: handling-wind-02
    type: single
    topic: 逆风起降
    yearTag: 2027
    figureId: handling-windsock-runway
    stem: 跑道和风向袋的俯视图如图，两端净空相同。固定翼无人机应如何起飞，侧风来自哪一侧？
    options:
      - 从Q向P，左侧风
      - 从P向Q，右侧风
      - 从P向Q，左侧风
    answer: [2]
    explanation: 风从风向袋的大口吹向小口，图中是从右上吹向左下，所以从P向Q起飞是逆风。机头朝右时图的上方是飞机的左侧；把袋尾当成来风方向，就会选成顺风起飞。
    en:
      stem: The figure shows a runway and windsock from above; both ends are equally clear. Which way should an aeroplane take off, and from which side is the crosswind?
      options:
        - From Q to P, crosswind from the left
        - From P to Q, crosswind from the right
        - From P to Q, crosswind from the left
      explanation: Wind blows from the sock's wide mouth to its narrow tail, here from upper right to lower left, so P to Q is into wind. Facing right, the top of the figure is on the left; reading the tail as the wind's source gives a downwind take-off.
  - id: handling-wind-03
    type: single
    topic: 逆风起降
    yearTag: 2026
    stem: 固定翼无人机以相同的空速和功率爬升。与无风相比，在稳定的逆风中（　）。
    options:
      - 爬升率增大，对地航迹更陡
      - 爬升率减小，对地航迹更平缓
      - 爬升率不变，对地航迹更陡
    answer: [2]
    explanation: 爬升率取决于剩余功率，与稳定的风无关。逆风使同一时间内前进的距离缩短，所以航迹更陡，看起来像是“升得更快”。
    en:
      stem: An aeroplane climbs at the same airspeed and power. Compared with calm air, what does a steady headwind do?
      options:
        - Higher climb rate, steeper path over the ground
        - Lower climb rate, flatter path over the ground
        - Same climb rate, steeper path over the ground
      explanation: Climb rate depends on excess power, not on a steady wind. The aircraft covers less ground in the same time, so the path is steeper and merely looks like a faster climb.
  - id: handling-wind-04
    type: single
    topic: 逆风起降
    yearTag: 2026
    stem: 五边逆风很大时，固定翼无人机的三转弯（转入四边）时机应比无风时（　）。
    options:
      - 提前，以免五边过长而目测低
      - 推迟，以免五边过短而目测高
      - 不变，只需在五边减小空速
    answer: [0]
    explanation: 大风会在三边和四边把飞机吹离跑道，五边的地速又小，所以要提前转弯。推迟转弯会使飞机离得更远，更难飞到预定点。
    en:
      stem: With a strong headwind on final, when should an aeroplane turn base compared with calm air?
      options:
        - Earlier, to avoid a long final and an undershoot
        - Later, to avoid a short final and an overshoot
        - At the same point, flying final more slowly
      explanation: The wind carries the aircraft away on downwind and base, and ground speed is low on final, so turn early. Turning later leaves it even farther from the touchdown point.
  - id: handling-wind-05
    type: judge
    topic: 逆风起降
    yearTag: 2026
    stem: 固定翼无人机在带阵风的逆风中进近，宜按手册适当增大进近空速。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 阵风突然减弱时空速会瞬间下降，多留一点速度可以保持失速余度。不能因为逆风“托着飞机”就飞得更慢。
    en:
      stem: In a gusty headwind an aeroplane's approach speed should be raised a little, as its manual advises.
      options:
        - 'True'
        - 'False'
      explanation: When a gust dies the airspeed drops at once, and a little extra preserves the stall margin. A headwind does not hold the aircraft up or justify flying slower.
  - id: handling-wind-06
    type: single
    topic: 侧风起降
    yearTag: 2027
    figureId: handling-crosswind-final
    stem: 固定翼无人机在图示的风中进近，三架飞机都机翼水平、没有侧滑。哪一架的航迹可能保持在跑道中线延长线上？
    options:
      - 飞机③
      - 飞机②
      - 飞机①
    answer: [0]
    explanation: 风从右侧吹来，机头必须像③那样偏向右侧，用空速的侧向分量抵消漂移。②的机头虽然对正跑道，却会被吹向左侧；①偏得更快。
    en:
      stem: Three aeroplanes approach in the wind shown, each wings level and without sideslip. Which one can be tracking the extended centreline?
      options:
        - Aeroplane ③
        - Aeroplane ②
        - Aeroplane ①
      explanation: The wind is from the right, so the nose must point right, as ③ does, to cancel the drift. ② points at the runway but is blown left, and ① leaves the line faster still.
  - id: handling-wind-07
    type: single
    topic: 侧风起降
    yearTag: 2027
    figureId: handling-crosswind-final
    stem: 图中的固定翼飞机②要保持机头对正跑道，并用侧滑法消除漂移，应如何操纵？
    options:
      - 向左压坡度，向右打方向舵
      - 向右压坡度，向左打方向舵
      - 向右压坡度，向右打方向舵
    answer: [1]
    explanation: 图中是右侧风，应向右压坡度抵消漂移，再用左舵阻止机头右转。坡度和方向舵同向就成了转弯，机头会偏离跑道方向。
    en:
      stem: Aeroplane ② in the figure is to keep its nose along the runway and stop the drift with a sideslip. Which inputs does it need?
      options:
        - Left bank and right rudder
        - Right bank and left rudder
        - Right bank and right rudder
      explanation: The wind is from the right, so bank right against the drift and use left rudder to stop the turn. Bank and rudder the same way make a turn and take the nose off the runway heading.
  - id: handling-wind-08
    type: single
    topic: 侧风起降
    yearTag: 2026
    stem: 风速10米/秒，风向与跑道方向成30°角，侧风分量是（　）。
    options:
      - 5.0米/秒
      - 3.3米/秒
      - 8.7米/秒
    answer: [0]
    explanation: 侧风分量＝10×sin30°＝5.0米/秒，应拿它与手册的侧风限制比较。8.7米/秒是用余弦算出的沿跑道分量。
    en:
      stem: The wind is 10 m/s at 30° to the runway. What is the crosswind component?
      options:
        - 5.0 m/s
        - 3.3 m/s
        - 8.7 m/s
      explanation: Crosswind = 10 × sin 30° = 5.0 m/s, the figure to compare with the manual's limit. 8.7 m/s uses the cosine and is the component along the runway.
  - id: handling-wind-09
    type: single
    topic: 侧风起降
    yearTag: 2026
    stem: 常规布局固定翼无人机在左侧风中滑跑，若不加修正，通常会出现（　）。
    options:
      - 机头右偏，右翼抬起
      - 机头右偏，左翼抬起
      - 机头左偏，左翼抬起
    answer: [2]
    explanation: 侧风推动垂尾，使机头像风标一样转向来风，而不是被吹向下风；上风侧机翼的升力也较大。应向左压副翼，并用右舵保持方向。
    en:
      stem: A conventional aeroplane is rolling in a crosswind from the left. What does it tend to do if left uncorrected?
      options:
        - Yaw right, with the right wing lifting
        - Yaw right, with the left wing lifting
        - Yaw left, with the left wing lifting
      explanation: Wind on the fin weathercocks the nose into wind rather than blowing it away, and the upwind wing gains lift. Hold left aileron and keep straight with right rudder.
  - id: handling-wind-10
    type: judge
    topic: 侧风起降
    yearTag: 2026
    stem: 普通起落架的固定翼无人机用航向法修正侧风时，应在接地前用方向舵使机身纵轴对正跑道。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 机轮只能沿机身方向滚动。把偏流角一直带到接地，起落架会承受很大的侧向载荷，还可能使飞机偏出跑道。
    en:
      stem: An aeroplane with ordinary landing gear that crabs down final should be aligned with the runway by rudder just before touchdown.
      options:
        - 'True'
        - 'False'
      explanation: The wheels roll only along the fuselage's axis. Holding the crab to touchdown puts large side loads on the gear and can send the aircraft off the runway.
  - id: handling-wind-11
    type: single
    topic: 顺风着陆
    yearTag: 2026
    stem: 固定翼无人机不得不在手册允许的顺风中着陆，从地面看它比平时快得多。进近空速应（　）。
    options:
      - 保持正常的进近空速
      - 在正常值上加上顺风风速
      - 在正常值上减去顺风风速
    answer: [0]
    explanation: 看起来快的是地速，失速速度并没有变，所以仍按正常空速进近。为了“看着正常”而减速可能失速，额外加速则使着陆距离更长。
    en:
      stem: An aeroplane must land with a tailwind that is within limits, and from the ground it looks much faster than usual. What approach airspeed should it fly?
      options:
        - The normal approach airspeed
        - Normal airspeed plus the tailwind
        - Normal airspeed minus the tailwind
      explanation: What looks fast is ground speed; the stall speed is unchanged, so fly the normal airspeed. Slowing until it looks right risks a stall, and adding speed lengthens the landing further.
  - id: handling-wind-12
    type: single
    topic: 顺风着陆
    yearTag: 2026
    stem: 固定翼无人机无风时以20米/秒接地，滑跑100米。若接地空速和平均减速度不变，在4米/秒顺风中滑跑距离约为（　）。
    options:
      - 104米
      - 144米
      - 120米
    answer: [1]
    explanation: 接地地速变为24米/秒，滑跑距离与地速的平方成正比：100×（24÷20）²＝144米。120米是误按与速度成正比来算的。
    en:
      stem: In calm air an aeroplane touches down at 20 m/s and rolls 100 m. With the same airspeed and average deceleration, how far does it roll in a 4 m/s tailwind?
      options:
        - 104 m
        - 144 m
        - 120 m
      explanation: 'Ground speed becomes 24 m/s and the roll goes with its square: 100 × (24 ÷ 20)² = 144 m. 120 m wrongly scales it in direct proportion.'
  - id: handling-wind-13
    type: multi
    topic: 顺风着陆
    yearTag: 2026
    stem: 固定翼无人机以同样的空速、沿同一条对地下滑线着陆。与无风相比，顺风时哪些量会增大？
    options:
      - 飞完五边所用的时间
      - 接地时的地速
      - 失速时的空速
      - 所需的下降率
    answer: [1, 3]
    explanation: 顺风使地速增大，飞完五边的时间缩短，要在更短的时间内降完同样的高度，下降率就得增大。失速空速与稳定的风无关。
    en:
      stem: An aeroplane lands at the same airspeed along the same glide path over the ground. Which are greater with a tailwind than in calm air?
      options:
        - The time taken to fly final
        - Ground speed at touchdown
        - Airspeed at the stall
        - The rate of descent needed
      explanation: A tailwind raises ground speed and shortens the time on final, so the same height must be lost faster. Stall airspeed does not depend on a steady wind.
