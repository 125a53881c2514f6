import type { LucideIcon } from "lucide-react-native";
import Building2 from "lucide-react-native/icons/building-2";
import Droplets from "lucide-react-native/icons/droplets";
import Earth from "lucide-react-native/icons/earth";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import Mountain from "lucide-react-native/icons/mountain";
import Sailboat from "lucide-react-native/icons/sailboat";
import TreePalm from "lucide-react-native/icons/tree-palm";
import Trees from "lucide-react-native/icons/trees";
import type { PlaceKind } from "@wayflag/contract/places";

export const KIND_ICONS: Record<PlaceKind, LucideIcon> = {
  town: Building2,
  district: Building2,
  landmark: MapPin,
  park: Trees,
  peak: Mountain,
  lake: Sailboat,
  falls: Droplets,
  beach: TreePalm,
  island: TreePalm,
  region: MapIcon,
  country: Earth,
  unnamed: MapPin,
};
