import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

const useServices = () => useContext(ServicesContext);

export default useServices;
