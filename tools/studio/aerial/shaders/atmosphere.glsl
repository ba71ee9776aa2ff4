uniform vec3 sunColor;
uniform vec3 horizonColor;
uniform vec3 zenithColor;
uniform float visibility;
uniform float mistHeight;
uniform sampler2D shadowMap;
uniform mat4 shadowMatrix;

vec3 getSunGlow(vec3 ray) {
  float alignment = max(dot(ray, sunDirection), 0.0);
  return sunColor * (0.07 * pow(alignment, 10.0) + 0.16 * pow(alignment, 120.0));
}

vec3 getHazeColor(vec3 ray) {
  return mix(zenithColor, horizonColor, exp(-abs(ray.y) * 5.5)) + getSunGlow(ray);
}

vec3 getSkyColor(vec3 ray) {
  vec2 cloudPoint = ray.xz / (abs(ray.y) + 0.07) * vec2(0.7, 1.1);
  float cloud = smoothstep(0.0, 0.8, getFractalNoise(cloudPoint + sunDirection.xz * 40.0, 6));
  vec3 cloudColor = horizonColor * 1.2 + getSunGlow(ray) * 2.0;
  vec3 sky = mix(getHazeColor(ray), cloudColor, cloud * smoothstep(0.01, 0.1, ray.y) * 0.85);
  return sky + sunColor * 3.0 * smoothstep(0.99982, 0.99995, dot(ray, sunDirection));
}

// Distance haze, plus a mist that thins exponentially with height.
vec3 applyAtmosphere(vec3 color, vec3 point) {
  vec3 ray = normalize(point - cameraPosition);
  float range = distance(point, cameraPosition);
  if (mistHeight > 0.0) {
    float depth = mistHeight * (1.0 + 0.4 * getFractalNoise(point.xz / mistHeight / 9.0, 5));
    float density = exp(-max(point.y, 0.0) / depth) * range / visibility * 6.0;
    vec3 mistColor = mix(getHazeColor(ray), horizonColor, 0.5) * 1.1;
    color = mix(mistColor, color, exp(-density));
  }
  return mix(getHazeColor(ray), color, exp(-pow(range / visibility, 1.4)));
}

float getPropShadow(vec3 point) {
  vec3 mapPoint = (shadowMatrix * vec4(point, 1.0)).xyz * 0.5 + 0.5;
  if (any(greaterThan(abs(mapPoint - 0.5), vec3(0.499)))) return 1.0;
  float light = 0.0;
  for (int index = 0; index < 8; index++) {
    vec2 offset = rotatePoint(vec2(sqrt(float(index) + 0.5) * 0.0003, 0.0), float(index) * 2.4);
    light += step(mapPoint.z - 0.0012, textureLod(shadowMap, mapPoint.xy + offset, 0.0).r);
  }
  return light / 8.0;
}

vec3 lightSurface(Surface surface, vec3 normal, float sunlight) {
  vec3 direct = sunColor * max(dot(normal, sunDirection), 0.0) * sunlight;
  vec3 ambient = mix(horizonColor, zenithColor, 0.65) * (0.55 + 0.35 * normal.y);
  return surface.albedo * (direct * 0.62 + ambient) + surface.emission;
}

vec4 encodeColor(vec3 color) {
  vec3 compressed = 1.0 - exp(-color * 1.55);
  vec3 encoded = pow(compressed, vec3(1.0 / 2.2));
  return vec4(mix(encoded, smoothstep(0.0, 1.0, encoded), 0.5), 1.0);
}
