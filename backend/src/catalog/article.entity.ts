import type { ArticleInput, ArticleType } from '@hoverbook/core/catalog/article';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('articles')
export class ArticleEntity {
  @PrimaryColumn('text') id!: string;
  @Column('text') type!: ArticleType;
  @Column('text') title!: string;
  @Column('text') summary!: string;
  @Column('text') bodyMarkdown!: string;
  @Column('text') coverUrl!: string;
  @Column('text', { array: true }) modelIds!: string[];
  @Column('timestamptz') publishedAt!: Date;
  @Column('jsonb') en!: ArticleInput['en'];
  @Column('text', { select: false }) searchText!: string;
}
