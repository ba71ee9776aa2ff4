import { expect, test } from 'vitest';
import { getLicenceNeed } from './weight-class';

test.each([
  [{ takeoffWeightG: 249, maxSpeedMs: 16 }, 'light', false],
  [{ takeoffWeightG: 249, maxSpeedMs: 11.1 }, null, false],
  [{ takeoffWeightG: 250, maxSpeedMs: 8 }, 'light', false],
  [{ takeoffWeightG: 249 }, null, null],
  [{ takeoffWeightG: 800, maxSpeedMs: 27.7 }, 'light', false],
  [{ takeoffWeightG: 800, maxSpeedMs: 27.8 }, 'small', true],
  [{ takeoffWeightG: 4000, maxTakeoffWeightG: 7000, maxSpeedMs: 20 }, 'light', false],
  [{ takeoffWeightG: 4001, maxSpeedMs: 20 }, 'small', true],
  [{ takeoffWeightG: 4000, maxTakeoffWeightG: 7001 }, 'small', true],
  [{ takeoffWeightG: 15_000, maxTakeoffWeightG: 25_000 }, 'small', true],
  [{ takeoffWeightG: 15_001 }, 'medium', true],
  [{ takeoffWeightG: 23_800, payloadKg: 10 }, null, true],
  [{ maxTakeoffWeightG: 25_001 }, 'medium', true],
  [{ maxTakeoffWeightG: 150_000 }, 'medium', true],
  [{ maxTakeoffWeightG: 150_001 }, 'large', true],
  [{}, null, null],
])('%j has class %s, and needsLicence %s', (specs, weightClass, needsLicence) => {
  expect(getLicenceNeed(specs)).toMatchObject({ weightClass, needsLicence });
});

test.each([
  [{ airframe: 'coaxial-octocopter', maxTakeoffWeightG: 95_000 }, 'multirotor-vlos'],
  [{ airframe: 'vtol-wing', maxTakeoffWeightG: 14_000 }, 'vtol-vlos'],
  [{ airframe: 'helicopter', maxTakeoffWeightG: 14_000 }, null],
  [{ airframe: 'quadcopter', takeoffWeightG: 900, maxSpeedMs: 20 }, null],
  [{ airframe: 'quadcopter', maxTakeoffWeightG: 175_000 }, null],
])('%j links to the exam category %s', (specs, expectedCategory) => {
  expect(getLicenceNeed(specs).category).toBe(expectedCategory);
});
