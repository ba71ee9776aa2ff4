import type { User } from '@hoverbook/core/account/user';
import { MemberGate } from '../../components/MemberGate';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollContent } from '../../components/Screen';
import { meStrings } from '../../i18n/meStrings';
import { useStrings } from '../../i18n/strings';
import { useGetProfileSummaryQuery } from '../../store/account/accountApi';
import { ProfileForm } from './ProfileForm';

function ProfileLoader({ title, user }: { title: string; user: User }) {
  const query = useGetProfileSummaryQuery();
  const summary = query.currentData;
  if (summary) return <ProfileForm title={title} user={user} ownedModels={summary.ownedModels} />;
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryView query={query}>{() => null}</QueryView>
      </ScrollContent>
    </Screen>
  );
}

export default function EditProfileScreen() {
  const t = useStrings(meStrings);
  const title = t('editProfile');
  return (
    <MemberGate title={title}>{user => <ProfileLoader title={title} user={user} />}</MemberGate>
  );
}
