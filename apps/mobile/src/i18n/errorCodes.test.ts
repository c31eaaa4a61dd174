import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

import { i18n, listErrorKeys } from './translator';

interface OpenApiDocument {
  components: { schemas: { ErrorCode: { enum: string[] } } };
}

test('every error code of the API has a message', () => {
  const openApi = parse(
    readFileSync(`${__dirname}/../../../../server/openapi.yaml`, 'utf8')
  ) as OpenApiDocument;

  const untranslatedCodes = openApi.components.schemas.ErrorCode.enum.filter(
    (code) => !i18n.exists(listErrorKeys(code))
  );

  expect(untranslatedCodes).toEqual([]);
});
