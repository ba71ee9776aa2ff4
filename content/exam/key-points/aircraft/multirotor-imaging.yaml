id: multirotor-imaging
chapter: aircraft
order: 80
aircraft: [multirotor]
title:
  zh: 航拍、云台与曝光
  en: Aerial filming, gimbals and exposure
summary:
  zh: 云台抵消姿态变化，减振器隔离高频振动；运镜要匀速，曝光和白平衡要锁定。
  en: The gimbal cancels attitude changes and dampers isolate vibration; move smoothly and lock exposure and white balance.
body:
  zh: |
    **三轴云台**抵消俯仰、横滚和航向的晃动，**减振球**隔离高频振动。通电前取下云台锁扣，换镜头后重新调平。画面出现水波纹（**果冻效应**），先查桨的平衡和减振。

    **运镜**
    - 杆量要小而匀，镜头首尾各多留几秒。
    - 环绕＝横滚加反方向的偏航，使机头始终对着目标。
    - 倒飞、侧飞前先查看航线，并安排观察员。
    - 长焦会放大抖动；急加速时前桨容易入镜。

    **曝光**
    - 光圈F值越小、快门越慢、ISO越高，画面越亮。
    - 快门慢易拖影，ISO高噪点多。
    - 强光下想用慢快门，加 **ND减光镜**。
    - 白平衡管色彩冷暖，拍连续镜头时宜固定。

    **易错：** 白平衡不能纠正过曝；云台也消除不了飞机平移造成的拖影。
  en: |
    A **three-axis gimbal** cancels pitch, roll and yaw, while **dampers** isolate fast vibration. Remove the gimbal lock before power-up and rebalance after a lens change. For a rippling picture (**jello**), check propeller balance and damping first.

    **Camera moves**
    - Use small, steady inputs and leave a few seconds at each end.
    - An orbit is roll plus opposite yaw, keeping the nose on the subject.
    - Check the path and use an observer before flying backwards or sideways.
    - Long lenses magnify shake, and hard acceleration brings propellers into shot.

    **Exposure**
    - A lower f-number, slower shutter or higher ISO brightens the picture.
    - Slow shutters blur and high ISO adds noise.
    - For a slow shutter in bright light, fit an **ND filter**.
    - White balance sets colour warmth; fix it for a continuous shot.

    **The trap:** white balance cannot cure overexposure, and a gimbal cannot remove blur caused by the aircraft's travel.
