import type { ErrorBoundaryProps } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Signpost from "lucide-react-native/icons/signpost";
import type { ReactNode } from "react";
import { goToTab } from "@/lib/navigation";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { Screen } from "./Screen";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <Notice
        icon={CircleAlert}
        title="Something went wrong"
        message="Your drafts and anything unsent are safe."
      >
        <Button label="Try again" onPress={() => void retry()} />
      </Notice>
    </Screen>
  );
}

export function WrongTurnScreen(): ReactNode {
  return (
    <Screen>
      <Notice icon={Signpost} title="Nothing here" message="This link leads nowhere in Wayflag.">
        <Button label="Go to Feed" onPress={() => goToTab("/")} />
      </Notice>
    </Screen>
  );
}
