export { default } from "@/components/Navigation/NotFoundScreen";
