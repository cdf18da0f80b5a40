import { fireEvent, screen } from "@testing-library/react-native";
import {
  getNewestRecipe,
  pressControls,
  pressEdit,
  renderEditor,
  saveEdit,
} from "../../test/support/editor";
import { openViewer } from "../../test/support/gallery";
import { createMediaItem, createMediaItems } from "../../test/support/mediaFixtures";
import { solveGate } from "../../test/support/parentArea";
import { advanceTime, restartApp, runAndSettle } from "../../test/support/renderApp";
import { getStoredItems } from "../../test/support/storedItems";
import { MIN_FREE_BYTES } from "../stores/spaceStore";
import { EMPTY_RECIPE } from "../utils/editRecipe";

jest.mock("../rendering/renderTrayThumbnail");

const SUNNY_RECIPE = { ...EMPTY_RECIPE, filterId: "sunny" };

describe("saving", () => {
  test("Save is disabled while nothing has changed", async () => {
    await renderEditor();
    expect(screen.getByLabelText("Save")).toBeDisabled();
  });

  test("the saving state is shown before the full-size photo is read", async () => {
    const { files } = await renderEditor();
    await pressControls("Sunny");
    let savingText = null;
    files.readBytes.mockImplementationOnce(async (uri) => {
      savingText = screen.queryByText("Saving your picture…");
      return files.getFile(uri).bytes;
    });
    await saveEdit();

    expect(savingText).not.toBeNull();
  });

  test("the Viewer opens on the saved edit", async () => {
    await renderEditor();
    await pressControls("Sunny");
    await saveEdit();

    expect(screen.getByLabelText("Photo 1 of 2")).toBeOnTheScreen();
  });

  test("a repeated tap saves once", async () => {
    const services = await renderEditor();
    await pressControls("Sunny");
    const saveButton = screen.getByLabelText("Save");
    await runAndSettle(() => {
      fireEvent(saveButton, "accessibilityTap");
      fireEvent(saveButton, "accessibilityTap");
    });
    await advanceTime(1000);

    expect(getStoredItems(services)).toHaveLength(2);
  });

  test("a sticker and a save each give their feedback", async () => {
    const { audio, haptics } = await renderEditor();
    await pressControls("Stickers", "Crown");
    await saveEdit();

    expect(audio.playSound.mock.calls).toEqual([["sticker"], ["save"]]);
    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test("only the tools in the saved recipe are counted", async () => {
    const { keyValueStore } = await renderEditor({ settings: { usageSharing: true } });
    await pressControls("Sunny", "Ocean", "Stickers", "Crown", "Frames", "Space", "Undo");
    await saveEdit();

    expect(keyValueStore.getJson("usageCounters").counts).toEqual({
      edit_saved: 1,
      filter_applied: 1,
      sticker_added: 1,
    });
  });
});

describe.each([
  ["files", "writeTemporaryFile"],
  ["files", "moveToDocuments"],
  ["keyValueStore", "setItem"],
])("when %s.%s fails during a save", (serviceName, operationName) => {
  const original = createMediaItem();
  let services;

  beforeEach(async () => {
    services = await renderEditor({ items: [original] });
    await pressControls("Sunny");
    services[serviceName].setFailing(operationName);
    await saveEdit();
  });

  test("no partial file stays and nothing is celebrated", () => {
    expect(screen.getByText("Oops! That didn’t save")).toBeOnTheScreen();
    expect(services.files.getDocumentPaths()).toEqual([original.filePath, original.thumbPath]);
    expect(services.files.getTemporaryUris()).toEqual([]);
    expect(services.haptics.playSuccess).not.toHaveBeenCalled();
  });

  test("Try again saves the same work", async () => {
    services[serviceName].setFailing(operationName, false);
    await saveEdit("Try again");
    expect(getNewestRecipe(services)).toMatchObject(SUNNY_RECIPE);
  });
});

describe("with low space", () => {
  let services;

  beforeEach(async () => {
    services = await renderEditor();
    await pressControls("Sunny");
    services.files.setFreeBytes(MIN_FREE_BYTES - 1);
    await saveEdit();
  });

  test("Save is blocked", () => {
    expect(screen.getByText("Ask a grown-up to make space")).toBeOnTheScreen();
    expect(services.files.writeTemporaryFile).not.toHaveBeenCalled();
  });

  test("the work stays open behind the parent gate, and saves once there is space", async () => {
    await pressControls("Make space");
    expect(screen.getByTestId("gate-problem")).toBeOnTheScreen();

    services.files.setFreeBytes(MIN_FREE_BYTES);
    await pressControls("Close");
    await saveEdit();
    expect(getNewestRecipe(services)).toMatchObject(SUNNY_RECIPE);
  });

  test("the Editor says that the photo cannot open once the parent has erased it", async () => {
    await pressControls("Make space");
    await solveGate();
    await pressControls("Back", "Manage media", "Select all", "Delete", /^Erase now/, /^Erase \d/);

    await pressControls("Back", "Close");

    expect(screen.getByText("Oh no! This photo won’t open")).toBeOnTheScreen();
  });
});

describe("editing an edit", () => {
  test("reopens its recipe, with nothing to save", async () => {
    await renderEditor();
    await pressControls("Sunny");
    await saveEdit();
    await pressEdit();

    expect(screen.getByLabelText("Sunny")).toBeChecked();
    expect(screen.getByLabelText("Save")).toBeDisabled();
  });

  test("saves a third item, drawn on the original", async () => {
    const original = createMediaItem();
    const edit = createMediaItem({ sourceId: original.id });
    const records = { [`recipe:${edit.id}`]: SUNNY_RECIPE };
    const services = await renderEditor({ items: [edit, original], records });
    await pressControls("Frames", "Space");
    await saveEdit();

    const { files } = services;
    expect(getStoredItems(services)).toMatchObject([original, edit, { sourceId: original.id }]);
    expect(files.readBytes).toHaveBeenLastCalledWith(files.getUri(original.filePath));
  });

  test("starts an empty recipe on the edit when the original is gone", async () => {
    const edit = createMediaItem({ sourceId: null });
    const records = { [`recipe:${edit.id}`]: SUNNY_RECIPE };
    const services = await renderEditor({ items: [edit], records });
    await pressControls("Frames", "Space");
    await saveEdit();

    expect(getStoredItems(services)).toMatchObject([edit, { sourceId: edit.id }]);
    expect(getNewestRecipe(services)).toMatchObject({ filterId: null, frameId: "space" });
  });
});

describe("the draft", () => {
  const [item, olderItem] = createMediaItems(2);
  const draftKey = `editorDraft:${item.id}`;

  function renderEditorWithDraft(overrides) {
    const draft = { sourceId: item.id, recipe: SUNNY_RECIPE, ...overrides };
    return renderEditor({ items: [item], records: { [draftKey]: draft } });
  }

  test("resumes after the app is killed in the background", async () => {
    const services = await renderEditor();
    await pressControls("Sunny");
    await runAndSettle(() => services.system.setAppState("background"));
    await restartApp(services);
    await openViewer();
    await pressEdit();

    expect(screen.getByLabelText("Sunny")).toBeChecked();
    expect(screen.getByLabelText("Save")).toBeEnabled();
  });

  test.each([[["Save"]], [["Cancel", "Throw away"]], [["Undo"]]])(
    "is removed by %j",
    async (controlNames) => {
      const { keyValueStore } = await renderEditorWithDraft();
      await pressControls(...controlNames);
      await advanceTime(1000);
      expect(await keyValueStore.getItem(draftKey)).toBeNull();
    },
  );

  test("of another photo survives this photo's draft and save", async () => {
    const olderDraft = { sourceId: olderItem.id, recipe: SUNNY_RECIPE };
    const records = { [`editorDraft:${olderItem.id}`]: olderDraft };
    const services = await renderEditor({ items: [item, olderItem], records });
    await pressControls("Ocean");
    await runAndSettle(() => services.system.setAppState("background"));
    await runAndSettle(() => services.system.setAppState("active"));
    await saveEdit();
    await restartApp(services);
    await openViewer({ tileIndex: 2 });
    await pressEdit();

    expect(screen.getByLabelText("Sunny")).toBeChecked();
  });

  test("is stored when the parent gate covers the Editor", async () => {
    const { files, keyValueStore } = await renderEditor({ items: [item] });
    files.setFreeBytes(0);
    await pressControls("Sunny", "Save", "Make space");

    expect(keyValueStore.getJson(draftKey).recipe).toEqual(SUNNY_RECIPE);
  });

  test("is not resumed when the original that it was drawn on is gone", async () => {
    await renderEditorWithDraft({ sourceId: "removed-original" });
    expect(screen.getByLabelText("None")).toBeChecked();
  });

  test("is ignored when it is corrupt", async () => {
    await renderEditorWithDraft({ recipe: { filterId: "sunny" } });
    expect(screen.getByLabelText("None")).toBeChecked();
  });
});
