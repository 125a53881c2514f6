import { API_URL } from "@/constants/env";
import { systemClock } from "@/lib/clock";
import { sendFile } from "@/lib/device/send-file";
import { ApiClient, type Keyring } from "./client";
import { guardAgainstStalls } from "./stall-guard";

export function connectApi(keyring?: Keyring): ApiClient {
  return new ApiClient(API_URL, guardAgainstStalls(sendFile, systemClock), keyring);
}

export const guestApi = connectApi();
