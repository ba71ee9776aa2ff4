import { MAX_COMPARED_MODELS } from '@hoverbook/core/catalog/comparison';
import type { Model } from '@hoverbook/core/catalog/model';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ModelThumbnail } from '../../../components/catalog/ModelThumbnail';
import { Column, Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import type { ScreenHeaderProps } from '../../../components/ScreenHeader';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { MODEL_PICTURE_RATIO } from '../../../theme/catalogTokens';
import { createStyles } from '../../../theme/ThemeContext';
import { radius } from '../../../theme/tokens';
import { useCompareTray } from './useCompareTray';

function CompareTray({ models }: { models: Model[] }) {
  const t = useStrings(catalogStrings);
  const navigation = useAppNavigation();
  const styles = useStyles();
  const slots = Array.from({ length: MAX_COMPARED_MODELS }, (_, index) => models[index]);
  return (
    <>
      <Row aria-hidden gap="xs" flex>
        {slots.map((model, index) => (
          <Column key={index} flex>
            {model ? <ModelThumbnail model={model} /> : <View style={styles.emptySlot} />}
          </Column>
        ))}
      </Row>
      <Button
        label={t('compareWithCount', { count: models.length })}
        compact
        onPress={() => navigation.navigate('Compare')}
      />
    </>
  );
}

/** A screen whose footer is the compare tray, while the tray holds any model. */
export function ScreenWithTray(props: PropsWithChildren<ScreenHeaderProps>) {
  const { models } = useCompareTray();
  return <Screen {...props} footer={models.length > 0 && <CompareTray models={models} />} />;
}

const useStyles = createStyles(({ colors }) => ({
  emptySlot: {
    aspectRatio: MODEL_PICTURE_RATIO,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
}));
