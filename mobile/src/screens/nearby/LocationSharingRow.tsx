import type { User } from '@hoverbook/core/account/user';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../components/useToast';
import { nearbyStrings } from '../../i18n/nearbyStrings';
import { useStrings } from '../../i18n/strings';
import { updateProfile } from '../../store/account/accountApi';
import { useAppDispatch, useIsOnline, useUser } from '../../store/hooks';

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
    const update: Partial<User> = { shareLocation };
    await dispatch(updateProfile(update)).catch(toast.showError);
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
