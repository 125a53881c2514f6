import { phoneLibrary } from "@/features/library/device/phone-library";
import { reportProblems } from "@/features/library/hooks/use-library-import";
import type { LibraryAsset, PickedFile, Problem } from "@/features/library/lib/types";
import { importDated } from "@/features/library/usecases/import-files";
import { newId } from "@/lib/ids";
import type { MemberSpace } from "@/lib/space/member-space";
import type { Candidate } from "../lib/candidates";
import type { DraftPhoto } from "../lib/travelogue-draft";

/** Turns ticked photos into blocks. Those that aren't posted are copied to the member's files. */
export async function takePhotos(
  space: MemberSpace,
  ticked: Candidate[],
  onProgress: (done: number) => void,
): Promise<DraftPhoto[]> {
  const photos: DraftPhoto[] = [];
  const problems: Problem[] = [];

  async function openAsset(asset: LibraryAsset): Promise<PickedFile | undefined> {
    const file = await phoneLibrary?.open(asset).catch(() => undefined);
    if (!file)
      problems.push({ name: asset.name, reason: "can't be opened. It may be in the cloud." });
    return file;
  }

  for (const [index, candidate] of ticked.entries()) {
    onProgress(index);
    const { takenAt, position } = candidate;
    const block = { kind: "photo", id: newId(), takenAt, position } as const;
    if (candidate.from === "post") {
      const { media, place, visibility } = candidate.posted;
      photos.push({
        ...block,
        item: { type: "posted", id: media.id, media },
        place,
        fromPrivatePost: visibility === "private",
      });
      continue;
    }

    const file = candidate.from === "file" ? candidate.file : await openAsset(candidate.asset);
    const imported = await importDated(space, file ? [{ file, takenAt, position }] : []);
    problems.push(...imported.problems);
    photos.push(
      ...imported.good.map((item) => ({
        ...block,
        item,
        place: position ? undefined : null,
        fromPrivatePost: false,
      })),
    );
  }
  reportProblems(problems);
  return photos;
}
