import {groupBy} from '../lists';
import type {Job} from '../transfer/job';
import {chunksOf, type Bytes, type Member} from '../transfer/member';
import {extensionOf, folderOf, withoutExtension} from '../transfer/paths';
import {checkLimit, Unreadable} from '../transfer/unreadable';
import {listZip} from '../transfer/zip';

const CLUTTER =
  /(^|\/)((__MACOSX|\.obsidian|\.trash|\.git)\/|\._[^/]*$|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;

/** It may share its stem with the media that it describes. */
const DESCRIPTION = /\.(json|gpx)$/i;

type Named = Pick<Member, 'path'>;

/** The chosen file as a set of files: a ZIP's, or only itself. Case is ignored. */
export class Bundle {
  private stems = new Map<string, Member>();
  private used = new Set<string>();

  private constructor(
    /** In the order of their paths. None unless the file is a ZIP. */
    readonly members: Member[],
    private alone?: Member,
  ) {
    for (const member of members)
      if (!DESCRIPTION.test(member.path))
        this.stems.set(withoutExtension(member.path.toLowerCase()), member);
  }

  static async open(name: string, bytes: Bytes, job: Job) {
    if (!bytes.size) throw new Unreadable('The file is empty.');
    checkLimit('fileBytes', bytes.size);

    if (String.fromCharCode(...(await bytes.read(0, 2))) !== 'PK')
      return new Bundle([], {
        path: name,
        size: bytes.size,
        chunks: () => chunksOf(bytes),
        open: async () => bytes,
      });

    const members: Member[] = [];
    for await (const member of listZip(bytes)) {
      if (!CLUTTER.test(member.path)) members.push(member);
      await job.advance(0);
    }
    // So that zipping the same files again changes nothing.
    return new Bundle(members.sort((a, b) => (a.path < b.path ? -1 : 1)));
  }

  /** Whether a file's name allows one of these formats. One that came alone may have any name. */
  mayBe({path}: Named, extensions: string[]) {
    return (
      Boolean(this.alone) ||
      extensions.includes(extensionOf(path.replace(/\.gz$/i, '')))
    );
  }

  documents(extensions: string[]) {
    return (this.alone ? [this.alone] : this.members).filter(member =>
      this.mayBe(member, extensions),
    );
  }

  /** A media file, by a path without its extension: exports misstate those. */
  beside({path}: Named, stem: string) {
    return this.stems.get((folderOf(path) + stem).toLowerCase());
  }

  /** The files by a key of their paths, which are given in lower case. */
  indexBy(keyOf: (path: string) => string | undefined) {
    return groupBy(this.members, ({path}) => keyOf(path.toLowerCase()));
  }

  /** A file that nothing uses is named on the receipt. */
  use = ({path}: Named) => void this.used.add(path);

  isUsed = ({path}: Named) => this.used.has(path);

  unused = () => this.members.filter(member => !this.isUsed(member));
}
