import { defineStrings } from './strings';

export const modelStrings = defineStrings({
  title: { zh: '机型详情', en: 'Model' },
  illustration: { zh: '示意图', en: 'Illustration' },
  picture: { zh: '第 {{number}} 张图片，共 {{count}} 张', en: 'Picture {{number}} of {{count}}' },
  released: { zh: '{{date}}发布', en: 'Released {{date}}' },
  recentViews: {
    zh: '近 30 天 {{count}} 次浏览',
    en: '{{count}} views in 30 days',
    enSingular: '1 view in 30 days',
  },
  addFavourite: { zh: '收藏', en: 'Add to favourites' },
  removeFavourite: { zh: '取消收藏', en: 'Remove from favourites' },
  findDealer: { zh: '找经销商', en: 'Find a dealer' },
  specs: { zh: '详细参数', en: 'Specifications' },
  figuresAsOf: { zh: '数据截至 {{date}}', en: 'Figures as of {{date}}' },
  relatedArticles: { zh: '相关文章', en: 'Related articles' },

  retailPrice: { zh: '零售价', en: 'Retail price' },
  priceAsOf: { zh: '截至 {{date}}', en: 'As of {{date}}' },
  kitPrices: { zh: '套装价格 {{range}}', en: 'Kits {{range}}' },
  medianPaid: { zh: '成交中位价', en: 'Median paid' },
  notEnoughReports: { zh: '报价不足', en: 'Not enough reports' },
  reportCount: {
    zh: '近 {{dayCount}} 天 {{count}} 条报价',
    en: '{{count}} reports in {{dayCount}} days',
    enSingular: '1 report in {{dayCount}} days',
  },
  reportPrice: { zh: '晒入手价', en: 'I bought it at…' },
  editPrice: { zh: '我的入手价 {{price}}', en: 'You paid {{price}}' },
  pricePaid: { zh: '成交价（元）', en: 'Price paid (¥)' },
  pricePaidHint: {
    zh: '其他人只会看到中位价，不会看到是谁报的价。',
    en: 'Others see the median, never who paid what.',
  },
  purchaseDate: { zh: '购买日期', en: 'Purchase date' },
  purchaseDateHint: {
    zh: '近 {{count}} 天内的购买才计入中位价。',
    en: 'The median counts purchases from the last {{count}} days.',
  },
  deletePriceTitle: { zh: '删除这条报价？', en: 'Delete your price report?' },

  weightClass: { zh: '{{name}}无人机', en: '{{name}} class' },
  licenceNeeded: { zh: '需要操控员执照', en: 'Licence needed' },
  licenceNeededMessage: {
    zh: '小型及以上无人机须持照飞行，并须实名登记、投保责任险。',
    en: 'From the small class up you need a licence, registration and liability insurance.',
  },
  farmWorkMessage: {
    zh: '150 千克以内的常规农用作业，可凭厂家颁发的操作证书飞行。',
    en: "For routine farm work up to 150 kg, the maker's operating certificate is enough.",
  },
  noLicence: { zh: '无需执照', en: 'No licence needed' },
  noLicenceMessage: {
    zh: '仍须实名登记；在管制空域飞行须先获批准。',
    en: 'You must still register it, and get approval to fly in controlled airspace.',
  },
  licenceUnknown: { zh: '类别待确认', en: 'Class not confirmed' },
  licenceUnknownMessage: {
    zh: '公开的重量和速度不足以判断是否需要执照，请向厂家确认。',
    en: 'The published weight and speed do not settle whether it needs a licence. Ask the maker.',
  },
  studyFor: { zh: '备考{{category}}', en: 'Study for {{category}}' },

  reviews: { zh: '飞友口碑', en: 'Reviews' },
  reviewCount: { zh: '{{count}} 条口碑', en: '{{count}} reviews', enSingular: '1 review' },
  stars: { zh: '{{count}} 星', en: '{{count}} stars', enSingular: '1 star' },
  noReviewsTitle: { zh: '还没有口碑', en: 'No reviews yet' },
  noReviewsMessage: {
    zh: '飞过这款？说说你的感受。',
    en: 'Flown this one? Tell other pilots about it.',
  },
  writeReview: { zh: '写口碑', en: 'Write a review' },
  editReview: { zh: '修改我的口碑', en: 'Edit your review' },
  rating: { zh: '评分', en: 'Rating' },
  chooseRating: { zh: '请选择 1 至 5 星', en: 'Choose from 1 to 5 stars' },
  reviewText: { zh: '使用感受（选填）', en: 'Your experience (optional)' },
  reviewPlaceholder: {
    zh: '续航、画质、操控怎么样？',
    en: 'How are the battery, camera and handling?',
  },
  deleteReviewTitle: { zh: '删除这条口碑？', en: 'Delete this review?' },
  deletedMember: { zh: '已注销用户', en: 'Deleted account' },
  myReviews: { zh: '我的口碑', en: 'My reviews' },
  noOwnReviewsMessage: {
    zh: '打开你飞过的机型，给它打个分。',
    en: 'Open a model that you have flown and rate it.',
  },
});
