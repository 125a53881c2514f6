export * from "./map";
export { bakeFilter, previewFilters, toScreenColours } from "./filters";
export { Zebra } from "./Zebra";
