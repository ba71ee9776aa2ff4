import type { AxiosInstance } from 'axios';
import type { Device } from '../device/Device';
import type { JsonStorage } from './JsonStorage';
import type { ResponseCache } from './ResponseCache';

/** What every thunk receives as its third argument. */
export interface Services {
  device: Device;
  http: AxiosInstance;
  storage: JsonStorage;
  responseCache: ResponseCache;
}
