import type { EditorOverview } from '@hoverbook/core/editor/records';
import { Hero } from '../../components/Hero';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { editorStrings } from '../../i18n/editorStrings';
import { useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme/ThemeContext';
import { radius, size, space } from '../../theme/tokens';

function QueueTile({ label, count, onPress }: { label: string; count: number; onPress(): void }) {
  return (
    <Touchable aria-label={`${label}, ${count}`} onPress={onPress} style={useStyles().tile}>
      <Text variant="title" color={count > 0 ? 'heroHighlight' : 'onHero'}>
        {count}
      </Text>
      <Text variant="caption" color="onHero" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function QueueHero({ overview }: { overview: EditorOverview }) {
  const { reportedQuestionCount, reportedPostCount, draftCount } = overview;
  const t = useStrings(editorStrings);
  const navigation = useAppNavigation();
  const waitingCount = reportedQuestionCount + reportedPostCount + draftCount;
  return (
    <Hero>
      <Text variant="title" color="onHero">
        {waitingCount > 0 ? t('waitingCount', { count: waitingCount }) : t('nothingWaiting')}
      </Text>
      <Row gap="sm" align="stretch">
        <QueueTile
          label={t('reportedQuestions')}
          count={reportedQuestionCount}
          onPress={() => navigation.navigate('ReportedQuestions')}
        />
        <QueueTile
          label={t('reportedPosts')}
          count={reportedPostCount}
          onPress={() => navigation.navigate('ReportedPosts')}
        />
        <QueueTile
          label={t('drafts')}
          count={draftCount}
          onPress={() => navigation.navigate('Records', { resource: 'questions', status: 'draft' })}
        />
      </Row>
    </Hero>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: size.border,
    borderColor: colors.heroBorder,
    backgroundColor: colors.heroWell,
  },
}));
