import { commonRefusals } from '@hoverbook/core/common/refusal';
import { SECOND_MS } from '@hoverbook/core/common/time';
import { type CanActivate, type ExecutionContext, Inject, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyReply } from 'fastify';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { RequiredAccess } from '../http/access';
import type { AuthenticatedRequest } from '../http/request-values';
import { SETTINGS, type Settings } from '../settings';
import { SessionService } from './session.service';

/** Admits a request: identifies the caller, counts the rate limit, then checks the route's level. */
@Injectable()
export class AccessGuard implements CanActivate {
  private readonly rateLimiter: RateLimiterMemory;

  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionService,
    @Inject(SETTINGS) settings: Settings,
  ) {
    this.rateLimiter = new RateLimiterMemory({
      points: settings.RATE_LIMIT_PER_MINUTE,
      duration: 60,
    });
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    const member = token ? await this.sessions.findMember(token) : undefined;
    await this.countRequest(member?.id ?? request.ip, context.switchToHttp().getResponse());

    const level = this.reflector.get(RequiredAccess, context.getHandler());
    if (!level) throw commonRefusals.forbidden();
    // A revoked token is refused on public routes too, so that the app learns of it at once.
    if (!member && (token || level !== 'public')) throw commonRefusals.signInRequired();
    if (level === 'editor' && member?.role !== 'editor') throw commonRefusals.forbidden();
    request.member = member;
    return true;
  }

  private async countRequest(callerKey: string, reply: FastifyReply): Promise<void> {
    try {
      await this.rateLimiter.consume(callerKey);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      reply.header('retry-after', Math.ceil(rejection.msBeforeNext / SECOND_MS));
      throw commonRefusals.rateLimited();
    }
  }
}
