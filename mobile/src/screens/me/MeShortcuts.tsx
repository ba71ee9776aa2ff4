import ChartLine from 'lucide-react-native/icons/chart-line';
import Heart from 'lucide-react-native/icons/heart';
import Images from 'lucide-react-native/icons/images';
import Star from 'lucide-react-native/icons/star';
import { Grid } from '../../components/Grid';
import { ShortcutTile } from '../../components/ShortcutTile';
import { circleStrings } from '../../i18n/circleStrings';
import { meStrings } from '../../i18n/meStrings';
import { useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { minColumnWidth } from '../../theme/tokens';

export function MeShortcuts({ runAsMember }: { runAsMember(action: () => void): void }) {
  const t = useStrings(meStrings);
  const tCircle = useStrings(circleStrings);
  const navigation = useAppNavigation();
  return (
    <Grid minColumnWidth={minColumnWidth.shortcutTile}>
      <ShortcutTile
        icon={Heart}
        tone="red"
        title={t('favourites')}
        subtitle={t('favouritesHint')}
        onPress={() => runAsMember(() => navigation.navigate('Favourites'))}
      />
      <ShortcutTile
        icon={Images}
        tone="blue"
        title={tCircle('myPosts')}
        subtitle={t('myPostsHint')}
        onPress={() => runAsMember(() => navigation.navigate('MyPosts'))}
      />
      <ShortcutTile
        icon={Star}
        tone="orange"
        title={t('myReviews')}
        subtitle={t('myReviewsHint')}
        onPress={() => runAsMember(() => navigation.navigate('MyReviews'))}
      />
      <ShortcutTile
        icon={ChartLine}
        tone="green"
        title={t('examHistory')}
        subtitle={t('examHistoryHint')}
        onPress={() => navigation.navigate('ExamHistory')}
      />
    </Grid>
  );
}
