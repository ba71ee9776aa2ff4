import { RADIUS_OPTIONS_KM } from '@hoverbook/core/nearby/pilot';
import Building from 'lucide-react-native/icons/building';
import Radar from 'lucide-react-native/icons/radar';
import { EmptyState } from '../../components/EmptyState';
import { mapStrings } from '../../i18n/mapStrings';
import { nearbyStrings } from '../../i18n/nearbyStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import type { NearbySearch } from './useNearbySearch';

interface NoPilotsProps {
  search: NearbySearch;
  onChooseCity(): void;
}

export function NoPilots({ search, onChooseCity }: NoPilotsProps) {
  const t = useStrings(nearbyStrings);
  const tMap = useStrings(mapStrings);
  const language = useLanguage();
  const { cell, city, radiusKm } = search;
  const chooseCityAction = { label: tMap('chooseCity'), onPress: onChooseCity };

  if (!cell) {
    return (
      <EmptyState
        icon={Building}
        title={city ? t('emptyCityTitle', { city: city.name[language] }) : t('unknownCityTitle')}
        message={t(city ? 'tryAnotherCity' : 'unknownCityMessage')}
        action={chooseCityAction}
      />
    );
  }

  const largerRadiusKm = RADIUS_OPTIONS_KM.find(option => option > radiusKm);
  const enlargeAction = largerRadiusKm && {
    label: t('searchRadius', { radius: largerRadiusKm }),
    onPress: () => search.setRadiusKm(largerRadiusKm),
  };
  return (
    <EmptyState
      icon={Radar}
      title={t('emptyRadiusTitle', { radius: radiusKm })}
      message={t(enlargeAction ? 'tryLargerRadius' : 'tryAnotherCity')}
      action={enlargeAction ?? chooseCityAction}
    />
  );
}
