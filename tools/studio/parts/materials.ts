import {
  CanvasTexture,
  Color,
  DoubleSide,
  MeshBasicMaterial,
  MeshStandardMaterial,
  RepeatWrapping,
  SRGBColorSpace,
} from 'three';
import { createCanvasContext } from '../canvas';

export function createPlastic(color: string) {
  return new MeshStandardMaterial({ color, roughness: 0.36, metalness: 0.1 });
}

export function createGloss(color: string) {
  return new MeshStandardMaterial({ color, roughness: 0.16 });
}

export function createMetal(color: string) {
  return new MeshStandardMaterial({ color, roughness: 0.3, metalness: 0.9 });
}

export function createTranslucent(color: string) {
  return new MeshStandardMaterial({
    color,
    roughness: 0.22,
    transparent: true,
    opacity: 0.74,
    side: DoubleSide,
  });
}

export function createLamp(color: string) {
  return new MeshBasicMaterial({ color, toneMapped: false });
}

/** Multiplies the linear brightness of `color` by `factor`. */
export function scaleColor(color: string, factor: number): string {
  return new Color(color).multiplyScalar(factor).getStyle();
}

function createWeaveTexture() {
  const context = createCanvasContext(16, 16);
  context.fillStyle = '#17181b';
  context.fillRect(0, 0, 16, 16);
  context.fillStyle = '#2e3035';
  context.fillRect(0, 0, 8, 8);
  context.fillRect(8, 8, 8, 8);
  const texture = new CanvasTexture(context.canvas);
  texture.colorSpace = SRGBColorSpace;
  texture.wrapS = RepeatWrapping;
  texture.wrapT = RepeatWrapping;
  texture.repeat.set(40, 40);
  return texture;
}

export const CARBON_PLATE = new MeshStandardMaterial({ map: createWeaveTexture(), roughness: 0.4 });
export const CARBON_TUBE = new MeshStandardMaterial({ color: '#28292c', roughness: 0.3 });
export const BLACK_PLASTIC = createPlastic('#303236');
export const BLACK_GLASS = createGloss('#07080a');
export const RUBBER = new MeshStandardMaterial({ color: '#131417', roughness: 0.85 });
export const STEEL = createMetal('#c5c9cf');
export const GUNMETAL = createMetal('#4b4f56');
export const COPPER = createMetal('#c9743a');
