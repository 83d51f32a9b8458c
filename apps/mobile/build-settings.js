const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');

const { z } = require('zod');

const variables = z.object({
  APP_ID: z
    .string('must be set, such as org.example.repairs')
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'must look like org.example.repairs'),
  SERVER_URL: z.url({ protocol: /^https$/, error: "must be the server's https address" }),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  GOOGLE_MAPS_ANDROID_KEY: z.string().optional(),
  GOOGLE_MAPS_IOS_KEY: z.string().optional(),
});

const RULES = {
  development: variables.extend({
    APP_ID: variables.shape.APP_ID.default('org.repairdispatch.app'),
    SERVER_URL: z
      .url({ protocol: /^https?$/, error: 'must be an http or https address' })
      .optional(),
  }),
  staging: variables,
  production: variables,
};

function check(schema, values) {
  const { data, error } = schema.safeParse(values);
  if (!error) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path}: ${message}`).join('\n'));
}

const { APP_ENV } = check(
  z.object({ APP_ENV: z.enum(Object.keys(RULES)).default('development') }),
  process.env,
);
// Not named .env.production, which Expo would load into every release build, staging's too.
const file = join(__dirname, 'environments', `${APP_ENV}.env`);
const given = Object.entries({
  ...(existsSync(file) && parseEnv(readFileSync(file, 'utf8'))),
  ...process.env,
}).filter(([, value]) => value);

/** The checked settings of the environment that APP_ENV names. The shell's win over the file's. */
module.exports.buildSettings = { APP_ENV, ...check(RULES[APP_ENV], Object.fromEntries(given)) };
