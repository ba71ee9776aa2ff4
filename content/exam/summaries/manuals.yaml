id: manuals
chapter: manuals
body:
  zh: |
    - 以适用于本机的**现行飞行手册**及补充页为准，通用信息手册不能代替。
    - 是否允许飞，查“使用限制”；能飞成什么样，查“性能”。图表可以插值，不能外推。
    - “警告”涉及人身伤亡，“注意”涉及设备损坏。
    - 紧急时**先控制飞机**，再做记忆项目，最后对照检查单；迫降先保人。
    - **运行人**负责维护，外包不转移责任。定检按小时、次数、日历时间，**以先到者为准**。
    - 时寿件的时间随零件累计；重着陆后做特殊检查；通电调试先拆桨。
    - **重心＝总力矩÷总重量**。重量和重心要分别核对，投放和耗油之后也要在包线内。
    - 加油在室外进行，先搭接再开盖，盖好后再拆线；油火不用直流水扑救。
    - 型号合格证管设计，适航证管单机，特许飞行证用于受限制的试飞等。重大设计更改须重新申请适航许可。
    - 登记只证明身份，不证明适航；航空器不得具有双重国籍。
  en: |
    - Use this aircraft's **current flight manual** and supplements. A generic information manual is no substitute.
    - Limitations say what is allowed; Performance says what to expect. Interpolate, but never extrapolate.
    - A WARNING concerns injury or death; a CAUTION concerns damage.
    - In an emergency, **control the aircraft first**, do the memory items, then use the checklist. People come first in a forced landing.
    - The **operator** answers for maintenance even when it is contracted out. Hours, cycles or calendar time apply, **whichever comes first**.
    - A life-limited part keeps its hours. Inspect after a hard landing. Remove propellers for powered bench work.
    - **CG = total moment ÷ total weight**. Check weight and balance separately, including after release and fuel burn.
    - Refuel outdoors. Bond before opening the cap and disconnect after closing it. Never use a water jet on burning fuel.
    - A type certificate covers a design, an airworthiness certificate one aircraft, and a special flight permit limited flights such as tests. A major design change needs a new approval.
    - Registration shows identity, not airworthiness. An aircraft cannot hold two nationalities.
