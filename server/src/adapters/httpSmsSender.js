const BODY_FORMATS = {
  json: {
    contentType: 'application/json',
    escapeValue: value => JSON.stringify(value).slice(1, -1),
  },
  form: {
    contentType: 'application/x-www-form-urlencoded',
    escapeValue: encodeURIComponent,
  },
};

const renderTemplate = (template, values, escapeValue = String) =>
  template.replace(/{{(\w+)}}/g, (placeholder, name) => {
    if (!Object.hasOwn(values, name)) {
      throw new Error(
        `SMS template has the unknown placeholder ${placeholder}`,
      );
    }
    return escapeValue(values[name]);
  });

const buildRequest = (
  { url, headers, body, message, appHash },
  { phone, code },
) => {
  const values = {
    phone,
    nationalPhone: phone.slice('+91'.length),
    code,
    appHash,
    message: renderTemplate(message, { code, appHash }).trim(),
  };
  const requestUrl = renderTemplate(url, values, encodeURIComponent);
  if (!body) {
    return new Request(requestUrl, { headers });
  }
  const { contentType, escapeValue } = /^\s*[{[]/.test(body)
    ? BODY_FORMATS.json
    : BODY_FORMATS.form;
  return new Request(requestUrl, {
    method: 'POST',
    headers: { 'content-type': contentType, ...headers },
    body: renderTemplate(body, values, escapeValue),
  });
};

/** Creates an SmsSender for the HTTP gateway that smsConfig describes. */
export const createHttpSmsSender = smsConfig => {
  // Makes a faulty template fail at start-up instead of at the first sign-in.
  buildRequest(smsConfig, { phone: '', code: '' });

  const sendOtp = async otp => {
    const response = await fetch(buildRequest(smsConfig, otp), {
      signal: AbortSignal.timeout(smsConfig.timeoutMs),
    });
    // The errors omit the response text, which can repeat the phone number and the code.
    const responseText = await response.text();
    if (!response.ok) {
      throw new Error(`SMS gateway returned status ${response.status}`);
    }
    if (!responseText.includes(smsConfig.successText)) {
      throw new Error('SMS gateway response does not contain SMS_SUCCESS_TEXT');
    }
  };
  return { sendOtp };
};
