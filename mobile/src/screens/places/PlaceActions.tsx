import { localizeResource } from '@hoverbook/core/common/language';
import type { Place } from '@hoverbook/core/places/place';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { Button } from '../../components/Button';
import { useContactActions } from '../../components/map/useContactActions';
import { mapStrings } from '../../i18n/mapStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { getPostalAddress } from './placeDisplay';

/** The Call and Navigate buttons, for a screen's action bar or, when `compact`, for a card. */
export function PlaceActions({ place, compact }: { place: Place; compact?: boolean }) {
  const t = useStrings(mapStrings);
  const { callPhone, navigateTo } = useContactActions();
  const { name, phone, lat, lng } = localizeResource(place, useLanguage());
  return (
    <>
      <Button
        label={t('call')}
        icon={Phone}
        variant={compact ? 'tinted' : 'secondary'}
        compact={compact}
        flex={1}
        onPress={() => callPhone(phone)}
      />
      <Button
        label={t('navigate')}
        icon={Navigation}
        variant={compact ? 'tinted' : 'primary'}
        compact={compact}
        flex={1}
        onPress={() => navigateTo({ name, lat, lng, address: getPostalAddress(place) })}
      />
    </>
  );
}
