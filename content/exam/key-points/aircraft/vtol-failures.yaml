id: vtol-failures
chapter: aircraft
order: 40
aircraft: [vtol]
title:
  zh: 垂起的检查与故障处置
  en: VTOL checks and failures
summary:
  zh: 先判断哪一套升力还可靠：推进失效靠旋翼落，旋翼失效靠机翼落。
  en: 'Decide which source of lift is still sound: land on the rotors if propulsion fails, and on the wing if the rotors do.'
body:
  zh: |
    起飞前要检查 **两套系统** ：旋翼的转向和桨叶、推进动力、舵面、空速管，以及快拆机翼和机臂的锁定、倾转机构的行程。

    | 故障 | 处置思路 |
    |---|---|
    | 巡航推进失效 | 保持空速滑翔，到合适高度转旋翼就近降落 |
    | 巡航中发现升力电机故障 | 不转悬停，按手册滑降 |
    | 舵面失效、失速掉高 | 旋翼介入，就近降落 |
    | 空速读数偏大 | 可能过早停桨而失速，须排故 |
    | 两侧倾转不同步 | 中止转换，回到对称状态 |

    四旋翼布局悬停时失去一个升力电机，通常无法保持姿态。 **旋翼辅助** 能救急，但反复介入会很快耗尽电量。

    易错点：“转旋翼”不是万能的，离家很远时用旋翼模式往往飞不回来。
  en: |
    Check **both systems** before flight: rotor direction and blades, cruise power, surfaces and pitot, the locks of detachable wings and booms, and the travel of any tilt mechanism.

    | Failure | Response |
    |---|---|
    | Cruise propulsion | Glide at a safe speed, convert at a suitable height and land nearby |
    | Lift motor, found in the cruise | Do not hover; glide-land as the manual says |
    | Surface failure or stall | Bring in the rotors and land nearby |
    | Airspeed over-reading | Rotors may stop too soon; fix it first |
    | Unequal tilt | Abort to a symmetrical state |

    A quad layout that loses one lift motor in the hover usually cannot hold attitude. **Rotor assist** is a rescue, but repeated use drains the battery.

    The trap: converting is no cure-all. From far away, rotor mode often cannot reach home.
