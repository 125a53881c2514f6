import { z } from "zod";
import { endpoint, noInput } from "./endpoint";

export const getHealth = endpoint({
  method: "GET",
  path: "/health",
  summary: "200 once the server can serve",
  input: noInput,
  data: z.object({ service: z.literal("wayflag") }),
});
