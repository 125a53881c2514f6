import type { ReactNode } from "react";
import { Modal } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { phoneLibrary } from "../device/phone-library";
import { usePickRequest } from "../usecases/pick-files";
import { LibraryPicker } from "./LibraryPicker";

/** Shows the grid that `pickFiles` opens on a phone. */
export function LibraryHost(): ReactNode {
  const request = usePickRequest();
  if (!request || !phoneLibrary) return null;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => request.onDone([])}>
      <SafeAreaProvider>
        <LibraryPicker library={phoneLibrary} {...request} />
      </SafeAreaProvider>
    </Modal>
  );
}
