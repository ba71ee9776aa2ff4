import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard';
import { AuthController } from './auth.controller';
import { CodeSender } from './code-sender';
import { MeController } from './me.controller';
import { SessionService } from './session.service';
import { SignInCodeService } from './sign-in-code.service';
import { SmtpCodeSender } from './smtp-code-sender';
import { UserService } from './user.service';

@Module({
  controllers: [AuthController, MeController],
  providers: [
    SessionService,
    SignInCodeService,
    UserService,
    { provide: CodeSender, useClass: SmtpCodeSender },
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [SessionService],
})
export class AccountModule {}
