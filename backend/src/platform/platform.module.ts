import { type DynamicModule, Module, type OnApplicationShutdown } from '@nestjs/common';
import type { Logger } from 'pino';
import { DataSource } from 'typeorm';
import { IpLocator } from '../nearby/ip-locator';
import { SETTINGS, type Settings } from '../settings';
import { Clock } from './clock';

export interface ServerDependencies {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  dataSource: DataSource;
  ipLocator: IpLocator;
}

/** Makes the entry point's dependencies injectable in every module. */
@Module({})
export class PlatformModule implements OnApplicationShutdown {
  constructor(private readonly dataSource: DataSource) {}

  static register(dependencies: ServerDependencies): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: dependencies.settings },
      { provide: Clock, useValue: dependencies.clock },
      { provide: DataSource, useValue: dependencies.dataSource },
      { provide: IpLocator, useValue: dependencies.ipLocator },
    ];
    return { module: PlatformModule, global: true, providers, exports: providers };
  }

  async onApplicationShutdown(): Promise<void> {
    await this.dataSource.destroy();
  }
}
