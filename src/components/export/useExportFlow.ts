import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import type {SaveResult} from 'src/clients/ExportService';
import type {ConfigurationVariant} from 'src/clients/configuration';
import {useAction} from 'src/hooks/useAction';
import {useRuntime} from 'src/hooks/useRuntime';
import {useSnackbar} from 'src/hooks/useSnackbar';
import type {ErrorCode} from 'src/services/appError';
import {exportText} from 'src/text/exports';

export type ExportKind = 'qrCode' | 'save' | 'share';

export type ExportFlow = {
  /** Shows the private-key warning, which is the only way to an export. */
  requestExport: (kind: ExportKind) => void;
  confirmExport: () => void;
  cancelExport: () => void;
  /** The export that the warning is about, while it is shown. */
  requestedKind: ExportKind | null;
  pendingKind: ExportKind | null;
  saveResult: SaveResult | null;
  errorCode: ErrorCode | null;
};

/** The state of a client's exports. ExportFeedback renders it. */
export function useExportFlow(
  clientId: string,
  variant: ConfigurationVariant = 'standard',
): ExportFlow {
  const {exporter} = useRuntime();
  const navigation = useNavigation();
  const {showMessage} = useSnackbar();
  const [requestedKind, setRequestedKind] = useState<ExportKind | null>(null);
  const [confirmedKind, setConfirmedKind] = useState<ExportKind | null>(null);
  const [saveResult, setSaveResult] = useState<SaveResult | null>(null);

  const exportConfiguration = useAction(async (kind: ExportKind) => {
    setConfirmedKind(kind);
    setSaveResult(null);
    if (kind === 'qrCode') {
      navigation.navigate('ClientQrCode', {clientId});
    } else if (kind === 'share') {
      await exporter.shareConfiguration(clientId, variant);
      showMessage(exportText.shared);
    } else {
      const result = await exporter.saveConfiguration(clientId, variant);
      setSaveResult(result);
      if (result.status === 'saved') {
        showMessage(exportText.describeSaved(result.fileName));
      }
    }
  });

  return {
    requestExport: kind => {
      if (!exportConfiguration.isPending) {
        setRequestedKind(kind);
      }
    },
    confirmExport: () => {
      if (requestedKind !== null) {
        setRequestedKind(null);
        exportConfiguration.run(requestedKind);
      }
    },
    cancelExport: () => setRequestedKind(null),
    requestedKind,
    pendingKind: exportConfiguration.isPending ? confirmedKind : null,
    saveResult,
    errorCode: exportConfiguration.errorCode,
  };
}
