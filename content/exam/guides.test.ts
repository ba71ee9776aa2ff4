import { LICENCE_CATEGORIES } from '@hoverbook/core/exam/categories';
import { DRILLS } from '@hoverbook/core/exam/drills/drill';
import { getCategoryGuides } from '@hoverbook/core/exam/guide';
import {
  CIRCLE_RADIUS_METRES,
  HEADING_TOLERANCE_DEGREES,
} from '@hoverbook/core/exam/manoeuvres/figure-eight';
import { HORIZONTAL_TOLERANCE_METRES } from '@hoverbook/core/exam/manoeuvres/manoeuvre';
import { expect, test } from 'vitest';
import { CONTENT_DIRECTORY } from '../../backend/src/content/content-files';
import { readExamContent } from '../../backend/src/exam/content/exam-content-files';
import { DARK_FIGURE_PALETTE } from '../../mobile/src/theme/figurePalette';

const { guides, keyPoints, figures } = await readExamContent(CONTENT_DIRECTORY);

const findDuplicates = values => values.filter((value, index) => values.indexOf(value) !== index);

function listTolerances(category, guideId) {
  const guide = getCategoryGuides(guides, category).find(({ id }) => id === guideId);
  return guide.tolerances.map(({ value }) => value.en);
}

test.each(LICENCE_CATEGORIES)('%s has guides from sign-up to landing', category => {
  const ids = getCategoryGuides(guides, category).map(({ id }) => id);
  expect(ids[0]).toBe('licence-path');
  expect(ids).toContainEqual(expect.stringMatching(/-landing$/));
});

test.each(LICENCE_CATEGORIES)('every guide for %s fills all four sections', category => {
  const incompleteGuides = getCategoryGuides(guides, category).filter(guide =>
    [guide.tolerances, guide.steps, guide.failures, guide.checklist].some(
      entries => entries.length < 2,
    ),
  );
  expect(incompleteGuides.map(({ id }) => id)).toEqual([]);
});

test.each(LICENCE_CATEGORIES)('%s sees one value for each tolerance', category => {
  const labels = getCategoryGuides(guides, category).flatMap(guide =>
    guide.tolerances.map(({ label }) => `${guide.id}: ${label.en}`),
  );
  expect(findDuplicates(labels)).toEqual([]);
});

test.each([
  ['multirotor-vlos', ['comprehensive-qa']],
  ['multirotor-bvlos', ['comprehensive-qa', 'ground-station']],
  ['multirotor-instructor', ['instructor-oral']],
])('%s has the ground subjects of its level', (category, expectedIds) => {
  const groundSubjectIds = ['comprehensive-qa', 'ground-station', 'instructor-oral'];
  const ids = getCategoryGuides(guides, category).map(({ id }) => id);
  expect(ids.filter(id => groundSubjectIds.includes(id))).toEqual(expectedIds);
});

test.each([
  ['multirotor-vlos', 'figure-eight', 'forward'],
  ['helicopter-instructor', 'backward-figure-eight', 'backward'],
])(
  'the figure-8 guide for %s states the limits that its animation draws',
  (category, guideId, direction) => {
    expect(listTolerances(category, guideId)).toEqual(
      expect.arrayContaining([
        `±${HORIZONTAL_TOLERANCE_METRES} m`,
        `≤ ${HEADING_TOLERANCE_DEGREES[direction]}°`,
        `${2 * CIRCLE_RADIUS_METRES} m across`,
      ]),
    );
  },
);

test('checklist ids are unique within a guide', () => {
  const keys = guides.flatMap(guide => guide.checklist.map(item => `${guide.id}/${item.id}`));
  expect(findDuplicates(keys)).toEqual([]);
});

test.each(Object.entries(DRILLS))('the %s drill links to an existing key point', (_kind, drill) => {
  expect(keyPoints.map(({ id }) => id)).toContain(drill.keyPointId);
});

test('figures use only the colours that the app maps for the dark theme', () => {
  const colors = figures.flatMap(({ svg }) => svg.match(/(?<= (fill|stroke)=")[^"]+/g));
  expect(colors.filter(color => color !== 'none' && !DARK_FIGURE_PALETTE[color])).toEqual([]);
});
