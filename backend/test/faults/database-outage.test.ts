import { SOCKET_CLOSE_CODES } from '@hoverbook/core/common/realtime';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { createInvitationInput } from '../../../core/test/nearby-factories';
import { startBackingServices } from '../backing-services';
import { seedMembers } from '../seed-members';
import { connectTestSocket, openTestSocket } from '../test-socket';
import { startApiProcess } from './api-process';
import { PROXIED_APPLICATION_NAME, startDatabaseProxy } from './database-proxy';
import { isAcknowledged, listStoredCounts, sendWritesDuringFault, WORKLOADS } from './workloads';

const RECOVERY_TIMEOUT_MS = 30_000;

let services;
let proxy;
let api;

beforeAll(async () => {
  services = await startBackingServices();
  proxy = await startDatabaseProxy(services.environment.DATABASE_URL);
  api = await startApiProcess({ ...services.environment, DATABASE_URL: proxy.databaseUrl });
});
afterEach(restoreDatabaseAccess);
afterAll(async () => {
  await api.stop();
  await proxy.close();
  await services.close();
});

async function restoreDatabaseAccess() {
  proxy.endOutage();
  const isHealthy = async () => (await api.createClient().get('/health')).status === 200;
  await vi.waitUntil(isHealthy, RECOVERY_TIMEOUT_MS);
}

/** Ends the API's sessions with the error that a PostgreSQL restart sends. */
function terminateApiSessions() {
  return services.dataSource.query(
    `SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [PROXIED_APPLICATION_NAME, RECOVERY_TIMEOUT_MS],
  );
}

describe.each([
  { fault: 'PostgreSQL terminates the sessions', injectFault: terminateApiSessions },
  { fault: 'the network drops the connections', injectFault: () => proxy.startOutage() },
])('when $fault', ({ injectFault }) => {
  describe.each(WORKLOADS)('during $name', ({ createWrites }) => {
    let writes;
    let responses;
    let acknowledgedCounts;

    beforeAll(async () => {
      writes = await createWrites(services.dataSource, api);
      responses = await sendWritesDuringFault(services.dataSource, api, writes, injectFault);
      await restoreDatabaseAccess();
      const acknowledgedWrites = writes.filter((_, index) => isAcknowledged(responses[index]));
      acknowledgedCounts = await listStoredCounts(api, acknowledgedWrites);
    });

    test('every interrupted request gets 503', () => {
      const failures = responses.filter(response => !isAcknowledged(response));
      expect(new Set(failures.map(({ status }) => status))).toEqual(new Set([503]));
    });

    test('every acknowledged write is stored', () => {
      expect(acknowledgedCounts).toEqual([1]);
    });

    test('sending every write again stores each one once', async () => {
      await Promise.all(writes.map(write => write.sendRequest(api)));
      expect(await listStoredCounts(api, writes)).toEqual([1]);
    });
  });
});

test('a session that is terminated as the pool hands it out does not crash the API', async () => {
  proxy.startOutage();
  await api.createClient().get('/health');
  proxy.endOutage();
  const sessionBuffered = proxy.bufferNextSession();
  const response = api.createClient().get('/health');
  await sessionBuffered;

  const [{ status }] = await Promise.all([response, terminateApiSessions()]);
  expect(status).toBe(503);
});

test('/health gives 503 while the database is unreachable', async () => {
  proxy.startOutage();
  const { status, body } = await api.createClient().get('/health');
  expect([status, body.code]).toEqual([503, 'unavailable']);
});

test('a member gets 503 during an outage, not the 401 that would sign them out', async () => {
  const [member] = await seedMembers(services.dataSource, 1);
  proxy.startOutage();
  expect((await api.createClient(member).get('/me')).status).toBe(503);
});

test('an outage closes an open socket with a code after which the app reconnects', async () => {
  const [member] = await seedMembers(services.dataSource, 1);
  const client = await connectTestSocket(api.url, member.token);
  proxy.startOutage();
  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.serverError);
});

test('a socket that reconnects after an outage receives events', async () => {
  const [sender, recipient] = await seedMembers(services.dataSource, 2);
  await connectTestSocket(api.url, recipient.token);
  proxy.startOutage();
  await openTestSocket(api.url, recipient.token).closeCode;
  await restoreDatabaseAccess();

  const client = await connectTestSocket(api.url, recipient.token);
  await api.createClient(sender).post('/invitations', createInvitationInput(recipient.id));
  expect((await client.readFrame()).event).toBe('invitation.created');
});
