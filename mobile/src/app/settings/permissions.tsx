export { PermissionsScreen as default } from "@/features/settings/components/PermissionsScreen";
