/** Puts stand-ins behind links and quick actions, in place of the router's own, which never hear a link. */
jest.mock('expo-router/build/testing-library/mocks', () => ({}));
jest.mock('expo-linking', () => require('./links').linking);
jest.mock('expo-quick-actions', () => require('./links').quickActions);
