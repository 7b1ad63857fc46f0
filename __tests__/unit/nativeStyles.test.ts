import {execFileSync} from 'node:child_process';

import {PALETTES} from '@/constants/theme';

// NativeWind gives phones a preset of their own, which the browser never shows.
test('on a phone, a class that names a colour sets nothing else', () => {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    env: {...process.env, NATIVEWIND_OS: 'ios'},
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const tones = Object.keys(PALETTES.light).join('|');
  const rules = css.match(new RegExp(`\\.[\\w-]+-(${tones}) \\{[^}]*`, 'g'));

  expect(rules.length).toBeGreaterThan(10);
  for (const rule of rules)
    expect(rule).toMatch(/\{\s*[a-z-]*color: var\(--\w+\);?\s*$/);
});
