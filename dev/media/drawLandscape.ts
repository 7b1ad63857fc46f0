import {joinAsBmp} from '@/domain/media/onWhite';

const WIDTH = 720;
const HEIGHT = 540;

/** The top of the sky, the horizon, the sun and the nearest hills. */
const LIGHTS = {
  day: [0x6cc3dc, 0xf5e9c4, 0xfffbe8, 0x2f6f6b],
  dusk: [0x5b4b8a, 0xf4a261, 0xffe8c2, 0x3d2c4d],
  frost: [0x9fbbe6, 0xf3f6fb, 0xffffff, 0x4a5f8a],
  mist: [0xa9cdb0, 0xf1efd0, 0xfffff0, 0x2b4d37],
  gold: [0xf0b070, 0xfbe9c8, 0xfff6e5, 0x9a472f],
  rose: [0xe9838b, 0xfcd9c4, 0xfff1e6, 0x7d2a3c],
  night: [0x14213d, 0x4a6fa5, 0xf1f5ff, 0x0b132b],
};

const zigzag = (x: number) => Math.asin(Math.sin(x));
const scatter = (x: number) =>
  Math.abs(Math.sin(Math.floor(x) * 12.99) * 437) % 1;

/** How high each of three rows stands at x, the farthest first. */
const SKYLINES = {
  hills: (x: number, row: number) =>
    250 - row * 76 + 38 * Math.sin(x / (95 + row * 35)) + 11 * Math.sin(x / 37),
  peaks: (x: number, row: number) =>
    290 - row * 100 + 52 * zigzag(x / (52 + row * 24)) + 9 * zigzag(x / 13),
  forest: (x: number, row: number) =>
    260 -
    row * 85 +
    30 * Math.sin(x / 130) +
    (6 + row * 9) * zigzag(x / (2 + row * 2.4)),
  town: (x: number, row: number) => {
    const house = x / (34 + row * 26);
    const gable =
      scatter(house + 7) > 0.45 ? 0.5 - Math.abs((house % 1) - 0.5) : 0;
    return 220 - row * 88 + 75 * scatter(house) + gable * (34 + row * 22);
  },
  sea: (x: number, row: number) =>
    row
      ? 300 - row * 105 + row ** 2 * 1.5 * Math.sin(x / (9 * row ** 2))
      : Math.max(200, 170 + 130 * Math.sin(x / 120) + 8 * Math.sin(x / 19)),
};

export type Landscape = `${keyof typeof LIGHTS} ${keyof typeof SKYLINES}`;

/** A skyline under a sun, as a BMP file, which every platform decodes. */
export function drawLandscape(landscape: Landscape, seed: number) {
  const [light, skyline] = landscape.split(' ') as [
    keyof typeof LIGHTS,
    keyof typeof SKYLINES,
  ];
  const [sky, horizon, sun, hills] = LIGHTS[light].map(rgb => [
    rgb & 255,
    (rgb >> 8) & 255,
    rgb >> 16,
  ]);
  const bytes = new Uint8Array(WIDTH * HEIGHT * 3);
  const sunX = WIDTH * (0.5 + 0.3 * Math.sin(seed * 2.4 + 1));

  function paint(at: number, color: number[], cover: number, strength = 1) {
    if (cover <= 0) return;
    for (let channel = 0; channel < 3; channel++)
      bytes[at + channel] +=
        (color[channel] - bytes[at + channel]) * Math.min(1, cover) * strength;
  }

  for (let x = 0; x < WIDTH; x++) {
    const ridges = [0, 1, 2].map(row =>
      SKYLINES[skyline](x + seed * 331 + row * 540, row),
    );
    // A bitmap's rows run upwards.
    for (let y = 0; y < HEIGHT; y++) {
      const at = (y * WIDTH + x) * 3;
      paint(at, horizon, 1);
      paint(at, sky, (y / HEIGHT - 0.35) / 0.65);
      paint(at, sun, 44 - Math.hypot(x - sunX, y - HEIGHT * 0.72));
      for (const top of ridges) paint(at, hills, top - y, 0.42);
    }
  }
  return joinAsBmp([{width: WIDTH, height: HEIGHT, rows: bytes}]);
}
