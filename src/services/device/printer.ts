import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE } from '@/domain/export/packet/pagination';

import type { Printer } from '../printer';

/** iOS takes its margins from an option and Android from CSS. Each gets only its own, so none is applied twice. */
function createPlatformOptions(html: string): FilePrintOptions {
  const { margin } = PAGE;
  if (Platform.OS === 'ios')
    return { html, margins: { top: margin, right: margin, bottom: margin, left: margin } };
  return {
    html: html.replace('</head>', `<style>@page { margin: ${margin}pt; }</style></head>`),
    // The WebView would otherwise scale the text by the phone's font size.
    textZoom: 100,
  };
}

export function createDevicePrinter(): Printer {
  return {
    async printToPdf(html) {
      const { uri } = await printToFileAsync({
        width: PAGE.width,
        height: PAGE.height,
        ...createPlatformOptions(html),
      });
      const file = new File(uri);
      try {
        return await file.bytes();
      } finally {
        file.delete();
      }
    },
  };
}
