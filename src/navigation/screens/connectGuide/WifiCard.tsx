import {type ReactElement, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Pill} from 'src/components/buttons/Pill';
import {ErrorNotice} from 'src/components/feedback/ErrorNotice';
import {QrCode} from 'src/components/graphics/QrCode';
import {Card} from 'src/components/layout/Card';
import {AppText} from 'src/components/text/AppText';
import {Caption} from 'src/components/text/Caption';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {useRuntime} from 'src/hooks/useRuntime';
import {useSecret} from 'src/hooks/useSecret';
import {selectGroupName, selectSettings} from 'src/redux/selectors';
import {formatWifiQrText} from 'src/settings/groupCredentials';
import {guideText} from 'src/text/guide';

const QR_CODE_SIZE = 184;
const PASSPHRASE_MASK = '••••••••••••';

/** The network's name and, on request, its passphrase and QR code. */
export function WifiCard(): ReactElement {
  const {settings} = useRuntime();
  const groupName = useAppSelector(selectGroupName);
  const {passphraseRef} = useAppSelector(selectSettings);
  // A change of the passphrase hides it again.
  const [revealedRef, setRevealedRef] = useState<string | null>(null);
  const readPassphrase = useCallback(
    () => settings.readPassphrase(),
    [settings],
  );
  const {value, isLoading, errorCode, retry} = useSecret(
    revealedRef === passphraseRef ? readPassphrase : null,
  );

  function togglePassphrase(): void {
    if (errorCode === null) {
      setRevealedRef(value === null ? passphraseRef : null);
    } else {
      retry();
    }
  }

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.row}>
          <View accessible style={styles.entry}>
            <Caption>{guideText.network}</Caption>
            <AppText variant="row">{groupName}</AppText>
          </View>
          <Pill
            icon={value === null ? 'eye-outline' : 'eye-off-outline'}
            {...(value === null ? guideText.show : guideText.hide)}
            isPending={isLoading}
            onPress={togglePassphrase}
          />
        </View>
        <View accessible>
          <Caption>{guideText.passphrase}</Caption>
          <AppText
            testID="wifi-passphrase"
            variant="code"
            aria-hidden={value === null}
            style={styles.passphrase}>
            {value ?? PASSPHRASE_MASK}
          </AppText>
          {value !== null && value !== value.trim() && (
            <Caption color="warning">
              {guideText.passphraseHasOuterSpace}
            </Caption>
          )}
        </View>
        {value !== null && (
          <QrCode
            value={formatWifiQrText(groupName, value)}
            label={guideText.wifiQrLabel}
            size={QR_CODE_SIZE}
          />
        )}
      </Card>
      <ErrorNotice errorCode={errorCode} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, padding: 14},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  entry: {maxWidth: '100%'},
  passphrase: {fontSize: 16, lineHeight: 22},
});
