import { describe, expect, it } from 'vitest';

import openApi from '../../openapi.json';
import { createAuthenticatedClient, fixtures } from '../support/testServer';

interface Operation {
  parameters?: { name: string; in: string }[];
  'x-roles'?: string[];
}

const ODD_TEXTS = [
  '',
  '%00',
  '%',
  '%ED%A0%80',
  '%27%22%5C',
  '-1',
  '1e99',
  '0000-00-00',
  '9999-12-31T23:59:59Z',
  '__proto__',
  'x'.repeat(3000),
];
const ODD_BODIES = [
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"a":1}}',
  '{"email":{},"ids":[[]],"changes":[null],"refreshToken":"\\u0000"}',
];

const { appraiser, bankUser, appraisal } = await fixtures.createScenario();

const operations = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.entries<Operation>(methods).map(([method, operation]) => ({ path, method, operation })),
);

/** The route's URL with each parameter in turn set to each odd text. */
function listOddUrls(path: string, operation: Operation) {
  const validPath = path.replace(/{\w+}/, appraisal.id);
  return (operation.parameters ?? []).flatMap((parameter) =>
    ODD_TEXTS.map((text) =>
      parameter.in === 'path'
        ? path.replace(`{${parameter.name}}`, text)
        : `${validPath}?${parameter.name}=${text}`,
    ),
  );
}

describe.each(operations)('$method $path', ({ path, method, operation }) => {
  it('answers odd input without a server error', async () => {
    const client = await createAuthenticatedClient(
      operation['x-roles']?.includes('appraiser') ? appraiser : bankUser,
    );
    const requests =
      method === 'post'
        ? ODD_BODIES.map((body) => ({
            input: body,
            send: () => client.post(path).type('json').send(body),
          }))
        : [path, ...listOddUrls(path, operation)].map((url) => ({
            input: url,
            send: () => client.get(url),
          }));

    const failedInputs = [];
    for (const { input, send } of requests)
      if ((await send()).status >= 500) failedInputs.push(input);

    expect(failedInputs).toEqual([]);
  });
});
