export { MeScreen as default } from "@/features/profile/components/MeScreen";
