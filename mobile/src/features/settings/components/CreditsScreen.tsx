import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import ScrollText from "lucide-react-native/icons/scroll-text";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Row, RowGroup } from "@/components/Rows";
import { ScrollScreen } from "@/components/ScrollScreen";
import { Text } from "@/components/Text";

const CREDITS = [
  {
    icon: MapPin,
    title: "GeoNames",
    detail:
      "The names and positions of towns, which we filtered and added to. Licensed under CC BY 4.0.",
    url: "https://www.geonames.org",
  },
  {
    icon: ScrollText,
    title: "CC BY 4.0",
    detail: "The terms of the GeoNames licence.",
    url: "https://creativecommons.org/licenses/by/4.0/",
  },
  {
    icon: MapIcon,
    title: "Natural Earth",
    detail: "The land, water and borders of the map. In the public domain.",
    url: "https://www.naturalearthdata.com",
  },
];

export function CreditsScreen(): ReactNode {
  return (
    <ScrollScreen title="Credits" home="/settings">
      <Text tone="quiet">Our places and maps rest on open data. Thank you to all who keep it.</Text>
      <RowGroup>
        {CREDITS.map(({ url, ...row }) => (
          <Row key={url} role="link" {...row} onPress={() => void Linking.openURL(url)} />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
