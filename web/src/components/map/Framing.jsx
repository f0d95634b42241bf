import { latLngBounds } from "leaflet";
import { useEffect, useEffectEvent, useRef } from "react";
import { useMapEvents } from "react-leaflet";

const MARGIN = 44;
const CLOSEST_ZOOM = 16;

/** Frames the `fixed` points when they change, and keeps the `moving` one in view until the map is dragged. */
export function Framing({ fixed, moving, centre, padding }) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding ?? {};
  const dragged = useRef(false);
  const map = useMapEvents({
    dragstart: () => (dragged.current = true),
    resize: () => dragged.current || frame()
  });

  function frame() {
    const points = moving ? [...fixed, moving] : fixed;
    dragged.current = false;
    map.fitBounds(latLngBounds(points.length ? points : [centre]), {
      paddingTopLeft: [left + MARGIN, top + MARGIN],
      paddingBottomRight: [right + MARGIN, bottom + MARGIN],
      maxZoom: points.length ? CLOSEST_ZOOM : map.getZoom(),
      animate: false
    });
  }

  const reframe = useEffectEvent(frame);
  const follow = useEffectEvent(() => {
    if (!moving || dragged.current) return;
    const { x, y } = map.latLngToContainerPoint(moving);
    const size = map.getSize();
    if (Math.min(x - left, y - top, size.x - right - x, size.y - bottom - y) < MARGIN / 2) frame();
  });

  const subject = fixed.length ? latLngBounds(fixed).toBBoxString() : `${centre?.lat},${centre?.lng}`;
  useEffect(() => reframe(), [subject, top, right, bottom, left]);
  useEffect(() => follow(), [moving?.lat, moving?.lng]);
  return null;
}
