import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { mapColors, space, tint } from "@/design/tokens";
import { useParts } from "@/device/parts";
import { useCamera } from "@/hooks/use-camera";
import { useGlide } from "@/hooks/use-glide";
import { CarMarker, DestinationMarker, DeviceMarker, PickupMarker, StopMarker } from "./map-markers";
import { Text } from "./text";

const STREET_ZOOM = 15;

function GlidingCar({ Pin, car, label }) {
  const { heading, ...point } = useGlide(car);
  return <Pin point={point} heading={heading} picture={<CarMarker label={label} stale={car.stale} />} />;
}

/** Shown wherever our places and routes are. */
export function MapCredit({ style }) {
  const { t } = useTranslation("app");
  return (
    <Text variant="tiny" maxFontSizeMultiplier={1.2} tone="muted" style={style}>
      {t("map.credit")}
    </Text>
  );
}

export function MapView({
  pickup,
  stops = [],
  destination,
  route,
  device,
  car,
  onCentreChange,
  style,
  ...view
}) {
  const { t } = useTranslation("app");
  const { Map } = useParts();
  const padding = { top: 0, bottom: 0, ...view.padding };
  const { camera, holdAt } = useCamera({ ...view, zoom: view.zoom ?? STREET_ZOOM, padding });

  function onDragEnd(centre) {
    holdAt(centre);
    onCentreChange?.(centre);
  }

  const renderMarkers = (Pin) => (
    <>
      {device && <Pin point={device} picture={<DeviceMarker label={t("map.device")} />} />}
      {stops.map((stop, index) => (
        <Pin
          key={index}
          point={stop}
          picture={<StopMarker caption={index + 1} label={t("map.stop", { number: index + 1 })} />}
        />
      ))}
      {destination && (
        <Pin point={destination} picture={<DestinationMarker label={t("map.destination")} />} />
      )}
      {pickup && <Pin point={pickup} picture={<PickupMarker label={t("map.pickup")} />} />}
      {car && <GlidingCar key={Boolean(car.stale)} Pin={Pin} car={car} label={t("map.car")} />}
    </>
  );

  return (
    <View style={[styles.map, style]}>
      {camera && (
        <Map
          camera={camera}
          route={route?.length > 1 ? route : null}
          renderMarkers={renderMarkers}
          onDragEnd={onDragEnd}
        />
      )}
      <MapCredit style={[styles.credit, { bottom: padding.bottom + space.xxs }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: "hidden", backgroundColor: mapColors.land },
  credit: {
    position: "absolute",
    right: space.sm,
    paddingHorizontal: space.xxs,
    borderRadius: space.xxs,
    backgroundColor: tint(mapColors.land, 0.85),
    pointerEvents: "none"
  }
});
