varying vec3 worldPoint;
varying float terrainSunlight;

// Marches toward the sun; a near miss of the terrain gives a soft edge.
float getTerrainShadow(vec3 point) {
  float light = 1.0;
  float range = cameraPosition.y * 0.03;
  for (int index = 0; index < 14; index++) {
    vec3 probe = point + sunDirection * range;
    light = min(light, 0.6 + 14.0 * (probe.y - getHeight(probe.xz)) / range);
    range *= 1.42;
  }
  return smoothstep(0.0, 1.0, light);
}

void main() {
  worldPoint = vec3(position.x, getHeight(position.xz), position.z);
  terrainSunlight = getTerrainShadow(worldPoint);
  gl_Position = projectionMatrix * viewMatrix * vec4(worldPoint, 1.0);
}
