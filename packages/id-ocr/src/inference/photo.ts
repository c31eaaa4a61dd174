import { getItem } from '../arrays';
import type { RgbaImage, TextBox } from '../types';
import type { Engine, FloatTensor } from './engine';
import { ALPHABETS, LINE_HEIGHT, type RecognizerName } from './models';

/** A recognizer's output: for each frame, the probability of each character of `alphabet`. */
export interface Lattice {
  alphabet: string;
  probabilities: Float32Array;
}

const ORIENTATION_ASPECT_RATIO = 4;

/** A gray photo held in tensors, with the model operations on its regions. */
export class Photo {
  private constructor(
    private readonly engine: Engine,
    private readonly levels: Record<'full' | 'half', FloatTensor>,
    readonly bounds: TextBox
  ) {}

  static async create(engine: Engine, { width, height, data }: RgbaImage): Promise<Photo> {
    const rgba = new engine.Tensor('uint8', data, [1, height, width, 4]);
    const levels = await engine.runModel('grayscale', { rgba });
    return new Photo(engine, levels, {
      centerX: width / 2,
      centerY: height / 2,
      width,
      height,
      angle: 0,
    });
  }

  /** Returns the text mask of `region` as the y and then the x coordinates of its run bounds. */
  async detectText(region: TextBox, width: number, height: number): Promise<Float32Array> {
    const { pixels } = await this.sampleRegion(region, width, height);
    const { runBounds } = await this.engine.runModel('detector', { pixels });
    return runBounds.data;
  }

  async getInversionProbability(box: TextBox): Promise<number> {
    const height = 1.6 * box.height;
    const region = {
      ...box,
      height,
      width: Math.min(box.width, 1.25 * ORIENTATION_ASPECT_RATIO * height),
    };
    const { pixels } = await this.sampleRegion(
      region,
      ORIENTATION_ASPECT_RATIO * LINE_HEIGHT,
      LINE_HEIGHT
    );
    const { probabilities } = await this.engine.runModel('orientation', { pixels });
    return getItem(probabilities.data, 1);
  }

  async recognizeText(
    recognizer: RecognizerName,
    region: TextBox,
    width: number
  ): Promise<Lattice> {
    const { pixels } = await this.sampleRegion(region, width, LINE_HEIGHT);
    const { probabilities } = await this.engine.runModel(recognizer, { pixels });
    return { alphabet: ALPHABETS[recognizer], probabilities: probabilities.data };
  }

  /** Returns the largest contrast across 2 and across 16 pixels, along x and then along y. */
  async measureContrasts(region: TextBox): Promise<Float32Array> {
    const getSampleCount = (length: number) => Math.max(16, Math.round(length / 2));
    const { pixels } = await this.sampleRegion(
      region,
      getSampleCount(region.width),
      getSampleCount(region.height)
    );
    const { contrasts } = await this.engine.runModel('sharpness', { pixels });
    return contrasts.data;
  }

  /** Resamples `region` to `width` × `height` brightness values from 0 to 1. */
  sampleRegion(region: TextBox, width: number, height: number) {
    const { bounds } = this;
    const cos = Math.cos(region.angle);
    const sin = Math.sin(region.angle);
    // Maps the output to the photo, both in coordinates from -1 to 1.
    const xRow = [region.width * cos, -region.height * sin, 2 * region.centerX - bounds.width];
    const yRow = [region.width * sin, region.height * cos, 2 * region.centerY - bounds.height];
    const transform = [
      ...xRow.map((value) => value / bounds.width),
      ...yRow.map((value) => value / bounds.height),
    ];
    // Bilinear sampling aliases when it skips pixels, so a reduction starts from the half-size level.
    const isReduced = region.height / height > 1.6;
    return this.engine.runModel('sampler', {
      image: isReduced ? this.levels.half : this.levels.full,
      transform: new this.engine.Tensor('float32', transform, [1, 2, 3]),
      size: new this.engine.Tensor('float32', [1, 1, height, width]),
    });
  }
}
