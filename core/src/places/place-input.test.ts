import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeIssue } from '../common/issue-text';
import { DATUMS } from '../geo/datums';
import { createPhoneLink } from './phone';
import { placeInputSchema } from './place-input';

const cleanInput = {
  kind: 'dealer',
  name: '示例门店',
  phone: '000-00000001',
  address: '示例路 1 号',
  province: '北京市',
  city: '北京市',
  lat: 39.9075,
  lng: 116.3913,
};

const parseInput = changes => placeInputSchema.parse({ ...cleanInput, ...changes });

function listErrors(changes) {
  const { error } = placeInputSchema.safeParse({ ...cleanInput, ...changes });
  return error?.issues.map(issue => `${issue.path.join('.')}: ${describeIssue(issue).en}`);
}

test.each([
  { phone: '（０００）0000 0001' },
  { phone: ' 000 — 00000001 ' },
  { lat: '３９．９０７５', lng: ' 116.3913° ' },
  { province: '', city: 'beijing' },
  { province: '北京', city: '110100' },
  { en: { name: ' ', address: '' } },
])('%j gives the same place as clean input', changes => {
  expect(parseInput(changes)).toEqual(parseInput({}));
});

test.each([
  [{ phone: '000-00000001/000-00000002' }, /^phone: Enter one complete/],
  [{ phone: '000-00000001转801' }, /^phone: .*no extension/],
  [{ phone: '1.38E+10' }, /^phone: /],
  [{ lat: '' }, /^lat: Use decimal degrees/],
  [{ lat: `39°54'27"` }, /^lat: Use decimal degrees/],
  [{ lat: '3°9' }, /^lat: Use decimal degrees/],
  [{ lat: 116.3913, lng: 39.9075 }, /^lat: .*swapped/],
  [{ lat: 0, lng: 0 }, /^lat: .*outside China/],
  [{ lat: 22.5, lng: 114 }, /^lat: .*km from Beijing/],
  [{ province: 'Atlantis' }, /^province: Unknown province/],
  [{ city: '海淀区' }, /^city: Unknown city/],
  [{ province: '广东' }, /^city: .*not in Guangdong/],
  [{ province: '', city: 'Suzhou' }, /^city: Two cities/],
])('%j is refused with its cause', (changes, expectedError) => {
  expect(listErrors(changes)).toEqual([expect.stringMatching(expectedError)]);
});

test('coordinates copied from Amap are converted to WGS-84', () => {
  const place = parseInput({ lat: 39.908901, lng: 116.397541, datum: 'gcj02' });
  expect([place.lat, place.lng]).toEqual([expect.closeTo(39.9075, 5), expect.closeTo(116.3913, 5)]);
});

test('parsing a parsed place changes nothing, so a datum is converted once', () => {
  const changes = fc.record({
    lat: fc.double({ min: 39, max: 41, noNaN: true }),
    lng: fc.double({ min: 115, max: 117, noNaN: true }),
    datum: fc.constantFrom(...DATUMS),
  });
  fc.assert(
    fc.property(changes, change => {
      const place = parseInput(change);
      expect(placeInputSchema.parse(place)).toEqual(place);
    }),
  );
});

test('a repeated brand is kept once', () => {
  expect(parseInput({ brandIds: ['dji', 'xag', 'dji'] }).brandIds).toEqual(['dji', 'xag']);
});

test('a phone link has only the plus sign and digits', () => {
  expect(createPhoneLink(parseInput({ phone: '+86 (000) 0000-0001' }).phone)).toBe(
    'tel:+8600000000001',
  );
});
