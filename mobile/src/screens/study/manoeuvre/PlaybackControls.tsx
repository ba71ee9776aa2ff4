import type { Manoeuvre } from '@hoverbook/core/exam/manoeuvres/manoeuvre';
import Slider from '@react-native-community/slider';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { manoeuvreStrings } from '../../../i18n/manoeuvreStrings';
import { useStrings } from '../../../i18n/strings';
import { createStyles, useTheme } from '../../../theme/ThemeContext';
import { radius, size, space } from '../../../theme/tokens';
import type { Playback } from './usePlayback';

interface PlaybackControlsProps {
  manoeuvre: Manoeuvre;
  playback: Playback;
}

export function PlaybackControls({ manoeuvre, playback }: PlaybackControlsProps) {
  const t = useStrings(manoeuvreStrings);
  const { colors } = useTheme();
  const styles = useStyles();
  const { durationSeconds, phases } = manoeuvre;
  const { seconds, isPlaying, togglePlaying, seekTo } = playback;
  const startTimes = phases.map(phase => phase.startSeconds);
  const previousSeconds = Math.max(0, ...startTimes.filter(start => start < seconds));
  const nextSeconds = Math.min(durationSeconds, ...startTimes.filter(start => start > seconds));
  return (
    <Row>
      <Touchable
        aria-label={t(isPlaying ? 'pause' : 'play')}
        onPress={togglePlaying}
        style={styles.playButton}
      >
        <Icon icon={isPlaying ? Pause : Play} color="onAccent" filled />
      </Touchable>
      <Slider
        accessibilityLabel={t('position')}
        aria-valuemin={0}
        aria-valuemax={durationSeconds}
        aria-valuenow={Math.round(seconds)}
        maximumValue={durationSeconds}
        value={seconds}
        onSlidingStart={seekTo}
        onValueChange={seekTo}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <IconButton
        icon={SkipBack}
        label={t('previousPhase')}
        disabled={seconds === 0}
        onPress={() => seekTo(previousSeconds)}
      />
      <IconButton
        icon={SkipForward}
        label={t('nextPhase')}
        disabled={seconds >= durationSeconds}
        onPress={() => seekTo(nextSeconds)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  playButton: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  slider: { flex: 1, height: size.touchTarget, marginLeft: space.md, marginRight: space.xs },
}));
