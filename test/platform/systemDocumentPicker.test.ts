import type {DocumentPicker} from '../../src/platform/types';
import {loadPlatform, PLATFORMS} from '../support/nativePlatform';

const FILE = {uri: 'content://files/1', name: 'form.pdf', type: 'application/pdf', size: 2048};
const SPREADSHEET_TYPES = {
  android: [
    'text/csv',
    'text/comma-separated-values',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ],
  ios: ['public.comma-separated-values-text', 'org.openxmlformats.spreadsheetml.sheet'],
};

describe.each(PLATFORMS)('systemDocumentPicker on %s', platform => {
  let pick: jest.Mock;
  let picker: DocumentPicker;

  beforeEach(() => {
    pick = jest.fn().mockResolvedValue([{...FILE}]);
    loadPlatform(platform, {RNDocumentPicker: {pick}});
    picker = require('../../src/platform/native/systemDocumentPicker').systemDocumentPicker;
  });

  it("requests spreadsheets by the platform's type identifiers", async () => {
    await picker.pickDocument('spreadsheet');

    expect(pick.mock.lastCall[0].type).toEqual(SPREADSHEET_TYPES[platform]);
  });

  it("returns the file's name and size", async () => {
    expect(await picker.pickDocument('pdf')).toMatchObject({name: 'form.pdf', sizeBytes: 2048});
  });

  it('gives the file part a name and a type when the provider reports neither', async () => {
    const append = jest.spyOn(FormData.prototype, 'append');
    pick.mockResolvedValue([{...FILE, name: null, type: null}]);

    await picker.pickDocument('pdf');

    expect(append).toHaveBeenLastCalledWith('file', {
      uri: FILE.uri,
      name: 'pdf',
      type: 'application/octet-stream',
    });
  });

  it('returns null when the user cancels', async () => {
    pick.mockRejectedValue(Object.assign(new Error('canceled'), {code: 'OPERATION_CANCELED'}));

    expect(await picker.pickDocument('pdf')).toBeNull();
  });

  it('rejects with any other error', async () => {
    pick.mockRejectedValue(Object.assign(new Error('no app'), {code: 'UNABLE_TO_OPEN_FILE_TYPE'}));

    await expect(picker.pickDocument('pdf')).rejects.toThrow('no app');
  });
});
