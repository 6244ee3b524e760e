import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { readWorkspace } from '@/lib/database/appraisals';
import { attachDocuments } from '@/lib/documents/attachDocuments';
import { stageFiles } from '@/lib/documents/stageFile';
import type { UserSession } from '@/lib/session/userSession';

import { fixtures, openTestSession } from '../support/testBackend';
import type { TestPhone } from '../support/testPhone';

export const JPEG = fs.readFileSync(path.join(__dirname, '../support/fakes/photo.jpg'));
export const DISK_FULL_ERROR = new Error('ENOSPC: no space left on device');

export function createPdf(sizeBytes = 2000) {
  return Buffer.concat([
    Buffer.from('%PDF-1.7\n'),
    randomBytes(sizeBytes - 16),
    Buffer.from('\n%%EOF\n'),
  ]);
}

export function createTemporaryFile(phone: TestPhone, bytes: Uint8Array) {
  const filePath = path.join(phone.directories.cache, randomUUID());
  fs.mkdirSync(phone.directories.cache, { recursive: true });
  fs.writeFileSync(filePath, bytes);
  return pathToFileURL(filePath).href;
}

/** Every file in the phone's document and cache directories. */
export function listStoredFiles(phone: TestPhone) {
  return Object.values(phone.directories)
    .filter((directory) => fs.existsSync(directory))
    .flatMap((directory) => fs.readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name);
}

export function readStoredFile(phone: TestPhone, relativePath: string) {
  return fs.readFileSync(path.join(phone.directories.documents, relativePath));
}

/** Passes a JPEG through, and converts anything else to a fixed one. */
function createImageProcessor(phone: TestPhone) {
  return {
    async encodeJpeg(sourceUri: string) {
      const bytes = fs.readFileSync(fileURLToPath(sourceUri));
      return {
        uri: createTemporaryFile(phone, bytes[0] === 0xff ? bytes : JPEG),
        width: 64,
        height: 48,
      };
    },
  };
}

export async function readDocuments(session: UserSession, appraisalId: string) {
  return (await readWorkspace(session.database, session.user, appraisalId))!.appraisal.documents;
}

/** An appraiser's signed-in phone with one assignment. */
export async function openAppraiserPhone() {
  const scenario = await fixtures.createScenario();
  const testSession = await openTestSession(scenario.appraiser);
  const { session, phone } = testSession;
  const services = { ...phone.services, imageProcessor: createImageProcessor(phone) };

  function stageContents(contents: Uint8Array[], name = 'Escritura.pdf', maxCount = 50) {
    const pickedFiles = contents.map((bytes) => ({ uri: createTemporaryFile(phone, bytes), name }));
    return stageFiles(services, session.user.id, pickedFiles, maxCount);
  }

  async function attachBytes(bytes: Uint8Array, replacedDocumentId?: string) {
    const attachment = { ...(await stageContents([bytes])).files[0]!, docType: 'deed' as const };
    await attachDocuments(session, scenario.appraisal.id, [attachment], { replacedDocumentId });
    return attachment;
  }

  return { ...scenario, ...testSession, services, stageContents, attachBytes };
}
