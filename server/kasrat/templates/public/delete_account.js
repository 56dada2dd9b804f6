const MESSAGE_BY_ERROR_CODE = {
  invalid_identifier: 'Enter a mobile number or an e-mail address.',
  phone_unavailable: 'Codes by SMS are not available. Use your e-mail address.',
  too_many_codes: 'That is too many codes. Try again in an hour.',
  code_incorrect: 'That code is not right. Check it and try again.',
  code_expired: 'That code has expired. Send a new one.',
  profile_required: 'There is no Kasrat account for this number or address.',
};
const FAILURE_MESSAGE =
  'That did not work. Check your connection and try again.';

const getElement = (id) => document.getElementById(id);

async function callApi(method, path, { body, token } = {}) {
  const response = await fetch(path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${token ?? ''}`,
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error((await response.json()).code);
  }
  return response;
}

function handleSubmit(formId, submit) {
  getElement(formId).addEventListener('submit', async (event) => {
    event.preventDefault();
    try {
      getElement('status').textContent = await submit(
        getElement('identifier').value
      );
    } catch (error) {
      getElement('status').textContent =
        MESSAGE_BY_ERROR_CODE[error.message] ?? FAILURE_MESSAGE;
    }
  });
}

handleSubmit('identifier-form', async (identifier) => {
  await callApi('POST', '/auth/request-code', { body: { identifier } });
  getElement('code-form').hidden = false;
  return 'We sent your code.';
});

handleSubmit('code-form', async (identifier) => {
  const body = { identifier, code: getElement('code').value };
  const { token } = await (
    await callApi('POST', '/auth/verify', { body })
  ).json();
  await callApi('DELETE', '/me', { token });
  getElement('identifier-form').hidden = true;
  getElement('code-form').hidden = true;
  return 'Your account has been deleted.';
});
