// Cuts Ionicons (MIT, by Ionic) down to the icons that the source names: npm run icons -w mobile
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const source = new URL('../src/', import.meta.url);

const quoted = readdirSync(source, { recursive: true })
  .filter((name) => /\.tsx?$/.test(name) && !/test/.test(name))
  .map((name) => readFileSync(new URL(encodeURI(name), source), 'utf8'))
  .filter((text) => /icon/i.test(text))
  .flatMap((text) => text.match(/(?<=['"])[a-z-]+(?=['"])/g) ?? []);
const used = Object.entries(require(`${IONICONS}/glyphmaps/Ionicons.json`)).filter(([name]) =>
  quoted.includes(name),
);

const whole = readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`));
const font = await subsetFont(whole, String.fromCodePoint(...used.map(([, code]) => code)));
writeFileSync(new URL('icons.ttf', import.meta.url), font);
writeFileSync(
  new URL('icons.json', import.meta.url),
  `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`,
);
