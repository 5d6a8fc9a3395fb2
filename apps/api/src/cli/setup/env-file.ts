import { readFile, realpath } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { writeWhole } from '../../disk';
import { nullWhen } from '../../errors';

/** Bun would read `$name` as another variable, and `#` as a comment. */
function quoted(value: string): string {
  if (/^[\w./:,=?&%@+-]*$/.test(value)) return value;
  const quote = value.includes("'") ? '`' : "'";
  return quote + value.replaceAll('$', '\\$') + quote;
}

/** The text with these settings in it, each where it stood, and every other line as it was. An empty one goes. */
export function withSettings(text: string, settings: Record<string, string>): string {
  const newline = text.includes('\r\n') ? '\r\n' : '\n';
  let result = text === '' || text.endsWith('\n') ? text : text + newline;
  for (const [name, value] of Object.entries(settings)) {
    let line = value && `${name}=${quoted(value)}${newline}`;
    result = result.replace(new RegExp(`^[ \\t]*(export +)?${name} *=.*\\r?\\n`, 'gm'), () => {
      const replacement = line;
      line = '';
      return replacement;
    });
    result += line;
  }
  return result;
}

/** Resolves to the names that the environment itself sets otherwise, which outranks the file. */
export async function writeEnvFile(
  path: string,
  settings: Record<string, string>,
): Promise<string[]> {
  const real = (await realpath(path).catch(nullWhen('ENOENT'))) ?? path;
  const text = (await readFile(real, 'utf8').catch(nullWhen('ENOENT'))) ?? '';
  await writeWhole(real, withSettings(text, settings));
  const before = parseEnv(text);
  return Object.keys(settings).filter((name) => {
    const now = process.env[name];
    return !!now && now !== before[name] && now !== settings[name];
  });
}
