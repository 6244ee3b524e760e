import type { FullAppraisal, UserRole } from '../appraisal';
import type { Change } from '../change';
import { isLockedForAppraiser } from '../status';
import { applyDocumentEdit, applyDocumentReview, updateDocument } from './documentEdits';
import type { EditContext, EditResult } from './editResult';
import { applyFormEdit } from './formEdits';
import { applyMainPhoto, applyPhotoDetails, applyPhotoEdit, applyPhotoOrder } from './photoEdits';
import { applyTransition } from './transitions';
import { applyVisitEdit } from './visitEdits';

function getOwnerRole(change: Change): UserRole {
  if (change.entity === 'statusTransition') {
    return change.payload.action === 'submit' ? 'appraiser' : 'specialist';
  }
  return change.entity === 'documentReview' ? 'specialist' : 'appraiser';
}

/**
 * Returns the appraisal after `change`, or why the change is refused. The server runs it as the
 * authority; the phone runs it to show queued changes over the server's copy.
 */
export function applyChange(
  appraisal: FullAppraisal,
  change: Change,
  context: EditContext,
): EditResult {
  if (getOwnerRole(change) !== context.actor.role) return { rejectionCode: 'forbidden_change' };
  if (change.entity === 'statusTransition')
    return applyTransition(appraisal, change.payload, context);
  if (change.entity === 'documentReview') return applyDocumentReview(appraisal, change, context);
  if (isLockedForAppraiser(appraisal.status)) return { rejectionCode: 'appraisal_locked' };
  switch (change.entity) {
    case 'form':
      return applyFormEdit(appraisal, change, context);
    case 'location':
      return { ...appraisal, ...change.payload };
    case 'photo':
      return applyPhotoEdit(appraisal, change, context);
    case 'photoDetails':
      return applyPhotoDetails(appraisal, change);
    case 'photoOrder':
      return applyPhotoOrder(appraisal, change);
    case 'mainPhoto':
      return applyMainPhoto(appraisal, change.entityId);
    case 'document':
      return applyDocumentEdit(appraisal, change, context);
    case 'documentDetails':
      return updateDocument(appraisal, change.entityId, change.payload);
    case 'visit':
      return applyVisitEdit(appraisal, change, context);
  }
}
