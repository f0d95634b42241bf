import Constants from "expo-constants";
import { DeviceDateTimePicker } from "./device-date-time-picker";
import { deviceShare } from "./device-share";
import { DeviceWebView } from "./device-web-view";
import { GoogleMap } from "./google-map";
import { pickContact } from "./pick-contact";

export const deviceParts = {
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
  Map: GoogleMap,
  DateTimePicker: DeviceDateTimePicker,
  WebView: DeviceWebView,
  pickContact,
  share: deviceShare
};
