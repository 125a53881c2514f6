export { LiveMap } from "./LiveMap";
export { prepareMaterials } from "./materials";
export { drawPoster } from "./poster";
export { drawStillGround } from "./still-ground";
