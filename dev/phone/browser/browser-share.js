import { setStringAsync } from "expo-clipboard";
import { showNotice } from "@/services/toasts";

function download(name, blob) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A desktop has no share sheet, so text goes to the clipboard and files are downloaded. */
export const browserShare = {
  async text(message) {
    await setStringAsync(message);
    showNotice("Copied. A phone opens its share sheet here.");
  },
  async sms({ phones, message }) {
    await setStringAsync(`${phones.join(", ")}: ${message}`);
    showNotice("Copied. A phone opens its SMS app here.");
  },
  file: async ({ name, mimeType, text }) => download(name, new Blob([text], { type: mimeType })),
  image: async ({ name, url }) => download(name, await (await fetch(url)).blob())
};
