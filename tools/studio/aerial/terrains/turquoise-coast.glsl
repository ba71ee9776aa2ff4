// Positive inland and negative at sea.
float getShoreDistance(vec2 point) {
  return point.x * 0.85 + point.y * 0.42 - 16.0 + 15.0 * getNoise(point / 110.0 + 3.0);
}

float getHeight(vec2 point) {
  float inland = max(getShoreDistance(point), 0.0);
  return inland * 0.05 + 0.14 * smoothstep(6.0, 16.0, inland) * getFractalNoise(point / 2.5, 3);
}

bool isPropSite(vec2 point) {
  return getShoreDistance(point) > 32.0 + 9.0 * getNoise(point / 16.0);
}

// Each breaker has a solid front and a lace of foam that trails seaward.
float getFoam(vec2 point, float seaDistance) {
  vec2 warp = vec2(getFractalNoise(point / 5.0, 3), getFractalNoise(point / 5.0 + 9.0, 3));
  float lace = getVoronoiCell(point / 2.2 + 0.8 * warp).edgeDistance;
  float phase = seaDistance / 15.0 * (1.0 + 0.3 * getFractalNoise(point / 26.0 + 6.0, 4));
  float strength = exp(-fract(phase) * 4.0) * fadeOut(12.0, 44.0, seaDistance);
  strength *= 1.0 + 0.9 * getNoise(point / 17.0);
  return smoothstep(0.0, 0.45, strength * 1.15 - lace * 0.75 + 0.12 * strength * getNoise(point * 2.0));
}

Surface getSurface(vec3 point, vec3 normal) {
  float seaDistance = 3.5 * getFractalNoise(point.xz / 19.0, 3) - getShoreDistance(point.xz);
  vec3 sand = mixColors(0xa88f68, 0xdcc8a0, smoothstep(2.0, 9.0, -seaDistance));
  sand = mix(sand, parseColor(0x2c4522), smoothstep(30.0, 42.0, -seaDistance));
  vec3 sea = mixColors(0x9dbb9c, 0x1ba8a6, smoothstep(0.0, 20.0, seaDistance));
  sea = mix(sea, parseColor(0x07506e), smoothstep(14.0, 105.0, seaDistance));
  float reef = smoothstep(0.15, 0.45, getFractalNoise(point.xz / 24.0 + 14.0, 6));
  sea *= 1.0 - 0.5 * reef * smoothstep(26.0, 50.0, seaDistance);
  sea *= 1.0 + 0.16 * getFractalNoise(rotatePoint(point.xz, -0.45) / vec2(1.2, 3.0), 3);
  sea = mix(sea, vec3(0.95), getFoam(point.xz, seaDistance));
  return Surface(mix(sand, sea, smoothstep(0.0, 0.3, seaDistance)), 0.0, vec3(0.0));
}
