export { ReportsScreen as default } from "@/features/safety/components/ReportsScreen";
