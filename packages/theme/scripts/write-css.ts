import { STYLESHEETS } from '../src/stylesheets';

for (const { file, text } of STYLESHEETS) await Bun.write(file, text);
