varying vec3 worldPoint;

void main() {
  gl_FragColor = encodeColor(getSkyColor(normalize(worldPoint - cameraPosition)));
}
