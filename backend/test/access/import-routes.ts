import { EDITORS } from './outcomes';

const PASTED_IMPORT = { kind: 'questions', text: '1.串联使电压相加。\n答案：对' };
const DEFAULTS = { categories: ['vtol-vlos'], chapter: 'systems' };

async function prepareJob({ editor }) {
  return { params: (await editor.post('/imports/text', PASTED_IMPORT)).body };
}

function prepareFile() {
  const body = new FormData();
  body.append('file', new Blob([PASTED_IMPORT.text]), 'bank.txt');
  return { body };
}

export const IMPORT_ROUTES = [
  ['POST /imports?kind=questions', EDITORS, prepareFile],
  ['POST /imports/text', EDITORS, () => ({ body: PASTED_IMPORT })],
  ['GET /imports/{id}', EDITORS, prepareJob],
  ['GET /imports/{id}/entries', EDITORS, prepareJob],
  [
    'POST /imports/{id}/commit',
    EDITORS,
    async context => ({ ...(await prepareJob(context)), body: DEFAULTS }),
  ],
  ['GET /exports/questions', EDITORS],
  ['GET /exports/template?kind=places', EDITORS],
];
