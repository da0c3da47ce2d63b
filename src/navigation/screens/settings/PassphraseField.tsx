import {type ReactElement, useState} from 'react';
import type {Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {IconButton} from 'src/components/buttons/IconButton';
import {Pill} from 'src/components/buttons/Pill';
import {ErrorNotice} from 'src/components/feedback/ErrorNotice';
import {Notice} from 'src/components/feedback/Notice';
import {FormTextField} from 'src/components/inputs/FormTextField';
import {useCaptureBlock} from 'src/hooks/useCaptureBlock';
import type {SettingsForm} from 'src/settings/settingsForm';
import {settingsText} from 'src/text/settings';

type PassphraseFieldProps = {
  control: Control<SettingsForm>;
  isLoading: boolean;
  isUnreadable: boolean;
  isDisabled: boolean;
  onGenerate: () => void;
};

export function PassphraseField({
  control,
  isLoading,
  isUnreadable,
  isDisabled,
  onGenerate,
}: PassphraseFieldProps): ReactElement {
  const [isRevealRequested, setIsRevealRequested] = useState(false);
  const captureBlock = useCaptureBlock(isRevealRequested);
  const isRevealed = captureBlock.value === true;

  return (
    <>
      <FormTextField
        control={control}
        name="passphrase"
        label={settingsText.passphrase}
        hint={settingsText.passphraseHint}
        isCode
        placeholder={isLoading ? settingsText.passphraseLoading : undefined}
        secureTextEntry={!isRevealed}
        // Keeps the keyboard from learning the text while it is visible.
        keyboardType={isRevealed ? 'visible-password' : 'default'}
        autoCapitalize="none"
        autoCorrect={false}
        isDisabled={isDisabled || isLoading}
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon={isRevealRequested ? 'eye-off-outline' : 'eye-outline'}
              color="secondaryText"
              label={
                isRevealRequested
                  ? settingsText.hidePassphrase
                  : settingsText.showPassphrase
              }
              isPending={isLoading}
              onPress={() => setIsRevealRequested(!isRevealRequested)}
            />
            <Pill
              variant="inset"
              label={settingsText.generate}
              isDisabled={isDisabled || isLoading}
              onPress={() => {
                onGenerate();
                setIsRevealRequested(true);
              }}
            />
          </View>
        }
      />
      {isUnreadable && (
        <Notice tone="warning" {...settingsText.passphraseUnreadable} />
      )}
      <ErrorNotice errorCode={captureBlock.errorCode} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', alignItems: 'center', marginLeft: 'auto'},
});
