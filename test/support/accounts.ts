import { randomUUID } from 'node:crypto';

import axios, { isAxiosError } from 'axios';

import type { paths } from '../../src/services/api/schema';
import type {
  ApiPath,
  HttpMethod,
  RequestArguments,
  ResponseBody,
  Schemas,
} from '../../src/services/api/types';

type RawOptions = {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
};

export function getApiUrl(): string {
  if (!process.env.API_URL) {
    throw new Error('API_URL is unset: no server was started for this test');
  }
  return process.env.API_URL;
}

async function sendRequest<Body>(
  method: HttpMethod,
  pathTemplate: string,
  { path, query, body }: RawOptions = {},
  token?: string
): Promise<Body> {
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
    String(path?.[name])
  );
  try {
    const response = await axios.request<Body>({
      method,
      baseURL: getApiUrl(),
      url,
      params: query,
      data: body,
      headers: { Authorization: token && `Bearer ${token}` },
    });
    return response.data;
  } catch (error) {
    if (!isAxiosError(error) || !error.response) {
      throw error;
    }
    // An AxiosError has cycles, which Jest cannot send between its processes.
    const { status, data } = error.response;
    // eslint-disable-next-line preserve-caught-error
    throw new Error(
      `${method} ${url} answered ${status} ${JSON.stringify(data)}`
    );
  }
}

/** Calls the server directly, whatever the app's account and network state. */
export function createTestApi(token?: string) {
  const createMethod =
    <Method extends HttpMethod>(method: Method) =>
    <Path extends ApiPath<Method>>(
      pathTemplate: Path,
      ...[options]: RequestArguments<paths[Path][Method]>
    ) =>
      sendRequest<ResponseBody<paths[Path][Method]>>(
        method,
        pathTemplate,
        options as RawOptions,
        token
      );

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}

export type TestAccount = Schemas['SignInResponse'] & {
  api: ReturnType<typeof createTestApi>;
};

export const CLEAR_HEALTH_ANSWERS = {
  heart: false,
  chest_pain: false,
  dizziness: false,
  chronic_illness: false,
  bone_or_joint: false,
  pregnancy: false,
  eating_disorder: false,
  supervision: false,
};

export const DEFAULT_INTAKE: Schemas['IntakeRequest'] = {
  birthDate: '1995-04-12',
  goal: 'strength',
  experience: 'intermediate',
  daysPerWeek: 3,
  sessionMinutes: 60,
  equipment: ['barbell', 'dumbbell', 'machine', 'cable'],
  heightCm: 164,
  weightKg: 63,
  sex: 'female',
  dietType: 'veg',
  healthAnswers: CLEAR_HEALTH_ANSWERS,
  aiConsent: true,
};

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the code that the development server last sent to `identifier`. */
export async function getSignInCode(identifier: string): Promise<string> {
  const { code } = await sendRequest<{ code: string }>(
    'get',
    '/dev/sign-in-code',
    { query: { identifier } }
  );
  return code;
}

async function signUp(
  role: 'trainer' | 'lifter',
  displayName: string
): Promise<TestAccount> {
  const identifier = createUniqueEmail();
  const anonymousApi = createTestApi();
  await anonymousApi.post('/auth/request-code', { body: { identifier } });
  const code = await getSignInCode(identifier);
  const response = await anonymousApi.post('/auth/verify', {
    body: { identifier, code, role, displayName, adultConfirmed: true },
  });
  return { ...response, api: createTestApi(response.token) };
}

export function createCoach(displayName = 'Arjun Rao'): Promise<TestAccount> {
  return signUp('trainer', displayName);
}

export type LifterOptions = {
  displayName?: string;
  /** Changes to `DEFAULT_INTAKE`, or null for an account that has no intake. */
  intake?: Partial<Schemas['IntakeRequest']> | null;
  isDisclaimerAccepted?: boolean;
};

export async function createLifter({
  displayName = 'Priya Nair',
  intake = {},
  isDisclaimerAccepted = true,
}: LifterOptions = {}): Promise<TestAccount> {
  const account = await signUp('lifter', displayName);
  if (intake) {
    await account.api.put('/users/{userId}/intake', {
      path: { userId: account.user.id },
      body: { ...DEFAULT_INTAKE, ...intake },
    });
  }
  const user = await account.api.patch('/me', {
    body: isDisclaimerAccepted ? { isDisclaimerAccepted } : {},
  });
  return { ...account, user };
}

/** Creates a lifter and links them to `coach`. */
export async function createClient(
  coach: TestAccount,
  options: LifterOptions = {}
): Promise<TestAccount & { clientId: string }> {
  const account = await createLifter(options);
  const client = await coach.api.post('/clients', {
    body: { name: account.user.displayName, goal: 'Strength' },
  });
  const { user } = await account.api.post('/invites/redeem', {
    body: { code: String(client.inviteCode) },
  });
  return { ...account, user, clientId: client.id };
}

/** Signs in to an account of the sample data, which only the Chromium tests load. */
export async function getSampleAccount(
  key: 'coach' | 'client' | 'lifter'
): Promise<TestAccount> {
  const response = await sendRequest<Schemas['SignInResponse']>(
    'post',
    '/dev/sign-in',
    { body: { key } }
  );
  return { ...response, api: createTestApi(response.token) };
}
