import { vehicleBox, vehicleShapes } from "@payana/common/vehicleShapes.js";
import { KeyRound } from "lucide-react";
import { IconDisc } from "../ui/Badge.jsx";

/** Without a class it stands for a hired driver. */
export function VehicleIcon({ vehicleClass }) {
  if (!vehicleClass) return <IconDisc icon={KeyRound} />;
  return (
    <svg width={64} viewBox={`0 0 ${vehicleBox.width} ${vehicleBox.height}`} aria-hidden="true">
      {vehicleShapes[vehicleClass].map(({ part, d, fill }) => (
        <path key={part} d={d} fill={fill} />
      ))}
    </svg>
  );
}
