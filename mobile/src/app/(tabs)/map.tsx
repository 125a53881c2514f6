export { MapScreen as default } from "@/features/footprints/components/MapScreen";
