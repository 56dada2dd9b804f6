import type { paths } from '../../src/services/api/schema';
import type {
  ApiPath,
  HttpMethod,
  ResponseBody,
  Schemas,
} from '../../src/services/api/types';
import type { State } from './state';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string
  ) {
    super(`refused with ${status} ${code}`);
  }
}

type RequestBody<Operation> = Operation extends {
  requestBody?: { content: { 'application/json': infer Body } };
}
  ? Body
  : undefined;

export type RouteContext<Body = unknown> = {
  state: State;
  body: Body;
  /** The value of the path's parameter, or '' when it has none. */
  pathId: string;
  /** Throws 401 unless the request has a known token. */
  getUser: () => Schemas['UserResponse'];
};

export type Route = {
  method: HttpMethod;
  path: string;
  status: number;
  handle: (context: RouteContext) => unknown;
};

/** Types a handler's request and response from the generated API types. A file is a `Buffer`. */
export function defineRoute<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
>(
  method: Method,
  path: Path,
  handle: (
    context: RouteContext<RequestBody<paths[Path][Method]>>
  ) => ResponseBody<paths[Path][Method]> | Buffer,
  status = 200
): Route {
  return { method, path, status, handle: handle as Route['handle'] };
}

export function getRecord<Value>(
  records: Map<string, Value>,
  id: string
): Value {
  const record = records.get(id);
  if (!record) throw new HttpError(404, 'not_found');
  return record;
}
