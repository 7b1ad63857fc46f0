div.maplibregl-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
  container-type: inline-size;
}

.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  margin-right: 4px;
  background: none;
  color: var(--soft);
  font: 9px/16px system-ui;
}

/* A thumbnail has no room for them, and opens a map that has. */
@container (width < 120px) {
  .maplibregl-ctrl-attrib {
    display: none;
  }
}
