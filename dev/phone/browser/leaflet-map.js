import "leaflet/dist/leaflet.css";
import { StreetTiles } from "@payana/web/src/components/map/StreetTiles.jsx";
import { divIcon, latLngBounds } from "leaflet";
import { useEffect, useMemo, useRef } from "react";
import { createPortal } from "react-dom";
import { MapContainer, Marker, Polyline, useMapEvents } from "react-leaflet";
import { MARKER_SIZE, routeStrokes } from "@/components/map-markers";
import { mapColors } from "@/design/tokens";
import { useParts } from "@/device/parts";

function Camera({ camera, onDragEnd }) {
  const { padding } = camera;
  const lift = (padding.bottom - padding.top) / 2;
  const byHand = useRef(false);
  const map = useMapEvents({
    dragstart: () => (byHand.current = true),
    dblclick: () => (byHand.current = true),
    moveend() {
      if (!byHand.current) return;
      byHand.current = false;
      const { lat, lng } = map.containerPointToLatLng(map.getSize().divideBy(2).subtract([0, lift]));
      onDragEnd({ lat, lng });
    }
  });

  useEffect(() => {
    const container = map.getContainer();
    const { centre, fit, margin, padding, zoom = map.getZoom() } = camera;
    // A screen under another has no size, so the view is set whenever it gets one.
    const observer = new ResizeObserver(() => {
      if (!container.clientHeight) return;
      byHand.current = false;
      map.invalidateSize({ pan: false });
      if (!fit) {
        map.setView(map.unproject(map.project(centre, zoom).add([0, lift]), zoom), zoom, { animate: false });
        return;
      }
      map.fitBounds(latLngBounds(fit), {
        paddingTopLeft: [margin, padding.top + margin],
        paddingBottomRight: [margin, padding.bottom + margin],
        animate: false
      });
    });
    const noteWheel = () => (byHand.current = true);
    observer.observe(container);
    container.addEventListener("wheel", noteWheel, { passive: true });
    return () => {
      observer.disconnect();
      container.removeEventListener("wheel", noteWheel);
    };
  }, [map, camera, lift]);
  return null;
}

function Pin({ point, heading = 0, picture }) {
  const icon = useMemo(
    () =>
      divIcon({ html: document.createElement("div"), className: "", iconSize: [MARKER_SIZE, MARKER_SIZE] }),
    []
  );
  return (
    <>
      <Marker position={[point.lat, point.lng]} icon={icon} interactive={false} keyboard={false} />
      {createPortal(<div style={{ rotate: `${heading}deg` }}>{picture}</div>, icon.options.html)}
    </>
  );
}

export function LeafletMap({ camera, route, renderMarkers, onDragEnd }) {
  const { apiUrl } = useParts();
  return (
    <MapContainer
      center={camera.centre ?? camera.fit[0]}
      zoom={camera.zoom ?? 13}
      minZoom={5}
      maxZoom={18}
      zoomSnap={0.25}
      zoomControl={false}
      zoomAnimation={false}
      fadeAnimation={false}
      attributionControl={false}
      keyboard={false}
      style={{ flex: 1, zIndex: 0, background: mapColors.land }}
    >
      <Camera camera={camera} onDragEnd={onDragEnd} />
      <StreetTiles apiUrl={apiUrl} />
      {route &&
        routeStrokes.map(({ color, width }) => (
          <Polyline key={width} positions={route} color={color} weight={width} interactive={false} />
        ))}
      {renderMarkers(Pin)}
    </MapContainer>
  );
}
