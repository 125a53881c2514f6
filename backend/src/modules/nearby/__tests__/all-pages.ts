import { dataOf } from "@wayflag/test/members";

/** The listed places with their counts, and the posts of every page. */
export async function allNearby(viewer, question) {
  const pages = [];
  for (let cursor = ""; cursor !== null;) {
    const answer = await viewer.get(`/nearby?${new URLSearchParams({ ...question, cursor })}`);
    pages.push(dataOf(answer));
    cursor = answer.meta.nextCursor;
  }
  return {
    places: pages[0].places.map(({ id, postCount }) => [id, postCount]),
    posts: pages.flatMap(({ posts }) => posts),
  };
}
