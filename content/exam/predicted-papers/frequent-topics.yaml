id: frequent-topics
title:
  zh: 预测卷二：高频考点
  en: 'Paper 2: frequent topics'
reason:
  zh: 从每章权重最高的考点中选题，并像正式考试一样以单选题为主，适合检验基础是否扎实。
  en: Drawn from the most heavily weighted topics of each chapter, and mostly single choice, as in the real exam. Use it to check your fundamentals.
order: 1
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
      - law-aircraft-classes-06
      - law-licence-01
      - law-licence-04
      - law-registration-01
      - law-identification-04
      - law-airspace-01
      - law-flight-application-02
      - law-exemptions-and-integration-01
      - systems-navigation-03
      - systems-links-04
      - systems-ground-station-02
      - principles-axes-and-attitude-03
      - principles-wing-geometry-03
      - principles-balance-03
      - principles-lift-08
      - principles-balance-10
      - principles-high-lift-02
      - principles-stall-03
      - principles-axes-and-attitude-04
      - principles-air-properties-02
      - principles-polar-and-glide-07
      - principles-control-surfaces-06
      - weather-atmosphere-09
      - weather-icing-03
      - weather-humidity-02
      - weather-thunderstorms-02
      - weather-shear-turbulence-02
      - weather-wind-02
      - planning-process-03
      - handling-ground-roll-03
      - handling-approach-and-throttle-06
      - handling-circuit-03
      - handling-flare-02
      - handling-wind-02
      - manuals-maintenance-03
      - manuals-flight-manual-02
  - aircraft:
      - multirotor
      - vtol
      - fixed-wing
      - helicopter
    levels:
      - vlos
      - bvlos
    questionIds:
      - law-exemptions-and-integration-09
      - law-conduct-and-give-way-02
      - law-pilot-duties-01
      - law-pilot-duties-04
      - law-air-traffic-services-02
      - law-operators-01
      - law-operators-06
      - law-revised-statutes-03
      - systems-engines-02
      - systems-flight-control-02
      - systems-payloads-02
      - systems-flight-control-09
      - principles-stall-08
      - principles-longitudinal-stability-04
      - principles-lateral-stability-02
      - principles-control-surfaces-10
      - principles-turns-02
      - principles-axes-and-attitude-10
      - principles-wing-geometry-04
      - principles-balance-04
      - principles-airflow-02
      - principles-lateral-stability-06
      - principles-lift-09
      - weather-air-masses-fronts-02
      - weather-visibility-fog-03
      - weather-air-masses-fronts-08
      - weather-charts-imagery-02
      - weather-icing-04
      - weather-humidity-03
      - planning-tracks-02
      - planning-process-05
      - handling-launch-and-recovery-05
      - handling-control-modes-02
      - handling-basic-manoeuvres-02
      - handling-basic-manoeuvres-06
      - handling-ground-roll-10
      - handling-ground-roll-04
      - handling-ground-roll-14
      - manuals-loading-02
      - manuals-maintenance-04
  - aircraft:
      - multirotor
      - vtol
      - fixed-wing
      - helicopter
    levels:
      - vlos
    questionIds:
      - systems-fuel-02
      - systems-navigation-04
      - systems-links-05
      - planning-constraints-allocation-02
      - planning-constraints-allocation-07
      - planning-maps-03
      - handling-approach-and-throttle-07
      - handling-circuit-04
      - handling-flare-08
  - aircraft:
      - multirotor
    levels:
      - vlos
      - bvlos
      - instructor
    questionIds:
      - multirotor-escs-03
      - multirotor-motion-04
      - multirotor-imaging-03
      - multirotor-propellers-03
      - multirotor-motors-09
      - multirotor-escs-04
      - multirotor-motion-05
  - aircraft:
      - multirotor
    levels:
      - vlos
      - bvlos
    questionIds:
      - multirotor-imaging-04
      - multirotor-propellers-04
      - multirotor-motion-10
      - multirotor-batteries-02
      - multirotor-control-setup-08
      - multirotor-propellers-09
      - multirotor-imaging-09
      - multirotor-escs-05
  - aircraft:
      - multirotor
      - vtol
      - fixed-wing
      - helicopter
    levels:
      - bvlos
      - instructor
    questionIds:
      - bvlos-links-03
      - bvlos-links-10
      - bvlos-route-geometry-02
      - bvlos-route-geometry-11
      - bvlos-instrument-return-03
      - bvlos-radiotelephony-02
      - bvlos-ground-station-test-02
  - aircraft:
      - multirotor
      - vtol
      - fixed-wing
      - helicopter
    levels:
      - bvlos
    questionIds:
      - bvlos-links-04
      - bvlos-metar-taf-02
  - aircraft:
      - multirotor
      - vtol
      - fixed-wing
      - helicopter
    levels:
      - instructor
    questionIds:
      - teaching-learning-process-04
      - teaching-human-behaviour-04
      - teaching-human-behaviour-07
      - teaching-planning-and-communication-05
      - teaching-methods-05
      - teaching-methods-11
      - teaching-assessment-03
      - teaching-assessment-04
      - teaching-skills-and-memory-09
      - teaching-human-behaviour-11
      - teaching-planning-and-communication-08
      - teaching-methods-08
      - teaching-assessment-11
      - teaching-learning-process-05
      - teaching-human-behaviour-08
      - teaching-human-behaviour-12
      - teaching-planning-and-communication-09
      - teaching-assessment-12
      - teaching-skills-and-memory-10
      - teaching-learning-process-01
      - teaching-learning-process-06
      - teaching-learning-process-08
      - teaching-skills-and-memory-01
      - teaching-skills-and-memory-03
      - teaching-skills-and-memory-06
      - teaching-human-behaviour-01
      - teaching-human-behaviour-05
      - teaching-human-behaviour-09
      - teaching-planning-and-communication-01
      - teaching-planning-and-communication-03
      - teaching-planning-and-communication-06
      - teaching-planning-and-communication-10
      - teaching-methods-01
      - teaching-methods-03
      - teaching-methods-06
      - teaching-methods-09
      - teaching-assessment-01
      - teaching-assessment-05
      - teaching-assessment-08
      - teaching-assessment-09
      - teaching-learning-process-02
      - teaching-learning-process-07
      - teaching-learning-process-09
      - teaching-skills-and-memory-02
      - teaching-skills-and-memory-04
      - teaching-skills-and-memory-07
      - teaching-human-behaviour-02
      - teaching-human-behaviour-06
      - teaching-human-behaviour-10
      - teaching-planning-and-communication-02
  - aircraft:
      - vtol
    levels:
      - vlos
      - bvlos
      - instructor
    questionIds:
      - vtol-layouts-04
      - vtol-transition-03
      - vtol-energy-and-wind-03
      - vtol-energy-and-wind-11
      - vtol-failures-03
      - vtol-flight-test-03
      - vtol-layouts-05
  - aircraft:
      - vtol
    levels:
      - vlos
      - bvlos
    questionIds:
      - vtol-transition-04
      - vtol-energy-and-wind-04
      - vtol-energy-and-wind-12
      - vtol-failures-04
      - vtol-flight-test-04
      - vtol-layouts-06
      - vtol-transition-05
      - vtol-energy-and-wind-05
  - aircraft:
      - fixed-wing
    levels:
      - vlos
      - bvlos
      - instructor
    questionIds:
      - fixed-wing-layouts-03
      - fixed-wing-layouts-09
      - fixed-wing-structure-and-servos-03
      - fixed-wing-structure-and-servos-08
      - fixed-wing-power-setup-03
      - fixed-wing-power-setup-08
      - fixed-wing-power-setup-10
  - aircraft:
      - fixed-wing
    levels:
      - vlos
      - bvlos
    questionIds:
      - fixed-wing-trim-and-modes-02
      - fixed-wing-trim-and-modes-10
      - fixed-wing-flight-test-03
      - fixed-wing-layouts-04
      - fixed-wing-layouts-10
      - fixed-wing-structure-and-servos-05
      - fixed-wing-structure-and-servos-09
      - fixed-wing-power-setup-05
  - aircraft:
      - helicopter
    levels:
      - vlos
      - bvlos
      - instructor
    questionIds:
      - helicopter-layouts-and-torque-07
      - helicopter-layouts-and-torque-08
      - helicopter-performance-01
      - helicopter-layouts-and-torque-11
      - helicopter-rotor-controls-02
      - helicopter-rotor-controls-08
      - helicopter-performance-05
  - aircraft:
      - helicopter
    levels:
      - vlos
      - bvlos
    questionIds:
      - helicopter-emergencies-02
      - helicopter-emergencies-07
      - helicopter-emergencies-10
      - helicopter-flight-test-03
      - helicopter-performance-02
      - helicopter-performance-03
      - helicopter-performance-14
      - helicopter-rotor-controls-03
