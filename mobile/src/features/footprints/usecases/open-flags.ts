import { router } from "expo-router";
import { getPostsAtFlags, type Flag } from "@wayflag/contract/footprints";
import { openPost } from "@/features/posts/usecases/post-actions";
import { currentApi } from "@/lib/space/current-space";
import { toastFailure } from "@/lib/toast";

async function onlyPostAt([flag, ...others]: Flag[]): Promise<string | undefined> {
  if (flag?.posts !== 1 || others.length > 0) return undefined;
  return (
    flag.postId ?? (await currentApi().call(getPostsAtFlags, { placeIds: flag.placeId }))[0]?.id
  );
}

/** Opens the post at these flags, or a list where there are several. */
export function openFlags(flags: Flag[]): void {
  const at = flags.map(({ placeId }) => placeId).join();
  toastFailure(
    onlyPostAt(flags).then((id) =>
      id ? openPost(id) : router.push({ pathname: "/flags/posts", params: { at } }),
    ),
  );
}
