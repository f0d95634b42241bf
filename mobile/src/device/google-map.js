import { memo, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import NativeMap, { Marker, Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import { routeStrokes } from "@/components/map-markers";
import { useReducedMotion } from "@/hooks/use-reduced-motion";
import { googleMapStyle } from "./google-map-style";

const MIDDLE = { x: 0.5, y: 0.5 };
const DRAWING_MS = 500;

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function Pin({ point, heading, picture }) {
  // Google redraws a tracked marker on every frame, so tracking ends once the picture is there.
  const [drawing, setDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDrawing(false), DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={coordinateOf(point)}
      anchor={MIDDLE}
      rotation={heading}
      flat
      tracksViewChanges={drawing}
    >
      {picture}
    </Marker>
  );
}

// Memoized, so that a poll does not convert and compare every point of an unchanged route.
const RouteLines = memo(function RouteLines({ route }) {
  const coordinates = route.map(coordinateOf);
  return routeStrokes.map(({ color, width }) => (
    <Polyline key={width} coordinates={coordinates} strokeColor={color} strokeWidth={width} />
  ));
});

export function GoogleMap({ camera, route, renderMarkers, onDragEnd }) {
  const map = useRef(null);
  const [ready, setReady] = useState(false);
  const animated = !useReducedMotion();

  useEffect(() => {
    if (!ready) return;
    const { centre, zoom, fit, margin } = camera;
    if (fit) {
      const edgePadding = { top: margin, right: margin, bottom: margin, left: margin };
      map.current.fitToCoordinates(fit.map(coordinateOf), { edgePadding, animated });
    } else {
      map.current[animated ? "animateCamera" : "setCamera"]({
        center: coordinateOf(centre),
        ...(zoom && { zoom })
      });
    }
  }, [ready, camera, animated]);

  async function reportDrag(_, { isGesture }) {
    if (!isGesture) return;
    // The camera's centre allows for the padding. The region's does not.
    const { center } = await map.current.getCamera();
    onDragEnd({ lat: center.latitude, lng: center.longitude });
  }

  return (
    <NativeMap
      ref={map}
      testID="map"
      provider={PROVIDER_GOOGLE}
      customMapStyle={googleMapStyle}
      initialCamera={{
        center: coordinateOf(camera.centre ?? camera.fit[0]),
        zoom: camera.zoom ?? 13,
        heading: 0,
        pitch: 0
      }}
      // Android crashes when it is padded before it is ready.
      mapPadding={ready ? { left: 0, right: 0, ...camera.padding } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={reportDrag}
      style={StyleSheet.absoluteFill}
    >
      {route && <RouteLines route={route} />}
      {renderMarkers(Pin)}
    </NativeMap>
  );
}
