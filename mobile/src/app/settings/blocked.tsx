export { BlockedScreen as default } from "@/features/safety/components/BlockedScreen";
