import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useCanEdit, useSession } from '~/features/editor/session/hooks';
import { getAuditStore } from './audit-store';
import { AuditPanel } from './AuditPanel';
import { OverviewPanel } from './OverviewPanel';
import { TypesPanel } from './TypesPanel';

export function ProgramPanel(): ReactElement {
  const auditStore = getAuditStore(useSession());
  const audit = useStore(auditStore);
  const canEdit = useCanEdit();
  const [isEditingTypes, setIsEditingTypes] = useState(false);
  useEffect(() => () => auditStore.setState(null, true), [auditStore]);

  if (audit)
    return <AuditPanel audit={audit} onChange={(nextAudit) => auditStore.setState(nextAudit, true)} />;
  if (isEditingTypes && canEdit) return <TypesPanel onDone={() => setIsEditingTypes(false)} />;
  return (
    <OverviewPanel
      onAudit={(scope) => auditStore.setState({ scope }, true)}
      onEditTypes={() => setIsEditingTypes(true)}
    />
  );
}
