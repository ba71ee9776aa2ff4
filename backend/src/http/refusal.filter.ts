import { commonRefusals, Refusal, type RefusalBody } from '@hoverbook/core/common/refusal';
import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable, isForeignKeyViolation } from '../database/errors';
import { serializeError } from '../platform/logging';
import { getRequestLanguage } from './request-values';

/** The status that Nest, Fastify or a plugin gave to an error of its own. */
function getFrameworkStatus(error: Error): number {
  if (error instanceof HttpException) return error.getStatus();
  return 'statusCode' in error ? Number(error.statusCode) : 500;
}

function convertToRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (!(error instanceof Error)) return commonRefusals.internalError();

  const status = getFrameworkStatus(error);
  // A violated foreign key means that the request names a row that does not exist.
  if (status === 404 || isForeignKeyViolation(error)) return commonRefusals.notFound();
  if (status === 413) return commonRefusals.bodyTooLarge();
  if (status < 500) {
    return new Refusal(status, 'invalid_request', {
      zh: `请求无效：${error.message}`,
      en: `Invalid request: ${error.message}`,
    });
  }
  return isDatabaseUnavailable(error)
    ? commonRefusals.unavailable()
    : commonRefusals.internalError();
}

const logger = new Logger();

/** Gives every error the one response shape, and hides the details of unexpected ones. */
export function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = convertToRefusal(error);
  if (refusal.status >= 500) logger.error({ requestId: request.id, error: serializeError(error) });
  const body: RefusalBody = {
    code: refusal.code,
    message: refusal.text[getRequestLanguage(request)],
    requestId: request.id,
  };
  reply.status(refusal.status).send(body);
}

@Catch()
export class RefusalFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    sendRefusal(error, http.getRequest(), http.getResponse());
  }
}
