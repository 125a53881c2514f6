import { buildPlaces } from "./places/build";
import { buildTiles } from "./tiles/build";

await buildPlaces();
await buildTiles();
