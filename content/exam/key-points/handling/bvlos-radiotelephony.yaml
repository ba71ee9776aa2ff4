id: bvlos-radiotelephony
chapter: handling
order: 510
levels: [bvlos, instructor]
title:
  zh: 无线电通话
  en: Radiotelephony
summary:
  zh: 先听后说，先呼对方再报自己；关键指令要复诵，做不到就明确说。
  en: Listen first, name the station before yourself, read back key instructions and say so if you cannot comply.
body:
  zh: |
    发话前先守听。首次联系按 **对方呼号、己方呼号、内容** 的顺序。

    数字读法：**0洞、1幺、2两、7拐**；航向按三位数逐位读。

    | 用语 | 含义 |
    |---|---|
    | ROGER 收到 | 已收到全部内容 |
    | WILCO 照办 | 明白并将执行 |
    | UNABLE 无法执行 | 做不到，通常说明原因 |
    | SAY AGAIN 请重复 | 再说一遍 |
    | STANDBY 稍等 | 等我呼叫，不是批准 |

    高度、航向、速度等指令要 **复诵并报呼号**。遇险用MAYDAY，紧急但不需立即援助用PAN PAN。叫不通时先查频率、音量和设备，再用电话等备用方式。

    **易错**：“收到”不能代替复诵；话音通信失效也不等于控制链路失效。
  en: |
    Listen before transmitting. A first call gives **the station called, your call sign, then the message**.

    In Chinese, **0 is dong, 1 yao, 2 liang and 7 guai**. Headings are spoken as three separate digits.

    | Word | Meaning |
    |---|---|
    | ROGER | I have received it all |
    | WILCO | I understand and will comply |
    | UNABLE | I cannot comply, usually with a reason |
    | SAY AGAIN | Repeat it |
    | STANDBY | Wait for my call; not an approval |

    **Read back** height, heading and speed instructions with your call sign. MAYDAY is for distress; PAN PAN is for urgency that needs no immediate help. If nobody answers, check frequency, volume and equipment, then use a backup such as the telephone.

    **Trap**: “roger” is not a read-back, and losing voice contact is not losing the control link.
numbers:
  - label:
      zh: 航空应急频率
      en: Aeronautical emergency frequency
    value:
      zh: 121.5 MHz
      en: 121.5 MHz
  - label:
      zh: 通信失效、紧急情况的应答机编码
      en: Squawks for radio failure and emergency
    value:
      zh: 7600、7700
      en: 7600 and 7700
