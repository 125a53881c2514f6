import { Platform } from "react-native";
import { API_BASE } from "@wayflag/contract/endpoint";

// With neither setting, a browser calls the server that served the app.
const browserOrigin = Platform.OS === "web" ? process.env.EXPO_PUBLIC_WEB_API_URL : undefined;
const origin: string = browserOrigin ?? process.env.EXPO_PUBLIC_API_URL ?? "";

export const API_URL = origin.replace(/(\/v1)?\/?$/, API_BASE);
