id: principles-axes-and-attitude
chapter: principles
order: 90
title:
  zh: 机体三轴与姿态角
  en: The three axes and the attitude angles
summary:
  zh: 绕纵轴滚转，绕横轴俯仰，绕立轴偏航，三轴交于重心。
  en: Roll is about the longitudinal axis, pitch about the lateral and yaw about the normal; all meet at the CG.
figureId: principles-axes
body:
  zh: |
    机体三轴互相垂直、交于**重心**，并随机体一起转动。三个平移加三个转动，共六个自由度。

    | 轴 | 转动 | 稳定性名称 |
    |---|---|---|
    | ① 纵轴（机尾至机头） | 滚转 | 横侧稳定性 |
    | ② 横轴（左右方向） | 俯仰 | 纵向稳定性 |
    | ③ 立轴（机体上下） | 偏航 | 方向稳定性 |

    纵轴和立轴构成飞机的**对称面**。

    **姿态角**描述机体相对地面的方位：

    - **俯仰角**：纵轴与水平面的夹角，抬头为正。无风、无坡度且不计安装角时，俯仰角＝航迹角＋迎角。
    - **滚转角**（坡度）：绕纵轴倾斜的角度，右翼下沉为正。
    - **航向角**：从北顺时针量到纵轴的水平投影。

    **易错点**：“纵向”运动绕的是横轴；姿态只说明机头朝哪里，不说明飞机往哪里飞。
  en: |
    The three body axes are mutually perpendicular, meet at the **centre of gravity** and turn with the aircraft. Three translations and three rotations make six degrees of freedom.

    | Axis | Rotation | Stability |
    |---|---|---|
    | ① Longitudinal | Roll | Lateral |
    | ② Lateral | Pitch | Longitudinal |
    | ③ Normal | Yaw | Directional |

    The longitudinal and normal axes lie in the **plane of symmetry**.

    **Attitude angles** relate the body to the earth:

    - **Pitch**: longitudinal axis to the horizontal, nose-up positive. In still air, wings level and ignoring incidence, pitch = flight-path angle + angle of attack.
    - **Roll** (bank): tilt about the longitudinal axis, right wing down positive.
    - **Heading**: clockwise from north to where the nose points.

    **The trap**: longitudinal motion is about the lateral axis. Attitude says where the nose points, not where the aircraft is going.
