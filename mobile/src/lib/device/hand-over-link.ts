import { Platform, Share } from "react-native";

/** Gives true if it only copied the link, which shows nothing by itself. */
export async function handOverLink(url: string, title: string): Promise<boolean> {
  // Android's sheet ignores `url`.
  await Share.share(Platform.OS === "ios" ? { url, title } : { message: url, title });
  return false;
}
