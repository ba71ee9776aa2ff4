id: weather-shear-turbulence
chapter: weather
order: 80
title:
  zh: 风切变、湍流与山地气流
  en: Wind shear, turbulence and mountain airflow
summary:
  zh: 逆风突减会掉空速、掉高度；山和建筑物的背风面有下沉气流和乱流。
  en: A sudden loss of headwind costs airspeed and height; the lee of hills and buildings holds sinking, rough air.
body:
  zh: |
    **风切变** 是短距离内风向或风速的明显变化，约600米以下的称低空风切变，起降时最危险。常见于雷暴、锋面、逆温层顶和障碍物附近。

    - **顺风切变**（逆风减小或顺风增大）：空速减小，下沉。
    - **逆风切变**（逆风增大或顺风减小）：空速增大，上飘。
    - **侧风切变**：侧滑、滚转、偏航。

    **湍流** 引起颠簸：地面受热不均产生热力湍流，午后最强；风吹过粗糙地表产生动力湍流。遇到后按手册速度飞行，柔和操纵，尽快脱离。

    山的迎风坡气流上升，**背风坡下沉并有涡旋**，垭口风速增大。荚状云、滚轴云提示有山地波。

    **易错**：晴空无云也会有风切变和湍流。
  en: |
    **Wind shear** is a marked change of wind speed or direction over a short distance. Below about 600 m it is low-level shear, most dangerous at take-off and landing. Look for it near storms, fronts, inversion tops and obstacles.

    - **Tailwind shear** (less headwind or more tailwind): airspeed drops and the aircraft sinks.
    - **Headwind shear** (more headwind or less tailwind): airspeed rises and it balloons.
    - **Crosswind shear**: it slips, rolls and yaws.

    **Turbulence** is thermal (uneven heating, worst in the afternoon) or mechanical (wind over rough ground). Fly the manual's speed, handle gently and leave the area.

    Air rises on a windward slope, **sinks and tumbles in the lee**, and speeds up through passes. Lenticular and rotor clouds show mountain waves.

    **Trap**: shear and turbulence occur under clear skies too.
numbers:
  - label:
      zh: 低空风切变的高度范围
      en: Low-level wind shear
    value:
      zh: 约600米以下
      en: below about 600 m
