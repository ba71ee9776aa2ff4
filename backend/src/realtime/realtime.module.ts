import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { NotificationListener } from './notification-listener';
import { RealtimeGateway } from './realtime.gateway';
import { SocketRegistry } from './socket-registry';

@Module({
  imports: [AccountModule],
  providers: [NotificationListener, RealtimeGateway, SocketRegistry],
})
export class RealtimeModule {}
