import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { sharing } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("sharing.shareFile passes the iPad anchor", async () => {
  const anchor = { x: 1, y: 2, width: 44, height: 44 };

  await sharing.shareFile("file:///media/1.jpg", { anchor });

  expect(shareAsync).toHaveBeenCalledWith("file:///media/1.jpg", { anchor });
});

test("sharing.shareText passes the title as the subject for both platforms", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await sharing.shareText({ title: "Help", message: "Text" });

  expect(Share.share).toHaveBeenCalledWith({ title: "Help", message: "Text" }, { subject: "Help" });
});
