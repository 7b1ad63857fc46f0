import {dequal} from 'dequal';
import {Directory, File, Paths} from 'expo-file-system';
import {useEffect, useState} from 'react';

import {NO_FEATURES} from '@/domain/map/features';
import {newId} from '@/services/device';
import type {MapViewProps} from '@/services/map/mapView';

/** Long enough to drop frames if it were parsed on the main thread. */
const isBulky = (geojson: string) => geojson.length > 50_000;

type Data = {url: string} | {shape: GeoJSON.FeatureCollection};

const folder = () => new Directory(Paths.cache, 'map-sources');

function remove(item: Directory | File) {
  if (item.exists) item.delete();
}

export const removeSourceFiles = () => remove(folder());

function writeSourceFile(
  extension: string,
  ...content: Parameters<File['write']>
) {
  const file = new File(folder(), `${newId()}.${extension}`);
  try {
    file.create({intermediates: true});
    file.write(...content);
    return file;
  } catch {
    // On a full disk, pins that come slowly are better than none.
    return void remove(file);
  }
}

/**
 * Both platforms parse a source's `shape` on the main thread and its `url` in
 * the background, so bulky text goes by way of a file.
 */
export function useSourceData(geojson: string) {
  const [state, setState] = useState({
    data: {shape: JSON.parse(NO_FEATURES)} as Data,
    fileLength: 0,
    generation: 0,
  });

  useEffect(() => {
    const file = isBulky(geojson)
      ? writeSourceFile('geojson', geojson)
      : undefined;
    const data = file ? {url: file.uri} : {shape: JSON.parse(geojson)};
    const fileLength = file ? geojson.length : 0;
    setState(last => {
      // A native source keeps its shape beside a later url. And on iOS a long
      // file can finish loading after the shorter one that replaced it.
      const needsNewSource = last.fileLength
        ? fileLength < last.fileLength
        : fileLength > 0;
      const generation = last.generation + Number(needsNewSource);
      return {data, fileLength, generation};
    });
    return () => file && remove(file);
  }, [geojson]);

  return state;
}

/**
 * Android writes the address of any image that is not on the web to the system's
 * log, and a data URI is the photo itself. So each is a file while it is shown.
 */
export function useImageFiles(images: MapViewProps['images']) {
  const [files] = useState(() => new Map<string, File>());
  const [sources, setSources] = useState({});

  useEffect(() => {
    const shown = new Map(images?.map(({image, uri}) => [image, uri]));
    for (const [image, file] of files)
      if (!shown.has(image) && files.delete(image)) remove(file);
    for (const [image, uri] of shown) {
      const file =
        files.get(image) ??
        writeSourceFile('jpg', uri.split(',')[1], {encoding: 'base64'});
      if (file) files.set(image, file);
    }
    // As objects, since iOS ignores a plain string.
    const next = Object.fromEntries(
      [...files].map(([image, {uri}]) => [image, {uri, scale: 1}]),
    );
    // iOS loads every image anew for any change.
    setSources(last => (dequal(last, next) ? last : next));
  }, [files, images]);

  useEffect(
    () => () => {
      files.forEach(remove);
      files.clear();
    },
    [files],
  );

  return sources;
}
