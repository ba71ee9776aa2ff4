import type { RecordFilters } from '@hoverbook/core/editor/records';
import type { Resource } from '@hoverbook/core/editor/resources';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Drone from 'lucide-react-native/icons/drone';
import FileText from 'lucide-react-native/icons/file-text';
import Joystick from 'lucide-react-native/icons/joystick';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Timer from 'lucide-react-native/icons/timer';
import type { ToneName } from '../../theme/themes';

export type ResourceGroup = 'examBank' | 'catalog' | 'directory';

interface ResourceDefinition {
  group: ResourceGroup;
  icon: LucideIcon;
  tone: ToneName;
  /** What DELETE does to a record. */
  removal: 'delete' | 'retire' | 'reset';
  filters?: (keyof RecordFilters)[];
}

export const RESOURCE_DEFINITIONS: Record<Resource, ResourceDefinition> = {
  questions: {
    group: 'examBank',
    icon: ListChecks,
    tone: 'blue',
    removal: 'retire',
    filters: ['status', 'chapter'],
  },
  'key-points': {
    group: 'examBank',
    icon: BookOpen,
    tone: 'teal',
    removal: 'delete',
    filters: ['chapter'],
  },
  guides: { group: 'examBank', icon: Joystick, tone: 'green', removal: 'delete' },
  'predicted-papers': { group: 'examBank', icon: FileText, tone: 'purple', removal: 'delete' },
  'paper-rules': { group: 'examBank', icon: Timer, tone: 'orange', removal: 'reset' },
  models: { group: 'catalog', icon: Drone, tone: 'blue', removal: 'delete' },
  brands: { group: 'catalog', icon: Tag, tone: 'purple', removal: 'delete' },
  articles: { group: 'catalog', icon: Newspaper, tone: 'teal', removal: 'delete' },
  places: { group: 'directory', icon: Store, tone: 'blue', removal: 'delete', filters: ['kind'] },
};
