import { composeAsync, isAvailableAsync } from "expo-mail-composer";

export const mail = {
  /** Resolves with false without a mail account (iOS) or a mail app (Android). */
  isAvailable: () => isAvailableAsync(),

  /** Resolves with no status, because Android reports "sent" even after a cancel. */
  async compose({ recipient, subject, body }) {
    await composeAsync({ recipients: [recipient], subject, body, isHtml: false });
  },
};
