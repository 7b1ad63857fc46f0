import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

import {ROOT} from './lib/processes';

const FOLDERS = ['app', 'components', 'constants'];
const GLYPH_RULE = /\.mdi-([\w-]+)::before \{\s*content: "\\(\w+)"/g;

const mdi = (file: string) =>
  readFileSync(require.resolve(`@mdi/font/${file}`));

const quotedWordsIn = (folder: string) =>
  readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(file => /\.tsx?$/.test(file))
    .map(file => readFileSync(path.join(folder, file), 'utf8'))
    .flatMap(source => source.match(/(?<=['"])[\w-]+(?=['"])/g) ?? []);

// Cuts Material Design Icons, 1.3 MB, down to those that the source names.
const named = new Set(
  FOLDERS.flatMap(folder => quotedWordsIn(path.join(ROOT, folder))),
);
const glyphs = Object.fromEntries(
  [...String(mdi('css/materialdesignicons.css')).matchAll(GLYPH_RULE)]
    .filter(([, name]) => named.has(name))
    .map(([, name, code]) => [name, parseInt(code, 16)]),
);

void subsetFont(
  mdi('fonts/materialdesignicons-webfont.ttf'),
  String.fromCodePoint(...Object.values(glyphs)),
  {targetFormat: 'sfnt'},
).then(font => {
  writeFileSync(path.join(ROOT, 'assets/glyphs.ttf'), font);
  writeFileSync(
    path.join(ROOT, 'assets/glyphs.json'),
    `${JSON.stringify(glyphs, null, 2)}\n`,
  );
});
