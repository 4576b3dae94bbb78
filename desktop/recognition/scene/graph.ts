/** Writes an ONNX graph, node by node. Weights go in a file beside it, which the runtime maps instead of parsing. */
import path from 'node:path';
import { onnx } from 'onnx-proto';
import type { Safetensors } from '../../models/safetensors';
import { writeWhole } from '../../models/writeWhole';

const { DataType, DataLocation } = onnx.TensorProto;
const { AttributeType } = onnx.AttributeProto;

const IR_VERSION = 9;
const OPSET = 20;
const RUNTIME_DOMAIN = 'com.microsoft';
const RUNTIME_OPERATORS = [
  'DynamicQuantizeMatMul',
  'FastGelu',
  'MatMulNBits',
  'MultiHeadAttention',
  'RotaryEmbedding',
];
const PAGE_BYTES = 4096;

type ElementType = 'FLOAT' | 'INT8' | 'UINT8' | 'INT64';
/** Called only while saving, so that one tensor is in memory at a time. */
type Values = () => Promise<ArrayBufferView>;
type Attribute = string | number | number[] | { float: number };

export class Graph {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];
  private readonly tensors: onnx.ITensorProto[] = [];
  private readonly stored = new Map<onnx.ITensorProto, Values>();
  readonly checkpoint: Safetensors;

  constructor(checkpoint: Safetensors) {
    this.checkpoint = checkpoint;
  }

  input(name: string, type: ElementType, shape: (number | string)[]): string {
    const dim = shape.map(size =>
      typeof size === 'string' ? { dimParam: size } : { dimValue: size },
    );
    const elemType = DataType[type];
    this.inputs.push({
      name,
      type: { tensorType: { elemType, shape: { dim } } },
    });
    return name;
  }

  output(name: string, value: string): void {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.outputs.push({
      name,
      type: { tensorType: { elemType: DataType.FLOAT } },
    });
  }

  /** Adds a node and returns the name of its result. */
  op(
    opType: string,
    input: string[],
    attributes: Record<string, Attribute> = {},
  ): string {
    const result = `${opType}_${this.nodes.length}`;
    this.nodes.push({
      opType,
      domain: RUNTIME_OPERATORS.includes(opType) ? RUNTIME_DOMAIN : '',
      input,
      output: [result],
      attribute: Object.entries(attributes).map(([name, value]) => ({
        name,
        ...encodeAttribute(value),
      })),
    });
    return result;
  }

  constant(type: ElementType, dims: number[], values: Values): string {
    const name = `weights_${this.tensors.length}`;
    const tensor = {
      name,
      dims,
      dataType: DataType[type],
      dataLocation: DataLocation.EXTERNAL,
    };
    this.tensors.push(tensor);
    this.stored.set(tensor, values);
    return name;
  }

  /** One of the checkpoint's tensors, as it is. */
  weight(name: string): string {
    return this.constant('FLOAT', this.checkpoint.shape(name), () =>
      this.checkpoint.read(name),
    );
  }

  integers(values: number[]): string {
    const name = `integers_${this.tensors.length}`;
    this.tensors.push({
      name,
      dataType: DataType.INT64,
      dims: [values.length],
      int64Data: values,
    });
    return name;
  }

  reshape(value: string, shape: number[]): string {
    return this.op('Reshape', [value, this.integers(shape)]);
  }

  /** Views `value` as `shape` and reorders its axes. */
  permute(value: string, shape: number[], perm: number[]): string {
    return this.op('Transpose', [this.reshape(value, shape)], { perm });
  }

  async save(file: string): Promise<void> {
    await writeWhole(
      `${file}.data`,
      this.layOutWeights(`${path.basename(file)}.data`),
    );
    const model = onnx.ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport: [
        { domain: '', version: OPSET },
        { domain: RUNTIME_DOMAIN, version: 1 },
      ],
      graph: {
        name: path.basename(file),
        node: this.nodes,
        input: this.inputs,
        output: this.outputs,
        initializer: this.tensors,
      },
    });
    await writeWhole(file, [model.finish()]);
  }

  private async *layOutWeights(location: string): AsyncGenerator<Uint8Array> {
    let offset = 0;
    for (const [tensor, values] of this.stored) {
      const { buffer, byteOffset, byteLength: length } = await values();
      tensor.externalData = Object.entries({ location, offset, length }).map(
        ([key, value]) => ({ key, value: String(value) }),
      );
      const pages = new Uint8Array(Math.ceil(length / PAGE_BYTES) * PAGE_BYTES);
      pages.set(new Uint8Array(buffer, byteOffset, length));
      offset += pages.length;
      yield pages;
    }
  }
}

function encodeAttribute(value: Attribute): onnx.IAttributeProto {
  if (typeof value === 'string') {
    return { type: AttributeType.STRING, s: Buffer.from(value) };
  }
  if (typeof value === 'number') {
    return { type: AttributeType.INT, i: value };
  }
  return Array.isArray(value)
    ? { type: AttributeType.INTS, ints: value }
    : { type: AttributeType.FLOAT, f: value.float };
}
