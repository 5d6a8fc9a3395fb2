import { createInterface } from 'node:readline';
import { Refusal } from '../../errors';
import { BadFile } from '../../services/import/report';
import type { Terminal } from '../terminal';

interface Question<Value> {
  text: string;
  /** The answer that a flag gave. */
  given?: string;
  /** What an empty answer, or a missing flag, stands for. */
  usual: string;
  /** Throws a `Refusal` or `BadFile` that says what is wrong with the answer. */
  read(answer: string): Value | Promise<Value>;
}

/** Asks until an answer is good. With flags, nothing is asked, and a bad one ends the command. */
export class Questions {
  private readonly input;
  private readonly answers;

  constructor(
    private readonly terminal: Terminal,
    readonly asks: boolean,
  ) {
    this.input = asks
      ? createInterface({ input: process.stdin, output: process.stderr })
      : undefined;
    this.answers = this.input?.[Symbol.asyncIterator]();
  }

  async ask<Value>({ text, given, usual, read }: Question<Value>): Promise<Value> {
    for (;;) {
      const asks = this.asks && given === undefined;
      const answer = asks ? await this.next(`${text}${usual && ` [${usual}]`}: `) : given;
      try {
        return await read(answer?.trim() || usual);
      } catch (error) {
        if (!(error instanceof Refusal || error instanceof BadFile)) throw error;
        if (!asks) throw new Refusal('invalid', error.message);
        this.terminal.note(error.message);
      }
    }
  }

  confirm(text: string, given: boolean | undefined, usual: boolean): Promise<boolean> {
    const spelled = (yes: boolean): string => (yes ? 'yes' : 'no');
    return this.ask({
      text,
      given: given === undefined ? undefined : spelled(given),
      usual: spelled(usual),
      read(answer) {
        if (!/^(y(es)?|no?)$/i.test(answer)) throw new Refusal('invalid', 'Answer yes or no.');
        return /^y/i.test(answer);
      },
    });
  }

  close(): void {
    this.input?.close();
  }

  private async next(prompt: string): Promise<string> {
    if (process.stdin.isTTY) {
      this.input?.setPrompt(prompt);
      this.input?.prompt();
    } else this.terminal.note(prompt);
    const line = await this.answers?.next();
    if (!line || line.done)
      throw new Refusal(
        'invalid',
        'Stopped before the last answer, so nothing was changed. With --source, nothing is asked.',
      );
    return line.value;
  }
}
