const SAMPLE_RATE = 16_000;
const BEAT_S = 0.11;
const FADE_S = 0.006;
const PEAK = 0.92;

/** Morse SOS as [beats of sound, beats of silence]. The last silence is where the loop joins. */
const DOT = [1, 1] as const;
const DASH = [3, 1] as const;
const SOS = [DOT, DOT, DOT, DASH, DASH, DASH, DOT, DOT, [1, 5]] as const;

/** A rising whoop from 950 to 1,500 Hz, whose overtones lie where a phone's speaker and the ear do best. */
function whoop(seconds: number): number[] {
  return Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const phase = 2 * Math.PI * (950 * time + (275 * time ** 2) / seconds);
    const fade = Math.min(1, time / FADE_S, (seconds - time) / FADE_S);
    return fade * (Math.sin(phase) + 0.5 * Math.sin(2 * phase + Math.PI / 2) + 0.35 * Math.sin(3 * phase));
  });
}

/** 16-bit mono linear PCM, which both iOS and Android accept as a notification sound. */
function wav(samples: number[]): Buffer {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channels
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * 2, 28); // bytes a second
  file.writeUInt16LE(2, 32); // bytes a sample
  file.writeUInt16LE(16, 34); // bits a sample
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => file.writeInt16LE(Math.round(sample * 0x7fff), 44 + index * 2));
  return file;
}

export function sirenFiles(): Record<string, Uint8Array> {
  const samples = SOS.flatMap(([sound, silence]) => [
    ...whoop(sound * BEAT_S),
    ...new Array<number>(Math.round(silence * BEAT_S * SAMPLE_RATE)).fill(0),
  ]);
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return { 'sounds/siren.wav': wav(samples.map((sample) => (sample / loudest) * PEAK)) };
}
