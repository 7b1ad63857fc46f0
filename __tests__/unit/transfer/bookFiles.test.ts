import {divideIntoVolumes} from '@/domain/export/book/volumes';
import {toFileName} from '@/domain/export/fileName';
import {MB} from '@/domain/limits';

import {aBook} from '../../support/books';

test.each([
  [12, [12]],
  [13, [7, 6]],
  [30, [10, 10, 10]],
])('%d parts of 5 MB make volumes of %j', (count, sizes) => {
  const {pages} = aBook([{}]);
  const volumes = divideIntoVolumes(Array(count).fill({pages, bytes: 5 * MB}));
  expect(volumes.map(({files}) => files.length)).toEqual(sizes);
});

test.each([
  ['Japan, autumn', 'Japan, autumn'],
  ['../../a/b: 100% #1?', 'a b 100 1'],
  ['京都', '京都'],
  ['🌸', 'Inkmile'],
  ['𠮷'.repeat(60), '𠮷'.repeat(50)],
])('the title %s names the file %s', (title, name) => {
  expect(toFileName(title)).toBe(name);
});

test('too many entries for a book are refused', () => {
  expect(() => aBook(Array(3001).fill({}))).toThrow(/up to 3,000 entries/);
});
