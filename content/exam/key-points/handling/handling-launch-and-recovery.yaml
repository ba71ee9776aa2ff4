id: handling-launch-and-recovery
chapter: handling
order: 20
title:
  zh: 发射与回收方式
  en: Launch and recovery methods
summary:
  zh: 发射要获得足够的空速，回收要安全地消耗动能，方式由场地和机型决定。
  en: A launch must provide flying speed and a recovery must absorb energy safely; site and type decide the method.
body:
  zh: |
    固定翼无人机的 **发射方式** ：滑跑起飞、手抛、弹射、火箭助推（零长发射）、车载和空中投放。手抛只适合重量轻、失速速度低的机型，应迎风、机翼水平地抛出。

    | 回收方式 | 优点 | 局限 |
    |---|---|---|
    | 滑跑着陆 | 冲击小 | 需要跑道 |
    | 伞降 | 不要跑道 | 随风漂移 |
    | 撞网、绳钩 | 占地小，可上舰 | 引导精度要求高 |
    | 机腹擦地 | 结构简单 | 易伤机腹载荷 |

    伞降应 **先停车、后开伞** ，落地后及时脱伞；气囊用来吸收触地冲击。

    漂移距离＝开伞高度÷下降率×风速。

    易错点：开伞点应选在落点的 **上风方** ，不是正上方。
  en: |
    An aeroplane can be **launched** from a runway, by hand, by catapult, by rocket booster (zero-length launch), from a vehicle or from another aircraft. Hand launch suits only light types with a low stall speed: throw into wind, wings level.

    | Recovery | Strength | Limit |
    |---|---|---|
    | Runway | Gentle | Needs a runway |
    | Parachute | No runway | Drifts with the wind |
    | Net or cable hook | Compact, suits ships | Needs precise guidance |
    | Belly landing | Simple | Risks an underslung payload |

    **Stop the motor before deploying** a parachute, and release the canopy after touchdown. Airbags absorb the impact.

    Drift = opening height ÷ descent rate × wind speed.

    The trap: deploy **upwind** of the target, not overhead.
