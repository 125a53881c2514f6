import { finishSplits } from "@/features/compose/usecases/split-draft";
import { DRAFTS } from "@/features/drafts/lib/draft";
import { sweepStrayFiles } from "@/features/drafts/usecases/stray-files";
import { photosOf, TRAVELOGUE_DRAFTS } from "@/features/travelogues/lib/travelogue-draft";
import type { MemberSpace } from "@/lib/space/member-space";

/** Settles what an earlier run of the app left half done. */
export async function tidyUp(space: MemberSpace): Promise<void> {
  const [posts, travelogues] = [space.collection(DRAFTS), space.collection(TRAVELOGUE_DRAFTS)];
  await Promise.all([finishSplits(space), posts.loaded, travelogues.loaded]);
  await sweepStrayFiles(space, [
    ...posts.all().flatMap(({ items }) => items),
    ...travelogues.all().flatMap(({ blocks }) => photosOf(blocks).map(({ item }) => item)),
  ]);
}
