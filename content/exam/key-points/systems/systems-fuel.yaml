id: systems-fuel
chapter: systems
order: 90
title:
  zh: 燃油、润滑、混合气与增压
  en: Fuel, oil, mixture and boost
summary:
  zh: 用对燃油和滑油，随高度调整混合气，防止爆震和汽化器结冰。
  en: Use the right fuel and oil, adjust mixture for height, and guard against detonation and carburettor ice.
body:
  zh: |
    **燃油：** 按手册选牌号，辛烷值表示抗爆性。水比汽油重，积在油箱最低处。油箱通气口堵塞会逐渐断油。

    **滑油：** 润滑、冷却、密封、清洁。预混式二冲程靠掺在汽油里的机油润滑。油压下降伴随油温上升，是缺油的征兆。

    **混合气：** 汽化器靠喉管处的低压吸出燃油。高度增加，空气变稀，混合气**变浓**，需要调稀。燃油汽化吸热，潮湿天气即使气温在零上也会**结冰**。

    **增压：** 涡轮增压器用废气驱动，提高进气密度，在高空保持功率。

    - **爆震：** 正常点火后，末端混合气自燃。低辛烷值、高进气压力、高缸温都会诱发。
    - **早燃：** 火花出现之前，混合气被炽热点点燃。

    **易错：** 爆震时应减小功率、加强冷却，不是加油门。
  en: |
    **Fuel:** use the manual's grade; octane measures resistance to detonation. Water is denser than petrol and collects at the lowest point. A blocked tank vent gradually starves the engine.

    **Oil** lubricates, cools, seals and cleans. A premix two-stroke depends on oil in its petrol. Falling pressure with rising temperature suggests oil loss.

    **Mixture:** a carburettor draws fuel with the low pressure in its venturi. Thinner air at height makes the mixture **richer**, so lean it. Evaporation cools the venturi, and **ice** can form in humid air well above freezing.

    **Boost:** an exhaust-driven turbocharger raises intake density to maintain power at height.

    - **Detonation:** the end gas self-ignites after the spark. Low octane, high manifold pressure and heat promote it.
    - **Pre-ignition:** a hot spot lights the charge before the spark.

    **The trap:** answer detonation with less power and more cooling, not more throttle.
