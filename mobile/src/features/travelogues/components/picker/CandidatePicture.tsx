import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Photo } from "@/components/Photo";
import { scalePicture } from "@/lib/device/pictures";
import { stopIfAborted } from "@/lib/outbox/errand";
import type { Candidate } from "../../lib/candidates";

const THUMBNAIL_SIDE = 360;

let lastInLine: Promise<unknown> = Promise.resolve();

/** One at a time, since a decoded photo is large. Those that scrolled away meanwhile are skipped. */
function makeThumbnail(uri: string, signal: AbortSignal): Promise<string> {
  const made = Promise.allSettled([lastInLine]).then(async () => {
    stopIfAborted(signal);
    return (await scalePicture(uri, THUMBNAIL_SIDE)).uri;
  });
  lastInLine = made;
  return made;
}

function LocalPicture({ uri }: { uri: string | undefined }): ReactNode {
  return (
    uri && (
      <Image
        source={uri}
        recyclingKey={uri}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

function FilePicture({ uri }: { uri: string }): ReactNode {
  const { data } = useQuery({
    queryKey: ["file-thumbnail", uri],
    queryFn: ({ signal }) => makeThumbnail(uri, signal),
    networkMode: "always",
    staleTime: "static",
    meta: { fleeting: true },
  });
  return <LocalPicture uri={data} />;
}

export function CandidatePicture({ photo }: { photo: Candidate }): ReactNode {
  if (photo.from === "post") return <Photo item={photo.posted.media} size="thumbnail" />;
  return photo.from === "file" ? (
    <FilePicture uri={photo.file.uri} />
  ) : (
    <LocalPicture uri={photo.asset.id} />
  );
}
