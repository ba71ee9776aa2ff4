- { questionId: bvlos-instrument-return-04, expression: '315 - 180', value: 135 }
- { questionId: bvlos-instrument-return-06, expression: '1200 / (12 - 4)', value: 150 }
- { questionId: bvlos-links-01, expression: '4.12 * (sqrt(4) + sqrt(100))', value: 49.4 }
- { questionId: bvlos-links-03, expression: '102 - 87', value: 15 }
- { questionId: bvlos-route-geometry-01, expression: '65 + 180', value: 245 }
- { questionId: bvlos-route-geometry-02, expression: '40 + 360 / 3', value: 160 }
- { questionId: bvlos-route-geometry-03, expression: '(30 - 360 / 5 + 360) % 360', value: 318 }
- { questionId: bvlos-route-geometry-04, expression: '6 * 160 / 2', value: 480 }
- { questionId: bvlos-route-geometry-05, expression: '2 * 360 / 5', value: 144 }
- { questionId: bvlos-route-geometry-06, expression: '(320 + 70) % 360', value: 30 }
- { questionId: bvlos-route-geometry-07, expression: '100 + 6', value: 106 }
- { questionId: bvlos-route-geometry-08, expression: '5 * 200 + (5 - 1) * 30', value: 1120 }
- { questionId: bvlos-route-geometry-10, expression: '31 + 15 / 60 + 36 / 3600', value: 31.26 }
- { questionId: bvlos-route-geometry-11, expression: '0.004 * 111 * 1000', value: 444 }
- { questionId: fixed-wing-layouts-10, expression: '12 + 15', value: 27 }
- { questionId: fixed-wing-power-setup-01, expression: '0.15 * 8000 / 60', value: 20 }
- { questionId: fixed-wing-structure-and-servos-07, expression: '60 / 1.5', value: 40 }
- { questionId: handling-launch-and-recovery-05, expression: '100 / 5 * 4', value: 80 }
- { questionId: handling-power-failure-03, expression: '(120 - 40) * 10', value: 800 }
- { questionId: handling-wind-01, expression: '18 - 5', value: 13 }
- { questionId: handling-wind-08, expression: '10 * sin(30 * pi / 180)', value: 5 }
- { questionId: handling-wind-12, expression: '100 * ((20 + 4) / 20) ^ 2', value: 144 }
- { questionId: helicopter-flight-test-05, expression: '2 * pi * 12', value: 75 }
- { questionId: helicopter-flight-test-07, expression: '2 * 1.15', value: 2.3 }
- { questionId: helicopter-layouts-and-torque-04, expression: '18 / 1.2', value: 15 }
- { questionId: helicopter-layouts-and-torque-10, expression: '18000 / (120 / 12)', value: 1800 }
- { questionId: helicopter-performance-02, expression: '(140 + 20) - (140 - 20)', value: 40 }
- { questionId: law-airspace-03, expression: '400 + 60 - 300', value: 160 }
- { questionId: law-pilot-duties-01, expression: '23 + 8 - 24', value: 7 }
- { questionId: law-training-and-exams-07, expression: '2 * 15', value: 30 }
- { questionId: manuals-flight-manual-05, expression: '20 - 5', value: 15 }
- {
    questionId: manuals-flight-manual-06,
    expression: '80 + (100 - 80) * (26 - 20) / (30 - 20)',
    value: 92,
  }
- { questionId: manuals-loading-01, expression: '(8 * 40 + 2 * 60) / (8 + 2)', value: 44 }
- { questionId: manuals-loading-04, expression: '40 - 26 - 8 * 0.75', value: 8 }
- { questionId: manuals-maintenance-03, expression: '500 - 320 - 60', value: 120 }
- { questionId: multirotor-batteries-03, expression: '12000 / 1000 * 15', value: 180 }
- { questionId: multirotor-batteries-04, expression: '22.2 * 12000 / 1000', value: 266.4 }
- {
    questionId: multirotor-batteries-06,
    expression: '20000 / 1000 * (1 - 0.2) / 40 * 60',
    value: 24,
  }
- { questionId: multirotor-batteries-07, expression: '22.2 * 2', value: 44.4 }
- { questionId: multirotor-batteries-08, expression: '4 * 4.2', value: 16.8 }
- { questionId: multirotor-control-setup-07, expression: '40 + 35 - 60', value: 15 }
- { questionId: multirotor-escs-03, expression: '40 * 1.25', value: 50 }
- { questionId: multirotor-escs-07, expression: '60 / 6', value: 10 }
- { questionId: multirotor-imaging-05, expression: '1 / 100 / 10 * 1000', value: 1 }
- { questionId: multirotor-motion-04, expression: '100 / cos(30 * pi / 180)', value: 115 }
- { questionId: multirotor-motors-03, expression: '400 * 22.2', value: 8880 }
- { questionId: multirotor-motors-05, expression: '16 - 12', value: 4 }
- { questionId: multirotor-motors-08, expression: '6 * 5 / 2 - 11', value: 4 }
- { questionId: multirotor-motors-10, expression: '8 * 1000 / 10', value: 800 }
- { questionId: multirotor-propellers-01, expression: '30 * 18 / 6', value: 90 }
- { questionId: multirotor-propellers-02, expression: 'pi * 0.5 * 4800 / 60', value: 126 }
- { questionId: multirotor-propellers-04, expression: '(1.1 ^ 2 - 1) * 100', value: 21 }
- { questionId: multirotor-propellers-11, expression: '18 * 25.4', value: 457 }
- { questionId: planning-constraints-allocation-03, expression: '90 / 3 * 15', value: 450 }
- {
    questionId: planning-constraints-allocation-05,
    expression: '35 * (1 - 20 / 100) - 10',
    value: 18,
  }
