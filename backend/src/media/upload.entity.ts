import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A row exists before its files do and is deleted after them, so a crash orphans no file. */
@Entity('uploads')
export class UploadEntity {
  @PrimaryColumn('text') url!: string;
  @Column('uuid', { nullable: true }) uploaderId!: string | null;
  @Column('text') status!: 'pending' | 'attached' | 'released';
  @Column('timestamptz') createdAt!: Date;
}
