import * as v from "valibot";
import { createFakeKeyValueStore } from "../../test/fakes/keyValueStore";
import { createRecordRepository } from "./recordRepository";

let keyValueStore;
let repository;

beforeEach(() => {
  keyValueStore = createFakeKeyValueStore();
  const schema = v.object({ count: v.number() });
  repository = createRecordRepository({ keyValueStore, key: "counter", schema });
});

test("read returns the written value", async () => {
  await repository.write({ count: 1 });

  expect(await repository.read()).toEqual({ count: 1 });
});

test("read returns null after remove", async () => {
  await repository.write({ count: 1 });
  await repository.remove();

  expect(await repository.read()).toBeNull();
});

test.each(['{"count":', '{"count":"one"}', "null", ""])(
  "read returns null for the text %p",
  async (text) => {
    keyValueStore.setText("counter", text);

    expect(await repository.read()).toBeNull();
  },
);

test("read returns null when getItem rejects", async () => {
  keyValueStore.setJson("counter", { count: 1 });
  keyValueStore.setFailing("getItem");

  expect(await repository.read()).toBeNull();
});

test("write rejects a value that violates the schema and keeps the stored one", async () => {
  await repository.write({ count: 1 });

  await expect(repository.write({ count: "two" })).rejects.toThrow("Expected number");

  expect(await repository.read()).toEqual({ count: 1 });
});

test("update writes nothing when the read fails", async () => {
  keyValueStore.setFailing("getItem");

  await expect(repository.update(() => ({ count: 1 }))).rejects.toThrow("getItem");

  expect(keyValueStore.setItem).not.toHaveBeenCalled();
});

test("concurrent operations apply in call order", async () => {
  repository.write({ count: 1 });
  repository.update(({ count }) => ({ count: count + 1 }));
  repository.update(({ count }) => ({ count: count * 10 }));

  expect(await repository.read()).toEqual({ count: 20 });
});
