import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { mail } from "./mail";

jest.mock("expo-mail-composer", () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const MESSAGE = { recipient: "help@example.com", subject: "Help", body: "<b>a & b</b>" };

test("mail.compose passes the body as plain text", async () => {
  await mail.compose(MESSAGE);

  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ["help@example.com"],
    subject: "Help",
    body: "<b>a & b</b>",
    isHtml: false,
  });
});

test.each([true, false])("mail.isAvailable resolves with the library's %s", async (isAvailable) => {
  isAvailableAsync.mockResolvedValueOnce(isAvailable);

  expect(await mail.isAvailable()).toBe(isAvailable);
});

test("mail.compose rejects without a mail account", async () => {
  composeAsync.mockRejectedValueOnce(new Error("Mail services are not available"));

  await expect(mail.compose(MESSAGE)).rejects.toThrow("not available");
});
