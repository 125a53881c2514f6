import axios from "axios";
import type { FileTransfer } from "./types";

export async function sendFile({
  uri,
  url,
  headers,
  signal,
  onProgress,
}: FileTransfer): Promise<string> {
  const file = await (await fetch(uri)).blob();
  const form = new FormData();
  form.append("file", file, "upload");
  const { data } = await axios.post<string>(url, form, {
    headers,
    signal,
    responseType: "text",
    validateStatus: null,
    onUploadProgress: ({ loaded, total = file.size }) => onProgress(loaded, total),
  });
  return data;
}
