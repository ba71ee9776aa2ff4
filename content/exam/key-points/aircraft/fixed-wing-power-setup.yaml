id: fixed-wing-power-setup
chapter: aircraft
order: 30
aircraft: [fixed-wing]
title:
  zh: 发动机与螺旋桨的调整
  en: Engine and propeller set-up
summary:
  zh: 桨要与速度和动力匹配，油针宁可略富油，拉力线用来抵消油门带来的偏转。
  en: Match the propeller to speed and power, tune slightly rich, and offset the thrust line against throttle effects.
body:
  zh: |
    **选桨**

    - 小螺距起飞加速好，大螺距适合高速。理论螺距速度＝螺距×每秒转数。
    - 定距桨转速不变时，空速越大，桨叶迎角越小。
    - 拉进或后推，桨叶的**凸面都朝飞行方向**。
    - 折叠桨要开电调刹车，停转后才能收拢。

    **拉力线**：机头右旋桨（从机尾看顺时针）常带少量**右拉**，抵消左偏；**下拉**抑制加油门时的过度抬头。

    **活塞发动机**

    - 暖机后再调油针。高速油针管大油门，低速油针管怠速和过渡。
    - 从最高转速略向**富油**回调，再抬高机头检查供油。
    - 怠速要稳定，又不能拉动飞机；应能遥控熄火。
    - 试车先固定飞机，人站在桨盘后方，避开旋转平面。

    **易错点**：地面调到最高转速，升空后容易贫油过热而停车。
  en: |
    **Propeller**

    - Fine pitch accelerates well; coarse pitch suits speed. Pitch speed = pitch × revolutions per second.
    - At fixed rpm, more airspeed lowers a fixed-pitch blade's angle of attack.
    - Tractor or pusher, the blade's **curved face points the way the aircraft flies**.
    - A folding propeller needs the ESC brake to stop and fold.

    **Thrust line**: a nose propeller turning clockwise from behind often has a little **right thrust** against left yaw. **Downthrust** curbs pitching up under power.

    **Piston engine**

    - Tune it warm. The high-speed needle governs full throttle, the low-speed needle idle and pick-up.
    - Back off slightly **rich** of peak rpm, then check the fuel feed nose-up.
    - Idle must be steady without pulling the aircraft along, and there should be a remote cut-off.
    - Restrain the aircraft and stand behind the disc, out of its plane.

    **The trap**: an engine peaked on the ground tends to run lean, overheat and stop in the air.
numbers:
  - label:
      zh: 理论螺距速度
      en: Theoretical pitch speed
    value:
      zh: 螺距×每秒转数
      en: pitch × revolutions per second
