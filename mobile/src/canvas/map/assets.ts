import { Asset } from "expo-asset";
import { readBytes } from "@/lib/device/files";

/** A phone reads it from the installed app, and a browser fetches it. */
export async function readAsset(module: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new Uint8Array(await readBytes(localUri ?? uri));
}

export async function readPack(name: string): Promise<Uint8Array> {
  // atlas/ builds this folder, so no import can name its files.
  const packs = require.context("../../../assets/map", false, /\.zip$/);
  return readAsset(packs<number>(`./${name}`));
}
