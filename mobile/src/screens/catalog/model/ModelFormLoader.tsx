import type { OwnModelData } from '@hoverbook/core/catalog/member-data';
import type { Model } from '@hoverbook/core/catalog/model';
import { type ReactNode, useState } from 'react';
import { LoadingScreen } from '../../../components/LoadingScreen';
import { MemberGate } from '../../../components/MemberGate';
import { useGetOwnModelDataQuery } from '../../../store/catalog/activityApi';
import { useModel } from '../../../store/catalog/catalogQueries';
import { useUser } from '../../../store/hooks';

export interface ModelFormData extends OwnModelData {
  model: Model;
}

interface ModelFormLoaderProps {
  modelId: string;
  title: string;
  children(data: ModelFormData): ReactNode;
}

/** Loads a model and the member's records for it, then renders a form screen from them. */
export function ModelFormLoader({ modelId, title, children: renderForm }: ModelFormLoaderProps) {
  const modelQuery = useModel(modelId);
  const ownDataQuery = useGetOwnModelDataQuery(modelId, { skip: !useUser() });
  // Kept in state because an expired session resets every query, which would unmount the form.
  const [data, setData] = useState<ModelFormData>();
  if (data) return renderForm(data);

  if (modelQuery.currentData && ownDataQuery.currentData && !ownDataQuery.isFetching) {
    setData({ ...ownDataQuery.currentData, model: modelQuery.currentData });
  }
  return (
    <MemberGate title={title}>
      {() => (
        <LoadingScreen title={title} query={modelQuery.currentData ? ownDataQuery : modelQuery} />
      )}
    </MemberGate>
  );
}
