export { NewTravelogueScreen as default } from "@/features/travelogues/components/picker/PickerScreens";
