import { type DynamicModule, Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { AccountModule } from './account/account.module';
import { CatalogModule } from './catalog/catalog.module';
import { CommunityModule } from './community/community.module';
import { EditorModule } from './editor/editor.module';
import { ExamModule } from './exam/exam.module';
import { ImportModule } from './import/import.module';
import { MediaModule } from './media/media.module';
import { MonitoringModule } from './monitoring/monitoring.module';
import { NearbyModule } from './nearby/nearby.module';
import { PlacesModule } from './places/places.module';
import { PlatformModule, type ServerDependencies } from './platform/platform.module';
import { RealtimeModule } from './realtime/realtime.module';

@Module({
  imports: [
    // Periodic jobs only reclaim space: every time-dependent rule is also applied when reading.
    ScheduleModule.forRoot(),
    AccountModule,
    CatalogModule,
    CommunityModule,
    EditorModule,
    ExamModule,
    ImportModule,
    MediaModule,
    MonitoringModule,
    NearbyModule,
    PlacesModule,
    RealtimeModule,
  ],
})
export class AppModule {
  static register(dependencies: ServerDependencies): DynamicModule {
    return { module: AppModule, imports: [PlatformModule.register(dependencies)] };
  }
}
