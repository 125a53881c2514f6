import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Overlay } from "@/components/Overlay";
import { phoneLibrary } from "../device/phone-library";
import { usePickRequest } from "../usecases/pick-files";
import { LibraryPicker } from "./LibraryPicker";

/** Shows the grid that `pickFiles` opens on a phone. */
export function LibraryHost(): ReactNode {
  const request = usePickRequest();
  if (!request || !phoneLibrary) return null;
  return (
    <Overlay label="Library" onClose={() => request.onDone([])}>
      <SafeAreaProvider>
        <LibraryPicker library={phoneLibrary} {...request} />
      </SafeAreaProvider>
    </Overlay>
  );
}
