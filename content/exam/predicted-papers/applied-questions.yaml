id: applied-questions
title:
  zh: 预测卷三：识图与情景
  en: 'Paper 3: figures and scenarios'
reason:
  zh: 在高权重考点中优先选入识图题和情景题，检验你能否把知识用到实际飞行中，而不只是记住答案。
  en: Favours figure and scenario questions on heavily weighted topics, to show whether you can apply what you know rather than recall an answer.
order: 2
sections:
  - aircraft:
      - multirotor
      - vtol
      - fixed-wing
      - helicopter
    levels:
      - vlos
      - bvlos
      - instructor
    questionIds:
      - law-registration-06
      - law-flight-application-12
      - law-conduct-and-give-way-03
      - law-revised-statutes-08
      - law-registration-07
      - law-penalties-03
      - law-training-and-exams-06
      - law-airspace-08
      - systems-navigation-06
      - systems-flight-control-03
      - systems-fuel-04
      - systems-flight-control-06
      - systems-electrics-01
      - principles-polar-and-glide-08
      - principles-airflow-05
      - principles-drag-10
      - principles-polar-and-glide-01
      - principles-lift-01
      - principles-longitudinal-stability-02
      - principles-turns-12
      - principles-axes-and-attitude-05
      - principles-polar-and-glide-02
      - principles-wing-geometry-05
      - principles-balance-05
      - weather-icing-06
      - weather-humidity-07
      - weather-shear-turbulence-06
      - weather-wind-06
      - weather-air-masses-fronts-10
      - weather-shear-turbulence-12
      - planning-maps-08
      - handling-circuit-05
      - handling-flare-09
      - handling-wind-06
      - handling-link-and-control-failures-03
      - handling-link-and-control-failures-06
      - handling-link-and-control-failures-14
      - handling-power-failure-02
      - manuals-flight-manual-05
      - manuals-flight-manual-11
  - aircraft:
      - multirotor
      - vtol
      - fixed-wing
      - helicopter
    levels:
      - vlos
      - bvlos
    questionIds:
      - law-flight-application-08
      - law-operators-11
      - law-airworthiness-04
      - law-penalties-07
      - law-identification-10
      - law-airspace-03
      - law-flight-application-06
      - law-identification-12
      - systems-electrics-09
      - systems-overview-02
      - systems-ground-station-09
      - principles-lift-10
      - principles-balance-11
      - principles-high-lift-03
      - principles-stall-02
      - principles-axes-and-attitude-06
      - principles-air-properties-04
      - principles-control-surfaces-07
      - principles-stall-09
      - principles-longitudinal-stability-05
      - principles-lateral-stability-03
      - principles-control-surfaces-11
      - weather-temperature-pressure-02
      - weather-visibility-fog-09
      - weather-charts-imagery-06
      - weather-temperature-pressure-10
      - weather-air-masses-fronts-11
      - weather-charts-imagery-07
      - planning-human-factors-03
      - planning-constraints-allocation-11
      - planning-process-04
      - handling-wind-07
      - handling-ground-roll-05
      - handling-approach-and-throttle-08
      - handling-power-failure-06
      - handling-flare-04
      - handling-wind-03
      - manuals-flight-manual-08
      - manuals-certificates-08
  - aircraft:
      - multirotor
      - vtol
      - fixed-wing
      - helicopter
    levels:
      - vlos
    questionIds:
      - systems-links-06
      - systems-ground-station-03
      - planning-tracks-04
      - planning-process-06
      - handling-launch-and-recovery-06
      - handling-control-modes-03
  - aircraft:
      - multirotor
    levels:
      - vlos
      - bvlos
      - instructor
    questionIds:
      - multirotor-motion-08
      - multirotor-batteries-04
      - multirotor-control-setup-01
      - multirotor-batteries-07
      - multirotor-escs-06
      - multirotor-imaging-05
      - multirotor-propellers-05
  - aircraft:
      - multirotor
    levels:
      - vlos
      - bvlos
    questionIds:
      - multirotor-motion-14
      - multirotor-batteries-12
      - multirotor-motors-10
      - multirotor-escs-07
      - multirotor-motion-06
      - multirotor-imaging-06
      - multirotor-propellers-06
      - multirotor-motion-11
  - aircraft:
      - multirotor
      - vtol
      - fixed-wing
      - helicopter
    levels:
      - bvlos
    questionIds:
      - bvlos-links-05
      - bvlos-links-11
      - bvlos-instrument-return-04
  - aircraft:
      - multirotor
      - vtol
      - fixed-wing
      - helicopter
    levels:
      - bvlos
      - instructor
    questionIds:
      - bvlos-route-geometry-04
      - bvlos-metar-taf-10
      - bvlos-ground-station-test-06
  - aircraft:
      - multirotor
      - vtol
      - fixed-wing
      - helicopter
    levels:
      - instructor
    questionIds:
      - teaching-skills-and-memory-01
      - teaching-human-behaviour-01
      - teaching-human-behaviour-09
      - teaching-planning-and-communication-05
      - teaching-methods-05
      - teaching-methods-10
      - teaching-assessment-09
      - teaching-skills-and-memory-02
      - teaching-skills-and-memory-10
      - teaching-learning-process-01
      - teaching-learning-process-06
      - teaching-learning-process-08
      - teaching-skills-and-memory-03
      - teaching-skills-and-memory-06
      - teaching-human-behaviour-05
      - teaching-planning-and-communication-01
      - teaching-planning-and-communication-06
      - teaching-planning-and-communication-10
      - teaching-methods-01
      - teaching-methods-06
      - teaching-assessment-01
      - teaching-assessment-05
      - teaching-assessment-07
      - teaching-skills-and-memory-11
      - teaching-learning-process-02
      - teaching-learning-process-07
      - teaching-learning-process-09
      - teaching-skills-and-memory-04
      - teaching-skills-and-memory-07
      - teaching-human-behaviour-02
      - teaching-human-behaviour-06
      - teaching-human-behaviour-10
      - teaching-planning-and-communication-02
      - teaching-planning-and-communication-03
      - teaching-planning-and-communication-07
      - teaching-planning-and-communication-11
      - teaching-methods-02
      - teaching-methods-03
      - teaching-methods-07
      - teaching-methods-09
      - teaching-assessment-02
      - teaching-assessment-06
      - teaching-assessment-08
      - teaching-assessment-10
      - teaching-learning-process-03
      - teaching-learning-process-10
      - teaching-learning-process-11
      - teaching-skills-and-memory-05
      - teaching-skills-and-memory-08
      - teaching-human-behaviour-03
  - aircraft:
      - vtol
    levels:
      - vlos
      - bvlos
      - instructor
    questionIds:
      - vtol-transition-07
      - vtol-energy-and-wind-07
      - vtol-layouts-07
      - vtol-energy-and-wind-13
      - vtol-failures-05
      - vtol-flight-test-05
      - vtol-layouts-08
  - aircraft:
      - vtol
    levels:
      - vlos
      - bvlos
    questionIds:
      - vtol-transition-06
      - vtol-energy-and-wind-06
      - vtol-failures-06
      - vtol-flight-test-06
      - vtol-layouts-09
      - vtol-transition-08
      - vtol-energy-and-wind-08
      - vtol-failures-07
  - aircraft:
      - fixed-wing
    levels:
      - vlos
      - bvlos
      - instructor
    questionIds:
      - fixed-wing-layouts-11
      - fixed-wing-flight-test-04
      - fixed-wing-layouts-05
      - fixed-wing-structure-and-servos-04
      - fixed-wing-structure-and-servos-10
      - fixed-wing-power-setup-04
      - fixed-wing-power-setup-11
  - aircraft:
      - fixed-wing
    levels:
      - vlos
      - bvlos
    questionIds:
      - fixed-wing-trim-and-modes-03
      - fixed-wing-trim-and-modes-08
      - fixed-wing-layouts-06
      - fixed-wing-layouts-12
      - fixed-wing-structure-and-servos-11
      - fixed-wing-power-setup-06
      - fixed-wing-power-setup-13
      - fixed-wing-trim-and-modes-04
  - aircraft:
      - helicopter
    levels:
      - vlos
      - bvlos
      - instructor
    questionIds:
      - helicopter-performance-07
      - helicopter-flight-test-06
      - helicopter-performance-10
      - helicopter-layouts-and-torque-12
      - helicopter-rotor-controls-04
      - helicopter-rotor-controls-09
      - helicopter-emergencies-03
  - aircraft:
      - helicopter
    levels:
      - vlos
      - bvlos
    questionIds:
      - helicopter-emergencies-08
      - helicopter-emergencies-11
      - helicopter-rotor-controls-05
      - helicopter-rotor-controls-10
      - helicopter-emergencies-04
      - helicopter-emergencies-12
      - helicopter-flight-test-02
      - helicopter-rotor-controls-06
