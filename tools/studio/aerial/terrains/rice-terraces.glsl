const float STEP_HEIGHT = 2.4;
const float BANK_START = 0.74;

float getLevel(vec2 point) {
  float hills = 62.0 * getNoise(point / 340.0 + 5.0) + 13.0 * getNoise(point / 105.0);
  return (60.0 + hills + 1.4 * getNoise(point / 30.0)) / STEP_HEIGHT;
}

float getHeight(vec2 point) {
  float level = getLevel(point);
  return (floor(level) + smoothstep(BANK_START, 1.0, fract(level))) * STEP_HEIGHT;
}

bool isPropSite(vec2 point) {
  return getNoise(point / 70.0 + 2.0) > 0.56;
}

Surface getSurface(vec3 point, vec3 normal) {
  float level = getLevel(point.xz);
  Cell plot = getVoronoiCell(point.xz / 75.0 + floor(level) * 3.7);
  float paddy = smoothstep(0.06, 0.1, fract(level)) * fadeOut(0.71, BANK_START, fract(level));
  paddy *= smoothstep(0.008, 0.016, plot.edgeDistance);
  float grain = getFractalNoise(point.xz / 2.0, 3);
  float flooded = step(0.66, plot.random.y);
  vec3 rice = mixColors(0x6fa034, 0xd9bd45, plot.random.x) * (1.0 + 0.2 * grain);
  vec3 bank = mixColors(0x2c4220, 0x55622c, 0.5 + grain);
  vec3 albedo = mix(bank, mix(rice, parseColor(0x59665c), flooded), paddy);
  return Surface(albedo, paddy * flooded * 3.5, vec3(0.0));
}
