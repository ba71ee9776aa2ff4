import { randomUUID } from 'node:crypto';
import { createAnswerEvent, createAttemptInput } from '../../../core/test/exam-factories';
import { acquireMemberLock, waitForBlockedQueries } from '../database-locks';
import { seedMembers } from '../seed-members';
import { seedQuestions } from '../seed-questions';
import { uploadImage } from '../upload-image';

export const WRITER_COUNT = 20;

/** One sync for each of several members. `countStored` is a fraction for a partly stored one. */
async function createSyncWrites(dataSource) {
  const questions = await seedQuestions(dataSource, 10);
  const answers = questions.map(() => [0]);
  const members = await seedMembers(dataSource, WRITER_COUNT);
  return members.map(member => {
    const attempts = [createAttemptInput(questions, answers)];
    const events = questions.map(question => createAnswerEvent(question, [1]));
    return {
      member,
      sendRequest: api => api.createClient(member).post('/attempts', { attempts, events }),
      async countStored(api) {
        const { body } = await api.createClient(member).get('/attempts/changes');
        return body.items.length / (attempts.length + events.length);
      },
    };
  });
}

function createPostWrite(member, imageUrl: string) {
  const content = { text: 'First flight', images: [imageUrl] };
  const headers = { 'idempotency-key': randomUUID() };
  return {
    member,
    sendRequest: api => api.createClient(member).post('/posts', content, headers),
    countStored: async api => (await api.createClient(member).get('/me/posts')).body.items.length,
  };
}

async function createPostWrites(dataSource, api) {
  const members = await seedMembers(dataSource, WRITER_COUNT);
  return Promise.all(
    members.map(async member =>
      createPostWrite(member, await uploadImage(api.createClient(member))),
    ),
  );
}

/** Writes that the app repeats unchanged until one is acknowledged. */
export const WORKLOADS = [
  { name: 'syncs', createWrites: createSyncWrites },
  { name: 'posts', createWrites: createPostWrites },
];

/**
 * Sends `writes` together and calls `injectFault` on the first response. At that moment `writes[0]`
 * is blocked inside its transaction. A request whose connection fails has the status `disconnected`.
 */
export async function sendWritesDuringFault(dataSource, api, writes, injectFault) {
  const sendWrite = write => write.sendRequest(api).catch(() => ({ status: 'disconnected' }));
  const [blockedWrite, ...otherWrites] = writes;
  const releaseLock = await acquireMemberLock(dataSource, blockedWrite.member);
  const blockedResponse = sendWrite(blockedWrite);
  await waitForBlockedQueries(dataSource);

  const otherResponses = otherWrites.map(sendWrite);
  await Promise.race(otherResponses);
  await injectFault();
  const responses = await Promise.all([blockedResponse, ...otherResponses]);
  await releaseLock();
  return responses;
}

export const isAcknowledged = response => [200, 201].includes(response.status);

/** The distinct numbers of times that each of `writes` is stored. */
export async function listStoredCounts(api, writes) {
  return [...new Set(await Promise.all(writes.map(write => write.countStored(api))))];
}
