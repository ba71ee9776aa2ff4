import { startTemporaryStack } from '../../dev/temporary-stack';

const { close, ...addresses } = await startTemporaryStack({
  hasDemoData: process.env.DEMO_DATA !== 'off',
});
process.once('disconnect', () => close().then(() => process.exit(0)));
process.send(addresses);
