import { InferenceSession, Tensor } from 'onnxruntime-node';

import { Random } from '../bench/specimens/random';
import { CLASS_COUNT, INVERTED_CLASS, WEIGHT_SHAPES } from '../scripts/models/documentNetwork';
import { getItem } from '../src/arrays';
import { ALPHABETS, SESSION_OPTIONS } from '../src/inference/models';
import { CANVAS_HEIGHT, CANVAS_WIDTH, createCanvas } from '../training/canvas';
import { encodeLabels, FRAME_COUNT, labelFrames } from '../training/labels';
import { buildTrainingStep } from '../training/trainingStep';

const ALPHABET = ALPHABETS.documentRecognizer;

function formatFirstFrames(frames: number[][]): string[] {
  return frames.slice(0, 5).map((classes) => classes.map((index) => ALPHABET[index]).join(''));
}

describe('labels', () => {
  test('require a character at its centre and allow it in the next nearest frame', () => {
    const frames = labelFrames([{ character: 'Ş', centerX: 11 }], false);

    expect(formatFirstFrames(frames)).toEqual(['_', '_', 'Ş', '_Ş', '_']);
  });

  test('keep a blank frame between equal characters', () => {
    const characters = [7, 13].map((centerX) => ({ character: '1', centerX }));

    expect(formatFirstFrames(labelFrames(characters, false))).toEqual(['_', '1', '_', '1', '_']);
  });

  test('give a foreign letter the class of its plain letter', () => {
    expect(formatFirstFrames(labelFrames([{ character: 'É', centerX: 1 }], false))[0]).toBe('E');
  });

  test('mirror the position of an inverted character', () => {
    expect(labelFrames([{ character: 'A', centerX: 1 }], true).at(-1)).toEqual([INVERTED_CLASS]);
  });
});

describe('the training step', () => {
  const random = new Random(1);
  const pixels = createCanvas().map(() => random.getFraction());
  const allowedClasses = encodeLabels(labelFrames([{ character: 'A', centerX: 50 }], false));
  const initialWeights = WEIGHT_SHAPES.map(([rowCount, columnCount]) =>
    new Float32Array(rowCount * columnCount).map(() => random.getOffset(0.05))
  );

  let session: InferenceSession;
  beforeAll(async () => {
    session = await InferenceSession.create(buildTrainingStep(), SESSION_OPTIONS);
  });
  afterAll(() => session.release());

  /** Runs one step with `weights` in the layer `layerIndex`. */
  async function runStep(layerIndex: number, weights: Float32Array) {
    const inputs: Record<string, Tensor> = {
      pixels: new Tensor(pixels, [1, 1, CANVAS_HEIGHT, CANVAS_WIDTH]),
      allowedClasses: new Tensor(allowedClasses, [1, FRAME_COUNT, CLASS_COUNT]),
      learningRate: new Tensor('float32', [0]),
    };
    WEIGHT_SHAPES.forEach((shape, index) => {
      const values = index === layerIndex ? weights : getItem(initialWeights, index);
      inputs[`weights${index}`] = new Tensor(values, shape);
      inputs[`momentum${index}`] = new Tensor(new Float32Array(values.length), shape);
    });
    const outputs = await session.run(inputs);
    return {
      totalLoss: FRAME_COUNT * Number(outputs.loss?.data[0]),
      // From a momentum of zero, the next momentum is the gradient.
      gradient: outputs[`nextMomentum${layerIndex}`]?.data as Float32Array,
    };
  }

  test.each([...WEIGHT_SHAPES.keys()])(
    'gives layer %d the gradient that a finite difference measures',
    async (layerIndex) => {
      const weights = getItem(initialWeights, layerIndex);
      const { totalLoss, gradient } = await runStep(layerIndex, weights);
      const expectedIncrease = 0.1;
      const scale = expectedIncrease / gradient.reduce((sum, value) => sum + value ** 2, 0);

      const shifted = await runStep(
        layerIndex,
        weights.map((weight, index) => weight + scale * getItem(gradient, index))
      );

      expect(shifted.totalLoss - totalLoss).toBeCloseTo(expectedIncrease, 2.5);
    }
  );
});
