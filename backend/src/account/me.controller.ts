import { type ProfileSummary, profileSummarySchema } from '@hoverbook/core/account/profile-summary';
import {
  type ProfileUpdate,
  profileUpdateSchema,
  type User,
  userSchema,
} from '@hoverbook/core/account/user';
import { Body, Controller, Delete, Get, Patch } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member } from '../http/request-values';
import { ProfileService } from './profile.service';
import { UserService } from './user.service';

@Controller('me')
export class MeController {
  constructor(
    private readonly users: UserService,
    private readonly profiles: ProfileService,
  ) {}

  @Get()
  @Access('member')
  @Returns(200, userSchema)
  getProfile(@CurrentMember() member: Member): Promise<User> {
    return this.users.getUser({ id: member.id });
  }

  @Get('summary')
  @Access('member')
  @Returns(200, profileSummarySchema)
  getSummary(@CurrentMember() member: Member): Promise<ProfileSummary> {
    return this.profiles.getSummary(member.id);
  }

  @Patch()
  @Access('member')
  @Returns(200, userSchema)
  async updateProfile(
    @CurrentMember() member: Member,
    @Body({ schema: profileUpdateSchema }) update: ProfileUpdate,
  ): Promise<User> {
    await this.profiles.updateProfile(member.id, update);
    return this.users.getUser({ id: member.id });
  }

  @Delete()
  @Access('member')
  @Returns(204)
  deleteAccount(@CurrentMember() member: Member): Promise<void> {
    return this.profiles.deleteAccount(member.id);
  }
}
