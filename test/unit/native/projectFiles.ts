import {
  DOMParser,
  onWarningStopParsing,
  type Document,
  type Element,
} from '@xmldom/xmldom';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist, { type PlistObject } from 'plist';
import { PROJECT_DIRECTORY } from '../../../dev/native/projectDirectory';

export function resolvePath(filePath: string) {
  return path.resolve(PROJECT_DIRECTORY, filePath);
}

export function readText(filePath: string) {
  return readFileSync(resolvePath(filePath), 'utf8');
}

/** Throws on malformed XML. */
export function readXml(filePath: string) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    readText(filePath),
    'text/xml',
  );
}

export function readPropertyList(filePath: string) {
  return plist.parse(readText(filePath)) as PlistObject;
}

export function findElements(parent: Document | Element, tagName: string) {
  return Array.from(parent.getElementsByTagName(tagName));
}

export function listAttributeValues(
  parent: Document | Element,
  tagName: string,
  attributeName: string,
) {
  return findElements(parent, tagName).flatMap(
    element => element.getAttribute(attributeName) ?? [],
  );
}

export function listFiles(directory: string, pathPattern: RegExp) {
  return readdirSync(resolvePath(directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .map(entry => path.join(directory, entry))
    .filter(filePath => pathPattern.test(filePath));
}

export function expectFilesToExist(filePaths: string[]) {
  const missingPaths = filePaths.filter(
    filePath => !existsSync(resolvePath(filePath)),
  );
  expect(filePaths).not.toHaveLength(0);
  expect(missingPaths).toEqual([]);
}
