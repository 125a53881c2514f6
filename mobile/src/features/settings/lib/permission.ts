export type Permission = "camera" | "microphone" | "location" | "library";

export type PermissionState = "granted" | "limited" | "denied" | "prompt";
