import {Directory, File, Paths} from 'expo-file-system';
import {useEffect, useState} from 'react';

import {NO_FEATURES} from '@/domain/map/features';
import {newId} from '@/services/device';

/** Long enough to drop frames if it were parsed on the main thread. */
const isBulky = (geojson: string) => geojson.length > 50_000;

type Data = {url: string} | {shape: GeoJSON.FeatureCollection};

const folder = () => new Directory(Paths.cache, 'map-sources');

function remove(item: Directory | File) {
  if (item.exists) item.delete();
}

export const removeSourceFiles = () => remove(folder());

function writeSourceFile(geojson: string) {
  const file = new File(folder(), `${newId()}.geojson`);
  try {
    file.create({intermediates: true});
    file.write(geojson);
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
    const file = isBulky(geojson) ? writeSourceFile(geojson) : undefined;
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
