const WIDTH = 720;
const HEIGHT = 540;
const HEADER_BYTES = 54;

/** The top of the sky, the horizon, the sun and the nearest hills. */
const SCENES = [
  [0x8fd3e0, 0xf5deb0, 0xfffbe8, 0x6b7f5a],
  [0x5b4b8a, 0xf4a261, 0xffe8c2, 0x3d2c4d],
  [0xb8cbe8, 0xf3f6fb, 0xffffff, 0x64789c],
  [0xa9cdb0, 0xf1efd0, 0xfffff0, 0x35573f],
  [0xf3c38d, 0xf9e7cf, 0xfff6e5, 0x9a523c],
  [0x14213d, 0x4a6fa5, 0xf1f5ff, 0x0b132b],
].map(colors => colors.map(rgb => [rgb & 255, (rgb >> 8) & 255, rgb >> 16]));

function bitmapFile() {
  const bytes = new Uint8Array(HEADER_BYTES + WIDTH * HEIGHT * 3);
  const header = new DataView(bytes.buffer);
  const onePlaneOf24Bits = 0x180001;
  bytes.set([0x42, 0x4d]);
  [bytes.length, 0, HEADER_BYTES, 40, WIDTH, HEIGHT, onePlaneOf24Bits].forEach(
    (field, index) => header.setUint32(2 + index * 4, field, true),
  );
  return bytes;
}

/** Hills under a sun, as a BMP file, which every platform decodes. */
export function drawLandscape(seed: number) {
  const [sky, horizon, sun, hills] = SCENES[seed % SCENES.length];
  const bytes = bitmapFile();
  const sunX = WIDTH * (0.5 + 0.3 * Math.sin(seed * 2.4 + 1));

  function paint(at: number, color: number[], cover: number, strength = 1) {
    if (cover <= 0) return;
    for (let channel = 0; channel < 3; channel++)
      bytes[at + channel] +=
        (color[channel] - bytes[at + channel]) * Math.min(1, cover) * strength;
  }

  for (let x = 0; x < WIDTH; x++) {
    const ridges = [0, 1, 2].map(
      ridge =>
        HEIGHT * (0.46 - ridge * 0.14) +
        38 * Math.sin(x / (95 + ridge * 35) + seed * 1.7 + ridge * 2) +
        11 * Math.sin(x / 37 + seed + ridge * 5),
    );
    // A bitmap's rows run upwards.
    for (let y = 0; y < HEIGHT; y++) {
      const at = HEADER_BYTES + (y * WIDTH + x) * 3;
      paint(at, horizon, 1);
      paint(at, sky, (y / HEIGHT - 0.35) / 0.65);
      paint(at, sun, 44 - Math.hypot(x - sunX, y - HEIGHT * 0.72));
      for (const top of ridges) paint(at, hills, top - y, 0.42);
    }
  }
  return bytes;
}
