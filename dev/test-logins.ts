/** Accounts that `npm run dev` creates. Each signs in with a random code sent to the local inbox. */
export const TEST_LOGINS = [
  { email: 'lin@hoverbook.test', nickname: '林间飞行', role: 'member' },
  { email: 'chen@hoverbook.test', nickname: '晨风 Chen', role: 'member' },
  { email: 'zhao@hoverbook.test', nickname: '老赵测绘', role: 'member' },
  { email: 'maya@hoverbook.test', nickname: 'Maya FPV', role: 'member' },
  { email: 'editor@hoverbook.test', nickname: '飞手册编辑', role: 'editor' },
] as const;
