import type { Review } from '@hoverbook/core/catalog/review';
import { Avatar } from '../../../components/Avatar';
import { DeleteButton } from '../../../components/DeleteButton';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../device/DeviceContext';
import { formatTimeAgo } from '../../../i18n/formatDates';
import { modelStrings } from '../../../i18n/modelStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useDeleteReviewMutation } from '../../../store/catalog/activityApi';
import { useUser } from '../../../store/hooks';
import { Stars } from './Stars';

export function ReviewByline({ review }: { review: Review }) {
  const language = useLanguage();
  const nowMs = useDevice().getTimeMs();
  return (
    <Row gap="sm" wrap>
      <Stars count={review.stars} />
      <Text variant="caption" color="hint">
        {formatTimeAgo(review.createdAt, nowMs, language)}
      </Text>
    </Row>
  );
}

export function DeleteReviewButton({ reviewId }: { reviewId: string }) {
  const t = useStrings(modelStrings);
  const [deleteReview] = useDeleteReviewMutation();
  return (
    <DeleteButton
      confirmationTitle={t('deleteReviewTitle')}
      onDelete={() => deleteReview(reviewId).unwrap()}
    />
  );
}

export function ReviewItem({ review }: { review: Review }) {
  const t = useStrings(modelStrings);
  const user = useUser();
  const nickname = review.author?.nickname ?? t('deletedMember');
  const canDelete = user?.role === 'editor' || user?.id === review.userId;
  return (
    <Column gap="sm" padding="lg">
      <Row gap="md">
        <Avatar nickname={nickname} avatarUrl={review.author?.avatarUrl ?? null} size="sm" />
        <Column flex>
          <Text variant="footnote" bold>
            {nickname}
          </Text>
          <ReviewByline review={review} />
        </Column>
        {canDelete && <DeleteReviewButton reviewId={review.id} />}
      </Row>
      {review.text !== '' && <Text>{review.text}</Text>}
    </Column>
  );
}
