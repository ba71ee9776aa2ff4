import { isIP } from 'node:net';
import {
  type City,
  findCityByName,
  findProvinceByName,
  listCities,
} from '@hoverbook/core/geo/regions';
import { IP2Region } from 'ip2region/node';

const MAPPED_IPV4_PREFIX = /^::ffff:(?=\d+\.)/i;

/** Finds an address's city in the tables that ship with ip2region. It stores and sends nothing. */
export class IpLocator {
  private readonly tablesByFamily = new Map<4 | 6, Promise<IP2Region>>();

  async findCity(requestAddress: string): Promise<City | undefined> {
    const address = requestAddress.replace(MAPPED_IPV4_PREFIX, '');
    const family = isIP(address);
    if (family !== 4 && family !== 6) return undefined;

    // ip2region refuses some forms that Node accepts, such as an address with a zone.
    const [lookup] = (await this.loadTable(family)).lookupManySettled([address]);
    const region = lookup?.ok ? lookup.value : null;
    const province = findProvinceByName(region?.subdivisions?.[0]?.name ?? '');
    if (!province) return undefined;

    // For a municipality, Hong Kong or Macao, the table gives a district or no city.
    const cities = listCities(province.code);
    return cities.length === 1
      ? cities[0]
      : findCityByName(region?.city?.name ?? '', province.code);
  }

  /** Each table is read on first use: IPv4 takes 11 MB of memory and IPv6 37 MB. */
  private loadTable(family: 4 | 6): Promise<IP2Region> {
    const table = this.tablesByFamily.get(family) ?? IP2Region.open({ families: [family] });
    this.tablesByFamily.set(family, table);
    return table;
  }
}
