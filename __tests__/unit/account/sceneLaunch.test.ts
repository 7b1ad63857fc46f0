import {anAccount} from '../../support/nodeAccount';

test('an iOS scene starts in the background, and the lock asks once it is active', async () => {
  const first = await anAccount();
  await first.lock.setEnabled(true);
  await first.close();

  let report;
  const {lock, services} = await anAccount({
    storage: first.services.storage,
    watchPresence(listener) {
      (report = listener)({foreground: false, active: false});
      return () => {};
    },
  });
  report({foreground: true});
  expect(lock.state.getState()).toMatchObject({locked: true, covered: true});
  expect(services.deviceLock.verifyOwner).not.toHaveBeenCalled();

  report({active: true});
  expect(services.deviceLock.verifyOwner).toHaveBeenCalledTimes(1);
});
