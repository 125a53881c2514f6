import { useQuery } from "@tanstack/react-query";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import MapPin from "lucide-react-native/icons/map-pin";
import Mic from "lucide-react-native/icons/mic";
import type { ReactNode } from "react";
import { Linking, Platform } from "react-native";
import { RowsLoading } from "@/components/Bone";
import { Button } from "@/components/Button";
import { NotLoaded } from "@/components/NotLoaded";
import { Row, RowGroup } from "@/components/Rows";
import { ScrollScreen } from "@/components/ScrollScreen";
import { Text } from "@/components/Text";
import { readPermissions } from "../device/permissions";
import type { PermissionState } from "../lib/permission";

const PERMISSIONS = [
  { name: "camera", icon: Camera, title: "Camera", detail: "To shoot photos and videos" },
  { name: "microphone", icon: Mic, title: "Microphone", detail: "For the sound in your videos" },
  { name: "location", icon: MapPin, title: "Location", detail: "To name places, and for Nearby" },
  { name: "library", icon: Images, title: "Photo library", detail: "To post earlier shots" },
] as const;

const STATES: Record<PermissionState, string> = {
  granted: "Allowed",
  limited: "Only what you pick",
  denied: "Not allowed",
  prompt: "Not asked yet",
};

export function PermissionsScreen(): ReactNode {
  // Read again whenever the member comes back from the system's settings.
  const query = useQuery({
    queryKey: ["permissions"],
    queryFn: readPermissions,
    networkMode: "always",
    staleTime: 0,
    meta: { fleeting: true },
  });
  const states = query.data;
  return (
    <ScrollScreen title="Device permissions" home="/settings">
      <Text tone="quiet">
        Wayflag asks for each when you first need it, and works without any of them.
      </Text>
      {states ? (
        <RowGroup>
          {PERMISSIONS.map(({ name, ...row }) => (
            <Row key={name} {...row} value={STATES[states[name]]} />
          ))}
        </RowGroup>
      ) : (
        <NotLoaded query={query} skeleton={<RowsLoading count={4} />} />
      )}
      {Platform.OS === "web" ? (
        <Text variant="small" tone="quiet">
          To change one, open the site settings beside the address bar.
        </Text>
      ) : (
        <Button label="Open Settings" look="quiet" onPress={() => void Linking.openSettings()} />
      )}
    </ScrollScreen>
  );
}
