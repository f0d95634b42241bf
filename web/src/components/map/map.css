.trip-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.trip-map .leaflet-container {
  height: 100%;
  background: var(--map-land);
  font-family: system-ui, sans-serif;
  outline-offset: -2px;
}

/* The credit stays in view above a sheet. */
.trip-map .leaflet-bottom {
  bottom: calc(var(--map-covered) + var(--map-overlap, 0px));
}

.trip-map .leaflet-container .leaflet-control-attribution {
  margin: 4px;
  border-radius: 6px;
  background: var(--map-land);
  color: var(--map-muted);
  font-size: 11px;
}

.trip-map .leaflet-control-attribution a {
  color: inherit;
  text-decoration: underline;
}

.trip-map .leaflet-container .leaflet-bar {
  overflow: hidden;
  border: 1px solid var(--map-hairline);
  border-radius: 12px;
}

.trip-map .leaflet-container .leaflet-bar a {
  width: 44px;
  height: 44px;
  border-color: var(--map-hairline);
  background: var(--map-panel);
  color: var(--map-text);
  font:
    22px/42px system-ui,
    sans-serif;
  outline-offset: -3px;
}

.map-marker {
  display: grid;
  box-sizing: border-box;
  height: 100%;
  place-items: center;
  border: 3px solid var(--map-land);
  border-radius: 50%;
}

.map-pickup {
  background: var(--map-pickup);
}

.map-destination {
  border-radius: 6px;
  background: var(--map-destination);
}

.map-stop {
  background: var(--map-destination);
  color: var(--map-land);
  font:
    700 11px/1 system-ui,
    sans-serif;
}

.map-person {
  border-color: white;
  background: currentColor;
  box-shadow: 0 0 0 16px color-mix(in srgb, currentColor 18%, transparent);
  color: var(--map-route);
}

.map-car {
  padding: 6px;
  border: 2px solid;
  background: var(--map-land);
  box-shadow: 0 0 16px color-mix(in srgb, currentColor 45%, transparent);
  color: var(--map-route);
}

.map-marker[data-stale="true"] {
  color: var(--map-muted);
}

@media (prefers-reduced-motion: no-preference) {
  .map-car {
    transition: rotate 0.6s;
  }
}
