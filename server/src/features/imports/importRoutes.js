import {
  importSchema,
  workbookSchema,
} from '@ponthuli/domain/schemas/sheets.js';
import { MAX_IMPORT_BYTES } from '@ponthuli/domain/sheets.js';
import { createUploadParser } from '../../middleware/parseUpload.js';
import { parseInput } from '../../validation.js';
import { requirePermission } from '../access/authorize.js';
import { exportTemplate } from '../exports/exportWorkbooks.js';
import { importRegister } from './importRegister.js';

const parseUpload = createUploadParser({
  maxBytes: MAX_IMPORT_BYTES,
  tooLargeCode: 'IMPORT_TOO_LARGE',
});

export const registerImportRoutes = ({ router }, context) => {
  const { pool } = context;

  router.post(
    '/imports',
    parseUpload,
    async ({ body, file, user }, response) => {
      const { shopId, ...options } = parseInput(importSchema, body);
      const actor = await requirePermission(pool, user, shopId, 'import:write');
      const result = await importRegister(
        context,
        { ...actor, phone: user.phone },
        { ...options, bytes: file.buffer },
      );
      response.json(result);
    },
  );

  router.get('/imports/template', async ({ query, user }, response) => {
    const input = parseInput(workbookSchema, query);
    await requirePermission(pool, user, input.shopId, 'import:write');
    await exportTemplate(response, input);
  });
};
