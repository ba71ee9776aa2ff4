const float ROW_SPACING = 0.042;

Cell getHill(vec2 point) {
  vec2 warp = vec2(getNoise(point / 90.0), getNoise(point / 90.0 + 8.0));
  return getVoronoiCell(point / 95.0 + 0.16 * warp + 4.0);
}

// 1 on the top of a hedge and 0 on the paths between hedges.
float getHedge(Cell hill) {
  float row = sqrt(abs(sin(hill.centerDistance / ROW_SPACING * 3.1416)));
  return row * smoothstep(0.02, 0.045, hill.edgeDistance);
}

float getHeight(vec2 point) {
  Cell hill = getHill(point);
  float dome = 27.0 * exp(-3.4 * hill.centerDistance * hill.centerDistance);
  float hedge = getHedge(hill) * (1.0 + 0.22 * getNoise(point / 0.9));
  return 14.0 + dome + 22.0 * getNoise(point / 420.0) + hedge;
}

bool isPropSite(vec2 point) {
  Cell hill = getHill(point);
  return hill.centerDistance < 0.05 || (hill.edgeDistance < 0.05 && hill.centerDistance > 0.62);
}

Surface getSurface(vec3 point, vec3 normal) {
  Cell hill = getHill(point.xz);
  vec3 leaves = mixColors(0x3f7a2a, 0x86ad38, 0.5 + 0.6 * getFractalNoise(point.xz / 30.0, 5));
  vec3 albedo = mix(parseColor(0x1f2c16), leaves, smoothstep(0.5, 0.9, getHedge(hill)));
  albedo = mix(albedo, parseColor(0xa58c62), fadeOut(0.012, 0.022, hill.edgeDistance));
  return Surface(albedo, 0.0, vec3(0.0));
}
