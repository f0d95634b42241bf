import { i18n } from "@/text/i18n";
import { BrowserDateTimePicker } from "./browser-date-time-picker";
import { browserShare } from "./browser-share";
import { LeafletMap } from "./leaflet-map";

// Screenshots show each screen in every language through this.
globalThis.payanaText = i18n;

const Frame = ({ url, title }) => <iframe src={url} title={title} style={{ flex: 1, border: 0 }} />;

export const browserParts = {
  // Browser tests share one export, and each names its own backend before the app loads.
  apiUrl: globalThis.payanaApiUrl ?? process.env.EXPO_PUBLIC_API_URL,
  Map: LeafletMap,
  DateTimePicker: BrowserDateTimePicker,
  WebView: Frame,
  pickContact: async () => ({ name: "Meera Rao", phone: "+91 98450 12345" }),
  share: browserShare
};
