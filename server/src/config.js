import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  OTP_SECRET: z.string().min(32, 'must have at least 32 characters'),
  OTP_SENDS_PER_IP_PER_HOUR: z.coerce.number().int().positive().default(100),
});

/** Validates environment variables. The thrown error names each invalid one. */
export const parseConfig = environment => {
  const { data, error } = environmentSchema.safeParse(environment, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (error) {
    const messages = error.issues.map(
      issue => `${issue.path[0]} ${issue.message}`,
    );
    throw new Error(`Invalid configuration: ${messages.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    logLevel: data.LOG_LEVEL,
    otpSecret: data.OTP_SECRET,
    otpSendsPerIpPerHour: data.OTP_SENDS_PER_IP_PER_HOUR,
  };
};