questions:
  - id: fixed-wing-power-setup-01
    type: single
    topic: 固定翼螺旋桨匹配
    yearTag: 2026
    stem: 某螺旋桨的螺距为0.15米，转速为8000转/分。不计滑失，其理论螺距速度是（　）。
    options:
      - 20米/秒
      - 40米/秒
      - 63米/秒
    answer: [0]
    explanation: 每转前进一个螺距：0.15×8000÷60＝20米/秒。它与桨叶数无关，不能因为是两叶桨就乘2得到40米/秒。
    en:
      stem: A propeller of 0.15 m pitch turns at 8,000 rpm. Ignoring slip, what is its pitch speed?
      options:
        - 20 m/s
        - 40 m/s
        - 63 m/s
      explanation: 'It advances one pitch per turn: 0.15 × 8,000 ÷ 60 = 20 m/s. The number of blades is irrelevant, so do not double it to 40 m/s.'
  - id: fixed-wing-power-setup-02
    type: single
    topic: 固定翼螺旋桨匹配
    yearTag: 2026
    stem: 定距螺旋桨保持转速不变，飞机从巡航速度继续俯冲增速时，（　）。
    options:
      - 桨叶迎角不变，拉力不变
      - 桨叶迎角减小，拉力减小
      - 桨叶迎角增大，拉力增大
    answer: [1]
    explanation: 前进速度增大使来流方向更接近桨叶弦线，迎角和拉力减小，甚至变为负值。定距桨不变的是桨叶角，不是迎角。
    en:
      stem: A fixed-pitch propeller holds its rpm while the aircraft dives beyond cruising speed. What happens?
      options:
        - Blade angle of attack and thrust stay the same
        - Blade angle of attack and thrust both fall
        - Blade angle of attack and thrust both rise
      explanation: More forward speed brings the flow closer to the blade's chord, so angle of attack and thrust fall and may turn negative. What is fixed is the blade angle, not the angle of attack.
  - id: fixed-wing-power-setup-03
    type: single
    topic: 固定翼螺旋桨匹配
    yearTag: 2026
    stem: 某油动固定翼要改善短跑道起飞时的加速，可以牺牲最大速度。在发动机负荷相当的前提下，宜换用（　）。
    options:
      - 直径稍小、螺距较大的桨
      - 规格相同、质量更大的桨
      - 直径稍大、螺距较小的桨
    answer: [2]
    explanation: 大直径、小螺距在低速时效率高、拉力大，但要核对桨尖离地间隙。小直径、大螺距适合高速，起步时桨叶迎角过大。
    en:
      stem: A petrol aeroplane needs better acceleration on a short strip and can give up top speed. For a similar engine load, which propeller suits it?
      options:
        - Slightly smaller diameter and coarser pitch
        - The same size in a heavier material
        - Slightly larger diameter and finer pitch
      explanation: A larger, finer propeller pulls better at low speed, though ground clearance must be checked. A small, coarse one suits high speed and is inefficient from rest.
  - id: fixed-wing-power-setup-04
    type: judge
    topic: 固定翼螺旋桨匹配
    yearTag: 2026
    stem: 后推式无人机安装螺旋桨时，桨叶的凸面应朝向机尾。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 凸面相当于机翼的上表面，无论拉进还是后推都应朝向飞行方向。装反后仍可能向后吹风，但拉力和效率大减。
    en:
      stem: On a pusher drone, the curved face of the propeller blades should point towards the tail.
      options:
        - 'True'
        - 'False'
      explanation: The curved face is like a wing's upper surface and faces the direction of flight on tractors and pushers alike. Fitted backwards it may still blow air aft, but with far less thrust.
  - id: fixed-wing-power-setup-05
    type: single
    topic: 固定翼螺旋桨匹配
    yearTag: 2026
    stem: 电动滑翔型无人机收光油门后，折叠桨仍被气流吹着转而不收拢。应检查（　）。
    options:
      - 电调的刹车功能是否开启
      - 低压保护值是否过高
      - 电调的进角是否过小
    answer: [0]
    explanation: 风车状态下离心作用使桨叶保持张开，刹车让电机停转后，气流才能把桨叶压拢。进角影响带动力运转的效率，不能使桨停转。
    en:
      stem: With the throttle closed, an electric glider drone's folding propeller keeps windmilling instead of folding. What should be checked?
      options:
        - Whether the ESC brake is enabled
        - Whether the low-voltage cut-off is too high
        - Whether the ESC timing is too low
      explanation: Spinning holds the blades out, and only when the brake stops the motor can the air fold them. Timing affects powered running and will not stop the propeller.
  - id: fixed-wing-power-setup-06
    type: multi
    topic: 固定翼螺旋桨匹配
    yearTag: 2026
    stem: 给轮式起降的电动固定翼换装直径更大的螺旋桨后，需要重新核对（　）。
    options:
      - 电机的KV值是否改变
      - 机翼的临界迎角是否减小
      - 起落架压缩时的桨尖离地间隙
      - 全油门电流是否超限
    answer: [2, 3]
    explanation: 大桨使负荷和电流增大，桨尖也更接近地面。KV值是电机自身的常数，临界迎角由机翼外形决定，都不是换桨后的核对项目。
    en:
      stem: What must be rechecked after fitting a larger propeller to an electric aeroplane with wheels?
      options:
        - Whether the motor's KV has changed
        - Whether the wing's critical angle has become smaller
        - Tip clearance with the undercarriage compressed
        - Full-throttle current against its limits
      explanation: A larger propeller draws more current and comes nearer the ground. KV is a constant of the motor, and the critical angle is set by the wing's shape.
  - id: fixed-wing-power-setup-07
    type: single
    topic: 拉力线调整
    yearTag: 2026
    stem: 机头装桨的飞机重心正确，滑翔配平良好，但一加大油门就猛烈抬头。宜（　）。
    options:
      - 把升降舵微调到低头位置
      - 减小发动机的下拉角
      - 增加发动机的下拉角
    answer: [2]
    explanation: 只随油门出现的抬头，应当用同样随油门变化的下拉力来抵消。改动升降舵微调会破坏已经调好的滑翔配平。
    en:
      stem: A tractor aeroplane has the right CG and glides in trim, but pitches up hard whenever power is added. What is the best adjustment?
      options:
        - Trim the elevator nose-down
        - Reduce downthrust
        - Add downthrust
      explanation: A pitch-up that comes with power is best cancelled by downthrust, which also varies with power. Elevator trim would spoil the glide.
  - id: fixed-wing-power-setup-08
    type: single
    topic: 拉力线调整
    yearTag: 2026
    stem: 某机的机头螺旋桨从机尾看顺时针旋转，发动机轴线按图纸向右偏2°。这是为了（　）。
    options:
      - 抵消大油门时的右偏趋势
      - 抵消大油门时机头左偏的趋势
      - 抵消滑翔时的左偏趋势
    answer: [1]
    explanation: 右旋桨的滑流等效应使机头左偏，右拉产生随油门增大的右偏力矩来抵消。滑翔时没有拉力，右拉角不起作用。
    en:
      stem: A nose propeller turns clockwise seen from behind, and the plans angle the engine 2° to the right. Why?
      options:
        - To offset the tendency to yaw right at high power
        - To offset the tendency to yaw left at high power
        - To offset a tendency to yaw left in the glide
      explanation: Slipstream and related effects yaw this aircraft left, and right thrust opposes them in step with power. In a glide there is no thrust, so the offset does nothing.
  - id: fixed-wing-power-setup-09
    type: single
    topic: 固定翼发动机调整
    yearTag: 2026
    stem: 暖机后把高速油针调到了最高转速位置。起飞前通常还应（　）。
    options:
      - 保持在最高转速位置
      - 略向富油方向回调
      - 再略向贫油方向调
    answer: [1]
    explanation: 升空后转速升高，油面和姿态也在变化，混合气容易变贫，略富油可留出冷却和润滑的余量。停在峰值或更贫容易过热停车。
    en:
      stem: The warm engine's high-speed needle has been set for peak rpm. What is normally done before flight?
      options:
        - Leave it exactly at the peak
        - Richen it slightly
        - Lean it slightly further
      explanation: In flight the engine unloads and fuel level and attitude change, so the mixture tends to lean. Slightly rich leaves a margin, while peak or leaner risks overheating.
  - id: fixed-wing-power-setup-10
    type: single
    topic: 固定翼发动机调整
    yearTag: 2026
    stem: 油箱在发动机之后、没有油泵的飞机，水平试车正常，全油门抬高机头时却掉转速并熄火。最可能是（　）。
    options:
      - 螺旋桨的负荷突然增大
      - 吸油高度增大，混合气过贫
      - 供油增多，混合气过富
    answer: [1]
    explanation: 抬头后油箱低于化油器，吸油更困难，原本偏贫的混合气就不能维持燃烧。油箱高于化油器的低头姿态才会趋于富油。
    en:
      stem: An aeroplane with no fuel pump has its tank behind the engine. It runs well level, but sags and stops when held nose-up at full throttle. What is the likely cause?
      options:
        - The load on the propeller suddenly rises
        - The fuel must be lifted further and the mixture goes lean
        - More fuel flows and the mixture goes rich
      explanation: Nose-up puts the tank below the carburettor, so a marginal mixture becomes too lean. It is nose-down, with the tank higher, that richens it.
  - id: fixed-wing-power-setup-11
    type: single
    topic: 固定翼发动机调整
    yearTag: 2026
    stem: 双油针化油器的发动机全油门运转正常，但怠速稍久后加油门就冒浓烟、转速上升迟缓。应先（　）。
    options:
      - 把低速油针略调富
      - 把高速油针略调贫
      - 把低速油针略调贫
    answer: [2]
    explanation: 浓烟和迟缓说明怠速时积油，低速混合气过富。全油门既然正常，就不应调贫高速油针，否则会在大功率时过热。
    en:
      stem: A twin-needle engine runs well at full throttle, but after idling it smokes heavily and picks up slowly. What should be adjusted first?
      options:
        - Richen the low-speed needle slightly
        - Lean the high-speed needle slightly
        - Lean the low-speed needle slightly
      explanation: Smoke and hesitation show fuel loading up at idle, so the low-speed mixture is rich. Full throttle is already right, and leaning it would overheat the engine.
  - id: fixed-wing-power-setup-13
    type: single
    topic: 固定翼发动机调整
    yearTag: 2026
    stem: 汽油固定翼除油门舵机外还装有独立的遥控点火开关，主要是为了（　）。
    options:
      - 在油门机构卡住时仍能关停发动机
      - 在空中精细调节转速
      - 在停车后自动重新起动
    answer: [0]
    explanation: 油门舵机或连杆失效后无法靠收油门停车，切断点火是独立的后备手段。该开关只能通断点火，不能转动曲轴来重新起动。
    en:
      stem: Why does a petrol aeroplane have a remote ignition switch as well as a throttle servo?
      options:
        - To stop the engine even if the throttle linkage jams
        - To fine-tune the rpm in flight
        - To restart the engine automatically after it stops
      explanation: If the servo or linkage fails, cutting the ignition is an independent way to stop. The switch only turns the spark on or off and cannot crank the engine.