questions:
  - id: bvlos-radiotelephony-01
    type: single
    topic: 无线电通话
    yearTag: 2026
    stem: 首次呼叫管制单位时，正确的发话顺序是（　）。
    options:
      - 对方呼号、己方呼号、通话内容
      - 通话内容、己方呼号、对方呼号
      - 己方呼号、对方呼号、通话内容
    answer: [0]
    explanation: 先叫对方以引起注意，再说明自己是谁、有什么事。先报自己的呼号，容易被误听成别人在呼叫你。
    en:
      stem: What is the right order for a first call to air traffic control?
      options:
        - Their call sign, your call sign, message
        - Message, your call sign, their call sign
        - Your call sign, their call sign, message
      explanation: Naming the station first gets its attention, and then you say who you are and what you want. Leading with your own call sign can sound like someone calling you.
  - id: bvlos-radiotelephony-02
    type: single
    topic: 无线电通话
    yearTag: 2026
    stem: 在汉语陆空通话中，“航向170”应读作（　）。
    options:
      - 航向幺七零
      - 航向幺拐洞
      - 航向一百七十
    answer: [1]
    explanation: 航向逐位读出，1读“幺”、7读“拐”、0读“洞”。日常读法中的“一”和“七”在无线电里容易混淆。
    en:
      stem: How is “heading 170” spoken in Chinese radiotelephony?
      options:
        - Hangxiang yao qi ling
        - Hangxiang yao guai dong
        - Hangxiang yibai qishi
      explanation: A heading is spoken digit by digit, with yao for 1, guai for 7 and dong for 0. The everyday yi and qi are easily confused on the radio.
  - id: bvlos-radiotelephony-03
    type: single
    topic: 无线电通话
    yearTag: 2026
    stem: 管制员指令“无人机05，右转航向090”。正确的回答是（　）。
    options:
      - 明白，马上转弯，无人机05
      - 收到，无人机05
      - 右转航向090，无人机05
    answer: [2]
    explanation: 航向指令必须复诵方向和数值并报出呼号，管制员才能发现听错。“收到”或“明白”都不能证明听到的数值正确。
    en:
      stem: The controller says “Drone 05, turn right heading 090”. What is the correct reply?
      options:
        - Understood, turning now, Drone 05
        - Roger, Drone 05
        - Right heading 090, Drone 05
      explanation: A heading instruction is read back with direction, value and call sign so that the controller can catch a mishearing. “Roger” or “understood” does not show what was heard.
  - id: bvlos-radiotelephony-04
    type: single
    topic: 无线电通话
    yearTag: 2026
    stem: 表示“已明白你的电文并将照此执行”的标准用语是（　）。
    options:
      - AFFIRM
      - WILCO
      - ROGER
    answer: [1]
    explanation: WILCO包含“明白”和“照办”两层意思。ROGER只表示已收到，AFFIRM只表示“是的”。
    en:
      stem: Which standard word means “I understand your message and will comply”?
      options:
        - AFFIRM
        - WILCO
        - ROGER
      explanation: WILCO carries both understanding and compliance. ROGER means only “received”, and AFFIRM means “yes”.
  - id: bvlos-radiotelephony-05
    type: single
    topic: 无线电通话
    yearTag: 2026
    stem: 管制员要求原地等待20分钟，但电量只允许再等5分钟。操控员应当（　）。
    options:
      - 先回答收到，低电量告警后再报告
      - 先回答照办，5分钟后自行返航
      - 立即报告无法执行，说明续航并提出请求
    answer: [2]
    explanation: 做不到的指令应立即说明，管制员才有时间另作安排。先答应再自行改变，会使管制员按错误的预期调配其他航空器。
    en:
      stem: The controller asks for a 20-minute hold, but the battery allows only five. What should the pilot do?
      options:
        - Say “roger” and report at the low-battery alarm
        - Say “wilco” and return unannounced in five minutes
        - Say “unable” at once, give the endurance and make a request
      explanation: Saying so at once gives the controller time to arrange something else. Agreeing and then doing otherwise leaves other traffic being handled on a false assumption.
  - id: bvlos-radiotelephony-06
    type: single
    topic: 无线电通话
    yearTag: 2026
    stem: 航空器面临严重而紧迫的危险、需要立即援助时，呼叫应以（　）开始。
    options:
      - 三遍MAYDAY
      - 三遍STANDBY
      - 三遍PAN PAN
    answer: [0]
    explanation: MAYDAY是遇险信号，具有最高的通信优先权。PAN PAN用于涉及安全、但不需要立即援助的紧急情况。
    en:
      stem: How does a call begin when an aircraft is in grave and imminent danger and needs immediate help?
      options:
        - MAYDAY three times
        - STANDBY three times
        - PAN PAN three times
      explanation: MAYDAY is the distress signal and has top priority. PAN PAN is for urgent safety matters that need no immediate help.
  - id: bvlos-radiotelephony-07
    type: multi
    topic: 无线电通话
    yearTag: 2026
    stem: 控制链路正常，但用话音电台多次呼叫管制单位都没有回答。哪些做法正确？
    options:
      - 改用备用频率或电话联系
      - 视为对方默许，自行更改高度和航线
      - 检查频率、音量和发话键
      - 仍联系不上时执行约定的通信失效程序
    answer: [0, 2, 3]
    explanation: 应先排除自身设备问题，再用备用手段，并按约定程序保持行动可预测。没有回答不等于许可。
    en:
      stem: The control link is sound, but repeated voice calls to air traffic control go unanswered. Which actions are right?
      options:
        - Try the backup frequency or the telephone
        - Take silence as consent to change height and route
        - Check the frequency, volume and transmit key
        - Follow the agreed radio failure procedure if that fails
      explanation: Rule out your own equipment, try the backups and stay predictable by following the agreed procedure. Silence is not a clearance.
  - id: bvlos-radiotelephony-08
    type: judge
    topic: 无线电通话
    yearTag: 2026
    stem: 请求进入某空域后，管制员回答“STANDBY（稍等）”，表示请求已获批准，可以减速进入。
    options:
      - 正确
      - 错误
    answer: [1]
    explanation: STANDBY只表示“等候，我会呼叫你”，既不是批准也不是拒绝。得到明确许可之前应留在该空域之外。
    en:
      stem: After a request to enter airspace, “standby” means that the request is approved and the aircraft may enter slowly.
      options:
        - 'True'
        - 'False'
      explanation: “Standby” means “wait and I will call you”, and is neither approval nor refusal. Stay outside until clearly cleared.
  - id: bvlos-radiotelephony-09
    type: single
    topic: 无线电通话
    yearTag: 2026
    stem: 对装有二次雷达应答机的航空器，表示无线电通信失效的编码是（　）。
    options:
      - '7500'
      - '7600'
      - '7700'
    answer: [1]
    explanation: 7600表示无线电通信失效。7700表示一般的紧急情况，7500表示受到非法干扰。
    en:
      stem: Which transponder code signals radio communication failure?
      options:
        - '7500'
        - '7600'
        - '7700'
      explanation: Code 7600 is radio failure. Code 7700 is a general emergency and 7500 is unlawful interference.
