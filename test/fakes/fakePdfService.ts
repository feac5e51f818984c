export const FAKE_PDF_URI = 'file:///cache/exports/stair.pdf';

/** Returns a fixed URI. Use `mockRejectedValueOnce` on a method to make it throw. */
export function createFakePdfService() {
  return {
    createFile: jest.fn(async (_document) => FAKE_PDF_URI),
    shareFile: jest.fn(async (_uri) => {}),
    printFile: jest.fn(async (_uri) => {}),
  };
}
