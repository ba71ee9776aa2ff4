import { randomUUID } from 'node:crypto';
import { isCreatable, RESOURCES } from '@hoverbook/core/editor/resources';
import { createInput, createRecord } from '../editor-records';
import { EDITORS } from './outcomes';

const PASTED_IMPORT = { kind: 'questions', text: '1. 真高上限是？\nA. 120米\nB. 150米\n答案：A' };

function listRecordRoutes(resource) {
  const prepareBody = async ({ editor }) => ({ body: await createInput(editor, resource) });
  const prepareRecord = async ({ editor }) => ({
    params: isCreatable(resource) ? await createRecord(editor, resource) : { id: 'vtol-vlos-oral' },
  });
  const prepareUpdate = async context => ({
    ...(await prepareRecord(context)),
    ...(await prepareBody(context)),
  });
  return [
    [`GET /editor/${resource}`, EDITORS],
    [`GET /editor/${resource}/{id}`, EDITORS, prepareRecord],
    [`GET /editor/${resource}/{id}/dependents`, EDITORS, prepareRecord],
    [`PUT /${resource}/{id}`, EDITORS, prepareUpdate],
    [`DELETE /${resource}/{id}`, EDITORS, prepareRecord],
    ...(isCreatable(resource) ? [[`POST /${resource}`, EDITORS, prepareBody]] : []),
  ];
}

function prepareImportFile() {
  const body = new FormData();
  body.append('file', new Blob([PASTED_IMPORT.text]), 'bank.txt');
  return { body };
}

async function prepareImportJob({ editor }) {
  const { body } = await editor.post('/imports/text', PASTED_IMPORT);
  return { params: body };
}

async function prepareImportCommit(context) {
  return {
    ...(await prepareImportJob(context)),
    body: { categories: ['vtol-vlos'], chapter: 'law' },
  };
}

export const EDITOR_ROUTES = [
  ...RESOURCES.flatMap(listRecordRoutes),
  ['GET /editor/overview', EDITORS],
  [
    'GET /editor/questions/{id}/feedback',
    EDITORS,
    async ({ editor }) => ({ params: await createRecord(editor, 'questions') }),
  ],
  ['GET /reported-questions', EDITORS],
  ['POST /question-reports/resolve', EDITORS, () => ({ body: { reportIds: [randomUUID()] } })],
  ['GET /purchase-prices', EDITORS],

  ['POST /imports?kind=questions', EDITORS, prepareImportFile],
  ['POST /imports/text', EDITORS, () => ({ body: PASTED_IMPORT })],
  ['GET /imports/{id}', EDITORS, prepareImportJob],
  ['GET /imports/{id}/entries', EDITORS, prepareImportJob],
  ['POST /imports/{id}/commit', EDITORS, prepareImportCommit],
  ['GET /exports/questions?format=csv', EDITORS],
  ['GET /exports/template?kind=places&format=csv', EDITORS],
];
