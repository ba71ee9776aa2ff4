import type { SpecItem } from '@hoverbook/core/catalog/model';
import { formatSpecValue, SPEC_DICTIONARY } from '@hoverbook/core/catalog/spec-dictionary';
import { pickKeySpecs } from '@hoverbook/core/catalog/specs';
import { Grid } from '../../../components/Grid';
import { Hero } from '../../../components/Hero';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useLanguage } from '../../../i18n/strings';

const KEY_FIGURE_COUNT = 4;

export function KeyFigures({ specs }: { specs: SpecItem[] }) {
  const language = useLanguage();
  const keySpecs = pickKeySpecs(specs, KEY_FIGURE_COUNT);
  if (keySpecs.length === 0) return null;
  return (
    <Hero>
      <Grid>
        {keySpecs.map(({ key, value }) => (
          <Column key={key} accessible>
            <Text variant="heading" color="onHero">
              {formatSpecValue(key, value, language)}
            </Text>
            <Text variant="caption" color="onHeroSecondary">
              {SPEC_DICTIONARY[key].label[language]}
            </Text>
          </Column>
        ))}
      </Grid>
    </Hero>
  );
}
