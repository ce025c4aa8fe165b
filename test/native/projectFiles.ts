import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

export function readBytes(filePath: string): Buffer {
  return readFileSync(path.resolve(ROOT_DIRECTORY, filePath));
}

export function readText(filePath: string): string {
  return readBytes(filePath).toString('utf8');
}

/** Attributes become plain properties, such as `manifest.application['android:label']`. */
export function readXml(filePath: string) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(readText(filePath));
}

export function readPlist(filePath: string) {
  return plist.parse(readText(filePath));
}

/** Lists every entry under `directoryPath`, relative to it. */
export function listPaths(directoryPath: string): string[] {
  const absolutePath = path.resolve(ROOT_DIRECTORY, directoryPath);
  return readdirSync(absolutePath, { recursive: true, encoding: 'utf8' });
}
