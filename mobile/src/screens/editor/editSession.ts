import type { EditableRecord, RecordInputs } from '@hoverbook/core/editor/records';
import type { Resource } from '@hoverbook/core/editor/resources';
import type { RecordPreset } from './routes';

export interface EditSession<Name extends Resource> {
  resource: Name;
  /** The stored record that a save replaces. Undefined for a new record. */
  record?: EditableRecord<Name>;
  /** What the form starts with: `record`, or the result of a merge. */
  initialInput?: RecordInputs[Name];
  /** Whether `initialInput` holds unsaved changes, merged after a conflict. */
  isMerged: boolean;
  preset: RecordPreset;
  /** Reopens the form on the latest version, with the changes of `input` applied to it. */
  mergeWithLatest(input: RecordInputs[Name]): Promise<void>;
}

export interface ResourceFormProps<Name extends Resource> {
  session: EditSession<Name>;
}
