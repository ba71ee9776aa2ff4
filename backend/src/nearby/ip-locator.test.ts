import { findCityByName } from '@hoverbook/core/geo/regions';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../test/test-server';
import { IpLocator } from './ip-locator';

const ipLocator = new IpLocator();

test.each([
  ['120.24.78.68', 'Shenzhen'],
  ['61.139.2.69', 'Chengdu'],
  ['::ffff:202.96.209.133', 'Shanghai'],
  ['2408:8207::1', 'Beijing'],
])('%s is in %s', async (address, expectedCity) => {
  expect((await ipLocator.findCity(address)).name.en).toBe(expectedCity);
});

test.each(['127.0.0.1', '::1', '192.0.2.1', '2001:db8::1%eth0', 'unknown', ''])(
  '"%s" has no city',
  async address => {
    expect(await ipLocator.findCity(address)).toBeUndefined();
  },
);

async function getCityCodeThroughProxy(trustProxy: string, forwardedFor: string) {
  const server = await startTestServer({ environment: { TRUST_PROXY: trustProxy } });
  onTestFinished(() => server.close());
  const member = await server.signInMember();
  return (await member.get('/nearby?city=auto', { 'x-forwarded-for': forwardedFor })).body.cityCode;
}

test('the address that a trusted proxy appended decides the city', async () => {
  expect(await getCityCodeThroughProxy('loopback', '61.139.2.69, 120.24.78.68')).toBe(
    findCityByName('Shenzhen').code,
  );
});

test('X-Forwarded-For from an untrusted peer is ignored', async () => {
  expect(await getCityCodeThroughProxy('192.0.2.1', '120.24.78.68')).toBeNull();
});
