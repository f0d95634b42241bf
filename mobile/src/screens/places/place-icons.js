import BedDouble from "lucide-react-native/icons/bed-double";
import Briefcase from "lucide-react-native/icons/briefcase";
import Building2 from "lucide-react-native/icons/building-2";
import Bus from "lucide-react-native/icons/bus";
import Flame from "lucide-react-native/icons/flame";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import History from "lucide-react-native/icons/history";
import Hospital from "lucide-react-native/icons/hospital";
import House from "lucide-react-native/icons/house";
import Landmark from "lucide-react-native/icons/landmark";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import Plane from "lucide-react-native/icons/plane";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Signpost from "lucide-react-native/icons/signpost";
import TrainFront from "lucide-react-native/icons/train-front";
import TramFront from "lucide-react-native/icons/tram-front";
import Trees from "lucide-react-native/icons/trees";
import Utensils from "lucide-react-native/icons/utensils";

export const categoryIcons = {
  town: Building2,
  locality: MapIcon,
  road: Signpost,
  airport: Plane,
  train: TrainFront,
  metro: TramFront,
  bus: Bus,
  hospital: Hospital,
  education: GraduationCap,
  shopping: ShoppingBag,
  food: Utensils,
  hotel: BedDouble,
  worship: Flame,
  park: Trees,
  office: Briefcase,
  home: House,
  landmark: Landmark,
  other: MapPin
};

export const recentIcon = History;
