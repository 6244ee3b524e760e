import type { ReactNode } from 'react';

import { DocumentsTab } from '@/components/documents/DocumentsTab';
import { FormTab } from '@/components/form/FormTab';
import { HistoryTab } from '@/components/history/HistoryTab';
import { LocationTab } from '@/components/location/LocationTab';
import { PhotosTab } from '@/components/photos/PhotosTab';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';

import type { AppraisalTab } from './appraisalTabs';

interface AppraisalTabContentProps {
  workspace: AppraisalWorkspace;
  tab: AppraisalTab;
}

export function AppraisalTabContent({ workspace, tab }: AppraisalTabContentProps): ReactNode {
  switch (tab) {
    case 'form':
      return <FormTab workspace={workspace} />;
    case 'photos':
      return <PhotosTab workspace={workspace} />;
    case 'location':
      return <LocationTab workspace={workspace} />;
    case 'documents':
      return <DocumentsTab workspace={workspace} />;
    case 'history':
      return <HistoryTab workspace={workspace} />;
  }
}
