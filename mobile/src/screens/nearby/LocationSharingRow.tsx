import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../components/useToast';
import { nearbyStrings } from '../../i18n/nearbyStrings';
import { useStrings } from '../../i18n/strings';
import { useAppDispatch, useIsOnline, useUser } from '../../store/hooks';
import { setLocationSharing } from '../../store/nearby/locationSharing';

/** The member's location-sharing switch, as a row for a `ListGroup`. */
export function LocationSharingRow() {
  const t = useStrings(nearbyStrings);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const isOnline = useIsOnline();
  const isSharing = useUser()?.shareLocation ?? false;
  const [requestedValue, setRequestedValue] = useState<boolean>();

  async function changeSharing(shareLocation: boolean) {
    setRequestedValue(shareLocation);
    await dispatch(setLocationSharing(shareLocation)).catch(toast.showError);
    setRequestedValue(undefined);
  }

  return (
    <SwitchRow
      icon={MapPin}
      tone="teal"
      title={t('shareLocation')}
      subtitle={t(isSharing ? 'sharingOn' : 'sharingOff')}
      isOn={requestedValue ?? isSharing}
      disabled={!isOnline || requestedValue !== undefined}
      onChange={changeSharing}
    />
  );
}
