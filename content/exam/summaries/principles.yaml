id: principles
chapter: principles
body:
  zh: |
    - **空气**：高原、高温、潮湿都使密度减小。标准海平面为15℃、1013.25百帕、1.225千克/立方米。
    - **气流**：低速时流管变细，流速增大、静压减小；静压＋动压＝总压。
    - **机翼**：相对厚度和相对弯度都除以弦长；展弦比＝翼展²÷面积。
    - **升力**：L＝½ρV²S·CL，垂直于相对气流。迎角是翼弦与相对气流的夹角，不是俯仰角。
    - **阻力**：平飞时废阻力随速度增大，诱导阻力随速度减小；大展弦比和地面效应都减小诱导阻力。
    - **失速**：原因是超过临界迎角，改出先推杆。重量、坡度和翼面污染都使失速速度增大。
    - **增升**：襟翼增升增阻，临界迎角略减小；前缘缝翼增大临界迎角。
    - **三轴**：副翼管绕纵轴的滚转，升降舵管绕横轴的俯仰，方向舵管绕立轴的偏航。
    - **重心**：总力矩÷总重量；位于全机焦点之前才有纵向静稳定性。
    - **横航向**：垂尾管方向稳定，上反角管横侧稳定。横侧过强易飘摆，方向过强易螺旋不稳定。
    - **盘旋**：60°坡度的载荷因数为2，失速速度为1.41倍；半径＝V²÷（g·tanφ）。
    - **性能**：静风滑翔距离＝高度×升阻比。螺旋桨飞机功率最小时飞得最久，升阻比最大时飞得最远。
  en: |
    - **Air**: high, hot and humid all mean thin. ISA sea level is 15°C, 1013.25 hPa and 1.225 kg/m³.
    - **Flow**: at low speed a narrower tube means more speed and less static pressure; static + dynamic = total.
    - **Wing**: thickness and camber are divided by the chord; aspect ratio = span² ÷ area.
    - **Lift**: L = ½ρV²S·CL, square to the relative airflow. Angle of attack is chord to airflow, not pitch attitude.
    - **Drag**: in level flight parasite drag rises with speed and induced drag falls. A high aspect ratio and ground effect both cut induced drag.
    - **Stall**: caused by passing the critical angle, so lower the nose first. Weight, bank and contamination raise the stall speed.
    - **High lift**: flaps add lift and drag and slightly lower the critical angle; slats raise it.
    - **Axes**: ailerons roll about the longitudinal axis, the elevator pitches about the lateral, and the rudder yaws about the normal.
    - **CG**: total moment ÷ total weight. Pitch stability needs it ahead of the neutral point.
    - **Roll and yaw**: the fin gives directional stability and dihedral lateral. Too much lateral brings Dutch roll; too much directional, spiral instability.
    - **Turns**: 60° of bank gives 2 g and 1.41 times the stall speed; radius = V² ÷ (g tan φ).
    - **Performance**: still-air glide distance = height × L/D. A propeller aircraft flies longest at least power and furthest at best L/D.
