/** Merges the per-feature files in server/api into server/openapi.yaml. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse, stringify } from 'yaml';

import { addValidatorTags, type OpenApiDocument } from './validatorTags';

const SOURCE_DIRECTORY = 'server/api';
const BASE_FILE_NAME = 'base.yaml';
const OUTPUT_PATH = 'server/openapi.yaml';
const HEADER = `# Generated from ${SOURCE_DIRECTORY} by "npm run generate". DO NOT EDIT.\n`;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Merges objects by key and concatenates arrays, so that each file can extend `ErrorCode`. */
function mergeValues(target: unknown, source: unknown, path: string): unknown {
  if (target === undefined) return source;
  if (Array.isArray(target) && Array.isArray(source)) return target.concat(source);
  if (!isRecord(target) || !isRecord(source)) throw new Error(`${path} is defined twice`);
  const merged = { ...target };
  for (const [key, value] of Object.entries(source)) {
    merged[key] = mergeValues(target[key], value, `${path}/${key}`);
  }
  return merged;
}

function readDocument(): OpenApiDocument {
  const featureFileNames = readdirSync(SOURCE_DIRECTORY).filter((name) => name !== BASE_FILE_NAME);
  let document: unknown;
  for (const fileName of [BASE_FILE_NAME, ...featureFileNames.sort()]) {
    const source: unknown = parse(readFileSync(join(SOURCE_DIRECTORY, fileName), 'utf8'));
    document = mergeValues(document, source, `${fileName}#`);
  }
  return document as OpenApiDocument;
}

function addProblemResponses(document: OpenApiDocument): void {
  for (const operation of Object.values(document.paths).flatMap((path) => Object.values(path))) {
    operation.responses.default = { $ref: '#/components/responses/ProblemResponse' };
  }
}

const bundledDocument = readDocument();
addProblemResponses(bundledDocument);
addValidatorTags(bundledDocument);
writeFileSync(OUTPUT_PATH, HEADER + stringify(bundledDocument, { lineWidth: 100 }));
