id: handling-flare
chapter: handling
order: 80
title:
  zh: 拉平、平飘与着陆偏差
  en: The flare, the float and landing errors
summary:
  zh: 拉杆的快慢要与下沉相适应；拉飘和跳跃时不猛推杆，严重时复飞。
  en: Match the back stick to the sink; never push hard after a balloon or bounce, and go around if it is large.
figureId: handling-landing-phases
body:
  zh: |
    固定翼着陆分五段： **下滑、拉平、平飘、接地、滑跑** 。

    **拉平** 是柔和拉杆，把下滑航迹变为接近水平。下沉快，拉杆也要快一些；速度大，舵效强，拉杆要更轻。 **平飘** 中速度不断减小，要继续带杆。

    | 偏差 | 现象 | 处置 |
    |---|---|---|
    | 拉平高 | 离地较高就改平 | 暂停拉杆，下沉后再带杆 |
    | 拉平低 | 未改平就触地 | 下次提早拉平 |
    | 拉飘 | 未接地又上升 | 稳住杆，下沉时再带杆 |
    | 跳跃 | 接地后弹起 | 保持着陆姿态 |

    飘得高、跳得高、连续跳跃或速度已经很小时， **加油门复飞** 。

    易错点：飘起后猛推杆，会使前轮先撞地。
  en: |
    An aeroplane lands in five stages: **approach, flare, float, touchdown and roll**.

    The **flare** bends the glide to nearly level with gentle back stick. A fast sink needs a quicker pull; a high speed needs a lighter one. In the **float** speed decays, so keep easing back.

    | Error | Sign | Action |
    |---|---|---|
    | High flare | Level too far up | Pause, then resume as it sinks |
    | Late flare | Hits before levelling | Flare sooner next time |
    | Balloon | Climbs without touching | Hold, then ease back as it sinks |
    | Bounce | Rebounds after touching | Hold the landing attitude |

    If it goes high, bounces repeatedly or gets very slow, **add power and go around**.

    The trap: pushing hard after a balloon drives the nosewheel into the ground.
