export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;
  // Keeps the canvas in main memory, which is faster than a software GPU.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a 2D context of ${width}x${height}`);
  return context;
}

/** JPEG at full quality encodes faster than PNG, and its loss is below that of the final WebP. */
export function encodeCanvas(canvas: HTMLCanvasElement): string {
  return canvas.toDataURL('image/jpeg', 1);
}