questions:
  - id: systems-fuel-01
    type: single
    topic: 燃油与润滑
    yearTag: 2026
    stem: 某二冲程发动机规定汽油与机油按体积比40∶1预混。6升汽油应加入机油（　）。
    options:
      - 15毫升
      - 150毫升
      - 240毫升
    answer: [1]
    explanation: 机油量＝6000÷40＝150毫升。240毫升是把40∶1误当成了每升汽油加40毫升。
    en:
      stem: A two-stroke needs petrol and oil premixed 40:1 by volume. How much oil goes into 6 litres of petrol?
      options:
        - 15 ml
        - 150 ml
        - 240 ml
      explanation: The oil needed is 6,000 ÷ 40 = 150 ml. Reading 40:1 as 40 ml per litre wrongly gives 240 ml.
  - id: systems-fuel-02
    type: single
    topic: 燃油与润滑
    yearTag: 2026
    stem: 检查静置后的汽油箱是否进水，应从哪里取样？
    options:
      - 加油口附近的油面
      - 油箱中部的油层
      - 油箱最低处的放油口
    answer: [2]
    explanation: 水比汽油密度大，静置后沉在底部。从油面或中部取样，即使油样清澈也发现不了底部积水。
    en:
      stem: Where should a settled petrol tank be sampled for water?
      options:
        - At the surface near the filler
        - Halfway down the fuel
        - At the drain at its lowest point
      explanation: Water is denser than petrol and settles at the bottom. A clear sample from the surface or middle would miss it.
  - id: systems-fuel-03
    type: multi
    topic: 燃油与润滑
    yearTag: 2026
    stem: 除减少磨损外，四冲程发动机的滑油还有哪些作用？
    options:
      - 改善活塞与缸壁间的密封
      - 提高燃油的抗爆性
      - 带走机件的热量
      - 带走磨屑并防止锈蚀
    answer: [0, 2, 3]
    explanation: 滑油兼有冷却、密封、清洁和防锈作用。抗爆性由燃油的辛烷值决定，滑油窜入燃烧室反而容易造成积碳。
    en:
      stem: Besides reducing wear, what does the oil in a four-stroke engine do?
      options:
        - Helps seal the piston to the cylinder
        - Improves the fuel's resistance to detonation
        - Carries heat away from parts
        - Removes debris and prevents corrosion
      explanation: Oil also cools, seals, cleans and protects. Resistance to detonation depends on octane, and oil in the combustion chamber only leaves deposits.
  - id: systems-fuel-04
    type: single
    topic: 燃油与润滑
    yearTag: 2027
    isScenario: true
    stem: 油动无人机巡航中，滑油压力持续下降，滑油温度持续上升，转速暂时正常。应如何判断和处置？
    options:
      - 油泵转速不足，加大油门
      - 滑油可能在流失，尽快就近着陆
      - 属于传感器误报，继续任务
    answer: [1]
    explanation: 两个独立参数同时异常且相互印证，说明滑油很可能在流失，发动机随时会卡滞。不能因转速正常就当作误报，加油门只会加速损坏。
    en:
      stem: In the cruise, oil pressure keeps falling and oil temperature keeps rising, though rpm is still normal. What is the right response?
      options:
        - Open the throttle to speed up the oil pump
        - Suspect oil loss and land at the nearest safe site
        - Treat it as a sensor fault and carry on
      explanation: Two independent readings agree that oil is being lost, and the engine may seize. Normal rpm does not make it a false alarm, and more power hastens the damage.
  - id: systems-fuel-05
    type: single
    topic: 燃油与润滑
    yearTag: 2026
    stem: 发动机每次运转数分钟后便逐渐熄火；拧开油箱盖时有吸气声，随后又能正常起动。最可能是（　）。
    options:
      - 油箱通气口堵塞
      - 火花塞积碳
      - 燃油滤清器堵塞
    answer: [0]
    explanation: 通气口堵塞后，油箱随耗油形成负压，供油逐渐中断，开盖即可恢复。油滤堵塞同样会缺油，但不会使油箱产生负压。
    en:
      stem: An engine fades and stops after a few minutes each time. Air is sucked in when the tank cap is opened, and it then restarts normally. What is likeliest?
      options:
        - A blocked tank vent
        - A fouled plug
        - A blocked fuel filter
      explanation: With the vent blocked, using fuel creates a vacuum that stops the flow until the cap is opened. A blocked filter also starves the engine but makes no vacuum in the tank.
  - id: systems-fuel-06
    type: single
    topic: 增压与爆震
    yearTag: 2026
    stem: 废气涡轮增压器能改善活塞发动机的高空性能，是因为它（　）。
    options:
      - 增大了气缸的几何压缩比
      - 提高了燃油的供油压力
      - 提高了进气密度和进气量
    answer: [2]
    explanation: 增压器用废气能量压缩进气，弥补高空空气密度的不足。它增的是空气的压力而不是燃油的，气缸的几何压缩比也不变。
    en:
      stem: How does a turbocharger improve a piston engine's performance at height?
      options:
        - It raises the geometric compression ratio
        - It raises the pressure of the fuel supply
        - It increases the mass of air entering the cylinders
      explanation: It uses exhaust energy to compress the intake air and offset low density. What it boosts is air rather than fuel, and the cylinder's geometry is unchanged.
  - id: systems-fuel-07
    type: single
    topic: 增压与爆震
    yearTag: 2026
    stem: 哪种情况最容易使汽油机发生爆震？
    options:
      - 用低于规定标号的汽油大功率运转
      - 用偏浓的混合气小功率运转
      - 用高于规定标号的汽油大功率运转
    answer: [0]
    explanation: 标号低的汽油抗爆性差，在大功率的高温高压下容易自燃。标号高表示更抗爆而不是更易燃，偏浓的混合气还有冷却作用。
    en:
      stem: Which is most likely to cause detonation in a petrol engine?
      options:
        - High power on fuel below the specified octane
        - Low power with a slightly rich mixture
        - High power on fuel above the specified octane
      explanation: Low-octane fuel self-ignites readily in the heat and pressure of high power. Higher octane means more resistance, not more volatility, and a rich mixture cools the charge.
  - id: systems-fuel-08
    type: single
    topic: 增压与爆震
    yearTag: 2026
    stem: 火花塞尚未跳火，混合气已被缸内炽热的积碳点燃。这种现象称为（　）。
    options:
      - 爆震
      - 早燃
      - 气阻
    answer: [1]
    explanation: 在正常点火之前被炽热点点燃，是早燃。爆震是点火之后末端混合气突然自燃，两者的区别在于发生时机和起因。
    en:
      stem: Glowing carbon lights the mixture before the plug has sparked. What is this called?
      options:
        - Detonation
        - Pre-ignition
        - Vapour lock
      explanation: Ignition by a hot spot before the spark is pre-ignition. Detonation is the sudden self-ignition of the end gas after the spark.
  - id: systems-fuel-09
    type: judge
    topic: 增压与爆震
    yearTag: 2026
    stem: 增压汽油机出现爆震征兆时，降低进气压力有助于消除爆震。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 降低进气压力可降低缸内的压力和温度。为弥补功率损失而加大油门，会使爆震加剧并可能损坏活塞。
    en:
      stem: When a boosted petrol engine shows signs of detonation, reducing manifold pressure helps to stop it.
      options:
        - 'True'
        - 'False'
      explanation: Lower manifold pressure reduces cylinder pressure and temperature. Opening the throttle to recover lost power worsens detonation and can damage the pistons.
  - id: systems-fuel-10
    type: single
    topic: 混合气与汽化器
    yearTag: 2026
    stem: 在平原调好的汽化器没有高度补偿，直接带到高原使用，混合气会（　）。
    options:
      - 变浓，应减少供油
      - 变稀，应增加供油
      - 不变，无须调整
    answer: [0]
    explanation: 高原上吸入空气的质量比燃油减少得更多，混合气变浓。“空气稀”不等于“混合气稀”，再增加供油会使功率更差。
    en:
      stem: A carburettor with no altitude compensation is tuned near sea level and then used on a high plateau. What happens to the mixture?
      options:
        - It gets richer, so reduce the fuel
        - It gets leaner, so increase the fuel
        - It is unchanged, so leave it
      explanation: At height the mass of air falls more than the fuel flow, so the mixture is richer. Thin air does not mean a lean mixture, and adding fuel costs more power.
  - id: systems-fuel-11
    type: judge
    topic: 混合气与汽化器
    yearTag: 2026
    stem: 气温为15 ℃且空气潮湿时，汽化器内部仍可能结冰。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 燃油汽化吸热加上喉管降压，可使局部温度下降二十摄氏度以上。只看外界气温在零上就排除结冰，是常见的误判。
    en:
      stem: Ice can form inside a carburettor in humid air at 15 °C.
      options:
        - 'True'
        - 'False'
      explanation: Fuel evaporation and the venturi's pressure drop can cool the air by more than 20 °C. An outside temperature above freezing does not rule out ice.
  - id: systems-fuel-12
    type: single
    topic: 混合气与汽化器
    yearTag: 2026
    stem: 浮子式汽化器中，燃油能从主喷嘴流入气流，靠的是（　）。
    options:
      - 喉管处空气受挤压形成的高压
      - 电控喷油器的定时喷射
      - 喉管处气流加速形成的低压
    answer: [2]
    explanation: 空气流过狭窄的喉管时加速、静压降低，燃油在压差作用下流出。通道变窄并不使静压升高，喷油器则属于电喷系统。
    en:
      stem: What makes fuel flow from the main jet of a float carburettor into the airstream?
      options:
        - High pressure where air is squeezed in the venturi
        - Timed pulses from an electronic injector
        - Low pressure where air speeds up in the venturi
      explanation: Air accelerates through the narrow venturi, its static pressure falls and the difference draws out fuel. Narrowing does not raise static pressure, and injectors belong to fuel injection.
