import { nativeStorage } from './nativeModuleMocks';
import { createPhoneServices } from '../../../src/utils/platform/phone/phoneServices';

const { storage } = createPhoneServices();

test('getItem reads from the fieldloom database', async () => {
  nativeStorage.getValues.mockResolvedValue([{ key: 'draft', value: '{}' }]);

  await expect(storage.getItem('draft')).resolves.toBe('{}');
  expect(nativeStorage.getValues).toHaveBeenCalledWith('fieldloom', ['draft']);
});

test('getItem resolves to null for a missing key', async () => {
  nativeStorage.getValues.mockResolvedValue([]);

  await expect(storage.getItem('draft')).resolves.toBeNull();
});

test('getItem rejects when the native read fails', async () => {
  nativeStorage.getValues.mockRejectedValue(new Error('disk I/O error'));

  await expect(storage.getItem('draft')).rejects.toThrow('disk I/O error');
});

test('setMany writes all entries in one native call', async () => {
  await storage.setMany({ 'scene:1': '{}', 'scenes:index': '[]' });

  expect(nativeStorage.setValues).toHaveBeenCalledTimes(1);
  expect(nativeStorage.setValues).toHaveBeenCalledWith('fieldloom', [
    { key: 'scene:1', value: '{}' },
    { key: 'scenes:index', value: '[]' },
  ]);
});

test('setItem rejects when the native write fails', async () => {
  nativeStorage.setValues.mockRejectedValue(new Error('disk is full'));

  await expect(storage.setItem('draft', '{}')).rejects.toThrow('disk is full');
});

test('getAllKeys lists the keys of the database', async () => {
  nativeStorage.getKeys.mockResolvedValue(['draft', 'settings']);

  await expect(storage.getAllKeys()).resolves.toEqual(['draft', 'settings']);
});

test('removeItem deletes only the given key', async () => {
  await storage.removeItem('scene:1');

  expect(nativeStorage.removeValues).toHaveBeenCalledWith('fieldloom', [
    'scene:1',
  ]);
});
