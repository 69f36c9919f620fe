import { createBatchWriter } from './createBatchWriter';

test('concurrent values share a batch, and a later value starts another', async () => {
  const writeBatch = jest.fn();
  const writeValue = createBatchWriter(0, writeBatch);

  await Promise.all([writeValue(1), writeValue(2)]);
  await writeValue(3);

  expect(writeBatch.mock.calls).toEqual([[[1, 2]], [[3]]]);
});

test('a failed batch rejects for its own values only', async () => {
  const writeValue = createBatchWriter(
    0,
    jest.fn().mockRejectedValueOnce(new Error('connection lost')),
  );

  await expect(writeValue(1)).rejects.toThrow('connection lost');
  await expect(writeValue(2)).resolves.toBeUndefined();
});
