id: handling-power-failure
chapter: handling
order: 110
title:
  zh: 动力失效与迫降
  en: Power failure and forced landing
summary:
  zh: 固定翼失去动力先保速度，再选场；任何迫降都把地面人员的安全放在第一位。
  en: After a power loss an aeroplane needs speed first and a field second; people on the ground come before the aircraft.
body:
  zh: |
    固定翼失去动力后：

    1. **保速度** ：放低机头，保持最佳滑翔速度。
    2. **选场地** ：在滑翔范围内，远离人员、道路和电线，尽量迎风。
    3. **再排故** ：高度有富余才尝试重启。
    4. **做着陆** ：确有把握进场后再放全襟翼，接地前切断动力。

    刚起飞、高度很低时，应在 **前方** 小角度范围内迫降，不要掉头。动力只是下降时，也要按随时会完全失效来准备。

    电量不够返航时，趁还有动力 **就近降落** 。坠地的锂电池可能延迟起火。事后先救人、防火，再保存现场和飞行数据。

    易错点：拉杆不能“延长”滑翔，低于最佳滑翔速度只会落得更近。
  en: |
    When an aeroplane loses power:

    1. **Speed**: lower the nose and hold best glide speed.
    2. **Field**: within gliding range, away from people, roads and wires, into wind if possible.
    3. **Fault**: try a restart only with height to spare.
    4. **Landing**: take full flap only when sure of the field, and cut power before touchdown.

    Very low after take-off, land **roughly ahead** and do not turn back. Treat a partial loss as one that may become total.

    If the battery will not reach home, **land nearby** while there is still power. A crashed lithium battery can ignite later. Afterwards see to people and fire first, then preserve the site and flight data.

    The trap: back stick cannot stretch a glide. Below best glide speed it lands shorter.
