import type { Scenario } from '@hoverbook/core/catalog/scenarios';

type DemoReview = [stars: number, text: string];

const CAMERA_REVIEWS: DemoReview[] = [
  [5, '带去川西飞了一周，日出时的层次比预想的好，直出就能发。'],
  [5, '第一台无人机，半小时就上手了。悬停很稳，返航落点也准。'],
  [4, '白天画质没得挑，夜景噪点多一些。建议直接买三电套装。'],
  [5, '周末骑行一直带着，从包里拿出来到起飞不到一分钟。'],
  [4, '郊外图传很稳，进了市区偶尔卡顿，总体满意。'],
  [3, '冬天续航掉得明显，留足返航电量后能拍的时间不多。'],
  [5, 'Took it along the coast for a fortnight. Steady footage and no surprises.'],
  [4, 'Lovely colour straight from the camera. Spare batteries are expensive.'],
  [5, '给老家拍了一条片子，爸妈看了好几遍，值了。'],
  [4, '跟随够用，树多的地方还是得自己盯着。'],
  [5, '用了半年没出过毛病，固件更新也勤快。'],
  [3, 'Good in calm air, but I land early when the wind picks up.'],
  [5, ''],
];

const FPV_REVIEWS: DemoReview[] = [
  [5, '跟手，出弯干脆。先在模拟器练够二十小时再上真机。'],
  [4, '炸了两次只换了桨，挺结实，就是声音大。'],
  [5, 'Flies well on the stock tune. Bring more packs than you think you need.'],
  [4, '沉浸感一流，电池要多备几块。'],
  [3, 'Great fun, though spare parts took a while to arrive.'],
  [5, '贴着草地飞了一下午，根本停不下来。'],
];

const WORK_REVIEWS: DemoReview[] = [
  [5, '队里用了一个作业季，出勤率高，航线执行很稳。'],
  [4, '效率比旧机提升明显，转场和充电要提前规划好。'],
  [4, 'Dependable on site. Budget for training and a second set of batteries.'],
  [5, '保养简单，售后响应也快。'],
  [3, '性能够用，配件价格偏高。'],
];

export function listDemoReviews([mainScenario]: Scenario[]): DemoReview[] {
  if (mainScenario === 'aerial_photography') return CAMERA_REVIEWS;
  return mainScenario === 'fpv_racing' ? FPV_REVIEWS : WORK_REVIEWS;
}
