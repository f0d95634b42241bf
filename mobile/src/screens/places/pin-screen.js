import { Redirect, router } from "expo-router";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Circle, Ellipse, Path } from "react-native-svg";
import { Button, IconButton, ListRow, MapScreen, Text } from "@/components";
import { colors } from "@/design/tokens";
import { openQuestion } from "./choose-place";
import { useCity, usePlaceAt } from "./place-queries";
import { useHere } from "./use-here";

/** Its tip is at the centre of the picture, and so of the map. */
const Pin = () => (
  <Svg width={40} height={100} viewBox="-20 -50 40 100">
    <Ellipse rx={6} ry={3} fill={colors.cyan} opacity={0.35} />
    <Path d="M0 0v-20" stroke={colors.cyan} strokeWidth={3} strokeLinecap="round" />
    <Circle cy={-32} r={14} fill={colors.cyan} />
    <Circle cy={-32} r={5} fill={colors.page} />
  </Svg>
);

/** One line each, so that the sheet keeps its height and the map stays still under the pin. */
function PinnedPlace({ query: { data, error, isPaused } }) {
  const { t } = useTranslation("places");
  if (data) return <ListRow lines={1} icon={MapPin} title={data.label} subtitle={data.locality} />;
  const problem = isPaused ? t("app:offline.title") : error?.message;
  if (problem) return <ListRow icon={MapPinOff} tone="warning" title={problem} />;
  return <ListRow icon={MapPin} tone="muted" title={t("pin.naming")} />;
}

function PinPicker({ question }) {
  const { t } = useTranslation("places");
  const here = useHere();
  const city = useCity();
  const [view, setView] = useState({ centre: question.current ?? question.near ?? here.point, key: 0 });
  const [dragged, setDragged] = useState(null);
  const centre = view.centre ?? city?.centre;
  const pinned = usePlaceAt(dragged ?? centre);

  function showDevice() {
    setDragged(null);
    setView({ centre: here.point, key: view.key + 1 });
  }

  function pick() {
    if (openQuestion() !== question) return;
    // Place search lies under this screen.
    router.dismiss(2);
    question.answer(pinned.data);
  }

  return (
    <MapScreen
      back
      map={{ centre, zoom: 16, viewKey: view.key, device: here.point, onCentreChange: setDragged }}
      overlay={<Pin />}
      right={here.point && <IconButton icon={LocateFixed} label={t("locate")} onPress={showDevice} />}
      footer={<Button label={t("pin.confirm")} disabled={!pinned.data} onPress={pick} />}
    >
      <Text role="heading" variant="heading">
        {t("pin.title")}
      </Text>
      <PinnedPlace query={pinned} />
    </MapScreen>
  );
}

export function PinScreen() {
  const [question] = useState(openQuestion);
  return question ? <PinPicker question={question} /> : <Redirect href="/" />;
}
