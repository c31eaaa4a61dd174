import { Engine } from './inference/engine';
import type { OnnxRuntime } from './inference/models';
import { Photo } from './inference/photo';
import { PHOTO_LONG_SIDE } from './photoSize';
import { readSide } from './readSide';
import type { DocumentReader, RgbaImage } from './types';

/** In pixels. No document is legible in a narrower photo. */
const MIN_SHORT_SIDE = 64;

function validateImage({ width, height, data }: RgbaImage): void {
  if (Math.max(width, height) > PHOTO_LONG_SIDE) {
    throw new RangeError(
      `image is ${width} × ${height} pixels; its long side must be at most ${PHOTO_LONG_SIDE}`
    );
  }
  if (data.length !== 4 * width * height) {
    throw new RangeError(`image.data has ${data.length} bytes, expected ${4 * width * height}`);
  }
}

/** Loads the models. `currentYear` resolves the century of the MRZ's two-digit years. */
export async function createDocumentReader(
  runtime: OnnxRuntime,
  currentYear = new Date().getFullYear()
): Promise<DocumentReader> {
  const engine = await Engine.load(runtime);
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  return {
    readSide: (image, side) =>
      enqueueTask(async () => {
        validateImage(image);
        if (Math.min(image.width, image.height) < MIN_SHORT_SIDE)
          return { status: 'rejected', problem: 'no_card' };
        return readSide(await Photo.create(engine, image), side, currentYear);
      }),
    release: () => enqueueTask(() => engine.release()),
  };
}
