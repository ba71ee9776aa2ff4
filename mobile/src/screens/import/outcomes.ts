import type { Outcome } from '@hoverbook/core/import/import-job';
import type { LucideIcon } from 'lucide-react-native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Copy from 'lucide-react-native/icons/copy';
import FilePen from 'lucide-react-native/icons/file-pen';
import Info from 'lucide-react-native/icons/info';
import type { ToneName } from '../../theme/themes';

export const OUTCOME_STYLES: Record<Outcome, { icon: LucideIcon; tone: ToneName }> = {
  added: { icon: CirclePlus, tone: 'green' },
  outdated: { icon: FilePen, tone: 'orange' },
  duplicate: { icon: Copy, tone: 'grey' },
  refused: { icon: CircleX, tone: 'red' },
  note: { icon: Info, tone: 'blue' },
};
