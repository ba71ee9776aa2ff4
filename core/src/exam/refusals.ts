import { Refusal } from '../common/refusal';

export const examRefusals = {
  unknownRevision: () =>
    new Refusal(400, 'unknown_revision', {
      zh: '服务器上没有这个版本的题目',
      en: 'The server does not have this version of the question',
    }),
  unknownOption: () =>
    new Refusal(400, 'unknown_option', {
      zh: '作答的选项与题目不符',
      en: 'The options do not match the question',
    }),
};
