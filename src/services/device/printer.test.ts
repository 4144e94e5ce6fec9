import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createDevicePrinter } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const HTML = '<html><head></head><body>Packet</body></html>';
const PDF_BYTES = [37, 80, 68, 70];

const outputFile = new File(Paths.cache, 'output.pdf');

beforeEach(() => {
  printToFileAsync.mockImplementation(async () => {
    outputFile.create();
    outputFile.write(Uint8Array.from(PDF_BYTES));
    return { uri: outputFile.uri, numberOfPages: 1 };
  });
});

test('the PDF’s bytes are returned and its temporary file is deleted', async () => {
  expect([...(await createDevicePrinter().printToPdf(HTML))]).toEqual(PDF_BYTES);
  expect(outputFile.exists).toBe(false);
});

test('the page is US Letter, with margins set in the one way that the platform reads', async () => {
  await createDevicePrinter().printToPdf(HTML);
  const expectedOptions = Platform.select({
    ios: { html: HTML, margins: { top: 45, right: 45, bottom: 45, left: 45 } },
    android: {
      html: '<html><head><style>@page { margin: 45pt; }</style></head><body>Packet</body></html>',
      textZoom: 100,
    },
  });
  expect(printToFileAsync).toHaveBeenLastCalledWith({ width: 612, height: 792, ...expectedOptions });
});

test('a rendering error rejects', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('Could not render'));
  await expect(createDevicePrinter().printToPdf(HTML)).rejects.toThrow('Could not render');
});
