import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** Also drops soft hyphens, which are invisible. */
export function normalizeSpaces(text: string): string {
  return text.replaceAll('\u00AD', '').replace(/\s+/g, ' ').trim();
}

export function findAncestor(
  element: ReactTestInstance,
  isMatch: (ancestor: ReactTestInstance) => boolean,
): ReactTestInstance | undefined {
  let ancestor = element.parent;
  while (ancestor && !isMatch(ancestor)) ancestor = ancestor.parent;
  return ancestor ?? undefined;
}

/** The outermost native elements that match. Screens under the current one, and icons, are `aria-hidden`. */
export function findVisibleElements(
  isMatch: (element: ReactTestInstance) => boolean,
  root: ReactTestInstance = screen.root,
): ReactTestInstance[] {
  if (root.props['aria-hidden']) return [];
  if (typeof root.type === 'string' && isMatch(root)) return [root];
  return root.children.flatMap((child) =>
    typeof child === 'string' ? [] : findVisibleElements(isMatch, child),
  );
}

export function isTextElement({ type }: ReactTestInstance): boolean {
  return String(type) === 'Text';
}

export function getTextContent(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** The visible text of `root`, by default the current screen with its toast, joined by single spaces. */
export function getVisibleText(root?: ReactTestInstance): string {
  return normalizeSpaces(findVisibleElements(isTextElement, root).map(getTextContent).join(' '));
}

export function listHeadings(): string[] {
  return findVisibleElements(({ props }) => props.role === 'heading').map((heading) =>
    getVisibleText(heading),
  );
}

/** The title bar comes first on every screen that has one. */
export function getScreenTitle(): string | undefined {
  return listHeadings()[0];
}

/** How the first paragraph of a summary or an official text reads in `getVisibleText`. */
export function getFirstParagraph(text: string): string {
  return normalizeSpaces(text.split('\n')[0]!.replace(/^- /, ''));
}
