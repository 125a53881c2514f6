export { DecisionsScreen as default } from "@/features/safety/components/DecisionsScreen";
