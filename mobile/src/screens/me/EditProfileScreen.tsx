import type { User } from '@hoverbook/core/account/user';
import type { ModelTag } from '@hoverbook/core/community/model-tag';
import { useState } from 'react';
import { LoadingScreen } from '../../components/LoadingScreen';
import { MemberGate } from '../../components/MemberGate';
import { meStrings } from '../../i18n/meStrings';
import { useStrings } from '../../i18n/strings';
import { useGetProfileSummaryQuery } from '../../store/account/accountApi';
import { useUser } from '../../store/hooks';
import { ProfileForm } from './ProfileForm';

export default function EditProfileScreen() {
  const t = useStrings(meStrings);
  const title = t('editProfile');
  const user = useUser();
  const query = useGetProfileSummaryQuery(undefined, { skip: !user });
  // Kept in state because an expired session resets every query, which would unmount the form.
  const [profile, setProfile] = useState<{ user: User; ownedModels: ModelTag[] }>();

  const hasAccountChanged = profile && user && user.id !== profile.user.id;
  if (profile && !hasAccountChanged)
    return <ProfileForm key={profile.user.id} title={title} {...profile} />;
  if (user && query.currentData) setProfile({ user, ownedModels: query.currentData.ownedModels });

  return (
    <MemberGate title={title}>{() => <LoadingScreen title={title} query={query} />}</MemberGate>
  );
}
