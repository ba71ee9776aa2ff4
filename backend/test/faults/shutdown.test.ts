import { SOCKET_CLOSE_CODES } from '@hoverbook/core/common/realtime';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startBackingServices } from '../backing-services';
import { acquireMemberLock, waitForBlockedQueries } from '../database-locks';
import { seedMembers } from '../seed-members';
import { connectTestSocket } from '../test-socket';
import { startApiProcess } from './api-process';

describe('on SIGTERM with a request and a socket open', () => {
  let services;
  let api;
  let closeCode;
  let response;
  let exitCode;

  beforeAll(async () => {
    services = await startBackingServices();
    api = await startApiProcess(services.environment);
    const [member] = await seedMembers(services.dataSource, 1);
    const socketClient = await connectTestSocket(api.url, member.token);
    const releaseLock = await acquireMemberLock(services.dataSource, member);
    const pendingResponse = api.createClient(member).post('/posts', { text: 'First flight' });
    await waitForBlockedQueries(services.dataSource);

    const pendingExitCode = api.stop('SIGTERM');
    // The closed socket shows that the shutdown has started while the request is still blocked.
    closeCode = await socketClient.closeCode;
    await releaseLock();
    [response, exitCode] = await Promise.all([pendingResponse, pendingExitCode]);
  });
  afterAll(async () => {
    await api.stop();
    await services.close();
  });

  test('the request completes', () => {
    expect([response.status, response.body.text]).toEqual([201, 'First flight']);
  });

  test('the socket closes with a code after which the app reconnects', () => {
    expect(closeCode).not.toBe(SOCKET_CLOSE_CODES.unauthorized);
  });

  test('the process exits with code 0', () => {
    expect(exitCode).toBe(0);
  });

  test('no error is logged', () => {
    expect(api.logLines.filter(line => line.includes('"level":50'))).toEqual([]);
  });
});
