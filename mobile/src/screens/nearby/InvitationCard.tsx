import type { Invitation, InvitationStatus } from '@hoverbook/core/nearby/invitation';
import { useRecyclingState } from '@shopify/flash-list';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { describeCoordinate } from '../../components/map/placeLabels';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDevice } from '../../device/DeviceContext';
import { formatDate, formatTimeAgo } from '../../i18n/formatDates';
import { invitationStrings } from '../../i18n/invitationStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme/ThemeContext';
import type { ToneName } from '../../theme/themes';
import { radius, size, space } from '../../theme/tokens';
import { InvitationActions } from './InvitationActions';
import { MeetingSpotSheet } from './MeetingSpotSheet';
import { THEME_ICONS } from './themeIcons';

const STATUS_TONES: Record<InvitationStatus, ToneName> = {
  pending: 'orange',
  accepted: 'green',
  declined: 'red',
  cancelled: 'grey',
  expired: 'grey',
};

interface InvitationCardProps {
  invitation: Invitation;
  memberId: string;
}

export function InvitationCard({ invitation, memberId }: InvitationCardProps) {
  const t = useStrings(invitationStrings);
  const language = useLanguage();
  const device = useDevice();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const [isMapOpen, setIsMapOpen] = useRecyclingState(false, [invitation.id]);
  const { status, theme, message } = invitation;
  const otherPilot = invitation.toUserId === memberId ? invitation.fromUser : invitation.toUser;

  return (
    <Card gap="md">
      <Row gap="sm">
        <Touchable
          style={styles.pilot}
          onPress={() => navigation.push('Pilot', { id: otherPilot.id })}
        >
          <Avatar nickname={otherPilot.nickname} avatarUrl={otherPilot.avatarUrl} />
          <Column flex>
            <Text variant="subheading" numberOfLines={1}>
              {otherPilot.nickname}
            </Text>
            <Row gap="xs">
              <Icon icon={THEME_ICONS[theme]} size="sm" color="hint" />
              <Text variant="caption" color="hint">
                {t(theme)} · {formatTimeAgo(invitation.createdAt, device.getTimeMs(), language)}
              </Text>
            </Row>
          </Column>
        </Touchable>
        <Badge label={t(status)} tone={STATUS_TONES[status]} />
      </Row>
      {message !== '' && <Text selectable>{message}</Text>}
      <Touchable style={styles.meeting} onPress={() => setIsMapOpen(true)}>
        <Row gap="sm">
          <Icon icon={CalendarClock} size="sm" color="secondary" />
          <Text variant="footnote" bold>
            {formatDate(invitation.meetAt, language, 'weekdayTime')}
          </Text>
        </Row>
        <Row gap="sm">
          <Icon icon={MapPin} size="sm" color="secondary" />
          <Text variant="footnote" flex>
            {describeCoordinate(invitation, language)}
          </Text>
          <Text variant="footnote" tone="blue" bold>
            {t('viewMap')}
          </Text>
        </Row>
      </Touchable>
      <InvitationActions invitation={invitation} memberId={memberId} />
      {isMapOpen && (
        <MeetingSpotSheet invitation={invitation} onClose={() => setIsMapOpen(false)} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pilot: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  meeting: {
    gap: space.xs,
    minHeight: size.touchTarget,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
}));
