import { mkdirSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import type { Tone } from '../src/platform/TonePlayer';

interface Note {
  frequencyHz: number;
  startSeconds: number;
  durationSeconds: number;
}

const OUTPUT_DIRECTORY = 'assets/tones';
const SAMPLE_RATE_HZ = 44_100;
const CHANNEL_COUNT = 1;
const BIT_DEPTH = '16';
const PEAK_AMPLITUDE = 0.9 * 32_767;
const ATTACK_SECONDS = 0.003;

// Phone speakers are weak below 1 kHz, and age-related hearing loss begins above 2 kHz.
const NOTES_BY_TONE: Record<Tone, Note[]> = {
  approach: [{ frequencyHz: 1319, startSeconds: 0, durationSeconds: 0.08 }],
  level: [
    { frequencyHz: 1047, startSeconds: 0, durationSeconds: 0.25 },
    { frequencyHz: 1319, startSeconds: 0.12, durationSeconds: 0.25 },
    { frequencyHz: 1568, startSeconds: 0.24, durationSeconds: 0.55 },
  ],
};

/** A sine wave whose envelope starts and ends at zero, so that the speaker does not click. */
function getNoteAmplitude({ frequencyHz, startSeconds, durationSeconds }: Note, timeSeconds: number): number {
  const elapsedSeconds = timeSeconds - startSeconds;
  if (elapsedSeconds < 0 || elapsedSeconds > durationSeconds) return 0;
  const envelope = Math.min(1, elapsedSeconds / ATTACK_SECONDS) * (1 - elapsedSeconds / durationSeconds) ** 2;
  return envelope * Math.sin(2 * Math.PI * frequencyHz * elapsedSeconds);
}

function synthesizeSamples(notes: Note[]): Int16Array {
  const durationSeconds = Math.max(...notes.map((note) => note.startSeconds + note.durationSeconds));
  const amplitudes = Array.from({ length: Math.ceil(durationSeconds * SAMPLE_RATE_HZ) }, (_, index) =>
    notes.reduce((sum, note) => sum + getNoteAmplitude(note, index / SAMPLE_RATE_HZ), 0),
  );
  const maxAmplitude = Math.max(...amplitudes.map(Math.abs));
  return Int16Array.from(amplitudes, (amplitude) => Math.round((amplitude / maxAmplitude) * PEAK_AMPLITUDE));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [tone, notes] of Object.entries(NOTES_BY_TONE)) {
  const waveFile = new WaveFile();
  waveFile.fromScratch(CHANNEL_COUNT, SAMPLE_RATE_HZ, BIT_DEPTH, synthesizeSamples(notes));
  writeFileSync(`${OUTPUT_DIRECTORY}/${tone}.wav`, waveFile.toBuffer());
}
