export * from "./map";
export { bakeFilter, previewFilters } from "./filters";
export { Zebra } from "./Zebra";
