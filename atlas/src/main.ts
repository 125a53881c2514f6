import { buildPlaces } from "./places/build";

await buildPlaces();
