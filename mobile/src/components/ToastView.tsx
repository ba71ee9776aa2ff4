import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../i18n/strings';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { toastHidden } from '../store/toastSlice';
import { createStyles } from '../theme/ThemeContext';
import { radius, size, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const TOAST_KINDS = {
  success: { icon: CircleCheck, color: 'success', durationMs: 3000 },
  info: { icon: Info, color: 'accent', durationMs: 4000 },
  error: { icon: CircleAlert, color: 'danger', durationMs: 6000 },
} as const;

/** Shown beneath the header, where the keyboard cannot cover it. */
export function ToastView() {
  const styles = useStyles();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast.current);
  const message = typeof toast?.message === 'object' ? toast.message[language] : toast?.message;

  useEffect(() => {
    if (!toast || !message) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dispatch(toastHidden()), TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast, message, dispatch]);

  if (!toast) return null;
  const { icon, color } = TOAST_KINDS[toast.kind];
  return (
    <View style={[styles.container, { top: insets.top + size.button }]}>
      <Row role="alert" gap="sm" style={styles.toast}>
        <Icon icon={icon} color={color} />
        <Text variant="footnote" bold>
          {message}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
