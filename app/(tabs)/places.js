export { default } from "@/components/Places/PlacesScreen";
