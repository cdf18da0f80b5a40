// Synthesises the sound effects in assets/sounds.
import { mkdir, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";

// wavefile is a UMD bundle, so Node cannot import its exports by name.
const require = createRequire(import.meta.url);
const { WaveFile } = require("wavefile");

const OUTPUT_DIRECTORY = new URL("../assets/sounds/", import.meta.url);
const SAMPLE_RATE_HZ = 22_050;
const MAX_SAMPLE_VALUE = 32_767;
// Each note fades in and out, because a step in the waveform is heard as a click.
const ATTACK_SEC = 0.004;
const DECAY_RATE = 4;

const PITCHES_HZ = { C5: 523.25, E5: 659.25, G5: 783.99, C6: 1046.5, E6: 1318.51, G6: 1567.98 };

// A timbre is a list of partials, each [frequency ratio, gain].
const TIMBRES = {
  sine: [[1, 1]],
  marimba: [
    [1, 1],
    [4, 0.2],
  ],
  bell: [
    [1, 1],
    [2, 0.3],
    [3, 0.1],
  ],
  woodblock: [
    [1, 1],
    [1.6, 0.6],
    [2.7, 0.5],
    [4.3, 0.3],
  ],
};

const SOUNDS = {
  countdown: {
    peakGain: 0.35,
    timbre: TIMBRES.marimba,
    notes: [{ startSec: 0, durationSec: 0.25, pitchHz: PITCHES_HZ.G5 }],
  },
  capture: {
    peakGain: 0.45,
    timbre: TIMBRES.woodblock,
    notes: [
      { startSec: 0, durationSec: 0.05, pitchHz: PITCHES_HZ.E6 },
      { startSec: 0.075, durationSec: 0.1, pitchHz: PITCHES_HZ.G5 },
    ],
  },
  star: {
    peakGain: 0.3,
    timbre: TIMBRES.bell,
    notes: [
      { startSec: 0, durationSec: 0.25, pitchHz: PITCHES_HZ.C6 },
      { startSec: 0.06, durationSec: 0.3, pitchHz: PITCHES_HZ.E6 },
      { startSec: 0.12, durationSec: 0.45, pitchHz: PITCHES_HZ.G6 },
    ],
  },
  sticker: {
    peakGain: 0.4,
    timbre: TIMBRES.sine,
    notes: [{ startSec: 0, durationSec: 0.13, pitchHz: 380, glideHzPerSec: 7000 }],
  },
  save: {
    peakGain: 0.4,
    timbre: TIMBRES.marimba,
    notes: [
      { startSec: 0, durationSec: 0.3, pitchHz: PITCHES_HZ.C5 },
      { startSec: 0.09, durationSec: 0.3, pitchHz: PITCHES_HZ.E5 },
      { startSec: 0.18, durationSec: 0.4, pitchHz: PITCHES_HZ.G5 },
      { startSec: 0.27, durationSec: 0.55, pitchHz: PITCHES_HZ.C6 },
    ],
  },
};

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

function sampleNote({ startSec, durationSec, pitchHz, glideHzPerSec = 0 }, timbre, timeSec) {
  const elapsedSec = timeSec - startSec;
  const progress = elapsedSec / durationSec;
  if (progress < 0 || progress > 1) return 0;

  const phase = 2 * Math.PI * (pitchHz + (glideHzPerSec * elapsedSec) / 2) * elapsedSec;
  const envelope = Math.min(1, elapsedSec / ATTACK_SEC) * (1 - progress);
  // Higher partials decay faster, as on a struck instrument.
  const partials = timbre.map(
    ([ratio, gain]) => gain * Math.sin(phase * ratio) * Math.exp(-DECAY_RATE * ratio * progress),
  );
  return envelope * sumValues(partials);
}

function synthesizeSound({ peakGain, timbre, notes }) {
  const durationSec = Math.max(...notes.map((note) => note.startSec + note.durationSec));
  const samples = Array.from({ length: Math.ceil(durationSec * SAMPLE_RATE_HZ) }, (_, index) =>
    sumValues(notes.map((note) => sampleNote(note, timbre, index / SAMPLE_RATE_HZ))),
  );
  const scale = (peakGain * MAX_SAMPLE_VALUE) / Math.max(...samples.map(Math.abs));
  return samples.map((sample) => Math.round(sample * scale));
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, sound] of Object.entries(SOUNDS)) {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE_HZ, "16", synthesizeSound(sound));
  await writeFile(new URL(`${name}.wav`, OUTPUT_DIRECTORY), wav.toBuffer());
}
