import type { Brand } from '@hoverbook/core/catalog/brand';
import { useState } from 'react';
import { Grid } from '../../../components/Grid';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { commonStrings } from '../../../i18n/commonStrings';
import { useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { ToneName } from '../../../theme/themes';
import { minColumnWidth } from '../../../theme/tokens';
import { BrandTile } from './BrandTile';

const COLUMN_COUNT = 3;
const PREVIEW_BRAND_COUNT = 6;
const TILE_TONES: ToneName[] = ['blue', 'orange', 'green', 'purple', 'teal'];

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
    <Grid columnCount={COLUMN_COUNT} minColumnWidth={minColumnWidth.smallTile} gap="sm">
      {gridBrands.map((brand, index) => (
        <BrandTile
          key={brand.id}
          brand={brand}
          tone={TILE_TONES[index % TILE_TONES.length] ?? 'blue'}
          onPress={() => openBrand(brand.id)}
        />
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
