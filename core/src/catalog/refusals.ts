import { Refusal } from '../common/refusal';
import { formatYuan } from './prices';

export const catalogRefusals = {
  noRetailPrice: () =>
    new Refusal(400, 'no_retail_price', {
      zh: '该机型没有公开零售价，暂不收集成交价',
      en: 'This model has no retail price, so it takes no price reports',
    }),
  futurePurchase: () =>
    new Refusal(400, 'future_purchase', {
      zh: '购买日期不能晚于今天',
      en: 'The purchase date cannot be in the future',
    }),
  priceOutOfRange: (minCny: number, maxCny: number) =>
    new Refusal(400, 'price_out_of_range', {
      zh: `价格需在 ${formatYuan(minCny)} 至 ${formatYuan(maxCny)} 之间（零售价的 0.3 至 3 倍）`,
      en: `Enter a price from ${formatYuan(minCny)} to ${formatYuan(maxCny)} (0.3× to 3× retail)`,
    }),
  unknownViewer: () =>
    new Refusal(400, 'unknown_viewer', {
      zh: '需要登录或提供 X-Device-Id',
      en: 'Sign in or send an X-Device-Id header',
    }),
  unknownBrand: (brandId: string) =>
    new Refusal(400, 'unknown_brand', {
      zh: `品牌不存在：${brandId}`,
      en: `No such brand: ${brandId}`,
    }),
};
