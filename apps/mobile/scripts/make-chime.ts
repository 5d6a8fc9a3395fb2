// Two rising bell notes, as a 16-bit mono WAV.
const RATE = 16_000;
const SECONDS = 0.55;
const NOTES = [
  { hertz: 1319, from: 0 },
  { hertz: 1976, from: 0.11 },
];

const samples = Int16Array.from({ length: RATE * SECONDS }, (_, index) => {
  let level = 0;
  for (const { hertz, from } of NOTES) {
    const time = Math.max(0, index / RATE - from);
    level += Math.sin(2 * Math.PI * hertz * time) * Math.min(1, time * 400) * Math.exp(-11 * time);
  }
  return level * 14_000;
});

const header = Buffer.from('RIFF....WAVEfmt ....................data....', 'latin1');
header.writeUInt32LE(36 + samples.byteLength, 4);
header.writeUInt32LE(16, 16);
// Plain samples, one channel, two bytes each.
header.writeUInt16LE(1, 20);
header.writeUInt16LE(1, 22);
header.writeUInt32LE(RATE, 24);
header.writeUInt32LE(2 * RATE, 28);
header.writeUInt16LE(2, 32);
header.writeUInt16LE(16, 34);
header.writeUInt32LE(samples.byteLength, 40);
await Bun.write('assets/find.wav', Buffer.concat([header, Buffer.from(samples.buffer)]));
