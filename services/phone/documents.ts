import {getDocumentAsync} from 'expo-document-picker';
import {printToFileAsync} from 'expo-print';
import {shareAsync} from 'expo-sharing';

import type {Documents} from '@/services/files/documents';
import {joinPdfs} from '@/services/files/joinPdfs';

const TYPES = {
  zip: {mimeType: 'application/zip', UTI: 'public.zip-archive'},
  pdf: {mimeType: 'application/pdf', UTI: 'com.adobe.pdf'},
  jpg: {mimeType: 'image/jpeg', UTI: 'public.jpeg'},
  mp4: {mimeType: 'video/mp4', UTI: 'public.mpeg-4'},
};

export const documents: Documents = {
  async pick() {
    // Any type, since neither system knows GPX. Android would copy on the main
    // thread, and iOS has made a copy already.
    const {assets} = await getDocumentAsync({copyToCacheDirectory: false});
    return assets?.[0] ?? null;
  },

  async print(html, {width, height, margin}) {
    const {uri} = await printToFileAsync({
      html,
      width,
      height,
      // iOS takes its margins from here, and Android from the page's CSS.
      margins: {top: margin, right: margin, bottom: margin, left: margin},
      // Or Android would print at the phone's own text size.
      textZoom: 100,
    });
    return uri;
  },

  join: joinPdfs,

  share: ({uri, kind}) => shareAsync(uri, TYPES[kind]),
};
