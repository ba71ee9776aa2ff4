import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { LoadingScreen } from '../../components/LoadingScreen';
import { MemberGate } from '../../components/MemberGate';
import { Screen } from '../../components/Screen';
import { circleStrings } from '../../i18n/circleStrings';
import { useStrings } from '../../i18n/strings';
import type { ScreenProps } from '../../navigation/routes';
import { useGetPostQuery } from '../../store/circle/postApi';
import { getDraftKey, type PostDraft, readDraft } from '../../store/circle/postDraft';
import { useAppDispatch } from '../../store/hooks';
import { PostForm } from './PostForm';

interface DraftLoaderProps {
  title: string;
  draftKey: string;
  postId: string | undefined;
}

function DraftLoader({ title, draftKey, postId }: DraftLoaderProps) {
  const dispatch = useAppDispatch();
  const postQuery = useGetPostQuery(postId ?? skipToken);
  const post = postQuery.currentData;
  const [readResult, setReadResult] = useState<{ storedDraft: PostDraft | undefined }>();

  useEffect(() => {
    void dispatch(readDraft(draftKey)).then(storedDraft => setReadResult({ storedDraft }));
  }, [dispatch, draftKey]);

  if (postId && !post) {
    return <LoadingScreen title={title} query={postQuery} />;
  }
  if (!readResult) return <Screen title={title} />;
  return <PostForm title={title} draftKey={draftKey} post={post} {...readResult} />;
}

export default function ComposeScreen({ route }: ScreenProps<'Compose'>) {
  const t = useStrings(circleStrings);
  const postId = route.params?.postId;
  const title = t(postId ? 'editPost' : 'newPost');
  return (
    <MemberGate title={title}>
      {user => {
        const draftKey = getDraftKey(user.id, postId);
        return <DraftLoader key={draftKey} title={title} draftKey={draftKey} postId={postId} />;
      }}
    </MemberGate>
  );
}
