varying vec3 worldPoint;
varying vec3 worldNormal;
flat varying vec3 propColor;
flat varying vec2 propRandom;

void main() {
  vec2 site = instanceMatrix[3].xz;
  worldPoint = (instanceMatrix * vec4(position, 1.0)).xyz + vec3(0.0, getHeight(site), 0.0);
  worldNormal = transpose(inverse(mat3(instanceMatrix))) * normal;
  propColor = instanceColor;
  propRandom = hashCell(floor(site));
  gl_Position = projectionMatrix * viewMatrix * vec4(worldPoint, 1.0);
#if defined(TREE) || defined(BUILDING)
  // Scattered props are clipped away where the terrain rejects their site.
  if (!isPropSite(site)) gl_Position = vec4(2.0, 2.0, 2.0, 1.0);
#endif
}
