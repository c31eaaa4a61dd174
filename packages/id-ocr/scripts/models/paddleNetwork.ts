import assert from 'node:assert';

import { onnx } from 'onnx-proto';

import { getItem } from '../../src/arrays';
import { DataType, type GraphBuilder } from './graphBuilder';

/** The operators that paddle2onnx emits for a PP-LCNetV3 convolution and its learned affine. */
const AFFINE_CONVOLUTION = ['Conv', 'Mul', 'Add'];
/** Likewise for a hard swish, `x * clip(x + 3, 0, 6) / 6`, and the learned affine after it. */
const AFFINE_HARD_SWISH = ['Add', 'Clip', 'Mul', 'Div', 'Mul', 'Add'];

/** A PaddleOCR network that can be edited and then copied into another graph. */
export class PaddleNetwork {
  readonly opsetVersion: number;
  private readonly nodes: onnx.NodeProto[] = [];
  private readonly constants = new Map<string, onnx.TensorProto>();

  constructor(modelBytes: Uint8Array) {
    const model = onnx.ModelProto.decode(modelBytes);
    this.opsetVersion = Number(getItem(model.opsetImport, 0).version);
    for (const node of (model.graph?.node ?? []).map((fields) => new onnx.NodeProto(fields))) {
      const tensor = node.opType === 'Constant' ? node.attribute[0]?.t : undefined;
      if (tensor) this.constants.set(getItem(node.output, 0), new onnx.TensorProto(tensor));
      else this.nodes.push(node);
    }
  }

  /** Sums the first convolution over its three input channels, so that it takes a gray image. */
  mergeInputChannels(): void {
    const name = getItem(getItem(this.nodes, 0).input, 1);
    const weights = this.getFloats(name);
    const merged = Array.from({ length: weights.length / 3 }, (_, index) => {
      const offset = Math.floor(index / 9) * 27 + (index % 9);
      return (
        getItem(weights, offset) + getItem(weights, offset + 9) + getItem(weights, offset + 18)
      );
    });
    this.setFloats(name, merged, [merged.length / 9, 1, 3, 3]);
  }

  /** Reduces the final MatMul, Add and Softmax to the classes `classIndexes`, in that order. */
  selectClasses(classIndexes: number[]): void {
    const weightName = getItem(getItem(this.nodes, this.nodes.length - 3).input, 1);
    const biasName = getItem(getItem(this.nodes, this.nodes.length - 2).input, 1);
    const weights = this.getFloats(weightName);
    const biases = this.getFloats(biasName);
    const rows = Array.from({ length: weights.length / biases.length }, (_, rowIndex) =>
      classIndexes.map((classIndex) => getItem(weights, rowIndex * biases.length + classIndex))
    );
    this.setFloats(weightName, rows.flat(), [rows.length, classIndexes.length]);
    this.setFloats(
      biasName,
      classIndexes.map((classIndex) => getItem(biases, classIndex)),
      [classIndexes.length]
    );
  }

  /**
   * Copies the network into `graph` and returns its output. The eight element-wise operators after
   * each convolution take as long as the convolutions, so they are folded into equivalent ones.
   */
  copyInto(graph: GraphBuilder, input: string): string {
    const values = new Map([['x', input]]);
    const resolveValue = (name: string) =>
      values.get(name) ?? graph.addTensor(this.getConstant(name));
    let output = input;
    let index = 0;
    while (index < this.nodes.length) {
      const node = getItem(this.nodes, index);
      if (this.hasOperators(index, AFFINE_CONVOLUTION)) {
        this.foldOutputAffine(node, this.getScalar(index + 1), this.getScalar(index + 2));
        output = graph.addNodeCopy(node, node.input.map(resolveValue));
        index += AFFINE_CONVOLUTION.length;
      } else if (this.hasOperators(index, AFFINE_HARD_SWISH)) {
        output = this.addAffineHardSwish(graph, output, index);
        index += AFFINE_HARD_SWISH.length;
      } else {
        output = graph.addNodeCopy(node, node.input.map(resolveValue));
        index += 1;
      }
      values.set(getItem(getItem(this.nodes, index - 1).output, 0), output);
    }
    return output;
  }

