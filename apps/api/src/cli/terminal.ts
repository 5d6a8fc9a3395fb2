import { SingleBar } from 'cli-progress';

/** Where a command writes: the user's terminal, directly or through the running server. */
export interface Terminal {
  /** A line of the result, on standard output. */
  print(line: string): void;
  /** A line for the person watching, on standard error. */
  note(line: string): void;
  progress(label: string, done: number, total: number): void;
}

export function createTerminal(): Terminal {
  const bar = new SingleBar({
    format: '{bar} {percentage}% {label}',
    barCompleteChar: '█',
    barIncompleteChar: '░',
    barsize: 30,
    noTTYOutput: true,
    notTTYSchedule: 5000,
    linewrap: true,
  });
  let shown: string | undefined;
  const endBar = (): void => {
    if (shown !== undefined) bar.stop();
    shown = undefined;
  };
  return {
    print(line) {
      endBar();
      console.log(line);
    },
    note(line) {
      endBar();
      process.stderr.write(`${line}\n`);
    },
    progress(label, done, total) {
      if (label !== shown) {
        endBar();
        bar.start(total, done, { label });
        shown = label;
      }
      bar.setTotal(total);
      bar.update(done);
      if (done >= total) endBar();
    },
  };
}
