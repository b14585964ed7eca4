// Writes the sounds of src/assets/sounds. They differ in pitch, rhythm and
// timbre, so that each is told from the others over the noise of a dock.
import { writeFileSync } from 'node:fs';

const RATE = 22050;
const FADE_SAMPLES = 0.004 * RATE;
const PEAK = 0.9 * 2 ** 15;

const pure = phase => Math.sin(phase);
// A phone's speaker plays a low note only through its overtones.
const harsh = phase => Math.tanh(8 * Math.sin(phase));

function tone(hertz, ms, wave = pure) {
  const length = Math.round((ms * RATE) / 1000);
  return Array.from({ length }, (_, at) => {
    const fade = Math.min(1, at / FADE_SAMPLES, (length - at) / FADE_SAMPLES);
    return fade * wave((2 * Math.PI * hertz * at) / RATE);
  });
}

const rest = ms => tone(0, ms);

const SOUNDS = {
  // It rises, unlike a hardware scanner's own beep, which only says "decoded".
  accepted: [tone(1760, 40), tone(2640, 60)],
  warning: [tone(990, 110), rest(80), tone(990, 110)],
  refused: [tone(330, 250, harsh), tone(220, 400, harsh)],
};

/** A WAV file of one channel and 16 bits. */
function wav(samples) {
  const HEADER_BYTES = 44;
  const file = Buffer.alloc(HEADER_BYTES + 2 * samples.length);
  file.write('RIFF');
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // the length of the format
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channels
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(2 * RATE, 28); // bytes a second
  file.writeUInt16LE(2, 32); // bytes a sample
  file.writeUInt16LE(16, 34); // bits a sample
  file.write('data', 36);
  file.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, at) =>
    file.writeInt16LE(Math.round(PEAK * sample), HEADER_BYTES + 2 * at),
  );
  return file;
}

for (const [name, parts] of Object.entries(SOUNDS)) {
  writeFileSync(
    new URL(`../src/assets/sounds/${name}.wav`, import.meta.url),
    wav(parts.flat()),
  );
}
