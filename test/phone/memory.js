// zustand's stores are all that the app remembers outside React and storage.
const stores = new Set();

export const trackStores = (zustand) => ({
  createStore: (initializer) => {
    const store = zustand.createStore(initializer);
    stores.add(store);
    return store;
  },
});

/** Puts each store back as it was when the app's code was loaded. */
export const clearMemory = () =>
  stores.forEach((store) => store.setState(store.getInitialState(), true));
