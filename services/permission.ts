import {Platform} from 'react-native';

type Permission = {granted: boolean; canAskAgain: boolean};

/** Too soon for anyone to have answered a prompt. */
const AT_ONCE_MS = 500;

/** The requests that the system has been seen to refuse by itself. */
const closed = new WeakSet<object>();

/**
 * Asks only if the question may still be open. Android leaves the app for an
 * instant even to repeat a standing answer, and leaving locks the diary. But
 * there `canAskAgain` also turns false when a prompt is merely backed out of,
 * so it is believed only once a request has been refused with no prompt.
 */
export async function askIfOpen<Answer extends Permission>(
  read: () => Promise<Answer>,
  request: () => Promise<Answer>,
) {
  const standing = await read();
  const isBelieved = Platform.OS !== 'android' || closed.has(request);
  if (standing.granted || (!standing.canAskAgain && isBelieved))
    return standing;

  const askedAt = Date.now();
  const answer = await request();
  if (!answer.canAskAgain && Date.now() - askedAt < AT_ONCE_MS)
    closed.add(request);
  return answer;
}
