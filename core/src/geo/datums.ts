import gcoord from 'gcoord';
import type { LocalizedText } from '../common/language';
import type { Coordinate } from './coordinate';

export const DATUMS = ['wgs84', 'gcj02', 'bd09'] as const;
export type Datum = (typeof DATUMS)[number];

export const DATUM_NAMES: Record<Datum, LocalizedText> = {
  wgs84: { zh: 'GPS（WGS-84）', en: 'GPS (WGS-84)' },
  gcj02: { zh: '高德 / 腾讯（GCJ-02）', en: 'Amap / Tencent (GCJ-02)' },
  bd09: { zh: '百度（BD-09）', en: 'Baidu (BD-09)' },
};

const GCOORD_SYSTEMS = { wgs84: gcoord.WGS84, gcj02: gcoord.GCJ02, bd09: gcoord.BD09 };

export function convertDatum(coordinate: Coordinate, from: Datum, to: Datum): Coordinate {
  const position: [number, number] = [coordinate.lng, coordinate.lat];
  const [lng, lat] = gcoord.transform(position, GCOORD_SYSTEMS[from], GCOORD_SYSTEMS[to]);
  return { lat, lng };
}
