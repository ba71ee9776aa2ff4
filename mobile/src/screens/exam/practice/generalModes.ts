import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Eye from 'lucide-react-native/icons/eye';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Shuffle from 'lucide-react-native/icons/shuffle';

/** The practice modes that cover the whole bank. */
export const GENERAL_MODES = [
  { mode: 'in-order', icon: ListOrdered, tone: 'blue' },
  { mode: 'random', icon: Shuffle, tone: 'purple' },
  { mode: 'unseen', icon: CircleDashed, tone: 'teal' },
  { mode: 'bookmarked', icon: Bookmark, tone: 'orange' },
  { mode: 'read', icon: Eye, tone: 'green' },
] as const;
