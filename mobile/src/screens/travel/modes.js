import BedDouble from "lucide-react-native/icons/bed-double";
import Bus from "lucide-react-native/icons/bus";
import Plane from "lucide-react-native/icons/plane";
import TrainFront from "lucide-react-native/icons/train-front";

export const modeIcons = { flight: Plane, bus: Bus, train: TrainFront, hotel: BedDouble };

export const searchPath = (mode) => (mode === "hotel" ? "/hotels" : `/travel/${mode}`);

/** Travellers know the codes of airports and stations, but not those of cities. */
export const showsCodes = (mode) => mode === "flight" || mode === "train";
