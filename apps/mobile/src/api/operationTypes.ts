import type { paths } from './schema.gen';

export type Method = 'get' | 'post' | 'put' | 'delete';

/** The path templates that have an operation for `M`. */
export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

/** A JSON body has its schema's type. Every other media type is raw bytes. */
type Payload<Content> = Content extends { 'application/json': infer Json } ? Json : Uint8Array;

export type RequestBody<Operation> = Operation extends { requestBody?: { content: infer Content } }
  ? Payload<Content>
  : never;

type BodyOption<Operation> = Operation extends { requestBody: object }
  ? { body: RequestBody<Operation> }
  : Operation extends { requestBody?: never }
    ? { body?: never }
    : { body?: RequestBody<Operation> };

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

export interface TransportOptions {
  readonly signal?: AbortSignal;
  readonly timeoutMs?: number;
}

type RequestOptions<Operation> = ParameterOptions<Operation> &
  BodyOption<Operation> &
  TransportOptions;

/** The options argument, which is optional when the operation requires no parameter or body. */
export type RequestArguments<Operation> =
  object extends RequestOptions<Operation>
    ? [options?: RequestOptions<Operation>]
    : [options: RequestOptions<Operation>];

type ResponsePayload<Response> = Response extends { content: infer Content }
  ? Payload<Content>
  : undefined;

export type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? ResponsePayload<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
