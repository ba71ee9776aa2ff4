import {
  Box2,
  Box3,
  MathUtils,
  Mesh,
  type Object3D,
  PerspectiveCamera,
  Sphere,
  Vector2,
  Vector3,
} from 'three';

export interface View {
  azimuthDegrees: number;
  elevationDegrees: number;
  /** The largest share of the frame's width and height that the subject takes. Over 1 crops it. */
  fill: [width: number, height: number];
  /** Where the subject's centre lies, as fractions of the frame from its top left. */
  anchor: [x: number, y: number];
}

const DISTANCE_IN_RADII = 3.4;

function getProjectedBounds(subject: Object3D, camera: PerspectiveCamera): Box2 {
  const bounds = new Box2();
  const vertex = new Vector3();
  const projected = new Vector2();
  subject.traverse(part => {
    if (!(part instanceof Mesh)) return;
    const positions = part.geometry.getAttribute('position');
    for (let index = 0; index < positions.count; index++) {
      vertex.fromBufferAttribute(positions, index).applyMatrix4(part.matrixWorld).project(camera);
      bounds.expandByPoint(projected.set(vertex.x, vertex.y));
    }
  });
  return bounds;
}

/** A camera cropped to the subject's outline, so that every aircraft fills its frame alike. */
export function createFramedCamera(
  subject: Object3D,
  view: View,
  aspect: number,
): PerspectiveCamera {
  const { center, radius } = new Box3()
    .setFromObject(subject, true)
    .getBoundingSphere(new Sphere());
  const camera = new PerspectiveCamera(40, 1, radius, radius * 8);
  camera.position
    .setFromSphericalCoords(
      radius * DISTANCE_IN_RADII,
      MathUtils.degToRad(90 - view.elevationDegrees),
      MathUtils.degToRad(view.azimuthDegrees),
    )
    .add(center);
  camera.lookAt(center);
  camera.updateMatrixWorld();

  // The uncropped frame is a square that spans -1 to 1 in projected coordinates.
  const bounds = getProjectedBounds(subject, camera);
  const size = bounds.getSize(new Vector2());
  const middle = bounds.getCenter(new Vector2());
  const width = Math.max(size.x / view.fill[0], (size.y / view.fill[1]) * aspect);
  const height = width / aspect;
  camera.setViewOffset(
    2,
    2,
    1 + middle.x - width * view.anchor[0],
    1 - middle.y - height * view.anchor[1],
    width,
    height,
  );
  return camera;
}
