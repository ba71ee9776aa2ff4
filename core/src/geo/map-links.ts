import type { LocalizedText } from '../common/language';
import type { Coordinate } from './coordinate';
import { convertDatum, type Datum } from './datums';

/** `system` is the geo: link, which Android offers to every installed map app. */
export type MapApp = 'amap' | 'baidu' | 'apple' | 'system';

export type MapPlatform = 'android' | 'ios';

export const PLATFORM_MAP_APPS: Record<MapPlatform, MapApp[]> = {
  android: ['amap', 'baidu', 'system'],
  ios: ['amap', 'baidu', 'apple'],
};

export const MAP_APP_NAMES: Record<MapApp, LocalizedText> = {
  amap: { zh: '高德地图', en: 'Amap' },
  baidu: { zh: '百度地图', en: 'Baidu Maps' },
  apple: { zh: 'Apple 地图', en: 'Apple Maps' },
  system: { zh: '其他地图应用', en: 'Another map app' },
};

const MAP_APP_DATUMS: Record<MapApp, Datum> = {
  amap: 'gcj02',
  baidu: 'bd09',
  apple: 'gcj02',
  system: 'wgs84',
};

export interface Destination extends Coordinate {
  name: string;
}

/** Parentheses are escaped too, because they delimit the label of a geo: link. */
function encodeName(name: string): string {
  return encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
}

/** The link that opens `app` at a WGS-84 `destination`, converted to the datum that it expects. */
export function createMapLink(
  app: MapApp,
  platform: MapPlatform,
  destination: Destination,
): string {
  const converted = convertDatum(destination, 'wgs84', MAP_APP_DATUMS[app]);
  const lat = converted.lat.toFixed(6);
  const lng = converted.lng.toFixed(6);
  const name = encodeName(destination.name);
  switch (app) {
    case 'amap':
      // dev=0 declares GCJ-02; with dev=1 Amap would convert a second time.
      return `${platform}amap://viewMap?sourceApplication=hoverbook&poiname=${name}&lat=${lat}&lon=${lng}&dev=0`;
    case 'baidu': {
      const source = `${platform === 'ios' ? 'ios' : 'andr'}.app.hoverbook`;
      return `baidumap://map/marker?location=${lat},${lng}&title=${name}&content=${name}&coord_type=bd09ll&src=${source}`;
    }
    case 'apple':
      return `https://maps.apple.com/?ll=${lat},${lng}&q=${name}`;
    case 'system':
      return `geo:${lat},${lng}?q=${lat},${lng}(${name})`;
  }
}
