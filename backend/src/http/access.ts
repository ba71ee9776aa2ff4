import type { Role } from '@hoverbook/core/account/user';
import { applyDecorators, HttpCode } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBearerAuth, ApiExtension, ApiResponse } from '@nestjs/swagger';
import * as z from 'zod';

export type AccessLevel = 'public' | Role;

export const RequiredAccess = Reflector.createDecorator<AccessLevel>();

const refusalBodySchema = z.object({ code: z.string(), message: z.string(), requestId: z.uuid() });

/** Opens a route to `level` and above. A route without this decorator refuses everyone. */
export function Access(level: AccessLevel): MethodDecorator {
  return applyDecorators(
    RequiredAccess(level),
    ApiExtension('x-access', level),
    ApiResponse({ status: 'default', description: 'Refusal', standardSchema: refusalBodySchema }),
    ...(level === 'public' ? [] : [ApiBearerAuth()]),
  );
}

/** Sets a route's success status and documents its response body. */
export function Returns(status: 200 | 201 | 202 | 204, schema?: z.ZodType): MethodDecorator {
  return applyDecorators(HttpCode(status), ApiResponse({ status, standardSchema: schema }));
}
