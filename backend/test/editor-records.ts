import { randomUUID } from 'node:crypto';
import { MODEL_FIELDS } from '../../core/test/catalog-factories';
import { createQuestionInput } from '../../core/test/exam-factories';
import { uploadImage } from './upload-image';

const TEXT = { zh: '示例', en: '' };
const CATEGORIES = ['multirotor-vlos'];

const INPUT_FACTORIES = {
  questions: () => createQuestionInput(),
  'key-points': () => ({
    chapter: 'law',
    categories: CATEGORIES,
    order: 1,
    title: TEXT,
    summary: TEXT,
    body: TEXT,
  }),
  guides: () => ({
    order: 1,
    title: TEXT,
    summary: TEXT,
    source: TEXT,
    tolerances: [],
    steps: [{ title: TEXT, body: TEXT }],
    failures: [],
    checklist: [{ id: 'battery', text: TEXT }],
  }),
  'predicted-papers': async editor => {
    const question = await createRecord(editor, 'questions');
    const sections = [{ categories: CATEGORIES, questionIds: [question.id] }];
    return { order: 1, title: TEXT, reason: TEXT, sections };
  },
  'paper-rules': () => ({ questionCount: 50, durationMin: 30, passScore: 80 }),
  models: async editor => ({
    ...MODEL_FIELDS,
    brandId: (await createRecord(editor, 'brands')).id,
    retailPriceCny: 5000,
    specs: { takeoffWeightG: 249 },
    images: [await uploadImage(editor)],
  }),
  brands: () => ({ name: 'Sample brand' }),
  articles: async editor => ({
    type: 'news',
    title: 'Sample article',
    bodyMarkdown: 'Body',
    publishedAt: '2026-06-01T00:00:00.000Z',
    coverUrl: await uploadImage(editor),
  }),
  places: () => ({
    kind: 'dealer',
    name: `Dealer ${randomUUID()}`,
    phone: '0755-00000000',
    address: '南山区示例路1号',
    city: '深圳',
    lat: 22.54,
    lng: 114.05,
  }),
};

/** A valid request body. The records and uploads that it refers to are created first. */
export async function createInput(editor, resource: string, changes = {}) {
  return { ...(await INPUT_FACTORIES[resource](editor)), ...changes };
}

export async function createRecord(editor, resource: string, changes = {}) {
  const input = await createInput(editor, resource, changes);
  const { status, body } = await editor.post(`/${resource}`, input);
  if (status !== 201) throw new Error(`POST /${resource} returned ${status}: ${body.message}`);
  return body;
}

/** Saves `record` with `changes`, at the version that `record` has. */
export function updateRecord(editor, resource: string, record, changes = {}) {
  const path = `/${resource}/${record.id}?version=${record.version}`;
  return editor.put(path, { ...record, ...changes });
}
