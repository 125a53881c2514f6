export { CountryListScreen as default } from "@/features/footprints/components/CountryListScreen";
