import {
  PRESET_REASONS,
  type Report,
  type ReportedPost,
  type ReviewDecision,
} from '@hoverbook/core/community/report';
import Flag from 'lucide-react-native/icons/flag';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { formatTimeAgo } from '../../i18n/formatDates';
import { reportStrings } from '../../i18n/reportStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { createStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { Byline } from './Byline';
import { ImageGrid } from './ImageGrid';

function ReportRow({ report }: { report: Report }) {
  const t = useStrings(reportStrings);
  const time = formatTimeAgo(report.createdAt, useDevice().getTimeMs(), useLanguage());
  const presetReason = PRESET_REASONS.find(reason => reason === report.reason);
  return (
    <Row gap="sm">
      <Icon icon={Flag} size="sm" tone="orange" />
      <Text variant="footnote" flex>
        {presetReason ? t(presetReason) : report.reason}
      </Text>
      <Text variant="caption" color="secondary">
        {time}
      </Text>
    </Row>
  );
}

interface ReportedPostCardProps {
  post: ReportedPost;
  disabled: boolean;
  onDecide(decision: ReviewDecision): void;
}

export function ReportedPostCard({ post, disabled, onDecide }: ReportedPostCardProps) {
  const t = useStrings(reportStrings);
  const styles = useStyles();
  const earlierTexts = new Set(post.reports.map(report => report.reportedText));
  earlierTexts.delete(post.text);
  return (
    <Card gap="md" testID="reported-post">
      <Row gap="sm" justify="space-between">
        <Byline item={post} />
        <Badge label={t('reportCount', { count: post.reports.length })} tone="orange" />
      </Row>
      <Text>{post.text}</Text>
      <ImageGrid urls={post.images} />
      {[...earlierTexts].map(text => (
        <Notice key={text} tone="orange" title={t('reportedText')} message={text} />
      ))}
      <Column gap="sm" padding="md" style={styles.reasons}>
        {post.reports.map(report => (
          <ReportRow key={report.id} report={report} />
        ))}
      </Column>
      <Row gap="sm" align="stretch">
        <Button
          label={t('restore')}
          variant="secondary"
          compact
          flex={1}
          disabled={disabled}
          onPress={() => onDecide('restore')}
        />
        <Button
          label={t('uphold')}
          variant="danger"
          compact
          flex={1}
          disabled={disabled}
          onPress={() => onDecide('uphold')}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  reasons: { borderRadius: radius.md, backgroundColor: colors.well },
}));
