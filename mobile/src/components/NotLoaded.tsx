import type { UseQueryResult } from "@tanstack/react-query";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { explain, isGone, isRefusal } from "@/lib/api/failures";
import { useOnline } from "@/lib/connection";
import { Button } from "./Button";
import { Notice } from "./Notice";

interface Props {
  query: Pick<UseQueryResult, "error" | "isFetching"> & { refetch: () => unknown };
  skeleton: ReactNode;
}

/** What stands in for a query's data while there is none: loading, gone, offline or failed. */
export function NotLoaded({ query: { error, isFetching, refetch }, skeleton }: Props): ReactNode {
  const online = useOnline();
  // A link with a mangled id is refused as invalid; to its reader that is the same as gone.
  if (isGone(error) || isRefusal(error, "invalid_input")) {
    return (
      <Notice
        icon={SearchX}
        title="Not available"
        message="It may have been deleted or made private."
      />
    );
  }
  if (!online) {
    return (
      <Notice
        icon={WifiOff}
        title="You're offline"
        message="This will load when your connection returns."
      />
    );
  }
  if (!error || isFetching) return skeleton;
  return (
    <Notice icon={CircleAlert} title="This didn't load" message={explain(error)}>
      <Button label="Try again" look="quiet" onPress={() => refetch()} />
    </Notice>
  );
}
