import { localizeResource } from '@hoverbook/core/common/language';
import type { PilotProfile } from '@hoverbook/core/nearby/pilot';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ModelThumbnail } from '../../components/catalog/ModelThumbnail';
import { Hero } from '../../components/Hero';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatCity } from '../../i18n/formatCity';
import { formatDate } from '../../i18n/formatDates';
import { formatInterest, formatPilotDistance } from '../../i18n/formatPilot';
import { nearbyStrings } from '../../i18n/nearbyStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useModelsByIds } from '../../store/catalog/useModelsByIds';

interface PilotDetailsProps {
  pilot: PilotProfile;
  distanceKm: number | undefined;
}

function PilotHero({ pilot, distanceKm }: PilotDetailsProps) {
  const t = useStrings(nearbyStrings);
  const language = useLanguage();
  const cityName = pilot.city && formatCity(pilot.city, language);
  const joinedText = t('joined', { month: formatDate(pilot.createdAt, language, 'month') });
  return (
    <Hero>
      <Row gap="lg">
        <Avatar nickname={pilot.nickname} avatarUrl={pilot.avatarUrl} size="lg" />
        <Column gap="xxs" flex>
          <Text variant="title" color="onHero" role="heading">
            {pilot.nickname}
          </Text>
          <Text variant="footnote" color="onHeroSecondary">
            {cityName ? `${cityName} · ${joinedText}` : joinedText}
          </Text>
          {distanceKm !== undefined && distanceKm >= 0 && (
            <Row gap="xs">
              <Icon icon={MapPin} size="sm" color="heroHighlight" />
              <Text variant="footnote" color="onHero" bold>
                {formatPilotDistance(distanceKm, language)}
              </Text>
            </Row>
          )}
        </Column>
      </Row>
    </Hero>
  );
}

function ModelRows({ models }: Pick<PilotProfile, 'models'>) {
  const language = useLanguage();
  const navigation = useAppNavigation();
  const catalogModels = useModelsByIds(models.map(model => model.id));
  return (
    <ListGroup>
      {models.map(model => {
        const details = catalogModels.find(({ id }) => id === model.id);
        return (
          <ListRow
            key={model.id}
            title={localizeResource(model, language).name}
            subtitle={details && localizeResource(details, language).description}
            leading={<ModelThumbnail model={details ?? { images: [] }} size="md" />}
            onPress={() => navigation.push('Model', { id: model.id })}
          />
        );
      })}
    </ListGroup>
  );
}

export function PilotDetails({ pilot, distanceKm }: PilotDetailsProps) {
  const t = useStrings(nearbyStrings);
  const language = useLanguage();
  return (
    <>
      <PilotHero pilot={pilot} distanceKm={distanceKm} />
      <Section title={t('drones')}>
        {pilot.models.length > 0 ? (
          <ModelRows models={pilot.models} />
        ) : (
          <Card>
            <Text color="hint">{t('noDrones')}</Text>
          </Card>
        )}
      </Section>
      <Section title={t('interests')}>
        <Card>
          <Row gap="sm" wrap>
            {pilot.interests.map((interest, index) => (
              <Badge key={index} label={formatInterest(interest, language)} tone="teal" />
            ))}
            {pilot.interests.length === 0 && <Text color="hint">{t('noInterests')}</Text>}
          </Row>
        </Card>
      </Section>
    </>
  );
}
