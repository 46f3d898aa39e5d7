export { default } from "@/components/Globe/GlobeScreen";
