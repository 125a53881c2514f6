import CameraOff from "lucide-react-native/icons/camera-off";
import VideoOff from "lucide-react-native/icons/video-off";
import type { ReactNode } from "react";
import { Linking, Platform, ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { toastFailure } from "@/lib/toast";
import type { Trouble } from "../lib/viewfinder";
import type { Library } from "./CameraFoot";

const inBrowser = Platform.OS === "web";

const WORDS = {
  denied: {
    title: "Allow the camera",
    message: inBrowser
      ? "Open the site settings beside the address bar, set Camera to Allow, and try again."
      : "Wayflag needs the camera to shoot photos and videos. You can allow it in Settings.",
  },
  missing: {
    title: "No camera found",
    message: "This device has no camera that Wayflag can use. You can still post what you have.",
  },
  busy: {
    title: "The camera is busy",
    message: "Another app or tab may be using it. Close that, then try again.",
  },
  insecure: {
    title: "The camera needs a secure page",
    message: "Browsers share the camera only with addresses that start with https.",
  },
  "no video": {
    title: "Video is unavailable",
    message: "Wayflag can't take videos at the moment. Photos work as usual.",
  },
};

interface Props {
  trouble: Trouble | "no video";
  library: Library;
  onRetry: () => void;
}

export function CameraTrouble({ trouble, library, onRetry }: Props): ReactNode {
  const needsSettings = trouble === "denied" && !inBrowser;
  const mayPass = !needsSettings && trouble !== "insecure" && trouble !== "no video";
  return (
    <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.content}>
      <Notice icon={trouble === "no video" ? VideoOff : CameraOff} {...WORDS[trouble]}>
        {needsSettings && (
          <Button label="Open Settings" onPress={() => toastFailure(Linking.openSettings())} />
        )}
        <Button
          label="Pick from library"
          look={needsSettings ? "quiet" : "main"}
          busy={library.importing}
          onPress={library.pick}
        />
        {mayPass && <Button label="Try again" look="link" onPress={onRetry} />}
      </Notice>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
