float getHeight(vec2 point) {
  float ridges = getRidgedNoise(point / vec2(3000.0, 1900.0) + 3.0, 7);
  return max(900.0 * ridges - 430.0, 0.0) + 2.5 * getNoise(point / 8.0);
}

Surface getSurface(vec3 point, vec3 normal) {
  return Surface(paintCanopy(point.xz, 12.0) * 0.6, 0.0, parseColor(0x101e33));
}
