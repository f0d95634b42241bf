import "@expo/metro-runtime";
import { Platform } from "react-native";
import { startApp } from "@/shell/start-app";
import { createLocalNotifier } from "./local-notifier";

// Each set of parts fails at import on the other's platform, so only one is loaded.
const parts =
  Platform.OS === "web"
    ? require("./browser/browser-parts").browserParts
    : require("@/device/device-parts").deviceParts;

startApp({ ...parts, notifier: createLocalNotifier() });
