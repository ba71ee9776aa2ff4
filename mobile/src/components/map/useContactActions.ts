import { formatCoordinate } from '@hoverbook/core/geo/coordinate';
import {
  createMapLink,
  type Destination,
  type MapPlatform,
  PLATFORM_MAP_APPS,
} from '@hoverbook/core/geo/map-links';
import { createPhoneLink } from '@hoverbook/core/places/phone';
import { Platform } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { mapStrings } from '../../i18n/mapStrings';
import { useStrings } from '../../i18n/strings';
import { useAppSelector } from '../../store/hooks';
import { useToast } from '../useToast';

export const MAP_PLATFORM: MapPlatform = Platform.OS === 'ios' ? 'ios' : 'android';

/** Call and Navigate. When no app opens, they copy the number or address and show a toast. */
export function useContactActions() {
  const t = useStrings(mapStrings);
  const device = useDevice();
  const toast = useToast();
  const preferredApp = useAppSelector(state => state.preferences.mapApp);

  // canOpenURL is not asked first: some phones answer no for a link that they then open.
  const tryOpenUrl = (url: string) =>
    device.openUrl(url).then(
      () => true,
      () => false,
    );

  return {
    async callPhone(phone: string): Promise<void> {
      if (await tryOpenUrl(createPhoneLink(phone))) return;
      device.copyText(phone);
      toast.showInfo(t('phoneCopied'));
    },

    /** Opens the preferred map app, or else the first one that is installed. */
    async navigateTo(destination: Destination & { address?: string }): Promise<void> {
      const otherApps = PLATFORM_MAP_APPS[MAP_PLATFORM].filter(app => app !== preferredApp);
      for (const app of preferredApp ? [preferredApp, ...otherApps] : otherApps) {
        if (await tryOpenUrl(createMapLink(app, MAP_PLATFORM, destination))) return;
      }
      device.copyText(destination.address ?? formatCoordinate(destination));
      toast.showInfo(t(destination.address ? 'addressCopied' : 'coordinatesCopied'));
    },
  };
}
