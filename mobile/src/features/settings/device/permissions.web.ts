import type { Permission, PermissionState } from "../lib/permission";

const stateOf = async (name: PermissionName): Promise<PermissionState> =>
  (await navigator.permissions.query({ name })).state;

export async function readPermissions(): Promise<Record<Permission, PermissionState>> {
  return {
    camera: await stateOf("camera"),
    microphone: await stateOf("microphone"),
    location: await stateOf("geolocation"),
    library: "limited",
  };
}
