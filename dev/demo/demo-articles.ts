const NOTICE = {
  zh: '> 示例文章：文中的飞行经历和数据均为虚构。',
  en: '> Sample article: the flights and figures in it are fictional.',
};

export const DEMO_ARTICLES = [
  {
    id: 'demo-mini-5-pro-by-the-lake',
    modelId: 'dji-mini-5-pro',
    ageDays: 3,
    title: '带 Mini 5 Pro 去湖边的一个早晨',
    summary: '三块电池，从薄雾飞到日出。',
    bodyMarkdown: `${NOTICE.zh}

六点到湖边，气温 6 度。确认空域、把返航高度设到树梢以上，再让电池在口袋里暖十分钟。

## 三块电池

| 架次 | 拍摄内容 | 用时 | 剩余电量 |
| --- | --- | --- | --- |
| 1 | 低空掠过水面 | 21 分钟 | 28% |
| 2 | 日出延时 | 24 分钟 | 22% |
| 3 | 逆风环绕 | 18 分钟 | 25% |

## 下次会改的两件事

- **先逆风飞出去。** 返程顺风，电量更从容。
- **离水面再高一点。** 平静的水面会干扰下视定位。`,
    en: {
      title: 'A morning by the lake with the Mini 5 Pro',
      summary: 'Three batteries, from mist to sunrise.',
      bodyMarkdown: `${NOTICE.en}

We reached the lake at six, in 6 °C. We checked the airspace, set the return height above the trees and warmed the batteries in a pocket.

## Three batteries

| Flight | Shot | Time | Charge left |
| --- | --- | --- | --- |
| 1 | Low pass | 21 min | 28% |
| 2 | Sunrise | 24 min | 22% |
| 3 | Orbit in wind | 18 min | 25% |

## Two things to change next time

- **Fly out into the wind.** A tailwind home leaves more margin.
- **Stay higher over water.** A calm surface confuses the downward sensors.`,
    },
  },
  {
    id: 'demo-first-week-with-avata-2',
    modelId: 'dji-avata-2',
    ageDays: 9,
    title: 'Avata 2 上手第一周',
    summary: '从模拟器到第一次手动飞行。',
    bodyMarkdown: `${NOTICE.zh}

前四天只飞模拟器，第五天才去空旷的球场。戴上眼镜就看不到周围，所以每次都请朋友当观察员。

## 练习顺序

1. 普通挡绕场，熟悉眼镜里的距离感。
2. 运动挡飞八字，保持高度不变。
3. 手动挡只练直线和刹停。

一周下来，最难的不是转弯，而是稳住油门。`,
    en: {
      title: 'A first week with the Avata 2',
      summary: 'From the simulator to a first manual flight.',
      bodyMarkdown: `${NOTICE.en}

Four days went to the simulator, and the fifth to an empty pitch. Goggles hide everything around you, so a friend came as the observer each time.

## The order of practice

1. Laps in normal mode, to learn how distance looks in the goggles.
2. Figure-eights in sport mode, at a constant height.
3. Straight lines and stops in manual mode.

After a week, holding the throttle steady is still harder than turning.`,
    },
  },
];
