import type { LinkOpener, LinkResult } from '../../src/services/services';

/** Starts offline, like a phone in airplane mode. The result "failed" rejects the call. */
export class FakeLinkOpener implements LinkOpener {
  result: LinkResult | 'failed' = 'offline';
  readonly requestedUrls: string[] = [];

  async openUrl(url: string): Promise<LinkResult> {
    this.requestedUrls.push(url);
    if (this.result === 'failed') throw new Error(`cannot open url "${url}"`);
    return this.result;
  }
}
