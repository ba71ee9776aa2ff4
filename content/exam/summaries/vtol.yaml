id: vtol
chapter: aircraft
aircraft: [vtol]
body:
  zh: |
    - 复合翼有两套动力，倾转式转动动力或机翼，尾座式整机转动。
    - 悬停靠旋翼的拉力差和扭矩差，巡航靠舵面；能悬停不代表重心、舵面和空速计正常。
    - 正向转换要迎风、直线、留高度；空速达标才停旋翼，超时就中止。
    - 机翼升力与空速的平方成正比：速度到一半，升力只有四分之一。
    - 反向转换要在失速前让旋翼接替，并留足减速距离。
    - 悬停功率是巡航的数倍；等待和下降尽量用机翼，先留出降落用电。
    - 起降和巡航的抗风限制要分别满足；悬停时机头迎风。
    - 推进失效：滑翔后转旋翼就近降落。升力电机失效：不转悬停，按手册滑降。
    - 视距内考试：规划航线，五边偏差不超过20°，8字由地面站执行。
    - 超视距考试：增加航线修改和模拟动力失效，姿态模式返场，通场不高于5米。
    - 教员考试：中断起飞和降落；偏转一周5～30秒；8字高度±20米，两圆直径差不超过20米。
  en: |
    - Lift-plus-cruise has two propulsion systems, tilting types swivel motors or wing, and a tail-sitter rotates bodily.
    - Rotors control the hover and surfaces the cruise. A good hover does not prove the balance, surfaces or airspeed sensor.
    - Transition straight into wind with height in hand. Rotors stop on airspeed; abort on a timeout.
    - Wing lift goes with airspeed squared: half the speed gives a quarter of the lift.
    - In back transition the rotors take over before the stall. Leave room to slow down.
    - Hovering takes several times cruise power. Hold and descend on the wing, and set landing energy aside first.
    - Meet the landing and cruise wind limits separately, and hover nose into wind.
    - Cruise motor failed: glide, convert and land nearby. Lift motor failed: do not hover; glide-land as the manual says.
    - Visual test: plan the routes, keep final within 20°, and run the 8 from the ground station.
    - BVLOS test: adds a route amendment and a simulated power failure, with an attitude-mode return and a pass at 5 m or lower.
    - Instructor test: aborted take-off and landing; a 360° yaw in 5–30 s; an 8 within ±20 m of height, diameters within 20 m.
