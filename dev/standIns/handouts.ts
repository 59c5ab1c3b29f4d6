import { Platform } from 'react-native';
import { createLinkClient } from '@/services/links/linkClient';
import type { LinkService } from '@/services/links/types';
import { expoPrinter } from '@/services/printer/expoPrinter';
import type { Printer } from '@/services/printer/types';
import { scenario } from '../scenario';
import { browserSharing } from './browserStorage';
import { HOST_URL } from './hostUrl';

/** The real client, talking to the link service in dev/host. */
export const devLinks: LinkService = {
  ...createLinkClient(HOST_URL, async (url, request) => {
    const { links, network } = scenario.get();
    if (links === 'down' || network === 'offline') throw new TypeError('Network request failed');
    return fetch(url, request);
  }),
  // The viewer decrypts with WebCrypto, which without HTTPS only localhost gets.
  url: `http://localhost:${new URL(HOST_URL).port}`,
};

const browserPrinter: Printer = {
  async toPdf(html, paper) {
    const body = JSON.stringify({ html, paper });
    const response = await fetch(`${HOST_URL}/print`, { method: 'POST', body });
    if (!response.ok) throw new Error('The dev host could not print.');
    return response.bytes();
  },
  async savePdf(pdf, name) {
    const mimeType = 'application/pdf';
    const uri = URL.createObjectURL(new Blob([pdf.slice()], { type: mimeType }));
    await browserSharing.shareFile({ uri, name: `${name}.pdf`, mimeType });
    return true;
  },
};

export const devPrinter = Platform.OS === 'web' ? browserPrinter : expoPrinter;
