let trips = 0;

/**
 * Runs a call that opens a picker, a share sheet or a permission prompt.
 * Android reports each as leaving the app, which would otherwise lock it.
 */
export async function systemTrip<T>(open: () => Promise<T>) {
  trips++;
  try {
    return await open();
  } finally {
    trips--;
  }
}

export const isOnSystemTrip = () => trips > 0;
