import type { Model } from '@hoverbook/core/catalog/model';
import Check from 'lucide-react-native/icons/check';
import { Button } from '../../../components/Button';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { modelStrings } from '../../../i18n/modelStrings';
import { useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { CompareButton } from '../compare/CompareButton';
import { useCompareTray } from '../compare/useCompareTray';

export function ModelActions({ model }: { model: Model }) {
  const t = useStrings(modelStrings);
  const tCatalog = useStrings(catalogStrings);
  const navigation = useAppNavigation();
  const { modelIds, toggleModel } = useCompareTray();
  const isCompared = modelIds.includes(model.id);
  return (
    <>
      <CompareButton />
      <Button
        label={tCatalog(isCompared ? 'addedToCompare' : 'addToCompare')}
        icon={isCompared ? Check : undefined}
        variant={isCompared ? 'tinted' : 'secondary'}
        flex={1}
        onPress={() => toggleModel(model)}
      />
      <Button
        label={t('findDealer')}
        flex={1}
        onPress={() => navigation.navigate('Places', { kind: 'dealer', brandId: model.brandId })}
      />
    </>
  );
}
