import isEqual from 'fast-deep-equal';
import { isJsonObject } from '../common/json';
import type { Resource } from './resources';

/** Fields that are valid only together: one editor's answer must not index another's options. */
const LINKED_PATHS: Partial<Record<Resource, string[]>> = {
  questions: ['type', 'options', 'en.options', 'answer'],
  places: ['lat', 'lng'],
};

interface Versions<Value> {
  /** What the editor opened. */
  base: Value;
  /** What the editor tried to save. */
  local: Value;
  /** What another editor saved in the meantime. */
  remote: Value;
}

function getValue(root: unknown, path: string): unknown {
  return path.split('.').reduce((parent, key) => (isJsonObject(parent) ? parent[key] : null), root);
}

/** The values at `localPaths` are taken from `local` even where only `remote` changed them. */
function mergeValues(versions: Versions<unknown>, localPaths: string[], path: string[]): unknown {
  const { base, local, remote } = versions;
  if (localPaths.includes(path.join('.'))) return local;
  if (!isJsonObject(base) || !isJsonObject(local) || !isJsonObject(remote)) {
    return isEqual(base, local) ? remote : local;
  }
  const entries = Object.keys({ ...local, ...remote }).map(key => {
    const fieldVersions = { base: base[key], local: local[key], remote: remote[key] };
    return [key, mergeValues(fieldVersions, localPaths, [...path, key])];
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** A three-way merge by field. A list is one field. Where both sides changed one, `local` wins. */
export function mergeChanges<Input>(resource: Resource, versions: Versions<Input>): Input {
  const linkedPaths = LINKED_PATHS[resource] ?? [];
  const hasLinkedChange = linkedPaths.some(
    path => !isEqual(getValue(versions.base, path), getValue(versions.local, path)),
  );
  return mergeValues(versions, hasLinkedChange ? linkedPaths : [], []) as Input;
}
