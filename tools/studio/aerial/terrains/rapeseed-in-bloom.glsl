float getHeight(vec2 point) {
  Cell hill = getVoronoiCell(point / 340.0 + 0.04 * getFractalNoise(point / 70.0, 3) + 12.0);
  float profile = fadeOut(-0.04, 0.2 + 0.14 * hill.random.x, hill.centerDistance);
  profile = sin(profile * 1.5) * smoothstep(0.0, 0.25, hill.edgeDistance);
  return profile * (45.0 + 55.0 * hill.random.x + 2.5 * getNoise(point / 6.0));
}

bool isPropSite(vec2 point) {
  return getNoise(point / 60.0) > 0.55;
}

Surface getSurface(vec3 point, vec3 normal) {
  vec2 plotPoint = rotatePoint(point.xz, 0.5) + 46.0 * getNoise(point.xz / 210.0);
  Cell plot = getVoronoiCell(plotPoint / vec2(80.0, 24.0));
  vec3 crop = mixColors(0xe0bc12, 0xb5ad24, plot.random.x);
  crop = mix(crop, parseColor(0x5f9636), step(0.8, plot.random.y));
  crop = mix(parseColor(0x56702a), crop, smoothstep(0.015, 0.06, plot.edgeDistance));
  crop *= 1.0 + 0.16 * getFractalNoise(point.xz / 3.0, 3);
  float forest = smoothstep(2.0, 3.5, point.y + 2.0 * getNoise(point.xz / 7.0));
  return Surface(mix(crop, paintCanopy(point.xz, 6.0), forest), 0.0, vec3(0.0));
}
