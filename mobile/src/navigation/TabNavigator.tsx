import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Drone from 'lucide-react-native/icons/drone';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Radar from 'lucide-react-native/icons/radar';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentType } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashBoundary } from '../components/CrashBoundary';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import CatalogHomeScreen from '../screens/catalog/CatalogHomeScreen';
import { usePendingInvitationCount } from '../store/nearby/usePendingInvitationCount';
import { useTheme } from '../theme/ThemeContext';
import { iconSize, typography } from '../theme/tokens';
import { createLazyScreen } from './createLazyScreen';
import { TAB_ROUTES, type TabParamList } from './routes';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = [
  { name: 'Catalog', TabIcon: Drone },
  { name: 'Exam', TabIcon: GraduationCap },
  { name: 'Nearby', TabIcon: Radar },
  { name: 'Circle', TabIcon: MessagesSquare },
  { name: 'Me', TabIcon: UserRound },
] as const;

// The initial tab is not lazy, which saves an empty frame at launch.
const TABS = TAB_ICONS.map(tab => ({
  ...tab,
  component:
    tab.name === 'Catalog'
      ? (CatalogHomeScreen as ComponentType)
      : createLazyScreen(TAB_ROUTES[tab.name]),
}));

export function TabNavigator() {
  const t = useStrings(commonStrings);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pendingCount = usePendingInvitationCount();
  const invitationBadgeOptions = pendingCount > 0 && {
    tabBarBadge: pendingCount,
    tabBarBadgeStyle: {
      color: colors.onAccent,
      backgroundColor: colors.danger,
      fontSize: typography.badge.fontSize,
      fontFamily: typography.badge.fontFamily,
    },
    tabBarAccessibilityLabel: t('labelWithPendingCount', {
      label: t('tabNearby'),
      count: pendingCount,
    }),
  };
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{
        headerShown: false,
        // The bar's height is fixed, so Android would clip scaled labels.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.hint,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typography.badge, fontWeight: 'normal' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, component, TabIcon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tab${name}`),
            tabBarAccessibilityLabel: t(`tab${name}`),
            tabBarIcon: ({ color, focused }) => (
              <TabIcon color={color} size={iconSize.lg} strokeWidth={focused ? 2.2 : 1.8} />
            ),
            ...(name === 'Nearby' && invitationBadgeOptions),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
