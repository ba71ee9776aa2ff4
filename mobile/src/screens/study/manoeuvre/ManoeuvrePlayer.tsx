import {
  type FlightState,
  getPhaseIndex,
  type Manoeuvre,
} from '@hoverbook/core/exam/manoeuvres/manoeuvre';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Column } from '../../../components/Layout';
import type { Caption } from '../../../i18n/manoeuvreCaptions';
import { FlyingField } from './FlyingField';
import { PhaseCaption } from './PhaseCaption';
import { PlaybackControls } from './PlaybackControls';
import { StickModeControl, Sticks } from './Sticks';
import { usePlayback } from './usePlayback';

interface ManoeuvrePlayerProps<PhaseId extends string> extends PropsWithChildren {
  manoeuvre: Manoeuvre<PhaseId>;
  captions: Record<PhaseId, Caption>;
  /** Returns the SVG elements to draw on the field. Called on every frame. */
  renderScene(state: FlightState): ReactNode;
}

/** Children are extra options, shown above the stick mode. */
export function ManoeuvrePlayer<PhaseId extends string>(props: ManoeuvrePlayerProps<PhaseId>) {
  const { manoeuvre, captions, renderScene, children } = props;
  const playback = usePlayback(manoeuvre.durationSeconds);
  const state = manoeuvre.getState(playback.seconds);
  const phaseCaptions = useMemo(
    () => manoeuvre.phases.map(phase => captions[phase.id]),
    [manoeuvre, captions],
  );
  return (
    <Card flush>
      <FlyingField seconds={playback.seconds} headingDegrees={state.headingDegrees}>
        {renderScene(state)}
      </FlyingField>
      <Column padding="md" gap="md">
        <Sticks controls={state.controls} />
        <PhaseCaption
          captions={phaseCaptions}
          activeIndex={getPhaseIndex(manoeuvre, playback.seconds)}
        />
        <PlaybackControls manoeuvre={manoeuvre} playback={playback} />
      </Column>
      <Divider />
      <Column padding="md" gap="sm">
        {children}
        <StickModeControl />
      </Column>
    </Card>
  );
}
