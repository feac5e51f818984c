import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import {
  advanceTime,
  getButton,
  getProjectRow,
  listAnnouncements,
  openSheet,
  pressButton,
} from '../support/renderApp';

const PDF_FAILURE = "Couldn't create PDF";

describe('the PDF preview', () => {
  test('disables Share and Print while the file is created', async () => {
    const services = createFakeServices();
    services.pdf.createFile.mockReturnValueOnce(new Promise(() => {}));
    await openSheet('Export PDF', {}, services);
    expect(screen.getByText('Creating PDF…')).toBeOnTheScreen();
    ['Share', 'Print'].forEach((name) => expect(getButton(name)).toBeDisabled());
  });

  test('recovers from a failure to create, through Retry', async () => {
    const services = createFakeServices();
    services.pdf.createFile.mockRejectedValueOnce(new Error('Disk full'));
    await openSheet('Export PDF', {}, services);
    expect(screen.getByText(PDF_FAILURE)).toBeOnTheScreen();
    await pressButton('Retry');
    expect(screen.queryByText(PDF_FAILURE)).toBeNull();
    expect(getButton('Share')).toBeEnabled();
  });

  test('announces a failure', async () => {
    const services = createFakeServices();
    services.pdf.createFile.mockRejectedValueOnce(new Error('Disk full'));
    await openSheet('Export PDF', {}, services);
    expect(listAnnouncements()).toContain(PDF_FAILURE);
  });

  test('offers Retry when creating takes 30 s', async () => {
    const services = createFakeServices();
    services.pdf.createFile.mockReturnValueOnce(new Promise(() => {}));
    await openSheet('Export PDF', {}, services);
    await advanceTime(30_000);
    expect(getButton('Retry')).toBeOnTheScreen();
  });

  test('ignores the late failure of a preview that was closed', async () => {
    const services = createFakeServices();
    let rejectFirstJob;
    services.pdf.createFile.mockReturnValueOnce(
      new Promise((_, reject) => (rejectFirstJob = reject)),
    );
    await openSheet('Export PDF', {}, services);
    await pressButton('Close');
    await pressButton('Export PDF');
    await act(async () => rejectFirstJob(new Error('Renderer stopped')));
    expect(screen.queryByText(PDF_FAILURE)).toBeNull();
  });

  test('shares again on Retry after a failure to share', async () => {
    const { pdf } = await openSheet('Export PDF');
    pdf.shareFile.mockRejectedValueOnce(new Error('No activity'));
    await pressButton('Share');
    await pressButton('Retry');
    expect([pdf.createFile.mock.calls.length, pdf.shareFile.mock.calls.length]).toEqual([1, 2]);
  });

  test('starts one job for a double tap', async () => {
    const { pdf } = await openSheet('Export PDF');
    const button = getButton('Print');
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(pdf.printFile).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['NBC2020', 612],
    ['NCC', 595],
  ])('under %s uses paper %d pt wide', async (codeId, widthPt) => {
    const { pdf } = await openSheet('Export PDF', { codeId });
    expect(pdf.createFile.mock.calls[0][0].paper.widthPt).toBe(widthPt);
  });
});

describe('after a render error', () => {
  function createCrashingServices() {
    console.error.mockImplementation(() => {});
    const DocumentViewer = () => {
      throw new Error('Render failed');
    };
    return { ...createFakeServices(), DocumentViewer };
  }

  test('the recovery screen leads back to the projects', async () => {
    await openSheet('Export PDF', {}, createCrashingServices());
    await pressButton('Back to projects');
    await advanceTime();
    expect(getProjectRow('Basement')).toBeOnTheScreen();
  });

  test('the recovery screen says that changes are not saved while writes fail', async () => {
    const services = createCrashingServices();
    services.keyValueStore.isWriteFailing = () => true;
    await openSheet('Export PDF', {}, services);
    expect(screen.getByText(/Your latest changes are not saved yet/)).toBeOnTheScreen();
  });
});
