/**
 * Prints one JSON line for each `ID-front.jpg` in a directory, read together with its
 * `ID-back.jpg`.
 */
import { readdir } from 'node:fs/promises';

import { createDocumentReader } from '../src';
import { reportFailure, resolveUserPath } from './commandLine';
import { nodeRuntime } from './nodeAdapters';
import { readCard } from './readCard';

const FRONT_SUFFIX = '-front.jpg';

async function readDirectory([directoryArgument, ...otherArguments]: string[]): Promise<void> {
  if (directoryArgument === undefined || otherArguments.length > 0) {
    throw new Error('usage: npm run --silent ocr:read -- DIRECTORY');
  }
  const directory = resolveUserPath(directoryArgument);
  const fileNames = await readdir(directory);
  const frontNames = fileNames.filter((name) => name.endsWith(FRONT_SUFFIX)).sort();
  if (frontNames.length === 0) throw new Error(`${directory} has no file named ID${FRONT_SUFFIX}`);

  const reader = await createDocumentReader(nodeRuntime);
  for (const frontName of frontNames) {
    const id = frontName.slice(0, -FRONT_SUFFIX.length);
    const backName = fileNames.find((name) => name === `${id}-back.jpg`);
    const startTime = performance.now();
    try {
      const result = await readCard(reader, directory, { front: frontName, back: backName });
      console.log(
        JSON.stringify({ id, ...result, elapsedMs: Math.round(performance.now() - startTime) })
      );
    } catch (error) {
      reportFailure(`card ${id}: ${String(error)}`);
    }
  }
  await reader.release();
}

readDirectory(process.argv.slice(2)).catch(reportFailure);
