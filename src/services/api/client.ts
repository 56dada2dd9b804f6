import { device, type LocalFile } from '../device';
import type { paths } from './schema';
import { type HttpRequest, sendRequest } from './transport';
import type {
  ApiPath,
  HttpMethod,
  RequestArguments,
  ResponseBody,
} from './types';

function createMethod<Method extends HttpMethod>(method: Method) {
  return <Path extends ApiPath<Method>>(
    pathTemplate: Path,
    ...[options]: RequestArguments<paths[Path][Method]>
  ) =>
    sendRequest<ResponseBody<paths[Path][Method]>>({
      ...(options as Partial<HttpRequest>),
      method,
      pathTemplate,
    });
}

type DownloadOptions = { saveAs: Omit<LocalFile, 'uri'> };

/** Downloads a response with the account's token into the device's cache. */
async function downloadFile<Path extends ApiPath<'get'>>(
  pathTemplate: Path,
  ...[options]: RequestArguments<paths[Path]['get'], DownloadOptions>
): Promise<LocalFile> {
  const { saveAs, ...request } = options as Partial<HttpRequest> &
    DownloadOptions;
  const content = await sendRequest<ArrayBuffer>({
    ...request,
    method: 'get',
    pathTemplate,
    responseType: 'arraybuffer',
  });
  return device.files.writeToCache(content, saveAs);
}

/** The server's routes, typed from its OpenAPI file. Calls reject with `ApiError`. */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
  download: downloadFile,
};
