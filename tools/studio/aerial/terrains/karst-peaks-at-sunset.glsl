#define REFLECTS_TERRAIN

float getBankDistance(vec2 point) {
  return abs(point.x - 210.0 * sin(point.y / 330.0 + 1.6) + 0.1 * point.y + 60.0) - 85.0;
}

float getHeight(vec2 point) {
  Cell tower = getVoronoiCell(point / 330.0 + 0.11 * getFractalNoise(point / 130.0, 3));
  float profile = fadeOut(-0.08, 0.52, tower.centerDistance);
  profile = sin(profile * 1.5) * smoothstep(0.0, 0.4, tower.edgeDistance);
  float height = (90.0 + 130.0 * tower.random.x + 7.0 * getFractalNoise(point / 22.0, 3)) * profile;
  return height * smoothstep(0.0, 130.0, getBankDistance(point));
}

Surface getSurface(vec3 point, vec3 normal) {
  float bankDistance = getBankDistance(point.xz) + 9.0 * getFractalNoise(point.xz / 50.0, 4);
  float water = fadeOut(-12.0, -9.0, bankDistance);
  Cell plot = getVoronoiCell(point.xz / 42.0);
  float farmland = fadeOut(1.0, 4.0, point.y) * smoothstep(0.04, 0.1, plot.edgeDistance);
  farmland *= smoothstep(14.0, 20.0, bankDistance);
  vec3 crop = mixColors(0x4a7030, 0x93963f, plot.random.x);
  vec3 land = mix(paintCanopy(point.xz, 8.0), crop, farmland);
  return Surface(mix(land, parseColor(0x1d4444), water), water * 2.0, vec3(0.0));
}
