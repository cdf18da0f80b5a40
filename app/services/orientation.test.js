import { Accelerometer } from "expo-sensors";
import { getInterfaceRotation } from "../../modules/interface-rotation";
import { PLATFORMS, setPlatform } from "../../test/fakes/native/environment";
import { orientation } from "./orientation";

jest.mock("expo-sensors", () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));
jest.mock("../../modules/interface-rotation");

describe.each(PLATFORMS)("orientation on %s", (platform) => {
  const sign = platform === "ios" ? 1 : -1;
  const UPRIGHT = { x: 0, y: -sign, z: 0 };
  const RIGHT_EDGE_DOWN = { x: sign, y: 0, z: 0 };
  const FLAT = { x: 0, y: 0, z: -sign };

  const listener = jest.fn();
  const subscription = { remove: jest.fn() };
  let unsubscribe;

  beforeEach(() => {
    jest.clearAllMocks();
    setPlatform(platform);
    getInterfaceRotation.mockResolvedValue(0);
    Accelerometer.addListener.mockReturnValue(subscription);
    unsubscribe = orientation.subscribe(listener);
  });

  function emitSamples(acceleration, sampleCount = 5) {
    const [handleSample] = Accelerometer.addListener.mock.lastCall;
    return Promise.all(Array.from({ length: sampleCount }, () => handleSample(acceleration)));
  }

  test("reports each stable rotation once", async () => {
    await emitSamples(UPRIGHT);
    await emitSamples(RIGHT_EDGE_DOWN);

    expect(listener.mock.calls).toEqual([[0], [90]]);
  });

  test("ignores a rotation that lasts two samples", async () => {
    await emitSamples(RIGHT_EDGE_DOWN, 2);
    await emitSamples(UPRIGHT);

    expect(listener.mock.calls).toEqual([[0]]);
  });

  test("keeps the last stable rotation while the phone points at the floor", async () => {
    await emitSamples(RIGHT_EDGE_DOWN);
    await emitSamples(UPRIGHT, 1);
    await emitSamples(FLAT);

    expect(listener.mock.calls).toEqual([[90]]);
  });

  test("reports 0 on a tablet whose interface has turned with it", async () => {
    getInterfaceRotation.mockResolvedValue(90);

    await emitSamples(RIGHT_EDGE_DOWN);

    expect(listener.mock.calls).toEqual([[0]]);
  });

  test("reports 0 on a landscape tablet that has only lain flat", async () => {
    getInterfaceRotation.mockResolvedValue(270);

    await emitSamples(FLAT);

    expect(listener.mock.calls).toEqual([[0]]);
  });

  test("stops the sensor and drops pending samples on unsubscribe", async () => {
    const pendingSamples = emitSamples(UPRIGHT);

    unsubscribe();
    await pendingSamples;

    expect(subscription.remove).toHaveBeenCalledTimes(1);
    expect(listener).not.toHaveBeenCalled();
  });
});
