import { defineStrings } from './strings';

export const nearbyStrings = defineStrings('nearby', {
  shareLocation: { zh: '位置共享', en: 'Share my location' },
  sharingOn: {
    zh: '附近飞手能看到你所在的约 1 公里区域',
    en: 'Pilots see your area, to about 1 km',
  },
  sharingOff: { zh: '开启后，附近飞手才能找到你', en: 'Turn on so pilots can find you' },
});
