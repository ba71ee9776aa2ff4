float getHeight(vec2 point) {
  return 90.0 + 100.0 * getFractalNoise(point / 950.0 + 6.0, 3) + 3.0 * getFractalNoise(point / 90.0, 3);
}

bool isPropSite(vec2 point) {
  return getHeight(point) + 50.0 * getNoise(point / 130.0) < 52.0;
}

Surface getSurface(vec3 point, vec3 normal) {
  float dryness = point.y / 190.0 + 0.4 * getFractalNoise(point.xz / 170.0, 7);
  vec3 grass = mixColors(0x3f7530, 0xa8ad4c, dryness) * (1.0 + 0.14 * getNoise(point.xz / 1.6));
  float trackDistance = abs(point.x + 30.0 - 70.0 * sin(point.z / 120.0) + 0.12 * point.z);
  return Surface(mix(grass, parseColor(0xd0b98c), fadeOut(2.2, 3.6, trackDistance)), 0.0, vec3(0.0));
}
