- id: weight-classes
  keyPointId: law-aircraft-classes
  subject:
    zh: 重量分类
    en: Weight classes
  before:
    zh: 按空机重量：微型不超过7千克，轻型至116千克，小型至5700千克，以上为大型
    en: 'By empty weight: micro up to 7 kg, light to 116 kg, small to 5,700 kg, large above'
  now:
    zh: 微型空机小于0.25千克；轻型空机不超过4千克且最大起飞重量不超过7千克；小型不超过15千克且25千克；中型最大起飞重量不超过150千克；以上为大型
    en: Micro under 0.25 kg empty; light up to 4 kg empty and 7 kg at take-off; small up to 15 kg and 25 kg; medium up to 150 kg at take-off; large above
  source:
    zh: 《无人驾驶航空器飞行管理暂行条例》第62条
    en: Interim Regulation on Unmanned Aircraft Flight, art. 62
- id: roman-numeral-classes
  keyPointId: law-aircraft-classes
  subject:
    zh: 分类名称
    en: Class names
  before:
    zh: Ⅰ至Ⅶ类、Ⅺ类、Ⅻ类
    en: Classes I to VII, XI and XII
  now:
    zh: 微型、轻型、小型、中型、大型；旧Ⅲ类接近小型，旧Ⅳ类接近中型
    en: Micro, light, small, medium and large; old class III is close to small and IV to medium
  source:
    zh: 《无人驾驶航空器飞行管理暂行条例》第62条
    en: Interim Regulation on Unmanned Aircraft Flight, art. 62
- id: licence-levels
  keyPointId: law-licence
  subject:
    zh: 等级名称
    en: Licence levels
  before:
    zh: 驾驶员、机长
    en: Pilot and pilot in command
  now:
    zh: 统称操控员，可加注超视距等级和教员等级；机长是运行中的岗位
    en: One pilot licence with BVLOS and instructor ratings; pilot in command is a crew role
  source:
    zh: CCAR-92 第92.53、92.95条
    en: CCAR-92, §92.53, 92.95
- id: licence-issuer
  keyPointId: law-licence
  subject:
    zh: 发证机构
    en: Who issues the qualification
  before:
    zh: 中国AOPA颁发合格证
    en: AOPA China issues a certificate
  now:
    zh: 法定资质是民航局颁发的操控员执照
    en: The legal qualification is a pilot licence from CAAC
  source:
    zh: 《无人驾驶航空器飞行管理暂行条例》第16条
    en: Interim Regulation on Unmanned Aircraft Flight, art. 16
- id: licence-validity
  keyPointId: law-licence
  subject:
    zh: 执照有效期
    en: Licence validity
  before:
    zh: 2年
    en: 2 years
  now:
    zh: 6年，每24个日历月定期检查
    en: 6 years, with a check every 24 calendar months
  source:
    zh: CCAR-92 第92.61、92.81条
    en: CCAR-92, §92.61, 92.81
- id: criminal-record
  keyPointId: law-licence
  subject:
    zh: 无犯罪记录年限
    en: Clean criminal record
  before:
    zh: 3年
    en: 3 years
  now:
    zh: 近5年内未因条例列明的故意犯罪受刑事处罚
    en: No punishment for the listed deliberate crimes in the past 5 years
  source:
    zh: 《无人驾驶航空器飞行管理暂行条例》第16条
    en: Interim Regulation on Unmanned Aircraft Flight, art. 16
- id: registration-threshold
  keyPointId: law-registration
  subject:
    zh: 实名登记范围
    en: Which drones are registered
  before:
    zh: 250克以上
    en: Those of 250 g or more
  now:
    zh: 所有民用无人机，包括微型
    en: Every civil drone, including micro
  source:
    zh: 《无人驾驶航空器飞行管理暂行条例》第10条
    en: Interim Regulation on Unmanned Aircraft Flight, art. 10
- id: application-deadline
  keyPointId: law-flight-application
  subject:
    zh: 飞行申请时限
    en: Application deadline
  before:
    zh: 飞行前1日15时前
    en: By 15:00 the day before
  now:
    zh: 无人机为飞行前1日12时前
    en: By 12:00 the day before, for drones
  source:
    zh: 《无人驾驶航空器飞行管理暂行条例》第26条
    en: Interim Regulation on Unmanned Aircraft Flight, art. 26
- id: urgent-application-deadline
  keyPointId: law-flight-application
  subject:
    zh: 紧急任务申请时限
    en: Deadline for an urgent mission
  before:
    zh: 起飞1小时前
    en: 1 hour before take-off
  now:
    zh: 无人机为计划起飞30分钟前
    en: 30 minutes before planned take-off, for drones
  source:
    zh: 《无人驾驶航空器飞行管理暂行条例》第29条
    en: Interim Regulation on Unmanned Aircraft Flight, art. 29
- id: airspace-classes
  keyPointId: law-airspace
  subject:
    zh: 空域划分
    en: Airspace classes
  before:
    zh: A至D四类，或管制、监视、报告空域
    en: Four classes, A to D; or controlled, monitored and reporting airspace
  now:
    zh: 国家空域分A、B、C、D、E、G、W七类；对无人机分为管制空域和适飞空域
    en: Seven national classes, A to E, G and W; for drones, controlled or flyable airspace
  source:
    zh: 《国家空域基础分类方法》第二部分；《无人驾驶航空器飞行管理暂行条例》第19条
    en: National Airspace Classification Method, part 2; Interim Regulation on Unmanned Aircraft Flight, art. 19
- id: geofence-scope
  keyPointId: law-identification
  subject:
    zh: 电子围栏适用范围
    en: Which drones need a geofence
  before:
    zh: 按罗马数字分类确定
    en: Set by Roman-numeral class
  now:
    zh: 小型、中型、大型，以及在重点地区和机场净空区以下运行的轻型
    en: Small, medium and large, and light in key areas and under airport clearance zones
  source:
    zh: CCAR-92 第92.613条
    en: CCAR-92, §92.613
- id: flight-data-retention
  keyPointId: law-identification
  subject:
    zh: 飞行数据保存期
    en: Keeping flight data
  before:
    zh: 3个月
    en: 3 months
  now:
    zh: 航行服务提供方保存飞行动态数据12个月、申请数据15个月
    en: Service providers keep flight data for 12 months and application data for 15
  source:
    zh: CCAR-92 第92.547条
    en: CCAR-92, §92.547
- id: aviation-law-date
  keyPointId: law-revised-statutes
  subject:
    zh: 《民用航空法》施行日期
    en: When the Civil Aviation Law took effect
  before:
    zh: 1996年3月1日
    en: 1 March 1996
  now:
    zh: 现行修订文本自2026年7月1日起施行；1996年是原法的施行时间
    en: The revised text has applied since 1 July 2026; 1996 is the date of the original
  source:
    zh: 《民用航空法》（2025年修订）第262条
    en: Civil Aviation Law (2025 revision), art. 262
