// The street grid runs along the axes, between the lots of createCityBlocks.
const float BLOCK_SIZE = 120.0;

float getBankDistance(vec2 point) {
  return abs(point.x - 0.5 * point.y - 240.0 * sin(point.y / 420.0 + 2.2)) - 135.0;
}

float getHeight(vec2 point) {
  return 800.0 * smoothstep(6000.0, 10000.0, length(point)) * getRidgedNoise(point / 4000.0, 4);
}

bool isPropSite(vec2 point) {
  return getBankDistance(point) > 50.0;
}

Surface getSurface(vec3 point, vec3 normal) {
  float bankDistance = getBankDistance(point.xz);
  vec2 streetDistance = (0.5 - abs(fract(point.xz / BLOCK_SIZE) - 0.5)) * BLOCK_SIZE;
  float bridge = fadeOut(9.0, 11.0, abs(mod(point.z, BLOCK_SIZE * 5.0) - BLOCK_SIZE * 2.0));
  float water = fadeOut(-2.0, 0.0, bankDistance) * (1.0 - bridge);
  float street = fadeOut(4.0, 10.0, min(min(streetDistance.x, streetDistance.y), abs(bankDistance - 14.0)));
  float lamps = fadeOut(0.1, 0.35, getVoronoiCell(point.xz / 7.0).centerDistance);
  vec3 streetLight = parseColor(0xffa04a) * street * (0.45 + 3.0 * lamps);
  float shimmer = max(0.5 + getNoise(point.xz / vec2(14.0, 4.0)), 0.0);
  vec3 bankGlow = parseColor(0xff9a45) * exp(min(bankDistance, 0.0) / 20.0) * shimmer;
  return Surface(parseColor(0x1c2230), water * 1.5, mix(streetLight, bankGlow, water));
}
