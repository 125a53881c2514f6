export * from "./map";
export { bakeFilter, previewFilter, toScreenColours } from "./filters";
export { Zebra } from "./Zebra";
