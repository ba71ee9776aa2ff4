import {
  type ProfileUpdate,
  profileUpdateSchema,
  type User,
  userSchema,
} from '@hoverbook/core/account/user';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member } from '../http/request-values';
import { UserService } from './user.service';

@Controller('me')
export class MeController {
  constructor(private readonly users: UserService) {}

  @Get()
  @Access('member')
  @Returns(200, userSchema)
  getProfile(@CurrentMember() member: Member): Promise<User> {
    return this.users.getUser({ id: member.id });
  }

  @Patch()
  @Access('member')
  @Returns(200, userSchema)
  updateProfile(
    @CurrentMember() member: Member,
    @Body({ schema: profileUpdateSchema }) update: ProfileUpdate,
  ): Promise<User> {
    return this.users.updateProfile(member.id, update);
  }
}
