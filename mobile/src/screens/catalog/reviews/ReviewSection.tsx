import type { Model } from '@hoverbook/core/catalog/model';
import Pencil from 'lucide-react-native/icons/pencil';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { ListGroup } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { commonStrings } from '../../../i18n/commonStrings';
import { modelStrings } from '../../../i18n/modelStrings';
import { useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { listLoadedItems } from '../../../store/api';
import { useListReviewsInfiniteQuery } from '../../../store/catalog/activityApi';
import { useOfflineCopy } from '../../../store/useOfflineCopy';
import { RatingSummary } from './RatingSummary';
import { ReviewItem } from './ReviewItem';

const PREVIEW_REVIEW_COUNT = 3;

interface ReviewSectionProps {
  model: Model;
  hasOwnReview: boolean;
  onWriteReview(): void;
}

export function ReviewSection({ model, hasOwnReview, onWriteReview }: ReviewSectionProps) {
  const t = useStrings(modelStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const reviews = listLoadedItems(
    useOfflineCopy(useListReviewsInfiniteQuery(model.id)).currentData,
  );
  const hasReviews = model.ratingCount > 0;
  const seeAllAction = {
    label: tCommon('seeAll'),
    onPress: () => navigation.navigate('ModelReviews', { modelId: model.id }),
  };
  return (
    <Section title={t('reviews')} action={hasReviews ? seeAllAction : undefined}>
      <ListGroup>
        {hasReviews && <RatingSummary model={model} />}
        {reviews.slice(0, PREVIEW_REVIEW_COUNT).map(review => (
          <ReviewItem key={review.id} review={review} />
        ))}
        <Column gap="md" padding="lg">
          {!hasReviews && (
            <Text variant="footnote" color="secondary" align="center">
              {t('noReviewsMessage')}
            </Text>
          )}
          <Button
            label={t(hasOwnReview ? 'editReview' : 'writeReview')}
            icon={Pencil}
            variant="tinted"
            compact
            onPress={onWriteReview}
          />
        </Column>
      </ListGroup>
    </Section>
  );
}