  private addAffineHardSwish(graph: GraphBuilder, input: string, index: number): string {
    const gate = graph.addNode('HardSigmoid', [input], { alpha: 1 / 6, beta: 0.5 });
    const activation = graph.addNode('Mul', [input, gate]);
    const scale = this.getScalar(index + 4);
    const offset = this.getScalar(index + 5);

    const outputName = getItem(getItem(this.nodes, index + 5).output, 0);
    const [consumer, ...otherConsumers] = this.nodes.filter((node) =>
      node.input.includes(outputName)
    );
    if (consumer && otherConsumers.length === 0 && this.isPointwiseConvolution(consumer)) {
      this.foldInputAffine(consumer, scale, offset);
      return activation;
    }

    // Zero padding rules out folding into a wider kernel. BatchNormalization applies the affine in
    // one pass and, unlike a broadcast, in ONNX Runtime's blocked memory layout.
    const convolution = getItem(this.nodes, index - AFFINE_CONVOLUTION.length);
    const channelCount = this.getFloats(getItem(convolution.input, 2)).length;
    const epsilon = 1e-5;
    const parameters = [scale, offset, 0, 1 - epsilon].map((value) =>
      graph.addFloats(new Float32Array(channelCount).fill(value))
    );
    return graph.addNode('BatchNormalization', [activation, ...parameters], { epsilon });
  }

  private foldOutputAffine(convolution: onnx.NodeProto, scale: number, offset: number): void {
    const weightName = getItem(convolution.input, 1);
    const biasName = getItem(convolution.input, 2);
    this.setFloats(
      weightName,
      this.getFloats(weightName).map((weight) => weight * scale)
    );
    this.setFloats(
      biasName,
      this.getFloats(biasName).map((bias) => bias * scale + offset)
    );
  }

  private foldInputAffine(convolution: onnx.NodeProto, scale: number, offset: number): void {
    const weightName = getItem(convolution.input, 1);
    const biasName = getItem(convolution.input, 2);
    const weights = this.getFloats(weightName);
    const biases = this.getFloats(biasName);
    const inputCount = weights.length / biases.length;
    const shiftedBiases = biases.map((bias, channel) =>
      weights
        .subarray(channel * inputCount, (channel + 1) * inputCount)
        .reduce((sum, weight) => sum + weight * offset, bias)
    );
    this.setFloats(
      weightName,
      weights.map((weight) => weight * scale)
    );
    this.setFloats(biasName, shiftedBiases);
  }

  private isPointwiseConvolution(node: onnx.NodeProto): boolean {
    if (node.opType !== 'Conv' || node.input.length < 3) return false;
    const kernelShape = this.getConstant(getItem(node.input, 1)).dims.slice(2);
    return kernelShape.every((size) => Number(size) === 1);
  }

  private hasOperators(startIndex: number, opTypes: string[]): boolean {
    return opTypes.every((opType, offset) => this.nodes[startIndex + offset]?.opType === opType);
  }

  private getScalar(nodeIndex: number): number {
    const name = getItem(this.nodes, nodeIndex).input.find((input) => this.constants.has(input));
    assert(name, `node ${nodeIndex} has no constant input`);
    return getItem(this.getFloats(name), 0);
  }

  private getConstant(name: string): onnx.TensorProto {
    const tensor = this.constants.get(name);
    assert(tensor, `the network has no constant named ${name}`);
    return tensor;
  }

  private getFloats(name: string): Float32Array {
    return new Float32Array(Uint8Array.from(this.getConstant(name).rawData).buffer);
  }

  private setFloats(name: string, values: ArrayLike<number>, dims = this.getConstant(name).dims) {
    const rawData = new Uint8Array(Float32Array.from(values).buffer);
    this.constants.set(name, new onnx.TensorProto({ dataType: DataType.FLOAT, dims, rawData }));
  }
}
