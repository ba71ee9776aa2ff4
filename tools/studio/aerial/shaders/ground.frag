varying vec3 worldPoint;
varying float terrainSunlight;

vec3 getReflection(vec3 point, vec3 ray) {
  vec3 sky = getSkyColor(ray);
#ifdef REFLECTS_TERRAIN
  float openness = 1.0;
  float range = cameraPosition.y * 0.1;
  for (int index = 0; index < 22; index++) {
    vec3 probe = point + ray * range;
    openness = min(openness, 0.5 + 20.0 * (probe.y - getHeight(probe.xz)) / range);
    range *= 1.19;
  }
  sky *= mix(0.16, 1.0, smoothstep(0.0, 1.0, openness));
#endif
  return sky;
}

vec3 applyWater(vec3 color, vec3 point, float wetness) {
  vec2 ripplePoint = point.xz / cameraPosition.y * vec2(50.0, 110.0);
  vec2 slope = 0.012 * vec2(getNoise(ripplePoint), getNoise(ripplePoint + 31.0));
  vec3 normal = normalize(vec3(slope.x, 1.0, slope.y));
  vec3 ray = normalize(point - cameraPosition);
  float fresnel = 0.03 + 0.97 * pow(max(1.0 + dot(ray, normal), 0.0), 2.6);
  return mix(color, getReflection(point, reflect(ray, normal)), min(fresnel * wetness, 1.0));
}

void main() {
  vec2 delta = vec2(distance(worldPoint, cameraPosition) * 0.0008, 0.0);
  vec3 point = vec3(worldPoint.x, getHeight(worldPoint.xz), worldPoint.z);
  vec2 rise = vec2(getHeight(point.xz + delta), getHeight(point.xz + delta.yx)) - point.y;
  vec3 normal = normalize(vec3(-rise.x, delta.x, -rise.y));
  Surface surface = getSurface(point, normal);
  vec3 color = lightSurface(surface, normal, terrainSunlight * getPropShadow(point));
  if (surface.wetness > 0.0) color = applyWater(color, point, surface.wetness);
  gl_FragColor = encodeColor(applyAtmosphere(color, point));
}