questions:
  - id: principles-axes-and-attitude-01
    type: single
    topic: 机体三轴
    yearTag: 2026
    stem: 分析飞行器的转动时，机体三轴的交点取在（　）。
    options:
      - 全机重心
      - 机翼压力中心
      - 机身几何中心
    answer: [0]
    explanation: 空中的运动可分解为重心的平移和绕重心的转动，所以原点取在重心。压力中心随迎角移动，不适合作基准。
    en:
      stem: When analysing an aircraft's rotation, where are its three body axes taken to meet?
      options:
        - At the centre of gravity
        - At the wing's centre of pressure
        - At the middle of the fuselage
      explanation: Motion in flight splits into movement of the centre of gravity and rotation about it. The centre of pressure shifts with angle of attack and would be a poor reference.
  - id: principles-axes-and-attitude-02
    type: single
    topic: 机体三轴
    yearTag: 2027
    figureId: principles-axes
    stem: 图中飞机抬头或低头时，是绕哪根轴转动？
    options:
      - 轴②
      - 轴①
      - 轴③
    answer: [0]
    explanation: 俯仰是绕左右方向的横轴转动，即沿翼展方向的轴②。机头虽然上下运动，转轴却不是上下方向的③，绕③的转动是偏航。
    en:
      stem: About which axis in the figure does the aircraft turn when its nose rises or falls?
      options:
        - Axis ②
        - Axis ①
        - Axis ③
      explanation: Pitch is rotation about the lateral axis, ②, which runs along the span. The nose moves up and down, but rotation about the upright axis ③ is yaw.
  - id: principles-axes-and-attitude-03
    type: single
    topic: 机体三轴
    yearTag: 2026
    stem: 多旋翼无人机保持机头方向不变，由悬停转为向右平移时，机体先绕（　）转动。
    options:
      - 立轴
      - 纵轴
      - 横轴
    answer: [1]
    explanation: 向右平移要先向右倾斜，这是绕纵轴的滚转。横轴大致是平移的方向，而不是转轴。
    en:
      stem: A hovering multirotor keeps its heading and starts to move right. About which axis does it first rotate?
      options:
        - The normal axis
        - The longitudinal axis
        - The lateral axis
      explanation: To move right it must tilt right, which is a roll about the longitudinal axis. The lateral axis is roughly the direction of travel, not the axis of rotation.
  - id: principles-axes-and-attitude-04
    type: single
    topic: 机体三轴
    yearTag: 2026
    stem: 无人机保持水平悬停，机头由朝北原地转到朝东，这一运动是（　）。
    options:
      - 绕纵轴的偏航
      - 绕立轴的偏航
      - 绕立轴的滚转
    answer: [1]
    explanation: 机头左右转动叫偏航，转轴是贯穿机体上下的立轴。纵轴此时只是随机头一起改变指向，并不是转轴。
    en:
      stem: A drone in a level hover turns on the spot from north to east. What is this motion?
      options:
        - Yaw about the longitudinal axis
        - Yaw about the normal axis
        - Roll about the normal axis
      explanation: Swinging the nose sideways is yaw, about the axis running from top to bottom. The longitudinal axis swings with the nose and is not the pivot.
  - id: principles-axes-and-attitude-05
    type: single
    topic: 机体三轴
    yearTag: 2026
    stem: 位于飞机对称面内的两根机体轴是（　）。
    options:
      - 纵轴和横轴
      - 横轴和立轴
      - 纵轴和立轴
    answer: [2]
    explanation: 对称面把飞机分成左右两半，包含前后方向的纵轴和上下方向的立轴。横轴垂直于对称面。
    en:
      stem: Which two body axes lie in an aircraft's plane of symmetry?
      options:
        - Longitudinal and lateral
        - Lateral and normal
        - Longitudinal and normal
      explanation: The plane divides left from right and contains the fore-and-aft and top-to-bottom axes. The lateral axis is perpendicular to it.
  - id: principles-axes-and-attitude-06
    type: judge
    topic: 机体三轴
    yearTag: 2026
    stem: 飞机带30°坡度飞行时，它的立轴仍与水平面垂直。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 机体轴固定在飞机上，立轴随坡度一起倾斜。保持铅垂的是地面坐标系的轴和重力方向。
    en:
      stem: When an aircraft is banked at 30°, its normal axis is still perpendicular to the horizontal plane.
      options:
        - 'True'
        - 'False'
      explanation: Body axes are fixed to the aircraft, so the normal axis tilts with the bank. It is the earth's vertical, and gravity, that stay upright.
  - id: principles-axes-and-attitude-07
    type: single
    topic: 机体三轴
    yearTag: 2026
    stem: 把飞行器看作刚体，它在空中的运动共有几个自由度？
    options:
      - 3个
      - 4个
      - 6个
    answer: [2]
    explanation: 沿三根轴的平移加上绕三根轴的转动，共6个自由度。4是常见的基本操纵通道数，不是自由度数。
    en:
      stem: Treated as a rigid body, how many degrees of freedom has an aircraft in flight?
      options:
        - Three
        - Four
        - Six
      explanation: Three translations and three rotations make six. Four is the usual number of basic control channels, not of degrees of freedom.
  - id: principles-axes-and-attitude-08
    type: multi
    topic: 机体三轴
    yearTag: 2026
    stem: 下列哪些属于飞机的纵向运动？
    options:
      - 绕纵轴转动
      - 沿纵轴加速或减速
      - 沿横轴侧向移动
      - 绕横轴转动
    answer: [1, 3]
    explanation: 纵向运动是发生在对称面内的运动，包括前后、上下平移和俯仰。绕纵轴的滚转虽带“纵”字，却与侧移、偏航同属横航向运动。
    en:
      stem: Which of these belong to an aircraft's longitudinal motion?
      options:
        - Rotating about the longitudinal axis
        - Speeding up or slowing along the longitudinal axis
        - Moving sideways along the lateral axis
        - Rotating about the lateral axis
      explanation: 'Longitudinal motion stays in the plane of symmetry: fore-and-aft, up-and-down and pitch. Roll is about the longitudinal axis but belongs with sideslip and yaw.'
  - id: principles-axes-and-attitude-09
    type: single
    topic: 姿态角
    yearTag: 2026
    stem: 俯仰角是（　）之间的夹角。
    options:
      - 飞行速度方向与水平面
      - 机体纵轴与相对气流
      - 机体纵轴与水平面
    answer: [2]
    explanation: 俯仰角表示机头相对水平面抬起多少，与运动方向无关。速度方向与水平面的夹角是航迹角。
    en:
      stem: Between what is the pitch angle measured?
      options:
        - The direction of flight and the horizontal
        - The longitudinal axis and the relative airflow
        - The longitudinal axis and the horizontal
      explanation: Pitch says how far the nose points above the horizontal, whichever way the aircraft moves. The angle of the velocity to the horizontal is the flight-path angle.
  - id: principles-axes-and-attitude-10
    type: single
    topic: 姿态角
    yearTag: 2026
    stem: 无风时飞机机翼水平，机头上仰2°，沿5°的下滑线下降。安装角为0°，迎角是（　）。
    options:
      - 3°
      - 7°
      - 2°
    answer: [1]
    explanation: 迎角＝俯仰角－航迹角＝2°－(－5°)＝7°。得到3°是忽略了下降时航迹角为负。
    en:
      stem: In still air an aircraft descends wings level on a 5° slope with its nose 2° up. With zero rigging incidence, what is the angle of attack?
      options:
        - 3°
        - 7°
        - 2°
      explanation: Angle of attack = pitch − flight-path angle = 2° − (−5°) = 7°. The answer 3° overlooks that the path angle is negative in a descent.
  - id: principles-axes-and-attitude-11
    type: single
    topic: 姿态角
    yearTag: 2026
    stem: 地面站以抬头、右滚为正。显示“俯仰－8°，滚转＋20°”时，无人机的姿态是（　）。
    options:
      - 低头8°，右侧高于左侧
      - 低头8°，左侧高于右侧
      - 低头8°，机头向右偏20°
    answer: [1]
    explanation: 俯仰为负是低头；右滚时右侧下沉、左侧抬高。滚转角表示倾斜程度，机头的左右指向要看航向角。
    en:
      stem: A ground station counts nose-up and right roll as positive. It shows pitch −8°, roll +20°. What is the attitude?
      options:
        - Nose 8° down, right side higher than left
        - Nose 8° down, left side higher than right
        - Nose 8° down, nose swung 20° to the right
      explanation: Negative pitch is nose-down, and in a right roll the right side drops while the left rises. Roll measures tilt; where the nose points is shown by heading.
  - id: principles-axes-and-attitude-12
    type: single
    topic: 姿态角
    yearTag: 2026
    stem: 无人机机头指向正东，受北风影响，实际沿东偏南10°的方向移动。它的真航向角是（　）。
    options:
      - 090°
      - 100°
      - 080°
    answer: [0]
    explanation: 航向角由北顺时针量到机头方向，正东为090°。100°是实际移动的航迹方向，两者之差为偏流角。
    en:
      stem: A drone points due east, but a north wind makes it travel 10° south of east. What is its true heading?
      options:
        - 090°
        - 100°
        - 080°
      explanation: Heading is measured clockwise from north to the nose, and east is 090°. The figure 100° is the track, and the difference is drift.
  - id: principles-axes-and-attitude-13
    type: judge
    topic: 姿态角
    yearTag: 2026
    stem: 仅凭地面站显示的俯仰角为正，不能断定无人机正在上升。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 俯仰角只说明机头指向，低速平飞、着陆甚至失速下沉时它都可能为正。是否上升要看高度和升降速度。
    en:
      stem: A positive pitch angle on the ground station is not enough to show that the drone is climbing.
      options:
        - 'True'
        - 'False'
      explanation: Pitch only shows where the nose points, and can be positive in slow level flight, on landing or in a stall. Altitude and vertical speed show whether it climbs.
