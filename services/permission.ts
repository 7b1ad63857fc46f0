type Permission = {granted: boolean; canAskAgain: boolean};

/**
 * Asks only if the question is still open. Android leaves the app for an
 * instant even to repeat a standing answer, and leaving locks the diary.
 */
export async function askIfOpen<Answer extends Permission>(
  read: () => Promise<Answer>,
  request: () => Promise<Answer>,
) {
  const standing = await read();
  return standing.granted || !standing.canAskAgain ? standing : request();
}
