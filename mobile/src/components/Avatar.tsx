import { useTheme } from '../theme/ThemeContext';
import type { ToneName } from '../theme/themes';
import { avatarSize, radius } from '../theme/tokens';
import { Column } from './Layout';
import { Picture } from './Picture';
import { Text } from './Text';

const INITIAL_TONES: ToneName[] = ['blue', 'teal', 'purple', 'orange', 'green'];
const INITIAL_VARIANTS = { sm: 'footnote', md: 'subheading', lg: 'display' } as const;

interface AvatarProps {
  nickname: string;
  avatarUrl: string | null;
  size?: keyof typeof avatarSize;
}

export function Avatar({ nickname, avatarUrl, size = 'md' }: AvatarProps) {
  const { tones } = useTheme();
  const circle = { width: avatarSize[size], height: avatarSize[size], borderRadius: radius.pill };
  if (avatarUrl) return <Picture url={avatarUrl} thumbnail style={circle} />;

  const [initial = ''] = Array.from(nickname);
  const tone = INITIAL_TONES[initial.charCodeAt(0) % INITIAL_TONES.length] ?? 'grey';
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[circle, { backgroundColor: tones[tone].fill }]}
    >
      <Text variant={INITIAL_VARIANTS[size]} tone={tone} allowFontScaling={false} bold>
        {initial.toUpperCase()}
      </Text>
    </Column>
  );
}
