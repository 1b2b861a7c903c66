import { z } from 'zod';

const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

const proxySchema = z.union(
  [z.enum(PROXY_RANGE_NAMES), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  {
    error: `must be "none", or list IP addresses, CIDR ranges or ${PROXY_RANGE_NAMES.join(', ')}`,
  },
);

const splitProxyList = text =>
  text === 'none' ? [] : text.split(',').map(proxy => proxy.trim());

const serverSchema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
    TRUSTED_PROXIES: z
      .string()
      .default('loopback')
      .transform(splitProxyList)
      .pipe(z.array(proxySchema)),
    OTP_SECRET: z.string().min(32, 'must have at least 32 characters'),
    OTP_SENDS_PER_IP_PER_HOUR: z.coerce.number().int().positive().default(100),
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    otpSecret: variables.OTP_SECRET,
    otpSendsPerIpPerHour: variables.OTP_SENDS_PER_IP_PER_HOUR,
  }));

const parseHeaders = (json, context) => {
  try {
    return Object.fromEntries(new Headers(JSON.parse(json)));
  } catch {
    context.addIssue({
      code: 'custom',
      message: 'must be a JSON object of HTTP headers',
    });
    return z.NEVER;
  }
};

const smsSchema = z
  .object({
    SMS_URL: z.url({ protocol: /^https?$/ }),
    SMS_HEADERS: z.string().default('{}').transform(parseHeaders),
    SMS_BODY: z.string().optional(),
    SMS_MESSAGE: z
      .string()
      .includes('{{code}}', 'must contain {{code}}')
      .default(
        '{{code}} is your Ponthuli sign-in code. Do not share it. {{appHash}}',
      ),
    SMS_APP_HASH: z
      .string()
      .regex(/^([A-Za-z0-9+/]{11})?$/, 'must be 11 base64 characters')
      .default(''),
    SMS_SUCCESS_TEXT: z.string().default(''),
    SMS_TIMEOUT_MS: z.coerce.number().int().positive().default(8000),
  })
  .transform(variables => ({
    url: variables.SMS_URL,
    headers: variables.SMS_HEADERS,
    body: variables.SMS_BODY,
    message: variables.SMS_MESSAGE,
    appHash: variables.SMS_APP_HASH,
    successText: variables.SMS_SUCCESS_TEXT,
    timeoutMs: variables.SMS_TIMEOUT_MS,
  }));

/** Parses environment with each schema. The thrown error names every invalid variable. */
const parseEnvironment = (schemas, environment) => {
  const results = schemas.map(schema =>
    schema.safeParse(environment, {
      error: issue => (issue.input === undefined ? 'is required' : undefined),
    }),
  );
  const issues = results.flatMap(result => result.error?.issues ?? []);
  if (issues.length > 0) {
    const messages = issues.map(issue => `${issue.path[0]}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${messages.join('; ')}`);
  }
  return results.map(result => result.data);
};

export const parseConfig = environment =>
  parseEnvironment([serverSchema], environment)[0];

export const parseProductionConfig = environment => {
  const [config, sms] = parseEnvironment(
    [serverSchema, smsSchema],
    environment,
  );
  return { ...config, sms };
};
