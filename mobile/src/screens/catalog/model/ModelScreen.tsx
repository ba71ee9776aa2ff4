import type { Model } from '@hoverbook/core/catalog/model';
import { formatRetailPrice } from '@hoverbook/core/catalog/prices';
import { localizeResource } from '@hoverbook/core/common/language';
import Heart from 'lucide-react-native/icons/heart';
import { useEffect } from 'react';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useToast } from '../../../components/useToast';
import { listSpecHighlights } from '../../../i18n/formatModel';
import { modelStrings } from '../../../i18n/modelStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { useRunAsMember } from '../../../navigation/useRunAsMember';
import {
  useRecordModelViewMutation,
  useSetFavouriteMutation,
} from '../../../store/catalog/activityApi';
import { useModel, useOwnModelData } from '../../../store/catalog/catalogQueries';
import { ReviewSection } from '../reviews/ReviewSection';
import { ShareButton } from '../ShareButton';
import { Gallery } from './Gallery';
import { KeyFigures } from './KeyFigures';
import { LicenceCard } from './LicenceCard';
import { ModelActions } from './ModelActions';
import { ModelIntroduction } from './ModelIntroduction';
import { PriceCard } from './PriceCard';
import { RelatedArticles } from './RelatedArticles';
import { SpecSection } from './SpecSection';

export default function ModelScreen({ route, navigation }: ScreenProps<'Model'>) {
  const modelId = route.params.id;
  const t = useStrings(modelStrings);
  const language = useLanguage();
  const toast = useToast();
  const runAsMember = useRunAsMember();
  const query = useModel(modelId);
  const ownData = useOwnModelData(modelId).currentData;
  const isFavourite = ownData?.isFavourite ?? query.isInFavourites;
  const [setFavourite] = useSetFavouriteMutation();
  const [recordView, { data: viewCounts }] = useRecordModelViewMutation();

  useEffect(() => void recordView(modelId), [recordView, modelId]);

  const toggleFavourite = () =>
    runAsMember(() =>
      setFavourite({ modelId, isFavourite: !isFavourite }).unwrap().catch(toast.showError),
    );
  const openPriceForm = () => runAsMember(() => navigation.navigate('PriceForm', { modelId }));
  const openReviewForm = () => runAsMember(() => navigation.navigate('ReviewForm', { modelId }));

  const renderHeaderActions = (model: Model) => (
    <>
      <IconButton
        icon={Heart}
        color={isFavourite ? 'danger' : 'text'}
        filled={isFavourite}
        label={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
        onPress={toggleFavourite}
      />
      <ShareButton
        title={localizeResource(model, language).name}
        summary={`${formatRetailPrice(model, language)}\n${listSpecHighlights(model, language).join(' · ')}`}
        path={`models/${model.id}`}
      />
    </>
  );

  return (
    <Screen
      title={t('title')}
      actions={query.currentData && renderHeaderActions(query.currentData)}
      footer={query.currentData && <ModelActions model={query.currentData} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>
          {model => (
            <>
              <Gallery imageUrls={model.images} />
              <ModelIntroduction model={{ ...model, ...viewCounts }} />
              <PriceCard
                model={model}
                ownPrice={ownData?.purchasePrice}
                onReportPrice={openPriceForm}
              />
              <KeyFigures specs={model.specs} />
              <LicenceCard model={model} />
              <SpecSection model={model} />
              <ReviewSection
                model={model}
                hasOwnReview={Boolean(ownData?.review)}
                onWriteReview={openReviewForm}
              />
              <RelatedArticles modelId={model.id} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
