import PlacesScreen from "@/components/Places/PlacesScreen";

const PlacesRoute = () => <PlacesScreen />;

export default PlacesRoute;
