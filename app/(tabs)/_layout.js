export { default } from "@/components/Navigation/TabLayout";
