#define REFLECTS_TERRAIN

float getElevation(vec2 point) {
  float farShore = smoothstep(4500.0, 10000.0, -point.y) * (0.6 + getNoise(point / 2100.0));
  return 70.0 * getFractalNoise(point / 370.0 + 21.0, 4) - 13.0 + 520.0 * farShore;
}

float getHeight(vec2 point) {
  return max(getElevation(point), 0.0);
}

Surface getSurface(vec3 point, vec3 normal) {
  float elevation = getElevation(point.xz);
  float water = fadeOut(-0.3, 0.2, elevation);
  float forest = smoothstep(2.2, 3.0, elevation + getNoise(point.xz / 6.0));
  vec3 land = mix(parseColor(0xd6b380), paintCanopy(point.xz, 9.0), forest);
  vec3 lake = mixColors(0x0c5a78, 0x35a3a0, exp(min(elevation, 0.0) / 8.0));
  return Surface(mix(land, lake, water), water * 0.7, vec3(0.0));
}
