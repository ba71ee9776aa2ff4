import type { InvitationStatus, InvitationTheme } from '@hoverbook/core/nearby/invitation';
import { Column, Entity, JoinColumn, ManyToOne, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../account/user.entity';

@Entity('invitations')
export class InvitationEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') fromUserId!: string;
  @Column('uuid') toUserId!: string;
  @Column('timestamptz') meetAt!: Date;
  @Column('double precision') lat!: number;
  @Column('double precision') lng!: number;
  @Column('text') theme!: InvitationTheme;
  @Column('text') message!: string;
  @Column('text') status!: Exclude<InvitationStatus, 'expired'>;
  @Column('timestamptz') createdAt!: Date;

  @ManyToOne(() => UserEntity) @JoinColumn({ name: 'from_user_id' }) fromUser!: UserEntity;
  @ManyToOne(() => UserEntity) @JoinColumn({ name: 'to_user_id' }) toUser!: UserEntity;
}