questions:
  - id: multirotor-imaging-01
    type: single
    topic: 航拍操作
    yearTag: 2026
    stem: 机头对着一座塔做手动环绕拍摄，飞机向自身右侧横移时，要使塔保持在画面中央，应同时（　）。
    options:
      - 柔和地向右偏航
      - 保持航向并加油门
      - 柔和地向左偏航
    answer: [2]
    explanation: 飞机右移后，塔会落到机头的左侧，所以要向左偏航。向横移的同一方向偏航，会使目标更快移出画面。
    en:
      stem: In a manual orbit with the nose on a tower, the drone moves to its own right. What else keeps the tower centred?
      options:
        - Gentle right yaw
        - More throttle on a fixed heading
        - Gentle left yaw
      explanation: As the drone moves right, the tower falls to the left of the nose, so yaw left. Yawing the same way as the roll sweeps it out of frame faster.
  - id: multirotor-imaging-02
    type: single
    topic: 航拍操作
    yearTag: 2027
    isScenario: true
    stem: 准备拍摄一个贴近山坡、边后退边上升的镜头，该机没有后向避障。最重要的准备是（　）。
    options:
      - 开启下视定高，靠它与山坡保持距离
      - 盯住相对起飞点的高度，保证它在增加
      - 先勘察后方航线，并安排观察员
    answer: [2]
    explanation: 后退时画面里看不到飞行方向，只能靠事先勘察和观察员把关。山坡可能比无人机升得更快，相对起飞点的高度增加不代表离坡更远，下视传感器也看不到后方的树木和电线。
    en:
      stem: You plan a rising, backward shot close to a hillside with a drone that has no rear sensors. What preparation matters most?
      options:
        - Turn on the downward sensor and rely on it to clear the slope
        - Watch that the height above take-off keeps increasing
        - Check the path behind and post an observer
      explanation: Flying backwards, the camera does not show where the aircraft is going, so a survey and an observer are the safeguards. The slope may rise faster than the aircraft, so height above take-off proves nothing, and a downward sensor cannot see trees or wires behind.
  - id: multirotor-imaging-03
    type: single
    topic: 航拍操作
    yearTag: 2026
    stem: 多旋翼高速前飞、镜头水平向前时，画面上缘出现了桨叶。有效的改善办法是（　）。
    options:
      - 换用视角更宽的广角镜头
      - 降低速度，减小机体前倾
      - 把云台再向上抬起一些
    answer: [1]
    explanation: 机体前倾而云台保持水平，前桨就会压入视野，减速可减小倾角。上抬镜头或加大视角，反而会拍到更多桨叶。
    en:
      stem: In fast forward flight with the camera level, propellers appear at the top of the frame. What helps?
      options:
        - Fitting a lens with a wider view
        - Slowing down to reduce the forward tilt
        - Tilting the gimbal further up
      explanation: The airframe pitches down while the gimbal stays level, lowering the front propellers into view. Looking up or using a wider lens shows more of them.
  - id: multirotor-imaging-04
    type: single
    topic: 航拍操作
    yearTag: 2026
    stem: 航速和镜头都不变，怎样能使画面的速度感更强？
    options:
      - 在安全范围内靠近地面或前景
      - 提高录像的分辨率和码率
      - 升到更高处拍摄远方景物
    answer: [0]
    explanation: 景物越近，在画面中移动得越快，速度感越强。升高后视野虽然开阔，景物的相对移动却显得更慢。
    en:
      stem: With the same speed and lens, what gives footage a stronger sense of speed?
      options:
        - Flying safely closer to the ground or foreground
        - Raising the resolution and bit rate
        - Climbing higher to film distant scenery
      explanation: Nearer objects cross the frame faster and so convey speed. Height opens up the view but makes movement look slower.
  - id: multirotor-imaging-05
    type: single
    topic: 航拍操作
    yearTag: 2026
    stem: 以10米/秒的地速垂直向下拍照，要求曝光期间飞机移动不超过1厘米。曝光时间最长为（　）。
    options:
      - 10毫秒
      - 1毫秒
      - 100毫秒
    answer: [1]
    explanation: 时间＝0.01米÷10米/秒＝0.001秒，即1毫秒（1/1000秒）。用10毫秒时飞机已移动10厘米，云台消除不了这种拖影。
    en:
      stem: Photographing straight down at a ground speed of 10 m/s, the drone must move no more than 1 cm during the exposure. What is the longest exposure?
      options:
        - 10 ms
        - 1 ms
        - 100 ms
      explanation: Time is 0.01 m ÷ 10 m/s = 0.001 s, or 1 ms (1/1000 s). In 10 ms the drone moves 10 cm, a blur that no gimbal removes.
  - id: multirotor-imaging-06
    type: judge
    topic: 航拍操作
    yearTag: 2026
    stem: 由广角切换到长焦拍摄后，同样的偏航角速度会使画面移动得更快，因此操纵应更柔和。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 长焦的视角小，同样的转角占画面的比例更大，抖动也被放大。长焦便于远离目标拍摄，却不会使画面更稳。
    en:
      stem: After a change from wide angle to telephoto, the same yaw rate moves the picture faster, so inputs should be gentler.
      options:
        - 'True'
        - 'False'
      explanation: A narrow field of view makes the same rotation cover more of the frame and magnifies shake. A long lens allows more distance but does not steady the picture.
  - id: multirotor-imaging-07
    type: multi
    topic: 航拍操作
    yearTag: 2026
    stem: 哪些做法有助于拍出平稳、便于剪辑的航拍镜头？
    options:
      - 动作前后各多录几秒
      - 把云台转动速度调到最大
      - 起步和停止时逐渐增减杆量
      - 频繁小幅反向打杆修正构图
    answer: [0, 2]
    explanation: 缓入缓出使运动连贯，首尾留余便于剪辑。来回修正和过快的云台速度都会在画面中留下明显的顿挫。
    en:
      stem: Which help to produce smooth aerial shots that are easy to edit?
      options:
        - Recording a few seconds before and after the move
        - Setting the gimbal to its highest speed
        - Easing the sticks in and out
        - Correcting the framing with frequent stick reversals
      explanation: Easing keeps motion continuous, and spare seconds give the editor room. Repeated corrections and a fast gimbal both leave visible jerks.
  - id: multirotor-imaging-08
    type: single
    topic: 云台与画面稳定
    yearTag: 2026
    stem: 换桨后，机内存储卡上的视频出现水波纹状扭动。应首先检查（　）。
    options:
      - 桨的平衡和云台减振球
      - 图传的信道和天线朝向
      - 相机的白平衡和色彩模式
    answer: [0]
    explanation: 高频振动遇上逐行曝光的卷帘快门，就形成果冻效应，应从振源和减振查起。图传干扰只影响实时画面，不会写入机内录像。
    en:
      stem: After a propeller change, video on the onboard card shows a rippling wobble. What should be checked first?
      options:
        - Propeller balance and the gimbal dampers
        - The video channel and antenna direction
        - White balance and the colour profile
      explanation: Fast vibration with a rolling shutter causes jello, so start with its source and the damping. Link interference affects only the live view, not the onboard recording.
  - id: multirotor-imaging-09
    type: single
    topic: 云台与画面稳定
    yearTag: 2026
    stem: 只有俯仰轴和横滚轴的两轴云台，无法抵消哪种画面晃动？
    options:
      - 机体前后俯仰造成的晃动
      - 机头左右摆动造成的晃动
      - 机体左右倾斜造成的晃动
    answer: [1]
    explanation: 机头左右摆动是绕航向轴的转动，需要第三个轴来补偿。左右倾斜属于横滚，两轴云台可以抵消。
    en:
      stem: Which movement can a two-axis gimbal with only pitch and roll not cancel?
      options:
        - The airframe pitching up and down
        - The nose swinging from side to side
        - The airframe banking left and right
      explanation: A swinging nose is yaw and needs a third axis. Banking is roll, which a two-axis gimbal does cancel.
  - id: multirotor-imaging-10
    type: single
    topic: 云台与画面稳定
    yearTag: 2026
    stem: 换装较重的镜头后，云台断电时镜头自行下垂，通电后俯仰电机发烫。总重未超限，应当（　）。
    options:
      - 换用更硬的云台减振球
      - 后移相机，使重心落在俯仰轴上
      - 加大俯仰电机的力度参数
    answer: [1]
    explanation: 重心偏前使电机一直出力抵抗重力矩，应重新调平。加大力度只是掩盖不平衡，电机仍会过热。
    en:
      stem: With a heavier lens, the camera droops when unpowered and the tilt motor runs hot. Weight is within limits. What should be done?
      options:
        - Fit stiffer dampers to the gimbal
        - Slide the camera back to balance it on the tilt axis
        - Increase the tilt motor's strength setting
      explanation: A nose-heavy camera makes the motor resist gravity constantly, so rebalance it. More strength only masks the imbalance, and the motor still overheats.
  - id: multirotor-imaging-11
    type: single
    topic: 航拍曝光与白平衡
    yearTag: 2026
    stem: 晴天录像，光圈固定、ISO已最低，想保持1/60秒快门而画面过曝。应加装（　）。
    options:
      - ND减光镜
      - 暖色调色温镜
      - UV保护镜
    answer: [0]
    explanation: ND镜均匀减少进光量，可在强光下保持较慢的快门。UV镜几乎不减少可见光，色温镜主要改变色彩。
    en:
      stem: In sunshine, with a fixed aperture and minimum ISO, video is overexposed at the chosen 1/60 s. Which filter is needed?
      options:
        - Neutral density
        - Warming colour correction
        - Ultraviolet
      explanation: An ND filter cuts light evenly and permits a slow shutter in sunshine. A UV filter passes nearly all visible light, and a warming filter mainly changes colour.
  - id: multirotor-imaging-12
    type: single
    topic: 航拍曝光与白平衡
    yearTag: 2026
    stem: 一个连续镜头从草地飞到湖面，亮度正常，色调却忽冷忽暖。应当（　）。
    options:
      - 把对焦方式改为手动对焦
      - 把感光度设为固定数值
      - 把白平衡设为固定色温
    answer: [2]
    explanation: 自动白平衡会随画面内容改变色彩校正，固定色温即可保持一致。感光度影响亮度和噪点，不决定冷暖。
    en:
      stem: In one shot from grass to lake, brightness is fine but the colour keeps shifting between warm and cool. What is the fix?
      options:
        - Change from autofocus to manual focus
        - Set a fixed ISO sensitivity
        - Set a fixed white-balance temperature
      explanation: Auto white balance changes its correction with the scene, and a fixed temperature stops that. ISO affects brightness and noise rather than warmth.
  - id: multirotor-imaging-13
    type: single
    topic: 航拍曝光与白平衡
    yearTag: 2026
    stem: 用自动曝光俯拍大片雪地，雪显得灰暗。应当（　）。
    options:
      - 适当增加曝光补偿
      - 适当减少曝光补偿
      - 调低白平衡的色温值
    answer: [0]
    explanation: 测光系统会把大面积白色压成中灰，需要正补偿才能还原。因为雪很亮就减曝光，只会使它更灰。
    en:
      stem: On automatic exposure, a wide snowfield comes out dull grey. What should you do?
      options:
        - Add positive exposure compensation
        - Add negative exposure compensation
        - Lower the white-balance temperature
      explanation: The meter renders a mostly white scene as mid-grey, so positive compensation restores it. Reducing exposure because snow is bright makes it greyer.
