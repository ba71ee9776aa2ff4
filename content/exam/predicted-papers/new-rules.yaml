id: new-rules
title:
  zh: 预测卷一：新规重点
  en: 'Paper 1: the new rules'
reason:
  zh: 两部修订法律和两项国家标准已于 2026 年生效。本卷法规部分优先选入本年度新题，其余章节按考点权重选题。
  en: Two revised laws and two national standards took effect in 2026. The law section favours the latest questions, and the other chapters follow topic weight.
order: 0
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
      - law-aircraft-classes-03
      - law-licence-09
      - law-registration-03
      - law-identification-01
      - law-airspace-02
      - law-flight-application-03
      - law-exemptions-and-integration-03
      - law-conduct-and-give-way-01
      - systems-navigation-01
      - systems-links-02
      - systems-ground-station-01
      - principles-axes-and-attitude-01
      - principles-wing-geometry-01
      - principles-balance-01
      - principles-lift-06
      - principles-balance-09
      - principles-high-lift-01
      - principles-stall-01
      - principles-axes-and-attitude-02
      - principles-air-properties-01
      - principles-polar-and-glide-06
      - principles-control-surfaces-05
      - weather-atmosphere-06
      - weather-icing-01
      - weather-humidity-01
      - weather-thunderstorms-01
      - weather-shear-turbulence-01
      - weather-wind-01
      - planning-process-01
      - handling-ground-roll-01
      - handling-approach-and-throttle-04
      - handling-circuit-01
      - handling-flare-01
      - handling-wind-01
      - manuals-maintenance-01
      - manuals-flight-manual-01
  - aircraft:
      - multirotor
      - vtol
      - fixed-wing
      - helicopter
    levels:
      - vlos
      - bvlos
    questionIds:
      - law-pilot-duties-02
      - law-operators-05
      - law-revised-statutes-02
      - law-training-and-exams-03
      - law-air-traffic-services-07
      - law-registration-04
      - law-identification-02
      - law-flight-application-04
      - systems-engines-01
      - systems-flight-control-01
      - systems-payloads-01
      - principles-stall-07
      - principles-longitudinal-stability-03
      - principles-lateral-stability-01
      - principles-control-surfaces-09
      - principles-turns-01
      - principles-axes-and-attitude-09
      - principles-wing-geometry-02
      - principles-balance-02
      - principles-airflow-01
      - principles-lateral-stability-05
      - principles-lift-07
      - weather-air-masses-fronts-01
      - weather-visibility-fog-01
      - weather-air-masses-fronts-07
      - weather-charts-imagery-01
      - weather-atmosphere-07
      - weather-icing-02
      - planning-tracks-01
      - planning-process-02
      - handling-launch-and-recovery-04
      - handling-control-modes-01
      - handling-basic-manoeuvres-01
      - handling-basic-manoeuvres-05
      - handling-ground-roll-09
      - handling-ground-roll-02
      - handling-ground-roll-13
      - manuals-loading-01
      - manuals-maintenance-02
  - aircraft:
      - multirotor
      - vtol
      - fixed-wing
      - helicopter
    levels:
      - vlos
    questionIds:
      - systems-flight-control-08
      - systems-fuel-01
      - systems-navigation-02
      - systems-links-03
      - planning-constraints-allocation-01
      - planning-constraints-allocation-06
      - planning-maps-01
      - handling-approach-and-throttle-05
      - handling-circuit-02
      - handling-flare-03
  - aircraft:
      - multirotor
    levels:
      - vlos
      - bvlos
      - instructor
    questionIds:
      - multirotor-escs-01
      - multirotor-motion-01
      - multirotor-imaging-01
      - multirotor-propellers-01
      - multirotor-motors-08
      - multirotor-escs-02
      - multirotor-motion-03
  - aircraft:
      - multirotor
    levels:
      - vlos
      - bvlos
    questionIds:
      - multirotor-imaging-02
      - multirotor-propellers-02
      - multirotor-motion-02
      - multirotor-batteries-01
      - multirotor-control-setup-07
      - multirotor-propellers-08
      - multirotor-batteries-03
      - multirotor-imaging-08
  - aircraft:
      - multirotor
      - vtol
      - fixed-wing
      - helicopter
    levels:
      - bvlos
      - instructor
    questionIds:
      - bvlos-links-01
      - bvlos-links-08
      - bvlos-route-geometry-01
      - bvlos-route-geometry-10
      - bvlos-instrument-return-01
      - bvlos-radiotelephony-01
      - bvlos-ground-station-test-01
  - aircraft:
      - multirotor
      - vtol
      - fixed-wing
      - helicopter
    levels:
      - bvlos
    questionIds:
      - bvlos-links-02
      - bvlos-links-09
      - bvlos-metar-taf-01
  - aircraft:
      - multirotor
      - vtol
      - fixed-wing
      - helicopter
    levels:
      - instructor
    questionIds:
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
      - teaching-assessment-07
      - teaching-assessment-09
      - teaching-skills-and-memory-11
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
      - teaching-planning-and-communication-04
      - teaching-planning-and-communication-07
      - teaching-planning-and-communication-11
      - teaching-methods-02
      - teaching-methods-04
      - teaching-methods-07
      - teaching-methods-10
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
      - vtol-layouts-01
      - vtol-transition-01
      - vtol-energy-and-wind-01
      - vtol-energy-and-wind-09
      - vtol-failures-01
      - vtol-failures-11
      - vtol-flight-test-01
  - aircraft:
      - vtol
    levels:
      - vlos
      - bvlos
    questionIds:
      - vtol-layouts-02
      - vtol-transition-02
      - vtol-energy-and-wind-02
      - vtol-energy-and-wind-10
      - vtol-failures-02
      - vtol-failures-12
      - vtol-flight-test-02
      - vtol-layouts-03
  - aircraft:
      - fixed-wing
    levels:
      - vlos
      - bvlos
      - instructor
    questionIds:
      - fixed-wing-layouts-01
      - fixed-wing-layouts-07
      - fixed-wing-structure-and-servos-01
      - fixed-wing-structure-and-servos-06
      - fixed-wing-power-setup-01
      - fixed-wing-power-setup-07
      - fixed-wing-power-setup-09
  - aircraft:
      - fixed-wing
    levels:
      - vlos
      - bvlos
    questionIds:
      - fixed-wing-trim-and-modes-01
      - fixed-wing-trim-and-modes-07
      - fixed-wing-flight-test-01
      - fixed-wing-layouts-02
      - fixed-wing-layouts-08
      - fixed-wing-structure-and-servos-02
      - fixed-wing-structure-and-servos-07
      - fixed-wing-power-setup-02
  - aircraft:
      - helicopter
    levels:
      - vlos
      - bvlos
      - instructor
    questionIds:
      - helicopter-layouts-and-torque-01
      - helicopter-layouts-and-torque-02
      - helicopter-layouts-and-torque-03
      - helicopter-layouts-and-torque-09
      - helicopter-rotor-controls-01
      - helicopter-rotor-controls-07
      - helicopter-performance-04
  - aircraft:
      - helicopter
    levels:
      - vlos
      - bvlos
    questionIds:
      - helicopter-emergencies-01
      - helicopter-emergencies-06
      - helicopter-emergencies-09
      - helicopter-flight-test-01
      - helicopter-layouts-and-torque-04
      - helicopter-layouts-and-torque-05
      - helicopter-layouts-and-torque-06
      - helicopter-layouts-and-torque-10