questions:
  - id: handling-flare-01
    type: single
    topic: 拉平
    yearTag: 2026
    stem: 固定翼无人机着陆时做拉平动作，主要目的是（　）。
    options:
      - 消除侧向偏差，对准跑道中线
      - 减小下降率，建立合适的接地姿态
      - 减小迎角，使飞机尽快接地
    answer: [1]
    explanation: 拉平通过增大迎角，把下滑航迹变为接近水平，使飞机轻轻接地。对准中线应在五边完成，不是拉平的任务。
    en:
      stem: What is the main purpose of an aeroplane's landing flare?
      options:
        - To remove drift and line up with the centreline
        - To reduce the rate of descent and set the landing attitude
        - To cut the angle of attack and touch down sooner
      explanation: The flare raises the angle of attack and bends the path to nearly level for a gentle touchdown. Lining up belongs on final and is not its job.
  - id: handling-flare-02
    type: single
    topic: 拉平
    yearTag: 2027
    figureId: handling-flare-paths
    stem: 图中是固定翼无人机的三条着陆轨迹。哪一条表示“拉平高”，随后因速度耗尽而坠落式接地？
    options:
      - 轨迹②
      - 轨迹③
      - 轨迹①
    answer: [0]
    explanation: 轨迹②在离地较高处就变为水平，随后急剧下沉，是拉平高。轨迹③先下到贴近地面才重新上升，是拉飘；轨迹①触地后弹起，是跳跃。
    en:
      stem: The figure shows three landing paths of an aeroplane. Which shows a high flare followed by a drop as the speed runs out?
      options:
        - Path ②
        - Path ③
        - Path ①
      explanation: 'Path ② levels well above the ground and then drops: a high flare. Path ③ comes down close to the ground before rising, a balloon, and path ① touches and rebounds, a bounce.'
  - id: handling-flare-03
    type: single
    topic: 平飘、拉飘与跳跃
    yearTag: 2027
    figureId: handling-flare-paths
    stem: 固定翼无人机着陆时飞出图中的轨迹③，最可能的操纵原因是（　）。
    options:
      - 拉杆太晚，机轮重重触地
      - 速度偏小时过早收光油门
      - 速度偏大时拉杆过猛
    answer: [2]
    explanation: 轨迹③没有触地就重新上升，是拉飘，说明拉杆使升力超过了重力。拉杆太晚造成的是先触地、再弹起的跳跃。
    en:
      stem: An aeroplane follows path ③ in the figure as it lands. Which handling error most likely caused it?
      options:
        - Pulling too late and striking the runway
        - Closing the throttle early when slow
        - Pulling too sharply with excess speed
      explanation: Path ③ rises again without touching, a balloon, so the pull made lift exceed weight. Pulling too late gives a bounce, which touches first and rises afterwards.
  - id: handling-flare-04
    type: single
    topic: 拉平
    yearTag: 2026
    stem: 固定翼无人机的下滑角比平时陡、下沉较快，而空速正常。开始拉平的高度应（　）。
    options:
      - 比平时稍高
      - 与平时完全相同
      - 比平时稍低
    answer: [0]
    explanation: 下滑角大，航迹需要改变的角度就大，拉平过程损失的高度也多，所以要稍早开始。仍按平时的高度或更低才拉，容易未拉平就触地。
    en:
      stem: An aeroplane's approach is steeper than usual, with a faster sink but normal airspeed. Where should the flare begin?
      options:
        - A little higher than usual
        - At exactly the usual height
        - A little lower than usual
      explanation: A steeper path has farther to bend and loses more height doing so, so start a little sooner. Waiting for the usual height or lower risks hitting before the flare is complete.
  - id: handling-flare-05
    type: single
    topic: 拉平
    yearTag: 2026
    stem: 固定翼无人机拉平过程中，发现即将在略高的位置改平，空速尚充足。应（　）。
    options:
      - 迅速推杆，贴近地面后再猛拉杆
      - 继续拉杆，保持这个高度减速
      - 暂停拉杆，待下沉后再柔和带杆
    answer: [2]
    explanation: 稳住杆，飞机会随减速自然下沉，到正常高度再继续拉平。在高处继续拉杆会把速度耗尽而摔下；迅速推杆则可能使机头撞地。
    en:
      stem: During the flare you see that the aeroplane is about to level slightly high, with speed still adequate. What do you do?
      options:
        - Push quickly, then pull hard near the ground
        - Keep pulling to slow down at that height
        - Pause the pull, then resume as it sinks
      explanation: With the stick held, it settles as it slows and the flare can resume at the right height. Holding it up there runs out of speed and drops it; a quick push risks hitting nose first.
  - id: handling-flare-06
    type: single
    topic: 拉平
    yearTag: 2026
    stem: 固定翼无人机着陆时拉平开始得过晚，最可能的后果是（　）。
    options:
      - 以过大的仰角长距离平飘
      - 带着较大的下降率重重接地
      - 在离地较高处失速下坠
    answer: [1]
    explanation: 拉平过晚，下降率还没减小飞机就已触地，容易损伤起落架或引起跳跃。在高处失速下坠是拉平过早的后果。
    en:
      stem: What is the likeliest result of starting an aeroplane's flare too late?
      options:
        - A long float with the nose too high
        - A hard touchdown with the sink rate still high
        - A stall and drop from well above the runway
      explanation: The aircraft meets the ground before the sink is checked, which can damage the gear or cause a bounce. Dropping from a height follows a flare that is too early.
  - id: handling-flare-07
    type: judge
    topic: 拉平
    yearTag: 2026
    stem: 固定翼无人机进入拉平的速度比平时大时，拉杆应更轻、更慢。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 速度大时舵效强，同样的迎角增量带来的升力也更多。照平时的杆量拉，飞机容易向上飘起。
    en:
      stem: When an aeroplane enters the flare faster than usual, the stick should come back more lightly and slowly.
      options:
        - 'True'
        - 'False'
      explanation: At a higher speed the elevator is stronger and each extra degree gives more lift. The usual input would make the aircraft balloon.
  - id: handling-flare-08
    type: single
    topic: 平飘、拉飘与跳跃
    yearTag: 2026
    stem: 固定翼无人机平飘时速度逐渐减小，为使它缓慢下沉、轻轻接地，应（　）。
    options:
      - 随下沉逐渐增加带杆量
      - 轻推杆使机轮贴向跑道
      - 把升降舵摇杆放回中立
    answer: [0]
    explanation: 速度减小使升力减小，需要逐渐增大迎角来补偿。此时松杆或推杆，机头会下俯，飞机下沉加快。
    en:
      stem: An aeroplane is losing speed in the float. What lets it settle slowly and touch gently?
      options:
        - Gradually adding back stick as it sinks
        - Easing forward to put the wheels on the runway
        - Returning the elevator stick to neutral
      explanation: Falling speed reduces lift, which a steadily greater angle of attack makes up. Releasing or pushing the stick drops the nose and increases the sink.
  - id: handling-flare-09
    type: single
    topic: 平飘、拉飘与跳跃
    yearTag: 2027
    isScenario: true
    stem: 前三点式固定翼无人机前轮先触地，接连弹起两次，一次比一次高。动力正常，前方净空良好。应（　）。
    options:
      - 每次弹起时推杆，把它压回跑道
      - 刹住机轮，等待跳跃自行停止
      - 稳住姿态，加油门复飞
    answer: [2]
    explanation: 越跳越高的“海豚跳”很难靠追着打杆制止，应复飞。弹起时推杆会让前轮更重地撞地，可能折断前起落架。
    en:
      stem: A tricycle-gear aeroplane lands nosewheel first and bounces twice, higher each time. Power is normal and the way ahead is clear. What do you do?
      options:
        - Push at each bounce to force it onto the runway
        - Hold the brakes and wait for it to settle
        - Steady the attitude, add power and go around
      explanation: Growing bounces, or porpoising, can rarely be caught with the stick, so go around. Pushing at each bounce slams the nosewheel down harder and may break it.
  - id: handling-flare-10
    type: multi
    topic: 平飘、拉飘与跳跃
    yearTag: 2026
    stem: 哪些因素会使固定翼无人机着陆时的平飘距离变长？
    options:
      - 逆风增大
      - 进近速度偏大
      - 打开扰流板
      - 拉平后仍带着油门
    answer: [1, 3]
    explanation: 多余的速度和剩余的拉力都使飞机更晚减到接地速度。逆风减小地速，扰流板减升增阻，两者都使平飘距离缩短。
    en:
      stem: Which lengthen an aeroplane's float on landing?
      options:
        - A stronger headwind
        - Excess approach speed
        - Spoilers being extended
        - Power left on after the flare
      explanation: Extra speed and leftover thrust both delay slowing to touchdown speed. A headwind cuts ground speed and spoilers cut lift and add drag, so both shorten the float.
  - id: handling-flare-11
    type: judge
    topic: 平飘、拉飘与跳跃
    yearTag: 2026
    stem: 固定翼无人机拉飘后正在上升、速度不断减小，此时应继续拉杆，以免它落得太重。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: 上升中继续拉杆，飞机会飘得更高、速度更小，可能失速摔下。应先停止拉杆，待下沉时再带杆；飘得高就复飞。
    en:
      stem: While an aeroplane is still rising in a balloon and losing speed, the pilot should keep pulling back to prevent a heavy landing.
      options:
        - 'True'
        - 'False'
      explanation: Pulling while it rises takes it higher and slower, towards a stall. Stop pulling and resume only as it sinks, or go around if it is high.
