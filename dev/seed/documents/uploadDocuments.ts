import { createHash } from 'node:crypto';

import type { FormValues } from '../../../server/src/domain/appraisal';
import type { Edit } from '../../../server/src/domain/change';
import { getCountry, getCountryLocale } from '../../../server/src/domain/countries';
import { getSemanticValue, readText } from '../../../server/src/domain/forms/formValues';
import type { SemanticType } from '../../../server/src/domain/forms/template';
import { formatArea, formatMoney } from '../../../server/src/domain/numbers/numberFormat';
import { uploadDemoFile, type DemoAppraisal } from '../demoAppraisal';
import { createSamplePdf, type SampleDocumentType } from './createSamplePdf';
import type { PropertyFacts } from './wording';

function buildFacts(
  { record, template, city }: DemoAppraisal,
  formData: FormValues,
): PropertyFacts {
  const { countryCode } = record;
  const locale = getCountryLocale(countryCode);
  const readValue = (semanticType: SemanticType): string =>
    readText(getSemanticValue(template, formData, semanticType));
  return {
    countryCode,
    address: record.address,
    locality: city,
    ownerName: readValue('ownerName'),
    ownerTaxId: readValue('ownerTaxId'),
    registryNumber: readValue('registryNumber'),
    deedNumber: readValue('deedNumber') || '2418',
    area: formatArea(readValue('deedArea') || readValue('landArea'), locale),
    taxValue: formatMoney(
      readText(formData.taxValue) || '1850000',
      getCountry(countryCode).currencyCode,
      locale,
    ),
    year: new Date(record.createdAt).getFullYear() - 1,
  };
}

function getFileName(
  docType: SampleDocumentType,
  { countryCode, deedNumber, year }: PropertyFacts,
): string {
  const isBrazilian = countryCode === 'BR';
  return {
    deed: `Escritura Nº ${deedNumber}.pdf`,
    tax_record: `${isBrazilian ? 'IPTU' : 'Predial'} ${year}.pdf`,
    plan: isBrazilian ? 'Planta baixa.pdf' : 'Plano de la planta.pdf',
    id: isBrazilian ? 'RG do proprietário.pdf' : 'Identificación del propietario.pdf',
  }[docType];
}

/** Uploads PDFs that state the values in `formData`, and returns the edits that attach them. */
export function uploadDocuments(
  demo: DemoAppraisal,
  docTypes: SampleDocumentType[],
  formData: FormValues,
): Promise<Edit[]> {
  const facts = buildFacts(demo, formData);
  return Promise.all(
    docTypes.map(async (docType): Promise<Edit> => {
      const bytes = await createSamplePdf(docType, facts);
      return {
        entity: 'document',
        op: 'upsert',
        entityId: await uploadDemoFile(demo, 'document', bytes),
        payload: {
          docType,
          fileName: getFileName(docType, facts),
          mimeType: 'application/pdf',
          sizeBytes: bytes.length,
          sha256: createHash('sha256').update(bytes).digest('hex'),
        },
      };
    }),
  );
}
