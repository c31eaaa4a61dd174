/** Graphs without trained weights. They run the per-pixel work that is too slow in Hermes. */
import { LATIN_LINE_BORDER, LATIN_LINE_HEIGHT } from '../../src/inference/models';
import { DataType, GraphBuilder } from './graphBuilder';

/** `rgba` [1, H, W, 4] to `full` [1, 1, H, W] and `half` [1, 1, H/2, W/2], both from 0 to 1. */
export function buildGrayscaleModel(): Uint8Array {
  const graph = new GraphBuilder(20);
  const rgba = graph.addInput('rgba', DataType.UINT8);
  const planes = graph.addNode('Transpose', [rgba], { perm: [0, 3, 1, 2] });
  // Red and blue weigh the same, since phones differ in the order of these two channels.
  const weightedPlanes = [0.25, 0.5, 0.25].map((weight, channel) => {
    const plane = graph.addNode('Gather', [planes, graph.addIntegers([channel])], { axis: 1 });
    const values = graph.addNode('Cast', [plane], { to: DataType.FLOAT });
    return graph.addNode('Mul', [values, graph.addFloats([weight / 255])]);
  });
  const full = graph.addNode('Sum', weightedPlanes);
  graph.addOutput('full', full);
  graph.addOutput(
    'half',
    graph.addNode('AveragePool', [full], { kernel_shape: [2, 2], strides: [2, 2] })
  );
  return graph.encodeModel();
}

export function addShiftedDifference(
  graph: GraphBuilder,
  pixels: string,
  axis: number,
  shift: number
) {
  const addSlice = (start: number, end: number) =>
    graph.addNode('Slice', [
      pixels,
      ...[start, end, axis].map((value) => graph.addIntegers([value])),
    ]);
  const difference = graph.addNode('Sub', [
    addSlice(shift, Number.MAX_SAFE_INTEGER),
    addSlice(0, -shift),
  ]);
  return graph.addNode('Abs', [difference]);
}

/**
 * `contrasts` is the largest difference between `pixels` 1 and 8 apart, along x and then along y.
 */
export function buildSharpnessModel(): Uint8Array {
  const graph = new GraphBuilder(20);
  const pixels = graph.addImageInput('pixels');
  const contrasts = [3, 2].flatMap((axis) =>
    [1, 8].map((shift) =>
      graph.addNode('ReduceMax', [addShiftedDifference(graph, pixels, axis, shift)])
    )
  );
  graph.addOutput('contrasts', graph.addNode('Concat', contrasts, { axis: 0 }));
  return graph.encodeModel();
}

/**
 * `moments` are the sums of cos 2θ, sin 2θ, cos 4θ and sin 4θ over the gradient directions θ of
 * `pixels`, weighted by gradient magnitude. `pixels` is first halved, which blurs a line into a
 * bar.
 */
export function buildSkewModel(): Uint8Array {
  const graph = new GraphBuilder(20);
  const addProduct = (first: string, second: string) => graph.addNode('Mul', [first, second]);
  const pixels = graph.addNode('AveragePool', [graph.addImageInput('pixels')], {
    kernel_shape: [3, 3],
    strides: [2, 2],
  });
  const addGradient = (scharrKernel: number[]) =>
    graph.addNode('Conv', [pixels, graph.addFloats(scharrKernel, [1, 1, 3, 3])]);
  const x = addGradient([-3, 0, 3, -10, 0, 10, -3, 0, 3]);
  const y = addGradient([-3, -10, -3, 0, 0, 0, 3, 10, 3]);
  const magnitude = graph.addNode('Sqrt', [
    graph.addNode('Sum', [addProduct(x, x), addProduct(y, y), graph.addFloats([1e-6])]),
  ]);

  const doubleAngle = ([cos, sin]: [string, string]): [string, string] => [
    graph.addNode('Div', [
      graph.addNode('Sub', [addProduct(cos, cos), addProduct(sin, sin)]),
      magnitude,
    ]),
    graph.addNode('Div', [addProduct(addProduct(cos, sin), graph.addFloats([2])), magnitude]),
  ];
  const doubled = doubleAngle([x, y]);
  const moments = [...doubled, ...doubleAngle(doubled)].map((values) =>
    graph.addNode('ReduceSum', [values])
  );
  graph.addOutput('moments', graph.addNode('Concat', moments, { axis: 0 }));
  return graph.encodeModel();
}

/** Maps `paper` to `limit`, and `paper - contrast` to `-limit`. */
function addContrastStretch(
  graph: GraphBuilder,
  pixels: string,
  paper: string,
  contrast: string,
  limit: number
) {
  const minimumContrast = graph.addFloats([0.02]);
  const gain = graph.addNode('Div', [
    graph.addFloats([2 * limit]),
    graph.addNode('Max', [contrast, minimumContrast]),
  ]);
  const scaled = graph.addNode('Mul', [graph.addNode('Sub', [pixels, paper]), gain]);
  return graph.addNode('Add', [scaled, graph.addFloats([limit])]);
}

