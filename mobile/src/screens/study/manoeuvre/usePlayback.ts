import { SECOND_MS } from '@hoverbook/core/common/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { selectIsForeground } from '../../../store/environmentSlice';
import { useAppSelector } from '../../../store/hooks';

export interface Playback {
  seconds: number;
  isPlaying: boolean;
  togglePlaying(): void;
  /** Also pauses. */
  seekTo(seconds: number): void;
}

/** A playback position that advances on each frame while the screen is visible. */
export function usePlayback(durationSeconds: number): Playback {
  const [seconds, setSeconds] = useState(0);
  const [isPaused, setIsPaused] = useState(true);
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const hasEnded = seconds >= durationSeconds;
  const isPlaying = !isPaused && !hasEnded && isFocused && isForeground;

  useEffect(() => {
    if (!isPlaying) return;
    let previousTimeMs: number | undefined;
    let frameId = requestAnimationFrame(advanceFrame);

    function advanceFrame(timeMs: number) {
      const elapsedSeconds = (timeMs - (previousTimeMs ?? timeMs)) / SECOND_MS;
      previousTimeMs = timeMs;
      setSeconds(current => Math.min(durationSeconds, current + elapsedSeconds));
      frameId = requestAnimationFrame(advanceFrame);
    }

    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, durationSeconds]);

  return {
    seconds,
    isPlaying,
    togglePlaying() {
      if (hasEnded) setSeconds(0);
      setIsPaused(isPlaying);
    },
    seekTo(targetSeconds) {
      setIsPaused(true);
      setSeconds(targetSeconds);
    },
  };
}
