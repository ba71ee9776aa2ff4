import type { InvitationTheme } from '@hoverbook/core/nearby/invitation';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Camera from 'lucide-react-native/icons/camera';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Trees from 'lucide-react-native/icons/trees';

export const THEME_ICONS: Record<InvitationTheme, LucideIcon> = {
  city: Building,
  countryside: Trees,
  sky: CloudSun,
  river: Sailboat,
  other: Camera,
};
