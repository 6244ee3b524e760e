import type { FormValues } from '@domain/appraisal';
import { useEffect, useState } from 'react';

import type { OpenForm } from '@/context/FormContext';
import { useSession } from '@/context/SessionContext';
import { type AppraisalWorkspace, readWorkspace } from '@/lib/database/appraisals';
import { createFormStore } from '@/lib/form/formStore';

import { useSaveEdit } from './useSaveEdit';

/** Opens the form once. The caller remounts when the appraisal or its editability changes. */
export function useFormAutosave({ appraisal, template, isEditable }: AppraisalWorkspace): OpenForm {
  const { database, user, serverClock } = useSession();
  const saveEdit = useSaveEdit();

  function writeValues(values: FormValues): Promise<boolean> {
    const editedAt = serverClock.getInstant();
    const fields = Object.fromEntries(
      Object.entries(values).map(([key, value]) => [key, { value, editedAt }]),
    );
    return saveEdit(appraisal.id, {
      entity: 'form',
      op: 'upsert',
      entityId: appraisal.id,
      payload: { fields },
    });
  }

  // A failed read leaves the shown values as they are, and the next commit reads again.
  function readValues(): Promise<FormValues | null> {
    return database
      .read((reader) => readWorkspace(reader, user, appraisal.id))
      .then(
        (workspace) => workspace?.appraisal.formData ?? null,
        () => null,
      );
  }

  const [form] = useState(() => ({
    store: createFormStore({ template, appraisal, writeValues, readValues }),
    template,
    countryCode: appraisal.countryCode,
    isEditable,
    client: { name: appraisal.clientName, taxId: appraisal.clientTaxId },
  }));

  useEffect(() => void form.store.receiveAppraisal(appraisal), [form, appraisal]);
  return form;
}
