varying vec3 worldPoint;

void main() {
  worldPoint = cameraPosition + position;
  gl_Position = projectionMatrix * viewMatrix * vec4(worldPoint, 1.0);
}
