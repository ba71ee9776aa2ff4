import { type Language, localizeResource } from '@hoverbook/core/common/language';
import { findCity, getProvince } from '@hoverbook/core/geo/regions';
import type { Place, PlaceKind } from '@hoverbook/core/places/place';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Store from 'lucide-react-native/icons/store';
import Wrench from 'lucide-react-native/icons/wrench';
import type { MapPin } from '../../components/map/pinGroups';

export const PLACE_SYMBOLS: Record<PlaceKind, Pick<MapPin, 'icon' | 'tone'>> = {
  dealer: { icon: Store, tone: 'blue' },
  repair: { icon: Wrench, tone: 'teal' },
  school: { icon: GraduationCap, tone: 'purple' },
};

export function createPlacePin(place: Place, language: Language): MapPin {
  const { id, name, kind, lat, lng } = localizeResource(place, language);
  return { id, label: name, coordinate: { lat, lng }, ...PLACE_SYMBOLS[kind] };
}

export function getCityName(place: Place, language: Language): string {
  return findCity(place.cityCode)?.name[language] ?? place.city;
}

/** "Guangdong · Shenzhen", or one name for a municipality. */
export function formatRegion(place: Place, language: Language): string {
  const city = findCity(place.cityCode);
  const provinceName = city ? getProvince(city).name[language] : place.province;
  return [...new Set([provinceName, getCityName(place, language)])].join(' · ');
}

/** The untranslated address with its city, as a map app or a driver needs it. */
export function getPostalAddress({ city, address }: Place): string {
  return address.includes(city) ? address : `${city}${address}`;
}
