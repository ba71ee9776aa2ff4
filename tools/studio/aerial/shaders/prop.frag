varying vec3 worldPoint;
varying vec3 worldNormal;
flat varying vec3 propColor;
flat varying vec2 propRandom;

vec3 getWindowLight(vec3 normal) {
  vec2 windowSize = vec2(3.0 + 6.0 * propRandom.y * propRandom.y, 3.8);
  vec2 facade = vec2(dot(worldPoint.xz, vec2(normal.z, -normal.x)), worldPoint.y) / windowSize;
  vec2 random = hashCell(floor(facade) + floor(propRandom * 500.0));
  vec2 pane = smoothstep(vec2(0.12, 0.2), vec2(0.24, 0.34), 0.5 - abs(fract(facade) - 0.5));
  float brightness = step(random.x, 0.14 + 0.4 * propRandom.x) * (0.25 + random.y);
  vec3 windows = mixColors(0xffc070, 0xcfe6ff, step(0.72, propRandom.y)) * pane.x * pane.y;
  vec3 streetGlow = parseColor(0xff9a45) * 0.3 * exp(-worldPoint.y / 9.0);
  return (windows * brightness * 1.5 + streetGlow) * step(normal.y, 0.5);
}

void main() {
  vec3 normal = normalize(worldNormal);
  Surface surface = Surface(propColor, 0.0, vec3(0.0));
#ifdef TREE
  vec2 leafPoint = (worldPoint.xz + worldPoint.y * 0.6) * 1.6;
  vec3 leaves = vec3(getNoise(leafPoint), getNoise(leafPoint + 17.0), getNoise(leafPoint + 43.0));
  normal = normalize(normal + leaves * 0.9);
  surface.albedo *= 0.9 + 0.7 * leaves.y;
#endif
#ifdef BUILDING
  surface.emission = getWindowLight(normal);
#endif
  vec3 color = lightSurface(surface, normal, getPropShadow(worldPoint));
  gl_FragColor = encodeColor(applyAtmosphere(color, worldPoint));
}
