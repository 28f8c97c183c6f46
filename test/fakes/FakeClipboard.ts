import type { Clipboard } from '../../src/services/services';

export class FakeClipboard implements Clipboard {
  text = '';
  isFailing = false;

  async copyText(text: string): Promise<void> {
    if (this.isFailing) throw new Error('the clipboard is unavailable');
    this.text = text;
  }
}
