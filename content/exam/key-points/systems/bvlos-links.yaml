id: bvlos-links
chapter: systems
order: 500
levels: [bvlos, instructor]
title:
  zh: 远距离链路与失链处置
  en: Long-range links and lost link
summary:
  zh: 远距离链路要通视、有余量；失链后的动作必须在起飞前设好。
  en: A long link needs a clear path and a margin, and lost-link behaviour must be set before take-off.
figureId: systems-bvlos-fresnel-zone
body:
  zh: |
    **超视距** 指超出目视范围，直连链路仍要求 **无线电通视**，连线周围的菲涅耳区也应少受遮挡。受阻时可架高天线或使用中继。

    - 无线电视距（千米）≈4.12×（√h₁＋√h₂），天线高度以米计。
    - 距离加倍，损耗增加 **6 dB**，相当于功率只剩1/4。
    - **链路余量**＝接收电平－接收灵敏度。
    - 定向天线增益越高，波束越窄。
    - 备份链路应避免与主链路因同一原因失效。

    失链超过设定时间，飞控执行预设的等待、返航或降落。地面应记下最后的位置和时间，检查电源与天线，推算航迹，并通报有关空管单位。

    **易错**：遥测中断不等于上行也中断；链路恢复后，先核对状态再接管。
  en: |
    **BVLOS** means beyond sight, but a direct link still needs **radio line of sight**, with the Fresnel zone round it mostly clear. If it is blocked, raise the antenna or use a relay.

    - Radio horizon in km ≈ 4.12 × (√h₁ + √h₂), with antenna heights in metres.
    - Doubling the distance adds **6 dB** of loss, leaving a quarter of the power.
    - **Link margin** = received level − receiver sensitivity.
    - A higher-gain directional antenna has a narrower beam.
    - A backup link should not fail for the same reason as the main one.

    After the lost-link timeout, the aircraft holds, returns or lands as preset. The crew notes the last position and time, checks power and antennas, predicts the track and tells the air traffic unit concerned.

    **Trap**: losing telemetry does not prove that the uplink is lost. When the link returns, check the aircraft's state before taking over.
numbers:
  - label:
      zh: 距离加倍的自由空间损耗
      en: Free-space loss when distance doubles
    value:
      zh: 增加约6 dB
      en: about 6 dB more
