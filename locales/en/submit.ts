import type es from '../es/submit';

export default {
  "title": "Before you submit",
  "readyTitle": "Ready to submit",
  "ready": "All set",
  "missingCount_one": "{{count}} item left",
  "missingCount_other": "{{count}} items left",
  "showChecklist": "See checklist",
  "submit": "Submit",
  "confirm": "Submit for review",
  "lockWarning": "After you submit, you cannot edit unless it is returned to you.",
  "commentLabel": "What did you fix? (optional)",
  "unmet": {
    "visit": "Mark the visit as done",
    "fields_one": "Complete {{count}} form field",
    "fields_other": "Complete {{count}} form fields",
    "photoCount": "Add photos: at least {{minimumCount}} photos required",
    "photoCountDetail": "You have {{actualCount}}",
    "facadePhoto": "Add a facade photo",
    "mainPhoto": "Choose the main photo",
    "location": "Capture the location",
    "locationDetail": "No coordinates yet",
    "document": "Attach: {{name}}",
    "documentDetail": "The bank asks for it"
  },
  "met": {
    "visit": "Visit done",
    "form": "Form complete",
    "photoCount": "Enough photos",
    "mainPhoto": "Facade photo and main photo",
    "location": "Location captured",
    "documents": "Required documents"
  },
  "visit": {
    "markDone": "Mark visit done",
    "title": "Is the visit done?",
    "message": "Scheduled: {{date}}. The bank will see the progress, and it cannot be undone.",
    "confirm": "Yes, it is done",
    "saved": "Visit marked done"
  },
  "pending": {
    "submit": "Waiting to send",
    "approve": "Approval waiting to send",
    "return": "Return waiting to send",
    "online": "It goes once earlier changes are sent",
    "offline": "It goes when there is signal",
    "withdraw": "Withdraw"
  }
} satisfies typeof es;
