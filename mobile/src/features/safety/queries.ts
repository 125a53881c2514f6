import { getBlocked, type Byline } from "@wayflag/contract/members";
import { getDecisions, getReports, type Decision, type Report } from "@wayflag/contract/moderation";
import { usePaged, type Paged } from "@/lib/cache/use-paged";
import { currentApi } from "@/lib/space/current-space";

/** What was reported never rests on a moderator's device. */
const UNKEPT = { staleTime: 0, meta: { fleeting: true } };

export function useBlocked(): Paged<Byline> {
  return usePaged({
    queryKey: ["blocked"],
    fetchPage: (cursor) => currentApi().callPage(getBlocked, { cursor }),
    staleTime: 0,
  });
}

export function useReports(): Paged<Report> {
  return usePaged({
    queryKey: ["reports"],
    fetchPage: (cursor) => currentApi().callPage(getReports, { cursor }),
    ...UNKEPT,
  });
}

export function useDecisions(): Paged<Decision> {
  return usePaged({
    queryKey: ["decisions"],
    fetchPage: (cursor) => currentApi().callPage(getDecisions, { cursor }),
    ...UNKEPT,
  });
}
