import { createMemoryStorage } from "./createMemoryStorage";

/** The services that every screen needs. A test passes in the others that it uses. */
export const createTestServices = (overrides = {}) => ({
    storage: createMemoryStorage(),
    systemSettings: { open: jest.fn() },
    ...overrides
});
