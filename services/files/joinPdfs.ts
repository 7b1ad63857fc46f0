import {PDFDocument} from '@cantoo/pdf-lib';

import type {Documents} from './documents';
import {readWhole, writeWhole} from './wholeFile';

/** The library pauses after so many objects, and on a phone a pause lasts a frame. */
const OBJECTS_AT_ONCE = 200;

/** It holds the joined file in memory twice over. */
export const joinPdfs: Documents['join'] = async (
  parts,
  to,
  {title, files, job},
) => {
  const whole = await PDFDocument.create();
  whole.setTitle(title);
  whole.setCreator('Inkmile');
  for (const file of parts) {
    const part = await PDFDocument.load(await readWhole(files, file), {
      parseSpeed: OBJECTS_AT_ONCE,
    });
    for (const page of await whole.copyPages(part, part.getPageIndices()))
      whole.addPage(page);
    await job.advance(0);
  }
  await writeWhole(
    files,
    to,
    await whole.save({
      useObjectStreams: false,
      objectsPerTick: OBJECTS_AT_ONCE,
    }),
  );
};
