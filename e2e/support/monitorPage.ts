import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Page, Request } from 'playwright-core';

function isStaticAssetRequest(request: Request, origin: string, exportDirectory: string): boolean {
  const url = new URL(request.url());
  if (url.origin !== origin || request.method() !== 'GET') return false;
  if (request.isNavigationRequest()) return url.pathname === '/';
  return url.search === '' && existsSync(path.join(exportDirectory, decodeURIComponent(url.pathname)));
}

/**
 * Returns a list that grows with each page error, console error, WebSocket and request for anything but a file in
 * `exportDirectory`. Such a request is aborted before it is sent.
 */
export async function monitorPage(page: Page, origin: string, exportDirectory: string): Promise<string[]> {
  const violations: string[] = [];
  const context = page.context();

  context.on('weberror', (webError) => violations.push(`page error: ${webError.error().message}`));
  context.on('console', (message) => {
    if (message.type() === 'error') violations.push(`console error: ${message.text()}`);
  });
  await context.routeWebSocket(/./, (socket) => violations.push(`WebSocket: ${socket.url()}`));
  await context.route(/^https?:/, (route, request) => {
    if (isStaticAssetRequest(request, origin, exportDirectory)) return route.continue();
    violations.push(`request: ${request.method()} ${request.url()}`);
    return route.abort();
  });
  return violations;
}
