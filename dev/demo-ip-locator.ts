import { type City, findCityByName } from '@hoverbook/core/geo/regions';
import { IpLocator } from '../backend/src/nearby/ip-locator';

/** Puts loopback, which has no city, where most of the demo pilots are. */
export class DemoIpLocator extends IpLocator {
  override async findCity(address: string): Promise<City | undefined> {
    return address === '127.0.0.1' ? findCityByName('Shenzhen') : super.findCity(address);
  }
}
