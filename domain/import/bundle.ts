import type {Job} from '../transfer/job';
import {
  chunksOf,
  folderOf,
  withoutExtension,
  type Bytes,
  type Member,
} from '../transfer/member';
import {checkLimit, Unreadable} from '../transfer/unreadable';
import {listZip} from '../transfer/zip';

const CLUTTER = /(^|\/)(__MACOSX\/|\._[^/]*$|\.DS_Store$|Thumbs\.db$)/i;
const DOCUMENT = /\.(json|gpx)$/i;

/** The chosen file as a set of files: a ZIP's, or only itself. Case is ignored. */
export class Bundle {
  readonly folders = new Map<string, Member[]>();
  private stems = new Map<string, Member>();

  private constructor(
    readonly members: Member[],
    /** Those that may hold entries. */
    readonly documents: Member[],
  ) {
    for (const member of members) {
      if (DOCUMENT.test(member.path)) continue;
      const path = member.path.toLowerCase();
      const neighbours = this.folders.get(folderOf(path)) ?? [];
      neighbours.push(member);
      this.folders.set(folderOf(path), neighbours);
      this.stems.set(withoutExtension(path), member);
    }
  }

  static async open(name: string, bytes: Bytes, job: Job) {
    if (!bytes.size) throw new Unreadable('The file is empty.');
    checkLimit('fileBytes', bytes.size);

    if (String.fromCharCode(...(await bytes.read(0, 2))) !== 'PK')
      return new Bundle(
        [],
        [{path: name, size: bytes.size, chunks: () => chunksOf(bytes)}],
      );

    const members: Member[] = [];
    for await (const member of listZip(bytes)) {
      if (!CLUTTER.test(member.path)) members.push(member);
      await job.advance(0);
    }
    // So that zipping the same files again changes nothing.
    members.sort((a, b) => (a.path < b.path ? -1 : 1));
    return new Bundle(
      members,
      members.filter(({path}) => DOCUMENT.test(path)),
    );
  }

  /** A media file, by a path without its extension: exports misstate those. */
  beside(document: Member, stem: string) {
    return this.stems.get((folderOf(document.path) + stem).toLowerCase());
  }
}
