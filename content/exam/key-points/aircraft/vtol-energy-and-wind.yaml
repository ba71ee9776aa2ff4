id: vtol-energy-and-wind
chapter: aircraft
order: 30
aircraft: [vtol]
title:
  zh: 垂起的能量管理与抗风
  en: VTOL energy and wind
summary:
  zh: 悬停功率是巡航的数倍，最费电的降落偏偏在电量最低的时候。
  en: Hovering takes several times cruise power, and the landing comes when the battery is lowest.
figureId: vtol-flight-profile
body:
  zh: |
    **能量** ＝功率×时间，要分段计算。悬停功率通常是巡航的数倍；复合翼正向转换时两套动力同时工作，常出现功率峰值。

    - 先扣除起降用电和备份，剩下的才能用于巡航。
    - 在满足越障的前提下，用机翼爬升和下降，缩短垂直段。
    - 降落时电量低、电流大，电压会明显下跌，低温和老化电池更严重。
    - 油电分开的机型，燃油再多也代替不了升力电池。

    **风** ：起降、悬停和转换都尽量 **机头迎风** 。机翼和垂尾受风面积大，旋翼模式的抗风限制往往比巡航低。避开建筑物背风面的乱流；大风中低头悬停，机翼会产生负升力。

    易错点：按巡航电流估算的“剩余时间”，不能当作可悬停的时间。
  en: |
    **Energy** = power × time, worked out phase by phase. Hovering usually takes several times cruise power, and a lift-plus-cruise type often peaks in forward transition, with both systems running.

    - Set aside take-off, landing and reserve energy; only the rest is for cruising.
    - Obstacles permitting, climb and descend on the wing and keep vertical legs short.
    - Landing draws high current from a low battery, so voltage sags, more so when cold or aged.
    - With separate fuel and battery systems, fuel cannot replace lift charge.

    **Wind**: keep the **nose into wind** for take-off, hover, transition and landing. Wing and fin catch the wind, so the rotor-mode limit is often below the cruise limit. Avoid the lee of buildings. Hovering nose-down in a strong wind makes the wing push down.

    The trap: time remaining at cruise current is not hover time.
