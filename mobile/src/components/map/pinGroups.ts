import { createProjection, type Viewport } from '@hoverbook/core/geo/camera';
import type { Coordinate } from '@hoverbook/core/geo/coordinate';
import type { LucideIcon } from 'lucide-react-native';
import type { ToneName } from '../../theme/themes';
import { mapSize } from '../../theme/tokens';

export interface MapPin {
  id: string;
  coordinate: Coordinate;
  /** Read by screen readers. */
  label: string;
  icon: LucideIcon;
  tone?: ToneName;
}

/** Pins that would cover each other. The group is drawn as one pin, where its first one is. */
export type PinGroup = [MapPin, ...MapPin[]];

export function groupPins(pins: readonly MapPin[], viewport: Viewport): PinGroup[] {
  const { getPoint } = createProjection(viewport);
  const groups: { x: number; y: number; members: PinGroup }[] = [];
  for (const pin of pins) {
    const { x, y } = getPoint(pin.coordinate);
    const group = groups.find(other => Math.hypot(other.x - x, other.y - y) < mapSize.pin);
    if (group) group.members.push(pin);
    else groups.push({ x, y, members: [pin] });
  }
  return groups.map(({ members }) => members);
}
