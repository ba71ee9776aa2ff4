import type { LocalizedText } from '@hoverbook/core/common/language';
import type {
  FigureEightPhaseId,
  TravelDirection,
} from '@hoverbook/core/exam/manoeuvres/figure-eight';
import type { YawPhaseId } from '@hoverbook/core/exam/manoeuvres/yaw';

export interface Caption {
  title: LocalizedText;
  body: LocalizedText;
}

export const ASSISTED_YAW_CAPTIONS: Record<YawPhaseId, Caption> = {
  entry: {
    title: { zh: '停稳，起转', en: 'Settle and start' },
    body: {
      zh: '对尾停稳，再慢慢压出方向杆，然后保持不动。',
      en: 'Be still, tail-in. Ease in the yaw stick and hold it there.',
    },
  },
  firstSide: {
    title: { zh: '对侧', en: 'Side-on' },
    body: {
      zh: '四秒转过90°。飞控在定点，别带动油门和俯仰。',
      en: 'A quarter in four seconds. The controller holds position, so leave pitch and throttle alone.',
    },
  },
  noseIn: {
    title: { zh: '对头', en: 'Nose-in' },
    body: {
      zh: '左右、前后都反了。不要慌着修，也不要停转。',
      en: 'Roll and pitch now look reversed. Do not rush a correction, and do not stop turning.',
    },
  },
  secondSide: {
    title: { zh: '另一侧', en: 'The other side' },
    body: {
      zh: '对着背景核对高度，节拍不变。',
      en: 'Check the height against the background and keep the same count.',
    },
  },
  exit: {
    title: { zh: '提前回杆', en: 'Release early' },
    body: {
      zh: '还差十几度就开始回杆，正好停在对尾。',
      en: 'Start centring about 15° early, so that it stops tail-in.',
    },
  },
};

export const WIND_YAW_CAPTIONS: Record<YawPhaseId, Caption> = {
  entry: {
    title: ASSISTED_YAW_CAPTIONS.entry.title,
    body: {
      zh: '风从左边来，先向左压一点横滚停稳，再压出方向杆。',
      en: 'The wind is from the left. Hold a little left roll to stay put, then ease in the yaw.',
    },
  },
  firstSide: {
    title: ASSISTED_YAW_CAPTIONS.firstSide.title,
    body: {
      zh: '风现在沿着机身吹，顶风的任务从横滚交给俯仰。',
      en: 'The wind now runs along the body, so pitch takes over from roll.',
    },
  },
  noseIn: {
    title: ASSISTED_YAW_CAPTIONS.noseIn.title,
    body: {
      zh: '同样的风，现在要向右压杆。方向杆不要松。',
      en: 'The same wind now needs right roll. Keep the yaw stick where it is.',
    },
  },
  secondSide: {
    title: ASSISTED_YAW_CAPTIONS.secondSide.title,
    body: {
      zh: '又轮到俯仰，方向与刚才相反。顺便核对高度。',
      en: 'Pitch again, the opposite way this time. Check the height as well.',
    },
  },
  exit: {
    title: ASSISTED_YAW_CAPTIONS.exit.title,
    body: {
      zh: '方向杆提前回中，向左顶风的杆量要留着。',
      en: 'Centre the yaw a little early, but keep the left roll against the wind.',
    },
  },
};

