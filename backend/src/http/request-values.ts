import { randomUUID } from 'node:crypto';
import type { Role } from '@hoverbook/core/account/user';
import { createValidationRefusal } from '@hoverbook/core/common/issue-text';
import { type Language, resolveLanguage } from '@hoverbook/core/common/language';
import { createParamDecorator } from '@nestjs/common';
import { ApiHeader, type ApiHeaderOptions } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { v5 as createNameBasedUuid } from 'uuid';
import * as z from 'zod';

/** The signed-in caller of a request. */
export interface Member {
  id: string;
  role: Role;
  tokenHash: string;
}

export type AuthenticatedRequest = FastifyRequest & { member?: Member };

const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

function createRequestDecorator(
  getValue: (request: AuthenticatedRequest) => unknown,
  enhancers: ParameterDecorator[] = [],
) {
  return createParamDecorator(
    (_, context) => getValue(context.switchToHttp().getRequest()),
    enhancers,
  );
}

/** Validates the optional header `name`, and lists it in the route's OpenAPI operation. */
function createHeaderDecorator(
  name: string,
  schema: z.ZodType<string>,
  getValue: (header: string | undefined, request: AuthenticatedRequest) => unknown,
) {
  const headersSchema = z.object({ [name]: schema.optional() });
  const jsonSchema = z.toJSONSchema(schema, {
    target: 'openapi-3.0',
  }) as ApiHeaderOptions['schema'];
  const documentHeader: ParameterDecorator = (target, key) => {
    ApiHeader({ name, required: false, schema: jsonSchema })(
      target,
      key!,
      Object.getOwnPropertyDescriptor(target, key!)!,
    );
  };
  return createRequestDecorator(
    request => {
      const { data: headers, error } = headersSchema.safeParse(request.headers);
      if (error) throw createValidationRefusal(error.issues);
      return getValue(headers[name], request);
    },
    [documentHeader],
  );
}

export function getRequestLanguage(request: FastifyRequest): Language {
  return resolveLanguage(request.headers['accept-language'] ?? 'zh');
}

export const RequestLanguage = createRequestDecorator(getRequestLanguage);

/** The `Member`; on a public route, undefined for a visitor. */
export const CurrentMember = createRequestDecorator(request => request.member);

/** The X-Device-Id header, or undefined when it is absent. */
export const DeviceId = createHeaderDecorator('x-device-id', z.uuid(), deviceId => deviceId);

/**
 * The id for the row that a request creates. The same member, route and Idempotency-Key always give
 * the same id, so a retry conflicts on the primary key instead of adding a second row.
 */
export const NewResourceId = createHeaderDecorator(
  'idempotency-key',
  z.string().max(MAX_IDEMPOTENCY_KEY_LENGTH),
  (idempotencyKey, request) => {
    if (!idempotencyKey || !request.member) return randomUUID();
    return createNameBasedUuid(`${request.routeOptions.url} ${idempotencyKey}`, request.member.id);
  },
);
