import { randomUUID } from 'node:crypto';
import type { Role } from '@hoverbook/core/account/user';
import { type Language, resolveLanguage } from '@hoverbook/core/common/language';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { v5 as createNameBasedUuid, validate as isUuid } from 'uuid';

/** The signed-in caller of a request. */
export interface Member {
  id: string;
  role: Role;
  tokenHash: string;
}

export type AuthenticatedRequest = FastifyRequest & { member?: Member };

function createRequestDecorator(getValue: (request: AuthenticatedRequest) => unknown) {
  return createParamDecorator((_, context) => getValue(context.switchToHttp().getRequest()));
}

export function getRequestLanguage(request: FastifyRequest): Language {
  return resolveLanguage(request.headers['accept-language'] ?? 'zh');
}

export const RequestLanguage = createRequestDecorator(getRequestLanguage);

/** The `Member`; on a public route, undefined for a visitor. */
export const CurrentMember = createRequestDecorator(request => request.member);

/** The X-Device-Id header, or undefined when it is absent. */
export const DeviceId = createRequestDecorator(request => {
  const deviceId = request.headers['x-device-id'];
  if (deviceId === undefined || isUuid(deviceId)) return deviceId;
  throw commonRefusals.invalidInput({
    zh: 'X-Device-Id 必须是 UUID',
    en: 'X-Device-Id must be a UUID',
  });
});

/**
 * The id for the row that a request creates. The same member, route and Idempotency-Key always give
 * the same id, so a retry conflicts on the primary key instead of adding a second row.
 */
export const NewResourceId = createRequestDecorator(request => {
  const idempotencyKey = request.headers['idempotency-key'];
  if (!idempotencyKey || !request.member) return randomUUID();
  return createNameBasedUuid(`${request.routeOptions.url} ${idempotencyKey}`, request.member.id);
});
