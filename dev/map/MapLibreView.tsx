import type {Map as MapLibre} from 'maplibre-gl';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import type {Region} from '@/domain/map/camera';
import type {MapViewProps} from '@/services/map/mapView';

import {borrowMap, imagesLoaded} from './engine';
import {listenTo} from './gestures';
import {createStyleWriter} from './styleWriter';

type Running = {map: MapLibre; style: ReturnType<typeof createStyleWriter>};

const cameraAt = ({lat, lng, zoom}: Region) => ({center: {lat, lng}, zoom});

export default function MapLibreView(props: MapViewProps) {
  const {label, scheme, sources, region, interactive} = props;
  const host = useRef<HTMLDivElement>(null);
  const latest = useEffectEvent(() => props);
  const [hasImages, setHasImages] = useState(false);
  const [running, setRunning] = useState<Running>();

  useEffect(() => void imagesLoaded.then(() => setHasImages(true)), []);

  useEffect(() => {
    if (!hasImages || !host.current) return;
    const {map, giveBack} = borrowMap(host.current, interactive);
    map.jumpTo(cameraAt(latest().region));
    Object.assign(map.getCanvas(), {role: 'img', ariaLabel: label});
    host.current
      .querySelector<HTMLElement>('.maplibregl-ctrl-bottom-right')
      ?.style.setProperty('bottom', `${latest().coveredBelow ?? 0}px`);
    const stopListening = listenTo(map, () => latest());
    const style = createStyleWriter(map);
    setRunning({map, style});
    return () => {
      stopListening();
      giveBack();
      style.close();
    };
  }, [hasImages, interactive, label]);

  useEffect(
    () => running?.style.write(scheme, sources),
    [running, scheme, sources],
  );

  useEffect(() => {
    const map = running?.map;
    return map?.on('styleimagemissing', async ({id}) => {
      const src = latest().images?.find(({image}) => image === id)?.uri;
      if (!src) return;
      const image = Object.assign(new Image(), {src});
      await image.decode();
      if (!map.hasImage(id)) map.addImage(id, image);
    }).unsubscribe;
  }, [running]);

  const moveTo = useEffectEvent((to: Region) => {
    if (props.moveMs)
      running?.map.flyTo({...cameraAt(to), duration: props.moveMs});
    else running?.map.jumpTo(cameraAt(to));
  });
  useEffect(() => moveTo(region), [region]);

  return <div ref={host} />;
}
