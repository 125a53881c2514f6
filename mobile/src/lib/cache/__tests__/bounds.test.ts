import { dehydrate, hydrate, QueryClient } from "@tanstack/react-query";
import { expect, it } from "vitest";
import { serializeBounded } from "../bounds";

it("keeps the start of the home lists and the newest of the rest, however much was read", async () => {
  const cache = new QueryClient();
  const pages = Array.from({ length: 50 }, (_, page) => ({
    data: [page],
    nextCursor: `after ${page}`,
  }));
  await cache.fetchQuery({
    queryKey: ["feed"],
    queryFn: () => ({ pages, pageParams: pages }),
    meta: { home: true },
  });
  for (let post = 1; post <= 1000; post++)
    cache.setQueryData(["post", post], "x".repeat(20_000), { updatedAt: Date.now() + post * 1000 });

  const saved = serializeBounded({ buster: "", timestamp: 0, clientState: dehydrate(cache) });
  const reopened = new QueryClient();
  hydrate(reopened, JSON.parse(saved).clientState);

  expect(saved.length).toBeLessThan(1_600_000);
  expect(reopened.getQueryData(["feed"]).pages).toEqual(pages.slice(0, 3));
  expect([1, 1000].map((post) => reopened.getQueryData(["post", post]) !== undefined)).toEqual([
    false,
    true,
  ]);
});
