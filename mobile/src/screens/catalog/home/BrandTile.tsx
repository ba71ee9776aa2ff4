import type { Brand } from '@hoverbook/core/catalog/brand';
import { localizeResource } from '@hoverbook/core/common/language';
import { StyleSheet, View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import { Card } from '../../../components/Card';
import { Picture } from '../../../components/Picture';
import { Text } from '../../../components/Text';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { catalogSize } from '../../../theme/catalogTokens';
import { useTheme } from '../../../theme/ThemeContext';
import type { ToneName } from '../../../theme/themes';
import { fontFamily, iconSize, opacity, radius, space, typography } from '../../../theme/tokens';

const MAX_SHORT_WORDMARK_LENGTH = 8;

function InitialWatermark({ wordmark, tone }: { wordmark: string; tone: ToneName }) {
  const { tones } = useTheme();
  const [initial = ''] = Array.from(wordmark);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <SvgText
          x="84%"
          y="108%"
          textAnchor="middle"
          fontFamily={fontFamily.bold}
          fontSize={catalogSize.brandInitial}
          fill={tones[tone].text}
          fillOpacity={opacity.watermark}
        >
          {initial.toUpperCase()}
        </SvgText>
      </Svg>
    </View>
  );
}

interface BrandTileProps {
  brand: Brand;
  tone: ToneName;
  onPress(): void;
}

export function BrandTile({ brand, tone, onPress }: BrandTileProps) {
  const t = useStrings(catalogStrings);
  const { name } = localizeResource(brand, useLanguage());
  const wordmark = localizeResource(brand, 'en').name;
  const modelCount = t('modelCount', { count: brand.modelCount });
  return (
    <Card flush aria-label={`${name}, ${modelCount}`} onPress={onPress} style={styles.tile}>
      {brand.logoUrl ? (
        <Picture url={brand.logoUrl} thumbnail resizeMode="contain" style={styles.logo} />
      ) : (
        <>
          <InitialWatermark wordmark={wordmark} tone={tone} />
          <Text
            variant={wordmark.length > MAX_SHORT_WORDMARK_LENGTH ? 'footnote' : 'subheading'}
            tone={tone}
            numberOfLines={1}
            adjustsFontSizeToFit
            bold
            style={styles.wordmark}
          >
            {wordmark}
          </Text>
        </>
      )}
      <Text variant="caption" color="secondary">
        {name === wordmark ? modelCount : `${name} · ${modelCount}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingLeft: space.sm + space.xxs,
    paddingRight: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.lg,
  },
  wordmark: { lineHeight: typography.subheading.lineHeight },
  logo: { width: '100%', height: iconSize.lg, backgroundColor: 'transparent' },
});
