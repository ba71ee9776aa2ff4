import type { PilotLocation } from '@hoverbook/core/nearby/pilot-location';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('pilot_locations')
export class PilotLocationEntity implements PilotLocation {
  @PrimaryColumn('uuid') userId!: string;
  @Column('text') geohash6!: string;
  @Column('double precision') lat!: number;
  @Column('double precision') lng!: number;
  @Column('text', { nullable: true }) cityCode!: string | null;
  @Column('timestamptz') updatedAt!: Date;
}
