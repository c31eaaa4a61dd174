import { getItem } from '../arrays';
import type { RgbaImage, TextBox } from '../types';
import type { Engine, FloatTensor } from './engine';
import { ALPHABETS, LATIN_LINE_BORDER, LINE_HEIGHTS, type RecognizerName } from './models';

/** A recognizer's output: for each frame, the probability of each character of `alphabet`. */
export interface Lattice {
  alphabet: string;
  probabilities: Float32Array;
}

export interface Recognition extends Lattice {
  /** The expected number of frames that show an inverted character; 0 from the Latin recognizer. */
  invertedCount: number;
}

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

  /** Recognizes `region`, resampled to `width` pixels and the recognizer's line height. */
  async recognizeText(
    recognizer: RecognizerName,
    region: TextBox,
    width: number
  ): Promise<Recognition> {
    const height = LINE_HEIGHTS[recognizer];
    const padding = recognizer === 'latinRecognizer' ? 2 * LATIN_LINE_BORDER : 0;
    const padded = {
      ...region,
      width: region.width * (1 + padding / width),
      height: region.height * (1 + padding / height),
    };
    const { pixels } = await this.sampleRegion(padded, width + padding, height + padding);
    const outputs = await this.engine.runModel(recognizer, { pixels });
    return {
      alphabet: ALPHABETS[recognizer],
      probabilities: outputs.probabilities.data,
      invertedCount:
        recognizer === 'documentRecognizer' ? getItem(outputs.invertedCount.data, 0) : 0,
    };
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

  /**
   * Returns the direction, modulo π, of the straight edges and text lines in the middle of the
   * photo.
   */
  async estimateSkew(): Promise<number> {
    const region = {
      ...this.bounds,
      width: 0.75 * this.bounds.width,
      height: 0.75 * this.bounds.height,
    };
    const { pixels } = await this.sampleRegion(
      region,
      Math.round(region.width / 4),
      Math.round(region.height / 4)
    );
    const { moments } = await this.engine.runModel('skew', { pixels });
    const getPhase = (index: number) =>
      Math.atan2(getItem(moments.data, index + 1), getItem(moments.data, index));
    // The fourth harmonic gives the document's two axes; the second tells which of them the
    // gradients follow.
    const axis = getPhase(2) / 4;
    return Math.cos(getPhase(0) - 2 * axis) > 0 ? axis + Math.PI / 2 : axis;
  }

  /** Resamples `region` to `width` × `height` brightness values from 0 to 1. */
  sampleRegion(region: TextBox, width: number, height: number) {
    // Bilinear sampling aliases when it skips pixels, so a reduction starts from the
    // half-size level.
    const image = region.height / height > 1.6 ? this.levels.half : this.levels.full;
    const xScale = getItem(image.dims, 3) / this.bounds.width;
    const yScale = getItem(image.dims, 2) / this.bounds.height;
    const halfCos = Math.cos(region.angle) / 2;
    const halfSin = Math.sin(region.angle) / 2;
    // Maps output coordinates from -1 to 1 to the pixel indexes of `image`.
    const transform = [
      xScale * region.width * halfCos,
      -xScale * region.height * halfSin,
      xScale * region.centerX - 0.5,
      yScale * region.width * halfSin,
      yScale * region.height * halfCos,
      yScale * region.centerY - 0.5,
    ];
    return this.engine.runModel('sampler', {
      image,
      transform: new this.engine.Tensor('float32', transform, [2, 3]),
      size: new this.engine.Tensor('float32', [height, width]),
    });
  }
}
