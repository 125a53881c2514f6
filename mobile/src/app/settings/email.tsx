export { EmailScreen as default } from "@/features/settings/components/EmailScreen";
