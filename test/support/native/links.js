/** expo-linking and expo-quick-actions. As on a phone, every link is also kept as the initial one. */
const state = { initialUrl: null, listeners: new Set(), actionListeners: new Set() };

const subscribe = (listeners, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

const linking = {
  createURL: (path) => `app://${path}`,
  resolveScheme: () => 'app',
  getLinkingURL: () => state.initialUrl,
  clearInitialURL: () => (state.initialUrl = null),
  addEventListener: (_type, listener) => subscribe(state.listeners, listener),
  openSettings: jest.fn(async () => {}),
};

const quickActions = {
  __esModule: true,
  initial: undefined,
  setItems: jest.fn(async () => {}),
  addListener: (listener) => subscribe(state.actionListeners, listener),
};

module.exports = {
  linking,
  quickActions,
  openLink(url) {
    state.initialUrl = url;
    state.listeners.forEach((listener) => listener({ url }));
  },
  pressQuickAction: (action) => state.actionListeners.forEach((listener) => listener(action)),
};
