import "@/lib/device/random";
import { keepReportingSignOuts } from "@/features/auth/usecases/sign-out";
import { composeHandlers } from "@/features/compose/handlers";
import { exportPhoto } from "@/features/editor/usecases/export-photo";
import { messageHandlers } from "@/features/messages/handlers";
import { followMessages } from "@/features/messages/lib/socket";
import { postHandlers } from "@/features/posts/handlers";
import { travelogueHandlers } from "@/features/travelogues/handlers";
import { watchConnection } from "@/lib/connection";
import { followSignIn } from "@/lib/space/current-space";
import { tidyUp } from "@/tidy-up";

/** Starts what runs outside React, and gives the outbox each feature's handlers. */
export function startApp(): void {
  watchConnection();
  keepReportingSignOuts();
  followSignIn((space) => {
    void tidyUp(space);
    space.startSending([
      // One line for each feature that sends.
      ...postHandlers(space),
      ...composeHandlers(space, exportPhoto),
      ...travelogueHandlers(space, exportPhoto),
      ...messageHandlers(space, followMessages(space)),
    ]);
  });
}
