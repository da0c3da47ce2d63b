import type {ReactElement} from 'react';

import {ConfirmDialog} from 'src/components/feedback/ConfirmDialog';
import {ErrorNotice} from 'src/components/feedback/ErrorNotice';
import {Notice} from 'src/components/feedback/Notice';
import {exportText} from 'src/text/exports';

import type {ExportFlow} from './useExportFlow';

type ExportFeedbackProps = {
  flow: ExportFlow;
  clientName: string;
};

/** The private-key warning before an export, and what went wrong after it. */
export function ExportFeedback({
  flow,
  clientName,
}: ExportFeedbackProps): ReactElement {
  const {requestedKind, saveResult} = flow;
  return (
    <>
      <ErrorNotice errorCode={flow.errorCode} />
      {saveResult?.status === 'needsRename' && (
        <Notice
          tone="warning"
          title={exportText.renameTitle}
          message={exportText.describeRename(
            saveResult.fileName,
            saveResult.expectedFileName,
          )}
        />
      )}
      {requestedKind !== null && (
        <ConfirmDialog
          icon="key-outline"
          title={
            requestedKind === 'qrCode'
              ? exportText.codeWarningTitle
              : exportText.fileWarningTitle
          }
          message={exportText.describeWarning(clientName)}
          confirmLabel={exportText.confirm}
          onConfirm={flow.confirmExport}
          onCancel={flow.cancelExport}
        />
      )}
    </>
  );
}
