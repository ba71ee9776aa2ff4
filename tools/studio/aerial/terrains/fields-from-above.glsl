const vec2 BLOCK_SIZE = vec2(112.0, 150.0);

vec2 getGridPoint(vec2 point) {
  return rotatePoint(point, 0.42) + 9.0 * getNoise(point / 260.0) + 40.0;
}

vec2 getTrackDistance(vec2 point) {
  return (0.5 - abs(fract(getGridPoint(point) / BLOCK_SIZE) - 0.5)) * BLOCK_SIZE;
}

float getHeight(vec2 point) {
  return 0.0;
}

bool isPropSite(vec2 point) {
  vec2 trackDistance = getTrackDistance(point);
  float nearest = min(trackDistance.x, trackDistance.y);
  return abs(nearest - 4.5) < 1.6 && getNoise(point / 70.0) > 0.0;
}

Surface getSurface(vec3 point, vec3 normal) {
  const int CROP_COLORS[7] = int[](
    0x3f6830, 0x658c38, 0xc9aa34, 0x8a9a48, 0x7d6044, 0xb89c5e, 0x2f5a38
  );
  vec2 gridPoint = getGridPoint(point.xz) / BLOCK_SIZE;
  vec2 blockRandom = hashCell(floor(gridPoint));
  float across = blockRandom.x > 0.6 ? gridPoint.x : gridPoint.y;
  float strip = across * floor(3.0 + blockRandom.y * 4.0);
  vec2 random = hashCell(floor(gridPoint) * 13.0 + floor(strip));
  vec3 crop = parseColor(CROP_COLORS[int(random.x * 6.99)]);
  crop *= 0.85 + (0.06 + 0.22 * random.y) * sin(across * 380.0);
  crop *= 1.0 + 0.2 * getFractalNoise(point.xz / 28.0 + random * 50.0, 5) + 0.16 * getNoise(point.xz * 1.3);
  crop = mix(crop, parseColor(0x35502a), smoothstep(0.47, 0.485, abs(fract(strip) - 0.5)));
  vec2 trackDistance = getTrackDistance(point.xz) + 0.4 * getNoise(point.xz / 2.0);
  float nearest = min(trackDistance.x, trackDistance.y);
  crop = mix(crop, parseColor(0x48632e), fadeOut(3.0, 3.8, nearest));
  return Surface(mix(crop, parseColor(0xc4b594), fadeOut(1.3, 1.8, nearest)), 0.0, vec3(0.0));
}
