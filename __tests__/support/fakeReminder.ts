/** A phone that allows notifications, and on which none is ever tapped. */
export const createFakeReminder = () => ({
  isAllowed: jest.fn(async () => true),
  askPermission: jest.fn(async () => true),
  schedule: jest.fn(async () => {}),
  cancel: jest.fn(async () => {}),
  onTap: jest.fn(() => () => {}),
});
