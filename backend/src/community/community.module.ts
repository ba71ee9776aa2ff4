import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { CommentController } from './comment.controller';
import { CommentService } from './comment.service';
import { FeedService } from './feed.service';
import { LikeService } from './like.service';
import { PostController } from './post.controller';
import { PostService } from './post.service';
import { ReportController } from './report.controller';
import { ReportService } from './report.service';

@Module({
  imports: [MediaModule],
  controllers: [PostController, CommentController, ReportController],
  providers: [PostService, FeedService, LikeService, CommentService, ReportService],
})
export class CommunityModule {}
