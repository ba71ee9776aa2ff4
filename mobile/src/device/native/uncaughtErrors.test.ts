import { subscribeToUncaughtErrors } from './uncaughtErrors';

const error = new Error('Timer callback failed');
let defaultHandler;

beforeEach(() => {
  jest.useFakeTimers();
  defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
});
afterEach(() => jest.useRealTimers());

test('a fatal error reaches the default handler only after the listener finishes', async () => {
  let finishReport;
  subscribeToUncaughtErrors(() => new Promise(resolve => (finishReport = resolve)));

  ErrorUtils.reportFatalError(error);
  await jest.advanceTimersByTimeAsync(100);
  expect(defaultHandler).not.toHaveBeenCalled();

  finishReport();
  await jest.advanceTimersByTimeAsync(0);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('a listener that never finishes times out', async () => {
  subscribeToUncaughtErrors(() => new Promise(() => {}));

  ErrorUtils.reportFatalError(error);
  await jest.runAllTimersAsync();

  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('unsubscribing restores the default handler', () => {
  const unsubscribe = subscribeToUncaughtErrors(async () => {});

  unsubscribe();

  expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});
