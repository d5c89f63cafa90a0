import { Platform } from 'react-native';

import { pickFiles } from '@/features/core/files/pickFiles';

import { CLOUD_PROVIDER, disk } from '../support/fakeFileSystem';
import { getDocumentAsync, offerFile } from '../support/fakePicker';

const KEPT = 'file:///document/audio/one.mp3';

afterEach(() => jest.restoreAllMocks());

test('a closed picker gives nothing, and it is never asked to copy or read', async () => {
  expect(await pickFiles()).toEqual([]);
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: '*/*', copyToCacheDirectory: false, base64: false }),
  );
});

test('on iOS the picker’s copy is moved, so no second copy stays', async () => {
  offerFile({ name: 'one.mp3', size: 10 });
  const [file] = await pickFiles();
  await file.keepAs('audio/one.mp3');
  file.discard();
  expect([...disk.files]).toEqual([[KEPT, 10]]);
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('the user’s own file is copied and left where it is', async () => {
    const original = offerFile({ name: 'one.mp3', size: 10, reportsSize: false });
    const [file] = await pickFiles();
    expect(file.sizeBytes).toBe(10);
    await file.keepAs('audio/one.mp3');
    file.discard();
    expect(Object.fromEntries(disk.files)).toEqual({ [original]: 10, [KEPT]: 10 });
  });

  test('a cloud file that copies as nothing is an error, not an empty song', async () => {
    const original = offerFile({ name: 'one.mp3', provider: CLOUD_PROVIDER });
    await expect((await pickFiles())[0].keepAs('audio/one.mp3')).rejects.toThrow('empty');
    expect([...disk.files.keys()]).toEqual([original]);
  });

  test('a copy that fails halfway leaves no cut-off file', async () => {
    const original = offerFile({ name: 'one.mp3', size: 10 });
    disk.isFull = true;
    await expect((await pickFiles())[0].keepAs('audio/one.mp3')).rejects.toThrow('No space');
    expect([...disk.files.keys()]).toEqual([original]);
  });
});
