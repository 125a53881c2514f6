import type { Context } from "@/core/context";
import type { Job } from "@/core/jobs";
import type { Api } from "@/http/api";
import type { SocketApi } from "@/http/socket-api";
import { accountRoutes } from "./account/routes";
import { sweepSignInsJob } from "./auth/jobs";
import { authRoutes } from "./auth/routes";
import { footprintRoutes } from "./footprints/routes";
import { sweepMediaJob } from "./media/jobs";
import { mediaRoutes } from "./media/routes";
import { memberRoutes } from "./members/routes";
import { messageRoutes } from "./messages/routes";
import { moderationRoutes } from "./moderation/routes";
import { nearbyRoutes } from "./nearby/routes";
import { placeRoutes } from "./places/routes";
import { renderVideosJob } from "./posts/jobs";
import { postRoutes } from "./posts/routes";
import { travelogueRoutes } from "./travelogues/routes";

export const ROUTES: ((api: Api, context: Context, events: SocketApi) => void)[] = [
  // From the lowest layer up.
  mediaRoutes,
  placeRoutes,
  memberRoutes,
  authRoutes,
  postRoutes,
  nearbyRoutes,
  footprintRoutes,
  travelogueRoutes,
  messageRoutes,
  moderationRoutes,
  accountRoutes,
];

export const JOBS: Job[] = [sweepMediaJob, sweepSignInsJob, renderVideosJob];
