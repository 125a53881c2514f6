export { DraftsScreen as default } from "@/features/compose/components/DraftsScreen";
