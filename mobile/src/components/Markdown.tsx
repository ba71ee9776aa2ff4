import { memo } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import MarkdownDisplay, {
  hasParents,
  MarkdownIt,
  type RenderRules,
} from 'react-native-markdown-display';
import { useDevice } from '../device/DeviceContext';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { useTheme } from '../theme/ThemeContext';
import { maxFontScale, radius } from '../theme/tokens';
import { createMarkdownStyles } from './markdownStyles';
import { Picture } from './Picture';
import { useToast } from './useToast';

const WEB_URL_PATTERN = /^https?:\/\//i;

const parser = MarkdownIt({ html: false });

const rules: RenderRules = {
  textgroup: ({ key }, children, parents, markdownStyles) => (
    <NativeText
      key={key}
      maxFontSizeMultiplier={hasParents(parents, 'table') ? maxFontScale.label : maxFontScale.text}
      style={markdownStyles.textgroup}
    >
      {children}
    </NativeText>
  ),
  // A picture from another host would tell that host who is reading, so only our own are shown.
  image: ({ key, attributes }) =>
    String(attributes.src).startsWith('/media/') ? (
      <Picture key={key} url={attributes.src} label={attributes.alt} style={styles.picture} />
    ) : null,
};

/** Raw HTML stays text, and only web links open. */
export const Markdown = memo(function Markdown({ source }: { source: string }) {
  const t = useStrings(commonStrings);
  const device = useDevice();
  const toast = useToast();

  function openLink(url: string): boolean {
    if (WEB_URL_PATTERN.test(url)) device.openUrl(url).catch(() => toast.showInfo(t('linkFailed')));
    // False stops the library from opening the link itself.
    return false;
  }

  return (
    <MarkdownDisplay
      markdownit={parser}
      rules={rules}
      style={createMarkdownStyles(useTheme())}
      onLinkPress={openLink}
    >
      {source}
    </MarkdownDisplay>
  );
});

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.lg },
});