questions:
  - id: vtol-energy-and-wind-01
    type: single
    topic: 垂起能量管理
    yearTag: 2027
    figureId: vtol-power-log
    stem: 图示为电动复合翼一次完整飞行的总功率记录。哪一段最可能是正向转换？
    options:
      - 第②段
      - 第①段
      - 第④段
    answer: [0]
    explanation: 正向转换紧接在垂直爬升之后，升力旋翼和推进电机同时工作，形成②的峰值，随后功率降到巡航水平。①是垂直爬升，④是反向转换和垂直降落。
    en:
      stem: The figure shows total power over one whole flight of an electric lift-plus-cruise VTOL. Which segment is most likely the forward transition?
      options:
        - Segment ②
        - Segment ①
        - Segment ④
      explanation: It follows the vertical climb and runs lift and cruise motors together, giving the peak at ② before power falls to cruise level. ① is the vertical climb and ④ the back transition and landing.
  - id: vtol-energy-and-wind-02
    type: single
    topic: 垂起能量管理
    yearTag: 2027
    figureId: vtol-power-log
    stem: 按图中的功率，若第④段延长2分钟，多消耗的能量相当于第③段飞行多久？
    options:
      - 12分钟
      - 4分钟
      - 8分钟
    answer: [2]
    explanation: 由图读出④为2000瓦，③为500瓦，2×2000÷500＝8分钟。12分钟是误用了3000瓦的峰值。
    en:
      stem: At the powers shown, segment ④ lasts 2 minutes longer. How much flying in segment ③ would use the same energy?
      options:
        - 12 minutes
        - 4 minutes
        - 8 minutes
      explanation: 'The figure gives 2,000 W for ④ and 500 W for ③: 2 × 2,000 ÷ 500 = 8 minutes. 12 minutes wrongly uses the 3,000 W peak.'
  - id: vtol-energy-and-wind-03
    type: single
    topic: 垂起能量管理
    yearTag: 2026
    stem: 垂起固定翼的电池能量为800瓦时，要求保留总能量的20%，起降和转换共需140瓦时，巡航功率为500瓦。最多可巡航（　）。
    options:
      - 60分钟
      - 77分钟
      - 79分钟
    answer: [0]
    explanation: 可用于巡航的能量为800×0.8－140＝500瓦时，500÷500＝1小时，即60分钟。漏扣起降用电得77分钟，漏扣备份得79分钟。
    en:
      stem: A VTOL has an 800 Wh battery and must keep 20% of it in reserve. Take-off, transitions and landing use 140 Wh, and cruise takes 500 W. How long can it cruise?
      options:
        - 60 minutes
        - 77 minutes
        - 79 minutes
      explanation: Cruise energy is 800 × 0.8 − 140 = 500 Wh, and 500 ÷ 500 is 1 hour, or 60 minutes. Forgetting take-off and landing gives 77, and forgetting the reserve 79.
  - id: vtol-energy-and-wind-04
    type: single
    topic: 垂起能量管理
    yearTag: 2026
    stem: 电动垂起固定翼返场时电压尚可，一转入旋翼模式就出现低电压告警，主要原因是（　）。
    options:
      - 空速减小，电池因散热变差而失压
      - 电流骤增，电池内阻上的压降增大
      - 推进电机停转，不再向电池回充电能
    answer: [1]
    explanation: 端电压＝电动势－电流×内阻，悬停电流是巡航的数倍，电压会立即下跌。温度变化没有这么快；巡航电压正常并不保证能完成降落。
    en:
      stem: An electric VTOL returns with fair voltage, but a low-voltage warning sounds as soon as it enters rotor mode. What is the main cause?
      options:
        - Airspeed falls, so the battery loses cooling and voltage
        - Current jumps, so more voltage is lost inside the battery
        - The cruise motor stops, so it no longer recharges the battery
      explanation: Terminal voltage = cell voltage − current × internal resistance, and hover current is several times cruise current. Temperature does not change that fast, and good cruise voltage does not guarantee the landing.
  - id: vtol-energy-and-wind-05
    type: single
    topic: 垂起能量管理
    yearTag: 2026
    stem: 净空良好时，电动复合翼从较高的巡航高度回收，哪种方式最省电？
    options:
      - 在巡航高度转为旋翼模式，再缓慢垂直下降
      - 在远处转为旋翼模式，再沿斜线飞向降落点
      - 以固定翼盘旋降到规定高度，再转换降落
    answer: [2]
    explanation: 固定翼下降只需很小的功率，而旋翼缓慢下降的功率与悬停相近。转换得越高、越远，高功率状态持续得就越久。
    en:
      stem: With no obstacles, what is the most economical way to recover an electric lift-plus-cruise VTOL from a high cruise?
      options:
        - Convert at cruise height, then descend slowly on the rotors
        - Convert far out, then fly a sloping path on the rotors
        - Circle down on the wing to the set height, then convert
      explanation: Descending on the wing takes very little power, while a slow rotor descent takes nearly hover power. The higher or farther out it converts, the longer that lasts.
  - id: vtol-energy-and-wind-06
    type: judge
    topic: 垂起能量管理
    yearTag: 2026
    stem: 某复合翼用燃油发动机巡航、用不能在空中充电的电池垂直起降。燃油充足时，可以相应延长悬停等待的时间。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 两套能源彼此独立，悬停时间只取决于升力电池。燃油充足时应以固定翼模式盘旋等待，把电量留给降落。
    en:
      stem: A VTOL cruises on a petrol engine and hovers on a battery that cannot be charged in flight. With plenty of fuel, it can hold in the hover for longer.
      options:
        - 'True'
        - 'False'
      explanation: The two supplies are separate, so hover time depends only on the lift battery. With fuel to spare, hold on the wing and save the charge for landing.
  - id: vtol-energy-and-wind-07
    type: single
    topic: 垂起能量管理
    yearTag: 2027
    isScenario: true
    stem: 电动垂起固定翼以固定翼模式返场，降落点被车辆占用，约3分钟后才能清空。电量可供巡航15分钟，另留有降落用电。宜（　）。
    options:
      - 保持两套动力同时工作，低速绕场
      - 保持固定翼模式，在安全区域盘旋
      - 转为旋翼模式，在降落点旁悬停等待
    answer: [1]
    explanation: 固定翼盘旋3分钟只用掉一小部分余量。悬停功率是巡航的数倍，同样等3分钟就可能把余量用光。
    en:
      stem: An electric VTOL returns on the wing to find a vehicle on its pad, which will take 3 minutes to clear. It has 15 minutes of cruise plus its landing energy. What is best?
      options:
        - Keep both systems running and circle slowly
        - Stay on the wing and circle over a safe area
        - Convert to rotor mode and hover beside the pad
      explanation: Three minutes on the wing uses a small part of the margin. Hovering takes several times the power, and the same wait could use all of it.
  - id: vtol-energy-and-wind-08
    type: multi
    topic: 垂起能量管理
    yearTag: 2026
    stem: 哪些情况下，应为电动垂起固定翼的垂直降落多留一些电量？
    options:
      - 电池温度低或已明显老化
      - 因障碍物而提高了反向转换高度
      - 降落前已卸下货物，重量减轻
      - 降落场海拔较高
    answer: [0, 1, 3]
    explanation: 低温和老化使可用能量减少，转换高度高使垂直段变长，空气稀薄使悬停功率增大。重量减轻则会降低悬停功率。
    en:
      stem: When should more charge be kept for an electric VTOL's vertical landing?
      options:
        - The battery is cold or well aged
        - Obstacles force a higher back transition
        - Cargo has been delivered and it lands lighter
        - The landing site is at high altitude
      explanation: Cold and age cut usable energy, a higher transition lengthens the descent, and thin air raises hover power. Less weight lowers hover power.
  - id: vtol-energy-and-wind-09
    type: single
    topic: 垂起抗风
    yearTag: 2026
    stem: 净空允许时，垂起固定翼应迎风做正向转换，这样做的好处是（　）。
    options:
      - 转换结束时地速更大，可以更快离场
      - 机翼的失速空速降低，可以提前停桨
      - 更快达到转换空速，所需距离更短
    answer: [2]
    explanation: 迎风悬停时已经有了相当于风速的空速，只需再加速一小段。失速空速由重量和构型等决定，不会因为逆风而降低。
    en:
      stem: Obstacles permitting, why should a VTOL make its forward transition into wind?
      options:
        - It ends with more ground speed and departs faster
        - Its stall airspeed is lower, so the rotors can stop early
        - It reaches transition airspeed sooner, in less distance
      explanation: Hovering into wind it already has the wind's speed as airspeed and needs less acceleration. Stall airspeed depends on weight and configuration, and a headwind does not lower it.
  - id: vtol-energy-and-wind-10
    type: single
    topic: 垂起抗风
    yearTag: 2026
    stem: 复合翼悬停时，飞控的“风标”功能自动把机头转向来风，主要是为了（　）。
    options:
      - 让气流吹动推进桨，回收部分电能
      - 减小侧风造成的滚转和偏航负担
      - 使磁罗盘避开升力电机的干扰
    answer: [1]
    explanation: 侧风作用在机翼、机身和垂尾上，会占用旋翼有限的控制余量，迎风时这些力矩最小。罗盘受到的电机干扰与风向无关。
    en:
      stem: Why does a lift-plus-cruise VTOL's weathervane function turn the nose into wind in the hover?
      options:
        - To windmill the cruise propeller and recover energy
        - To reduce the roll and yaw loads of a crosswind
        - To keep the compass clear of motor interference
      explanation: A crosswind on the wing, fuselage and fin uses up the rotors' limited authority, and facing the wind minimises it. Motor interference with the compass has nothing to do with wind direction.
  - id: vtol-energy-and-wind-11
    type: single
    topic: 垂起抗风
    yearTag: 2026
    stem: 手册规定起降抗风8米/秒、巡航抗风14米/秒。预计返场时地面风10米/秒，航线上风12米/秒，且没有备降点。应（　）。
    options:
      - 照常飞行，降落时改用手动操纵
      - 推迟任务，因为降落时风速超限
      - 照常飞行，因为两处风速都低于14米/秒
    answer: [1]
    explanation: 每个阶段都要满足各自的限制，降落时10米/秒已超过8米/秒。巡航抗风值不适用于旋翼模式，改用手动也不会增加动力余量。
    en:
      stem: The manual's wind limits are 8 m/s for take-off and landing and 14 m/s in the cruise. The forecast is 10 m/s at the pad on return and 12 m/s en route, with no alternate. What do you do?
      options:
        - Fly, and switch to manual control for the landing
        - Postpone, as the landing wind is over the limit
        - Fly, as both winds are below the 14 m/s limit
      explanation: Each phase must meet its own limit, and 10 m/s exceeds 8 m/s for landing. The cruise figure does not apply to rotor mode, and manual control adds no authority.
  - id: vtol-energy-and-wind-12
    type: single
    topic: 垂起抗风
    yearTag: 2026
    stem: 复合翼迎着较强的风悬停，仅靠压低机头来保持位置，升力电机的负担明显加重。与机翼有关的原因是（　）。
    options:
      - 机翼处于负迎角，产生向下的力
      - 机翼升力过大，需要旋翼向下压
      - 机翼超过正的临界迎角而失速
    answer: [0]
    explanation: 迎风低头使气流吹在机翼上表面，形成负升力，旋翼必须额外承担。低头是减小而不是增大迎角；用推进电机顶风、保持机身水平可以缓解。
    en:
      stem: A lift-plus-cruise VTOL holds position in a strong headwind only by pitching nose-down, and its lift motors work much harder. How does the wing contribute?
      options:
        - At a negative angle of attack it pushes down
        - It lifts so much that the rotors must push down
        - It passes its positive critical angle and stalls
      explanation: Nose-down into wind, the airflow strikes the wing's upper surface and the rotors must carry the download too. Pitching down lowers the angle of attack rather than raising it; holding level with the cruise motor helps.
  - id: vtol-energy-and-wind-13
    type: judge
    topic: 垂起抗风
    yearTag: 2026
    stem: 大风天把垂起固定翼的降落点选在紧靠高楼的背风面，可能比选在开阔地更危险。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 背风面平均风速虽小，却有涡流和下沉气流，风向变化很快。大面积的机翼在悬停时对这种乱流很敏感，不能把那里当作避风港。
    en:
      stem: On a windy day, landing a VTOL close in the lee of a tall building can be more dangerous than landing in the open.
      options:
        - 'True'
        - 'False'
      explanation: The lee has a lower mean wind but eddies, downdraughts and rapid shifts. A large wing is very sensitive to these in the hover, so it is no shelter.
