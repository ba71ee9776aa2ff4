import type { LocalizedText } from '../../common/language';
import { type Datum, DATUMS } from '../../geo/datums';
import { PLACE_KINDS, type PlaceKind } from '../../places/place';
import { placeInputSchema } from '../../places/place-input';
import { createEntry, describeIssues, sortEntries } from '../entries';
import type { ImportedPlace, ImportEntry } from '../import-job';
import { parseCategories } from '../licence-names';
import { entryMessages } from '../messages';
import { importRefusals } from '../refusals';
import { assertRecordCount, getRowText, type SourceLocation, type SourceSheet } from '../source';
import { getCellText, readTable, type TableRow } from '../table';
import { cleanText, foldWidth, hasDamagedCharacters, normalizeName, splitNames } from '../text';
import { parsePlaceHeader, PLACE_COLUMNS, type PlaceField } from './columns';

type PlaceRow = TableRow<PlaceField>;

export interface PlaceContext {
  defaultKind?: PlaceKind;
  /** Keyed by `normalizeName` of each brand's id, names and aliases. */
  brandIdsByName: Map<string, string>;
}

const KIND_PATTERNS: Record<PlaceKind, RegExp> = {
  dealer: /经销|代理|销售|dealer/,
  repair: /维修|售后|repair/,
  school: /培训|学校|航校|school/,
};

const DATUM_PATTERNS: Record<Datum, RegExp> = {
  wgs84: /wgs|gps/,
  gcj02: /gcj|高德|腾讯|火星|amap|tencent/,
  bd09: /bd09|百度|baidu/,
};

// Scientific notation, or a landline number whose area code has lost its leading zero.
const DAMAGED_PHONE_PATTERN = /^([\d.,]+e\+?\d+|(?![48]00)(10\d{8}|[2-9]\d{9,10}))$/i;

function findOnlyMatch<Value extends string>(
  values: readonly Value[],
  patterns: Record<Value, RegExp>,
  text: string,
): Value | undefined {
  const name = normalizeName(text);
  const matches = values.filter(value => patterns[value].test(name));
  return matches.length === 1 ? matches[0] : undefined;
}

const getCleanText = (row: PlaceRow, field: PlaceField) => cleanText(getCellText(row, field));

function readCoordinates(row: PlaceRow) {
  if (getCleanText(row, 'lat') || getCleanText(row, 'lng')) {
    // Degrees have no thousands separator, so a comma is a decimal mark.
    const readDegrees = (field: PlaceField) =>
      foldWidth(getCleanText(row, field)).replace(',', '.');
    return { lat: readDegrees('lat'), lng: readDegrees('lng') };
  }
  // Every latitude in China is less than every longitude, so either order is unambiguous.
  const [lat = '', ...others] = foldWidth(getCleanText(row, 'coordinates'))
    .split(/[,;\s]+/)
    .sort((left, right) => parseFloat(left) - parseFloat(right));
  return { lat, lng: others.join(' ') };
}

/** The row's own datum, or the one named in a title such as 经度（高德）. */
function readDatum(row: PlaceRow): Datum | undefined {
  const title =
    row.titles[row.header.findIndex(field => field === 'lng' || field === 'coordinates')];
  return findOnlyMatch(DATUMS, DATUM_PATTERNS, getCleanText(row, 'datum') || (title ?? ''));
}

/** Removes the apostrophe or the ="…" with which people keep a number as text. */
function readPhone(row: PlaceRow): string {
  return getCleanText(row, 'phone').replace(/^'|^="(.*)"$/, '$1');
}

function parsePlace(
  row: PlaceRow,
  { defaultKind, brandIdsByName }: PlaceContext,
): { place: ImportedPlace; unknownBrands: string[] } | { error: LocalizedText } {
  if (hasDamagedCharacters(getRowText(row))) return { error: entryMessages.damagedText };
  const enumValues = {
    kind: findOnlyMatch(PLACE_KINDS, KIND_PATTERNS, getCleanText(row, 'kind')),
    datum: readDatum(row),
    licenceCategories: parseCategories(getCleanText(row, 'licenceCategories')),
  };
  for (const field of ['kind', 'datum', 'licenceCategories'] as const) {
    const text = getCleanText(row, field);
    if (text && !enumValues[field]) {
      return { error: entryMessages.unknownValue(PLACE_COLUMNS[field].title, text) };
    }
  }
  const kind = enumValues.kind ?? defaultKind;
  if (!kind) return { error: entryMessages.noPlaceKind };
  const phone = readPhone(row);
  if (DAMAGED_PHONE_PATTERN.test(phone)) return { error: entryMessages.damagedPhone(phone) };

  const brandNames = splitNames(getCleanText(row, 'brandIds'));
  const findBrandId = (name: string) => brandIdsByName.get(normalizeName(name));
  // Without `datum` the schema leaves the coordinates as they are. The commit converts them.
  const { data, error } = placeInputSchema.safeParse({
    kind,
    phone,
    name: getCleanText(row, 'name'),
    address: getCleanText(row, 'address'),
    province: getCleanText(row, 'province'),
    city: getCleanText(row, 'city'),
    ...readCoordinates(row),
    brandIds: brandNames.flatMap(name => findBrandId(name) ?? []),
    licenceCategories: enumValues.licenceCategories,
    en: { name: getCleanText(row, 'enName'), address: getCleanText(row, 'enAddress') },
  });
  if (error) return { error: describeIssues(error.issues, PLACE_COLUMNS) };
  return {
    place: { ...data, datum: enumValues.datum },
    unknownBrands: brandNames.filter(name => !findBrandId(name)),
  };
}

/** The columns of the directory's unique index. */
export function getPlaceKey(place: Pick<ImportedPlace, 'cityCode' | 'name' | 'address' | 'kind'>) {
  return JSON.stringify([place.cityCode, place.name, place.address, place.kind]);
}

export function parsePlaces(sheets: SourceSheet[], context: PlaceContext): ImportEntry[] {
  const tables = sheets.map(sheet => readTable(sheet, parsePlaceHeader));
  const rows = tables.flatMap(table => table.rows);
  const entries = tables.flatMap(table => table.entries);
  assertRecordCount(rows.length);

  const locationsByKey = new Map<string, SourceLocation>();
  for (const row of rows) {
    const sheetKind = findOnlyMatch(PLACE_KINDS, KIND_PATTERNS, row.sheet ?? '');
    const result = parsePlace(row, { ...context, defaultKind: sheetKind ?? context.defaultKind });
    if ('error' in result) {
      entries.push(createEntry(row, 'refused', getRowText(row), result.error));
      continue;
    }
    const { place, unknownBrands } = result;
    const original = locationsByKey.get(getPlaceKey(place));
    if (original) {
      entries.push(
        createEntry(row, 'duplicate', place.name, entryMessages.repeatedInFile(original)),
      );
      continue;
    }
    locationsByKey.set(getPlaceKey(place), row);
    entries.push({ ...createEntry(row, 'added', place.name), place });
    for (const brand of unknownBrands) {
      entries.push(createEntry(row, 'note', place.name, entryMessages.ignoredBrand(brand)));
    }
  }
  if (entries.every(entry => entry.outcome === 'note')) throw importRefusals.noPlaces();
  return sortEntries(
    entries,
    sheets.map(sheet => sheet.name),
  );
}
