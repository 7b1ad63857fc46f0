import type {Documents} from '@/services/files/documents';
import {documents as onPhone} from '@/services/phone/documents';

/**
 * A page can open no share sheet for a file and make no PDF. So a file is
 * downloaded, and a book is its HTML, for the browser to print.
 */
export const documents: Documents = {
  pick: onPhone.pick,

  print: async html => URL.createObjectURL(new Blob([html])),

  async share({uri, name}) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name.replace(/\.pdf$/, '.html');
    link.click();
  },
};
