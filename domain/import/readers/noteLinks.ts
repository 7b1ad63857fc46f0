import {folderOf, nameOf} from '../../transfer/paths';
import type {Bundle} from '../bundle';
import {mediaNamed, type FoundMedia} from '../found';

const WIKI_LINK = /(!?)\[\[([^[\]|\n]+)(?:\|([^[\]\n]*))?\]\]/g;
const PICTURE =
  /!\[([^[\]\n]*)\]\(<?((?:[^()<>"\n]|\([^()\n]*\))+)>? ?(?:"([^"\n]*)")?\)/g;
const WIDTH = /^\d+(x\d+)?$/;

function decodePath(path: string) {
  try {
    return decodeURIComponent(path);
  } catch {
    return path;
  }
}

/** Obsidian finds a file by its name anywhere. Of namesakes, the nearest is meant. */
export function createFileFinder(bundle: Bundle) {
  const keyOf = (path: string) => path.normalize().toLowerCase();
  const byName = bundle.indexBy(path => nameOf(keyOf(path)));

  return (notePath: string, link: string) => {
    const wanted = keyOf(link).replace(/^(\.{0,2}\/)+/, '');
    const namesakes = byName.get(nameOf(wanted)) ?? [];
    const beside = keyOf(folderOf(notePath));
    const fitting = namesakes.filter(({path}) => keyOf(path).endsWith(wanted));
    return (
      fitting.find(({path}) => keyOf(path).startsWith(beside)) ??
      fitting.at(0) ??
      namesakes.at(0)
    );
  };
}

/** Takes the embedded files out of a note, and leaves links as the words they show. */
export function resolveLinks(
  markdown: string,
  findFile: (link: string) => FoundMedia['file'],
) {
  const media = new Map<string, FoundMedia>();
  function embed(link: string, ...captions: (string | undefined)[]) {
    media.set(link, mediaNamed(link, findFile(link)));
    return captions.filter(words => words && !WIDTH.test(words)).join(' ');
  }

  const text = markdown
    .replace(WIKI_LINK, (_, embedded, target: string, shown?: string) =>
      embedded && mediaNamed(target.trim()).kind !== 'file'
        ? embed(target.trim(), shown)
        : shown || target,
    )
    .replace(PICTURE, (whole, alt: string, link: string, title?: string) =>
      /^\w+:/.test(link) ? whole : embed(decodePath(link.trim()), alt, title),
    );
  return {text, media: [...media.values()]};
}
