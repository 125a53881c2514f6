import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { Row } from "@/components/Rows";
import { askToConfirm } from "@/lib/ask";
import { goToTab } from "@/lib/navigation";
import { signOut } from "../usecases/sign-out";

function confirmSignOut(): void {
  askToConfirm(
    {
      title: "Sign out?",
      message: "Your drafts and anything unsent stay on this device until you sign in again.",
    },
    {
      label: "Sign out",
      run() {
        goToTab("/");
        signOut();
      },
    },
  );
}

export function SignOutRow(): ReactNode {
  return <Row icon={LogOut} title="Sign out" accessory={null} onPress={confirmSignOut} />;
}
