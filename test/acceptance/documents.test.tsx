import { fireEvent, screen } from '@testing-library/react-native';

import { createPdf, listStoredFiles } from '../documents/support';
import { pressControl } from '../support/press';
import { renderApp } from '../support/renderApp';
import { fixtures } from '../support/testBackend';

async function openDocumentsTab(isOnline = true) {
  const { appraiser, appraisal } = await fixtures.createScenario({
    template: { requiredDocumentTypes: ['deed'] },
  });
  const app = await renderApp({
    user: appraiser,
    route: `/appraisals/${appraisal.id}?tab=documents`,
    isOnline,
  });
  function choosePickerFile(name: string, bytes: Uint8Array) {
    app.services.documentPicker.pickFiles.mockResolvedValueOnce([
      { name, uri: app.createTemporaryFile(bytes) },
    ]);
  }
  async function attachDeed(name: string, bytes: Uint8Array) {
    choosePickerFile(name, bytes);
    await pressControl('Attach Deed');
    await pressControl(/Choose a file/);
    await screen.findByText(name);
  }
  return { ...app, appraisal, choosePickerFile, attachDeed };
}

it('acceptance check 10: a 25 MB PDF is refused with the 20 MB limit and nothing is saved', async () => {
  const { phone, appraisal, choosePickerFile } = await openDocumentsTab();
  choosePickerFile('Escritura.pdf', createPdf(25 * 1024 * 1024));

  await pressControl('File');

  expect(await screen.findByText(/it is 25\sMB and the limit is 20\sMB/)).toBeOnTheScreen();
  expect(listStoredFiles(phone)).toEqual([]);
  expect(phone.network.requests).not.toContain('POST /media');
  expect((await fixtures.getAppraisal(appraisal.id)).documents).toEqual([]);
});

it('sends a deed under its own name when it was attached offline', async () => {
  const { appraisal, attachDeed, setOnline } = await openDocumentsTab(false);
  await attachDeed('Escritura Nº 12 (Peña).PDF', createPdf());
  await screen.findByText('Pending');

  setOnline(true);

  await screen.findByText('Synced');
  expect((await fixtures.getAppraisal(appraisal.id)).documents).toMatchObject([
    { docType: 'deed', fileName: 'Escritura Nº 12 (Peña).PDF' },
  ]);
});

it('warns when the same file is attached twice', async () => {
  const { attachDeed, choosePickerFile } = await openDocumentsTab(false);
  const pdf = createPdf();
  await attachDeed('deed.pdf', pdf);
  choosePickerFile('copy.pdf', pdf);

  await pressControl('File');

  expect(await screen.findByText('This is the same file as “deed.pdf”.')).toBeOnTheScreen();
});

it('scans from the gallery when the camera is denied', async () => {
  const { services, createPickedImage } = await openDocumentsTab(false);
  services.imagePicker.takePhoto.mockResolvedValue({ status: 'denied' });
  services.imagePicker.pickFromGallery.mockResolvedValue([
    createPickedImage(),
    createPickedImage(),
  ]);

  await pressControl('Camera');
  await screen.findByText('2 pages');
  await screen.findByRole('button', { name: 'Save PDF', disabled: false });
  await pressControl('Save PDF');

  expect(await screen.findByText(/^Deed \d{4}-.*\.pdf$/)).toBeOnTheScreen();
});

describe('the viewer', () => {
  async function openDeed() {
    const app = await openDocumentsTab(false);
    await app.attachDeed('deed.pdf', createPdf());
    await pressControl(/^Deed/);
    return { ...app, pdfView: await screen.findByTestId('pdf-view') };
  }

  it('opens the PDF with the entered password when it is protected', async () => {
    fireEvent((await openDeed()).pdfView, 'error', 'password_required');

    fireEvent.changeText(await screen.findByLabelText('PDF password'), 'secret');
    await pressControl('Open');

    expect(await screen.findByTestId('pdf-view')).toHaveProp('password', 'secret');
  });

  it('explains the error when the PDF is corrupt', async () => {
    fireEvent((await openDeed()).pdfView, 'error', 'unreadable');

    expect(await screen.findByText('This file cannot be opened')).toBeOnTheScreen();
  });
});

describe('document review', () => {
  async function openReviewOffline() {
    const template = { requiredDocumentTypes: ['deed', 'tax_record'] };
    const { specialist, appraisal } = await fixtures.createScenario({
      status: 'in_review',
      template,
    });
    const app = await renderApp({
      user: specialist,
      route: `/appraisals/${appraisal.id}?tab=documents`,
      isOnline: false,
    });
    await pressControl(/^Deed/);
    await screen.findByText('Not available offline');
    return { ...app, appraisal, specialist };
  }

  it('asks for a note when a document is flagged without one', async () => {
    await openReviewOffline();

    await pressControl('Flag');

    expect(await screen.findByText('Write what must be corrected.')).toBeOnTheScreen();
  });

  it('moves to the next document and restores the note when a review is made and undone', async () => {
    await openReviewOffline();
    fireEvent.changeText(screen.getByLabelText('Review note'), 'Area matches');
    await pressControl('Reviewed, next');
    await screen.findByText('2 of 2');

    await pressControl('Previous document');
    await pressControl('Undo');

    expect(await screen.findByDisplayValue('Area matches')).toBeOnTheScreen();
    expect(screen.getByText('0 of 2 reviewed')).toBeOnTheScreen();
  });

  it('sends a flag when the connection returns', async () => {
    const { appraisal, specialist, setOnline } = await openReviewOffline();
    fireEvent.changeText(screen.getByLabelText('Review note'), 'Page 3 is missing');
    await pressControl('Flag');
    await screen.findByText('2 of 2');

    setOnline(true);

    await screen.findByRole('button', { name: 'Rotate' });
    expect((await fixtures.getAppraisal(appraisal.id)).documents).toContainEqual(
      expect.objectContaining({
        docType: 'deed',
        flagged: true,
        reviewNote: 'Page 3 is missing',
        reviewedByName: specialist.name,
      }),
    );
  });
});
