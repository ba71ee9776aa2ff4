import type { Author } from '@hoverbook/core/account/user';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDevice } from '../../device/DeviceContext';
import { circleStrings } from '../../i18n/circleStrings';
import { formatTimeAgo } from '../../i18n/formatDates';
import { useLanguage, useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { size } from '../../theme/tokens';

interface BylineProps {
  item: { author: Author | null; createdAt: string; editedAt?: string | null };
  compact?: boolean;
}

/** The author and age of a post or a comment. It opens the author's profile. */
export function Byline({ item: { author, createdAt, editedAt }, compact }: BylineProps) {
  const t = useStrings(circleStrings);
  const navigation = useAppNavigation();
  const time = formatTimeAgo(createdAt, useDevice().getTimeMs(), useLanguage());
  const nickname = author?.nickname ?? t('deletedMember');
  const content = (
    <Row gap="md">
      <Avatar
        nickname={nickname}
        avatarUrl={author?.avatarUrl ?? null}
        size={compact ? 'sm' : 'md'}
      />
      <Column style={styles.shrink}>
        <Text
          variant={compact ? 'footnote' : 'body'}
          color={author ? 'text' : 'hint'}
          numberOfLines={1}
          bold
        >
          {nickname}
        </Text>
        <Text variant="caption" color="hint">
          {editedAt ? t('editedTime', { time }) : time}
        </Text>
      </Column>
    </Row>
  );
  if (!author) return <Column style={styles.target}>{content}</Column>;
  return (
    <Touchable
      onPress={() => navigation.navigate('Pilot', { id: author.id })}
      style={styles.target}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: size.touchTarget, justifyContent: 'center' },
  shrink: { flexShrink: 1 },
});
