import { fireEvent, screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { createFakeSystem } from "../../../test/fakes/system";
import { openParentArea, skipTime, solveGate } from "../../../test/support/parentArea";
import { press, renderApp, restartApp, runAndSettle } from "../../../test/support/renderApp";
import { PARENT_SESSION_MS } from "../../utils/gateRules";

const SUPPORT_EMAIL = "help@example.com";
const MESSAGE = "The <b>frames</b> & {{stickers}} $t(common.back)?bcc=x are great";
const EXPECTED_BODY = `${MESSAGE}\n\nGlowbug 1.0.0 on iOS`;

const getMessageInput = () => screen.getByLabelText("Message");
const openSupportForm = () => openParentArea("Privacy & support", "Contact support");

async function renderForm({ supportEmail = SUPPORT_EMAIL } = {}) {
  const system = createFakeSystem({ supportEmail });
  const services = await renderApp({ services: createFakeServices({ system }) });
  await openSupportForm();
  return services;
}

async function renderCompletedForm(options) {
  const services = await renderForm(options);
  await press("Idea");
  await runAndSettle(() => fireEvent.changeText(getMessageInput(), MESSAGE));
  return services;
}

describe("support form validation", () => {
  test("shows an error for each empty field instead of opening the mail sheet", async () => {
    const { mail } = await renderForm();

    await press("Continue in mail");

    expect(screen.getByText("Choose a topic.")).toBeOnTheScreen();
    expect(screen.getByText("Write a message.")).toBeOnTheScreen();
    expect(mail.compose).not.toHaveBeenCalled();
  });

  test("removes an error when its field becomes valid", async () => {
    await renderForm();
    await press("Continue in mail");

    await press("Idea");

    expect(screen.queryByText("Choose a topic.")).toBeNull();
  });
});

describe("support form submission", () => {
  test("passes the message verbatim to the mail sheet", async () => {
    const { mail } = await renderCompletedForm();

    await press("Continue in mail");

    expect(mail.compose).toHaveBeenCalledWith({
      recipient: SUPPORT_EMAIL,
      subject: "Glowbug support: Idea",
      body: EXPECTED_BODY,
    });
  });

  test("opens the share sheet and shows the address without a mail account", async () => {
    const { mail, sharing } = await renderCompletedForm();
    mail.isAvailable.mockResolvedValueOnce(false);

    await press("Continue in mail");

    expect(sharing.shareText.mock.lastCall[0].message).toContain(EXPECTED_BODY);
    expect(screen.getByText(/Send your message to help@example.com/)).toBeOnTheScreen();
  });

  test("opens the share sheet in a build without a support address", async () => {
    const { sharing } = await renderCompletedForm({ supportEmail: null });

    await press("Share message");

    expect(sharing.shareText).toHaveBeenCalledWith({
      title: "Glowbug support: Idea",
      message: EXPECTED_BODY,
    });
  });

  test("reports a message that the mail sheet fails to send", async () => {
    const { mail } = await renderCompletedForm();
    mail.compose.mockRejectedValueOnce(new Error("compose: injected failure"));

    await press("Continue in mail");

    expect(screen.getByText("That didn’t work")).toBeOnTheScreen();
  });

  test("reports a share sheet that fails to open", async () => {
    const { sharing } = await renderCompletedForm({ supportEmail: null });
    sharing.shareText.mockRejectedValueOnce(new Error("shareText: injected failure"));

    await press("Share message");

    expect(screen.getByText("That didn’t work")).toBeOnTheScreen();
  });
});

describe("support draft", () => {
  let services;

  beforeEach(async () => {
    services = await renderCompletedForm();
  });

  test("is kept after the mail sheet closes", async () => {
    await press("Continue in mail");

    expect(getMessageInput()).toHaveDisplayValue(MESSAGE);
  });

  test("is kept after leaving the screen", async () => {
    await press("Back");
    await press("Contact support");

    expect(getMessageInput()).toHaveDisplayValue(MESSAGE);
  });

  test("is kept when the parent cancels Clear draft", async () => {
    await press("Clear draft");
    await press("Keep writing");

    expect(getMessageInput()).toHaveDisplayValue(MESSAGE);
  });

  test("is deleted when the parent confirms Clear draft", async () => {
    await press("Clear draft");
    await press("Discard");

    expect(getMessageInput()).toHaveDisplayValue("");
    expect(services.keyValueStore.getJson("supportDraft")).toBeNull();
  });

  test("shows a warning when it cannot be stored", async () => {
    services.keyValueStore.setFailing("setItem");

    await press("Problem");

    expect(screen.getByText(/draft could not be saved/)).toBeOnTheScreen();
  });

  test("is kept under the gate of an expired session", async () => {
    await skipTime(PARENT_SESSION_MS);

    await solveGate();

    expect(getMessageInput()).toHaveDisplayValue(MESSAGE);
  });

  test("is kept when the gate of an expired session is closed", async () => {
    await skipTime(PARENT_SESSION_MS);

    await press("Close");
    await openSupportForm();

    expect(getMessageInput()).toHaveDisplayValue(MESSAGE);
  });

  test("is kept after a restart", async () => {
    await restartApp(services);
    await openSupportForm();

    expect(getMessageInput()).toHaveDisplayValue(MESSAGE);
  });
});