function addClip(graph: GraphBuilder, pixels: string): string {
  const limited = graph.addNode('Min', [pixels, graph.addFloats([1])]);
  return graph.addNode('Max', [limited, graph.addFloats([-1])]);
}

/**
 * Removes a photo's illumination, reflections included, and scales the remaining detail by its mean
 * magnitude, so that the detector always sees dark text on nearly white paper.
 */
export function addPhotoNormalization(graph: GraphBuilder, pixels: string): string {
  const cellSize = 16;
  const cells = graph.addNode('AveragePool', [pixels], {
    kernel_shape: [2 * cellSize, 2 * cellSize],
    strides: [cellSize, cellSize],
    pads: new Array<number>(4).fill(cellSize / 2),
  });
  const illumination = graph.addNode(
    'Resize',
    [cells, graph.addFloats([]), graph.addFloats([1, 1, cellSize, cellSize])],
    { mode: 'linear' }
  );
  const detail = graph.addNode('Sub', [pixels, illumination]);
  const magnitude = graph.addNode('ReduceMean', [graph.addNode('Abs', [detail])]);
  const range = graph.addNode('Mul', [
    graph.addNode('Add', [magnitude, graph.addFloats([0.002])]),
    graph.addFloats([7]),
  ]);
  return addClip(
    graph,
    graph.addNode('Add', [graph.addNode('Div', [detail, range]), graph.addFloats([0.9])])
  );
}

function createGaussianKernel(sigma: number): number[] {
  const curve = Array.from({ length: 2 * LATIN_LINE_BORDER + 1 }, (_, index) =>
    Math.exp(-(((index - LATIN_LINE_BORDER) / sigma) ** 2) / 2)
  );
  const total = curve.reduce((sum, value) => sum + value);
  return curve.map((value) => value / total);
}

/**
 * Blurs a line and removes its outer `LATIN_LINE_BORDER` pixels. A convolution with one channel is slow,
 * so the vertical pass is a product with a band matrix and the horizontal one has a channel per row.
 */
function addGaussianBlur(graph: GraphBuilder, pixels: string, sigma: number): string {
  const kernel = createGaussianKernel(sigma);
  const inputHeight = LATIN_LINE_HEIGHT + 2 * LATIN_LINE_BORDER;
  const rowIndexes = Array.from({ length: LATIN_LINE_HEIGHT }, (_, index) => index);
  const band = rowIndexes.flatMap((rowIndex) =>
    Array.from({ length: inputHeight }, (_, index) => kernel[index - rowIndex] ?? 0)
  );
  const vertical = graph.addNode('MatMul', [
    graph.addFloats(band, [LATIN_LINE_HEIGHT, inputHeight]),
    pixels,
  ]);

  const swapRowsAndChannels = (tensor: string) =>
    graph.addNode('Transpose', [tensor], { perm: [0, 2, 1, 3] });
  const rowKernels = graph.addFloats(
    rowIndexes.flatMap(() => kernel),
    [LATIN_LINE_HEIGHT, 1, 1, kernel.length]
  );
  return swapRowsAndChannels(
    graph.addNode('Conv', [swapRowsAndChannels(vertical), rowKernels], { group: LATIN_LINE_HEIGHT })
  );
}

/** Removes sensor noise and amplifies stroke-sized detail. */
function addUnsharpMask(graph: GraphBuilder, pixels: string): string {
  const denoised = addGaussianBlur(graph, pixels, 1.25);
  const detail = graph.addNode('Sub', [denoised, addGaussianBlur(graph, pixels, 2.6)]);
  return graph.addNode('Add', [denoised, graph.addNode('Mul', [detail, graph.addFloats([2])])]);
}

/**
 * Sharpens a text line and maps its ink to -1 and its paper to 1. Both levels are estimated per
 * column, so that characters in a shadow or a reflection get the same contrast as the rest.
 */
export function addLineNormalization(graph: GraphBuilder, borderedPixels: string): string {
  const pixels = addUnsharpMask(graph, borderedPixels);
  const addPool = (opType: string, input: string, radius: number) =>
    graph.addNode(opType, [input], {
      kernel_shape: [1, 2 * radius + 1],
      pads: [0, radius, 0, radius],
    });

  const paper = addPool('AveragePool', graph.addNode('ReduceMax', [pixels], { axes: [2] }), 8);
  const columnContrast = graph.addNode('Sub', [
    paper,
    graph.addNode('ReduceMin', [pixels], { axes: [2] }),
  ]);
  const localContrast = addPool('AveragePool', addPool('MaxPool', columnContrast, 20), 12);
  // The floor keeps the noise of an empty stretch from being amplified into characters.
  const floor = graph.addNode('Mul', [
    graph.addNode('ReduceMax', [columnContrast]),
    graph.addFloats([0.45]),
  ]);
  const contrast = graph.addNode('Max', [localContrast, floor]);
  return addClip(graph, addContrastStretch(graph, pixels, paper, contrast, 1.2));
}
