import { SECOND } from "@payana/common/durations.js";
import { movedBy } from "@payana/common/geo.js";
import { useEffect, useMemo, useState } from "react";
import { space } from "@/design/tokens";

const LOOK_AROUND = 15 * SECOND;
const SPARE_METRES = 120;

/** Two corners around the points, never so close that a single point fills the map. */
function cornersOf(points) {
  const corner = (pick, metres) =>
    movedBy(
      points.reduce((a, b) => ({ lat: pick(a.lat, b.lat), lng: pick(a.lng, b.lng) })),
      { east: metres, north: metres }
    );
  return [corner(Math.min, -SPARE_METRES), corner(Math.max, SPARE_METRES)];
}

/**
 * Where a map should look, as an object that changes only when the map must move. A dragged map stays
 * put until `centre` or `viewKey` changes. One that fits moving points follows them again after a while.
 */
export function useCamera({ centre, zoom, fit, padding, viewKey }) {
  const points = fit?.filter(Boolean) ?? [];
  const fitting = points.length > 0;
  const aim = JSON.stringify([fitting || [centre?.lat, centre?.lng], viewKey]);
  const [dragged, setDragged] = useState(null);
  if (dragged && dragged.aim !== aim) setDragged(null);

  useEffect(() => {
    if (!dragged || !fitting) return;
    const timer = setTimeout(() => setDragged(null), LOOK_AROUND);
    return () => clearTimeout(timer);
  }, [dragged, fitting]);

  const asked = fitting
    ? { fit: cornersOf(points) }
    : centre && { centre: { lat: centre.lat, lng: centre.lng }, zoom };
  const view = dragged ? { centre: dragged.centre } : asked;
  const described = JSON.stringify(view ? { ...view, padding, margin: space.lg } : null);

  return {
    camera: useMemo(() => JSON.parse(described), [described]),
    holdAt: (point) => setDragged({ aim, centre: point })
  };
}
