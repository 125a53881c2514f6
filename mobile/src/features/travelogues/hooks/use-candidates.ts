import { useMutation, type UseQueryResult } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { openSystemPicker } from "@/features/library/device/system-picker";
import { reportProblems } from "@/features/library/hooks/use-library-import";
import type { PickedFile } from "@/features/library/lib/types";
import { dateFiles } from "@/features/library/usecases/import-files";
import { toastFailure } from "@/lib/toast";
import {
  inCaptureOrder,
  postedCandidate,
  without,
  type Candidate,
  type Shot,
} from "../lib/candidates";
import { usePostedPhotos } from "../queries";
import { useLibraryPhotos } from "./use-library-photos";

export interface Candidates {
  /** Posted photos and those on the device, each once, in capture order. */
  photos: Candidate[];
  posted: UseQueryResult;
  /** How many photos are still being read. */
  unread: number;
  /** Present where the app can't look through the library itself. */
  chooseFiles?: () => void;
}

export function useCandidates(alreadyTaken: Shot[]): Candidates {
  const posted = usePostedPhotos();
  const library = useLibraryPhotos();
  const [files, setFiles] = useState<ReadonlyMap<string, Candidate>>(new Map());

  const photos = useMemo(() => {
    const online = posted.data?.map(postedCandidate) ?? [];
    const all = [...online, ...without([...library.photos, ...files.values()], online)];
    return inCaptureOrder(without(all, alreadyTaken)).map(({ photo }) => photo);
  }, [posted.data, library.photos, files, alreadyTaken]);

  const reading = useMutation({
    async mutationFn(picked: PickedFile[]) {
      const { good, problems } = await dateFiles(
        picked,
        [...alreadyTaken, ...photos].map(({ takenAt }) => takenAt),
      );
      const added = good.map(({ file, takenAt, position }): Candidate => ({
        id: `${file.name} ${file.sizeBytes} ${takenAt.slice(0, 19)}`,
        from: "file",
        file,
        takenAt,
        position,
      }));
      setFiles(
        (earlier) => new Map([...earlier.values(), ...added].map((photo) => [photo.id, photo])),
      );
      reportProblems(problems);
    },
  });

  return {
    photos,
    posted,
    unread: reading.isPending ? reading.variables.length : library.unread,
    chooseFiles: library.available
      ? undefined
      : () => toastFailure(openSystemPicker(Infinity, "photos").then(reading.mutateAsync)),
  };
}