questions:
  - id: handling-power-failure-01
    type: single
    topic: 动力失效处置
    yearTag: 2026
    stem: 固定翼无人机在爬升中发动机突然停车，第一个操纵动作应是（　）。
    options:
      - 带住机头，尽量保持高度
      - 放低机头，保持滑翔速度
      - 保持姿态，反复尝试启动
    answer: [1]
    explanation: 爬升姿态下失去拉力，空速会很快减小，必须先低头。试图保持高度或忙于重启，都可能在几秒内失速。
    en:
      stem: An aeroplane's engine stops suddenly in the climb. What is the first control action?
      options:
        - Hold the nose up to keep the height
        - Lower the nose to hold glide speed
        - Keep the attitude and try to restart
      explanation: Without thrust in a climb attitude, speed decays quickly, so the nose must come down first. Trying to hold height or restart can stall it within seconds.
  - id: handling-power-failure-02
    type: single
    topic: 动力失效处置
    yearTag: 2027
    isScenario: true
    stem: 固定翼无人机起飞后刚爬升到10米就失去动力，前方是无人的平坦农田，跑道已在身后。应（　）。
    options:
      - 保持滑翔速度，在前方的农田迫降
      - 沿正常起落航线绕回跑道着陆
      - 压大坡度掉头，反向落回跑道
    answer: [0]
    explanation: 10米高度只够做很小的方向修正，向前迫降最安全。掉头要损失大量高度，大坡度又提高失速速度，常以失速坠地告终。
    en:
      stem: An aeroplane loses power at only 10 m after take-off. Flat, empty farmland lies ahead and the runway is behind. What do you do?
      options:
        - Hold the glide speed and land in the field ahead
        - Fly the normal circuit back to the runway
        - Turn back steeply and land the other way
      explanation: Ten metres allows only small changes of heading, so land ahead. Turning back costs much height, and steep bank raises the stall speed; it often ends in a stall and crash.
  - id: handling-power-failure-03
    type: single
    topic: 动力失效处置
    yearTag: 2026
    stem: 固定翼无人机在真高120米失去动力，滑翔比为10。无风、地面平坦，要求到达迫降场上空时还剩40米，迫降场最远可在（　）。
    options:
      - 1200米处
      - 400米处
      - 800米处
    answer: [2]
    explanation: 可用于滑翔的高度是120－40＝80米，距离为80×10＝800米。1200米把全部高度都用完了，没有给进场调整留下余量。
    en:
      stem: An aeroplane with a glide ratio of 10 loses power at 120 m over flat ground in calm air. It must arrive over the field with 40 m in hand. How far away can the field be?
      options:
        - 1,200 m
        - 400 m
        - 800 m
      explanation: The usable height is 120 − 40 = 80 m, giving 80 × 10 = 800 m. 1,200 m uses all the height and leaves nothing for the approach.
  - id: handling-power-failure-04
    type: judge
    topic: 动力失效处置
    yearTag: 2026
    stem: 无风时，固定翼无人机以最佳滑翔速度仍飞不到预选场地，可以拉杆减速来延长滑翔距离。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 最佳滑翔速度对应最大升阻比，再减速只会使下滑角变陡，并接近失速。应保持速度，尽早改选更近的场地。
    en:
      stem: In calm air, an aeroplane that cannot reach its field at best glide speed can stretch the glide by pulling back to fly slower.
      options:
        - 'True'
        - 'False'
      explanation: Best glide speed gives the greatest lift-to-drag ratio; slower is steeper and nearer the stall. Hold the speed and choose a closer field early.
  - id: handling-power-failure-05
    type: single
    topic: 动力失效处置
    yearTag: 2026
    stem: 油动固定翼无人机巡航中转速反复下降又恢复，目前还能保持高度。合理的做法是（　）。
    options:
      - 立即降到超低空，再沿直线飞回起飞点
      - 继续执行任务，等完全停车后再处置
      - 保持高度，沿可迫降的地带就近着陆
    answer: [2]
    explanation: 动力不稳随时可能变成完全失效，高度就是滑翔距离和处置时间。过早降到低空，一旦停车就没有选择场地的余地。
    en:
      stem: A petrol aeroplane's rpm keeps sagging and recovering in the cruise, though it can still hold height. What is the sensible course?
      options:
        - Drop to very low level at once and fly straight back to base
        - Continue the mission and act if the engine stops
        - Keep the height and route over open ground to land nearby
      explanation: Rough running may become total failure at any time, and height is gliding range and thinking time. Going low early leaves no choice of field if it stops.
  - id: handling-power-failure-06
    type: single
    topic: 动力失效处置
    yearTag: 2027
    isScenario: true
    stem: 电动无人机逆风返航还需6分钟，剩余电量只够飞4分钟。下方有无人的空地，再往前是居民区。应（　）。
    options:
      - 关闭低电量保护，继续飞向起飞点
      - 趁仍有动力，在空地受控降落
      - 加到最大速度，抢在断电前返回
    answer: [1]
    explanation: 电量已不足以返航，主动降落还能选择地点和接地方式。关闭保护不会增加能量，全速飞行耗电更快，都可能使它坠入居民区。
    en:
      stem: An electric drone needs 6 more minutes to get home into wind but has charge for 4. Empty ground lies below and housing lies ahead. What do you do?
      options:
        - Disable low-battery protection and carry on home
        - Land on the empty ground while it has power
        - Fly at top speed to get back before it runs out
      explanation: It cannot reach home, and landing now lets you choose where and how. Disabling protection adds no energy and top speed drains it faster; either may drop it among the houses.
  - id: handling-power-failure-07
    type: single
    topic: 迫降
    yearTag: 2026
    stem: 无人机必须迫降时，选择地点首先考虑的是（　）。
    options:
      - 不危及地面人员的安全
      - 便于车辆到达和回收
      - 尽量保全机体和载荷
    answer: [0]
    explanation: 无人机上没有人，迫降的首要风险在地面。必要时宁可损失航空器，也不能为了保全设备而靠近人群或道路。
    en:
      stem: What comes first in choosing where to force-land a drone?
      options:
        - Not endangering any people on the ground
        - Easy access for the recovery vehicle
        - Saving the airframe and its payload
      explanation: Nobody is on board, so the main risk is on the ground. Sacrifice the aircraft if need be rather than go near people or roads to save it.
  - id: handling-power-failure-09
    type: single
    topic: 迫降
    yearTag: 2026
    stem: 固定翼无人机无动力迫降，放全襟翼的合适时机是（　）。
    options:
      - 发动机刚停车、尚未选场时
      - 发现高度不够、飞不到场地时
      - 确信能够进入所选场地之后
    answer: [2]
    explanation: 全襟翼使阻力大增、下滑变陡，只能用来消耗多余的高度并减小接地速度。高度不够时放襟翼，滑翔距离反而更短。
    en:
      stem: When should an aeroplane take full flap in a forced landing without power?
      options:
        - As soon as the engine stops, before choosing a field
        - When it looks too low to reach the field
        - Once it is certain to reach the chosen field
      explanation: Full flap adds much drag and steepens the glide, so it serves to lose spare height and slow the touchdown. Taking it when low shortens the glide further.
  - id: handling-power-failure-10
    type: multi
    topic: 迫降
    yearTag: 2026
    stem: 为固定翼无人机预选迫降场，哪些是有利条件？
    options:
      - 可以迎风进近
      - 是车流稀疏但未封闭的公路
      - 进近方向没有电线和高树
      - 沿着陆方向是较陡的下坡
    answer: [0, 2]
    explanation: 迎风可减小接地地速，净空良好才能安全进场。开放的公路虽然平整，却可能伤及车辆和行人；下坡使飞机难以接地和停住。
    en:
      stem: Which features favour a site as an aeroplane's forced-landing field?
      options:
        - It allows an approach into wind
        - It is a road with light traffic that is still open
        - The approach is free of wires and tall trees
        - It slopes steeply down in the landing direction
      explanation: A headwind cuts touchdown speed and a clear approach makes the field usable. An open road is smooth but endangers its users, and a downslope makes it hard to land and stop.
  - id: handling-power-failure-11
    type: judge
    topic: 迫降
    yearTag: 2026
    stem: 坠地后外观没有起火的锂电池，仍可能在一段时间后发生热失控，应隔离观察。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 撞击可能损伤隔膜，造成逐渐发展的内部短路。不能因为当时没冒烟，就把它装车、入库或再次充电。
    en:
      stem: A lithium battery that shows no fire after a crash can still go into thermal runaway later, and should be isolated and watched.
      options:
        - 'True'
        - 'False'
      explanation: Impact can damage the separator and start an internal short that grows slowly. No smoke at the time is no reason to pack, store or recharge it.
  - id: handling-power-failure-12
    type: single
    topic: 迫降
    yearTag: 2026
    stem: 无人机迫降受损，已确认无人受伤，也没有火情。为便于查明原因，接下来应（　）。
    options:
      - 恢复飞控出厂设置，再送厂检修
      - 就地换上备件，试飞以重现故障
      - 安全断电，拍照并保存飞行数据
    answer: [2]
    explanation: 现场状态和飞行日志是分析原因、按规定报告的依据。恢复出厂设置会丢失参数和记录，原因不明就试飞则可能再出一次事故。
    en:
      stem: A drone is damaged in a forced landing. Nobody is hurt and there is no fire. What should follow so that the cause can be found?
      options:
        - Reset the autopilot to factory settings and send it away
        - Fit spares on the spot and fly again to repeat the fault
        - Power down safely, take photographs and save the logs
      explanation: The scene and logs are the evidence for analysis and any required report. A factory reset loses settings and records, and flying with the cause unknown invites a second accident.
  - id: handling-power-failure-13
    type: single
    topic: 迫降
    yearTag: 2026
    stem: 装有应急伞的无人机在空旷地上空发生结构损坏，已无法控制并快速下坠。应（　）。
    options:
      - 立即停桨并开伞
      - 等接近地面再开伞以减小漂移
      - 加满油门减缓下坠后再开伞
    answer: [0]
    explanation: 伞从弹出到张满需要时间和高度，确认无法控制后应尽早开伞。等到接近地面，可能已低于最低开伞高度；桨不停还会缠绕伞绳。
    en:
      stem: A drone with an emergency parachute suffers structural failure over empty ground and is falling out of control. What do you do?
      options:
        - Stop the motors and deploy now
        - Deploy near the ground to limit drift
        - Use full power first, then deploy
      explanation: A canopy needs time and height to open, so deploy as soon as control is clearly lost. Waiting may take it below the minimum deployment height, and turning propellers can foul the lines.
