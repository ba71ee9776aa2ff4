id: handling-approach-and-throttle
chapter: handling
order: 70
title:
  zh: 着陆目测与收油门
  en: Judging the approach and closing the throttle
summary:
  zh: 目测高会落得远，油门应早收；目测低会落得近，油门应晚收或补油门。
  en: Overshooting calls for less power, sooner; undershooting calls for holding or adding power.
figureId: handling-approach-judgement
body:
  zh: |
    **着陆目测** 是判断并控制固定翼飞机，使它在预定点接地。越过预定点叫 **目测高** ，没到就接地叫 **目测低** 。

    | 情况 | 收油门 |
    |---|---|
    | 目测高、速度大、下沉慢 | 适当提前 |
    | 目测低、速度小、下沉快 | 推迟、放慢，必要时补油门 |
    | 逆风增大 | 推迟 |

    - 收油门要 **柔和均匀** ，正常着陆在接地前收到慢车。
    - 猛收油门使拉力和滑流骤减，机头下俯、下沉加快。
    - 慢车转速过高，平飘和滑跑都会变长。
    - 姿态稳定时，图传画面中位置不动的那一点，就是下滑线所指的点。

    易错点：目测低时只拉杆不加油门，速度减小后反而落得更近。
  en: |
    **Judging the approach** means steering an aeroplane to touch down at a chosen point. Landing beyond it is an **overshoot**; landing before it is an **undershoot**.

    | Situation | Close the throttle |
    |---|---|
    | High, fast or sinking slowly | Earlier |
    | Low, slow or sinking fast | Later and slower; add power if needed |
    | Stronger headwind | Later |

    - Close it **smoothly**, reaching idle before a normal touchdown.
    - Chopping it removes thrust and slipstream: the nose drops and the sink increases.
    - A high idle lengthens both float and roll.
    - At a steady attitude, the spot that stays still in the video is where the glide path leads.

    The trap: stretching a low approach with back stick alone loses speed and lands shorter still.
