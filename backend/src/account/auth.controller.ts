import {
  type CodeRequest,
  codeRequestSchema,
  type LoginRequest,
  loginRequestSchema,
  type LoginResponse,
  loginResponseSchema,
} from '@hoverbook/core/account/sign-in';
import type { Language } from '@hoverbook/core/common/language';
import { Body, Controller, Post } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member, RequestLanguage } from '../http/request-values';
import { SessionService } from './session.service';
import { SignInCodeService } from './sign-in-code.service';
import { UserService } from './user.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly codes: SignInCodeService,
    private readonly sessions: SessionService,
    private readonly users: UserService,
  ) {}

  @Post('code')
  @Access('public')
  @Returns(204)
  sendCode(
    @Body({ schema: codeRequestSchema }) { email }: CodeRequest,
    @RequestLanguage() language: Language,
  ): Promise<void> {
    return this.codes.sendCode(email, language);
  }

  @Post('login')
  @Access('public')
  @Returns(200, loginResponseSchema)
  async logIn(
    @Body({ schema: loginRequestSchema }) { email, code }: LoginRequest,
    @RequestLanguage() language: Language,
  ): Promise<LoginResponse> {
    await this.codes.redeemCode(email, code);
    const user = await this.users.findOrCreateUser(email, language);
    return { token: await this.sessions.createSession(user.id), user };
  }

  @Post('logout')
  @Access('member')
  @Returns(204)
  logOut(@CurrentMember() member: Member): Promise<void> {
    return this.sessions.endSession(member.tokenHash);
  }
}
