// Fails if an exported phone bundle holds anything from dev/ or test/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

for (const platform of ['ios', 'android']) {
  const folder = `dist/phone/_expo/static/js/${platform}`;
  const sources = readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(path.join(folder, file), 'utf8')).sources);

  // Without this, a change in how maps name their sources would pass unnoticed.
  if (!sources.includes('/src/app/App.tsx')) throw new Error(`The ${platform} map lacks the app.`);

  const strays = sources.filter((source) => /^\/(dev|test)\//.test(source));
  if (strays.length) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
