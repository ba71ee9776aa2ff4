// Lengths are in metres. Each file in ../terrains defines getHeight and getSurface.

struct Surface {
  vec3 albedo;
  float wetness;
  vec3 emission;
};

uniform vec3 sunDirection;

vec3 parseColor(int hex) {
  return pow(vec3(hex >> 16, (hex >> 8) & 255, hex & 255) / 255.0, vec3(2.2));
}

vec3 mixColors(int firstHex, int secondHex, float fraction) {
  return mix(parseColor(firstHex), parseColor(secondHex), clamp(fraction, 0.0, 1.0));
}

// 1 below `start`, falling smoothly to 0 at `end`.
float fadeOut(float start, float end, float value) {
  return 1.0 - smoothstep(start, end, value);
}

vec2 rotatePoint(vec2 point, float angle) {
  return mat2(cos(angle), sin(angle), -sin(angle), cos(angle)) * point;
}

// Two pseudo-random values from 0 to 1 for an integer cell.
vec2 hashCell(vec2 cell) {
  uvec2 bits = uvec2(ivec2(cell));
  uint state = bits.x * 374761393u + bits.y * 668265263u;
  state = (state ^ (state >> 13)) * 1274126177u;
  state ^= state >> 16;
  return vec2(ivec2(state & 65535u, state >> 16)) / 65535.0;
}

// Gradient noise from about -1 to 1.
float getNoise(vec2 point) {
  vec2 cell = floor(point);
  vec2 offset = point - cell;
  vec2 weight = offset * offset * (3.0 - 2.0 * offset);
  vec2 unit = vec2(1.0, 0.0);
  float lower = mix(
    dot(hashCell(cell) - 0.5, offset),
    dot(hashCell(cell + unit) - 0.5, offset - unit),
    weight.x
  );
  float upper = mix(
    dot(hashCell(cell + unit.yx) - 0.5, offset - unit.yx),
    dot(hashCell(cell + 1.0) - 0.5, offset - 1.0),
    weight.x
  );
  return 3.2 * mix(lower, upper, weight.y);
}

// Doubles the frequency and turns the grid, so that octaves do not line up.
const mat2 NEXT_OCTAVE = mat2(1.6, 1.2, -1.2, 1.6);

float getFractalNoise(vec2 point, int octaveCount) {
  float sum = 0.0;
  float amplitude = 1.0;
  for (int octave = 0; octave < octaveCount; octave++) {
    sum += amplitude * getNoise(point);
    point = NEXT_OCTAVE * point + 7.3;
    amplitude *= 0.5;
  }
  return sum;
}

// Sharp crests and smooth valleys, from 0 to about 1.
float getRidgedNoise(vec2 point, int octaveCount) {
  float sum = 0.0;
  float amplitude = 0.55;
  for (int octave = 0; octave < octaveCount; octave++) {
    float ridge = 1.0 - abs(getNoise(point));
    sum += amplitude * ridge * ridge;
    point = NEXT_OCTAVE * point + 7.3;
    amplitude *= mix(0.3, 0.54, ridge);
  }
  return sum;
}

struct Cell {
  float centerDistance;
  float edgeDistance;
  vec2 random;
};

Cell getVoronoiCell(vec2 point) {
  float nearest = 9.0;
  float secondNearest = 9.0;
  vec2 nearestRandom = vec2(0.0);
  for (int x = -1; x <= 1; x++) {
    for (int y = -1; y <= 1; y++) {
      vec2 cell = floor(point) + vec2(x, y);
      vec2 random = hashCell(cell);
      float separation = distance(cell + random, point);
      secondNearest = min(secondNearest, max(nearest, separation));
      nearestRandom = separation < nearest ? random : nearestRandom;
      nearest = min(nearest, separation);
    }
  }
  return Cell(nearest, secondNearest - nearest, fract(nearestRandom * 97.0));
}

// Tree crowns painted on the ground, for forests too large to build from props.
vec3 paintCanopy(vec2 point, float crownSize) {
  vec2 crownPoint = point / crownSize + 0.12 * getNoise(point * 4.0 / crownSize);
  Cell crown = getVoronoiCell(crownPoint);
  Cell sunward = getVoronoiCell(crownPoint + normalize(sunDirection.xz) * 0.15);
  float light = 0.95 + 3.2 * (sunward.centerDistance - crown.centerDistance);
  float hue = crown.random.x * 0.6 + 0.5 * getFractalNoise(point / crownSize / 14.0, 3);
  return mixColors(0x2c552a, 0x6f8d35, hue) * light * (1.15 - crown.centerDistance);
}
