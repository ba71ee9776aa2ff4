import type { Brand } from '@hoverbook/core/catalog/brand';
import { localizeResource } from '@hoverbook/core/common/language';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Grid } from '../../../components/Grid';
import { Picture } from '../../../components/Picture';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { commonStrings } from '../../../i18n/commonStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { iconSize, radius, space } from '../../../theme/tokens';

const COLUMN_COUNT = 3;
const PREVIEW_BRAND_COUNT = 6;

function BrandTile({ brand, onPress }: { brand: Brand; onPress(): void }) {
  const t = useStrings(catalogStrings);
  const { name } = localizeResource(brand, useLanguage());
  const wordmark = localizeResource(brand, 'en').name;
  const modelCount = t('modelCount', { count: brand.modelCount });
  return (
    <Card aria-label={`${name}, ${modelCount}`} onPress={onPress} style={styles.tile}>
      {brand.logoUrl ? (
        <Picture url={brand.logoUrl} thumbnail resizeMode="contain" style={styles.logo} />
      ) : (
        <Text align="center" numberOfLines={1} adjustsFontSizeToFit bold>
          {wordmark}
        </Text>
      )}
      <Text variant="caption" color="hint" align="center">
        {name === wordmark ? modelCount : `${name} · ${modelCount}`}
      </Text>
    </Card>
  );
}

export function BrandSection({ brands }: { brands: Brand[] }) {
  const t = useStrings(catalogStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openBrand(brandId: string) {
    setIsSheetOpen(false);
    navigation.navigate('ModelList', { brandId });
  }

  const renderGrid = (gridBrands: Brand[]) => (
    <Grid columnCount={COLUMN_COUNT} gap="sm">
      {gridBrands.map(brand => (
        <BrandTile key={brand.id} brand={brand} onPress={() => openBrand(brand.id)} />
      ))}
    </Grid>
  );

  return (
    <>
      <Section
        title={t('brands')}
        action={{ label: tCommon('seeAll'), onPress: () => setIsSheetOpen(true) }}
      >
        {renderGrid(brands.slice(0, PREVIEW_BRAND_COUNT))}
      </Section>
      {isSheetOpen && (
        <Sheet title={t('brands')} onClose={() => setIsSheetOpen(false)}>
          {renderGrid(brands)}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  logo: { width: '100%', height: iconSize.lg, backgroundColor: 'transparent' },
});
