import { type Column, createHeaderMatcher, type Header } from '../table';

const columns = {
  kind: {
    title: { zh: '类型', en: 'Kind' },
    hint: { zh: '经销商、维修点或培训机构', en: 'dealer / repair shop / school' },
    aliases: ['网点类型', '机构类型', '类别', '分类', 'type', 'category'],
  },
  name: {
    title: { zh: '名称', en: 'Name' },
    aliases: ['网点名称', '门店名称', '机构名称', '学校名称', '公司名称', '单位名称', '店名'],
  },
  phone: {
    title: { zh: '电话', en: 'Phone' },
    aliases: [
      '联系电话',
      '电话号码',
      '联系方式',
      '手机',
      '手机号',
      'phonenumber',
      'telephone',
      'tel',
    ],
  },
  address: { title: { zh: '地址', en: 'Address' }, aliases: ['详细地址', '门店地址', '联系地址'] },
  province: { title: { zh: '省份', en: 'Province' }, aliases: ['省', '所在省份'] },
  city: { title: { zh: '城市', en: 'City' }, aliases: ['市', '所在城市', '地市'] },
  lat: {
    title: { zh: '纬度', en: 'Latitude' },
    hint: { zh: '如 22.5431', en: 'such as 22.5431' },
    aliases: ['高德纬度', '百度纬度'],
  },
  lng: {
    title: { zh: '经度', en: 'Longitude' },
    hint: { zh: '如 114.0579', en: 'such as 114.0579' },
    aliases: ['高德经度', '百度经度', 'lon', 'long'],
  },
  coordinates: {
    title: { zh: '经纬度', en: 'Coordinates' },
    aliases: ['坐标', '高德坐标', '百度坐标', 'location'],
  },
  datum: {
    title: { zh: '坐标系', en: 'Coordinate system' },
    hint: { zh: 'GPS、高德或百度', en: 'GPS / Amap / Baidu' },
    aliases: ['坐标类型'],
  },
  brandIds: {
    title: { zh: '品牌', en: 'Brands' },
    hint: { zh: '选填，用顿号分隔', en: 'optional / separated by commas' },
    aliases: ['经营品牌', '代理品牌', '维修品牌', 'brand'],
  },
  licenceCategories: {
    title: { zh: '执照类别', en: 'Licence categories' },
    hint: { zh: '选填，如 多旋翼视距内', en: 'optional / such as Multirotor VLOS' },
    aliases: ['培训类别', '培训机型', '执照', 'licences', 'licenses', 'licensecategories'],
  },
  enName: { title: { zh: '英文名称', en: 'English name' } },
  enAddress: { title: { zh: '英文地址', en: 'English address' } },
};

export type PlaceField = keyof typeof columns;
export const PLACE_COLUMNS: Record<PlaceField, Column> = columns;

const matchHeader = createHeaderMatcher(PLACE_COLUMNS);

export function parsePlaceHeader(cells: string[]): Header<PlaceField> | undefined {
  const header = matchHeader(cells);
  const hasContact = header.includes('address') || header.includes('phone');
  return header.includes('name') && hasContact ? header : undefined;
}
