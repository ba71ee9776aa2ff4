import { View } from 'react-native';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { createStyles } from '../theme/ThemeContext';
import { avatarSize, radius, space } from '../theme/tokens';
import { Card } from './Card';
import { Column, Row } from './Layout';

const ROW_COUNT = 5;
const LINE_WIDTHS = ['70%', '95%', '40%'] as const;

export function Skeleton() {
  const t = useStrings(commonStrings);
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="md">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.picture} />
            <Column gap="md" flex>
              {LINE_WIDTHS.map(width => (
                <View key={width} style={[styles.line, { width }]} />
              ))}
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picture: {
    width: avatarSize.lg,
    height: avatarSize.lg,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
  line: { height: space.md, borderRadius: radius.pill, backgroundColor: colors.well },
}));
