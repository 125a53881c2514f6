import { Linking } from "react-native";

/** The system's browser saves a file of any size, and goes on while the app is closed. */
export async function download(url: string): Promise<void> {
  await Linking.openURL(url);
}