questions:
  - id: vtol-failures-01
    type: single
    topic: 垂起故障处置
    yearTag: 2027
    isScenario: true
    stem: 复合翼在离起飞点8千米处推进电机失效，高度充足，升力系统正常但只够工作2分钟，附近有无人的空地。应（　）。
    options:
      - 立即转为旋翼模式，飞回起飞点
      - 拉杆保持高度，等推进电机恢复
      - 先滑翔到空地附近，再转旋翼降落
    answer: [2]
    explanation: 先滑翔可以把有限的旋翼时间留给最后的降落。旋翼模式2分钟飞不完8千米；没有推力还强行保持高度则会失速。
    en:
      stem: A lift-plus-cruise VTOL loses its cruise motor 8 km out, with ample height. Its lift system is sound but good for only 2 minutes, and empty ground is near. What do you do?
      options:
        - Convert at once and fly back to base on the rotors
        - Hold height with back stick until the motor recovers
        - Glide to the empty ground, then convert and land vertically
      explanation: Gliding first saves the limited rotor time for the landing. Two minutes on the rotors cannot cover 8 km, and holding height without thrust ends in a stall.
  - id: vtol-failures-02
    type: single
    topic: 垂起故障处置
    yearTag: 2026
    stem: 四旋翼复合翼巡航中确认一个升力电机已不能工作，推进和舵面正常。较合理的回收方式是（　）。
    options:
      - 在开阔地以固定翼方式滑降
      - 照常转换，用三个旋翼垂直降落
      - 提高转换高度，再试着进入悬停
    answer: [0]
    explanation: 四旋翼少一个电机，通常不能同时平衡重量和各轴力矩，一进入悬停就可能翻转。机翼和舵面仍然可靠，应按手册滑降；提高高度并不能恢复控制。
    en:
      stem: In the cruise, one lift motor of a quad lift-plus-cruise VTOL is confirmed dead. Propulsion and surfaces are normal. How is it best recovered?
      options:
        - By a wing-borne landing on open ground
        - By converting as usual and landing on three rotors
        - By converting higher up and trying to hover
      explanation: With one of four motors out it usually cannot balance weight and moments, and may flip on entering the hover. The wing is still sound, so land on it as the manual says; more height restores no control.
  - id: vtol-failures-03
    type: single
    topic: 垂起故障处置
    yearTag: 2026
    stem: 复合翼的空速计读数明显大于实际空速，正向转换时的主要危险是（　）。
    options:
      - 旋翼迟迟不停，转换超时
      - 升力旋翼过早停转，飞机失速下沉
      - 实际速度过大，机翼结构超载
    answer: [1]
    explanation: 飞控误以为速度已够，在机翼还托不住重量时就撤掉了旋翼升力。转换超时和实际速度过大是读数偏小的后果。
    en:
      stem: A lift-plus-cruise VTOL's airspeed sensor reads much too high. What is the main danger in forward transition?
      options:
        - The rotors keep running and it times out
        - The lift rotors stop too early and the wing stalls
        - It flies too fast and overloads the wing
      explanation: The autopilot believes it is fast enough and removes rotor lift before the wing can cope. Timeouts and excess real speed come from a sensor that reads low.
  - id: vtol-failures-04
    type: single
    topic: 垂起故障处置
    yearTag: 2026
    stem: 微风中正向转换，复合翼的地速已超过正常巡航速度，空速却仍接近零，旋翼一直不停。最可能的原因是（　）。
    options:
      - 起飞重量超过了手册限制
      - 空速管被堵住或管路脱落
      - 推进螺旋桨装反而推力不足
    answer: [1]
    explanation: 地速很大说明推进正常，微风中空速不可能接近零，问题在测量。推力不足或超重会使飞机加速缓慢，地速也上不去。
    en:
      stem: In light wind a transitioning VTOL's ground speed passes its normal cruise figure, yet airspeed stays near zero and the rotors keep running. What is the likeliest cause?
      options:
        - The take-off weight is over the limit
        - The pitot is blocked or its tube is off
        - The cruise propeller is on backwards
      explanation: High ground speed shows that propulsion works, and in light wind airspeed cannot be near zero, so the measurement is wrong. Poor thrust or excess weight would hold ground speed down too.
  - id: vtol-failures-05
    type: single
    topic: 垂起故障处置
    yearTag: 2026
    stem: 复合翼巡航时，“旋翼辅助”保护通常在什么情况下自动启动升力电机？
    options:
      - 图传信号弱或画面中断
      - 逆风使地速低于计划值
      - 空速过低或姿态偏差过大
    answer: [2]
    explanation: 旋翼辅助用来在机翼升力或舵面控制不足时托住飞机。逆风只使地速减小，空速正常时机翼照常工作，不需要旋翼介入。
    en:
      stem: When does rotor-assist protection normally start a VTOL's lift motors in the cruise?
      options:
        - When the video signal is weak or the picture is lost
        - When a headwind holds ground speed below the plan
        - When airspeed is too low or attitude error too large
      explanation: Assist supports the aircraft when wing lift or surface control is lacking. A headwind lowers only ground speed; at normal airspeed the wing needs no help.
  - id: vtol-failures-06
    type: judge
    topic: 垂起故障处置
    yearTag: 2026
    stem: 复合翼巡航中旋翼辅助反复介入，但高度保持得住，因此可以按原定的续航时间继续任务。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 反复介入说明空速、重量、重心或推进存在问题，而且耗电远高于正常巡航。原来的续航估算已经失效，应尽早返航或备降。
    en:
      stem: Rotor assist keeps cutting in during a VTOL's cruise, but height is being held, so the mission can continue to its planned endurance.
      options:
        - 'True'
        - 'False'
      explanation: Repeated assist points to a problem with speed, weight, balance or propulsion, and uses far more energy. The endurance estimate no longer holds, so return or divert early.
  - id: vtol-failures-07
    type: single
    topic: 垂起故障处置
    yearTag: 2026
    stem: 倾转旋翼无人机刚开始正向转换，左侧倾转机构卡在垂直位置，右侧继续前倾，机体开始偏转。应（　）。
    options:
      - 中止转换，让右侧回到垂直后降落
      - 让右侧转到水平，尽快完成转换
      - 保持两侧现状，用方向舵修正航向
    answer: [0]
    explanation: 两侧拉力方向不同会产生很大的偏航和滚转力矩，应回到对称的悬停状态。此时空速很小，方向舵的效能不足以抵消这种不对称。
    en:
      stem: Just into a forward transition, a tilt-rotor's left unit jams upright while the right keeps tilting, and the aircraft starts to swing. What do you do?
      options:
        - Abort, bring the right unit upright and land
        - Tilt the right unit fully to finish the transition
        - Leave both as they are and correct with rudder
      explanation: Unequal thrust directions give strong yaw and roll, so return to the symmetrical hover. At such low airspeed the rudder is too weak to counter them.
  - id: vtol-failures-08
    type: single
    topic: 垂起故障处置
    yearTag: 2026
    stem: 为远距离巡线的电动复合翼设置失联保护，机体和导航均正常时，通常宜采用（　）。
    options:
      - 就地转为悬停，一直等到链路恢复
      - 就地转为旋翼模式，再飞回起飞点
      - 固定翼返航，到场后转旋翼降落
    answer: [2]
    explanation: 失联并不影响机翼飞行，用最省电的方式返回才能保住降落电量。远处悬停或以旋翼返航，很可能中途耗尽电池。
    en:
      stem: Which lost-link action normally suits an electric lift-plus-cruise VTOL on a long patrol, with aircraft and navigation healthy?
      options:
        - Hover on the spot until the link comes back
        - Convert on the spot and fly home on the rotors
        - Return on the wing and convert near the pad
      explanation: Link loss does not affect the wing, and the most economical return preserves landing energy. Hovering or returning on the rotors from far away is likely to empty the battery.
  - id: vtol-failures-09
    type: single
    topic: 垂起故障处置
    yearTag: 2026
    stem: 复合翼在场地附近以固定翼模式低速飞行时升降舵失效，俯仰难以控制，升力系统和电量正常。宜（　）。
    options:
      - 转换为旋翼模式，尽快垂直降落
      - 保持固定翼模式，靠油门滑降
      - 加大空速，以恢复升降舵效能
    answer: [0]
    explanation: 旋翼模式靠前后拉力差控制俯仰，不需要升降舵，正好可以作为备份。只靠油门滑降是常规固定翼不得已的办法，风险大得多。
    en:
      stem: A lift-plus-cruise VTOL is flying slowly on the wing near its pad when the elevator fails and pitch is hard to control. The lift system and battery are normal. What is best?
      options:
        - Convert to rotor mode and land vertically without delay
        - Stay on the wing and land using the throttle
        - Speed up to make the elevator work again
      explanation: Rotor mode controls pitch by front and rear thrust and needs no elevator, so it is a ready backup. Landing on throttle alone is a plain aeroplane's last resort and far riskier.
  - id: vtol-failures-10
    type: single
    topic: 垂起故障处置
    yearTag: 2026
    stem: 复合翼离地后悬停检查，无风，却有一个升力电机的输出持续接近100%。应（　）。
    options:
      - 尽快转为固定翼，让该电机休息
      - 继续悬停，等飞控自行完成配平
      - 立即降落，检查该处动力和机臂安装
    answer: [2]
    explanation: 输出接近饱和说明已没有控制余量，可能是桨、电机、机臂扭转或重心的问题。转为固定翼只是把风险推迟到电量更低的降落阶段。
    en:
      stem: In a calm hover check after lift-off, one of a VTOL's lift motors stays near 100% output. What do you do?
      options:
        - Convert quickly so that the motor can rest
        - Keep hovering until the autopilot trims it
        - Land at once and check that motor and its boom
      explanation: Near saturation there is no control margin; suspect the propeller, motor, a twisted boom or balance. Converting only postpones the risk to a landing on a weaker battery.
  - id: vtol-failures-11
    type: multi
    topic: 垂起飞行前检查
    yearTag: 2026
    stem: 复合翼在无风中悬停试飞一切正常。哪些项目仍不能由此得到验证？
    options:
      - 推进动力能否达到额定推力
      - 升力旋翼的转向是否正确
      - 副翼和升降舵的偏转方向
      - 空速测量是否准确
    answer: [0, 2, 3]
    explanation: 悬停只用到升力系统，旋翼转向错误就无法正常悬停。舵面、空速计和推进动力到转换时才真正起作用，必须在地面单独检查。
    en:
      stem: A lift-plus-cruise VTOL hovers perfectly in still air. Which items has this NOT verified?
      options:
        - Whether the cruise motor gives rated thrust
        - Whether the lift rotors turn the right way
        - The sense of the ailerons and elevator
        - The accuracy of the airspeed reading
      explanation: Hovering uses only the lift system, and would be impossible with a rotor reversed. Surfaces, airspeed and cruise thrust matter only from transition on, so each needs its own ground check.
  - id: vtol-failures-12
    type: single
    topic: 垂起飞行前检查
    yearTag: 2026
    stem: 复合翼的升力电机装在快拆机翼的机臂上。现场装好机翼后，除了机械锁定，还应重点确认（　）。
    options:
      - 已重新校准全部电调的油门行程
      - 对接插头到位，电机和舵机响应正确
      - 已把遥控器与机上接收机重新对频
    answer: [1]
    explanation: 快拆机翼每次拆装都会断开动力线和信号线，插头不到位会使升力电机或舵机在空中失效，须逐一通电确认。油门行程和对频信息保存在设备里，不会因拆装机翼而改变。
    en:
      stem: A VTOL's lift motors sit on booms attached to quick-release wings. After fitting the wings, what needs particular attention besides the mechanical locks?
      options:
        - That the throttle range of every ESC has been recalibrated
        - Connectors are seated and motors and servos respond
        - That the transmitter has been bound to the receiver again
      explanation: Removing the wing breaks its power and signal connections, and a half-seated plug can stop a lift motor or servo in flight, so each is tested. ESC calibration and binding are stored in the equipment and are not affected by assembly.
  - id: vtol-failures-13
    type: judge
    topic: 垂起故障处置
    yearTag: 2026
    stem: 升力电机和推进电机共用一组电池的复合翼，不能把“两套动力”当作应对电池失效的备份。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 共用的电池是单点故障，它一旦失效，两套动力会同时丧失。电机数量多，不等于能源也有冗余。
    en:
      stem: If a VTOL's lift and cruise motors share one battery, having two propulsion systems is no backup against battery failure.
      options:
        - 'True'
        - 'False'
      explanation: The shared battery is a single point of failure that takes both systems with it. More motors do not mean a redundant energy supply.
  - id: vtol-failures-14
    type: single
    topic: 垂起故障处置
    yearTag: 2026
    stem: 复合翼垂直下降过快，机体开始摇晃、下沉加剧，电机和电池均正常。最可能的原因是（　）。
    options:
      - 升力旋翼陷入自身的下洗气流
      - 机翼因速度过大发生颤振
      - 地面效应使旋翼效率降低
    answer: [0]
    explanation: 旋翼模式下快速垂直下降同样会进入涡环状态，应限制下降率，必要时水平移出。颤振发生在大空速时，地面效应则会提高旋翼效率。
    en:
      stem: A lift-plus-cruise VTOL descends vertically too fast, starts to wobble and sinks harder. Motors and battery are normal. What is the likeliest cause?
      options:
        - The lift rotors are settling into their own downwash
        - The wing is fluttering because of excessive speed
        - Ground effect is making the rotors less efficient
      explanation: A fast vertical descent in rotor mode can cause vortex ring state, so limit the rate and move sideways or forward if needed. Flutter needs high airspeed, and ground effect helps a rotor.