const FORWARD_CAPTIONS: Record<FigureEightPhaseId, Caption> = {
  entry: {
    title: { zh: '从中心出发', en: 'Leave the centre' },
    body: {
      zh: '先轻推俯仰，动起来再给左方向，带一点左横滚。',
      en: 'Ease forward. As it moves, add left yaw and a touch of left roll.',
    },
  },
  leftQuarter: {
    title: { zh: '左圆远端', en: 'Left circle, far cone' },
    body: {
      zh: '机头正好朝左。这里最容易飞不到，眼睛看下一个桶。',
      en: 'The nose points straight left. It is easy to fall short here. Look at the next cone.',
    },
  },
  leftNoseIn: {
    title: { zh: '左圆对头', en: 'Left circle, nose-in' },
    body: {
      zh: '飞机朝你飞来，杆量不变。一犹豫松杆就会停顿。',
      en: 'It is coming towards you, but the sticks stay put. Hesitate and it stops.',
    },
  },
  leftReturn: {
    title: { zh: '左圆近端', en: 'Left circle, near cone' },
    body: {
      zh: '核对高度，把最后四分之一飞圆，不要直奔中心。',
      en: 'Check the height. Fly the last quarter round instead of cutting to the centre.',
    },
  },
  crossover: {
    title: { zh: '中心换向', en: 'Change over' },
    body: {
      zh: '对尾通过中心，方向和横滚一起换到右边，俯仰不动。',
      en: 'Cross tail-in. Yaw and roll move to the right together while pitch stays put.',
    },
  },
  rightQuarter: {
    title: { zh: '右圆远端', en: 'Right circle, far cone' },
    body: {
      zh: '机头正好朝右。两桶之间的用时要和左圆一样。',
      en: 'The nose points straight right. Take as long between cones as on the left.',
    },
  },
  rightNoseIn: {
    title: { zh: '右圆对头', en: 'Right circle, nose-in' },
    body: {
      zh: '偏外就多压一点右横滚，圆心始终在飞机的右边。',
      en: 'If wide, add right roll: the centre stays on its right-hand side.',
    },
  },
  exit: {
    title: { zh: '回到中心', en: 'Back to the centre' },
    body: {
      zh: '别抢最后一段。到中心再柔和回杆，对尾停稳。',
      en: 'Do not rush the last quarter. Ease off at the centre and settle tail-in.',
    },
  },
};

const BACKWARD_CAPTIONS: Record<FigureEightPhaseId, Caption> = {
  entry: {
    title: { zh: '后退出发', en: 'Leave tail first' },
    body: {
      zh: '轻拉俯仰，机尾领路进入左圆：右方向，左横滚。',
      en: 'Ease back and let the tail lead into the left circle: right yaw, left roll.',
    },
  },
  leftQuarter: {
    title: { zh: '左圆近端', en: 'Left circle, near cone' },
    body: {
      zh: '机尾正好朝左。盯着机尾，让它沿着切线。',
      en: 'The tail points straight left. Watch it and keep it on the tangent.',
    },
  },
  leftNoseIn: {
    title: FORWARD_CAPTIONS.leftNoseIn.title,
    body: {
      zh: '机头对着你，飞机却在远离。保持后拉，不要停。',
      en: 'The nose faces you while it moves away. Keep the back pitch and do not stop.',
    },
  },
  leftReturn: {
    title: { zh: '左圆远端', en: 'Left circle, far cone' },
    body: {
      zh: '核对高度和节拍，后退时容易越飞越快。',
      en: 'Check the height and your count. Speed builds easily going backwards.',
    },
  },
  crossover: {
    title: FORWARD_CAPTIONS.crossover.title,
    body: {
      zh: '摆正通过中心，两杆一起换成左方向、右横滚。',
      en: 'Cross the centre straight, then swap both: left yaw, right roll.',
    },
  },
  rightQuarter: {
    title: { zh: '右圆近端', en: 'Right circle, near cone' },
    body: {
      zh: '机尾正好朝右。别让前飞的习惯把两杆带成同向。',
      en: 'The tail points straight right. Do not let habit move yaw and roll the same way.',
    },
  },
  rightNoseIn: FORWARD_CAPTIONS.rightNoseIn,
  exit: {
    title: FORWARD_CAPTIONS.exit.title,
    body: {
      zh: '把最后一段退圆，到中心回杆，必要时轻推刹停。',
      en: 'Keep the last quarter round. Ease off at the centre and brake with forward pitch if needed.',
    },
  },
};

export const FIGURE_EIGHT_CAPTIONS: Record<TravelDirection, Record<FigureEightPhaseId, Caption>> = {
  forward: FORWARD_CAPTIONS,
  backward: BACKWARD_CAPTIONS,
};
