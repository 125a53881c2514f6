import LogIn from "lucide-react-native/icons/log-in";
import { useMemo, type ReactNode } from "react";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { goToTab } from "@/lib/navigation";
import { useSignIn } from "@/lib/sign-in";
import { useCurrentSpace } from "@/lib/space/current-space";
import { MemberContext } from "@/lib/space/hooks";
import { openSignInSheet } from "../stores/sign-in-sheet";

/** Shows a screen to members, and asks a guest who came by a link to sign in. */
export function MembersOnly({ children }: { children: ReactNode }): ReactNode {
  const space = useCurrentSpace();
  const account = useSignIn((signIn) => signIn?.account);
  const member = useMemo(() => (space && account ? { space, account } : null), [space, account]);

  if (member) {
    return (
      <MemberContext key={member.account.id} value={member}>
        {children}
      </MemberContext>
    );
  }
  return (
    <Screen>
      <Notice
        icon={LogIn}
        title="Sign in to see this"
        message="Wayflag is where travellers share photos, plant flags and tell their trips."
      >
        <Button label="Sign in" onPress={openSignInSheet} />
        <Button label="Browse the feed" look="link" onPress={() => goToTab("/")} />
      </Notice>
    </Screen>
  );
}
