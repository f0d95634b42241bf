import { NativeModules, UIManager } from "react-native";

// These libraries' own JavaScript runs. Only the native side that it looks for is left empty.
for (const name of ["RNMapsAirModule", "RNCWebViewModule"]) NativeModules[name] = {};
const { hasViewManagerConfig } = UIManager;
UIManager.hasViewManagerConfig = (name) => name === "AIRGoogleMap" || hasViewManagerConfig(name);
for (const name of ["RNCDatePicker", "RNCTimePicker", "RNCMaterialDatePicker", "RNCMaterialTimePicker"]) {
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock")
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("socket.io-client", () => ({ io: () => ({ on() {}, close() {} }) }));
jest.mock("expo-contacts", () => ({
  requestPermissionsAsync: jest.fn(),
  Contact: { presentPicker: jest.fn() }
}));
