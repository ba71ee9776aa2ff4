import Mail from 'lucide-react-native/icons/mail';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { commonStrings } from '../../i18n/commonStrings';
import { invitationStrings } from '../../i18n/invitationStrings';
import { useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePendingInvitationCount } from '../../store/nearby/usePendingInvitationCount';
import { createStyles } from '../../theme/ThemeContext';
import { radius, space } from '../../theme/tokens';

export function InboxButton() {
  const t = useStrings(invitationStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const styles = useStyles();
  const count = usePendingInvitationCount();
  const label = t('inboxTitle');
  return (
    <View>
      <IconButton
        icon={Mail}
        label={count > 0 ? tCommon('labelWithPendingCount', { label, count }) : label}
        onPress={() => navigation.navigate('Invitations')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="badge" color="onAccent" align="center" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: space.xs,
    right: space.xxs,
    minWidth: space.lg,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
