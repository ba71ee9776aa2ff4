// A long windward slope and a short slip face that meet at a sharp crest.
float getDuneProfile(float phase) {
  float offset = fract(phase);
  float windward = offset / 0.64;
  float leeward = (1.0 - offset) / 0.36;
  float crestRounding = 0.05 * pow(max(1.0 - abs(windward - leeward) / 0.2, 0.0), 2.0);
  return pow(min(windward, leeward) - crestRounding, 1.5);
}

float getHeight(vec2 point) {
  float phase = dot(point, vec2(1.0, 0.1)) / 170.0;
  phase += 0.75 * getNoise(point / 330.0) + 0.17 * getNoise(point / 105.0);
  float crestHeight = 32.0 + 26.0 * getNoise(point / 260.0 + 9.0);
  return crestHeight * getDuneProfile(phase) + 34.0 * getNoise(point / 900.0);
}

Surface getSurface(vec3 point, vec3 normal) {
  float ripple = sin(dot(point.xz, vec2(2.2, 1.3)) + 7.0 * getNoise(point.xz / 11.0));
  ripple *= fadeOut(250.0, 700.0, distance(point, cameraPosition));
  vec3 sand = mixColors(0xb8743c, 0xd0965a, 0.5 + getFractalNoise(point.xz / 120.0, 4));
  vec3 bouncedLight = sand * vec3(0.07, 0.0, 0.1);
  return Surface(sand * (1.0 + 0.1 * ripple), 0.0, bouncedLight);
}
