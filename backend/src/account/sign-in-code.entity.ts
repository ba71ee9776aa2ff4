import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One row for an address: its current code and its counts for `quotaDate`. */
@Entity('sign_in_codes')
export class SignInCodeEntity {
  @PrimaryColumn('text') email!: string;
  @Column('text', { nullable: true }) codeHash!: string | null;
  @Column('timestamptz', { nullable: true }) sentAt!: Date | null;
  @Column('integer') codeFailureCount!: number;
  @Column('date') quotaDate!: string;
  @Column('integer') dailyCodeCount!: number;
  @Column('integer') dailyFailureCount!: number;
}
