import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'photographer', imagePicker: 'denied' },
    async run(user, capture) {
      await user.press('Scan');
      await capture('scan');
      await user.press('Take a photo');
      await capture('scan-denied');
      await user.setResult('imagePicker', 'failed');
      await user.press('Choose from library');
      await capture('scan-photo-not-opened');
      await user.setResult('imagePicker', 'success');
      await user.setResult('mediaStore', 'failed');
      await user.press('Take a photo');
      await capture('scan-photo-not-saved');
      await user.setResult('mediaStore', 'success');
      await user.setResult('storage', 'failed');
      await user.press('Try again');
      await capture('scan-draft-not-saved');
      await user.setResult('storage', 'success');
      await user.setResult('textRecognizer', 'slow');
      await user.press('Try again');
      await capture('scan-reading');
      await user.page.getByRole('heading', { name: 'Drafts' }).waitFor();
      await capture('scan-draft');
    },
  },
  {
    query: { scenario: 'photographer', textRecognizer: 'empty' },
    async run(user, capture) {
      await user.press('Scan');
      await user.press('Take a photo');
      await capture('scan-unreadable');
    },
  },
  {
    query: { scenario: 'photographer', imagePicker: 'denied', mediaStore: 'failed' },
    async run(user, capture) {
      await user.press('Expense');
      await user.scrollTo('Add a receipt');
      await capture('field-empty');
      await user.press(/Add a receipt/);
      await capture('field-sources');
      await user.press(/Take a photo$/);
      await capture('field-denied');
      await user.press('Choose from library');
      await capture('field-not-saved');
      await user.setResult('mediaStore', 'slow');
      await user.press('Try again');
      await capture('field-saving');
      await user.scrollTo('Tap to zoom');
      await capture('field-attached');
    },
  },
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.openTab('Ledger');
      await user.press(/Blue Bottle Coffee.*\$14\.50/);
      await user.scrollTo('Tap to zoom');
      await capture('detail');
      await user.press('View receipt');
      await capture('viewer');
      await user.press('Zoom in');
      await capture('viewer-zoomed');
      await user.press('Close');
      await user.press('Back');
      await user.page.evaluate('milepenny.standIns.mediaStore.images.clear()');
      await user.press(/Blue Bottle Coffee.*\$14\.50/);
      await user.scrollTo('Receipt kept on another phone');
      await capture('detail-other-phone');
    },
  },
];
