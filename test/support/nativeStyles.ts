import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { StyleSheet } from 'react-native';
import { registerCSS } from 'react-native-css-interop/test';
import type { ReactTestInstance } from 'react-test-renderer';

import { findAncestor, findVisibleElements, getTextContent, isTextElement } from './queries';

let compiledCss: string | undefined;

/** Compiles the app's Tailwind classes as Metro does, so that rendered elements have their real colours. */
export function loadNativeStyles(): void {
  compiledCss ??= execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css'],
    {
      cwd: path.resolve(__dirname, '../..'),
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  registerCSS(compiledCss, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
}

function getStyleColor(
  element: ReactTestInstance,
  property: 'color' | 'backgroundColor',
): string | undefined {
  const color = typeof element.type === 'string' && StyleSheet.flatten(element.props.style)?.[property];
  return color && color !== 'transparent' ? color : undefined;
}

/** The element's own colour or that of its nearest ancestor that has one. */
export function getInheritedColor(element: ReactTestInstance, property: 'color' | 'backgroundColor') {
  const hasColor = (candidate: ReactTestInstance) => getStyleColor(candidate, property) !== undefined;
  const source = hasColor(element) ? element : findAncestor(element, hasColor);
  return source && getStyleColor(source, property);
}

/** The colours of every visible text, including the links and highlights nested in it. */
export function listTextColors() {
  return findVisibleElements(isTextElement)
    .flatMap((paragraph) => paragraph.findAll(isTextElement))
    .map((element) => ({
      text: getTextContent(element),
      color: getInheritedColor(element, 'color'),
      backgroundColor: getInheritedColor(element, 'backgroundColor'),
    }));
}
