export const folderOf = (path: string) =>
  path.slice(0, path.lastIndexOf('/') + 1);

export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);

const EXTENSION = /\.([a-z\d]{1,5}|daylio|markdown)$/i;

export const withoutExtension = (path: string) => path.replace(EXTENSION, '');

export const extensionOf = (path: string) =>
  EXTENSION.exec(path)?.[1].toLowerCase() ?? '';
