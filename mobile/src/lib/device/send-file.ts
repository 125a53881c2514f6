import { File, UploadType } from "expo-file-system";
import type { FileTransfer } from "./types";

export async function sendFile({
  uri,
  url,
  headers,
  signal,
  onProgress,
}: FileTransfer): Promise<string> {
  const task = new File(uri).createUploadTask(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    sessionType: "background",
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
  });
  try {
    return (await task.uploadAsync()).body;
  } finally {
    task.release();
  }
}
