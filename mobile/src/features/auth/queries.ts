import { useQuery } from "@tanstack/react-query";
import { getAccount } from "@wayflag/contract/auth";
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
