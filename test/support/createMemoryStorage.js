/** The part of AsyncStorage that the app uses. `items` holds the stored strings. */
export const createMemoryStorage = (initialItems = {}) => {
    const items = new Map(Object.entries(initialItems));
    return {
        items,
        getItem: async (key) => items.get(key) ?? null,
        setItem: async (key, value) => {
            items.set(key, value);
        }
    };
};
