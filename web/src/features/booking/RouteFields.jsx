import { SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { LocateFixed, X } from "lucide-react";
import { useRef } from "react";
import { flushSync } from "react-dom";
import { useTranslation } from "react-i18next";
import { PlaceMark } from "../../components/ride/Places.jsx";
import { IconButton } from "../../components/ui/Button.jsx";
import { Spinner } from "../../components/ui/Spinner.jsx";
import styles from "./fields.module.css";
import { PlaceField } from "./PlaceField.jsx";
import { changeDraft } from "./useDraft.js";
import { useNamedPoint } from "./usePlaces.js";

const setPickup = (pickup) => changeDraft({ pickup });

function LocateButton() {
  const { t } = useTranslation("site");
  const here = useNamedPoint(setPickup);
  const devicePosition = () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => reject(new Error(t("booking.noLocation"))),
        { enableHighAccuracy: true, timeout: limits.slowCallSeconds * SECOND }
      )
    );
  return (
    <IconButton
      icon={here.isPending ? Spinner : LocateFixed}
      label={t("booking.locate")}
      onClick={() => here.mutate(devicePosition())}
    />
  );
}

function StopFields({ stops, near }) {
  const { t } = useTranslation("site");
  const adder = useRef(null);

  function remove(position) {
    flushSync(() => changeDraft({ stops: stops.filter((_, index) => index !== position) }));
    adder.current.focus();
  }

  return (
    <>
      {stops.length > 0 && (
        <ol aria-label={t("booking.stops")}>
          {stops.map(({ label }, index) => (
            <li key={index} className={styles.stop}>
              <PlaceMark kind="stop" number={index + 1} />
              <span className="grow">{label}</span>
              <IconButton icon={X} label={t("booking.removeStop", { label })} onClick={() => remove(index)} />
            </li>
          ))}
        </ol>
      )}
      {stops.length < limits.stops && (
        <PlaceField
          ref={adder}
          kind="stop"
          near={near}
          onChange={(stop) => changeDraft({ stops: [...stops, stop] })}
        />
      )}
    </>
  );
}

export function RouteFields({ plan, errors }) {
  const { pickup, destination, stops } = plan;
  return (
    <div className="stack tight">
      <PlaceField
        kind="pickup"
        place={pickup}
        near={destination}
        error={errors.pickup}
        after={<LocateButton />}
        onChange={setPickup}
      />
      {"destination" in plan ? (
        <PlaceField
          kind="destination"
          place={destination}
          near={pickup}
          error={errors.destination}
          onChange={(place) => changeDraft({ destination: place })}
        />
      ) : (
        <StopFields stops={stops} near={stops.at(-1) ?? pickup} />
      )}
    </div>
  );
}
