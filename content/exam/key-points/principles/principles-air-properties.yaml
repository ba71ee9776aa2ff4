id: principles-air-properties
chapter: principles
order: 10
title:
  zh: 空气的性质与标准大气
  en: Air and the standard atmosphere
summary:
  zh: 气压越低、温度越高，空气越稀薄；音速只随温度变化。
  en: Lower pressure and higher temperature thin the air; the speed of sound follows temperature alone.
body:
  zh: |
    **状态方程** p＝ρRT：密度与气压成正比，与绝对温度成反比。高原、高温、潮湿都使密度减小，飞行性能变差。

    **国际标准大气**（ISA）是人为规定的比较基准，不是当天的天气。海平面为15℃、1013.25百帕、1.225千克/立方米；11千米以下每升高1千米降温6.5℃。

    - **粘性**：相邻空气层流速不同时互相牵扯，是附面层和摩擦阻力的根源。
    - **压缩性**：压力改变时密度随之改变。马赫数＝真空速÷当地音速，低于约0.3时可忽略压缩性。
    - **音速**：温度越高，音速越大。

    **易错点**：温度升高，液体的粘性减小，空气的粘性却增大；湿空气比同温同压的干空气轻。
  en: |
    The **equation of state** is p = ρRT: density rises with pressure and falls with absolute temperature. High, hot and humid conditions all thin the air and reduce performance.

    The **International Standard Atmosphere** (ISA) is an agreed baseline, not today's weather. At sea level it has 15°C, 1013.25 hPa and 1.225 kg/m³. Up to 11 km it cools by 6.5°C per kilometre.

    - **Viscosity**: layers moving at different speeds drag on one another, which causes the boundary layer and skin friction.
    - **Compressibility**: density changes with pressure. Mach number = true airspeed ÷ local speed of sound; below about 0.3 the effect is negligible.
    - **Speed of sound**: it rises with temperature.

    **The trap**: warming makes a liquid less viscous but air more viscous. Moist air is lighter than dry air at the same temperature and pressure.
numbers:
  - label:
      zh: 标准海平面温度与气压
      en: ISA sea-level temperature and pressure
    value:
      zh: 15℃，1013.25百帕
      en: 15°C, 1013.25 hPa
  - label:
      zh: 标准海平面空气密度
      en: ISA sea-level density
    value:
      zh: 1.225千克/立方米
      en: 1.225 kg/m³
  - label:
      zh: 标准海平面音速
      en: ISA sea-level speed of sound
    value:
      zh: 约340米/秒
      en: about 340 m/s
