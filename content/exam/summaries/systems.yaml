id: systems
chapter: systems
body:
  zh: |
    - **无人机系统**包括航空器、控制站、指挥与控制链路和任务载荷。
    - 活动半径以15、50、200、800千米分为超近程、近程、短程、中程、远程；任务高度以100、1000、7000米分为超低空、低空、中空、高空。这些是教材分类。
    - 陀螺仪测角速度，磁罗盘测航向，气压计测气压高度。**姿态模式**只保持姿态，不保持位置。
    - 卫星三维定位至少要 **4颗** 星；精度因子越小越好；RTK固定解才有厘米级精度。惯导误差随时间积累。
    - **上行**传指令，**下行**传遥测和图像。链路要通视，天线极化要一致，先接天线再通电。
    - 航线上传后要回读；相对高度从起飞点算起；数据同时冻结，先怀疑遥测中断。
    - 夜间搜救用热成像，林下地形用激光雷达，穿云成像用合成孔径雷达。
    - 电动动力：电池 → 电调 → 电机 → 螺旋桨。线损与电流的平方成正比。
    - 四冲程：进气、压缩、做功、排气，曲轴转 **2圈** 做功一次。涡桨的推进力主要来自螺旋桨。
    - 高度增加，混合气**变浓**；潮湿天气零上也会汽化器结冰；爆震时减小功率。
  en: |
    - A **drone system** is the aircraft, control station, command and control link and payload.
    - Textbook radius bands divide at 15, 50, 200 and 800 km: very close, close, short, medium, long. Height bands divide at 100, 1,000 and 7,000 m: very low, low, medium, high.
    - Gyros measure angular rate, the compass heading and the barometer pressure altitude. **Attitude mode** holds attitude, not position.
    - A 3D fix needs **four** satellites. Lower DOP is better, and only an RTK fixed solution gives centimetres. Inertial error grows with time.
    - Commands go on the **uplink**, telemetry and video on the **downlink**. Keep line of sight, match polarisation and fit antennas before power.
    - Read back an uploaded route. Relative height starts at take-off. If all data freeze, suspect lost telemetry.
    - Use thermal imaging for night search, lidar for ground under trees and synthetic aperture radar through cloud.
    - Electric power runs battery → ESC → motor → propeller. Cable loss follows current squared.
    - Intake, compression, power and exhaust take **two** crankshaft turns. A turboprop's thrust comes mainly from its propeller.
    - The mixture gets **richer** with height. Carburettor ice can form above freezing in humid air. Reduce power for detonation.
