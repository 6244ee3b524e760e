import { z } from 'zod';

import { mediaEntity } from '../database/schema';
import { idSchema } from '../http/schemas';

const byteCountSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'Expected a non-negative integer')
  .transform(Number);

const uploadFields = {
  appraisalId: idSchema,
  entity: z.enum(mediaEntity.enumValues),
  entityId: idSchema.meta({ description: 'Id of the photo or document; the idempotency key' }),
  byteOffset: byteCountSchema.optional().meta({ description: 'Start of this part in the file' }),
  totalBytes: byteCountSchema.optional().meta({ description: 'Size of the whole file' }),
  sha256: z.hash('sha256').optional().meta({ description: 'Hex digest of this part' }),
};

export const uploadFieldsSchema = z
  .object(uploadFields)
  .refine(
    ({ byteOffset, totalBytes, sha256 }) =>
      byteOffset === undefined
        ? totalBytes === undefined
        : totalBytes !== undefined && sha256 !== undefined,
    'A part needs byteOffset, totalBytes and sha256',
  );
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const uploadBodySchema = z.object({ ...uploadFields, file: z.file() });

export const uploadResultSchema = z
  .object({
    remoteKey: idSchema,
    receivedBytes: z.int().meta({ description: 'byteOffset of the next part' }),
  })
  .meta({ id: 'UploadResult' });
export type UploadResult = z.infer<typeof uploadResultSchema>;

export const downloadParamsSchema = z.object({ remoteKey: z.string() });
export const downloadQuerySchema = z.object({ size: z.literal('thumbnail').optional() });
