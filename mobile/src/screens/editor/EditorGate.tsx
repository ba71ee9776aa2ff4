import Lock from 'lucide-react-native/icons/lock';
import { type PropsWithChildren, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { MemberGate } from '../../components/MemberGate';
import { Screen } from '../../components/Screen';
import { editorStrings } from '../../i18n/editorStrings';
import { useStrings } from '../../i18n/strings';
import { useUser } from '../../store/hooks';

/** Renders its child, a whole `Screen`, for an editor. An expired session keeps a form's text. */
export function EditorGate({ children }: PropsWithChildren) {
  const t = useStrings(editorStrings);
  const user = useUser();
  const isEditor = user?.role === 'editor';
  const [hasAccess, setHasAccess] = useState(isEditor);
  if (user && hasAccess !== isEditor) setHasAccess(isEditor);

  if (hasAccess) return children;
  return (
    <MemberGate title={t('title')}>
      {() => (
        <Screen title={t('title')}>
          <EmptyState icon={Lock} title={t('editorsOnlyTitle')} message={t('editorsOnlyMessage')} />
        </Screen>
      )}
    </MemberGate>
  );
}
