const uint32 = value => {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value >>> 0);
  return bytes;
};

/** Text is Latin-1, and a number takes four bytes. */
export function box(type, ...parts) {
  const body = Buffer.concat(
    [type, ...parts].map(part =>
      typeof part === 'number' ? uint32(part) : Buffer.from(part, 'latin1'),
    ),
  );
  return Buffer.concat([uint32(body.length + 4), body]);
}

export const FRAMES = box('mdat', 'frames '.repeat(50));

/** An MP4 whose movie box holds these notes. `utc` is an ISO time. */
export const aVideo = ({utc = '1904-01-01T00:00Z', notes = []} = {}) =>
  Buffer.concat([
    box('ftyp', 'isom', 0),
    FRAMES,
    box(
      'moov',
      box('mvhd', 0, (Date.parse(utc) - Date.UTC(1904, 0)) / 1000, 0, 1000),
      box('trak', box('tkhd', 0)),
      ...notes,
    ),
  ]);

/** `position` is in ISO 6709, as in +35.6586+139.7454/. */
export const androidNotes = position => [
  box('udta', box('©xyz', (position.length << 16) + 0x15c7, position)),
];

export const iPhoneNotes = values => [
  box(
    'meta',
    box('hdlr', 0, 0, 'mdta', 0, 0, 0),
    box(
      'keys',
      0,
      Object.keys(values).length,
      ...Object.keys(values).map(key =>
        box('mdta', `com.apple.quicktime.${key}`),
      ),
    ),
    box(
      'ilst',
      ...Object.values(values).map((value, index) =>
        box(index + 1, box('data', 1, 0, value)),
      ),
    ),
  ),
];
