import { MAX_LISTED_PILOTS } from '@hoverbook/core/nearby/pilot';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { Column, Row } from '../../components/Layout';
import { ListGroup } from '../../components/ListRow';
import { PositionNotice } from '../../components/map/PositionNotice';
import { Text } from '../../components/Text';
import { mapStrings } from '../../i18n/mapStrings';
import { nearbyStrings } from '../../i18n/nearbyStrings';
import { useStrings } from '../../i18n/strings';
import { LocationSharingRow } from './LocationSharingRow';
import type { NearbySearch } from './useNearbySearch';

function LocationRequest({ onAllow }: { onAllow(): void }) {
  const t = useStrings(nearbyStrings);
  const tMap = useStrings(mapStrings);
  return (
    <Hero>
      <Column gap="xs">
        <Text variant="heading" color="onHero">
          {t('locationTitle')}
        </Text>
        <Text variant="footnote" color="onHeroSecondary">
          {t('locationMessage')}
        </Text>
      </Column>
      <Column align="flex-start">
        <Button
          label={tMap('useMyPosition')}
          icon={LocateFixed}
          variant="hero"
          compact
          onPress={onAllow}
        />
      </Column>
    </Hero>
  );
}

function getCaptionKey({ cell, isCityChosen, positionStatus }: NearbySearch) {
  if (cell && positionStatus.isApproximate) return 'approximatePosition';
  return cell || isCityChosen ? 'seenRecently' : 'cityFromNetwork';
}

interface PilotListHeaderProps {
  search: NearbySearch;
  onChooseCity(): void;
}

export function PilotListHeader({ search, onChooseCity }: PilotListHeaderProps) {
  const t = useStrings(nearbyStrings);
  const { positionStatus, total } = search;
  const needsPosition = !positionStatus.position && !search.isCityChosen;
  return (
    <Column gap="md">
      {needsPosition && !positionStatus.failure && (
        <LocationRequest onAllow={search.searchAroundPosition} />
      )}
      {needsPosition && <PositionNotice status={positionStatus} onChooseCity={onChooseCity} />}
      {positionStatus.position && (
        <ListGroup>
          <LocationSharingRow />
        </ListGroup>
      )}
      {total > 0 && (
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="subheading" role="heading">
            {t(total === MAX_LISTED_PILOTS ? 'cappedPilotCount' : 'pilotCount', { count: total })}
          </Text>
          <Text variant="caption" color="hint">
            {t(getCaptionKey(search))}
          </Text>
        </Row>
      )}
    </Column>
  );
}
