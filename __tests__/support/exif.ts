import type {Point} from '@/domain/records/schemas';

type Field = {tag: number; type: number; count: number; value: Buffer};

const number = (value: number, size: number) => {
  const bytes = Buffer.alloc(size);
  bytes.writeUIntBE(value, 0, size);
  return bytes;
};
const text = (tag: number, words: string): Field => ({
  tag,
  type: 2,
  count: words.length + 1,
  value: Buffer.from(`${words}\0`),
});
const pointer = (tag: number, offset: number): Field => ({
  tag,
  type: 4,
  count: 1,
  value: number(offset, 4),
});

function angle(tag: number, degrees: number, signed: boolean): Field {
  const hundredths = Math.round(Math.abs(degrees) * 360_000);
  const parts = [
    [Math.floor(hundredths / 360_000), 1],
    [Math.floor(hundredths / 6000) % 60, 1],
    [hundredths % 6000, 100],
  ];
  const value = Buffer.concat(parts.flat().map(part => number(part, 4)));
  return {tag, type: signed ? 10 : 5, count: 3, value};
}

const DIRECTORY_BYTES = 200;

function directory(start: number, candidates: (Field | '')[]) {
  const fields = candidates.filter(Boolean) as Field[];
  const long = fields.filter(({value}) => value.length > 4);
  let next = start + 2 + fields.length * 12 + 4;
  const lines = fields.flatMap(({tag, type, count, value}) => {
    const slot = value.length > 4 ? number(next, 4) : Buffer.concat([value], 4);
    if (value.length > 4) next += value.length;
    return [number(tag, 2), number(type, 2), number(count, 4), slot];
  });
  return Buffer.concat(
    [
      number(fields.length, 2),
      ...lines,
      number(0, 4),
      ...long.map(({value}) => value),
    ],
    DIRECTORY_BYTES,
  );
}

/** The JPEG as a camera would have written it. */
export function withExif(
  jpeg: Buffer,
  {
    orientation = 1,
    date = '',
    created = '',
    offset = '',
    point = null as Point | null,
    signed = false,
  },
) {
  const [main, photo, gps] = [0, 1, 2].map(n => 8 + n * DIRECTORY_BYTES);
  const notes = Buffer.concat([
    Buffer.from('Exif\0\0MM\0*'),
    number(main, 4),
    directory(main, [
      {tag: 0x112, type: 3, count: 1, value: number(orientation, 2)},
      pointer(0x8769, photo),
      pointer(0x8825, gps),
    ]),
    directory(photo, [
      date && text(0x9003, date),
      created && text(0x9004, created),
      offset && text(0x9011, offset),
    ]),
    directory(
      gps,
      point
        ? [
            text(1, point.lat < 0 ? 'S' : 'N'),
            angle(2, point.lat, signed),
            text(3, point.lng < 0 ? 'W' : 'E'),
            angle(4, point.lng, signed),
          ]
        : [],
    ),
  ]);
  return withSegment(jpeg, notes);
}

/** The JPEG as an editor would have exported it, with these attributes in its XMP. */
export const withXmp = (jpeg: Buffer, attributes: string) =>
  withSegment(
    jpeg,
    Buffer.from(
      `http://ns.adobe.com/xap/1.0/\0<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:xmp="http://ns.adobe.com/xap/1.0/" ${attributes}/></rdf:RDF></x:xmpmeta>`,
    ),
  );

function withSegment(jpeg: Buffer, notes: Buffer) {
  return Buffer.concat([
    jpeg.subarray(0, 2),
    number(0xffe1, 2),
    number(notes.length + 2, 2),
    notes,
    jpeg.subarray(2),
  ]);
}
