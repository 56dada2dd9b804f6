import type { LocalFile } from '../device';
import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that the server answers with `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

export type TransportOptions = {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Replaces the signed-in account's token for this call. */
  token?: string;
  /** Receives the fraction sent, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
};

type ParameterOptions<Operation> = Operation extends {
  parameters: infer Parameters;
}
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : unknown;

/** OpenAPI types a file as a string. */
type FormValues<Form> = {
  [Field in keyof Form]: Form[Field] | LocalFile | LocalFile[];
};

type BodyOptions<Operation> = Operation extends {
  requestBody?: { content: infer Content };
}
  ? Content extends { 'application/json': infer Body }
    ? { body: Body }
    : Content extends { 'multipart/form-data': infer Form }
      ? { form: FormValues<Form> }
      : unknown
  : unknown;

type RequestOptions<Operation> = ParameterOptions<Operation> &
  BodyOptions<Operation> &
  TransportOptions;

/** The options argument may be left out when the operation requires nothing. */
export type RequestArguments<
  Operation,
  Extra = unknown,
> = TransportOptions extends RequestOptions<Operation> & Extra
  ? [options?: RequestOptions<Operation> & Extra]
  : [options: RequestOptions<Operation> & Extra];

type JsonContent<Response> = Response extends {
  content: { 'application/json': infer Body };
}
  ? Body
  : undefined;

export type ResponseBody<Operation> = Operation extends {
  responses: infer Responses;
}
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