questions:
  - id: principles-air-properties-01
    type: single
    topic: 空气密度与状态方程
    yearTag: 2026
    stem: 气压不变而气温升高时，空气密度将（　）。
    options:
      - 减小
      - 增大
      - 保持不变
    answer: [0]
    explanation: 由p＝ρRT可知，气压一定时密度与绝对温度成反比，空气受热膨胀而变稀。密度不变的情形是空气被封在刚性容器里，那时气压会随之升高。
    en:
      stem: If the temperature rises at constant pressure, what happens to air density?
      options:
        - It decreases
        - It increases
        - It stays the same
      explanation: From p = ρRT, density at a fixed pressure is inversely proportional to absolute temperature. Density stays the same only in a sealed rigid container, where the pressure would rise instead.
  - id: principles-air-properties-02
    type: single
    topic: 空气密度与状态方程
    yearTag: 2026
    stem: 某处空气密度为1.2千克/立方米。若温度不变，气压由1000百帕降到800百帕，密度变为（　）。
    options:
      - 0.77千克/立方米
      - 1.50千克/立方米
      - 0.96千克/立方米
    answer: [2]
    explanation: 温度不变时密度与气压成正比：1.2×800÷1000＝0.96千克/立方米。1.50是把正比当成了反比。
    en:
      stem: Air has a density of 1.2 kg/m³. At constant temperature its pressure falls from 1,000 hPa to 800 hPa. What is the new density?
      options:
        - 0.77 kg/m³
        - 1.50 kg/m³
        - 0.96 kg/m³
      explanation: 'At constant temperature density is proportional to pressure: 1.2 × 800 ÷ 1,000 = 0.96 kg/m³. The figure 1.50 comes from inverting the ratio.'
  - id: principles-air-properties-04
    type: single
    topic: 空气密度与状态方程
    yearTag: 2026
    stem: 某起降场的“密度高度”远高于其实际海拔，这说明（　）。
    options:
      - 气温远低于当地的标准值
      - 空气比该海拔的标准大气稀薄
      - 空气比同海拔标准大气稠密
    answer: [1]
    explanation: 密度高度是标准大气中密度与当地相同的那个高度，数值越高，空气越稀薄。不要把“密度高度高”理解成“密度高”；低温会使密度高度降低。
    en:
      stem: A site's density altitude is well above its elevation. What does that mean?
      options:
        - The air is much colder than standard for that elevation
        - The air is thinner than standard for that elevation
        - The air is denser than standard for that elevation
      explanation: Density altitude is the ISA height that has the local density, so a high value means thin air. It does not mean high density, and cold air would lower it.
  - id: principles-air-properties-06
    type: single
    topic: 国际标准大气
    yearTag: 2026
    stem: 国际标准大气规定的海平面温度和气压是（　）。
    options:
      - 20℃、1000.00百帕
      - 0℃、1013.25百帕
      - 15℃、1013.25百帕
    answer: [2]
    explanation: 国际标准大气的海平面条件为15℃和1013.25百帕。0℃是化学中“标准状况”的温度，不是航空基准。
    en:
      stem: What are the sea-level temperature and pressure in the International Standard Atmosphere?
      options:
        - 20°C and 1000.00 hPa
        - 0°C and 1013.25 hPa
        - 15°C and 1013.25 hPa
      explanation: ISA sea level has 15°C and 1013.25 hPa. The temperature 0°C belongs to chemistry's standard conditions, not aviation's.
  - id: principles-air-properties-07
    type: single
    topic: 国际标准大气
    yearTag: 2026
    stem: 飞行手册按国际标准大气给出性能数据，主要是为了（　）。
    options:
      - 使不同条件下测得的性能可按统一基准换算比较
      - 反映飞机在最恶劣天气中的性能
      - 免去按当天气温进行的修正
    answer: [0]
    explanation: 真实大气随时间和地点变化，换算到同一基准后数据才可比较。它不是最恶劣条件，使用时仍须按实际气温和气压修正。
    en:
      stem: Why do flight manuals quote performance in the International Standard Atmosphere?
      options:
        - So that results from different conditions share one baseline
        - To show performance in the worst weather
        - To remove the need for temperature corrections
      explanation: The real atmosphere varies, so figures are comparable only on a common baseline. ISA is not a worst case, and corrections for actual temperature and pressure are still needed.
  - id: principles-air-properties-08
    type: single
    topic: 国际标准大气
    yearTag: 2026
    stem: 气压高度2000米处实测气温为12℃，它与国际标准大气的温度相比（　）。
    options:
      - 低3℃
      - 低10℃
      - 高10℃
    answer: [2]
    explanation: 该高度的标准温度为15－6.5×2＝2℃，偏差为12－2＝10℃。“低3℃”是直接同海平面的15℃比较，漏掉了高度修正。
    en:
      stem: The temperature at a pressure altitude of 2,000 m is 12°C. How does it compare with ISA?
      options:
        - 3°C colder
        - 10°C colder
        - 10°C warmer
      explanation: ISA there is 15 − 6.5 × 2 = 2°C, so the deviation is 12 − 2 = +10°C. The answer 3°C colder compares with the sea-level value by mistake.
  - id: principles-air-properties-09
    type: single
    topic: 空气粘性
    yearTag: 2026
    stem: 相邻两层空气之间产生粘性摩擦力的条件是（　）。
    options:
      - 两层的流速不同
      - 两层以相同的高速流动
      - 两层的静压不相等
    answer: [0]
    explanation: 粘性力来自流层之间的相对滑动，速度梯度越大，粘性力越大。两层同速流动时没有相对滑动，速度再高也不会互相摩擦。
    en:
      stem: When does viscous friction act between two neighbouring layers of air?
      options:
        - When their speeds differ
        - When both move at the same high speed
        - When their static pressures differ
      explanation: Viscous force comes from layers sliding past each other and grows with the velocity gradient. Layers at the same speed do not slide, however fast they move.
  - id: principles-air-properties-10
    type: judge
    topic: 空气粘性
    yearTag: 2026
    stem: 温度升高时，空气的粘性增大。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 温度升高使分子热运动加剧，流层之间的动量交换增多，粘性增大。“越热越稀”是润滑油等液体的规律，不适用于气体的粘性。
    en:
      stem: Air becomes more viscous as its temperature rises.
      options:
        - 'True'
        - 'False'
      explanation: Faster molecules exchange more momentum between layers, so viscosity rises. Becoming runnier with heat is true of liquids such as oil, not of gases.
  - id: principles-air-properties-11
    type: single
    topic: 压缩性与音速
    yearTag: 2026
    stem: 在标准大气的对流层内，音速随高度增加而减小，其原因是（　）。
    options:
      - 气温降低
      - 风速逐渐增大
      - 气压降低
    answer: [0]
    explanation: 空气中的音速与绝对温度的平方根成正比。若只降低气压而温度不变，密度会同比例减小，音速并不改变。
    en:
      stem: In the standard troposphere the speed of sound falls with height. Why?
      options:
        - The temperature falls
        - The wind grows stronger
        - The static pressure falls
      explanation: The speed of sound varies with the square root of absolute temperature. If pressure alone falls, density falls in proportion and the speed of sound is unchanged.
  - id: principles-air-properties-12
    type: single
    topic: 压缩性与音速
    yearTag: 2026
    stem: 无人机真空速为80米/秒，地速为96米/秒，当地音速为320米/秒，飞行马赫数是（　）。
    options:
      - '0.30'
      - '4.00'
      - '0.25'
    answer: [2]
    explanation: 马赫数＝真空速÷当地音速＝80÷320＝0.25。0.30误用了地速，而压缩性只与相对空气的运动有关。
    en:
      stem: A drone has a true airspeed of 80 m/s and a ground speed of 96 m/s. The local speed of sound is 320 m/s. What is its Mach number?
      options:
        - '0.30'
        - '4.00'
        - '0.25'
      explanation: Mach number = true airspeed ÷ speed of sound = 80 ÷ 320 = 0.25. The figure 0.30 uses ground speed, which has no bearing on compressibility.
  - id: principles-air-properties-13
    type: single
    topic: 压缩性与音速
    yearTag: 2026
    stem: 研究低速飞行时把空气视为“不可压缩”，是指流动中可以忽略（　）。
    options:
      - 流速的变化
      - 密度的变化
      - 静压的变化
    answer: [1]
    explanation: 马赫数低于约0.3时，流动引起的密度变化不到5%，可以忽略。静压和流速仍在变化，否则机翼就不能产生升力。
    en:
      stem: Treating air as incompressible in low-speed flight means ignoring changes in which quantity?
      options:
        - Flow speed
        - Density
        - Static pressure
      explanation: Below about Mach 0.3 the flow changes density by under 5%. Pressure and speed still vary, or the wing could make no lift.
  - id: principles-air-properties-14
    type: single
    topic: 压缩性与音速
    yearTag: 2026
    stem: 一架低速螺旋桨无人机上，最可能首先出现明显压缩性影响的部位是（　）。
    options:
      - 机头的驻点
      - 螺旋桨的桨尖
      - 机翼的翼尖
    answer: [1]
    explanation: 桨尖的旋转线速度可达飞行速度的数倍，当地马赫数最大，接近音速时阻力和噪声剧增。机翼翼尖虽有涡流，其流速仍与飞行速度同一量级。
    en:
      stem: On a slow propeller-driven drone, where is compressibility most likely to matter first?
      options:
        - At the nose stagnation point
        - At the tips of the propeller blades
        - At the tips of the wings
      explanation: Blade tips can move several times faster than the aircraft, so their Mach number is highest, and drag and noise soar near the speed of sound. Wing tips shed vortices but see roughly the flight speed.
