import { createFakeLocationService } from "../../dev/standIns/createFakeLocationService";
import { createFakeWeatherService } from "./createFakeWeatherService";
import { createMemoryStorage } from "./createMemoryStorage";

/** The services that most screens need. A test passes in the others that it uses. */
export const createTestServices = (overrides = {}) => ({
    locationService: createFakeLocationService(),
    storage: createMemoryStorage(),
    systemSettings: { open: jest.fn() },
    weatherService: createFakeWeatherService(),
    ...overrides
});
