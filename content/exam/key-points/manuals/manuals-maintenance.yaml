id: manuals-maintenance
chapter: manuals
order: 20
title:
  zh: 定期检查与维护责任
  en: Inspections and responsibility for maintenance
summary:
  zh: 运行人负责保持适航，检查期限以先到者为准，做过的工作都要记录。
  en: The operator keeps the aircraft airworthy, the first limit reached sets the due date, and all work is recorded.
figureId: manuals-maintenance-cycle
body:
  zh: |
    **运行人**负责让整个系统保持可安全飞行的状态，把维修外包也不转移这一责任；**操控员**在每次飞行前确认其状态。维护对象还包括控制站和链路设备。

    - **定期检查**按飞行小时、起降次数或日历时间安排，**以先到者为准**。航前检查不能代替它。
    - **时寿件**到寿即换，外观完好也不例外；换装到别的飞机上，已用时间继续累计。
    - 重着陆、碰撞、进水之后要做**特殊检查**。
    - 紧固件按规定力矩拧紧；通电调试动力系统前先**拆桨**。
    - 维修后先做地面检查，再在空旷处试飞。
    - 记录日期、累计时间、工作内容、换件信息和实施人。

    **易错：** 不飞也会老化，停放期间日历期限照样计算。
  en: |
    The **operator** keeps the whole system fit to fly, and contracting out the work does not transfer that duty. The **pilot** confirms its condition before each flight. The station and link equipment need maintenance too.

    - **Scheduled inspections** fall due by hours, cycles or calendar time, **whichever comes first**. A pre-flight check is no substitute.
    - Replace **life-limited parts** on time, however good they look. Their hours follow them to another aircraft.
    - A hard landing, collision or water entry calls for a **special inspection**.
    - Tighten fasteners to the stated torque. **Remove propellers** before powered bench work.
    - After maintenance, check on the ground, then test-fly in a clear area.
    - Record the date, total time, work done, parts changed and who did it.

    **The trap:** an aircraft ages in storage, so calendar limits keep running.
