import type es from '../es/sync';

export default {
  "title": "Sync status",
  "state": {
    "synced": "Everything is up to date",
    "syncing": "Syncing…",
    "offline": "No connection",
    "pending": "Changes are waiting to send",
    "stopped": "Some changes need your attention",
    "error": "Sync did not finish"
  },
  "lastSync": "Last sync: {{date}}",
  "neverSynced": "Not synced yet",
  "counts": {
    "pending": "Pending",
    "failed": "Failed",
    "rejected": "Rejected"
  },
  "syncNow": "Sync now",
  "retryAll": "Retry all",
  "uploading": "Uploading {{sent}} of {{total}}",
  "downloading": "Downloading appraisals: {{received}} of {{total}}",
  "empty": {
    "title": "Nothing to send",
    "message": "What you do without signal shows here until it reaches the server."
  },
  "rejected": "Rejected",
  "attempt": "Attempt {{attempts}} of {{maxAttempts}}: {{reason}}",
  "reapply": "Reapply",
  "reapplyAll": "Reapply all",
  "reapplied": "Reapplied",
  "discardAll": "Discard rejected",
  "discard": {
    "title_one": "Discard this change?",
    "title_other": "Discard {{count}} changes?",
    "message": "It is deleted from this phone, with its photos or files. This cannot be undone."
  },
  "storage": {
    "title": "Storage on this phone",
    "unsent": "Unsent files",
    "cached": "Files kept for offline use",
    "records": "Appraisals and forms"
  },
  "change": {
    "form_one": "Form: {{count}} field",
    "form_other": "Form: {{count}} fields",
    "location": "Location",
    "photo": "New photo: {{category}}",
    "photoDeleted": "Photo deleted",
    "photoDetails": "Photo edited",
    "photoOrder": "Photo order",
    "mainPhoto": "Main photo",
    "document": "Document: {{fileName}}",
    "documentDeleted": "Document deleted",
    "documentDetails": "Document edited",
    "documentReview": "Document review",
    "visit": {
      "planned": "Visit: {{date}}",
      "done": "Visit done: {{date}}",
      "cancelled": "Visit cancelled: {{date}}"
    },
    "submit": "Submission for review",
    "approve": "Approval",
    "return": "Return"
  },
  "signOut": {
    "title": "Sign out?",
    "message": "Downloaded data is removed from this phone. All your work is already on the server.",
    "unsentTitle_one": "You have {{count}} unsent change",
    "unsentTitle_other": "You have {{count}} unsent changes",
    "unsentMessage": "Nobody else sees them until you sign in on this phone again. Do not uninstall the app.",
    "offline": "You are offline, and will need a connection to sign in again.",
    "syncFirst": "Sync first",
    "confirm": "Sign out",
    "confirmAnyway": "Sign out anyway"
  }
} satisfies typeof es;
