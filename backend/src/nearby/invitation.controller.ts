import { createPageSchema, type Page } from '@hoverbook/core/common/paging';
import {
  type Invitation,
  type InvitationInput,
  invitationInputSchema,
  type InvitationQuery,
  invitationQuerySchema,
  invitationSchema,
} from '@hoverbook/core/nearby/invitation';
import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member, NewResourceId } from '../http/request-values';
import { InvitationService } from './invitation.service';

const InvitationId = () => Param('id', { schema: invitationSchema.shape.id });

@Controller('invitations')
export class InvitationController {
  constructor(private readonly invitations: InvitationService) {}

  @Get()
  @Access('member')
  @Returns(200, createPageSchema(invitationSchema))
  listInvitations(
    @CurrentMember() member: Member,
    @Query({ schema: invitationQuerySchema }) query: InvitationQuery,
  ): Promise<Page<Invitation>> {
    return this.invitations.listInvitations(member.id, query);
  }

  @Get(':id')
  @Access('member')
  @Returns(200, invitationSchema)
  getInvitation(@CurrentMember() member: Member, @InvitationId() id: string): Promise<Invitation> {
    return this.invitations.getInvitation(id, member.id);
  }

  @Post()
  @Access('member')
  @Returns(201, invitationSchema)
  sendInvitation(
    @CurrentMember() member: Member,
    @NewResourceId() id: string,
    @Body({ schema: invitationInputSchema }) input: InvitationInput,
  ): Promise<Invitation> {
    return this.invitations.sendInvitation(id, member.id, input);
  }

  @Post(':id/accept')
  @Access('member')
  @Returns(200, invitationSchema)
  acceptInvitation(
    @CurrentMember() member: Member,
    @InvitationId() id: string,
  ): Promise<Invitation> {
    return this.invitations.applyAction(id, member.id, 'accept');
  }

  @Post(':id/decline')
  @Access('member')
  @Returns(200, invitationSchema)
  declineInvitation(
    @CurrentMember() member: Member,
    @InvitationId() id: string,
  ): Promise<Invitation> {
    return this.invitations.applyAction(id, member.id, 'decline');
  }

  @Post(':id/cancel')
  @Access('member')
  @Returns(200, invitationSchema)
  cancelInvitation(
    @CurrentMember() member: Member,
    @InvitationId() id: string,
  ): Promise<Invitation> {
    return this.invitations.applyAction(id, member.id, 'cancel');
  }
}
