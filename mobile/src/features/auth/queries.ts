import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getAccount } from "@wayflag/contract/auth";
import { getProfile, type SharedProfile } from "@wayflag/contract/members";
import { getRules, type CommunityRules } from "@wayflag/contract/moderation";
import { guestApi } from "@/lib/api/connect";
import { updateAccount } from "@/lib/sign-in";
import { useMember } from "@/lib/space/hooks";

/** Picks up changes that the member made to their account on another device. */
export function useAccountRefresh(): void {
  const { space } = useMember();
  useQuery({
    queryKey: ["account"],
    async queryFn() {
      const account = await space.api.call(getAccount, {});
      updateAccount(account);
      return account;
    },
    meta: { fleeting: true },
  });
}

export function useProfile(id: string): UseQueryResult<SharedProfile> {
  const { api } = useMember().space;
  return useQuery({
    queryKey: ["profile", id],
    queryFn: () => api.call(getProfile, { id }),
    staleTime: 0,
  });
}

export function useRules(): UseQueryResult<CommunityRules> {
  return useQuery({ queryKey: ["rules"], queryFn: () => guestApi.call(getRules, {}) });
}
