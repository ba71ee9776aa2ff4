id: fixed-wing
chapter: aircraft
aircraft: [fixed-wing]
body:
  zh: |
    - **布局**：鸭翼应先于主翼失速；飞翼的重心范围窄；T尾要防深失速。
    - **混控**：V尾兼管俯仰和偏航，升降副翼兼管俯仰和滚转。飞控已混控，遥控器就不再混控。
    - **结构**：翼梁抗弯，翼肋保形，闭室抗扭。出现颤振，收油门并柔和减速。
    - **连杆**：摇臂用外孔、舵角用内孔，舵量最大。舵机先回中，再装摇臂、调连杆。
    - **螺旋桨**：凸面朝飞行方向；小螺距利于起飞，大螺距适合高速；折叠桨要开电调刹车。
    - **发动机**：从最高转速略向富油回调。加油门过度抬头，就增加下拉角。
    - **首飞**：重心在允许范围内略靠前；摇杆方向和飞控修正方向分别检查；空速计遮风校零。
    - **模式**：姿态模式会改平，但不定高；等待靠盘旋；空速优先于高度。
    - **考试模式与三边高度**：视距内为导航辅助、≤50米；超视距为姿态、≤30米；教员为手动、±10米。
    - **考试进近与着陆**：视距内和超视距五边夹角≤20°，通场≤5米，接地区20×10米；教员为≤10°、触地复飞、10×10米。
  en: |
    - **Layouts**: a canard should stall before the wing, a flying wing has a narrow CG range, and a T-tail can deep-stall.
    - **Mixing**: a V-tail combines pitch and yaw, elevons pitch and roll. If the controller mixes, the transmitter must not.
    - **Structure**: spars carry bending, ribs hold shape and a closed box resists twist. For flutter, close the throttle and slow smoothly.
    - **Linkages**: outer servo hole and inner horn hole give the most throw. Centre the servo, then fit the arm and adjust the rod.
    - **Propeller**: curved face forwards; fine pitch for take-off, coarse for speed. A folding propeller needs the ESC brake.
    - **Engine**: set it slightly rich of peak rpm. Add downthrust if power pitches the nose up too much.
    - **First flight**: CG towards the front of its range; check stick and stabiliser directions separately; zero the airspeed sensor out of the wind.
    - **Modes**: attitude mode levels but does not hold height; holding means circling; airspeed comes before height.
    - **Test mode and downwind height**: visual, position-assisted and ≤ 50 m; BVLOS, attitude and ≤ 30 m; instructor, manual and ±10 m.
    - **Test approach and landing**: visual and BVLOS need final within 20°, a pass at ≤ 5 m and a 20 × 10 m zone; instructors 10°, a touch-and-go and 10 × 10 m.
