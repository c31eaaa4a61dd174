import { onnx } from 'onnx-proto';

const { AttributeType } = onnx.AttributeProto;
export const { DataType } = onnx.TensorProto;

/** A whole number becomes an INT attribute and a fraction a FLOAT attribute. */
type AttributeValue = string | number | number[];

function encodeAttribute([name, value]: [string, AttributeValue]): onnx.IAttributeProto {
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  if (Number.isInteger(value)) return { name, type: AttributeType.INT, i: value };
  return { name, type: AttributeType.FLOAT, f: value };
}

/** Assembles an ONNX graph. Each `add` method returns the name of the value that it defines. */
export class GraphBuilder {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly initializers: onnx.ITensorProto[] = [];
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];

  constructor(private readonly opsetVersion: number) {}

  addInput(name: string, elemType = DataType.FLOAT): string {
    this.inputs.push({ name, type: { tensorType: { elemType } } });
    return name;
  }

  /** Adds a [1, 1, height, width] input. ONNX Runtime needs the rank to optimize convolutions. */
  addImageInput(name: string): string {
    const dim = [{ dimValue: 1 }, { dimValue: 1 }, { dimParam: 'height' }, { dimParam: 'width' }];
    this.inputs.push({ name, type: { tensorType: { elemType: DataType.FLOAT, shape: { dim } } } });
    return name;
  }

  addScalarInput(name: string): string {
    this.inputs.push({
      name,
      type: { tensorType: { elemType: DataType.FLOAT, shape: { dim: [{ dimValue: 1 }] } } },
    });
    return name;
  }

  addOutput(name: string, value: string, elemType = DataType.FLOAT): string {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.outputs.push({ name, type: { tensorType: { elemType } } });
    return name;
  }

  addNode(opType: string, input: string[], attributes: Record<string, AttributeValue> = {}) {
    return this.addNodeCopy(
      { opType, attribute: Object.entries(attributes).map(encodeAttribute) },
      input
    );
  }

  addNodeCopy({ opType, attribute }: onnx.INodeProto, input: string[]): string {
    const name = `value_${this.nodes.length}`;
    this.nodes.push({ opType, attribute, input, output: [name] });
    return name;
  }

  addTensor(tensor: onnx.ITensorProto): string {
    const name = `constant_${this.initializers.length}`;
    this.initializers.push({ ...tensor, name });
    return name;
  }

  addFloats(values: ArrayLike<number>, dims: number[] = [values.length]): string {
    const rawData = new Uint8Array(Float32Array.from(values).buffer);
    return this.addTensor({ dataType: DataType.FLOAT, dims, rawData });
  }

  addScalar(value: number): string {
    return this.addFloats([value], []);
  }

  addScalarIndex(index: number): string {
    return this.addTensor({ dataType: DataType.INT64, dims: [], int64Data: [index] });
  }

  addIntegers(values: number[]): string {
    return this.addTensor({ dataType: DataType.INT64, dims: [values.length], int64Data: values });
  }

  encodeModel(): Uint8Array {
    return onnx.ModelProto.encode({
      irVersion: 9,
      opsetImport: [{ domain: '', version: this.opsetVersion }],
      graph: {
        name: 'main',
        node: this.nodes,
        initializer: this.initializers,
        input: this.inputs,
        output: this.outputs,
      },
    }).finish();
  }
}
