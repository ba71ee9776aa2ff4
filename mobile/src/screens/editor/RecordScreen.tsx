import { mergeChanges } from '@hoverbook/core/editor/merge-changes';
import type { EditableRecord, RecordInputs } from '@hoverbook/core/editor/records';
import type { Resource } from '@hoverbook/core/editor/resources';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ComponentType, useState } from 'react';
import { LoadingScreen } from '../../components/LoadingScreen';
import { editorStrings } from '../../i18n/editorStrings';
import { useStrings } from '../../i18n/strings';
import type { ScreenProps } from '../../navigation/routes';
import { useGetRecordQuery, useLazyGetRecordQuery } from '../../store/editor/editorApi';
import { updateBank } from '../../store/exam/bankThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { EditorGate } from './EditorGate';
import type { ResourceFormProps } from './editSession';
import { ArticleForm } from './forms/ArticleForm';
import { BrandForm } from './forms/BrandForm';
import { GuideForm } from './forms/GuideForm';
import { KeyPointForm } from './forms/KeyPointForm';
import { ModelForm } from './forms/ModelForm';
import { PaperRuleForm } from './forms/PaperRuleForm';
import { PlaceForm } from './forms/PlaceForm';
import { PredictedPaperForm } from './forms/PredictedPaperForm';
import { QuestionForm } from './forms/QuestionForm';
import { RESOURCE_DEFINITIONS } from './resourceDefinitions';
import type { RecordPreset } from './routes';

const RESOURCE_FORMS: { [Name in Resource]: ComponentType<ResourceFormProps<Name>> } = {
  questions: QuestionForm,
  'key-points': KeyPointForm,
  guides: GuideForm,
  'predicted-papers': PredictedPaperForm,
  'paper-rules': PaperRuleForm,
  models: ModelForm,
  brands: BrandForm,
  articles: ArticleForm,
  places: PlaceForm,
};

interface RecordEditorProps<Name extends Resource> extends RecordPreset {
  resource: Name;
  id?: string;
}

function RecordEditor<Name extends Resource>({ resource, id, ...preset }: RecordEditorProps<Name>) {
  const t = useStrings(editorStrings);
  const dispatch = useAppDispatch();
  const bank = useAppSelector(state => state.bank);
  // Copied out of the query cache, so that no refetch or sign-out replaces an open form.
  const [record, setRecord] = useState<EditableRecord<Name>>();
  const [mergedInput, setMergedInput] = useState<RecordInputs[Name]>();
  const [fetchRecord] = useLazyGetRecordQuery();
  const query = useGetRecordQuery(id && !record ? { resource, id } : skipToken);
  if (query.currentData && !record) setRecord(query.currentData as EditableRecord<Name>);

  async function mergeWithLatest(local: RecordInputs[Name]) {
    if (!record) return;
    const remote = (await fetchRecord({
      resource,
      id: record.id,
    }).unwrap()) as EditableRecord<Name>;
    setMergedInput(mergeChanges(resource, { base: record, local, remote }));
    setRecord(remote);
  }

  if (id && !record) return <LoadingScreen title={t(resource)} query={query} />;
  if (RESOURCE_DEFINITIONS[resource].group === 'examBank' && !bank.bank) {
    const bankQuery = {
      error: bank.updateError,
      isFetching: false,
      refetch: () => dispatch(updateBank()),
    };
    return <LoadingScreen title={t(resource)} query={bankQuery} />;
  }

  const ResourceForm: ComponentType<ResourceFormProps<Name>> = RESOURCE_FORMS[resource];
  const initialInput = mergedInput ?? record;
  const isMerged = mergedInput !== undefined;
  return (
    <ResourceForm
      key={record?.version}
      session={{ resource, record, initialInput, isMerged, preset, mergeWithLatest }}
    />
  );
}

export default function RecordScreen({ route: { params } }: ScreenProps<'Record'>) {
  return (
    <EditorGate>
      <RecordEditor key={`${params.resource}/${params.id}`} {...params} />
    </EditorGate>
  );
}
