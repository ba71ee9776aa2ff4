import type { ReviewWithModel } from '@hoverbook/core/catalog/review';
import { localizeResource } from '@hoverbook/core/common/language';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ModelThumbnail } from '../../../components/catalog/ModelThumbnail';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { MemberGate } from '../../../components/MemberGate';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { commonStrings } from '../../../i18n/commonStrings';
import { modelStrings } from '../../../i18n/modelStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useListOwnReviewsInfiniteQuery } from '../../../store/catalog/activityApi';
import { useUser } from '../../../store/hooks';
import { useOfflineCopy } from '../../../store/useOfflineCopy';
import { space } from '../../../theme/tokens';
import { DeleteReviewButton, ReviewByline } from './ReviewItem';

function OwnReviewCard({ review }: { review: ReviewWithModel }) {
  const { modelId, model } = review;
  const t = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const { name } = localizeResource(model, useLanguage());
  return (
    <Card gap="sm" style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Model', { id: modelId })}>
        <Row gap="md">
          <ModelThumbnail model={model} size="sm" />
          <Text bold flex>
            {name}
          </Text>
          <Icon icon={ChevronRight} size="sm" color="hint" />
        </Row>
      </Touchable>
      {review.text !== '' && <Text>{review.text}</Text>}
      <Row>
        <Column flex>
          <ReviewByline review={review} />
        </Column>
        <IconButton
          icon={Pencil}
          color="secondary"
          label={t('edit')}
          onPress={() => navigation.navigate('ReviewForm', { modelId })}
        />
        <DeleteReviewButton reviewId={review.id} />
      </Row>
    </Card>
  );
}

export default function MyReviewsScreen({ navigation }: ScreenProps<'MyReviews'>) {
  const t = useStrings(modelStrings);
  const tCatalog = useStrings(catalogStrings);
  const query = useOfflineCopy(useListOwnReviewsInfiniteQuery(undefined, { skip: !useUser() }));
  return (
    <MemberGate title={t('myReviews')}>
      {() => (
        <Screen title={t('myReviews')}>
          <PagedList
            query={query}
            getKey={review => review.id}
            renderItem={review => <OwnReviewCard review={review} />}
            empty={
              <EmptyState
                icon={Star}
                tone="orange"
                title={t('noReviewsTitle')}
                message={t('noOwnReviewsMessage')}
                action={{
                  label: tCatalog('browseModels'),
                  onPress: () => navigation.navigate('ModelList'),
                }}
              />
            }
          />
        </Screen>
      )}
    </MemberGate>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.xs } });
