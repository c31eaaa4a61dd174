/** Trains the document recognizer on synthetic lines and overwrites its weights file. */
import { writeFileSync } from 'node:fs';

import { InferenceSession, Tensor, type TypedTensor } from 'onnxruntime-node';

import { Random } from '../bench/specimens/random';
import { reportFailure } from '../scripts/commandLine';
import { CLASS_COUNT, WEIGHT_SHAPES } from '../scripts/models/documentNetwork';
import { WEIGHTS_PATH } from '../scripts/models/modelPaths';
import { getItem } from '../src/arrays';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './canvas';
import { createTextures } from './degradation';
import { type FontSet, renderFonts } from './fonts';
import { FRAME_COUNT } from './labels';
import { createLine } from './lines';
import { buildTrainingStep } from './trainingStep';

const SEED = 1;
const STEP_COUNT = 10_000;
const LINES_PER_STEP = 48;
const PEAK_LEARNING_RATE = 0.004;
const WARMUP_STEP_COUNT = 50;
/** The learning rate falls to zero over this last share of the steps. */
const DECAY_SHARE = 0.7;
const STEPS_PER_REPORT = 250;

interface LayerState {
  weights: TypedTensor<'float32'>;
  momentum: TypedTensor<'float32'>;
}

function createInitialState(random: Random): LayerState[] {
  return WEIGHT_SHAPES.map((shape) => {
    const zeros = new Float32Array(shape[0] * shape[1]);
    const weights = zeros.map(() => random.getOffset(Math.sqrt(2 / shape[0])));
    return {
      weights: new Tensor('float32', weights, shape),
      momentum: new Tensor('float32', zeros, shape),
    };
  });
}

function createBatch(random: Random, fonts: FontSet) {
  const pixels = new Float32Array(LINES_PER_STEP * CANVAS_HEIGHT * CANVAS_WIDTH);
  const allowedClasses = new Float32Array(LINES_PER_STEP * FRAME_COUNT * CLASS_COUNT);
  const textures = createTextures(random);
  for (let index = 0; index < LINES_PER_STEP; index++) {
    const line = createLine(random, fonts, textures);
    pixels.set(line.pixels, index * line.pixels.length);
    allowedClasses.set(line.allowedClasses, index * line.allowedClasses.length);
  }
  return {
    pixels: new Tensor(pixels, [LINES_PER_STEP, 1, CANVAS_HEIGHT, CANVAS_WIDTH]),
    allowedClasses: new Tensor(allowedClasses, [LINES_PER_STEP, FRAME_COUNT, CLASS_COUNT]),
  };
}

function getLearningRate(step: number): number {
  const decay = (1 - step / STEP_COUNT) / DECAY_SHARE;
  return PEAK_LEARNING_RATE * Math.min(step / WARMUP_STEP_COUNT, 1, decay);
}

async function trainRecognizer(): Promise<void> {
  const random = new Random(SEED);
  const fonts = await renderFonts();
  const session = await InferenceSession.create(buildTrainingStep(), { intraOpNumThreads: 1 });
  let layers = createInitialState(random);
  let lossSum = 0;
  for (let step = 1; step <= STEP_COUNT; step++) {
    const inputs: Record<string, Tensor> = {
      ...createBatch(random, fonts),
      learningRate: new Tensor('float32', [getLearningRate(step)]),
    };
    layers.forEach(({ weights, momentum }, index) => {
      inputs[`weights${index}`] = weights;
      inputs[`momentum${index}`] = momentum;
    });
    const outputs = await session.run(inputs);
    const getOutput = (name: string) => outputs[name] as TypedTensor<'float32'>;
    layers = layers.map((_, index) => ({
      weights: getOutput(`nextWeights${index}`),
      momentum: getOutput(`nextMomentum${index}`),
    }));

    lossSum += getItem(getOutput('loss').data, 0);
    if (step % STEPS_PER_REPORT === 0) {
      console.log(`step ${step} of ${STEP_COUNT}: loss ${(lossSum / STEPS_PER_REPORT).toFixed(4)}`);
      lossSum = 0;
    }
  }
  writeFileSync(
    WEIGHTS_PATH,
    Float32Array.from(layers.flatMap(({ weights }) => [...weights.data]))
  );
}

trainRecognizer().catch(reportFailure);
