const float POND_WIDTH = 46.0;

float getHeight(vec2 point) {
  return 0.0;
}

Surface getSurface(vec3 point, vec3 normal) {
  const int BRINE_COLORS[6] = int[](0x9c4350, 0x3a7d70, 0xb87570, 0xb0865a, 0x74a088, 0x2a6a68);
  vec2 gridPoint = rotatePoint(point.xz, -0.4);
  float column = gridPoint.x / POND_WIDTH;
  vec2 columnRandom = hashCell(vec2(floor(column), 3.0));
  vec2 pondSize = vec2(POND_WIDTH, 42.0 + 50.0 * columnRandom.x);
  vec2 pond = vec2(column, gridPoint.y / pondSize.y + columnRandom.y);
  pond.y += 0.05 * getNoise(point.xz / 70.0);
  vec2 random = hashCell(floor(pond) + 5.0);
  vec2 edgeDistances = (0.5 - abs(fract(pond) - 0.5)) * pondSize;
  float roadDistance = abs(gridPoint.x);
  float dykeDistance = min(min(edgeDistances.x, edgeDistances.y), roadDistance - 3.5);

  float grain = getFractalNoise(point.xz / 7.0, 5);
  vec2 swirlPoint = point.xz / 40.0 + 0.5 * getNoise(point.xz / 30.0) + random * 30.0;
  float swirl = getFractalNoise(swirlPoint, 7);
  vec3 brine = parseColor(BRINE_COLORS[int(random.x * 5.99)]) * (0.85 + 0.35 * swirl);
  float crust = exp(-max(dykeDistance - 1.5 + 1.8 * grain, 0.0) / (1.5 * exp(1.6 * swirl)));
  vec3 albedo = mix(brine, parseColor(0xd2cabb), crust);
  vec3 dyke = mixColors(0x75644e, 0xa8977a, 0.5 + grain + getNoise(point.xz));
  albedo = mix(albedo, dyke, fadeOut(0.7, 1.0, dykeDistance + 0.3 * grain));
  albedo = mix(albedo, parseColor(0x55585f), fadeOut(2.9, 3.1, roadDistance));
  float centerLine = fadeOut(0.08, 0.2, roadDistance) * step(0.5, fract(gridPoint.y / 7.0));
  return Surface(mix(albedo, vec3(0.8), centerLine), 0.0, vec3(0.0));
}
