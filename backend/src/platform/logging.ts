import type { LoggerService } from '@nestjs/common';
import { destination, type Logger, pino } from 'pino';
import { getErrorCode } from '../error-code';

const LOG_BUFFER_BYTES = 4096;
const LOG_FLUSH_INTERVAL_MS = 100;

/** Writes to stdout in batches, instead of once for each request. pino flushes the rest on exit. */
export function createLogger(): Logger {
  return pino(
    destination({ sync: false, minLength: LOG_BUFFER_BYTES, periodicFlush: LOG_FLUSH_INTERVAL_MS }),
  );
}

/** Omits the message and other fields: database and SMTP errors quote users' values in them. */
export function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { name: typeof error };
  const frames = error.stack?.split('\n').filter(line => line.startsWith('    at '));
  return { name: error.name, code: getErrorCode(error), frames };
}

/** Sends Nest's `Logger` calls to pino. Its `log` level is start-up detail, so it maps to debug. */
export function createNestLogger(logger: Logger): LoggerService {
  const serializeEntry = (entry: unknown) =>
    entry instanceof Error ? { error: serializeError(entry) } : entry;
  return {
    log: entry => logger.debug(serializeEntry(entry)),
    warn: entry => logger.warn(serializeEntry(entry)),
    error: entry => {
      // startServer reports a port in use with its own message.
      if (!String(entry).includes('EADDRINUSE')) logger.error(serializeEntry(entry));
    },
  };
}
