import "leaflet/dist/leaflet.css";
import "./map.css";
import { colors, mapColors } from "@payana/common/palette.js";
import { useEffect } from "react";
import { AttributionControl, MapContainer, Polyline, useMap, useMapEvents, ZoomControl } from "react-leaflet";
import { Framing } from "./Framing.jsx";
import { MovingMarker, PlaceMarker } from "./Markers.jsx";
import { StreetTiles } from "./StreetTiles.jsx";

const CITY_ZOOM = 13;

// Set here and not by the page, so that the map looks the same wherever it is mounted.
const theme = {
  "--map-land": mapColors.land,
  "--map-route": mapColors.route,
  "--map-pickup": mapColors.pickup,
  "--map-destination": mapColors.destination,
  "--map-panel": colors.panel,
  "--map-hairline": colors.hairline,
  "--map-text": colors.soft,
  "--map-muted": colors.muted
};

const glow = { color: mapColors.route, weight: 12, opacity: 0.16 };
const line = { color: mapColors.route, weight: 4 };

/** Labels Leaflet's container, the element that takes keyboard focus. MapContainer forwards no ARIA props. */
function MapLabel({ label }) {
  const container = useMap().getContainer();
  useEffect(() => {
    container.setAttribute("role", "group");
    container.setAttribute("aria-label", label);
  }, [container, label]);
  return null;
}

function Gestures({ onMoved, onPick }) {
  const map = useMapEvents({
    moveend: () => onMoved?.({ ...map.getCenter() }),
    click: ({ latlng }) => onPick?.({ ...latlng })
  });
  return null;
}

/**
 * Fills its positioned parent. It frames whatever it is given to show, clear of `padding`, and
 * otherwise rests on `centre`. `car` and `person` are `{lat, lng, heading?, stale?}`.
 */
export function TripMap({
  apiUrl,
  label,
  zoomLabels,
  centre,
  zoom = CITY_ZOOM,
  padding,
  path = [],
  pickup,
  stops = [],
  destination,
  car,
  person,
  onMoved,
  onPick
}) {
  const fixed = [...path, pickup, ...stops, destination].filter(Boolean);
  const moving = car ?? (centre ? null : person);

  return (
    <div className="trip-map" style={{ ...theme, "--map-covered": `${padding?.bottom ?? 0}px` }}>
      <MapContainer
        center={centre ?? moving ?? fixed[0]}
        zoom={zoom}
        minZoom={5}
        maxZoom={18}
        zoomControl={false}
        attributionControl={false}
      >
        <MapLabel label={label} />
        <StreetTiles apiUrl={apiUrl} />
        <AttributionControl prefix={false} />
        {zoomLabels && (
          <ZoomControl
            key={zoomLabels.in}
            position="topright"
            zoomInTitle={zoomLabels.in}
            zoomOutTitle={zoomLabels.out}
          />
        )}
        <Framing fixed={fixed} moving={moving} centre={centre} padding={padding} />
        <Gestures onMoved={onMoved} onPick={onPick} />
        {path.length > 1 && (
          <>
            <Polyline positions={path} pathOptions={glow} interactive={false} />
            <Polyline positions={path} pathOptions={line} interactive={false} className="map-route" />
          </>
        )}
        {pickup && <PlaceMarker kind="pickup" point={pickup} />}
        {stops.map((stop, index) => (
          <PlaceMarker key={index} kind="stop" point={stop} number={index + 1} />
        ))}
        {destination && <PlaceMarker kind="destination" point={destination} />}
        {person && <MovingMarker kind="person" fix={person} />}
        {car && <MovingMarker kind="car" fix={car} />}
      </MapContainer>
    </div>
  );
}