questions:
  - id: weather-shear-turbulence-01
    type: single
    topic: 风切变
    yearTag: 2026
    stem: 下列哪种情况属于水平风的垂直切变？
    options:
      - 同一地点，30米高处吹东风，90米高处吹西风
      - 同一高度，前一段为上升气流，后一段为下沉气流
      - 同一高度，跑道东端吹东风，跑道西端却吹西风
    answer: [0]
    explanation: 水平风随高度发生变化，叫水平风的垂直切变。同一高度两处的水平风不同是水平切变；升降气流的变化则是垂直气流的切变。
    en:
      stem: Which is vertical shear of the horizontal wind?
      options:
        - An easterly at 30 m and a westerly at 90 m over one spot
        - Rising air followed by sinking air along a level path
        - An easterly at one runway end and a westerly at the other
      explanation: Vertical shear means the horizontal wind changes with height. A difference between two places at one level is horizontal shear, and a change from rising to sinking air is shear of the vertical wind.
  - id: weather-shear-turbulence-02
    type: single
    topic: 风切变
    yearTag: 2026
    stem: 固定翼无人机进近时，逆风由10米/秒突然减为2米/秒。未作修正的最初反应是（　）。
    options:
      - 空速增大，飘到下滑线以上
      - 空速减小，掉到下滑线以下
      - 空速不变，仍沿原下滑线下降
    answer: [1]
    explanation: 由于惯性，地速来不及改变，逆风突减使空速和升力立即减小。“逆风小了飞得更快”说的是稳定之后的地速，不是此刻的空速。
    en:
      stem: On approach, a fixed-wing drone's headwind suddenly drops from 10 to 2 m/s. What happens first, without correction?
      options:
        - Airspeed rises and it floats above the glide path
        - Airspeed falls and it sinks below the glide path
        - Airspeed holds and it stays on the glide path
      explanation: Inertia holds the ground speed for a moment, so the lost headwind comes straight off airspeed and lift. Going faster in less headwind describes the eventual ground speed, not the airspeed now.
  - id: weather-shear-turbulence-03
    type: single
    topic: 风切变
    yearTag: 2026
    stem: 飞行中风发生哪种突变，会使固定翼无人机的空速瞬间增大？
    options:
      - 由较大顺风变为无风
      - 由无风变为较大顺风
      - 由较大逆风变为较小逆风
    answer: [0]
    explanation: 顺风突然消失与逆风突然增大效果相同，都属逆风切变，使空速增大。顺风突增看似在推飞机，实际先使相对气流减小。
    en:
      stem: Which sudden wind change makes a fixed-wing drone's airspeed jump?
      options:
        - From a strong tailwind to calm
        - From calm to a strong tailwind
        - From a strong headwind to a light one
      explanation: Losing a tailwind acts like gaining a headwind, so airspeed rises. A new tailwind seems to push the aircraft along, but first reduces the airflow over it.
  - id: weather-shear-turbulence-04
    type: single
    topic: 风切变
    yearTag: 2026
    stem: 同样强度的风切变，在起降阶段比巡航阶段更危险，主要因为起降时（　）。
    options:
      - 地面效应会放大风速的变化
      - 放下襟翼使失速速度增大
      - 高度低、速度小，改出余地少
    answer: [2]
    explanation: 起降时空速接近失速速度，离地又近，空速一旦突降，几乎没有高度和时间改出。放襟翼是减小而不是增大失速速度，地面效应也不会放大风切变。
    en:
      stem: Why is the same wind shear more dangerous at take-off and landing than in the cruise?
      options:
        - Ground effect amplifies any change in the wind speed
        - Lowered flaps raise the stall speed
        - Height and speed leave little room to recover
      explanation: On take-off and landing the aircraft is near both the stall and the ground, so a sudden loss of airspeed leaves little height or time to recover. Flaps lower the stall speed rather than raise it, and ground effect does not amplify shear.
  - id: weather-shear-turbulence-05
    type: multi
    topic: 风切变
    yearTag: 2026
    stem: 哪些情况下应特别警惕低空风切变？
    options:
      - 开阔平地上各高度的风均匀一致
      - 强冷锋正在经过场地
      - 场地附近有雷暴活动
      - 大风时在高楼下风侧起降
    answer: [1, 2, 3]
    explanation: 雷暴外流、锋面和障碍物都能使风在短距离内突变。切变指的是风的差异，均匀一致的风不构成切变。
    en:
      stem: When should a pilot especially expect low-level wind shear?
      options:
        - The wind over open, flat ground is the same at all heights
        - A strong cold front is passing
        - A thunderstorm is near the site
        - Operating downwind of tall buildings in strong wind
      explanation: Storm outflow, fronts and obstacles all change the wind sharply over a short distance. Shear is a difference in wind, so a uniform wind has none.
  - id: weather-shear-turbulence-06
    type: single
    topic: 风切变
    yearTag: 2027
    isScenario: true
    stem: 固定翼无人机在五边离地25米时遭遇风切变，空速骤减并快速下沉，动力正常。应当（　）。
    options:
      - 收光油门，推杆尽快接地
      - 立即加满油门，控制姿态复飞
      - 油门不动，拉杆阻止下沉
    answer: [1]
    explanation: 掉速又掉高说明能量不足，应立即用最大动力复飞。只拉杆不加油门会继续损失空速，可能在低空失速。
    en:
      stem: At 25 m on final, a fixed-wing drone meets shear, loses airspeed and sinks fast. Power is available. What should the pilot do?
      options:
        - Close the throttle and push to land sooner
        - Apply full power, control the attitude and go around
        - Leave the power and pull back to stop the sink
      explanation: Losing both speed and height means too little energy, so go around on full power. Pulling without power bleeds more speed and risks a low-level stall.
  - id: weather-shear-turbulence-07
    type: judge
    topic: 风切变
    yearTag: 2026
    stem: 跑道两端的风向袋同时被吹起且指向相反，说明两股风互相抵消，适合起降。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 短距离内风向相反正是水平风切变的征兆。无人机会先后遇到两股风，空速随之突变，应暂缓起降。
    en:
      stem: Wind socks standing out in opposite directions at the two runway ends mean the winds cancel and conditions suit take-off and landing.
      options:
        - 'True'
        - 'False'
      explanation: Opposite winds a short distance apart are a sign of horizontal shear. The aircraft meets one after the other and its airspeed jumps, so wait.
  - id: weather-shear-turbulence-08
    type: single
    topic: 湍流与颠簸
    yearTag: 2026
    stem: 晴朗少风的夏日在戈壁航测，为减轻热力湍流造成的颠簸，宜选择（　）。
    options:
      - 太阳最高的正午前后
      - 气温最高的午后
      - 日出后不久的清晨
    answer: [2]
    explanation: 清晨地面尚未明显受热，低层大气稳定，气流最平稳。正午光照虽好，但热力湍流已很强，并持续到午后。
    en:
      stem: For a desert survey on a clear, nearly calm summer day, when is thermal turbulence least?
      options:
        - Around noon, with the sun highest
        - In the heat of the afternoon
        - Soon after sunrise
      explanation: Early on, the ground has barely warmed and the low air is stable and smooth. Noon has good light, but thermals are already strong and last through the afternoon.
  - id: weather-shear-turbulence-09
    type: single
    topic: 湍流与颠簸
    yearTag: 2026
    stem: 近地面动力湍流在哪种条件下最强？
    options:
      - 风速大，地表平坦光滑
      - 风速大，地表起伏粗糙
      - 风速小，地表受热不均匀
    answer: [1]
    explanation: 动力湍流由气流撞上地物、地形而产生，风越大、地表越粗糙就越强。受热不均引起的是热力湍流。
    en:
      stem: When is mechanical turbulence near the ground strongest?
      options:
        - Strong wind over smooth ground
        - Strong wind over rough ground
        - Light wind over unevenly heated ground
      explanation: Mechanical turbulence comes from wind striking obstacles, and grows with wind speed and roughness. Uneven heating causes thermal turbulence instead.
  - id: weather-shear-turbulence-11
    type: judge
    topic: 湍流与颠簸
    yearTag: 2026
    stem: 在同一湍流区以相同速度飞行，其他条件相近时，翼载荷小的无人机颠簸更明显。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 翼载荷小，单位机翼面积分担的质量少，同样的阵风产生的加速度更大。所以有人机感觉轻微的湍流，对轻小无人机可能已很强。
    en:
      stem: Other things being equal, a drone with a lower wing loading is tossed about more in the same turbulence at the same speed.
      options:
        - 'True'
        - 'False'
      explanation: With less mass for each unit of wing area, the same gust gives a larger acceleration. Turbulence that is light to a manned aircraft may be severe to a small drone.
  - id: weather-shear-turbulence-12
    type: single
    topic: 山地气流
    yearTag: 2027
    figureId: weather-mountain-flow
    stem: 较强的风按图示方向吹过山脊，无人机在哪个位置最可能遇到强下沉气流和涡旋？
    options:
      - 位置③
      - 位置②
      - 位置①
    answer: [2]
    explanation: 风从图的右侧吹来，位置①处于背风坡，气流越山后下沉并卷成涡旋。位置③在迎风坡，以上升气流为主；位置②主要是风速增大。
    en:
      stem: A strong wind crosses the ridge as shown. Where is a drone likeliest to meet strong sink and eddies?
      options:
        - Position ③
        - Position ②
        - Position ①
      explanation: The wind comes from the right, so ① is in the lee, where air sinks and tumbles. Position ③ is on the windward slope in rising air, and ② mainly has faster wind.
  - id: weather-shear-turbulence-13
    type: single
    topic: 山地气流
    yearTag: 2026
    stem: 山脊下风方向出现几排位置几乎不动的荚状云，说明（　）。
    options:
      - 地面受热，热力对流正在发展
      - 高处无风，气流十分平稳
      - 高处风强，存在山地波
    answer: [2]
    explanation: 荚状云在波峰的上风侧不断生成、下风侧不断消散，看似不动，其实有强风穿过。其下方还可能有猛烈的滚转气流。
    en:
      stem: Rows of lenticular cloud hang almost still downwind of a ridge. What do they show?
      options:
        - Surface heating and growing thermals
        - No wind aloft and very smooth air
        - Strong wind aloft and mountain waves
      explanation: The cloud keeps forming on one side of a wave crest and evaporating on the other, so it looks still while strong wind blows through. Violent rotors may lie beneath.
  - id: weather-shear-turbulence-14
    type: single
    topic: 山地气流
    yearTag: 2026
    stem: 气流从开阔地进入狭窄的山口时，通常会（　）。
    options:
      - 风速增大，静压降低
      - 风速减小，静压升高
      - 风速增大，静压升高
    answer: [0]
    explanation: 通道变窄使气流加速，静压随之降低，这就是狭管效应。两侧山体并不会替山口挡风，那里的风可能远大于起飞点。
    en:
      stem: What usually happens as wind from open country enters a narrow pass?
      options:
        - Speed rises and static pressure falls
        - Speed falls and static pressure rises
        - Speed rises and static pressure rises
      explanation: 'The narrowing speeds the air up and lowers its static pressure: the venturi effect. The hills do not shelter a pass, where the wind may far exceed that at take-off.'
  - id: weather-shear-turbulence-15
    type: single
    topic: 山地气流
    yearTag: 2026
    stem: 无人机需从背风一侧逆风飞越山脊，风速在手册允许范围内。较安全的飞法是（　）。
    options:
      - 平飞到山脊跟前，再以大角度拉起
      - 远离山体先爬高，留足余度再斜向飞越
      - 贴着背风坡爬升，借山体挡住来风
    answer: [1]
    explanation: 提前爬高可避开背风坡的下沉气流，斜向接近便于随时转向低处脱离。贴坡看似避风，那里的下沉速度却可能超过无人机的爬升率。
    en:
      stem: A drone must cross a ridge into wind from the lee side, with the wind within limits. Which method is safer?
      options:
        - Fly level up to the ridge, then pull up steeply
        - Climb well clear first, then cross at an angle with height to spare
        - Climb close to the lee slope, using it as shelter
      explanation: Climbing early avoids the lee downdraught, and an angled approach makes it easy to turn away. The slope looks sheltered, but air there may sink faster than the drone can climb.
  - id: weather-shear-turbulence-16
    type: single
    topic: 山地气流
    yearTag: 2026
    stem: 潮湿空气在迎风坡成云降雨后，越过高山下沉到背风坡山脚。与迎风坡同高度处相比，它变得（　）。
    options:
      - 更冷、更干
      - 更冷、更湿
      - 更暖、更干
    answer: [2]
    explanation: 上升时凝结放热使降温较慢，水分降落后，下沉时每100米增温约1 ℃，形成干热的焚风。它不会把山顶的低温原样带到山脚。
    en:
      stem: Moist air rains on a windward slope, crosses a high range and descends. Compared with the same level on the windward side, what is it now?
      options:
        - Colder and drier
        - Colder and moister
        - Warmer and drier
      explanation: "Condensation slows the cooling on the way up, and the dried air then warms about 1 °C per 100 m on the way down: a foehn. It does not carry the summit's cold to the foot."
