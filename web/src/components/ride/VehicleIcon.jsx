import { CarTaxiFront, KeyRound } from "lucide-react";
import { IconDisc } from "../ui/Badge.jsx";

/** Without a class it stands for a hired driver. */
export const VehicleIcon = ({ vehicleClass }) => <IconDisc icon={vehicleClass ? CarTaxiFront : KeyRound} />;
