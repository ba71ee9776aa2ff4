import type { LoggerService } from '@nestjs/common';
import type { Logger } from 'pino';
import { getErrorCode } from '../operator-error';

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
