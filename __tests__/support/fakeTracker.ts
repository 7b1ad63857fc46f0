export const createFakeTracker = () => ({
  prepare: jest.fn(async () => null),
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
});