- { questionId: planning-maps-07, expression: '6 * 25000 / 100', value: 1500 }
- { questionId: planning-tracks-04, expression: '120 * (1 - 70 / 100)', value: 36 }
- { questionId: planning-tracks-06, expression: '3000 / (15 + 5) + 3000 / (15 - 5)', value: 450 }
- { questionId: planning-tracks-12, expression: '130 + 45 + 20 - 100', value: 95 }
- { questionId: principles-air-properties-02, expression: '1.2 * 800 / 1000', value: 0.96 }
- {
    questionId: principles-air-properties-08,
    expression: '12 - (15 - 6.5 * 2000 / 1000)',
    value: 10,
  }
- { questionId: principles-air-properties-12, expression: '80 / 320', value: 0.25 }
- { questionId: principles-airflow-02, expression: '5 * (20 / 10) ^ 2', value: 20 }
- { questionId: principles-airflow-08, expression: '0.5 * 1.2 * 20 ^ 2', value: 240 }
- { questionId: principles-axes-and-attitude-10, expression: '2 + 5', value: 7 }
- { questionId: principles-balance-01, expression: '(2 * 20 + 8 * 70) / (2 + 8)', value: 60 }
- { questionId: principles-balance-02, expression: '300 * 20 / 50', value: 120 }
- { questionId: principles-balance-03, expression: '(470 - 400) / 250 * 100', value: 28 }
- { questionId: principles-balance-04, expression: '2 * 40 / 8', value: 10 }
- { questionId: principles-balance-11, expression: '10 + 100 * sin(30 * pi / 180)', value: 60 }
- { questionId: principles-control-surfaces-02, expression: '0.5 ^ 2 * 100', value: 25 }
- { questionId: principles-lift-04, expression: '80 * (30 / 20) ^ 2', value: 180 }
- { questionId: principles-lift-07, expression: '60 / (200 * 0.5)', value: 0.6 }
- {
    questionId: principles-lift-10,
    expression: '0.56 + (7 - 4) * (0.56 - 0.40) / (4 - 2)',
    value: 0.8,
  }
- {
    questionId: principles-longitudinal-stability-10,
    expression: '(520 - 490) / 200 * 100',
    value: 15,
  }
- { questionId: principles-longitudinal-stability-12, expression: '80 * 0.03 / 0.8', value: 3 }
- { questionId: principles-performance-05, expression: '50 * 1.2 ^ 2', value: 72 }
- { questionId: principles-performance-07, expression: '(500 - 200) / 100', value: 3 }
- { questionId: principles-polar-and-glide-03, expression: '180 / 12', value: 15 }
- { questionId: principles-polar-and-glide-06, expression: '(150 - 50) * 14', value: 1400 }
- { questionId: principles-stall-04, expression: '15 * sqrt(14.4 / 10)', value: 18 }
- { questionId: principles-turns-04, expression: '14 * sqrt(1 / cos(60 * pi / 180))', value: 19.8 }
- { questionId: principles-turns-06, expression: '20 ^ 2 / (10 * tan(45 * pi / 180))', value: 40 }
- { questionId: principles-turns-09, expression: '150 / 50', value: 3 }
- { questionId: principles-wing-geometry-03, expression: '30 / 250 * 100', value: 12 }
- { questionId: principles-wing-geometry-10, expression: '3 ^ 2 / 0.75', value: 12 }
- { questionId: systems-electrics-03, expression: '800 / (50 * 20) * 100', value: 80 }
- { questionId: systems-electrics-07, expression: '(24 / 48) ^ 2 * 100', value: 25 }
- { questionId: systems-engines-02, expression: '6000 / 2', value: 3000 }
- { questionId: systems-fuel-01, expression: '6 * 1000 / 40', value: 150 }
- { questionId: systems-ground-station-10, expression: '240 - 180', value: 60 }
- { questionId: systems-ground-station-11, expression: '(100 - 60) / 2', value: 20 }
- { questionId: systems-ground-station-12, expression: '100 - 70', value: 30 }
- { questionId: systems-payloads-06, expression: '2 * 120 / 80', value: 3 }
- { questionId: vtol-energy-and-wind-02, expression: '2 * 2000 / 500', value: 8 }
- { questionId: vtol-energy-and-wind-03, expression: '(800 * 0.8 - 140) / 500 * 60', value: 60 }
- { questionId: vtol-flight-test-11, expression: '20 ^ 2 / (9.8 * tan(30 * pi / 180))', value: 71 }
- { questionId: vtol-transition-02, expression: '(1 - (10 / 20) ^ 2) * 100', value: 75 }
- { questionId: vtol-transition-03, expression: '15 * 1.2', value: 18 }
- { questionId: vtol-transition-09, expression: '20 ^ 2 / (2 * 2)', value: 100 }
- { questionId: weather-convection-cloud-07, expression: '8 / 2', value: 4 }
- { questionId: weather-humidity-02, expression: '18 / 24 * 100', value: 75 }
- {
    questionId: weather-temperature-pressure-01,
    expression: '18 - (2400 - 400) / 100 * 0.65',
    value: 5,
  }
- { questionId: weather-temperature-pressure-07, expression: '2 * 8', value: 16 }
- { questionId: weather-thunderstorms-05, expression: '340 * 15 / 1000', value: 5.1 }
- { questionId: weather-wind-02, expression: '2 * 4 + 2', value: 10 }
- { questionId: weather-wind-05, expression: '8 * sin((120 - 90) * pi / 180)', value: 4 }
