import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { MediaModule } from '../media/media.module';
import { AccessGuard } from './access.guard';
import { AuthController } from './auth.controller';
import { CodeSender } from './code-sender';
import { MeController } from './me.controller';
import { ProfileService } from './profile.service';
import { SessionService } from './session.service';
import { SignInCodeService } from './sign-in-code.service';
import { SmtpCodeSender } from './smtp-code-sender';
import { UserService } from './user.service';

@Module({
  imports: [MediaModule],
  controllers: [AuthController, MeController],
  providers: [
    ProfileService,
    SessionService,
    SignInCodeService,
    UserService,
    { provide: CodeSender, useClass: SmtpCodeSender },
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [SessionService],
})
export class AccountModule {}
