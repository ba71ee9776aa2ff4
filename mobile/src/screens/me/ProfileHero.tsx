import type { User } from '@hoverbook/core/account/user';
import { useIsFocused } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Hero } from '../../components/Hero';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { formatCity } from '../../i18n/formatCity';
import { formatDate } from '../../i18n/formatDates';
import { meStrings } from '../../i18n/meStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useGetProfileSummaryQuery } from '../../store/account/accountApi';
import { createStyles } from '../../theme/ThemeContext';
import { radius, size, space } from '../../theme/tokens';

function Statistic({ label, count }: { label: string; count: number | undefined }) {
  return (
    <Column accessible align="center" flex>
      <Text variant="title" color="onHero">
        {count ?? '—'}
      </Text>
      <Text variant="caption" color="onHeroSecondary">
        {label}
      </Text>
    </Column>
  );
}

export function ProfileHero({ user }: { user: User }) {
  const t = useStrings(meStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const styles = useStyles();
  // Refetches each time the tab is shown. `data` keeps the last counts meanwhile.
  const { data: summary } = useGetProfileSummaryQuery(undefined, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: true,
  });
  const joinedText = t('joined', { month: formatDate(user.createdAt, language, 'month') });
  return (
    <Hero>
      <Row gap="md">
        <View style={styles.avatarRing}>
          <Avatar nickname={user.nickname} avatarUrl={user.avatarUrl} size="lg" />
        </View>
        <Column flex>
          <Text variant="heading" color="onHero">
            {user.nickname}
          </Text>
          {user.city ? (
            <Text variant="footnote" color="onHeroSecondary">
              {formatCity(user.city, language)}
            </Text>
          ) : null}
          <Text variant="caption" color="onHeroSecondary">
            {joinedText}
          </Text>
        </Column>
        <View style={styles.editButton}>
          <IconButton
            icon={Pencil}
            color="onHero"
            label={t('editProfile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </View>
      </Row>
      <Row style={styles.statistics}>
        <Statistic label={t('postCount')} count={summary?.postCount} />
        <Statistic label={t('likeCount')} count={summary?.receivedLikeCount} />
        <Statistic label={t('droneCount')} count={summary?.ownedModels.length} />
      </Row>
    </Hero>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatarRing: {
    borderRadius: radius.pill,
    borderWidth: size.thickBorder,
    borderColor: colors.heroBorder,
  },
  editButton: { borderRadius: radius.pill, backgroundColor: colors.heroWell },
  statistics: {
    paddingTop: space.md,
    borderTopWidth: size.border,
    borderTopColor: colors.heroBorder,
  },
}));
