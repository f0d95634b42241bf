import { divIcon } from "leaflet";
import { useEffect, useMemo, useRef, useState } from "react";
import { Marker } from "react-leaflet";

const GLIDE_MS = 1500;
const sizes = { pickup: 20, destination: 20, stop: 24, person: 22, car: 44 };

const CAR_FROM_ABOVE = `<svg viewBox="0 0 24 24" aria-hidden="true"><path fill="currentColor" fill-rule="evenodd"
  d="M12 1c3.4 0 5 1.2 5 4v3l1.6.6v1.2L17 9.6V20c0 2.2-1.6 3-5 3s-5-.8-5-3V9.6l-1.6.2V8.6L7 8V5c0-2.8 1.6-4 5-4Z
  M8.3 7.4l.8 3h5.8l.8-3c-2.4-1.2-5-1.2-7.4 0ZM9.1 17l-.6 2.3c2.3.9 4.7.9 7 0l-.6-2.3Z"/></svg>`;

const iconFor = (kind, content = "") =>
  divIcon({
    className: "",
    iconSize: [sizes[kind], sizes[kind]],
    html: `<div class="map-marker map-${kind}" data-testid="map-${kind}">${content}</div>`
  });

const movingIcons = { car: iconFor("car", CAR_FROM_ABOVE), person: iconFor("person") };

export function PlaceMarker({ kind, point, number }) {
  const icon = useMemo(() => iconFor(kind, number), [kind, number]);
  return <Marker position={point} icon={icon} interactive={false} keyboard={false} />;
}

/** Returns the function that stops the glide where it is. */
function glide(marker, to) {
  const from = marker.getLatLng();
  const startedAt = performance.now();
  const instant = matchMedia("(prefers-reduced-motion: reduce)").matches;
  let frame = requestAnimationFrame(function step() {
    const share = instant ? 1 : Math.min(1, (performance.now() - startedAt) / GLIDE_MS);
    marker.setLatLng([from.lat + (to.lat - from.lat) * share, from.lng + (to.lng - from.lng) * share]);
    if (share < 1) frame = requestAnimationFrame(step);
  });
  return () => cancelAnimationFrame(frame);
}

export function MovingMarker({ kind, fix: { lat, lng, heading, stale = false } }) {
  const marker = useRef(null);
  const bearing = useRef(0);
  const [firstPosition] = useState({ lat, lng });

  useEffect(() => glide(marker.current, { lat, lng }), [lat, lng]);

  useEffect(() => {
    // From 350° to 10° is a small turn right, not a spin to the left.
    if (heading != null) bearing.current = heading + 360 * Math.round((bearing.current - heading) / 360);
    const face = marker.current.getElement().firstElementChild;
    face.style.rotate = `${bearing.current}deg`;
    face.dataset.stale = stale;
  }, [heading, stale]);

  return (
    <Marker
      ref={marker}
      position={firstPosition}
      icon={movingIcons[kind]}
      interactive={false}
      keyboard={false}
      zIndexOffset={1000}
    />
  );
}
