float getRoadDistance(vec2 point) {
  float slope = 26.0 / 30.0 * cos(point.y / 30.0);
  return abs(point.x - 26.0 * sin(point.y / 30.0)) / sqrt(1.0 + slope * slope);
}

float getHeight(vec2 point) {
  return 0.0;
}

bool isPropSite(vec2 point) {
  return getRoadDistance(point) > 8.5;
}

Surface getSurface(vec3 point, vec3 normal) {
  float roadDistance = getRoadDistance(point.xz);
  float grain = getFractalNoise(point.xz / 2.0, 4);
  vec3 road = parseColor(0x55585f) * (1.0 + 0.08 * grain + 0.1 * cos(roadDistance * 3.4));
  road = mix(road, parseColor(0xe8bc3a), fadeOut(0.1, 0.2, roadDistance));
  road = mix(road, vec3(0.8), fadeOut(0.06, 0.16, abs(roadDistance - 3.6)));
  vec3 litter = mixColors(0x3a361c, 0x8a5f2a, 0.4 + grain);
  return Surface(mix(litter, road, fadeOut(4.1, 4.5, roadDistance + 0.3 * grain)), 0.0, vec3(0.0));
}