questions:
  - id: handling-approach-and-throttle-01
    type: single
    topic: 着陆目测
    yearTag: 2026
    stem: 固定翼无人机以正常速度进近，下滑线始终低于正常下滑线且未作修正。这种偏差及其修正方法是（　）。
    options:
      - 目测高，应适当收油门
      - 目测低，应只拉杆延长下滑
      - 目测低，应适当加油门
    answer: [2]
    explanation: 低于正常下滑线会在预定点之前接地，称为目测低，应加油门减小下滑角。只拉杆不加油门会损失空速，下沉反而加快，甚至失速。
    en:
      stem: An aeroplane approaches at normal speed but stays below the normal glide path, uncorrected. What is this, and what corrects it?
      options:
        - An overshoot; reduce the power a little
        - An undershoot; stretch the glide with elevator alone
        - An undershoot; add some power
      explanation: Staying below the glide path leads to a touchdown short of the chosen point, and power is what flattens the descent. Elevator alone trades away airspeed, which increases the sink and can stall the wing.
  - id: handling-approach-and-throttle-02
    type: single
    topic: 着陆目测
    yearTag: 2026
    stem: 固定翼无人机以稳定的姿态和空速下滑，固定前视相机的画面中，预定下滑点持续向画面上方移动。这说明飞机将（　）。
    options:
      - 正好飞向预定下滑点
      - 越过预定下滑点
      - 到不了预定下滑点
    answer: [2]
    explanation: 航迹真正指向的点在画面中保持不动，比它远的点向上移，比它近的点向下移。预定点上移说明航迹指向它的前面（更近处）；将要越过时，它会向下移。
    en:
      stem: An aeroplane descends at a steady attitude and speed. In its fixed forward camera, the aiming point keeps moving up the picture. Where is the aircraft heading?
      options:
        - Exactly at the aiming point
        - Beyond the aiming point
        - Short of the aiming point
      explanation: The point the path leads to stays still; farther points move up and nearer ones down. A rising aiming point lies beyond the path's end, whereas it would move down in an overshoot.
  - id: handling-approach-and-throttle-03
    type: single
    topic: 着陆目测
    yearTag: 2026
    stem: 固定翼无人机在五边前段略高于下滑线，空速正常。合适的修正是（　）。
    options:
      - 收小油门，调整姿态保持空速
      - 油门不动，推杆冲向跑道入口
      - 拉杆减速到接近失速，让它下沉
    answer: [0]
    explanation: 偏高说明能量多余，应减小动力，回到下滑线后再补回油门。只推杆是把多余的高度变成多余的速度，拉平后照样飘得很远。
    en:
      stem: Early on final an aeroplane is slightly above the glide path at the right speed. What is the proper correction?
      options:
        - Reduce power and adjust pitch to hold the speed
        - Leave the power and dive for the threshold
        - Pull back almost to the stall and let the aircraft sink
      explanation: Being high means surplus energy, so reduce power and restore it on the glide path. Diving only turns spare height into spare speed, which comes back as a long float.
  - id: handling-approach-and-throttle-04
    type: single
    topic: 收油门时机
    yearTag: 2026
    stem: 固定翼无人机接近拉平高度时速度略大、下沉较慢，收油门应比正常（　）。
    options:
      - 推迟到接地之后
      - 适当提前
      - 适当推迟
    answer: [1]
    explanation: 速度大、下沉慢说明能量偏多，应早些收油门，避免平飘过远。推迟收油门适用于速度小、下沉快的情况。
    en:
      stem: Nearing the flare, an aeroplane is slightly fast and sinking slowly. How should the throttle be closed compared with normal?
      options:
        - Only after touchdown
        - A little earlier
        - A little later
      explanation: Fast with little sink means extra energy, so close early to avoid a long float. Closing later suits an aircraft that is slow or sinking fast.
  - id: handling-approach-and-throttle-05
    type: single
    topic: 收油门时机
    yearTag: 2026
    stem: 固定翼无人机拉平前正在收油门，发现空速偏小、下沉明显加快。应（　）。
    options:
      - 停止收油门，并适量补油门
      - 立即收光油门，并用力拉杆
      - 按原来的节奏继续收油门
    answer: [0]
    explanation: 速度小、下沉快是能量不足，需要动力来减小下沉，仍不稳定就复飞。收光油门再猛拉杆会使速度更小，导致失速或重着陆。
    en:
      stem: While closing the throttle before the flare, you see the aeroplane getting slow and sinking much faster. What do you do?
      options:
        - Stop closing it and add enough power to check the sink
        - Close it fully at once and pull back hard
        - Go on closing it at the same rate
      explanation: 'Slow and sinking means too little energy: use power, and go around if it does not settle. Closing the throttle and pulling loses more speed and ends in a stall or hard landing.'
  - id: handling-approach-and-throttle-06
    type: single
    topic: 收油门时机
    yearTag: 2026
    stem: 机头装螺旋桨的常规布局固定翼无人机，在低速进近中猛然收光油门，通常会（　）。
    options:
      - 姿态不变，升降舵更灵敏
      - 机头下俯，下沉加快
      - 机头上仰，高度增加
    answer: [1]
    explanation: 拉力和滑流突然减小，机翼升力和平尾的下压力随之减小，飞机低头下沉。失去滑流后升降舵效能是降低而不是提高，所以要柔和收油门。
    en:
      stem: A conventional aeroplane with a nose propeller is on a slow approach. What usually follows if the throttle is snapped shut?
      options:
        - Pitch holds and the elevator bites harder
        - The nose drops and it sinks faster
        - The nose rises and it gains height
      explanation: Thrust and slipstream fall suddenly, reducing wing lift and the tail's download, so it noses down and sinks. The elevator becomes weaker, not stronger, which is why power comes off smoothly.
  - id: handling-approach-and-throttle-07
    type: single
    topic: 收油门时机
    yearTag: 2026
    stem: 固定翼无人机在平稳气流中带油门进近并正常着陆，油门一般应在何时收到慢车？
    options:
      - 拉平过程中至接地之前
      - 前轮接地并开始刹车之后
      - 滑跑减速到滑行速度之后
    answer: [0]
    explanation: 随着拉平柔和收油门，使飞机以慢车状态接地。把动力一直带到滑跑阶段，会延长平飘和滑跑距离，还可能使飞机再次离地。
    en:
      stem: In a normal powered approach and landing in smooth air, when should an aeroplane's throttle reach idle?
      options:
        - During the flare, before touchdown
        - After the nosewheel is down and braking starts
        - After slowing to taxiing speed
      explanation: Power is eased off through the flare so that the aircraft touches at idle. Carrying it into the ground roll lengthens the landing and may lift the aircraft off again.
  - id: handling-approach-and-throttle-08
    type: single
    topic: 收油门时机
    yearTag: 2026
    stem: 固定翼无人机上一次着陆落点准确。这一次逆风明显增大，若仍从同一位置、以同样的高度和空速收油门，落点将（　）。
    options:
      - 不到预定点，应推迟收油门
      - 仍在预定点，不需要调整
      - 越过预定点，应提前收油门
    answer: [0]
    explanation: 空速相同则下沉时间基本相同，而逆风使地速减小，前进的距离缩短，所以要晚收油门。稳定的逆风不会增加空速，也就不会让飞机飘得更远。
    en:
      stem: An aeroplane's last landing was on the mark. The headwind is now much stronger. If the throttle is closed at the same point, height and airspeed, where will it land?
      options:
        - Short, so close the throttle later
        - On the mark, so change nothing
        - Long, so close the throttle earlier
      explanation: At the same airspeed it stays up about as long, but lower ground speed covers less distance, so keep power on longer. A steady headwind adds no airspeed and does not carry it farther.
  - id: handling-approach-and-throttle-09
    type: single
    topic: 收油门时机
    yearTag: 2026
    stem: 油动固定翼无人机进近速度正常，油门杆也已收到底，却总是平飘很远，落地后还不肯减速。应首先检查（　）。
    options:
      - 最大油门行程是否不足
      - 机轮刹车是否拖滞
      - 发动机的慢车转速是否调得过高
    answer: [2]
    explanation: 慢车偏高时，油门杆收到底仍有剩余拉力，平飘和滑跑都会变长。刹车拖滞只会缩短滑跑，最大油门行程则与慢车无关。
    en:
      stem: A petrol aeroplane approaches at the right speed with the throttle stick fully back, yet always floats far and is slow to stop. What do you check first?
      options:
        - Whether full-throttle travel is short
        - Whether the wheel brakes are dragging
        - Whether the engine's idle speed is set too high
      explanation: A high idle leaves thrust with the stick closed, lengthening float and roll. Dragging brakes would shorten the roll, and full-throttle travel has no bearing on idle.
