float getHeight(vec2 point) {
  vec2 summitOffset = (point - vec2(500.0, -7000.0)) / vec2(4600.0, 2700.0);
  float massif = exp(-length(summitOffset) * 1.2);
  float ridges = getRidgedNoise(point / 3900.0 + 11.4, 9);
  return max(2100.0 * massif + (1000.0 + 700.0 * massif) * ridges - 850.0, 0.0);
}

Surface getSurface(vec3 point, vec3 normal) {
  float grain = getFractalNoise(point.xz / 40.0, 4);
  float snow = smoothstep(0.62, 0.76, normal.y + 0.1 * grain + point.y / 18000.0);
  vec3 rock = mixColors(0x37363d, 0x6b625c, 0.5 + grain);
  return Surface(mix(rock, parseColor(0xd8dce4), snow), 0.0, vec3(0.0));
}
