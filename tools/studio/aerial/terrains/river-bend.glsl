#define REFLECTS_TERRAIN

// The river loops around a spur, and its two reaches wind away into the distance.
float getBankDistance(vec2 point) {
  vec2 local = point - vec2(0.0, -950.0);
  local += 60.0 * vec2(getNoise(point / 520.0), getNoise(point / 520.0 + 5.0));
  float reach = max(-local.y, 0.0);
  float radius = 330.0 - 105.0 * (1.0 - cos(reach / 170.0)) + reach * reach / 3600.0;
  return abs(length(vec3(local.x, max(local.y, 0.0), 70.0)) - radius) - 58.0;
}

float getHeight(vec2 point) {
  float hills = 30.0 + 230.0 * getRidgedNoise(point / 1300.0 + 2.0, 5);
  return hills * smoothstep(0.0, 340.0, getBankDistance(point));
}

Surface getSurface(vec3 point, vec3 normal) {
  float bankDistance = getBankDistance(point.xz) + 5.0 * getFractalNoise(point.xz / 40.0, 4);
  float water = fadeOut(-7.0, -4.0, bankDistance);
  float beachWidth = 7.0 + 16.0 * getNoise(point.xz / 210.0) + 4.0 * getNoise(point.xz / 6.0);
  float forest = smoothstep(beachWidth, beachWidth + 2.0, bankDistance);
  vec3 land = mix(parseColor(0xc9b994), paintCanopy(point.xz, 10.0), forest);
  vec3 river = mixColors(0x4fa58f, 0x14706e, -bankDistance / 36.0);
  return Surface(mix(land, river, water), water, vec3(0.0));
}
