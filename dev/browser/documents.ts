import type {Documents} from '@/services/files/documents';
import {readWhole} from '@/services/files/wholeFile';
import {documents as onPhone} from '@/services/phone/documents';

/** In one document, the parts need these to keep their own pages and margins. */
const JOINED_STYLES = `<style>
@page edge { margin: 0; }
.cover, .places { page: edge; }
section ~ section { break-before: page; }
</style>`;

/**
 * A page can open no share sheet for a file and make no PDF. So a file is
 * downloaded, and a book is its HTML, for the browser to print.
 */
export const documents: Documents = {
  pick: onPhone.pick,

  print: async html => URL.createObjectURL(new Blob([html])),

  async join(parts, to, {files}) {
    const writer = await files.write(to);
    for (const part of parts) await writer.write(await readWhole(files, part));
    await writer.write(new TextEncoder().encode(JOINED_STYLES));
    await writer.close();
  },

  async share({uri, name}) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name.replace(/\.pdf$/, '.html');
    link.click();
  },
};
