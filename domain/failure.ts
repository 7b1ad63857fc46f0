const FULL_DISK =
  /ENOSPC|SQLITE_FULL|disk is full|no space|enough space|out of space|quota/i;

/** No storage library gives a full disk a code, so this goes by their words. */
export const isDiskFull = (error: unknown) => FULL_DISK.test(String(error));

/** Why something failed, as a sentence for the diarist. */
export function causeOf(error: unknown) {
  if (isDiskFull(error))
    return 'This device is out of storage. Free some space and try again.';
  const message = error instanceof Error ? error.message : String(error);
  return /[.!?]$/.test(message) ? message : `${message}.`;
}
