export { TraveloguesScreen as default } from "@/features/travelogues/components/TraveloguesScreen";
