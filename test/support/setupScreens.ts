import 'react-native-gesture-handler/jestSetup';

// Nothing is laid out under Jest, so the list is told that all of its rows fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 50 }),
}));

// The router's test library installs Reanimated's stock mock, on which the sheet crashes.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The sheet looks for a native scroll view, and warns on every opening that there is none.
const warn = console.warn;
console.warn = (...message) => {
  if (!String(message[0]).includes('scrollable node handle')) warn(...message);
};
