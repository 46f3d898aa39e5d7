export { default as ErrorBoundary } from "@/components/Navigation/ErrorScreen";
export { default } from "@/components/Navigation/RootLayout";
