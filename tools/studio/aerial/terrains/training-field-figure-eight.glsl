// The practical exam's figure 8 is two circles of 12 m diameter.
const float CIRCLE_RADIUS = 6.0;

float getHeight(vec2 point) {
  return 0.0;
}

bool isPropSite(vec2 point) {
  return point.y < -19.0 || abs(point.x) > 27.0;
}

float getBoxDistance(vec2 point, vec2 halfSize) {
  vec2 offset = abs(point) - halfSize;
  return max(offset.x, offset.y);
}

vec3 paintLandingPad(vec3 ground, vec2 point) {
  float uprights = getBoxDistance(vec2(abs(point.x) - 0.36, point.y), vec2(0.08, 0.55));
  float letter = min(uprights, getBoxDistance(point, vec2(0.36, 0.08)));
  float marking = fadeOut(0.0, 0.03, min(letter, abs(length(point) - 1.05) - 0.04));
  return mix(ground, mixColors(0x1f5fc4, 0xf2f2f2, marking), fadeOut(1.25, 1.29, length(point)));
}

Surface getSurface(vec3 point, vec3 normal) {
  float blades = getFractalNoise(point.xz * 7.0, 3);
  vec3 grass = mixColors(0x467428, 0x7f9a3c, 0.5 + 0.5 * getFractalNoise(point.xz / 6.0, 5));
  grass *= 0.88 + 0.3 * blades + 0.2 * smoothstep(-0.2, 0.2, sin(point.x * 1.3));
  float circles = abs(length(vec2(abs(point.x) - CIRCLE_RADIUS, point.z)) - CIRCLE_RADIUS);
  float boundary = abs(getBoxDistance(point.xz, vec2(17.0, 11.0)));
  vec3 albedo = mix(grass, vec3(0.8), fadeOut(0.06, 0.12, min(circles, boundary) + 0.03 * blades));
  vec2 jointDistance = abs(fract(point.xz / 2.0) - 0.5);
  vec3 paving = mixColors(0x77756f, 0xaeaba2, min(jointDistance.x, jointDistance.y) * 60.0);
  albedo = mix(albedo, paving * (1.0 + 0.08 * blades), smoothstep(12.2, 12.25, point.z));
  return Surface(paintLandingPad(albedo, point.xz - vec2(0.0, 8.4)), 0.0, vec3(0.0));
}
