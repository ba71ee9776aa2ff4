import { type Language, type LocalizedText, pickText } from '../common/language';
import { Refusal } from '../common/refusal';
import { DEPENDENT_NAMES, type DependentGroup } from './dependents';

export const STALE_VERSION_CODE = 'stale_version';

const REFERENCE_NAMES = {
  brand: { zh: '品牌', en: 'brand' },
  model: { zh: '机型', en: 'model' },
  question: { zh: '题目', en: 'question' },
  'key-point': { zh: '考点', en: 'key point' },
  figure: { zh: '示意图', en: 'figure' },
} satisfies Record<string, LocalizedText>;
export type ReferenceKind = keyof typeof REFERENCE_NAMES;

function describeDependents(groups: DependentGroup[], language: Language): string {
  const descriptions = groups.map(({ kind, count, titles }) => {
    const names = titles.map(title => pickText(title, language)).join(', ');
    const ellipsis = count > titles.length ? '…' : '';
    return `${DEPENDENT_NAMES[kind][language]} (${count}): ${names}${ellipsis}`;
  });
  return descriptions.join('; ');
}

export const editorRefusals = {
  staleVersion: () =>
    new Refusal(409, STALE_VERSION_CODE, {
      zh: '其他编辑刚刚修改了这项内容，请重新打开后再试',
      en: 'Another editor has changed this in the meantime. Open it again first',
    }),
  hasDependents: (groups: DependentGroup[]) =>
    new Refusal(409, 'has_dependents', {
      zh: `仍有内容在使用它。${describeDependents(groups, 'zh')}`,
      en: `This is still in use. ${describeDependents(groups, 'en')}`,
    }),
  unknownReference: (kind: ReferenceKind, id: string) =>
    new Refusal(400, 'unknown_reference', {
      zh: `所选${REFERENCE_NAMES[kind].zh}不存在或已被删除：${id}`,
      en: `A chosen ${REFERENCE_NAMES[kind].en} does not exist or has been removed: ${id}`,
    }),
  duplicatePlace: () =>
    new Refusal(409, 'duplicate_place', {
      zh: '该城市已有类型、名称和地址都相同的网点',
      en: 'This city already has a place of this kind with the same name and address',
    }),
};
