export { RulesScreen as default } from "@/features/auth/components/Rules";
