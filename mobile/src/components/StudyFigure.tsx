import type { Language } from '@hoverbook/core/common/language';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parse, SvgAst, type XmlAST } from 'react-native-svg';
import { defineStrings, useLanguage, useStrings } from '../i18n/strings';
import { DARK_FIGURE_PALETTE } from '../theme/figurePalette';
import { useTheme } from '../theme/ThemeContext';
import { fontFamily } from '../theme/tokens';

const MAX_WIDTH = 440;
const FULL_SIZE = { width: '100%', height: '100%' };

const figureStrings = defineStrings({
  label: { zh: '示意图：{{labels}}', en: 'Figure: {{labels}}' },
});

type XmlNode = XmlAST | string;

function isShownIn(node: XmlNode, language: Language): boolean {
  return typeof node === 'string' || (node.props.systemLanguage ?? language) === language;
}

/** react-native-svg does not implement `systemLanguage`, so it is resolved here. */
function adaptElement(
  element: XmlAST,
  language: Language,
  palette: Record<string, string>,
): XmlAST {
  const attributes = Object.entries(element.props)
    .filter(([name]) => name !== 'systemLanguage')
    .map(([name, value]) => [name, palette[String(value)] ?? value]);
  if (element.tag === 'text') attributes.push(['fontFamily', fontFamily.regular]);
  const children = element.children
    .filter(child => isShownIn(child, language))
    .map(child => (typeof child === 'string' ? child : adaptElement(child, language, palette)));
  return { ...element, props: Object.fromEntries(attributes), children };
}

function collectLabels(node: XmlNode): string[] {
  return typeof node === 'string' ? [node] : node.children.flatMap(collectLabels);
}

function parseFigure(svg: string, language: Language, palette: Record<string, string>) {
  let labels: string[] = [];
  const ast = parse(svg, root => {
    const adaptedRoot = adaptElement(root, language, palette);
    labels = collectLabels(adaptedRoot);
    return adaptedRoot;
  });
  const [, , width = 1, height = 1] = String(ast?.props.viewBox).split(' ').map(Number);
  return { ast, labels, aspectRatio: width / height };
}

interface StudyFigureProps {
  svg: string;
  /** Defaults to the app's language. */
  language?: Language;
}

/** A figure from the question bank, as wide as its parent and in the theme's colours. */
export const StudyFigure = memo(function StudyFigure({ svg, language }: StudyFigureProps) {
  const t = useStrings(figureStrings);
  const appLanguage = useLanguage();
  const { isDark } = useTheme();
  const { ast, labels, aspectRatio } = useMemo(
    () => parseFigure(svg, language ?? appLanguage, isDark ? DARK_FIGURE_PALETTE : {}),
    [svg, language, appLanguage, isDark],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('label', { labels: labels.join(', ') })}
      style={[styles.figure, { aspectRatio }]}
    >
      <SvgAst ast={ast} override={FULL_SIZE} />
    </View>
  );
});

const styles = StyleSheet.create({
  figure: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
});
