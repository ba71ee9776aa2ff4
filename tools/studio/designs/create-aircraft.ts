import { Box3, type Group, Mesh, Vector3 } from 'three';
import { createCagedAirframe } from '../airframes/caged';
import { createCinemaAirframe } from '../airframes/cinema';
import { createDuctedAirframe } from '../airframes/ducted';
import { createFoldingAirframe } from '../airframes/folding';
import { createCargoAirframe, createSprayerAirframe } from '../airframes/heavy-lift';
import { createIndustrialAirframe } from '../airframes/industrial';
import { createCircuitBoardAirframe, createClassroomAirframe } from '../airframes/micro';
import { createPodAirframe } from '../airframes/pod';
import { createRacerAirframe } from '../airframes/racer';
import { createShellAirframe } from '../airframes/shell';
import { createVtolAirframe } from '../airframes/vtol';
import { createWhoopAirframe } from '../airframes/whoop';
import { createGroup } from '../parts/primitives';
import { FOLDING_DESIGNS } from './camera-drones';
import { CAGED_DESIGNS, DUCTED_DESIGNS, RACER_DESIGNS, WHOOP_DESIGNS } from './fpv-drones';
import {
  CARGO_DESIGNS,
  CINEMA_DESIGNS,
  INDUSTRIAL_DESIGNS,
  SHELL_DESIGNS,
  SPRAYER_DESIGNS,
  VTOL_DESIGNS,
} from './work-drones';

type BuilderEntry = [modelId: string, build: () => Group];

function bindDesigns<Design>(
  designs: Record<string, Design>,
  createAirframe: (design: Design) => Group,
): BuilderEntry[] {
  return Object.entries(designs).map(([modelId, design]) => [
    modelId,
    () => createAirframe(design),
  ]);
}

const BUILDERS = new Map([
  ...bindDesigns(FOLDING_DESIGNS, createFoldingAirframe),
  ...bindDesigns(DUCTED_DESIGNS, createDuctedAirframe),
  ...bindDesigns(CAGED_DESIGNS, createCagedAirframe),
  ...bindDesigns(RACER_DESIGNS, createRacerAirframe),
  ...bindDesigns(WHOOP_DESIGNS, createWhoopAirframe),
  ...bindDesigns(CINEMA_DESIGNS, createCinemaAirframe),
  ...bindDesigns(SHELL_DESIGNS, createShellAirframe),
  ...bindDesigns(INDUSTRIAL_DESIGNS, createIndustrialAirframe),
  ...bindDesigns(SPRAYER_DESIGNS, createSprayerAirframe),
  ...bindDesigns(CARGO_DESIGNS, createCargoAirframe),
  ...bindDesigns(VTOL_DESIGNS, createVtolAirframe),
  ['dji-fpv', createPodAirframe],
  ['ryze-tello', createClassroomAirframe],
  ['bitcraze-crazyflie-2-1-plus', createCircuitBoardAirframe],
]);

/** The model's aircraft, two units across, standing on the origin. */
export function createAircraft(modelId: string): Group {
  const build = BUILDERS.get(modelId);
  if (!build) throw new Error(`No design in tools/studio/designs for modelId "${modelId}"`);
  const airframe = build();
  airframe.traverse(part => {
    part.castShadow = part instanceof Mesh;
    part.receiveShadow = part instanceof Mesh;
  });
  const bounds = new Box3().setFromObject(airframe, true);
  const size = bounds.getSize(new Vector3());
  const center = bounds.getCenter(new Vector3());
  const scale = 2 / Math.max(size.x, size.z);
  airframe.scale.setScalar(scale);
  airframe.position.set(-center.x, -bounds.min.y, -center.z).multiplyScalar(scale);
  return createGroup(airframe);
}
