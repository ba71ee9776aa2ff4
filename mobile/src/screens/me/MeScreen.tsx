import Ban from 'lucide-react-native/icons/ban';
import FilePen from 'lucide-react-native/icons/file-pen';
import Mail from 'lucide-react-native/icons/mail';
import { Badge } from '../../components/Badge';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { blockStrings } from '../../i18n/blockStrings';
import { commonStrings } from '../../i18n/commonStrings';
import { meStrings } from '../../i18n/meStrings';
import { useStrings } from '../../i18n/strings';
import type { TabScreenProps } from '../../navigation/routes';
import { useRunAsMember } from '../../navigation/useRunAsMember';
import { useUser } from '../../store/hooks';
import { usePendingInvitationCount } from '../../store/nearby/usePendingInvitationCount';
import { LocationSharingRow } from '../nearby/LocationSharingRow';
import { AccountSection } from './AccountSection';
import { MeShortcuts } from './MeShortcuts';
import { ProfileHero } from './ProfileHero';
import { SettingsSection } from './SettingsSection';
import { VisitorHero } from './VisitorHero';

export default function MeScreen({ navigation }: TabScreenProps<'Me'>) {
  const t = useStrings(meStrings);
  const tBlock = useStrings(blockStrings);
  const tCommon = useStrings(commonStrings);
  const user = useUser();
  const runAsMember = useRunAsMember();
  const invitationCount = usePendingInvitationCount();
  return (
    <Screen title={tCommon('tabMe')} isTab>
      {/* The key scrolls back to the top after a sign-in or a sign-out. */}
      <ScrollContent key={user?.id}>
        {user ? <ProfileHero user={user} /> : <VisitorHero />}
        {user?.role === 'editor' && (
          <ListGroup>
            <ListRow
              icon={FilePen}
              tone="purple"
              title={t('editorArea')}
              onPress={() => navigation.navigate('Editor')}
            />
          </ListGroup>
        )}
        <MeShortcuts runAsMember={runAsMember} />
        {user && (
          <Section title={t('pilotsSection')}>
            <ListGroup>
              <ListRow
                icon={Mail}
                tone="orange"
                title={t('invitations')}
                trailing={
                  invitationCount > 0 && <Badge label={String(invitationCount)} tone="orange" />
                }
                onPress={() => navigation.navigate('Invitations')}
              />
              <LocationSharingRow />
              <ListRow
                icon={Ban}
                tone="grey"
                title={tBlock('title')}
                onPress={() => navigation.navigate('BlockedMembers')}
              />
            </ListGroup>
          </Section>
        )}
        <SettingsSection />
        {user && <AccountSection email={user.email} />}
      </ScrollContent>
    </Screen>
  );
}
