import { Box3, Mesh, NeutralToneMapping, type Object3D, Scene, Sphere, WebGLRenderer } from 'three';
import { createCanvasContext, encodeCanvas } from '../canvas';
import { createContactShadow } from './contact-shadow';
import { createFramedCamera, type View } from './framing';
import { createEnvironment, createShadowLights } from './lighting';

const renderer = new WebGLRenderer({ antialias: true, alpha: true });
renderer.toneMapping = NeutralToneMapping;
renderer.shadowMap.enabled = true;
const environment = createEnvironment(renderer);

/** A lit subject that can be rendered from several views. Call `dispose` afterwards. */
export class Stage {
  private readonly scene = new Scene();
  private readonly lights;

  constructor(
    private readonly subject: Object3D,
    { hasFloor }: { hasFloor: boolean },
  ) {
    const { radius } = new Box3().setFromObject(subject, true).getBoundingSphere(new Sphere());
    this.lights = createShadowLights(radius * 1.1);
    this.scene.environment = environment;
    this.scene.environmentIntensity = 0.95;
    this.scene.add(subject, ...this.lights);
    if (hasFloor) this.scene.add(createContactShadow(renderer, subject, radius * 1.1));
  }

  /** Returns the data URL of a picture of the same size as `backdrop`. */
  renderView(view: View, backdrop: HTMLCanvasElement): string {
    const { width, height } = backdrop;
    renderer.setSize(width, height);
    renderer.render(this.scene, createFramedCamera(this.subject, view, width / height));
    const context = createCanvasContext(width, height);
    context.drawImage(backdrop, 0, 0);
    context.drawImage(renderer.domElement, 0, 0);
    return encodeCanvas(context.canvas);
  }

  dispose(): void {
    for (const light of this.lights) light.dispose();
    this.scene.traverse(part => {
      if (part instanceof Mesh) part.geometry.dispose();
    });
  }
}