questions:
  - id: handling-launch-and-recovery-01
    type: single
    topic: 发射与起飞方式
    yearTag: 2026
    stem: 手抛发射小型固定翼无人机，正确的出手方式是（　）。
    options:
      - 迎风，机头高高仰起，向上抛出
      - 顺风，机翼水平，借风力抛出
      - 迎风，机翼水平，略向上抛出
    answer: [2]
    explanation: 迎风出手能得到更大的空速，小仰角便于继续增速。大仰角上抛会迅速耗掉速度而失速；顺风则使出手空速减小。
    en:
      stem: How should a small aeroplane be hand-launched?
      options:
        - Into wind, nose held high, steeply upwards
        - Downwind, wings level, helped by the wind
        - Into wind, wings level, slightly upwards
      explanation: Throwing into wind adds airspeed, and a shallow angle lets it keep accelerating. A steep throw bleeds speed into a stall, and a tailwind reduces airspeed at release.
  - id: handling-launch-and-recovery-02
    type: single
    topic: 发射与起飞方式
    yearTag: 2026
    stem: 固定翼无人机的“零长发射”主要依靠什么达到飞行速度？
    options:
      - 长导轨上的气压滑车
      - 助推火箭的推力
      - 载车在路面上的加速
    answer: [1]
    explanation: 零长发射几乎没有导轨行程，飞机由助推火箭加速，助推器燃尽后脱落。沿导轨用气压滑车加速属于弹射。
    en:
      stem: What mainly brings an aeroplane to flying speed in a zero-length launch?
      options:
        - A pneumatic shuttle on a long rail
        - The thrust of a booster rocket
        - A carrier vehicle on a road
      explanation: 'A zero-length launcher has almost no rail travel: a booster accelerates the aircraft and drops away when spent. A pneumatic shuttle on a rail is a catapult.'
  - id: handling-launch-and-recovery-03
    type: judge
    topic: 发射与起飞方式
    yearTag: 2026
    stem: 固定翼无人机加装载荷后，若弹射能量不变，离架速度会减小，而所需的安全离架速度却增大。
    options:
      - 正确
      - 错误
    answer: [0]
    explanation: 同样的能量推动更大的质量，得到的速度更小；重量增加又使失速速度增大。因此不能沿用轻载设置，应按手册重新确定弹射参数。
    en:
      stem: If payload is added to an aeroplane and the catapult energy is unchanged, its launch speed falls while the speed it needs rises.
      options:
        - 'True'
        - 'False'
      explanation: The same energy gives a greater mass less speed, and more weight raises the stall speed. The light-load setting cannot be reused; take a new one from the manual.
  - id: handling-launch-and-recovery-04
    type: single
    topic: 回收方式
    yearTag: 2026
    stem: 在甲板狭小的船上回收不能垂直起降的小型固定翼无人机，最合适的方式是（　）。
    options:
      - 高空开伞自由飘降
      - 起落架滑跑着陆
      - 绳钩或撞网回收
    answer: [2]
    explanation: 绳钩和拦阻网能在很短的距离内吸收动能，适合狭小场地。无控伞降虽然不要跑道，但落点随风散布，很难落在甲板上。
    en:
      stem: Which method best recovers a small aeroplane with no VTOL ability on a ship with a tiny deck?
      options:
        - A parachute opened high up
        - A wheeled landing roll
        - A cable hook or a net
      explanation: A hook or net absorbs the energy in a very short distance. A parachute needs no runway either, but wind scatters its landing point far beyond a small deck.
  - id: handling-launch-and-recovery-05
    type: single
    topic: 回收方式
    yearTag: 2026
    stem: 回收伞在真高100米完全张开，下降率为5米/秒，风速恒为4米/秒。若无人机随风漂移，张伞点应在预定落点的（　）。
    options:
      - 上风方80米
      - 下风方80米
      - 上风方125米
    answer: [0]
    explanation: 下降时间为100÷5＝20秒，漂移距离为20×4＝80米。伞向下风方飘，所以要在上风方张伞；125米是把风速和下降率用反了。
    en:
      stem: A recovery parachute is fully open at 100 m above ground and descends at 5 m/s, drifting with a steady 4 m/s wind. Where should it open relative to the target?
      options:
        - 80 m upwind
        - 80 m downwind
        - 125 m upwind
      explanation: The descent takes 100 ÷ 5 = 20 s and the drift is 20 × 4 = 80 m. It drifts downwind, so open upwind; 125 m comes from swapping wind speed and descent rate.
  - id: handling-launch-and-recovery-06
    type: single
    topic: 回收方式
    yearTag: 2026
    stem: 后推式固定翼无人机伞降时要先停车再开伞，主要是为了防止（　）。
    options:
      - 开伞舵机供电不足
      - 伞绳或伞衣卷入螺旋桨
      - 电机磁场干扰磁罗盘
    answer: [1]
    explanation: 伞弹出后被气流带向机尾，旋转的桨会缠住或切断伞绳。开伞舵机耗电很小，供电不是先停车的理由。
    en:
      stem: Why does a pusher aeroplane stop its motor before deploying its parachute?
      options:
        - To leave enough power for the hatch servo
        - To keep the lines and canopy out of the propeller
        - To stop the motor disturbing the compass
      explanation: The airflow carries the parachute aft, where a turning propeller would tangle or cut the lines. The hatch servo draws little current, so power is not the reason.
  - id: handling-launch-and-recovery-07
    type: single
    topic: 回收方式
    yearTag: 2026
    stem: 与回收伞配合使用的机腹气囊，主要作用是（　）。
    options:
      - 吸收机体触地时的冲击能量
      - 减小开伞瞬间的过载
      - 产生浮力以减小下降率
    answer: [0]
    explanation: 气囊通过压缩和排气延长缓冲时间，减小触地过载。空中的下降率主要由伞决定，气囊的浮力可以忽略。
    en:
      stem: What is the main job of a belly airbag used with a recovery parachute?
      options:
        - Absorbing the energy of the touchdown impact
        - Softening the opening shock
        - Adding buoyancy to slow the descent
      explanation: The bag compresses and vents to spread the impact over a longer time. The canopy sets the descent rate; the bag's buoyancy in air is negligible.
  - id: handling-launch-and-recovery-08
    type: multi
    topic: 回收方式
    yearTag: 2026
    stem: 与跑道滑跑着陆相比，普通无控伞降回收有哪些特点？
    options:
      - 落地后可能被伞拖行
      - 开伞后仍便于复飞
      - 大风中落点更加准确
      - 不需要平整的长跑道
    answer: [0, 3]
    explanation: 伞降对场地要求低，但落地后伞衣兜风会拖动机体，所以常设脱伞机构。开伞后飞机随风漂移，既不能精确控制落点，也不能复飞。
    en:
      stem: Compared with a runway landing, which are true of an unguided parachute recovery?
      options:
        - The canopy may drag the aircraft after touchdown
        - A go-around remains easy after deployment
        - It gives a more accurate landing point in strong wind
        - It needs no long, smooth runway
      explanation: A parachute asks little of the site, but wind in the canopy can drag the airframe, hence release mechanisms. Once it opens the aircraft drifts, with no precise aim and no go-around.
  - id: handling-launch-and-recovery-09
    type: single
    topic: 回收方式
    yearTag: 2026
    stem: 没有起落架的轻型固定翼无人机采用机腹擦地回收，宜选择（　）。
    options:
      - 平坦、无石块的短草地
      - 能缓冲的茂密高秆作物地
      - 开阔、松软的干沙地
    answer: [0]
    explanation: 平坦的短草地能让机腹平顺滑行减速。高秆作物看似柔软，却会先挂住翼尖使机体急转或翻倒；松沙会让机头扎入，沙粒还会进入电机和空速管。
    en:
      stem: Which surface suits the belly landing of a light aeroplane with no undercarriage?
      options:
        - Level short grass that is free of stones
        - Dense, tall crops that cushion the impact
        - Open, loose, dry sand
      explanation: Level, short grass lets the belly slide smoothly to a stop. Tall crops look soft but catch a wingtip and cartwheel the aircraft, while loose sand digs the nose in and gets into the motor and pitot tube.
