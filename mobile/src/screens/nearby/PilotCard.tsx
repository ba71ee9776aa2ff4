import type { NearbyPilot } from '@hoverbook/core/nearby/pilot';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { formatInterest, formatModelNames, formatPilotDistance } from '../../i18n/formatPilot';
import { useLanguage } from '../../i18n/strings';

const MAX_SHOWN_INTERESTS = 3;

export function PilotCard({ pilot, onPress }: { pilot: NearbyPilot; onPress(): void }) {
  const language = useLanguage();
  const { nickname, avatarUrl, distanceKm, interests } = pilot;
  const hiddenInterestCount = interests.length - MAX_SHOWN_INTERESTS;
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <Avatar nickname={nickname} avatarUrl={avatarUrl} />
        <Column gap="xs" flex>
          <Column>
            <Row gap="sm">
              <Text variant="subheading" numberOfLines={1} flex>
                {nickname}
              </Text>
              {distanceKm !== null && (
                <Text variant="caption" color="accent" bold>
                  {formatPilotDistance(distanceKm, language)}
                </Text>
              )}
            </Row>
            <Text variant="footnote" color="secondary" numberOfLines={1}>
              {formatModelNames(pilot, language)}
            </Text>
          </Column>
          {interests.length > 0 && (
            <Row gap="xs" wrap>
              {interests.slice(0, MAX_SHOWN_INTERESTS).map((interest, index) => (
                <Badge key={index} label={formatInterest(interest, language)} tone="teal" />
              ))}
              {hiddenInterestCount > 0 && <Badge label={`+${hiddenInterestCount}`} tone="grey" />}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}
