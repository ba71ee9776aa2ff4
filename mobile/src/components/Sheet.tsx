import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { createStyles } from '../theme/ThemeContext';
import { radius, size, space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ModalOverlays } from './OverlayHost';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Buttons that stay in view beneath the content. */
  footer?: ReactNode;
  /** Fills the height and does not scroll, for a child that is a list or a map. */
  fullHeight?: boolean;
}

function SheetPanel({ title, onClose, footer, fullHeight, children }: SheetProps) {
  const t = useStrings(commonStrings);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.scrim}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={[!fullHeight && styles.grow, { minHeight: insets.top + size.touchTarget }]}
      />
      <View style={[styles.panel, fullHeight && styles.grow, { paddingBottom: insets.bottom }]}>
        <Row style={styles.header}>
          <Text variant="heading" role="heading" flex>
            {title}
          </Text>
          <IconButton icon={X} color="secondary" label={t('close')} onPress={onClose} />
        </Row>
        {fullHeight ? (
          <Column flex>{children}</Column>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? <Row style={styles.footer}>{footer}</Row> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet. It is open while it is mounted. */
export function Sheet(props: SheetProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={() => props.onClose()}
    >
      <SafeAreaProvider>
        <SheetPanel {...props} />
        <ModalOverlays />
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  grow: { flex: 1 },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    borderTopWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  header: { padding: space.sm, paddingLeft: space.xl },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: size.border,
    borderTopColor: colors.border,
  },
}));
