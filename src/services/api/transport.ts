import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosError, isAxiosError, isCancel } from 'axios';

import { ApiError } from '../../utils/apiError';
import { device, type LocalFile } from '../device';
import type { HttpMethod, TransportOptions } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

type ApiConfiguration = {
  baseUrl: string;
  getToken: () => string | undefined;
  /** Receives the token that the server refused with 401. */
  onTokenRejected: (token: string) => void;
};

export type HttpRequest = TransportOptions & {
  method: HttpMethod;
  pathTemplate: string;
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  form?: object;
  responseType?: 'json' | 'arraybuffer';
};

let configuration: ApiConfiguration;

export function configureApi(nextConfiguration: ApiConfiguration): void {
  configuration = nextConfiguration;
}

export function getApiBaseUrl(): string {
  return configuration.baseUrl;
}

function isLocalFile(value: unknown): value is LocalFile {
  return typeof value === 'object' && value !== null && 'uri' in value;
}

async function buildFormData(values: object): Promise<FormData> {
  const form = new FormData();
  for (const [fieldName, fieldValue] of Object.entries(values)) {
    for (const value of [fieldValue].flat()) {
      if (isLocalFile(value)) {
        await device.files.appendToForm(form, fieldName, value);
      } else if (value != null) {
        form.append(fieldName, String(value));
      }
    }
  }
  return form;
}

type ErrorBody = {
  code?: string;
  message?: string;
  fields?: Record<string, string>;
};

function convertToApiError({
  response,
  code,
  message,
  config,
}: AxiosError<ErrorBody | ArrayBuffer | null>): ApiError {
  if (!response) {
    const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    return new ApiError({ code: isTimeout ? 'timeout' : 'network', message });
  }
  const { status, data, headers } = response;
  // A proxy in front of the server answers with HTML.
  const isJson = String(headers['content-type']).includes('json');
  const body: ErrorBody = !isJson
    ? {}
    : config?.responseType === 'arraybuffer'
      ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer))
      : data;
  return new ApiError({
    status,
    code: body.code ?? (status === 413 ? 'too_large' : 'unavailable'),
    message: body.message ?? message,
    fields: body.fields,
  });
}

/** Sends one request, and rejects with an `ApiError` unless it was aborted. */
export async function sendRequest<Body>(request: HttpRequest): Promise<Body> {
  const { method, pathTemplate, path, form, onUploadProgress } = request;
  if (!onlineManager.isOnline()) {
    throw new ApiError({
      code: 'offline',
      message: `${method} ${pathTemplate} was not sent: the device is offline`,
    });
  }
  const token = request.token ?? configuration.getToken();
  try {
    const response = await axios.request<Body>({
      method,
      baseURL: configuration.baseUrl,
      url: pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
        encodeURIComponent(String(path?.[name]))
      ),
      params: request.query,
      paramsSerializer: { indexes: null },
      data: form ? await buildFormData(form) : request.body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        // On Android, axios would otherwise label a form as URL-encoded.
        ...(form && { 'Content-Type': 'multipart/form-data' }),
      },
      responseType: request.responseType,
      timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
      signal: request.signal,
      onUploadProgress:
        onUploadProgress && ((event) => onUploadProgress(event.progress ?? 0)),
    });
    return response.data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) {
      throw error;
    }
    const apiError = convertToApiError(error);
    if (token && apiError.code === 'unauthorized') {
      configuration.onTokenRejected(token);
    }
    throw apiError;
  }
}
