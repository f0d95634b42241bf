import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { PartsContext } from "@/device/parts";
import { http } from "@/services/http";

const routes = require.context("../../app", true, /\.js$/);

/** Starts the app with the parts that an entry hands in. device/parts.js describes them. */
export function startApp(parts) {
  http.defaults.baseURL = parts.apiUrl;
  preventAutoHideAsync();
  registerRootComponent(() => (
    <PartsContext value={parts}>
      <ExpoRoot context={routes} />
    </PartsContext>
  ));
}
