import type { Tensor, TypedTensor } from 'onnxruntime-common';

import { MODEL_NAMES, type ModelName, type OnnxRuntime, type OnnxSession } from './models';

interface OutputNames {
  grayscale: 'full' | 'half';
  sampler: 'pixels' | 'rowEdges';
  sharpness: 'contrasts';
  skew: 'moments';
  detector: 'runBounds';
  documentRecognizer: 'probabilities' | 'invertedCount';
  latinRecognizer: 'probabilities';
}

export type FloatTensor = TypedTensor<'float32'>;

/** The loaded models. */
export class Engine {
  private readonly sessions = new Map<ModelName, OnnxSession>();

  private constructor(readonly Tensor: OnnxRuntime['Tensor']) {}

  static async load(runtime: OnnxRuntime): Promise<Engine> {
    const engine = new Engine(runtime.Tensor);
    try {
      for (const name of MODEL_NAMES) engine.sessions.set(name, await runtime.createSession(name));
    } catch (error) {
      await engine.release();
      throw error;
    }
    return engine;
  }

  async runModel<Name extends ModelName>(name: Name, inputs: Record<string, Tensor>) {
    const session = this.sessions.get(name);
    if (!session) throw new Error(`model ${name} has been released`);
    return (await session.run(inputs)) as Record<OutputNames[Name], FloatTensor>;
  }

  async release(): Promise<void> {
    const sessions = [...this.sessions.values()];
    this.sessions.clear();
    await Promise.all(sessions.map((session) => session.release()));
  }
}
