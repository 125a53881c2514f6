import Camera from "lucide-react-native/icons/camera";
import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { goToTab } from "@/lib/navigation";

export function NoFlagsYet(): ReactNode {
  return (
    <Notice
      icon={Flag}
      title="Your flags will appear here"
      message="Each post with a place plants one."
    >
      <Button label="Open camera" icon={Camera} onPress={() => goToTab("/camera")} />
    </Notice>
  );
}
