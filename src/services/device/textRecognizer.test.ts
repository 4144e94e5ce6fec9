import { recognizeText } from 'expo-mlkit-ocr';

import { createDeviceTextRecognizer } from './textRecognizer';

jest.mock('expo-mlkit-ocr', () => ({ recognizeText: jest.fn() }));

test('the lines of every block are returned, except those without a box', async () => {
  recognizeText.mockResolvedValue({
    blocks: [
      { lines: [{ text: 'Total', boundingBox: { x: 1, y: 2, width: 30, height: 4 } }] },
      {
        lines: [
          { text: '6.45', boundingBox: { x: 50, y: 3, width: 20, height: 5 } },
          { text: 'No box', boundingBox: {} },
        ],
      },
    ],
  });
  expect(await createDeviceTextRecognizer().recognizeLines('file:///cache/a.jpg')).toEqual([
    { text: 'Total', left: 1, top: 2, width: 30, height: 4 },
    { text: '6.45', left: 50, top: 3, width: 20, height: 5 },
  ]);
  expect(recognizeText).toHaveBeenCalledWith('file:///cache/a.jpg');
});
