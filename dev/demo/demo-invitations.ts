import { randomUUID } from 'node:crypto';
import { DAY_MS, getChinaDate, getChinaDayStartMs, HOUR_MS } from '@hoverbook/core/common/time';
import { InvitationEntity } from '../../backend/src/nearby/invitation.entity';
import type { DemoContext } from './seed-demo-data';

const MEETING_PINS = {
  city: { lat: 22.5561, lng: 114.0556 },
  countryside: { lat: 22.7712, lng: 113.9603 },
  sky: { lat: 22.5823, lng: 114.2148 },
  river: { lat: 22.5302, lng: 113.9861 },
  other: { lat: 22.6931, lng: 114.0312 },
};

/** `from` and `to` are indexes into the demo users; `day` counts from today. */
const INVITATIONS = [
  {
    from: 1,
    to: 0,
    day: 2,
    hour: 17,
    theme: 'river',
    status: 'pending',
    message: '一起去海边拍日落？我多带两块电池，出发前先查好适飞空域。',
  },
  {
    from: 3,
    to: 0,
    day: 5,
    hour: 9,
    theme: 'countryside',
    status: 'pending',
    message: 'Practising low passes over the fields. Could you be my spotter?',
  },
  {
    from: 2,
    to: 0,
    day: 3,
    hour: 7,
    theme: 'sky',
    status: 'accepted',
    message: '预报有云海，山脚停车场集合。',
  },
  {
    from: 6,
    to: 0,
    day: -3,
    hour: 16,
    theme: 'city',
    status: 'pending',
    message: '想请教一下延时摄影的参数。',
  },
  {
    from: 0,
    to: 8,
    day: 4,
    hour: 15,
    theme: 'other',
    status: 'pending',
    message: '下周考实操，一起练水平八字吧。',
  },
  { from: 0, to: 5, day: -6, hour: 10, theme: 'countryside', status: 'declined', message: '' },
  {
    from: 7,
    to: 1,
    day: 6,
    hour: 16,
    theme: 'river',
    status: 'pending',
    message: '新机首飞，找个伴。',
  },
] as const;

export async function seedDemoInvitations({ manager, nowMs, users }: DemoContext): Promise<void> {
  const todayStartMs = getChinaDayStartMs(getChinaDate(nowMs));
  const invitations = INVITATIONS.map(({ from, to, day, hour, ...invitation }, index) => {
    const meetAtMs = todayStartMs + day * DAY_MS + hour * HOUR_MS;
    return {
      ...invitation,
      ...MEETING_PINS[invitation.theme],
      id: randomUUID(),
      fromUserId: users[from]?.id,
      toUserId: users[to]?.id,
      meetAt: new Date(meetAtMs),
      createdAt: new Date(Math.min(nowMs, meetAtMs) - (index + 1) * 3 * HOUR_MS),
    };
  });
  await manager.insert(InvitationEntity, invitations);
}