questions:
  - id: manuals-maintenance-01
    type: single
    topic: 定期检查与维护责任
    yearTag: 2026
    stem: 某公司运行自有的无人机，并把定检工作外包给维修单位。跟踪检查期限、确保不超期飞行的主要责任在（　）。
    options:
      - 承接定检的维修单位
      - 该机的制造厂家
      - 运行该机的公司
    answer: [2]
    explanation: 保持飞机处于可安全飞行的状态是运行人的责任。维修单位对所做工作的质量负责，厂家提供维护要求，都不代替运行人管理期限。
    en:
      stem: A company operates its own drones and contracts out their inspections. Who is primarily responsible for tracking due dates so that none is flown overdue?
      options:
        - The maintenance contractor
        - The manufacturer
        - The operating company
      explanation: Keeping the aircraft fit to fly is the operator's duty. The contractor answers for the quality of its work and the maker supplies the schedule, but neither takes over that duty.
  - id: manuals-maintenance-02
    type: single
    topic: 定期检查与维护责任
    yearTag: 2026
    stem: 手册规定每100飞行小时或每6个月定检一次，以先到者为准。某机距上次定检已7个月，只飞了35小时。它应（　）。
    options:
      - 完成定检后再执行任务
      - 再飞65小时后进行定检
      - 加做一次航前检查后继续使用
    answer: [0]
    explanation: 日历期限已经先到，定检已超期。橡胶、电池等即使不飞也会老化，剩余的小时数和航前检查都不能抵消日历期限。
    en:
      stem: Inspection is due every 100 flight hours or 6 months, whichever comes first. A drone has flown 35 hours in the 7 months since its last one. What now?
      options:
        - Inspect it before any further missions
        - Inspect it after another 65 hours
        - Do an extra pre-flight check and fly
      explanation: The calendar limit came first, so the inspection is overdue. Rubber and batteries age unused, and neither spare hours nor a pre-flight check offsets that.
  - id: manuals-maintenance-03
    type: single
    topic: 定期检查与维护责任
    yearTag: 2026
    stem: 某桨毂寿命为500飞行小时，在甲机上用了320小时，拆装到乙机后又用了60小时。它还可使用（　）。
    options:
      - 120小时
      - 440小时
      - 180小时
    answer: [0]
    explanation: 使用时间随零件累计：500－320－60＝120小时。换一架飞机不会使疲劳损伤清零，440小时漏算了在甲机上的时间。
    en:
      stem: A hub has a life of 500 flight hours. It ran 320 hours on one aircraft and then 60 on another. How much life remains?
      options:
        - 120 hours
        - 440 hours
        - 180 hours
      explanation: 'Hours follow the part: 500 − 320 − 60 = 120. Moving it does not reset fatigue, and 440 ignores its time on the first aircraft.'
  - id: manuals-maintenance-04
    type: single
    topic: 定期检查与维护责任
    yearTag: 2027
    isScenario: true
    stem: 无人机重着陆后外观无明显损伤，通电自检也通过，距下次定检还有40小时。再次作业前应（　）。
    options:
      - 记下此事，留到定检时一并检查
      - 减少载荷，在作业中留意观察
      - 按手册完成重着陆后的特殊检查
    answer: [2]
    explanation: 冲击可能造成内部裂纹、分层或连接松动，自检发现不了结构损伤。特殊检查由事件触发，与距离定检还有多久无关。
    en:
      stem: After a hard landing a drone looks undamaged and passes its self-test. Its next inspection is 40 hours away. What is needed before more work?
      options:
        - A note to look at it at the scheduled inspection
        - A lighter payload and a close watch in flight
        - The manual's special inspection for a hard landing
      explanation: Impact can leave hidden cracks, delamination or loose joints that no self-test detects. A special inspection is triggered by the event, regardless of the schedule.
  - id: manuals-maintenance-05
    type: multi
    topic: 定期检查与维护责任
    yearTag: 2026
    stem: 更换一台电机后，维修记录中应写明（　）。
    options:
      - 测试结果和实施人签名
      - 日期和该机的累计飞行时间
      - 下一次任务的航点坐标
      - 拆下件与装上件的型号、序号
    answer: [0, 1, 3]
    explanation: 维修记录要能追溯何时、对哪个部件、由谁做了什么以及结果如何。航点属于任务资料，与维修追溯无关。
    en:
      stem: What belongs in the maintenance record after a motor is replaced?
      options:
        - The test result and the technician's signature
        - The date and the aircraft's total time
        - The waypoint coordinates for the next mission
        - Part and serial numbers, off and on
      explanation: The record must show when, on which part, by whom and with what result. Waypoints are mission data and trace nothing about the repair.
  - id: manuals-maintenance-06
    type: single
    topic: 定期检查与维护责任
    yearTag: 2026
    stem: 在工作台上连接调参软件、准备通电检查电机转向，最可靠的防伤人措施是（　）。
    options:
      - 请同事用手按住机臂
      - 事先拆下全部螺旋桨
      - 把油门摇杆保持在最低位
    answer: [1]
    explanation: 调参软件或错误的设置可绕过摇杆直接驱动电机，拆桨才能消除危险源。油门在最低位并不保险，按住机臂反而使人更靠近桨叶。
    en:
      stem: What is the most reliable protection against injury when checking motor direction on the bench?
      options:
        - Having a colleague hold the arms
        - Removing all the propellers first
        - Keeping the throttle stick fully down
      explanation: Software or a wrong setting can drive motors regardless of the stick, so only removing the propellers removes the hazard. Holding the arms puts someone closer to the blades.
  - id: manuals-maintenance-07
    type: single
    topic: 定期检查与维护责任
    yearTag: 2026
    stem: 检查发现一片碳纤维桨叶的根部有细小裂纹，正确的处理是（　）。
    options:
      - 做好标记，限于空载飞行
      - 停止使用，按手册更换桨叶
      - 用快干胶灌缝后重做平衡
    answer: [1]
    explanation: 桨根承受的离心力和弯矩最大，裂纹会迅速扩展直至断桨。胶水恢复不了已断纤维的强度，空载飞行时桨根同样受很大的力。
    en:
      stem: Inspection finds a fine crack at the root of a carbon-fibre blade. What should be done?
      options:
        - Mark it for unladen flights only
        - Withdraw and replace it
        - Fill it with glue and rebalance it
      explanation: The root carries the greatest centrifugal and bending loads, so a crack can grow quickly. Glue does not restore broken fibres, and the loads remain high without a payload.
  - id: manuals-maintenance-08
    type: single
    topic: 定期检查与维护责任
    yearTag: 2026
    stem: 固定电机的金属螺钉多次松动，螺纹完好。恰当的做法是（　）。
    options:
      - 换用更长的螺钉，尽量拧入电机
      - 超过规定力矩再多拧半圈
      - 排查振源，按规定用螺纹胶和力矩紧固
    answer: [2]
    explanation: 反复松动常由振动引起，应消除原因并按规定防松。超力矩会损伤螺纹，过长的螺钉可能顶破电机绕组造成短路。
    en:
      stem: A motor's metal mounting screws keep loosening, though the threads are sound. What is the proper remedy?
      options:
        - Fit longer screws and drive them fully into the motor
        - Tighten them half a turn past the specified torque
        - Trace the vibration, then threadlock and torque as specified
      explanation: Repeated loosening usually means vibration, so fix the cause and lock the screws as specified. Overtightening damages threads, and long screws can cut into the windings.
  - id: manuals-maintenance-09
    type: single
    topic: 定期检查与维护责任
    yearTag: 2026
    stem: 断电后用手转动各电机，其中一台有沙沙的摩擦感，转轴还能径向晃动。最可能是（　）。
    options:
      - 电调行程未校准
      - 轴承磨损
      - 正常的磁阻顿挫
    answer: [1]
    explanation: 摩擦感加上径向间隙是轴承磨损的特征，应维修或更换。正常的磁阻顿挫均匀而有规律，不伴随晃动。
    en:
      stem: Turned by hand with the power off, one motor feels gritty and its shaft has sideways play. What is likeliest?
      options:
        - An uncalibrated ESC
        - Worn bearings
        - Normal magnetic cogging
      explanation: Roughness with radial play indicates worn bearings, which need replacing. Normal cogging is even and regular and comes with no play.
  - id: manuals-maintenance-10
    type: single
    topic: 定期检查与维护责任
    yearTag: 2026
    stem: 更换飞控后，恢复作业的合理顺序是（　）。
    options:
      - 设置校准、地面测试、空旷处试飞
      - 设置校准、带载作业、航后补做测试
      - 空旷处试飞、设置校准、地面测试
    answer: [0]
    explanation: 应由低风险到高风险逐步验证，地面确认无误后才试飞。用正式作业代替试飞，会把装配或设置错误带到任务现场。
    en:
      stem: After replacing a flight controller, what is the right order for returning to service?
      options:
        - Configure, ground-test, then test-fly in a clear area
        - Configure, fly the job, then complete the tests afterwards
        - Test-fly in a clear area, configure, then ground-test
      explanation: Verify in order of rising risk, flying only after the ground checks pass. Using a real job as the test carries any wiring or set-up error to the work site.
  - id: manuals-maintenance-11
    type: judge
    topic: 定期检查与维护责任
    yearTag: 2026
    stem: 遥控器、地面站和地面天线虽不随机升空，也应列入无人机系统的定期检查。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 这些设备是系统的组成部分，摇杆磨损、馈线破损或电池老化都可能导致失控。只维护机体会遗漏这些故障源。
    en:
      stem: The transmitter, ground station and ground antennas belong in the system's scheduled inspections although they never fly.
      options:
        - 'True'
        - 'False'
      explanation: They are part of the system, and a worn stick, damaged cable or aged battery can cause loss of control. Maintaining only the airframe misses those faults.
  - id: manuals-maintenance-12
    type: judge
    topic: 定期检查与维护责任
    yearTag: 2026
    stem: 无人机落水捞起后，应立即通电，以便尽早查明哪些部件已经损坏。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 带水通电会造成短路并加速腐蚀，扩大损失。应先断电、取下并隔离电池，清洁干燥并经检查后才能通电。
    en:
      stem: A drone recovered from water should be powered up at once to find out which parts are damaged.
      options:
        - 'True'
        - 'False'
      explanation: Power on wet circuits causes shorts and speeds corrosion. Remove and isolate the battery, then clean, dry and inspect before applying power.
