import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/ThemeContext';
import { size, space } from '../theme/tokens';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface ScreenProps extends PropsWithChildren<ScreenHeaderProps> {
  /** The buttons of the sticky action bar. */
  footer?: ReactNode;
}

/** The frame of every screen. Its child is a `ScrollContent`, a list or a state view. */
export function Screen({ children, footer, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasBottomBar = headerProps.isTab || Boolean(footer);
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so it may cover the footer's inset too.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScreenHeader {...headerProps} />
      <OfflineBanner />
      <SafeAreaInsetsContext value={hasBottomBar ? NO_INSETS : insets}>
        <View style={styles.body}>{children}</View>
      </SafeAreaInsetsContext>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: space.md + insets.bottom }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** Gutters for scrolling content, clear of the home indicator. */
export function useContentPadding() {
  const { bottom } = useSafeAreaInsets();
  return { paddingTop: space.xs, paddingHorizontal: space.lg, paddingBottom: space.xl + bottom };
}

interface ScrollContentProps extends PropsWithChildren {
  onRefresh?(): unknown;
  ref?: Ref<ScrollView>;
}

export function ScrollContent({ children, onRefresh, ref }: ScrollContentProps) {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[useStyles().content, useContentPadding()]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { gap: space.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: size.border,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
