import type { PilotProfile } from '@hoverbook/core/nearby/pilot';
import Ban from 'lucide-react-native/icons/ban';
import Send from 'lucide-react-native/icons/send';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MemberGate } from '../../components/MemberGate';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollContent } from '../../components/Screen';
import { blockStrings } from '../../i18n/blockStrings';
import { describeError } from '../../i18n/describeError';
import { invitationStrings } from '../../i18n/invitationStrings';
import { nearbyStrings } from '../../i18n/nearbyStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import type { ScreenProps } from '../../navigation/routes';
import { isApiError, isNotFoundError } from '../../services/apiError';
import { useIsOnline } from '../../store/hooks';
import { useGetPilotQuery } from '../../store/nearby/pilotApi';
import { PilotDetails } from './PilotDetails';
import { useBlockMember } from './useBlockMember';

function PilotView({ navigation, route, memberId }: ScreenProps<'Pilot'> & { memberId: string }) {
  const { id, distanceKm, cityCode } = route.params;
  const t = useStrings(nearbyStrings);
  const tBlock = useStrings(blockStrings);
  const tInvitation = useStrings(invitationStrings);
  const language = useLanguage();
  const isOnline = useIsOnline();
  const blockMember = useBlockMember();
  const query = useGetPilotQuery(id);

  // A profile fetched before a block or the account's deletion must not stay on screen.
  const isForbidden = isApiError(query.error) && query.error.status === 403;
  const pilot = isForbidden || isNotFoundError(query.error) ? undefined : query.currentData;

  async function blockPilot({ nickname }: PilotProfile) {
    const isBlocked = await blockMember({ id, nickname });
    if (isBlocked && navigation.isFocused()) navigation.goBack();
  }

  const footer = pilot && pilot.userId !== memberId && (
    <>
      <Button
        label={tBlock('block')}
        icon={Ban}
        variant="secondary"
        disabled={!isOnline}
        onPress={() => blockPilot(pilot)}
      />
      <Button
        label={tInvitation('formTitle')}
        icon={Send}
        flex={1}
        disabled={!isOnline}
        onPress={() => navigation.navigate('InvitationForm', { toUserId: id, cityCode })}
      />
    </>
  );

  return (
    <Screen title={t('pilotTitle')} footer={footer}>
      <ScrollContent>
        {isForbidden ? (
          <EmptyState
            icon={UserRoundX}
            tone="grey"
            title={t('pilotUnavailable')}
            message={describeError(query.error, language)}
          />
        ) : (
          <QueryView query={query}>
            {profile => <PilotDetails pilot={profile} distanceKm={distanceKm} />}
          </QueryView>
        )}
      </ScrollContent>
    </Screen>
  );
}

export default function PilotScreen(props: ScreenProps<'Pilot'>) {
  const t = useStrings(nearbyStrings);
  return (
    <MemberGate title={t('pilotTitle')}>
      {user => <PilotView {...props} memberId={user.id} />}
    </MemberGate>
  );
}
