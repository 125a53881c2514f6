export { DeleteAccountScreen as default } from "@/features/settings/components/DeleteAccountScreen";
