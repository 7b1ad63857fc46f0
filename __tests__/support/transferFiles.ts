import {zipSync} from 'fflate';

/** Bytes stay as they are, text is UTF-8, and anything else is JSON. */
export const bytesOf = content =>
  Buffer.from(
    typeof content === 'string' || ArrayBuffer.isView(content)
      ? content
      : JSON.stringify(content, null, 2),
  );

export const zipOf = (files, options = {}) =>
  Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(files).map(([path, content]) => [
          path,
          new Uint8Array(bytesOf(content)),
        ]),
      ),
      options,
    ),
  );

let serial = 0;

export const aDayOneEntry = (fields = {}) => ({
  uuid: String(++serial).padStart(32, 'A'),
  creationDate: '2019-06-13T08:00:00Z',
  timeZone: 'Europe/Lisbon',
  text: 'A quiet morning\\.',
  ...fields,
});

export const journalOf = entries => ({metadata: {version: '1.0'}, entries});

export const PORTO = {
  latitude: 41.1406,
  longitude: -8.611,
  placeName: 'Ribeira',
  localityName: 'Porto',
  country: 'Portugal',
};

export const gpxOf = (inner: string) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">\n${inner}\n</gpx>\n`;
