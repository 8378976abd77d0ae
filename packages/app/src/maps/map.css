.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  background: light-dark(#fff, #161618);
  border-top-left-radius: 4px;
  font:
    10px/16px 'Geist Variable',
    sans-serif;
}

.maplibregl-map .maplibregl-ctrl-attrib,
.maplibregl-map .maplibregl-ctrl-attrib a {
  color: light-dark(#5e5e66, #a3a3ac);
}

.maplibregl-map .maplibregl-ctrl-attrib a {
  text-decoration: underline;
}

.maplibregl-map .maplibregl-ctrl-group:not(:empty) {
  border-radius: 8px;
  box-shadow: 0 0 0 1px #c9c9cf;
  overflow: hidden;
}

@media (prefers-color-scheme: dark) {
  .maplibregl-ctrl-group {
    filter: invert(0.9);
  }
}

/* Fingers pinch instead. */
@media (pointer: coarse) {
  .maplibregl-ctrl-group {
    display: none;
  }
}
