id: ground-station
order: 100
levels: [bvlos]
figureId: guide-route-shapes
title:
  zh: 地面站：规划与改航
  en: 'Ground station: plan and amend'
summary:
  zh: 6分钟画完、查完、传完一条航线。四个阶段，通过一个才进入下一个。
  en: Draw, check and upload a route in 6 minutes. Each of the four stages must be passed before the next.
source:
  zh: 《民用无人驾驶航空器操控员执照考试管理办法》附件5
  en: Licence Exam Measures, annex 5
tolerances:
  - label:
      zh: 航线规划
      en: Plan the route
    value:
      zh: 6分钟
      en: 6 min
  - label:
      zh: 修改高度或速度
      en: Change height or speed
    value:
      zh: 30秒
      en: 30 s
  - label:
      zh: 增、删、移航点
      en: Add, remove or move a waypoint
    value:
      zh: 60秒
      en: 60 s
  - label:
      zh: 发出应急返航指令
      en: Command an emergency return
    value:
      zh: 15秒
      en: 15 s
steps:
  - title:
      zh: 预先准备
      en: Prepare in advance
    body:
      zh: 写好航线方案、正常与应急程序和检查单。闭合多边形、不少于4段的开放航线、扫描航线和圆形都要会画，并包含高度、速度变化和应急返航点。
      en: Write out the route plan, normal and emergency procedures and a checklist. Be able to draw a closed polygon, an open route of 4 or more legs, a scan and a circle, with height and speed changes and an emergency return point.
  - title:
      zh: 先画草图
      en: Sketch before you click
    body:
      zh: 标出正北和第一点，写下每条边的方位和长度。正多边形每个顶点转360°除以边数：顺时针加，逆时针减。
      en: "Mark north and the first point, then write each leg's bearing and length. A regular polygon turns 360° divided by its sides at each corner: add going clockwise, subtract going anticlockwise."
  - title:
      zh: 讲解、输入、上传
      en: Brief, enter, upload
    body:
      zh: 讲清任务、空域、天气和机组分工，检查系统。规划时1分钟读题，3分钟输入，留2分钟核对高度、速度、转弯方式和循环设置，并确认上传成功。
      en: Brief the mission, airspace, weather and crew, and check the system. Spend 1 minute reading, 3 entering and 2 checking heights, speeds, turn types and repeats. Confirm that the upload succeeded.
  - title:
      zh: 飞行中改航
      en: Amend in flight
    body:
      zh: 自动起飞后持续看高度、速度和电压。听到指令先复述，再选航点、改数值、上传，看到飞机响应后报告。
      en: After the automatic take-off, keep scanning height, speed and voltage. Read each instruction back, select the waypoint, change it and upload. Report when the aircraft responds.
  - title:
      zh: 应急返航和讲评
      en: Emergency return and debrief
    body:
      zh: 返航按钮在哪里、要不要二次确认，考前就要清楚。随后是盲飞返航。落地后用几句话讲评：做了什么，哪里有偏差，怎么改。
      en: Know beforehand where the return command is and whether it asks for confirmation. The blind return follows. After landing, say briefly what you did, what was off and how you would fix it.
failures:
  - fault:
      zh: 把内角当成转弯角
      en: Turning through the interior angle
    correction:
      zh: 等边三角形每个顶点转120°，不是60°。画完先看形状像不像。
      en: An equilateral triangle turns 120° at each corner, not 60°. Look at whether the shape is right before going on.
  - fault:
      zh: 改了却没上传
      en: Editing without uploading
    correction:
      zh: 屏幕上的航线不等于飞机里的航线。把“改、传、看”当成一个动作。
      en: The route on screen is not the route in the aircraft. Treat edit, upload and verify as one action.
  - fault:
      zh: 方位或高度的基准用错
      en: Using the wrong reference
    correction:
      zh: 读题时圈出：相对正北还是相对机头，相对起飞点还是海拔。
      en: As you read the task, mark whether bearings are from north or the nose, and heights from take-off or sea level.
checklist:
  - id: paperwork
    text:
      zh: 程序和检查单已写好
      en: My procedures and checklist are written
  - id: four-shapes
    text:
      zh: 四类航线都能在5分钟内上传
      en: I can upload each of the four shapes in 5 minutes
  - id: amendments
    text:
      zh: 三种改航都在时限内完成
      en: I make all three amendments in time
  - id: return-command
    text:
      zh: 不用找就能发出返航指令
      en: I can command a return without searching for it
  - id: debrief
    text:
      zh: 能在30秒内完成讲评
      en: I can debrief in 30 seconds
