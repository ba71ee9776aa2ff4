import type { Role } from '@hoverbook/core/account/user';
import type { Scenario } from '@hoverbook/core/catalog/scenarios';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('users')
export class UserEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') email!: string;
  @Column('text') nickname!: string;
  @Column('boolean') needsNickname!: boolean;
  @Column('text', { nullable: true }) avatarUrl!: string | null;
  @Column('text') role!: Role;
  @Column('text', { nullable: true }) city!: string | null;
  @Column('text', { array: true }) ownedModelIds!: string[];
  @Column('text', { array: true }) interests!: Scenario[];
  @Column('boolean') shareLocation!: boolean;
  @Column('timestamptz') createdAt!: Date;
}
