import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { queueQueries } from "../queries.js";
import { AlarmBanners } from "./AlarmBanners.jsx";
import { EmergencyDrawer } from "./EmergencyDrawer.jsx";
import { useSiren } from "./useSiren.js";

// A repeated SOS resets `waitingSince` on the same emergency, and must alert again.
const getAlertKey = ({ id, waitingSince }) => `${id} ${waitingSince}`;

/** Opens each unacknowledged emergency once, one at a time, and plays the siren until none remains. */
export function Alarm() {
  const { data: emergencies = [], isError } = useQuery(queueQueries.emergencies);
  const [seenKeys, setSeenKeys] = useState([]);
  const [openKeys, setOpenKeys] = useState([]);
  const pendingKeys = emergencies.filter(({ acknowledgedAt }) => !acknowledgedAt).map(getAlertKey);
  const { isMuted } = useSiren(pendingKeys.length > 0);

  function openAlert(alertKey) {
    setSeenKeys([...seenKeys, alertKey]);
    setOpenKeys([...openKeys, alertKey]);
  }

  const closeAlert = (alertKey) => setOpenKeys(openKeys.filter((key) => key !== alertKey));

  const unseenKey = pendingKeys.find((key) => !seenKeys.includes(key));
  const isPendingAlertOpen = pendingKeys.some((key) => openKeys.includes(key));
  if (unseenKey && !isPendingAlertOpen) openAlert(unseenKey);

  return (
    <>
      <AlarmBanners
        isMuted={isMuted}
        hasFetchError={isError}
        onOpenEmergency={() => openAlert(pendingKeys[0])}
      />
      {emergencies
        .filter((emergency) => openKeys.includes(getAlertKey(emergency)))
        .map((emergency) => (
          <EmergencyDrawer
            key={getAlertKey(emergency)}
            emergency={emergency}
            onClose={() => closeAlert(getAlertKey(emergency))}
          />
        ))}
    </>
  );
}
