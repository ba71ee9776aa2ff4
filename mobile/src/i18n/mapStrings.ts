import { defineStrings } from './strings';

export const mapStrings = defineStrings({
  map: { zh: '地图', en: 'Map' },
  zoomIn: { zh: '放大', en: 'Zoom in' },
  zoomOut: { zh: '缩小', en: 'Zoom out' },
  recenter: { zh: '回到初始位置', en: 'Recentre' },
  pinGroup: { zh: '{{name}} 等 {{total}} 个', en: '{{name}} and {{count}} more' },
  meters: { zh: '{{distance}} 米', en: '{{distance}} m' },
  kilometers: { zh: '{{distance}} 公里', en: '{{distance}} km' },

  useMyPosition: { zh: '使用我的位置', en: 'Use my location' },
  locating: { zh: '定位中…', en: 'Finding you…' },
  outsideMap: { zh: '你的位置不在地图范围内', en: 'You are outside the area that the map covers' },
  deniedTitle: { zh: '未获得定位权限', en: 'Location is not allowed' },
  deniedMessage: {
    zh: '需要你的位置才能计算距离。可在系统设置中允许，或选择一个城市。',
    en: 'Distances need your location. Allow it in Settings, or choose a city.',
  },
  disabledTitle: { zh: '手机定位已关闭', en: 'Location is turned off' },
  disabledMessage: {
    zh: '请打开手机的定位服务，或选择一个城市。',
    en: "Turn on your phone's location services, or choose a city.",
  },
  timeoutTitle: { zh: '定位超时', en: 'Finding you took too long' },
  timeoutMessage: {
    zh: '请到窗边或室外重试，或选择一个城市。',
    en: 'Try again outdoors or near a window, or choose a city.',
  },
  openSettings: { zh: '去设置', en: 'Settings' },

  chooseCity: { zh: '选择城市', en: 'Choose a city' },
  searchCities: { zh: '搜索城市名或拼音', en: 'Search cities' },
  popularCities: { zh: '热门', en: 'Popular' },
  wholeCountry: { zh: '全国', en: 'All of China' },
  wholeProvince: { zh: '{{name}}全部', en: 'All of {{name}}' },
  noCityTitle: { zh: '没有找到这个城市', en: 'No such city' },
  noCityMessage: {
    zh: '区县请搜索所属的地级市。',
    en: 'For a district or county, search for the city that it belongs to.',
  },

  pinHint: { zh: '拖动地图，让图钉对准地点', en: 'Drag the map until the pin is on the spot' },
  nearPlace: { zh: '{{name}}附近', en: 'Near {{name}}' },
  confirmPin: { zh: '就选这里', en: 'Use this spot' },

  call: { zh: '电话', en: 'Call' },
  navigate: { zh: '导航', en: 'Navigate' },
  phoneCopied: { zh: '无法拨号，号码已复制', en: 'No dialer opened, so the number was copied' },
  addressCopied: {
    zh: '无法打开地图应用，地址已复制',
    en: 'No map app opened, so the address was copied',
  },
  coordinatesCopied: {
    zh: '无法打开地图应用，坐标已复制',
    en: 'No map app opened, so the coordinates were copied',
  },
  mapApp: { zh: '导航应用', en: 'Map app' },
  automaticMapApp: { zh: '自动选择', en: 'Automatic' },
  automaticMapAppDescription: {
    zh: '使用下列应用中第一个已安装的',
    en: 'The first of these that is installed',
  },
});
