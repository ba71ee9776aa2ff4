import { defineStrings } from './strings';

export const nearbyStrings = defineStrings({
  introTitle: { zh: '找到身边的飞友', en: 'Find someone to fly with' },
  introMessage: {
    zh: '登录后看看附近谁在飞，约上一起飞。',
    en: 'Sign in to see what pilots near you fly, and invite them out.',
  },
  privacyAreaTitle: { zh: '只显示大致区域', en: 'Only a rough area is shown' },
  privacyAreaMessage: {
    zh: '位置模糊到约 1 公里，不保存精确坐标',
    en: 'About 1 km across. Your exact position is never stored',
  },
  privacyChoiceTitle: { zh: '是否出现由你决定', en: 'You choose to be seen' },
  privacyChoiceMessage: {
    zh: '共享默认关闭，7 天未更新即删除',
    en: 'Sharing starts off, and your area is deleted after 7 days away',
  },
  privacyPinTitle: { zh: '集合点仅双方可见', en: 'Meeting spots stay private' },
  privacyPinMessage: {
    zh: '不想被打扰时，可随时屏蔽对方',
    en: 'Only the two of you see the pin, and you can block anyone',
  },

  locationTitle: { zh: '看看谁离你最近', en: 'See who is closest' },
  locationMessage: {
    zh: '你的位置只用来计算距离。不开启位置共享，别人就看不到你。',
    en: 'Your location is used to work out distances. Nobody sees you unless you share it.',
  },
  shareLocation: { zh: '位置共享', en: 'Share my location' },
  sharingOn: { zh: '只显示约 1 公里的范围', en: 'Pilots see your area, to about 1 km' },
  sharingOff: { zh: '开启后，飞友才能找到你', en: 'Turn on so pilots can find you' },

  showMap: { zh: '地图', en: 'Show map' },
  showList: { zh: '列表', en: 'Show list' },
  byCity: { zh: '城市', en: 'City' },
  pilotCount: { zh: '{{count}} 位飞手', en: '{{count}} pilots', enSingular: '1 pilot' },
  cappedPilotCount: { zh: '{{count}}+ 位飞手', en: '{{count}}+ pilots' },
  seenRecently: { zh: '近 7 天出现过', en: 'Seen in the last 7 days' },
  approximatePosition: { zh: '按你的大致位置计算', en: 'From your approximate location' },
  cityFromNetwork: { zh: '根据网络推测的城市', en: 'City estimated from your network' },
  sameArea: { zh: '约 1 公里内', en: 'Within about 1 km' },
  distance: { zh: '{{distance}} 公里', en: '{{distance}} km' },
  showMorePins: {
    zh: '已显示最近 {{count}} 位，加载更多',
    en: 'Nearest {{count}} shown. Load more',
  },

  emptyRadiusTitle: { zh: '{{radius}} 公里内还没有飞手', en: 'No pilots within {{radius}} km' },
  tryLargerRadius: { zh: '试试更大的范围', en: 'Try a larger radius' },
  searchRadius: { zh: '查看 {{radius}} 公里内', en: 'Search within {{radius}} km' },
  emptyCityTitle: { zh: '{{city}}还没有飞手', en: 'No pilots in {{city}} yet' },
  tryAnotherCity: {
    zh: '换个城市看看，或过几天再来',
    en: 'Try another city, or check again in a few days',
  },
  unknownCityTitle: { zh: '你在哪个城市？', en: 'Which city are you in?' },
  unknownCityMessage: { zh: '选择城市，查看那里的飞手', en: 'Choose one to see the pilots there' },

  pilotTitle: { zh: '飞手主页', en: 'Pilot' },
  pilotUnavailable: { zh: '无法查看这位飞手', en: 'This pilot is not available' },
  joined: { zh: '{{month}}加入', en: 'Joined {{month}}' },
  drones: { zh: '机型', en: 'Drones' },
  noDrones: { zh: '还没有填写机型', en: 'No drones listed' },
  interests: { zh: '兴趣', en: 'Interests' },
  noInterests: { zh: '还没有填写兴趣', en: 'No interests listed' },
});
