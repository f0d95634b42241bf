import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { sendSMSAsync } from "expo-sms";
import { Share } from "react-native";

export const deviceShare = {
  // Android drops Share's `url`, so a link belongs in the message.
  text: (message) => Share.share({ message }),

  sms: ({ phones, message }) => sendSMSAsync(phones, message),

  async file({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async image({ name, url }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, name), { idempotent: true });
    await shareAsync(file.uri);
  }
};
