import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

// Both functions also resolve when the sheet is cancelled.
export const sharing = {
  async shareFile(uri, { anchor } = {}) {
    await shareAsync(uri, { anchor });
  },
  async shareText({ title, message }) {
    // Android takes a mail's subject from `title`, and iOS from `subject`.
    await Share.share({ title, message }, { subject: title });
  },
};