questions:
  - id: bvlos-links-01
    type: single
    topic: 远距离链路
    yearTag: 2026
    stem: 地面天线高4米，无人机高100米。按d≈4.12×（√h₁＋√h₂）估算（h以米计，d以千米计），无线电视距约为（　）。
    options:
      - 49.4千米
      - 42.0千米
      - 33.0千米
    answer: [0]
    explanation: 4.12×（2＋10）≈49.4千米；先把高度相加再开方会错得42.0千米。这只是地球曲率给出的上限，实际距离还受功率和地形限制。
    en:
      stem: The ground antenna is 4 m high and the drone 100 m. Using d ≈ 4.12 × (√h₁ + √h₂), with h in metres and d in kilometres, what is the radio horizon?
      options:
        - 49.4 km
        - 42.0 km
        - 33.0 km
      explanation: 4.12 × (2 + 10) ≈ 49.4 km; adding the heights before the root gives 42.0 km. This is only the limit set by the earth's curvature, and power and terrain cut it further.
  - id: bvlos-links-02
    type: single
    topic: 远距离链路
    yearTag: 2026
    stem: 在自由空间中，其他条件不变，通信距离由5千米增至10千米，接收功率变为原来的（　）。
    options:
      - 八分之一
      - 四分之一
      - 二分之一
    answer: [1]
    explanation: 接收功率与距离的平方成反比，距离加倍后只剩四分之一，即下降约6 dB。按反比关系估成一半，会高估链路能力。
    en:
      stem: In free space, with all else unchanged, range grows from 5 km to 10 km. What fraction of the received power remains?
      options:
        - One eighth
        - One quarter
        - One half
      explanation: Power falls with the square of distance, so doubling leaves a quarter, about 6 dB less. Assuming a half overrates the link.
  - id: bvlos-links-03
    type: single
    topic: 远距离链路
    yearTag: 2026
    stem: 接收机灵敏度为－102 dBm，航线最远点的接收电平为－87 dBm，该处的链路余量是（　）。
    options:
      - －15 dB
      - 189 dB
      - 15 dB
    answer: [2]
    explanation: 余量＝－87－（－102）＝15 dB，信号高于接收门限。dBm为负数时越接近零越强，减反了就会误以为信号不足。
    en:
      stem: Receiver sensitivity is −102 dBm and the level at the furthest point is −87 dBm. What is the link margin there?
      options:
        - −15 dB
        - 189 dB
        - 15 dB
      explanation: The margin is −87 − (−102) = 15 dB above the threshold. A negative dBm figure nearer zero is stronger, and subtracting the wrong way suggests a shortfall.
  - id: bvlos-links-04
    type: single
    topic: 远距离链路
    yearTag: 2026
    stem: 地面站把全向天线换成高增益定向天线后，使用中最需要注意（　）。
    options:
      - 频率变高，须重新设置信道
      - 耗电变大，须加装散热风扇
      - 波束变窄，须持续对准无人机
    answer: [2]
    explanation: 天线增益来自把能量集中到较窄的方向，无人机偏出波束时信号会骤降。无源天线不改变频率，也不增加耗电。
    en:
      stem: After changing from an omnidirectional to a high-gain directional ground antenna, what needs most care?
      options:
        - The frequency rises and needs resetting
        - It draws more power and needs a fan
        - The beam is narrower and must track the aircraft
      explanation: Gain comes from concentrating energy in a narrow beam, and the signal collapses outside it. A passive antenna changes neither frequency nor power draw.
  - id: bvlos-links-05
    type: single
    topic: 远距离链路
    yearTag: 2026
    stem: 地面天线与远处无人机的连线紧贴着近处的树梢通过，信号明显偏弱。最有效的改进是（　）。
    options:
      - 提高传输码率，加快发送
      - 架高天线，使连线周围留出净空
      - 降低飞行高度，缩短斜距
    answer: [1]
    explanation: 电波通过连线周围的菲涅耳区传播，仅仅“擦边通视”仍有较大损耗。降低飞行高度会加重遮挡，提高码率则要求更强的信号。
    en:
      stem: The line from the ground antenna to a distant drone just skims nearby treetops, and the signal is weak. What helps most?
      options:
        - Raise the data rate to send faster
        - Raise the antenna to leave clear space round the line
        - Fly lower to shorten the slant range
      explanation: Radio energy travels through the Fresnel zone round the line, so a grazing path still loses much. Flying lower worsens the obstruction, and a higher data rate needs more signal.
  - id: bvlos-links-06
    type: single
    topic: 远距离链路
    yearTag: 2026
    stem: 主链路使用某运营商的4G网络。为防范基站故障，哪种备份方案最有效？
    options:
      - 覆盖航线的独立数传电台
      - 同一模块的第二根天线
      - 同一运营商的第二张卡
    answer: [0]
    explanation: 独立电台不依赖基站，不会与主链路因同一原因失效。同一运营商的两张卡仍使用相同的基站，会一起中断。
    en:
      stem: The main link uses one operator's 4G network. Which backup best guards against a base station failure?
      options:
        - An independent radio link that covers the route
        - A second antenna on the same modem
        - A second SIM from the same operator
      explanation: An independent radio needs no base station, so it does not share the failure. Two SIMs from one operator use the same stations and drop out together.
  - id: bvlos-links-07
    type: single
    topic: 远距离链路
    yearTag: 2026
    stem: 经地球静止轨道卫星中继控制无人机时，通常发送航点指令而不直接打杆，主要因为（　）。
    options:
      - 卫星移动快，链路频繁切换
      - 卫星链路只能下传、不能上传
      - 传输时延大，手动修正容易振荡
    answer: [2]
    explanation: 指令上去、反馈回来至少要约半秒，人工闭环操纵容易修正过量。静止轨道卫星相对地面基本不动，链路也是双向的。
    en:
      stem: Why is a drone controlled through a geostationary satellite usually given waypoints instead of stick inputs?
      options:
        - The satellite moves fast and hands over often
        - A satellite link cannot carry an uplink
        - The long delay makes manual corrections oscillate
      explanation: Command and feedback together take at least about half a second, so a pilot tends to over-correct. A geostationary satellite hardly moves over the ground, and the link is two-way.
  - id: bvlos-links-08
    type: multi
    topic: 失链处置
    yearTag: 2026
    stem: 超视距飞行前，失链保护应确认哪些设置？
    options:
      - 判定失链的超时时间
      - 失链后由地面发送返航指令的时机
      - 返航点和返航高度
      - 失链后的动作和航线
    answer: [0, 2, 3]
    explanation: 失链后飞控只能执行事先存入的逻辑，所以超时、动作、返航点和高度都要预先确认。那时地面指令已无法送达，不能作为保护措施。
    en:
      stem: Which lost-link settings must be confirmed before a BVLOS flight?
      options:
        - The timeout that declares the link lost
        - When to send a return command after the link is lost
        - The home point and return height
        - The action and route that follow
      explanation: Once the link is gone the aircraft can follow only what it already holds, so timeout, action, home and height are set beforehand. A ground command cannot reach it then.
  - id: bvlos-links-09
    type: single
    topic: 失链处置
    yearTag: 2027
    isScenario: true
    stem: 在获批的管制空域内作超视距飞行时，指挥控制链路完全中断，已超过自动返航的触发时间。机组应当（　）。
    options:
      - 等电量估计耗尽后，再向空管通报
      - 通报最后位置和预计航迹，同时排查链路
      - 关闭地面站，全员赶往失联位置
    answer: [1]
    explanation: 无人机很可能正按预设航线返回，空管需要尽早掌握它的动向，地面也应争取恢复链路。关站离场会失去重新接管的机会。
    en:
      stem: On an approved BVLOS flight in controlled airspace, the command link has been down for longer than the automatic return timeout. What should the crew do?
      options:
        - Report to air traffic once the battery must be flat
        - Report the last position and expected track while checking the link
        - Shut the station and all go to the last position
      explanation: The aircraft is probably on its preset return; air traffic needs to know early, and the crew should work to restore the link. Shutting down and leaving gives up any chance of regaining control.
  - id: bvlos-links-10
    type: single
    topic: 失链处置
    yearTag: 2026
    stem: 无人机在失链返航途中恢复了链路。切换到人工操纵之前，应先（　）。
    options:
      - 核对飞行状态以及摇杆、开关的位置
      - 把失链期间的指令全部重发
      - 重启机载飞控以清除失链告警
    answer: [0]
    explanation: 先弄清模式、高度和电量，并让油门、开关处于合适位置，接管时才不会突变。空中重启飞控会失去控制，过时的指令也可能已不适用。
    en:
      stem: The link comes back during a lost-link return. What comes before switching to manual control?
      options:
        - Check the flight state and the stick and switch positions
        - Resend every command from the outage
        - Restart the flight controller to clear the alarm
      explanation: Knowing mode, height and battery, with throttle and switches set to match, avoids a jolt on takeover. Restarting the controller in flight loses control, and old commands may no longer fit.
  - id: bvlos-links-11
    type: judge
    topic: 失链处置
    yearTag: 2026
    stem: 地面站收不到遥测数据时，无人机仍有可能收到并执行上行指令。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 上行和下行可能单独失效，遥测中断只能证明下行有问题。此时盲目打杆或连发指令，可能使无人机作出看不到的危险动作。
    en:
      stem: When the ground station receives no telemetry, the aircraft may still be receiving and obeying commands.
      options:
        - 'True'
        - 'False'
      explanation: Uplink and downlink can fail separately, and lost telemetry proves only a downlink fault. Blind inputs may then cause dangerous manoeuvres that nobody can see.
