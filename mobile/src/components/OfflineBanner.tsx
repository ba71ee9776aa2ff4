import WifiOff from 'lucide-react-native/icons/wifi-off';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { useIsOnline } from '../store/hooks';
import { createStyles } from '../theme/ThemeContext';
import { space } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner() {
  const t = useStrings(commonStrings);
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row role="status" aria-live="polite" gap="sm" justify="center" style={styles.banner}>
      <Icon icon={WifiOff} size="sm" tone="orange" />
      <Text variant="caption" tone="orange" bold>
        {t('offlineBanner')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  banner: { marginBottom: space.xs, padding: space.sm, backgroundColor: tones.orange.fill },
}));
