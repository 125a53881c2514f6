export { WrongTurnScreen as default } from "@/components/Mishaps";
