import { localizeResource } from '@hoverbook/core/common/language';
import Star from 'lucide-react-native/icons/star';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { PagedList } from '../../../components/PagedList';
import { Screen, ScrollContent } from '../../../components/Screen';
import { modelStrings } from '../../../i18n/modelStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { useRunAsMember } from '../../../navigation/useRunAsMember';
import { isNotFoundError } from '../../../services/apiError';
import { useListReviewsInfiniteQuery } from '../../../store/catalog/activityApi';
import { useModel, useOwnModelData } from '../../../store/catalog/catalogQueries';
import { useOfflineCopy } from '../../../store/useOfflineCopy';
import { RatingSummary } from './RatingSummary';
import { ReviewItem } from './ReviewItem';

export default function ModelReviewsScreen({ route, navigation }: ScreenProps<'ModelReviews'>) {
  const { modelId } = route.params;
  const t = useStrings(modelStrings);
  const language = useLanguage();
  const runAsMember = useRunAsMember();
  const modelQuery = useModel(modelId);
  const model = modelQuery.currentData;
  const ownReview = useOwnModelData(modelId).currentData?.review;
  const query = useOfflineCopy(useListReviewsInfiniteQuery(modelId));
  if (isNotFoundError(modelQuery.error)) {
    return (
      <Screen title={t('reviews')}>
        <ScrollContent>
          <ErrorState error={modelQuery.error} onRetry={modelQuery.refetch} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      title={model ? localizeResource(model, language).name : t('reviews')}
      footer={
        <Button
          label={t(ownReview ? 'editReview' : 'writeReview')}
          flex={1}
          onPress={() => runAsMember(() => navigation.navigate('ReviewForm', { modelId }))}
        />
      }
    >
      <PagedList
        query={query}
        header={
          model?.ratingCount ? (
            <Card flush>
              <RatingSummary model={model} />
            </Card>
          ) : undefined
        }
        getKey={review => review.id}
        renderItem={review => (
          <Card flush>
            <ReviewItem review={review} />
          </Card>
        )}
        empty={
          <EmptyState
            icon={Star}
            tone="orange"
            title={t('noReviewsTitle')}
            message={t('noReviewsMessage')}
          />
        }
      />
    </Screen>
  );
}
