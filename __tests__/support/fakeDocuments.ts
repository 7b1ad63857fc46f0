/** A diarist who closes the picker without choosing. */
export const createFakeDocuments = () => ({
  pick: jest.fn(async () => null),
  print: jest.fn(),
  share: jest.fn(async () => {}),
});
