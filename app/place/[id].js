export { default } from "@/components/PlaceCard/PlaceScreen";
