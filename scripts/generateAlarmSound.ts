// Synthesizes the wake alarm: a repeating four-note chime, as 16-bit mono PCM.
import { writeFileSync } from "node:fs";
import { WaveFile } from "wavefile";

const SAMPLE_RATE = 11_025;
// iOS plays its default sound in place of one that lasts 30 seconds or more.
const DURATION_SECONDS = 28;
const CHIME_PERIOD_SECONDS = 1.4;
const NOTE_INTERVAL_SECONDS = 0.18;
const NOTE_FREQUENCIES_HZ = [784, 988, 1175, 1568];

function getAmplitude(timeSeconds: number): number {
  let amplitude = 0;
  NOTE_FREQUENCIES_HZ.forEach((frequencyHz, index) => {
    const ageSeconds = (timeSeconds % CHIME_PERIOD_SECONDS) - index * NOTE_INTERVAL_SECONDS;
    if (ageSeconds < 0) return;
    const envelope = Math.min(1, ageSeconds / 0.005) * Math.exp(-6 * ageSeconds);
    amplitude += envelope * Math.sin(2 * Math.PI * frequencyHz * ageSeconds);
  });
  return Math.tanh(1.5 * amplitude);
}

const samples = Int16Array.from(
  { length: SAMPLE_RATE * DURATION_SECONDS },
  (_, index) => 32_000 * getAmplitude(index / SAMPLE_RATE),
);
const waveFile = new WaveFile();
waveFile.fromScratch(1, SAMPLE_RATE, "16", samples);
writeFileSync("apps/mobile/assets/sounds/wake_alarm.wav", waveFile.toBuffer());
